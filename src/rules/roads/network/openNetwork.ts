import {addTo} from '../../../lib/lists';
import {asPart, type Steps} from '../../../lib/steps';
import type {LatLng} from '../../geo';
import {isOneWay, KIND_COUNT, kmhOf, type Speeds} from '../kinds';
import type {Piece} from '../pack/piece';
import {buildHierarchy, componentsOf, forEachOf, type Hierarchy} from './hierarchy';
import {type RoadSpot, roadsNear} from './nearby';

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

export function* openNetwork(pieces: Piece[], speeds: Speeds, closures: LatLng[]): Steps<Network> {
    const {firstRoads, km, ...roads} = yield* asPart(joinPieces(pieces, speeds), 0, 0);
    const roadAt = ({piece, feature}: RoadSpot) => firstRoads[pieces.indexOf(piece)] + feature;
    const barriers = new Map<number, number[]>();
    for (const closure of closures) {
        const [spot] = roadsNear(pieces, closure, CLOSURE_REACH_KM);
        if (spot) {
            addTo(barriers, roadAt(spot), spot.share);
            roads.minutesThere[roadAt(spot)] = roads.minutesBack[roadAt(spot)] = Infinity;
        }
        yield 0;
    }

    const hierarchy = yield* buildHierarchy(roads);
    const components = yield* asPart(componentsOf(hierarchy), 1, 1);
    const sizes = new Int32Array(components.length);
    let largest = 0;
    const counting = forEachOf(components.length, junction => {
        largest = Math.max(largest, ++sizes[components[junction]]);
        return 0;
    });
    yield* asPart(counting, 1, 1);
    const fewest = Math.min(FRAGMENT_JUNCTIONS, largest / 4 + 2, largest);

    function runOf(road: number): number[] {
        const at = firstRoads.findIndex(first => first > road) - 1;
        return pieces[at].runsOf(road - firstRoads[at])[0];
    }

    const isConnected = (junction: number) => sizes[components[junction]] >= fewest;
    return {pieces, speeds, hierarchy, from: roads.from, to: roads.to, km, barriers, roadAt, runOf, isConnected};
}
