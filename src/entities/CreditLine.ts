import {z} from 'zod';
import {MAX_TERM_MONTHS} from '../rules/finance/loan';
import {fold} from '../lib/text';
import {defineEntity, type RecordOf} from './core/entity';
import {calendarDate, cents, flag, name, optional, percent, text} from './core/fields';

export const CREDIT_LINE_KINDS = ['cropCosts', 'investment'] as const;

/** A lender's offer, for loans released between two dates. */
export const CreditLine = defineEntity({
    name: 'creditLine',
    scope: 'organization',
    fields: {
        name: name(),
        kind: z.enum(CREDIT_LINE_KINDS),
        validFrom: calendarDate(),
        validTo: calendarDate(),
        yearlyRatePct: percent(),
        maxTermMonths: z.int().min(1).max(MAX_TERM_MONTHS),
        maxGraceMonths: z.int().min(0).max(MAX_TERM_MONTHS).default(0),
        ceilingCents: cents().min(1),
        maxSharePct: z.number().positive().max(100).default(100),
        /** Who may borrow on it. An empty one sets no condition. */
        maxIncomeCents: optional(cents().min(1)),
        minFarmSharePct: optional(percent()),
        maxFiscalModules: optional(z.number().positive().max(100_000)),
        needsFamilyRegister: flag(),
        /** For one grower in one season, over all their projects. */
        seasonCeilingCents: optional(cents().min(1)),
        source: text(300),
        isExample: flag(),
    },
    writers: ['admin'],
    naturalKey: line => [fold(line.name), line.kind, line.validFrom],
    validate: line => [
        line.validTo < line.validFrom && {path: 'validTo', key: 'finance.errors.lineEndsFirst'},
        line.maxGraceMonths >= line.maxTermMonths && {path: 'maxGraceMonths', key: 'finance.errors.graceTooLong'},
    ],
});
export type CreditLine = RecordOf<typeof CreditLine>;
