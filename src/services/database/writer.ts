import {createBatchLookup} from '../../entities/core/batchLookup';
import {isOvertaken, type Values} from '../../entities/core/edits';
import {type AnyRecord, customerIdOf, type DraftOf, type Entity, type RecordOf} from '../../entities/core/entity';
import {parseFields} from '../../entities/core/parse';
import {referencesOf} from '../../entities/core/references';
import {entityNamed} from '../../entities/registry';
import {vetOnDevice} from '../../entities/vet';
import type {Instant} from '../../rules/dates';
import {newId} from '../../lib/ids';
import {byId, memoize} from '../../lib/lists';
import {Refusal, refuse} from '../../rules/refusal';
import type {Actor} from '../../rules/roles';
import {createLoader} from './lookup';
import {queueChanges, type Saved} from './outbox';
import {putRecords} from './put';
import {createReader, type Reader} from './reader';
import type {Sql} from './sql';
import type {Connection, Store} from './store';

export interface Transaction extends Reader {
    actor: Actor;
    now: Instant;
    /** What it has saved so far, in order. */
    changes: Saved[];
    /** Creates a record, or replaces the one with the draft's id. */
    save<E extends Entity>(entity: E, draft: DraftOf<E>): Promise<RecordOf<E>>;
    /** The bulk path. With `onRefused`, a refused draft is reported and left out instead of ending the transaction. */
    saveMany<E extends Entity>(
        entity: E,
        drafts: DraftOf<E>[],
        onRefused?: (refusal: Refusal, index: number) => void,
    ): Promise<RecordOf<E>[]>;
    /** Changes some fields of the record as it is stored now. */
    update<E extends Entity>(entity: E, id: string, changes: Partial<DraftOf<E>>): Promise<RecordOf<E>>;
    /** Gives the same changes to every record that meets the condition. */
    updateWhere<E extends Entity>(entity: E, condition: Sql, changes: Partial<DraftOf<E>>): Promise<RecordOf<E>[]>;
    /** An update that approves, rejects or signs. It is refused if what it decides on is no longer as in `seen`. */
    decide<E extends Entity>(entity: E, seen: RecordOf<E>, changes: Partial<DraftOf<E>>): Promise<RecordOf<E>>;
    /** Says that its saves so far were chosen over someone else's values, which the server then puts in the review log. */
    overrule(): void;
    /** Soft delete. Saving the returned record with `deleted: false` undoes it. */
    remove<E extends Entity>(entity: E, id: string): Promise<RecordOf<E>>;
}

type Draft = Record<string, unknown> & {id: string; deleted?: boolean};

const BULK = 200;

const idsIn = (drafts: Draft[], field: string) =>
    drafts.map(draft => draft[field]).filter(value => typeof value === 'string');

function stamp(fields: unknown, draft: Draft, before: AnyRecord | null, actor: Actor, now: Instant): AnyRecord {
    return Object.assign(fields as Record<string, unknown>, {
        id: draft.id,
        orgId: actor.orgId,
        createdAt: before?.createdAt ?? now,
        updatedAt: now === before?.updatedAt ? now + 1 : now,
        updatedBy: actor.userId,
        baseVersion: before?.baseVersion ?? 0,
        seal: '',
        syncState: 'local' as const,
        deleted: draft.deleted ?? false,
    });
}

