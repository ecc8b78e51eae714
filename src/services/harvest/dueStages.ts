import {Visit} from '../../entities/Visit';
import {addDays} from '../../rules/dates';
import {keyStageDue} from '../../rules/harvest/stages';
import {db, sql} from '../database';
import {defineDueSource, type DueQuery} from '../visits/due/source';
import {findPlans} from './plans';

const WEIGHT = 25;
const LATEST_HARVEST_DAYS = 45;

/** Gives the day of the last month's latest visit to a plan's property, if there was one. */
export async function lastVisitFinder({today, customerIds}: Pick<DueQuery, 'today' | 'customerIds'>) {
    const visits = await db.rows<{place: string; date: string}>(sql`
        SELECT COALESCE(propertyId, customerId) AS place, MAX(date) AS date FROM ${Visit}
        WHERE customerId IN ${customerIds} AND status = 'done' AND kind <> 'call' AND date >= ${addDays(today, -30)}
        GROUP BY 1`);
    const lastVisit = new Map(visits.map(({place, date}) => [place, date]));
    return (plan: {customerId: string; propertyId: string}) =>
        [lastVisit.get(plan.propertyId), lastVisit.get(plan.customerId)].filter(Boolean).sort().pop();
}

/** A key stage is due until someone visits the grower's property or notes the crop's stage. */
export const keyStagesDue = defineDueSource(async ({today, until, customerIds}) => {
    const plans = await findPlans(sql`c.id IN ${customerIds} AND +p.status IN ('planned', 'planted')
        AND p.startDate <= ${until} AND +p.endDate >= ${addDays(today, -LATEST_HARVEST_DAYS)}`);
    const lastVisitTo = await lastVisitFinder({today, customerIds});

    return plans.flatMap(({customerId, propertyId, propertyName: property, crop, calendar}) => {
        const seen = [lastVisitTo({customerId, propertyId}), calendar.sighting?.date];
        const due = keyStageDue(calendar, seen.filter(Boolean).sort().pop() ?? null, today, until);
        if (!due) {
            return [];
        }
        const stage = `${due.code} (${due.name})`;
        const params = {crop: crop.name, stage, property};
        const visit = {propertyId, purpose: `${crop.name} ${stage}`};
        return [{customerId, dueDate: due.date, weight: WEIGHT, key: 'harvest.stageDue' as const, params, visit}];
    });
});
