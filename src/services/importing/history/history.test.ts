import {beforeEach, expect, test} from 'vitest';
import {csv, importFile} from '../../../../testing/sheets';
import {describeTrade} from '../../../../testing/trade';
import {CreditProposal, Customer, Product, ProductionReceipt, SalesOrder} from '../../../entities';
import {addDays, dateAt} from '../../../rules/dates';
import {seasonOf} from '../../../rules/seasons';
import {orderNumber} from '../../../rules/trade/orders';
import {decideProposal, readCreditPosition} from '../../credit/credit';
import {mergeCustomers} from '../../customers/merge';
import {db, saveRecord, sql, updateRecord} from '../../database';
import {cancelOrder, listOrders, markPaid, submitOrder} from '../../orders/orders';
import {today} from '../../session/clock';
import {customerImporter} from '../customers';
import {creditImporter} from './credit';
import {orderImporter} from './orders';
import {paymentImporter} from './payments';
import {receiptImporter} from './receipts';

const day = offset => addDays(today(), offset);

describeTrade('history from the ERP', shop => {
    /** Imports twice, since a nightly file repeats itself and the second time must change nothing. */
    const load = (importer, ...lines) =>
        shop.as('admin', async () => {
            const first = await importFile(importer, csv(...lines));
            expect((await importFile(importer, csv(...lines))).changed).toBe(0);
            return first;
        });
    /** Each row is: number; product; quantity; price; total; field order; status. */
    const invoice = (...rows) =>
        load(
            orderImporter,
            'Cliente;Data;NF;Produto;Qtd;Preço;Total;Pedido;Situação',
            ...rows.map(row => `Vânia;${today()};${row}`),
        );
    const dated = () => ({
        customerId: shop.customerId,
        agentId: shop.agentId,
        date: today(),
        season: seasonOf(today()),
    });
    const sell = (quantity, more = {}) =>
        submitOrder({
            ...dated(),
            deliveryDate: day(7),
            lines: [{productId: shop.productId, quantity, unitPriceCents: 500_00}],
            ...more,
        });
    const sales = async () =>
        (await db.find(SalesOrder, sql`status <> 'cancelled'`))
            .map(order => `${order.erpCode}:${order.totalCents / 100}`)
            .sort();
    const position = () => readCreditPosition(shop.customerId);
    let order;
    beforeEach(async () => void (order = await sell(10)));

    test('a field order becomes its invoice, with no price or credit check, and is then the ERP’s', async () => {
        await invoice('0071;Fungicide;10;100');
        expect(await listOrders({search: '71'})).toMatchObject([
            {id: order.id, status: 'confirmed', totalCents: 1000_00},
        ]);
        expect(await sales()).toEqual(['0071:1000']);
        await expect(cancelOrder(order.id)).rejects.toThrow('erp.locked');
        await expect(sell(1, {importedAt: 1})).rejects.toThrow('notAllowed');
        await invoice('71;Fungicide;10;100;;;Cancelada');
        await invoice('71;Fungicide;10;100');
        expect(await sales()).toEqual([]);
    });

    test('an order invoiced in parts keeps what is left', async () => {
        await invoice(`1;Fungicide;5;500;;${orderNumber(order.id)}`);
        expect(await sales()).toEqual(['1:2500', ':2500']);
        await invoice('2;Fungicide;5;500');
        expect(await sales()).toEqual(['1:2500', '2:2500']);
    });

    test('two orders on one invoice, and an order that syncs after its invoice, count once', async () => {
        await sell(4);
        await invoice('1;Fungicide;14;500', '2;Fungicide;3;500');
        await sell(3);
        await invoice('3;Freight;1;80');
        expect(await sales()).toEqual(['1:7000', '2:1500', '3:80']);
    });

    test('an invoice comes in whole or not at all, at its own total', async () => {
        const {problems} = await invoice(
            ...['1;Lime;3;33,3333', '1;Urea;x;1', '2;Seed;1;5', '2;Seed;-1;5'],
            ...['3;Lime;3;33,3333;290', '3;Salt;2;100;290'],
        );
        expect(problems.map(({line}) => line)).toEqual([2, 3, 4, 5]);
        expect(await sales()).toEqual(['3:290', ':5000']);
        expect((await db.find(Product, sql`active = 0`)).map(({name}) => name).sort()).toEqual(['Lime', 'Salt']);
    });

    test('imported credit and payments confirm the order that waited', async () => {
        await load(
            orderImporter,
            'NF;Cliente;Data;Produto;Qtd;Total;Valor pago;Pago em',
            `8;Vânia;${day(-90)};Lime;7;4000;1000;${day(-60)}`,
        );
        await load(creditImporter, 'Cliente;Limite;Validade', `Vânia;6000;${day(30)}`);
        expect(await position()).toEqual({unpaidCents: 3000_00, openCreditCents: 6000_00});
        expect(dateAt((await db.find(CreditProposal))[0].openUntil)).toBe(day(30));

        await load(paymentImporter, 'NF;Pago em;Valor', `8;${day(-1)};1500`, `8;${day(-1)};500`, '8;;1000');
        expect(await db.get(SalesOrder, order.id)).toMatchObject({status: 'confirmed'});
        await load(paymentImporter, 'NF;Pago em;Valor', `8;${today()};1000`);
        expect(await listOrders({search: '8'})).toMatchObject([{paidDate: today()}]);
        await load(creditImporter, 'Cliente;Limite;Validade', `Vânia;0;${day(30)}`);
        expect(await position()).toEqual({unpaidCents: 5000_00, openCreditCents: 0});
    });

    test('a return can settle an invoice, and a larger total opens it again', async () => {
        await invoice('1234;Lime;10;100');
        await load(paymentImporter, 'NF;Pago em;Valor', `000.001.234;${today()};800`);
        await invoice('1 234;Lime;8;100');
        expect(await listOrders({search: '1.234'})).toMatchObject([{paidDate: today()}]);
        await invoice('1234.0;Lime;9;100');
        expect((await position()).unpaidCents).toBe(100_00);
    });

    test('a payment of a cancelled invoice is no problem, and one that alone has no amount is queried', async () => {
        await invoice('1;Lime;1;100;;;Cancelada', '2;Lime;1;100');
        const rows = [`1;${today()};100`, `2;${today()};`];
        expect(await load(paymentImporter, 'NF;Pago em;Valor', ...rows)).toMatchObject({
            queried: 1,
            problems: [{line: 3}],
        });
        expect((await position()).unpaidCents).toBe(100_00);
    });

    test('a payment of ten times its invoice is queried, and one with interest is not', async () => {
        await invoice('1;Lime;1;100', '2;Lime;1;100');
        const rows = [`1;${today()};112`, `2;${today()};1000`];
        expect(await load(paymentImporter, 'NF;Pago em;Valor', ...rows)).toMatchObject({
            queried: 1,
            problems: [{line: 3}],
        });
    });

    test('what the ERP says was paid in full is not marked unpaid here, with nothing left to pay', async () => {
        await invoice('1;Lime;1;100');
        await load(paymentImporter, 'NF;Pago em;Valor', `1;${today()};100`);
        const [{id}] = await db.find(SalesOrder, sql`erpCode = '1'`);
        await expect(shop.as('analyst', () => markPaid(id, null))).rejects.toThrow('erp.locked');
    });

    test('a grower with two codes, or merged here, stays one and gets the documents of both', async () => {
        const growers = [
            'Código;Nome;CPF;Fazenda',
            '1;Rui;11144477735;Alta',
            '2;Rui - Baixa;11144477735;Baixa',
            '3;R. Paz;;Sede',
        ];
        const bills = [
            'NF;Cód. cliente;Data;Produto;Qtd;Total',
            ...[1, 2, 3].map(code => `${code};${code};${today()};Lime;1;10`),
        ];
        expect((await load(customerImporter, ...growers)).problems).toEqual([]);
        await load(orderImporter, ...bills);
        const coded = () => shop.as('admin', () => db.find(Customer, sql`erpCode <> '' ORDER BY erpCode`));
        const [rui, twin] = await coded();
        await shop.as('admin', () => mergeCustomers(twin.id, rui.id));

        expect(await load(customerImporter, ...growers)).toMatchObject({changed: 0, problems: []});
        expect(await load(orderImporter, ...bills)).toMatchObject({changed: 0, problems: []});
        expect(await coded()).toHaveLength(1);
        expect((await shop.as('admin', () => readCreditPosition(twin.id))).unpaidCents).toBe(30_00);
    });

    test('an invoice or receipt that the ERP gives to another customer leaves the first', async () => {
        await load(customerImporter, 'Nome', 'Rui');
        for (const name of ['Vânia', 'Rui', 'Vânia']) {
            await load(orderImporter, 'NF;Cliente;Data;Produto;Qtd;Total', `8;${name};${today()};Lime;1;10`);
            await load(receiptImporter, 'Código;Data;Produtor;Cultura;Líquido', `R1;2024-07-15;${name};Maize;20000`);
        }
        const mine = {customerId: shop.customerId};
        expect(await shop.as('admin', () => listOrders({search: '8'}))).toMatchObject([mine]);
        expect(await shop.as('admin', () => db.find(ProductionReceipt))).toMatchObject([{...mine, season: '2023/24'}]);
    });

    test('credit that was approved here and typed into the ERP counts once', async () => {
        const proposal = await saveRecord(CreditProposal, {
            ...dated(),
            amountCents: 900_00,
            termDays: 30,
            status: 'submitted',
        });
        await shop.as('analyst', () => decideProposal(proposal, 'approved'));
        await load(creditImporter, 'Contrato;Cliente;Valor;Prazo', 'A1;Vânia;900;30', 'A2;Vânia;100;30');
        expect((await position()).openCreditCents).toBe(1000_00);
    });

    test('the weighbridge’s net weight replaces the typed receipt’s, and a cancelled ticket goes', async () => {
        const {id} = await saveRecord(ProductionReceipt, {
            ...{...dated(), cropId: shop.cropId, grossKg: 30_000, tareKg: 10_000, moisturePct: 16, impurityPct: 2},
            ...{moistureBase: 14, moistureFactor: 1.5, impurityBase: 1},
        });
        const header = 'Romaneio;Data;Produtor;Cultura;Bruto (t);Líquido (t);Situação';
        const rows = [`9;${today()};Vânia;Maize;30;19,15`, `9;${day(-365)};Vânia;Maize;;20`];
        await load(receiptImporter, header, ...rows);
        expect(await db.find(ProductionReceipt, sql`1 ORDER BY netKg`)).toMatchObject([
            {id, netKg: 19_150},
            {netKg: 20_000},
        ]);
        await expect(updateRecord(ProductionReceipt, id, {grossKg: 40_000})).rejects.toThrow('erp.locked');
        await load(receiptImporter, header, `${rows[0]};Cancelado`);
        expect(await db.find(ProductionReceipt)).toMatchObject([{netKg: 20_000}]);
    });
});
