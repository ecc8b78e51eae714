import {z} from 'zod';
import type {Entity, RecordOf, Scope, Table} from '../../entities/core/entity';

export interface LocalTable<Row = unknown> extends Table {
    /** Its primary key. */
    key: string[];
    /** Carries the row's type; never set. */
    row?: Row;
}

export interface Projection<E extends Entity = Entity> extends Table {
    source: E;
    scope: Scope;
    rows(record: RecordOf<E>): object[];
}

/** A table that stays on this device: it has no scope and never syncs. */
export function defineLocalTable<Shape extends z.ZodRawShape>(table: {
    name: string;
    columns: Shape;
    key: (keyof Shape & string)[];
    indexes?: (keyof Shape & string)[][];
}): LocalTable<z.output<z.ZodObject<Shape>>> {
    return {indexes: [], ...table};
}

/**
 * Rows that follow from one record, such as an order's lines, kept by the write path so that SQL can sum and search
 * them. Each also gets `sourceId` and the source's `customerId` or `agentId`, and is read in the source's scope.
 */
export function defineProjection<E extends Entity, Shape extends z.ZodRawShape>(projection: {
    name: string;
    source: E;
    columns: Shape;
    indexes?: ((keyof Shape & string) | 'customerId' | 'agentId' | 'sourceId')[][];
    rows(record: RecordOf<E>): z.output<z.ZodObject<Shape>>[];
}): Projection<E> {
    const {scope} = projection.source;
    const owner = {customer: {customerId: z.string()}, personal: {agentId: z.string()}, organization: {}, office: {}};
    return {
        ...projection,
        scope,
        columns: {sourceId: z.string(), ...owner[scope], ...projection.columns},
        indexes: [['sourceId'], ...(projection.indexes ?? [])],
    };
}
