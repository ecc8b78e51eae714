import {refuse} from '../../rules/refusal';
import {type CheckLookup, defineCheck} from '../core/check';
import type {Values} from '../core/edits';
import type {AnyRecord, Entity} from '../core/entity';
import {Crop} from '../Crop';
import {Organization} from '../Organization';
import {ProductionReceipt} from '../ProductionReceipt';
import {Trip} from '../Trip';

async function valuesOf(entity: Entity, id: unknown, lookup: CheckLookup): Promise<Values[]> {
    const record = id ? await lookup.get(entity, id as string) : null;
    return record ? [record as AnyRecord, ...lookup.formerValues(entity, record)] : [];
}

/** A device may not have heard of a new rate yet, but it cannot make one up. */
const usesOurRates = (entity: Entity, rates: string[], keptAs?: keyof Organization) =>
    defineCheck(entity, async (change, lookup) => {
        const [before, after] = [change.before as Values | null, change.after as Values];
        for (const rate of rates.filter(field => after[field] !== before?.[field])) {
            const ours = await valuesOf(Organization, change.actor.orgId, lookup);
            if (
                ![...ours, ...(await valuesOf(Crop, after.cropId, lookup))].some(had =>
                    [had[rate], had[keptAs ?? rate]].includes(after[rate]),
                )
            ) {
                refuse('sync.errors.notOurRate', rate);
            }
        }
    });

export const tripUsesOurRate = usesOurRates(Trip, ['kmRateCents'], 'firstKmRateCents');
export const receiptUsesOurDiscounts = usesOurRates(ProductionReceipt, [...(Crop.keepsFormer ?? [])]);
