import {dateAt} from '../../rules/dates';
import {forbid, refuse} from '../../rules/refusal';
import {headroomOf} from '../../rules/trade/credit';
import {isLowPrice} from '../../rules/trade/orders';
import {tripTotals} from '../../rules/trade/trips';
import {discountTableFor, weigh} from '../../rules/trade/weighing';
import {type CheckLookup, defineCheck, defineDeviceCheck} from '../core/check';
import {assessCredit, creditPosition} from '../credit';
import {CreditProposal} from '../CreditProposal';
import {Crop} from '../Crop';
import {HarvestPlan} from '../HarvestPlan';
import {Organization} from '../Organization';
import {Product} from '../Product';
import {ProductionReceipt} from '../ProductionReceipt';
import {SalesOrder} from '../SalesOrder';
import {Trip} from '../Trip';

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

async function hasLowPrice({lines}: SalesOrder, lookup: CheckLookup): Promise<boolean> {
    await lookup.preload(
        Product,
        lines.map(line => line.productId),
    );
    let isLow = false;
    for (const [index, line] of lines.entries()) {
        const product =
            (await lookup.get(Product, line.productId)) ?? refuse('errors.missingParent', `lines.${index}.productId`);
        isLow ||= isLowPrice(line.unitPriceCents, product.listPriceCents);
    }
    return isLow;
}

/** Whatever status a submitted order asks for, its prices and the customer's credit decide. */
export const orderPassesPriceAndCredit = defineCheck(SalesOrder, async ({before, after, now}, lookup) => {
    if (before?.status === 'confirmed' || after.status === 'cancelled') {
        return;
    }
    const needsApproval = (await hasLowPrice(after, lookup)) && !isSame(after.priceApproval?.lines, after.lines);
    if (after.status === 'draft') {
        return {awaitsPriceApproval: after.awaitsPriceApproval && needsApproval};
    }
    // A list price that rose after the order was submitted does not send it back.
    const hasPassedPrices = before?.status === 'pending_credit' && isSame(before.lines, after.lines);
    if (needsApproval && !hasPassedPrices) {
        return {status: 'draft' as const, awaitsPriceApproval: true, paidDate: null};
    }
    const isReleased = after.release !== null && before?.release === null;
    const isCovered = after.totalCents <= headroomOf(await creditPosition(after.customerId, lookup, now));
    return isReleased || isCovered
        ? {status: 'confirmed' as const}
        : {status: 'pending_credit' as const, paidDate: null};
});

export const paymentIsOfThePast = defineDeviceCheck(SalesOrder, async ({before, after: {paidDate}, now}) => {
    if (paidDate && paidDate !== before?.paidDate && paidDate > dateAt(now)) {
        refuse('errors.future', 'paidDate');
    }
});

export const proposalIsAssessed = defineCheck(CreditProposal, async ({actor, before, after, now}, lookup) => {
    if (before?.decidedAt) {
        return;
    }
    if (after.decidedAt !== null && after.decidedBy !== actor.userId) {
        forbid();
    }
    return {assessment: await assessCredit(after.customerId, after.amountCents, lookup, now)};
});

/** A device may not have heard of a new table yet, and the one that counts is the one that the grower was shown. */
export const receiptTakesTodaysDiscounts = defineDeviceCheck(ProductionReceipt, async ({after}, lookup) => {
    const [organization] = await lookup.all(Organization);
    return discountTableFor(organization, await lookup.get(Crop, after.cropId));
});

export const receiptKeepsItsDiscounts = defineCheck(ProductionReceipt, ({before, after}) => {
    const table = discountTableFor(before?.cropId === after.cropId ? before : after);
    const {netKg} = weigh({...after, ...table});
    return netKg > 0 ? {...table, netKg} : refuse('receipts.nothingLeft', 'moisturePct');
});

export const receiptIsOfThePast = defineDeviceCheck(ProductionReceipt, async ({before, after: {date}, now}) => {
    if (date !== before?.date && date > dateAt(now)) {
        refuse('errors.future', 'date');
    }
});

export const receiptMatchesItsPlan = defineDeviceCheck(ProductionReceipt, async ({after}, lookup) => {
    const plan = after.planId ? await lookup.get(HarvestPlan, after.planId) : null;
    if (plan && (plan.cropId !== after.cropId || plan.season !== after.season)) {
        refuse('receipts.otherPlan', 'planId');
    }
});

export const tripTakesTodaysRate = defineDeviceCheck(Trip, async (_change, lookup) => {
    const [{kmRateCents}] = await lookup.all(Organization);
    return {kmRateCents};
});

export const tripKeepsItsRate = defineCheck(Trip, ({before, after}) => {
    const {kmRateCents} = before && before.status !== 'open' ? before : after;
    return {kmRateCents, ...tripTotals({...after, kmRateCents})};
});
