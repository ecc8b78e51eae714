import {z} from 'zod';
import {CONDITION_KINDS} from '../rules/finance/eligibility';
import {GUARANTEE_KINDS} from '../rules/projects/guarantees';
import type {ProjectKind} from '../rules/projects/stages';
import {borrowerDetails} from './Borrower';
import {cents, flag, id, instant, list, name, optional, text} from './core/fields';

export const LENDER_ASKS = ['borrower', 'guarantees', 'land', 'cropSheets', 'equipment', 'liability'] as const;
export type LenderAsk = (typeof LENDER_ASKS)[number];

export const ASKS_BY_KIND: Record<ProjectKind, LenderAsk[]> = {
    cropCosts: ['borrower', 'guarantees', 'land', 'cropSheets', 'liability'],
    investment: ['borrower', 'guarantees', 'land', 'equipment', 'liability'],
    technical: ['liability'],
};

/** What a lender's template wants beyond a budget and terms. A project asks for nothing else. */
export const lenderWants = {
    asks: list(z.enum(LENDER_ASKS), LENDER_ASKS.length),
    /** Of each financed area's ring, its closing point included. */
    maxPoints: z.int().min(5).max(1000).default(100),
};

export const guarantor = z.object({name: name(), taxId: text(40), spouseName: text(), worthCents: optional(cents())});

export const pledge = z.object({
    kind: z.enum(GUARANTEE_KINDS),
    description: name(),
    /** A land registry or serial number, by which it is known in another project. */
    reference: text(80),
    valueCents: cents().min(1),
});

export const LIABILITY_KINDS = ['ART', 'TRT'] as const;
/** The record of technical responsibility that the adviser filed with her council. */
export const liability = z.object({kind: z.enum(LIABILITY_KINDS).default('ART'), number: text(60)});

/** What a crop's harvest plan and its planting window add to the project's copy of it. */
const cropSheet = z.object({
    cropKey: id(),
    cultivar: text(),
    cultivarGroup: optional(text()),
    soil: optional(text()),
    /** Null when no window applies. */
    zoning: optional(
        z.object({
            risks: z.array(z.int()).max(101),
            bestRisks: z.array(z.int()).max(36),
            town: text(300),
            season: optional(text()),
            isExample: flag(),
        }),
    ),
});
export type CropSheet = z.output<typeof cropSheet>;

const condition = z.object({
    kind: z.enum(CONDITION_KINDS),
    limit: z.number(),
    has: optional(z.number()),
    isMet: optional(z.boolean()),
});

export const dossierCopy = z.object({
    address: text(400),
    borrower: borrowerDetails,
    cropSheets: list(cropSheet, 50),
    conditions: optional(list(condition, CONDITION_KINDS.length)),
});

export const MAX_CORRECTIONS = 200;

/** What a record said before each change, and who changed it. A check keeps the list. */
export const corrections = <Shape extends z.ZodRawShape>(was: Shape) =>
    list(z.object({at: instant(), userId: id(), was: z.object(was)}), MAX_CORRECTIONS);
