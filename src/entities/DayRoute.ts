import type {CalendarDate} from '../rules/dates';
import {derivedId} from '../lib/ids';
import {FIELD_STAFF} from '../rules/roles';
import {MOST_STOPS} from '../rules/routes/problem';
import {defineEntity, type RecordOf} from './core/entity';
import {calendarDate, id, list, minuteOfDay, optional, point, ref} from './core/fields';

/** The order of one agent's day. It is a record of its own, so reordering never competes with a visit's check-in. */
export const DayRoute = defineEntity({
    name: 'dayRoute',
    scope: 'personal',
    fields: {
        agentId: ref('user'),
        date: calendarDate(),
        visitIds: list(id(), MOST_STOPS),
        /** Where and when the day was last replanned from. */
        restart: optional(point().extend({minute: minuteOfDay()})),
        /** When the route was last planned on the day itself: it cannot leave any earlier. */
        notBeforeMinute: optional(minuteOfDay()),
    },
    indexes: [['agentId', 'date']],
    writers: FIELD_STAFF,
});
export type DayRoute = RecordOf<typeof DayRoute>;

export const dayRouteId = (agentId: string, date: CalendarDate) => derivedId(DayRoute.name, agentId, date);
