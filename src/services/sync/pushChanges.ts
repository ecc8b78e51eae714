import type {AnyRecord} from '../../entities/core/entity';
import {ENTITIES} from '../../entities/registry';
import {MAX_PUSH_CHANGES, type PushReply, type PushResult, seenBy} from '../../entities/sync/protocol';
import {filesNamedBy} from '../../entities/sync/records';
import {shapeOf} from '../../entities/sync/versions';
import {newId} from '../../lib/ids';
import {type CallFailure, hasStatus} from './api';
import {noteLeaving} from './leftFiles';
import {readPosition} from './link';
import {nextBatch, type Outgoing, queueStrays} from './outgoing';
import {applyReply} from './replies';
import type {Run} from './run';

export async function send({api, link, now}: Run, batch: Outgoing[], completesUpload = false): Promise<PushReply> {
    const seen = seenBy((await readPosition(link))?.cursor ?? null);
    const changes = batch.map(({change}) => change);
    return api.push({
        deviceId: link.deviceId,
        epoch: link.epoch,
        shape: shapeOf(ENTITIES),
        seen,
        changes,
        completesUpload,
        sentAt: now(),
    });
}

const leavesDevice = (result?: PushResult) =>
    (result?.status === 'settled' || (result?.status === 'refused' && result.handedOn)) && !result.current;

/** Sends every unsent change, in order. Returns the server's counter before the first of them, if there was one. */
export async function pushChanges(run: Run): Promise<number | undefined> {
    const {store} = run;
    let [limit, done] = [MAX_PUSH_CHANGES, 0];
    let startedAt: number | undefined;
    await store.transact(queueStrays);
    for (;;) {
        const {batch, left} = await store.transact(connection =>
            nextBatch(connection, {changes: limit, characters: run.api.pushCharacters()}),
        );
        if (batch.length === 0) {
            return startedAt;
        }
        run.onProgress?.({step: 'sending', done, total: done + left});
        try {
            const reply = await send(run, batch);
            const leaving = batch.filter((_, index) => leavesDevice(reply.results[index]));
            await noteLeaving(
                store,
                leaving.flatMap(({entity, change}) => filesNamedBy(entity, change.record)),
            );
            await store.transact(connection => applyReply(connection, batch, reply));
            startedAt ??= reply.startedAt;
            done += batch.length;
        } catch (error) {
            if (!hasStatus(error, 413)) {
                throw error;
            }
            // Halving finds the record that is too large, which must not hold up the rest.
            limit = batch.length > 1 ? Math.ceil(batch.length / 2) : MAX_PUSH_CHANGES;
            if (batch.length === 1) {
                // Its bare id is refused too, and that reply carries the server's copy.
                const [{entity, change}] = batch;
                const bare = {id: newId(), type: change.type, record: {id: change.record.id} as AnyRecord};
                const reply = await send(run, [{entity, change: bare}]);
                const results = reply.results.map(result => ({...result, problems: (error as CallFailure).problems}));
                await store.transact(connection => applyReply(connection, batch, {results, missingFiles: []}));
            }
        }
    }
}
