import type {AnyRecord, Entity} from '../core/entity';
import type {StoredFile} from '../core/fields';
import {mayLinkTo} from '../core/references';
import {storedFilesOf} from '../core/storedFiles';
import {ENTITIES, entityNamed} from '../registry';
import {ReviewEntry} from '../ReviewEntry';

function orderByReferences(): Entity[] {
    const entered = new Set<Entity>();
    const ordered: Entity[] = [];
    const enter = (entity: Entity) => {
        if (!entered.has(entity)) {
            entered.add(entity);
            ENTITIES.filter(parent => mayLinkTo(entity, parent)).forEach(enter);
            ordered.push(entity);
        }
    };
    [...ENTITIES.filter(entity => entity.scope === 'organization'), ...ENTITIES].forEach(enter);
    return ordered;
}

/** Every entity, each after those that it or its parts refer to. */
export const PARENTS_FIRST = orderByReferences();

/** The files that a record names. A review entry keeps those of its losing copy. */
export function filesNamedBy(entity: Entity, record: AnyRecord): StoredFile[] {
    return entity === ReviewEntry
        ? storedFilesOf(entityNamed(record.type as string) ?? entity, record.copy as object)
        : storedFilesOf(entity, record);
}
