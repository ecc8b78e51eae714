import {z} from 'zod';
import {calendarDate, flag, id, instant, list, name, optional, position, ref, text} from './core/fields';

// The parts of a visit that are filled in at the farm. They save as the agent types, so a half-written one is valid.

/** `none` is a severity that nobody has rated, and is never shown. */
export const SEVERITIES = ['none', 'low', 'medium', 'high'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const COUNT_UNITS = [
    'perMetre',
    'perSquareMetre',
    'perPlant',
    'perBeatCloth',
    'perTrap',
    'perTiller',
    'perEar',
    'percentOfPlants',
    'percentOfLeaf',
    'percentOfPods',
] as const;
export type CountUnit = (typeof COUNT_UNITS)[number];

export const MOST_POINTS = 60;
export const MOST_IN_A_TANK = 12;

export const count = () => z.number().min(0).max(1_000_000);
export const dose = () => z.number().positive().max(1_000_000);

/** A check-in or check-out. With no position, the agent had no GPS and typed no point. */
export const mark = z.object({
    time: instant(),
    position: optional(position()),
    /** How far outside the property the check-in was, or null when either place is unknown. */
    distanceM: optional(z.number().min(0)),
});
export type Mark = z.output<typeof mark>;

/** It keeps what the catalogue said on the day, so that a later change there cannot alter the verdict. */
const scouting = z.object({
    targetId: id(),
    forSeed: flag(),
    level: optional(count()),
    spreads: flag(),
    /** For a target that is acted on when present, and so need not be counted. */
    found: optional(z.boolean()),
    points: list(z.object({count: count(), position: optional(position())}), MOST_POINTS),
    pointsNeeded: z.int().min(1).max(MOST_POINTS),
});
export type Scouting = z.output<typeof scouting>;

/** Its photos are attachments whose `partId` is its id. */
export const observation = z.object({
    id: id(),
    /** Null for the whole property. */
    plotId: optional(id()),
    cropId: optional(id()),
    /** The code of one of the crop's stages. */
    stage: text(60),
    problem: text(),
    severity: z.enum(SEVERITIES).default('none'),
    /** Typed, or the mean of the sample points. */
    count: optional(count()),
    countUnit: z.enum(COUNT_UNITS).default('perMetre'),
    note: text(2000),
    /** Absent for free text. */
    scouting: scouting.optional(),
});
export type Observation = z.output<typeof observation>;

export const recommendation = z.object({
    id: id(),
    plotId: optional(id()),
    productId: optional(ref('product')),
    /** The name and unit on the day, so that a later change to the catalogue cannot alter the advice. */
    productName: text(),
    doseUnit: text(20),
    dosePerHa: optional(dose()),
    areaHa: optional(z.number().positive().max(1_000_000)),
    note: text(2000),
});
export type Recommendation = z.output<typeof recommendation>;

export const intervals = {
    preHarvestDays: optional(z.int().min(0).max(365)),
    reentryHours: optional(z.int().min(0).max(2160)),
};

/** With the product's name, unit and intervals as they were on the day. */
export const sprayProduct = z.object({
    productId: id(),
    productName: name(),
    doseUnit: name(20),
    dosePerHa: dose(),
    ...intervals,
});
export type SprayProduct = z.output<typeof sprayProduct>;

/** Unlike the parts above, it is saved whole, by a form that questions its doses. */
export const spray = z.object({
    id: id(),
    target: text(),
    cropId: id(),
    /** Empty for the whole property. */
    plotIds: list(id(), 100),
    areaHa: z.number().positive().max(1_000_000),
    products: z.array(sprayProduct).min(1).max(MOST_IN_A_TANK),
    waterLHa: optional(z.number().min(1).max(5000)),
    tankL: optional(z.number().min(1).max(50_000)),
    applyBy: calendarDate(),
    note: text(2000),
});
export type Spray = z.output<typeof spray>;

export const SIGNATURE_BOX = {width: 600, height: 240};

export const signature = z.object({
    name: name(),
    time: instant(),
    /** Each stroke is x, y, x, y… inside the signature box. */
    strokes: list(z.array(z.int().min(0).max(SIGNATURE_BOX.width)).max(4000), 200).refine(
        strokes => strokes.length > 0,
        'visits.record.signature.empty',
    ),
    /** The next steps that the grower saw. */
    agreed: z
        .array(z.object({date: calendarDate(), text: text(500)}))
        .max(200)
        .optional(),
});
