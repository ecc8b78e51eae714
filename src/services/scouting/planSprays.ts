import {HarvestPlan} from '../../entities/HarvestPlan';
import {Leaflet} from '../../entities/Leaflet';
import {Product} from '../../entities/Product';
import {SprayApplication} from '../../entities/SprayApplication';
import {Visit} from '../../entities/Visit';
import type {Spray} from '../../entities/visitRecord';
import {sum} from '../../lib/lists';
import {addDays} from '../../rules/dates';
import {quantityOf} from '../../rules/harvest/inputs';
import {convertDose, firstSafeHarvest} from '../../rules/scouting/doses';
import {tidy} from '../../rules/units';
import {db, type Reader, sql} from '../database';
import {SPRAYED_CATEGORIES} from './sprays';

/** A burndown is advised before its crop is planted. */
const BEFORE_PLANTING_DAYS = 45;

export function isSprayOfPlan(
    plan: HarvestPlan,
    {propertyId, date}: Pick<Visit, 'propertyId' | 'date'>,
    {cropId, plotIds}: Pick<Spray, 'plotIds'> & {cropId: string | null},
): boolean {
    return (
        (cropId ?? plan.cropId) === plan.cropId &&
        (propertyId ?? plan.propertyId) === plan.propertyId &&
        (plotIds.length === 0 || plan.plots.length === 0 || plan.plots.some(use => plotIds.includes(use.plotId))) &&
        date >= addDays(plan.startDate, -BEFORE_PLANTING_DAYS) &&
        (date <= plan.endDate || plan.status === 'planted')
    );
}

/** The sprays advised for a plan's crop, and what has gone on. A leaflet entered since can only lengthen an interval. */
export async function spraysOfPlan(plan: HarvestPlan, reader: Reader = db) {
    const ofCustomer = sql`customerId = ${plan.customerId}`;
    const [visits, applications, leaflets] = await Promise.all([
        reader.find(Visit, sql`${ofCustomer} AND status != 'cancelled' AND sprays != '[]' ORDER BY +date`),
        reader.find(SprayApplication, ofCustomer),
        reader.find(Leaflet, sql`cropId = ${plan.cropId}`),
    ]);
    const advised = visits.flatMap(visit =>
        visit.sprays.filter(spray => isSprayOfPlan(plan, visit, spray)).map(spray => ({visit, spray})),
    );
    const applied = advised.flatMap(({spray: {id, products, areaHa}}) => {
        const date = applications.find(({sprayId}) => sprayId === id)?.date;
        return products.flatMap(product => {
            const latest = leaflets.find(({productId}) => productId === product.productId)?.preHarvestDays ?? null;
            const preHarvestDays =
                latest === null ? product.preHarvestDays : Math.max(latest, product.preHarvestDays ?? 0);
            return date ? [{...product, preHarvestDays, areaHa, date}] : [];
        });
    });
    return {advised, applied, safeHarvest: firstSafeHarvest(applied)};
}

const tidySum = (amounts: number[]) => tidy(sum(amounts));

/** For each product that is sprayed, what the plan foresaw and what was applied, in the product's dose unit. */
export async function plannedAgainstApplied(planId: string) {
    const plan = await db.require(HarvestPlan, planId);
    const {advised, applied, safeHarvest} = await spraysOfPlan(plan);
    const idsOf = (lines: {productId: string}[]) => lines.map(line => line.productId);
    const advisedIds = idsOf(advised.flatMap(({spray}) => spray.products));
    const products = await db.find(
        Product,
        sql`id IN ${idsOf([...applied, ...plan.inputs])} AND (id IN ${advisedIds} OR category IN ${SPRAYED_CATEGORIES})
            ORDER BY sortName`,
    );
    const lines = products.map(({id, name, doseUnit}) => ({
        id,
        name,
        doseUnit,
        planned: tidySum(plan.inputs.filter(line => line.productId === id).map(line => quantityOf(line, plan.areaHa))),
        applied: tidySum(
            applied
                .filter(use => use.productId === id)
                .map(
                    use =>
                        (convertDose(use.dosePerHa, use.doseUnit, doseUnit) ?? NaN) * Math.min(use.areaHa, plan.areaHa),
                ),
        ),
    }));
    return {advised, lines, safeHarvest, harvestDate: plan.actualHarvestDate ?? plan.harvestDate};
}
