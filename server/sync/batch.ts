import {type BatchLookup, createBatchLookup, type Loader} from '../../src/entities/core/batchLookup';
import type {Values} from '../../src/entities/core/edits';
import type {AnyRecord, Entity} from '../../src/entities/core/entity';
import {entityNamed} from '../../src/entities/registry';
import type {Gap} from '../../src/entities/sync/protocol';
import {fillUnknown} from '../../src/entities/sync/versions';
import {User} from '../../src/entities/User';
import type {Actor} from '../../src/rules/roles';
import {storeAccounts} from '../accounts/users';
import type {Database} from '../database';
import type {DocumentRow, GrantRow, OrganizationRow} from '../database/schema';
import {sealOf} from './epochs';
import {bareHistory, type History, nextHistory} from './history';
import {placementOf} from './scope';
import type {Turn} from './turn';

/** What is kept beside a record's body. */
interface Notes {
    history: History;
    /** The deletion that took it, which others may share. */
    deletionId: string | null;
}

export interface Write extends Notes {
    entity: Entity;
    /** As it was before this batch. */
    before: AnyRecord | null;
    record: AnyRecord;
    sequence: number;
    /** A device asked for it. Otherwise it is the server's own doing. */
    isPushed: boolean;
}

/** Who is pushing, from which device, and how far that device has pulled. */
export interface Pusher {
    actor: Actor;
    sender: string;
    seen: number;
}

type Loaded = Pick<DocumentRow, 'type' | 'body' | 'history' | 'deletionId'>;

export const keyOf = (type: string, id: string) => `${type} ${id}`;

/** The writes of one push: held in memory, where later changes and their checks see them, then stored together. */
export class Batch implements Pusher {
    readonly actor: Actor;
    readonly sender: string;
    readonly seen: number;
    readonly gaps: Gap[];
    lookup: BatchLookup;
    writes = new Map<string, Write>();
    /** Those that it has read or written, by customer and then by user. */
    readonly grants = new Map<string, Map<string, GrantRow>>();
    readonly tx: Database;
    readonly organization: OrganizationRow;
    private readonly loaded = new Map<string, Loaded>();

    constructor(
        readonly turn: Turn,
        pusher: Pusher,
        readonly now: number,
        readonly customerIds: string[],
        private readonly drafts: Values[],
    ) {
        ({actor: this.actor, sender: this.sender, seen: this.seen} = pusher);
        ({tx: this.tx, organization: this.organization} = turn);
        this.lookup = this.newLookup();
        this.gaps = JSON.parse(this.organization.gaps);
    }

    /** The organisation's stored documents, to be narrowed and then given to `read`. */
    documents() {
        return this.tx
            .selectFrom('documents')
            .select(['type', 'body', 'history', 'deletionId'])
            .where('orgId', '=', this.organization.id);
    }

    read(row: Loaded): {entity: Entity; record: AnyRecord} {
        const entity = entityNamed(row.type) as Entity;
        const record: AnyRecord = fillUnknown(entity, JSON.parse(row.body));
        const key = keyOf(row.type, record.id);
        this.loaded.set(key, row);
        return {entity, record: this.writes.get(key)?.record ?? record};
    }

    private newLookup(): BatchLookup {
        const orgId = this.organization.id;
        const ofType = (entity: Entity) => this.documents().where('type', '=', entity.name);
        const records = (rows: Loaded[]) => rows.map(row => this.read(row).record);
        const where: Loader['where'] = async (entity, field, values) => {
            if (field === 'id' || field === 'customerId') {
                const matching = (chunk: string[]) =>
                    ofType(entity).select(['id', 'customerId']).where(field, 'in', chunk).execute();
                return records(await this.turn.read(`${entity.name} by ${field}`, field, values, matching));
            }
            const keys = await this.turn.read(`${entity.name} by ${field}`, 'value', values, chunk =>
                this.tx
                    .selectFrom('lookupKeys')
                    .select(['id', 'value'])
                    .where(eb => eb.and({orgId, type: entity.name, field}))
                    .where('value', 'in', chunk)
                    .execute(),
            );
            return where(
                entity,
                'id',
                keys.map(({id}) => id),
            );
        };
        const loader: Loader = {
            where,
            all: async entity => records(await ofType(entity).execute()),
            formerValues: (entity, record) => this.notesOn(entity, record).history.former ?? [],
        };
        const lookup = createBatchLookup(loader, this.customerIds, this.drafts);
        this.writes.forEach(({entity, record}) => lookup.stage(entity, record));
        return lookup;
    }

