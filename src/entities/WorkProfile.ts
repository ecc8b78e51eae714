import {z} from 'zod';
import {derivedId} from '../lib/ids';
import {FIELD_STAFF} from '../rules/roles';
import {defineEntity, type RecordOf} from './core/entity';
import {flag, minuteOfDay, optional, position, ref} from './core/fields';

/** Where an agent's days start and when she works. */
export const WorkProfile = defineEntity({
    name: 'workProfile',
    scope: 'personal',
    fields: {
        agentId: ref('user'),
        base: optional(position()),
        returnsToBase: flag(true),
        /** Monday is 1 and Sunday 7. */
        weekdays: z
            .array(z.int().min(1).max(7))
            .min(1)
            .max(7)
            .default(() => [1, 2, 3, 4, 5]),
        startMinute: minuteOfDay().default(7 * 60 + 30),
        endMinute: minuteOfDay().default(18 * 60),
        lunchMinute: minuteOfDay().default(12 * 60),
        /** Zero for no break. */
        lunchDurationMin: z.int().min(0).max(240).default(60),
    },
    indexes: [['agentId']],
    writers: FIELD_STAFF,
    validate: ({startMinute, endMinute, lunchMinute, lunchDurationMin}) => [
        endMinute <= startMinute && {path: 'endMinute', key: 'visits.planning.errors.endBeforeStart'},
        lunchDurationMin > 0 &&
            (lunchMinute < startMinute || lunchMinute + lunchDurationMin > endMinute) && {
                path: 'lunchMinute',
                key: 'visits.planning.errors.lunchOutside',
            },
    ],
});
export type WorkProfile = RecordOf<typeof WorkProfile>;

export const workProfileId = (agentId: string) => derivedId(WorkProfile.name, agentId);
