import {z} from 'zod';
import type {Values} from '../../src/entities/core/edits';
import type {AnyRecord, Entity} from '../../src/entities/core/entity';
import {parse, parseFields} from '../../src/entities/core/parse';
import {type PushedChange, pushedStamp} from '../../src/entities/sync/protocol';
import {fillUnknown} from '../../src/entities/sync/versions';
import {forbid, type Refusal} from '../../src/rules/refusal';

/** One pushed change on its way through the server. */
export interface Change extends PushedChange {
    /** Absent for a type that only a newer app knows. */
    entity?: Entity;
    /** The record's id on its device, which is not `record.id` once that is known to be another record's twin. */
    recordId: string;
    /** The record as it was sent, once it has been read. */
    copy?: AnyRecord;
    refusal?: Refusal;
    /** It was taken back with the rest of its unit, so a repeat of that unit must try it again. */
    hasFallen?: boolean;
}

/** A change to be judged. */
export interface Edit {
    entity: Entity;
    /** Stamped with the caller, and with its time on the server's clock. */
    copy: AnyRecord;
    /** The copy that it was made from: null for a new record, and unknown for a whole copy. */
    base: Values | null | undefined;
    /** Its own id, or that of the changes that it stands or falls with. */
    unit: string;
    /** Its author chose it over values that she saw, which are logged all the same. */
    overrules?: boolean;
    /** It was made on a second entry of the same real thing. */
    isOfTwin?: boolean;
    cameWith?: ReadonlySet<string>;
}

export const isId = (value: unknown): value is string => pushedStamp.shape.id.safeParse(value).success;

/** What the sender's version does not know of the record is taken from the `stored` copy. */
export function readCopy(entity: Entity, {record}: Change, stored: AnyRecord | null, orgId: string): AnyRecord {
    const stamp = parse(pushedStamp, record);
    if (stamp.orgId !== orgId) {
        forbid();
    }
    const fields = stored ? fillUnknown(entity, structuredClone(record), stored) : record;
    return Object.assign(parseFields(entity, fields) as Values, stamp);
}

export function readBase(entity: Entity, {was}: Change, copy: AnyRecord, stored: AnyRecord | null): Edit['base'] {
    if (!was) {
        return was;
    }
    const given = fillUnknown(entity, structuredClone(was), stored);
    const base: Values = {...copy};
    for (const field of [...Object.keys(entity.fields), 'deleted'].filter(name => Object.hasOwn(was, name))) {
        const parsed = z.safeParse(entity.columns[field], given[field]);
        base[field] = parsed.success ? parsed.data : (stored ?? copy)[field];
    }
    return base;
}
