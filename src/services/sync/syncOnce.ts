import {ENTITIES} from '../../entities/registry';
import {epochOf, type Restore} from '../../entities/sync/protocol';
import {putRows} from '../database/put';
import {joinSql, sql} from '../database/sql';
import {CallFailure} from './api';
import {queueOrphans} from './conflicts';
import {saveLink} from './link';
import {pullChanges} from './pullChanges';
import {pushChanges, send} from './pushChanges';
import type {Run} from './run';
import {SyncLink, SyncUpload} from './tables';
import {queueCopies} from './unsent';
import {uploadFiles} from './uploadFiles';

/** Queues every copy that the server lost. The new epoch also makes the next pull start over. */
async function offerWhatWasLost(run: Run, {gaps, missingFiles}: Restore): Promise<void> {
    const link = {...run.link, epoch: epochOf(gaps)};
    const inGaps = gaps.map(
        ({from, to}) => sql`(baseVersion > ${from} AND baseVersion < ${to} AND (seal <> '' OR syncState = 'local'))`,
    );
    await run.store.transact(async connection => {
        for (const entity of ENTITIES) {
            await queueCopies(connection, entity, joinSql([sql`0`, ...inGaps], ' OR '));
        }
        await putRows(
            connection,
            SyncUpload,
            missingFiles.map(hash => ({hash})),
        );
        await putRows(connection, SyncLink, [link]);
    });
    run.link = link;
}

async function acrossRestores(run: Run, work: () => Promise<unknown>): Promise<void> {
    try {
        await work();
    } catch (error) {
        if (!(error instanceof CallFailure && error.restore)) {
            throw error;
        }
        await offerWhatWasLost(run, error.restore);
        await work();
    }
}

async function exchange(run: Run): Promise<void> {
    const pushedAfter = await pushChanges(run);
    // The founder's device holds everything that it has uploaded, in this run or an earlier one.
    const pulled = await pullChanges(run, {pushedAfter: run.link.isUploading ? 0 : pushedAfter});
    if (run.link.isUploading) {
        await send(run, [], true);
        run.link = {...run.link, isUploading: false};
        await saveLink(run.store, run.link);
    }
    if (pulled > 0 || pushedAfter !== undefined) {
        await queueOrphans(run.store);
    }
    // Orphans, edits made meanwhile, and what had waited for a newer server.
    for (let later = await pushChanges(run); later !== undefined; later = await pushChanges(run)) {
        await pullChanges(run, {pushedAfter: later});
    }
    await uploadFiles(run);
}

/** One whole sync: records out, records in, then files. It can be cut off at any point and run again. */
export function syncOnce(run: Run): Promise<void> {
    return acrossRestores(run, () => exchange(run));
}

/** Enough for a new device to be usable. The history follows with the next sync. */
export function pullEssentials(run: Run): Promise<void> {
    return acrossRestores(run, () => pullChanges(run, {essentialsOnly: true}));
}
