import {z} from 'zod';
import type {Problem} from '../rules/refusal';
import {defineEntity, type RecordOf} from './core/entity';
import {id, list, name, optional} from './core/fields';

/**
 * Why a copy was set aside:
 * - `earlier`: someone else changed the same fields later;
 * - `noCheckIn`: the other copy of the visit had a check-in;
 * - `undeleted`: it was a deletion, and someone changed or added to the record meanwhile;
 * - `decided`: the server's checks gave it another status than the device's did;
 * - `restored`: the record was changed after a restore, before this copy had come back;
 * - `refused`: it broke a rule, and waits as a conflict on its author's device;
 * - `handedOn`: its author may no longer save it, and the customer's agent or a supervisor can;
 * - `enteredTwice`: the same real thing had been entered already, with other values;
 * - `duplicate`: another agent's customer has its tax ID. It is kept until a supervisor merges the two.
 */
export const REVIEW_REASONS = [
    'earlier',
    'noCheckIn',
    'undeleted',
    'decided',
    'restored',
    'refused',
    'handedOn',
    'enteredTwice',
    'duplicate',
] as const;

/** A copy that lost to another. Only the server writes these. */
export const ReviewEntry = defineEntity({
    name: 'reviewEntry',
    scope: 'personal',
    fields: {
        type: name(),
        recordId: id(),
        reason: z.enum(REVIEW_REASONS),
        /** Who wrote the losing copy. */
        agentId: id(),
        /** Who wrote the copy that was kept. */
        sharedWithId: optional(id()),
        copy: z.record(z.string(), z.unknown()),
        /** Those that were set aside. Empty for the whole copy. */
        fields: list(z.string()),
        problems: list(z.custom<Problem>()),
        /** The customer that it is a duplicate of. */
        otherId: optional(id()),
    },
    indexes: [['createdAt']],
    writers: [],
});
export type ReviewEntry = RecordOf<typeof ReviewEntry>;
