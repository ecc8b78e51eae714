import {outbreaksFollowVisits} from '../scouting/raiseOutbreaks';
import {visitsFollowTheirCustomer} from '../team/followCustomer';
import {plansFollowSeenStages} from '../visits/record/seenGrowing';
import type {Transaction} from './writer';

/** Each looks at what a write has saved and carries along what depends on it, whichever screen or import made it. */
const CONSEQUENCES = [visitsFollowTheirCustomer, outbreaksFollowVisits, plansFollowSeenStages];

export function withConsequences<Result>(work: (transaction: Transaction) => Promise<Result>) {
    return async (transaction: Transaction) => {
        const result = await work(transaction);
        for (const follow of CONSEQUENCES) {
            await follow(transaction);
        }
        return result;
    };
}
