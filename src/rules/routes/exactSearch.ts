/* eslint-disable no-bitwise -- a set of stops is a bit mask */
import {createLowerBound} from './lowerBound';
import {EPSILON, finishOf, type RoutingProblem, startOf, type Steps} from './problem';
import {arrivalAfter, beginningAt} from './timetable';

export const MOST_EXACT_STOPS = 16;
const LABELS_PER_STEP = 120;

/** One way to have made a set of stops. */
interface Label {
    stop: number;
    km: number;
    leave: number;
    previous: Label | null;
}

/** All the ways worth keeping to have made one set of stops. */
interface State {
    /** The stops still to be made, the most pressing first. */
    remaining: number[];
    serviceMin: number;
    /** Leaving any later than this, some deadline among them is bound to be missed. */
    lastLeave: number;
    boundFrom(stop: number): number;
    /** By last stop. */
    bounds: number[];
    lastLeaves: number[];
    labels: Label[][];
}

function routeOf(label: Label): number[] {
    return label.previous ? [...routeOf(label.previous), label.stop] : [];
}

/** Keeps a label unless another is neither longer nor later, and drops those that it beats in the same way. */
function addUnlessBeaten(rivals: Label[], label: Label): void {
    let kept = 0;
    for (let at = 0; at < rivals.length; at++) {
        if (rivals[at].km <= label.km + EPSILON && rivals[at].leave <= label.leave + EPSILON) {
            return;
        }
    }
    for (let at = 0; at < rivals.length; at++) {
        if (rivals[at].km < label.km || rivals[at].leave < label.leave) {
            rivals[kept++] = rivals[at];
        }
    }
    rivals[kept] = label;
    rivals.length = kept + 1;
}

/**
 * The shortest order that keeps every time in the only shift and is shorter than `kmToBeat`, or null when there is
 * none. It is dynamic programming over sets of stops, cut down by bounds on the distance and time still needed.
 */
export function* searchExactly(problem: RoutingProblem, kmToBeat: number): Steps<number[] | null> {
    const {km, stops, minutesPerKm} = problem;
    const [{depart, end, lunch}] = problem.shifts;
    const boundFor = createLowerBound(problem);
    const shortestDrives = stops.map(
        (_, stop) =>
            minutesPerKm * Math.min(...km[stop].filter((__, from) => from !== stop && from !== finishOf(problem))),
    );

    function stateFor(remaining: number[]): State {
        let serviceMin = 0;
        let driveMin = 0;
        let lastLeave = Infinity;
        for (const stop of remaining) {
            serviceMin += stops[stop].serviceMin;
            driveMin += shortestDrives[stop];
            lastLeave = Math.min(lastLeave, stops[stop].latest + stops[stop].serviceMin - serviceMin - driveMin);
        }
        return {
            remaining,
            serviceMin,
            lastLeave,
            boundFrom: boundFor(remaining),
            bounds: [],
            lastLeaves: [],
            labels: [],
        };
    }

    /** No way round to a stop is quicker than going straight there. */
    function lastLeaveFrom(from: number, {remaining, lastLeave}: State): number {
        let last = lastLeave;
        for (let at = 0; at < remaining.length && stops[remaining[at]].latest < end; at++) {
            last = Math.min(last, stops[remaining[at]].latest - km[from][remaining[at]] * minutesPerKm);
        }
        return last;
    }

    function extend(label: Label, next: number, state: State): void {
        const stop = stops[next];
        const leg = km[label.stop][next];
        const bound = (state.bounds[next] ??= state.boundFrom(next));
        if (label.km + leg + bound >= kmToBeat - EPSILON) {
            return;
        }
        const begin = beginningAt(arrivalAfter(label.leave, leg * minutesPerKm, lunch), stop, lunch);
        const leave = begin + stop.serviceMin;
        if (
            begin <= stop.latest + EPSILON &&
            leave <= (state.lastLeaves[next] ??= lastLeaveFrom(next, state)) + EPSILON &&
            arrivalAfter(leave, state.serviceMin + bound * minutesPerKm, lunch) <= end + EPSILON
        ) {
            addUnlessBeaten((state.labels[next] ??= []), {stop: next, km: label.km + leg, leave, previous: label});
        }
    }

    function expand(made: number, {remaining, labels}: State, into: Map<number, State>): number {
        const ways = labels.flat();
        for (let at = 0; at < remaining.length && ways.length > 0; at++) {
            const next = remaining[at];
            let state = into.get(made | (1 << next));
            if (!state) {
                state = stateFor(remaining.filter(stop => stop !== next));
                into.set(made | (1 << next), state);
            }
            for (let way = 0; way < ways.length; way++) {
                extend(ways[way], next, state);
            }
        }
        return ways.length;
    }

    const deadline = (stop: number) => Math.min(stops[stop].latest + stops[stop].serviceMin, Number.MAX_VALUE);
    const root = stateFor(stops.map((_, stop) => stop).sort((a, b) => deadline(a) - deadline(b)));
    root.labels = [[{stop: startOf(problem), km: 0, leave: depart, previous: null}]];
    let layer = new Map([[0, root]]);
    let expanded = 0;
    for (let size = 0; size < stops.length; size++) {
        const nextLayer = new Map<number, State>();
        for (const [made, state] of layer) {
            expanded += expand(made, state, nextLayer) * 2;
            if (expanded > LABELS_PER_STEP) {
                expanded = 0;
                yield size / stops.length;
            }
        }
        layer = nextLayer;
    }
    const totalKm = (label: Label) => label.km + km[label.stop][finishOf(problem)];
    const [best] = [...layer.values()].flatMap(state => state.labels.flat()).sort((a, b) => totalKm(a) - totalKm(b));
    return best ? routeOf(best) : null;
}
