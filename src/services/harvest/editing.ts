import type {DraftOf} from '../../entities/core/entity';
import {parseFields} from '../../entities/core/parse';
import {HarvestPlan} from '../../entities/HarvestPlan';
import {describeProblem} from '../../locales';
import {postponementsAfter} from '../../rules/harvest/sequence';
import {refuse} from '../../rules/refusal';
import {type Transaction, write} from '../database';
import {loadLand} from './land';

export type PlanDraft = DraftOf<typeof HarvestPlan>;

async function saveWithNextCrops(transaction: Transaction, draft: PlanDraft): Promise<HarvestPlan> {
    const here = draft.id ? await loadLand(draft.propertyId, transaction) : null;
    if (draft.id && here) {
        const changed = {...parseFields(HarvestPlan, draft), id: draft.id};
        // The last crop moves first, so that each finds its new days free.
        const moved = postponementsAfter(changed, here.plans, here.land).map(({plan}) => plan);
        await transaction.saveMany(HarvestPlan, moved.reverse(), ({problems}) =>
            refuse('harvest.errors.nextCropStuck', '', {reason: describeProblem(problems[0])}),
        );
    }
    return transaction.save(HarvestPlan, draft);
}

export function addPlan(draft: PlanDraft): Promise<HarvestPlan> {
    return write(transaction => transaction.save(HarvestPlan, draft));
}

/** Changes some of a plan's fields. If its harvest is now later, the crops that wait for its land are put off with it. */
export function changePlan(id: string, changes: Partial<PlanDraft>): Promise<HarvestPlan> {
    return write(async transaction =>
        saveWithNextCrops(transaction, {...(await transaction.require(HarvestPlan, id)), ...changes}),
    );
}

const STILL_OPEN = {actualHarvestDate: null, harvestedKg: null, lostDate: null, lostReason: ''};

export function recordPlanting(id: string, dates: Pick<PlanDraft, 'actualPlantDate' | 'harvestDate'>) {
    return changePlan(id, {...STILL_OPEN, ...dates, status: 'planted'});
}

export function recordHarvest(id: string, harvest: Pick<PlanDraft, 'actualHarvestDate' | 'harvestedKg'>) {
    return changePlan(id, {...STILL_OPEN, ...harvest, status: 'harvested'});
}

export function recordLoss(id: string, loss: Pick<PlanDraft, 'lostDate' | 'lostReason'>) {
    return changePlan(id, {...STILL_OPEN, ...loss, status: 'lost'});
}

/** Takes back the last step: the harvest or loss if there is one, else the planting. */
export function stepBack(plan: HarvestPlan): Promise<HarvestPlan> {
    const staysPlanted = plan.plantDate === null || (plan.status !== 'planted' && plan.actualPlantDate !== null);
    return changePlan(plan.id, {
        ...STILL_OPEN,
        ...(staysPlanted ? {status: 'planted'} : {status: 'planned', actualPlantDate: null}),
    });
}
