import type {AnyRecord} from '../../src/entities/core/entity';
import type {Sides} from '../../src/entities/sync/merge';
import {Visit} from '../../src/entities/Visit';
import type {Edit} from './change';

// She did go there, even if the visit had been cancelled, moved or given to a colleague by then.

const WHAT_HAPPENED = ['status', 'cancelReason', 'checkIn', 'checkOut', 'date', 'agentId', 'propertyId'];

/** Above 0 if only the edit made a check-in, below 0 if only someone else did. */
export function checkInLead({entity, base, copy}: Edit, stored: AnyRecord): number {
    const hasSeenIt = base ? base.checkIn : base === undefined && copy.baseVersion === stored.baseVersion;
    return entity === Visit && !hasSeenIt ? Number(!!copy.checkIn) - Number(!!stored.checkIn) : 0;
}

/** Who went where, and on which day, goes with the check-in. */
export function withCheckInGroup(sides: Sides): Sides {
    return {...sides, entity: {...Visit, together: [WHAT_HAPPENED, ...(Visit.together ?? [])]}};
}

/** What such an edit is checked against: the question is only whether its author may write such a visit. */
export function asIfPlanned(visit: AnyRecord, {agentId}: AnyRecord): AnyRecord {
    return {...visit, agentId, checkIn: null, status: 'planned', deleted: false};
}
