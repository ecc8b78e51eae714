import {z} from 'zod';
import {STARTER_CROP_KEYS} from '../rules/harvest/starterCrops';
import {fold} from '../lib/text';
import {DEFAULT_SACK_KG} from '../rules/units';
import {defineEntity, type RecordOf} from './core/entity';
import {calendarDate, cents, flag, list, name, optional, percent} from './core/fields';

export const MAX_YIELD_KG_HA = 300_000;
export const yieldKgHa = () => z.number().positive().max(MAX_YIELD_KG_HA);

const stage = z.object({
    code: name(12),
    name: name(80),
    /** Days after planting, on the crop's usual cycle. */
    day: z.int().min(0).max(1095),
    /** A key stage is worth a visit. */
    key: flag(),
});

export const Crop = defineEntity({
    name: 'crop',
    scope: 'organization',
    fields: {
        name: name(80),
        /** Which starter crop this is, whatever it has been renamed to. */
        starterKey: optional(z.enum(STARTER_CROP_KEYS)),
        perennial: flag(),
        cycleDays: z.int().min(1).max(1095),
        stages: list(stage, 30),
        sackKg: z.number().positive().max(2000).default(DEFAULT_SACK_KG),
        /** Per sack. */
        priceCents: optional(cents()),
        priceDate: optional(calendarDate()),
        priceIsExample: flag(),
        usualYieldKgHa: optional(yieldKgHa()),
        thousandGrainG: optional(z.number().positive().max(5000)),
        /** The base saturation that liming aims at. */
        targetSaturation: optional(percent()),
        /** These three replace the organisation's discount table for this crop. */
        moistureBase: optional(percent(40)),
        moistureFactor: optional(z.number().min(0).max(10)),
        impurityBase: optional(percent(40)),
        active: flag(true),
    },
    writers: ['supervisor'],
    together: [
        ['cycleDays', 'stages'],
        ['sackKg', 'priceCents', 'priceDate', 'priceIsExample'],
    ],
    naturalKey: crop => [fold(crop.name)],
    keepsFormer: ['moistureBase', 'moistureFactor', 'impurityBase'],
    // Plans and receipts on other devices may point to it, so a crop is retired instead.
    frozen: () => ['deleted'],
    validate: ({stages, cycleDays}) =>
        stages.flatMap(({code, day}, index) => [
            stages.findIndex(other => fold(other.code) === fold(code)) < index && {
                path: `stages.${index}.code`,
                key: 'crops.errors.stageTwice',
            },
            day > cycleDays && {path: `stages.${index}.day`, key: 'errors.atMost', params: {limit: cycleDays}},
        ]),
});
export type Crop = RecordOf<typeof Crop>;
