import {sha256} from '../../device/crypto/digest';
import {fileStore} from '../../device/files/fileStore';
import {Organization, User} from '../../entities';
import type {AnyRecord, Entity, Stamp} from '../../entities/core/entity';
import {fillUnknown} from '../../entities/sync/versions';
import {damaged} from '../../factories/backup/archive';
import {type Backup, countRecords} from '../../factories/backup/backupFile';
import type {Watcher} from '../../lib/steps';
import {type Outcome, outcomeOnDevice, outcomeWithServer} from '../../rules/files/backups';
import {forbid, refuse} from '../../rules/refusal';
import {putRecords} from '../database/put';
import {rawSql, render, sql} from '../database/sql';
import type {Run, Store} from '../database/store';
import {currentSession, type Session} from '../session';
import {syncNow, syncStatus} from '../sync/scheduler';
import {stepper} from './progress';

/** A file takes about as long as this many records. */
const FILE_STEPS = 200;

export type MergeCounts = Record<Outcome | 'files', number>;

const stepperFor = (backup: Backup, onProgress?: Watcher) =>
    stepper(countRecords(backup) + backup.files.length * FILE_STEPS, onProgress);

/** Checks the files that the store lacks, stores them unless this is a preview, and counts them. */
async function takeFiles(backup: Backup, store: Store, step: (steps: number) => unknown, isPreview = false) {
    let count = 0;
    for (const {hash, read} of backup.files) {
        if (!(await fileStore.has(store.name, hash))) {
            const bytes = await read();
            if ((await sha256(bytes)) !== hash) {
                damaged();
            }
            if (!isPreview) {
                await fileStore.write(store.name, hash, bytes);
            }
            count++;
        }
        await step(FILE_STEPS);
    }
    return count;
}

/** Such as the review log, which no device can send. */
const isServerMade = (entity: Entity) => entity.writers.length === 0;

/** No server knows a record of an organisation that lives on the device. */
function makeLocal(entity: Entity, record: AnyRecord): AnyRecord {
    const stamp = !isServerMade(entity) && {syncState: 'local', baseVersion: 0, seal: ''};
    return Object.assign(record, stamp, entity === Organization && {syncEnabled: false});
}

/** Fills an empty store, whole or not at all. */
export function fillFromBackup(store: Store, backup: Backup, onProgress?: Watcher): Promise<void> {
    const step = stepperFor(backup, onProgress);
    return store.transact(async connection => {
        for (const {entity, count, read} of backup.parts) {
            const records = (await read()).map(record => makeLocal(entity, fillUnknown(entity, record)));
            await putRecords(connection, entity, records);
            await step(count);
        }
        await takeFiles(backup, store, step);
    });
}

/**
 * A restore skips the write path's checks. With sync on the server makes them; without it only an administrator may
 * restore.
 */
export function mayRestore({actor, organization, isDemo}: Session): boolean {
    return !isDemo && (organization.syncEnabled || actor.role === 'admin');
}

function assertMayMerge(session: Session, {organization, madeBy}: Backup): void {
    if (!mayRestore(session)) {
        forbid(session.isDemo ? 'errors.demo' : 'errors.notAllowed');
    }
    if (organization.id !== session.organization.id) {
        refuse('backup.otherOrganization', '', {name: organization.name});
    }
    if (session.actor.role !== 'admin' && madeBy.id !== session.actor.userId) {
        refuse('backup.otherUser', '', {name: madeBy.name});
    }
}

async function storedStamps(run: Run, entity: Entity, records: AnyRecord[]): Promise<Map<string, Stamp>> {
    const query = sql`SELECT id, updatedAt, baseVersion, syncState FROM "${rawSql(entity.name)}"
        WHERE id IN ${records.map(({id}) => id)}`;
    const rows = (await run(render(query, null).text)) as unknown as Stamp[];
    return new Map(rows.map(row => [row.id, row]));
}

function outcomeOf({organization, actor}: Session, entity: Entity, record: AnyRecord, here?: Stamp): Outcome {
    if (isServerMade(entity)) {
        return 'same';
    }
    const outcome = organization.syncEnabled
        ? outcomeWithServer(record, here, actor.role)
        : outcomeOnDevice(record, here);
    // Whoever restores must not be demoted or locked out by it.
    return outcome === 'updated' && entity === User && record.id === actor.userId ? 'kept' : outcome;
}

/** Only a device that is level with the server can tell what the server lacks. */
async function catchUpWithServer(): Promise<void> {
    await syncNow();
    if (syncStatus.getState().phase !== 'idle') {
        refuse('backup.syncFirst');
    }
}

async function merge(backup: Backup, isPreview: boolean, onProgress?: Watcher): Promise<MergeCounts> {
    const session = currentSession();
    assertMayMerge(session, backup);
    const {store, organization} = session;
    if (organization.syncEnabled) {
        await catchUpWithServer();
    }
    const step = stepperFor(backup, onProgress);
    const counts = {added: 0, updated: 0, kept: 0, same: 0};

    return store.transact(async connection => {
        for (const {entity, count, read} of backup.parts) {
            const records = (await read()).map(record => fillUnknown(entity, record));
            const stored = await storedStamps(connection.run, entity, records);
            const taken: AnyRecord[] = [];
            for (const record of records) {
                const here = stored.get(record.id);
                const outcome = outcomeOf(session, entity, record, here);
                counts[outcome]++;
                if (outcome === 'added' || outcome === 'updated') {
                    const unsent = {syncState: 'local' as const, baseVersion: here?.baseVersion ?? 0};
                    taken.push(organization.syncEnabled ? {...record, ...unsent} : makeLocal(entity, record));
                }
            }
            if (!isPreview) {
                await putRecords(connection, entity, taken);
            }
            await step(count);
        }
        return {...counts, files: await takeFiles(backup, store, step, isPreview)};
    }, 'user');
}

/** Reads the whole backup and tells what `mergeBackup` would do, changing nothing. */
export function previewMerge(backup: Backup, onProgress?: Watcher): Promise<MergeCounts> {
    return merge(backup, true, onProgress);
}

/** Adds to the open organisation what it lacks, and keeps whatever is newer here. */
export function mergeBackup(backup: Backup, onProgress?: Watcher): Promise<MergeCounts> {
    return merge(backup, false, onProgress);
}
