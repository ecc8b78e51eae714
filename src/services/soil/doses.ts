import {parse} from '../../entities/core/parse';
import {type DoseChoices, doseChoices, HarvestPlan} from '../../entities/HarvestPlan';
import {ONE_APPLICATION} from '../../entities/InputPackage';
import type {Product} from '../../entities/Product';
import {sumOf} from '../../lib/lists';
import {fold} from '../../lib/text';
import {t} from '../../locales';
import {type CalendarDate, dateAt, daysBetween} from '../../rules/dates';
import {refuse} from '../../rules/refusal';
import {type Nutrient, USUAL_TARGET_SATURATION} from '../../rules/soil/doses';
import {tidy} from '../../rules/units';
import {type Undo, writeWithUndo} from '../database';
import {atCataloguePrices, formulaOf, KG_PER_DOSE_UNIT} from '../harvest/costing';
import {type NeedName, NEEDS, needsOf} from './needs';
import {type PlanSoil, planSoil} from './planSoil';
import {OXIDES} from './wording';

/** Lime and gypsum go on this long before planting, if there is still time. */
const AMENDMENT_DAY = -60;
const GYPSUM = /gesso|gypsum/;

const isNutrient = (need: NeedName): need is Nutrient => need in OXIDES;
const kgPerUnit = (product: Product) => KG_PER_DOSE_UNIT[product.doseUnit] ?? 1;
const percentOf = (nutrient: Nutrient, product: Product | undefined) => formulaOf(product)?.[nutrient] ?? 0;

export function productsFor(need: NeedName, {plan, products}: PlanSoil): Product[] {
    return [...products.values()].filter(
        product =>
            (product.active || product.id === plan.dosing?.choices[need]) &&
            (isNutrient(need) ? percentOf(need, product) > 0 : product.category === 'soilAmendment'),
    );
}

/** What was last used, else the plan's own products. Potassium is topped up with the strongest source. */
export function proposedChoices(soil: PlanSoil): DoseChoices {
    if (soil.plan.dosing) {
        return soil.plan.dosing.choices;
    }
    const likeliest = (products: Product[]): Product | undefined =>
        products.find(product => soil.plan.inputs.some(line => line.productId === product.id)) ?? products[0];
    const strongestIn = (nutrient: Nutrient) =>
        productsFor(nutrient, soil).sort((a, b) => percentOf(nutrient, b) - percentOf(nutrient, a));
    const amendments = soil.wasCorrected ? [] : productsFor('lime', soil);
    const lime = likeliest(amendments.filter(({name}) => !GYPSUM.test(fold(name))));
    return {
        targetSaturation: soil.crop.targetSaturation ?? USUAL_TARGET_SATURATION,
        prntPct: lime?.prntPct ?? 100,
        lime: lime?.id ?? null,
        gypsum: likeliest(amendments.filter(({name}) => GYPSUM.test(fold(name))))?.id ?? null,
        phosphate: likeliest(strongestIn('phosphate'))?.id ?? null,
        potash: strongestIn('potash')[0]?.id ?? null,
    };
}

export interface Dose {
    product: Product;
    /** In the product's dose unit, rounded to a kilo, or to ten of lime or gypsum. */
    doseHa: number;
    workings: string[];
}

/** A dose of each chosen product over the whole plan. Fertilisers give what the plan's other inputs leave short. */
export function dosesFor(soil: PlanSoil, choices: DoseChoices): Dose[] {
    const {plan, parts, products} = soil;
    const wanted = NEEDS.flatMap(need => {
        const kgs = parts.flatMap(part => {
            const kgHa = needsOf(part, soil, choices)?.[need].kgHa ?? null;
            return kgHa === null ? [] : {kg: kgHa * part.areaHa, areaHa: part.areaHa};
        });
        const total = (field: 'kg' | 'areaHa') => sumOf(kgs, each => each[field]);
        // Land that was not sampled is not limed, but is fertilised like the rest.
        const kgHa = total('kg') / (isNutrient(need) ? total('areaHa') : plan.areaHa);
        const product = products.get(choices[need] ?? '');
        return product && kgs.length > 0 ? {need, product, kgHa} : [];
    });
    const doses = new Map(wanted.map(({product}) => [product, {product, doseHa: 0, workings: []} as Dose]));
    const others = plan.inputs.flatMap(line => {
        const product = products.get(line.productId);
        return product && !doses.has(product) && !plan.soilProductIds.includes(product.id)
            ? {product, doseHa: line.doseHa * line.applications}
            : [];
    });
    for (const {need, product, kgHa} of wanted) {
        const dose = doses.get(product) as Dose;
        let productKgHa = Math.round(kgHa / 10) * 10;
        if (isNutrient(need)) {
            const supplied = sumOf(
                [...others, ...doses.values()],
                each => (each.doseHa * kgPerUnit(each.product) * percentOf(need, each.product)) / 100,
            );
            productKgHa = (Math.max(0, kgHa - supplied) * 100) / percentOf(need, product);
            dose.workings.push(
                t('soil.doses.productWorking', {
                    need: kgHa,
                    supplied,
                    oxide: OXIDES[need],
                    percent: percentOf(need, product),
                }),
            );
        }
        dose.doseHa = tidy(dose.doseHa + Math.round(productKgHa) / kgPerUnit(product));
    }
    return [...doses.values()];
}

/** The doses replace the earlier ones and the plan's lines of their products, so doing it again changes nothing. */
export function dosedInputs(soil: PlanSoil, choices: DoseChoices, today: CalendarDate) {
    const {plan, products, soilDigest} = soil;
    const doses = dosesFor(soil, parse(doseChoices, choices));
    if (doses.length === 0) {
        refuse('soil.doses.nothing');
    }
    const isAmendment = (productId: string) => products.get(productId)?.category === 'soilAmendment';
    const amendmentDay = Math.min(0, Math.max(AMENDMENT_DAY, daysBetween(plan.startDate, today)));
    const lines = doses
        .filter(dose => dose.doseHa > 0)
        .flatMap(({product: {id: productId}, doseHa}) => {
            const old = plan.inputs.find(line => line.productId === productId);
            const day = isAmendment(productId) ? amendmentDay : 0;
            return old
                ? {...old, doseHa: tidy(doseHa / old.applications)}
                : atCataloguePrices([{...ONE_APPLICATION, productId, doseHa, day}], products);
        });
    const kept = plan.inputs.filter(
        ({productId}) => !plan.soilProductIds.includes(productId) && !doses.some(dose => dose.product.id === productId),
    );
    return {
        inputs: [...kept, ...lines],
        soilProductIds: lines.map(line => line.productId),
        dosing: {choices, soilDigest},
    };
}

export function putDosesOnPlan(planId: string, choices: DoseChoices): Promise<Undo> {
    return writeWithUndo(async transaction => {
        const soil = await planSoil(planId, transaction);
        await transaction.update(HarvestPlan, planId, dosedInputs(soil, choices, dateAt(transaction.now)));
    });
}
