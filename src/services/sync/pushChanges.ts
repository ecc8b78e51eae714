import type {AnyRecord, Entity} from '../../entities/core/entity';
import {MAX_PUSH_CHANGES, type PushReply, type PushResult, seenBy} from '../../entities/sync/protocol';
import {purgeRecords, putRecords, putRows} from '../database/put';
import {createReader} from '../database/reader';
import {sql} from '../database/sql';
import type {Connection} from '../database/store';
import {type CallFailure, callFailure, hasStatus} from './api';
import {readPosition} from './link';
import type {Run} from './run';
import {SyncRefusal, SyncUpload} from './tables';
import {countEach, execute, findRows, inState, tableOf, totalOf} from './unsent';

interface Outgoing {
    entity: Entity;
    record: AnyRecord;
}

async function nextBatch(connection: Connection, limit: number, characters: number) {
    const reader = createReader(connection.run, () => null);
    const waiting = await countEach(reader, inState('local'));
    const batch: Outgoing[] = [];
    for (const {entity} of waiting) {
        if (batch.length < limit) {
            const records = await findRows(reader, entity, sql`${inState('local')} LIMIT ${limit - batch.length}`);
            batch.push(...records.map(record => ({entity, record})));
        }
    }
    const share = characters / JSON.stringify(batch.map(({record}) => record)).length;
    return {batch: batch.slice(0, Math.ceil(batch.length * share)), left: totalOf(waiting)};
}

async function applyResults(connection: Connection, entity: Entity, answered: [AnyRecord, PushResult][]) {
    const ids = answered.map(([{id}]) => id);
    const stamps = await createReader(connection.run, () => null).rows<{id: string; updatedAt: number}>(
        sql`SELECT id, updatedAt FROM ${tableOf(entity)} WHERE id IN ${ids}`,
    );
    const updatedAt = new Map(stamps.map(stamp => [stamp.id, stamp.updatedAt]));
    const [kept, gone, refusals]: [AnyRecord[], string[], object[]] = [[], [], []];

    // A record edited while it was on its way stays unsent.
    for (const [record, result] of answered.filter(([sent]) => updatedAt.get(sent.id) === sent.updatedAt)) {
        if (result.status === 'stored') {
            const stamp = {baseVersion: result.version, updatedAt: result.updatedAt, seal: result.seal};
            kept.push(Object.assign(record, stamp, {syncState: 'synced'}));
        } else if (result.status === 'refused') {
            kept.push({...record, syncState: 'conflict'});
            refusals.push({type: entity.name, id: record.id, problems: result.problems, serverCopy: result.current});
        } else if (result.current) {
            kept.push(result.current);
        } else {
            gone.push(record.id);
        }
    }
    await putRecords(connection, entity, kept);
    await purgeRecords(connection, entity, gone);
    await execute(connection, sql`DELETE FROM ${SyncRefusal} WHERE type = ${entity.name} AND id IN ${ids}`);
    await putRows(connection, SyncRefusal, refusals);
}

async function applyReply(connection: Connection, batch: Outgoing[], reply: Omit<PushReply, 'startedAt'>) {
    if (reply.results.length !== batch.length) {
        throw callFailure('sync.errors.notOurServer');
    }
    for (const entity of new Set(batch.map(change => change.entity))) {
        const answered = batch.flatMap((change, index): [AnyRecord, PushResult][] =>
            change.entity === entity ? [[change.record, reply.results[index]]] : [],
        );
        await applyResults(connection, entity, answered);
    }
    await putRows(
        connection,
        SyncUpload,
        reply.missingFiles.map(hash => ({hash})),
    );
}

export async function send({api, link, now}: Run, batch: Outgoing[], completesUpload = false): Promise<PushReply> {
    const seen = seenBy((await readPosition(link))?.cursor ?? null);
    const changes = batch.map(({entity, record}) => ({type: entity.name, record}));
    return api.push({deviceId: link.deviceId, epoch: link.epoch, seen, changes, completesUpload, sentAt: now()});
}

/** Sends every unsent record, parents first. Returns the server's counter before the first of them, if there was one. */
export async function pushChanges(run: Run): Promise<number | undefined> {
    const {store} = run;
    let [limit, done] = [MAX_PUSH_CHANGES, 0];
    let startedAt: number | undefined;
    for (;;) {
        const {batch, left} = await store.transact(connection =>
            nextBatch(connection, limit, run.api.pushCharacters()),
        );
        if (batch.length === 0) {
            return startedAt;
        }
        run.onProgress?.({step: 'sending', done, total: done + left});
        try {
            const reply = await send(run, batch);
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
                const [{entity, record}] = batch;
                const reply = await send(run, [{entity, record: {id: record.id} as AnyRecord}]);
                const results = reply.results.map(result => ({...result, problems: (error as CallFailure).problems}));
                await store.transact(connection => applyReply(connection, batch, {results, missingFiles: []}));
            }
        }
    }
}
