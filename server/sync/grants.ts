import {sql} from 'kysely';
import type {Access} from '../../src/entities/core/check';
import {type AnyRecord, customerIdOf} from '../../src/entities/core/entity';
import {Customer} from '../../src/entities/Customer';
import {isOpen, Visit} from '../../src/entities/Visit';
import {inChunks} from '../../src/lib/chunks';
import type {GrantRow} from '../database/schema';
import {type Batch, keyOf, type Write} from './batch';
import {markOf} from './history';

const CUSTOMERS_PER_STATEMENT = 20;

export async function grantsOn({tx, turn, actor, grants}: Batch, customerIds: Iterable<string>): Promise<GrantRow[]> {
    const ids = [...new Set(customerIds)];
    const unread = ids.filter(id => !grants.has(id) && grants.set(id, new Map()));
    const rows = await turn.read('grants', 'customerId', unread, chunk =>
        tx.selectFrom('grants').selectAll().where('orgId', '=', actor.orgId).where('customerId', 'in', chunk).execute(),
    );
    rows.forEach(row => grants.get(row.customerId)?.set(row.userId, row));
    return ids.flatMap(id => [...(grants.get(id)?.values() ?? [])]);
}

function changesReaders({entity, before, record}: Write): boolean {
    const visitorOf = (visit: AnyRecord | null) =>
        visit && !visit.deleted && isOpen(visit as Visit) ? visit.agentId : null;
    return entity === Customer
        ? before?.ownerId !== record.ownerId || !!record.mergedIntoId
        : entity === Visit &&
              (visitorOf(before) !== visitorOf(record) || (!!before && before.customerId !== record.customerId));
}

async function readersOf({lookup}: Batch, customerId: string): Promise<Map<string, Access>> {
    const visits = (await lookup.ofCustomer(Visit, customerId)).filter(isOpen);
    const readers = new Map<string, Access>(visits.map(visit => [visit.agentId, 'visitor']));
    const customer = await lookup.get(Customer, customerId);
    return customer && !customer.mergedIntoId ? readers.set(customer.ownerId, 'owner') : readers;
}

/** A visit that an agent began after losing the customer is kept, but only one that was planned opens it to her. */
async function wasSent(batch: Batch, customerId: string, agentId: string): Promise<boolean> {
    const isOwnDoing = (visit: Visit) =>
        visit.status !== 'planned' &&
        markOf(batch.notesOn(Visit, visit).history, 'status')[1].startsWith(`${agentId} `);
    const visits = await batch.lookup.ofCustomer(Visit, customerId);
    return visits.some(visit => isOpen(visit) && visit.agentId === agentId && !isOwnDoing(visit));
}

/** Moves the customers' records to the end of the agents' stream, so that a new reader's next pull brings their history. */
async function offerAgain(batch: Batch, customerIds: Set<string>): Promise<void> {
    const {tx, turn, actor} = batch;
    for (const chunk of inChunks([...customerIds], CUSTOMERS_PER_STATEMENT)) {
        const theirs = sql`"orgId" = ${actor.orgId} AND "customerId" IN (${sql.join(chunk)})`;
        const {rows} = await sql<{count: number}>`SELECT count(*) AS count FROM documents WHERE ${theirs}`.execute(tx);
        const last = (turn.counter += rows[0].count);
        await sql`UPDATE documents SET sender = NULL, sequence = ${last + 1} - moved.place
            FROM (SELECT type, id, row_number() OVER () AS place FROM documents WHERE ${theirs}) AS moved
            WHERE ${theirs} AND documents.type = moved.type AND documents.id = moved.id`.execute(tx);
    }
}

/** Brings the grants in line with the owners and the open visits that the batch leaves. */
export async function updateGrants(batch: Batch): Promise<void> {
    const {actor, now} = batch;
    const writes = [...batch.writes.values()].filter(changesReaders);
    const customerIds = new Set(
        writes.flatMap(({entity, before, record}) =>
            [before ?? record, record].map(copy => customerIdOf(entity, copy)),
        ),
    );
    await grantsOn(batch, customerIds);
    const changed: GrantRow[] = [];
    const gained = new Set<string>();

    for (const customerId of customerIds) {
        const readers = await readersOf(batch, customerId);
        const own = batch.writes.get(keyOf(Customer.name, customerId));
        const isNew = own?.isPushed && !own.before;
        const known = batch.grants.get(customerId) as Map<string, GrantRow>;
        for (const userId of new Set([...readers.keys(), ...known.keys()])) {
            const previous = known.get(userId);
            const [was, due] = [previous?.access ?? 'none', readers.get(userId) ?? 'none'] as const;
            const access =
                was === 'none' && due === 'visitor' && !(await wasSent(batch, customerId, userId)) ? was : due;
            if (was !== access) {
                changed.push({
                    ...{orgId: actor.orgId, customerId, userId, access, sequence: batch.nextSequence()},
                    ownedUntil: was === 'owner' ? now : previous?.ownedUntil ?? 0,
                    visitedUntil: was === 'visitor' ? now : previous?.visitedUntil ?? 0,
                });
            }
            if (was === 'none' && access !== 'none' && !isNew) {
                gained.add(customerId);
            }
        }
    }
    changed.forEach(row => batch.grants.get(row.customerId)?.set(row.userId, row));
    await batch.turn.write('grants', changed);
    // During the first upload nobody else has pulled yet.
    if (!batch.organization.uploaderId) {
        await offerAgain(batch, gained);
    }
}
