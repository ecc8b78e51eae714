/* eslint-disable no-bitwise -- a set of stops is a bit mask */
import type {Steps} from '../../lib/steps';
import {createLastLeave} from './lastLeave';
import {createLowerBound} from './lowerBound';
import {EPSILON, finishOf, inbound, type RoutingProblem, startOf, withoutDetours} from './problem';
import {arrivalAfter, beginningAt} from './timetable';

export const MOST_EXACT_STOPS = 16;
const LABELS_PER_STEP = 120;
const NARROW_WIDTH = 20;

/** One way to have made a set of stops. */
interface Label {
    stop: number;
    driven: number;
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
    /** For the lower bounds. It is worked out only once a way here has kept its times. */
    span: number | undefined;
    /** By last stop. */
    labels: Label[][];
}

function routeOf(label: Label): number[] {
    return label.previous ? [...routeOf(label.previous), label.stop] : [];
}

/** Keeps a label unless another is neither longer nor later, and drops those that it beats in the same way. */
function addUnlessBeaten(rivals: Label[], label: Label): void {
    let kept = 0;
    for (let at = 0; at < rivals.length; at++) {
        if (rivals[at].driven <= label.driven + EPSILON && rivals[at].leave <= label.leave + EPSILON) {
            return;
        }
    }
    for (let at = 0; at < rivals.length; at++) {
        if (rivals[at].driven < label.driven || rivals[at].leave < label.leave) {
            rivals[kept++] = rivals[at];
        }
    }
    rivals[kept] = label;
    rivals.length = kept + 1;
}

/**
 * The quickest order that keeps every time in the only shift and drives less than `toBeat`, or null when there is
 * none. It is dynamic programming over sets of stops, cut down by bounds on the driving and time still needed.
 */
