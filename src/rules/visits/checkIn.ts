import {type Instant} from '../dates';
import {type Boundary, distanceKm, distanceToBoundaryKm, type LatLng, placeOf} from '../geo';

const FAR_FROM_PROPERTY_M = 500;
export const MINUTE_MS = 60_000;
const FORGOTTEN_AFTER_MIN = 120;

interface Mark {
    position: {accuracyM: number | null; manual: boolean} | null;
    distanceM: number | null;
}

export function isManual({position}: Mark): boolean {
    return !position || position.manual;
}

/** A poor fix gets the benefit of the doubt: only what lies beyond its accuracy counts. */
export function isFar({position, distanceM}: Mark): boolean {
    return distanceM !== null && distanceM - (position?.accuracyM ?? 0) > FAR_FROM_PROPERTY_M;
}

export function checkInFlagOf(checkIn: Mark | null): 'manual' | 'far' | null {
    if (!checkIn) {
        return null;
    }
    return isManual(checkIn) ? 'manual' : isFar(checkIn) ? 'far' : null;
}

interface Site {
    lat: number | null;
    lng: number | null;
    areaHa: number | null;
    boundary: Boundary | null;
}

/**
 * How far a point lies outside a property: from its gate or point, its boundary or any of its plots, whichever is
 * nearest. With nothing drawn, the property is taken as a circle of its area around its point.
 */
export function metresFromProperty(point: LatLng, property: Site, plots: Pick<Site, 'boundary'>[]): number | null {
    const drawn = [property, ...plots].flatMap(({boundary}) => (boundary ? [boundary] : []));
    const distances = drawn.map(boundary => distanceToBoundaryKm(point, boundary));
    const place = placeOf(property);
    if (place) {
        const radiusKm = drawn.length > 0 ? 0 : Math.sqrt((property.areaHa ?? 0) / 100 / Math.PI);
        distances.push(Math.max(0, distanceKm(point, place) - radiusKm));
    }
    return distances.length > 0 ? Math.round(Math.min(...distances) * 1000) : null;
}

/** When a visit that is still in progress probably lacks its check-out. */
export function forgottenAt(checkInTime: Instant, durationMin: number): Instant {
    return checkInTime + (durationMin + FORGOTTEN_AFTER_MIN) * MINUTE_MS;
}

/** Between the minutes that the clock showed, so that it agrees with the two times beside it. */
export function minutesBetween(from: Instant, to: Instant): number {
    return Math.floor(to / MINUTE_MS) - Math.floor(from / MINUTE_MS);
}
