/* eslint-disable no-bitwise -- a set of stops is a bit mask */
import {EPSILON, finishOf, type RoutingProblem} from './problem';

/** The work doubles with each. */
const MOST_WATCHED = 8;

/**
 * The latest time at which one can leave a stop and still keep the tightest windows among the stops not yet made, in
 * their best order. The other stops and the breaks are left out, as they can only make it earlier.
 */
export function createLastLeave(problem: RoutingProblem): (from: number, made: number) => number {
    const {minutes, stops} = problem;
    const [{depart, end}] = problem.shifts;
    const width = (stop: number) => Math.min(stops[stop].latest, end) - Math.max(stops[stop].earliest, depart);
    const watched = [...stops.keys()]
        .filter(stop => width(stop) < end - depart)
        .sort((a, b) => width(a) - width(b))
        .slice(0, MOST_WATCHED);
    const all = watched.reduce((set, stop) => set | (1 << stop), 0);
    const known = stops.map(() => new Map<number, number>());

    function lastLeave(from: number, made: number): number {
        const left = all & ~made;
        let last = known[from].get(left);
        if (last === undefined) {
            last = left === 0 ? end - minutes[from][finishOf(problem)] : -Infinity;
            for (let at = 0; at < watched.length; at++) {
                const next = watched[at];
                if (left & (1 << next)) {
                    const {earliest, latest, serviceMin} = stops[next];
                    const begin = Math.min(latest, lastLeave(next, made | (1 << next)) - serviceMin);
                    last = begin + EPSILON < earliest ? last : Math.max(last, begin - minutes[from][next]);
                }
            }
            known[from].set(left, last);
        }
        return last;
    }

    return lastLeave;
}
