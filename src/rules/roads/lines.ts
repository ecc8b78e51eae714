// Geometry on runs, which are x, y, x, y… in millionths of a degree.
import type {LatLng} from '../geo';
import {KM_PER_DEGREE, RADIANS} from '../geo/distance';
import {placeAt, UNITS_PER_DEGREE} from './roadMap';

const KM_PER_UNIT = KM_PER_DEGREE / UNITS_PER_DEGREE;
const squeezeAt = (y: number) => Math.cos((y / UNITS_PER_DEGREE) * RADIANS);

/** A point on a run. */
export interface Spot {
    place: LatLng;
    /** How many of the run's points come before it. */
    pointsBefore: number;
    /** The share of the run's length that comes before it. */
    share: number;
    /** From the place that was asked about. */
    awayKm: number;
}

export function runKm(run: number[]): number {
    let units = 0;
    for (let at = 2; at < run.length; at += 2) {
        units += Math.hypot((run[at] - run[at - 2]) * squeezeAt(run[at + 1]), run[at + 1] - run[at - 1]);
    }
    return units * KM_PER_UNIT;
}

export const placesOf = (run: number[]) =>
    Array.from({length: run.length / 2}, (_, at) => placeAt(run[at * 2], run[at * 2 + 1]));

export function nearestOnRun(run: number[], {lat, lng}: LatLng): Spot {
    const x = lng * UNITS_PER_DEGREE;
    const y = lat * UNITS_PER_DEGREE;
    const squeeze = squeezeAt(y);
    let length = 0;
    let best = {away: Infinity, at: 2, part: 0, before: 0};
    for (let at = 2; at < run.length; at += 2) {
        const east = (run[at] - run[at - 2]) * squeeze;
        const north = run[at + 1] - run[at - 1];
        const toEast = (x - run[at - 2]) * squeeze;
        const toNorth = y - run[at - 1];
        const side = Math.hypot(east, north);
        const part = Math.max(0, Math.min(1, (toEast * east + toNorth * north) / (side * side) || 0));
        const away = Math.hypot(toEast - part * east, toNorth - part * north);
        best = away < best.away ? {away, at, part, before: length + part * side} : best;
        length += side;
    }
    const {away, at, part, before} = best;
    const place = placeAt(
        run[at - 2] + part * (run[at] - run[at - 2]),
        run[at - 1] + part * (run[at + 1] - run[at - 1]),
    );
    return {place, pointsBefore: at / 2, share: before / length || 0, awayKm: away * KM_PER_UNIT};
}

/** Whether the straight line between two places crosses the run. */
export function crossesRun(run: number[], from: LatLng, to: LatLng): boolean {
    const [x, y] = [from.lng * UNITS_PER_DEGREE, from.lat * UNITS_PER_DEGREE];
    const [east, north] = [to.lng * UNITS_PER_DEGREE - x, to.lat * UNITS_PER_DEGREE - y];
    const across = (at: number) => (run[at] - x) * north - (run[at + 1] - y) * east;
    const along = (at: number) => ((run[at] - x) * east + (run[at + 1] - y) * north) / (east * east + north * north);
    for (let at = 2, before = across(0); at < run.length; at += 2) {
        const after = across(at);
        const met =
            before > 0 === after > 0 ? -1 : along(at - 2) + ((along(at) - along(at - 2)) * before) / (before - after);
        if (met > 0 && met < 1) {
            return true;
        }
        before = after;
    }
    return false;
}
