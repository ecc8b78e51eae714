import {z} from 'zod';
import type {Cents} from '../rules/money';
import {FIELD_STAFF} from '../rules/roles';
import {MAX_TRACK_POINTS, tripTotals} from '../rules/trade/trips';
import {defineEntity, type RecordOf} from './core/entity';
import {calendarDate, cents, flag, id, instant, list, optional, ref, storedFile, text} from './core/fields';
import type {Organization} from './Organization';

export const TRIP_STATUSES = ['open', 'closed', 'approved', 'rejected'] as const;
export const EXPENSE_TYPES = ['fuel', 'toll', 'meal', 'lodging', 'other'] as const;

const odometer = () => z.number().min(0).max(9_999_999);

export const expenseFields = () =>
    z.object({id: id(), type: z.enum(EXPENSE_TYPES), amountCents: cents().positive(), photo: optional(storedFile())});
export type Expense = z.output<ReturnType<typeof expenseFields>>;

const LOGGED = ['agentId', 'date', 'purpose', 'startOdo', 'endOdo', 'expenses', 'deleted'] as const;

export const Trip = defineEntity({
    name: 'trip',
    scope: 'personal',
    fields: {
        agentId: ref('user'),
        date: calendarDate(),
        purpose: text(),
        status: z.enum(TRIP_STATUSES).default('open'),
        startOdo: odometer(),
        endOdo: optional(odometer()),
        recordsTrack: flag(),
        track: list(z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90), instant()]), MAX_TRACK_POINTS),
        expenses: list(expenseFields(), 100),
        /** The organisation's rate when the trip was stopped. */
        kmRateCents: cents().max(1_000_00).default(0),
        km: z.number().default(0),
        reimbursementCents: z.int().default(0),
        reason: text(2000),
        decidedBy: optional(id()),
    },
    indexes: [['agentId', 'date'], ['date'], ['status', 'date']],
    writers: FIELD_STAFF,
    lookedUpBy: ['status'],
    together: [
        ['status', 'reason', 'decidedBy'],
        ['startOdo', 'endOdo'],
    ],
    decisions: [{field: 'status', to: ['approved', 'rejected'], by: ({decidedBy}) => decidedBy}],
    guarded: {reason: ['supervisor'], decidedBy: ['supervisor']},
    steps: {
        field: 'status',
        moves: [
            {from: 'open', to: 'closed', roles: FIELD_STAFF},
            {from: 'closed', to: 'approved', roles: ['supervisor']},
            {from: 'closed', to: 'rejected', roles: ['supervisor']},
            {from: 'rejected', to: 'closed', roles: FIELD_STAFF},
        ],
    },
    frozen: ({status}) => (status === 'closed' || status === 'approved' ? [...LOGGED] : []),
    derive: tripTotals,
    validate: ({status, startOdo, endOdo, reason}) => [
        status !== 'open' && endOdo === null && {path: 'endOdo', key: 'errors.required'},
        endOdo !== null && endOdo < startOdo && {path: 'endOdo', key: 'trips.endBelowStart', params: {start: startOdo}},
        status === 'rejected' && reason === '' && {path: 'reason', key: 'errors.required'},
    ],
});
export type Trip = RecordOf<typeof Trip>;

export function isTripEditable({status}: Pick<Trip, 'status'>): boolean {
    return status === 'open' || status === 'rejected';
}

export function awaitsRate({status, kmRateCents}: Pick<Trip, 'status' | 'kmRateCents'>): boolean {
    return kmRateCents === 0 && status !== 'approved';
}

/** For a trip that has none yet: today's while it is under way, and afterwards the first that was set. */
export function rateFor({status}: Pick<Trip, 'status'>, {kmRateCents, firstKmRateCents}: Organization): Cents {
    return status === 'open' ? kmRateCents : firstKmRateCents || kmRateCents;
}
