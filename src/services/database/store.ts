import {Semaphore} from 'async-mutex';
import {openDatabase} from '../../device/database';
import type {Engine, Row, SqlValue} from '../../device/database/engine';
import type {Table} from '../../entities/core/entity';
import * as migrations from '../../migrations';
import {forbid} from '../../rules/refusal';

export type Run = (sql: string, params?: SqlValue[]) => Promise<Row[]>;

export interface Connection {
    run: Run;
    /** Notes a changed table, to be announced if the transaction commits. */
    touch(table: Table): void;
}

/** `user` is the write path; `system` is sync, restore and other work that makes nothing new to send. */
export type Origin = 'user' | 'system';
export type ChangeListener = (tables: ReadonlySet<string>, origin: Origin) => void;

/** One SQLite database. It has one connection, so a transaction keeps every other statement waiting. */
export interface Store {
    name: string;
    run: Run;
    /** Inside `work`, use only the connection that it is given: anything else would wait for the lock for ever. */
    transact<Result>(work: (connection: Connection) => Promise<Result>, origin?: Origin): Promise<Result>;
    /** From now on every transaction is refused. This is the demo's block. */
    makeReadOnly(): void;
    onChange(listener: ChangeListener): () => void;
    close(): Promise<void>;
}

/** Reads share the lock, so that SQLite works through a screen's queries while the screen is being drawn. */
const READS_AT_ONCE = 16;

async function isUpToDate(engine: Engine): Promise<boolean> {
    const [hasLog] = await engine.run("SELECT 1 FROM sqlite_master WHERE name = 'migrations'", []);
    const applied = hasLog ? await engine.run('SELECT name FROM migrations', []) : [];
    return Object.keys(migrations).every(name => applied.some(row => row.name === name));
}

/** A throwaway store may be kept in memory, and is still the caller's to delete. */
export async function openStore(name: string, isThrowaway = false): Promise<Store> {
    const engine = await openDatabase(name, isThrowaway);
    if (!(await isUpToDate(engine))) {
        // TypeORM is a third of the app's start-up code, and most starts have nothing to migrate.
        await (await import('./migrate')).migrate(engine);
    }
    return storeOn(engine, name);
}

function storeOn(engine: Engine, name: string): Store {
    const lock = new Semaphore(READS_AT_ONCE);
    const listeners = new Set<ChangeListener>();
    const run: Run = async (sql, params = []) => engine.run(sql, params);
    let isReadOnly = false;
    let turnsAlone = 0;

    function alone<Result>(work: () => Result | Promise<Result>): Promise<Result> {
        turnsAlone++;
        return lock.runExclusive(work, READS_AT_ONCE).finally(() => turnsAlone--);
    }

    /** Even a free lock is given only once the caller's task is done, and that may be the drawing of a whole screen. */
    const read: Run = (sql, params) => {
        const sent = turnsAlone === 0 && !lock.isLocked() ? run(sql, params) : undefined;
        return lock.runExclusive(() => sent ?? run(sql, params));
    };

    async function transact<Result>(work: (connection: Connection) => Promise<Result>, origin: Origin = 'system') {
        if (isReadOnly) {
            forbid('errors.demo');
        }
        const touched = new Set<string>();
        const result = await alone(async () => {
            await run('BEGIN');
            try {
                const value = await work({run, touch: table => touched.add(table.name)});
                await run('COMMIT');
                return value;
            } catch (error) {
                // On a full disk SQLite has rolled back by itself, and the first error is the one to report.
                await run('ROLLBACK').catch(() => {});
                throw error;
            }
        });
        if (touched.size > 0) {
            listeners.forEach(listener => listener(touched, origin));
        }
        return result;
    }

    return {
        name,
        run: read,
        transact,
        makeReadOnly: () => void (isReadOnly = true),
        onChange(listener) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
        close: () => alone(() => engine.close()),
    };
}
