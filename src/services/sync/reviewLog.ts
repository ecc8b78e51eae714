import {editedFields, pick} from '../../entities/core/edits';
import type {AnyRecord, Entity} from '../../entities/core/entity';
import {entityNamed} from '../../entities/registry';
import {ReviewEntry} from '../../entities/ReviewEntry';
import {type Problem, Refusal, refuse} from '../../rules/refusal';
import {db, type Page, paged, rehearse, sql, type Transaction, type Undo, writeWithUndo} from '../database';
import {putRows} from '../database/put';
import {currentSession} from '../session';
import {decidingFields} from './conflicts';
import {type Names, namesIn} from './recordNames';
import {SeenReview} from './tables';
import {findRows} from './unsent';

/** A user's own refused changes are her conflicts, and are not listed twice. */
const isForReader = () => sql`NOT (reason = 'refused' AND agentId = ${currentSession().actor.userId})`;

export async function listReviews(_filter: null, page: Page) {
    const entries = await db.decoded<ReviewEntry & {isSeen: number}>(
        ReviewEntry,
        sql`SELECT *, id IN (SELECT id FROM ${SeenReview}) AS isSeen FROM ${ReviewEntry} WHERE ${isForReader()}
            ORDER BY createdAt DESC, id ${paged(page)}`,
    );
    const names = await namesIn(entries.map(({agentId, recordId, copy}) => [agentId, recordId, copy.customerId]));
    return entries.map(entry => ({...entry, names}));
}

export function countUnseenReviews(): Promise<number> {
    return db.total(
        sql`SELECT count(*) FROM ${ReviewEntry} WHERE ${isForReader()} AND id NOT IN (SELECT id FROM ${SeenReview})`,
    );
}

export interface Comparison {
    entry: ReviewEntry;
    entity: Entity;
    /** The record as it is now, or null if this device does not hold it. */
    current: AnyRecord | null;
    /** The record as it would be with what was set aside, and the fields that this changes. */
    restored: AnyRecord;
    fields: string[];
}

export async function compareWithRecord(
    reader: Parameters<typeof findRows>[0],
    entry: ReviewEntry,
): Promise<Comparison> {
    const entity = entityNamed(entry.type) ?? refuse('sync.errors.updateApp');
    const [current = null] = await findRows(reader, entity, sql`id = ${entry.recordId}`);
    const own = entry.fields.length > 0 ? pick(entry.copy, [...entry.fields, 'updatedAt', 'updatedBy']) : entry.copy;
    const restored = {...(current ?? entry.copy), ...own} as AnyRecord;
    return {entry, entity, current, restored, fields: current ? editedFields(entity, current, restored) : entry.fields};
}

/** The server's own decisions would only be made again. Other decisions and deletions are made from the record. */
export function isRestorable({entry, entity, current, restored, fields}: Comparison): boolean {
    if (!current) {
        return entry.fields.length === 0 && (entry.reason === 'handedOn' || entry.reason === 'refused');
    }
    const isHersToMake = entry.reason === 'handedOn' && !restored.deleted;
    const decides = !isHersToMake && decidingFields(entity, current, restored).length > 0;
    return fields.length > 0 && entry.reason !== 'decided' && entry.reason !== 'duplicate' && !decides;
}

/** Saves what was set aside as a new edit, with every check that an edit gets. No other field is touched. */
export async function restoreIn(tx: Transaction, entry: ReviewEntry): Promise<void> {
    const comparison = await compareWithRecord(tx, entry);
    if (isRestorable(comparison)) {
        await tx.save(comparison.entity, comparison.restored);
        tx.overrule();
    }
}

export const restoreLosingCopy = ({entry}: Comparison): Promise<Undo> => writeWithUndo(tx => restoreIn(tx, entry));

export interface Review extends Comparison {
    names: Names;
    /** Why this user could not restore it. */
    obstacles: Problem[];
    /** Of a customer entered twice, one has since been merged or deleted. */
    isSettled: boolean;
}

export async function readReview(id: string): Promise<Review> {
    const comparison = await compareWithRecord(db, await db.require(ReviewEntry, id));
    const obstacles = await rehearse(tx => restoreIn(tx, comparison.entry)).then(
        () => [],
        error => (error instanceof Refusal ? error.problems : Promise.reject(error)),
    );
    const {entry, entity, restored, current} = comparison;
    const pair = entry.otherId ? await findRows(db, entity, sql`id IN ${[entry.recordId, entry.otherId]}`) : [];
    const names = await namesIn([restored, current, entry.sharedWithId]);
    return {...comparison, obstacles, names, isSettled: pair.some(({deleted}) => deleted)};
}

export function markSeen(id: string): Promise<void> {
    return currentSession().store.transact(connection => putRows(connection, SeenReview, [{id}]));
}
