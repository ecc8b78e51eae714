import {memoize} from '../../lib/lists';
import type {CheckLookup} from './check';
import type {AnyRecord, Entity, RecordOf} from './entity';

type Fields = readonly string[] | undefined;

/** Each customer's records by id, or null for one who has none. */
type Owners = Map<string, Map<string, AnyRecord> | null>;

interface Cache {
    byId: Map<string, AnyRecord | null>;
    /** For each list of fields that was asked for. */
    byCustomer: Map<Fields, Owners>;
    all?: Map<string, AnyRecord>;
    staged: AnyRecord[];
}

export interface BatchLookup extends CheckLookup {
    /** What `get` would give, with no wait, or undefined if that has to be read. */
    peek(entity: Entity, id: string): AnyRecord | null | undefined;
    /** Shows a vetted record to the checks of the records after it, before any is stored. */
    stage(entity: Entity, record: AnyRecord): void;
}

/** Where a lookup finds stored records, deleted ones included. */
export interface Loader {
    /** It may leave out all but `fields`. */
    where(entity: Entity, column: 'id' | 'customerId', values: string[], fields?: Fields): Promise<AnyRecord[]>;
    all(entity: Entity): Promise<AnyRecord[]>;
}

/** Marks the ids that have not been looked for as having nothing, and gives each of them once. */
const claim = (known: Map<string, unknown>, ids: string[]) => ids.filter(id => !known.has(id) && known.set(id, null));

function file(owners: Owners, record: AnyRecord): void {
    const owned = owners.get(record.customerId as string);
    if (owned) {
        owned.set(record.id, record);
    } else if (owned === null) {
        owners.set(record.customerId as string, new Map().set(record.id, record));
    }
}

/** Answers the checks of one batch of saves with a query per table, however many records the batch has. */
export function createBatchLookup(loader: Loader, batchCustomerIds: string[]): BatchLookup {
    const cacheOf = memoize((_entity: Entity): Cache => ({byId: new Map(), byCustomer: new Map(), staged: []}));

    function place(cache: Cache, record: AnyRecord): void {
        cache.byCustomer.forEach(owners => file(owners, record));
        cache.all?.set(record.id, record);
    }

    async function preload(entity: Entity, ids: string[]): Promise<void> {
        const {byId} = cacheOf(entity);
        const missing = claim(byId, ids);
        (await loader.where(entity, 'id', missing)).forEach(record => byId.set(record.id, record));
    }

    const live = <E extends Entity>(records?: Map<string, AnyRecord> | null) =>
        (records ? [...records.values()].filter(record => !record.deleted) : []) as RecordOf<E>[];

    return {
        preload,
        peek: (entity, id) => cacheOf(entity).byId.get(id),
        stage(entity, record) {
            const cache = cacheOf(entity);
            cache.staged.push(record);
            cache.byId.set(record.id, record);
            place(cache, record);
        },
        async get<E extends Entity>(entity: E, id: string) {
            const {byId} = cacheOf(entity);
            if (!byId.has(id)) {
                await preload(entity, [id]);
            }
            return byId.get(id) as RecordOf<E> | null;
        },
        async ofCustomer<E extends Entity>(entity: E, customerId: string, fields?: Fields) {
            const {byCustomer, staged} = cacheOf(entity);
            const owners: Owners = byCustomer.get(fields) ?? new Map();
            if (!owners.has(customerId)) {
                const missing = claim(owners, [customerId, ...batchCustomerIds]);
                const read = fields && ['id', 'customerId', 'deleted', ...fields];
                byCustomer.set(fields, owners);
                for (const record of (await loader.where(entity, 'customerId', missing, read)).concat(staged)) {
                    file(owners, record);
                }
            }
            return live<E>(owners.get(customerId));
        },
        async all<E extends Entity>(entity: E) {
            const cache = cacheOf(entity);
            if (!cache.all) {
                const records = [...(await loader.all(entity)), ...cache.staged];
                cache.all = new Map(records.map(record => [record.id, record]));
            }
            return live<E>(cache.all);
        },
    };
}
