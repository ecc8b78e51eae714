/* eslint-disable no-bitwise -- the sides of a view that a point lies beyond are a bit mask */
import type {Steps} from '../../lib/steps';
import {type Camera, fromScreen, type Size, toScreen, toWorld, type XY, zoomOf} from '../geo/projection';
import type {Bounds} from '../geo/shapes';
import {classOf, type RoadClass} from './kinds';
import {LAKE, type Piece, RIVER, TOWN} from './pack/piece';
import {type Town, UNITS_PER_DEGREE} from './roadMap';

/** In the order of drawing. Each has the zoom from which it shows, and its line's width in pixels; with none it is filled. */
const LAYERS = {
    lakes: {zoom: 5, ink: 'water', width: 0},
    rivers: {zoom: 5, ink: 'water', width: 3},
    streets: {zoom: 10.5, ink: 'lane', width: 1},
    tracks: {zoom: 10, ink: 'lane', width: 0.7},
    lanes: {zoom: 8, ink: 'lane', width: 1},
    roads: {zoom: 6.5, ink: 'road', width: 1},
    highways: {zoom: 4, ink: 'road', width: 2},
} as const;
type Layer = keyof typeof LAYERS;

const LAYER_OF: Record<RoadClass, Layer> = {
    ...{motorway: 'highways', trunk: 'highways', primary: 'highways', secondary: 'highways'},
    ...{tertiary: 'roads', link: 'roads', unclassified: 'lanes', track: 'tracks'},
    ...{residential: 'streets', service: 'streets', living_street: 'streets'},
};
const layerOfKind = Array.from({length: TOWN}, (_, kind) =>
    kind === RIVER ? 'rivers' : kind === LAKE ? 'lakes' : LAYER_OF[classOf(kind)],
);

/** By a town's size. */
const TOWN_ZOOMS = [4, 6.5, 9, 11];
/** A layer that would take a drawing past this many features is left out, the least important first. */
const MOST_FEATURES = 15_000;
const FEATURES_PER_STEP = 300;
/** Points closer than this many pixels add nothing to a line. */
const FINEST_PIXELS = 3;

/** Lines thin out over a region, where they would drown a route, and widen over a farm. */
function widening(zoom: number): number {
    return zoom < 10 ? Math.max(0.5, 2 ** ((zoom - 10) / 1.8)) : Math.min(4, 2 ** (Math.max(0, zoom - 11) / 2));
}

/** What lies under a map, in its pixels. */
export interface Basemap {
    /** SVG path data. */
    paths: {layer: Layer; path: string; ink: (typeof LAYERS)[Layer]['ink']; width: number}[];
    /** The largest first. */
    towns: (Town & XY)[];
    credit: string;
}

export function boundsInView(camera: Camera, size: Size): Bounds {
    const [from, to] = [
        fromScreen({x: 0, y: size.height}, camera, size),
        fromScreen({x: size.width, y: 0}, camera, size),
    ];
    return [from.lng, from.lat, to.lng, to.lat];
}

/** Collects runs into one path. A run that begins where the last ended carries its stroke on. */
function createTracer({x: centreX, y: centreY, scale}: Camera, {width, height}: Size) {
    const commands: string[] = [];
    const place = {lat: 0, lng: 0};
    let [penX, penY, lastX, lastY, beyond] = [NaN, NaN, NaN, NaN, 0];

    function draw(command: string, x: number, y: number) {
        commands.push(`${command}${x} ${y}`);
        penX = x;
        penY = y;
    }

    const catchUp = () => Math.abs(lastX - penX) + Math.abs(lastY - penY) > 0 && draw('L', lastX, lastY);

    function add(run: number[]) {
        for (let at = 0; at < run.length; at += 2) {
            place.lng = run[at] / UNITS_PER_DEGREE;
            place.lat = run[at + 1] / UNITS_PER_DEGREE;
            const world = toWorld(place);
            const x = Math.round((world.x - centreX) * scale + width / 2);
            const y = Math.round((world.y - centreY) * scale + height / 2);
            const sides = (x < 0 ? 1 : x > width ? 2 : 0) | (y < 0 ? 4 : y > height ? 8 : 0);
            if (at === 0 && (x !== lastX || y !== lastY)) {
                catchUp();
                draw('M', x, y);
                beyond = sides;
            } else if (beyond & sides) {
                // Still out of view on the same side, as most of a large lake's shore is.
                beyond &= sides;
            } else if (beyond || sides || Math.abs(x - penX) + Math.abs(y - penY) >= FINEST_PIXELS) {
                if (beyond) {
                    catchUp();
                }
                draw('L', x, y);
                beyond = sides;
            }
            lastX = x;
            lastY = y;
        }
    }

    function finish(): string {
        catchUp();
        return commands.join('');
    }

    return {add, finish};
}

export function* drawBasemap(pieces: Piece[], camera: Camera, size: Size): Steps<Omit<Basemap, 'credit'>> {
    const [bounds, zoom] = [boundsInView(camera, size), zoomOf(camera)];
    const layers = (Object.keys(LAYERS) as Layer[])
        .filter(layer => zoom >= LAYERS[layer].zoom)
        .map(layer => ({layer, owners: [] as Piece[], features: [] as number[], path: ''}));
    const byKind = layerOfKind.map(name => layers.find(({layer}) => layer === name));
    for (const piece of pieces) {
        for (const feature of piece.featuresIn(bounds)) {
            const found = byKind[piece.kinds[feature]];
            found?.owners.push(piece);
            found?.features.push(feature);
        }
        yield 0;
    }

    let drawn = 0;
    for (const found of [...layers].sort((a, b) => LAYERS[a.layer].zoom - LAYERS[b.layer].zoom)) {
        drawn += found.features.length;
        if (drawn > MOST_FEATURES && LAYERS[found.layer].zoom >= LAYERS.roads.zoom) {
            break;
        }
        const tracer = createTracer(camera, size);
        for (let at = 0; at < found.features.length; at++) {
            found.owners[at].runsOf(found.features[at]).forEach(tracer.add);
            if (at % FEATURES_PER_STEP === 0) {
                yield Math.min(1, drawn / MOST_FEATURES);
            }
        }
        found.path = tracer.finish();
    }

    const towns = pieces
        .flatMap(piece => piece.towns.filter(town => zoom >= TOWN_ZOOMS[town.size]))
        .map(town => ({...town, ...toScreen(town, camera, size)}))
        .filter(({x, y}) => x > 0 && y > 0 && x < size.width && y < size.height);
    return {
        paths: layers
            .filter(({path}) => path)
            .map(({layer, path}) => ({
                layer,
                path,
                ink: LAYERS[layer].ink,
                width: LAYERS[layer].width * widening(zoom),
            })),
        towns: towns.sort((a, b) => a.size - b.size),
    };
}
