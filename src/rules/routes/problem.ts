/** Times are minutes after midnight. */
export interface Stop {
    serviceMin: number;
    /** The visit must begin between these two, which are equal for a fixed time. */
    earliest: number;
    latest: number;
    /** The index of the only shift that may take it. */
    shift?: number;
    /** How much it matters to keep it when not everything fits; 1 unless given. */
    weight?: number;
}

export interface Lunch {
    from: number;
    to: number;
}

/** One working day. */
export interface Shift {
    depart: number;
    end: number;
    lunch: Lunch | null;
    maxStops?: number;
}

export interface RoutingProblem {
    stops: Stop[];
    shifts: Shift[];
    /**
     * Symmetric distances between the stops, then the start, then the finish. A day that does not return has a finish
     * at no distance from anywhere.
     */
    km: number[][];
    minutesPerKm: number;
    /** For each shift, a route that is known to fit, for the search to start from. */
    initial?: number[][];
}

export interface Solution {
    /** For each shift, its stops in order. Each of these routes keeps all its times. */
    routes: number[][];
    /** Stops for which no place was found. */
    leftOut: number[];
    /** True when no shorter order exists or, with stops left out, when no order at all fits them. */
    proven: boolean;
}

/** Work that pauses every few milliseconds, giving the share done, so that its caller can let the screen draw. */
export type Steps<Result> = Generator<number, Result, void>;

/** Beyond this the table of distances alone would hold up the screen. */
export const MOST_STOPS = 300;

/** Differences below this are rounding, in km and in minutes alike. */
export const EPSILON = 1e-7;

export const startOf = (problem: RoutingProblem) => problem.stops.length;
export const finishOf = (problem: RoutingProblem) => problem.stops.length + 1;

export function routeKm(problem: RoutingProblem, route: readonly number[]): number {
    const {km} = problem;
    let here = startOf(problem);
    let total = 0;
    for (let at = 0; at < route.length; at++) {
        total += km[here][route[at]];
        here = route[at];
    }
    return route.length > 0 ? total + km[here][finishOf(problem)] : 0;
}

/** For each of the first `count` nodes, the others among them from nearest to farthest. */
export function neighboursOf(km: number[][], count: number): number[][] {
    const nodes = Array.from({length: count}, (_, node) => node);
    return nodes.map(node => {
        const row = km[node];
        return nodes.filter(other => other !== node).sort((a, b) => row[a] - row[b] || a - b);
    });
}

/** Distances in the layout of `RoutingProblem.km`. A missing start or finish is at no distance from anywhere. */
export function distanceTable<Place>(
    stops: Place[],
    start: Place | null,
    finish: Place | null,
    distance: (from: Place, to: Place) => number,
): number[][] {
    const places = [...stops, start, finish];
    const table = places.map(() => [] as number[]);
    places.forEach((from, row) => {
        places.forEach((to, column) => {
            const known = column < row ? table[column][row] : undefined;
            table[row].push(known ?? (from && to && row !== column ? distance(from, to) : 0));
        });
    });
    return table;
}

export function runToEnd<Result>(steps: Steps<Result>): Result {
    for (;;) {
        const step = steps.next();
        if (step.done) {
            return step.value;
        }
    }
}

/** Waits for `onProgress` at every pause, which is where a screen draws, or cancels by throwing. */
export async function runWatched<Result>(
    steps: Steps<Result>,
    onProgress: (share: number) => unknown,
): Promise<Result> {
    for (;;) {
        const step = steps.next();
        if (step.done) {
            return step.value;
        }
        await onProgress(step.value);
    }
}
