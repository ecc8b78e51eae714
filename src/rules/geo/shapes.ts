export interface LatLng {
    lat: number;
    lng: number;
}

/** Longitude first, as in GeoJSON. */
export type Vertex = [lng: number, lat: number];
/** Its first vertex is not repeated at the end. */
export type Ring = Vertex[];
/** An outline, then its holes. */
export type Part = Ring[];
export type Boundary = Part[];
export type Bounds = [west: number, south: number, east: number, north: number];

export const toVertex = ({lat, lng}: LatLng): Vertex => [lng, lat];
export const toLatLng = ([lng, lat]: Vertex): LatLng => ({lat, lng});
export const isSameVertex = (a: Vertex, b: Vertex) => a[0] === b[0] && a[1] === b[1];
export const verticesOf = (boundary: Boundary): Vertex[] => boundary.flat(2) as Vertex[];
const closeRing = (ring: Ring): Vertex[] => [...ring, ring[0]];

/** A tenth of a millimetre: finer than any survey, and it bounds the size of a stored boundary. */
const roundDegrees = (degrees: number) => Math.round(degrees * 1e9) / 1e9;

/** Drops altitudes, repeated vertices and the closing one. */
export function tidyRing(positions: readonly number[][]): Ring {
    const ring: Ring = [];
    for (const [lng, lat] of positions) {
        const vertex: Vertex = [roundDegrees(lng), roundDegrees(lat)];
        if (ring.length === 0 || !isSameVertex(vertex, ring[ring.length - 1])) {
            ring.push(vertex);
        }
    }
    return ring.length > 1 && isSameVertex(ring[0], ring[ring.length - 1]) ? ring.slice(0, -1) : ring;
}

export function tidyBoundary(parts: readonly number[][][][]): Boundary {
    return parts.map(part => part.map(tidyRing));
}

export function boundsOf(vertices: readonly Vertex[]): Bounds {
    const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
    for (const [lng, lat] of vertices) {
        bounds[0] = Math.min(bounds[0], lng);
        bounds[1] = Math.min(bounds[1], lat);
        bounds[2] = Math.max(bounds[2], lng);
        bounds[3] = Math.max(bounds[3], lat);
    }
    return bounds;
}

export function boundsMeet(a: Bounds, b: Bounds): boolean {
    return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}

export function isWithin({lat, lng}: LatLng, bounds: Bounds): boolean {
    return lng >= bounds[0] && lng <= bounds[2] && lat >= bounds[1] && lat <= bounds[3];
}

/** The longitudes at which a parallel crosses the rings. */
function cutsAt(rings: Ring[], lat: number): number[] {
    const cuts: number[] = [];
    for (const ring of rings) {
        ring.forEach(([x1, y1], index) => {
            const [x2, y2] = ring[(index + 1) % ring.length];
            if (y1 > lat !== y2 > lat) {
                cuts.push(x1 + ((lat - y1) / (y2 - y1)) * (x2 - x1));
            }
        });
    }
    return cuts;
}

export function isInside({lat, lng}: LatLng, boundary: Boundary): boolean {
    return boundary.some(part => cutsAt(part, lat).filter(cut => cut > lng).length % 2 === 1);
}

/** The middle of the widest stretch halfway up a part. Unlike the centroid, it is never in a hole or a bend. */
export function innerPoint(boundary: Boundary): LatLng {
    let best = {width: -1, point: toLatLng(boundary[0][0][0])};
    for (const part of boundary) {
        const [, south, , north] = boundsOf(part[0]);
        // Just off the middle, where a drawn shape often has a vertex or a level edge.
        const lat = south + (north - south) * 0.5001;
        const cuts = cutsAt(part, lat).sort((a, b) => a - b);
        for (let index = 1; index < cuts.length; index += 2) {
            const width = cuts[index] - cuts[index - 1];
            if (width > best.width) {
                best = {width, point: {lat, lng: cuts[index] - width / 2}};
            }
        }
    }
    return best.point;
}

/** Twice the signed area in square degrees: positive when the ring runs anticlockwise. */
export function windingOf(ring: Ring): number {
    const [x0, y0] = ring[0];
    return ring.reduce((sum, [x1, y1], index) => {
        const [x2, y2] = ring[(index + 1) % ring.length];
        return sum + (x1 - x0) * (y2 - y0) - (x2 - x0) * (y1 - y0);
    }, 0);
}

/** Closed rings, with outlines anticlockwise and holes clockwise, as GeoJSON and KML ask. */
export function toMultiPolygon(boundary: Boundary): {type: 'MultiPolygon'; coordinates: Vertex[][][]} {
    const orient = (ring: Ring, index: number) =>
        windingOf(ring) > 0 === (index === 0) ? closeRing(ring) : closeRing(ring).reverse();
    return {type: 'MultiPolygon', coordinates: boundary.map(part => part.map(orient))};
}

/** Where a property is, or null while it has no place. */
export function placeOf(site: {lat: number | null; lng: number | null} | null | undefined): LatLng | null {
    return site && site.lat !== null && site.lng !== null ? {lat: site.lat, lng: site.lng} : null;
}
