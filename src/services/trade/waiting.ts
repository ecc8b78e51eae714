import type {Entity} from '../../entities/core/entity';
import {CreditProposal} from '../../entities/CreditProposal';
import {SalesOrder} from '../../entities/SalesOrder';
import {Trip} from '../../entities/Trip';
import {db, type Sql, sql} from '../database';
import {currentSession} from '../session';

/** Counting stops here, so that Home costs the same however long the queues are. */
export const COUNT_LIMIT = 100;

const count = (entity: Entity, condition: Sql) =>
    db.total(sql`SELECT count(*) FROM (SELECT 1 FROM ${entity} WHERE ${condition} LIMIT ${COUNT_LIMIT})`);

/** How many documents wait for someone's decision, within this user's scope. */
export async function countWaiting() {
    return {
        proposals: await count(CreditProposal, sql`status = 'submitted'`),
        pendingOrders: await count(SalesOrder, sql`status = 'pending_credit'`),
        prices: await count(SalesOrder, sql`awaitsPriceApproval = 1`),
        trips: await count(Trip, sql`status = 'closed'`),
        rejectedTrips: await count(Trip, sql`status = 'rejected' AND agentId = ${currentSession().user.id}`),
    };
}
