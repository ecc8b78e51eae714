import {dateAt} from '../../rules/dates';
import {excessOf, mayShareGround, type Overuse, overusesOf} from '../../rules/harvest/landUse';
import {seasonSpan} from '../../rules/harvest/plan';
import {Refusal, refuse} from '../../rules/refusal';
import {fold} from '../../lib/text';
import {defineCheck, defineDeviceCheck, defineRemovalCheck, type Lookup} from '../core/check';
import {Crop} from '../Crop';
import {HarvestPlan} from '../HarvestPlan';
import {InputPackage} from '../InputPackage';
import {Plot} from '../Plot';
import {Product} from '../Product';
import {ProductionReceipt} from '../ProductionReceipt';
import {landOf, Property} from '../Property';
import {StageSighting} from '../StageSighting';
import {YieldEstimate} from '../YieldEstimate';
import {type Named, overuseProblem} from './overuse';

/** What the land's rules read of a plan's neighbours, which spares their boundaries and inputs. */
const PLOT_FIELDS = ['propertyId', 'name', 'areaHa'] as const;
const PLAN_FIELDS = ['propertyId', 'plots', 'cropId', 'season', 'status', 'areaHa', 'startDate', 'endDate'] as const;

async function assertFitsItsLand(before: HarvestPlan | null, plan: HarvestPlan, lookup: Lookup): Promise<void> {
    const isHere = (record: {propertyId: string}) => record.propertyId === plan.propertyId;
    const property = (await lookup.get(Property, plan.propertyId)) ?? refuse('errors.missingParent', 'propertyId');
    const land = landOf(property, (await lookup.ofCustomer(Plot, plan.customerId, PLOT_FIELDS)).filter(isHere));
    const others = (await lookup.ofCustomer(HarvestPlan, plan.customerId, PLAN_FIELDS)).filter(
        other => isHere(other) && other.id !== plan.id,
    );
    const former = before && !before.deleted && isHere(before) ? before : null;

    const isKnown = ({plotId}: {plotId: string}) =>
        land.plots.some(plot => plot.id === plotId) || former?.plots.some(use => use.plotId === plotId);
    if (!plan.plots.every(isKnown)) {
        refuse('harvest.errors.foreignPlot', 'plots');
    }
    const repeats = (own: HarvestPlan) =>
        own.plantDate === null &&
        others.some(other => other.cropId === own.cropId && other.season === own.season && mayShareGround(own, other));
    if (repeats(plan) && !(former && repeats(former))) {
        refuse('harvest.errors.perennialTwice', 'season');
    }

    // A plan that is already flagged can still be edited, so long as the edit does not make it worse.
    const flagged = former ? overusesOf(former, others, land) : [];
    const isNew = (overuse: Overuse<Named>) =>
        !flagged.some(old => old.plotId === overuse.plotId && excessOf(old) >= excessOf(overuse));
    const overuses = overusesOf(plan, others, land).filter(isNew);
    if (overuses.length > 0) {
        const crops = await lookup.all(Crop);
        const pathOf = ({plotId}: Overuse<Named>) =>
            plotId ? `plots.${plan.plots.findIndex(use => use.plotId === plotId)}.areaHa` : 'areaHa';
        const named = overuses.filter(({plotId}) => plotId || overuses.length === 1);
        throw new Refusal(named.map(overuse => overuseProblem(overuse, crops, pathOf(overuse))));
    }
}

/** The server takes plans that two devices made for the same land; the screens then flag them. */
export const planFitsItsCropAndLand = defineDeviceCheck(HarvestPlan, async ({before, after}, lookup) => {
    if (after.deleted) {
        return;
    }
    const keepsItsKind = before?.cropId === after.cropId && !before.plantDate === !after.plantDate;
    const isPerennial = keepsItsKind ? !after.plantDate : (await lookup.get(Crop, after.cropId))?.perennial;
    if (!isPerennial && !after.plantDate) {
        refuse('errors.required', 'plantDate');
    }
    const status = after.status === 'planned' ? 'planted' : after.status;
    const decided = isPerennial
        ? {plantDate: null, actualPlantDate: null, status, ...seasonSpan(after.season)}
        : undefined;
    await assertFitsItsLand(before, decided ? {...after, ...decided} : after, lookup);
    return decided;
});

export const actualDatesArePast = defineDeviceCheck(HarvestPlan, ({before, after, now}) => {
    for (const field of ['actualPlantDate', 'actualHarvestDate', 'lostDate'] as const) {
        const date = after[field];
        if (date && date !== before?.[field] && date > dateAt(now)) {
            refuse('errors.future', field);
        }
    }
});

export const estimateIsOfThePast = defineDeviceCheck(YieldEstimate, async ({after, now}) => {
    if (!after.deleted && after.date > dateAt(now)) {
        refuse('errors.future', 'date');
    }
});

export const sightingIsOfTheGrowingCrop = defineDeviceCheck(StageSighting, async ({after, now}, lookup) => {
    if (after.deleted) {
        return;
    }
    if (after.date > dateAt(now)) {
        refuse('errors.future', 'date');
    }
    if (after.date < ((await lookup.get(HarvestPlan, after.planId))?.startDate ?? '')) {
        refuse('harvest.errors.beforePlanting', 'date');
    }
});

export const cropNameIsUnique = defineDeviceCheck(Crop, async ({after}, lookup) => {
    const isTwin = (crop: Crop) => crop.id !== after.id && fold(crop.name) === fold(after.name);
    if ((await lookup.all(Crop)).some(isTwin)) {
        refuse('crops.errors.nameTaken', 'name');
    }
});

export const plannedPropertyStays = defineRemovalCheck(Property, async (property, lookup) => {
    const plans = await lookup.ofCustomer(HarvestPlan, property.customerId);
    if (plans.some(plan => plan.propertyId === property.id)) {
        refuse('harvest.errors.hasPlans');
    }
});

export const deliveredPlanStays = defineCheck(HarvestPlan, async ({before, after}, lookup) => {
    if (before && (after.deleted || after.cropId !== before.cropId)) {
        const receipts = await lookup.ofCustomer(ProductionReceipt, after.customerId);
        if (receipts.some(({planId, cropId}) => planId === after.id && (after.deleted || cropId !== after.cropId))) {
            refuse('harvest.errors.hasReceipts', after.deleted ? '' : 'cropId');
        }
    }
});

/** Doses are stored in the product's unit, and what was ordered against them is counted in its packs. */
export const dosedProductKeepsItsPack = defineCheck(Product, async ({before, after}, lookup) => {
    const changed = before && (['doseUnit', 'packSize'] as const).find(field => before[field] !== after[field]);
    const doses = (lines: {productId: string}[]) => lines.some(line => line.productId === after.id);
    if (
        changed &&
        ((await lookup.all(InputPackage)).some(({lines}) => doses(lines)) ||
            (await lookup.all(HarvestPlan)).some(({inputs}) => doses(inputs)))
    ) {
        refuse('harvest.errors.productIsDosed', changed);
    }
});
