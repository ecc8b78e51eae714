import {z} from 'zod';
import type {Problem} from '../../rules/refusal';
import type {Role} from '../../rules/roles';

/**
 * Who reads a record. Supervisors, analysts and administrators read all of them. An agent reads:
 * - `customer`: those whose `customerId` she owns or has an open visit to;
 * - `personal`: those whose `agentId`, or `sharedWithId` if they have one, is hers;
 * - `organization`: all;
 * - `office`: none.
 */
export type Scope = 'customer' | 'personal' | 'organization' | 'office';

export const stampFields = {
    id: z.uuid(),
    orgId: z.uuid(),
    createdAt: z.int(),
    updatedAt: z.int(),
    updatedBy: z.uuid(),
    /** The server version that this copy is based on; 0 until the server has seen it. */
    baseVersion: z.int(),
    /** The server's signature of this very copy, with which it takes the copy back after a restore. An edit clears it. */
    seal: z.string(),
    syncState: z.enum(['local', 'synced', 'conflict']),
    deleted: z.boolean(),
};
export type Stamp = z.output<z.ZodObject<typeof stampFields>>;

export interface Step {
    from: string;
    to: string;
    roles: readonly Role[];
}

/** An approval, rejection, release or signature. It holds only for the content that its author saw. */
export interface Decision<Field = string, Fields = unknown> {
    /** The decision is to give this field a new value: one of `to`, else any that is not empty. */
    field: Field;
    to?: readonly string[];
    /** What it decides on. Without it, every field. */
    on?: readonly Field[];
    /** Whose name it bears, which must be its author's. */
    by?(decided: Fields): string | null | undefined;
}

/** How the work of two people on one record is put together. See docs/sync.md. */
interface Teamwork<Field, Fields> {
    /** Fields that only make sense together, and so are taken from one copy. Any other field merges alone. */
    together?: readonly (readonly Field[])[];
    /** Without it, each of the `steps` that an agent may not make on a record that agents write. */
    decisions?: readonly Decision<Field, Fields>[];
    /**
     * What makes two records, entered on devices that had not heard of each other's, one real thing. A customer's
     * records are compared only with that customer's. Null when it cannot be told.
     */
    naturalKey?(fields: Fields): unknown[] | null;
    /** Fields that tell two records with one natural key apart, unless one of the two leaves them empty. */
    tellsApart?: readonly Field[];
    /** Text fields by which a check finds records of the whole organisation, with `lookup.withKey`. */
    lookedUpBy?: readonly Field[];
    /** Rates that other records copy. The server remembers their former values, for `lookup.formerValues`. */
    keepsFormer?: readonly Field[];
}

export interface Table {
    name: string;
    columns: z.ZodRawShape;
    /** Each index is a list of columns. One that ends in `deleted` holds all that some total reads, so no row is fetched. */
    indexes: string[][];
}

interface Declaration<Shape extends z.ZodRawShape, Fields = z.output<z.ZodObject<Shape>>>
    extends Teamwork<keyof Shape, Fields> {
    name: string;
    scope: Scope;
    fields: Shape;
    indexes?: (keyof Shape | keyof Stamp)[][];
    /** Roles that create, delete, and change any field that is not guarded. */
    writers: readonly Role[];
    /** An agent who only has an open visit to the customer may write it too. */
    openToVisitors?: boolean;
    /** Fields that only the listed roles may change, be they writers or not. */
    guarded?: {[Field in keyof Shape]?: readonly Role[]};
    /** The only moves that a status field can make, starting from its default. */
    steps?: {field: keyof Shape; moves: Step[]};
    /** Fields that can no longer change once the stored record looks like this. `deleted` counts as one. */
    frozen?(stored: Fields): (keyof Shape | 'deleted')[];
    /** Figures that follow from the record's other fields. Whatever the caller sent for them is replaced. */
    derive?(fields: Fields): Partial<Fields>;
    /** Rules between the record's own fields. */
    validate?(fields: Fields): (Problem | false)[];
}

export interface Entity<Fields = unknown, Input = unknown> extends Table, Teamwork<string, Fields> {
    scope: Scope;
    fields: z.ZodRawShape;
    schema: z.ZodType<Fields, Input>;
    writers: readonly Role[];
    openToVisitors?: boolean;
    guarded?: Partial<Record<string, readonly Role[]>>;
    steps?: {field: string; moves: Step[]};
    frozen?(stored: Fields): string[];
    derive?(fields: Fields): Partial<Fields>;
    validate?(fields: Fields): (Problem | false)[];
}

export type FieldsOf<E extends Entity> = z.output<E['schema']>;
export type RecordOf<E extends Entity> = FieldsOf<E> & Stamp;
/** What a caller hands to the write path. Without an id it is a new record. */
export type DraftOf<E extends Entity> = z.input<E['schema']> & {id?: string; deleted?: boolean};
export type AnyRecord = Stamp & Record<string, unknown>;

export function defineEntity<Shape extends z.ZodRawShape>(declaration: Declaration<Shape>) {
    const {fields, indexes = []} = declaration;
    return {
        ...declaration,
        indexes,
        schema: z.object(fields),
        columns: {...stampFields, ...fields},
    } as unknown as Entity<z.output<z.ZodObject<Shape>>, z.input<z.ZodObject<Shape>>>;
}

/** The customer that a record of `customer` scope belongs to. */
export function customerIdOf(entity: Entity, record: AnyRecord): string {
    return (entity.name === 'customer' ? record.id : record.customerId) as string;
}
