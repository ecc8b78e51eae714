import {KM_PER_DEGREE, RADIANS} from './distance';
import {type Bounds, boundsOf, type LatLng, toVertex} from './shapes';

export interface XY {
    x: number;
    y: number;
}

export interface Size {
    width: number;
    height: number;
}

/** A view of the Web Mercator plane: its centre in world units (0 to 1, y down) and the world's width in pixels. */
export interface Camera extends XY {
    scale: number;
}

const MAX_LATITUDE = 85.051129;
/** Mapbox's zoom 0 is a world of 512 pixels. */
const WORLD_PIXELS = 512;
export const scaleAtZoom = (zoom: number) => WORLD_PIXELS * 2 ** zoom;
const [MIN_SCALE, LONE_POINT_SCALE, MAX_FIT_SCALE, MAX_SCALE] = [1, 13.5, 18, 21].map(scaleAtZoom);

export const zoomOf = (camera: Camera) => Math.log2(camera.scale / WORLD_PIXELS);

export function toWorld({lat, lng}: LatLng): XY {
    const clamped = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
    return {x: lng / 360 + 0.5, y: 0.5 - Math.atanh(Math.sin(clamped * RADIANS)) / (2 * Math.PI)};
}

export function fromWorld({x, y}: XY): LatLng {
    return {lat: Math.asin(Math.tanh((0.5 - y) * 2 * Math.PI)) / RADIANS, lng: (x - 0.5) * 360};
}

export function toScreen(point: LatLng, camera: Camera, {width, height}: Size): XY {
    const {x, y} = toWorld(point);
    return {x: (x - camera.x) * camera.scale + width / 2, y: (y - camera.y) * camera.scale + height / 2};
}

export function fromScreen({x, y}: XY, camera: Camera, {width, height}: Size): LatLng {
    return fromWorld({x: camera.x + (x - width / 2) / camera.scale, y: camera.y + (y - height / 2) / camera.scale});
}

function metresPerPixel(camera: Camera): number {
    return (360_000 * KM_PER_DEGREE * Math.cos(fromWorld(camera).lat * RADIANS)) / camera.scale;
}

export function fitCamera([west, south, east, north]: Bounds, {width, height}: Size, padding: number): Camera {
    const [from, to] = [toWorld({lat: north, lng: west}), toWorld({lat: south, lng: east})];
    const fitting = Math.min(
        Math.max(1, width - 2 * padding) / (to.x - from.x),
        Math.max(1, height - 2 * padding) / (to.y - from.y),
    );
    const scale = fitting === Infinity ? LONE_POINT_SCALE : Math.min(MAX_FIT_SCALE, fitting);
    return {x: (from.x + to.x) / 2, y: (from.y + to.y) / 2, scale};
}

/** Follows a drag by so many pixels. */
export function panCamera({x, y, scale}: Camera, by: XY): Camera {
    const within = (value: number) => Math.max(0, Math.min(1, value));
    return {x: within(x - by.x / scale), y: within(y - by.y / scale), scale};
}

/** Zooms while the place under `focus` stays there. */
export function zoomCamera(camera: Camera, factor: number, focus: XY, {width, height}: Size): Camera {
    const scale = Math.max(Math.min(MIN_SCALE, camera.scale), Math.min(MAX_SCALE, camera.scale * factor));
    const shift = 1 / camera.scale - 1 / scale;
    return {x: camera.x + (focus.x - width / 2) * shift, y: camera.y + (focus.y - height / 2) * shift, scale};
}

/** The longest round distance (1, 2 or 5 times a power of ten) that fits in so many pixels. */
export function scaleBar(camera: Camera, maxPixels: number): {metres: number; pixels: number} {
    const perPixel = metresPerPixel(camera);
    const power = 10 ** Math.floor(Math.log10(perPixel * maxPixels));
    const metres = power * ([5, 2].find(step => step * power <= perPixel * maxPixels) ?? 1);
    return {metres, pixels: metres / perPixel};
}

/** For a still drawing, as in a PDF: places points in a box of the given size, north up and y down. */
export function fitProjection(points: LatLng[], size: Size, padding = 0) {
    const camera = fitCamera(boundsOf(points.map(toVertex)), size, padding);
    return {camera, project: (point: LatLng) => toScreen(point, camera, size)};
}
