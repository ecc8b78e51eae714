import {HarvestPlan} from '../../../entities/HarvestPlan';
import type {Property} from '../../../entities/Property';
import {Visit} from '../../../entities/Visit';
import {memoizeLast} from '../../../lib/lists';
import {addDays} from '../../../rules/dates';
import {db, rawSql, sql} from '../../database';
import {plansByCustomer, STAGED_FIELDS, type StagedPlan, withStages} from '../../harvest/plans';
import type {DueQuery} from './source';

const LATEST_HARVEST_DAYS = 45;
/** Time for a soil analysis, and for lime to be bought and spread. */
export const DAYS_BEFORE_PLANTING = 60;

type OpenPlan = StagedPlan & Pick<Property, 'lat' | 'lng'> & {propertyName: string};

export const earliestOpenEnd = ({today}: DueQuery) => addDays(today, -LATEST_HARVEST_DAYS);

/** What is in the ground or soon will be, the latest to start first. The sources of one query share the read. */
export const openPlans = memoizeLast(async (query: DueQuery) => {
    const columns = rawSql(STAGED_FIELDS.map(field => `p.${field} AS ${field}`).join());
    const plans = await db.decoded<OpenPlan>(
        HarvestPlan,
        sql`SELECT ${columns}, f.name AS propertyName, f.lat AS lat, f.lng AS lng
            FROM ${plansByCustomer} LEFT JOIN property f ON f.id = p.propertyId
            WHERE c.id IN ${query.customerIds} AND p.startDate <= ${addDays(query.until, DAYS_BEFORE_PLANTING)}
                AND (+p.status = 'planted' OR (+p.status = 'planned' AND +p.endDate >= ${earliestOpenEnd(query)}))
            ORDER BY p.startDate DESC`,
    );
    return withStages(plans, query.today);
});

/** Gives the day of the last month's latest visit to a plan's property, if there was one. Shared in the same way. */
export const lastVisitFinder = memoizeLast(async ({today, customerIds}: DueQuery) => {
    const visits = await db.rows<{place: string; date: string}>(sql`
        SELECT COALESCE(propertyId, customerId) AS place, MAX(date) AS date FROM ${Visit}
        WHERE customerId IN ${customerIds} AND status = 'done' AND kind <> 'call' AND date >= ${addDays(today, -30)}
        GROUP BY 1`);
    const lastVisit = new Map(visits.map(({place, date}) => [place, date]));
    return (plan: {customerId: string; propertyId: string}) =>
        [lastVisit.get(plan.propertyId), lastVisit.get(plan.customerId)].filter(Boolean).sort().pop();
});
