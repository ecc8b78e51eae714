import type {Crop} from '../../entities/Crop';
import type {HarvestPlan} from '../../entities/HarvestPlan';
import type {Product, ProductCategory} from '../../entities/Product';
import type {Project} from '../../entities/Project';
import {type BudgetLine, PLAN_ASPECTS, type ProjectCrop} from '../../entities/projectParts';
import {t} from '../../locales';
import {addDays} from '../../rules/dates';
import {quantityOf} from '../../rules/harvest/inputs';
import {derivedId} from '../../lib/ids';
import {groupBy, sumOf} from '../../lib/lists';
import {type BudgetCategory, isFinancedTwice, lineCents} from '../../rules/projects/budget';
import {tidy} from '../../rules/units';

export interface PlanCopy {
    crop: ProjectCrop;
    lines: BudgetLine[];
    cultivar: string;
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
        const {packSize, applications, intervalDays} = input;
        return {
            category: CATEGORY_OF[product?.category ?? 'other'],
            description: product?.name ?? t('projects.categories.other'),
            unit: product?.unit ?? '',
            quantity: tidy(quantityOf(input, plan.areaHa) / packSize),
            unitPriceCents: input.packPriceCents,
            date: addDays(plan.startDate, input.day),
            use: {packSize, applications, intervalDays, doseUnit: product?.doseUnit ?? 'unit'},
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
        cultivar: plan.cultivar,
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
            costsCents: sumOf(lines, lineCents),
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
    aspects: ((typeof PLAN_ASPECTS)[number] | 'cultivar' | 'deleted')[];
}

function changedAspects({planMarks, name, typed}: ProjectCrop, plan: PlanCopy | undefined): PlanChange['aspects'] {
    if (!plan) {
        return ['deleted'];
    }
    const namesCultivar = typed?.includes('name') || name.endsWith(plan.cultivar);
    const marked = PLAN_ASPECTS.filter(aspect => plan.crop.planMarks?.[aspect] !== planMarks?.[aspect]);
    return namesCultivar ? marked : [...marked, 'cultivar'];
}

export function changesSince(crops: ProjectCrop[], fresh: PlanCopy[]): PlanChange[] {
    return crops
        .filter(crop => crop.planMarks)
        .map(crop => ({
            name: crop.name,
            aspects: changedAspects(
                crop,
                fresh.find(copy => copy.crop.key === crop.key),
            ),
        }))
        .filter(({aspects}) => aspects.length > 0);
}

/** A copied line is known by its crop and the description that it came with. */
export const sourceKeyOf = ({cropKey, typed, description}: BudgetLine) => `${cropKey} ${typed?.of ?? description}`;

/** The fields typed over earlier and those that this edit changes, but for any that now say what the plan does. */
export function fieldsTypedOver<Item extends object>(
    before: Item,
    after: Item,
    planned?: Item,
    earlier: string[] = [],
): string[] {
    return (Object.keys(after) as (keyof Item & string)[]).filter(field => {
        const differsFrom = (other?: Item) => JSON.stringify(other?.[field]) !== JSON.stringify(after[field]);
        return (earlier.includes(field) || differsFrom(before)) && differsFrom(planned);
    });
}

/** Earlier releases did not note what was typed. A price shows it, by differing from what the plan said when copied. */
function withTypingNoted({crops, lines}: Budgeted, copies: PlanCopy[]) {
    const isAsCopied = ({crop: {key, planMarks: now}}: PlanCopy) =>
        crops.some(
            ({key: own, planMarks: then}) => own === key && then?.costs === now?.costs && then?.price === now?.price,
        );
    const copied = copies.filter(isAsCopied).flatMap(copy => copy.lines);
    return {
        crops: crops.map(crop =>
            crop.planMarks && !crop.typed && crop.planMarks.price !== String(crop.priceCents)
                ? {...crop, typed: ['priceCents']}
                : crop,
        ),
        lines: lines.map(line => {
            const sources = copied.filter(
                source => line.fromPlan && !line.typed && sourceKeyOf(source) === sourceKeyOf(line),
            );
            const isTyped =
                sources.length > 0 &&
                sources.every(source => Math.abs(source.unitPriceCents - line.unitPriceCents) >= 1);
            return isTyped ? {...line, typed: {of: line.description, fields: ['unitPriceCents']}} : line;
        }),
    };
}

function withTyped<Item extends object>(fresh: Item, old: Item | undefined, fields: string[] = []): Item {
    const kept = Object.entries(old ?? {}).filter(([field]) => field === 'typed' || fields.includes(field));
    return {...fresh, ...Object.fromEntries(kept)};
}

/** Namesakes pair up in order. */
function linesWithTyped(fresh: BudgetLine[], old: BudgetLine[]): BudgetLine[] {
    const copied = groupBy(
        old.filter(line => line.fromPlan),
        sourceKeyOf,
    );
    return fresh.map(line => {
        const before = copied.get(sourceKeyOf(line))?.shift();
        return withTyped(line, before, before?.typed?.fields);
    });
}

type Budgeted = Pick<Project, 'kind' | 'crops' | 'lines'>;

const isAmendment = (line: BudgetLine) => line.category === 'soilAmendment';

/** Which lines plans supply: all of a crop's costs, or the lime and gypsum of any other project that corrects the soil. */
function suppliedByPlans({kind, lines}: Budgeted): (line: BudgetLine) => boolean {
    return line => kind === 'cropCosts' || (isAmendment(line) && lines.some(isAmendment));
}

/**
 * Replaces what came from plans with these copies. Whatever was typed stays: a line, even if its crop goes, and a field
 * of a copy. A crop carried over from last season gives way to a plan on its land.
 */
export function withPlans(stored: Budgeted, copies: PlanCopy[]) {
    const project = {...stored, ...withTypingNoted(stored, copies)};
    const isSupplied = suppliedByPlans(project);
    const fresh = copies.flatMap(copy => copy.lines).filter(isSupplied);
    const unplanned = project.crops.filter(
        crop => !crop.planMarks && !(crop.isCarried && copies.some(copy => isFinancedTwice(crop, copy.crop))),
    );
    const planned = copies.map(({crop}) => {
        const before = project.crops.find(({key}) => key === crop.key);
        return withTyped(crop, before, before?.typed);
    });
    const crops = [...planned, ...unplanned];
    const kept = project.lines
        .filter(line =>
            line.fromPlan
                ? unplanned.some(({key}) => key === line.cropKey)
                : line.unitPriceCents > 0 || fresh.length === 0 || !isSupplied(line),
        )
        .map(line => (crops.some(crop => crop.key === line.cropKey) ? line : {...line, cropKey: null}));
    return {crops, lines: [...linesWithTyped(fresh, project.lines), ...kept]};
}
