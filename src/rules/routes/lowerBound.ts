import {finishOf, type RoutingProblem, startOf} from './problem';

const ASCENT_ROUNDS = 40;

/** Prim's algorithm. Each edge chosen is counted in `degrees`, when given. */
function spanningTree(cost: number[][], nodes: number[], degrees?: number[]): number {
    const outside = nodes.slice(1);
    const reach = new Array<number>(outside.length).fill(Infinity);
    const via = outside.slice();
    let newest = nodes[0];
    let total = 0;
    for (let left = outside.length; left > 0; left--) {
        const row = cost[newest];
        let closest = 0;
        let least = Infinity;
        for (let at = 0; at < left; at++) {
            let edge = row[outside[at]];
            if (edge < reach[at]) {
                reach[at] = edge;
                via[at] = newest;
            } else {
                edge = reach[at];
            }
            if (edge < least) {
                least = edge;
                closest = at;
            }
        }
        total += least;
        newest = outside[closest];
        if (degrees) {
            degrees[newest]++;
            degrees[via[closest]]++;
        }
        outside[closest] = outside[left - 1];
        reach[closest] = reach[left - 1];
        via[closest] = via[left - 1];
    }
    return total;
}

const cheapestOf = (row: number[], nodes: number[]) => nodes.reduce((a, b) => (row[b] < row[a] ? b : a));

/** A tree has no direction, so two stops are as far apart as the quicker way. The start is only left, and the finish reached. */
function undirected(problem: RoutingProblem): number[][] {
    const {minutes} = problem;
    const [start, finish] = [startOf(problem), finishOf(problem)];
    const usable = (from: number, to: number) =>
        from !== to && (to === start || from === finish) ? Infinity : minutes[from][to];
    return minutes.map((row, from) => row.map((_, to) => Math.min(usable(from, to), usable(to, from))));
}

/** Held and Karp's ascent: a toll on each stop, tuned until the spanning tree looks as much like a route as it can. */
function tollsFor(problem: RoutingProblem): {tolls: number[]; cost: number[][]} {
    const stops = problem.stops.map((_, stop) => stop);
    const edges = undirected(problem);
    let tolls = edges.map(() => 0);
    let best = {tolls, cost: edges, bound: -Infinity};
    let stride = spanningTree(edges, stops) / stops.length / 2;
    for (let round = 0; round < ASCENT_ROUNDS; round++, stride *= 0.9) {
        const cost = edges.map((row, from) => row.map((edge, to) => edge + tolls[from] + tolls[to]));
        const degrees = tolls.map(() => 0);
        let bound = spanningTree(cost, stops, degrees) - 2 * tolls.reduce((sum, toll) => sum + toll);
        for (const end of [startOf(problem), finishOf(problem)]) {
            const stop = cheapestOf(cost[end], stops);
            bound += cost[end][stop];
            degrees[stop]++;
        }
        best = bound > best.bound ? {tolls, cost, bound} : best;
        tolls = tolls.map((toll, node) => (node < stops.length ? toll + stride * (degrees[node] - 2) : 0));
    }
    return best;
}

/** Driving times that no route through the stops still to be made, and on to the finish, can beat. */
export function createLowerBound(problem: RoutingProblem) {
    const {tolls, cost} = tollsFor(problem);
    const finish = finishOf(problem);
    const toFinish = cost[finish];

    /** The costly part, which the two bounds below take as `span`. */
    function spanOf(remaining: number[]): number {
        let last = Infinity;
        let paid = 0;
        for (let at = 0; at < remaining.length; at++) {
            last = toFinish[remaining[at]] < last ? toFinish[remaining[at]] : last;
            paid += tolls[remaining[at]];
        }
        return remaining.length === 0 ? 0 : spanningTree(cost, remaining) + last - 2 * paid;
    }

    function fromOutside(from: number, remaining: number[], span: number): number {
        const row = cost[from];
        let first = remaining.length === 0 ? row[finish] : Infinity;
        for (let at = 0; at < remaining.length; at++) {
            first = row[remaining[at]] < first ? row[remaining[at]] : first;
        }
        return span + first - tolls[from];
    }

    return {spanOf, fromOutside, fromAmong: (first: number, span: number) => span + tolls[first]};
}
