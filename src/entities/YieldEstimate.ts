import {z} from 'zod';
import {FIELD_STAFF} from '../rules/roles';
import {defineEntity, type RecordOf} from './core/entity';
import {calendarDate, id, optional, ref, text} from './core/fields';
import {MAX_YIELD_KG_HA} from './Crop';

export const ESTIMATE_CAUSES = [
    'fieldCount',
    'goodWeather',
    'drought',
    'excessRain',
    'frost',
    'hail',
    'pests',
    'disease',
    'weeds',
    'poorStand',
    'inspection',
    'other',
] as const;

/** A dated revision of a plan's yield. The plan itself keeps the first figure. */
export const YieldEstimate = defineEntity({
    name: 'yieldEstimate',
    scope: 'customer',
    fields: {
        customerId: ref('customer'),
        planId: ref('harvestPlan'),
        date: calendarDate(),
        yieldKgHa: z.number().min(0).max(MAX_YIELD_KG_HA),
        cause: z.enum(ESTIMATE_CAUSES),
        note: text(500),
        visitId: optional(id()),
    },
    indexes: [['planId', 'date', 'createdAt', 'yieldKgHa', 'deleted'], ['customerId'], ['visitId']],
    writers: FIELD_STAFF,
    openToVisitors: true,
});
export type YieldEstimate = RecordOf<typeof YieldEstimate>;
