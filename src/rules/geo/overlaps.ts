import {KM_PER_DEGREE, RADIANS} from './distance';
import {type Boundary, type Bounds, boundsMeet, boundsOf, verticesOf} from './shapes';

export interface Measured {
    boundary: Boundary;
    areaHa: number;
}

const SLICES = 32;
/** Neighbours traced one at a time always share a sliver along the fence. */
const NEGLIGIBLE = {ha: 0.5, share: 0.01};

/** For the middle of each slice, the longitudes at which the boundary is entered and left. One pass serves them all. */
function cutsBySlice(boundary: Boundary, south: number, step: number): number[][] {
    const cuts: number[][] = Array.from({length: SLICES}, () => []);
    for (const ring of boundary.flat()) {
        let from = ring[ring.length - 1];
        for (const to of ring) {
            const start = (from[1] - south) / step - 0.5;
            const end = (to[1] - south) / step - 0.5;
            const last = Math.min(SLICES, Math.max(start, end));
            for (let slice = Math.max(0, Math.ceil(Math.min(start, end))); slice < last; slice++) {
                cuts[slice].push(from[0] + ((slice - start) / (end - start)) * (to[0] - from[0]));
            }
            from = to;
        }
    }
    return cuts.map(row => row.sort((x, y) => x - y));
}

/** Summed over thin east-west slices of the box that both reach into: an estimate, which is enough for a warning. */
function sharedHa(a: Boundary, b: Boundary, south: number, north: number): number {
    const step = (north - south) / SLICES;
    const cutsOfB = cutsBySlice(b, south, step);
    let degrees = 0;
    cutsBySlice(a, south, step).forEach((first, slice) => {
        const second = cutsOfB[slice];
        for (let i = 0, j = 0; i < first.length && j < second.length; ) {
            degrees += Math.max(0, Math.min(first[i + 1], second[j + 1]) - Math.max(first[i], second[j]));
            if (first[i + 1] < second[j + 1]) {
                i += 2;
            } else {
                j += 2;
            }
        }
    });
    return degrees * step * Math.cos(((south + north) / 2) * RADIANS) * KM_PER_DEGREE ** 2 * 100;
}

/** For each shape that overlaps others, one of them and roughly how much they share. `pause` is awaited as it goes. */
export async function findOverlaps<Shape extends Measured>(
    shapes: Shape[],
    pause?: (fraction: number) => Promise<void>,
) {
    const placed = shapes
        .map((shape): {shape: Shape; bounds: Bounds} => ({shape, bounds: boundsOf(verticesOf(shape.boundary))}))
        .sort((a, b) => a.bounds[0] - b.bounds[0]);
    const overlaps = new Map<Shape, {other: Shape; ha: number}>();
    for (const [index, {shape, bounds}] of placed.entries()) {
        await pause?.(index / placed.length);
        for (let next = index + 1; next < placed.length && placed[next].bounds[0] < bounds[2]; next++) {
            const {shape: other, bounds: otherBounds} = placed[next];
            if (!boundsMeet(bounds, otherBounds) || (overlaps.has(shape) && overlaps.has(other))) {
                continue;
            }
            const [south, north] = [Math.max(bounds[1], otherBounds[1]), Math.min(bounds[3], otherBounds[3])];
            await pause?.(index / placed.length);
            const ha = north > south ? sharedHa(shape.boundary, other.boundary, south, north) : 0;
            if (ha > Math.min(NEGLIGIBLE.ha, NEGLIGIBLE.share * Math.min(shape.areaHa, other.areaHa))) {
                overlaps.set(shape, overlaps.get(shape) ?? {other, ha});
                overlaps.set(other, overlaps.get(other) ?? {other: shape, ha});
            }
        }
    }
    return overlaps;
}
