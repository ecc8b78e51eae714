import {decisionsIn, editedFields, groupOf, pick} from '../../entities/core/edits';
import type {AnyRecord, Entity} from '../../entities/core/entity';
import {entityNamed} from '../../entities/registry';
import {type Problem, Refusal} from '../../rules/refusal';
import type {Actor} from '../../rules/roles';
import {pendingFor} from '../database/outbox';
import {purgeRecords, putRecords, putRows} from '../database/put';
import {type Page, paged, type Reader, unscopedReader} from '../database/reader';
import {contains, type Sql, sql} from '../database/sql';
import type {Connection, Store} from '../database/store';
import {rehearseAs, writeOn} from '../database/writer';
import {type Refused, SyncChange, SyncRefusal} from './tables';
import {execute, findRows, idsWhere, markConflicts, tableOf} from './unsent';

/** A change that the server refused. */
export interface Conflict {
    entity: Entity;
    /** The record as its author left it. */
    record: AnyRecord;
    /** What the fields that she changed held before. Null for a record that she made. */
    was: Refused['was'];
    /** Those of her changes that the server's copy lacks. */
    fields: string[];
    problems: Problem[];
    /** Null if the server has none that this user may read. */
    serverCopy: AnyRecord | null;
}

export async function findConflicts(reader: Reader, condition: Sql): Promise<Conflict[]> {
    const refusals = await reader.decoded<Refused>(SyncRefusal, sql`SELECT * FROM ${SyncRefusal} WHERE ${condition}`);
    const conflicts: Conflict[] = [];
    for (const {type, id, copy: record, was, problems} of refusals) {
        const entity = entityNamed(type) as Entity;
        const [serverCopy = null] = was ? await findRows(reader, entity, sql`id = ${id}`) : [];
        const lacking = serverCopy && editedFields(entity, serverCopy, record);
        const fields = editedFields(entity, {...record, ...was}, record).filter(one => lacking?.includes(one) ?? true);
        conflicts.push({entity, record, was, fields, problems, serverCopy});
    }
    return conflicts;
}

export const listConflicts = (reader: Reader, page: Page) =>
    findConflicts(reader, sql`1 ORDER BY rowid ${paged(page)}`);

export async function findConflict(reader: Reader, entity: Entity, id: string): Promise<Conflict | null> {
    return (await findConflicts(reader, sql`type = ${entity.name} AND id = ${id}`))[0] ?? null;
}

async function forget(connection: Connection, {entity, record: {id}, was}: Conflict): Promise<void> {
    const isMarked = sql`id = ${id} AND syncState = 'conflict'`;
    if (!was && (await idsWhere(connection, entity, sql`${isMarked} AND baseVersion = 0`)).length > 0) {
        await purgeRecords(connection, entity, [id]);
    }
    await execute(connection, sql`UPDATE ${tableOf(entity)} SET syncState = 'synced' WHERE ${isMarked}`);
    await execute(connection, sql`DELETE FROM ${SyncRefusal} WHERE type = ${entity.name} AND id = ${id}`);
    [entity, SyncRefusal].forEach(connection.touch);
}

/** Ends the conflict and acts on it as it is stored now, if it still is one. */
function resolve<Result>(
    store: Store,
    {entity, record}: Conflict,
    work?: (connection: Connection, now: Conflict) => Promise<Result>,
) {
    return store.transact(async connection => {
        const conflict = await findConflict(unscopedReader(connection), entity, record.id);
        if (conflict) {
            await forget(connection, conflict);
            return work?.(connection, conflict);
        }
    }, 'user');
}

/** Gives up the refused change. Returns the way to undo that. */
export async function discard(store: Store, conflict: Conflict): Promise<() => Promise<void>> {
    const {entity, record: copy, was, problems} = conflict;
    await resolve(store, conflict);
    return () =>
        store.transact(async connection => {
            await putRows(connection, SyncRefusal, [{type: entity.name, id: copy.id, copy, was, problems}]);
            await markConflicts(connection, entity);
        });
}

