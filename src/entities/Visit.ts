import {z} from 'zod';
import {dateAt, type Instant} from '../rules/dates';
import {type Actor, actsAs, FIELD_STAFF} from '../rules/roles';
import {checkInFlagOf} from '../rules/visits/checkIn';
import {defineEntity, type RecordOf} from './core/entity';
import {calendarDate, flag, id, list, minuteOfDay, name, notes, optional, ref, text} from './core/fields';
import {mark, observation, recommendation, signature, spray} from './visitRecord';

/** "Missed" is not among them: it is computed from the visit's day, so it cannot overwrite an offline check-in. */
export const VISIT_STATUSES = ['planned', 'in_progress', 'done', 'cancelled'] as const;
export const OPEN_VISIT_STATUSES = ['planned', 'in_progress'];
export const VISIT_KINDS = ['visit', 'unplanned', 'call'] as const;
export const VISIT_TIMINGS = ['free', 'window', 'fixed'] as const;
export const SIGNED_PARTS = ['propertyId', 'purpose', 'observations', 'sprays', 'recommendations', 'notes'] as const;

const MOVES = [
    ['planned', 'in_progress'],
    ['in_progress', 'done'],
    ['in_progress', 'planned'],
    ['planned', 'done'],
    ['planned', 'cancelled'],
    ['cancelled', 'planned'],
];

interface Times {
    timing: (typeof VISIT_TIMINGS)[number];
    startMinute: number | null;
    windowEndMinute: number | null;
}

export function timesInUse({timing, startMinute, windowEndMinute}: Times): Times {
    return {
        timing,
        startMinute: timing === 'free' ? null : startMinute,
        windowEndMinute: timing === 'window' ? windowEndMinute : null,
    };
}

export const Visit = defineEntity({
    name: 'visit',
    scope: 'customer',
    fields: {
        customerId: ref('customer'),
        propertyId: optional(ref('property')),
        agentId: ref('user'),
        kind: z.enum(VISIT_KINDS).default('visit'),
        date: calendarDate(),
        /** The time zone that it was planned in. */
        zone: name(60),
        timing: z.enum(VISIT_TIMINGS).default('free'),
        /** The fixed time, or the start of the window. */
        startMinute: optional(minuteOfDay()),
        windowEndMinute: optional(minuteOfDay()),
        durationMin: z.int().min(5).max(720).default(60),
        purpose: text(),
        status: z.enum(VISIT_STATUSES).default('planned'),
        cancelReason: text(500),
        seriesId: optional(id()),
        /** The day that its series gave it, which stays when the visit is moved. */
        seriesDate: optional(calendarDate()),
        actionId: optional(id()),
        projectId: optional(id()),
        /** What a check-in or a cancellation replaced. With no assignee, it was for whoever owns the customer. */
        plannedAs: optional(z.object({date: calendarDate(), assigneeId: optional(id())})),
        checkIn: optional(mark),
        checkOut: optional(mark),
        /** What a supervisor should know about the check-in. */
        checkInFlag: optional(z.enum(['manual', 'far'])),
        /** Recorded as done without a check-in. */
        lateEntry: flag(),
        observations: list(observation, 100),
        recommendations: list(recommendation, 100),
        sprays: list(spray, 20),
        /** The summary for the grower, printed on the report. */
        notes: notes(),
        /** Never printed or exported. */
        internalNotes: notes(),
        signature: optional(signature),
    },
    indexes: [
        ['actionId', 'status', 'agentId', 'customerId', 'deleted'],
        ['customerId', 'status', 'date', 'kind', 'deleted'],
        ['agentId', 'date'],
        ['agentId', 'status', 'customerId', 'date', 'deleted'],
        ['date', 'id', 'agentId', 'status', 'kind', 'checkInFlag', 'lateEntry', 'zone', 'deleted'],
        ['projectId'],
    ],
    writers: FIELD_STAFF,
    together: [
        ['date', 'zone', 'timing', 'startMinute', 'windowEndMinute'],
        ['status', 'cancelReason', 'plannedAs', 'checkIn', 'checkOut'],
    ],
    decisions: [{field: 'signature', on: SIGNED_PARTS}],
    // A repeat has one id on every device already.
    naturalKey: ({status, seriesId, propertyId, agentId, kind, date, startMinute}) =>
        status === 'planned' && !seriesId ? [propertyId, agentId, kind, date, startMinute] : null,
    tellsApart: ['projectId'],
    openToVisitors: true,
    steps: {field: 'status', moves: MOVES.map(([from, to]) => ({from, to, roles: FIELD_STAFF}))},
    frozen: ({status, checkIn}) =>
        status === 'done' && checkIn ? ['checkIn', 'checkOut', 'date', 'agentId', 'propertyId', 'kind', 'deleted'] : [],
    derive: visit => ({
        ...timesInUse(visit),
        cancelReason: visit.status === 'cancelled' ? visit.cancelReason : '',
        checkInFlag: checkInFlagOf(visit.checkIn),
        lateEntry: visit.status === 'done' && !visit.checkIn && visit.kind !== 'call',
    }),
    validate: ({timing, startMinute, windowEndMinute, status, cancelReason, checkIn, checkOut}) => [
        timing !== 'free' && startMinute === null && {path: 'startMinute', key: 'errors.required'},
        timing === 'window' && windowEndMinute === null && {path: 'windowEndMinute', key: 'errors.required'},
        (windowEndMinute ?? Infinity) <= (startMinute ?? -1) && {
            path: 'windowEndMinute',
            key: 'visits.record.errors.windowEnd',
        },
        status === 'cancelled' && !cancelReason && {path: 'cancelReason', key: 'errors.required'},
        (status === 'done' ? !checkIn !== !checkOut : !!checkOut || !!checkIn !== (status === 'in_progress')) && {
            path: 'status',
            key: 'visits.record.errors.marks',
        },
        !!checkIn &&
            !!checkOut &&
            checkOut.time < checkIn.time && {path: 'checkOut', key: 'visits.record.errors.outBeforeIn'},
    ],
});
export type Visit = RecordOf<typeof Visit>;

export function isOpen(visit: Pick<Visit, 'status'>): boolean {
    return OPEN_VISIT_STATUSES.includes(visit.status);
}

export const hasTakenPlace = ({status}: Pick<Visit, 'status'>) => status === 'in_progress' || status === 'done';

// The checks refuse by these, and the screens offer by them.

export const mayAssign = (actor: Actor) => actsAs(actor.role, ['supervisor']);

export const mayRecord = (actor: Actor, {agentId}: Pick<Visit, 'agentId'>) =>
    agentId === actor.userId || mayAssign(actor);

export const isAhead = ({date, zone}: Pick<Visit, 'date' | 'zone'>, now: Instant) => date > dateAt(now, zone);
