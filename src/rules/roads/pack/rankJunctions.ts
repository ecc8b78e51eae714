import type {Steps} from '../../../lib/steps';

/** Junctions, and the two that each road joins. */
export interface Graph {
    x: number[];
    y: number[];
    from: number[];
    to: number[];
}

const DIRECTIONS = [
    [1, 0],
    [2, 1],
    [1, 1],
    [1, 2],
    [0, 1],
    [-1, 2],
    [-1, 1],
    [-2, 1],
];
const MOST_BANDS = 256;
const WORK_PER_STEP = 500;

function createNeighbours({x, from, to}: Graph) {
    const first = new Int32Array(x.length + 1);
    [from, to].forEach(ends => ends.forEach(junction => first[junction + 1]++));
    x.forEach((_, junction) => (first[junction + 1] += first[junction]));
    const end = first.slice();
    const list = new Int32Array(first[x.length]);
    const of = (junction: number) => list.subarray(first[junction], end[junction]);

    function join(a: number, b: number) {
        if (!of(a).includes(b)) {
            list[end[a]++] = b;
            list[end[b]++] = a;
        }
    }

    /** Takes out a junction with at most two neighbours, joins those, and returns them. */
    function bypass(junction: number): number[] {
        const others = [...of(junction)];
        others.forEach(other => (list[first[other] + of(other).indexOf(junction)] = list[--end[other]]));
        if (others.length === 2) {
            join(others[0], others[1]);
        }
        return others;
    }

    from.forEach((junction, road) => join(junction, to[road]));
    return {first, end, list, bypass};
}

/** Gives a function that parts a district along the straight line with the fewest junctions on it, for the sizes of its sides. */
function createCutter({x, y}: Graph, {first, end, list}: ReturnType<typeof createNeighbours>, ranks: Int32Array) {
    const bandOf = new Int32Array(x.length);

    function layBands(district: number[], [east, north]: number[], count: number) {
        let [least, most] = [Infinity, -Infinity];
        for (const junction of district) {
            least = Math.min(least, x[junction] * east + y[junction] * north);
            most = Math.max(most, x[junction] * east + y[junction] * north);
        }
        district.forEach(
            junction =>
                (bandOf[junction] = ((x[junction] * east + y[junction] * north - least) * count) / (most - least + 1)),
        );
    }

    /** Neighbours that have no rank yet are in the same district. */
    function farthestBand(junction: number): number {
        let band = bandOf[junction];
        for (let at = first[junction]; at < end[junction]; at++) {
            band = ranks[list[at]] < 0 ? Math.max(band, bandOf[list[at]]) : band;
        }
        return band;
    }

    return (district: number[]): {border: number[]; sides: number[][]} => {
        const count = Math.min(MOST_BANDS, district.length);
        let best = {cost: Infinity, direction: DIRECTIONS[0], band: 0};
        for (const direction of district.length > 2 ? DIRECTIONS : []) {
            layBands(district, direction, count);
            const [starting, ending] = [new Array<number>(count).fill(0), new Array<number>(count).fill(0)];
            for (const junction of district) {
                starting[bandOf[junction]]++;
                ending[farthestBand(junction)]++;
            }
            for (let band = 0, started = 0, ended = 0; band < count; band++) {
                started += starting[band];
                ended += ending[band];
                const cost = (started - ended + 0.5) / (ended * (district.length - started));
                best = cost < best.cost ? {cost, direction, band} : best;
            }
        }
        if (best.cost === Infinity) {
            return {border: district, sides: []};
        }
        layBands(district, best.direction, count);
        const [near, border, far]: number[][] = [[], [], []];
        district.forEach(junction =>
            (bandOf[junction] > best.band ? far : farthestBand(junction) > best.band ? border : near).push(junction),
        );
        return {border, sides: [near, far]};
    };
}

/**
 * Numbers the junctions from the least to the most important, by nested dissection: dead ends first, and last the few that
 * part the whole region in two. Speeds play no part, so the order holds whatever they are set to.
 */
export function* rankJunctions(graph: Graph): Steps<Int32Array> {
    const ranks = new Int32Array(graph.x.length).fill(-1);
    const neighbours = createNeighbours(graph);
    let [lowest, highest] = [0, ranks.length];

    const waiting = [...ranks.keys()];
    for (let junction; (junction = waiting.pop()) !== undefined; ) {
        if (ranks[junction] < 0 && neighbours.end[junction] - neighbours.first[junction] <= 2) {
            ranks[junction] = lowest++;
            waiting.push(...neighbours.bypass(junction));
            if (lowest % WORK_PER_STEP === 0) {
                yield 0;
            }
        }
    }

    const cut = createCutter(graph, neighbours, ranks);
    const districts = [[...ranks.keys()].filter(junction => ranks[junction] < 0)];
    for (let district, work = 0; (district = districts.pop()); ) {
        const {border, sides} = cut(district);
        border.forEach(junction => (ranks[junction] = --highest));
        districts.push(...sides);
        if ((work += district.length) > WORK_PER_STEP) {
            work = 0;
            yield (ranks.length - highest) / (ranks.length - lowest);
        }
    }
    return ranks;
}
