import {type Kysely, sql} from 'kysely';
import {existsSync} from 'node:fs';
import {cp, mkdir, readdir, rename} from 'node:fs/promises';
import {join} from 'node:path';
import {type Database, inSnapshot, openDatabase, upsert} from './database';
import {PRIMARY_KEYS, type Schema} from './database/schema';
import {afterRestore} from './sync/epochs';

const DATABASE_FILE = 'backup.sqlite';
const ROWS_PER_PAGE = 2000;

// One-time codes are left out, since a restore would make used ones work again.
const TABLES = (Object.keys(PRIMARY_KEYS) as (keyof Schema)[]).filter(
    table => table !== 'resetCodes' && table !== 'attempts',
);

async function copyTables(from: Database, to: Database): Promise<void> {
    const source = from as unknown as Kysely<Record<string, Record<string, unknown>>>;
    for (const table of TABLES) {
        const key: string[] = PRIMARY_KEYS[table];
        const columns = sql.join(key.map(column => sql.ref(column)));
        const ordered = source
            .selectFrom(table as string)
            .selectAll()
            .orderBy(columns)
            .limit(ROWS_PER_PAGE);
        for (let rows = await ordered.execute(); rows.length > 0; ) {
            await upsert(to, table, rows);
            const last = rows[rows.length - 1];
            rows = await ordered
                .where(sql<boolean>`(${columns}) > (${sql.join(key.map(name => last[name]))})`)
                .execute();
        }
    }
}

/** Files never change, so one that is there already is left alone. */
async function copyFiles(from: string, to: string): Promise<void> {
    if (existsSync(from)) {
        await cp(from, to, {recursive: true, force: false, filter: path => !path.endsWith('.partial')});
    }
}

/** Writes the database at one moment, and the files, to an empty folder. It is SQLite whatever the server runs on. */
export async function backUp(db: Database, filesFolder: string, folder: string): Promise<void> {
    await mkdir(folder, {recursive: true, mode: 0o700});
    if ((await readdir(folder)).length > 0) {
        throw new Error(`${folder} is not empty.`);
    }
    const unfinished = join(folder, 'unfinished.sqlite');
    const target = await openDatabase(unfinished);
    try {
        await inSnapshot(db, snapshot => target.transaction().execute(tx => copyTables(snapshot, tx)));
    } finally {
        await target.destroy();
    }
    await copyFiles(filesFolder, join(folder, 'files'));
    await rename(unfinished, join(folder, DATABASE_FILE));
}

/** Replaces everything with a backup, in one transaction, and starts a new epoch so that devices offer what it lacks. */
export async function restore(db: Database, filesFolder: string, folder: string): Promise<void> {
    if (!existsSync(join(folder, DATABASE_FILE))) {
        throw new Error(`${folder} does not hold a finished backup.`);
    }
    const source = await openDatabase(join(folder, DATABASE_FILE));
    try {
        await copyFiles(join(folder, 'files'), filesFolder);
        await db.transaction().execute(async tx => {
            const live = await tx.deleteFrom('organizations').returningAll().execute();
            for (const table of [...TABLES, 'resetCodes'] as const) {
                await tx.deleteFrom(table).execute();
            }
            await copyTables(source, tx);
            const restored = (await tx.selectFrom('organizations').selectAll().execute()).map(row => ({
                ...row,
                ...afterRestore(row, Date.now(), live.find(({id}) => id === row.id)?.counter),
            }));
            await upsert(tx, 'organizations', restored);
        });
    } finally {
        await source.destroy();
    }
}
