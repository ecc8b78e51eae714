import {editedFields, pick} from '../../src/entities/core/edits';
import {type AnyRecord, type Entity, stampFields} from '../../src/entities/core/entity';
import {ReviewEntry} from '../../src/entities/ReviewEntry';
import {derivedId} from '../../src/lib/ids';
import {groupBy} from '../../src/lib/lists';
import type {Batch} from './batch';
import {markOf, userOf} from './history';

type Details = Pick<ReviewEntry, 'reason'> &
    Partial<Pick<ReviewEntry, 'sharedWithId' | 'fields' | 'problems' | 'otherId'>>;

/** Puts a copy in the review log, once however often it is offered. */
export async function logCopy(batch: Batch, entity: Entity, copy: AnyRecord, details: Details): Promise<void> {
    const {actor, now} = batch;
    const {updatedBy, baseVersion, updatedAt} = copy;
    const id = derivedId('review', entity.name, copy.id, updatedBy, JSON.stringify([baseVersion, updatedAt, details]));
    const entry: ReviewEntry = {
        ...{type: entity.name, recordId: copy.id, agentId: updatedBy, copy},
        ...{sharedWithId: null, fields: [], problems: [], otherId: null, ...details},
        ...{id, orgId: actor.orgId, createdAt: now, updatedAt: now, updatedBy: actor.userId},
        ...{baseVersion: 0, seal: '', syncState: 'synced', deleted: false},
    };
    if (!(await batch.get(ReviewEntry, id))) {
        await batch.write(ReviewEntry, entry);
    }
}

/**
 * Logs, for each of their authors, those of the `unseen` values that `next` replaces. An entry holds only her own
 * fields, since she may no longer be allowed to read the others.
 */
export async function logDisplaced(
    batch: Batch,
    entity: Entity,
    {stored, next, unseen}: {stored: AnyRecord; next: AnyRecord; unseen: string[]},
    details: Details,
): Promise<void> {
    const replaced = unseen.length > 0 ? editedFields(entity, next, stored) : [];
    const displaced = unseen.filter(field => replaced.includes(field) || (next.deleted && !stored.deleted));
    const markOn = (field: string) => markOf(batch.notesOn(entity, stored).history, field);
    for (const [updatedBy, own] of groupBy(displaced, field => userOf(markOn(field)[1]))) {
        const fields = next.deleted === stored.deleted ? own : [...new Set([...own, 'deleted'])];
        const copy = {
            ...pick(stored, [...Object.keys(stampFields), ...fields]),
            ...{customerId: stored.customerId, updatedBy, updatedAt: Math.max(...own.map(field => markOn(field)[0]))},
        };
        await logCopy(batch, entity, copy as unknown as AnyRecord, {...details, fields});
    }
}
