import {CreditProposal} from '../../../entities/CreditProposal';
import {dateColumn} from '../../../factories/sheets/dateColumn';
import {numberColumn} from '../../../factories/sheets/numberColumns';
import type {SheetRow} from '../../../factories/sheets/readTable';
import {choiceColumn, textColumn} from '../../../factories/sheets/textColumns';
import {derivedId} from '../../../lib/ids';
import {groupBy, memoize} from '../../../lib/lists';
import {t} from '../../../locales';
import {formatDate, formatMoney, joinDetails} from '../../../locales/format';
import {dateAt, daysBetween, instantAt} from '../../../rules/dates';
import {codeKey} from '../../../rules/input/code';
import {toCents} from '../../../rules/money';
import {recheckAllOrders} from '../../credit/credit';
import {sql} from '../../database';
import {type Change, defineImporter, repeatGuard} from '../importer';
import {CANCELLED, CUSTOMER_COLUMNS, CUSTOMER_KEYS, customerFinder, customerIn, needsOneOf} from './documents';

const LAST_MINUTE = 24 * 60 - 1;
const DAYS_TO_REACH_THE_ERP = 30;

const columns = {
    erpCode: textColumn(['ERP code', 'Código no ERP'], {
        aliases: 'contrato, contract, proposta, documento',
        example: 'C-310',
    }),
    ...CUSTOMER_COLUMNS,
    amountCents: numberColumn(['Approved amount', 'Valor aprovado'], {
        required: true,
        aliases:
            'credito aprovado, approved credit, limite aprovado, limite credito, limite, credito, credit, valor, amount, requested amount, valor solicitado',
        example: 150_000,
    }),
    date: dateColumn(['Approved on', 'Aprovado em'], {
        aliases: 'data aprovacao, aprovacao, approval date, data, date',
        example: '2026-08-01',
    }),
    until: dateColumn(['Open until', 'Válido até'], {
        aliases:
            'valid until, aberto ate, vigente ate, validade, data validade, vencimento, data vencimento, expires, expiry date, due date',
        example: '2027-05-31',
    }),
    termDays: numberColumn(['Term (days)', 'Prazo (dias)'], {aliases: 'term days, prazo dias'}),
    guarantees: textColumn(['Guarantees', 'Garantias'], {aliases: 'garantia', multiline: true}),
    status: choiceColumn(['Status', 'Situação'], {
        choices: {
            approved: ['Approved, active, expired', 'Aprovado, aprovada, ativo, vigente, liberado, vencido, vencida'],
            cancelled: CANCELLED,
        },
    }),
};

/** By its code, else its day. Credit that was approved here, and then typed into the ERP, is known by its amount. */
function storedFor({erpCode, date, amountCents}: SheetRow<typeof columns>, stored: CreditProposal[], now: number) {
    const uncoded = stored.filter(credit => !credit.erpCode || !erpCode);
    const isOfThatTime = ({decidedAt, openUntil}: CreditProposal) =>
        date ? Math.abs(daysBetween(dateAt(decidedAt ?? 0), date)) <= DAYS_TO_REACH_THE_ERP : (openUntil ?? 0) > now;
    return (
        stored.find(credit => erpCode && codeKey(credit.erpCode) === codeKey(erpCode)) ??
        uncoded.find(credit => credit.importedAt && (date ?? credit.date) === credit.date) ??
        uncoded.find(
            credit => !credit.importedAt && credit.amountCents === toCents(amountCents) && isOfThatTime(credit),
        )
    );
}

export const creditImporter = defineImporter({
    title: 'erp.credit.title',
    hint: 'erp.credit.hint',
    columns,
    objection: needsOneOf(columns, CUSTOMER_KEYS, ['until', 'termDays']),
    describe: row => ({
        title: customerIn(row),
        details: joinDetails(
            formatMoney(toCents(row.amountCents)),
            row.until ? formatDate(row.until) : t('orders.dayCount', {count: row.termDays ?? 0}),
        ),
    }),
    async save(rows, job) {
        const {tx} = job;
        const [findCustomer, isFirst, today] = [await customerFinder(job), repeatGuard(job), dateAt(tx.now)];
        const creditsOf = groupBy(await tx.find(CreditProposal, sql`status = 'approved'`), credit => credit.customerId);
        // So that it is open through the whole of its last day.
        const endOf = memoize(date => Math.min(tx.now, instantAt(date, LAST_MINUTE)));
        const changes: Change<typeof CreditProposal>[] = [];

        for (const row of rows) {
            const customer = findCustomer(row);
            const key = `${customer?.id} ${codeKey(row.erpCode ?? row.date ?? '')}`;
            if (!customer || !isFirst(key, row.line)) {
                continue;
            }
            const stored = creditsOf.get(customer.id) ?? [];
            const before = storedFor(row, stored, tx.now);
            creditsOf.set(
                customer.id,
                stored.filter(credit => credit !== before),
            );
            const date = row.date ?? before?.date ?? today;
            const fields: Change<typeof CreditProposal>['fields'] = {
                ...(!before && {
                    id: derivedId('credit', key),
                    customerId: customer.id,
                    agentId: customer.ownerId,
                    status: 'approved',
                }),
                date,
                erpCode: before?.erpCode || (row.erpCode ?? undefined),
                amountCents: toCents(row.amountCents),
                termDays: row.until ? daysBetween(date, row.until) : row.termDays ?? undefined,
                decidedAt: before?.importedAt && date === before.date ? undefined : endOf(date),
                guarantees: row.guarantees ?? undefined,
            };
            const isWithdrawn =
                row.status === 'cancelled' || row.amountCents === 0 || (!row.date && !!row.until && row.until <= date);
            if (date > today) {
                job.refuse(row.line, 'errors.future');
            } else if (before || !isWithdrawn) {
                changes.push({
                    lines: [row.line],
                    before,
                    fields: isWithdrawn ? {deleted: true} : fields,
                    marks: {importedAt: tx.now},
                });
            }
        }
        await job.put(CreditProposal, 'erp.credit.title', changes);
        await recheckAllOrders(tx);
    },
});
