import {Customer} from '../../entities/Customer';
import {type DoseUnit, Product} from '../../entities/Product';
import type {CalendarDate} from '../../rules/dates';
import type {Cents} from '../../rules/money';
import type {Season} from '../../rules/seasons';
import {allOf, db, EVERY_ROW, type Page, paged, type Sql, sql} from '../database';
import {refreshSummary} from '../database/summaries';
import {PlanApplication} from '../harvest/projections';
import {OrderedLine} from '../orders/orderLines';
import {currentSession, isAgent} from '../session';
import {NeedSummary} from './needSummary';

/** Below this a gap is what binary fractions leave behind, not a need. */
const NOTHING = 1e-6;
/** An opportunity this many days away ranks at half its value. */
const HALF_VALUE_DAYS = 30;

export const roundedUp = (packs: Sql) => sql`CAST(${packs} + ${1 - NOTHING} AS INTEGER)`;

export interface NeedFilter {
    seasons: Season[];
    customerId?: string;
    /** A subquery of customer ids. */
    customerIds?: Sql;
    agentId?: string | null;
    productId?: string | null;
}

export interface NeedTotals {
    potentialCents: Cents;
    soldCents: Cents;
    gapCents: Cents;
}

/** What one customer's plans need of one product in one season, against what was ordered. In the dose unit. */
export interface Need extends NeedTotals {
    id: string;
    customerId: string;
    customerName: string;
    agentId: string;
    productId: string;
    productName: string;
    doseUnit: DoseUnit;
    packSize: number;
    season: Season;
    needed: number;
    ordered: number;
    gap: number;
    /** The first application that the orders do not cover. */
    neededBy: CalendarDate | null;
    lastDate: CalendarDate | null;
}

// A need is already in the reader's scope, so what belongs to it is read by index without a second scope test.
const sameNeed = (alias: Sql) =>
    sql`${alias}.season = n.season AND ${alias}.customerId = n.customerId AND ${alias}.productId = n.productId`;

const linesOfNeed = sql`orderedLine o WHERE ${sameNeed(sql`o`)}`;

function within({seasons, customerId, customerIds, agentId, productId}: NeedFilter): Sql {
    return allOf(
        sql`n.season IN ${seasons}`,
        customerId && sql`n.customerId = ${customerId}`,
        customerIds && sql`n.customerId IN ${customerIds}`,
        agentId && sql`n.customerId IN (SELECT id FROM ${Customer} WHERE ownerId = ${agentId})`,
        productId && sql`+n.productId = ${productId}`,
    );
}

/**
 * The rows of `NeedSummary`. Both tables are summed in the order of their indexes, so that nothing has to be sorted.
 * With `from`, only the needs with an application from that day on.
 */
function summedNeeds(filter: NeedFilter, from?: CalendarDate): Sql {
    const grouped = sql`n WHERE ${within(filter)} GROUP BY season, customerId, productId`;
    const unplanned = sql`UNION ALL SELECT customerId, season, productId, 0, NULL, NULL, sum(packs)
        FROM ${OrderedLine} ${grouped} HAVING NOT EXISTS (SELECT 1 FROM planApplication a WHERE ${sameNeed(sql`a`)})`;
    return sql`SELECT n.*, c.ownerId AS agentId, CASE WHEN n.packs = 0 THEN 0
            ELSE (SELECT total(o.valueCents * (o.status = 'confirmed')) FROM ${linesOfNeed}) END AS soldCents
        FROM (SELECT customerId, season, productId, sum(quantity) AS needed, min(date) AS firstDate,
                max(date) AS lastDate, (SELECT total(o.packs) FROM ${linesOfNeed}) AS packs
            FROM ${PlanApplication} ${grouped} ${from ? sql`HAVING max(date) >= ${from}` : unplanned}) n
        CROSS JOIN ${Customer} c ON c.id = n.customerId`;
}

const keptNeeds: typeof summedNeeds = (filter, from) =>
    sql`SELECT * FROM ${NeedSummary} n WHERE ${allOf(within(filter), from && sql`n.lastDate >= ${from}`)}`;

/** The whole organisation's needs come from their summary. One portfolio is quick to sum, and the demo keeps nothing. */
async function sourceFor({seasons, agentId, customerId, customerIds}: NeedFilter): Promise<typeof summedNeeds> {
    const {store, isDemo} = currentSession();
    if (agentId || customerId || customerIds || isAgent() || isDemo) {
        return summedNeeds;
    }
    for (const season of seasons) {
        await refreshSummary(store, NeedSummary, season, ids => summedNeeds({seasons: [season], customerIds: ids}));
    }
    return keptNeeds;
}

