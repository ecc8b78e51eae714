import {Customer} from '../../entities/Customer';
import type {PlanStatus} from '../../rules/harvest/plan';
import type {Season} from '../../rules/seasons';
import {fold} from '../../lib/text';
import {allOf, contains, type Sql, sql} from '../database';
import {PlanOutlook} from './outlook';

/** What each total of the dashboard stands for, so that it can lead to its plans. */
export interface PlanFilter {
    season?: Season;
    customerId?: string;
    cropId?: string;
    status?: PlanStatus;
    /** `NO_MUNICIPALITY` for properties that have none. */
    municipalityId?: string;
    agentId?: string;
    /** `2027-02`. */
    harvestMonth?: string;
    inputMonth?: string;
    productId?: string;
    /** Words of the customer's name. */
    search?: string;
    ids?: string[];
    /** Leaves out the plans of inactive customers. */
    skipsInactive?: boolean;
}

const NO_MUNICIPALITY = 'none';

/** The property of the plan `p`, found by the index that spares reading its row and boundary. */
export const propertyOfPlan = sql`property WHERE customerId = p.customerId AND +id = p.propertyId`;

export const municipalityOfPlan = sql`COALESCE((SELECT municipalityId FROM ${propertyOfPlan}), ${NO_MUNICIPALITY})`;

/** Plans as `p`, each with its customer as `c`. */
export const plansWithCustomers = sql`${PlanOutlook} p JOIN ${Customer} c ON c.id = p.customerId`;

/** The condition on `p` and `c`. */
export function matching(filter: PlanFilter): Sql {
    const {season, customerId, cropId, status, municipalityId, agentId, harvestMonth, inputMonth, productId} = filter;
    const application = allOf(inputMonth && sql`month = ${inputMonth}`, productId && sql`productId = ${productId}`);
    return allOf(
        season && sql`p.season = ${season}`,
        customerId && sql`p.customerId = ${customerId}`,
        cropId && sql`p.cropId = ${cropId}`,
        // The plus keeps SQLite from preferring the status index, which is far less selective than the others.
        status && sql`+p.status = ${status}`,
        municipalityId && sql`${municipalityOfPlan} = ${municipalityId}`,
        agentId && sql`c.ownerId = ${agentId}`,
        harvestMonth && sql`substr(p.currentHarvestDate, 1, 7) = ${harvestMonth}`,
        (inputMonth || productId) &&
            sql`EXISTS (SELECT 1 FROM planApplication WHERE sourceId = p.id AND ${application})`,
        filter.skipsInactive && sql`c.status <> 'inactive'`,
        filter.ids && sql`p.id IN ${filter.ids}`,
        ...fold(filter.search ?? '')
            .split(' ')
            .map(word => word && contains('c.sortName', word)),
    );
}
