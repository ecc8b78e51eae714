import {addTo} from '../../../lib/lists';
import {asPart, type Steps} from '../../../lib/steps';
import type {LatLng} from '../../geo';
import {isOneWay, KIND_COUNT, kmhOf, type Speeds} from '../kinds';
import type {Piece} from '../pack/piece';
import {componentsOf, forEachOf, type Hierarchy, hierarchyIn, layHierarchy} from './hierarchy';
import {type RoadSpot, roadsNear} from './nearby';
import {retimeArcs, timeArcs} from './timeArcs';

/** A newer pack may draw the closed road a little to one side. */
const CLOSURE_REACH_KM = 0.03;
/** Roads that join fewer junctions than this, and than a quarter of the largest network, lead nowhere. */
const FRAGMENT_JUNCTIONS = 500;

/** Some pieces, ready to be driven at given speeds. Roads are numbered through all of them. */
export interface Network {
    pieces: Piece[];
    speeds: Speeds;
    hierarchy: Hierarchy;
    from: Int32Array;
    to: Int32Array;
    km: Float32Array;
    /** For each closed road, the shares of its length at which it is barred. */
    barriers: Map<number, number[]>;
    roadAt(spot: RoadSpot): number;
    runOf(road: number): number[];
    isConnected(junction: number): boolean;
    /** Bars the roads at these places, and opens all others. */
    setClosures(closures: LatLng[]): Steps<void>;
}

/** The pieces' roads in one list, with the ranks that occur in them renumbered from zero. */
function* joinPieces(pieces: Piece[], speeds: Speeds) {
    const firstRoads = [0];
    pieces.forEach((piece, at) => firstRoads.push(firstRoads[at] + piece.km.length));
    const count = firstRoads[pieces.length];
    const [from, to] = [new Int32Array(count), new Int32Array(count)];
    const [km, minutesThere, minutesBack] = [0, 1, 2].map(() => new Float32Array(count));
    const paces = Array.from({length: KIND_COUNT}, (_, kind) => 60 / kmhOf(speeds, kind));
    let highest = 0;
    for (const [at, piece] of pieces.entries()) {
        from.set(piece.from, firstRoads[at]);
        to.set(piece.to, firstRoads[at]);
        km.set(piece.km, firstRoads[at]);
        for (let feature = 0, road = firstRoads[at], end = firstRoads[at + 1]; road < end; feature++, road++) {
            const kind = piece.kinds[feature];
            minutesThere[road] = km[road] * paces[kind];
            minutesBack[road] = isOneWay(kind) ? Infinity : minutesThere[road];
            highest = Math.max(highest, from[road], to[road]);
        }
        yield 0;
    }

    const numbers = new Int32Array(highest + 1);
    let junctions = 0;
    yield* forEachOf(count, road => {
        numbers[from[road]] = numbers[to[road]] = 1;
        return 0;
    });
    yield* forEachOf(numbers.length, rank => {
        numbers[rank] &&= junctions++;
        return 0;
    });
    yield* forEachOf(count, road => {
        from[road] = numbers[from[road]];
        to[road] = numbers[to[road]];
        return 0;
    });
    return {firstRoads, junctions, from, to, km, minutesThere, minutesBack};
}

/** Gives a function that tells whether a junction's roads lead anywhere. */
function* connectionsOf(hierarchy: Hierarchy): Steps<Network['isConnected']> {
    const components = yield* componentsOf(hierarchy);
    const sizes = new Int32Array(components.length);
    let largest = 0;
    yield* forEachOf(components.length, junction => {
        largest = Math.max(largest, ++sizes[components[junction]]);
        return 0;
    });
    const fewest = Math.min(FRAGMENT_JUNCTIONS, largest / 4 + 2, largest);
    return junction => sizes[components[junction]] >= fewest;
}

export function* openNetwork(pieces: Piece[], speeds: Speeds, closures: LatLng[], timed?: Uint8Array): Steps<Network> {
    const {firstRoads, km, ...roads} = yield* asPart(joinPieces(pieces, speeds), 0, 0);
    const {from, to, minutesThere, minutesBack} = roads;
    const roadAt = ({piece, feature}: RoadSpot) => firstRoads[pieces.indexOf(piece)] + feature;
    let whenOpen: {road: number; there: number; back: number}[] = [];

    function* bar(places: LatLng[]): Steps<Network['barriers']> {
        const found = new Map<number, number[]>();
        for (const place of places) {
            const [spot] = roadsNear(pieces, place, CLOSURE_REACH_KM);
            if (spot) {
                addTo(found, roadAt(spot), spot.share);
            }
            yield 0;
        }
        for (const {road, there, back} of whenOpen) {
            minutesThere[road] = there;
            minutesBack[road] = back;
        }
        whenOpen = [...found.keys()].map(road => ({road, there: minutesThere[road], back: minutesBack[road]}));
        for (const {road} of whenOpen) {
            minutesThere[road] = minutesBack[road] = Infinity;
        }
        return found;
    }

    function* setClosures(places: LatLng[]): Steps<void> {
        const before = network.barriers;
        const after = yield* bar(places);
        const changed = [...before.keys(), ...after.keys()].filter(road => before.has(road) !== after.has(road));
        network.barriers = after;
        if (changed.length > 0) {
            yield* retimeArcs(hierarchy, roads, changed);
            network.isConnected = yield* asPart(connectionsOf(hierarchy), 1, 1);
        }
    }

    function runOf(road: number): number[] {
        const at = firstRoads.findIndex(first => first > road) - 1;
        return pieces[at].runsOf(road - firstRoads[at])[0];
    }

    const barriers = yield* bar(closures);
    const hierarchy = timed ? hierarchyIn(timed, roads.junctions) : yield* asPart(layHierarchy(roads), 0, 0);
    if (!timed) {
        yield* timeArcs(hierarchy, roads);
    }
    const isConnected = yield* asPart(connectionsOf(hierarchy), 1, 1);
    const network: Network = {
        pieces,
        speeds,
        hierarchy,
        from,
        to,
        km,
        barriers,
        roadAt,
        runOf,
        isConnected,
        setClosures,
    };
    return network;
}
