import type {AnyRecord, Entity} from '../../entities/core/entity';
import {PARENTS_FIRST} from '../../entities/sync/records';
import {sumOf} from '../../lib/lists';
import {type Reader, unscopedReader} from '../database/reader';
import {joinSql, rawSql, render, type Sql, sql} from '../database/sql';
import type {Connection} from '../database/store';
import {SyncChange, SyncRefusal, SyncUpload} from './tables';

/** The whole table: deleted rows, and rows that have left the user's scope, may be unsent too. */
export const tableOf = (entity: Entity) => rawSql(`"${entity.name}"`);

/** SQLite uses the partial index of unsent rows only if a query repeats its condition. */
export const NOT_SYNCED = rawSql("syncState <> 'synced'");
export const inState = (state: 'local' | 'conflict') => sql`${NOT_SYNCED} AND +syncState = '${rawSql(state)}'`;

/** How many rows of each entity meet the condition, parents first. */
export async function countEach(reader: Reader, condition: Sql): Promise<{entity: Entity; count: number}[]> {
    const counts = PARENTS_FIRST.map(
        entity => sql`(SELECT count(*) FROM ${tableOf(entity)} WHERE ${condition}) AS ${tableOf(entity)}`,
    );
    const [row] = await reader.rows<Record<string, number>>(sql`SELECT ${joinSql(counts, ', ')}`);
    return PARENTS_FIRST.map(entity => ({entity, count: row[entity.name]})).filter(({count}) => count > 0);
}

export const totalOf = (counts: {count: number}[]) => sumOf(counts, ({count}) => count);

export interface Unsynced {
    /** Records and files that the server has not acknowledged, conflicts included. */
    total: number;
    files: number;
    conflicts: number;
}

export async function countUnsynced(reader: Reader): Promise<Unsynced> {
    const files = await reader.total(sql`SELECT count(*) FROM ${SyncUpload}`);
    const conflicts = await reader.total(sql`SELECT count(*) FROM ${SyncRefusal}`);
    const isUnsent = sql`${inState('local')} AND id NOT IN (SELECT id FROM ${SyncRefusal})`;
    const records = totalOf(await countEach(reader, conflicts > 0 ? isUnsent : NOT_SYNCED));
    return {total: records + conflicts + files, files, conflicts};
}

export function findRows(reader: Reader, entity: Entity, condition: Sql): Promise<AnyRecord[]> {
    return reader.decoded(entity, sql`SELECT * FROM ${tableOf(entity)} WHERE ${condition}`);
}

export function idsWhere(connection: Connection, entity: Entity, condition: Sql): Promise<string[]> {
    return unscopedReader(connection).column(sql`SELECT id FROM ${tableOf(entity)} WHERE ${condition}`);
}

export async function execute(connection: Connection, statement: Sql): Promise<void> {
    const {text, params} = render(statement, null);
    await connection.run(text, params);
}

/** Queues rows whole and as they are, without making an edit of them. */
export async function queueCopies(connection: Connection, entity: Entity, condition: Sql): Promise<void> {
    await execute(
        connection,
        sql`INSERT INTO ${SyncChange} (id, kind, type, recordId, overrules, isSent)
            SELECT lower(hex(randomblob(16))), 'copy', ${entity.name}, id, 0, 1 FROM ${tableOf(entity)}
            WHERE ${condition}`,
    );
    const isUnmarked = sql`(${condition}) AND +syncState <> 'local'`;
    await execute(connection, sql`UPDATE ${tableOf(entity)} SET syncState = 'local' WHERE ${isUnmarked}`);
    connection.touch(entity);
}

/** Marks the records that have a conflict, after the server's copies of them were stored. */
export async function markConflicts(connection: Connection, entity: Entity): Promise<void> {
    const ids = sql`SELECT id FROM ${SyncRefusal} WHERE type = ${entity.name}`;
    await execute(
        connection,
        sql`UPDATE ${tableOf(entity)} SET syncState = 'conflict' WHERE id IN (${ids}) AND syncState = 'synced'`,
    );
    connection.touch(entity);
}

/** Lets changes that wait for a newer server be sent again. */
export function wakeChanges(connection: Connection, condition: Sql = sql`1`): Promise<void> {
    return execute(connection, sql`UPDATE ${SyncChange} SET kind = 'edit' WHERE kind = 'waiting' AND ${condition}`);
}
