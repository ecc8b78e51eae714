import {HarvestPlan} from '../../entities/HarvestPlan';
import {inChunks} from '../../lib/chunks';
import {byId, groupBy} from '../../lib/lists';
import type {Problem} from '../../rules/refusal';
import {sql, type Transaction, type Undo, undoable} from '../database';
import {ALREADY_PLANNED, type OnProgress} from './copyPreview';

const BATCH = 250;
/** A commit writes every index page that it touched twice, and each batch touches much the same ones. */
const PLANS_PER_COMMIT = 20 * BATCH;

/** Cancelling keeps the batches that are done. */
async function writeInBatches<Item>(
    items: Item[],
    onProgress: OnProgress | undefined,
    work: (transaction: Transaction, batch: Item[]) => Promise<unknown>,
): Promise<Undo> {
    const undos: Undo[] = [];
    let done = 0;
    for (const part of inChunks(items, PLANS_PER_COMMIT)) {
        const {result: cancelled, undo} = await undoable(async transaction => {
            for (const batch of inChunks(part, BATCH)) {
                try {
                    await onProgress?.(done / items.length);
                } catch (reason) {
                    return {reason};
                }
                await work(transaction, batch);
                done += batch.length;
            }
        });
        if (cancelled) {
            throw cancelled.reason;
        }
        undos.unshift(undo);
    }
    return async () => {
        for (const undo of undos) {
            await undo();
        }
    };
}

/** Ids are derived, so a copy that was cancelled can be run again and makes nothing twice. */
export async function copyPlans(plans: HarvestPlan[], onProgress?: OnProgress) {
    const savedIds: string[] = [];
    const refused: Problem[] = [];
    // In the order of the tables' indexes, a batch reads and writes neighbouring pages.
    const plansOf = groupBy(plans, plan => plan.customerId);
    const ordered = [...plansOf.keys()].sort().flatMap(id => plansOf.get(id) ?? []);
    const undo = await writeInBatches(ordered, onProgress, async (transaction, batch) => {
        // Another device's copy may have arrived since the preview, and may have been edited.
        const present = byId(await transaction.find(HarvestPlan, sql`id IN ${batch.map(plan => plan.id)}`));
        present.forEach(() => refused.push(ALREADY_PLANNED));
        const fresh = batch.filter(plan => !present.has(plan.id));
        const saved = await transaction.saveMany(HarvestPlan, fresh, ({problems}) => refused.push(problems[0]));
        savedIds.push(...saved.map(plan => plan.id));
    });
    return {savedIds, refused, undo};
}
