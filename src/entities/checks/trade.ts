import {fold} from '../../lib/text';
import {dateAt} from '../../rules/dates';
import {forbid, refuse} from '../../rules/refusal';
import {headroomOf} from '../../rules/trade/credit';
import {isLowPrice, owedCents} from '../../rules/trade/orders';
import {type CheckLookup, defineCheck, defineDeviceCheck} from '../core/check';
import {isImport} from '../core/permissions';
import {assessCredit, creditPosition} from '../credit';
import {CreditProposal} from '../CreditProposal';
import {Customer} from '../Customer';
import {Product} from '../Product';
import {isSubmitted, SalesOrder} from '../SalesOrder';
import {defineErpCheck, defineUniqueCodeCheck, differ, needsAnotherDecider} from './shared';

const productIdsOf = ({lines}: SalesOrder) => lines.map(line => line.productId);

async function hasLowPrice(order: SalesOrder, lookup: CheckLookup): Promise<boolean> {
    await lookup.preload(Product, productIdsOf(order));
    let isLow = false;
    for (const [index, line] of order.lines.entries()) {
        const product =
            (await lookup.get(Product, line.productId)) ?? refuse('errors.missingParent', `lines.${index}.productId`);
        isLow ||= isLowPrice(line.unitPriceCents, product.listPriceCents);
    }
    return isLow;
}

/** Whatever status a submitted order asks for, its prices and the customer's credit decide. */
export const orderPassesPriceAndCredit = defineCheck(SalesOrder, async ({before, after, now}, lookup) => {
    if (before?.status === 'confirmed' || after.status === 'cancelled' || isImport({before, after})) {
        return;
    }
    const needsApproval = (await hasLowPrice(after, lookup)) && differ(after.priceApproval?.lines, after.lines);
    if (after.status === 'draft') {
        return {awaitsPriceApproval: after.awaitsPriceApproval && needsApproval};
    }
    // A list price that rose after the order was submitted does not send it back.
    const hasPassedPrices = before?.status === 'pending_credit' && !differ(before.lines, after.lines);
    if (needsApproval && !hasPassedPrices) {
        return {status: 'draft' as const, awaitsPriceApproval: true, paidDate: null};
    }
    const isReleased = after.release !== null && before?.release === null;
    const isCovered = after.totalCents <= headroomOf(await creditPosition(after.customerId, lookup, now));
    return isReleased || isCovered
        ? {status: 'confirmed' as const}
        : {status: 'pending_credit' as const, paidDate: null};
});

export const ownPricesGoToAnother = defineCheck(SalesOrder, async ({actor, before, after}, lookup) => {
    const isApproval = after.priceApproval && differ(before?.priceApproval, after.priceApproval);
    if (isApproval && (await needsAnotherDecider(after.agentId, actor.userId, lookup))) {
        forbid('orders.ownPrices');
    }
});

/** A sale made before the device heard of the withdrawal stands. */
export const orderedProductsAreOnSale = defineDeviceCheck(SalesOrder, async ({before, after}, lookup) => {
    if (after.status !== 'pending_credit' || isImport({before, after})) {
        return;
    }
    const sold = before && isSubmitted(before) ? before.lines : [];
    await lookup.preload(Product, productIdsOf(after));
    for (const [index, {productId}] of after.lines.entries()) {
        const product = await lookup.get(Product, productId);
        if (product && (!product.active || product.deleted) && !sold.some(line => line.productId === productId)) {
            refuse('orders.withdrawn', `lines.${index}.productId`, {name: product.name});
        }
    }
});

export const invoicedOrderStays = defineErpCheck(SalesOrder, 'erpCode', ['status']);

export const settledInvoiceStaysPaid = defineDeviceCheck(SalesOrder, ({before, after}) => {
    if (
        !isImport({before, after}) &&
        before?.paidDate &&
        !after.paidDate &&
        after.payments.length > 0 &&
        owedCents(after) === 0
    ) {
        forbid('erp.locked');
    }
});

export const paymentIsOfThePast = defineDeviceCheck(SalesOrder, async ({before, after: {paidDate}, now}) => {
    if (paidDate && paidDate !== before?.paidDate && paidDate > dateAt(now)) {
        refuse('errors.future', 'paidDate');
    }
});

export const proposalIsAssessed = defineCheck(CreditProposal, async ({actor, before, after, now}, lookup) => {
    if (before?.decidedAt || isImport({before, after})) {
        return;
    }
    if (after.decidedAt !== null && after.decidedBy !== actor.userId) {
        forbid();
    }
    return {assessment: await assessCredit(after.customerId, after.amountCents, lookup, now)};
});

export const customerCodeIsUnique = defineUniqueCodeCheck(Customer);
export const productCodeIsUnique = defineUniqueCodeCheck(Product);

export const productIsListedOnce = defineDeviceCheck(Product, async ({before, after}, lookup) => {
    const isAlike = ({sortName, unit, deleted}: Product) =>
        !deleted && sortName === after.sortName && fold(unit) === fold(after.unit);
    const namesakes =
        after.deleted || (before && isAlike(before)) ? [] : await lookup.withKey(Product, 'sortName', after.sortName);
    if (namesakes.some(other => other.id !== after.id && isAlike(other) && !(other.erpCode && after.erpCode))) {
        refuse('products.exists', 'name');
    }
});
