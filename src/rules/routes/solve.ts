import type {Steps} from '../../lib/steps';
import {MOST_EXACT_STOPS, searchExactly} from './exactSearch';
import {EPSILON, finishOf, routeMinutes, startOf, type RoutingProblem, type Solution, withoutDetours} from './problem';
import {ruinAndRecreate} from './ruinAndRecreate';
import {fits, timetableOf} from './timetable';
import {searchTour} from './tourSearch';

const WEEK_EFFORT_PER_STOP = 130_000;
const DAY_EFFORT_PER_STOP = 4_000;
const MOST_EFFORT = 5_200_000;

/** When the stops that have times cannot fit even by themselves, the full search need not find that out slowly. */
function* timedStopsFit(problem: RoutingProblem): Steps<boolean> {
    const [{depart, end}] = problem.shifts;
    const timed = [...problem.stops.keys()].filter(
        stop => problem.stops[stop].earliest > depart || problem.stops[stop].latest < end,
    );
    if (timed.length === 0 || timed.length === problem.stops.length) {
        return true;
    }
    const nodes = [...timed, startOf(problem), finishOf(problem)];
    const direct = withoutDetours(problem);
    const minutes = nodes.map(from => nodes.map(to => direct.minutes[from][to]));
    const stops = timed.map(stop => problem.stops[stop]);
    return (yield* searchExactly({...problem, stops, minutes}, Infinity)) !== null;
}

const isSameBothWays = ({minutes}: RoutingProblem) =>
    minutes.every((row, from) => row.every((there, to) => there - minutes[to][from] < EPSILON));

function* solveDay(problem: RoutingProblem): Steps<Solution> {
    const {stops, shifts} = problem;
    const isSmall = stops.length <= MOST_EXACT_STOPS;
    const tour = yield* searchTour(problem);
    const effort = Math.min(stops.length * (isSmall ? DAY_EFFORT_PER_STOP : WEEK_EFFORT_PER_STOP), MOST_EFFORT);
    const initial = fits(problem, shifts[0], tour) ? [tour] : undefined;
    const found =
        initial && (isSmall || isSameBothWays(problem))
            ? {routes: initial, leftOut: []}
            : yield* ruinAndRecreate({...problem, initial: initial ?? problem.initial}, effort);
    if (!isSmall || stops.length === 0) {
        return {...found, proven: isSmall};
    }
    if (found.leftOut.length > 0 && !(yield* timedStopsFit(problem))) {
        return {...found, proven: true};
    }
    const better = yield* searchExactly(
        problem,
        found.leftOut.length > 0 ? Infinity : routeMinutes(problem, found.routes[0]),
    );
    return {...(better ? {routes: [better], leftOut: []} : found), proven: true};
}

/**
 * The quickest way found to make the stops within the shifts, the same every time. A single day of up to sixteen stops
 * is then searched in full, so its answer is the optimum.
 */
export function* solve(problem: RoutingProblem): Steps<Solution> {
    const {stops, shifts} = problem;
    if (shifts.length === 0) {
        return {routes: [], leftOut: stops.map((_, stop) => stop), proven: true};
    }
    if (shifts.length === 1 && stops.length <= (shifts[0].maxStops ?? Infinity)) {
        return yield* solveDay(problem);
    }
    const effort = Math.min(stops.length * Math.min(stops.length * 4500, WEEK_EFFORT_PER_STOP), MOST_EFFORT);
    return {...(yield* ruinAndRecreate(problem, effort)), proven: false};
}

/** Puts a stop that does not fit where it makes the day least late. */
export function squeezeIn(problem: RoutingProblem, order: number[], stop: number): number[] {
    const choices = Array.from({length: order.length + 1}, (_, at) => {
        const route = [...order.slice(0, at), stop, ...order.slice(at)];
        const {legs, overtimeMin, minutes} = timetableOf(problem, problem.shifts[0], route);
        // Running past the end of the day is the agent's own affair; keeping a grower waiting is worse.
        return {route, minutes, late: legs.reduce((sum, leg) => sum + leg.lateMin * 3, overtimeMin)};
    });
    return choices.sort((a, b) => a.late - b.late || a.minutes - b.minutes)[0].route;
}

/** The best order for one day. It holds every stop, even those in `leftOut`, without which the day would fit. */
export function* shortestOrder(problem: RoutingProblem): Steps<Omit<Solution, 'routes'> & {order: number[]}> {
    const {routes, leftOut, proven} = yield* solve(problem);
    let [order] = routes;
    for (const stop of leftOut) {
        order = squeezeIn(problem, order, stop);
        yield 1;
    }
    return {order, leftOut, proven};
}
