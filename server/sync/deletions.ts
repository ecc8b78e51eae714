import {type AnyRecord, customerIdOf, type Entity} from '../../src/entities/core/entity';
import {referencesOf} from '../../src/entities/core/references';
import {ENTITIES, entityNamed} from '../../src/entities/registry';
import {type Batch, keyOf} from './batch';

async function undelete(batch: Batch, entity: Entity, tombstone: AnyRecord, child: AnyRecord): Promise<void> {
    await batch.log(entity, tombstone, 'undeleted', null);
    const revived = {...tombstone, deleted: false, updatedAt: batch.now, updatedBy: child.updatedBy};
    await restoreParents(batch, entity, tombstone, await batch.write(entity, revived));
}

/** A live record brings back a parent that was deleted while it was being made or moved there. */
export async function restoreParents(batch: Batch, entity: Entity, before: AnyRecord | null, record: AnyRecord) {
    for (const {field, parent: parentName} of record.deleted ? [] : referencesOf(entity)) {
        const isNewLink = !before || before.deleted || before[field] !== record[field] || field === 'customerId';
        const parentEntity = entityNamed(parentName) as Entity;
        const parent = isNewLink && record[field] ? await batch.get(parentEntity, record[field] as string) : null;
        if (parent?.deleted) {
            await undelete(batch, parentEntity, parent, record);
        }
    }
}

async function findUnseenChild(batch: Batch, entity: Entity, parent: AnyRecord, seen: number) {
    for (const childEntity of ENTITIES.filter(({scope}) => scope === 'customer')) {
        const fields = referencesOf(childEntity).filter(reference => reference.parent === entity.name);
        const siblings =
            fields.length > 0 ? await batch.lookup.ofCustomer(childEntity, customerIdOf(entity, parent)) : [];
        const unseen = (siblings as AnyRecord[]).find(
            child =>
                fields.some(({field}) => child[field] === parent.id) &&
                child.baseVersion > seen &&
                child.updatedBy !== batch.actor.userId &&
                !batch.writes.has(keyOf(childEntity.name, child.id)),
        );
        if (unseen) {
            return unseen;
        }
    }
}

/** The same race the other way round: the child got here first, and the deleting device had not pulled it. */
export async function undoBlindDeletions(batch: Batch, seen: number): Promise<void> {
    for (const {entity, before, record, sender} of [...batch.writes.values()]) {
        const isDeletion = sender && entity.scope === 'customer' && before && !before.deleted;
        if (isDeletion && (await batch.get(entity, record.id))?.deleted) {
            const child = await findUnseenChild(batch, entity, record, seen);
            if (child) {
                await undelete(batch, entity, record, child);
            }
        }
    }
}
