import {distanceKm, nearestOnEdge} from './distance';
import {type Boundary, isInside, type LatLng, type Ring, toLatLng, toVertex} from './shapes';

type Address = [part: number, ring: number, index: number];

/** A boundary while it is edited. Every edit gives a new one, so undoing is going back to the one before. */
export interface Sketch {
    boundary: Boundary;
    selected: Address | null;
    /**
     * Where the next point goes: after the selected one while a ring is being traced, into the nearest side of a
     * finished one, or at the start of a new part or hole.
     */
    next: 'trace' | 'nearest' | 'part' | 'hole';
}

export const sketchOf = (boundary: Boundary | null): Sketch => ({
    boundary: boundary ?? [],
    selected: null,
    next: 'nearest',
});

const BETWEEN = '+';
const addressOf = (handleId: string) => handleId.replace(BETWEEN, '').split('.').map(Number) as Address;
export const selectedHandleOf = ({selected}: Sketch) => selected?.join('.');

/** Each vertex, and the middle of each side, in the order of their rings. */
export function handlesOf(boundary: Boundary) {
    return boundary.flatMap((part, partIndex) =>
        part.flatMap((ring, ringIndex) =>
            ring.flatMap(([lng, lat], index) => {
                const id = `${partIndex}.${ringIndex}.${index}`;
                const [nextLng, nextLat] = ring[(index + 1) % ring.length];
                const vertex = {id, kind: 'vertex' as const, lat, lng};
                const middle = {
                    id: id + BETWEEN,
                    kind: 'between' as const,
                    lat: (lat + nextLat) / 2,
                    lng: (lng + nextLng) / 2,
                };
                return ring.length < 3 ? [vertex] : [vertex, middle];
            }),
        ),
    );
}

function splice(
    boundary: Boundary,
    [partIndex, ringIndex, index]: Address,
    removed: number,
    ...added: LatLng[]
): Boundary {
    const edit = (ring: Ring) => [...ring.slice(0, index), ...added.map(toVertex), ...ring.slice(index + removed)];
    return boundary.map((part, at) =>
        at === partIndex ? part.map((ring, which) => (which === ringIndex ? edit(ring) : ring)) : part,
    );
}

function insertAfter(boundary: Boundary, [part, ring, index]: Address, point: LatLng, next: Sketch['next']): Sketch {
    const selected: Address = [part, ring, index + 1];
    return {boundary: splice(boundary, selected, 0, point), selected, next};
}

function nearestSide(boundary: Boundary, point: LatLng): Address {
    let best = {km: Infinity, address: [0, 0, 0] as Address};
    boundary.forEach((part, partIndex) =>
        part.forEach((ring, ringIndex) =>
            ring.forEach((vertex, index) => {
                const km = distanceKm(point, nearestOnEdge(point, vertex, ring[(index + 1) % ring.length]));
                best = km <= best.km ? {km, address: [partIndex, ringIndex, index]} : best;
            }),
        ),
    );
    return best.address;
}

export function addPoint({boundary, selected, next}: Sketch, point: LatLng): Sketch {
    const ring = [toVertex(point)];
    if (boundary.length === 0 || next === 'part') {
        return {boundary: [...boundary, [ring]], selected: [boundary.length, 0, 0], next: 'trace'};
    }
    if (next === 'hole') {
        const around = Math.max(
            0,
            boundary.findIndex(part => isInside(point, [part])),
        );
        const withHole = boundary.map((part, index) => (index === around ? [...part, ring] : part));
        return {boundary: withHole, selected: [around, boundary[around].length, 0], next: 'trace'};
    }
    return insertAfter(boundary, next === 'trace' && selected ? selected : nearestSide(boundary, point), point, next);
}

/** Selects a vertex, or makes one in the middle of a side. */
export function pressHandle(sketch: Sketch, handleId: string): Sketch {
    const {boundary} = sketch;
    const middle = handleId.endsWith(BETWEEN) && handlesOf(boundary).find(handle => handle.id === handleId);
    return middle
        ? insertAfter(boundary, addressOf(handleId), middle, 'nearest')
        : {boundary, selected: addressOf(handleId), next: 'nearest'};
}

export function moveSelected(sketch: Sketch, to: LatLng): Sketch {
    return sketch.selected ? {...sketch, boundary: splice(sketch.boundary, sketch.selected, 1, to)} : sketch;
}

/** The vertex before it is selected next. A ring goes with its last vertex, and a part with its outline. */
export function removeSelected(sketch: Sketch): Sketch {
    if (!sketch.selected) {
        return sketch;
    }
    const [part, ring, index] = sketch.selected;
    const edited = splice(sketch.boundary, sketch.selected, 1);
    const left = edited[part][ring].length;
    const boundary = edited
        .filter(([outline]) => outline.length > 0)
        .map(rings => rings.filter(({length}) => length > 0));
    return left > 0 ? {...sketch, boundary, selected: [part, ring, (index + left - 1) % left]} : sketchOf(boundary);
}

const WALK = {worstAccuracyM: 25, stepKm: 0.005, awayKm: 0.05, homeKm: 0.015, gapKm: 0.05};

/** What a GPS fix means for the ring being walked. Ending near the start keeps the walk from overshooting it. */
export function judgeFix({boundary, selected, next}: Sketch, fix: LatLng & {accuracyM: number | null}) {
    if ((fix.accuracyM ?? 0) > WALK.worstAccuracyM) {
        return 'weak';
    }
    if (next !== 'trace' || !selected) {
        return 'add';
    }
    const ring = boundary[selected[0]][selected[1]].map(toLatLng);
    if (
        ring.length >= 3 &&
        distanceKm(fix, ring[0]) < WALK.homeKm &&
        ring.some(point => distanceKm(point, ring[0]) > WALK.awayKm)
    ) {
        return 'closed';
    }
    return distanceKm(fix, ring[selected[2]]) < WALK.stepKm ? 'still' : 'add';
}

/**
 * A point on each side that joins two GPS fixes too far apart for the way between them to be known. It lies off the
 * side's middle, which has a handle. The side that leads back to the start counts once the walk is over.
 */
export function gapsOf({boundary, selected}: Sketch, fixes: LatLng[], isWalking: boolean): LatLng[] {
    const walked = new Set(fixes.map(fix => toVertex(fix).join()));
    const last = isWalking && selected && boundary[selected[0]][selected[1]][selected[2]];
    return boundary.flat().flatMap(ring =>
        ring.flatMap((from, index) => {
            const to = ring[(index + 1) % ring.length];
            const isWalked = from !== last && walked.has(from.join()) && walked.has(to.join());
            return isWalked && distanceKm(toLatLng(from), toLatLng(to)) > WALK.gapKm
                ? [{lng: (2 * from[0] + to[0]) / 3, lat: (2 * from[1] + to[1]) / 3}]
                : [];
        }),
    );
}
