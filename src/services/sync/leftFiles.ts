import {fileStore} from '../../device/files/fileStore';
import type {StoredFile} from '../../entities/core/fields';
import {hasFileFields} from '../../entities/core/storedFiles';
import {ENTITIES} from '../../entities/registry';
import {ReviewEntry} from '../../entities/ReviewEntry';
import {filesNamedBy} from '../../entities/sync/records';
import {unscopedReader} from '../database/reader';
import {sql} from '../database/sql';
import type {Store} from '../database/store';
import {textOfAllDrafts} from '../drafts';
import {preference} from '../settings/preferences';
import {KeptReport} from '../visits/record/keptReportTable';
import {findConflicts} from './conflicts';
import {SyncUpload} from './tables';
import {findRows} from './unsent';

/** Only these are ever removed: any other file that no record names may be about to be saved in one. */
const leavingFrom = (store: Store) => preference<string[]>(`sync.leaving.${store.name}`);

export async function filesInUse(store: Store): Promise<StoredFile[]> {
    const reader = unscopedReader(store);
    const files = (await findConflicts(reader, sql`1`)).map(({entity, record}) => filesNamedBy(entity, record));
    for (const entity of [...ENTITIES.filter(hasFileFields), ReviewEntry]) {
        files.push((await findRows(reader, entity, sql`1`)).flatMap(record => filesNamedBy(entity, record)));
    }
    return files.flat();
}

/** Call it before records that may name these files are taken off the device. */
export async function noteLeaving(store: Store, files: Pick<StoredFile, 'hash'>[]): Promise<void> {
    if (files.length > 0) {
        const noted = (await leavingFrom(store).read()) ?? [];
        await leavingFrom(store).write([...new Set([...noted, ...files.map(({hash}) => hash)])]);
    }
}

/** For a device whose records left without their files, as they did in the first release. */
export async function noteAllLeaving(store: Store): Promise<void> {
    const files = (await fileStore.hashes(store.name)).map(hash => ({hash}));
    await noteLeaving(store, files);
}

async function hashesOutsideRecords(store: Store): Promise<string[]> {
    const reports = await store.run(`SELECT file FROM "${KeptReport.name}"`);
    return (JSON.stringify(reports) + (await textOfAllDrafts())).match(/[\da-f]{64}/g) ?? [];
}

/** A file follows its records off the device, unless something else names it or the server has yet to get it. */
export async function removeLeftFiles(store: Store): Promise<void> {
    const left = new Set(await leavingFrom(store).read());
    if (left.size > 0) {
        (await filesInUse(store)).forEach(({hash}) => left.delete(hash));
        (await hashesOutsideRecords(store)).forEach(hash => left.delete(hash));
        const queued = await store.run(`SELECT hash FROM "${SyncUpload.name}"`);
        const unsent = queued.map(({hash}) => hash as string).filter(hash => left.delete(hash));
        for (const hash of left) {
            await fileStore.remove(store.name, hash);
        }
        await leavingFrom(store).write(unsent);
    }
}
