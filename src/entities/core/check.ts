import type {Instant} from '../../rules/dates';
import type {Actor} from '../../rules/roles';
import type {Entity, FieldsOf, RecordOf} from './entity';

/** The few reads that both the device's tables and the server's one table can answer. No scope applies. */
export interface Lookup {
    /** Deleted records are found too. */
    get<E extends Entity>(entity: E, id: string): Promise<RecordOf<E> | null>;
    /** With `fields`, a list that is the same object at every call, the others need not be read. */
    ofCustomer<E extends Entity, Field extends keyof RecordOf<E> & string = keyof RecordOf<E> & string>(
        entity: E,
        customerId: string,
        fields?: readonly Field[],
    ): Promise<Pick<RecordOf<E>, Field | 'id'>[]>;
    /** For small tables, such as users and catalogues. */
    all<E extends Entity>(entity: E): Promise<RecordOf<E>[]>;
}

export interface CheckLookup extends Lookup {
    /** Reads in one query the records that `get` is about to be asked for. */
    preload(entity: Entity, ids: string[]): Promise<void>;
    /** The live records that have this value in one of the entity's `lookedUpBy` fields. */
    withKey<E extends Entity>(entity: E, field: keyof FieldsOf<E> & string, value: string): Promise<RecordOf<E>[]>;
    /** Earlier values of the entity's `keepsFormer` fields. A device knows none. */
    formerValues<E extends Entity>(entity: E, record: RecordOf<E>): Partial<FieldsOf<E>>[];
}

export type Access = 'owner' | 'visitor';

export interface Change<Record> {
    actor: Actor;
    before: Record | null;
    after: Record;
    now: Instant;
    /** For a whole copy, which has no place in the order of its device's changes: the others that came with it. */
    cameWith?: ReadonlySet<string>;
    /** What an agent was to the customer when she made the change, which the server may get after a handover. */
    access?: Access;
}

type Decided<E extends Entity> = Partial<FieldsOf<E>> | void;

/**
 * A rule that needs other records. It throws a Refusal, or returns the fields that it decides. It runs for every row of
 * a bulk save, where it is cheaper to answer without a promise.
 */
export interface Check<E extends Entity = Entity> {
    entity: E;
    isDeviceOnly?: boolean;
    run(change: Change<RecordOf<E>>, lookup: CheckLookup): Promise<Decided<E>> | Decided<E>;
}

export function defineCheck<E extends Entity>(entity: E, run: Check<E>['run']): Check<E> {
    return {entity, run};
}

/**
 * A rule that the server does not run, because it rests on the author's clock or on what her device held at the time.
 * These run before the others, which see what they decide.
 */
export function defineDeviceCheck<E extends Entity>(entity: E, run: Check<E>['run']): Check<E> {
    return {entity, run, isDeviceOnly: true};
}

/** A rule on deleting a record. */
export function defineRemovalCheck<E extends Entity>(
    entity: E,
    run: (removed: RecordOf<E>, lookup: Lookup) => Promise<void>,
): Check<E> {
    return defineCheck(entity, ({after}, lookup) => (after.deleted ? run(after, lookup) : undefined));
}