    /** Returns the way to take back every write from here on. */
    savepoint(): () => void {
        const writes = new Map(this.writes);
        return () => {
            this.writes = writes;
            this.lookup = this.newLookup();
        };
    }

    nextSequence(): number {
        return ++this.turn.counter;
    }

    get(entity: Entity, id: string): Promise<AnyRecord | null> {
        return this.lookup.get(entity, id) as Promise<AnyRecord | null>;
    }

    /** For a record that this batch has read or written. */
    notesOn(entity: Entity, record: AnyRecord): Notes {
        const key = keyOf(entity.name, record.id);
        const {history, deletionId = null} = this.loaded.get(key) ?? {};
        return this.writes.get(key) ?? {history: history ? JSON.parse(history) : bareHistory(record), deletionId};
    }

    sealOf(entity: Entity, record: AnyRecord): string {
        return sealOf(this.organization.secret, entity, record);
    }

    private async put(write: Omit<Write, 'before'>): Promise<void> {
        const {entity, record} = write;
        const key = keyOf(entity.name, record.id);
        const earlier = this.writes.get(key);
        const before = earlier ? earlier.before : await this.get(entity, record.id);
        this.writes.set(key, {...write, before, isPushed: write.isPushed || !!earlier?.isPushed});
        this.lookup.stage(entity, record);
    }

    /** Stores a copy under the version that it has. */
    async keep(entity: Entity, record: AnyRecord): Promise<void> {
        const history = {...(await this.historyWith(entity, record)), ...bareHistory(record), fields: undefined};
        await this.put({entity, record, sequence: this.nextSequence(), history, deletionId: null, isPushed: false});
    }

    private async historyWith(entity: Entity, record: AnyRecord, sender?: string): Promise<History> {
        const stored = await this.get(entity, record.id);
        return stored
            ? nextHistory(entity, this.notesOn(entity, stored).history, stored, record, sender)
            : {origin: [record.updatedAt, sender ?? record.updatedBy, record.baseVersion]};
    }

    /** Stores a copy as the record's next version. `unit` names the device's change, or the deletion that it is part of. */
    async write(entity: Entity, copy: AnyRecord, unit?: string): Promise<AnyRecord> {
        const record: AnyRecord = {...copy, baseVersion: this.nextSequence(), syncState: 'synced'};
        record.seal = this.sealOf(entity, record);
        const isOwn = unit && record.updatedBy === this.actor.userId;
        const history = await this.historyWith(entity, record, isOwn ? this.sender : undefined);
        const deletionId = record.deleted ? unit ?? null : null;
        await this.put({entity, record, sequence: record.baseVersion, history, deletionId, isPushed: !!unit});
        return record;
    }

    /** `answered` are the records that the reply brings the device, which its next pull can leave out. */
    async store(answered: ReadonlySet<string>): Promise<void> {
        const {orgId} = this.actor;
        const writes = [...this.writes.values()];
        this.turn.claim(this, [...this.customerIds, ...writes.map(({record}) => record.id)]);
        const documents = writes.map(({entity, record, sequence, history, deletionId}) => ({
            ...{orgId, type: entity.name, id: record.id, sequence, deletionId, ...placementOf(entity, record)},
            sender: answered.has(keyOf(entity.name, record.id)) ? this.sender : null,
            written: sequence,
            history: JSON.stringify(history),
            body: JSON.stringify(record),
        }));
        const users = writes.filter(({entity}) => entity === User).map(({record}) => record as User);
        const keys = writes.flatMap(({entity: {name: type, lookedUpBy = []}, before, record}) =>
            lookedUpBy
                .filter(field => record[field] && record[field] !== before?.[field])
                .map(field => ({orgId, type, field, value: record[field] as string, id: record.id})),
        );
        await this.turn.write('documents', documents);
        await storeAccounts(this.tx, orgId, users);
        await this.turn.write('lookupKeys', keys);
    }
}
