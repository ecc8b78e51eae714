export interface Place {
    lat: number;
    lng: number;
}

const MEAN_EARTH_RADIUS_KM = 6371.0088;
const RADIANS = Math.PI / 180;

/** The haversine formula. Routes need thousands of distances and only estimate roads, so a sphere will do. */
export function straightLineKm(from: Place, to: Place): number {
    const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
    const east = Math.sin(((to.lng - from.lng) * RADIANS) / 2);
    const chord = north * north + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * east * east;
    return 2 * MEAN_EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}
