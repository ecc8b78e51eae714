import {type Kysely, sql} from 'kysely';
import {existsSync} from 'node:fs';
import {mkdir, readdir, rename} from 'node:fs/promises';
import {join} from 'node:path';
import {User} from '../src/entities/User';
import {type Database, inSnapshot, openDatabase, upsert} from './database';
import {PRIMARY_KEYS, type Schema} from './database/schema';
import {type Files, filesIn, sha256} from './files';
import {afterRestore} from './sync/epochs';

const DATABASE_FILE = 'backup.sqlite';
const ROWS_PER_PAGE = 2000;

// One-time codes are left out, since a restore would make used ones work again.
const TABLES = (Object.keys(PRIMARY_KEYS) as (keyof Schema)[]).filter(
    table => table !== 'resetCodes' && table !== 'attempts',
);

export type Counts = Awaited<ReturnType<typeof countsOf>>;

async function countsOf(db: Database) {
    const count = async (table: keyof Schema) =>
        (await db.selectFrom(table).select(db.fn.countAll<number>().as('rows')).executeTakeFirstOrThrow()).rows;
    return {
        organisations: await count('organizations'),
        users: await count('accounts'),
        records: await count('documents'),
    };
}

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

/** Copies each file that is missing or damaged at `to`. Names those of which neither side has a sound copy. */
async function copyFiles(from: Files, to: Files): Promise<{files: number; damaged: string[]}> {
    const all = await from.list();
    const damaged = [];
    for (const {orgId, hash} of all) {
        if (!to.has(orgId, hash) || sha256(await to.read(orgId, hash)) !== hash) {
            const bytes = await from.read(orgId, hash);
            await (sha256(bytes) === hash
                ? to.write(orgId, hash, bytes)
                : damaged.push(join(from.folder, orgId, hash)));
        }
    }
    return {files: all.length - damaged.length, damaged};
}

/** The database gets its name last, so that a backup which was cut short is never restored. */
async function writeBackup<Result>(folder: string, fill: (target: Database) => Promise<Result>): Promise<Result> {
    await mkdir(folder, {recursive: true, mode: 0o700});
    if ((await readdir(folder)).length > 0) {
        throw new Error(`${folder} is not empty.`);
    }
    const unfinished = join(folder, 'unfinished.sqlite');
    const target = await openDatabase(unfinished);
    const result = await target
        .transaction()
        .execute(fill)
        .finally(() => target.destroy());
    await rename(unfinished, join(folder, DATABASE_FILE));
    return result;
}

/** Writes the database at one moment, and the files, to an empty folder. It is SQLite whatever the server runs on. */
export async function backUp(db: Database, filesFolder: string, folder: string) {
    if ((await countsOf(db)).organisations === 0) {
        throw new Error('There is no organisation to back up. Set DATA_DIR and DATABASE_URL as the server has them.');
    }
    return writeBackup(folder, async target => {
        await inSnapshot(db, snapshot => copyTables(snapshot, target));
        const copied = await copyFiles(filesIn(filesFolder), filesIn(join(folder, 'files')));
        return {counts: await countsOf(target), ...copied};
    });
}

/** Users keep the access that they have now: no deactivation, demotion or change of password is undone. */
async function replaceTables(tx: Database, source: Database): Promise<void> {
    const live = await tx.selectFrom('organizations').selectAll().execute();
    const accounts = await tx.selectFrom('accounts').selectAll().execute();
    const users = await tx.selectFrom('documents').selectAll().where('type', '=', User.name).execute();
    for (const table of [...TABLES, 'resetCodes'] as const) {
        await tx.deleteFrom(table).execute();
    }
    await copyTables(source, tx);

    for (const organization of await tx.selectFrom('organizations').selectAll().execute()) {
        const isOwn = ({orgId}: {orgId: string}) => orgId === organization.id;
        const history = afterRestore(organization, Date.now(), live.find(({id}) => id === organization.id)?.counter);
        const keptUsers = users
            .filter(isOwn)
            .map(row => ({...row, sender: null, sequence: ++history.counter, written: history.counter}));
        await upsert(tx, 'documents', keptUsers);
        await upsert(tx, 'accounts', accounts.filter(isOwn));
        await upsert(tx, 'organizations', [{...organization, ...history}]);
    }
}

/**
 * Replaces everything with a backup, in one transaction, and starts a new epoch so that devices offer what it lacks.
 * The database that it replaces is kept beside the files, as a backup. No file is removed, so that one needs none.
 */
export async function restore(db: Database, filesFolder: string, folder: string) {
    if (!existsSync(join(folder, DATABASE_FILE))) {
        throw new Error(`${folder} does not hold a finished backup.`);
    }
    const source = await openDatabase(join(folder, DATABASE_FILE));
    try {
        const counts = await countsOf(source);
        if (counts.organisations === 0) {
            throw new Error(`The backup in ${folder} holds no organisation. Nothing was changed.`);
        }
        const copied = await copyFiles(filesIn(join(folder, 'files')), filesIn(filesFolder));
        const keptIn = join(filesFolder, '..', 'replaced', new Date().toISOString().replace(/:/g, '-'));
        const replaced = await db.transaction().execute(async tx => {
            // Takes each organisation's lock, so that no push falls between what is kept and what is replaced.
            const locked = await tx
                .updateTable('organizations')
                .set(eb => ({counter: eb.ref('counter')}))
                .executeTakeFirst();
            const kept = locked.numUpdatedRows
                ? await writeBackup(keptIn, target => copyTables(tx, target).then(() => countsOf(target)))
                : null;
            await replaceTables(tx, source);
            return kept && {counts: kept, keptIn};
        });
        return {counts, ...copied, replaced};
    } finally {
        await source.destroy();
    }
}
