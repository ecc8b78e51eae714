import {z} from 'zod';
import {FIELD_STAFF} from '../rules/roles';
import {defineEntity, type RecordOf} from './core/entity';
import {calendarDate, id, instant, minuteOfDay, name, notes, optional, position, ref, text} from './core/fields';

/** "Missed" is not among them: it is computed from the visit's day, so it cannot overwrite an offline check-in. */
export const VISIT_STATUSES = ['planned', 'in_progress', 'done', 'cancelled'] as const;
export const OPEN_VISIT_STATUSES = ['planned', 'in_progress'];

const mark = () => z.object({time: instant(), position: optional(position())});

export const Visit = defineEntity({
    name: 'visit',
    scope: 'customer',
    fields: {
        customerId: ref('customer'),
        propertyId: optional(ref('property')),
        agentId: ref('user'),
        date: calendarDate(),
        /** The time zone that it was planned in. */
        zone: name(60),
        timing: z.enum(['free', 'window', 'fixed']).default('free'),
        /** The fixed time, or the start of the window. */
        startMinute: optional(minuteOfDay()),
        windowEndMinute: optional(minuteOfDay()),
        durationMin: z.int().min(5).max(720).default(60),
        purpose: text(),
        status: z.enum(VISIT_STATUSES).default('planned'),
        actionId: optional(id()),
        projectId: optional(id()),
        checkIn: optional(mark()),
        checkOut: optional(mark()),
        notes: notes(),
    },
    indexes: [['customerId', 'status', 'date'], ['agentId', 'date'], ['agentId', 'status', 'customerId'], ['date']],
    writers: FIELD_STAFF,
    openToVisitors: true,
});
export type Visit = RecordOf<typeof Visit>;

export function isOpen(visit: Pick<Visit, 'status'>): boolean {
    return OPEN_VISIT_STATUSES.includes(visit.status);
}
