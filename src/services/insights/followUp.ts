import {Product} from '../../entities/Product';
import {SalesOrder} from '../../entities/SalesOrder';
import {TacticalAction} from '../../entities/TacticalAction';
import {Visit} from '../../entities/Visit';
import {t} from '../../locales';
import {addDays, type CalendarDate, weekdayOf} from '../../rules/dates';
import {packsToBuy} from '../../rules/harvest/inputs';
import {refuse} from '../../rules/refusal';
import type {Season} from '../../rules/seasons';
import {proposeAction} from '../actions/fitting';
import {today} from '../session/clock';
import {db, sql, write, type Undo, writeWithUndo} from '../database';
import {PURPOSE_LENGTH, scheduleDue, weekCandidates} from '../visits/due';
import {proposeSeason, USUAL_DELIVERY_DAYS} from '../orders/orders';
import {listNeeds, type Need} from './needs';

interface Wanted extends Partial<Pick<SalesOrder, 'visitId' | 'actionId'>> {
    customerId: string;
    season: Season;
    /** By product, in its dose unit. */
    quantities: Map<string, number>;
    neededBy?: CalendarDate | null;
}

/** Tops the lines up to whole packs of that quantity, in the dose unit. */
function withEnough(lines: SalesOrder['lines'], {id: productId, packSize, listPriceCents}: Product, quantity: number) {
    const own = lines.filter(line => line.productId === productId);
    const lacking = Math.max(
        0,
        own.reduce((left, line) => left - line.quantity, packsToBuy(quantity, packSize)),
    );
    return own.length > 0
        ? lines.map(line => (line === own[0] ? {...line, quantity: line.quantity + lacking} : line))
        : [...lines, {productId, quantity: lacking, unitPriceCents: listPriceCents}];
}

/** Puts whole packs at list price on the user's draft for that customer, season and visit, or starts one. */
function draftOrder({quantities, neededBy, visitId = null, ...order}: Wanted): Promise<SalesOrder> {
    return write(async transaction => {
        const agentId = transaction.actor.userId;
        const products = await transaction.find(Product, sql`id IN ${[...quantities.keys()]}`);
        const [draft] = await transaction.find(
            SalesOrder,
            sql`customerId = ${order.customerId} AND +status = 'draft' AND +awaitsPriceApproval = 0
                AND season = ${order.season} AND agentId = ${agentId} AND visitId IS ${visitId}`,
        );
        const withdrawn = products.filter(({active}) => !active);
        if (withdrawn.length === products.length) {
            refuse('orders.withdrawn', '', {name: withdrawn.map(({name}) => name).join(', ')});
        }
        const lines = products
            .filter(({active}) => active)
            .reduce((some, product) => withEnough(some, product, quantities.get(product.id) ?? 0), draft?.lines ?? []);
        const notes = withdrawn.map(({name}) => t('orders.withdrawn', {name})).join('\n');
        const actionId =
            draft?.actionId ?? order.actionId ?? (await proposeAction({...order, date: today(), lines}, transaction));
        const usualDate = addDays(today(), USUAL_DELIVERY_DAYS);
        const deliveryDate = neededBy && neededBy < usualDate ? [neededBy, today()].sort()[1] : usualDate;
        return transaction.save(
            SalesOrder,
            draft
                ? {
                      ...draft,
                      lines,
                      actionId,
                      deliveryDate: draft.deliveryDate < today() ? deliveryDate : draft.deliveryDate,
                  }
                : {...order, visitId, agentId, date: today(), deliveryDate, lines, notes, actionId},
        );
    });
}

export function draftOrderForNeed({customerId, season, productId, gap, neededBy}: Need): Promise<SalesOrder> {
    return draftOrder({customerId, season, neededBy, quantities: new Map([[productId, gap]])});
}

/** The season and the line that would close this customer's gap, for an action that sells a product. */
export async function orderForAction(actionId?: string, customerId?: string) {
    const {productId, season} = (await db.get(TacticalAction, actionId))?.segment ?? {};
    if (productId && season && customerId) {
        const [need] = await listNeeds({seasons: [season], customerId, productId, today: today(), shown: 'gaps'});
        return need && {season, lines: withEnough([], await db.require(Product, productId), need.gap)};
    }
}

/** Dose × area of each catalogue product that the visit recommends. */
export async function draftOrderForVisit(visitId: string): Promise<SalesOrder> {
    const {customerId, actionId, recommendations, sprays} = await db.require(Visit, visitId);
    const quantities = new Map<string, number>();
    const sprayed = sprays.flatMap(({products, areaHa}) => products.map(product => ({...product, areaHa})));
    for (const {productId, dosePerHa, areaHa} of [...sprayed, ...recommendations]) {
        if (productId && dosePerHa && areaHa) {
            quantities.set(productId, (quantities.get(productId) ?? 0) + dosePerHa * areaHa);
        }
    }
    if (quantities.size === 0) {
        refuse('opportunities.nothingToOrder');
    }
    return draftOrder({customerId, visitId, actionId, quantities, season: await proposeSeason(customerId, 'growing')});
}

/** Books the customer's own agent for the next weekday. A visit that is already there takes the purpose too. */
export async function bookVisitForNeed(
    {customerId, agentId}: Need,
    purpose: string,
): Promise<{date: CalendarDate; undo?: Undo}> {
    const weekday = weekdayOf(today());
    const date = addDays(today(), weekday >= 5 ? 8 - weekday : 1);
    const [booked] = await db.find(
        Visit,
        sql`customerId = ${customerId} AND date = ${date} AND +status = 'planned' AND kind != 'call'`,
    );
    if (booked?.purpose.includes(purpose)) {
        return {date};
    }
    if (booked) {
        const visit = {
            ...booked,
            purpose: [booked.purpose, purpose].filter(Boolean).join(', ').slice(0, PURPOSE_LENGTH),
        };
        return {date, undo: await writeWithUndo(transaction => transaction.save(Visit, visit))};
    }
    const [customer] = await weekCandidates(agentId, date, [customerId], []);
    const reason = {customerId, dueDate: date, weight: 0, key: 'opportunities.title' as const, visit: {purpose}};
    return {date, undo: await scheduleDue({...customer, reasons: [reason, ...customer.reasons]}, {agentId, date})};
}
