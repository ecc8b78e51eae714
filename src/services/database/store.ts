import {Mutex} from 'async-mutex';
import {DataSource, type EntitySchema} from 'typeorm';
import {sqliteDriver} from '../../device/database';
import type {Row, SqlValue} from '../../device/sqliteEngine';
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

/** One SQLite database. It has one connection, so every statement waits behind one lock. */
export interface Store {
    name: string;
    run: Run;
    /** Inside `work`, use only the connection that it is given: anything else would wait for the lock for ever. */
    transact<Result>(work: (connection: Connection) => Promise<Result>, origin?: Origin): Promise<Result>;
    /** From now on every transaction is refused. This is the demo's block. */
    seal(): void;
    onChange(listener: ChangeListener): () => void;
    close(): Promise<void>;
}

export async function openDataSource(name: string, entities: EntitySchema[] = []): Promise<DataSource> {
    const source = new DataSource({
        type: 'react-native',
        database: name,
        location: 'default',
        driver: sqliteDriver,
        entities,
        migrations: Object.values(migrations),
    });
    await source.initialize();
    await source.runMigrations({transaction: 'all'});
    return source;
}

export async function openStore(name: string): Promise<Store> {
    const source = await openDataSource(name);
    const lock = new Mutex();
    const listeners = new Set<ChangeListener>();
    const run: Run = async (sql, params) => (await source.createQueryRunner().query(sql, params, true)).records;
    let sealed = false;

    async function transact<Result>(work: (connection: Connection) => Promise<Result>, origin: Origin = 'system') {
        if (sealed) {
            forbid('errors.demo');
        }
        const touched = new Set<string>();
        const result = await lock.runExclusive(async () => {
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
        run: (sql, params) => lock.runExclusive(() => run(sql, params)),
        transact,
        seal: () => void (sealed = true),
        onChange(listener) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
        close: () => lock.runExclusive(() => source.destroy()),
    };
}
