import {keyStageDue} from '../../rules/harvest/stages';
import {earliestOpenEnd, lastVisitFinder, openPlans} from '../visits/due/sharedReads';
import {defineDueSource} from '../visits/due/source';

const WEIGHT = 25;

/** A key stage is due until someone visits the grower's property or notes the crop's stage. */
export const keyStagesDue = defineDueSource(async query => {
    const {today, until} = query;
    const [open, lastVisitTo] = await Promise.all([openPlans(query), lastVisitFinder(query)]);
    const plans = open.filter(plan => plan.startDate <= until && plan.endDate >= earliestOpenEnd(query));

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
