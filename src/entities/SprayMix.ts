import {z} from 'zod';
import {FIELD_STAFF} from '../rules/roles';
import {defineEntity, type RecordOf} from './core/entity';
import {name, ref} from './core/fields';
import {MOST_IN_A_TANK, spray, sprayProduct} from './visitRecord';

/** Products that are often sprayed together. A spray takes a copy, so changing a mix changes no advice. */
export const SprayMix = defineEntity({
    name: 'sprayMix',
    scope: 'organization',
    fields: {
        name: name(80),
        cropId: ref('crop'),
        products: z
            .array(sprayProduct.omit({preHarvestDays: true, reentryHours: true}))
            .min(1)
            .max(MOST_IN_A_TANK),
        waterLHa: spray.shape.waterLHa,
    },
    writers: FIELD_STAFF,
});
export type SprayMix = RecordOf<typeof SprayMix>;
