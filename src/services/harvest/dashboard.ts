import {Crop} from '../../entities/Crop';
import {Customer} from '../../entities/Customer';
import {Municipality} from '../../entities/Municipality';
import {type DoseUnit, Product} from '../../entities/Product';
import {ProductionReceipt} from '../../entities/ProductionReceipt';
import {User} from '../../entities/User';
import {byId, groupBy} from '../../rules/lists';
import {type Season, shiftSeason} from '../../rules/seasons';
import {allOf, db, type Page, paged, type Sql, sql} from '../database';
import {matching, municipalityOfPlan, type PlanFilter, plansWithCustomers} from './filter';
import {PlanApplication} from './projections';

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

const NOTHING: Totals = {plans: 0, areaHa: 0, kg: 0, firstKg: 0, inputsCents: 0};

function added(rows: Totals[]): Totals {
    const sumOf = (field: string) => rows.reduce((sum, row) => sum + row[field as keyof Totals], 0);
    return Object.fromEntries(Object.keys(NOTHING).map(field => [field, sumOf(field)])) as unknown as Totals;
}

/** One pass over the plans gives a row for each crop, municipality, agent and month that occur together. */
async function breakdownsOf(filter: PlanFilter) {
    type Cell = Totals & Record<'crop' | 'municipality' | 'agent' | 'month', string>;
    const cells = await db.rows<Cell>(sql`SELECT p.cropId AS crop, ${municipalityOfPlan} AS municipality,
        c.ownerId AS agent, substr(p.currentHarvestDate, 1, 7) AS month, ${SUMS}
        FROM ${plansWithCustomers} WHERE ${matching(filter)} GROUP BY 1, 2, 3, 4`);
    const names = byId(
        await db.rows<{id: string; name: string}>(sql`SELECT id, name FROM ${Crop}
            UNION ALL SELECT id, name FROM ${Municipality} UNION ALL SELECT id, name FROM ${User}`),
    );
    const by = (dimension: Exclude<keyof Cell, keyof Totals>): Group[] =>
        [...groupBy(cells, cell => cell[dimension])]
            .map(([key, rows]) => ({key, name: names.get(key)?.name ?? null, ...added(rows)}))
            .sort((a, b) => a.key.localeCompare(b.key));
    return {
        totals: added(cells),
        byCrop: by('crop'),
        byMunicipality: by('municipality'),
        byAgent: by('agent'),
        byHarvestMonth: by('month'),
    };
}

export async function totalsOf(filter: PlanFilter): Promise<Totals> {
    return (await db.rows<Totals>(sql`SELECT ${SUMS} FROM ${plansWithCustomers} WHERE ${matching(filter)}`))[0];
}

/** A season or a crop is read from the applications' own index; any other filter needs their plans. */
function applications(filter: PlanFilter): Sql {
    const {season, cropId, ...others} = filter;
    return Object.values(others).some(Boolean)
        ? sql`${plansWithCustomers} CROSS JOIN planApplication a ON a.sourceId = p.id WHERE ${matching(filter)}`
        : sql`${PlanApplication} a WHERE ${allOf(
              season && sql`season = ${season}`,
              cropId && sql`cropId = ${cropId}`,
          )}`;
}

export function demandByProduct(filter: PlanFilter): Promise<ProductDemand[]> {
    return db.rows(sql`SELECT d.*, product.name, product.unit, product.doseUnit FROM (
            SELECT a.productId, TOTAL(a.quantity) AS quantity, TOTAL(a.packs) AS packs, TOTAL(a.valueCents) AS valueCents
            FROM ${applications(filter)} GROUP BY 1
        ) d JOIN ${Product} product ON product.id = d.productId ORDER BY valueCents DESC`);
}

const unplanned = (season: Season) => sql`${Customer} c WHERE c.status <> 'inactive'
    AND NOT EXISTS (SELECT 1 FROM harvestPlan WHERE customerId = c.id AND season = ${season} AND deleted = 0)`;

export interface UnplannedGrower extends Pick<Customer, 'id' | 'name' | 'status'> {
    /** What they planted in the season before. */
    formerAreaHa: number;
}

export function listUnplannedGrowers(season: Season, page: Page): Promise<UnplannedGrower[]> {
    return db.rows(sql`SELECT c.id, c.name, c.status, (SELECT TOTAL(areaHa) FROM harvestPlan
            WHERE customerId = c.id AND season = ${shiftSeason(season, -1)} AND deleted = 0) AS formerAreaHa
        FROM ${unplanned(season)} ORDER BY c.sortName, c.id ${paged(page)}`);
}

export async function seasonDashboard(filter: {season: Season; cropId?: string}) {
    return {
        ...(await breakdownsOf(filter)),
        demandByMonth: await db.rows<{key: string; inputsCents: number}>(sql`
            SELECT substr(a.date, 1, 7) AS key, TOTAL(a.valueCents) AS inputsCents FROM ${applications(
                filter,
            )} GROUP BY 1`),
        demandByProduct: await demandByProduct(filter),
        deliveredKg: await db.total(sql`SELECT TOTAL(netKg) FROM ${ProductionReceipt}
            WHERE ${allOf(sql`season = ${filter.season}`, filter.cropId && sql`cropId = ${filter.cropId}`)}`),
        unplannedGrowers: await db.total(sql`SELECT COUNT(*) FROM ${unplanned(filter.season)}`),
    };
}
export type SeasonDashboard = Awaited<ReturnType<typeof seasonDashboard>>;
