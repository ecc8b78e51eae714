import geographiclib from 'geographiclib-geodesic';
import {sum} from '../../lib/lists';
import type {Boundary, Ring} from './shapes';

const SQUARE_METRES_PER_HA = 10_000;

function ringAreaHa(ring: Ring): number {
    const polygon = geographiclib.Geodesic.WGS84.Polygon();
    ring.forEach(([lng, lat]) => polygon.AddPoint(lat, lng));
    return Math.abs(polygon.Compute(false, true).area ?? 0) / SQUARE_METRES_PER_HA;
}

/** On the WGS84 ellipsoid, whichever way the rings run: holes subtracted, parts summed. */
export function areaHaOf(boundary: Boundary): number {
    const signed = boundary.flatMap(part => part.map((ring, index) => (index === 0 ? 1 : -1) * ringAreaHa(ring)));
    return Number(sum(signed).toFixed(7));
}
