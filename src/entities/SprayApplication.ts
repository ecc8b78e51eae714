import {derivedId} from '../lib/ids';
import {FIELD_STAFF} from '../rules/roles';
import {defineEntity, type RecordOf} from './core/entity';
import {calendarDate, id, ref} from './core/fields';

/** The day that an advised spray went on. It stands alone, since it comes after the visit was signed and closed. */
export const SprayApplication = defineEntity({
    name: 'sprayApplication',
    scope: 'customer',
    fields: {customerId: ref('customer'), visitId: ref('visit'), sprayId: id(), date: calendarDate()},
    indexes: [['customerId']],
    writers: FIELD_STAFF,
    openToVisitors: true,
});
export type SprayApplication = RecordOf<typeof SprayApplication>;

export const sprayApplicationId = (sprayId: string) => derivedId(SprayApplication.name, sprayId);
