import {Crop} from '../../entities/Crop';
import {Customer} from '../../entities/Customer';
import {Municipality} from '../../entities/Municipality';
import type {DoseUnit} from '../../entities/Product';
import {ProductionReceipt} from '../../entities/ProductionReceipt';
import {User} from '../../entities/User';
import {byId, groupBy, sumOf} from '../../lib/lists';
import {type Season, shiftSeason} from '../../rules/seasons';
import {allOf, db, type Page, paged, type Sql, sql} from '../database';
import {needCells, roundedUp} from '../insights/needs';
import {isAgent} from '../session';
import {productsOf} from './catalogue';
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
    /** Whole packs, rounded up for each grower, since two cannot share one. */
    packs: number;
    valueCents: number;
}

const SUMS = sql`COUNT(*) AS plans, TOTAL(p.areaHa) AS areaHa, TOTAL(p.currentKg) AS kg,
    TOTAL(p.expectedKg) AS firstKg, TOTAL(p.inputsCents) AS inputsCents`;

function added<Field extends string>(rows: Record<NoInfer<Field>, number>[], fields: readonly Field[]) {
    const sums = fields.map(field => [field, sumOf(rows, row => row[field])]);
    return Object.fromEntries(sums) as Record<Field, number>;
}

const TOTALLED = ['plans', 'areaHa', 'kg', 'firstKg', 'inputsCents'] as const;
const DEMANDED = ['quantity', 'valueCents'] as const;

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
            .map(([key, rows]) => ({key, name: names.get(key)?.name ?? null, ...added(rows, TOTALLED)}))
            .sort((a, b) => a.key.localeCompare(b.key));
    return {
        totals: added(cells, TOTALLED),
        byCrop: by('crop'),
        byMunicipality: by('municipality'),
        byAgent: by('agent'),
        byHarvestMonth: by('month'),
    };
}

export async function totalsOf(filter: PlanFilter): Promise<Totals> {
    return (await db.rows<Totals>(sql`SELECT ${SUMS} FROM ${plansWithCustomers} WHERE ${matching(filter)}`))[0];
}

/** A season or a crop is read from the applications' own index; any other filter, or an agent's scope, needs their plans. */
function applications(filter: PlanFilter): Sql {
    const {season, cropId, ...others} = filter;
    return Object.values(others).some(Boolean) || isAgent()
        ? sql`${plansWithCustomers} CROSS JOIN planApplication a ON a.sourceId = p.id WHERE ${matching(filter)}`
        : sql`${PlanApplication} a WHERE ${allOf(
              season && sql`season = ${season}`,
              cropId && sql`cropId = ${cropId}`,
          )}`;
}

/** A whole season's are among its needs, which are already summed by grower. */
function packsToBuy({season, ...others}: PlanFilter): Promise<{productId: string; wholePacks: number}[]> {
    return season && !Object.values(others).some(Boolean)
        ? needCells({seasons: [season]})
        : db.rows(sql`SELECT productId, TOTAL(${roundedUp(sql`packs`)}) AS wholePacks
            FROM (SELECT a.productId AS productId, TOTAL(a.packs) AS packs FROM ${applications({season, ...others})}
                GROUP BY a.customerId, a.productId) GROUP BY 1`);
}

export async function inputDemand(filter: PlanFilter) {
    type Cell = Pick<ProductDemand, 'productId' | (typeof DEMANDED)[number]> & {month: string};
    const cells = await db.rows<Cell>(sql`SELECT a.month, a.productId, TOTAL(a.quantity) AS quantity,
        TOTAL(a.valueCents) AS valueCents FROM ${applications(filter)} GROUP BY 1, 2`);
    const toBuy = groupBy(await packsToBuy(filter), cell => cell.productId);
    const products = await productsOf(cells);
    const demand = [...groupBy(cells, cell => cell.productId)].flatMap(([productId, rows]): ProductDemand[] => {
        const product = products.get(productId);
        return product
            ? [
                  {
                      productId,
                      name: product.name,
                      unit: product.unit,
                      doseUnit: product.doseUnit,
                      packs: added(toBuy.get(productId) ?? [], ['wholePacks']).wholePacks,
                      ...added(rows, DEMANDED),
                  },
              ]
            : [];
    });
    return {
        byProduct: demand.sort((a, b) => b.valueCents - a.valueCents),
        byMonth: [...groupBy(cells, cell => cell.month)].map(([key, rows]) => ({
            key,
            amount: sumOf(rows, row => row.valueCents),
        })),
    };
}

export type InputDemand = Awaited<ReturnType<typeof inputDemand>>;

const unplanned = (season: Season) => sql`${Customer} c WHERE c.status <> 'inactive'
    AND NOT EXISTS (SELECT 1 FROM harvestPlan WHERE customerId = c.id AND season = ${season} AND deleted = 0)`;

export interface UnplannedGrower extends Pick<Customer, 'id' | 'name' | 'status'> {
    /** What they planted in the season before. */
    formerAreaHa: number;
}

export function listUnplannedGrowers(season: Season, page: Page): Promise<UnplannedGrower[]> {
    return db.rows(sql`SELECT c.id, c.name, c.status, (SELECT TOTAL(areaHa) FROM harvestPlan
            WHERE customerId = c.id AND season = ${shiftSeason(season, -1)} AND deleted = 0) AS formerAreaHa
        FROM ${unplanned(season)} ORDER BY c.sortName ${paged(page)}`);
}

export async function seasonDashboard(filter: {season: Season; cropId?: string}) {
    return {
        filter,
        ...(await breakdownsOf(filter)),
        deliveredKg: await db.total(sql`SELECT TOTAL(netKg) FROM ${ProductionReceipt}
            WHERE ${allOf(sql`season = ${filter.season}`, filter.cropId && sql`cropId = ${filter.cropId}`)}`),
        unplannedGrowers: await db.total(sql`SELECT COUNT(*) FROM ${unplanned(filter.season)}`),
    };
}
export type SeasonDashboard = Awaited<ReturnType<typeof seasonDashboard>>;
