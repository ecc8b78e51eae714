import type {Entity} from './entity';
import {bareField} from './fields';

export interface Reference {
    field: string;
    parent: string;
}

const known = new WeakMap<Entity, Reference[]>();

/** The entity's `ref` fields, each with the name of the entity that it points to. */
export function referencesOf(entity: Entity): Reference[] {
    let references = known.get(entity);
    if (!references) {
        references = Object.entries(entity.fields).flatMap(([field, schema]) => {
            const parent = bareField(schema).meta()?.ref;
            return typeof parent === 'string' ? [{field, parent}] : [];
        });
        known.set(entity, references);
    }
    return references;
}
