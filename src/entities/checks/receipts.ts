import {dateAt} from '../../rules/dates';
import {refuse} from '../../rules/refusal';
import {discountTableFor, weigh} from '../../rules/trade/weighing';
import {defineCheck, defineDeviceCheck} from '../core/check';
import {Crop} from '../Crop';
import {HarvestPlan} from '../HarvestPlan';
import {Organization} from '../Organization';
import {isSameTicket, ProductionReceipt} from '../ProductionReceipt';
import {defineErpCheck} from './shared';

/** A device may not have heard of a new table yet, and the one that counts is the one that the grower was shown. */
export const receiptTakesTodaysDiscounts = defineDeviceCheck(ProductionReceipt, async ({after}, lookup) => {
    const [organization] = await lookup.all(Organization);
    return discountTableFor(organization, await lookup.get(Crop, after.cropId));
});

export const receiptKeepsItsDiscounts = defineCheck(ProductionReceipt, ({before, after}) => {
    const table = discountTableFor(before?.cropId === after.cropId ? before : after);
    const netKg = after.weighedKg ?? weigh({...after, ...table}).netKg;
    return netKg > 0 ? {...table, netKg} : refuse('receipts.nothingLeft', 'moisturePct');
});

export const receiptIsOfThePast = defineDeviceCheck(ProductionReceipt, async ({before, after: {date}, now}) => {
    if (date !== before?.date && date > dateAt(now)) {
        refuse('errors.future', 'date');
    }
});

export const receiptMatchesItsPlan = defineDeviceCheck(ProductionReceipt, async ({before, after}, lookup) => {
    const plan = after.planId ? await lookup.get(HarvestPlan, after.planId) : null;
    if (plan && (plan.cropId !== after.cropId || plan.season !== after.season)) {
        refuse('receipts.otherPlan', 'planId');
    }
    if (plan && after.date < plan.startDate && (after.date !== before?.date || after.planId !== before.planId)) {
        refuse('receipts.beforePlanting', 'planId');
    }
});

export const ticketIsEnteredOnce = defineCheck(ProductionReceipt, async ({after}, lookup) => {
    const others = after.ticket && !after.deleted ? await lookup.ofCustomer(ProductionReceipt, after.customerId) : [];
    if (others.some(other => other.id !== after.id && isSameTicket(other, after))) {
        refuse('receipts.ticketTwice', 'ticket', {ticket: after.ticket});
    }
});

export const importedReceiptStays = defineErpCheck(ProductionReceipt, 'importedAt', [
    'cropId',
    'date',
    'ticket',
    'grossKg',
    'tareKg',
    'moisturePct',
    'impurityPct',
    'deleted',
]);
