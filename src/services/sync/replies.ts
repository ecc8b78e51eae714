import {differingFields, pick} from '../../entities/core/edits';
import type {AnyRecord, Entity} from '../../entities/core/entity';
import {ENTITIES} from '../../entities/registry';
import {joinChanges} from '../../entities/sync/merge';
import type {PushReply, PushResult, Was} from '../../entities/sync/protocol';
import {fillUnknown, shapeOf} from '../../entities/sync/versions';
import {byId, groupBy} from '../../lib/lists';
import {pendingFor, pendingOn} from '../database/outbox';
import {purgeRecords, putRecords, putRows} from '../database/put';
import {unscopedReader} from '../database/reader';
import {sql} from '../database/sql';
import type {Connection} from '../database/store';
import {callFailure} from './api';
import {type Outgoing, wasOf} from './outgoing';
import {type Pending, type Refused, SyncChange, SyncRefusal, SyncUpload} from './tables';
import {execute, markConflicts, tableOf} from './unsent';

/** What a reply does to one table's records. */
interface Effects {
    kept: AnyRecord[];
    gone: string[];
    queued: Pending[];
    /** Null for a conflict that is over. */
    refusals: Map<string, Refused | null>;
    rebased: [id: string, version: number][];
}

/** The changes to one record that a push carried, with the result of the last and the changes made since. */
interface Answered {
    entity: Entity;
    sent: Pending[];
    record: AnyRecord;
    result: PushResult;
    later: Pending[];
    isOtherVersion: boolean;
    /** Its conflict from before. */
    refused?: Refused;
}

/** What is left of a conflict once its author has changed the record again. */
function remainderOf(entity: Entity, refused: Refused | undefined, was: Was): Refused | null {
    const fields = Object.keys((was && refused?.was) ?? {}).filter(field => !(field in (was as object)));
    const isLeft = fields.some(field => field in entity.fields || field === 'deleted');
    return refused?.was && isLeft ? {...refused, was: pick(refused.was, fields)} : null;
}

/** Keeps the server's copy. What an older server could not store stays here, and is sent again when it is updated. */
function keepServerCopy({entity, record, isOtherVersion}: Answered, current: AnyRecord, effects: Effects): void {
    const bare = fillUnknown(entity, JSON.parse(JSON.stringify(current)) as AnyRecord);
    const unstored = differingFields(entity, bare, fillUnknown(entity, current, isOtherVersion ? record : null));
    effects.kept.push(unstored.length > 0 ? {...current, syncState: 'local'} : current);
    if (unstored.length > 0) {
        effects.queued.push({...pendingFor(entity, record.id, pick(bare, unstored)), kind: 'waiting'});
    }
}

function apply(answered: Answered, effects: Effects): void {
    const {entity, sent, record, result, later} = answered;
    const {id} = record;
    const was = sent.map(wasOf).reduce(joinChanges);
    const remainder = remainderOf(entity, answered.refused, was);

    if (result.status === 'unknownType' || result.status === 'followed') {
        effects.queued.push(...[...sent, ...later].map(pending => ({...pending, kind: 'waiting' as const})));
        return;
    }
    if (result.status === 'refused' && later.length > 0) {
        // The next change may be what puts it right, so the two are sent as one.
        const joined = joinChanges(was, wasOf(later[0]));
        const overrules = [...sent, later[0]].some(pending => pending.overrules);
        effects.queued.push({
            ...later[0],
            kind: joined === undefined ? 'copy' : 'edit',
            was: joined ?? null,
            overrules,
        });
        return;
    }
    effects.refusals.set(id, remainder);
    if (result.status === 'refused' && !result.handedOn && (result.current || !record.deleted)) {
        const {current, problems} = result;
        const filled = current && fillUnknown(entity, {...current}, record);
        const own = filled && (was ?? pick(filled, differingFields(entity, filled, record)));
        const copy = {...record, ...(remainder && pick(remainder.copy, Object.keys(remainder.was ?? {})))};
        effects.refusals.set(id, {type: entity.name, id, problems, copy, was: own && {...own, ...remainder?.was}});
    }
    const current: AnyRecord | null =
        result.status === 'stored'
            ? {
                  ...record,
                  baseVersion: result.version,
                  updatedAt: result.updatedAt,
                  seal: result.seal,
                  syncState: 'synced',
              }
            : result.current;
    if (later.length > 0) {
        // The record keeps its own content, so it must not claim a version that holds other people's changes.
        if (result.status === 'stored') {
            effects.rebased.push([id, result.version]);
        }
    } else if (!current) {
        effects.gone.push(id);
    } else if (result.status === 'stored') {
        effects.kept.push(current);
    } else {
        keepServerCopy(answered, current, effects);
    }
}

