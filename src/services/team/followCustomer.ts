import {Customer} from '../../entities/Customer';
import {Visit} from '../../entities/Visit';
import {inChunks} from '../../lib/chunks';
import {dateAt} from '../../rules/dates';
import {changesTo} from '../database/changes';
import {sql} from '../database/sql';
import type {Transaction} from '../database/writer';

/**
 * Changing a customer's agent is a handover. Missed visits go too, and cancelled ones that could still be made, since
 * any that ends up planned would let the old agent go on reading the customer. One in progress stays, to be finished.
 */
export async function visitsFollowTheirCustomer(transaction: Transaction): Promise<void> {
    const moves = changesTo(Customer, transaction).filter(
        ({before, after}) => before && before.ownerId !== after.ownerId,
    );
    for (const chunk of inChunks(moves)) {
        const movesById = new Map(chunk.map(move => [move.after.id, move]));
        const visits = await transaction.find(
            Visit,
            sql`customerId IN ${[...movesById.keys()]}
                AND (status = 'planned' OR (status = 'cancelled' AND date >= ${dateAt(transaction.now)}))`,
        );
        const handedOver = visits.flatMap(visit => {
            const move = movesById.get(visit.customerId);
            return move?.before?.ownerId === visit.agentId ? [{...visit, agentId: move.after.ownerId}] : [];
        });
        await transaction.saveMany(Visit, handedOver);
    }
}
