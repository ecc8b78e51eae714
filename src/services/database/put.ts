import type {SqlValue} from '../../device/database/engine';
import {type AnyRecord, customerIdOf, type Entity, type Stamp, type Table} from '../../entities/core/entity';
import {inChunks} from '../../lib/chunks';
import {memoize} from '../../lib/lists';
import {columnsOf, encode} from './columns';
import type {LocalTable, Projection} from './localTable';
import {rawSql, render, sql} from './sql';
import type {Connection} from './store';
import {outdateSummaries, type Summary} from './summaries';
import * as declared from './tables';

const MAX_VARIABLES = 999;

export const LOCAL_TABLES: (LocalTable | Projection | Summary)[] = Object.values(declared);

export const projectionsOf = (entity: Entity) =>
    LOCAL_TABLES.filter((table): table is Projection => 'source' in table && table.source === entity);

const isSummed = (entity: Entity) => LOCAL_TABLES.some(table => 'sources' in table && table.sources.includes(entity));

/** Inserts or replaces rows, as many to a statement as Android allows. */
export async function putRows(connection: Connection, table: Table, rows: readonly object[]): Promise<void> {
    const columns = columnsOf(table);
    const head = `INSERT OR REPLACE INTO "${table.name}" (${columns.map(([name]) => `"${name}"`)}) VALUES `;
    const placeholders = `(${columns.map(() => '?')})`;
    const statementFor = memoize((count: number) => head + Array(count).fill(placeholders));
    const [names, kinds] = [columns.map(([name]) => name), columns.map(([, kind]) => kind)];
    for (const chunk of inChunks(rows, Math.floor(MAX_VARIABLES / columns.length))) {
        const params = new Array<SqlValue>(chunk.length * names.length);
        let filled = 0;
        for (const row of chunk as Record<string, unknown>[]) {
            for (let at = 0; at < names.length; at++) {
                params[filled++] = encode(kinds[at], row[names[at]]);
            }
        }
        await connection.run(statementFor(chunk.length), params);
    }
    connection.touch(table);
}

async function deleteRows(connection: Connection, table: Table, column: string, ids: string[]): Promise<void> {
    for (const chunk of inChunks(ids)) {
        const query = sql`DELETE FROM "${rawSql(table.name)}" WHERE ${rawSql(column)} IN ${chunk}`;
        await connection.run(render(query, null).text);
    }
    connection.touch(table);
}

/**
 * Stores records as they are and keeps their projections. Only the write path, sync, restore and samples call it.
 * A caller that knows which of them are here already names those in `replacedIds`.
 */
export async function putRecords(
    connection: Connection,
    entity: Entity,
    records: readonly Stamp[],
    replacedIds = records.map(record => record.id),
): Promise<void> {
    // Before and after, since a record may move to another customer.
    await outdateSummaries(connection, entity, isSummed(entity) ? replacedIds : []);
    await putRows(connection, entity, records);
    await outdateSummaries(connection, entity, isSummed(entity) ? records.map(record => record.id) : []);
    for (const projection of projectionsOf(entity)) {
        await deleteRows(connection, projection, 'sourceId', replacedIds);
        const rows: Record<string, unknown>[] = [];
        for (const record of records as AnyRecord[]) {
            const {id, agentId} = record;
            const customerId = customerIdOf(entity, record);
            for (const row of (record.deleted ? [] : projection.rows(record)) as typeof rows) {
                row.sourceId = id;
                row.customerId = customerId;
                row.agentId = agentId;
                rows.push(row);
            }
        }
        await putRows(connection, projection, rows);
    }
}

/** Takes records off this device without a tombstone, as when they leave the user's scope. */
export async function purgeRecords(connection: Connection, entity: Entity, ids: string[]): Promise<void> {
    await outdateSummaries(connection, entity, isSummed(entity) ? ids : []);
    await deleteRows(connection, entity, 'id', ids);
    for (const projection of projectionsOf(entity)) {
        await deleteRows(connection, projection, 'sourceId', ids);
    }
}
