import {z} from 'zod';
import {daysBetween} from '../rules/dates';
import {FIELD_STAFF} from '../rules/roles';
import {orderTotalCents} from '../rules/trade/orders';
import {defineEntity, type RecordOf} from './core/entity';
import {
    calendarDate,
    cents,
    erpCode,
    flag,
    id,
    instant,
    list,
    name,
    notes,
    optional,
    position,
    ref,
    season,
    text,
} from './core/fields';

export const ORDER_STATUSES = ['draft', 'pending_credit', 'confirmed', 'cancelled'] as const;
const MAX_TERM_DAYS = 1095;

const line = z.object({
    productId: ref('product'),
    /** In the unit that the product is sold in. */
    quantity: z.number().positive().max(1e7),
    unitPriceCents: cents().max(1e9),
    /** An invoice's own figure, where a discount or a price in fractions of a cent makes it differ. */
    totalCents: cents().optional(),
});
const lines = () => z.array(line).min(1).max(200);

const AMOUNTS = [
    'lines',
    'paymentTermDays',
    'dueDate',
    'date',
    'season',
    'agentId',
    'priceApproval',
    'release',
    'deleted',
] as const;
const TERMS = ['lines', 'paymentTermDays'] as const;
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
        paymentTermDays: z.int().min(0).max(MAX_TERM_DAYS).default(30),
        /** A term that runs to a day, such as the harvest's end. Its days then follow from the order's date. */
        dueDate: optional(calendarDate()),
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
        /** When it was paid in full. */
        paidDate: optional(calendarDate()),
        /** What the ERP says was paid, day by day. */
        payments: list(z.object({date: calendarDate(), amountCents: cents()})),
        /** The invoice that it became, or came from. */
        erpCode: erpCode(),
        importedAt: optional(instant()),
    },
    indexes: [
        ['customerId', 'date'],
        ['date', 'createdAt', 'customerId'],
        ['status', 'date', 'customerId', 'deleted'],
        ['erpCode'],
        ['awaitsPriceApproval', 'date', 'customerId', 'deleted'],
        ['actionId', 'status', 'agentId', 'customerId', 'deleted'],
    ],
    writers: FIELD_STAFF,
    naturalKey: order => (order.erpCode ? [order.erpCode] : null),
    decisions: [
        {field: 'status', to: ['pending_credit', 'confirmed'], on: TERMS},
        {field: 'priceApproval', on: TERMS, by: order => order.priceApproval?.userId},
        {field: 'priceRefusal', on: [...TERMS, 'status']},
        {field: 'release', on: TERMS, by: order => order.release?.userId},
    ],
    guarded: {
        priceApproval: ['supervisor'],
        priceRefusal: ['supervisor'],
        release: ['analyst'],
        paidDate: ['analyst', 'admin'],
        payments: ['analyst', 'admin'],
        erpCode: ['admin'],
        importedAt: ['admin'],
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
        paymentTermDays: order.dueDate ? daysBetween(order.date, order.dueDate) : order.paymentTermDays,
        awaitsPriceApproval: order.awaitsPriceApproval && order.status === 'draft',
    }),
    validate: ({date, deliveryDate, paymentTermDays, paidDate, status, totalCents}) => [
        paymentTermDays < 0 && {path: 'dueDate', key: 'orders.beforeOrderDate'},
        paymentTermDays > MAX_TERM_DAYS && {path: 'dueDate', key: 'orders.termTooLong'},
        deliveryDate < date && {path: 'deliveryDate', key: 'orders.beforeOrderDate'},
        paidDate !== null && paidDate < date && {path: 'paidDate', key: 'orders.beforeOrderDate'},
        paidDate !== null && status !== 'confirmed' && {path: '', key: 'orders.onlyConfirmedIsPaid'},
        !cents().safeParse(totalCents).success && {path: '', key: 'orders.tooLarge'},
    ],
});
export type SalesOrder = RecordOf<typeof SalesOrder>;
export type OrderStatus = SalesOrder['status'];

export function isSubmitted({status, awaitsPriceApproval}: SalesOrder): boolean {
    return status !== 'draft' || awaitsPriceApproval;
}

/** The status as people are told it. */
export function standingOf({status, paidDate, awaitsPriceApproval, priceRefusal}: SalesOrder) {
    const asDraft = awaitsPriceApproval ? 'awaitsPrice' : priceRefusal ? 'priceRefused' : 'draft';
    return status === 'draft' ? asDraft : paidDate ? 'paid' : status;
}
