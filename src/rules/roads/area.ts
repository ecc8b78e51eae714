import {distanceKm, type LatLng, offsetByKm} from '../geo';
import type {Bounds} from '../geo/shapes';

/** Far enough to hold the way round by another bridge. */
export const AROUND_KM = 60;

const CELLS_PER_DEGREE = 10;
const CELLS_PER_ROW = 8192;

/** A part of the world, to a tenth of a degree. */
export interface Area {
    has(lat: number, lng: number): boolean;
    touches(bounds: readonly number[]): boolean;
}

export const EVERYWHERE: Area = {has: () => true, touches: () => true};

const cellOf = (degrees: number) => Math.floor(degrees * CELLS_PER_DEGREE);
const keyOf = (lat: number, lng: number) => cellOf(lat) * CELLS_PER_ROW + cellOf(lng);

export function boundsAround(place: LatLng, km: number): Bounds {
    const [from, to] = [offsetByKm(place, -km, -km), offsetByKm(place, km, km)];
    return [Math.max(-180, from.lng), from.lat, Math.min(180, to.lng), to.lat];
}

export const overlap = (a: readonly number[], b: readonly number[]) =>
    a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];

function someCellIn([west, south, east, north]: readonly number[], test: (key: number) => unknown): boolean {
    for (let row = cellOf(south); row <= cellOf(north); row++) {
        for (let column = cellOf(west), last = cellOf(east); column <= last; column++) {
            if (test(row * CELLS_PER_ROW + column)) {
                return true;
            }
        }
    }
    return false;
}

/** One place for each cell of this many tenths of a degree. */
const thinned = (places: LatLng[], cells: number) => [
    ...new Map(places.map(place => [keyOf(place.lat / cells, place.lng / cells), place])).values(),
];

/** What lies within so many km of the places, or of the middle between two that are a long drive apart. */
export function areaAround(places: LatLng[], km = AROUND_KM): Area {
    const few = thinned(places, 5);
    const middles = few.flatMap((one, at) =>
        few
            .slice(0, at)
            .filter(other => Math.abs(distanceKm(one, other) - 3 * km) < 1.5 * km)
            .map(other => ({lat: (one.lat + other.lat) / 2, lng: (one.lng + other.lng) / 2})),
    );
    const cells = new Set<number>();
    for (const place of [...thinned(places, 1), ...thinned(middles, 5)]) {
        someCellIn(boundsAround(place, km), key => void cells.add(key));
    }
    return {
        has: (lat, lng) => cells.has(keyOf(lat, lng)),
        touches: bounds => someCellIn(bounds, key => cells.has(key)),
    };
}
