import isEqual from 'fast-deep-equal';
import {type AnyRecord, stampFields} from '../../src/entities/core/entity';
import {MAX_PUSH_BYTES, type PushResult} from '../../src/entities/sync/protocol';
import {fillUnknown} from '../../src/entities/sync/versions';
import {bodyFor} from '../accounts/users';
import {forAll} from '../database';
import {Failure, statusOf} from '../failure';
import {type Batch, keyOf} from './batch';
import type {Change} from './change';
import {isHandedOn} from './refusals';
import {readableDocuments} from './scope';

/** Fields that only one of the two versions knows count too. */
function isAsSent(current: AnyRecord, sent: AnyRecord): boolean {
    const own = Object.keys({...current, ...sent}).filter(field => !(field in stampFields));
    return [...own, 'deleted', 'createdAt', 'updatedBy'].every(field => isEqual(current[field], sent[field]));
}

/** What to tell the device about each change, once the batch is stored. It learns nothing that it may not read. */
export async function resultsOf(batch: Batch, changes: Change[], sent: {record: AnyRecord}[]): Promise<PushResult[]> {
    const {tx, actor} = batch;
    const known = changes.filter(change => change.entity && change.recordId);
    const readable = readableDocuments(tx, actor)
        .select(['type', 'id', 'body'])
        .where('type', 'in', [...new Set(known.map(change => change.type))]);
    const rows = await forAll(
        known.map(change => change.recordId),
        ids => readable.where('id', 'in', ids).execute(),
    );
    if (rows.length > 1 && rows.reduce((size, {body}) => size + body.length, 0) > 2 * MAX_PUSH_BYTES) {
        throw new Failure(413, 'sync.errors.tooLarge');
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
        const current = body ? fillUnknown<AnyRecord>(entity, JSON.parse(body)) : null;
        if (refusal) {
            const handedOn = isHandedOn(entity, actor.role, refusal);
            return {status: 'refused', code: statusOf(refusal), problems: refusal.problems, handedOn, current};
        }
        return current && isAsSent(current, sent[index].record)
            ? {status: 'stored', version: current.baseVersion, updatedAt: current.updatedAt, seal: current.seal}
            : {status: 'settled', current};
    });
}
