import isDeepEqual from 'fast-deep-equal';
import {memoize} from '../../lib/lists';
import type {Decision, Entity} from './entity';
import {isImport} from './permissions';

export type Values = Record<string, unknown>;

/** Whatever the order of their keys, and whether a part that is not set is there or not. */
const isEqual = (one: unknown, other: unknown) =>
    isDeepEqual(one, other) || JSON.stringify(one) === JSON.stringify(other);

export const pick = (record: Values, fields: readonly string[]): Values =>
    Object.fromEntries(fields.map(field => [field, record[field]]));

/** The fields, `deleted` among them, in which two copies of a record differ. */
export function differingFields(entity: Entity, one: Values, other: Values): string[] {
    return [...Object.keys(entity.fields), 'deleted'].filter(field => !isEqual(one[field], other[field]));
}

/** What a person changed: the differing fields, less the figures that only followed from them. */
export function editedFields(entity: Entity, before: Values, after: Values): string[] {
    const differing = differingFields(entity, before, after);
    const derive = (fields: Values): Values => entity.derive?.(fields) ?? {};
    const derived = differing.length > 0 ? derive(after) : {};
    const follows = (field: string) => isEqual(derive({...after, [field]: before[field]})[field], derived[field]);
    return differing.filter(field => !(field in derived && follows(field)));
}

/** The field with those that are declared `together` with it. */
export function groupOf(entity: Entity, field: string): readonly string[] {
    return entity.together?.find(group => group.includes(field)) ?? [field];
}

const decisionsOf = memoize(({decisions, steps, writers}: Entity): readonly Decision[] => {
    const to = steps?.moves.filter(({roles}) => !roles.includes('agent')).map(move => move.to);
    return decisions ?? (steps && writers.includes('agent') ? [{field: steps.field, to}] : []);
});

/** The decisions that a change makes. */
export function decisionsIn(entity: Entity, before: Values | null, after: Values): Decision[] {
    // History that is brought in from the ERP was decided there.
    return (isImport({before, after}) ? [] : decisionsOf(entity)).filter(
        ({field, to}) =>
            (to?.includes(after[field] as string) ?? after[field]) && !isEqual(before?.[field], after[field]),
    );
}

/** Whether `decided`, made from `seen`, decides on anything that is no longer so in `current`. */
export function isOvertaken(entity: Entity, seen: Values, decided: Values, current: Values): boolean {
    const covered = decisionsIn(entity, seen, decided).flatMap(({field, on = Object.keys(entity.fields)}) => [
        ...groupOf(entity, field),
        ...on,
        'deleted',
    ]);
    return covered.some(field => !isEqual(current[field], seen[field]) && !isEqual(current[field], decided[field]));
}
