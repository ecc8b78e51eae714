import {sumOf} from '../../lib/lists';
import type {CalendarDate} from '../dates';
import {valueCents} from '../harvest/value';
import {type Cents, multiplyCents} from '../money';
import type {ProjectKind} from './stages';

export const BUDGET_CATEGORIES = [
    'seed',
    'fertiliser',
    'soilAmendment',
    'cropProtection',
    'operations',
    'labour',
    'rent',
    'machinery',
    'works',
    'services',
    'other',
] as const;
export type BudgetCategory = (typeof BUDGET_CATEGORIES)[number];

interface Line {
    category: BudgetCategory;
    cropKey: string | null;
    quantity: number;
    unitPriceCents: number;
}

export const lineCents = (line: Pick<Line, 'quantity' | 'unitPriceCents'>) =>
    multiplyCents(line.unitPriceCents, line.quantity);

export const MAX_FACTOR_DECIMALS = 8;

/** The quantity and the unit price with the fewest decimals that still give the line's total. */
export function shownFactors(line: Pick<Line, 'quantity' | 'unitPriceCents'>) {
    for (let decimals = 2; ; decimals++) {
        const shown = {
            quantity: +line.quantity.toFixed(decimals),
            unitPriceCents: +line.unitPriceCents.toFixed(decimals - 2),
        };
        if (decimals === MAX_FACTOR_DECIMALS || lineCents(shown) === lineCents(line)) {
            return shown;
        }
    }
}

export function cropRevenueCents(crop: {areaHa: number; yieldKgHa: number; sackKg: number; priceCents: Cents}): Cents {
    return valueCents(crop.yieldKgHa * crop.areaHa, crop.priceCents, crop.sackKg);
}

/** Each crop's lines apart, then the lines that belong to no crop. */
export function linesByCrop<Row extends Line, Crop extends {key: string}>({
    lines,
    crops,
}: {
    lines: Row[];
    crops: Crop[];
}) {
    return [...crops, null]
        .map(crop => {
            const own = lines.filter(line => line.cropKey === (crop?.key ?? null));
            return {crop, lines: own, totalCents: sumOf(own, lineCents)};
        })
        .filter(group => group.lines.length > 0);
}

/** In a crop-cost project, a typed estimate or a line of no one crop is taken to cover them all. */
export function uncostedCrops<Crop extends {key: string; costsCents: Cents}>(project: {
    kind: ProjectKind;
    crops: Crop[];
    lines: Line[];
}): Crop[] {
    if (project.kind !== 'cropCosts') {
        return project.crops.filter(crop => crop.costsCents === 0);
    }
    const costed = new Set(project.lines.filter(line => line.unitPriceCents > 0).map(line => line.cropKey));
    return costed.size === 0 || costed.has(null) ? [] : project.crops.filter(crop => !costed.has(crop.key));
}

export function spentByCategory(lines: Line[], spending: {category: BudgetCategory | null; amountCents: Cents}[]) {
    return BUDGET_CATEGORIES.map(category => ({
        category,
        budgetCents: sumOf(lines, line => (line.category === category ? lineCents(line) : 0)),
        spentCents: sumOf(spending, entry => (entry.category === category ? entry.amountCents : 0)),
    })).filter(row => row.budgetCents > 0 || row.spentCents > 0);
}

interface Planting {
    key: string;
    propertyId: string | null;
    /** Empty for the property as a whole. */
    plotIds: string[];
    season: string;
    plantDate: CalendarDate | null;
    harvestDate: CalendarDate | null;
}

const follows = (later: Planting, earlier: Planting) =>
    later.plantDate !== null && earlier.harvestDate !== null && later.plantDate >= earlier.harvestDate;

/** A crop planted once the other is off is a second crop, and does not share its time. */
export const shareTheSeason = (a: Planting, b: Planting) => a.season === b.season && !follows(a, b) && !follows(b, a);

/** The same plan, or the same land at the same time. */
export function isFinancedTwice(a: Planting, b: Planting): boolean {
    return (
        a.key === b.key ||
        (shareTheSeason(a, b) &&
            a.propertyId !== null &&
            a.propertyId === b.propertyId &&
            (a.plotIds.length === 0 || b.plotIds.length === 0 || a.plotIds.some(id => b.plotIds.includes(id))))
    );
}
