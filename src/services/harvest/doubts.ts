import isEqual from 'fast-deep-equal';
import {Crop} from '../../entities/Crop';
import {Cultivar} from '../../entities/Cultivar';
import {HarvestPlan, type PlanInput} from '../../entities/HarvestPlan';
import {InputPackage} from '../../entities/InputPackage';
import {Product} from '../../entities/Product';
import {YieldEstimate} from '../../entities/YieldEstimate';
import {median} from '../../lib/lists';
import {fold} from '../../lib/text';
import {t} from '../../locales';
import {formatMoney, formatNumber} from '../../locales/format';
import {planMeasures} from '../../locales/planMeasures';
import {addDays, daysBetween} from '../../rules/dates';
import {isUnusualYield} from '../../rules/harvest/yields';
import type {Problem} from '../../rules/refusal';
import {shiftSeason} from '../../rules/seasons';
import type {Reader} from '../database/reader';
import {sql} from '../database/sql';
import {defineDoubt, oddDate, oddFigure} from '../doubts/doubt';
import {twinDoubt} from '../doubts/twinDoubt';
import {PlanApplication} from './projections';
import {dosesIn, packedDoses, plannedDoses} from './usualDoses';

/** A planting this far from its planned day more likely has the wrong month or year. */
const MOST_DAYS_OFF_PLAN = 120;

/** Three times either way spans wheat's rows and sugar cane's. */
const USUAL_SPACING_CM = 50;

const PLANS_COMPARED = 25;

const days = (count: number) => t('harvest.days', {count});

function oddYield(path: string, kgHa: number, plan: HarvestPlan, crop: Crop): Problem | false {
    const show = planMeasures(plan, crop);
    const params = {crop: crop.name, typed: show.yield(kgHa), usual: show.yield(crop.usualYieldKgHa ?? 0)};
    return kgHa > 0 && isUnusualYield(kgHa, crop.usualYieldKgHa) && {path, key: 'harvest.unusualYield', params};
}

/** The median of some of the crop's other plans, this season and last. */
async function doseElsewhere({id, cropId, season}: HarvestPlan, productId: string, reader: Reader) {
    const others = await reader.find(
        HarvestPlan,
        sql`id IN (SELECT DISTINCT sourceId FROM ${PlanApplication} WHERE season IN ${[season, shiftSeason(season, -1)]}
            AND productId = ${productId} AND cropId = ${cropId} AND sourceId <> ${id} LIMIT ${PLANS_COMPARED})`,
    );
    return median(others.flatMap(other => plannedDoses(other, productId).slice(0, 1)));
}

async function oddDoses(plan: HarvestPlan, reader: Reader, before?: HarvestPlan | null) {
    const packages = await reader.find(InputPackage, sql`cropId = ${plan.cropId}`);
    async function usualFor({productId, doseHa}: PlanInput) {
        const [former] = dosesIn(before?.inputs ?? [], productId);
        if (doseHa === former) {
            return null;
        }
        if (plan.soilProductIds.includes(productId)) {
            return isEqual(plan.dosing, before?.dosing) ? former : null;
        }
        return packedDoses(packages, productId)[0] ?? (await doseElsewhere(plan, productId, reader)) ?? former;
    }
    const usual = await Promise.all(plan.inputs.map(usualFor));
    return plan.inputs.map((line, at) => oddFigure(`inputs.${at}.doseHa`, line.doseHa, usual[at], formatNumber));
}

async function oddPrices({inputs}: HarvestPlan, reader: Reader) {
    const products = await reader.find(Product, sql`id IN ${inputs.map(line => line.productId)}`);
    return inputs.map(({productId, packPriceCents}, at) =>
        oddFigure(
            `inputs.${at}.packPriceCents`,
            packPriceCents,
            products.find(({id}) => id === productId)?.listPriceCents,
            formatMoney,
        ),
    );
}

function oddCosts(plan: HarvestPlan, crop: Crop) {
    const revenueCentsHa = (plan.yieldKgHa * (plan.priceCents ?? crop.priceCents ?? Infinity)) / crop.sackKg;
    const show = planMeasures(plan, crop);
    const beyond = (
        path: string,
        typed: number | null,
        limit: number,
        print: (figure: number) => string,
    ): Problem | false =>
        !!typed && typed > limit && {path, key: 'harvest.beyondRevenue', params: {typed: print(typed)}};
    return [
        beyond('rentKgHa', plan.rentKgHa, plan.yieldKgHa, show.yield),
        beyond('rentCentsPerHa', plan.rentCentsPerHa, revenueCentsHa, show.moneyPerArea),
        ...plan.otherCosts.map((cost, at) =>
            beyond(`otherCosts.${at}.centsPerHa`, cost.centsPerHa, revenueCentsHa, show.moneyPerArea),
        ),
    ];
}

