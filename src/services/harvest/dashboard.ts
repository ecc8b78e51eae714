import {Customer} from '../../entities/Customer';
import {Municipality} from '../../entities/Municipality';
import {type DoseUnit, Product} from '../../entities/Product';
import {User} from '../../entities/User';
import type {Season} from '../../rules/seasons';
import {db, type Page, paged, type Sql, sql} from '../database';
import {matching, municipalityOfPlan, type PlanFilter, plansWithCustomers} from './filter';

export interface Totals {
    plans: number;
    areaHa: number;
    /** Harvested where known, else at the latest estimate. */
    kg: number;
    /** At each plan's first estimate. */
    firstKg: number;
    inputsCents: number;
}

export interface Group extends Totals {
    key: string;
    name: string | null;
}

export interface ProductDemand {
    productId: string;
    name: string;
    unit: string;
    doseUnit: DoseUnit;
    quantity: number;
    packs: number;
    valueCents: number;
}

const SUMS = sql`COUNT(*) AS plans, TOTAL(p.areaHa) AS areaHa, TOTAL(p.currentKg) AS kg,
    TOTAL(p.expectedKg) AS firstKg, TOTAL(p.inputsCents) AS inputsCents`;

function totalsBy(filter: PlanFilter, key: Sql, name: Sql): Promise<Group[]> {
    return db.rows(sql`SELECT g.*, ${name} AS name FROM (SELECT ${key} AS key, ${SUMS}
        FROM ${plansWithCustomers} WHERE ${matching(filter)} GROUP BY 1) g ORDER BY key`);
}

export async function totalsOf(filter: PlanFilter): Promise<Totals> {
    return (await db.rows<Totals>(sql`SELECT ${SUMS} FROM ${plansWithCustomers} WHERE ${matching(filter)}`))[0];
}

const applications = (filter: PlanFilter) =>
    sql`${plansWithCustomers} CROSS JOIN planApplication a ON a.sourceId = p.id WHERE ${matching(filter)}`;

export function demandByProduct(filter: PlanFilter): Promise<ProductDemand[]> {
    return db.rows(sql`SELECT d.*, product.name, product.unit, product.doseUnit FROM (
            SELECT a.productId, TOTAL(a.quantity) AS quantity, TOTAL(a.packs) AS packs, TOTAL(a.valueCents) AS valueCents
            FROM ${applications(filter)} GROUP BY 1
        ) d JOIN ${Product} product ON product.id = d.productId ORDER BY valueCents DESC`);
}

const unplanned = (season: Season) => sql`${Customer} c WHERE c.status <> 'inactive'
    AND NOT EXISTS (SELECT 1 FROM harvestPlan WHERE customerId = c.id AND season = ${season} AND deleted = 0)`;

export interface UnplannedGrower extends Pick<Customer, 'id' | 'name' | 'status'> {
    /** What they planted in the season given as `before`. */
    formerAreaHa: number;
}

export function listUnplannedGrowers(season: Season, before: Season, page: Page): Promise<UnplannedGrower[]> {
    return db.rows(sql`SELECT c.id, c.name, c.status, (SELECT TOTAL(areaHa) FROM harvestPlan
            WHERE customerId = c.id AND season = ${before} AND deleted = 0) AS formerAreaHa
        FROM ${unplanned(season)} ORDER BY c.sortName, c.id ${paged(page)}`);
}

export async function seasonDashboard(filter: PlanFilter & {season: Season}) {
    return {
        totals: await totalsOf(filter),
        byCrop: await totalsBy(filter, sql`p.cropId`, sql`(SELECT name FROM crop WHERE id = g.key)`),
        byMunicipality: await totalsBy(
            filter,
            municipalityOfPlan,
            sql`(SELECT name FROM ${Municipality} WHERE id = g.key)`,
        ),
        byAgent: await totalsBy(filter, sql`c.ownerId`, sql`(SELECT name FROM ${User} WHERE id = g.key)`),
        byHarvestMonth: await totalsBy(filter, sql`substr(p.currentHarvestDate, 1, 7)`, sql`NULL`),
        demandByMonth: await db.rows<{key: string; inputsCents: number}>(sql`
            SELECT substr(a.date, 1, 7) AS key, TOTAL(a.valueCents) AS inputsCents FROM ${applications(
                filter,
            )} GROUP BY 1`),
        demandByProduct: await demandByProduct(filter),
        unplannedGrowers: await db.total(sql`SELECT COUNT(*) FROM ${unplanned(filter.season)}`),
    };
}
export type SeasonDashboard = Awaited<ReturnType<typeof seasonDashboard>>;
