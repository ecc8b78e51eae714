import type {AnyRecord, Entity} from '../../entities/core/entity';
import {parseFields} from '../../entities/core/parse';
import {mayChange} from '../../entities/core/permissions';
import {differingFields} from '../../entities/sync/records';
import type {Problem} from '../../rules/refusal';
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

/** The fields in which the refused copy differs and the role may still have its way. Empty if that is all or none. */
export function allowedChanges({entity, record, serverCopy}: Conflict, role: Role): string[] {
    if (!serverCopy) {
        return [];
    }
    const locked = [entity.steps?.field, 'deleted', ...(entity.frozen?.(serverCopy) ?? [])];
    const differing = differingFields(entity, record, serverCopy);
    const allowed = differing.filter(field => !locked.includes(field) && mayChange(entity, role, field));
    return allowed.length < differing.length ? allowed : [];
}

/** Takes the server's copy, such as one that has been approved meanwhile, and makes the allowed changes on it. */
export function keepAllowedChanges(store: Store, conflict: Conflict, role: Role, now = Date.now()): Promise<void> {
    return resolve(store, conflict, async (connection, current) => {
        const {entity, record, serverCopy} = current;
        const changes = Object.fromEntries(allowedChanges(current, role).map(field => [field, record[field]]));
        if (serverCopy) {
            const fields = parseFields(entity, {...serverCopy, ...changes}) as object;
            const stamp = {updatedAt: now, updatedBy: record.updatedBy, seal: '', syncState: 'local' as const};
            await putRecords(connection, entity, [{...serverCopy, ...fields, ...stamp}]);
        }
    });
}
