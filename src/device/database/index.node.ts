import Database from 'better-sqlite3';
import {rmSync} from 'node:fs';
import {scratchPath} from '../files/scratch.node';
import {withPlainNames} from './columnNames';
import {type Engine, LARGE_PAGES, type Row} from './engine';
import {statementCache} from './statementCache';

/** Lets tests and benchmarks see each statement. */
export const statementWatchers = new Set<(sql: string, params: unknown[]) => void>();

export async function openDatabase(name: string, _isThrowaway = false): Promise<Engine> {
    const database = new Database(scratchPath(name));
    database.prepare(LARGE_PAGES).run([]);
    database.pragma('synchronous = OFF');
    const prepare = statementCache(sql => database.prepare(sql));
    return {
        run(sql, params) {
            statementWatchers.forEach(watch => watch(sql, params));
            const statement = prepare(sql);
            if (statement.reader) {
                return withPlainNames(statement.all(params) as Row[]);
            }
            statement.run(params);
            return [];
        },
        close: () => void database.close(),
    };
}

export async function deleteDatabase(name: string): Promise<void> {
    rmSync(scratchPath(name), {force: true});
}

export async function claimDatabases(_onWait: () => void): Promise<void> {}
