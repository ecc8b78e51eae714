import type {MapHandle, MapLine, MapShape} from '../../device/map/scene';
import {type Camera, scaleBar, type Size, toScreen, toWorld, type XY} from '../../rules/geo/projection';
import {type Bounds, boundsOf, type LatLng, toLatLng, toMultiPolygon, verticesOf} from '../../rules/geo/shapes';

/** A drawing's camera and its size in pixels. */
export interface Viewport {
    camera: Camera;
    size: Size;
}

export interface ProjectedShape extends MapShape {
    rings: XY[][];
    /** In world units. */
    extent: Bounds;
}

/** How far a drawing reaches past each edge of the map, so that a pan has something to uncover. */
export const SHEET_MARGIN = 200;
/** Smaller shapes are drawn this big, so that a whole region's plots still show. */
const SPECK = 4;
/** An arrow stands short of the middle, so that those of a road driven both ways do not meet. */
const ARROW = {size: 8, at: 0.4, shortestRun: 160};
const HANDLE_SPACING = {vertex: 12, between: 24};

const pair = ({x, y}: XY) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
const isOnSheet = ({x, y}: XY, {width, height}: Size) => x >= 0 && y >= 0 && x <= width && y <= height;
export const pixelsApart = (a: XY, b: XY) => Math.hypot(a.x - b.x, a.y - b.y);

const projected = new WeakMap<MapShape['boundary'], Pick<ProjectedShape, 'rings' | 'extent'>>();

/** Done once for a boundary; panning and zooming then only scale it. */
export function projectShape(shape: MapShape): ProjectedShape {
    let known = projected.get(shape.boundary);
    if (!known) {
        const [west, south, east, north] = boundsOf(verticesOf(shape.boundary));
        const [from, to] = [toWorld({lng: west, lat: north}), toWorld({lng: east, lat: south})];
        const rings = toMultiPolygon(shape.boundary).coordinates.flat();
        known = {rings: rings.map(ring => ring.map(toLatLng).map(toWorld)), extent: [from.x, from.y, to.x, to.y]};
        projected.set(shape.boundary, known);
    }
    return {...shape, ...known};
}

function placeOn({camera, size}: Viewport) {
    const [left, top] = [size.width / 2 - camera.x * camera.scale, size.height / 2 - camera.y * camera.scale];
    return ({x, y}: XY): XY => ({x: x * camera.scale + left, y: y * camera.scale + top});
}

/** Leaves out the points that would fall on the same pixel as the one before. */
function trace(points: XY[]): string {
    let last = points[0];
    let path = `M${pair(last)}`;
    for (const point of points) {
        if (Math.abs(point.x - last.x) + Math.abs(point.y - last.y) >= 1.5) {
            path += `L${pair(point)}`;
            last = point;
        }
    }
    return path;
}

export function shapesOn({camera, size}: Viewport, shapes: ProjectedShape[]): ProjectedShape[] {
    const [reachX, reachY] = [size.width / 2 / camera.scale, size.height / 2 / camera.scale];
    return shapes.filter(
        ({extent: [left, top, right, bottom]}) =>
            right >= camera.x - reachX &&
            left <= camera.x + reachX &&
            bottom >= camera.y - reachY &&
            top <= camera.y + reachY,
    );
}

export function shapePath(viewport: Viewport, {rings, extent: [left, top, right, bottom]}: ProjectedShape): string {
    const place = placeOn(viewport);
    if (Math.max(right - left, bottom - top) * viewport.camera.scale < SPECK) {
        const {x, y} = place({x: (left + right) / 2, y: (top + bottom) / 2});
        return `M${pair({x: x - SPECK / 2, y: y - SPECK / 2})}v${SPECK}h${SPECK}v-${SPECK}Z`;
    }
    return rings.map(ring => `${trace(ring.map(place))}Z`).join('');
}

export function linePath({camera, size}: Viewport, {segments}: MapLine): string {
    const runs = segments.filter(segment => segment.length > 1);
    return runs.map(run => trace(run.map(point => toScreen(point, camera, size)))).join('');
}

function arrowOn(points: XY[]): string {
    const covered = [0];
    points.slice(1).forEach((point, at) => covered.push(covered[at] + pixelsApart(points[at], point)));
    const length = covered[covered.length - 1];
    if (length < ARROW.shortestRun) {
        return '';
    }
    const [tail, centre, head] = [-ARROW.size, 0, ARROW.size].map((offset): XY => {
        const along = length * ARROW.at + offset;
        const next = covered.findIndex(distance => distance >= along);
        const [from, to] = [points[next - 1], points[next]];
        const share = (along - covered[next - 1]) / (covered[next] - covered[next - 1]);
        return {x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share};
    });
    const heading = Math.atan2(head.y - tail.y, head.x - tail.x);
    const corners = [0, 2.3, -2.3].map(turn =>
        pair({
            x: centre.x + ARROW.size * Math.cos(heading + turn),
            y: centre.y + ARROW.size * Math.sin(heading + turn),
        }),
    );
    return `M${corners.join('L')}Z`;
}

export function arrowsPath({camera, size}: Viewport, {segments}: MapLine): string {
    return segments.map(run => arrowOn(run.map(point => toScreen(point, camera, size)))).join('');
}

export const dotPath = ({x, y}: XY, r: number) =>
    `M${pair({x: x - r, y})}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

/** One path for each colour, however many things have it: thousands of SVG nodes would stall a phone. */
export function mergeByColor<Item extends {color?: string}>(
    items: Item[],
    ink: string,
    pathOf: (item: Item) => string,
) {
    const paths = new Map<string, string>();
    items.forEach(item => paths.set(item.color ?? ink, (paths.get(item.color ?? ink) ?? '') + pathOf(item)));
    return [...paths];
}

export function pointsOn<Point extends LatLng>({camera, size}: Viewport, points: Point[] = []): (Point & XY)[] {
    return points.map(point => ({...point, ...toScreen(point, camera, size)})).filter(point => isOnSheet(point, size));
}

/** Only as many as fingers can tell apart; zooming in shows the rest. */
export function handlesOn(viewport: Viewport, handles: MapHandle[] | undefined, selectedId?: string | null) {
    let last: XY = {x: -Infinity, y: -Infinity};
    return pointsOn(viewport, handles).filter(handle => {
        const isShown = handle.id === selectedId || pixelsApart(handle, last) >= HANDLE_SPACING[handle.kind];
        last = isShown ? handle : last;
        return isShown;
    });
}

export const SCALE_BAR_PIXELS = 110;

/** Squares as wide as the scale bar. */
export function gridPath({camera, size: {width, height}}: Viewport): string {
    const {pixels} = scaleBar(camera, SCALE_BAR_PIXELS);
    const linesAcross = (length: number, centre: number) => {
        // The step changes a little with latitude; rounding it keeps the lines still while the map is panned.
        const step = Math.max(1, Math.round(pixels));
        const first = (((length / 2 - centre * camera.scale) % step) + step) % step;
        return Array.from({length: Math.ceil(length / step)}, (_, index) => Math.round(first + index * step) + 0.5);
    };
    return [
        ...linesAcross(width, camera.x).map(x => `M${x} 0V${height}`),
        ...linesAcross(height, camera.y).map(y => `M0 ${y}H${width}`),
    ].join('');
}
