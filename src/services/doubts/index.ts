import {type Problem, Refusal} from '../../rules/refusal';
import type {Transaction} from '../database/writer';

type Ask = (doubts: Problem[]) => Promise<boolean>;
type Work<Result> = (transaction: Transaction) => Promise<Result>;

class Doubted extends Refusal {}

const askers: Ask[] = [];

/** While `save` runs, what it writes is put to `ask` if it looks like a slip. A "no" refuses it, by its fields. */
export async function questioning<Result>(ask: Ask, save: () => Promise<Result>): Promise<Result> {
    askers.push(ask);
    try {
        return await save();
    } finally {
        askers.splice(askers.indexOf(ask), 1);
    }
}

/** A doubted transaction is rolled back and made again after the answer, since the lock cannot wait for a person. */
export async function transactOrAsk<Result>(
    transact: (work: Work<Result>) => Promise<Result>,
    work: Work<Result>,
): Promise<Result> {
    const [ask] = askers.slice(-1);
    if (!ask) {
        return transact(work);
    }
    const {newDoubts} = await import('./newDoubts');
    try {
        return await transact(async transaction => {
            const result = await work(transaction);
            const doubts = await newDoubts(transaction);
            if (doubts.length > 0) {
                throw new Doubted(doubts);
            }
            return result;
        });
    } catch (error) {
        if (error instanceof Doubted && (await ask(error.problems))) {
            return transact(work);
        }
        throw error;
    }
}
