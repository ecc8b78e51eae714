import {HarvestPlan} from '../../entities/HarvestPlan';
import {InputPackage} from '../../entities/InputPackage';
import {Leaflet, leafletId} from '../../entities/Leaflet';
import {Product} from '../../entities/Product';
import {SprayApplication} from '../../entities/SprayApplication';
import {Visit} from '../../entities/Visit';
import type {SprayProduct} from '../../entities/visitRecord';
import {doseText, rangeText} from '../../factories/visits/sprayWording';
import {formatDate} from '../../locales/format';
import {formatArea} from '../../locales/measures';
import {addDays, type CalendarDate} from '../../rules/dates';
import type {Problem} from '../../rules/refusal';
import {convertDose, isFarFromUsual} from '../../rules/scouting/doses';
import {db, type Reader, sql} from '../database';
import {defineDoubt, oddDate} from '../doubts/doubt';
import {isSprayOfPlan, spraysOfPlan} from './planSprays';

const LATEST_SPRAY_DAYS = 60;
const MOST_WATER_L_HA = 1000;
const AREA_ALLOWANCE = 1.2;

type Dosed = Pick<SprayProduct, 'productId' | 'productName' | 'doseUnit' | 'dosePerHa'>;

async function plansUnder(reader: Reader, visit: Visit, where: Parameters<typeof isSprayOfPlan>[2]) {
    const plans = await reader.find(
        HarvestPlan,
        sql`customerId = ${visit.customerId} AND +status IN ('planned', 'planted') ORDER BY startDate`,
    );
    return plans.filter(plan => isSprayOfPlan(plan, visit, where));
}

/** A leaflet's whole range has the last word. Short of one, the organisation's packages show what is usual. */
async function oddDose(
    reader: Reader,
    path: string,
    product: Dosed,
    leaflet: Leaflet | null,
): Promise<Problem | false> {
    const {productId, productName, dosePerHa, doseUnit} = product;
    const params = {product: productName, dose: doseText(product)};
    const inLeafletUnit = leaflet && convertDose(dosePerHa, doseUnit, leaflet.doseUnit);
    if (leaflet && inLeafletUnit) {
        if (inLeafletUnit < (leaflet.minDoseHa ?? 0) || inLeafletUnit > (leaflet.maxDoseHa ?? Infinity)) {
            return {path, key: 'sprays.doubts.range', params: {...params, range: rangeText(leaflet)}};
        }
        if (leaflet.minDoseHa && leaflet.maxDoseHa) {
            return false;
        }
    }
    const unit = (await reader.get(Product, productId))?.doseUnit ?? doseUnit;
    const lines = (await reader.find(InputPackage)).flatMap(recipe => recipe.lines);
    const usual = lines.flatMap(line =>
        line.productId === productId ? convertDose(line.doseHa, unit, doseUnit) ?? [] : [],
    );
    return (
        isFarFromUsual(dosePerHa, usual) && {
            path,
            key: 'sprays.doubts.unusual',
            params: {...params, usual: doseText({doseUnit, dosePerHa: usual[0]})},
        }
    );
}

function pastHarvest(
    path: string,
    {productName, preHarvestDays}: Pick<SprayProduct, 'productName' | 'preHarvestDays'>,
    appliedOn: CalendarDate,
    plans: HarvestPlan[],
): Problem | false {
    const safe = addDays(appliedOn, preHarvestDays ?? 0);
    const [harvest] = plans.map(plan => plan.harvestDate).sort();
    return (
        !!preHarvestDays &&
        safe > harvest && {
            path,
            key: 'sprays.doubts.harvest',
            params: {product: productName, days: preHarvestDays, safe: formatDate(safe), harvest: formatDate(harvest)},
        }
    );
}

/** Its paths are those of the spray's own form. */
export const sprayDoubts = defineDoubt(Visit, async (visit, reader) => {
    const doubts: (Problem | false)[] = [];
    for (const spray of visit.sprays) {
        const {areaHa, waterLHa, applyBy} = spray;
        const plans = await plansUnder(reader, visit, spray);
        const plantedHa = plans.reduce((sum, plan) => sum + plan.areaHa, 0);
        for (const [at, product] of spray.products.entries()) {
            const leaflet = await reader.get(Leaflet, leafletId(product.productId, spray.cropId));
            doubts.push(
                await oddDose(reader, `products.${at}.dosePerHa`, product, leaflet),
                pastHarvest('applyBy', product, applyBy, plans),
            );
        }
        doubts.push(
            oddDate('applyBy', applyBy, {from: visit.date, to: addDays(visit.date, LATEST_SPRAY_DAYS)}),
            plantedHa > 0 &&
                areaHa > plantedHa * AREA_ALLOWANCE && {
                    path: 'areaHa',
                    key: 'sprays.doubts.area',
                    params: {area: formatArea(areaHa), planted: formatArea(plantedHa)},
                },
            !!waterLHa &&
                waterLHa >= MOST_WATER_L_HA && {
                    path: 'waterLHa',
                    key: 'sprays.doubts.water',
                    params: {litres: waterLHa},
                },
        );
    }
    return doubts;
});

/** Recommendations save as they are typed, so they are questioned before the record is closed, signed or shared. */
export async function recommendationDoubts(visitId: string): Promise<Problem[]> {
    const visit = await db.require(Visit, visitId);
    const doubts: (Problem | false)[] = [];
    for (const {id, plotId, productId, dosePerHa, ...advice} of visit.recommendations) {
        if (productId && dosePerHa) {
            const plans = await plansUnder(db, visit, {cropId: null, plotIds: plotId ? [plotId] : []});
            const leaflets = await db.find(Leaflet, sql`id IN ${plans.map(plan => leafletId(productId, plan.cropId))}`);
            const [leaflet = null] = plans.flatMap(plan => leaflets.filter(({cropId}) => cropId === plan.cropId));
            const treated = plans.filter(plan => plan.cropId === leaflet?.cropId);
            doubts.push(
                await oddDose(db, id, {...advice, productId, dosePerHa}, leaflet),
                !!leaflet && pastHarvest(id, {...advice, ...leaflet}, visit.date, treated),
            );
        }
    }
    return doubts.filter(doubt => !!doubt);
}

export const applicationDoubts = defineDoubt(SprayApplication, async ({visitId, sprayId, date}, reader) => {
    const visit = await reader.require(Visit, visitId);
    const spray = visit.sprays.find(({id}) => id === sprayId);
    const plans = spray ? await plansUnder(reader, visit, spray) : [];
    return spray?.products.map(product => pastHarvest('date', product, date, plans)) ?? [];
});

export const earlyHarvestDoubts = defineDoubt(HarvestPlan, async (plan, reader) => {
    const safe = (await spraysOfPlan(plan, reader)).safeHarvest.date;
    const path = plan.actualHarvestDate ? 'actualHarvestDate' : 'harvestDate';
    return [
        !!safe && (plan[path] ?? safe) < safe && {path, key: `sprays.doubts.${path}`, params: {safe: formatDate(safe)}},
    ];
});
