import {z} from 'zod';
import {id, instant, list, name, optional, position, text} from './core/fields';

// The parts of a visit that are filled in at the farm. They save as the agent types, so a half-written one is valid.

export const SEVERITIES = ['none', 'low', 'medium', 'high'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const COUNT_UNITS = [
    'perMetre',
    'perSquareMetre',
    'perPlant',
    'perBeatCloth',
    'perTrap',
    'percentOfPlants',
    'percentOfLeaf',
] as const;

/** A check-in or check-out. With no position, the agent had no GPS and typed no point. */
export const mark = z.object({
    time: instant(),
    position: optional(position()),
    /** How far outside the property the check-in was, or null when either place is unknown. */
    distanceM: optional(z.number().min(0)),
});
export type Mark = z.output<typeof mark>;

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
    count: optional(z.number().min(0).max(1_000_000)),
    countUnit: z.enum(COUNT_UNITS).default('perMetre'),
    note: text(2000),
});
export type Observation = z.output<typeof observation>;

export const recommendation = z.object({
    id: id(),
    plotId: optional(id()),
    productId: optional(id()),
    /** The name and unit on the day, so that a later change to the catalogue cannot alter the advice. */
    productName: text(),
    doseUnit: text(20),
    dosePerHa: optional(z.number().positive().max(1_000_000)),
    areaHa: optional(z.number().positive().max(1_000_000)),
    note: text(2000),
});
export type Recommendation = z.output<typeof recommendation>;

export const SIGNATURE_BOX = {width: 600, height: 240};

export const signature = z.object({
    name: name(),
    time: instant(),
    /** Each stroke is x, y, x, y… inside the signature box. */
    strokes: list(z.array(z.int().min(0).max(SIGNATURE_BOX.width)).max(4000), 200).refine(
        strokes => strokes.length > 0,
        'visits.record.signature.empty',
    ),
});
