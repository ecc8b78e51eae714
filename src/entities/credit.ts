import {sumOf} from '../lib/lists';
import {addMonths, dateAt, daysBetween, type Instant} from '../rules/dates';
import type {Cents} from '../rules/money';
import {type CreditPosition, creditPositionOf, headroomOf, scoreOf, scorePointsOf} from '../rules/trade/credit';
import type {Lookup} from './core/check';
import {type Assessment, CreditProposal} from './CreditProposal';
import {Crop} from './Crop';
import {Customer} from './Customer';
import {Organization} from './Organization';
import {ProductionReceipt} from './ProductionReceipt';
import {SalesOrder} from './SalesOrder';

export async function creditPosition(customerId: string, lookup: Lookup, now: Instant): Promise<CreditPosition> {
    const orders = await lookup.ofCustomer(SalesOrder, customerId);
    return creditPositionOf(orders, await lookup.ofCustomer(CreditProposal, customerId), now);
}

/** The customer's pending orders, in the order in which credit goes to them: the first submitted first. */
export async function pendingOrders(customerId: string, lookup: Lookup): Promise<SalesOrder[]> {
    return (await lookup.ofCustomer(SalesOrder, customerId))
        .filter(order => order.status === 'pending_credit')
        .sort((a, b) => daysBetween(b.date, a.date) || a.createdAt - b.createdAt);
}

/** Those of them that the approved credit now covers. */
export async function ordersToConfirm(customerId: string, lookup: Lookup, now: Instant): Promise<SalesOrder[]> {
    let headroom = headroomOf(await creditPosition(customerId, lookup, now));
    return (await pendingOrders(customerId, lookup)).filter(order => {
        const fits = order.totalCents <= headroom;
        headroom -= fits ? order.totalCents : 0;
        return fits;
    });
}

/** The customer's exposure, and the score that a request for this amount would get. */
export async function assessCredit(
    customerId: string,
    amountCents: Cents,
    lookup: Lookup,
    now: Instant,
): Promise<Assessment> {
    const [organization] = await lookup.all(Organization);
    const customer = await lookup.get(Customer, customerId);
    const crop = organization.referenceCropId ? await lookup.get(Crop, organization.referenceCropId) : null;
    const position = await creditPosition(customerId, lookup, now);
    const today = dateAt(now);
    const yearAgo = addMonths(today, -12);
    const receipts = (await lookup.ofCustomer(ProductionReceipt, customerId)).filter(
        ({date}) => date > yearAgo && date <= today,
    );
    const points = scorePointsOf({
        ...position,
        amountCents,
        today,
        deliveredKg: sumOf(receipts, receipt => receipt.netKg),
        referencePrice: crop?.priceCents ? {cents: crop.priceCents, sackKg: crop.sackKg} : null,
        activeSince: customer?.status === 'active' ? customer.activeSince : null,
        limitCents: customer?.creditLimitCents ?? organization.defaultCreditLimitCents,
    });
    return {...position, points, score: scoreOf(points)};
}
