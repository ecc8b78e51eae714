import {Crop} from '../../../entities/Crop';
import {isSameTicket, ProductionReceipt, ticketKey} from '../../../entities/ProductionReceipt';
import {Warehouse} from '../../../entities/Warehouse';
import {dateColumn} from '../../../factories/sheets/dateColumn';
import {weightColumn} from '../../../factories/sheets/measureColumns';
import {numberColumn} from '../../../factories/sheets/numberColumns';
import type {SheetRow} from '../../../factories/sheets/readTable';
import {choiceColumn, textColumn} from '../../../factories/sheets/textColumns';
import {derivedId} from '../../../lib/ids';
import {groupBy} from '../../../lib/lists';
import {formatDate, formatNumber, joinDetails} from '../../../locales/format';
import {plainWords} from '../../../rules/customers/words';
import {daysBetween} from '../../../rules/dates';
import {codeKey} from '../../../rules/input/code';
import {discountTableFor, HEAVIEST_TRUCK_KG} from '../../../rules/trade/weighing';
import {DEFAULT_SACK_KG} from '../../../rules/units';
import {sql} from '../../database';
import {PlanOutlook} from '../../harvest/outlook';
import {isLikelyFrom, likelySeason} from '../../receipts/receipts';
import {currentSession} from '../../session';
import {type Change, defineImporter, type ImportJob, repeatGuard} from '../importer';
import {cropFinder} from '../planEntries';
import {
    CANCELLED,
    CUSTOMER_COLUMNS,
    CUSTOMER_KEYS,
    customerFinder,
    customerIn,
    needsOneOf,
    SEASON_COLUMN,
} from './documents';

/** Our discount table and the weighbridge's may differ by this much. */
const NET_TOLERANCE = 0.02;

const columns = {
    ticket: textColumn(['Ticket number', 'Número do tíquete'], {
        aliases: 'romaneio, ticket pesagem, pesagem, receipt',
        example: '4711',
    }),
    erpCode: textColumn(['ERP code', 'Código no ERP'], {aliases: 'codigo, cod, code, documento, lancamento'}),
    date: dateColumn(['Date', 'Data'], {
        required: true,
        aliases: 'data entrada, data pesagem, data recebimento, data entrega, data emissao, emissao, received on',
        example: '2026-02-10',
    }),
    ...CUSTOMER_COLUMNS,
    crop: textColumn(['Crop', 'Cultura'], {
        required: true,
        aliases: 'grao, cereal, produto, product',
        example: ['Soybean', 'Soja'],
    }),
    weighedKg: weightColumn(['Net weight (kg)', 'Peso líquido final (kg)'], {
        required: true,
        aliases: 'peso liquido seco, liquido final, liquido seco, peso final, peso liquido, peso liq, liquido, net',
        example: 19_180,
    }),
    grossKg: weightColumn(['Gross weight (kg)', 'Peso bruto (kg)'], {aliases: 'bruto, gross', example: 30_000}),
    tareKg: weightColumn(['Tare (kg)', 'Tara (kg)'], {aliases: 'peso tara', example: 10_000}),
    moisturePct: numberColumn(['Moisture (%)', 'Umidade (%)'], {aliases: 'umid', example: 16}),
    impurityPct: numberColumn(['Impurity (%)', 'Impureza (%)'], {aliases: 'impurezas, imp', example: 2}),
    warehouse: textColumn(['Warehouse', 'Armazém'], {aliases: 'silo, unidade recebimento, filial'}),
    season: SEASON_COLUMN,
    status: choiceColumn(['Status', 'Situação'], {
        choices: {
            valid: ['Valid, active, closed, ok', 'Válido, normal, ativo, fechado, finalizado, confirmado'],
            cancelled: CANCELLED,
        },
    }),
};
type Row = SheetRow<typeof columns>;
type Ticket = ReturnType<typeof ticketOf>;

function ticketOf(row: Row, customerId: string, {id: cropId, sackKg}: Crop, warehouseId: string | null) {
    const [weighedKg, grossKg, tareKg] = [
        Math.round(row.weighedKg(sackKg)),
        row.grossKg?.(sackKg),
        row.tareKg?.(sackKg),
    ];
    return {
        customerId,
        cropId,
        warehouseId,
        date: row.date,
        erpCode: row.erpCode ?? '',
        ticket: ticketKey(row.ticket ?? ''),
        weighedKg,
        grossKg: grossKg || undefined,
        tareKg,
    };
}

/** The surest first. A receipt typed in the field may have no number, and is then known by its day and weight. */
const WAYS_TO_MATCH: ((given: Ticket, stored: ProductionReceipt) => unknown)[] = [
    (given, stored) => given.erpCode && stored.erpCode && codeKey(given.erpCode) === codeKey(stored.erpCode),
    (given, stored) =>
        stored.ticket === (given.ticket || ticketKey(given.erpCode)) &&
        isSameTicket({...given, ticket: stored.ticket}, stored),
    ({date, cropId, grossKg, weighedKg}, stored) =>
        !stored.ticket &&
        !stored.importedAt &&
        stored.date === date &&
        stored.cropId === cropId &&
        (grossKg ? stored.grossKg === grossKg : Math.abs(stored.netKg / weighedKg - 1) <= NET_TOLERANCE),
];

