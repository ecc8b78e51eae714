import {type BatchLookup, createBatchLookup, type Loader} from '../../src/entities/core/batchLookup';
import type {AnyRecord, Entity} from '../../src/entities/core/entity';
import {ReviewEntry} from '../../src/entities/ReviewEntry';
import type {Gap} from '../../src/entities/sync/protocol';
import {filesNamedBy, fillNewFields} from '../../src/entities/sync/records';
import {User} from '../../src/entities/User';
import {derivedId} from '../../src/lib/ids';
import type {Actor} from '../../src/rules/roles';
import {storeAccounts} from '../accounts/users';
import {type Database, forAll, upsert} from '../database';
import type {OrganizationRow} from '../database/schema';
import {sealOf} from './epochs';
import {placementOf} from './scope';

export interface Write {
    entity: Entity;
    /** As it was before this batch. */
    before: AnyRecord | null;
    record: AnyRecord;
    sequence: number;
    sender: string | null;
}

export const keyOf = (type: string, id: string) => `${type} ${id}`;

function loaderOf(tx: Database, orgId: string): Loader {
    const ofType = (entity: Entity) =>
        tx.selectFrom('documents').select('body').where('orgId', '=', orgId).where('type', '=', entity.name);
    const parsed = (entity: Entity, rows: {body: string}[]) =>
        rows.map(({body}) => fillNewFields(entity, JSON.parse(body)));
    return {
        where: async (entity, column, values) =>
            parsed(entity, await forAll(values, chunk => ofType(entity).where(column, 'in', chunk).execute())),
        all: async entity => parsed(entity, await ofType(entity).execute()),
    };
}

/** The writes of one push: held in memory, where later changes and their checks see them, then stored together. */
export class Batch {
    readonly lookup: BatchLookup;
    readonly writes = new Map<string, Write>();
    readonly gaps: Gap[];
    private counter: number;

    constructor(
        readonly tx: Database,
        readonly organization: OrganizationRow,
        readonly actor: Actor,
        readonly now: number,
        readonly customerIds: string[],
    ) {
        this.lookup = createBatchLookup(loaderOf(tx, organization.id), customerIds);
        this.gaps = JSON.parse(organization.gaps);
        this.counter = organization.counter;
    }

    nextSequence(): number {
        return ++this.counter;
    }

    get(entity: Entity, id: string): Promise<AnyRecord | null> {
        return this.lookup.get(entity, id) as Promise<AnyRecord | null>;
    }

    sealOf(entity: Entity, record: AnyRecord): string {
        return sealOf(this.organization.secret, entity, record);
    }

    /** Stores a copy under the version that it has. */
    async keep(entity: Entity, record: AnyRecord, sender: string | null = null, sequence = this.nextSequence()) {
        const key = keyOf(entity.name, record.id);
        const earlier = this.writes.get(key);
        const before = earlier ? earlier.before : await this.get(entity, record.id);
        this.writes.set(key, {entity, before, record, sequence, sender});
        this.lookup.stage(entity, record);
    }

    /** Stores a copy as the record's next version. */
    async write(entity: Entity, copy: AnyRecord, sender: string | null = null): Promise<AnyRecord> {
        const record: AnyRecord = {...copy, baseVersion: this.nextSequence(), syncState: 'synced'};
        record.seal = this.sealOf(entity, record);
        await this.keep(entity, record, sender, record.baseVersion);
        return record;
    }

    /** Puts a losing copy in the review log, once however often it is offered. */
    async log(entity: Entity, copy: AnyRecord, reason: ReviewEntry['reason'], sharedWithId: string | null) {
        const {orgId, updatedBy} = copy;
        const id = derivedId('review', entity.name, copy.id, updatedBy, `${copy.baseVersion} ${copy.updatedAt}`);
        const entry: ReviewEntry = {
            ...{type: entity.name, recordId: copy.id, reason, agentId: updatedBy, sharedWithId, copy},
            ...{id, orgId, createdAt: this.now, updatedAt: this.now, updatedBy: this.actor.userId},
            ...{baseVersion: 0, seal: '', syncState: 'synced', deleted: false},
        };
        if (!(await this.get(ReviewEntry, id))) {
            await this.write(ReviewEntry, entry);
        }
    }

    private async storeFileUses(writes: Write[]): Promise<void> {
        const {orgId} = this.actor;
        const uses = [];
        for (const {entity, before, record} of writes) {
            const key = {orgId, type: entity.name, id: record.id};
            if (before && filesNamedBy(entity, before).length > 0) {
                await this.tx
                    .deleteFrom('fileUses')
                    .where(eb => eb.and(key))
                    .execute();
            }
            const hashes = new Set(filesNamedBy(entity, record).map(file => file.hash));
            uses.push(...[...hashes].map(hash => ({...key, hash})));
        }
        await upsert(this.tx, 'fileUses', uses);
    }

    async store(): Promise<void> {
        const {orgId} = this.actor;
        const writes = [...this.writes.values()];
        const documents = writes.map(({entity, record, sequence, sender}) => ({
            ...{orgId, type: entity.name, id: record.id, sequence, sender, body: JSON.stringify(record)},
            ...placementOf(entity, record),
        }));
        const users = writes.filter(({entity}) => entity === User).map(({record}) => record as User);
        await upsert(this.tx, 'documents', documents);
        await storeAccounts(this.tx, orgId, users);
        await this.storeFileUses(writes);
        await this.tx.updateTable('organizations').set({counter: this.counter}).where('id', '=', orgId).execute();
    }
}
