import {Customer} from '../../entities/Customer';
import {HarvestPlan} from '../../entities/HarvestPlan';
import {inChunks} from '../../lib/chunks';
import {proposeClasses} from '../../rules/insights/classes';
import type {Cents} from '../../rules/money';
import {forbid} from '../../rules/refusal';
import {actsAs} from '../../rules/roles';
import type {Season} from '../../rules/seasons';
import {db, sql, type Undo, writeWithUndo} from '../database';

export type ClassProposal = Pick<Customer, 'id' | 'name' | 'class'> & {
    potentialCents: Cents;
    proposed: Customer['class'];
};

/** Potential is the value of the inputs in the season's plans. A customer with none is not judged. */
export async function listClassProposals(season: Season): Promise<ClassProposal[]> {
    return proposeClasses(
        await db.rows<Omit<ClassProposal, 'proposed'>>(sql`
            SELECT c.id, c.name, c.class, sum(p.inputsCents) AS potentialCents
            FROM ${HarvestPlan} p CROSS JOIN ${Customer} c ON c.id = p.customerId
            WHERE p.season = ${season} AND c.status != 'inactive' GROUP BY p.customerId HAVING potentialCents > 0`),
    );
}

type Classed = Pick<Customer, 'id' | 'class'>;

/** Sets all the classes or none. */
export function setClasses(chosen: Classed[]): Promise<Undo> {
    return writeWithUndo(async transaction => {
        if (!actsAs(transaction.actor.role, ['supervisor'])) {
            forbid();
        }
        const classes = new Map(chosen.map(customer => [customer.id, customer.class]));
        for (const ids of inChunks([...classes.keys()])) {
            const customers = await transaction.find(Customer, sql`id IN ${ids}`);
            await transaction.saveMany(
                Customer,
                customers.map(customer => ({...customer, class: classes.get(customer.id)})),
            );
        }
    });
}
