import Database from 'better-sqlite3';
import {rmSync} from 'node:fs';
import {scratchPath} from './scratch.node';
import {asSqliteStorage, type Row} from './sqliteEngine';

const NEWER_THAN_ANDROID =
    /\bON CONFLICT\s*\(|\bOVER\s*\(|\bRETURNING\b|\bjson_\w+\(|->>|\bNULLS (FIRST|LAST)\b|\b(TRUE|FALSE)\b|\b(iif|concat|unixepoch|floor|ceil|sqrt|pow|power|cos|sin)\s*\(|\bFILTER\s*\(|\b(RENAME|DROP) COLUMN\b|\b(RIGHT|FULL) (OUTER )?JOIN\b|\bMATERIALIZED\b/i;

/** Lets tests and benchmarks see each statement. */
export const statementWatchers = new Set<(sql: string, params: unknown[]) => void>();

/** Refuses what SQLite 3.9, on the oldest supported Android, would refuse. */
function assertRunsOnAndroid(sql: string): void {
    const tooNew = NEWER_THAN_ANDROID.exec(sql.replace(/'[^']*'/g, ''));
    if (tooNew || sql.split('?').length > 1000) {
        throw new Error(`Android's SQLite cannot run ${tooNew?.[0] ?? 'more than 999 variables'}`);
    }
}

export const sqliteDriver: unknown = asSqliteStorage(async name => {
    const database = new Database(scratchPath(name));
    database.pragma('synchronous = OFF');
    let last: Database.Statement | undefined;
    return {
        run(sql, params) {
            statementWatchers.forEach(watch => watch(sql, params));
            if (last?.source !== sql) {
                assertRunsOnAndroid(sql);
                last = database.prepare(sql);
            }
            if (last.reader) {
                return last.all(params) as Row[];
            }
            last.run(params);
            return [];
        },
        close: () => database.close(),
    };
});

export async function deleteDatabase(name: string): Promise<void> {
    rmSync(scratchPath(name), {force: true});
}

export async function claimDatabases(_onWait: () => void): Promise<void> {}
