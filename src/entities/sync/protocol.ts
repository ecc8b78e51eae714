import {z} from 'zod';
import type {Problem} from '../../rules/refusal';
import {ROLES} from '../../rules/roles';
import {type AnyRecord, stampFields} from '../core/entity';

/**
 * An app of another number is told to update. A new record type, or a field that is optional or has a default, needs no
 * new number. Any other change to the entities or the calls does.
 */
export const PROTOCOL = 2;
export const PROTOCOL_HEADER = 'x-protocol';
export const MAX_PUSH_CHANGES = 1000;
export const MAX_PUSH_BYTES = 16 * 1024 * 1024;
export const MAX_PAGE_CHARACTERS = 2_000_000;
export const MAX_PAGES = 10;

const version = z.int().min(0);
const record = z.unknown().meta({description: 'A record: its own fields and its stamp'}) as z.ZodType<AnyRecord>;

const problem = z.object({
    path: z.string(),
    key: z.string(),
    params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
}) as z.ZodType<Problem>;

/** Versions above `from` and below `to` were lost when the server was restored. The last `to` is its epoch. */
const gap = z.object({from: version, to: version});
export type Gap = z.output<typeof gap>;

const restore = z.object({gaps: z.array(gap), missingFiles: z.array(z.string())});
export type Restore = z.output<typeof restore>;

export const failureReply = z.object({problems: z.array(problem).min(1), restore: restore.optional()});

/** A first pull brings the `essentials`, then the `history`, both as far as `upTo`. Later pulls bring `changes`. */
const cursor = z.object({
    role: z.enum(ROLES),
    part: z.enum(['essentials', 'history', 'changes']),
    after: version,
    upTo: version,
});
export type Cursor = z.output<typeof cursor>;

/** Stands for the record types and fields that the sender knows. */
const shape = z.string().max(40).optional();
const device = {deviceId: z.uuid(), epoch: version};

export const pullRequest = z.object({
    ...device,
    cursor: cursor.nullable(),
    /** Leaves out what this device pushed after that point, since it has it already. */
    pushedAfter: version.optional(),
    limit: z.int().min(1).max(5000).optional(),
    /** Ends the reply at about this much JSON, for a slow link. */
    characters: z.int().min(1).max(MAX_PAGE_CHARACTERS).optional(),
    /** Splits it into as many pages, a line each, so that those which arrive before a cut can be used. */
    pages: z.int().min(1).max(MAX_PAGES).optional(),
});
export type PullRequest = z.output<typeof pullRequest>;

export const pullReply = z.object({
    cursor,
    more: z.boolean(),
    /** A removal notice: the agent may now read these customers and no others. */
    customerIds: z.array(z.string()).nullable(),
    shape,
    records: z.record(z.string(), z.array(record)),
});
export type PullReply = z.output<typeof pullReply>;

export const pushedStamp = z.object({...stampFields, baseVersion: version, seal: z.string().max(64).default('')});

const changeId = z.string().regex(/^[\w-]{16,40}$/);

const pushedChange = z.object({
    /** The server takes no change twice. */
    id: changeId,
    type: z.string().regex(/^\w{1,100}$/),
    /** As the change left it. Its `baseVersion` is the version that the device had. */
    record,
    /** What the changed fields held before. Null for a new record, and absent for a whole copy, which cannot tell. */
    was: z.record(z.string(), z.unknown()).nullish(),
    /** Changes in a row that share it stand or fall together. */
    unit: changeId.optional(),
    /** It was chosen over values that its author saw, which are to be logged. */
    overrules: z.boolean().optional(),
});
export type PushedChange = z.output<typeof pushedChange>;
export type Was = PushedChange['was'];

export const pushRequest = z.object({
    ...device,
    /** The device's clock, from which the server learns how wrong it is. */
    sentAt: z.int(),
    shape,
    /** How far the device has pulled. */
    seen: version,
    /** In the order in which they were made. Each is checked alone, so that a bad one does not stop the rest. */
    changes: z.array(pushedChange).max(MAX_PUSH_CHANGES),
    /** Ends the founder's first upload, which lets everyone else sign in. */
    completesUpload: z.boolean().optional(),
});
export type PushRequest = z.output<typeof pushRequest>;

/** `current` is the server's copy, or null if it has none that this user may read. */
const pushResult = z.discriminatedUnion('status', [
    z.object({status: z.literal('stored'), version, updatedAt: z.int(), seal: z.string()}),
    z.object({status: z.literal('settled'), current: record.nullable()}),
    z.object({
        status: z.literal('refused'),
        code: z.literal([403, 422]),
        problems: z.array(problem),
        /** Its author may no longer save it, and it is with someone who can. */
        handedOn: z.boolean(),
        current: record.nullable(),
    }),
    /** The result of a later change to the record stands for this one too. */
    z.object({status: z.literal('followed')}),
    /** The server is older than the app. */
    z.object({status: z.literal('unknownType')}),
]);
export type PushResult = z.output<typeof pushResult>;

export const pushReply = z.object({
    /** One for each change, in order. */
    results: z.array(pushResult),
    /** Files that the pushed records name and the server lacks. */
    missingFiles: z.array(z.string()),
    /** The organisation's counter before this push. */
    startedAt: version,
    shape,
});
export type PushReply = z.output<typeof pushReply>;

export function epochOf(gaps: Gap[]): number {
    return gaps[gaps.length - 1]?.to ?? 0;
}

/** The point up to which a device has seen everything. */
export function seenBy(position: Cursor | null): number {
    return position?.part === 'changes' ? position.after : 0;
}
