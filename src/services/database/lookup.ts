import type {Lookup} from '../../entities/core/check';
import type {AnyRecord, Entity, RecordOf} from '../../entities/core/entity';
import {inChunks} from './put';
import {createReader} from './reader';
import {rawSql, sql} from './sql';
import type {Run} from './store';

interface Cache {
    byId: Map<string, AnyRecord | null>;
    byCustomer: Map<string, Map<string, AnyRecord>>;
    all?: Map<string, AnyRecord>;
    staged: AnyRecord[];
}

export interface BatchLookup extends Lookup {
    preload(entity: Entity, ids: string[]): Promise<void>;
    /** Shows a vetted record to the checks of the records after it, before any is stored. */
    stage(entity: Entity, record: AnyRecord): void;
}

/** Answers the checks of one batch of saves with a query per table, however many records the batch has. */
export function createBatchLookup(run: Run, batchCustomerIds: string[]): BatchLookup {
    const reader = createReader(run, () => null);
    const caches = new Map<Entity, Cache>();

    function cacheOf(entity: Entity): Cache {
        const cache = caches.get(entity) ?? {byId: new Map(), byCustomer: new Map(), staged: []};
        caches.set(entity, cache);
        return cache;
    }

    function place(cache: Cache, record: AnyRecord): void {
        cache.byCustomer.get(record.customerId as string)?.set(record.id, record);
        cache.all?.set(record.id, record);
    }

    async function load(entity: Entity, column: string, values: string[]): Promise<AnyRecord[]> {
        const found: AnyRecord[][] = [];
        for (const chunk of inChunks(values)) {
            const query = sql`SELECT * FROM "${rawSql(entity.name)}" WHERE ${rawSql(column)} IN ${chunk}`;
            found.push(await reader.decoded(entity, query));
        }
        return found.flat();
    }

    async function preload(entity: Entity, ids: string[]): Promise<void> {
        const {byId} = cacheOf(entity);
        const missing = [...new Set(ids)].filter(id => !byId.has(id));
        missing.forEach(id => byId.set(id, null));
        (await load(entity, 'id', missing)).forEach(record => byId.set(record.id, record));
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
        async ofCustomer<E extends Entity>(entity: E, customerId: string) {
            const cache = cacheOf(entity);
            if (!cache.byCustomer.has(customerId)) {
                const missing = [...new Set([customerId, ...batchCustomerIds])].filter(id => !cache.byCustomer.has(id));
                missing.forEach(id => cache.byCustomer.set(id, new Map()));
                [...(await load(entity, 'customerId', missing)), ...cache.staged].forEach(row => place(cache, row));
            }
            return live<E>(cache.byCustomer.get(customerId));
        },
        async all<E extends Entity>(entity: E) {
            const cache = cacheOf(entity);
            if (!cache.all) {
                const records = [...((await reader.find(entity)) as AnyRecord[]), ...cache.staged];
                cache.all = new Map(records.map(record => [record.id, record]));
            }
            return live<E>(cache.all);
        },
    };
}
