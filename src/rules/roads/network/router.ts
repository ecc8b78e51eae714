import type {Steps} from '../../../lib/steps';
import type {LatLng} from '../../geo';
import {type Drive, NO_DRIVE} from '../../routes/problem';
import {type Drives, placeKey} from '../driving';
import type {Speeds} from '../kinds';
import {placesOf} from '../lines';
import type {Piece} from '../pack/piece';
import {type Access, accessOf, alongRoad} from './access';
import {type Climb, createClimber, descend, summitOf} from './climb';
import {arcBetween, type Direction} from './hierarchy';
import {type Network, openNetwork} from './openNetwork';

const MOST_REMEMBERED_PLACES = 400;
const PAIRS_PER_STEP = 10;

/** Places between which drives are wanted, both ways: each of the first with each of the second. */
export type Pairing = [LatLng[], LatLng[]];

export interface Router {
    /** Null where either place has no road, or no road leads from the one to the other. */
    drive(from: LatLng, to: LatLng): Drive | null;
    /** The way that `drive` takes. */
    line(from: LatLng, to: LatLng): LatLng[] | null;
    drives(pairings: Pairing[]): Steps<Drives>;
    /** Far quicker than opening the roads again. Nothing may be asked until it is done. */
    setClosures(closures: LatLng[]): Steps<void>;
    /** What took long to work out. `setClosures` changes it in place. */
    timed: Uint8Array;
}

type Terminal = Access & {leaving: Climb; arriving: Climb};

/** Turns shortcuts back into the roads that they stand for. */
function createUnpacker(network: Network) {
    const {hierarchy} = network;
    const {head, up, down} = hierarchy;
    const knownKm = new Map<number, number>();

    function kmOf(direction: Direction, arc: number, lower: number): number {
        const via = direction.via[arc];
        const key = direction === up ? arc : -1 - arc;
        let km = via < 0 ? network.km[-1 - via] : knownKm.get(key);
        if (km === undefined) {
            km =
                kmOf(direction === up ? down : up, arcBetween(hierarchy, via, lower), via) +
                kmOf(direction, arcBetween(hierarchy, via, head[arc]), via);
            knownKm.set(key, km);
        }
        return km;
    }

    /** Adds an arc's points to a line, from its higher end to its lower. */
    function trace(direction: Direction, arc: number, lower: number, line: LatLng[], isReversed = false): void {
        const via = direction.via[arc];
        if (via < 0) {
            const places = placesOf(network.runOf(-1 - via));
            line.push(...((network.from[-1 - via] === lower) === isReversed ? places : places.reverse()));
        } else {
            const halves = [
                {half: direction, end: head[arc]},
                {half: direction === up ? down : up, end: lower},
            ];
            (isReversed ? halves.reverse() : halves).forEach(({half, end}, at) =>
                trace(half, arcBetween(hierarchy, via, end), via, line, at === 1),
            );
        }
    }

    return {kmOf, trace};
}

function createRouter(network: Network): Router {
    const {up, down} = network.hierarchy;
    const climb = createClimber(network.hierarchy);
    let {kmOf, trace} = createUnpacker(network);
    const terminals = new Map<string, Terminal | null>();

    function terminalAt(place: LatLng): Terminal | null {
        let terminal = terminals.get(placeKey(place));
        if (terminal === undefined) {
            const access = accessOf(network, place);
            terminal = access && {...access, leaving: climb(access.exits, up), arriving: climb(access.entries, down)};
            if (terminals.size === MOST_REMEMBERED_PLACES) {
                terminals.clear();
            }
            terminals.set(placeKey(place), terminal);
        }
        return terminal;
    }

    /** Over a summit or, with a summit of −1, along the road that both are on. */
    function quickest(from: Terminal, to: Terminal): (Drive & {summit: number}) | null {
        const summit = summitOf(from.leaving, to.arriving);
        const minutes = summit < 0 ? Infinity : from.leaving.minutes[summit] + to.arriving.minutes[summit];
        const direct = from.road === to.road && alongRoad(network, from.spot, from.spot.share, to.spot.share);
        if (direct && direct.minutes <= minutes) {
            return {...direct, summit: -1};
        }
        if (summit < 0) {
            return null;
        }
        let km = 0;
        const exit = descend(from.leaving, summit, (arc, lower) => (km += kmOf(up, arc, lower)));
        const entry = descend(to.arriving, summit, (arc, lower) => (km += kmOf(down, arc, lower)));
        return {minutes, km: km + exit.km + entry.km, summit};
    }

    function drive(origin: LatLng, destination: LatLng): Drive | null {
        if (origin.lat === destination.lat && origin.lng === destination.lng) {
            return NO_DRIVE;
        }
        const from = terminalAt(origin);
        const to = terminalAt(destination);
        const way = from && to && quickest(from, to);
        return (
            way && {
                minutes: from.track.minutes + way.minutes + to.track.minutes,
                km: from.track.km + way.km + to.track.km,
            }
        );
    }

    /** From the summit down to where the place joins its road. */
    function slope({spot, road}: Terminal, side: Climb, direction: Direction, summit: number): LatLng[] {
        const points: LatLng[] = [];
        const ramp = descend(side, summit, (arc, lower) => trace(direction, arc, lower, points));
        const own = placesOf(network.runOf(road));
        return points.concat(
            ramp.share === 0 ? own.slice(0, spot.pointsBefore) : own.slice(spot.pointsBefore).reverse(),
        );
    }

    function line(origin: LatLng, destination: LatLng): LatLng[] | null {
        const [from, to] = [terminalAt(origin), terminalAt(destination)];
        const way = from && to && quickest(from, to);
        if (!way) {
            return null;
        }
        const [start, end] = [from.spot.pointsBefore, to.spot.pointsBefore];
        const own = placesOf(network.runOf(from.road));
        const between =
            way.summit >= 0
                ? slope(from, from.leaving, up, way.summit).reverse().concat(slope(to, to.arriving, down, way.summit))
                : own.slice(start, end).concat(own.slice(end, start).reverse());
        return [origin, from.spot.place].concat(between, to.spot.place, destination);
    }

    function* drives(pairings: Pairing[]): Steps<Drives> {
        const found: Drives = {};
        const rows = pairings.flatMap(([ones, others]) => ones.map(place => ({place, others})));
        const add = (from: LatLng, to: LatLng) => {
            const row = (found[placeKey(from)] ??= {});
            const leg = !(placeKey(to) in row) && drive(from, to);
            if (leg) {
                row[placeKey(to)] = {minutes: leg.minutes, km: leg.km, source: 'road'};
            }
        };
        for (const [done, {place, others}] of rows.entries()) {
            for (let at = 0; at < others.length; at++) {
                const known = terminals.size;
                add(place, others[at]);
                add(others[at], place);
                if (terminals.size !== known || at % PAIRS_PER_STEP === 0) {
                    yield done / rows.length;
                }
            }
        }
        return found;
    }

    function* setClosures(closures: LatLng[]): Steps<void> {
        yield* network.setClosures(closures);
        terminals.clear();
        ({kmOf, trace} = createUnpacker(network));
    }

    return {drive, line, drives, setClosures, timed: network.hierarchy.bytes};
}

/** Far quicker with the `timed` of a router that had the same speeds, closures and pieces, in the same order. */
export function* openRouter(
    pieces: Piece[],
    speeds: Speeds,
    closures: LatLng[] = [],
    timed?: Uint8Array,
): Steps<Router> {
    return createRouter(yield* openNetwork(pieces, speeds, closures, timed));
}
