import {z} from 'zod';
import {FIELD_STAFF} from '../rules/roles';
import {defineEntity, type RecordOf} from './core/entity';
import {calendarDate, flag, name, ref} from './core/fields';

export const Milestone = defineEntity({
    name: 'milestone',
    scope: 'customer',
    fields: {
        customerId: ref('customer'),
        projectId: ref('project'),
        title: name(),
        dueDate: calendarDate(),
        progressPct: z.int().min(0).max(100).default(0),
        /** It is done as a visit, and ends with a report. */
        isInspection: flag(),
    },
    indexes: [['projectId'], ['customerId'], ['progressPct', 'dueDate']],
    writers: FIELD_STAFF,
    openToVisitors: true,
    frozen: () => ['projectId'],
});
export type Milestone = RecordOf<typeof Milestone>;
