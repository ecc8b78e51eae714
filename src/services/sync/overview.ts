import type {Entity} from '../../entities/core/entity';
import {entityNamed} from '../../entities/registry';
import {contains, db, type Page, sql} from '../database';
import {currentSession} from '../session';
import {findConflict, findConflicts, listConflicts, waysOut} from './conflicts';
import {namesIn} from './recordNames';
import {countUnseenReviews} from './reviewLog';
import {countUnsynced} from './unsent';

export async function readSyncCounts() {
    return {...(await countUnsynced(db)), reviews: await countUnseenReviews()};
}

export async function listConflictRows(_filter: null, page: Page) {
    const conflicts = await listConflicts(db, page);
    const names = await namesIn(conflicts.map(({record}) => record.customerId));
    return conflicts.map(conflict => ({...conflict, names, id: conflict.record.id}));
}

export async function readConflict(type: string, id: string) {
    const entity: Entity | undefined = entityNamed(type);
    const conflict = entity ? await findConflict(db, entity, id) : null;
    if (!conflict) {
        return null;
    }
    const {store, actor} = currentSession();
    const names = await namesIn([conflict.record, conflict.serverCopy]);
    return {...conflict, names, ...(await waysOut(store, conflict, actor))};
}
export type ConflictView = NonNullable<Awaited<ReturnType<typeof readConflict>>>;

/** The conflicts of a record, and of those that point to it. */
export const listConflictsOn = (id: string) =>
    findConflicts(db, sql`${contains('copy', id)} ORDER BY id <> ${id} LIMIT 3`);
