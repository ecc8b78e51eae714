import fc from 'fast-check';
import {expect, it} from 'vitest';
import {coordinateColumn, positionOf} from './position';

const read = coordinateColumn(['Latitude', 'Latitude'], {}).reader({});
const placeOf = (lat, lng) => positionOf({lat: read(lat), lng: read(lng), coordinates: null});

it('reads plain decimals, which take a short cut, as it reads them with a degree sign', () => {
    const degrees = limit =>
        fc
            .tuple(
                fc.constantFrom('', '-'),
                fc.integer({min: 1, max: limit}),
                fc.constantFrom('.', ','),
                fc.nat(9_999_999),
            )
            .map(parts => parts.join(''));
    const isSame = (lat, lng) => void expect(placeOf(lat, lng)).toEqual(placeOf(`${lat}°`, `${lng}°`));
    fc.assert(fc.property(degrees(99), degrees(199), isSame), {seed: 1, numRuns: 1000});
    expect(placeOf('-24,9550', '-53.455').point).toEqual({lat: -24.955, lng: -53.455});
});
