import {Crop} from '../../entities/Crop';
import {Cultivar} from '../../entities/Cultivar';
import {HarvestPlan} from '../../entities/HarvestPlan';
import {InputPackage} from '../../entities/InputPackage';
import {YieldEstimate} from '../../entities/YieldEstimate';
import {t} from '../../locales';
import {formatNumber} from '../../locales/format';
import {planMeasures} from '../../locales/planMeasures';
import {addDays, daysBetween} from '../../rules/dates';
import {isUnusualYield} from '../../rules/harvest/yields';
import type {Problem} from '../../rules/refusal';
import {sql} from '../database/sql';
import {defineDoubt, oddDate, oddFigure} from '../doubts/doubt';

/** A planting this far from its planned day more likely has the wrong month or year. */
const MOST_DAYS_OFF_PLAN = 120;

/** Three times either way spans wheat's rows and sugar cane's. */
const USUAL_SPACING_CM = 50;

const days = (count: number) => t('harvest.days', {count});

function oddYield(path: string, kgHa: number, plan: HarvestPlan, crop: Crop): Problem | false {
    const show = planMeasures(plan, crop);
    const params = {crop: crop.name, typed: show.yield(kgHa), usual: show.yield(crop.usualYieldKgHa ?? 0)};
    return kgHa > 0 && isUnusualYield(kgHa, crop.usualYieldKgHa) && {path, key: 'harvest.unusualYield', params};
}

export const planDoubts = defineDoubt(HarvestPlan, async (plan, reader) => {
    const crop = await reader.require(Crop, plan.cropId);
    const [cultivar] = await reader.find(
        Cultivar,
        sql`cropId = ${crop.id} AND plantsHa > 0 ORDER BY name <> ${plan.cultivar} LIMIT 1`,
    );
    const packed = (await reader.find(InputPackage, sql`cropId = ${crop.id}`)).flatMap(recipe => recipe.lines);
    const usualDose = (productId: string) =>
        plan.soilProductIds.includes(productId) ? null : packed.find(line => line.productId === productId)?.doseHa;
    const {plantDate} = plan;
    return [
        oddYield('yieldKgHa', plan.yieldKgHa, plan, crop),
        oddYield('harvestedKg', (plan.harvestedKg ?? 0) / plan.areaHa, plan, crop),
        oddFigure('priceCents', plan.priceCents, crop.priceCents, planMeasures(plan).perSack),
        oddFigure('plantsHa', plan.plantsHa, cultivar?.plantsHa, formatNumber),
        !!plantDate && oddFigure('rowSpacingCm', plan.rowSpacingCm, USUAL_SPACING_CM, cm => `${formatNumber(cm)} cm`),
        ...plan.inputs.map((line, at) =>
            oddFigure(`inputs.${at}.doseHa`, line.doseHa, usualDose(line.productId), formatNumber),
        ),
        !!plantDate &&
            oddDate('actualPlantDate', plan.actualPlantDate, {
                from: addDays(plantDate, -MOST_DAYS_OFF_PLAN),
                to: addDays(plantDate, MOST_DAYS_OFF_PLAN),
            }),
        !!plantDate && oddFigure('harvestDate', daysBetween(plan.startDate, plan.harvestDate), crop.cycleDays, days),
    ];
});

export const estimateDoubts = defineDoubt(YieldEstimate, async ({planId, yieldKgHa}, reader) => {
    const plan = await reader.require(HarvestPlan, planId);
    return [oddYield('yieldKgHa', yieldKgHa, plan, await reader.require(Crop, plan.cropId))];
});

export const cropDoubts = defineDoubt(Crop, (crop, _reader, _today, before) => [
    oddFigure('priceCents', crop.priceCents, before?.priceCents, planMeasures({}).perSack),
    oddFigure('usualYieldKgHa', crop.usualYieldKgHa, before?.usualYieldKgHa, planMeasures({}, crop).yield),
]);

export const cultivarDoubts = defineDoubt(Cultivar, async ({cropId, cycleDays, thousandSeedG}, reader) => {
    const crop = await reader.require(Crop, cropId);
    return [
        oddFigure('cycleDays', cycleDays, crop.cycleDays, days, 2),
        oddFigure('thousandSeedG', thousandSeedG, crop.thousandGrainG, grams => `${formatNumber(grams)} g`),
    ];
});
