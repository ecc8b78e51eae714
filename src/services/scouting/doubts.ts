import {HarvestPlan} from '../../entities/HarvestPlan';
import {InputPackage} from '../../entities/InputPackage';
import {Leaflet, leafletId} from '../../entities/Leaflet';
import {Product} from '../../entities/Product';
import {SprayApplication} from '../../entities/SprayApplication';
import {Visit} from '../../entities/Visit';
import type {SprayProduct} from '../../entities/visitRecord';
import {doseText, rangeText} from '../../factories/visits/sprayWording';
import {sumOf} from '../../lib/lists';
import {formatDate} from '../../locales/format';
import {formatArea} from '../../locales/measures';
import {addDays, type CalendarDate} from '../../rules/dates';
import type {Problem} from '../../rules/refusal';
import {convertDose, isFarFromUsual} from '../../rules/scouting/doses';
import {db, type Reader, sql} from '../database';
import {defineDoubt, oddDate} from '../doubts/doubt';
import {packedDoses, plannedDoses} from '../harvest/usualDoses';
import {oddCount} from './oddCount';
import {isSprayOfPlan, spraysOfPlan} from './planSprays';

const LATEST_SPRAY_DAYS = 60;
const MOST_WATER_L_HA = 1000;
/** Less is for aircraft and drones, or is a ground rate that lost a zero. */
const LEAST_WATER_L_HA = 40;
const AREA_ALLOWANCE = 1.2;

type Dosed = Pick<SprayProduct, 'productId' | 'productName' | 'doseUnit' | 'dosePerHa'>;

async function plansUnder(reader: Reader, visit: Visit, where: Parameters<typeof isSprayOfPlan>[2]) {
    const plans = await reader.find(
        HarvestPlan,
        sql`customerId = ${visit.customerId} AND +status IN ('planned', 'planted') ORDER BY startDate`,
    );
    return plans.filter(plan => isSprayOfPlan(plan, visit, where));
}

/** The planned doses are asked even within a leaflet's range, since that too may have been mistyped. */
async function oddDose(
    reader: Reader,
    path: string,
    product: Dosed,
    leaflet: Leaflet | null,
    plans: HarvestPlan[],
): Promise<Problem | false> {
    const {productId, productName, dosePerHa, doseUnit} = product;
    const params = {product: productName, dose: doseText(product)};
    const inLeafletUnit = leaflet && convertDose(dosePerHa, doseUnit, leaflet.doseUnit);
    if (leaflet && inLeafletUnit) {
        if (inLeafletUnit < (leaflet.minDoseHa ?? 0) || inLeafletUnit > (leaflet.maxDoseHa ?? Infinity)) {
            return {path, key: 'sprays.doubts.range', params: {...params, range: rangeText(leaflet)}};
        }
    }
    const unit = (await reader.get(Product, productId))?.doseUnit ?? doseUnit;
    const packed = packedDoses(await reader.find(InputPackage), productId);
    const planned = packed.length > 0 ? packed : plans.flatMap(plan => plannedDoses(plan, productId));
    const usual = planned.flatMap(dose => convertDose(dose, unit, doseUnit) ?? []);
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

/** A rate that this grower has used on another visit is his sprayer's. */
async function oddWater(reader: Reader, visit: Visit, litres: number | null): Promise<Problem | false> {
    if (!litres || (litres >= LEAST_WATER_L_HA && litres < MOST_WATER_L_HA)) {
        return false;
    }
    const others = await reader.find(
        Visit,
        sql`customerId = ${visit.customerId} AND sprays != '[]' AND id != ${visit.id}`,
    );
    const isHis = others.some(({sprays}) => sprays.some(({waterLHa}) => waterLHa === litres));
    return !isHis && {path: 'waterLHa', key: 'sprays.doubts.water', params: {litres}};
}

/** Its paths are those of the spray's own form. */
export const sprayDoubts = defineDoubt(Visit, async (visit, reader) => {
    const doubts: (Problem | false)[] = [];
    for (const spray of visit.sprays) {
        const {areaHa, waterLHa, applyBy} = spray;
        const plans = await plansUnder(reader, visit, spray);
        const plantedHa = sumOf(plans, plan => plan.areaHa);
        for (const [at, product] of spray.products.entries()) {
            const leaflet = await reader.get(Leaflet, leafletId(product.productId, spray.cropId));
            doubts.push(
                await oddDose(reader, `products.${at}.dosePerHa`, product, leaflet, plans),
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
            await oddWater(reader, visit, waterLHa),
        );
    }
    return doubts;
});

/** Counts and recommendations save as typed, so they are questioned before the record is closed, signed or shared. */
export async function recordDoubts(visitId: string): Promise<Problem[]> {
    const visit = await db.require(Visit, visitId);
    const doubts = visit.observations.map(oddCount);
    for (const {id, plotId, productId, dosePerHa, ...advice} of visit.recommendations) {
        if (productId && dosePerHa) {
            const plans = await plansUnder(db, visit, {cropId: null, plotIds: plotId ? [plotId] : []});
            const leaflets = await db.find(Leaflet, sql`id IN ${plans.map(plan => leafletId(productId, plan.cropId))}`);
            const [leaflet = null] = plans.flatMap(plan => leaflets.filter(({cropId}) => cropId === plan.cropId));
            const treated = plans.filter(plan => plan.cropId === leaflet?.cropId);
            doubts.push(
                await oddDose(db, id, {...advice, productId, dosePerHa}, leaflet, plans),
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
