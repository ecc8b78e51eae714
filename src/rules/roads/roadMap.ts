import type {LatLng} from '../geo';

/** Coordinates are whole millionths of a degree, which is about 11 cm. */
export const UNITS_PER_DEGREE = 1e6;

/** OpenStreetMap's `place` values that are kept, the largest first. */
export const TOWN_SIZES = ['city', 'town', 'village', 'hamlet'];

export interface Town extends LatLng {
    name: string;
    /** Its place in `TOWN_SIZES`. */
    size: number;
}

/** What is kept of an extract. Lines and rings are lists of indexes into `x` and `y`. */
export interface RoadMap {
    x: ArrayLike<number>;
    y: ArrayLike<number>;
    /** A one-way road runs in the order of its nodes. */
    roads: {kind: number; nodes: number[]}[];
    rivers: number[][];
    lakes: {shores: number[][]; islands: number[][]}[];
    towns: Town[];
}

export const placeAt = (x: number, y: number): LatLng => ({lat: y / UNITS_PER_DEGREE, lng: x / UNITS_PER_DEGREE});

/** Of one pack: between two and four million roads. */
export const MOST_PIECES = 1024;
