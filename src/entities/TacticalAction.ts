import {z} from 'zod';
import {defineEntity, type RecordOf} from './core/entity';
import {calendarDate, flag, id, list, name, notes, optional, ref, season} from './core/fields';
import {CUSTOMER_CLASSES, CUSTOMER_STATUSES} from './Customer';

export const ACTION_GOALS = ['visits', 'orders'] as const;

/** Filters, not a list of customers: whoever meets all of them today is in. An empty one lets everyone through. */
const segment = z.object({
    statuses: list(z.enum(CUSTOMER_STATUSES)),
    classes: list(z.enum(CUSTOMER_CLASSES)),
    municipalityId: optional(id()),
    agentId: optional(id()),
    /** The season of the crop and of the opportunity. */
    season: season(),
    cropId: optional(id()),
    productId: optional(ref('product')),
});
export type Segment = z.output<typeof segment>;

export const TacticalAction = defineEntity({
    name: 'tacticalAction',
    scope: 'organization',
    fields: {
        title: name(),
        brief: notes(),
        segment,
        goal: z.enum(ACTION_GOALS).default('visits'),
        goalCount: z.int().min(1).max(1_000_000),
        deadline: calendarDate(),
        closed: flag(),
    },
    indexes: [['closed', 'deadline']],
    writers: ['supervisor'],
});
export type TacticalAction = RecordOf<typeof TacticalAction>;
