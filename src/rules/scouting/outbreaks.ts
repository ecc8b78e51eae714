import {type LatLng, offsetByKm} from '../geo';

/** For this long a finding warns the growers around it. */
export const OUTBREAK_DAYS = 14;
/** They should be seen this soon after it. */
export const WARNING_DAYS = 3;

/** About 3 km. */
const GRID_DEGREES = 0.03;

/** The nearest point of a coarse grid: enough to warn the neighbours, and too little to point at a farm. */
export function blurred({lat, lng}: LatLng): LatLng {
    const snapped = (degrees: number) => Number((Math.round(degrees / GRID_DEGREES) * GRID_DEGREES).toFixed(2));
    return {lat: snapped(lat), lng: snapped(lng)};
}

const RING_SIDES = 48;

/** A closed line at this distance around a point. */
export function ringAround(centre: LatLng, km: number): LatLng[] {
    return Array.from({length: RING_SIDES + 1}, (_, at) => {
        const angle = (2 * Math.PI * at) / RING_SIDES;
        return offsetByKm(centre, km * Math.cos(angle), km * Math.sin(angle));
    });
}
