import type {FieldsOf} from '../../entities/core/entity';
import type {HarvestPlan, PlanInput} from '../../entities/HarvestPlan';
import {type InputPackage, ONE_APPLICATION} from '../../entities/InputPackage';
import type {Product} from '../../entities/Product';
import {type SeedRate, seedRateOf} from '../../rules/harvest/seed';
import {tidy} from '../../rules/units';
import type {Catalogue} from './catalogue';
import {atCataloguePrices, formulaOf, KG_PER_DOSE_UNIT} from './costing';

// What follows within one plan from a change to it, be it made in a form, by a sheet or to many plans at once.

export type PlanFields = FieldsOf<typeof HarvestPlan>;

/** A product dosed in units is counted in seeds only if a pack holds at least this many. */
const FEWEST_SEEDS_A_PACK = 1000;

/** A rate of seed in the product's dose unit, if that unit can hold it. */
export function seedDoseIn({doseUnit, packSize}: Product, {seedsHa, kgHa}: SeedRate): number | null {
    const kgPerUnit = KG_PER_DOSE_UNIT[doseUnit];
    if (kgPerUnit) {
        return kgHa && tidy(kgHa / kgPerUnit);
    }
    return doseUnit === 'unit' && packSize >= FEWEST_SEEDS_A_PACK ? seedsHa : null;
}

/** The plan's line of seed, and the product that it ought to be of. */
export function seedOf(plan: PlanFields, {cultivarOf, cultivars, products}: Catalogue) {
    const cultivar = cultivarOf(plan);
    const line =
        plan.inputs.find(own =>
            cultivars.some(({cropId, productId}) => cropId === plan.cropId && productId === own.productId),
        ) ?? plan.inputs.find(own => products.get(own.productId)?.category === 'seed');
    return {cultivar, line, product: products.get(cultivar?.productId ?? line?.productId ?? '')};
}

/** The inputs with the seed of the plan's cultivar, at the rate that its population asks for, else at the dose they had. */
export function reseeded(plan: PlanFields, catalogue: Catalogue): PlanInput[] {
    const {products} = catalogue;
    const {cultivar, line: old, product} = seedOf(plan, catalogue);
    const oldProduct = products.get(old?.productId ?? '');
    if (!product) {
        return plan.inputs;
    }
    const {plantsHa} = plan;
    const worked = plantsHa && seedDoseIn(product, seedRateOf({...plan, plantsHa}, cultivar?.thousandSeedG ?? null));
    const doseHa = worked ?? (product.doseUnit === oldProduct?.doseUnit ? old?.doseHa : null);
    if (!doseHa) {
        return plan.inputs;
    }
    const [priced] = atCataloguePrices([{...ONE_APPLICATION, ...old, productId: product.id, doseHa}], products);
    const seed = old && product === oldProduct ? {...old, doseHa} : priced;
    return old ? plan.inputs.map(line => (line === old ? seed : line)) : [...plan.inputs, seed];
}

/** The plan's own seed and its doses from the soil stay, in place of the package's. */
export function withPackage<Plan extends PlanFields>(plan: Plan, recipe: InputPackage, catalogue: Catalogue): Plan {
    const fromSoil = plan.inputs.filter(line => plan.soilProductIds.includes(line.productId));
    const feeds = ({productId}: {productId: string}) =>
        Object.values(formulaOf(catalogue.products.get(productId)) ?? {}).some(Boolean);
    const lines = recipe.lines.filter(
        line => !fromSoil.some(own => own.productId === line.productId || (feeds(own) && feeds(line))),
    );
    const packed = {
        ...plan,
        packageName: recipe.name,
        inputs: [...atCataloguePrices(lines, catalogue.products), ...fromSoil],
    };
    packed.inputs = reseeded(packed, catalogue);
    return packed;
}

const OF_THE_CROP: Partial<PlanFields> = {
    cultivar: '',
    cultivarGroup: null,
    plantsHa: null,
    rowSpacingCm: null,
    emergencePct: null,
    seedMarginPct: null,
    inputs: [],
    packageName: '',
    soilProductIds: [],
    dosing: null,
    priceCents: null,
};
const SEED_FIELDS = ['cultivar', 'plantsHa', 'emergencePct', 'seedMarginPct'] as const;

/** Another crop drops what was the old one's. Another cultivar or population brings its ZARC group and its seed. */
export function withConsequences<Plan extends PlanFields>(
    before: PlanFields | null,
    changed: Plan,
    catalogue: Catalogue,
): Plan {
    const plan = {...changed};
    if (before && before.cropId !== plan.cropId) {
        const isOld = (field: keyof PlanFields) => JSON.stringify(before[field]) === JSON.stringify(changed[field]);
        Object.assign(
            plan,
            Object.fromEntries(Object.entries(OF_THE_CROP).filter(([field]) => isOld(field as keyof PlanFields))),
        );
    }
    if (plan.cultivar !== before?.cultivar && plan.cultivarGroup === (before?.cultivarGroup ?? null)) {
        const wasTheCultivars = before && catalogue.cultivarOf(before)?.cultivarGroup === before.cultivarGroup;
        plan.cultivarGroup = catalogue.cultivarOf(plan)?.cultivarGroup ?? (wasTheCultivars ? null : plan.cultivarGroup);
    }
    if (SEED_FIELDS.some(field => plan[field] !== before?.[field])) {
        plan.inputs = reseeded(plan, catalogue);
    }
    return plan;
}
