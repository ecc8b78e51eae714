import {FIELD_STAFF} from '../rules/roles';
import {defineEntity, type RecordOf} from './core/entity';
import {calendarDate, id, name, optional, ref} from './core/fields';

/** The stage that someone saw a plan's crop in. The latest one corrects the expected dates of all its stages. */
export const StageSighting = defineEntity({
    name: 'stageSighting',
    scope: 'customer',
    fields: {
        customerId: ref('customer'),
        planId: ref('harvestPlan'),
        date: calendarDate(),
        stageCode: name(12),
        visitId: optional(id()),
    },
    indexes: [['planId', 'date', 'createdAt'], ['customerId'], ['visitId']],
    writers: FIELD_STAFF,
    openToVisitors: true,
});
export type StageSighting = RecordOf<typeof StageSighting>;
