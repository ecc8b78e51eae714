import {Crop} from '../../entities/Crop';
import {HarvestPlan} from '../../entities/HarvestPlan';
import {Property} from '../../entities/Property';
import {addDays} from '../../rules/dates';
import {isSecondCrop} from '../../rules/harvest/sequence';
import {roundedArea} from '../../rules/harvest/landUse';
import {starterCropId} from '../../rules/harvest/starterCrops';
import {proposeYield} from '../../rules/harvest/yields';
import {type Season, seasonOf} from '../../rules/seasons';
import {db, sql} from '../database';
import type {PlanDraft} from './editing';
import {loadLand} from './land';

export async function soleProperty(customerId: string | null | undefined): Promise<string | null> {
    const found = await db.rows<{id: string}>(
        sql`SELECT id FROM ${Property} WHERE customerId = ${customerId ?? ''} LIMIT 2`,
    );
    return found.length === 1 ? found[0].id : null;
}

/** The same land from the day it is free. Maize is offered after soybean. */
async function planAfter(previous: HarvestPlan): Promise<Partial<PlanDraft>> {
    const {customerId, propertyId, plots, areaHa, endDate, soil, water, areaUnit, massUnit} = previous;
    const land = {customerId, propertyId, plots, areaHa, season: seasonOf(endDate), soil, water, areaUnit, massUnit};
    const draft = {
        ...land,
        previousPlanId: previous.id,
        plantDate: endDate,
        secondCrop: isSecondCrop(endDate, previous),
    };
    const followsSoybean = draft.secondCrop && previous.cropId === starterCropId('soybean');
    const maize = followsSoybean ? await db.get(Crop, starterCropId('maize')) : null;
    if (!maize?.active) {
        return draft;
    }
    const history = (await loadLand(propertyId))?.plans ?? [];
    const proposal = proposeYield({...draft, cropId: maize.id}, history, maize.usualYieldKgHa);
    return {
        ...draft,
        cropId: maize.id,
        harvestDate: addDays(endDate, maize.cycleDays),
        ...(proposal && {yieldKgHa: proposal.yieldKgHa}),
    };
}

export interface PlanOrigin {
    season: Season;
    customerId?: string;
    propertyId?: string;
    previousPlanId?: string;
}

/** What a new plan's form starts with, from wherever it was opened. */
export async function newPlan({
    season,
    customerId,
    propertyId,
    previousPlanId,
}: PlanOrigin): Promise<Partial<PlanDraft>> {
    if (previousPlanId) {
        return planAfter(await db.require(HarvestPlan, previousPlanId));
    }
    const id = propertyId ?? (await soleProperty(customerId));
    const here = await loadLand(id);
    if (!id || !here) {
        return {season, ...(customerId && {customerId})};
    }
    const {areaHa} = here.land;
    return {season, customerId: here.customerId, propertyId: id, ...(areaHa && {areaHa: roundedArea(areaHa)})};
}
