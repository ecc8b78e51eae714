import isDeepEqual from 'fast-deep-equal';
import {Customer} from '../../entities/Customer';
import {HarvestPlan} from '../../entities/HarvestPlan';
import {inChunks} from '../../lib/chunks';
import {groupBy} from '../../lib/lists';
import {addDays} from '../../rules/dates';
import {isOpenPlan} from '../../rules/harvest/plan';
import {inMovingOrder} from '../../rules/harvest/sequence';
import type {Problem, Refusal} from '../../rules/refusal';
import {type Page, rehearse, sql, type Transaction, undoable} from '../database';
import {countOutsideWindow} from '../windows/windows';
import {type Catalogue, loadCatalogue} from './catalogue';
import type {OnProgress} from './copyPreview';
import {cropsPutOffBy} from './editing';
import {matching, type PlanFilter, plansWithCustomers} from './filter';
import {listPlans} from './plans';
import {withConsequences, withPackage} from './revision';

const PLANS_PER_TURN = 500;

export type BulkChange =
    | {kind: 'package'; packageId: string}
    | {kind: 'cultivar'; cultivar: string}
    | {kind: 'price'; priceCents: number}
    | {kind: 'dates'; days: number};

export interface BulkOrder {
    filter: PlanFilter;
    change: BulkChange;
    unwantedIds?: ReadonlySet<string>;
}

const because = (reason: 'closed' | 'planted' | 'otherCrop' | 'same'): Problem => ({
    path: '',
    key: `bulkChange.reasons.${reason}`,
});

/** The plan as the change leaves it, or why it is left out. */
function outcomeOf<Plan extends HarvestPlan>(plan: Plan, change: BulkChange, catalogue: Catalogue): Plan | Problem {
    const isUnplanted = plan.status === 'planned';
    switch (change.kind) {
        case 'package': {
            const recipe = catalogue.packages.find(({id, cropId}) => id === change.packageId && cropId === plan.cropId);
            if (!recipe || !isOpenPlan(plan)) {
                return because(recipe ? 'closed' : 'otherCrop');
            }
            const packed = withPackage(plan, recipe, catalogue);
            return plan.packageName === recipe.name && isDeepEqual(packed.inputs, plan.inputs)
                ? because('same')
                : packed;
        }
        case 'cultivar': {
            if (!isOpenPlan(plan) || plan.cultivar === change.cultivar) {
                return because(isOpenPlan(plan) ? 'same' : 'closed');
            }
            const named = withConsequences(plan, {...plan, cultivar: change.cultivar}, catalogue);
            const cycleDays = isUnplanted && catalogue.cultivarOf(named)?.cycleDays;
            return cycleDays ? {...named, harvestDate: addDays(plan.startDate, cycleDays)} : named;
        }
        case 'price':
            return plan.priceCents === change.priceCents ? because('same') : {...plan, priceCents: change.priceCents};
        case 'dates':
            return isUnplanted
                ? {
                      ...plan,
                      plantDate: addDays(plan.startDate, change.days),
                      harvestDate: addDays(plan.harvestDate, change.days),
                  }
                : because(isOpenPlan(plan) ? 'planted' : 'closed');
    }
}

/** A page of the plans in view, each beside what the change would make of it. Their land is checked by `checkBulkChange`. */
export async function previewBulkChange({filter, change}: {filter: PlanFilter; change: BulkChange | null}, page: Page) {
    const [plans, catalogue] = await Promise.all([listPlans(filter, page), loadCatalogue()]);
    return plans.map(plan => ({id: plan.id, plan, outcome: change && outcomeOf(plan, change, catalogue)}));
}
export type PreviewedPlan = Awaited<ReturnType<typeof previewBulkChange>>[number];

/** The crops that wait for the plan's land are put off first, and go back if it is then refused. Gives how many moved. */
async function saveDelayed(
    transaction: Transaction,
    plan: HarvestPlan,
    onRefused: (refusal: Refusal) => void,
): Promise<number> {
    const moved = (await cropsPutOffBy(transaction, plan)).map(postponement => postponement.plan);
    const unmoved = await transaction.find(HarvestPlan, sql`id IN ${moved.map(({id}) => id)} ORDER BY startDate`);
    await transaction.saveMany(HarvestPlan, moved, () => {});
    if ((await transaction.saveMany(HarvestPlan, [plan], onRefused)).length === 0) {
        await transaction.saveMany(HarvestPlan, unmoved);
        return 0;
    }
    return moved.length;
}

async function makeChange(transaction: Transaction, {filter, change, unwantedIds}: BulkOrder, onProgress?: OnProgress) {
    const catalogue = await loadCatalogue(transaction);
    const plans = await transaction.find(
        HarvestPlan,
        sql`id IN (SELECT p.id FROM ${plansWithCustomers} WHERE ${matching(filter)})`,
    );
    const outcomes = plans.filter(plan => !unwantedIds?.has(plan.id)).map(plan => outcomeOf(plan, change, catalogue));
    const leftOut = outcomes.filter(outcome => 'key' in outcome);
    const drafts = inMovingOrder(
        outcomes.filter(outcome => 'id' in outcome),
        plan => [plan.endDate, isOpenPlan(plan) ? plan.harvestDate : ''],
    );
    const isDelayed = (plan: HarvestPlan) => plan.status === 'planned' && plan.harvestDate > plan.endDate;
    const refusedCustomerIds: string[] = [];
    const leaveOut = (plan: HarvestPlan, {problems}: Refusal) => {
        leftOut.push(problems[0]);
        refusedCustomerIds.push(plan.customerId);
    };

    let [done, putOff] = [0, 0];
    for (const turn of inChunks(
        drafts.filter(plan => !isDelayed(plan)),
        PLANS_PER_TURN,
    )) {
        await transaction.saveMany(HarvestPlan, turn, (refusal, index) => leaveOut(turn[index], refusal));
        await onProgress?.((done += turn.length) / drafts.length);
    }
    for (const plan of drafts.filter(isDelayed)) {
        putOff += await saveDelayed(transaction, plan, refusal => leaveOut(plan, refusal));
        await onProgress?.(++done / drafts.length);
    }
    const growers = await transaction.rows<{name: string}>(
        sql`SELECT name FROM ${Customer} WHERE id IN ${refusedCustomerIds} ORDER BY sortName`,
    );
    return {
        changed: drafts.length - refusedCustomerIds.length,
        /** How many of the crops that come next move too. */
        putOff,
        leftOut,
        refusedGrowers: growers.map(({name}) => name),
    };
}

/** The plans that a transaction has given another planting date or ZARC group. */
function replantedBy({changes}: Transaction): HarvestPlan[] {
    const steps = changes.filter(({entity}) => entity === HarvestPlan) as unknown as Record<
        'before' | 'after',
        HarvestPlan
    >[];
    return [...groupBy(steps, step => step.after.id).values()].flatMap(own => {
        const [{before}, {after}] = [own[0], own[own.length - 1]];
        return before.startDate === after.startDate && before.cultivarGroup === after.cultivarGroup ? [] : after;
    });
}

/** What the change would do, by making it and keeping nothing. */
export const checkBulkChange = (order: BulkOrder, onProgress?: OnProgress) =>
    rehearse(async transaction => ({
        ...(await makeChange(transaction, order, onProgress)),
        outsideWindow: await countOutsideWindow(replantedBy(transaction), transaction),
    }));

export const applyBulkChange = (order: BulkOrder, onProgress?: OnProgress) =>
    undoable(transaction => makeChange(transaction, order, onProgress));
