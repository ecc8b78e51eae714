import {Plot} from '../../entities/Plot';
import {Property} from '../../entities/Property';
import type {CalendarDate} from '../../rules/dates';
import {type Boundary, innerPoint, type LatLng} from '../../rules/geo';
import {byId} from '../../lib/lists';
import {stageOn} from '../../rules/harvest/stages';
import {db, sql} from '../database';
import {matching, type PlanFilter, plansWithCustomers} from './filter';
import {findPlans, type PlanSummary} from './plans';

export const MAX_MAPPED_PLANS = 400;

export interface MappedPlan {
    plan: PlanSummary;
    /** Its plots, else its property; empty when it has only a point, or no place at all. */
    boundaries: Boundary[];
    point: LatLng | null;
}

export async function placePlans(plans: PlanSummary[]): Promise<MappedPlan[]> {
    const plots = byId(await db.find(Plot, sql`id IN ${plans.flatMap(plan => plan.plots.map(use => use.plotId))}`));
    const properties = byId(await db.find(Property, sql`id IN ${plans.map(plan => plan.propertyId)}`));
    return plans.map(plan => {
        const {boundary = null, lat = null, lng = null} = properties.get(plan.propertyId) ?? {};
        const drawn = plan.plots.map(use => plots.get(use.plotId)?.boundary).filter(shape => !!shape);
        return {
            plan,
            boundaries: plan.plots.length === 0 && boundary ? [boundary] : drawn,
            point: drawn.length > 0 ? innerPoint(drawn[0]) : lat !== null && lng !== null ? {lat, lng} : null,
        };
    });
}

/** The crops in the ground on a day, each with that day's stage. Past the limit, the largest are the ones shown. */
export async function seasonMap(filter: PlanFilter, day: CalendarDate) {
    const largest = await db.rows<{
        id: string;
        customerId: string;
    }>(sql`SELECT p.id, p.customerId FROM ${plansWithCustomers}
        WHERE ${matching(filter)} AND p.startDate <= ${day} AND p.endDate > ${day}
        ORDER BY p.areaHa DESC, p.customerId, p.id LIMIT ${MAX_MAPPED_PLANS + 1}`);
    const found = await findPlans(sql`c.id IN ${largest.map(plan => plan.customerId)}
        AND +p.id IN ${largest.map(plan => plan.id)} ORDER BY p.areaHa DESC, p.customerId, p.id`);
    const plans = found
        .slice(0, MAX_MAPPED_PLANS)
        .map(plan => ({...plan, stage: stageOn(day, {status: 'planted'}, plan.calendar)}));
    const placed = await placePlans(plans);
    return {placed, unplaced: placed.filter(({point}) => !point).length, isCut: found.length > MAX_MAPPED_PLANS};
}
