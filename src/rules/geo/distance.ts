import {type Boundary, isInside, type LatLng, type Vertex} from './shapes';

const EARTH_RADIUS_KM = 6371.0088;
export const RADIANS = Math.PI / 180;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS;

/** Straight-line distance by the haversine formula. */
export function distanceKm(a: LatLng, b: LatLng): number {
    const haversine =
        Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
        Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
    return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The point so many km east and north, for distances of a farm's scale. */
export function offsetByKm({lat, lng}: LatLng, eastKm: number, northKm: number): LatLng {
    return {lat: lat + northKm / KM_PER_DEGREE, lng: lng + eastKm / (KM_PER_DEGREE * Math.cos(lat * RADIANS))};
}

/** The nearest point of an edge, on a plane that is true around the given point. */
export function nearestOnEdge(point: LatLng, [x1, y1]: Vertex, [x2, y2]: Vertex): LatLng {
    const squeeze = Math.cos(point.lat * RADIANS) ** 2;
    const along =
        ((point.lng - x1) * (x2 - x1) * squeeze + (point.lat - y1) * (y2 - y1)) /
        ((x2 - x1) ** 2 * squeeze + (y2 - y1) ** 2);
    const share = Math.max(0, Math.min(1, along || 0));
    return {lng: x1 + share * (x2 - x1), lat: y1 + share * (y2 - y1)};
}

/** Zero inside the boundary, else the distance to its nearest edge. */
export function distanceToBoundaryKm(point: LatLng, boundary: Boundary): number {
    if (isInside(point, boundary)) {
        return 0;
    }
    let nearest = Infinity;
    for (const ring of boundary.flat()) {
        ring.forEach((vertex, index) => {
            const onEdge = nearestOnEdge(point, vertex, ring[(index + 1) % ring.length]);
            nearest = Math.min(nearest, distanceKm(point, onEdge));
        });
    }
    return nearest;
}
