import {HarvestPlan} from '../../../entities/HarvestPlan';
import {Visit} from '../../../entities/Visit';
import {changesTo} from '../../database/changes';
import {sql} from '../../database/sql';
import type {Transaction} from '../../database/writer';
import {loadSightings} from '../../harvest/sightings';

const stagesIn = (visit: Visit | null) =>
    visit?.status === 'done' && !visit.deleted ? visit.observations.map(seen => seen.stage).join('') : '';

/** A crop whose stage a visit noted has been planted. It waits for the visit's end, since a stage may be a slip of the thumb. */
export async function plansFollowSeenStages(transaction: Transaction): Promise<void> {
    for (const {before, after} of changesTo(Visit, transaction)) {
        if (stagesIn(after) && stagesIn(after) !== stagesIn(before)) {
            const plans = await transaction.find(
                HarvestPlan,
                sql`customerId = ${after.customerId} AND +status = 'planned'`,
            );
            const sightingsOf = await loadSightings(transaction, plans);
            const seen = plans.filter(plan =>
                sightingsOf(plan).some(({date}) => date === after.date && date >= plan.startDate),
            );
            const {markPlanted} = await import('../../harvest/steps');
            await markPlanted(
                transaction,
                seen.map(plan => plan.id),
            );
        }
    }
}
