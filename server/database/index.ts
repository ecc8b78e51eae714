import Sqlite from 'better-sqlite3';
import {type Dialect, Kysely, Migrator, PostgresDialect, SqliteDialect} from 'kysely';
import type {Socket} from 'node:net';
import pg from 'pg';
import {inChunks} from '../../src/lib/chunks';
import {MIGRATIONS} from './migrations';
import {type Database, PRIMARY_KEYS, type Schema} from './schema';

export type {Database} from './schema';

// SQLite binds at most 32,766 values.
const ROWS_PER_STATEMENT = 1000;
const CONNECT_MS = 20_000;

// Versions and instants stay below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const isPostgres = (location: string) => /^postgres(ql)?:/.test(location);

function postgresPool(connectionString: string, silenceMs: number): pg.Pool {
    const pool = new pg.Pool({connectionString, connectionTimeoutMillis: silenceMs || CONNECT_MS});
    // The pool replaces a connection that breaks; unheard, its error would end the process.
    return pool
        .on('error', () => {})
        .on('connect', client => {
            client.on('error', () => {});
            // pg's own query_timeout would put the connection back in the pool with its transaction still open.
            const socket = (client as unknown as pg.Client).connection.stream as Socket;
            socket.setTimeout(silenceMs, () => socket.destroy(new Error('PostgreSQL did not answer in time')));
        });
}

function dialectOf(location: string, silenceMs: number): Dialect {
    if (isPostgres(location)) {
        return new PostgresDialect({pool: postgresPool(location, silenceMs)});
    }
    const database = new Sqlite(location, {timeout: 30_000});
    database.pragma('journal_mode = WAL');
    // A change is on disk before it is acknowledged.
    database.pragma('synchronous = FULL');
    return new SqliteDialect({database});
}

/**
 * Opens a PostgreSQL URL or an SQLite file, and brings its schema up to date, however long that takes.
 * From then on, with `silenceMs`, a statement fails if PostgreSQL says nothing for that long.
 */
export async function openDatabase(location: string, silenceMs = 0): Promise<Database> {
    const db = new Kysely<Schema>({dialect: dialectOf(location, 0)});
    const {error} = await new Migrator({db, provider: {getMigrations: async () => MIGRATIONS}}).migrateToLatest();
    if (error) {
        await db.destroy();
        throw error;
    }
    if (silenceMs > 0 && isPostgres(location)) {
        await db.destroy();
        return new Kysely<Schema>({dialect: dialectOf(location, silenceMs)});
    }
    return db;
}

/** Reads that all see the database at one moment. */
export function inSnapshot<Result>(db: Database, read: (snapshot: Database) => Promise<Result>): Promise<Result> {
    return db.transaction().setIsolationLevel('repeatable read').execute(read);
}

/** Inserts rows. Where the key is there already, the columns that the rows carry are replaced. */
export async function upsert<Table extends keyof Schema>(db: Database, table: Table, rows: Partial<Schema[Table]>[]) {
    const anyTable = db as unknown as Kysely<Record<string, Record<string, unknown>>>;
    for (const chunk of inChunks(rows as Record<string, unknown>[], ROWS_PER_STATEMENT)) {
        await anyTable
            .insertInto(table as string)
            .values(chunk)
            .onConflict(conflict =>
                conflict
                    .columns(PRIMARY_KEYS[table])
                    .doUpdateSet(({ref}) =>
                        Object.fromEntries(Object.keys(chunk[0]).map(column => [column, ref(`excluded.${column}`)])),
                    ),
            )
            .execute();
    }
}

/** Runs a query over a list that may be empty, or longer than a statement allows. */
export async function forAll<Row>(values: Iterable<string>, query: (chunk: string[]) => Promise<Row[]>) {
    const found: Row[][] = [];
    for (const chunk of inChunks([...new Set(values)])) {
        found.push(await query(chunk));
    }
    return found.flat();
}
