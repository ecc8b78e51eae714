// One piece of a road pack. Its columns and index are stored as they lie in memory, so that opening it decodes nothing.
import Flatbush from 'flatbush';
import {PbfReader, PbfWriter} from 'pbf';
import type {Bounds} from '../../geo/shapes';
import {refuse} from '../../refusal';
import {overlap} from '../area';
import {type Town, UNITS_PER_DEGREE} from '../roadMap';

const FORMAT = 1;
export const MOST_FEATURES = 4096;
/** The kinds of features that are not roads, which follow those of roads. */
export const [RIVER, LAKE, TOWN] = [64, 65, 66];
const INDEX_STEPS = 65_535;

export interface Feature {
    kind: number;
    /** Each run is x, y, x, y… */
    runs: number[][];
    /** In the same units. */
    box: Bounds;
    /** The ranks of its two junctions in the whole pack, by which pieces join up. */
    road?: {from: number; to: number; km: number};
    town?: Town;
}

/** Roads come first among its features, so the same number finds one in every column. */
export interface Piece {
    bounds: Bounds;
    from: Int32Array;
    to: Int32Array;
    km: Float32Array;
    kinds: Uint8Array;
    towns: Town[];
    featuresIn(bounds: Bounds): number[];
    runsOf(feature: number): number[][];
}

export function boxAround(runs: number[][]): Bounds {
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (const run of runs) {
        for (let at = 0; at < run.length; at += 2) {
            west = Math.min(west, run[at]);
            east = Math.max(east, run[at]);
            south = Math.min(south, run[at + 1]);
            north = Math.max(north, run[at + 1]);
        }
    }
    return [west, south, east, north];
}

/** The index measures in 16 bits across the piece, rounding outwards. */
function indexBox([west, south, east, north]: number[], box: number[]): Bounds {
    const scale = INDEX_STEPS / (Math.max(east - west, north - south) + 1);
    return [
        Math.floor((box[0] - west) * scale),
        Math.floor((box[1] - south) * scale),
        Math.ceil((box[2] - west) * scale),
        Math.ceil((box[3] - south) * scale),
    ];
}

export function writePiece(unsorted: Feature[]): Uint8Array {
    const features = [...unsorted].sort((a, b) => a.kind - b.kind);
    const roads = features.flatMap(feature => feature.road ?? []);
    const box = boxAround(features.map(feature => feature.box));
    const index = new Flatbush(features.length, 16, Uint16Array);
    const shapes = new PbfWriter();
    const offsets = features.map(feature => {
        const offset = shapes.pos;
        index.add(...indexBox(box, feature.box));
        shapes.writeVarint(feature.runs.length);
        for (const run of feature.runs) {
            shapes.writeVarint(run.length);
            run.forEach((value, at) => shapes.writeSVarint(value - (at < 2 ? box[at] : run[at - 2])));
        }
        return offset;
    });
    index.finish();

    const pbf = new PbfWriter();
    pbf.writeVarint(FORMAT);
    box.forEach(value => pbf.writeSVarint(value));
    pbf.writeString(JSON.stringify(features.flatMap(feature => feature.town ?? [])));
    const columns = [
        Int32Array.from(roads, road => road.from).buffer,
        Int32Array.from(roads, road => road.to).buffer,
        Float32Array.from(roads, road => road.km).buffer,
        Uint8Array.from(features, feature => feature.kind).buffer,
        Uint32Array.from(offsets).buffer,
        index.data,
    ];
    columns.forEach(column => pbf.writeBytes(new Uint8Array(column)));
    pbf.writeBytes(shapes.finish());
    return pbf.finish().slice();
}

export function readPiece(bytes: Uint8Array): Piece {
    const pbf = new PbfReader(bytes);
    if (pbf.readVarint() !== FORMAT) {
        refuse('roads.errors.newerPack');
    }
    const box = [0, 1, 2, 3].map(() => pbf.readSVarint());
    const bounds = box.map(value => value / UNITS_PER_DEGREE) as Bounds;
    const towns: Town[] = JSON.parse(pbf.readString());
    // A copy, since a typed array must start at a multiple of its item's size.
    const column = () => new Uint8Array(pbf.readBytes()).buffer;
    const [from, to, km] = [new Int32Array(column()), new Int32Array(column()), new Float32Array(column())];
    const [kinds, offsets] = [new Uint8Array(column()), new Uint32Array(column())];
    const [index, shapes] = [Flatbush.from(column()), new PbfReader(column())];

    function runsOf(feature: number): number[][] {
        shapes.pos = offsets[feature];
        const runs: number[][] = [];
        for (let left = shapes.readVarint(); left > 0; left--) {
            const run: number[] = [];
            for (let count = shapes.readVarint(), x = box[0], y = box[1]; count > 0; count -= 2) {
                run.push((x += shapes.readSVarint()), (y += shapes.readSVarint()));
            }
            runs.push(run);
        }
        return runs;
    }

    const featuresIn = (wanted: Bounds) =>
        overlap(bounds, wanted)
            ? index.search(
                  ...indexBox(
                      box,
                      wanted.map(degrees => degrees * UNITS_PER_DEGREE),
                  ),
              )
            : [];
    return {bounds, from, to, km, kinds, towns, featuresIn, runsOf};
}

/** A piece as a file, with what the pack's record lists of it. */
export function describePiece(bytes: Uint8Array) {
    const {bounds, km} = readPiece(bytes);
    return {
        content: {name: 'roads.piece', bytes},
        bounds,
        roads: km.length,
        km: Math.round(km.reduce((sum, length) => sum + length, 0)),
    };
}
export type NewPiece = ReturnType<typeof describePiece>;
