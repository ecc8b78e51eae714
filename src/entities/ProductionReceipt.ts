import {z} from 'zod';
import {daysBetween} from '../rules/dates';
import {codeKey} from '../rules/input/code';
import {FIELD_STAFF} from '../rules/roles';
import {weigh} from '../rules/trade/weighing';
import {defineEntity, type RecordOf} from './core/entity';
import {
    calendarDate,
    erpCode,
    instant,
    optional,
    percent,
    position,
    ref,
    season,
    storedFile,
    text,
} from './core/fields';

const weightKg = () => z.number().min(0).max(1e7);

export const ticketKey = (ticket: string) => codeKey(ticket).toUpperCase();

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
        /** The weighbridge's own net weight, which an import brings and which stands in place of ours. */
        weighedKg: optional(z.int().positive().max(1e7)),
        /** The number on the weighbridge's ticket. */
        ticket: text(40),
        ticketPhoto: optional(storedFile()),
        position: optional(position()),
        erpCode: erpCode(),
        importedAt: optional(instant()),
    },
    indexes: [
        ['customerId', 'date'],
        ['date', 'createdAt', 'customerId', 'netKg', 'deleted'],
        ['cropId', 'date'],
        ['ticket'],
        ['erpCode'],
        ['planId', 'netKg', 'deleted'],
        ['season', 'cropId', 'netKg', 'deleted'],
    ],
    writers: FIELD_STAFF,
    together: [
        ['grossKg', 'tareKg', 'weighedKg'],
        ['cropId', 'season', 'planId', 'moistureBase', 'moistureFactor', 'impurityBase'],
    ],
    naturalKey: ({date, cropId, grossKg, tareKg, ticket}) => [date, cropId, grossKg, tareKg, ticket],
    guarded: {weighedKg: ['admin'], erpCode: ['admin'], importedAt: ['admin']},
    derive: receipt => ({netKg: receipt.weighedKg ?? weigh(receipt).netKg, ticket: ticketKey(receipt.ticket)}),
    validate: ({grossKg, tareKg, netKg}) => [
        grossKg <= tareKg && {path: 'grossKg', key: 'receipts.grossNotAboveTare'},
        grossKg > tareKg && netKg <= 0 && {path: 'moisturePct', key: 'receipts.nothingLeft'},
    ],
});
export type ProductionReceipt = RecordOf<typeof ProductionReceipt>;

type Ticket = Pick<ProductionReceipt, 'ticket' | 'warehouseId' | 'date' | 'erpCode'>;

const DAYS_BEFORE_A_NUMBER_RECURS = 180;
const agree = (a: string | null, b: string | null) => !a || !b || codeKey(a) === codeKey(b);

/** Each weighbridge numbers its own tickets, and may start again with each harvest. */
export function isSameTicket(a: Ticket, b: Ticket): boolean {
    const isNear = () => Math.abs(daysBetween(a.date, b.date)) < DAYS_BEFORE_A_NUMBER_RECURS;
    return a.ticket === b.ticket && isNear() && agree(a.warehouseId, b.warehouseId) && agree(a.erpCode, b.erpCode);
}
