import {SoilAnalysis} from '../../entities/SoilAnalysis';
import {groupBy} from '../../lib/lists';
import {t} from '../../locales';
import {addDays} from '../../rules/dates';
import {latestFor, oldestValidFor, SUBSOIL_CM} from '../../rules/soil/analysis';
import {db, sql} from '../database';
import {DAYS_BEFORE_PLANTING, lastVisitFinder, openPlans} from '../visits/due/sharedReads';
import {defineDueSource, type DueReason} from '../visits/due/source';

const WEIGHT = 5;

/** Land that is about to be planted with no valid analysis is due once a property, and rests for a month after a visit. */
export const soilAnalysesDue = defineDueSource(async query => {
    const {today, customerIds} = query;
    const [plans, samples, lastVisitTo] = await Promise.all([
        openPlans(query),
        db.rows<Pick<SoilAnalysis, 'propertyId' | 'plotId' | 'date'>>(
            sql`SELECT propertyId, plotId, date FROM ${SoilAnalysis} WHERE customerId IN ${customerIds} AND depthFromCm < ${SUBSOIL_CM}`,
        ),
        lastVisitFinder(query),
    ]);
    const samplesOf = groupBy(samples, sample => sample.propertyId);
    const reasons = new Map<string, DueReason>();
    for (const {customerId, propertyId, propertyName, crop, plots, startDate} of plans.filter(
        plan => plan.status === 'planned' && plan.startDate >= today && !lastVisitTo(plan),
    )) {
        const plotIds = plots.length > 0 ? plots.map(use => use.plotId) : [null];
        const [oldest] = plotIds.map(id => latestFor(id, samplesOf.get(propertyId) ?? [])[0]?.date ?? '').sort();
        if (oldest < oldestValidFor(startDate)) {
            reasons.set(propertyId, {
                customerId,
                dueDate: addDays(startDate, -DAYS_BEFORE_PLANTING),
                weight: WEIGHT,
                key: oldest ? 'soil.due.old' : 'soil.due.missing',
                params: {crop: crop.name, property: propertyName},
                visit: {propertyId, purpose: t('soil.due.purpose')},
            });
        }
    }
    return [...reasons.values()];
});