/** Prices each need. Submitted orders count, pending or confirmed; only confirmed ones are sold. */
function needRows(summed: Sql): Sql {
    const gap = sql`CASE WHEN n.needed - n.packs * p.packSize > ${NOTHING} THEN n.needed - n.packs * p.packSize ELSE 0 END`;
    return sql`(SELECT n.*, p.name AS productName, p.doseUnit AS doseUnit, p.packSize AS packSize,
            n.packs * p.packSize AS ordered, ${gap} AS gap,
            CAST(n.needed * p.listPriceCents / p.packSize + 0.5 AS INTEGER) AS potentialCents,
            CAST(${gap} * p.listPriceCents / p.packSize + 0.5 AS INTEGER) AS gapCents
        FROM (${summed}) n CROSS JOIN ${Product} p ON p.id = n.productId)`;
}

export const neededBy = sql`CASE WHEN n.gap = 0 THEN NULL WHEN n.ordered = 0 THEN n.firstDate
    ELSE (SELECT min(a.date) FROM planApplication a WHERE ${sameNeed(sql`a`)} AND n.ordered + ${NOTHING} <
        (SELECT sum(b.quantity) FROM planApplication b WHERE ${sameNeed(sql`b`)} AND b.date <= a.date)) END`;

export interface NeedQuery extends NeedFilter {
    today: CalendarDate;
    /** `open` is a gap with an application still to come; `gaps` includes those whose time has passed. */
    shown: 'open' | 'gaps' | 'all';
}

export function shownNeeds({shown, today, ...filter}: NeedQuery, source = summedNeeds): Sql {
    const summed = source(filter, shown === 'open' ? today : undefined);
    return sql`${needRows(summed)} n WHERE ${allOf(shown !== 'all' && sql`n.gap > 0`)}`;
}

/** Whether the gap was open on that day, before the given order was taken. The caller answers for the scope. */
export function hadOpenNeed(
    need: Pick<Need, 'customerId' | 'productId' | 'season'>,
    day: CalendarDate,
    orderId: string,
): Sql {
    const packs = sql`SELECT total(o.packs) FROM ${linesOfNeed} AND o.sourceId <> ${orderId}
        AND (SELECT date FROM salesOrder WHERE id = o.sourceId) <= ${day}`;
    return sql`EXISTS (SELECT 1 FROM planApplication n WHERE ${within({...need, seasons: [need.season]})}
        GROUP BY n.productId HAVING max(n.date) >= ${day}
            AND sum(n.quantity) - (${packs}) * (SELECT packSize FROM product WHERE id = n.productId) > ${NOTHING})`;
}

/** Ranked by value, which counts for less the further off it is needed. */
function ranked(columns: Sql, needs: Sql, today: CalendarDate, page?: Page): Sql {
    return sql`SELECT *, (SELECT name FROM customer WHERE id = page.customerId) AS customerName FROM (
        SELECT ${columns}, n.customerId || n.season || n.productId AS id, ${neededBy} AS neededBy FROM ${needs}
        ORDER BY n.gap = 0, n.lastDate < ${today},
            n.gapCents / (1 + max(0, julianday(neededBy) - julianday(${today})) / ${HALF_VALUE_DAYS}) DESC, id
        ${paged(page ?? EVERY_ROW)}) page`;
}

export async function listNeeds(query: NeedQuery, page?: Page): Promise<Need[]> {
    return db.rows(ranked(sql`n.*`, shownNeeds(query, await sourceFor(query)), query.today, page));
}

/** The first page's rows carry the totals of all pages, since one pass over the needs gives both. */
export async function listNeedsWithTotals(query: NeedQuery, page: Page): Promise<(Need & {totals?: NeedTotals})[]> {
    if (page.offset > 0) {
        return listNeeds(query, page);
    }
    const needs = shownNeeds(query, await sourceFor(query));
    const sums = sql`SELECT total(potentialCents) AS allPotential, total(soldCents) AS allSold, total(gapCents) AS allGap
        FROM shown`;
    // Without the LIMIT and OFFSET, SQLite works `shown` out for each use. Before 3.35 it does so anyway.
    const rows = await db.rows<Need & Record<'allPotential' | 'allSold' | 'allGap', Cents>>(sql`
        WITH shown AS (SELECT n.* FROM ${needs} LIMIT -1 OFFSET 0)
        ${ranked(sql`n.*, t.*`, sql`(${sums}) t CROSS JOIN shown n`, query.today, page)}`);
    return rows.map(({allPotential, allSold, allGap, ...need}) => ({
        ...need,
        totals: {potentialCents: allPotential, soldCents: allSold, gapCents: allGap},
    }));
}

export type NeedCell = NeedTotals & Record<'productId' | 'agentId', string> & {wholePacks: number};

/** The needs' totals by product and agent, in rows to be added up. */
export async function needCells(filter: NeedFilter): Promise<NeedCell[]> {
    const needs = needRows((await sourceFor(filter))(filter));
    return db.rows(sql`
        SELECT productId, agentId, total(potentialCents) AS potentialCents, total(gapCents) AS gapCents,
            total(soldCents) AS soldCents, total(${roundedUp(sql`needed / packSize`)}) AS wholePacks
        FROM ${needs} GROUP BY agentId, productId`);
}
