import {dateAt} from '../../rules/dates';
import {forbid, refuse} from '../../rules/refusal';
import {headroomOf} from '../../rules/trade/credit';
import {isLowPrice} from '../../rules/trade/orders';
import {tripTotals} from '../../rules/trade/trips';
import {discountTableFor, weigh} from '../../rules/trade/weighing';
import {type CheckLookup, defineCheck} from '../core/check';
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

export const paymentIsOfThePast = defineCheck(SalesOrder, async ({before, after: {paidDate}, side, now}) => {
    if (side === 'device' && paidDate && paidDate !== before?.paidDate && paidDate > dateAt(now)) {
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

/** A device may not have heard of a new table yet, so the server takes the one that the grower was shown. */
export const receiptKeepsItsDiscounts = defineCheck(ProductionReceipt, async ({before, after, side}, lookup) => {
    const [organization] = await lookup.all(Organization);
    const crop = await lookup.get(Crop, after.cropId);
    const table =
        before?.cropId === after.cropId
            ? discountTableFor(before)
            : side === 'server'
            ? discountTableFor(after)
            : discountTableFor(organization, crop);
    const {netKg} = weigh({...after, ...table});
    return netKg > 0 ? {...table, netKg} : refuse('receipts.nothingLeft', 'moisturePct');
});

export const receiptIsOfThePast = defineCheck(ProductionReceipt, async ({before, after: {date}, side, now}) => {
    if (side === 'device' && date !== before?.date && date > dateAt(now)) {
        refuse('errors.future', 'date');
    }
});

export const receiptMatchesItsPlan = defineCheck(ProductionReceipt, async ({after, side}, lookup) => {
    const plan = side === 'device' && after.planId ? await lookup.get(HarvestPlan, after.planId) : null;
    if (plan && (plan.cropId !== after.cropId || plan.season !== after.season)) {
        refuse('receipts.otherPlan', 'planId');
    }
});

export const tripKeepsItsRate = defineCheck(Trip, async ({before, after, side}, lookup) => {
    const [organization] = await lookup.all(Organization);
    const wasStopped = before !== null && before.status !== 'open';
    const {kmRateCents} = wasStopped ? before : side === 'server' ? after : organization;
    return {kmRateCents, ...tripTotals({...after, kmRateCents})};
});
