import {z} from 'zod';
import {FIELD_STAFF} from '../rules/roles';
import {weigh} from '../rules/trade/weighing';
import {defineEntity, type RecordOf} from './core/entity';
import {calendarDate, optional, percent, position, ref, season, storedFile} from './core/fields';

const weightKg = () => z.number().min(0).max(1e7);

export const ProductionReceipt = defineEntity({
    name: 'productionReceipt',
    scope: 'customer',
    fields: {
        customerId: ref('customer'),
        cropId: ref('crop'),
        season: season(),
        planId: optional(ref('harvestPlan')),
        warehouseId: optional(ref('warehouse')),
        date: calendarDate(),
        grossKg: weightKg().positive(),
        tareKg: weightKg(),
        moisturePct: percent(40),
        impurityPct: percent(40),
        /** The discount table that it was computed with. */
        moistureBase: percent(40),
        moistureFactor: z.number().min(0).max(10),
        impurityBase: percent(40),
        netKg: z.int().default(0),
        ticketPhoto: optional(storedFile()),
        position: optional(position()),
    },
    indexes: [
        ['customerId', 'date'],
        ['date', 'createdAt', 'customerId', 'netKg', 'deleted'],
        ['cropId', 'date'],
        ['planId', 'netKg', 'deleted'],
        ['season', 'cropId', 'netKg', 'deleted'],
    ],
    writers: FIELD_STAFF,
    derive: receipt => ({netKg: weigh(receipt).netKg}),
    validate: ({grossKg, tareKg, netKg}) => [
        grossKg <= tareKg && {path: 'grossKg', key: 'receipts.grossNotAboveTare'},
        grossKg > tareKg && netKg <= 0 && {path: 'moisturePct', key: 'receipts.nothingLeft'},
    ],
});
export type ProductionReceipt = RecordOf<typeof ProductionReceipt>;
