import {z} from 'zod';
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

/** Why the server refused a record, and the copy that discarding it brings back. */
export const SyncRefusal = defineLocalTable({
    name: 'syncRefusal',
    columns: {
        type: z.string(),
        id: z.string(),
        problems: z.custom<Problem[]>(),
        serverCopy: z.custom<AnyRecord | null>(),
    },
    key: ['type', 'id'],
});

/** Files that the server has asked for and not acknowledged. */
export const SyncUpload = defineLocalTable({name: 'syncUpload', columns: {hash: z.string()}, key: ['hash']});

export const SeenReview = defineLocalTable({name: 'seenReview', columns: {id: z.string()}, key: ['id']});
