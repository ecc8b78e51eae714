import isEqual from 'fast-deep-equal';
import {type AnyRecord, type Entity, stampFields} from '../../src/entities/core/entity';
import {MAX_PUSH_BYTES, type PushResult} from '../../src/entities/sync/protocol';
import {groupBy, sumOf} from '../../src/lib/lists';
import {bodyFor} from '../accounts/users';
import {Failure, statusOf} from '../failure';
import {type Batch, keyOf} from './batch';
import type {Change} from './change';
import {grantsOn} from './grants';
import {isHandedOn} from './refusals';
import {placementOf, readerOf} from './scope';

/** Fields that only one of the two versions knows count too. */
function isAsSent(current: AnyRecord, sent: AnyRecord): boolean {
    const own = Object.keys({...current, ...sent}).filter(field => !(field in stampFields));
    return [...own, 'deleted', 'createdAt', 'updatedBy'].every(field => isEqual(current[field], sent[field]));
}

/** The device then sends fewer changes at a time. */
export function assertReplyFits(characters: number): void {
    if (characters > 2 * MAX_PUSH_BYTES) {
        throw new Failure(413, 'sync.errors.tooLarge');
    }
}

/** What to tell the device about each change, once the batch is stored. It learns nothing that it may not read. */
export async function resultsOf(batch: Batch, changes: Change[], sent: {record: AnyRecord}[]): Promise<PushResult[]> {
    const {lookup, actor} = batch;
    const known = changes.filter(change => change.entity && change.recordId);
    const stored: {entity: Entity; record: AnyRecord}[] = [];
    for (const [entity, own] of groupBy(known, change => change.entity as Entity)) {
        const ids = [...new Set(own.map(change => change.recordId))];
        await lookup.preload(entity, ids);
        stored.push(...ids.flatMap(id => lookup.peek(entity, id) ?? []).map(record => ({entity, record})));
    }
    const places = stored.map(({entity, record}) => placementOf(entity, record));
    const grants = await grantsOn(
        batch,
        actor.role === 'agent' ? places.flatMap(({customerId}) => customerId ?? []) : [],
    );
    const mayRead = readerOf(actor, grants);
    const rows = stored
        .filter((_, index) => mayRead(places[index]))
        .map(({entity, record}) => ({type: entity.name, id: record.id, body: JSON.stringify(record)}));
    if (rows.length > 1) {
        assertReplyFits(sumOf(rows, ({body}) => body.length));
    }
    const bodies = new Map(rows.map(row => [keyOf(row.type, row.id), bodyFor(actor, row)]));
    const lastOf = new Map(known.map(change => [keyOf(change.type, change.recordId), change]));

    return changes.map((change, index) => {
        const {entity, refusal} = change;
        const key = keyOf(change.type, change.recordId);
        if (!entity) {
            return {status: 'unknownType'};
        }
        if ((lastOf.get(key) ?? change) !== change) {
            return {status: 'followed'};
        }
        const body = bodies.get(key);
        const current = body ? (JSON.parse(body) as AnyRecord) : null;
        if (refusal) {
            const handedOn = isHandedOn(entity, actor.role, refusal);
            return {status: 'refused', code: statusOf(refusal), problems: refusal.problems, handedOn, current};
        }
        return current && isAsSent(current, sent[index].record)
            ? {status: 'stored', version: current.baseVersion, updatedAt: current.updatedAt, seal: current.seal}
            : {status: 'settled', current};
    });
}
