import {SalesOrder} from '../../../entities/SalesOrder';
import {derivedId} from '../../../lib/ids';
import {groupBy} from '../../../lib/lists';
import {t} from '../../../locales';
import {daysBetween} from '../../../rules/dates';
import {codeKey} from '../../../rules/input/code';
import {applyInvoices, type Invoice, isInvoiceOf} from '../../../rules/trade/invoicing';
import {sql} from '../../database';
import type {Change, ImportJob} from '../importer';

export interface ReadInvoice extends Invoice {
    customerId: string;
    erpCode: string;
    rows: {line: number}[];
    /** The record that it is, or becomes. */
    before?: SalesOrder;
}

const UNINVOICED = sql`erpCode = '' AND +status IN ('pending_credit', 'confirmed')`;

export const invoiceKey = ({customerId, erpCode}: Pick<SalesOrder, 'customerId' | 'erpCode'>) =>
    `${customerId} ${codeKey(erpCode)}`;

/** Of an invoice that no field order became. */
export const invoiceId = (invoice: Pick<SalesOrder, 'customerId' | 'erpCode'>) =>
    derivedId('invoice', invoiceKey(invoice));

/** Gives each new invoice the field order that it completes, and returns the changes to the other orders that it touches. */
export async function matchFieldOrders(invoices: ReadInvoice[], {tx}: ImportJob): Promise<Change<typeof SalesOrder>[]> {
    const fresh = invoices.filter(({before}) => !before).sort((a, b) => daysBetween(b.date, a.date));
    const invoicesOf = groupBy(fresh, invoice => invoice.customerId);
    const open = await tx.find(SalesOrder, sql`${UNINVOICED} ORDER BY +date, createdAt`);
    const changes: Change<typeof SalesOrder>[] = [];
    for (const [customerId, orders] of groupBy(open, order => order.customerId)) {
        for (const [before, {left, invoice}] of applyInvoices(orders, invoicesOf.get(customerId) ?? [])) {
            if (left.length === 0 && !invoice.before) {
                invoice.before = before;
            } else {
                const notes = `${before.notes}\n${t('erp.orders.movedTo', {code: invoice.erpCode})}`;
                const rest = left.length > 0 ? {lines: left} : {status: 'cancelled' as const, paidDate: null};
                changes.push({
                    lines: invoice.rows.map(({line}) => line),
                    before,
                    fields: {...rest, notes, importedAt: tx.now},
                });
            }
        }
    }
    return changes;
}

/** An order that was phoned in may be invoiced before its device syncs. It then takes the place of that invoice. */
export async function mergeLateOrders(line: number, job: ImportJob): Promise<void> {
    const {tx} = job;
    const isLate = sql`${UNINVOICED} AND importedAt IS NULL`;
    const stored = await tx.find(
        SalesOrder,
        sql`+erpCode <> '' AND +status = 'confirmed' AND customerId IN (SELECT customerId FROM ${SalesOrder} WHERE ${isLate})`,
    );
    const invoicesOf = groupBy(stored, invoice => invoice.customerId);
    const changes: Change<typeof SalesOrder>[] = [];
    for (const order of await tx.find(SalesOrder, isLate)) {
        const invoices = invoicesOf.get(order.customerId) ?? [];
        const at = invoices.findIndex(invoice => isInvoiceOf(order, invoice) && invoice.id === invoiceId(invoice));
        if (at >= 0) {
            const [invoice] = invoices.splice(at, 1);
            const {erpCode, status, lines, deliveryDate, dueDate, paidDate, payments} = invoice;
            changes.push(
                {lines: [line], before: invoice, fields: {deleted: true, importedAt: tx.now}},
                {
                    lines: [line],
                    before: order,
                    fields: {erpCode, status, lines, deliveryDate, dueDate, paidDate, payments, importedAt: tx.now},
                },
            );
        }
    }
    if (changes.length > 0) {
        await job.put(SalesOrder, 'erp.orders.merged', changes);
    }
}
