import type {AnyRecord, Entity} from '../../src/entities/core/entity';
import {entityNamed} from '../../src/entities/registry';
import type {PushResult} from '../../src/entities/sync/protocol';
import {differingFields, fillNewFields} from '../../src/entities/sync/records';
import type {Refusal} from '../../src/rules/refusal';
import {bodyFor} from '../accounts/users';
import {forAll} from '../database';
import {statusOf} from '../failure';
import {type Batch, keyOf} from './batch';
import {readableDocuments} from './scope';

/** One pushed record on its way through the server. */
export interface Change {
    type: string;
    id?: string;
    /** Absent if it could not be read. */
    sent?: {entity: Entity; copy: AnyRecord};
    refusal?: Refusal;
}

/** What to tell the device about each change, once the batch is stored. It learns nothing that it may not read. */
export async function resultsOf({tx, actor}: Batch, changes: Change[]): Promise<PushResult[]> {
    const types = [...new Set(changes.map(change => change.type))];
    const readable = readableDocuments(tx, actor).select(['type', 'id', 'body']).where('type', 'in', types);
    const rows = await forAll(
        changes.flatMap(change => change.id ?? []),
        ids => readable.where('id', 'in', ids).execute(),
    );
    const bodies = new Map(rows.map(row => [keyOf(row.type, row.id), bodyFor(actor, row)]));

    return changes.map(({type, id = '', sent, refusal}) => {
        const body = bodies.get(keyOf(type, id));
        const current = body ? fillNewFields(entityNamed(type) as Entity, JSON.parse(body)) : null;
        if (refusal) {
            return {status: 'refused', code: statusOf(refusal), problems: refusal.problems, current};
        }
        const isAsSent =
            current &&
            current.updatedBy === sent?.copy.updatedBy &&
            current.createdAt === sent.copy.createdAt &&
            differingFields(sent.entity, current, sent.copy).length === 0;
        return isAsSent
            ? {status: 'stored', version: current.baseVersion, updatedAt: current.updatedAt, seal: current.seal}
            : {status: 'settled', current};
    });
}
