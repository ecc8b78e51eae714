import {z} from 'zod';
import {FIELD_STAFF} from '../rules/roles';
import {defineEntity, type RecordOf} from './core/entity';
import {name, ref} from './core/fields';

export const MAX_INPUT_LINES = 60;

export const ONE_APPLICATION = {applications: 1, day: 0, intervalDays: 14};

export const inputFields = {
    productId: ref('product'),
    /** In the product's dose unit, for one application. */
    doseHa: z.number().positive().max(1_000_000),
    applications: z.int().min(1).max(20).default(ONE_APPLICATION.applications),
    /** The first application, in days after planting; negative before it. */
    day: z.int().min(-180).max(1095).default(ONE_APPLICATION.day),
    intervalDays: z.int().min(1).max(365).default(ONE_APPLICATION.intervalDays),
};

/** A crop's usual recipe of inputs. A plan takes a copy of it, so changing a package changes no plan. */
export const InputPackage = defineEntity({
    name: 'inputPackage',
    scope: 'organization',
    fields: {
        name: name(),
        cropId: ref('crop'),
        lines: z.array(z.object(inputFields)).min(1).max(MAX_INPUT_LINES),
    },
    writers: FIELD_STAFF,
});
export type InputPackage = RecordOf<typeof InputPackage>;
