import {memoize} from '../../lib/lists';
import type {CheckLookup} from './check';
import type {Values} from './edits';
import type {AnyRecord, Entity, FieldsOf, RecordOf} from './entity';

type Fields = readonly string[] | undefined;

/** For each value of one field, such as each customer, the records by id, or null if there are none. */
type Owners = Map<string, Map<string, AnyRecord> | null>;

interface Cache {
    byId: Map<string, AnyRecord | null>;
    /** For each list of fields that was asked for. */
    byCustomer: Map<Fields, Owners>;
    byKey: Map<string, Owners>;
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
    where(entity: Entity, column: string, values: string[], fields?: Fields): Promise<AnyRecord[]>;
    all(entity: Entity): Promise<AnyRecord[]>;
    formerValues?(entity: Entity, record: AnyRecord): Values[];
}

/** Marks the ids that have not been looked for as having nothing, and gives each of them once. */
const claim = (known: Map<string, unknown>, ids: string[]) => ids.filter(id => !known.has(id) && known.set(id, null));

/** Drafts have not been checked yet, and PostgreSQL refuses a NUL. */
const isPlainText = (value: unknown): value is string => typeof value === 'string' && /^[^\0]+$/.test(value);

function file(owners: Owners, record: AnyRecord, field = 'customerId'): void {
    const owned = owners.get(record[field] as string);
    if (owned) {
        owned.set(record.id, record);
    } else if (owned === null) {
        owners.set(record[field] as string, new Map().set(record.id, record));
    }
}

/** Answers the checks of one batch of saves with a query per table, however many records the batch has. */
export function createBatchLookup(loader: Loader, batchCustomerIds: string[], drafts: Values[] = []): BatchLookup {
    const cacheOf = memoize(
        (_entity: Entity): Cache => ({byId: new Map(), byCustomer: new Map(), byKey: new Map(), staged: []}),
    );

    function place(cache: Cache, record: AnyRecord): void {
        cache.byCustomer.forEach(owners => file(owners, record));
        cache.byKey.forEach((owners, field) => file(owners, record, field));
        cache.all?.set(record.id, record);
    }

    async function preload(entity: Entity, ids: string[]): Promise<void> {
        const {byId} = cacheOf(entity);
        const missing = claim(byId, ids);
        (await loader.where(entity, 'id', missing)).forEach(record => byId.set(record.id, record));
    }

    const live = <E extends Entity>(records?: Map<string, AnyRecord> | null) =>
        (records ? [...records.values()].filter(record => !record.deleted) : []) as RecordOf<E>[];

    /** A record that has been given another value since is still filed under the old one too. */
    function stillWith<E extends Entity>(entity: E, owners: Owners, field: string, value: string): RecordOf<E>[] {
        const {byId} = cacheOf(entity);
        return live<E>(owners.get(value)).filter(
            record => (byId.get(record.id) ?? (record as AnyRecord))[field] === value,
        );
    }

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
            return stillWith(entity, owners, 'customerId', customerId);
        },
        async withKey<E extends Entity>(entity: E, field: string, value: string) {
            const {byKey, staged} = cacheOf(entity);
            const holders: Owners = byKey.get(field) ?? new Map();
            if (!holders.has(value)) {
                const isFirst = holders.size === 0;
                const others = isFirst ? drafts.map(draft => draft[field]).filter(isPlainText) : [];
                const stored = await loader.where(entity, field, claim(holders, [value, ...others]));
                byKey.set(field, holders);
                stored.concat(staged).forEach(record => file(holders, record, field));
            }
            return stillWith(entity, holders, field, value);
        },
        formerValues: <E extends Entity>(entity: E, record: RecordOf<E>) =>
            (loader.formerValues?.(entity, record as AnyRecord) ?? []) as Partial<FieldsOf<E>>[],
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
