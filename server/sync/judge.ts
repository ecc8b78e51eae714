import type {Access} from '../../src/entities/core/check';
import {type AnyRecord, customerIdOf, type Entity} from '../../src/entities/core/entity';
import {Customer} from '../../src/entities/Customer';
import {differingFields} from '../../src/entities/sync/records';
import {vetOnServer} from '../../src/entities/vet';
import {Visit} from '../../src/entities/Visit';
import {refuse} from '../../src/rules/refusal';
import type {GrantRow} from '../database/schema';
import type {Batch} from './batch';
import {restoreParents} from './deletions';
import {accessAt} from './grants';

export interface Edit {
    entity: Entity;
    /** Stamped with the caller, and with its time on the server's clock. */
    copy: AnyRecord;
    /** The latest version that the copy descends from. */
    base: number;
    sender: string;
    cameWith: ReadonlySet<string>;
    /** The caller's grant on the record's customer, before this push. */
    grant: GrantRow | undefined;
}

/** Above 0 if only the copy has a check-in, below 0 if only the stored visit has. */
function checkInLead(entity: Entity, copy: AnyRecord, stored: AnyRecord): number {
    return entity === Visit ? Number(!!copy.checkIn) - Number(!!stored.checkIn) : 0;
}

async function vet(
    batch: Batch,
    {entity, copy, cameWith}: Edit,
    before: AnyRecord | null,
    hadAccess: Access | undefined,
) {
    const {actor, now, lookup} = batch;
    let [after, access] = [copy, hadAccess];
    if (entity === Customer) {
        // A former owner's edit counts, but cannot take the customer back.
        access = before && before.ownerId !== actor.userId && access === 'owner' ? access : undefined;
        after = access && actor.role === 'agent' ? {...copy, ownerId: before?.ownerId} : copy;
    } else if (entity.scope === 'customer' && !(await batch.get(Customer, customerIdOf(entity, copy)))) {
        refuse('errors.missingParent', 'customerId');
    }
    return vetOnServer(entity, {actor, before, after, now, access, cameWith}, lookup);
}

/**
 * Decides one edit: it is refused (by a throw), loses to the stored copy, or becomes the next version. Permissions
 * come before "later wins". Returns the version that the device's copy now descends from.
 */
export async function judge(batch: Batch, edit: Edit): Promise<number> {
    const {entity, base, sender, grant} = edit;
    const {actor, now} = batch;
    const stored = await batch.get(entity, edit.copy.id);
    const copy: AnyRecord = {...edit.copy, createdAt: stored?.createdAt ?? edit.copy.createdAt};
    if (stored && differingFields(entity, stored, copy).length === 0) {
        return stored.baseVersion;
    }
    const rival = stored && stored.baseVersion > base ? stored : null;
    const lead = rival ? checkInLead(entity, copy, rival) : 0;
    // She did go there, even if the visit had been cancelled or given to a colleague by then.
    const access = accessAt(grant, lead > 0 ? 0 : copy.updatedAt, now);

    // Between a visit with a check-in and one without, the question is only whether she may write such a visit.
    const asPlanned = {
        customerId: stored?.customerId,
        propertyId: stored?.propertyId,
        checkIn: null,
        status: 'planned',
    };
    const before = lead === 0 ? stored : {...copy, ...asPlanned};
    const vetted = await vet(batch, {...edit, copy}, before, access);

    if (rival && (lead < 0 || (lead === 0 && copy.updatedAt < rival.updatedAt))) {
        const isFormerReader = actor.role === 'agent' && grant?.access === 'none';
        await batch.log(entity, copy, lead < 0 ? 'noCheckIn' : 'earlier', isFormerReader ? null : rival.updatedBy);
        return base;
    }
    if (rival) {
        await batch.log(
            entity,
            rival,
            lead > 0 ? 'noCheckIn' : 'earlier',
            grant?.access === 'none' ? null : actor.userId,
        );
    }
    const statusField = entity.steps?.field;
    if (statusField && vetted[statusField] !== copy[statusField]) {
        await batch.log(entity, copy, 'decided', null);
    }
    const record = await batch.write(entity, vetted, sender);
    await restoreParents(batch, entity, stored, record);
    return record.baseVersion;
}
