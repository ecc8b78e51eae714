import {z} from 'zod';
import {fold} from '../lib/text';
import {formulaIn} from '../rules/soil/doses';
import {defineEntity, type RecordOf} from './core/entity';
import {cents, erpCode, flag, name, optional, text} from './core/fields';

export const PRODUCT_CATEGORIES = [
    'seed',
    'fertiliser',
    'soilAmendment',
    'herbicide',
    'fungicide',
    'insecticide',
    'biological',
    'adjuvant',
    'other',
] as const;
export type ProductCategory = (typeof PRODUCT_CATEGORIES)[number];

export const DOSE_UNITS = ['kg', 'g', 't', 'L', 'mL', 'dose', 'unit'] as const;
export type DoseUnit = (typeof DOSE_UNITS)[number];

export const prntPct = () => z.number().min(20).max(250);

export const Product = defineEntity({
    name: 'product',
    scope: 'organization',
    fields: {
        name: name(),
        sortName: text(400),
        erpCode: erpCode(),
        category: z.enum(PRODUCT_CATEGORIES).default('other'),
        /** What one is sold as: a bag, a 20 L drum. */
        unit: name(40),
        /** The price of one sales unit. */
        listPriceCents: cents(),
        doseUnit: z.enum(DOSE_UNITS).default('unit'),
        /** How many dose units one sales unit holds: 20 for a 20 L drum dosed in litres. */
        packSize: z.number().positive().max(1e9).default(1),
        /** A fertiliser's N, P₂O₅ and K₂O in %, as `02-20-20`. */
        formula: text(20).refine(typed => typed === '' || formulaIn(typed) !== null, 'soil.badFormula'),
        /** A lime's neutralising power. */
        prntPct: optional(prntPct()),
        active: flag(true),
    },
    indexes: [['sortName']],
    writers: ['admin'],
    together: [['unit', 'listPriceCents', 'doseUnit', 'packSize']],
    naturalKey: product => [product.sortName, fold(product.unit)],
    tellsApart: ['erpCode'],
    derive: product => ({sortName: fold(product.name)}),
});
export type Product = RecordOf<typeof Product>;
