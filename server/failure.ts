import type {Restore} from '../src/entities/sync/protocol';
import {type Problem, Refusal} from '../src/rules/refusal';

/** A refusal of a whole call, with its HTTP status. */
export class Failure extends Refusal {
    constructor(readonly status: number, key: Problem['key'], path = '', readonly restore?: Restore) {
        super([{path, key}]);
    }
}

export function statusOf(refusal: Refusal): 403 | 422 {
    return refusal.kind === 'forbidden' ? 403 : 422;
}
