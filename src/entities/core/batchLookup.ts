import {remembered} from '../../rules/lists';
import type {Lookup} from './check';
import type {AnyRecord, Entity, RecordOf} from './entity';

type Fields = readonly string[] | undefined;

interface Cache {
    byId: Map<string, AnyRecord | null>;
    /** Each customer's records by id, for each list of fields that was asked for. */
    byCustomer: Map<Fields, Map<string, Map<string, AnyRecord>>>;
    all?: Map<string, AnyRecord>;
    staged: AnyRecord[];
}

export interface BatchLookup extends Lookup {
    preload(entity: Entity, ids: string[]): Promise<void>;
    /** Shows a vetted record to the checks of the records after it, before any is stored. */
    stage(entity: Entity, record: AnyRecord): void;
}

/** Where a lookup finds stored records, deleted ones included. */
export interface Loader {
    /** It may leave out all but `fields`. */
    where(entity: Entity, column: 'id' | 'customerId', values: string[], fields?: Fields): Promise<AnyRecord[]>;
    all(entity: Entity): Promise<AnyRecord[]>;
}

/** Answers the checks of one batch of saves with a query per table, however many records the batch has. */
export function createBatchLookup(loader: Loader, batchCustomerIds: string[]): BatchLookup {
    const cacheOf = remembered((_entity: Entity): Cache => ({byId: new Map(), byCustomer: new Map(), staged: []}));

    function place(cache: Cache, record: AnyRecord): void {
        cache.byCustomer.forEach(owners => owners.get(record.customerId as string)?.set(record.id, record));
        cache.all?.set(record.id, record);
    }

    async function preload(entity: Entity, ids: string[]): Promise<void> {
        const {byId} = cacheOf(entity);
        const missing = [...new Set(ids)].filter(id => !byId.has(id));
        missing.forEach(id => byId.set(id, null));
        (await loader.where(entity, 'id', missing)).forEach(record => byId.set(record.id, record));
    }

    const live = <E extends Entity>(records?: Map<string, AnyRecord>) =>
        [...(records?.values() ?? [])].filter(record => !record.deleted) as RecordOf<E>[];

    return {
        preload,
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
            const owners = byCustomer.get(fields) ?? new Map<string, Map<string, AnyRecord>>();
            if (!owners.has(customerId)) {
                const missing = [...new Set([customerId, ...batchCustomerIds])].filter(id => !owners.has(id));
                const read = fields && ['id', 'customerId', 'deleted', ...fields];
                missing.forEach(id => owners.set(id, new Map()));
                byCustomer.set(fields, owners);
                for (const record of (await loader.where(entity, 'customerId', missing, read)).concat(staged)) {
                    owners.get(record.customerId as string)?.set(record.id, record);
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
