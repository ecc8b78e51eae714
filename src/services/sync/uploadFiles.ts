import {fileStore} from '../../device/files/fileStore';
import {createReader} from '../database/reader';
import {sql} from '../database/sql';
import {hasStatus} from './api';
import type {Run} from './run';
import {SyncUpload} from './tables';
import {execute} from './unsent';

/** Sends the files that the server has asked for. Each stays in the queue until it is acknowledged. */
export async function uploadFiles({store, api, onProgress}: Run): Promise<void> {
    const queue = await createReader(store.run, () => null).rows<{hash: string}>(sql`SELECT hash FROM ${SyncUpload}`);
    let refused: unknown;
    for (const [done, {hash}] of queue.entries()) {
        onProgress?.({step: 'files', done, total: queue.length});
        try {
            // Without the bytes, this is a file that another device has yet to send.
            const bytes = await fileStore.read(store.name, hash);
            await (bytes && api.upload(hash, bytes));
        } catch (error) {
            if (hasStatus(error, 413) || hasStatus(error, 422)) {
                refused = error;
                continue;
            }
            // With a 404, no record names the file any longer.
            if (!hasStatus(error, 404)) {
                throw error;
            }
        }
        await store.transact(async connection => {
            await execute(connection, sql`DELETE FROM ${SyncUpload} WHERE hash = ${hash}`);
            connection.touch(SyncUpload);
        });
    }
    if (refused) {
        throw refused;
    }
}
