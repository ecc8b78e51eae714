import type {Crop} from '../../entities/Crop';
import type {HarvestPlan} from '../../entities/HarvestPlan';
import type {Product, ProductCategory} from '../../entities/Product';
import type {Project} from '../../entities/Project';
import {type BudgetLine, PLAN_ASPECTS, type ProjectCrop} from '../../entities/projectParts';
import {t} from '../../locales';
import {addDays} from '../../rules/dates';
import {sumCents} from '../../rules/finance/sum';
import {quantityOf} from '../../rules/harvest/inputs';
import {derivedId} from '../../lib/ids';
import {type BudgetCategory, lineCents} from '../../rules/projects/budget';
import {tidy} from '../../rules/units';

export interface PlanCopy {
    crop: ProjectCrop;
    lines: BudgetLine[];
}

const CATEGORY_OF: Record<ProductCategory, BudgetCategory> = {
    seed: 'seed',
    fertiliser: 'fertiliser',
    soilAmendment: 'soilAmendment',
    herbicide: 'cropProtection',
    fungicide: 'cropProtection',
    insecticide: 'cropProtection',
    biological: 'cropProtection',
    adjuvant: 'cropProtection',
    other: 'other',
};

function linesOf(plan: HarvestPlan, crop: Crop, products: Product[], priceCents: number): BudgetLine[] {
    const inputs = plan.inputs.map(input => {
        const product = products.find(({id}) => id === input.productId);
        return {
            category: CATEGORY_OF[product?.category ?? 'other'],
            description: product?.name ?? t('projects.categories.other'),
            unit: product?.unit ?? '',
            quantity: tidy(quantityOf(input, plan.areaHa) / input.packSize),
            unitPriceCents: input.packPriceCents,
            date: addDays(plan.startDate, input.day),
        };
    });
    const perHa = (category: BudgetCategory, description: string, unitPriceCents: number) => ({
        category,
        description,
        unitPriceCents,
        unit: 'ha',
        quantity: plan.areaHa,
        date: plan.startDate,
    });
    const rent = t('projects.categories.rent');
    const rentInGrain = {
        ...perHa('rent', rent, priceCents),
        unit: t('common.units.sack'),
        quantity: tidy(((plan.rentKgHa ?? 0) * plan.areaHa) / crop.sackKg),
        date: plan.harvestDate,
    };
    return [
        ...inputs,
        ...plan.otherCosts.map(cost => perHa('operations', cost.name, cost.centsPerHa)),
        ...(plan.rentCentsPerHa ? [perHa('rent', rent, plan.rentCentsPerHa)] : []),
        ...(plan.rentKgHa ? [rentInGrain] : []),
    ].map(line => ({...line, cropKey: plan.id, fromPlan: true}));
}

/** A plan's land, revenue and costs as a project holds them. `yieldKgHa` is the plan's latest estimate. */
export function copyPlan(plan: HarvestPlan, yieldKgHa: number, crop: Crop, products: Product[]): PlanCopy {
    const priceCents = plan.priceCents ?? crop.priceCents ?? 0;
    const lines = linesOf(plan, crop, products, priceCents);
    const [plantDate, harvestDate] = [
        plan.actualPlantDate ?? plan.plantDate,
        plan.actualHarvestDate ?? plan.harvestDate,
    ];
    const plotIds = plan.plots.map(plot => plot.plotId);
    const markOf = (...parts: unknown[]) => derivedId(JSON.stringify(parts));
    return {
        lines,
        crop: {
            key: plan.id,
            name: [crop.name, plan.cultivar].filter(Boolean).join(' '),
            season: plan.season,
            propertyId: plan.propertyId,
            plotIds,
            areaHa: plan.areaHa,
            yieldKgHa,
            sackKg: crop.sackKg,
            priceCents,
            costsCents: sumCents(lines, lineCents),
            plantDate,
            harvestDate,
            planMarks: {
                land: markOf(plan.cropId, plan.propertyId, plotIds, plan.areaHa),
                yield: String(yieldKgHa),
                price: String(priceCents),
                costs: markOf(plan.inputs, plan.otherCosts, plan.rentCentsPerHa, plan.rentKgHa),
                dates: `${plan.season} ${plantDate} ${harvestDate}`,
            },
        },
    };
}

export interface PlanChange {
    name: string;
    aspects: ((typeof PLAN_ASPECTS)[number] | 'deleted')[];
}

export function changesSince(crops: ProjectCrop[], fresh: PlanCopy[]): PlanChange[] {
    return crops.flatMap(({key, name, planMarks}): PlanChange[] => {
        const now = fresh.find(copy => copy.crop.key === key)?.crop.planMarks;
        const aspects = now ? PLAN_ASPECTS.filter(aspect => now[aspect] !== planMarks?.[aspect]) : ['deleted' as const];
        return planMarks && aspects.length > 0 ? [{name, aspects}] : [];
    });
}

type Budgeted = Pick<Project, 'kind' | 'crops' | 'lines'>;

const isAmendment = (line: BudgetLine) => line.category === 'soilAmendment';

/** Which lines plans supply: all of a crop's costs, or the lime and gypsum of any other project that corrects the soil. */
function suppliedByPlans({kind, lines}: Budgeted): (line: BudgetLine) => boolean {
    return line => kind === 'cropCosts' || (isAmendment(line) && lines.some(isAmendment));
}

/** Replaces what came from plans with these copies. Lines that were typed in stay, even if their crop goes. */
export function withPlans(project: Budgeted, copies: PlanCopy[]) {
    const isSupplied = suppliedByPlans(project);
    const crops = [...copies.map(copy => copy.crop), ...project.crops.filter(crop => !crop.planMarks)];
    const copied = copies.flatMap(copy => copy.lines).filter(isSupplied);
    const typed = project.lines
        .filter(line => !line.fromPlan && (line.unitPriceCents > 0 || copied.length === 0 || !isSupplied(line)))
        .map(line => (crops.some(crop => crop.key === line.cropKey) ? line : {...line, cropKey: null}));
    return {crops, lines: [...copied, ...typed]};
}
