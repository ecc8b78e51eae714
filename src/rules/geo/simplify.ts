import TinyQueue from 'tinyqueue';
import {type Part, type Ring, tidyRing, windingOf} from './shapes';
import {faultOf} from './validity';

const DECIMALS = 6;
const TRIES = 20;

/** Visvalingam's method: the vertex whose triangle is smallest goes first. Gives the indexes, the last to go first. */
function byImportance(ring: Ring): number[] {
    const before = ring.map((_, at) => (at + ring.length - 1) % ring.length);
    const after = ring.map((_, at) => (at + 1) % ring.length);
    const triangleAt = (at: number) => Math.abs(windingOf([ring[before[at]], ring[at], ring[after[at]]]));
    const entryOf = (at: number) => ({at, area: triangleAt(at)});
    const queue = new TinyQueue([...ring.keys()].map(entryOf), (a, b) => a.area - b.area);
    const gone = new Set<number>();
    for (let entry = queue.pop(); entry; entry = queue.pop()) {
        const {at, area} = entry;
        // A vertex is queued again when a neighbour goes, which outdates its earlier entry.
        if (!gone.has(at) && area === triangleAt(at)) {
            gone.add(at);
            [after[before[at]], before[after[at]]] = [after[at], before[at]];
            [before[at], after[at]].forEach(next => queue.push(entryOf(next)));
        }
    }
    return [...gone].reverse();
}

/** At most so many vertices a ring, to six decimals. Where that would make it cross itself, a few less are tried. */
export function simplifyPart(part: Part, maxVertices: number): {part: Part; isValid: boolean} {
    const rings = part.map(ring => tidyRing(ring.map(vertex => vertex.map(degrees => +degrees.toFixed(DECIMALS)))));
    const orders = rings.map(byImportance);
    const keeping = (count: number) =>
        rings.map((ring, index) =>
            orders[index]
                .slice(0, count)
                .sort((a, b) => a - b)
                .map(at => ring[at]),
        );
    for (let count = maxVertices; count >= Math.max(3, maxVertices - TRIES); count--) {
        const simpler = keeping(count);
        if (!faultOf([simpler])) {
            return {part: simpler, isValid: true};
        }
    }
    return {part: keeping(maxVertices), isValid: false};
}
