import {z} from 'zod';
import {fold} from '../lib/text';
import {defineEntity, type RecordOf} from './core/entity';
import {flag, name} from './core/fields';

export const Warehouse = defineEntity({
    name: 'warehouse',
    scope: 'organization',
    fields: {name: name(), capacityKg: z.number().positive().max(1e11), active: flag(true)},
    writers: ['admin'],
    naturalKey: warehouse => [fold(warehouse.name)],
    // Receipts and loads keep pointing at it, so it is made inactive instead.
    frozen: () => ['deleted'],
});
export type Warehouse = RecordOf<typeof Warehouse>;
