import {z} from 'zod';
import {GRACE_MODES} from '../rules/finance/amortise';
import {FREQUENCIES, LOAN_SYSTEMS, type LoanTerms, MAX_TERM_MONTHS, termProblems} from '../rules/finance/loan';
import {BUDGET_CATEGORIES} from '../rules/projects/budget';
import type {Problem} from '../rules/refusal';
import {fold} from '../lib/text';
import {DEFAULT_SACK_KG} from '../rules/units';
import {calendarDate, cents, flag, id, list, name, optional, percent, season, text} from './core/fields';
import {MAX_YIELD_KG_HA} from './Crop';
import {DOSE_UNITS} from './Product';

/** A field that is left empty counts as zero. */
const orZero = (field: z.ZodNumber) => field.nullish().transform(value => value ?? 0);
const amount = () => orZero(cents());

export const loanTerms = z.object({
    creditLineId: optional(id()),
    system: z.enum(LOAN_SYSTEMS),
    yearlyRatePct: percent(),
    releaseDate: calendarDate(),
    dueDate: optional(calendarDate()),
    frequency: z.enum(FREQUENCIES).default('yearly'),
    termMonths: z.int().min(1).max(MAX_TERM_MONTHS).default(12),
    graceMonths: orZero(z.int().min(0).max(MAX_TERM_MONTHS)),
    graceMode: z.enum(GRACE_MODES).default('interestPaid'),
    feeCents: amount(),
    insurancePct: orZero(percent(50)),
});
export type Loan = z.output<typeof loanTerms>;

export function loanProblems(terms: LoanTerms | null, at: string): Problem[] {
    return terms ? termProblems(terms).map(problem => ({...problem, path: `${at}.${problem.path}`})) : [];
}

export const PLAN_ASPECTS = ['land', 'yield', 'price', 'costs', 'dates'] as const;

export const INSURANCE_KINDS = ['uninsured', 'proagro', 'insurer'] as const;

/** The fields of a copy that were typed over. Updating from the plan keeps them. */
const typedOver = () => z.array(z.string().max(40)).max(20);

/**
 * A copy, so that what was submitted stays as it was when the plan changes. Here and in a budget line, a part that
 * stored projects lack has no default: filling it in would change what was submitted.
 */
export const projectCrop = z.object({
    /** The id of the harvest plan that it came from, if it came from one. */
    key: id(),
    name: name(),
    season: season(),
    propertyId: optional(id()),
    plotIds: list(id()),
    areaHa: z.number().positive().max(1_000_000),
    yieldKgHa: z.number().min(0).max(MAX_YIELD_KG_HA),
    sackKg: z.number().positive().max(2000).default(DEFAULT_SACK_KG),
    /** Per sack. */
    priceCents: amount(),
    /** A year's cash costs. In a crop-cost project the budget stands for them. */
    costsCents: amount(),
    plantDate: optional(calendarDate()),
    harvestDate: optional(calendarDate()),
    /** What the plan said when it was copied. Null for a crop that was typed in. */
    planMarks: optional(z.record(z.enum(PLAN_ASPECTS), z.string().max(200))),
    typed: typedOver().optional(),
    /** It came from last season's project, and has no plan yet. */
    isCarried: z.boolean().optional(),
    insurance: z.object({kind: optional(z.enum(INSURANCE_KINDS)), policy: text()}).optional(),
});
export type ProjectCrop = z.output<typeof projectCrop>;

export const lineHeading = {
    category: z.enum(BUDGET_CATEGORIES).default('other'),
    description: name(),
    unit: text(40),
};

export const budgetLine = z.object({
    ...lineHeading,
    cropKey: optional(id()),
    quantity: z.number().positive().max(1e9),
    /** It keeps its fraction, as a plan's cost per hectare does. */
    unitPriceCents: z.number().min(0).max(1e12),
    date: optional(calendarDate()),
    /** Updating from the plan replaces these lines and keeps the others. */
    fromPlan: flag(),
    /** `of` is the description that it was copied with. */
    typed: z.object({of: name(), fields: typedOver()}).optional(),
    /** How an input goes on the land, from which its dose and the date of each outlay follow. */
    use: z
        .object({
            packSize: z.number().positive(),
            doseUnit: z.enum(DOSE_UNITS),
            applications: z.int().min(1).max(1000),
            intervalDays: z.int().min(0).max(3650),
        })
        .optional(),
    equipment: z.object({make: text(80), model: text(80), supplier: text(), code: text(40)}).optional(),
});
export type BudgetLine = z.output<typeof budgetLine>;

export const household = z.object({
    otherRevenueCents: amount(),
    otherCostsCents: amount(),
    drawingsCents: amount(),
    otherDebtsCents: amount(),
    yieldFallPct: percent().default(20),
    priceFallPct: percent().default(10),
});

export const investment = z.object({
    phases: list(z.object({years: z.int().min(1).max(40), gainCents: amount(), costCents: amount()}), 10),
    residualCents: amount(),
    discountRatePct: percent().default(10),
});

export const MAX_CHECKLIST_ITEMS = 40;

export const checklistFields = {
    name: name(),
    required: flag(true),
    /** It is about the customer or the land, so it serves their next project too. */
    reusable: flag(true),
};

export function repeatedItems(checklist: {name: string}[]): (Problem | false)[] {
    const names = checklist.map(item => fold(item.name));
    return names.map(
        (itemName, index) =>
            names.indexOf(itemName) < index && {path: `checklist.${index}.name`, key: 'projects.errors.itemTwice'},
    );
}
