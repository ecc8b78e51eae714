import type {Entity} from '../../entities/core/entity';
import {entityNamed} from '../../entities/registry';
import {db, type Page} from '../database';
import {findConflict, listConflicts} from './conflicts';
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
    return conflict && {...conflict, names: await namesIn([conflict.record, conflict.serverCopy])};
}
