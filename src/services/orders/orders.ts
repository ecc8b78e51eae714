import {needsAnotherDecider} from '../../entities/checks/shared';
import {TacticalAction} from '../../entities/TacticalAction';
import type {DraftOf} from '../../entities/core/entity';
import {Customer} from '../../entities/Customer';
import {HarvestPlan} from '../../entities/HarvestPlan';
import {Product} from '../../entities/Product';
import {isSubmitted, type OrderStatus, SalesOrder} from '../../entities/SalesOrder';
import {User} from '../../entities/User';
import {type CalendarDate, dateAt} from '../../rules/dates';
import {refuse} from '../../rules/refusal';
import {type Season, seasonOf} from '../../rules/seasons';
import {fittingActions, workOf} from '../actions/fitting';
import {currentSession} from '../session';
import {today} from '../session/clock';
import {allOf, db, type Page, sql, write} from '../database';
import {recheckOrders} from '../credit/credit';
import {type DocumentFilter, listDocuments, type WithCustomer} from '../trade/documents';
import {lookupThrough} from '../trade/lookup';
import {VIEWS} from './views';

export type OrderRow = WithCustomer<typeof SalesOrder>;
export type OrderView = OrderStatus | keyof typeof VIEWS;

export interface OrderFilter extends DocumentFilter {
    view?: OrderView;
}

export function listOrders({view, ...filter}: OrderFilter, page?: Page): Promise<OrderRow[]> {
    const condition = view && (VIEWS[view as keyof typeof VIEWS] ?? sql`d.status = ${view}`);
    return listDocuments(SalesOrder, filter, allOf(condition), page);
}

export async function readOrder(id: string) {
    const order = await db.get(SalesOrder, id);
    if (!order) {
        return null;
    }
    return {
        order,
        customer: await db.require(Customer, order.customerId),
        products: await db.find(Product, sql`id IN ${order.lines.map(line => line.productId)}`),
        users: await db.find(
            User,
            sql`id IN ${[order.agentId, order.priceApproval?.userId ?? '', order.release?.userId ?? '']}`,
        ),
        action: await db.get(TacticalAction, order.actionId),
        needsAnother: await needsAnotherDecider(order.agentId, currentSession().user.id, lookupThrough(db)),
    };
}

export const USUAL_DELIVERY_DAYS = 7;

/** The season of the customer's next planting, or of the next harvest for advice on a growing crop; else this one. */
export async function proposeSeason(customerId?: string | null, crop: 'next' | 'growing' = 'next'): Promise<Season> {
    const day = crop === 'next' ? sql`plantDate` : sql`endDate`;
    const [plan] = await db.rows<{season: Season}>(sql`SELECT season FROM ${HarvestPlan}
        WHERE customerId = ${customerId ?? ''} AND +status IN ${crop === 'next' ? ['planned'] : ['planned', 'planted']}
            AND ${day} >= ${today()} ORDER BY ${day} LIMIT 1`);
    return plan?.season ?? seasonOf(today());
}

function changeAndRecheck(id: string, changes: Partial<DraftOf<typeof SalesOrder>>): Promise<SalesOrder> {
    return write(async transaction => {
        const order = await transaction.update(SalesOrder, id, changes);
        await recheckOrders(transaction, order.customerId);
        return order;
    });
}

/** The order's check then confirms it, leaves it pending, or keeps it in draft for a supervisor. */
const SUBMITTED = {status: 'pending_credit'} as const;

export const hasLapsed = ({deliveryDate, dueDate}: SalesOrder, day: CalendarDate) =>
    deliveryDate < day || (dueDate ?? day) < day;

/**
 * Submits a new order, or a stored one with these changes. The first time dates it today and settles its action: the
 * one that was chosen if it fits, or without a choice the first that does.
 */
export function submitOrder(given: Partial<DraftOf<typeof SalesOrder>>): Promise<SalesOrder> {
    return write(async transaction => {
        const stored = await transaction.get(SalesOrder, given.id);
        const order = {...stored, ...given, ...SUBMITTED} as SalesOrder;
        if (!stored || !isSubmitted(stored)) {
            order.date = dateAt(transaction.now);
            const fitting = await fittingActions(workOf(order), transaction);
            const proposed = given.actionId === undefined ? fitting[0] : undefined;
            order.actionId = (fitting.find(({id}) => id === order.actionId) ?? proposed)?.id ?? null;
        }
        return transaction.save(SalesOrder, order);
    });
}

export const cancelOrder = (id: string) => changeAndRecheck(id, {status: 'cancelled'});

export const markPaid = (id: string, paidDate: CalendarDate | null) => changeAndRecheck(id, {paidDate});

export function approvePrices(seen: SalesOrder): Promise<SalesOrder> {
    return write(transaction =>
        transaction.decide(SalesOrder, seen, {
            ...SUBMITTED,
            priceApproval: {userId: transaction.actor.userId, lines: seen.lines},
            priceRefusal: '',
        }),
    );
}

export function refusePrices(seen: SalesOrder, reason: string): Promise<SalesOrder> {
    return write(transaction =>
        transaction.decide(SalesOrder, seen, {awaitsPriceApproval: false, priceRefusal: reason}),
    );
}

export function releaseOrder(seen: SalesOrder, reason: string): Promise<SalesOrder> {
    return write(async transaction => {
        if ((await transaction.require(SalesOrder, seen.id)).status !== 'pending_credit') {
            refuse('errors.stepNotAllowed');
        }
        return transaction.decide(SalesOrder, seen, {
            status: 'confirmed',
            release: {userId: transaction.actor.userId, reason},
        });
    });
}
