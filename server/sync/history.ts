import isEqual from 'fast-deep-equal';
import {differingFields, pick, type Values} from '../../src/entities/core/edits';
import type {AnyRecord, Entity} from '../../src/entities/core/entity';

/** When a value was written, on the server's clock, by which user and device, and as which version. */
export type Mark = [at: number, sender: string, version: number];

/** What the server knows of a record beyond its body. */
export interface History {
    /** Stands for every field that has no mark of its own. */
    origin: Mark;
    fields?: Record<string, Mark>;
    /** Earlier values of the entity's `keepsFormer`. */
    former?: Values[];
}

export const userOf = (sender: string) => sender.split(' ')[0];

export const markOf = ({origin, fields}: History, field: string) => fields?.[field] ?? origin;

/** For a copy that came whole: in a first upload, after a restore, or before histories were kept. */
export const bareHistory = (record: AnyRecord): History => ({
    origin: [record.updatedAt, record.updatedBy, record.baseVersion],
});

/** A write of the server's own has no sender and keeps the time, so that an edit made meanwhile is still the later. */
export function nextHistory(entity: Entity, history: History, before: AnyRecord, record: AnyRecord, sender?: string) {
    const next = {...history, fields: {...history.fields}};
    for (const field of differingFields(entity, before, record)) {
        const [at, by] = sender ? [record.updatedAt, sender] : markOf(history, field);
        next.fields[field] = [at, by, record.baseVersion];
    }
    const [was, is] = [before, record].map(copy => pick(copy, entity.keepsFormer ?? []));
    if (![is, ...(history.former ?? [])].some(values => isEqual(values, was))) {
        next.former = [...(history.former ?? []), was];
    }
    return next;
}
