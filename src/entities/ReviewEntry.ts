import {z} from 'zod';
import {defineEntity, type RecordOf} from './core/entity';
import {id, name, optional} from './core/fields';

/**
 * Why a copy was set aside:
 * - `earlier`: someone else changed the record later;
 * - `noCheckIn`: the other copy of the visit had a check-in;
 * - `undeleted`: it was a deletion, and someone added to the record meanwhile;
 * - `decided`: the server's checks gave it another status than the device's did;
 * - `restored`: the record was changed after a restore, before this copy had come back.
 */
export const REVIEW_REASONS = ['earlier', 'noCheckIn', 'undeleted', 'decided', 'restored'] as const;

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
    },
    indexes: [['createdAt']],
    writers: [],
});
export type ReviewEntry = RecordOf<typeof ReviewEntry>;
