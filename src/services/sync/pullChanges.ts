import type {Entity} from '../../entities/core/entity';
import {ENTITIES, entityNamed} from '../../entities/registry';
import type {Cursor, PullReply} from '../../entities/sync/protocol';
import {fillNewFields} from '../../entities/sync/records';
import {purgeRecords, putRecords} from '../database/put';
import {createReader} from '../database/reader';
import {rawSql, scopeCondition, type Sql, sql} from '../database/sql';
import type {Connection} from '../database/store';
import {callFailure} from './api';
import {readPosition, savePosition} from './link';
import type {Run} from './run';
import {inState, markUnsent, NOT_SYNCED, tableOf} from './unsent';

async function idsWhere(connection: Connection, entity: Entity, condition: Sql): Promise<string[]> {
    const reader = createReader(connection.run, () => null);
    return (await reader.rows<{id: string}>(sql`SELECT id FROM ${tableOf(entity)} WHERE ${condition}`)).map(
        row => row.id,
    );
}

/** Takes off the device what the agent may no longer read. Her unsent and refused work stays. */
async function applyNotice(connection: Connection, userId: string, customerIds: string[]): Promise<void> {
    for (const entity of ENTITIES.filter(({scope}) => scope !== 'organization')) {
        const isReadable =
            entity.scope === 'customer'
                ? sql`${rawSql(entity.name === 'customer' ? 'id' : 'customerId')} IN ${customerIds}`
                : rawSql(scopeCondition(entity, {userId, orgId: '', role: 'agent'}));
        const lost = await idsWhere(connection, entity, sql`syncState = 'synced' AND NOT coalesce(${isReadable}, 0)`);
        await purgeRecords(connection, entity, lost);
        // Sending a refused record again also replaces the server's copy that is kept beside it.
        await markUnsent(connection, entity, inState('conflict'));
    }
}

async function applyPage(connection: Connection, userId: string, {customerIds, records}: PullReply): Promise<void> {
    if (customerIds) {
        await applyNotice(connection, userId, customerIds);
    }
    for (const [type, pulled] of Object.entries(records)) {
        const entity = entityNamed(type);
        if (!entity) {
            throw callFailure('sync.errors.updateApp', 426);
        }
        pulled.forEach(record => fillNewFields(entity, record));
        // A pull never overwrites unsent work. The reply to its push brings the server's copy instead.
        const unsent = new Set(await idsWhere(connection, entity, NOT_SYNCED));
        const skipped = pulled.filter(({id}) => unsent.has(id)).map(({id}) => id);
        await putRecords(connection, entity, skipped.length > 0 ? pulled.filter(({id}) => !unsent.has(id)) : pulled);
        if (skipped.length > 0) {
            await markUnsent(connection, entity, sql`id IN ${skipped}`);
        }
    }
}

export interface PullOptions {
    pushedAfter?: number;
    /** Stops once a new device has the team, the customers and the agenda. */
    essentialsOnly?: boolean;
}

/** Brings in what has changed on the server, and returns how many records that was. */
export async function pullChanges(run: Run, {pushedAfter, essentialsOnly}: PullOptions = {}): Promise<number> {
    const {store, api, link} = run;
    const position = await readPosition(link);
    const ask = (cursor: Cursor | null) => {
        const reply = api.pull({deviceId: link.deviceId, epoch: link.epoch, cursor, pushedAfter});
        // It may fail while the page before it is being stored. It is awaited after that.
        reply.catch(() => {});
        return reply;
    };
    let next: Promise<PullReply> | null = ask(position?.cursor ?? null);
    let done = 0;
    while (next) {
        const page: PullReply = await next;
        const isEnough = !page.more || (essentialsOnly && page.cursor.part !== 'essentials');
        next = isEnough ? null : ask(page.cursor);
        const count = Object.values(page.records).reduce((sum, records) => sum + records.length, 0);
        if (count > 0 || page.customerIds) {
            await store.transact(connection => applyPage(connection, link.userId, page));
            run.onProgress?.({step: 'receiving', done: (done += count), total: null});
        }
        await savePosition(link, page.cursor, page.more ? position?.syncedAt ?? null : run.now());
    }
    return done;
}