function oddHarvests(plan: HarvestPlan, crop: Crop) {
    const haOf = (id: string) => plan.plots.find(use => use.plotId === id)?.areaHa ?? Infinity;
    return plan.plotHarvests.length > 0
        ? plan.plotHarvests.map(({plotId, harvestedKg}, at) =>
              oddYield(`plotHarvests.${at}.harvestedKg`, harvestedKg / haOf(plotId), plan, crop),
          )
        : [oddYield('harvestedKg', (plan.harvestedKg ?? 0) / plan.areaHa, plan, crop)];
}

/** The cultivar's population, else that of another of the crop. */
async function usualPlantsHa(cropId: string, name: string, reader: Reader, exceptId = '') {
    const [cultivar] = await reader.find(
        Cultivar,
        sql`cropId = ${cropId} AND plantsHa > 0 AND id != ${exceptId} ORDER BY name <> ${name} LIMIT 1`,
    );
    return cultivar?.plantsHa;
}

export const planDoubts = defineDoubt(HarvestPlan, async (plan, reader, _today, before) => {
    const crop = await reader.require(Crop, plan.cropId);
    const {plantDate} = plan;
    return [
        oddYield('yieldKgHa', plan.yieldKgHa, plan, crop),
        ...oddHarvests(plan, crop),
        oddFigure('priceCents', plan.priceCents, crop.priceCents, planMeasures(plan).perSack),
        oddFigure('plantsHa', plan.plantsHa, await usualPlantsHa(crop.id, plan.cultivar, reader), formatNumber),
        !!plantDate && oddFigure('rowSpacingCm', plan.rowSpacingCm, USUAL_SPACING_CM, cm => `${formatNumber(cm)} cm`),
        ...(await oddDoses(plan, reader, before)),
        ...(await oddPrices(plan, reader)),
        ...oddCosts(plan, crop),
        !!plantDate &&
            oddDate('actualPlantDate', plan.actualPlantDate, {
                from: addDays(plantDate, -MOST_DAYS_OFF_PLAN),
                to: addDays(plantDate, MOST_DAYS_OFF_PLAN),
            }),
        !!plantDate && oddFigure('harvestDate', daysBetween(plan.startDate, plan.harvestDate), crop.cycleDays, days),
    ];
});

export const packageDoubts = defineDoubt(InputPackage, async ({id, cropId, lines}, reader, _today, before) => {
    const others = await reader.find(InputPackage, sql`cropId = ${cropId} AND id != ${id}`);
    const compared = before ? [before, ...others] : others;
    return lines.map(({productId, doseHa}, at) =>
        oddFigure(`lines.${at}.doseHa`, doseHa, packedDoses(compared, productId)[0], formatNumber),
    );
});

export const packageTwins = twinDoubt(InputPackage, {at: 'name', by: ({cropId, name}) => [cropId, fold(name)]});

export const estimateDoubts = defineDoubt(YieldEstimate, async ({planId, yieldKgHa}, reader) => {
    const plan = await reader.require(HarvestPlan, planId);
    return [oddYield('yieldKgHa', yieldKgHa, plan, await reader.require(Crop, plan.cropId))];
});

export const cropDoubts = defineDoubt(Crop, (crop, _reader, _today, before) => [
    oddFigure('priceCents', crop.priceCents, before?.priceCents, planMeasures({}).perSack),
    oddFigure('sackKg', crop.sackKg, before?.sackKg, kg => `${formatNumber(kg)} kg`, 5),
    oddFigure('usualYieldKgHa', crop.usualYieldKgHa, before?.usualYieldKgHa, planMeasures({}, crop).yield),
]);

export const cultivarDoubts = defineDoubt(Cultivar, async (cultivar, reader) => {
    const {id, cropId, name, cycleDays, thousandSeedG, plantsHa} = cultivar;
    const crop = await reader.require(Crop, cropId);
    return [
        oddFigure('cycleDays', cycleDays, crop.cycleDays, days, 2),
        oddFigure('plantsHa', plantsHa, await usualPlantsHa(cropId, name, reader, id), formatNumber),
        oddFigure('thousandSeedG', thousandSeedG, crop.thousandGrainG, grams => `${formatNumber(grams)} g`),
    ];
});
