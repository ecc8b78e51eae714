import {z} from 'zod';
import {FIELD_STAFF} from '../rules/roles';
import {fold} from '../lib/text';
import {defineEntity, type RecordOf} from './core/entity';
import {calendarDate, cents, erpCode, id, list, name, notes, optional, ref, text} from './core/fields';
import {emailAddress} from './User';

export const CUSTOMER_STATUSES = ['prospect', 'active', 'inactive'] as const;
export const CUSTOMER_CLASSES = ['A', 'B', 'C'] as const;
export const MAX_OTHER_PHONES = 9;

const EMAIL = emailAddress();
export const isEmail = (email: string) => EMAIL.safeParse(email).success;

export const Customer = defineEntity({
    name: 'customer',
    scope: 'customer',
    fields: {
        name: name(),
        sortName: text(400),
        erpCode: erpCode(),
        taxId: text(40),
        /** The one that Call and Message use. */
        phone: text(40),
        otherPhones: list(z.object({phone: name(40)}), MAX_OTHER_PHONES),
        email: z
            .string()
            .trim()
            .toLowerCase()
            .refine(email => email === '' || isEmail(email), 'errors.email')
            .default(''),
        address: text(400),
        status: z.enum(CUSTOMER_STATUSES).default('prospect'),
        /** Sets how often the customer should be visited. */
        class: z.enum(CUSTOMER_CLASSES).default('B'),
        /** Other buyers of the customer's grain. */
        outlets: list(z.object({name: name(), yearlyKg: optional(z.number().min(0))}), 20),
        notes: notes(),
        ownerId: ref('user'),
        activeSince: optional(calendarDate()),
        /** When a prospect became active. */
        convertedOn: optional(calendarDate()),
        creditLimitCents: optional(cents()),
        /** The customer that this one turned out to be, and that has their records. */
        mergedIntoId: optional(id()),
    },
    indexes: [
        ['sortName'],
        ['ownerId', 'sortName', 'id', 'status', 'deleted'],
        ['status', 'sortName'],
        ['taxId'],
        ['erpCode'],
        ['convertedOn'],
    ],
    writers: FIELD_STAFF,
    lookedUpBy: ['taxId'],
    // A tax ID, where there is one, is the key even between agents: see server/sync/twins.ts.
    naturalKey: ({erpCode: code, sortName, phone, ownerId}) => (code ? [code] : [sortName, phone || ownerId]),
    tellsApart: ['taxId'],
    frozen: ({mergedIntoId}) => (mergedIntoId ? ['deleted', 'mergedIntoId'] : []),
    guarded: {
        mergedIntoId: ['supervisor'],
        creditLimitCents: ['analyst', 'admin'],
        activeSince: [...FIELD_STAFF, 'analyst'],
    },
    derive: customer => ({sortName: fold(customer.name)}),
});
export type Customer = RecordOf<typeof Customer>;

export function phonesOf({phone, otherPhones}: Pick<Customer, 'phone' | 'otherPhones'>): string[] {
    return [phone, ...otherPhones.map(other => other.phone)].filter(Boolean);
}
