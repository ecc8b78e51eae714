import {groupBy} from '../../lib/lists';
import {describeProblem, t, type TextKey} from '../../locales';
import type {Problem} from '../../rules/refusal';

/** These name one property and its plans, which would not be true of the others that are counted with it. */
const LAND_PROBLEMS: TextKey[] = ['harvest.errors.overArea', 'harvest.errors.landTaken'];

/** A line for each reason, with how many plans it leaves out. */
export function reasonsFor(leftOut: Problem[]): string[] {
    const reasons = groupBy(leftOut, problem =>
        LAND_PROBLEMS.includes(problem.key) ? 'harvest.copy.noRoom' : problem.key,
    );
    return [...reasons].map(([key, [first, ...others]]) =>
        t('harvest.copy.leftOutFor', {count: others.length + 1, reason: describeProblem({...first, key})}),
    );
}
