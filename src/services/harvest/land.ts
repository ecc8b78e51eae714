import {HarvestPlan} from '../../entities/HarvestPlan';
import {Plot} from '../../entities/Plot';
import {landOf, Property} from '../../entities/Property';
import {groupBy} from '../../lib/lists';
import {type Land, overusesOf} from '../../rules/harvest/landUse';
import type {Season} from '../../rules/seasons';
import {db, type Reader, type Sql, sql} from '../database';
import {propertyOfPlan} from './filter';

export interface PlannedLand {
    customerId: string;
    land: Land;
    /** In the order that they take the land. */
    plans: HarvestPlan[];
}

/** Newest first. */
export function seasonsOf(plans: {season: Season}[]): Season[] {
    return [...new Set(plans.map(plan => plan.season))].sort().reverse();
}

type Named = {id: string; name: string};

/** Properties with their plots and plans, in three queries and without their boundaries. */
export async function loadLands(
    reader: Reader,
    propertyIds: string[],
    which: Sql = sql`1`,
): Promise<Map<string, PlannedLand>> {
    const ids = [...new Set(propertyIds)];
    const properties = await reader.rows<Named & {areaHa: number | null; customerId: string}>(
        sql`SELECT id, name, areaHa, customerId FROM ${Property} WHERE id IN ${ids}`,
    );
    const plots = await reader.rows<Named & {areaHa: number; propertyId: string}>(
        sql`SELECT id, name, areaHa, propertyId FROM ${Plot} WHERE propertyId IN ${ids} ORDER BY name`,
    );
    const plans = await reader.find(HarvestPlan, sql`propertyId IN ${ids} AND ${which} ORDER BY startDate, id`);
    const plotsOf = groupBy(plots, plot => plot.propertyId);
    const plansOf = groupBy(plans, plan => plan.propertyId);
    return new Map(
        properties.map(property => [
            property.id,
            {
                customerId: property.customerId,
                land: landOf(property, plotsOf.get(property.id) ?? []),
                plans: plansOf.get(property.id) ?? [],
            },
        ]),
    );
}

export async function loadLand(
    propertyId: string | null | undefined,
    reader: Reader = db,
): Promise<PlannedLand | null> {
    return propertyId ? (await loadLands(reader, [propertyId])).get(propertyId) ?? null : null;
}

/**
 * The season's plans that no longer fit, because a boundary shrank or two devices planned the same land. SQL finds the
 * properties whose overlapping plans add up to too much, and the area rule judges only those.
 */
export async function flaggedPlanIds(season: Season): Promise<string[]> {
    const inSeason = sql`${HarvestPlan} p WHERE p.season = ${season} AND +p.status <> 'lost'`;
    const [{first, last}] = await db.rows<Record<'first' | 'last', string | null>>(
        sql`SELECT min(startDate) AS first, max(endDate) AS last FROM ${inSeason}`,
    );
    const suspects = await db.rows<{propertyId: string}>(sql`
        SELECT p.propertyId FROM ${inSeason}
            AND (SELECT SUM(o.areaHa) FROM harvestPlan o WHERE o.propertyId = p.propertyId AND o.deleted = 0
                AND +o.status <> 'lost' AND o.startDate < p.endDate AND +o.endDate > p.startDate)
            > COALESCE((SELECT areaHa FROM ${propertyOfPlan}),
                (SELECT SUM(areaHa) FROM plot WHERE propertyId = p.propertyId AND deleted = 0))
        UNION ALL SELECT t.propertyId FROM plot t CROSS JOIN planPlot u ON u.plotId = t.id
        WHERE t.propertyId IN (SELECT p.propertyId FROM ${inSeason}) AND u.startDate < ${last} AND u.endDate > ${first}
            AND max(t.areaHa, ROUND(t.areaHa, 2)) < (SELECT SUM(v.areaHa) FROM planPlot v
                WHERE v.plotId = u.plotId AND v.startDate < u.endDate AND v.endDate > u.startDate)`);
    const lands = await loadLands(
        db,
        suspects.map(suspect => suspect.propertyId),
    );
    return [...lands.values()].flatMap(({land, plans}) =>
        plans.filter(plan => plan.season === season && overusesOf(plan, plans, land).length > 0).map(plan => plan.id),
    );
}
