import {z} from 'zod';
import {SOIL_TESTS} from '../rules/soil/doses';
import {defineEntity, type RecordOf} from './core/entity';
import {calendarDate, flag, name, optional, percent, ref} from './core/fields';

const band = z.object({
    /** Null for any. */
    clayUpToPct: optional(percent()),
    /** Null for the band above all the others. */
    upToMgDm3: optional(z.number().min(0).max(10_000)),
    /** Of P₂O₅ or K₂O. */
    nutrientKgHa: z.number().min(0).max(1000),
});

/** How much phosphorus or potassium a crop needs at each level in the soil. Such tables differ by state and extractant. */
export const NutrientTable = defineEntity({
    name: 'nutrientTable',
    scope: 'organization',
    fields: {
        cropId: ref('crop'),
        soilTest: z.enum(SOIL_TESTS),
        source: name(),
        /** Of two tables for one crop and test, the later is used. */
        date: calendarDate(),
        bands: z.array(band).min(1).max(60),
        isExample: flag(),
    },
    writers: ['supervisor'],
    validate: ({bands}) =>
        bands.map(
            (own, index) =>
                bands.findIndex(other => other.clayUpToPct === own.clayUpToPct && other.upToMgDm3 === own.upToMgDm3) <
                    index && {
                    path: `bands.${index}.upToMgDm3`,
                    key: 'soil.tables.bandTwice',
                },
        ),
});
export type NutrientTable = RecordOf<typeof NutrientTable>;
