import {ENTITIES, entityNamed} from '../../entities/registry';
import type {Cursor, PullReply} from '../../entities/sync/protocol';
import {fillUnknown, shapeOf} from '../../entities/sync/versions';
import {sumOf} from '../../lib/lists';
import {purgeRecords, putRecords} from '../database/put';
import {rawSql, scopeCondition, sql} from '../database/sql';
import type {Connection} from '../database/store';
import {filesInUse, noteAllLeaving, noteLeaving} from './leftFiles';
import {readPosition, savePosition} from './link';
import type {Run} from './run';
import {idsWhere, inState, markConflicts, wakeChanges} from './unsent';

/** Takes off the device what the agent may no longer read. Her unsent and refused work stays. */
async function applyNotice(connection: Connection, userId: string, customerIds: string[]): Promise<void> {
    for (const entity of ENTITIES.filter(({scope}) => scope !== 'organization')) {
        const isReadable =
            entity.scope === 'customer'
                ? sql`${rawSql(entity.name === 'customer' ? 'id' : 'customerId')} IN ${customerIds}`
                : rawSql(scopeCondition(entity, {userId, orgId: '', role: 'agent'}));
        const lost = await idsWhere(
            connection,
            entity,
            sql`syncState <> 'local' AND baseVersion > 0 AND NOT coalesce(${isReadable}, 0)`,
        );
        await purgeRecords(connection, entity, lost);
    }
}

async function applyPage(connection: Connection, userId: string, {customerIds, records}: PullReply): Promise<void> {
    if (customerIds) {
        await applyNotice(connection, userId, customerIds);
    }
    for (const [type, pulled] of Object.entries(records)) {
        const entity = entityNamed(type);
        if (!entity) {
            continue;
        }
        pulled.forEach(record => fillUnknown(entity, record));
        // A pull never overwrites unsent work. The reply to its push brings the server's copy instead.
        const unsent = new Set(await idsWhere(connection, entity, inState('local')));
        const skipped = pulled.filter(({id}) => unsent.has(id)).map(({id}) => id);
        await putRecords(connection, entity, skipped.length > 0 ? pulled.filter(({id}) => !unsent.has(id)) : pulled);
        await markConflicts(connection, entity);
        if (skipped.length > 0) {
            await wakeChanges(connection, sql`recordId IN ${skipped}`);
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
    const app = shapeOf(ENTITIES);
    let shapes = position?.shapes;
    // An app that has been updated fetches what it had no place for.
    const hasMissed = shapes && shapes.app !== shapes.server && shapes.app !== app;
    // The first release noted no shapes. It left an agent her colleagues' e-mails, and former customers' photos.
    const holdsTooMuch = !shapes && position?.cursor.role === 'agent';
    if (holdsTooMuch) {
        await noteAllLeaving(store);
    }
    let next: Promise<PullReply> | null = ask(hasMissed || holdsTooMuch ? null : position?.cursor ?? null);
    let done = 0;
    while (next) {
        const page: PullReply = await next;
        const isEnough = !page.more || (essentialsOnly && page.cursor.part !== 'essentials');
        next = isEnough ? null : ask(page.cursor);
        const count = sumOf(Object.values(page.records), records => records.length);
        if (page.customerIds) {
            await noteLeaving(store, await filesInUse(store));
        }
        if (count > 0 || page.customerIds) {
            await store.transact(connection => applyPage(connection, link.userId, page));
            done += count;
            run.onProgress?.({step: 'receiving', done, total: null});
        }
        if (page.shape !== shapes?.server) {
            await store.transact(connection => wakeChanges(connection));
        }
        shapes = {app, server: page.shape};
        await savePosition(link, page.cursor, page.more ? position?.syncedAt ?? null : run.now(), shapes);
    }
    return done;
}