/** The fields of a change that make a decision or a deletion. Those are made again from the record, as it is now. */
export function decidingFields(entity: Entity, before: AnyRecord, after: AnyRecord): string[] {
    const decided = decisionsIn(entity, before, after).flatMap(({field}) => groupOf(entity, field));
    return after.deleted && !before.deleted ? [...decided, 'deleted'] : decided;
}

const draftOf = ({record, serverCopy}: Conflict, fields: string[]) =>
    serverCopy ? {...serverCopy, ...pick(record, fields)} : record;

/** What its author can do about a conflict, found by trying it on the server's copy. */
export async function waysOut(store: Store, conflict: Conflict, actor: Actor) {
    const {entity, record, was, fields, problems, serverCopy} = conflict;
    const passes = (tried: string[]) =>
        rehearseAs(store, actor, tx => tx.save(entity, draftOf(conflict, tried))).then(
            () => true,
            error => (error instanceof Refusal ? false : Promise.reject(error)),
        );
    const deciding = was ? decidingFields(entity, {...record, ...was}, record) : [];
    const passesNow = (!was || (!!serverCopy && fields.length > 0 && deciding.length === 0)) && (await passes(fields));

    // What only the deciding role may write, such as a score, came with the decision.
    const cameWithIt = deciding.length > 0 ? Object.keys(entity.guarded ?? {}) : [];
    const barred = [...deciding, ...cameWithIt, ...problems.map(({path}) => path.split('.')[0])];
    let allowed: string[] = [];
    for (const field of serverCopy && !passesNow ? fields : []) {
        const group = fields.filter(other => groupOf(entity, field).includes(other));
        const tried = [...new Set([...allowed, ...group])];
        allowed = !group.some(member => barred.includes(member)) && (await passes(tried)) ? tried : allowed;
    }
    return {passesNow, allowed};
}

/** Makes the change again on the server's copy, or only some of its `fields`, with every check that an edit gets. */
export function sendAgain(store: Store, conflict: Conflict, actor: Actor, fields = conflict.fields, now = Date.now()) {
    return resolve(store, conflict, (connection, current) => {
        const {entity, record, was, serverCopy} = current;
        // Only an edit keeps the stamp of the copy that it was made from. The author of anything else saw none of this one.
        const unseen = serverCopy && (was?.updatedAt ? editedFields(entity, {...record, ...was}, serverCopy) : fields);
        return writeOn(connection, actor, now, async tx => {
            await tx.save(entity, draftOf(current, fields));
            if (fields.some(field => unseen?.includes(field))) {
                tx.overrule();
            }
            return tx.changes;
        });
    });
}

/** Puts a refused new record back on the device, so that it can be opened. Saving it sends it again. */
export function reopen(store: Store, {entity, record}: Conflict): Promise<void> {
    return store.transact(async connection => {
        if ((await idsWhere(connection, entity, sql`id = ${record.id}`)).length === 0) {
            await putRecords(connection, entity, [{...record, baseVersion: 0, syncState: 'conflict'}]);
        }
    });
}

/** New records that were refused for want of a parent get another turn, since the parent may have arrived. */
export async function queueOrphans(store: Store): Promise<void> {
    const isOrphan = sql`was IS NULL AND ${contains('problems', 'errors.missingParent')} ORDER BY rowid`;
    for (const orphan of await findConflicts(unscopedReader(store), isOrphan)) {
        await store.transact(async connection => {
            const {entity, record} = orphan;
            await forget(connection, orphan);
            if ((await idsWhere(connection, entity, sql`id = ${record.id} AND syncState = 'local'`)).length === 0) {
                await putRecords(connection, entity, [{...record, syncState: 'local'}]);
                await putRows(connection, SyncChange, [pendingFor(entity, record.id, null)]);
            }
        });
    }
}
