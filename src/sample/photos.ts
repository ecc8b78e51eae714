/* eslint-disable no-bitwise */
import {crc32} from '@exodus/bytes/crc.js';
import {concatBytes} from '@noble/hashes/utils.js';
import {strToU8, zlibSync} from 'fflate';
import type {StoredFile} from '../entities/core/fields';
import {addSampleFile} from './files';
import type {Sample} from './sample';

const [WIDTH, HEIGHT, HORIZON] = [320, 240, 84];
const SHADES = 32;

type Colour = [number, number, number];
const SKY: [Colour, Colour] = [
    [112, 168, 222],
    [222, 236, 240],
];
const TREES: Colour = [52, 84, 58];
/** Soil and foliage of a young, a closed, a yellowing and a ripe crop, and how much of the soil each covers. */
const SCENES: {soil: Colour; leaf: Colour; cover: number}[] = [
    {soil: [134, 78, 52], leaf: [104, 172, 72], cover: 0.35},
    {soil: [30, 62, 34], leaf: [72, 146, 66], cover: 0.85},
    {soil: [96, 72, 44], leaf: [164, 176, 68], cover: 0.65},
    {soil: [124, 88, 48], leaf: [220, 182, 96], cover: 0.75},
];

const uint32 = (value: number) => Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);

function pngChunk(type: string, data: ArrayLike<number>): Uint8Array {
    const body = concatBytes(strToU8(type), new Uint8Array(data));
    return concatBytes(uint32(data.length), body, uint32(crc32(body)));
}

const ramp = (from: Colour, to: Colour) =>
    Array.from({length: SHADES}, (_, step) => from.map((low, at) => low + ((to[at] - low) * step) / SHADES)).flat();

function paletteIndexAt(x: number, y: number, cover: number): number {
    if (y < HORIZON) {
        const treeHeight = 5 + 3 * Math.sin(x / 23) + 2 * Math.sin(x / 4.3);
        return HORIZON - y < treeHeight ? 2 * SHADES : Math.floor((y / HORIZON) * SHADES);
    }
    const depth = y - HORIZON + 14;
    const row = Math.cos(((x - WIDTH * (0.2 + cover / 2)) / depth) * 24);
    const leaves = 0.22 * Math.sin(x * 0.9 + y * 1.7) * Math.sin(y * 0.8 - x * 0.35);
    const foliage = cover + (row + leaves) * Math.min(0.7, depth / 70);
    return SHADES + Math.floor(Math.max(0, Math.min(0.99, foliage)) * SHADES);
}

/** Crop rows running to the horizon, as a PNG. */
function drawField({soil, leaf, cover}: (typeof SCENES)[number]): Uint8Array {
    // Each line of a PNG starts with a filter byte, here 0.
    const lines = new Uint8Array((WIDTH + 1) * HEIGHT);
    for (let y = 0; y < HEIGHT; y++) {
        for (let x = 0; x < WIDTH; x++) {
            lines[y * (WIDTH + 1) + x + 1] = paletteIndexAt(x, y, cover);
        }
    }
    return concatBytes(
        Uint8Array.of(137, 80, 78, 71, 13, 10, 26, 10),
        pngChunk('IHDR', [...uint32(WIDTH), ...uint32(HEIGHT), 8, 3, 0, 0, 0]),
        pngChunk('PLTE', [...ramp(...SKY), ...ramp(soil, leaf), ...TREES]),
        // Compressing would take longer than drawing, while the user waits for the demo.
        pngChunk('IDAT', zlibSync(lines, {level: 0})),
        pngChunk('IEND', []),
    );
}

const drawn = new WeakMap<Sample, StoredFile[]>();

/** A drawing that stands in for a photo of a field: 0 is a young crop, 1 closed, 2 yellowing and 3 ripe. */
export function addSamplePhoto(sample: Sample, scene: number): StoredFile {
    const index = scene % SCENES.length;
    const photos = drawn.get(sample) ?? [];
    drawn.set(sample, photos);
    photos[index] ??= addSampleFile(sample, {name: `field-${index + 1}.png`, bytes: drawField(SCENES[index])});
    return photos[index];
}
