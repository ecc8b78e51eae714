import {
    CreditProposal,
    Customer,
    HarvestPlan,
    Product,
    ProductionReceipt,
    Property,
    SalesOrder,
    User,
} from '../../src/entities';
import type {Entity, RecordOf} from '../../src/entities/core/entity';
import {type SheetExport, writeSheet} from '../../src/factories/sheets/writeSheet';
import {db, type Sql, sql} from '../../src/services/database';
import {sheetOfCustomers} from '../../src/services/importing/customers';
import {planSheet} from '../../src/services/importing/planSheet';
import {productSheet} from '../../src/services/importing/products';
import {userSheet} from '../../src/services/importing/users';
import {tableOf} from '../../src/services/sync/unsent';
import {creditSheet, orderSheet, receiptSheet} from '../../src/services/trade/sheets';
import {type Identity, onDeviceOf} from './device';
import type {ExportKind} from './kinds';

/** The server gives versions in the order in which changes reach it, so no clock and no late sync can hide one. */
const isNewerThan = (mark: number) => sql`baseVersion > ${mark}`;

function exporter<E extends Entity, Row>(
    entity: E,
    sheetOf: (records: RecordOf<E>[]) => SheetExport<Row> | Promise<SheetExport<Row>>,
    hasChanged: (mark: number) => Sql = isNewerThan,
) {
    return async (after?: number) => {
        // The device holds only what its user may read, so the bare table adds just the deleted records.
        const source = after === undefined ? sql`${entity}` : sql`${tableOf(entity)} WHERE ${hasChanged(after)}`;
        return writeSheet(
            await sheetOf(await db.decoded(entity, sql`SELECT * FROM ${source} ORDER BY baseVersion`)),
            'csv',
        );
    };
}

const EXPORTERS: Record<ExportKind, ReturnType<typeof exporter>> = {
    users: exporter(User, userSheet),
    customers: exporter(
        Customer,
        sheetOfCustomers,
        mark =>
            sql`${isNewerThan(mark)} OR id IN (SELECT customerId FROM ${tableOf(Property)} WHERE ${isNewerThan(mark)})`,
    ),
    products: exporter(Product, productSheet),
    'harvest-plans': exporter(HarvestPlan, planSheet),
    orders: exporter(SalesOrder, orderSheet),
    receipts: exporter(ProductionReceipt, receiptSheet),
    credit: exporter(CreditProposal, creditSheet),
};

export function exportList(kind: ExportKind, {after, ...identity}: Identity & {after?: number}): Promise<void> {
    return onDeviceOf(identity, async ({mark}) => {
        if ((after ?? 0) > mark) {
            throw new Error(`The mark ${after} is not this organisation’s, whose latest is ${mark}.`);
        }
        const {bytes} = await EXPORTERS[kind](after);
        // No mark may be given for rows that a full disk did not take.
        await new Promise<void>((resolve, reject) =>
            process.stdout.write(bytes, error => (error ? reject(error) : resolve())),
        );
        console.error(String(mark));
    });
}
