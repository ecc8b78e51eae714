import loadSqlite, {
    type Database,
    type PreparedStatement,
    type SAHPoolUtil,
    type Sqlite3Static,
} from '@sqlite.org/sqlite-wasm';
import {expose} from 'comlink';
import {LARGE_PAGES, type Row, type SqlValue} from './engine';
import {statementCache} from './statementCache';
import {runStatement} from './wasmStatement';

const HANDLE_RETRIES = 40;

interface Connection {
    library: Sqlite3Static;
    database: Database;
    prepare(sql: string): PreparedStatement;
}

const sqlite = loadSqlite();
const connections = new Map<string, Connection>();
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

async function openFile(name: string): Promise<Database> {
    const files = await (pool ??= installPool());
    // The database, its journal and temporary files each take a slot. On a full disk, the slots that there are must do.
    await files.reserveMinimumCapacity(files.getFileCount() + 4).catch(() => {});
    return new files.OpfsSAHPoolDb(`/${name}`);
}

const worker = {
    async open(name: string, isThrowaway: boolean): Promise<void> {
        const library = await sqlite;
        const database = isThrowaway ? new library.oo1.DB(':memory:') : await openFile(name);
        database.exec(LARGE_PAGES);
        database.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA cache_size = -64000; PRAGMA temp_store = MEMORY');
        const prepare = statementCache(
            sql => database.prepare(sql),
            old => old.finalize(),
        );
        connections.set(name, {library, database, prepare});
    },

    run(name: string, sql: string, params: SqlValue[]): Row[] {
        const connection = connections.get(name);
        if (!connection) {
            throw new Error(`The database ${name} is closed`);
        }
        return runStatement(connection.library, connection.database, connection.prepare(sql), params);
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
