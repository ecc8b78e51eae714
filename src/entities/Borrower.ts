import {z} from 'zod';
import {derivedId} from '../lib/ids';
import {PROJECT_STAFF} from '../rules/projects/stages';
import {defineEntity, type RecordOf} from './core/entity';
import {calendarDate, cents, list, name, optional, ref, text} from './core/fields';

export const CIVIL_STATUSES = ['unmarried', 'married', 'company'] as const;

export const borrowerDetails = z.object({
    civilStatus: optional(z.enum(CIVIL_STATUSES)),
    spouseName: text(),
    spouseTaxId: text(40),
    bank: text(),
    branch: text(40),
    account: text(40),
    /** The family-farming register (CAF). */
    familyRegister: text(60),
    familyRegisterUntil: optional(calendarDate()),
    /** All the land that the grower farms, in the municipality's own unit. */
    fiscalModules: optional(z.number().min(0).max(100_000)),
    /** Both are gross, for a year. */
    farmIncomeCents: optional(cents()),
    otherIncomeCents: optional(cents()),
    assets: list(z.object({description: name(), valueCents: cents()}), 50),
    debts: list(z.object({description: name(), valueCents: cents(), dueDate: optional(calendarDate())}), 50),
});
export type BorrowerDetails = z.output<typeof borrowerDetails>;

/** What lenders ask about a customer. It serves all their projects, and is read by those who read them. */
export const Borrower = defineEntity({
    name: 'borrower',
    scope: 'customer',
    fields: {customerId: ref('customer'), ...borrowerDetails.shape},
    indexes: [['customerId']],
    writers: PROJECT_STAFF,
    together: [
        ['civilStatus', 'spouseName', 'spouseTaxId'],
        ['bank', 'branch', 'account'],
        ['familyRegister', 'familyRegisterUntil'],
    ],
    derive: ({civilStatus}) => (civilStatus === 'married' ? {} : {spouseName: '', spouseTaxId: ''}),
});
export type Borrower = RecordOf<typeof Borrower>;

export const borrowerIdOf = (customerId: string) => derivedId('borrower', customerId);
