import {type MapMarker, type MapScene, markerRadius} from '../../device/map/scene';
import {addTo} from '../../lib/lists';
import {distanceKm, type LatLng} from '../../rules/geo';
import {fromWorld, toWorld, type XY} from '../../rules/geo/projection';
import {pixelsApart} from './layout';

/** Markers within this many pixels of a pile's first are in that pile. It is more than any marker is wide. */
const PILE_PIXELS = 40;
/** A pile is spread if its markers' widths add up to no more than this. A larger one becomes one marker with its count. */
const MOST_SPREAD_PIXELS = 170;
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

function createCells<Item extends XY>() {
    const cells = new Map<number, Item[]>();
    const keyOf = ({x, y}: XY) => Math.floor(x / PILE_PIXELS) * 2 ** 26 + Math.floor(y / PILE_PIXELS);
    const around = [0, -1, 1].flatMap(across => [0, -1, 1].map(down => across * 2 ** 26 + down));

    function findNear(point: XY, test: (item: Item) => boolean): Item | undefined {
        const key = keyOf(point);
        for (const step of around) {
            const found = cells.get(key + step)?.find(test);
            if (found) {
                return found;
            }
        }
    }

    return {add: (item: Item) => addTo(cells, keyOf(item), item), findNear};
}

/** Lays markers out so that none covers another, in a world that is `scale` pixels wide. Earlier ones keep their places. */
export function unclutter(markers: MapMarker[], scale: number, groupColor: string): Uncluttered {
    const pixelOf = (place: LatLng): XY => {
        const {x, y} = toWorld(place);
        return {x: x * scale, y: y * scale};
    };
    const piles: MapMarker[][] = [];
    const pileCells = createCells<XY & {members: MapMarker[]}>();
    for (const marker of markers) {
        const at = pixelOf(marker);
        if (!pileCells.findNear(at, pile => pixelsApart(pile, at) < PILE_PIXELS)?.members.push(marker)) {
            pileCells.add({...at, members: piles[piles.push([marker]) - 1]});
        }
    }

    const groups = new Map<string, MapMarker[]>();
    const grouped = piles.flatMap((members): MapMarker[] => {
        const width = members.reduce((sum, marker) => sum + 2 * markerRadius(marker), 0);
        if (width <= MOST_SPREAD_PIXELS || members.every(marker => distanceKm(marker, members[0]) < SAME_PLACE_KM)) {
            return members;
        }
        const mean = (axis: keyof LatLng) => members.reduce((sum, marker) => sum + marker[axis], 0) / members.length;
        const id = `group ${members[0].id}`;
        const color = members.every(marker => marker.color === members[0].color) ? members[0].color : groupColor;
        groups.set(id, members);
        return [{id, lat: mean('lat'), lng: mean('lng'), label: `×${members.length}`, color}];
    });

    const taken = createCells<XY & {radius: number}>();
    const leaders: LatLng[][] = [];
    const spread = grouped.map(marker => {
        const [home, radius] = [pixelOf(marker), markerRadius(marker)];
        const isTaken = (spot: XY) =>
            taken.findNear(spot, other => pixelsApart(other, spot) < other.radius + radius + GAP);
        let at = home;
        for (let turn = 1; isTaken(at); turn++) {
            const reach = radius * Math.sqrt(turn / 2);
            at = {x: home.x + reach * Math.cos(turn * GOLDEN_ANGLE), y: home.y + reach * Math.sin(turn * GOLDEN_ANGLE)};
        }
        taken.add({...at, radius});
        if (at === home) {
            return marker;
        }
        const moved = {...marker, ...fromWorld({x: at.x / scale, y: at.y / scale})};
        leaders.push([marker, moved]);
        return moved;
    });
    return {markers: spread, leaders, groups};
}
