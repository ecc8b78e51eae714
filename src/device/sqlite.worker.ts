import loadSqlite, {type Database, type PreparedStatement, type SAHPoolUtil} from '@sqlite.org/sqlite-wasm';
import {expose} from 'comlink';
import type {Row, SqlValue} from './sqliteEngine';

const CACHED_STATEMENTS = 200;
const HANDLE_RETRIES = 40;

const sqlite = loadSqlite();
const connections = new Map<string, {database: Database; statements: Map<string, PreparedStatement>}>();
let pool: Promise<SAHPoolUtil> | undefined;

async function installPool(retriesLeft = HANDLE_RETRIES): Promise<SAHPoolUtil> {
    // Without preserveOnInitFailure, a failed start deletes the databases.
    const options = {name: 'field-crm', preserveOnInitFailure: true, forceReinitIfPreviouslyFailed: true};
    try {
        return await (await sqlite).installOpfsSAHPoolVfs(options);
    } catch (error) {
        // A closed tab gives up its lock a moment before its worker gives up the files.
        if (retriesLeft === 0 || (error as Error).name !== 'NoModificationAllowedError') {
            // "Try again" must really try again, as after space has been freed.
            pool = undefined;
            throw error;
        }
        await new Promise(resume => setTimeout(resume, 250));
        return installPool(retriesLeft - 1);
    }
}

function prepare(name: string, sql: string): PreparedStatement {
    const connection = connections.get(name);
    if (!connection) {
        throw new Error(`The database ${name} is closed`);
    }
    const {database, statements} = connection;
    const statement = statements.get(sql) ?? database.prepare(sql);
    statements.delete(sql);
    statements.set(sql, statement);
    if (statements.size > CACHED_STATEMENTS) {
        const [[oldestSql, oldest]] = statements;
        statements.delete(oldestSql);
        oldest.finalize();
    }
    return statement;
}

const worker = {
    async open(name: string): Promise<void> {
        const files = await (pool ??= installPool());
        // The database, its journal and temporary files each take a slot. On a full disk, the slots that there are must do.
        await files.reserveMinimumCapacity(files.getFileCount() + 4).catch(() => {});
        const database = new files.OpfsSAHPoolDb(`/${name}`);
        database.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA cache_size = -32000; PRAGMA temp_store = MEMORY');
        connections.set(name, {database, statements: new Map()});
    },

    run(name: string, sql: string, params: SqlValue[]): Row[] {
        const statement = prepare(name, sql);
        try {
            if (params.length > 0) {
                statement.bind(params);
            }
            const rows: Row[] = [];
            // Given an object to fill, the library decodes every column's name again for each row.
            let names: string[] | undefined;
            while (statement.step()) {
                const row: Row = {};
                (names ??= statement.getColumnNames()).forEach((column, index) => {
                    row[column] = statement.get(index) as SqlValue;
                });
                rows.push(row);
            }
            return rows;
        } finally {
            statement.reset(true);
        }
    },

    close(name: string): void {
        connections.get(name)?.database.close();
        connections.delete(name);
    },

    async remove(name: string): Promise<void> {
        const files = await (pool ??= installPool());
        files.unlink(`/${name}`);
        files.unlink(`/${name}-journal`);
    },
};

export type SqliteWorker = typeof worker;
expose(worker);
