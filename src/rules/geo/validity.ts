import {sumOf} from '../../lib/lists';
import type {Problem} from '../refusal';
import {crossingsOf} from './crossings';
import {KM_PER_DEGREE} from './distance';
import {type Boundary, boundsMeet, boundsOf, innerPoint, isInside, type Part, type Vertex, windingOf} from './shapes';

/** Stored, this many come to about 0.6 MB; Android cannot read a row of 2 MB. */
export const MAX_VERTICES = 20_000;
export const MAX_RINGS = 500;
/** Half a square metre at the equator, doubled as `windingOf` gives it. */
const FLAT_WINDING = 1 / (KM_PER_DEGREE * 1000) ** 2;

export type BoundaryFault = Omit<Problem, 'path'>;

const isOnEarth = ([lng, lat]: Vertex) => Math.abs(lng) <= 180 && Math.abs(lat) <= 90;

function liesOnAnother(parts: Part[]): boolean {
    if (parts.length < 2) {
        return false;
    }
    const placed = parts.map(part => ({part, bounds: boundsOf(part[0]), inner: innerPoint([part])}));
    return placed.some(a => placed.some(b => a !== b && boundsMeet(a.bounds, b.bounds) && isInside(a.inner, [b.part])));
}

function hasStrayHole([outline, ...holes]: Part): boolean {
    const asParts = holes.map(hole => [hole]);
    return asParts.some(hole => !isInside(innerPoint([hole]), [[outline]])) || liesOnAnother(asParts);
}

/** Why a tidied boundary has no area that can be trusted, or null. */
export function faultOf(boundary: Boundary): BoundaryFault | null {
    const rings = boundary.flat();
    if (rings.length > MAX_RINGS) {
        return {key: 'properties.faults.tooManyRings', params: {limit: MAX_RINGS}};
    }
    if (sumOf(rings, ring => ring.length) > MAX_VERTICES) {
        return {key: 'properties.faults.tooManyVertices', params: {limit: MAX_VERTICES}};
    }
    if (!rings.every(ring => ring.every(isOnEarth))) {
        return {key: 'properties.faults.notDegrees'};
    }
    if (rings.length === 0 || boundary.some(part => part.length === 0) || rings.some(ring => ring.length < 3)) {
        return {key: 'properties.faults.tooFewVertices'};
    }
    if (rings.map(boundsOf).some(([west, , east]) => east - west > 180)) {
        return {key: 'properties.faults.antimeridian'};
    }
    const [crossing] = crossingsOf(boundary);
    if (crossing) {
        return {
            key: 'properties.faults.crosses',
            params: {place: `${crossing[1].toFixed(5)}, ${crossing[0].toFixed(5)}`},
        };
    }
    if (boundary.some(hasStrayHole)) {
        return {key: 'properties.faults.strayHole'};
    }
    const netWinding = (part: Part) =>
        part.reduce((sum, ring, index) => sum + (index === 0 ? 1 : -1) * Math.abs(windingOf(ring)), 0);
    if (sumOf(boundary, netWinding) < FLAT_WINDING) {
        return {key: 'properties.faults.flat'};
    }
    return liesOnAnother(boundary) ? {key: 'properties.faults.partsOverlap'} : null;
}
