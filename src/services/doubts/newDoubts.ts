import type {Entity} from '../../entities/core/entity';
import {groupBy} from '../../lib/lists';
import {dateAt} from '../../rules/dates';
import type {Problem} from '../../rules/refusal';
import type {Transaction} from '../database/writer';
import * as declared from './declared';
import type {Doubt} from './doubt';

const doubtsOf = groupBy<Entity, Doubt>(Object.values(declared), doubt => doubt.entity);

/** What was as doubtful before this transaction has been accepted once, and is not asked again. */
export async function newDoubts(transaction: Transaction): Promise<Problem[]> {
    const today = dateAt(transaction.now);
    const wording = ({key, params}: Problem) => JSON.stringify([key, params]);
    const found: Problem[] = [];
    for (const {entity, before, after} of transaction.changes) {
        for (const {find} of after.deleted ? [] : doubtsOf.get(entity) ?? []) {
            const of = async (record: typeof before) =>
                record ? (await find(record, transaction, today, before)).filter(doubt => !!doubt) : [];
            const raised = await of(after);
            const accepted = raised.length > 0 ? (await of(before)).map(wording) : [];
            found.push(...raised.filter(doubt => !accepted.includes(wording(doubt))));
        }
    }
    return found;
}
