import {z} from 'zod';
import {defineEntity, type RecordOf} from './core/entity';
import {calendarDate, flag, list, name, optional, ref, text} from './core/fields';
import {count, COUNT_UNITS} from './visitRecord';

export const TARGET_KINDS = ['pest', 'disease', 'weed'] as const;

const stageSpan = {fromStage: text(12), untilStage: text(12)};

/** A pest, disease or weed of one crop. A starter is stored only once someone has edited it. */
export const Target = defineEntity({
    name: 'target',
    scope: 'organization',
    fields: {
        name: name(80),
        cropId: ref('crop'),
        kind: z.enum(TARGET_KINDS).default('pest'),
        /** Act at or above these, or on presence for 0. A seed crop with no level of its own takes the grain's. */
        levels: list(
            z.object({...stageSpan, countUnit: z.enum(COUNT_UNITS), grain: count(), seed: optional(count())}),
            10,
        ),
        source: text(),
        revisedOn: optional(calendarDate()),
        isExample: flag(),
        /** Finding it warns the growers within this distance whose crop is between these stages. */
        spreadKm: optional(z.number().min(1).max(200)),
        ...stageSpan,
        active: flag(true),
    },
    writers: ['supervisor'],
    // Observations point to it, so it is retired instead.
    frozen: () => ['deleted', 'cropId'],
});
export type Target = RecordOf<typeof Target>;
