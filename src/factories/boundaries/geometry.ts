import {distanceKm} from '../../rules/geo/distance';
import {
    type Boundary,
    boundsMeet,
    boundsOf,
    innerPoint,
    isInside,
    type Part,
    type Ring,
    tidyBoundary,
    tidyRing,
    toLatLng,
    type Vertex,
    windingOf,
} from '../../rules/geo/shapes';
import {MAX_RINGS} from '../../rules/geo/validity';
import type {Problem} from '../../rules/refusal';

/** A walk or drive ends near where it began, never on the very spot. */
const CLOSING_GAP = {km: 0.03, shareOfLength: 0.1};

type Position = number[];
interface Geometry {
    type?: unknown;
    coordinates?: unknown;
    geometries?: unknown;
}

/** Positions nested in so many lists, or null if they are not that. Figures written as text are taken too. */
function positions<Shape>(value: unknown, depth: number): Shape | null {
    if (!Array.isArray(value)) {
        return null;
    }
    if (depth === 0) {
        const figures = value
            .slice(0, 2)
            .map(figure => (typeof figure === 'string' && figure.trim() ? Number(figure) : figure));
        return figures.length === 2 && figures.every(Number.isFinite) ? (figures as Shape) : null;
    }
    const items = value.map(item => positions(item, depth - 1));
    return items.includes(null) ? null : (items as Shape);
}

function isClosed(line: Position[]): boolean {
    const points = (line as Vertex[]).map(toLatLng);
    const gap = line.length > 3 ? distanceKm(points[0], points[points.length - 1]) : Infinity;
    const length = () => points.slice(1).reduce((sum, point, at) => sum + distanceKm(points[at], point), 0);
    return gap === 0 || (gap <= CLOSING_GAP.km && gap <= length() * CLOSING_GAP.shareOfLength);
}

const isRing = (ring: Ring = []) => ring.length >= 3;

/** Clipping in a GIS leaves parts and holes of one or two points. They have no area to lose. */
function withoutSpecks(boundary: Boundary): Boundary {
    return boundary.filter(([outline]) => isRing(outline)).map(part => part.filter(isRing));
}

/** Sorts loose rings into parts: a ring inside an outline is its hole, and one inside a hole is an island. */
function nest(lines: Position[][]): Boundary {
    const rings = lines.map(tidyRing).filter(isRing);
    if (rings.length < 2 || rings.length > MAX_RINGS) {
        return rings.map(ring => [ring]);
    }
    const largestFirst = rings
        .map(ring => ({ring, size: Math.abs(windingOf(ring)), bounds: boundsOf(ring)}))
        .sort((a, b) => b.size - a.size);
    const parts = new Map<Ring, Part>();
    largestFirst.forEach(({ring, bounds}, index) => {
        const inner = innerPoint([[ring]]);
        const around = largestFirst
            .slice(0, index)
            .filter(other => boundsMeet(bounds, other.bounds) && isInside(inner, [[other.ring]]));
        const part = parts.get(around[around.length - 1]?.ring);
        return part ? part.push(ring) : parts.set(ring, [ring]);
    });
    return [...parts.values()];
}

function membersOf(value: unknown): Geometry[] {
    const geometry = (value ?? {}) as Geometry;
    return Array.isArray(geometry.geometries) ? geometry.geometries.flatMap(membersOf) : [geometry];
}

/** How deeply each type of geometry nests its positions. `Rings` is a shapefile's polygon. */
const DEPTHS = new Map(Object.entries({multipolygon: 3, polygon: 2, rings: 2, multilinestring: 2, linestring: 1}));

/** The boundary that a geometry describes, or why it describes none. Polygons win over lines and label points. */
export function boundaryOf(geometry: unknown): Boundary | Problem['key'] {
    const parts: Position[][][] = [];
    const rings: Position[][] = [];
    const lines: Position[][] = [];
    let hasPoint = false;
    for (const member of membersOf(geometry)) {
        const type = typeof member.type === 'string' ? member.type.toLowerCase() : '';
        const depth = DEPTHS.get(type);
        hasPoint ||= type.endsWith('point');
        const shape = depth ? positions<never[]>(member.coordinates, depth) : [];
        if (!shape) {
            return 'boundaries.skipped.unreadable';
        }
        const into: unknown[] = type.endsWith('polygon') ? parts : type === 'rings' ? rings : lines;
        (type === 'polygon' || type === 'linestring' ? [shape] : shape).forEach(item => into.push(item));
    }
    if (parts.length + rings.length > 0) {
        return withoutSpecks([...tidyBoundary(parts), ...nest(rings)]);
    }
    if (lines.length === 0) {
        return hasPoint ? 'boundaries.skipped.point' : 'boundaries.skipped.empty';
    }
    // A track that was paused comes in several pieces, which close only together.
    const loops = lines.every(isClosed) ? lines : [lines.flat()];
    return loops.every(isClosed) ? nest(loops) : 'boundaries.skipped.openLine';
}
