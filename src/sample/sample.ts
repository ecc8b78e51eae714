import type {DraftOf, Entity, RecordOf, Stamp} from '../entities/core/entity';
import {parseFields} from '../entities/core/parse';
import type {NamedBytes} from '../rules/files';
import {type CalendarDate, type Instant, dateAt} from '../rules/dates';
import {type Random, seededRandom} from '../lib/random';

const DEMO_SIZE = 100;

export interface SampleOptions {
    seed: number;
    /** The demo has a few dozen; benchmarks have up to 20,000. Everything else scales with it. */
    customers: number;
    now: Instant;
    /** A road pack's pieces are among `files`, which must then be stored too. */
    hasRoads?: boolean;
}

/** A made-up organisation under construction. Each area adds its records to those of the areas before it. */
export interface Sample extends SampleOptions {
    orgId: string;
    today: CalendarDate;
    /** Larger organisations are built for timing, with fewer plans, inputs and receipts to a customer. */
    isDemo: boolean;
    random: Random;
    records: Map<Entity, Stamp[]>;
    /** Photos and documents that its records refer to, each named by its hash. */
    files: NamedBytes[];
    nextId(): string;
    /** Validates and stamps a record. Roles and cross-record checks are not applied. */
    add<E extends Entity>(entity: E, draft: DraftOf<E> & Partial<Stamp>): RecordOf<E>;
    all<E extends Entity>(entity: E): RecordOf<E>[];
}

export function emptySample(options: SampleOptions): Sample {
    const records = new Map<Entity, Stamp[]>();
    let count = 0;
    const nextId = () => `00000000-0000-4000-8000-${(++count).toString(16).padStart(12, '0')}`;
    const orgId = nextId();

    function all<E extends Entity>(entity: E): RecordOf<E>[] {
        if (!records.has(entity)) {
            records.set(entity, []);
        }
        return records.get(entity) as RecordOf<E>[];
    }

    function add<E extends Entity>(entity: E, draft: DraftOf<E> & Partial<Stamp>): RecordOf<E> {
        const createdAt = draft.createdAt ?? options.now;
        const stamp: Stamp = {
            id: draft.id ?? nextId(),
            orgId,
            createdAt,
            updatedAt: draft.updatedAt ?? createdAt,
            updatedBy: draft.updatedBy ?? orgId,
            baseVersion: 0,
            seal: '',
            syncState: 'synced',
            deleted: false,
        };
        const record = Object.assign(parseFields(entity, draft) as object, stamp) as RecordOf<E>;
        all(entity).push(record);
        return record;
    }

    const random = seededRandom(options.seed);
    const isDemo = options.customers <= DEMO_SIZE;
    return {...options, orgId, isDemo, today: dateAt(options.now), random, records, files: [], nextId, add, all};
}
