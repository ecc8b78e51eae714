import {z} from 'zod';
import type {Instant} from '../rules/dates';
import {FIELD_STAFF} from '../rules/roles';
import {creditEndsAt} from '../rules/trade/credit';
import {defineEntity, type RecordOf} from './core/entity';
import {calendarDate, cents, erpCode, id, instant, notes, optional, ref, text} from './core/fields';

export const PROPOSAL_STATUSES = ['draft', 'submitted', 'approved', 'rejected'] as const;

const points = () => optional(z.int());
const DECISION = ['reason', 'decidedBy', 'decidedAt'] as const;

export const CreditProposal = defineEntity({
    name: 'creditProposal',
    scope: 'customer',
    fields: {
        customerId: ref('customer'),
        agentId: ref('user'),
        projectId: optional(id()),
        date: calendarDate(),
        amountCents: cents().positive(),
        termDays: z.int().min(1).max(7300),
        guarantees: notes(),
        status: z.enum(PROPOSAL_STATUSES).default('draft'),
        /** Exposure and score as they stood at its last change, and so at the decision. */
        assessment: optional(
            z.object({
                unpaidCents: z.int(),
                openCreditCents: z.int(),
                points: z.object({deliveries: points(), seniority: points(), overLimit: points()}),
                score: z.int().min(0).max(100),
            }),
        ),
        reason: text(2000),
        decidedBy: optional(id()),
        decidedAt: optional(instant()),
        /** When the approved credit stops being open. Null unless it is approved. */
        openUntil: optional(instant()),
        erpCode: erpCode(),
        importedAt: optional(instant()),
    },
    indexes: [
        ['customerId', 'date'],
        ['date', 'createdAt', 'customerId'],
        ['status', 'date', 'customerId', 'deleted'],
        ['projectId'],
    ],
    writers: FIELD_STAFF,
    together: [['status', ...DECISION]],
    decisions: [
        {
            field: 'status',
            to: ['approved', 'rejected'],
            on: ['amountCents', 'termDays', 'guarantees'],
            by: ({decidedBy}) => decidedBy,
        },
    ],
    guarded: {
        assessment: [...FIELD_STAFF, 'analyst'],
        reason: ['analyst'],
        decidedBy: ['analyst'],
        decidedAt: ['analyst'],
        openUntil: ['analyst'],
        erpCode: ['analyst', 'admin'],
        importedAt: ['analyst', 'admin'],
    },
    steps: {
        field: 'status',
        moves: [
            {from: 'draft', to: 'submitted', roles: FIELD_STAFF},
            {from: 'submitted', to: 'draft', roles: FIELD_STAFF},
            {from: 'submitted', to: 'approved', roles: ['analyst']},
            {from: 'submitted', to: 'rejected', roles: ['analyst']},
        ],
    },
    frozen: ({decidedAt}) =>
        decidedAt === null
            ? []
            : ['amountCents', 'termDays', 'guarantees', 'assessment', 'date', 'deleted', ...DECISION],
    derive: ({status, decidedAt, termDays}) => ({
        openUntil: status === 'approved' && decidedAt !== null ? creditEndsAt(decidedAt, termDays) : null,
    }),
    validate: ({status, reason, decidedAt}) => [
        status === 'rejected' && reason === '' && {path: 'reason', key: 'credit.reasonRequired'},
        (status === 'approved' || status === 'rejected') !== (decidedAt !== null) && {path: '', key: 'errors.invalid'},
    ],
});
export type CreditProposal = RecordOf<typeof CreditProposal>;
export type Assessment = NonNullable<CreditProposal['assessment']>;

/** The status as people are told it. */
export function proposalStanding({status, openUntil}: CreditProposal, now: Instant) {
    return openUntil !== null && openUntil <= now ? 'expired' : status;
}
