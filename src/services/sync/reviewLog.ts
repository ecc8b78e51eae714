import type {AnyRecord, Entity} from '../../entities/core/entity';
import {entityNamed} from '../../entities/registry';
import {ReviewEntry} from '../../entities/ReviewEntry';
import {User} from '../../entities/User';
import {db, type Page, paged, saveRecord, sql} from '../database';
import {putRows} from '../database/put';
import {currentSession} from '../session';
import {SeenReview} from './tables';
import {findRows} from './unsent';

export type ReviewRow = ReviewEntry & {authorName: string | null; isSeen: number};

const ROWS = sql`SELECT entry.*, author.name AS authorName, entry.id IN (SELECT id FROM ${SeenReview}) AS isSeen
    FROM ${ReviewEntry} entry LEFT JOIN ${User} author ON author.id = entry.agentId`;

export function listReviews(page: Page): Promise<ReviewRow[]> {
    return db.decoded(ReviewEntry, sql`${ROWS} ORDER BY entry.createdAt DESC, entry.id ${paged(page)}`);
}

export function countUnseenReviews(): Promise<number> {
    return db.total(sql`SELECT count(*) FROM ${ReviewEntry} WHERE id NOT IN (SELECT id FROM ${SeenReview})`);
}

export interface Review {
    entry: ReviewEntry;
    entity: Entity;
    /** The record as it is now, or null if it has left this device. */
    current: AnyRecord | null;
}

export async function readReview(id: string): Promise<Review> {
    const entry = await db.require(ReviewEntry, id);
    const entity = entityNamed(entry.type) as Entity;
    const [current = null] = await findRows(db, entity, sql`id = ${entry.recordId}`);
    return {entry, entity, current};
}

export function markSeen(id: string): Promise<void> {
    return currentSession().store.transact(connection => putRows(connection, SeenReview, [{id}]));
}

/** Saves the losing copy as a new edit, with every check that an edit gets. Returns the way to undo it. */
export async function restoreLosingCopy({entry, entity, current}: Review): Promise<() => Promise<unknown>> {
    await saveRecord(entity, entry.copy);
    return async () => current && saveRecord(entity, current);
}
