import RBush from 'rbush';
import {KM_PER_DEGREE, RADIANS} from './distance';
import {type Boundary, boundsMeet, boundsOf, verticesOf} from './shapes';

export interface Measured {
    boundary: Boundary;
    areaHa: number;
}

const SLICES = 32;
const FINE_SLICES = 512;
/** Neighbours traced one at a time always share a sliver along the fence. */
const NEGLIGIBLE = {ha: 0.5, share: 0.01};

/** For the middle of each slice, the longitudes at which the boundary is entered and left. One pass serves them all. */
function cutsBySlice(boundary: Boundary, south: number, step: number, slices: number): number[][] {
    const cuts: number[][] = Array.from({length: slices}, () => []);
    for (const ring of boundary.flat()) {
        let from = ring[ring.length - 1];
        for (const to of ring) {
            const start = (from[1] - south) / step - 0.5;
            const end = (to[1] - south) / step - 0.5;
            const last = Math.min(slices, Math.max(start, end));
            for (let slice = Math.max(0, Math.ceil(Math.min(start, end))); slice < last; slice++) {
                cuts[slice].push(from[0] + ((slice - start) / (end - start)) * (to[0] - from[0]));
            }
            from = to;
        }
    }
    return cuts.map(row => row.sort((x, y) => x - y));
}

/** Summed over thin east-west slices of the box that both reach into: an estimate, which is enough for a warning. */
function sharedHa(a: Boundary, b: Boundary, south: number, north: number, slices = SLICES): number {
    const step = (north - south) / slices;
    const cutsOfB = cutsBySlice(b, south, step, slices);
    let degrees = 0;
    cutsBySlice(a, south, step, slices).forEach((first, slice) => {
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

export function haShared(a: Boundary, b: Boundary): number {
    const [first, second] = [a, b].map(boundary => boundsOf(verticesOf(boundary)));
    const [south, north] = [Math.max(first[1], second[1]), Math.min(first[3], second[3])];
    return boundsMeet(first, second) && north > south ? sharedHa(a, b, south, north, FINE_SLICES) : 0;
}

/** Both sums take the same slices, so a shape that lies inside gives exactly zero. */
export function haOutside(inner: Boundary, outer: Boundary): number {
    const [, south, , north] = boundsOf(verticesOf(inner));
    return sharedHa(inner, inner, south, north, FINE_SLICES) - sharedHa(inner, outer, south, north, FINE_SLICES);
}

/** For each shape that overlaps others, one of them and roughly how much they share. `pause` is awaited as it goes. */
export async function findOverlaps<Shape extends Measured>(
    shapes: Shape[],
    pause?: (fraction: number) => Promise<void>,
) {
    const placed = shapes.map((shape, order) => {
        const [minX, minY, maxX, maxY] = boundsOf(verticesOf(shape.boundary));
        return {shape, order, minX, minY, maxX, maxY};
    });
    const index = new RBush<(typeof placed)[number]>().load(placed);
    const overlaps = new Map<Shape, {other: Shape; ha: number}>();
    for (const box of placed) {
        const {shape, order} = box;
        await pause?.(order / placed.length);
        for (const near of overlaps.has(shape) ? [] : index.search(box)) {
            const other = near.shape;
            // An earlier shape with no overlap has been compared with this one.
            if (near.order <= order && !overlaps.has(other)) {
                continue;
            }
            const [south, north] = [Math.max(box.minY, near.minY), Math.min(box.maxY, near.maxY)];
            await pause?.(order / placed.length);
            const ha = north > south ? sharedHa(shape.boundary, other.boundary, south, north) : 0;
            if (ha > Math.min(NEGLIGIBLE.ha, NEGLIGIBLE.share * Math.min(shape.areaHa, other.areaHa))) {
                overlaps.set(shape, {other, ha});
                overlaps.set(other, overlaps.get(other) ?? {other: shape, ha});
                break;
            }
        }
    }
    return overlaps;
}
