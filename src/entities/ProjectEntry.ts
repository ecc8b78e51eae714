import {z} from 'zod';
import {BUDGET_CATEGORIES} from '../rules/projects/budget';
import {PROJECT_STAFF} from '../rules/projects/stages';
import {defineEntity, type RecordOf} from './core/entity';
import {calendarDate, cents, list, optional, ref, storedFile, text} from './core/fields';
import {corrections} from './lenderParts';

export const ENTRY_KINDS = ['disbursement', 'spending', 'repayment'] as const;

/** Money that moved: from the lender, on the budget, or back to the lender. */
export const ProjectEntry = defineEntity({
    name: 'projectEntry',
    scope: 'customer',
    fields: {
        customerId: ref('customer'),
        projectId: ref('project'),
        kind: z.enum(ENTRY_KINDS),
        date: calendarDate(),
        amountCents: cents(),
        category: optional(z.enum(BUDGET_CATEGORIES)),
        /** The row of the contract's schedule that a repayment was entered on. It settles the oldest debt first. */
        instalment: optional(z.int().min(1)),
        note: text(),
        receipts: list(storedFile(), 10),
        corrections: corrections({date: calendarDate(), amountCents: cents()}),
    },
    indexes: [['projectId', 'instalment'], ['customerId']],
    writers: PROJECT_STAFF,
    naturalKey: ({projectId, kind, instalment, date, amountCents, category}) => [
        projectId,
        kind,
        instalment ?? date,
        amountCents,
        category,
    ],
    frozen: () => ['projectId', 'kind'],
    derive: ({kind, instalment}) => ({instalment: kind === 'repayment' ? instalment : null}),
    validate: ({kind, category, amountCents}) => [
        amountCents === 0 && {path: 'amountCents', key: 'errors.above', params: {limit: 0}},
        kind === 'spending' && !category && {path: 'category', key: 'errors.required'},
    ],
});
export type ProjectEntry = RecordOf<typeof ProjectEntry>;
