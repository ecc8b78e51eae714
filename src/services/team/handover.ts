import {z} from 'zod';
import {id} from '../../entities/core/fields';
import {parse} from '../../entities/core/parse';
import {Customer} from '../../entities/Customer';
import {User} from '../../entities/User';
import {Visit} from '../../entities/Visit';
import {forbid, refuse} from '../../rules/refusal';
import {actsAs, FIELD_STAFF} from '../../rules/roles';
import {allOf, db, sql, type Transaction, write} from '../database';

/** Everyone who holds customers, those who have left included. */
export function portfolios(): Promise<{id: string; name: string; customers: number}[]> {
    return db.rows(sql`SELECT u.id, u.name, count(*) AS customers FROM ${User} u JOIN ${Customer} c ON c.ownerId = u.id
        GROUP BY u.id ORDER BY u.name`);
}

export function portfolioOf(agentId: string): Promise<Customer[]> {
    return db.find(Customer, sql`ownerId = ${agentId} ORDER BY sortName`);
}

async function move(tx: Transaction, fromId: string, toId: string, customerIds: string[] | null, visitIds?: string[]) {
    const customers = await tx.find(
        Customer,
        allOf(sql`ownerId = ${fromId}`, customerIds && sql`id IN ${customerIds}`),
    );
    const movedIds = customers.map(customer => customer.id);
    // Missed visits go too: any visit left planned would let the old agent go on reading the customer.
    const visits = await tx.find(
        Visit,
        sql`customerId IN ${movedIds} AND agentId = ${fromId} AND status = 'planned' ${
            visitIds ? sql`AND id IN ${visitIds}` : sql``
        }`,
    );
    await tx.saveMany(
        Customer,
        customers.map(customer => ({...customer, ownerId: toId})),
    );
    await tx.saveMany(
        Visit,
        visits.map(visit => ({...visit, agentId: toId})),
    );
    return {customerIds: movedIds, visitIds: visits.map(visit => visit.id)};
}

const handover = z.object({fromId: id(), toId: id(), customerIds: z.array(id()).min(1).nullable()});

/** With `customerIds` null, the whole portfolio. */
export type Handover = {[Field in keyof z.input<typeof handover>]: z.input<typeof handover>[Field] | null};

/** Gives customers to another agent, with their planned visits. A visit in progress stays, so it can be finished. */
export async function handOver(wanted: Handover) {
    const {fromId, toId, customerIds} = parse(handover, wanted);
    const moved = await write(async tx => {
        if (!actsAs(tx.actor.role, ['supervisor'])) {
            forbid();
        }
        const to = await tx.require(User, toId);
        if (toId === fromId || !to.active || !actsAs(to.role, FIELD_STAFF)) {
            refuse(toId === fromId ? 'team.handover.sameAgent' : 'visits.record.errors.notFieldStaff', 'toId');
        }
        return move(tx, fromId, toId, customerIds);
    });
    return {
        customers: moved.customerIds.length,
        visits: moved.visitIds.length,
        undo: () => write(tx => move(tx, toId, fromId, moved.customerIds, moved.visitIds)),
    };
}
