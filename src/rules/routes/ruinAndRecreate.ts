import type {Steps} from '../../lib/steps';
import {type Random, seededRandom} from '../../lib/random';
import {EPSILON, inbound, neighboursOf, routeMinutes, type RoutingProblem, startOf} from './problem';
import {fits} from './timetable';

const LONGEST_REMOVED_RUN = 8;
const MOST_RUINED_ROUTES = 3;
const MOST_RETRIED = 6;
const EFFORT_PER_STEP = 12_000;
/** Looking at one place for a stop is one unit of effort; timing one stop of a route costs about this many. */
const TIMING_EFFORT = 3;
const ROUND_EFFORT = 120;
const STARTING_HEAT = 1.2;
const COOLING = 0.04;

interface Plan {
    routes: number[][];
    /** Each route's minutes of driving. */
    drives: number[];
    /** Each route's minutes at its stops. */
    services: number[];
    leftOut: number[];
    cost: number;
}

function createPlanner(problem: RoutingProblem, random: Random) {
    const {minutes, stops, shifts} = problem;
    const drivesTo = inbound(minutes);
    const start = startOf(problem);
    const finish = start + 1;
    const near = neighboursOf(minutes, stops.length).map((others, stop) => [stop, ...others]);
    const weights = stops.map(stop => stop.weight ?? 1);
    // More than any one stop can add to a route, so that none is left out to save driving.
    const penalty = 10 * Math.max(1, ...minutes.map(row => Math.max(...row)));
    const spans = shifts.map(({depart, end, breaks}) =>
        breaks.reduce(
            (span, {from, to}) => span - Math.max(0, Math.min(end, to) - Math.max(depart, from)),
            end - depart + EPSILON,
        ),
    );
    // With no waiting, the sum of the minutes says whether a route fits.
    const needsTiming = shifts.map(
        ({depart, end, breaks}) => breaks.length > 0 || stops.some(stop => stop.earliest > depart || stop.latest < end),
    );
    const sortKeys = [minutes[start].map(distance => -distance), minutes[start], stops.map(stop => stop.latest)];
    let effort = 0;

    function insert(plan: Plan, stop: number): void {
        const row = minutes[stop];
        const column = drivesTo[stop];
        const {serviceMin, shift: onlyShift} = stops[stop];
        // Now and then a place is overlooked, so that the same ruin does not always get the same repair.
        const overlooked = random.int(0, stops.length * 2);
        let bestAdded = Infinity;
        let bestShift = -1;
        let bestAt = 0;
        for (let shift = onlyShift ?? 0; shift <= (onlyShift ?? shifts.length - 1); shift++) {
            const route = plan.routes[shift];
            const {length} = route;
            const spare = spans[shift] - plan.services[shift] - serviceMin - plan.drives[shift];
            if (spare < 0 || length >= (shifts[shift].maxStops ?? Infinity)) {
                continue;
            }
            effort += length + 2;
            let before = start;
            for (let at = 0; at <= length; at++) {
                const after = at < length ? route[at] : finish;
                const added = column[before] + row[after] - (length > 0 ? minutes[before][after] : 0);
                before = after;
                if (added < bestAdded && added <= spare && (after !== overlooked || length === 0)) {
                    effort += needsTiming[shift] ? length * TIMING_EFFORT : 0;
                    if (!needsTiming[shift] || fits(problem, shifts[shift], route, stop, at)) {
                        bestAdded = added;
                        bestShift = shift;
                        bestAt = at;
                    }
                }
            }
        }
        effort += shifts.length * 2;
        if (bestShift < 0) {
            plan.leftOut.push(stop);
            return;
        }
        plan.routes[bestShift].splice(bestAt, 0, stop);
        plan.drives[bestShift] += bestAdded;
        plan.services[bestShift] += serviceMin;
    }

    function recreate(plan: Plan, waiting: number[]): Plan {
        const keys: number[] | undefined = sortKeys[random.int(0, sortKeys.length * 2 - 1)];
        for (let at = waiting.length - 1; at > 0; at--) {
            const other = random.int(0, at);
            const stop = waiting[other];
            waiting[other] = waiting[at];
            waiting[at] = stop;
        }
        waiting.sort((a, b) => weights[b] - weights[a] || (keys ? keys[a] - keys[b] : 0));
        waiting.forEach(stop => insert(plan, stop));
        plan.cost = plan.leftOut.reduce((sum, stop) => sum + penalty * weights[stop], 0);
        plan.drives.forEach(length => (plan.cost += length));
        return plan;
    }

    /** Takes a run of stops out of each of a few routes that pass near one stop, and puts them back one by one. */
    function rework(current: Plan): Plan {
        const plan: Plan = {
            routes: current.routes.map(route => route.slice()),
            drives: current.drives.slice(),
            services: current.services.slice(),
            leftOut: current.leftOut.slice(),
            cost: 0,
        };
        const around = near[random.int(0, stops.length - 1)];
        const waiting: number[] = [];
        const intact = shifts.map((_, shift) => shift);
        let toRuin = Math.min(random.int(1, MOST_RUINED_ROUTES), shifts.length);
        for (let rank = 0; rank < around.length && toRuin > 0; rank++) {
            const stop = around[rank];
            const found = intact.findIndex(shift => plan.routes[shift].includes(stop));
            if (found >= 0) {
                const [shift] = intact.splice(found, 1);
                const route = plan.routes[shift];
                const length = random.int(1, Math.min(route.length, LONGEST_REMOVED_RUN));
                const from = Math.max(
                    0,
                    Math.min(route.indexOf(stop) - random.int(0, length - 1), route.length - length),
                );
                for (const removed of route.splice(from, length)) {
                    waiting.push(removed);
                    plan.services[shift] -= stops[removed].serviceMin;
                }
                plan.drives[shift] = routeMinutes(problem, route);
                toRuin--;
            }
        }
        for (let retried = 0; retried < MOST_RETRIED && plan.leftOut.length > 0; retried++) {
            waiting.push(...plan.leftOut.splice(random.int(0, plan.leftOut.length - 1), 1));
        }
        effort += ROUND_EFFORT + plan.leftOut.length;
        return recreate(plan, waiting);
    }

    function build(): Plan {
        const routes = shifts.map((_, shift) => [...(problem.initial?.[shift] ?? [])]);
        const drives = routes.map(route => routeMinutes(problem, route));
        const services = routes.map(route => route.reduce((sum, stop) => sum + stops[stop].serviceMin, 0));
        const waiting = [...stops.keys()].filter(stop => !routes.some(route => route.includes(stop)));
        return recreate({routes, drives, services, leftOut: [], cost: 0}, waiting);
    }

    return {build, rework, effort: () => effort};
}

