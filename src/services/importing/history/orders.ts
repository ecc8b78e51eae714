import {SalesOrder} from '../../../entities/SalesOrder';
import {addTo, groupBy, sum} from '../../../lib/lists';
import {t} from '../../../locales';
import {formatDate, formatMoney, formatNumber, joinDetails} from '../../../locales/format';
import {addMonths, type CalendarDate, dateAt} from '../../../rules/dates';
import {codeKey} from '../../../rules/input/code';
import {type Cents, multiplyCents, toCents} from '../../../rules/money';
import {seasonOf} from '../../../rules/seasons';
import {idEndingOf, lineTotalCents, orderTotalCents, paidCents, settlementOf} from '../../../rules/trade/orders';
import {recheckAllOrders} from '../../credit/credit';
import {sql} from '../../database';
import {PlanApplication} from '../../harvest/projections';
import {type Change, defineImporter, type ImportJob} from '../importer';
import {CUSTOMER_KEYS, customerFinder, customerIn, needsOneOf} from './documents';
import {invoiceId, invoiceKey, matchFieldOrders, mergeLateOrders, type ReadInvoice} from './fieldOrders';
import {INVOICE_COLUMNS, type InvoiceRow} from './invoiceColumns';
import {putInvoicedProducts} from './invoicedProducts';

type Invoice = Omit<ReadInvoice, 'rows'> & {rows: InvoiceRow[]; agentId: string; isCancelled: boolean};

const grossCents = ({price, quantity}: InvoiceRow) => multiplyCents(100, price ?? 0, quantity);
const latest = (...dates: (CalendarDate | null | undefined)[]) => dates.filter(Boolean).sort().pop() ?? undefined;
const isNear = (a: Cents, b: Cents) => Math.abs(a - b) <= b / 2;

function lineOf(row: InvoiceRow, productId: string) {
    const {quantity, price, total} = row;
    const totalCents = total === null ? grossCents(row) : toCents(total);
    const line = {
        productId,
        quantity,
        unitPriceCents: price === null ? Math.round(totalCents / quantity) : toCents(price),
    };
    return lineTotalCents(line) === totalCents ? line : {...line, totalCents};
}

/** Some lists repeat the invoice's own total on each of its lines. */
function withLineTotals(rows: InvoiceRow[]): InvoiceRow[] {
    const [{total}] = rows;
    if (rows.length === 1 || !total || rows.some(row => row.total !== total || !row.price)) {
        return rows;
    }
    const [stated, gross] = [toCents(total), sum(rows.map(grossCents))];
    if (gross <= 0 || Math.abs(stated * rows.length - gross) < Math.abs(stated - gross)) {
        return rows;
    }
    const shares = rows.map(row => Math.round((grossCents(row) / gross) * stated));
    shares[0] += stated - sum(shares);
    return rows.map((row, at) => ({...row, total: shares[at] / 100}));
}

function vetRow(row: InvoiceRow, first: InvoiceRow, job: ImportJob): void {
    const {line, quantity, price, total} = row;
    if (quantity <= 0 || (price ?? total ?? -1) < 0 || (total ?? 0) < 0) {
        job.refuse(line, 'erp.orders.badAmounts');
    } else if (row.date !== first.date) {
        job.refuse(line, 'erp.orders.twoDates', {row: String(first.line)});
    } else if (price !== null && total && !isNear(total, price * quantity)) {
        job.ask(line, 'erp.orders.oddTotal', {statedCents: toCents(total), grossCents: grossCents(row)});
    }
}

/** The invoices whose every row is sound. */
async function readInvoices(all: InvoiceRow[], job: ImportJob): Promise<Invoice[]> {
    const findCustomer = await customerFinder(job);
    const productIds = await putInvoicedProducts(all, job);
    const invoices: Invoice[] = [];
    for (const numbered of groupBy(all, row => codeKey(row.erpCode)).values()) {
        // Each branch numbers its own invoices, so one number may serve several customers.
        const groups = [...groupBy(numbered, findCustomer)].map(([customer, rows]) => ({
            customer,
            rows: withLineTotals(rows),
        }));
        groups.forEach(({rows}) => rows.forEach(row => vetRow(row, rows[0], job)));
        const bad = numbered.find(({line}) => job.isRefused(line));
        for (const {customer, rows} of groups) {
            if (bad || !customer) {
                rows.forEach(({line}) => job.refuse(line, 'erp.leftOutWith', {row: String(bad?.line)}));
                continue;
            }
            const live = rows.filter(({status}) => status !== 'cancelled');
            const [{erpCode, date}] = rows;
            invoices.push({
                customerId: customer.id,
                agentId: customer.ownerId,
                erpCode,
                date,
                rows,
                isCancelled: live.length === 0,
                lines: (live.length > 0 ? live : rows).map(row => lineOf(row, productIds.get(row.line) as string)),
                names: [...new Set(rows.flatMap(row => idEndingOf(row.orderNumber ?? '') ?? []))],
            });
        }
    }
    return invoices;
}

