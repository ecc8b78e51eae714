import {Customer} from '../../entities/Customer';
import {type DoseUnit, Product} from '../../entities/Product';
import type {CalendarDate} from '../../rules/dates';
import type {Cents} from '../../rules/money';
import type {Season} from '../../rules/seasons';
import {allOf, db, type Page, paged, type Sql, sql} from '../database';
import {PlanApplication} from '../harvest/projections';
import {OrderedLine} from '../orders/orderLines';

/** Below this a gap is what binary fractions leave behind, not a need. */
const NOTHING = 1e-6;
/** An opportunity this many days away ranks at half its value. */
const HALF_VALUE_DAYS = 30;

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

interface Reading {
    /** Leaves out what was ordered with no plan. It is a condition on the rest, tested before their orders are read. */
    onlyPlanned?: Sql;
    /** SQLite would work the dates out even for a total that never reads them. */
    hasDates?: boolean;
}

/** Both tables are summed in the order of their indexes, so that nothing has to be sorted. */
function summedNeeds(filter: NeedFilter, {onlyPlanned, hasDates = true}: Reading): Sql {
    const grouped = sql`n WHERE ${within(filter)} GROUP BY season, customerId, productId`;
    const planned = sql`SELECT customerId, season, productId, sum(quantity) AS needed, ${
        hasDates ? sql`min(date)` : null
    } AS firstDate,
            ${hasDates ? sql`max(date)` : null} AS lastDate,
            (SELECT total(o.packs) FROM ${linesOfNeed}) AS packs
        FROM ${PlanApplication} ${grouped}`;
    return onlyPlanned
        ? sql`${planned} HAVING ${onlyPlanned}`
        : sql`${planned} UNION ALL SELECT customerId, season, productId, 0, NULL, NULL, sum(packs)
            FROM ${OrderedLine} ${grouped}
            HAVING NOT EXISTS (SELECT 1 FROM planApplication a WHERE ${sameNeed(sql`a`)})`;
}

const ownedAndListed = sql`CROSS JOIN ${Customer} c ON c.id = n.customerId CROSS JOIN ${Product} p ON p.id = n.productId`;
const sold = (line: Sql) => sql`total(${line}.valueCents * (${line}.status = 'confirmed'))`;

/** Every need as a row. Submitted orders count, pending or confirmed; only confirmed ones are sold. */
function needRows(filter: NeedFilter, reading: Reading = {}): Sql {
    const gap = sql`CASE WHEN n.needed - n.packs * p.packSize > ${NOTHING} THEN n.needed - n.packs * p.packSize ELSE 0 END`;
    return sql`(SELECT n.*, c.name AS customerName, c.ownerId AS agentId, p.name AS productName, p.doseUnit, p.packSize,
            n.packs * p.packSize AS ordered, ${gap} AS gap,
            round(n.needed * p.listPriceCents / p.packSize) AS potentialCents,
            round(${gap} * p.listPriceCents / p.packSize) AS gapCents,
            CASE WHEN n.packs = 0 THEN 0 ELSE (SELECT ${sold(sql`o`)} FROM ${linesOfNeed}) END AS soldCents
        FROM (${summedNeeds(filter, reading)}) n ${ownedAndListed})`;
}

export const neededBy = sql`CASE WHEN n.gap = 0 THEN NULL WHEN n.ordered = 0 THEN n.firstDate
    ELSE (SELECT min(a.date) FROM planApplication a WHERE ${sameNeed(sql`a`)} AND n.ordered + ${NOTHING} <
        (SELECT sum(b.quantity) FROM planApplication b WHERE ${sameNeed(sql`b`)} AND b.date <= a.date)) END`;

export interface NeedQuery extends NeedFilter {
    today: CalendarDate;
    /** `open` is a gap with an application still to come; `gaps` includes those whose time has passed. */
    shown: 'open' | 'gaps' | 'all';
}

export function shownNeeds({shown, today, ...filter}: NeedQuery): Sql {
    const onlyPlanned = allOf(shown === 'open' && sql`max(date) >= ${today}`);
    return shown === 'all'
        ? sql`${needRows(filter)} n WHERE 1`
        : sql`${needRows(filter, {onlyPlanned})} n WHERE n.gap > 0`;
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
    return sql`SELECT ${columns}, n.customerId || n.season || n.productId AS id, ${neededBy} AS neededBy FROM ${needs}
        ORDER BY n.gap = 0, n.lastDate < ${today},
            n.gapCents / (1 + max(0, julianday(neededBy) - julianday(${today})) / ${HALF_VALUE_DAYS}) DESC, id
        ${paged(page)}`;
}

export function listNeeds(query: NeedQuery, page?: Page): Promise<Need[]> {
    return db.rows(ranked(sql`n.*`, shownNeeds(query), query.today, page));
}

/** The first page's rows carry the totals of all pages, since one pass over the needs gives both. */
export async function listNeedsWithTotals(query: NeedQuery, page: Page): Promise<(Need & {totals?: NeedTotals})[]> {
    if (page.offset > 0) {
        return listNeeds(query, page);
    }
    const sums = sql`SELECT total(potentialCents) AS allPotential, total(soldCents) AS allSold, total(gapCents) AS allGap
        FROM shown`;
    // Without the LIMIT and OFFSET, SQLite works `shown` out for each use. Before 3.35 it does so anyway.
    const rows = await db.rows<Need & Record<'allPotential' | 'allSold' | 'allGap', Cents>>(sql`
        WITH shown AS (SELECT n.* FROM ${shownNeeds(query)} LIMIT -1 OFFSET 0)
        ${ranked(sql`n.*, t.*`, sql`(${sums}) t CROSS JOIN shown n`, query.today, page)}`);
    return rows.map(({allPotential, allSold, allGap, ...need}) => ({
        ...need,
        totals: {potentialCents: allPotential, soldCents: allSold, gapCents: allGap},
    }));
}

export type NeedCell = NeedTotals & Record<'productId' | 'agentId', string>;

/**
 * The needs' totals by product and agent, in rows to be added up. What was sold does not depend on any plan, so it is
 * summed straight from the orders.
 */
export function needCells(filter: NeedFilter): Promise<NeedCell[]> {
    return db.rows(sql`
        SELECT productId, agentId, total(potentialCents) AS potentialCents, total(gapCents) AS gapCents, 0 AS soldCents
        FROM ${needRows(filter, {onlyPlanned: allOf(), hasDates: false})} GROUP BY agentId, productId
        UNION ALL SELECT n.productId, c.ownerId, 0, 0, ${sold(sql`n`)}
        FROM ${OrderedLine} n ${ownedAndListed} WHERE ${within(filter)} GROUP BY c.ownerId, n.productId`);
}
