import {z} from 'zod';
import {id} from '../../entities/core/fields';
import {parse} from '../../entities/core/parse';
import {Customer} from '../../entities/Customer';
import {User} from '../../entities/User';
import {mayAssign, Visit} from '../../entities/Visit';
import {forbid, refuse} from '../../rules/refusal';
import {actsAs, FIELD_STAFF} from '../../rules/roles';
import {allOf, db, sql, undoable} from '../database';
import {changesTo} from '../database/changes';

/** Everyone who holds customers, those who have left included. */
export function portfolios(): Promise<{id: string; name: string; customers: number}[]> {
    return db.rows(sql`SELECT u.id, u.name, count(*) AS customers FROM ${User} u JOIN ${Customer} c ON c.ownerId = u.id
        GROUP BY u.id ORDER BY u.name`);
}

export function portfolioOf(agentId: string): Promise<Customer[]> {
    return db.find(Customer, sql`ownerId = ${agentId} ORDER BY sortName`);
}

const handover = z.object({fromId: id(), toId: id(), customerIds: z.array(id()).min(1).nullable()});

/** With `customerIds` null, the whole portfolio. */
export type Handover = {[Field in keyof z.input<typeof handover>]: z.input<typeof handover>[Field] | null};

/** Gives customers to another agent. Their visits follow, as they do any change of agent. */
export async function handOver(wanted: Handover) {
    const {fromId, toId, customerIds} = parse(handover, wanted);
    const done = await undoable(async tx => {
        if (!mayAssign(tx.actor)) {
            forbid();
        }
        const to = await tx.require(User, toId);
        if (toId === fromId || !to.active || !actsAs(to.role, FIELD_STAFF)) {
            refuse(toId === fromId ? 'team.handover.sameAgent' : 'visits.record.errors.notFieldStaff', 'toId');
        }
        const chosen = allOf(sql`ownerId = ${fromId}`, customerIds && sql`id IN ${customerIds}`);
        return tx.updateWhere(Customer, chosen, {ownerId: toId});
    });
    const visits = changesTo(Visit, done).filter(({after}) => after.status === 'planned');
    return {customers: done.result.length, visits: visits.length, undo: done.undo};
}
