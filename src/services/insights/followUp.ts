import {Product} from '../../entities/Product';
import {SalesOrder} from '../../entities/SalesOrder';
import {Visit} from '../../entities/Visit';
import {addDays, type CalendarDate, weekdayOf} from '../../rules/dates';
import {packsToBuy} from '../../rules/harvest/inputs';
import {refuse} from '../../rules/refusal';
import type {Season} from '../../rules/seasons';
import {today} from '../session/clock';
import {db, sql, write, type Undo, writeWithUndo} from '../database';
import {PURPOSE_LENGTH, scheduleDue, weekCandidates} from '../visits/due';
import {proposeSeason, USUAL_DELIVERY_DAYS} from '../orders/orders';
import type {Need} from './needs';

interface Wanted extends Partial<Pick<SalesOrder, 'visitId' | 'actionId'>> {
    customerId: string;
    season: Season;
    /** By product, in its dose unit. */
    quantities: Map<string, number>;
    neededBy?: CalendarDate | null;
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
        const missing = products.filter(({id}) => !draft?.lines.some(line => line.productId === id));
        const lines = missing.map(({id, packSize, listPriceCents}) => ({
            productId: id,
            quantity: packsToBuy(quantities.get(id) ?? 0, packSize),
            unitPriceCents: listPriceCents,
        }));
        const usualDate = addDays(today(), USUAL_DELIVERY_DAYS);
        const deliveryDate = neededBy && neededBy < usualDate ? [neededBy, today()].sort()[1] : usualDate;
        return transaction.save(
            SalesOrder,
            draft
                ? {...draft, lines: [...draft.lines, ...lines]}
                : {...order, visitId, agentId, date: today(), deliveryDate, lines},
        );
    });
}

export function draftOrderForNeed({customerId, season, productId, gap, neededBy}: Need): Promise<SalesOrder> {
    return draftOrder({customerId, season, neededBy, quantities: new Map([[productId, gap]])});
}

/** Dose × area of each catalogue product that the visit recommends. */
export async function draftOrderForVisit(visitId: string): Promise<SalesOrder> {
    const {customerId, actionId, recommendations} = await db.require(Visit, visitId);
    const quantities = new Map<string, number>();
    for (const {productId, dosePerHa, areaHa} of recommendations) {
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
): Promise<{date: CalendarDate; undo: Undo}> {
    const weekday = weekdayOf(today());
    const date = addDays(today(), weekday >= 5 ? 8 - weekday : 1);
    const [booked] = await db.find(
        Visit,
        sql`customerId = ${customerId} AND date = ${date} AND +status = 'planned' AND kind != 'call'`,
    );
    if (booked) {
        const purposes = booked.purpose.includes(purpose) ? [booked.purpose] : [booked.purpose, purpose];
        const visit = {...booked, purpose: purposes.filter(Boolean).join(', ').slice(0, PURPOSE_LENGTH)};
        return {date, undo: await writeWithUndo(transaction => transaction.save(Visit, visit))};
    }
    const [customer] = await weekCandidates(agentId, date, [customerId], []);
    const reason = {customerId, dueDate: date, weight: 0, key: 'opportunities.title' as const, visit: {purpose}};
    return {date, undo: await scheduleDue({...customer, reasons: [reason, ...customer.reasons]}, {agentId, date})};
}
