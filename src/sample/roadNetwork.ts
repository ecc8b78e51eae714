import {type Random, seededRandom} from '../lib/random';
import {type LatLng, offsetByKm} from '../rules/geo';
import {roadOf, type Tags} from '../rules/roads/kinds';
import {type RoadMap, UNITS_PER_DEGREE} from '../rules/roads/roadMap';

export interface Region {
    seed: number;
    /** Its south-west corner. */
    corner: LatLng;
    /** Country crossroads along each side, and the km between them. */
    side: number;
    spacingKm: number;
    /** Each has a square of so many streets each way. */
    towns: (LatLng & {name: string; streets: number})[];
    /** The share of the way east at which the river runs. */
    riverAt: number;
    /** Lines of the lattice from one bridge to the next. */
    bridgeEvery: number;
}

/** Every so many km, a line of the country's lattice is a better road. */
const THROUGH_ROADS: [number, string][] = [
    [48, 'trunk'],
    [24, 'primary'],
    [12, 'secondary'],
    [6, 'tertiary'],
];
const MISSING_LANES = 0.35;
const FARM_TRACKS = 0.6;

const kindOf = (tags: Tags) => roadOf(tags)?.kind ?? 0;

/** Draws in km east and north of the corner. */
function createPen(corner: LatLng, random: Random) {
    const [x, y, east, north]: number[][] = [[], [], [], []];
    const map: RoadMap = {x, y, roads: [], rivers: [], lakes: [], towns: []};

    function node(eastKm: number, northKm: number): number {
        const {lat, lng} = offsetByKm(corner, eastKm, northKm);
        east.push(eastKm);
        north.push(northKm);
        y.push(Math.round(lat * UNITS_PER_DEGREE));
        return x.push(Math.round(lng * UNITS_PER_DEGREE)) - 1;
    }

    function road(kind: number, from: number, to: number, bends: number): void {
        const [across, along] = [east[to] - east[from], north[to] - north[from]];
        const nodes = [from];
        for (let bend = 1; bend <= bends; bend++) {
            const [share, sway] = [bend / (bends + 1), random.between(-0.06, 0.06)];
            nodes.push(node(east[from] + across * share + along * sway, north[from] + along * share - across * sway));
        }
        map.roads.push({kind, nodes: [...nodes, to]});
    }

    return {map, node, road};
}

/** A grid of streets, every fourth pair one-way. Returns its four corners. */
function drawTown(
    {node, road}: ReturnType<typeof createPen>,
    random: Random,
    [east, north]: number[],
    streets: number,
) {
    const blockKm = 0.12;
    const at = (index: number) => (index - (streets - 1) / 2) * blockKm;
    const corners = Array.from({length: streets ** 2}, (_, index) =>
        node(east + at(index % streets), north + at(Math.floor(index / streets))),
    );
    for (let line = 0; line < streets; line++) {
        const isAvenue = line % 8 === 0 || line === streets - 1;
        const direction = isAvenue ? 0 : [0, 0, 0, 1, -1, 0, 0, 0][line % 8];
        const kind = kindOf({highway: isAvenue ? 'tertiary' : 'residential', oneway: direction ? 'yes' : 'no'});
        for (let block = 0; block < streets - 1; block++) {
            for (const [first, step] of [
                [line * streets + block, 1],
                [block * streets + line, streets],
            ]) {
                const [from, to] = direction < 0 ? [first + step, first] : [first, first + step];
                if (isAvenue || random.chance(0.85)) {
                    road(kind, corners[from], corners[to], 0);
                }
            }
        }
    }
    return [0, streets - 1, streets * (streets - 1), streets ** 2 - 1].map(index => corners[index]);
}

/**
 * Made-up farmland: a warped lattice of highways and dirt lanes, with farm tracks, towns, and a river that widens into a
 * lake and that only the better roads bridge.
 */
export function madeUpRoads({seed, corner, side, spacingKm, towns, riverAt, bridgeEvery}: Region): RoadMap {
    const random = seededRandom(seed);
    const pen = createPen(corner, random);
    const {map, road} = pen;
    const warp = (along: number) => 0.8 * Math.sin(along / 2.7) + 0.35 * Math.sin(along / 1.1);
    const nodeAt = (column: number, row: number) =>
        pen.node((column + warp(row)) * spacingKm, (row + warp(column) / 2) * spacingKm);
    const jitter = () => random.between(-0.2, 0.2);
    const crossroads = Array.from({length: side ** 2}, (_, at) =>
        nodeAt((at % side) + jitter(), Math.floor(at / side) + jitter()),
    );

    const bank = Math.floor(side * riverAt);
    const [lane, track] = [kindOf({highway: 'unclassified', surface: 'dirt'}), kindOf({highway: 'track'})];
    for (let line = 0; line < side; line++) {
        const highway = THROUGH_ROADS.find(([every]) => (line * spacingKm) % every === 0)?.[1];
        const kind = highway ? kindOf({highway}) : lane;
        for (const [start, step] of [
            [line * side, 1],
            [line, side],
        ]) {
            for (let at = 0; at < side - 1; at++) {
                const isFord = step === 1 && at === bank && line % bridgeEvery !== 0;
                if (!isFord && (highway || !random.chance(MISSING_LANES))) {
                    road(kind, crossroads[start + at * step], crossroads[start + (at + 1) * step], 2);
                }
            }
        }
    }
    const reached = new Set(map.roads.flatMap(({nodes}) => [nodes[0], nodes[nodes.length - 1]]));
    crossroads.forEach((from, at) => {
        if (reached.has(from) && random.chance(FARM_TRACKS)) {
            road(
                track,
                from,
                nodeAt(
                    (at % side) + (at % side > bank ? 0.35 : -0.35),
                    Math.floor(at / side) + random.pick([-0.4, 0.4]),
                ),
                1,
            );
        }
    });

    map.rivers.push(Array.from({length: side * 4}, (_, at) => nodeAt(bank + 0.5 + 0.12 * Math.sin(at), at / 4 - 0.5)));
    const lakeRow = bridgeEvery * (Math.floor(side / bridgeEvery / 2) + 0.5);
    const turns = Array.from({length: 60}, (_, at) => (at * Math.PI) / 30);
    map.lakes.push({
        shores: [turns.map(turn => nodeAt(bank + 0.5 + 0.27 * Math.cos(turn), lakeRow + 2.5 * Math.sin(turn)))],
        islands: [],
    });

    const unit = offsetByKm(corner, 1, 1);
    for (const {name, lat, lng, streets} of towns) {
        const [east, north] = [
            (lng - corner.lng) / (unit.lng - corner.lng),
            (lat - corner.lat) / (unit.lat - corner.lat),
        ];
        const column = Math.floor(east / spacingKm - warp(north / spacingKm));
        const row = Math.floor(north / spacingKm - warp(column) / 2);
        const within = (index: number) => Math.max(0, Math.min(side - 1, index));
        drawTown(pen, random, [east, north], streets).forEach((gate, at) => {
            const outside =
                within(row + Math.floor(at / 2)) * side + within(column === bank ? bank : column + (at % 2));
            road(kindOf({highway: 'tertiary'}), gate, crossroads[outside], 1);
        });
        map.towns.push({name, lat, lng, size: streets > 8 ? 0 : 1});
    }
    return map;
}
