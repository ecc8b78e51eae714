import {z} from 'zod';
import {AREA_UNITS, MASS_UNITS} from '../rules/units';
import {defineEntity, type RecordOf} from './core/entity';
import {cents, flag, id, name, optional, percent, storedFile} from './core/fields';

const cadence = (days: number) => z.int().min(1).max(730).default(days);
const code = (letters: number, initial: string) =>
    z
        .string()
        .trim()
        .toUpperCase()
        .regex(new RegExp(`^[A-Z]{${letters}}$`))
        .default(initial);

export const Organization = defineEntity({
    name: 'organization',
    scope: 'organization',
    fields: {
        name: name(),
        logo: optional(storedFile()),
        syncEnabled: flag(),
        country: code(2, 'BR'),
        currency: code(3, 'BRL'),
        areaUnit: z.enum(AREA_UNITS).default('ha'),
        massUnit: z.enum(MASS_UNITS).default('kg'),
        moistureBase: percent(40).default(14),
        moistureFactor: z.number().min(0).max(10).default(1.5),
        impurityBase: percent(40).default(1),
        kmRateCents: cents().default(0),
        /** The first rate, once another has replaced it. Trips that were stopped before there was any take it. */
        firstKmRateCents: cents().default(0),
        defaultCreditLimitCents: optional(cents()),
        /** The crop whose catalogue price the credit score uses. */
        referenceCropId: optional(id()),
        cadenceDaysA: cadence(14),
        cadenceDaysB: cadence(30),
        cadenceDaysC: cadence(60),
        /** Road km per straight-line km. */
        roadFactor: z.number().min(1).max(3).default(1.3),
        speedKmh: z.number().min(5).max(130).default(50),
    },
    writers: ['admin'],
    keepsFormer: ['kmRateCents', 'moistureBase', 'moistureFactor', 'impurityBase'],
    guarded: {
        cadenceDaysA: ['supervisor'],
        cadenceDaysB: ['supervisor'],
        cadenceDaysC: ['supervisor'],
        roadFactor: ['supervisor'],
        speedKmh: ['supervisor'],
    },
    frozen: () => ['deleted'],
});
export type Organization = RecordOf<typeof Organization>;
