import {z} from 'zod';
import type {HarvestPlan} from '../../entities/HarvestPlan';
import {StageSighting} from '../../entities/StageSighting';
import {Visit} from '../../entities/Visit';
import {addDays} from '../../rules/dates';
import {groupBy} from '../../lib/lists';
import type {Sighting} from '../../rules/harvest/stages';
import {defineProjection} from '../database/localTable';
import type {Reader} from '../database/reader';
import {sql} from '../database/sql';

/** A crop that runs late is still seen in the field for a while after its planned harvest. */
const OVERRUN_DAYS = 45;

export const VisitStage = defineProjection({
    name: 'visitStage',
    source: Visit,
    columns: {
        date: z.string(),
        propertyId: z.string().nullable(),
        plotId: z.string().nullable(),
        cropId: z.string(),
        stageCode: z.string(),
    },
    indexes: [['customerId', 'date', 'stageCode', 'propertyId', 'plotId', 'cropId']],
    rows: ({date, propertyId, observations, status}) =>
        observations.flatMap(({plotId, cropId, stage}) =>
            cropId && stage && status !== 'cancelled' ? [{date, propertyId, plotId, cropId, stageCode: stage}] : [],
        ),
});

interface Seen extends Sighting {
    customerId: string;
    planId: string | null;
    propertyId: string | null;
    plotId: string | null;
    cropId: string | null;
}

export type SightedPlan = Pick<
    HarvestPlan,
    'id' | 'customerId' | 'propertyId' | 'cropId' | 'plots' | 'startDate' | 'endDate'
>;

function isOfPlan(seen: Seen, plan: SightedPlan): boolean {
    if (seen.planId) {
        return seen.planId === plan.id;
    }
    return (
        seen.cropId === plan.cropId &&
        (seen.propertyId ?? plan.propertyId) === plan.propertyId &&
        (!seen.plotId || plan.plots.length === 0 || plan.plots.some(use => use.plotId === seen.plotId)) &&
        seen.date <= addDays(plan.endDate, OVERRUN_DAYS)
    );
}

/** Reads, in one query, the stages seen on visits or noted directly, and returns the way to get each plan's. */
export async function loadSightings(reader: Reader, plans: SightedPlan[]): Promise<(plan: SightedPlan) => Sighting[]> {
    const since = plans.reduce((first, {startDate}) => (startDate < first ? startDate : first), '9999');
    const wanted = sql`customerId IN ${[...new Set(plans.map(plan => plan.customerId))]} AND date >= ${since}`;
    const rows = await reader.rows<Seen>(sql`
        SELECT customerId, date, stageCode, NULL AS planId, propertyId, plotId, cropId, 0 AS createdAt
        FROM ${VisitStage} WHERE ${wanted}
        UNION ALL SELECT customerId, date, stageCode, planId, NULL, NULL, NULL, createdAt
        FROM ${StageSighting} WHERE ${wanted} ORDER BY createdAt`);
    const byCustomer = groupBy(rows, seen => seen.customerId);
    return plan => (byCustomer.get(plan.customerId) ?? []).filter(seen => isOfPlan(seen, plan));
}
