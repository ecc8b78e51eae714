import type {Steps} from '../../lib/steps';
import {seededRandom} from '../../lib/random';
import {nearestNext} from './nearestNext';
import {EPSILON, finishOf, neighboursOf, type RoutingProblem, startOf} from './problem';

const NEIGHBOURS = 7;
const LONGEST_SWAPPED_RUN = 40;
const KICKS_PER_STOP = 16;
const MOST_KICKS = 2400;
const KICKS_PER_STEP = 25;

/** A closed tour as an array with each node's position, improved by 2-opt and 3-opt moves around awake nodes. */
function createTour(apart: number[][], initial: number[]) {
    const size = initial.length;
    const near = neighboursOf(apart, size).map(others => others.slice(0, NEIGHBOURS));
    let order = initial;
    let position: number[] = new Array(size).fill(0);
    order.forEach((node, at) => (position[node] = at));
    const awake = [...order];
    const isAwake = order.map(() => true);

    function wake(node: number) {
        if (!isAwake[node]) {
            isAwake[node] = true;
            awake.push(node);
        }
    }

    /** Replaces the edges a–b and c–d, which run the same way round, by a–c and b–d. */
    function exchange(a: number, b: number, c: number, d: number) {
        const isForward = order[(position[a] + 1) % size] === b;
        let left = position[isForward ? b : c];
        let right = position[isForward ? c : b];
        let length = ((right - left + size) % size) + 1;
        if (length * 2 > size) {
            [left, right, length] = [(right + 1) % size, (left + size - 1) % size, size - length];
        }
        const nodes = order;
        const places = position;
        for (; length > 1; length -= 2) {
            const first = nodes[left];
            const last = nodes[right];
            nodes[left] = last;
            places[last] = left;
            nodes[right] = first;
            places[first] = right;
            left = left + 1 === size ? 0 : left + 1;
            right = right === 0 ? size - 1 : right - 1;
        }
        wake(a);
        wake(b);
        wake(c);
        wake(d);
    }

    /** Makes the first gainful move that drops the edge from `a` to the node `step` places on. Returns the gain. */
    function improveEdge(a: number, step: number): number {
        const nodes = order;
        const places = position;
        const back = size - step;
        const b = nodes[(places[a] + step) % size];
        const dropped = apart[a][b];
        const nearB = near[b];
        for (let i = 0; i < nearB.length; i++) {
            const c = nearB[i];
            const opening = dropped - apart[b][c];
            if (opening <= EPSILON) {
                break;
            }
            const d = nodes[(places[c] + back) % size];
            if (c === a || d === b) {
                continue;
            }
            const open = opening + apart[c][d];
            if (open - apart[d][a] > EPSILON) {
                exchange(a, b, d, c);
                return open - apart[d][a];
            }
            // As if that exchange had been made, which turns b…d round, try a second one on the new edge a–d.
            const turned = ((places[d] - places[b] + size) * step) % size;
            const nearD = near[d];
            for (let j = 0; j < nearD.length; j++) {
                const e = nearD[j];
                const reopening = open - apart[d][e];
                if (reopening <= EPSILON) {
                    break;
                }
                const isTurned = ((places[e] - places[b] + size) * step) % size <= turned;
                const f = nodes[(places[e] + (isTurned ? step : back)) % size];
                const gain = reopening + apart[e][f] - apart[f][a];
                if (gain > EPSILON && e !== a && e !== c && f !== d) {
                    exchange(a, b, d, c);
                    exchange(a, d, f, e);
                    return gain;
                }
            }
        }
        return 0;
    }

    function settle(): number {
        let total = 0;
        while (awake.length > 0) {
            const node = awake.pop() as number;
            isAwake[node] = false;
            total += improveEdge(node, 1) || improveEdge(node, size - 1);
        }
        return total;
    }

    /** Swaps two runs that follow each other, settles, and goes back unless the tour is at most `slack` longer. */
    function kick(from: number, firstRun: number, secondRun: number, slack: number): number {
        const keptOrder = order.slice();
        const keptPosition = position.slice();
        const a = order[from];
        const b = order[(from + 1) % size];
        const c = order[(from + firstRun) % size];
        const d = order[(from + firstRun + 1) % size];
        const e = order[(from + firstRun + secondRun) % size];
        const f = order[(from + firstRun + secondRun + 1) % size];
        const added = apart[a][d] + apart[e][b] + apart[c][f] - apart[a][b] - apart[c][d] - apart[e][f];
        exchange(a, b, e, f);
        exchange(a, e, d, c);
        exchange(e, c, b, f);
        const change = added - settle();
        if (change <= slack) {
            return change;
        }
        order = keptOrder;
        position = keptPosition;
        return 0;
    }

    return {settle, kick, nodes: () => order.slice()};
}

/**
 * A short order for all the stops, with times ignored: iterated local search from the nearest-next order. Its moves turn
 * runs of stops round, so it takes two stops to be the mean of their two drives apart.
 */
export function* searchTour(problem: RoutingProblem): Steps<number[]> {
    const [start, finish, count] = [startOf(problem), finishOf(problem), problem.stops.length];
    const first = nearestNext(problem);
    if (count < 2) {
        return first;
    }
    const apart = problem.minutes.map((row, from) => row.map((there, to) => (there + problem.minutes[to][from]) / 2));
    // The route becomes a closed tour through an edge from finish to start that is too cheap ever to be dropped.
    const longest = Math.max(...apart.map(row => Math.max(...row)));
    apart[start][finish] = apart[finish][start] = -8 * longest - 1;
    yield 0;

    const tour = createTour(apart, [start, ...first, finish]);
    yield 0;
    tour.settle();
    let best = tour.nodes();
    const meanLeg = first.reduce((sum, stop, at) => sum + apart[stop][first[at - 1] ?? start], 0) / count;
    const random = seededRandom(count);
    const kicks = Math.min(count * KICKS_PER_STOP, MOST_KICKS);
    const longestRun = Math.min(LONGEST_SWAPPED_RUN, Math.floor(count / 2));
    let aboveBest = 0;
    for (let kick = 0; kick < kicks; kick++) {
        const slack = meanLeg * random.next() * (1 - kick / kicks);
        aboveBest += tour.kick(random.int(0, count + 1), random.int(1, longestRun), random.int(1, longestRun), slack);
        if (aboveBest < -EPSILON) {
            best = tour.nodes();
            aboveBest = 0;
        }
        if (kick % KICKS_PER_STEP === 0) {
            yield kick / kicks;
        }
    }
    const at = best.indexOf(start);
    const onward = [...best.slice(at + 1), ...best.slice(0, at)];
    return (onward[0] === finish ? onward.reverse() : onward).filter(node => node !== finish);
}
