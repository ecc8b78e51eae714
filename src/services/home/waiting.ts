import type {Entity} from '../../entities/core/entity';
import {CreditProposal} from '../../entities/CreditProposal';
import {SalesOrder} from '../../entities/SalesOrder';
import {Trip} from '../../entities/Trip';
import {User} from '../../entities/User';
import {DAY_MS} from '../../rules/dates';
import {actsAs} from '../../rules/roles';
import {allOf, countQueue, sql, type Sql} from '../database';
import {VIEWS} from '../orders/views';
import {currentSession} from '../session';

/** A rejection is news for this long, or until another proposal is made for that customer. */
const NEWS_DAYS = 14;

const count = (entity: Entity, condition: Sql) => countQueue(sql`${entity} d WHERE ${condition}`);

/** How many documents wait for someone's decision or have come back refused, within this user's scope. */
export async function countWaiting() {
    const {id: me, role} = currentSession().user;
    const isMine = sql`+d.agentId = ${me}`;
    const notLeftToAnother = allOf(
        actsAs(role, ['supervisor']) &&
            sql`NOT (${isMine} AND EXISTS (SELECT 1 FROM ${User} WHERE id <> ${me} AND active = 1 AND role IN ('supervisor', 'admin')))`,
    );
    const [proposals, pendingOrders, prices, trips, rejectedTrips, refusedPrices, rejectedCredit] = await Promise.all([
        count(CreditProposal, sql`status = 'submitted'`),
        count(SalesOrder, sql`status = 'pending_credit'`),
        count(SalesOrder, sql`${VIEWS.awaitsPrice} AND ${notLeftToAnother}`),
        count(Trip, sql`status = 'closed' AND ${notLeftToAnother}`),
        count(Trip, sql`status = 'rejected' AND ${isMine}`),
        count(SalesOrder, sql`${VIEWS.priceRefused} AND ${isMine}`),
        count(
            CreditProposal,
            sql`status = 'rejected' AND ${isMine} AND decidedAt > ${Date.now() - NEWS_DAYS * DAY_MS} AND NOT EXISTS
                (SELECT 1 FROM creditProposal WHERE customerId = d.customerId AND createdAt > d.decidedAt AND deleted = 0)`,
        ),
    ]);
    return {proposals, pendingOrders, prices, trips, rejectedTrips, refusedPrices, rejectedCredit};
}
