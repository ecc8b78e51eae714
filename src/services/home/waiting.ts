import type {Entity} from '../../entities/core/entity';
import {CreditProposal} from '../../entities/CreditProposal';
import {SalesOrder} from '../../entities/SalesOrder';
import {Trip} from '../../entities/Trip';
import {countQueue, type Sql, sql} from '../database';
import {currentSession} from '../session';

const count = (entity: Entity, condition: Sql) => countQueue(sql`${entity} WHERE ${condition}`);

/** How many documents wait for someone's decision, within this user's scope. */
export async function countWaiting() {
    const [proposals, pendingOrders, prices, trips, rejectedTrips] = await Promise.all([
        count(CreditProposal, sql`status = 'submitted'`),
        count(SalesOrder, sql`status = 'pending_credit'`),
        count(SalesOrder, sql`awaitsPriceApproval = 1`),
        count(Trip, sql`status = 'closed'`),
        count(Trip, sql`status = 'rejected' AND agentId = ${currentSession().user.id}`),
    ]);
    return {proposals, pendingOrders, prices, trips, rejectedTrips};
}
