import {FIELD_STAFF} from '../rules/roles';
import {defineEntity, type RecordOf} from './core/entity';
import {calendarDate, flag, name, optional, ref} from './core/fields';

/** Something owed to a customer by a date. It falls to whoever owns the customer, so it follows a handover. */
export const Task = defineEntity({
    name: 'task',
    scope: 'customer',
    fields: {
        customerId: ref('customer'),
        /** The visit at which the need was found. */
        visitId: optional(ref('visit')),
        text: name(500),
        dueDate: calendarDate(),
        done: flag(),
    },
    indexes: [['customerId', 'done', 'dueDate'], ['done', 'dueDate', 'id'], ['visitId']],
    writers: FIELD_STAFF,
    openToVisitors: true,
});
export type Task = RecordOf<typeof Task>;
