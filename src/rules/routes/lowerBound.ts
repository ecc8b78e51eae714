import {finishOf, type RoutingProblem, startOf} from './problem';

const ASCENT_ROUNDS = 40;

/** Prim's algorithm. Each edge chosen is counted in `degrees`, when given. */
function spanningTree(cost: number[][], nodes: number[], degrees?: number[]): number {
    const outside = nodes.slice(1);
    const reach = outside.map(() => Infinity);
    const via = outside.slice();
    let newest = nodes[0];
    let total = 0;
    for (let left = outside.length; left > 0; left--) {
        const row = cost[newest];
        let closest = 0;
        for (let at = 0; at < left; at++) {
            if (row[outside[at]] < reach[at]) {
                reach[at] = row[outside[at]];
                via[at] = newest;
            }
            if (reach[at] < reach[closest]) {
                closest = at;
            }
        }
        total += reach[closest];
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

/** Held and Karp's ascent: a toll on each stop, tuned until the spanning tree looks as much like a route as it can. */
function tollsFor(problem: RoutingProblem): {tolls: number[]; cost: number[][]} {
    const stops = problem.stops.map((_, stop) => stop);
    let tolls = problem.km.map(() => 0);
    let best = {tolls, cost: problem.km, bound: -Infinity};
    let stride = spanningTree(problem.km, stops) / stops.length / 2;
    for (let round = 0; round < ASCENT_ROUNDS; round++, stride *= 0.9) {
        const cost = problem.km.map((row, from) => row.map((km, to) => km + tolls[from] + tolls[to]));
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

/** Gives, for stops still to be made, a distance that no route from a given node through them to the finish beats. */
export function createLowerBound(problem: RoutingProblem): (remaining: number[]) => (from: number) => number {
    const {tolls, cost} = tollsFor(problem);
    const finish = finishOf(problem);
    return remaining => {
        if (remaining.length === 0) {
            return from => problem.km[from][finish];
        }
        let shared = spanningTree(cost, remaining) + cost[finish][cheapestOf(cost[finish], remaining)];
        remaining.forEach(stop => (shared -= 2 * tolls[stop]));
        return from => {
            const row = cost[from];
            let first = Infinity;
            for (let at = 0; at < remaining.length; at++) {
                first = row[remaining[at]] < first ? row[remaining[at]] : first;
            }
            return shared + first - tolls[from];
        };
    };
}
