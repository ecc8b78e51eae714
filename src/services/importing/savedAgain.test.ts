import {writeXlsx} from 'hucre/xlsx';
import Papa from 'papaparse';
import {beforeAll, expect, test} from 'vitest';
import {erpFiles} from '../../../testing/erpFiles';
import {csv, importFile} from '../../../testing/sheets';
import {openEmptyWorkspace} from '../../../testing/workspace';
import {db, rawSql, write} from '../database';
import {addStarterCatalogue} from '../harvest/starterCatalogue';
import {today} from '../session/clock';
import {customerImporter} from './customers';
import {creditImporter} from './history/credit';
import {orderImporter} from './history/orders';
import {paymentImporter} from './history/payments';
import {receiptImporter} from './history/receipts';
import {planImporter} from './plans';
import {productImporter} from './products';
import {userImporter} from './users';

const {files} = erpFiles({growers: 4, invoiceLines: 72, today: today()});
const plans = [
    'Cliente;Fazenda;Cultura;Área (ha);Produtividade (sc/ha);Plantio',
    'Produtor São 0;Sítio 0;Soja;50,5;60;25/09/2026',
];

/** Each list, and what is compared of what it stores. */
const LISTS = [
    [userImporter, files.users, 'name, email, role FROM user'],
    [customerImporter, files.customers, 'name, 0 + erpCode, taxId, phone, otherPhones, activeSince FROM customer'],
    [productImporter, files.products, 'name, 0 + erpCode, unit, packSize, listPriceCents FROM product'],
    [
        planImporter,
        plans,
        'h.areaHa, expectedKg, plantDate, lat, ruralRegistry FROM harvestPlan h, property p WHERE p.id = propertyId',
    ],
    [orderImporter, files.orders, 'erpCode, date, dueDate, status, totalCents FROM salesOrder'],
    [paymentImporter, files.payments, 'erpCode, payments, paidDate FROM salesOrder'],
    [receiptImporter, files.receipts, 'ticket, date, grossKg, moisturePct, netKg FROM productionReceipt'],
    [creditImporter, files.credit, 'erpCode, amountCents, openUntil FROM creditProposal'],
];

const DATE = /^(\d\d)\/(\d\d)\/(\d{4})$/;
/** A spreadsheet takes whatever looks like a number or a date for one, codes and tax IDs too. */
const typed = (lines, asNumber, asDate) =>
    lines.map(line =>
        line
            .split(';')
            .map(cell =>
                /^-?\d+(,\d+)?$/.test(cell)
                    ? asNumber(Number(cell.replace(',', '.')))
                    : DATE.test(cell)
                    ? asDate(cell)
                    : cell,
            ),
    );

const WAYS = {
    'by Excel in Portuguese, under a title': lines => ({
        name: 'lista.csv',
        bytes: Buffer.from(
            [
                'Cooperativa Exemplo',
                '',
                ...typed(
                    lines,
                    number => String(number).replace('.', ','),
                    date => date.replace(DATE, '$1/$2/$3 00:00'),
                ).map(cells => cells.join(';')),
                ';;',
            ].join('\r\n'),
            'latin1',
        ),
    }),
    'with commas and decimal points': lines =>
        csv(
            `\ufeff${Papa.unparse(
                typed(lines, Number, date => date.replace(DATE, '$3-$2-$1')),
                {quotes: true},
            )}`,
        ),
    'as Unicode text': lines => ({
        name: 'lista.txt',
        bytes: Buffer.from(`\ufeff${lines.join('\r\n').replace(/;/g, '\t')}`, 'utf16le'),
    }),
    'as a workbook': async lines => ({
        name: 'lista.xlsx',
        bytes: await writeXlsx({
            sheets: [{name: 'Plan1', rows: typed(lines, Number, date => new Date(date.replace(DATE, '$3-$2-$1')))}],
        }),
    }),
};

async function storedFrom(save) {
    await (await openEmptyWorkspace()).actAs('admin');
    await write(addStarterCatalogue);
    const stored = [];
    for (const [importer, lines, query] of LISTS) {
        const {messages, rows} = await importFile(importer, await save(lines));
        expect([messages, rows.length]).toEqual([[], lines.length - 1]);
        stored.push(await db.rows(rawSql(`SELECT ${query} ORDER BY 1, 2`)));
    }
    return stored;
}

let clean;
beforeAll(async () => void (clean = await storedFrom(lines => csv(...lines))));

test.each(Object.keys(WAYS))('every list gives the same records when saved again %s', async way => {
    expect(await storedFrom(WAYS[way])).toEqual(clean);
});
