import type {DraftOf} from '../../entities/core/entity';
import {parseFields} from '../../entities/core/parse';
import {HarvestPlan} from '../../entities/HarvestPlan';
import {StageSighting} from '../../entities/StageSighting';
import {sumOf} from '../../lib/lists';
import {daysBetween} from '../../rules/dates';
import {overusesOf} from '../../rules/harvest/landUse';
import {isOpenPlan, spanOf} from '../../rules/harvest/plan';
import {shiftedBack} from '../../rules/harvest/sequence';
import {refuse} from '../../rules/refusal';
import {tidy} from '../../rules/units';
import {sql, type Transaction, type Undo, writeWithUndo} from '../database';
import {cropsPutOffBy, saveWithNextCrops} from './editing';
import {loadLand} from './land';

const STILL_OPEN = {actualHarvestDate: null, harvestedKg: null, plotHarvests: [], lostDate: null, lostReason: ''};

const leaveAsItIs = () => {};

/** Gives the crops that the plan's last step put off their dates back, unless they have moved on or no longer fit. */
async function bringNextCropsBack(transaction: Transaction, plan: HarvestPlan): Promise<void> {
    const shifts = plan.shifts.filter(shift => shift.step === plan.status && shift.planId !== plan.id);
    const waiting = await transaction.find(
        HarvestPlan,
        sql`id IN ${shifts.map(shift => shift.planId)} AND +status = 'planned' ORDER BY startDate`,
    );
    await transaction.saveMany(
        HarvestPlan,
        waiting.flatMap(next => shiftedBack(next, shifts) ?? []),
        leaveAsItIs,
    );
}

/** The plan keeps the dates that the step moves, so that taking it back can restore them on any device and any day. */
async function saveStep(transaction: Transaction, before: HarvestPlan, step: Partial<HarvestPlan>): Promise<void> {
    const plan = {...before, ...parseFields(HarvestPlan, {...before, ...STILL_OPEN, ...step})};
    const shifts = [...before.shifts];
    for (const {id, harvestDate: movedTo} of [
        plan,
        ...(await cropsPutOffBy(transaction, plan)).map(next => next.plan),
    ]) {
        const {plantDate, harvestDate} = await transaction.require(HarvestPlan, id);
        if (plantDate && harvestDate !== movedTo) {
            shifts.push({
                step: plan.status,
                planId: id,
                plantDate,
                harvestDate,
                days: daysBetween(harvestDate, movedTo),
            });
        }
    }
    await saveWithNextCrops(transaction, {...plan, shifts});
}

async function takeBack(transaction: Transaction, plan: HarvestPlan): Promise<HarvestPlan> {
    const staysPlanted = plan.plantDate === null || (plan.status !== 'planted' && plan.actualPlantDate !== null);
    const back: HarvestPlan = {
        ...(shiftedBack(
            plan,
            plan.shifts.filter(shift => shift.step === plan.status),
        ) ?? plan),
        ...STILL_OPEN,
        ...(staysPlanted ? {status: 'planted'} : {status: 'planned', actualPlantDate: null}),
        shifts: plan.shifts.filter(shift => shift.step !== plan.status),
    };
    const here = (await loadLand(plan.propertyId, transaction)) ?? refuse('errors.notFound');
    // The next crop went in after an early harvest, so this one has to be off the land by then.
    const isInTheWay = overusesOf({...back, ...spanOf(back)}, here.plans, here.land).length > 0;
    const saved = await transaction.save(HarvestPlan, {
        ...back,
        harvestDate: (isInTheWay && plan.actualHarvestDate) || back.harvestDate,
    });
    await bringNextCropsBack(transaction, plan);
    return saved;
}

/** A step that is recorded again is a correction, so the first record of it is taken back. */
function recordStep(id: string, step: Partial<HarvestPlan>): Promise<Undo> {
    return writeWithUndo(async transaction => {
        const plan = await transaction.require(HarvestPlan, id);
        const isRedated = !isOpenPlan(plan) && plan.endDate !== (step.actualHarvestDate ?? step.lostDate);
        await saveStep(transaction, isRedated && plan.shifts.length > 0 ? await takeBack(transaction, plan) : plan, {
            harvestDate: plan.harvestDate,
            ...step,
        });
    });
}

export function recordPlanting(id: string, dates: Pick<HarvestPlan, 'actualPlantDate' | 'harvestDate'>) {
    return recordStep(id, {...dates, status: 'planted'});
}

export type Harvest = Pick<HarvestPlan, 'actualHarvestDate' | 'harvestedKg'> &
    Partial<Pick<HarvestPlan, 'plotHarvests'>>;

export function harvestedKgOf({harvestedKg, plotHarvests = []}: Harvest): number | null {
    return plotHarvests.length > 0 ? tidy(sumOf(plotHarvests, part => part.harvestedKg)) : harvestedKg;
}

export function recordHarvest(id: string, harvest: Harvest) {
    return recordStep(id, {...harvest, harvestedKg: harvestedKgOf(harvest), status: 'harvested'});
}

export function recordLoss(id: string, loss: Pick<HarvestPlan, 'lostDate' | 'lostReason'>) {
    return recordStep(id, {...loss, status: 'lost'});
}

/** Takes back the last step, with the dates that it moved: the harvest or loss if there is one, else the planting and its stages. */
export function stepBack(id: string): Promise<Undo> {
    return writeWithUndo(async transaction => {
        const {status} = await takeBack(transaction, await transaction.require(HarvestPlan, id));
        if (status === 'planned') {
            await transaction.updateWhere(StageSighting, sql`planId = ${id}`, {deleted: true});
        }
    });
}

/** A crop that was seen growing was planted: on its planned day, until someone says otherwise. A visitor cannot say so. */
export async function markPlanted(transaction: Transaction, planIds: string[]): Promise<void> {
    const plans = await transaction.find(HarvestPlan, sql`id IN ${planIds} AND +status = 'planned'`);
    const planted = plans.map(plan => ({...plan, status: 'planted' as const, actualPlantDate: plan.plantDate}));
    await transaction.saveMany(HarvestPlan, planted, leaveAsItIs);
}

export function noteStage(sighting: DraftOf<typeof StageSighting>): Promise<Undo> {
    return writeWithUndo(async transaction => {
        const {planId} = await transaction.save(StageSighting, sighting);
        await markPlanted(transaction, [planId]);
    });
}