/**
 * Shares the stops among the shifts and orders them, by ruin and recreate under simulated annealing. It stops after a
 * counted amount of effort, not of time, so that a slow phone gives the same answer as a notebook.
 */
export function* ruinAndRecreate(problem: RoutingProblem, budget: number): Steps<Pick<Plan, 'routes' | 'leftOut'>> {
    const random = seededRandom(problem.stops.length);
    const planner = createPlanner(problem, random);
    let current = planner.build();
    let best = current;
    const placed = problem.stops.length - current.leftOut.length;
    const meanLeg = current.drives.reduce((sum, length) => sum + length, 0) / (placed + 1);

    // Taking a stop out can make a route slower, where the leg that replaces it was estimated or corrected.
    const keepsTimes = ({routes}: Plan) => routes.every((route, shift) => fits(problem, problem.shifts[shift], route));

    function anneal(until: number, heat: number) {
        while (planner.effort() < until) {
            const candidate = planner.rework(current);
            if (candidate.cost < current.cost - heat * Math.log(1 - random.next())) {
                current = candidate;
                best = current.cost < best.cost - EPSILON && keepsTimes(current) ? current : best;
            }
        }
    }

    while (problem.stops.length > 0 && planner.effort() < budget) {
        const done = planner.effort() / budget;
        yield done;
        anneal(planner.effort() + EFFORT_PER_STEP, meanLeg * STARTING_HEAT * COOLING ** done);
    }
    return {routes: best.routes, leftOut: best.leftOut};
}