export function* searchExactly(problem: RoutingProblem, toBeat: number): Steps<number[] | null> {
    const {minutes, stops} = problem;
    const [{depart, end, breaks}] = problem.shifts;
    const bounds = createLowerBound(problem);
    const direct = withoutDetours(problem);
    const lastLeaveForWindows = createLastLeave(direct);
    const drivesTo = inbound(minutes);
    const shortestDrives = stops.map((_, stop) =>
        Math.min(...drivesTo[stop].filter((__, from) => from !== stop && from !== finishOf(problem))),
    );

    function stateFor(remaining: number[]): State {
        let serviceMin = 0;
        let driveMin = 0;
        let lastLeave = Infinity;
        for (let at = 0; at < remaining.length; at++) {
            const stop = remaining[at];
            serviceMin += stops[stop].serviceMin;
            driveMin += shortestDrives[stop];
            lastLeave = Math.min(lastLeave, stops[stop].latest + stops[stop].serviceMin - serviceMin - driveMin);
        }
        return {remaining, serviceMin, lastLeave, span: undefined, labels: []};
    }

    function lastLeaveFrom(from: number, {remaining, lastLeave}: State): number {
        let last = lastLeave;
        for (let at = 0; at < remaining.length && stops[remaining[at]].latest < end; at++) {
            last = Math.min(last, stops[remaining[at]].latest - direct.minutes[from][remaining[at]]);
        }
        return last;
    }

    const spanOf = (state: State) => (state.span ??= bounds.spanOf(state.remaining));

    function stateWithout({remaining}: State, at: number, made: number, layer: Map<number, State>): State {
        let state = layer.get(made);
        if (!state) {
            const others = remaining.slice();
            others.splice(at, 1);
            state = stateFor(others);
            layer.set(made, state);
        }
        return state;
    }

    /** Takes each way on to one more stop. The cheapest tests come first, as most ways fail them. */
    function extend(ways: Label[], before: State, at: number, made: number, layer: Map<number, State>): void {
        const next = before.remaining[at];
        const stop = stops[next];
        const legs = drivesTo[next];
        let bound = bounds.fromAmong(next, spanOf(before));
        let isBoundFinal = false;
        let state: State | undefined;
        let lastForWindows: number | undefined;
        let lastLeave: number | undefined;
        for (let way = 0; way < ways.length; way++) {
            const label = ways[way];
            const leg = legs[label.stop];
            if (label.driven + leg + bound >= toBeat - EPSILON) {
                continue;
            }
            const begin = beginningAt(arrivalAfter(label.leave, leg, breaks), stop, breaks);
            if (begin > stop.latest + EPSILON) {
                continue;
            }
            const leave = begin + stop.serviceMin;
            if (leave > (lastForWindows ??= lastLeaveForWindows(next, made | (1 << next))) + EPSILON) {
                continue;
            }
            state ??= stateWithout(before, at, made | (1 << next), layer);
            if (leave > (lastLeave ??= lastLeaveFrom(next, state)) + EPSILON) {
                continue;
            }
            if (!isBoundFinal) {
                bound = Math.max(bound, bounds.fromOutside(next, state.remaining, spanOf(state)));
                isBoundFinal = true;
            }
            if (
                label.driven + leg + bound < toBeat - EPSILON &&
                arrivalAfter(leave, state.serviceMin + bound, breaks) <= end + EPSILON
            ) {
                addUnlessBeaten((state.labels[next] ??= []), {
                    stop: next,
                    driven: label.driven + leg,
                    leave,
                    previous: label,
                });
            }
        }
    }

    function expand(made: number, state: State, into: Map<number, State>): number {
        const ways = state.labels.flat();
        for (let at = 0; at < state.remaining.length && ways.length > 0; at++) {
            extend(ways, state, at, made, into);
        }
        return ways.length;
    }

    const deadline = (stop: number) => Math.min(stops[stop].latest + stops[stop].serviceMin, Number.MAX_VALUE);
    const byDeadline = stops.map((_, stop) => stop).sort((a, b) => deadline(a) - deadline(b));
    const totalDriven = (label: Label) => label.driven + minutes[label.stop][finishOf(problem)];

    function mostPromising(states: [number, State][], count: number): [number, State][] {
        const rated = states.map(entry => {
            const [, state] = entry;
            const least = (way: Label) => way.driven + bounds.fromOutside(way.stop, state.remaining, spanOf(state));
            return {entry, driven: Math.min(...state.labels.flat().map(least))};
        });
        return rated
            .sort((a, b) => a.driven - b.driven)
            .slice(0, count)
            .map(({entry}) => entry);
    }

    /** Goes on from at most `width` sets of each size. */
    function* sweep(width: number): Steps<{best: Label | undefined; isComplete: boolean}> {
        const root = stateFor(byDeadline);
        root.labels = [[{stop: startOf(problem), driven: 0, leave: depart, previous: null}]];
        let layer: [number, State][] = [[0, root]];
        let isComplete = true;
        let expanded = 0;
        for (let size = 0; size < stops.length; size++) {
            const nextLayer = new Map<number, State>();
            for (const [made, state] of layer) {
                expanded += expand(made, state, nextLayer) * 2;
                if (expanded > LABELS_PER_STEP) {
                    expanded = 0;
                    yield width === Infinity ? size / stops.length : 0;
                }
            }
            layer = [...nextLayer].filter(([, state]) => state.labels.length > 0);
            if (layer.length > width) {
                layer = mostPromising(layer, width);
                isComplete = false;
            }
        }
        const [best] = layer
            .flatMap(([, state]) => state.labels.flat())
            .sort((a, b) => totalDriven(a) - totalDriven(b));
        return {best, isComplete};
    }

    // A narrow sweep settles an easy day. On a hard one it finds a shorter route to beat, which cuts the full one down.
    const narrow = yield* sweep(NARROW_WIDTH);
    toBeat = narrow.best ? totalDriven(narrow.best) : toBeat;
    const best = (narrow.isComplete ? undefined : (yield* sweep(Infinity)).best) ?? narrow.best;
    return best ? routeOf(best) : null;
}
