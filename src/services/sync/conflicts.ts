import type {AnyRecord, Entity} from '../../entities/core/entity';
import {parseFields} from '../../entities/core/parse';
import {mayChange} from '../../entities/core/permissions';
import {differingFields} from '../../entities/sync/records';
import {type Problem, Refusal} from '../../rules/refusal';
import type {Role} from '../../rules/roles';
import {purgeRecords, putRecords} from '../database/put';
import {createReader, type Page, paged, type Reader} from '../database/reader';
import {sql} from '../database/sql';
import type {Connection, Store} from '../database/store';
import {SyncRefusal} from './tables';
import {countEach, execute, findRows, inState, markUnsent} from './unsent';

/** A record that the server refused. */
export interface Conflict {
    entity: Entity;
    record: AnyRecord;
    problems: Problem[];
    /** Null if the server has none that this user may read. */
    serverCopy: AnyRecord | null;
}

async function withReasons(reader: Reader, entity: Entity, records: AnyRecord[]): Promise<Conflict[]> {
    const refusals = await reader.decoded<NonNullable<typeof SyncRefusal.row>>(
        SyncRefusal,
        sql`SELECT * FROM ${SyncRefusal} WHERE type = ${entity.name} AND id IN ${records.map(({id}) => id)}`,
    );
    return records.map(record => {
        const {problems = [], serverCopy = null} = refusals.find(({id}) => id === record.id) ?? {};
        return {entity, record, problems, serverCopy};
    });
}

export async function listConflicts(reader: Reader, {limit, offset}: Page): Promise<Conflict[]> {
    const conflicts: Conflict[] = [];
    let toSkip = offset;
    for (const {entity, count} of await countEach(reader, inState('conflict'))) {
        const page = paged({limit: limit - conflicts.length, offset: Math.max(toSkip, 0)});
        conflicts.push(
            ...(await withReasons(reader, entity, await findRows(reader, entity, sql`${inState('conflict')} ${page}`))),
        );
        toSkip -= count;
    }
    return conflicts;
}

export async function findConflict(reader: Reader, entity: Entity, id: string): Promise<Conflict | null> {
    const records = await findRows(reader, entity, sql`id = ${id} AND syncState = 'conflict'`);
    return (await withReasons(reader, entity, records))[0] ?? null;
}

/** Acts on the conflict as it is stored now, if it still is one. */
function resolve(
    store: Store,
    {entity, record}: Conflict,
    work: (connection: Connection, now: Conflict) => Promise<void>,
) {
    return store.transact(async connection => {
        const conflict = await findConflict(
            createReader(connection.run, () => null),
            entity,
            record.id,
        );
        if (conflict) {
            await work(connection, conflict);
        }
    }, 'user');
}

export function sendAgain(store: Store, conflict: Conflict): Promise<void> {
    return resolve(store, conflict, (connection, {entity, record}) =>
        markUnsent(connection, entity, sql`id = ${record.id}`),
    );
}

/** Gives up the refused change for the server's copy. Returns the way to undo that. */
export async function discard(store: Store, conflict: Conflict): Promise<() => Promise<void>> {
    await resolve(store, conflict, async (connection, {entity, record, serverCopy}) => {
        await (serverCopy
            ? putRecords(connection, entity, [serverCopy])
            : purgeRecords(connection, entity, [record.id]));
        await execute(connection, sql`DELETE FROM ${SyncRefusal} WHERE type = ${entity.name} AND id = ${record.id}`);
    });
    const unsent = {...conflict.record, syncState: 'local' as const};
    return () => store.transact(connection => putRecords(connection, conflict.entity, [unsent]), 'user');
}

/** The server's copy with those fields from the refused one, or null if together they make no valid record. */
function merge({entity, record, serverCopy}: Conflict, fields: string[]): AnyRecord | null {
    try {
        const merged = {...serverCopy, ...Object.fromEntries(fields.map(field => [field, record[field]]))};
        return {...merged, ...(parseFields(entity, merged) as object)} as AnyRecord;
    } catch (error) {
        if (error instanceof Refusal) {
            return null;
        }
        throw error;
    }
}

/** The fields in which the refused copy differs and the role may still have its way. Empty if that is all or none. */
export function allowedChanges(conflict: Conflict, role: Role): string[] {
    const {entity, record, problems, serverCopy} = conflict;
    if (!serverCopy) {
        return [];
    }
    const refused = problems.map(({path}) => path.split('.')[0]);
    const locked = [entity.steps?.field, 'deleted', ...refused, ...(entity.frozen?.(serverCopy) ?? [])];
    const differing = differingFields(entity, record, serverCopy);
    const allowed = differing.filter(field => !locked.includes(field) && mayChange(entity, role, field));
    return allowed.length < differing.length && merge(conflict, allowed) ? allowed : [];
}

/** Takes the server's copy, such as one that has been approved meanwhile, and makes the allowed changes on it. */
export function keepAllowedChanges(store: Store, conflict: Conflict, role: Role, now = Date.now()): Promise<void> {
    return resolve(store, conflict, async (connection, current) => {
        const allowed = allowedChanges(current, role);
        const merged = allowed.length > 0 && merge(current, allowed);
        if (merged) {
            const stamp = {updatedAt: now, updatedBy: current.record.updatedBy, seal: '', syncState: 'local' as const};
            await putRecords(connection, current.entity, [{...merged, ...stamp}]);
        }
    });
}
