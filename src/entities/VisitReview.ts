import {z} from 'zod';
import {defineEntity, type RecordOf} from './core/entity';
import {ref, text} from './core/fields';

export const REVIEW_OUTCOMES = ['approved', 'followUp'] as const;

/** A supervisor's word on a visit. It stands alone, so it never displaces the agent's own edit. */
export const VisitReview = defineEntity({
    name: 'visitReview',
    scope: 'customer',
    fields: {
        customerId: ref('customer'),
        visitId: ref('visit'),
        reviewerId: ref('user'),
        outcome: z.enum(REVIEW_OUTCOMES).default('approved'),
        comment: text(2000),
    },
    indexes: [['visitId'], ['customerId', 'createdAt']],
    writers: ['supervisor'],
    together: [['outcome', 'comment']],
    frozen: () => ['visitId', 'reviewerId'],
    validate: ({outcome, comment}) => [outcome === 'followUp' && !comment && {path: 'comment', key: 'errors.required'}],
});
export type VisitReview = RecordOf<typeof VisitReview>;
