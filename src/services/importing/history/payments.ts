import {SalesOrder} from '../../../entities/SalesOrder';
import {dateColumn} from '../../../factories/sheets/dateColumn';
import {numberColumn} from '../../../factories/sheets/numberColumns';
import {groupBy, sumOf} from '../../../lib/lists';
import {formatDate, formatMoney, joinDetails} from '../../../locales/format';
import {type CalendarDate, dateAt} from '../../../rules/dates';
import {codeKey} from '../../../rules/input/code';
import {type Cents, toCents} from '../../../rules/money';
import {settlementOf} from '../../../rules/trade/orders';
import {recheckAllOrders} from '../../credit/credit';
import {sql} from '../../database';
import {defineImporter} from '../importer';
import {CUSTOMER_COLUMNS, customerFinder, customerIn, needsOneOf} from './documents';
import {INVOICE_COLUMNS} from './invoiceColumns';

const {erpCode, paidDate, paid} = INVOICE_COLUMNS;
const columns = {
    erpCode,
    ...CUSTOMER_COLUMNS,
    paidDate: dateColumn(paidDate.titles, {aliases: `${paidDate.aliases}, data, date`, example: '2026-12-15'}),
    paid: numberColumn(paid.titles, {aliases: `${paid.aliases}, valor, amount`, example: 3240}),
};

/** Times the invoice's total. */
const MOST_WITH_INTEREST = 3;

/** Payments are known by invoice and day, so a file may hold all of them or only the latest days'. */
export const paymentImporter = defineImporter({
    title: 'erp.payments.title',
    hint: 'erp.payments.hint',
    columns,
    objection: needsOneOf(columns, ['paidDate']),
    describe: row => ({
        title: joinDetails(row.erpCode, customerIn(row)),
        details: joinDetails(
            row.paidDate && formatDate(row.paidDate),
            row.paid !== null && formatMoney(toCents(row.paid)),
        ),
    }),
    async save(all, job) {
        const {tx} = job;
        const [findCustomer, today] = [await customerFinder(job), dateAt(tx.now)];
        const invoices = groupBy(await tx.find(SalesOrder, sql`+erpCode <> ''`), order => codeKey(order.erpCode));
        if (all.some(row => !row.paidDate)) {
            job.mention('erp.payments.undated');
        }
        const hasAmounts = all.some(row => row.paid !== null);
        const rowsOf = groupBy(
            all.filter(row => row.paidDate),
            row => {
                const customer = customerIn(row) ? findCustomer(row) : undefined;
                const numbered = (invoices.get(codeKey(row.erpCode)) ?? []).filter(
                    order => !customer || order.customerId === customer.id,
                );
                const found = numbered.filter(({status}) => status === 'confirmed');
                if (found.length === 0 && numbered.length > 0) {
                    job.mention('erp.payments.cancelled');
                } else if (found.length !== 1) {
                    job.refuse(row.line, found.length > 1 ? 'erp.payments.whose' : 'erp.payments.unknown', {
                        code: row.erpCode,
                    });
                } else if ((row.paidDate as CalendarDate) > today) {
                    job.refuse(row.line, 'errors.future');
                } else if (row.paid === null && hasAmounts) {
                    job.ask(row.line, 'erp.payments.noAmount');
                } else if (toCents(row.paid ?? 0) > found[0].totalCents * MOST_WITH_INTEREST) {
                    job.ask(row.line, 'erp.payments.tooMuch', {totalCents: found[0].totalCents});
                }
                return job.isRefused(row.line) ? null : found[0];
            },
        );
        const changes = [...rowsOf].flatMap(([before, rows]) => {
            if (!before) {
                return [];
            }
            const byDay = new Map<CalendarDate, Cents>(
                before.payments.map(({date, amountCents}) => [date, amountCents]),
            );
            for (const [day, ofDay] of groupBy(rows, row => row.paidDate as CalendarDate)) {
                byDay.set(
                    day,
                    sumOf(ofDay, row => (row.paid === null ? before.totalCents : toCents(row.paid))),
                );
            }
            const fields = settlementOf(
                before,
                [...byDay].map(([date, amountCents]) => ({date, amountCents})),
            );
            return {lines: rows.map(({line}) => line), before, fields};
        });
        await job.put(SalesOrder, 'orders.title', changes);
        await recheckAllOrders(tx);
    },
});