async function readTickets(rows: Row[], job: ImportJob): Promise<{row: Row; crop: Crop; given: Ticket}[]> {
    const findCustomer = await customerFinder(job);
    const crops = await job.tx.find(Crop);
    const findCrop = cropFinder(crops);
    const warehouses = new Map((await job.tx.find(Warehouse)).map(({id, name}) => [plainWords(name), id]));
    return rows.flatMap(row => {
        const [customer, crop] = [findCustomer(row), findCrop(row.crop)?.crop];
        const warehouseId = row.warehouse && warehouses.get(plainWords(row.warehouse));
        if (row.warehouse && !warehouseId) {
            job.mention('erp.receipts.unknownWarehouse', {name: row.warehouse});
        }
        if (!crop) {
            job.refuse(row.line, 'planImport.unknownCrop', {
                name: row.crop,
                crops: crops.map(({name}) => name).join(', '),
            });
        } else if (!row.ticket && !row.erpCode) {
            job.refuse(row.line, 'erp.receipts.needsNumber');
        } else if (row.weighedKg(crop.sackKg) > HEAVIEST_TRUCK_KG) {
            job.ask(row.line, 'receipts.tooHeavy', {tonnes: row.weighedKg(crop.sackKg) / 1000});
        }
        return customer && crop && !job.isRefused(row.line)
            ? {row, crop, given: ticketOf(row, customer.id, crop, warehouseId ?? null)}
            : [];
    });
}

async function planFinder({tx}: ImportJob) {
    const plans = await tx.rows<Record<'id' | 'grown' | 'season' | 'startDate' | 'harvestDate', string>>(sql`
        SELECT id, customerId || cropId AS grown, season, startDate, currentHarvestDate AS harvestDate
        FROM ${PlanOutlook} WHERE status <> 'lost'`);
    const plansOf = groupBy(plans, plan => plan.grown);
    return ({customerId, cropId, date}: Ticket, season: string | null) => {
        const distance = (plan: (typeof plans)[number]) => Math.abs(daysBetween(plan.harvestDate, date));
        return plansOf
            .get(customerId + cropId)
            ?.filter(plan => plan.startDate <= date && (season ? plan.season === season : isLikelyFrom(plan, date)))
            .sort((a, b) => distance(a) - distance(b))[0];
    };
}

/** The stored copies of receipts that the ERP has since given to another customer: the same code, day and weight. */
function movedAway(changes: Change<typeof ProductionReceipt>[], unlisted: ProductionReceipt[]) {
    const keyOf = ({erpCode = '', date, weighedKg}: (typeof changes)[number]['fields']) =>
        `${codeKey(erpCode)} ${date} ${weighedKg}`;
    // A ticket's number is not enough, as a landlord and a tenant may share one by halves.
    const coded = groupBy(
        unlisted.filter(({erpCode}) => erpCode),
        keyOf,
    );
    return changes.flatMap(change => {
        const before = !change.before?.erpCode && coded.get(keyOf(change.fields))?.pop();
        return before ? {...change, before, fields: {deleted: true}} : [];
    });
}

export const receiptImporter = defineImporter({
    title: 'receipts.title',
    hint: 'erp.receipts.hint',
    columns,
    objection: needsOneOf(columns, CUSTOMER_KEYS, ['ticket', 'erpCode']),
    describe: row => ({
        title: joinDetails(row.ticket ?? row.erpCode, customerIn(row)),
        details: joinDetails(formatDate(row.date), row.crop, `${formatNumber(row.weighedKg(DEFAULT_SACK_KG), 0)} kg`),
    }),
    async save(rows, job) {
        const {tx} = job;
        const all = await tx.find(ProductionReceipt);
        const receiptsOf = groupBy(all, receipt => receipt.customerId);
        const [findPlan, isFirst, taken] = [await planFinder(job), repeatGuard(job), new Set<ProductionReceipt>()];
        const changes: Change<typeof ProductionReceipt>[] = [];

        for (const {row, crop, given} of await readTickets(rows, job)) {
            const stored = receiptsOf
                .get(given.customerId)
                ?.filter(each => each.ticket || each.erpCode || !taken.has(each));
            const before = WAYS_TO_MATCH.reduce<ProductionReceipt | undefined>(
                (found, matches) => found ?? stored?.find(each => matches(given, each)),
                undefined,
            );
            const id =
                before?.id ??
                derivedId(
                    'receipt',
                    given.customerId,
                    codeKey(given.erpCode) || `${given.ticket} ${given.date} ${given.warehouseId}`,
                );
            if (!isFirst(id, row.line) || (row.status === 'cancelled' && !before)) {
                continue;
            }
            const keepsPlan =
                before?.planId && before.cropId === given.cropId && (row.season || before.season) === before.season;
            const plan = keepsPlan ? {id: before.planId, season: before.season} : findPlan(given, row.season);
            const tareKg = given.tareKg ?? before?.tareKg ?? 0;
            const fields = {
                ...given,
                ...discountTableFor(before ?? currentSession().organization),
                ...{id, tareKg, planId: plan?.id ?? null, deleted: row.status === 'cancelled'},
                erpCode: before?.erpCode || given.erpCode,
                ticket: given.ticket || undefined,
                warehouseId: given.warehouseId ?? undefined,
                season: row.season || ((plan ?? before)?.season ?? likelySeason(crop, row.date)),
                grossKg: given.grossKg ?? Math.max(before?.grossKg ?? 0, given.weighedKg + tareKg),
                moisturePct: row.moisturePct ?? before?.moisturePct ?? 0,
                impurityPct: row.impurityPct ?? before?.impurityPct ?? 0,
            };
            changes.push({lines: [row.line], before, fields, marks: {importedAt: tx.now}});
            if (before) {
                taken.add(before);
            }
        }
        await job.put(ProductionReceipt, 'receipts.title', [
            ...changes,
            ...movedAway(
                changes,
                all.filter(each => !taken.has(each)),
            ),
        ]);
    },
});
