import type {DraftOf} from '../../entities/core/entity';
import {parseFields} from '../../entities/core/parse';
import {HarvestPlan} from '../../entities/HarvestPlan';
import {InputPackage} from '../../entities/InputPackage';
import {Plot} from '../../entities/Plot';
import {StageSighting} from '../../entities/StageSighting';
import {YieldEstimate} from '../../entities/YieldEstimate';
import {describeProblem} from '../../locales';
import {areaOf, spanOf} from '../../rules/harvest/plan';
import {postponementsAfter} from '../../rules/harvest/sequence';
import {refuse} from '../../rules/refusal';
import {sql, type Transaction, type Undo, undoable, write, writeWithUndo} from '../database';
import {loadCatalogue} from './catalogue';
import {loadLand} from './land';
import {type PlanFields, reseeded, withConsequences, withPackage} from './revision';

export type PlanDraft = DraftOf<typeof HarvestPlan>;

/** The crops that a later harvest puts off, with their new dates. The last comes first, so that each finds its days free. */
export async function cropsPutOffBy(transaction: Transaction, plan: HarvestPlan) {
    const here = await loadLand(plan.propertyId, transaction);
    const changed = {...plan, ...spanOf(plan), areaHa: areaOf(plan)};
    return here ? postponementsAfter(changed, here.plans, here.land).reverse() : [];
}

export async function saveWithNextCrops(transaction: Transaction, plan: HarvestPlan): Promise<HarvestPlan> {
    const moved = (await cropsPutOffBy(transaction, plan)).map(postponement => postponement.plan);
    await transaction.saveMany(HarvestPlan, moved, ({problems}) =>
        refuse('harvest.errors.nextCropStuck', '', {reason: describeProblem(problems[0])}),
    );
    return transaction.save(HarvestPlan, plan);
}

/** Plots with no soil class take the plan's, so that it is typed once. */
async function rememberSoil(transaction: Transaction, {soil, plots}: PlanFields): Promise<void> {
    if (soil) {
        await transaction.updateWhere(Plot, sql`id IN ${plots.map(use => use.plotId)} AND soil IS NULL`, {soil});
    }
}

export function addPlan(draft: PlanDraft): Promise<HarvestPlan> {
    return write(async transaction => {
        const plan = withConsequences(null, parseFields(HarvestPlan, draft), await loadCatalogue(transaction));
        await rememberSoil(transaction, plan);
        return transaction.save(HarvestPlan, {...plan, id: draft.id});
    });
}

/** Changes some of a plan's fields, and with them what depends on them: its seed, its revisions and the crops after it. */
export function changePlan(id: string, changes: Partial<PlanDraft>) {
    return undoable(async transaction => {
        const before = await transaction.require(HarvestPlan, id);
        const typed = {...before, ...parseFields(HarvestPlan, {...before, ...changes})};
        const plan = await saveWithNextCrops(
            transaction,
            withConsequences(before, typed, await loadCatalogue(transaction)),
        );
        for (const entity of plan.cropId === before.cropId ? [] : [YieldEstimate, StageSighting]) {
            await transaction.updateWhere(entity, sql`planId = ${id}`, {deleted: true});
        }
        await rememberSoil(transaction, plan);
        return plan;
    });
}

/** Puts the seed among the inputs even if no figure changed, since the catalogue may have. */
export function workOutSeed(id: string, sowing: Partial<PlanDraft>): Promise<Undo> {
    return writeWithUndo(async transaction => {
        const [before, catalogue] = [await transaction.require(HarvestPlan, id), await loadCatalogue(transaction)];
        const plan = withConsequences(before, parseFields(HarvestPlan, {...before, ...sowing}), catalogue);
        await transaction.update(HarvestPlan, id, {...plan, inputs: reseeded(plan, catalogue)});
    });
}

export function applyPackage(id: string, packageId: string): Promise<Undo> {
    return writeWithUndo(async transaction => {
        const [plan, recipe] = [
            await transaction.require(HarvestPlan, id),
            await transaction.require(InputPackage, packageId),
        ];
        await transaction.save(HarvestPlan, withPackage(plan, recipe, await loadCatalogue(transaction)));
    });
}
