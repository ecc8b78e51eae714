import {expect, it} from 'vitest';
import {areaHaOf, toLatLng} from './index';
import {addPoint, judgeFix, moveSelected, pressHandle, removeSelected, sketchOf} from './sketch';

const corners = [
    [-53.46, -24.96],
    [-53.45, -24.96],
    [-53.45, -24.95],
    [-53.46, -24.95],
];
const trace = (sketch, vertices) => vertices.map(toLatLng).reduce(addPoint, sketch);
const square = trace(sketchOf(null), corners);

it('traces points in the order given, then a hole and a second part', () => {
    expect(square.boundary).toEqual([[corners]]);
    const hole = [
        [-53.457, -24.957],
        [-53.453, -24.957],
        [-53.453, -24.953],
        [-53.457, -24.953],
    ];
    const holed = trace({...square, next: 'hole'}, hole);
    expect(areaHaOf(holed.boundary)).toBeCloseTo(93.97, 2);
    const neighbour = corners.map(([lng, lat]) => [lng + 1, lat]);
    expect(trace({...holed, next: 'part'}, neighbour).boundary).toEqual([[corners, hole], [neighbour]]);
});

it('puts a point into the nearest side of a finished boundary', () => {
    const [[ring]] = trace(sketchOf(square.boundary), [[-53.448, -24.955]]).boundary;
    expect(ring).toEqual([corners[0], corners[1], [-53.448, -24.955], corners[2], corners[3]]);
});

it('inserts, moves and removes without touching the sketch before', () => {
    const moved = moveSelected(pressHandle(square, '0.0.0+'), {lat: -24.97, lng: -53.455});
    expect(moved.boundary[0][0][1]).toEqual([-53.455, -24.97]);
    expect(removeSelected(moved).boundary).toEqual([[corners]]);
    expect(corners.reduce(removeSelected, square)).toEqual(sketchOf(null));
    expect(square.boundary).toEqual([[corners]]);
});

it('walks: skips weak fixes and standing still, and closes at the start', () => {
    const fix = (lng, lat, accuracyM = 5) => judgeFix(square, {lat, lng, accuracyM});
    expect([fix(-53.46, -24.955, 80), fix(-53.46, -24.95001), fix(-53.46, -24.955), fix(-53.46, -24.9599)]).toEqual([
        'weak',
        'still',
        'add',
        'closed',
    ]);
});
