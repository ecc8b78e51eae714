import type {DraftOf, Entity} from '../../entities/core/entity';
import {referencesOf} from '../../entities/core/references';
import {Customer} from '../../entities/Customer';
import {Municipality} from '../../entities/Municipality';
import {Property} from '../../entities/Property';
import {ENTITIES, entityNamed} from '../../entities/registry';
import {Visit} from '../../entities/Visit';
import {byId} from '../../lib/lists';
import type {CalendarDate} from '../../rules/dates';
import {refuse} from '../../rules/refusal';
import {db, type Page, sql, type Undo, write, writeWithUndo} from '../database';
import {type CustomerFilter, findCustomers} from './search';

export interface ListedCustomer extends Customer {
    lastVisit: CalendarDate | null;
    town: string | null;
}

export async function listCustomers(filter: CustomerFilter, page: Page): Promise<ListedCustomer[]> {
    const customers = await findCustomers(filter, page);
    const details = await db.rows<Pick<ListedCustomer, 'id' | 'lastVisit' | 'town'>>(
        sql`SELECT c.id,
            (SELECT MAX(date) FROM ${Visit} v
                WHERE v.customerId = c.id AND v.status = 'done' AND v.kind != 'call') AS lastVisit,
            (SELECT MIN(m.name) FROM ${Property} p JOIN ${Municipality} m ON m.id = p.municipalityId
                WHERE p.customerId = c.id) AS town
            FROM ${Customer} c WHERE c.id IN ${customers.map(({id}) => id)}`,
    );
    const detailsOf = byId(details);
    return customers.map(customer => ({lastVisit: null, town: null, ...customer, ...detailsOf.get(customer.id)}));
}

/** Creates a customer or, if it is stored, applies the changes to it. */
export function saveCustomer(
    draft: DraftOf<typeof Customer>,
    changes: Partial<typeof draft> = draft,
): Promise<Customer> {
    return write(async tx => {
        const before = await tx.get(Customer, draft.id);
        return tx.save(Customer, before ? {...before, ...changes} : draft);
    });
}

function depthOf(entity: Entity): number {
    const parents = referencesOf(entity).filter(({parent}) => parent !== entity.name);
    return 1 + Math.max(0, ...parents.map(({parent}) => depthOf(entityNamed(parent) as Entity)));
}

/** Deletes a customer with their land, plans and open work, and returns the way to undo it. Finished visits stay. */
export function deleteCustomer(id: string): Promise<Undo> {
    const childrenFirst = ENTITIES.filter(entity => entity.scope === 'customer' && entity !== Customer).sort(
        (a, b) => depthOf(b) - depthOf(a),
    );
    return writeWithUndo(async tx => {
        const isBeingVisited = await tx.exists(sql`${Visit} WHERE customerId = ${id} AND status = 'in_progress'`);
        // First, so that the customer's own check still sees their orders.
        await tx.remove(Customer, id);
        if (isBeingVisited) {
            refuse('visits.record.errors.customerBeingVisited');
        }
        for (const entity of childrenFirst) {
            const records = await tx.find(entity, sql`customerId = ${id}`);
            const drafts = records.map(record => ({...record, deleted: true}));
            // What is locked, or not this role's to delete, is kept as history.
            await tx.saveMany(entity, drafts, () => {});
        }
    });
}
