import type {Access} from '../../src/entities/core/check';
import type {AnyRecord, Entity} from '../../src/entities/core/entity';
import {Customer} from '../../src/entities/Customer';
import {Visit} from '../../src/entities/Visit';
import {DAY_MS} from '../../src/rules/dates';
import type {GrantRow} from '../database/schema';
import type {Batch} from './batch';
import {userOf} from './history';

/** How long after a handover the work done before it is still taken. */
const GRACE_MS = 60 * DAY_MS;

/** Whether the record is a visit at which she checked in, or something that she noted on one. */
async function isOfHerVisit(batch: Batch, entity: Entity, before: AnyRecord | null, after: AnyRecord) {
    const visitId = (after.visitId ?? after.recordId) as string | undefined;
    const isUnfinished = before && before.status !== 'done';
    const visit = entity === Visit ? isUnfinished && after : !before && visitId && (await batch.get(Visit, visitId));
    return !!visit && visit.agentId === batch.actor.userId && !!visit.checkIn;
}

/**
 * What an agent was to the customer when she made a change. The time is her own word, so what she has since lost never
 * lets her take the customer back or delete what others made.
 */
export async function accessFor(
    batch: Batch,
    entity: Entity,
    before: AnyRecord | null,
    after: AnyRecord,
    grant: GrantRow | undefined,
): Promise<Access | undefined> {
    const isHandover = entity === Customer && before?.ownerId !== after.ownerId;
    if (!grant || isHandover) {
        return undefined;
    }
    const isOthers = (record: AnyRecord) => userOf(batch.notesOn(entity, record).history.origin[1]) !== grant.userId;
    const hasGrace = grant.access !== 'owner' && !(after.deleted && before && isOthers(before));
    const editedAt = hasGrace && (await isOfHerVisit(batch, entity, before, after)) ? 0 : after.updatedAt;
    const held = (access: Access, until: number) =>
        grant.access === access || (hasGrace && editedAt <= until && batch.now - until < GRACE_MS);
    return held('owner', grant.ownedUntil) ? 'owner' : held('visitor', grant.visitedUntil) ? 'visitor' : undefined;
}

/** Visits that she had planned for herself go to the new owner, as they would have in the handover. */
export async function passOnPlannedVisits(batch: Batch, grants: Map<string, GrantRow>): Promise<void> {
    const {userId, role} = batch.actor;
    const isHers = (visit: AnyRecord | null) =>
        visit?.agentId === userId && visit.status === 'planned' && !visit.deleted;
    for (const {entity, before, record, isPushed} of role === 'agent' ? [...batch.writes.values()] : []) {
        if (entity === Visit && isPushed && isHers(record) && !isHers(before)) {
            const {ownerId} = (await batch.get(Customer, record.customerId as string)) as Customer;
            const wasSent =
                before?.status === 'in_progress' && grants.get(record.customerId as string)?.access === 'visitor';
            if (ownerId !== userId && !wasSent) {
                await batch.write(Visit, {...record, agentId: ownerId});
            }
        }
    }
}
