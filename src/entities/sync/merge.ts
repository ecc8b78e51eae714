import isEqual from 'fast-deep-equal';
import {assertRefusal} from '../../rules/refusal';
import {editedFields, groupOf, pick, type Values} from '../core/edits';
import type {AnyRecord, Entity} from '../core/entity';
import {parseFields} from '../core/parse';
import type {Was} from './protocol';

/** Two changes in a row, as one. */
export const joinChanges = (first: Was, second: Was): Was => first && second && {...second, ...first};

/** `onto` with those fields of `from`, or null if together they make no valid record. */
export function withFields(entity: Entity, onto: AnyRecord, from: Values, fields: readonly string[]): AnyRecord | null {
    try {
        const merged = {...onto, ...pick(from, fields)};
        return {...merged, ...(parseFields(entity, merged) as object)};
    } catch (error) {
        assertRefusal(error);
        return null;
    }
}

export interface Sides {
    entity: Entity;
    /** The author's copy, and the fields that she changed. */
    copy: AnyRecord;
    mine: string[];
    /** The stored copy, and the fields that others have changed since hers. */
    stored: AnyRecord;
    theirs: string[];
}

export function sidesOf(entity: Entity, base: Values, copy: AnyRecord, stored: AnyRecord): Sides {
    return {entity, copy, stored, mine: editedFields(entity, base, copy), theirs: editedFields(entity, base, stored)};
}

/** The fields to take from the author's copy. `wins` is asked about each group that both sides changed. */
export function fieldsToTake({entity, copy, mine, stored, theirs}: Sides, wins: (rivals: string[]) => boolean) {
    return mine.flatMap(field => {
        const group = groupOf(entity, field);
        const rivals = theirs.filter(other => group.includes(other));
        if (rivals.length === 0 || group.every(member => isEqual(copy[member], stored[member]))) {
            return [field];
        }
        return wins(rivals) ? group : [];
    });
}
