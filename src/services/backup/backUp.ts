import {fileStore} from '../../device/files/fileStore';
import type {AnyRecord} from '../../entities/core/entity';
import type {StoredFile} from '../../entities/core/fields';
import {storedFilesOf} from '../../entities/core/storedFiles';
import {RoadPack} from '../../entities/RoadPack';
import {ENTITIES} from '../../entities/registry';
import {countRecords, type Origin, writeBackupFile} from '../../factories/backup/backupFile';
import type {Watcher} from '../../lib/steps';
import {dateAt} from '../../rules/dates';
import {forbid} from '../../rules/refusal';
import {decode} from '../database/columns';
import {scopeCondition} from '../database/sql';
import {bytesIfHere} from '../files';
import {currentSession} from '../session';
import {stepper} from './progress';

const PAGE = 2000;

export interface BackupSummary extends Origin {
    records: number;
    files: number;
    /** Attachments that are on the server only and could not be downloaded. */
    missingFiles: number;
}

type Writer = ReturnType<typeof writeBackupFile>;

export function backupFileName(): string {
    return `${dateAt(Date.now())} ${currentSession().organization.name}.fieldcrm.zip`;
}

/** One transaction, so that the backup is of one moment. Deleted records go too, or a merge would bring them back. */
function addRecords(writer: Writer, onProgress: Watcher): Promise<StoredFile[]> {
    const {store, actor} = currentSession();
    return store.transact(async ({run}) => {
        const files = new Map<string, StoredFile>();
        const sources = ENTITIES.map(entity => `FROM "${entity.name}" WHERE ${scopeCondition(entity, actor)}`);
        const [{total}] = await run(`SELECT ${sources.map(from => `(SELECT count(*) ${from})`).join('+')} AS total`);
        const step = stepper(Number(total), onProgress);

        for (const [index, entity] of ENTITIES.entries()) {
            let page: AnyRecord[] = [];
            do {
                const after = page[page.length - 1]?.id ?? '';
                page = decode(
                    entity,
                    await run(`SELECT * ${sources[index]} AND id > ? ORDER BY id LIMIT ${PAGE}`, [after]),
                );
                for (const file of page.flatMap(record => storedFilesOf(entity, record))) {
                    // The roads of other agents' areas are neither missing nor worth fetching.
                    if (entity !== RoadPack || (await fileStore.has(store.name, file.hash))) {
                        files.set(file.hash, file);
                    }
                }
                await writer.addRecords(entity, page);
                await step(page.length);
            } while (page.length === PAGE);
        }
        return [...files.values()];
    });
}

/** Writes every record that the user may see, with its attachments. Passwords and tokens are not records. */
export async function writeBackup(
    append: (bytes: Uint8Array) => Promise<void>,
    onProgress?: Watcher,
): Promise<BackupSummary> {
    const {user, organization, isDemo} = currentSession();
    if (isDemo) {
        forbid('errors.demo');
    }
    const origin = {
        madeAt: Date.now(),
        madeBy: {id: user.id, name: user.name, role: user.role},
        organization: {id: organization.id, name: organization.name, syncEnabled: organization.syncEnabled},
    };
    const writer = writeBackupFile(origin, append);
    const files = await addRecords(writer, fraction => onProgress?.(fraction / 2));
    const step = stepper(files.length, fraction => onProgress?.(0.5 + fraction / 2));
    for (const file of files) {
        const bytes = await bytesIfHere(file);
        if (bytes) {
            await writer.addFile(file.hash, bytes);
        }
        await step();
    }
    const manifest = await writer.finish();
    const saved = manifest.files.length;
    return {...origin, records: countRecords(manifest), files: saved, missingFiles: files.length - saved};
}
