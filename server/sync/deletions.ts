import {type AnyRecord, customerIdOf, type Entity} from '../../src/entities/core/entity';
import {linksOf, mayLinkTo} from '../../src/entities/core/references';
import {ENTITIES, entityNamed} from '../../src/entities/registry';
import {PARENTS_FIRST} from '../../src/entities/sync/records';
import {type Batch, keyOf} from './batch';
import {logCopy} from './reviews';

/** Someone has changed or added to a record that is being deleted, so nothing that goes with it is deleted either. */
export class DeletionOvertaken extends Error {}

/** A merged customer stays gone, since the records that would bring it back move to the one that was kept. */
const mayReturn = ({deleted, mergedIntoId}: AnyRecord) => deleted && !mergedIntoId;

/** Brings back a record with everything that was deleted with it, and logs the deletion. */
export async function reviveDeletion(batch: Batch, entity: Entity, tombstone: AnyRecord, deletionId: string | null) {
    const rows = deletionId ? await batch.documents().where('deletionId', '=', deletionId).execute() : [];
    const written = [...batch.writes.values()].filter(write => deletionId && write.deletionId === deletionId);
    const found = [{entity, record: tombstone}, ...rows.map(row => batch.read(row)), ...written];
    const members = [...new Map(found.map(one => [keyOf(one.entity.name, one.record.id), one])).values()]
        .filter(({record}) => mayReturn(record) || record.id === tombstone.id)
        .sort((a, b) => PARENTS_FIRST.indexOf(a.entity) - PARENTS_FIRST.indexOf(b.entity));

    await logCopy(batch, members[0].entity, members[0].record, {reason: 'undeleted', fields: ['deleted']});
    const revival = {deleted: false, updatedAt: batch.now, updatedBy: batch.actor.userId};
    for (const member of members) {
        await batch.write(member.entity, {...member.record, ...revival});
    }
    for (const member of members) {
        await reviveParents(batch, member.entity, member.record, {...member.record, ...revival});
    }
}

/** A live record brings back a parent that was deleted while it was being made or moved there. */
export async function reviveParents(batch: Batch, entity: Entity, before: AnyRecord | null, record: AnyRecord) {
    const known = new Set(before && !before.deleted ? linksOf(entity, before).map(({id}) => id) : []);
    for (const {parent: parentName, id} of record.deleted ? [] : linksOf(entity, record)) {
        const parentEntity = entityNamed(parentName) as Entity;
        const parent = !known.has(id) || id === record.customerId ? await batch.get(parentEntity, id) : null;
        if (parent && mayReturn(parent)) {
            await reviveDeletion(batch, parentEntity, parent, batch.notesOn(parentEntity, parent).deletionId);
        }
    }
}

/** The live records of a type that others have written since the device last pulled. */
export async function writtenMeanwhile(batch: Batch, entity: Entity, customerId?: string) {
    const since = batch
        .documents()
        .where('type', '=', entity.name)
        .where('sequence', '>', batch.seen)
        .where(eb => eb.or([eb('sender', 'is', null), eb('sender', '!=', batch.sender)]));
    const records = customerId
        ? ((await batch.lookup.ofCustomer(entity, customerId)) as AnyRecord[])
        : (await since.execute()).map(row => batch.read(row).record);
    const isByOthers = (record: AnyRecord) => {
        const {origin, fields = {}} = batch.notesOn(entity, record).history;
        return [origin, ...Object.values(fields)].some(
            ([, by, version]) => version > batch.seen && by !== batch.sender,
        );
    };
    return records.filter(record => !record.deleted && record.baseVersion > batch.seen && isByOthers(record));
}

/** The same race the other way round: the child got here first, and the deleting device had not pulled it. */
export async function assertNothingAdded(batch: Batch, deletionId: string): Promise<void> {
    const deleted = [...batch.writes.values()].filter(write => write.deletionId === deletionId && write.before);
    const ids = new Set(deleted.map(({record}) => record.id));
    for (const child of batch.seen < batch.organization.counter ? ENTITIES : []) {
        const places = deleted
            .filter(({entity}) => mayLinkTo(child, entity))
            .map(({entity, record}) =>
                entity.scope === 'customer' && child.scope === 'customer' && child.name !== 'customer'
                    ? customerIdOf(entity, record)
                    : undefined,
            );
        for (const customerId of new Set(places)) {
            const others = await writtenMeanwhile(batch, child, customerId);
            if (others.some(other => linksOf(child, other).some(({id}) => ids.has(id)))) {
                throw new DeletionOvertaken();
            }
        }
    }
}
