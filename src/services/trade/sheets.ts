// What the lists and the `export` command write. A deleted record is there only when changes are asked for.
import {type CreditProposal, proposalStanding} from '../../entities/CreditProposal';
import {Crop} from '../../entities/Crop';
import {Customer} from '../../entities/Customer';
import {Product} from '../../entities/Product';
import type {ProductionReceipt} from '../../entities/ProductionReceipt';
import {type SalesOrder, standingOf} from '../../entities/SalesOrder';
import {User} from '../../entities/User';
import {Warehouse} from '../../entities/Warehouse';
import type {ExportColumn, SheetExport} from '../../factories/sheets/writeSheet';
import {byId} from '../../lib/lists';
import {t} from '../../locales';
import {addDays, dateAt} from '../../rules/dates';
import {exposureOf} from '../../rules/trade/credit';
import {lineTotalCents, orderNumber, owedCents} from '../../rules/trade/orders';
import {db, sql} from '../database';

/** The customer's name, then what an ERP knows them by. */
async function customerColumns(): Promise<ExportColumn<{customerId: string}>[]> {
    const customers = byId(await db.rows<Customer>(sql`SELECT id, name, erpCode, taxId FROM ${Customer}`));
    return [
        {title: t('common.customer'), value: row => customers.get(row.customerId)?.name},
        {title: t('erp.customerCode'), value: row => customers.get(row.customerId)?.erpCode},
        {title: t('customers.taxId'), value: row => customers.get(row.customerId)?.taxId},
    ];
}

type OrderLine = SalesOrder & {line: SalesOrder['lines'][number]};

/** A row for each line, with all that an invoice needs. */
export async function orderSheet(orders: SalesOrder[]): Promise<SheetExport<OrderLine>> {
    const [name, ...keys] = await customerColumns();
    const [products, users] = [byId(await db.find(Product)), byId(await db.find(User))];
    const productOf = ({line}: OrderLine) => products.get(line.productId);
    return {
        name: t('orders.title'),
        rows: orders.flatMap(order => order.lines.map(line => ({...order, line}))),
        columns: [
            name,
            {title: t('orders.orderDate'), value: order => order.date, kind: 'date'},
            {title: t('common.season'), value: order => order.season},
            {
                title: t('common.status'),
                value: order => t(order.deleted ? 'erp.deleted' : `orders.status.${standingOf(order)}`),
            },
            {title: t('common.total'), value: ({line}) => lineTotalCents(line), kind: 'money'},
            {title: `${t('orders.paymentTerm')} (${t('orders.days')})`, value: order => order.paymentTermDays},
            {title: t('orders.deliveryDate'), value: order => order.deliveryDate, kind: 'date'},
            {title: t('orders.paidOn'), value: order => order.paidDate, kind: 'date'},
            {title: t('common.notes'), value: order => order.notes},
            {title: t('orders.number'), value: order => orderNumber(order.id)},
            {title: t('customers.erpCode'), value: order => order.erpCode},
            ...keys,
            {title: t('common.agent'), value: order => users.get(order.agentId)?.name},
            {title: t('erp.productCode'), value: row => productOf(row)?.erpCode},
            {title: t('orders.product'), value: row => productOf(row)?.name},
            {title: t('products.unit'), value: row => productOf(row)?.unit},
            {title: t('orders.quantity'), value: ({line}) => line.quantity},
            {title: t('orders.unitPrice'), value: ({line}) => line.unitPriceCents, kind: 'money'},
            {title: t('orders.dueDate'), value: order => addDays(order.date, order.paymentTermDays), kind: 'date'},
            {title: t('erp.amountPaid'), value: order => order.totalCents - owedCents(order), kind: 'money'},
        ],
    };
}

export async function receiptSheet(rows: ProductionReceipt[]): Promise<SheetExport<ProductionReceipt>> {
    const [name, ...keys] = await customerColumns();
    const [crops, warehouses] = [byId(await db.find(Crop)), byId(await db.find(Warehouse))];
    return {
        name: t('receipts.title'),
        rows,
        columns: [
            name,
            {title: t('common.date'), value: receipt => receipt.date, kind: 'date'},
            {title: t('common.crop'), value: receipt => crops.get(receipt.cropId)?.name},
            {title: t('common.season'), value: receipt => receipt.season},
            {title: t('receipts.warehouse'), value: receipt => warehouses.get(receipt.warehouseId ?? '')?.name},
            {title: `${t('receipts.gross')} (kg)`, value: receipt => receipt.grossKg},
            {title: `${t('receipts.tare')} (kg)`, value: receipt => receipt.tareKg},
            {title: `${t('receipts.moisture')} (%)`, value: receipt => receipt.moisturePct},
            {title: `${t('receipts.impurity')} (%)`, value: receipt => receipt.impurityPct},
            {title: `${t('receipts.net')} (kg)`, value: receipt => receipt.netKg},
            {title: t('receipts.ticketNumber'), value: receipt => receipt.ticket},
            {title: t('customers.erpCode'), value: receipt => receipt.erpCode},
            ...keys,
            {title: t('common.status'), value: receipt => (receipt.deleted ? t('erp.deleted') : '')},
            {title: t('erp.recordId'), value: receipt => receipt.id},
        ],
    };
}

export async function creditSheet(rows: CreditProposal[]): Promise<SheetExport<CreditProposal>> {
    const [name, ...keys] = await customerColumns();
    return {
        name: t('credit.title'),
        rows,
        columns: [
            name,
            {title: t('common.date'), value: proposal => proposal.date, kind: 'date'},
            {
                title: t('common.status'),
                value: proposal =>
                    t(proposal.deleted ? 'erp.deleted' : `credit.status.${proposalStanding(proposal, Date.now())}`),
            },
            {title: t('credit.amount'), value: proposal => proposal.amountCents, kind: 'money'},
            {title: `${t('credit.term')} (${t('orders.days')})`, value: proposal => proposal.termDays},
            {
                title: t('credit.exposure'),
                value: ({assessment}) => assessment && exposureOf(assessment),
                kind: 'money',
            },
            {title: t('credit.score'), value: proposal => proposal.assessment?.score},
            {title: t('credit.openUntil'), value: ({openUntil}) => openUntil && dateAt(openUntil), kind: 'date'},
            {title: t('credit.guarantees'), value: proposal => proposal.guarantees},
            {title: t('common.reason'), value: proposal => proposal.reason},
            {title: t('customers.erpCode'), value: proposal => proposal.erpCode},
            ...keys,
            {title: t('erp.recordId'), value: proposal => proposal.id},
        ],
    };
}
