import {overuseProblem} from '../../entities/checks/harvest';
import type {Crop} from '../../entities/Crop';
import {Customer} from '../../entities/Customer';
import {HarvestPlan} from '../../entities/HarvestPlan';
import {Product} from '../../entities/Product';
import {byId, groupBy} from '../../rules/lists';
import {copiedToNextSeason} from '../../rules/harvest/copy';
import {mayShareGround, overusesOf} from '../../rules/harvest/landUse';
import type {Problem} from '../../rules/refusal';
import {type Season, shiftSeason} from '../../rules/seasons';
import {allOf, db, sql, type Transaction, write} from '../database';
import {inChunks} from '../../rules/chunks';
import {listCrops} from './catalogue';
import {atCataloguePrices} from './costing';
import {loadLands, type PlannedLand} from './land';

const BATCH = 250;
/** A commit writes every index page that it touched twice, and each batch touches much the same ones. */
const PLANS_PER_COMMIT = 20 * BATCH;

export interface Copy {
    id: string;
    plan: HarvestPlan;
    customerName: string;
    propertyName: string;
    cropName: string;
    /** Why it is left out, if it is. */
    problem: Problem | null;
}

/** It lets the screen draw, and throws to cancel. */
type OnProgress = (fraction: number) => Promise<void>;

function obstacleTo(
    copy: HarvestPlan,
    {land, plans}: PlannedLand,
    copies: HarvestPlan[],
    crops: Crop[],
): Problem | null {
    const isSamePlanting = (plan: HarvestPlan) =>
        plan.season === copy.season &&
        plan.cropId === copy.cropId &&
        plan.secondCrop === copy.secondCrop &&
        mayShareGround(plan, copy);
    const copied = new Set(copies.map(plan => plan.id));
    if (plans.some(plan => plan.id === copy.id || (isSamePlanting(plan) && !copied.has(plan.id)))) {
        return {path: '', key: 'harvest.copy.alreadyPlanned'};
    }
    if (!crops.some(crop => crop.id === copy.cropId && crop.active)) {
        return {path: '', key: 'harvest.copy.cropRetired'};
    }
    const [overuse] = overusesOf(copy, plans, land);
    return overuse ? overuseProblem(overuse, crops) : null;
}

/** What copying the season before into `season` would make, for one grower or for all but the inactive. Stores nothing. */
export async function previewCopy(season: Season, customerId?: string, onProgress?: OnProgress): Promise<Copy[]> {
    const former = shiftSeason(season, -1);
    const wanted = allOf(
        sql`p.season = ${former}`,
        customerId ? sql`c.id = ${customerId}` : sql`c.status <> 'inactive'`,
    );
    const properties = await db.rows<{id: string; customerName: string}>(sql`
        SELECT p.propertyId AS id, c.name AS customerName FROM ${HarvestPlan} p JOIN ${Customer} c ON c.id = p.customerId
        WHERE ${wanted} GROUP BY p.propertyId ORDER BY c.sortName, p.propertyId`);
    const crops = await listCrops();
    const cropsById = byId(crops);
    const products = byId(await db.find(Product));
    const preview: Copy[] = [];

    for (const [index, batch] of inChunks(properties, BATCH).entries()) {
        await onProgress?.((index * BATCH) / properties.length);
        const lands = await loadLands(db, [...byId(batch).keys()], sql`+season >= ${former}`);
        for (const {id, customerName} of batch) {
            const here = lands.get(id);
            if (!here) {
                continue;
            }
            // Where a lost crop was replanted, the crop that took its place has the first claim on the land.
            const copies = here.plans
                .filter(plan => plan.season === former)
                .sort((a, b) => Number(a.status === 'lost') - Number(b.status === 'lost'))
                .map(plan => ({
                    ...copiedToNextSeason(plan, here.land),
                    inputs: atCataloguePrices(plan.inputs, products),
                }));
            for (const plan of copies) {
                const problem = obstacleTo(plan, here, copies, crops);
                if (!problem) {
                    here.plans.push(plan);
                }
                const cropName = cropsById.get(plan.cropId)?.name ?? '';
                preview.push({id: plan.id, plan, customerName, propertyName: here.land.name, cropName, problem});
            }
        }
    }
    return preview;
}

/** Cancelling keeps the batches that are done. */
async function writeInBatches<Item>(
    items: Item[],
    onProgress: OnProgress | undefined,
    work: (transaction: Transaction, batch: Item[]) => Promise<unknown>,
) {
    let done = 0;
    for (const part of inChunks(items, PLANS_PER_COMMIT)) {
        const cancelled = await write(async transaction => {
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
    }
}

/** Ids are derived, so a copy that was cancelled can be run again and makes nothing twice. */
export async function copyPlans(plans: HarvestPlan[], onProgress?: OnProgress) {
    const savedIds: string[] = [];
    const refused: Problem[] = [];
    // In the order of the tables' indexes, a batch reads and writes neighbouring pages.
    const plansOf = groupBy(plans, plan => plan.customerId);
    const ordered = [...plansOf.keys()].sort().flatMap(id => plansOf.get(id) ?? []);
    await writeInBatches(ordered, onProgress, async (transaction, batch) => {
        // Another device's copy may have arrived since the preview, and may have been edited.
        const present = byId(await transaction.find(HarvestPlan, sql`id IN ${batch.map(plan => plan.id)}`));
        const fresh = batch.filter(plan => !present.has(plan.id));
        const saved = await transaction.saveMany(HarvestPlan, fresh, ({problems}) => refused.push(problems[0]));
        savedIds.push(...saved.map(plan => plan.id));
    });
    return {savedIds, refused};
}

export function undoCopy(ids: string[]): Promise<void> {
    return writeInBatches(ids, undefined, async (transaction, batch) => {
        const plans = await transaction.find(HarvestPlan, sql`id IN ${batch}`);
        await transaction.saveMany(
            HarvestPlan,
            plans.map(plan => ({...plan, deleted: true})),
        );
    });
}
