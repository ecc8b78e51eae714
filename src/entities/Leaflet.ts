import {z} from 'zod';
import {derivedId} from '../lib/ids';
import {defineEntity, type RecordOf} from './core/entity';
import {optional, ref} from './core/fields';
import {DOSE_UNITS} from './Product';
import {dose, intervals} from './visitRecord';

/** What a product's leaflet allows on one crop. */
export const Leaflet = defineEntity({
    name: 'leaflet',
    scope: 'organization',
    fields: {
        productId: ref('product'),
        cropId: ref('crop'),
        /** Its own, so that the range still holds if the product's is changed. */
        doseUnit: z.enum(DOSE_UNITS),
        minDoseHa: optional(dose()),
        maxDoseHa: optional(dose()),
        ...intervals,
    },
    indexes: [['cropId']],
    writers: ['supervisor'],
    frozen: () => ['productId', 'cropId'],
    validate: ({minDoseHa, maxDoseHa}) => [
        (maxDoseHa ?? Infinity) < (minDoseHa ?? 0) && {
            path: 'maxDoseHa',
            key: 'errors.atLeast',
            params: {limit: minDoseHa ?? 0},
        },
    ],
});
export type Leaflet = RecordOf<typeof Leaflet>;

export const leafletId = (productId: string, cropId: string) => derivedId(Leaflet.name, productId, cropId);
