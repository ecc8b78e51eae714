import {type MapMarker, type MapScene, markerRadius} from '../../device/map/scene';
import {addTo} from '../../lib/lists';
import {distanceKm, type LatLng} from '../../rules/geo';
import {fromWorld, toWorld, type XY} from '../../rules/geo/projection';
import {pixelsApart} from './layout';

/** Markers within this many pixels of a pile's first are in that pile. It is more than any marker is wide. */
const PILE_PIXELS = 40;
/** A pile is spread if its markers' widths add up to no more than this. A larger one becomes one marker with its count. */
const MOST_SPREAD_PIXELS = 170;
/** Nor is one spread where markers already cover this share of the ground, as it would push them all out of place. */
const MOST_COVERED = 0.55;
/** Zooming in would never part a pile this tight, so it is always spread. */
const SAME_PLACE_KM = 0.02;
const GAP = 3;
const GOLDEN_ANGLE = 2.39996;

export interface Uncluttered extends Required<Pick<MapScene, 'markers'>> {
    /** From each marker that was moved aside to its true place. */
    leaders: LatLng[][];
    /** By the id of the marker that stands for them. */
    groups: Map<string, MapMarker[]>;
}

const keyOf = ({x, y}: XY) => Math.floor(x / PILE_PIXELS) * 2 ** 26 + Math.floor(y / PILE_PIXELS);
/** From a cell's key to its own and its eight neighbours'. */
const AROUND = [0, -1, 1].flatMap(across => [0, -1, 1].map(down => across * 2 ** 26 + down));

function createCells<Item extends XY>() {
    const cells = new Map<number, Item[]>();

    function findNear(point: XY, test: (item: Item) => boolean): Item | undefined {
        const key = keyOf(point);
        for (const step of AROUND) {
            const found = cells.get(key + step)?.find(test);
            if (found) {
                return found;
            }
        }
    }

    return {add: (item: Item) => addTo(cells, keyOf(item), item), findNear};
}

type PixelOf = (place: LatLng) => XY;

/** Gives a function that tells what share of the ground about a point the markers would cover. */
function coverageOf(markers: MapMarker[], pixelOf: PixelOf): (point: XY) => number {
    const areas = new Map<number, number>();
    for (const marker of markers) {
        const key = keyOf(pixelOf(marker));
        areas.set(key, (areas.get(key) ?? 0) + (2 * markerRadius(marker) + GAP) ** 2);
    }
    return point =>
        AROUND.reduce((sum, step) => sum + (areas.get(keyOf(point) + step) ?? 0), 0) /
        (AROUND.length * PILE_PIXELS ** 2);
}

function pilesOf(markers: MapMarker[], pixelOf: PixelOf): MapMarker[][] {
    const piles: MapMarker[][] = [];
    const cells = createCells<XY & {members: MapMarker[]}>();
    for (const marker of markers) {
        const at = pixelOf(marker);
        if (marker.isLandmark) {
            piles.push([marker]);
        } else if (!cells.findNear(at, pile => pixelsApart(pile, at) < PILE_PIXELS)?.members.push(marker)) {
            cells.add({...at, members: piles[piles.push([marker]) - 1]});
        }
    }
    return piles;
}

/** Each marker's nearest free spot, along a spiral. None goes further right than the rest, where the map's buttons are. */
function freeSpots(markers: MapMarker[], pixelOf: PixelOf): (XY | null)[] {
    const taken = createCells<XY & {radius: number}>();
    const homes = markers.map(pixelOf);
    const rightmost = homes.reduce((most, {x}) => Math.max(most, x), -Infinity) + GAP;
    // Hundreds of farms may share their town's position, and each carries the spiral on from the last.
    const turns = new Map<string, number>();
    return markers.map((marker, index) => {
        const [home, radius, key] = [homes[index], markerRadius(marker), `${marker.lat} ${marker.lng}`];
        const isTaken = (spot: XY) =>
            spot.x > rightmost || taken.findNear(spot, other => pixelsApart(other, spot) < other.radius + radius + GAP);
        let at = home;
        for (let turn = turns.get(key) ?? 1; isTaken(at); turn++) {
            const reach = radius * Math.sqrt(turn / 2);
            at = {x: home.x + reach * Math.cos(turn * GOLDEN_ANGLE), y: home.y + reach * Math.sin(turn * GOLDEN_ANGLE)};
            turns.set(key, turn);
        }
        taken.add({...at, radius});
        return at === home ? null : at;
    });
}

/** Lays markers out so that none covers another, in a world that is `scale` pixels wide. Earlier ones keep their places. */
export function unclutter(markers: MapMarker[], scale: number, groupColor: string): Uncluttered {
    const pixelOf = (place: LatLng): XY => {
        const {x, y} = toWorld(place);
        return {x: x * scale, y: y * scale};
    };
    const coverageAt = coverageOf(markers, pixelOf);
    const hasRoom = (members: MapMarker[]) =>
        members.reduce((sum, marker) => sum + 2 * markerRadius(marker), 0) <= MOST_SPREAD_PIXELS &&
        coverageAt(pixelOf(members[0])) <= MOST_COVERED;

    const groups = new Map<string, MapMarker[]>();
    const grouped = pilesOf(markers, pixelOf).flatMap((members): MapMarker[] => {
        if (members.every(marker => distanceKm(marker, members[0]) < SAME_PLACE_KM) || hasRoom(members)) {
            return members;
        }
        const mean = (axis: keyof LatLng) => members.reduce((sum, marker) => sum + marker[axis], 0) / members.length;
        const id = `group ${members[0].id}`;
        const color = members.every(marker => marker.color === members[0].color) ? members[0].color : groupColor;
        groups.set(id, members);
        return [{id, lat: mean('lat'), lng: mean('lng'), label: `×${members.length}`, color}];
    });

    const spots = freeSpots(grouped, pixelOf);
    const leaders: LatLng[][] = [];
    const spread = grouped.map((marker, index) => {
        const at = spots[index];
        if (!at) {
            return marker;
        }
        const moved = {...marker, ...fromWorld({x: at.x / scale, y: at.y / scale})};
        leaders.push([marker, moved]);
        return moved;
    });
    return {markers: spread, leaders, groups};
}
