import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {crossingsOf} from './crossings';
import {areaHaOf, distanceKm, distanceToBoundaryKm, innerPoint, isInside, offsetByKm, toVertex} from './index';
import {fitCamera, fromScreen, scaleBar, toScreen, zoomCamera} from './projection';
import {tidyBoundary} from './shapes';
import {faultOf, MAX_VERTICES} from './validity';

const box = (west, south, east, north) => [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
];
const outline = box(-53.46, -24.96, -53.45, -24.95);
const hole = box(-53.457, -24.957, -53.453, -24.953);
/** A ring from grid steps of about 100 m. */
const ring = text => text.split(' ').map(pair => [-53 + pair[0] / 1000, -25 + pair[1] / 1000]);
const faultKey = boundary => faultOf(tidyBoundary(boundary))?.key.replace('properties.faults.', '');

const places = fc.record({
    lat: fc.double({min: -60, max: 60, noNaN: true}),
    lng: fc.double({min: -170, max: 170, noNaN: true}),
});
/** Rings that are simple by construction: one vertex on each ray from the centre. */
const stars = fc
    .tuple(places, fc.array(fc.double({min: 0.05, max: 3, noNaN: true}), {minLength: 3, maxLength: 40}))
    .map(([centre, radii]) =>
        radii.map((km, index) => {
            const angle = (2 * Math.PI * index) / radii.length;
            return toVertex(offsetByKm(centre, km * Math.cos(angle), km * Math.sin(angle)));
        }),
    );

describe('area', () => {
    it('is on the ellipsoid, wound either way, less its holes', () => {
        expect(areaHaOf([[outline]])).toBeCloseTo(111.87, 2);
        expect(areaHaOf([[[...outline].reverse()]])).toBeCloseTo(111.87, 2);
        expect(areaHaOf([[outline, hole]])).toBeCloseTo(93.97, 2);
        expect(areaHaOf([[outline, [...hole].reverse()]])).toBeCloseTo(93.97, 2);
    });

    it('does not depend on the first vertex, the direction or repeated vertices', () => {
        const isStable = star => {
            const shuffled = [...star.slice(1), star[0], star[0], star[1]].reverse();
            expect(faultKey([[shuffled]])).toBeUndefined();
            expect(areaHaOf(tidyBoundary([[shuffled]])) / areaHaOf([[star]])).toBeCloseTo(1, 4);
            expect(isInside(innerPoint([[star]]), [[star]])).toBe(true);
        };
        fc.assert(fc.property(stars, isStable), {seed: 1});
    });
});

describe('faults', () => {
    it.each([
        ['two points', [[ring('00 11 11 00')]], 'tooFewVertices'],
        ['a bow tie', [[ring('00 22 20 02')]], 'crosses'],
        ['a bow tie through a repeated vertex', [[ring('00 11 33 30 11 02')]], 'crosses'],
        ['a bow tie through a vertex on an edge', [[ring('00 44 40 22 13')]], 'crosses'],
        ['points on a line', [[ring('00 11 22')]], 'flat'],
        ['a hole across the outline', [[ring('00 40 44 04'), ring('31 61 62 32')]], 'crosses'],
        ['a hole outside', [[ring('00 40 44 04'), ring('66 67 77')]], 'strayHole'],
        ['a part inside another', [[ring('00 40 44 04')], [ring('11 21 22')]], 'partsOverlap'],
        ['metres', [[box(200000, 7000000, 200100, 7000100)]], 'notDegrees'],
        ['a hole that touches the outline', [[ring('00 40 44 04'), ring('20 31 11')]], undefined],
        ['parts that share a fence', [[ring('00 20 22 02')], [ring('20 40 42 22')]], undefined],
        ['an island in a hole', [[ring('00 90 99 09'), ring('11 81 88 18')], [ring('33 53 55')]], undefined],
    ])('%s', (_, boundary, expected) => expect(faultKey(boundary)).toBe(expected));

    it('stops early on a scribble, and refuses too many vertices', () => {
        const scribble = length => Array.from({length}, (_, at) => [Math.sin(at * 2.1), Math.cos(at * 3.7)]);
        expect(crossingsOf([[scribble(MAX_VERTICES)]])).toHaveLength(20);
        expect(faultKey([[scribble(MAX_VERTICES + 1)]])).toBe('tooManyVertices');
    });
});

describe('distance', () => {
    it('is 111.195 km for a degree of latitude', () => {
        expect(distanceKm({lat: -25, lng: -53}, {lat: -24, lng: -53})).toBeCloseTo(111.195, 3);
    });

    it('to a boundary is zero inside, and to the nearest edge from outside or from a hole', () => {
        expect(distanceToBoundaryKm({lat: -24.951, lng: -53.455}, [[outline, hole]])).toBe(0);
        expect(distanceToBoundaryKm({lat: -24.94, lng: -53.455}, [[outline]])).toBeCloseTo(1.112, 3);
        expect(distanceToBoundaryKm({lat: -24.954, lng: -53.455}, [[outline, hole]])).toBeCloseTo(0.111, 3);
    });
});

describe('projection', () => {
    const size = {width: 400, height: 300};

    it('keeps the place under the fingers while zooming', () => {
        const staysPut = (place, factor) => {
            const camera = fitCamera([place.lng, place.lat, place.lng + 0.02, place.lat + 0.01], size, 20);
            const focus = toScreen(place, camera, size);
            const after = fromScreen(focus, zoomCamera(camera, factor, focus, size), size);
            expect(distanceKm(after, place)).toBeLessThan(1e-6);
        };
        fc.assert(fc.property(places, fc.double({min: 0.1, max: 10, noNaN: true}), staysPut), {seed: 1});
    });

    it('draws a scale bar as long as the ground that it names', () => {
        const camera = fitCamera([-53.46, -24.96, -53.45, -24.95], size, 20);
        const {metres, pixels} = scaleBar(camera, 100);
        const ends = [0, pixels].map(x => fromScreen({x, y: 150}, camera, size));
        expect(metres).toBe(200);
        expect(distanceKm(ends[0], ends[1])).toBeCloseTo(0.2, 5);
    });
});
