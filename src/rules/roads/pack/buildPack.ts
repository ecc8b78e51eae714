import {asPart, type Steps} from '../../../lib/steps';
import {runKm} from '../lines';
import {type RoadMap, UNITS_PER_DEGREE} from '../roadMap';
import {boxAround, type Feature, LAKE, MOST_FEATURES, RIVER, TOWN, writePiece} from './piece';
import {type Graph, rankJunctions} from './rankJunctions';

/** Water keeps a point about every 20 m. */
const WATER_SPACING = 200;
const RIVER_RUN = 100;
const ROADS_PER_STEP = 1000;

/** A feature is made only when its piece is written, since a million of them would not fit in memory together. */
interface Placed {
    x: number;
    y: number;
    make(): Omit<Feature, 'box'>;
}

/** Cuts the roads wherever they meet. */
function* splitAtJunctions({x, y, roads}: RoadMap): Steps<{graph: Graph; stretches: RoadMap['roads']}> {
    const uses = new Uint8ClampedArray(x.length);
    roads.forEach(({nodes}) => nodes.forEach(node => uses[node]++));
    const numbers = new Int32Array(x.length).fill(-1);
    const graph: Graph = {x: [], y: [], from: [], to: []};
    const stretches: RoadMap['roads'] = [];

    function junctionAt(node: number): number {
        if (numbers[node] < 0) {
            numbers[node] = graph.x.push(x[node]) - 1;
            graph.y.push(y[node]);
        }
        return numbers[node];
    }

    function add(kind: number, nodes: number[]) {
        if (nodes[0] !== nodes[nodes.length - 1]) {
            stretches.push({kind, nodes});
            graph.from.push(junctionAt(nodes[0]));
            graph.to.push(junctionAt(nodes[nodes.length - 1]));
        } else if (nodes.length > 2) {
            // A loop gets a second junction, so that every road has two.
            add(kind, nodes.slice(0, 2));
            add(kind, nodes.slice(1));
        }
    }

    for (const [done, {kind, nodes}] of roads.entries()) {
        for (let first = 0, at = 1; at < nodes.length; at++) {
            if (uses[nodes[at]] > 1 || at === nodes.length - 1) {
                add(kind, nodes.slice(first, at + 1));
                first = at;
            }
        }
        if (done % ROADS_PER_STEP === 0) {
            yield done / roads.length;
        }
    }
    return {graph, stretches};
}

function runOf({x, y}: RoadMap, nodes: number[], spacing = 0): number[] {
    const run: number[] = [];
    nodes.forEach((node, at) => {
        const isEnd = at === 0 || at === nodes.length - 1;
        if (isEnd || Math.abs(x[node] - run[run.length - 2]) + Math.abs(y[node] - run[run.length - 1]) >= spacing) {
            run.push(x[node], y[node]);
        }
    });
    return run;
}

function sceneryOf(map: RoadMap): Placed[] {
    const {x, y} = map;
    const water = (kind: number, lines: number[][]) => ({
        kind,
        runs: lines.map(nodes => runOf(map, nodes, WATER_SPACING)),
    });
    // An island is left unfilled only if it runs against its shore.
    const turning = (sign: number) => (ring: number[]) => {
        const area = ring.reduce((sum, node, at) => {
            const next = ring[(at + 1) % ring.length];
            return sum + (x[next] - x[node]) * (y[next] + y[node]);
        }, 0);
        return area * sign > 0 ? ring : [...ring].reverse();
    };
    const reachesOf = (nodes: number[]) =>
        Array.from({length: Math.ceil((nodes.length - 1) / RIVER_RUN)}, (_, at) =>
            nodes.slice(at * RIVER_RUN, (at + 1) * RIVER_RUN + 1),
        );
    return [
        ...map.rivers.flatMap(reachesOf).map(nodes => water(RIVER, [nodes])),
        ...map.lakes
            .filter(({shores}) => shores.length > 0)
            .map(({shores, islands}) => water(LAKE, [...shores.map(turning(1)), ...islands.map(turning(-1))])),
        ...map.towns.map(town => ({
            kind: TOWN,
            town,
            runs: [[town.lng, town.lat].map(degrees => Math.round(degrees * UNITS_PER_DEGREE))],
        })),
    ].map(feature => ({x: feature.runs[0][0], y: feature.runs[0][1], make: () => feature}));
}

/** Halves the features across their longer side until each part fits a piece. They keep their order, so that roads draw in long strokes. */
function* partsOf(features: Placed[]): Generator<Placed[]> {
    if (features.length <= MOST_FEATURES) {
        return yield features;
    }
    const [xs, ys] = (['x', 'y'] as const).map(axis => new Int32Array(features.map(feature => feature[axis])).sort());
    const [last, half] = [features.length - 1, Math.floor(features.length / 2)];
    const [axis, values] = xs[last] - xs[0] > ys[last] - ys[0] ? (['x', xs] as const) : (['y', ys] as const);
    let tiesBefore = half - values.indexOf(values[half]);
    const halves: Placed[][] = [[], []];
    for (const feature of features) {
        const isBefore = feature[axis] === values[half] ? tiesBefore-- > 0 : feature[axis] < values[half];
        halves[isBefore ? 0 : 1].push(feature);
    }
    yield* partsOf(halves[0]);
    yield* partsOf(halves[1]);
}

/** The pieces of a road pack. The same map always gives the same bytes. */
export function* buildPack(map: RoadMap): Steps<Uint8Array[]> {
    const {graph, stretches} = yield* asPart(splitAtJunctions(map), 0, 0.1);
    const ranks = yield* asPart(rankJunctions(graph), 0.1, 0.7);
    const roadAt = (road: number) => {
        const run = runOf(map, stretches[road].nodes);
        return {
            kind: stretches[road].kind,
            runs: [run],
            road: {from: ranks[graph.from[road]], to: ranks[graph.to[road]], km: runKm(run)},
        };
    };
    const roads = stretches.map(
        ({nodes}, road): Placed => ({x: map.x[nodes[0]], y: map.y[nodes[0]], make: () => roadAt(road)}),
    );
    const features = roads.concat(sceneryOf(map));
    const pieces: Uint8Array[] = [];
    let done = 0;
    for (const part of partsOf(features)) {
        pieces.push(
            writePiece(part.map(({make}) => make()).map(feature => ({...feature, box: boxAround(feature.runs)}))),
        );
        yield 0.7 + (0.3 * (done += part.length)) / features.length;
    }
    return pieces;
}
