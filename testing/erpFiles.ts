// A made-up co-operative as its ERP would list it, with the totals that its files imply, worked out in whole numbers.
import {seededRandom} from '../src/lib/random';
import {addDays, type CalendarDate} from '../src/rules/dates';

const PRODUCTS = 40;
const LINES_PER_INVOICE = 4;

const dayFirst = (date: CalendarDate) => date.split('-').reverse().join('/');
const money = (cents: number) => (cents / 100).toFixed(2).replace('.', ',');
const codeOf = (index: number) => String(index + 1).padStart(6, '0');

function cpfOf(index: number): string {
    const digits = [...String(100_000_007 + index * 131)].map(Number);
    for (const weight of [10, 11]) {
        digits.push(((digits.reduce((sum, digit, at) => sum + digit * (weight - at), 0) * 10) % 11) % 10);
    }
    return digits.join('');
}

const placeOf = (index: number) => [-54 + (index % 100) * 0.02, -25 + Math.floor(index / 100) * 0.02];

/** Every other grower's farm, known in turn by its registry number, its owner, or only its place. */
function boundariesOf(growers: number): string {
    const features = Array.from({length: growers / 2}, (_, at) => {
        const [lng, lat] = placeOf(at * 2);
        const ring = Array.from({length: 41}, (__, step) => ((step % 40) * Math.PI) / 20).map(angle => [
            lng + 0.005 * Math.cos(angle),
            lat + 0.005 * Math.sin(angle),
        ]);
        const properties = [{cod_imovel: `PR-4127700-${at * 2}`}, {cpf: cpfOf(at * 2)}, {}][at % 3];
        return {type: 'Feature', properties, geometry: {type: 'Polygon', coordinates: [ring]}};
    });
    return JSON.stringify({type: 'FeatureCollection', features});
}

const INVOICE_HEADER =
    'Nota fiscal;Emissão;Cód. cliente;Cód. produto;Qtde;Vlr unit;Valor total;Vencimento;Situação;Pedido CRM';
const RECEIPT_HEADER = 'Romaneio;Data;CPF;Produto;Peso bruto;Tara;Umidade;Peso líquido';

export function erpFiles({growers, invoiceLines, today}: {growers: number; invoiceLines: number; today: CalendarDate}) {
    const random = seededRandom(7);
    const day = (offset: number) => dayFirst(addDays(today, offset));
    const totals = Array.from({length: growers}, (_, at) => ({
        code: codeOf(at),
        purchases: 0,
        unpaid: 0,
        deliveries: 0,
        openCredit: 0,
    }));
    const files = {
        users: [
            'Nome;E-mail;Perfil',
            'Iara Melo;iara@example.com;Consultora',
            'Otávio Luz;otavio@example.com;Vendedor',
        ],
        customers: ['Código;Nome;CPF;Telefone;Celular;Vendedor;Fazenda;Cidade;CAR;Latitude;Longitude;Cliente desde'],
        products: [
            'Código;Descrição;Unidade;Preço',
            ...Array.from({length: PRODUCTS}, (_, at) => `${codeOf(at)};Adubo nº ${at};Saco 50 kg;100,00`),
        ],
        boundaries: [boundariesOf(growers)],
        orders: [INVOICE_HEADER],
        payments: ['Título;Data da baixa;Valor pago'],
        receipts: [RECEIPT_HEADER],
        credit: ['Contrato;Cód. cliente;Valor aprovado;Aprovação;Validade'],
    };
    totals.forEach((total, at) => {
        const [lng, lat] = placeOf(at).map(degrees => degrees.toFixed(4).replace('.', ','));
        const [phones, agent] = [
            `(45) 3000-${total.code.slice(2)};(45) 90000-${total.code.slice(2)}`,
            at % 2 ? 'Otávio' : 'Iara',
        ];
        files.customers.push(
            `${total.code};Produtor São ${at};${cpfOf(
                at,
            )};${phones};${agent};Sítio ${at};Toledo;PR-4127700-${at};${lat};${lng};15/03/2010`,
        );
        total.openCredit = random.int(400, 900) * 1000_00;
        files.credit.push(`C${at};${at + 1};${money(total.openCredit)};${day(-100)};${day(120)}`);
        for (const ago of [20, 400]) {
            const netKg = random.int(18_000, 19_900);
            files.receipts.push(`${at + 1};${day(-ago)};${cpfOf(at)};SOJA;30000;10000;16,5;${netKg}`);
            total.deliveries += ago < 365 ? netKg : 0;
        }
    });
    for (let number = 1; number <= invoiceLines / LINES_PER_INVOICE; number++) {
        const [total, ago, isCancelled] = [
            totals[number % growers],
            random.pick([15, 90, 300, 500]),
            number % 17 === 0,
        ];
        let cents = 0;
        for (let line = 0; line < LINES_PER_INVOICE; line++) {
            // Prices have four decimals, some are far under the list, and some lines have a discount.
            const [quantity, price] = [random.int(1, 90), random.int(60_0000, 110_0000)];
            const lineCents = Math.round((quantity * price) / 100) - random.pick([0, 0, 3_33]);
            const amounts = `${quantity};${(price / 10_000).toFixed(4).replace('.', ',')};${money(lineCents)}`;
            files.orders.push(
                `${number};${day(-ago)};${total.code};${codeOf(random.int(0, PRODUCTS - 1))};${amounts};${day(
                    180 - ago,
                )};${isCancelled ? 'Cancelada' : 'Emitida'};`,
            );
            cents += isCancelled ? 0 : lineCents;
        }
        const instalments = isCancelled ? [] : [1_00, cents - 1_00].slice(0, random.int(0, 2));
        instalments.forEach((amount, at) => files.payments.push(`${number};${day(at + 1 - ago)};${money(amount)}`));
        total.purchases += ago < 365 ? cents : 0;
        total.unpaid += instalments.reduce((left, amount) => left - amount, cents);
    }
    return {files, totals};
}
