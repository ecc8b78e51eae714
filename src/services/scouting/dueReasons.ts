import {Outbreak} from '../../entities/Outbreak';
import {Visit} from '../../entities/Visit';
import {groupBy} from '../../lib/lists';
import {formatDate} from '../../locales/format';
import {addDays, daysBetween, type Instant} from '../../rules/dates';
import {distanceKm, placeOf} from '../../rules/geo';
import {OUTBREAK_DAYS, WARNING_DAYS} from '../../rules/scouting/outbreaks';
import {isWithin} from '../../rules/scouting/stages';
import {RETURN_DAYS} from '../../rules/scouting/verdict';
import {db, sql} from '../database';
import {lastVisitFinder, openPlans} from '../visits/due/sharedReads';
import {defineDueSource, type DueReason} from '../visits/due/source';
import {Finding} from './findingTable';
import {listTargets} from './targets';

const WEIGHTS = {near: 35, act: 40, outbreak: 50};
const FINDING_REMEMBERED_DAYS = 30;
/** However many outbreaks there are, no farm is called for more than weekly. */
const SCOUTING_INTERVAL_DAYS = 7;

type Found = Pick<Visit, 'customerId' | 'propertyId' | 'date' | 'checkIn' | 'createdAt'> & {
    problem: string;
    verdict: 'act' | 'near';
};

/** A level that was reached, or nearly, calls the agent back until she has been to that farm again. */
export const dueByFinding = defineDueSource(async ({customerIds, today}) => {
    const findings = await db.decoded<Found>(
        Visit,
        sql`SELECT DISTINCT f.customerId AS customerId, f.date AS date, f.problem AS problem, f.verdict AS verdict,
                v.propertyId AS propertyId, v.checkIn AS checkIn, v.createdAt AS createdAt
            FROM ${Finding} f CROSS JOIN visit v ON v.id = f.sourceId
            WHERE f.customerId IN ${customerIds} AND +f.date >= ${addDays(today, -FINDING_REMEMBERED_DAYS)}
                AND f.verdict IN ('act', 'near') AND NOT EXISTS (SELECT 1 FROM visit later
                    WHERE later.customerId = f.customerId AND later.status = 'done' AND later.date > f.date
                        AND later.kind != 'call' AND later.deleted = 0 AND coalesce(later.propertyId = v.propertyId, 1))`,
    );
    return findings.map(({customerId, propertyId, date, problem, verdict, checkIn, createdAt}) => ({
        customerId,
        dueDate: addDays(date, RETURN_DAYS[verdict]),
        weight: WEIGHTS[verdict],
        key: `scouting.due.${verdict}`,
        params: {target: problem, date: formatDate(date, 'dayMonth')},
        visit: {propertyId, purpose: problem},
        urgentSince: checkIn?.time ?? createdAt,
    }));
});

type Spot = Pick<Outbreak, 'targetId' | 'lat' | 'lng' | 'date'> & {since: Instant};

/** A spreading target calls for every susceptible crop within its reach that nobody has seen since it was found. */
export const dueByOutbreak = defineDueSource(async query => {
    const {today} = query;
    const spots = await db.rows<Spot>(sql`SELECT targetId, lat, lng, max(date) AS date, max(createdAt) AS since
        FROM ${Outbreak} WHERE date > ${addDays(today, -OUTBREAK_DAYS)} GROUP BY targetId, lat, lng`);
    if (spots.length === 0) {
        return [];
    }
    const spotsOf = groupBy(spots, spot => spot.targetId);
    const [known, open, lastVisitTo] = await Promise.all([listTargets(), openPlans(query), lastVisitFinder(query)]);
    const targets = known.filter(target => target.active && spotsOf.has(target.id));
    const plans = open.filter(plan => plan.startDate <= today && (plan.status === 'planted' || plan.endDate >= today));

    return plans.flatMap(plan => {
        const {customerId, propertyId, crop, stage} = plan;
        const [place, lastVisit] = [placeOf(plan), lastVisitTo(plan) ?? ''];
        const threats = targets.filter(
            target => target.cropId === crop.id && stage && isWithin(crop.stages, target, stage.code),
        );
        return threats.flatMap((target): DueReason[] => {
            const unseen = (spotsOf.get(target.id) ?? []).filter(spot => spot.date > lastVisit);
            const distances = place ? unseen.map(spot => distanceKm(place, spot)) : [];
            const km = Math.min(...distances);
            if (km > (target.spreadKm ?? 0)) {
                return [];
            }
            const nearest = unseen[distances.indexOf(km)];
            const count = daysBetween(nearest.date, today);
            const soonest = lastVisit && addDays(lastVisit, SCOUTING_INTERVAL_DAYS);
            return [
                {
                    customerId,
                    dueDate: [addDays(nearest.date, WARNING_DAYS), soonest].sort()[1],
                    weight: WEIGHTS.outbreak,
                    key: count > 0 ? 'scouting.due.nearby' : 'scouting.due.nearbyToday',
                    params: {target: target.name, km: Math.max(1, Math.round(km)), count},
                    visit: {propertyId, purpose: target.name},
                    urgentSince: nearest.since,
                },
            ];
        });
    });
});
