import {distanceKm, type LatLng} from '../geo';
import {type Drive, NO_DRIVE} from '../routes/problem';

export interface KnownDrive extends Drive {
    source: 'road' | 'corrected' | 'estimated';
}

/** By the `placeKey` of the place left, then of the place reached. */
export type Drives = Record<string, Record<string, KnownDrive>>;

/** What is known of getting from place to place. */
export interface Driving {
    roadFactor: number;
    speedKmh: number;
    /** Any leg that is not here is estimated from the straight line. */
    drives?: Drives;
    /** Absent when the organisation has no road pack. */
    roads?: 'ready' | 'opening';
}

// Writing numbers as text is slow, and a week asks for each of its places hundreds of times.
const keys = new WeakMap<LatLng, string>();

export function placeKey(place: LatLng): string {
    let key = keys.get(place);
    if (key === undefined) {
        keys.set(place, (key = `${place.lat},${place.lng}`));
    }
    return key;
}

/** A missing place is at no distance from anywhere. */
export function driveBetween(driving: Driving, from: LatLng | null, to: LatLng | null): KnownDrive {
    if (!from || !to) {
        return {...NO_DRIVE, source: 'estimated'};
    }
    const known = driving.drives?.[placeKey(from)]?.[placeKey(to)];
    if (known) {
        return known;
    }
    const km = distanceKm(from, to) * driving.roadFactor;
    return {minutes: (km * 60) / driving.speedKmh, km, source: 'estimated'};
}
