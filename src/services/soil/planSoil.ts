import {Crop} from '../../entities/Crop';
import {HarvestPlan} from '../../entities/HarvestPlan';
import {NutrientTable} from '../../entities/NutrientTable';
import {Product} from '../../entities/Product';
import {SoilAnalysis} from '../../entities/SoilAnalysis';
import {derivedId} from '../../lib/ids';
import {byId, sumOf} from '../../lib/lists';
import {type Land, mayShareGround} from '../../rules/harvest/landUse';
import {refuse} from '../../rules/refusal';
import {isSubsoil, isTopsoil, latestFor, mixOf, oldestValidFor, type Soil} from '../../rules/soil/analysis';
import {db, type Reader, sql} from '../database';
import {KG_PER_DOSE_UNIT} from '../harvest/costing';
import {loadLand, type PlannedLand} from '../harvest/land';

/** A plan on the property as a whole is taken to lie evenly over the plots that were sampled. */
function partsOf(plan: HarvestPlan, land: Land, topsoils: SoilAnalysis[]): {plotId: string | null; areaHa: number}[] {
    const sampled = land.plots.filter(plot => topsoils.some(sample => sample.plotId === plot.id));
    const sampledHa = sumOf(sampled, plot => plot.areaHa);
    const spread = sampled.map(plot => ({plotId: plot.id, areaHa: (plan.areaHa * plot.areaHa) / sampledHa}));
    return [plan.plots, spread].find(parts => parts.length > 0) ?? [{plotId: null, areaHa: plan.areaHa}];
}

const DOSED_BY = [
    'cec',
    'baseSaturation',
    'calcium',
    'aluminium',
    'potassium',
    'pMehlich',
    'pResin',
    'clayPct',
] as const;

/** Of figures, not of times: an analysis may be deleted, or arrive late from another device. Plans store it. */
function digestOf(parts: {areaHa: number; topsoil: Soil | null; subsoil: Soil | null}[], totalHa: number): string {
    const figures = parts.map(({areaHa, topsoil, subsoil}) => [
        Math.round((100 * areaHa) / totalHa),
        DOSED_BY.map(measure => [topsoil?.[measure], subsoil?.[measure]]),
    ]);
    return derivedId(...figures.map(String).sort());
}

export function listNutrientTables(cropId: string, reader: Reader = db): Promise<NutrientTable[]> {
    return reader.find(NutrientTable, sql`cropId = ${cropId} ORDER BY date DESC, createdAt DESC, soilTest`);
}

interface Sources {
    crop: Crop;
    here: Pick<PlannedLand, 'land' | 'plans'>;
    /** Of the plan's property. */
    analyses: SoilAnalysis[];
    /** Of its crop, the latest first. */
    tables: NutrientTable[];
    listed: Product[];
}

/** A plan with the latest analyses of each part of its land, and all that its doses are worked out from. */
export function soilOf(plan: HarvestPlan, {crop, here, analyses, tables, listed}: Sources) {
    const [topsoils, products] = [analyses.filter(isTopsoil), byId(listed)];
    const parts = partsOf(plan, here.land, topsoils).map(({plotId, areaHa}) => {
        const [samples, deeper] = [latestFor(plotId, topsoils), latestFor(plotId, analyses.filter(isSubsoil))];
        return {
            plotId,
            areaHa,
            name: (here.land.plots.find(plot => plot.id === plotId) ?? here.land).name,
            analysisId: samples[0]?.id,
            isOld: samples.some(({date}) => date < oldestValidFor(plan.startDate)),
            topsoil: mixOf(samples),
            subsoil: mixOf(deeper),
        };
    });
    const wasCorrected = here.plans.some(
        other =>
            other.id !== plan.id &&
            mayShareGround(plan, other) &&
            parts.some(({topsoil}) => topsoil && topsoil.date <= other.startDate) &&
            other.inputs.some(line => products.get(line.productId)?.category === 'soilAmendment'),
    );
    const soilDigest = digestOf(parts, plan.areaHa);
    const areDosesStale = !!plan.dosing && plan.dosing.soilDigest !== soilDigest;
    return {plan, crop, parts, tables, products, wasCorrected, soilDigest, areDosesStale};
}
export type PlanSoil = ReturnType<typeof soilOf>;
export type LandPart = PlanSoil['parts'][number];

export async function planSoil(planId: string, reader: Reader = db) {
    const plan = await reader.require(HarvestPlan, planId);
    const [crop, here, analyses, tables, listed] = await Promise.all([
        reader.require(Crop, plan.cropId),
        loadLand(plan.propertyId, reader).then(found => found ?? refuse('errors.notFound')),
        reader.find(SoilAnalysis, sql`propertyId = ${plan.propertyId}`),
        listNutrientTables(plan.cropId, reader),
        reader.find(
            Product,
            sql`category IN ('fertiliser', 'soilAmendment') AND doseUnit IN ${Object.keys(
                KG_PER_DOSE_UNIT,
            )} ORDER BY sortName`,
        ),
    ]);
    return soilOf(plan, {crop, here, analyses, tables, listed});
}
