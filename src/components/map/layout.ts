import type {MapHandle, MapLine, MapMarker, MapShape} from '../../device/map/scene';
import {type Camera, scaleBar, type Size, toScreen, toWorld, type XY} from '../../rules/geo/projection';
import {
    type Bounds,
    boundsOf,
    innerPoint,
    type LatLng,
    toLatLng,
    toMultiPolygon,
    verticesOf,
} from '../../rules/geo/shapes';
import type {Town} from '../../rules/roads/roadMap';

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

export interface Caption extends XY {
    text: string;
    isTown?: boolean;
}

/** Smaller shapes are drawn this big, so that a whole region's plots still show. */
const SPECK = 4;
const LETTER_WIDTH = 6.6;
const CAPTION_HEIGHT = 16;
const MAX_CAPTIONS = 80;
const MAX_CAPTION_LETTERS = 22;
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

/** The names that fit in their shape and cover no marker or other name. */
export function captionsOn(
    viewport: Viewport,
    shapes: ProjectedShape[],
    markers: (MapMarker & XY)[],
    selectedId?: string | null,
    towns: Town[] = [],
): Caption[] {
    const shorten = (text: string) => {
        const letters = [...text];
        return letters.length > MAX_CAPTION_LETTERS ? `${letters.slice(0, MAX_CAPTION_LETTERS - 1).join('')}…` : text;
    };
    const widthOf = (text: string) => text.length * LETTER_WIDTH;
    const isCrowded = markers.length > MAX_CAPTIONS;
    const titles = markers
        .filter(marker => marker.title && (!isCrowded || marker.id === selectedId))
        .sort((a, b) => Number(b.id === selectedId) - Number(a.id === selectedId))
        .map(({x, y, title = '', label}) => ({x, y: y + (label === undefined ? 17 : 24), text: shorten(title)}));
    const names = shapes
        .filter(
            ({label, extent}) =>
                label && (extent[2] - extent[0]) * viewport.camera.scale > widthOf(shorten(label)) * 0.8,
        )
        .slice(0, MAX_CAPTIONS)
        .map(({boundary, label = ''}) => ({
            ...toScreen(innerPoint(boundary), viewport.camera, viewport.size),
            text: shorten(label),
        }));
    // Above the town's centre, which is often where the base is marked.
    const places = pointsOn(viewport, towns)
        .slice(0, MAX_CAPTIONS)
        .map(({x, y, name}) => ({x, y: y - 17, text: shorten(name), isTown: true}));

    const taken: Caption[] = markers.map(({x, y}) => ({x, y, text: '   '}));
    return [...titles, ...names, ...places].filter(caption => {
        const covers = (other: Caption) =>
            Math.abs(other.y - caption.y) < CAPTION_HEIGHT &&
            Math.abs(other.x - caption.x) < (widthOf(other.text) + widthOf(caption.text)) / 2;
        return !taken.some(covers) && taken.push(caption) > 0;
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
