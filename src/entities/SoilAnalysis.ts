import {z} from 'zod';
import {FIELD_STAFF} from '../rules/roles';
import {CHARGE_UNITS, ION_UNITS, saturationsOf} from '../rules/soil/analysis';
import {defineEntity, type RecordOf} from './core/entity';
import {calendarDate, optional, percent, ref, text} from './core/fields';

/** In cmolc/dm³. */
const charge = () => z.number().min(0).max(200);
const mgDm3 = () => z.number().min(0).max(10_000);
const depthCm = () => z.number().min(0).max(300);

export const SoilAnalysis = defineEntity({
    name: 'soilAnalysis',
    scope: 'customer',
    fields: {
        customerId: ref('customer'),
        propertyId: ref('property'),
        /** Null for a sample of the property as a whole. */
        plotId: optional(ref('plot')),
        sample: text(80),
        laboratory: text(),
        date: calendarDate(),
        depthFromCm: depthCm().default(0),
        depthToCm: depthCm().default(20),

        ph: optional(z.number().min(2).max(11)),
        calcium: charge(),
        magnesium: charge(),
        potassium: charge(),
        sodium: optional(charge()),
        aluminium: optional(charge()),
        /** H+Al. */
        acidity: charge(),
        pMehlich: optional(mgDm3()),
        pResin: optional(mgDm3()),
        clayPct: optional(percent()),
        organicMatterPct: optional(percent()),
        /** The units of the laboratory's report, in which the figures are typed. */
        chargeUnit: z.enum(CHARGE_UNITS).default('cmolc'),
        potassiumUnit: z.enum(ION_UNITS).default('cmolc'),

        /** What the laboratory worked out, to check the figures against. */
        statedCec: optional(charge()),
        statedBaseSaturation: optional(percent()),
        statedAlSaturation: optional(percent()),

        cec: z.number().default(0),
        baseSaturation: z.number().default(0),
        alSaturation: optional(z.number()),
    },
    indexes: [['customerId'], ['propertyId', 'plotId', 'date'], ['date', 'id']],
    writers: FIELD_STAFF,
    openToVisitors: true,
    naturalKey: ({propertyId, plotId, sample, date, depthFromCm, cec}) => [
        propertyId,
        plotId,
        sample,
        date,
        depthFromCm,
        cec,
    ],
    derive: saturationsOf,
    validate: analysis => [
        analysis.depthToCm <= analysis.depthFromCm && {
            path: 'depthToCm',
            key: 'errors.above',
            params: {limit: analysis.depthFromCm},
        },
        analysis.cec <= 0 && {path: 'calcium', key: 'errors.above', params: {limit: 0}},
    ],
});
export type SoilAnalysis = RecordOf<typeof SoilAnalysis>;
