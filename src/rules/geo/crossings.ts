import RBush, {type BBox} from 'rbush';
import {type Boundary, isSameVertex, type Ring, type Vertex} from './shapes';

/** About a millimetre. A vertex this close to an edge touches it, which is not a crossing. */
const TOUCH = 1e-8;
const ENOUGH_CROSSINGS = 20;

interface Edge extends BBox {
    before: Vertex;
    from: Vertex;
    to: Vertex;
    length: number;
    order: number;
}

function edgesOf(boundary: Boundary): Edge[] {
    let order = 0;
    return boundary.flat().flatMap(ring =>
        ring.map((from, index) => {
            const to = ring[(index + 1) % ring.length];
            return {
                before: ring[(index + ring.length - 1) % ring.length],
                order: order++,
                from,
                to,
                length: Math.hypot(to[0] - from[0], to[1] - from[1]),
                minX: Math.min(from[0], to[0]) - TOUCH,
                maxX: Math.max(from[0], to[0]) + TOUCH,
                minY: Math.min(from[1], to[1]) - TOUCH,
                maxY: Math.max(from[1], to[1]) + TOUCH,
            };
        }),
    );
}

/** How far a vertex is to the left of an edge's line; zero when it touches. */
function sideOf({from, to, length}: Edge, [x, y]: Vertex): number {
    const distance = ((to[0] - from[0]) * (y - from[1]) - (to[1] - from[1]) * (x - from[0])) / length;
    return Math.abs(distance) > TOUCH ? distance : 0;
}

const isNear = (a: Vertex, b: Vertex) => Math.abs(a[0] - b[0]) <= TOUCH && Math.abs(a[1] - b[1]) <= TOUCH;

/** Whether the line through `corner.from` goes from one side of `other` to the other exactly at that vertex. */
function passesThrough(corner: Edge, other: Edge): boolean {
    const [x, y] = corner.from;
    const isOnOther =
        x >= other.minX && x <= other.maxX && y >= other.minY && y <= other.maxY && sideOf(other, corner.from) === 0;
    if (!isOnOther || [other.to, corner.before, corner.to].some(vertex => isNear(corner.from, vertex))) {
        return false;
    }
    const bearing = (vertex: Vertex) => Math.atan2(vertex[1] - y, vertex[0] - x);
    const ends = [bearing(isNear(corner.from, other.from) ? other.before : other.from), bearing(other.to)];
    const [low, high] = [Math.min(...ends), Math.max(...ends)];
    const [first, second] = [bearing(corner.before), bearing(corner.to)];
    const runsAlong = [first, second].some(angle => ends.some(end => Math.abs(Math.sin((angle - end) / 2)) < 1e-5));
    return !runsAlong && (first > low && first < high) !== (second > low && second < high);
}

function crossingOf(a: Edge, b: Edge): Vertex | null {
    const [start, end] = [sideOf(a, b.from), sideOf(a, b.to)];
    if (start * end < 0 && sideOf(b, a.from) * sideOf(b, a.to) < 0) {
        const share = start / (start - end);
        return [b.from[0] + share * (b.to[0] - b.from[0]), b.from[1] + share * (b.to[1] - b.from[1])];
    }
    return passesThrough(a, b) ? a.from : passesThrough(b, a) ? b.from : null;
}

function revisitedVertices(ring: Ring): Vertex[] {
    const sorted = [...ring].sort((a, b) => a[0] - b[0] || a[1] - b[1]);
    return sorted.filter((vertex, index) => index > 0 && isSameVertex(vertex, sorted[index - 1]));
}

/**
 * Where a boundary's lines cross, or a ring comes back to one of its own vertices; two rings may touch.
 * The search stops after a few, since a scribble has millions and the libraries for this list them all.
 */
export function crossingsOf(boundary: Boundary): Vertex[] {
    const edges = edgesOf(boundary);
    const index = new RBush<Edge>().load(edges);
    const crossings = boundary.flat().flatMap(revisitedVertices);
    for (let at = 0; at < edges.length && crossings.length < ENOUGH_CROSSINGS; at++) {
        for (const other of index.search(edges[at])) {
            const crossing = other.order > at && crossingOf(edges[at], other);
            if (crossing) {
                crossings.push(crossing);
            }
        }
    }
    return crossings.slice(0, ENOUGH_CROSSINGS);
}
