import type {AnyRecord, Entity} from '../../entities/core/entity';
import {entityNamed} from '../../entities/registry';
import {ReviewEntry} from '../../entities/ReviewEntry';
import {differingFields} from '../../entities/sync/records';
import {db, type Page, paged, saveRecord, sql} from '../database';
import {putRows} from '../database/put';
import {currentSession} from '../session';
import {type Names, namesIn} from './recordNames';
import {SeenReview} from './tables';
import {findRows} from './unsent';

export async function listReviews(_filter: null, page: Page) {
    const entries = await db.decoded<ReviewEntry & {isSeen: number}>(
        ReviewEntry,
        sql`SELECT *, id IN (SELECT id FROM ${SeenReview}) AS isSeen FROM ${ReviewEntry}
            ORDER BY createdAt DESC, id ${paged(page)}`,
    );
    const names = await namesIn(entries.map(({agentId, copy}) => [agentId, copy.customerId]));
    return entries.map(entry => ({...entry, names}));
}

export function countUnseenReviews(): Promise<number> {
    return db.total(sql`SELECT count(*) FROM ${ReviewEntry} WHERE id NOT IN (SELECT id FROM ${SeenReview})`);
}

export interface Review {
    entry: ReviewEntry;
    entity: Entity;
    /** The record as it is now, or null if it has left this device. */
    current: AnyRecord | null;
    names: Names;
}

export async function readReview(id: string): Promise<Review> {
    const entry = await db.require(ReviewEntry, id);
    const entity = entityNamed(entry.type) as Entity;
    const [current = null] = await findRows(db, entity, sql`id = ${entry.recordId}`);
    return {entry, entity, current, names: await namesIn([entry.copy, current])};
}

export function markSeen(id: string): Promise<void> {
    return currentSession().store.transact(connection => putRows(connection, SeenReview, [{id}]));
}

/** The server's own decisions would only be made again, and a deletion is made from the record, with what it holds. */
export function isRestorable({entry: {reason, copy}, entity, current}: Review): boolean {
    const isOpenToChange = reason !== 'decided' && reason !== 'undeleted';
    return isOpenToChange && !!current && differingFields(entity, current, copy as AnyRecord).length > 0;
}

/** Saves the losing copy as a new edit, with every check that an edit gets. Returns the way to undo it. */
export async function restoreLosingCopy({entry, entity, current}: Review): Promise<() => Promise<unknown>> {
    await saveRecord(entity, entry.copy);
    return async () => current && saveRecord(entity, current);
}
