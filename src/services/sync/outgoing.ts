import type {AnyRecord, Entity} from '../../entities/core/entity';
import {entityNamed} from '../../entities/registry';
import {MAX_PUSH_CHANGES, type PushedChange, type Was} from '../../entities/sync/protocol';
import {groupBy} from '../../lib/lists';
import {createLoader} from '../database/lookup';
import {pendingOn} from '../database/outbox';
import {unscopedReader} from '../database/reader';
import {sql} from '../database/sql';
import type {Connection} from '../database/store';
import {type Pending, SyncChange} from './tables';
import {countEach, execute, inState, queueCopies} from './unsent';

export interface Outgoing {
    entity: Entity;
    change: PushedChange;
}

export const keyOf = ({type, recordId}: Pick<Pending, 'type' | 'recordId'>) => `${type} ${recordId}`;

export const wasOf = ({kind, was}: Pending): Was => (kind === 'copy' ? undefined : was);

/** Records that are unsent with no change to show for it, as in a first upload or from a backup, go whole. */
export async function queueStrays(connection: Connection): Promise<void> {
    const isStray = sql`${inState('local')} AND id NOT IN (SELECT recordId FROM ${SyncChange})`;
    for (const {entity} of await countEach(unscopedReader(connection), isStray)) {
        await queueCopies(connection, entity, isStray);
    }
}

/** Each change with the record as that change left it, found by taking the later ones back. */
async function withRecords(connection: Connection, first: Pending[]): Promise<Outgoing[]> {
    const ids = first.map(({recordId}) => recordId);
    const records = new Map<string, AnyRecord>();
    for (const [type, ofType] of groupBy(first, pending => pending.type)) {
        const wanted = [...new Set(ofType.map(({recordId}) => recordId))];
        const rows = await createLoader(connection.run).where(entityNamed(type) as Entity, 'id', wanted);
        rows.forEach(row => records.set(keyOf({type, recordId: row.id}), row));
    }
    const leftBy = new Map<string, AnyRecord>();
    for (const pending of (await pendingOn(unscopedReader(connection), ids)).reverse()) {
        const record = records.get(keyOf(pending)) ?? ({id: pending.recordId} as AnyRecord);
        leftBy.set(pending.id, record);
        records.set(keyOf(pending), pending.was ? {...record, ...pending.was} : record);
    }
    return first.map(pending => {
        const {id, type, unit, overrules} = pending;
        const change = {id, type, record: leftBy.get(id) as AnyRecord, was: wasOf(pending)};
        const entity = entityNamed(type) as Entity;
        return {entity, change: {...change, unit: unit ?? undefined, overrules: overrules || undefined}};
    });
}

export interface BatchSize {
    /** Passed only to finish changes that stand or fall together. */
    characters: number;
    /** Never passed. */
    changes: number;
}

/** The next changes to send, in the order in which they were made, and how many are left with them. */
export async function nextBatch(connection: Connection, size: BatchSize) {
    const reader = unscopedReader(connection);
    const ready = sql`FROM ${SyncChange} WHERE kind < 'waiting'`;
    const first = await reader.decoded<Pending>(
        SyncChange,
        sql`SELECT * ${ready} ORDER BY kind, position LIMIT ${MAX_PUSH_CHANGES + 1}`,
    );
    const candidates = await withRecords(connection, first.slice(0, size.changes));
    const splitsUnit = (at: number) => !!first[at]?.unit && first[at].unit === first[at - 1]?.unit;
    let [count, characters] = [0, 0];
    while (count < candidates.length && (characters < size.characters || splitsUnit(count))) {
        characters += JSON.stringify(candidates[count++].change).length;
    }
    const unitStart = splitsUnit(count) ? first.findIndex(({unit}) => unit === first[count].unit) : 0;
    const batch = candidates.slice(0, unitStart || count);
    const leaving = first.slice(0, batch.length).flatMap(({isSent, position}) => (isSent ? [] : (position as number)));
    await execute(connection, sql`UPDATE ${SyncChange} SET isSent = 1 WHERE position IN ${leaving}`);
    return {batch, left: batch.length > 0 ? await reader.total(sql`SELECT count(*) ${ready}`) : 0};
}
