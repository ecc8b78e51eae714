import {z} from 'zod';
import type {Values} from '../../entities/core/edits';
import type {AnyRecord} from '../../entities/core/entity';
import type {Problem} from '../../rules/refusal';
import {defineLocalTable} from '../database/localTable';

/** One row while sync is on: the server and the user that this database belongs to. */
export const SyncLink = defineLocalTable({
    name: 'syncLink',
    columns: {
        deviceId: z.string(),
        address: z.string(),
        userId: z.string(),
        epoch: z.int(),
        /** The founder's first upload is not complete yet. */
        isUploading: z.boolean(),
    },
    key: ['deviceId'],
});

/**
 * The outbox: changes that the server has not acknowledged. Each keeps only what it replaced, since the record has the
 * rest. They are sent by kind, then by position:
 * - `copy`: the whole record, with no word on what changed;
 * - `edit`: one save;
 * - `waiting`: one that the server is too old for. It is not sent until that changes.
 */
export const SyncChange = defineLocalTable({
    name: 'syncChange',
    columns: {
        /** SQLite gives the next one for a null. */
        position: z.int().nullable(),
        id: z.string(),
        kind: z.enum(['copy', 'edit', 'waiting']),
        type: z.string(),
        recordId: z.string(),
        was: z.custom<Values | null>(),
        unit: z.string().nullable(),
        overrules: z.boolean(),
        /** It has left the device at least once, so the server may have it. */
        isSent: z.boolean(),
    },
    key: ['position'],
    indexes: [['kind'], ['recordId']],
});
export type Pending = NonNullable<typeof SyncChange.row>;

/** A change that the server refused, and why. It is no longer in its record. */
export const SyncRefusal = defineLocalTable({
    name: 'syncConflict',
    columns: {
        type: z.string(),
        id: z.string(),
        problems: z.custom<Problem[]>(),
        copy: z.custom<AnyRecord>(),
        was: z.custom<Values | null>(),
    },
    key: ['type', 'id'],
});
export type Refused = NonNullable<typeof SyncRefusal.row>;

/** Files that the server has asked for and not acknowledged. */
export const SyncUpload = defineLocalTable({name: 'syncUpload', columns: {hash: z.string()}, key: ['hash']});

export const SeenReview = defineLocalTable({name: 'seenReview', columns: {id: z.string()}, key: ['id']});