/** Empty cells leave what is known of its payments as it is. */
function paymentOf({rows, lines, date, before}: Invoice, today: CalendarDate) {
    const totalCents = orderTotalCents(lines);
    const amounts = rows.flatMap(({paid}) => (paid === null ? [] : toCents(paid)));
    const isRepeated = amounts.every(amount => amount === amounts[0]) && sum(amounts) !== totalCents;
    const paidOn = latest(...rows.map(row => row.paidDate));
    const isPaid = rows.some(({status}) => status === 'paid') || (paidOn && amounts.length === 0);
    const amountCents = isPaid ? totalCents : isRepeated ? amounts[0] : sum(amounts);
    const isKnown =
        before?.totalCents === totalCents &&
        (before.paidDate
            ? amountCents >= totalCents && (paidOn ?? before.paidDate) === before.paidDate
            : amountCents === paidCents(before.payments));
    if (isKnown && (isPaid || amounts.length > 0)) {
        return {};
    }
    if (!isPaid && amounts.length === 0) {
        // After a return or a correction, the same payments may settle it, or no longer do.
        const isRevised =
            before?.payments.length && (before.totalCents !== totalCents || before.status === 'cancelled');
        return isRevised ? settlementOf({totalCents, date: before.date}, before.payments) : {};
    }
    const day = paidOn ?? [rows[0].dueDate ?? date, today].sort()[0];
    return settlementOf({totalCents, date: before?.date ?? date}, [{date: day, amountCents}]);
}

/** Inputs are often bought before July for the season that begins then, which the customer's plans show. */
async function seasonFinder({tx}: ImportJob) {
    const needs = new Map<string, {season: string; last: CalendarDate}[]>();
    const rows = await tx.rows<{key: string; season: string; last: CalendarDate}>(sql`
        SELECT customerId || productId AS "key", season, max(date) AS "last" FROM ${PlanApplication}
        GROUP BY season, customerId, productId ORDER BY season`);
    rows.forEach(need => addTo(needs, need.key, need));
    return ({customerId, lines, date}: Invoice) =>
        lines
            .flatMap(({productId}) => needs.get(customerId + productId) ?? [])
            .find(({last}) => date <= last && last < addMonths(date, 9))?.season ?? seasonOf(date);
}

/** The stored copies of invoices that the ERP has since given to another customer: the same number, day and total. */
function movedAway(invoices: Invoice[], stored: SalesOrder[], importedAt: number): Change<typeof SalesOrder>[] {
    const listed = new Set(invoices.map(({before}) => before));
    const keyOf = (code: string, date: CalendarDate, totalCents: Cents) => `${codeKey(code)} ${date} ${totalCents}`;
    const unlisted = groupBy(
        stored.filter(order => !listed.has(order)),
        order => keyOf(order.erpCode, order.deliveryDate, order.totalCents),
    );
    return invoices.flatMap(({erpCode, date, lines, rows, before: own}) => {
        const before = !own?.erpCode && unlisted.get(keyOf(erpCode, date, orderTotalCents(lines)))?.pop();
        return before ? {lines: rows.map(({line}) => line), before, fields: {deleted: true, importedAt}} : [];
    });
}

export const orderImporter = defineImporter({
    title: 'erp.orders.title',
    hint: 'erp.orders.hint',
    columns: INVOICE_COLUMNS,
    objection: needsOneOf(INVOICE_COLUMNS, CUSTOMER_KEYS, ['productCode', 'product'], ['price', 'total']),
    describe: row => ({
        title: joinDetails(row.erpCode, customerIn(row)),
        details: joinDetails(
            formatDate(row.date),
            `${formatNumber(row.quantity, 3)} × ${row.product ?? row.productCode}`,
            formatMoney(row.total === null ? grossCents(row) : toCents(row.total)),
            row.status === 'cancelled' && t('orders.status.cancelled'),
        ),
    }),
    async save(all, job) {
        const {tx} = job;
        await mergeLateOrders(all[0].line, job);
        const invoices = await readInvoices(all, job);
        const stored = new Map(
            (await tx.find(SalesOrder, sql`+erpCode <> ''`)).map(order => [invoiceKey(order), order]),
        );
        invoices.forEach(invoice => (invoice.before = stored.get(invoiceKey(invoice))));
        const others = await matchFieldOrders(
            invoices.filter(({isCancelled}) => !isCancelled),
            job,
        );
        const [seasonFor, today] = [await seasonFinder(job), dateAt(tx.now)];

        const changes = invoices.map((invoice): Change<typeof SalesOrder> => {
            const {rows, before, customerId, agentId, erpCode, date, lines} = invoice;
            if (date > today) {
                rows.forEach(({line}) => job.refuse(line, 'errors.future'));
            } else if (before?.erpCode && before.deliveryDate !== date) {
                rows.forEach(({line}) =>
                    job.ask(line, 'erp.orders.otherDate', {date: formatDate(before.deliveryDate)}),
                );
            }
            const fields: Change<typeof SalesOrder>['fields'] = {
                ...(!before && {id: invoiceId(invoice), customerId, agentId, paymentTermDays: 0}),
                ...(invoice.isCancelled || (before?.status === 'cancelled' && rows.every(row => !row.status))
                    ? {status: 'cancelled', paidDate: null}
                    : {status: 'confirmed', ...paymentOf(invoice, today)}),
                erpCode: before?.erpCode || erpCode,
                // A field order keeps the day on which it was submitted.
                date: before && before.id !== invoiceId(invoice) && before.date < date ? before.date : date,
                deliveryDate: date,
                dueDate: rows.some(row => row.dueDate) ? latest(date, ...rows.map(row => row.dueDate)) : undefined,
                season: rows[0].season || (before?.season ?? seasonFor(invoice)),
                lines,
            };
            return {lines: rows.map(({line}) => line), before, fields, marks: {importedAt: tx.now}};
        });
        if (!all.some(row => row.paidDate || row.paid !== null || row.status)) {
            job.mention('erp.orders.allUnpaid');
        }
        await job.put(SalesOrder, 'orders.title', [
            ...changes,
            ...others,
            ...movedAway(invoices, [...stored.values()], tx.now),
        ]);
        await recheckAllOrders(tx);
    },
});
