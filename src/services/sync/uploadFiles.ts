import {fileStore} from '../../device/files/fileStore';
import {sumOf} from '../../lib/lists';
import {unscopedReader} from '../database/reader';
import {sql} from '../database/sql';
import type {Store} from '../database/store';
import {hasStatus} from './api';
import {removeLeftFiles} from './leftFiles';
import type {Run} from './run';
import {SyncUpload} from './tables';
import {execute} from './unsent';

async function smallestFirst(store: Store) {
    const queue = await unscopedReader(store).column(sql`SELECT hash FROM ${SyncUpload}`);
    const sized = queue.map(async hash => ({hash, size: await fileStore.sizeOf(store.name, hash)}));
    return (await Promise.all(sized)).sort((a, b) => a.size - b.size);
}

/** Sends the files that the server has asked for, giving way to records. Each stays queued until it is acknowledged. */
export async function uploadFiles({store, api, onProgress, isAnotherDue}: Run): Promise<void> {
    const queue = await smallestFirst(store);
    const total = sumOf(queue, ({size}) => size);
    let [done, pieces] = [0, 0];
    let refused: unknown;

    function goOn(received: number): boolean {
        onProgress?.({step: 'files', done: done + received, total});
        // One piece always goes, or someone who keeps typing would never send a photo.
        return pieces++ === 0 || !isAnotherDue?.();
    }

    for (const {hash, size} of queue) {
        try {
            // Without the bytes, this is a file that another device has yet to send.
            const bytes = await fileStore.read(store.name, hash);
            if (bytes && !(await api.upload(hash, bytes, goOn))) {
                break;
            }
        } catch (error) {
            if (hasStatus(error, 413) || hasStatus(error, 422)) {
                refused = error;
                continue;
            }
            // With a 404, no record names the file any longer.
            if (!hasStatus(error, 404)) {
                throw error;
            }
        } finally {
            done += size;
        }
        await store.transact(async connection => {
            await execute(connection, sql`DELETE FROM ${SyncUpload} WHERE hash = ${hash}`);
            connection.touch(SyncUpload);
        });
    }
    await removeLeftFiles(store);
    if (refused) {
        throw refused;
    }
}
