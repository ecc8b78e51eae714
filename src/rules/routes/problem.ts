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

/** A time in which nothing is driven and no stop is made, such as lunch. */
export interface Break {
    from: number;
    to: number;
}

/** One working day. */
export interface Shift {
    depart: number;
    end: number;
    /** In order, and apart from each other. */
    breaks: Break[];
    maxStops?: number;
}

export interface Drive {
    minutes: number;
    km: number;
}

export interface RoutingProblem {
    stops: Stop[];
    shifts: Shift[];
    /**
     * The drive from each row to each column, which need not equal the drive back: the stops, then the start, then the
     * finish. A day that does not return has a finish at no distance from anywhere.
     */
    minutes: number[][];
    /** The length of those drives. It is only reported: the searches look for the fewest minutes. */
    km: number[][];
    /** For each shift, a route that is known to fit, for the search to start from. */
    initial?: number[][];
}

export interface Solution {
    /** For each shift, its stops in order. Each of these routes keeps all its times. */
    routes: number[][];
    /** Stops for which no place was found. */
    leftOut: number[];
    /** True when no quicker order exists or, with stops left out, when no order at all fits them. */
    proven: boolean;
}

/** Beyond this the table of distances alone would hold up the screen. */
export const MOST_STOPS = 300;

/** Differences below this are rounding. */
export const EPSILON = 1e-7;

export const startOf = (problem: RoutingProblem) => problem.stops.length;
export const finishOf = (problem: RoutingProblem) => problem.stops.length + 1;

function totalAlong(table: number[][], route: readonly number[]): number {
    let here = table.length - 2;
    let total = 0;
    for (let at = 0; at < route.length; at++) {
        total += table[here][route[at]];
        here = route[at];
    }
    return route.length > 0 ? total + table[here][table.length - 1] : 0;
}

export const routeKm = (problem: RoutingProblem, route: readonly number[]) => totalAlong(problem.km, route);
export const routeMinutes = (problem: RoutingProblem, route: readonly number[]) => totalAlong(problem.minutes, route);

/** For each place, the drives that end there. */
export const inbound = (minutes: number[][]) => minutes.map((_, to) => minutes.map(row => row[to]));

/** A leg that was estimated or corrected can be slower than going by another stop. Here none is, as bounds require. */
export function withoutDetours(problem: RoutingProblem): RoutingProblem {
    const minutes = problem.minutes.map(row => row.slice());
    for (let via = 0; via < problem.stops.length; via++) {
        const onward = minutes[via];
        for (const row of minutes) {
            for (let to = 0; to < row.length; to++) {
                row[to] = row[via] + onward[to] < row[to] ? row[via] + onward[to] : row[to];
            }
        }
    }
    return {...problem, minutes};
}

/** For each of the first `count` nodes, the others among them from nearest to farthest. */
export function neighboursOf(minutes: number[][], count: number): number[][] {
    const nodes = Array.from({length: count}, (_, node) => node);
    return nodes.map(node => {
        const row = minutes[node];
        return nodes.filter(other => other !== node).sort((a, b) => row[a] - row[b] || a - b);
    });
}

export const NO_DRIVE: Drive = {minutes: 0, km: 0};

/** A problem's two tables. A missing start or finish is at no distance from anywhere. */
export function driveTables<Place>(
    stops: Place[],
    start: Place | null,
    finish: Place | null,
    drive: (from: Place, to: Place) => Drive,
): Pick<RoutingProblem, 'minutes' | 'km'> {
    const places = [...stops, start, finish];
    const drives = places.map((from, row) =>
        places.map((to, column) => (from && to && row !== column ? drive(from, to) : NO_DRIVE)),
    );
    return {minutes: drives.map(row => row.map(leg => leg.minutes)), km: drives.map(row => row.map(leg => leg.km))};
}

export const driveAt = (kmh: number, km: number): Drive => ({minutes: (km * 60) / kmh, km});
