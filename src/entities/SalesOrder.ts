import {z} from 'zod';
import {FIELD_STAFF} from '../rules/roles';
import {orderTotalCents} from '../rules/trade/orders';
import {defineEntity, type RecordOf} from './core/entity';
import {calendarDate, cents, flag, id, name, notes, optional, position, ref, season, text} from './core/fields';

export const ORDER_STATUSES = ['draft', 'pending_credit', 'confirmed', 'cancelled'] as const;

/** The quantity is in the unit that the product is sold in. */
const lines = () =>
    z
        .array(z.object({productId: id(), quantity: z.number().positive().max(1e7), unitPriceCents: cents().max(1e9)}))
        .min(1)
        .max(200);

const AMOUNTS = [
    'lines',
    'paymentTermDays',
    'date',
    'season',
    'agentId',
    'priceApproval',
    'release',
    'deleted',
] as const;
const FIELD_AND_CREDIT = [...FIELD_STAFF, 'analyst'] as const;

export const SalesOrder = defineEntity({
    name: 'salesOrder',
    scope: 'customer',
    fields: {
        customerId: ref('customer'),
        agentId: ref('user'),
        date: calendarDate(),
        season: season(),
        status: z.enum(ORDER_STATUSES).default('draft'),
        lines: lines(),
        totalCents: z.int().default(0),
        paymentTermDays: z.int().min(0).max(1095).default(30),
        deliveryDate: calendarDate(),
        notes: notes(),
        actionId: optional(id()),
        visitId: optional(id()),
        position: optional(position()),
        /** It was submitted with a price under 80% of list, and waits in draft for a supervisor. */
        awaitsPriceApproval: flag(),
        /** It holds the lines as the supervisor saw them, so any later change voids it. */
        priceApproval: optional(z.object({userId: id(), lines: lines()})),
        priceRefusal: text(1000),
        /** An analyst let it through without enough approved credit. */
        release: optional(z.object({userId: id(), reason: name(1000)})),
        paidDate: optional(calendarDate()),
    },
    indexes: [
        ['customerId', 'date'],
        ['date', 'createdAt', 'customerId'],
        ['status', 'date'],
        ['awaitsPriceApproval', 'date'],
        ['actionId', 'status', 'agentId', 'customerId', 'deleted'],
    ],
    writers: FIELD_STAFF,
    guarded: {
        priceApproval: ['supervisor'],
        priceRefusal: ['supervisor'],
        release: ['analyst'],
        paidDate: ['analyst', 'admin'],
    },
    steps: {
        field: 'status',
        moves: [
            {from: 'draft', to: 'pending_credit', roles: FIELD_STAFF},
            {from: 'pending_credit', to: 'draft', roles: FIELD_STAFF},
            // Anyone may ask. The credit check decides.
            {from: 'pending_credit', to: 'confirmed', roles: FIELD_AND_CREDIT},
            {from: 'draft', to: 'cancelled', roles: FIELD_STAFF},
            {from: 'pending_credit', to: 'cancelled', roles: FIELD_AND_CREDIT},
            {from: 'confirmed', to: 'cancelled', roles: FIELD_STAFF},
        ],
    },
    frozen: ({status}) => (status === 'confirmed' || status === 'cancelled' ? [...AMOUNTS] : []),
    derive: order => ({
        totalCents: orderTotalCents(order.lines),
        awaitsPriceApproval: order.awaitsPriceApproval && order.status === 'draft',
    }),
    validate: ({date, deliveryDate, paidDate, status, totalCents}) => [
        deliveryDate < date && {path: 'deliveryDate', key: 'orders.beforeOrderDate'},
        paidDate !== null && paidDate < date && {path: 'paidDate', key: 'orders.beforeOrderDate'},
        paidDate !== null && status !== 'confirmed' && {path: '', key: 'orders.onlyConfirmedIsPaid'},
        !cents().safeParse(totalCents).success && {path: '', key: 'orders.tooLarge'},
    ],
});
export type SalesOrder = RecordOf<typeof SalesOrder>;
export type OrderStatus = SalesOrder['status'];