function createTransaction(connection: Connection, actor: Actor, now: Instant): Transaction {
    const reader = createReader(connection.run, () => actor);
    const changes: Transaction['changes'] = [];
    const savedOf = memoize((_entity: Entity) => new Map<string, AnyRecord>());

    const saveMany: Transaction['saveMany'] = async (entity, given, onRefused) => {
        const drafts = given.map(draft => (draft.id ? draft : {...draft, id: newId()}) as Draft);
        const isBulk = drafts.length >= BULK;
        const customerIds = drafts.map(draft => customerIdOf(entity, draft as AnyRecord)).filter(Boolean);
        const lookup = createBatchLookup(createLoader(connection.run), customerIds, drafts);
        await lookup.preload(entity, idsIn(drafts, 'id'));
        for (const {field, parent} of referencesOf(entity)) {
            const [parentEntity, ids] = [entityNamed(parent) as Entity, [...new Set(idsIn(drafts, field))]];
            // Reading back the parents that it had just saved took a seventh of an import's time.
            for (const record of isBulk ? ids.flatMap(id => savedOf(parentEntity).get(id) ?? []) : []) {
                lookup.stage(parentEntity, record);
            }
            await lookup.preload(parentEntity, ids);
        }

        const vetted: AnyRecord[] = [];
        const replacedIds: string[] = [];
        for (let index = 0; index < drafts.length; index++) {
            const draft = drafts[index];
            try {
                const before = lookup.peek(entity, draft.id) ?? null;
                const after = stamp(parseFields(entity, draft, isBulk), draft, before, actor, now);
                const record = await vetOnDevice(entity, {actor, before, after, now}, lookup);
                lookup.stage(entity, record);
                savedOf(entity).set(record.id, record);
                vetted.push(record);
                changes.push({entity, before, after: record});
                if (before) {
                    replacedIds.push(record.id);
                }
            } catch (error) {
                if (!onRefused || !(error instanceof Refusal)) {
                    throw error;
                }
                onRefused(error, index);
            }
        }
        // Of two drafts with one id, the second has replaced the first.
        const records = replacedIds.length > 0 ? [...byId(vetted).values()] : vetted;
        await putRecords(connection, entity, records, replacedIds);
        return records as RecordOf<typeof entity>[];
    };
    const save: Transaction['save'] = async (entity, draft) => (await saveMany(entity, [draft]))[0];
    const update: Transaction['update'] = async (entity, id, fields) =>
        save(entity, {...(await reader.require(entity, id)), ...fields} as DraftOf<typeof entity>);

    return {
        ...reader,
        actor,
        now,
        changes,
        save,
        saveMany,
        update,
        async updateWhere(entity, condition, fields) {
            const drafts = (await reader.find(entity, condition)).map(record => ({...record, ...fields}));
            return saveMany(entity, drafts as DraftOf<typeof entity>[]);
        },
        async decide(entity, seen, fields) {
            const current = (await reader.require(entity, seen.id)) as Values;
            return isOvertaken(entity, seen as Values, {...seen, ...fields}, current)
                ? refuse('sync.errors.overtaken')
                : update(entity, seen.id, fields);
        },
        overrule: () => changes.forEach(change => (change.overrules = true)),
        remove: (entity, id) => update(entity, id, {deleted: true} as Partial<DraftOf<typeof entity>>),
    };
}

/** For work that also changes local tables, in a transaction that it has opened itself. */
export async function writeOn<Result>(
    connection: Connection,
    actor: Actor,
    now: Instant,
    work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
    const transaction = createTransaction(connection, actor, now);
    const result = await work(transaction);
    await queueChanges(connection, transaction.changes);
    return result;
}

/** The one way to write: all of `work` is checked, stamped, marked unsent and announced, or none of it happens. */
export function writeAs<Result>(
    store: Store,
    actor: Actor,
    work: (transaction: Transaction) => Promise<Result>,
    now: Instant = Date.now(),
): Promise<Result> {
    return store.transact(connection => writeOn(connection, actor, now, work), 'user');
}

class Rehearsed<Result> {
    constructor(readonly result: Result) {}
}

/** Writes and rolls back, so that a preview cannot disagree with the real thing. */
export function rehearseAs<Result>(
    store: Store,
    actor: Actor,
    work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
    return writeAs(store, actor, async transaction => {
        throw new Rehearsed(await work(transaction));
    }).catch(thrown => (thrown instanceof Rehearsed ? thrown.result : Promise.reject(thrown)));
}