async function applyResults(
    connection: Connection,
    entity: Entity,
    answers: (Outgoing & Pick<Answered, 'result' | 'isOtherVersion'>)[],
) {
    const reader = unscopedReader(connection);
    const lastAnswers = new Map(answers.map(answer => [answer.change.record.id, answer]));
    const ids = [...lastAnswers.keys()];
    const ofThese = sql`FROM ${SyncRefusal} WHERE type = ${entity.name} AND id IN`;
    const refusals = byId(await reader.decoded<Refused>(SyncRefusal, sql`SELECT * ${ofThese} ${ids}`));
    const pending = (await pendingOn(reader, ids)).filter(({type}) => type === entity.name);
    const answeredIds = new Set(answers.map(({change}) => change.id));
    const isAnswered = ({id}: Pending) => answeredIds.has(id);

    const effects: Effects = {kept: [], gone: [], queued: [], refusals: new Map(), rebased: []};
    for (const [id, own] of groupBy(pending, ({recordId}) => recordId)) {
        const {change, ...answer} = lastAnswers.get(id) as (typeof answers)[number];
        const [sent, later] = [own.filter(isAnswered), own.filter(one => !isAnswered(one))];
        if (sent.length > 0) {
            apply({...answer, sent, record: change.record, later, refused: refusals.get(id)}, effects);
        }
    }

    const positions = pending.filter(isAnswered).map(({position}) => position as number);
    await execute(connection, sql`DELETE FROM ${SyncChange} WHERE position IN ${positions}`);
    // Those that keep their place go in first, so that a new one cannot be given it.
    await putRows(
        connection,
        SyncChange,
        effects.queued.sort((a, b) => Number(!a.position) - Number(!b.position)),
    );
    await putRecords(connection, entity, effects.kept);
    await purgeRecords(connection, entity, effects.gone);
    for (const [id, version] of effects.rebased) {
        await execute(connection, sql`UPDATE ${tableOf(entity)} SET baseVersion = ${version} WHERE id = ${id}`);
    }
    const standing = [...effects.refusals.values()].filter(refused => refused !== null);
    if (refusals.size > 0 || standing.length > 0) {
        await execute(connection, sql`DELETE ${ofThese} ${[...effects.refusals.keys()]}`);
        await putRows(connection, SyncRefusal, standing);
        await markConflicts(connection, entity);
    }
}

/** A refused change is taken out of its record, which then shows only what the server holds, and kept as a conflict. */
export async function applyReply(connection: Connection, batch: Outgoing[], reply: Omit<PushReply, 'startedAt'>) {
    if (reply.results.length !== batch.length) {
        throw callFailure('sync.errors.notOurServer');
    }
    const isOtherVersion = reply.shape !== shapeOf(ENTITIES);
    const answers = batch.map((outgoing, index) => ({...outgoing, result: reply.results[index], isOtherVersion}));
    for (const [entity, ofEntity] of groupBy(answers, answer => answer.entity)) {
        await applyResults(connection, entity, ofEntity);
    }
    await putRows(
        connection,
        SyncUpload,
        reply.missingFiles.map(hash => ({hash})),
    );
}
