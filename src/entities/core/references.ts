import {memoize} from '../../lib/lists';
import {collectorOf} from './collect';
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

const linksIn = memoize(({schema}: Entity) => {
    const parents = new Set<string>();
    const collect = collectorOf(schema, bare => {
        const parent = bare.meta()?.ref;
        return typeof parent === 'string' && !!parents.add(parent) && (id => ({parent, id: id as string}));
    });
    return {parents, collect};
});

/** The records that this one points to, from its own `ref` fields and from those inside its parts. */
export const linksOf = (entity: Entity, record: object) => linksIn(entity).collect?.(record) ?? [];

export const mayLinkTo = (entity: Entity, parent: Entity) => linksIn(entity).parents.has(parent.name);
