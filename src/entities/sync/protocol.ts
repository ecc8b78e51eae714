import {z} from 'zod';
import type {Problem} from '../../rules/refusal';
import {ROLES} from '../../rules/roles';
import {type AnyRecord, stampFields} from '../core/entity';

/** Raise it with any change to the entities or the calls: an app of another number is told to update. */
export const PROTOCOL = 1;
export const PROTOCOL_HEADER = 'x-protocol';
export const MAX_PUSH_CHANGES = 1000;
export const MAX_PUSH_BYTES = 16 * 1024 * 1024;
export const MAX_PAGE_CHARACTERS = 2_000_000;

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

const device = {deviceId: z.uuid(), epoch: version};

export const pullRequest = z.object({
    ...device,
    cursor: cursor.nullable(),
    /** Leaves out what this device pushed after that point, since it has it already. */
    pushedAfter: version.optional(),
    limit: z.int().min(1).max(5000).optional(),
    /** Ends the page at about this much JSON, for a slow link. */
    characters: z.int().min(1).max(MAX_PAGE_CHARACTERS).optional(),
});
export type PullRequest = z.output<typeof pullRequest>;

export const pullReply = z.object({
    cursor,
    more: z.boolean(),
    /** A removal notice: the agent may now read these customers and no others. */
    customerIds: z.array(z.string()).nullable(),
    records: z.record(z.string(), z.array(record)),
});
export type PullReply = z.output<typeof pullReply>;

/** With its device and type, `id`, `baseVersion` and `updatedAt` identify a change. */
export const pushedStamp = z.object({...stampFields, baseVersion: version, seal: z.string().max(64).default('')});

export const pushRequest = z.object({
    ...device,
    /** The device's clock, from which the server learns how wrong it is. */
    sentAt: z.int(),
    /** How far the device has pulled. */
    seen: version,
    /** Each record is checked alone, so that a bad one does not stop the rest. */
    changes: z.array(z.object({type: z.string().regex(/^\w{1,100}$/), record})).max(MAX_PUSH_CHANGES),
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
        current: record.nullable(),
    }),
]);
export type PushResult = z.output<typeof pushResult>;

export const pushReply = z.object({
    /** One for each change, in order. */
    results: z.array(pushResult),
    /** Files that the pushed records name and the server lacks. */
    missingFiles: z.array(z.string()),
    /** The organisation's counter before this push. */
    startedAt: version,
});
export type PushReply = z.output<typeof pushReply>;

export function epochOf(gaps: Gap[]): number {
    return gaps[gaps.length - 1]?.to ?? 0;
}

/** The point up to which a device has seen everything. */
export function seenBy(position: Cursor | null): number {
    return position?.part === 'changes' ? position.after : 0;
}
