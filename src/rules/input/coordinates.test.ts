import fc from 'fast-check';
import {expect, it} from 'vitest';
import {Refusal} from '../refusal';
import {formatCoordinates, parseCoordinates, readLatLng} from './coordinates';

it.each([
    '-24.955, -53.455',
    '-24.955,-53.455',
    '(−24.955  −53.455)',
    '-24,955; -53,455',
    '-24,955 -53,455',
    '-24,955, -53,455',
    '-24,955,-53,455',
    '-24.955°\t-53.455°',
    '24.955 S, 53.455 W',
    'Lat: -24.955 Long: -53.455',
    `24°57'18.0"S 53°27'18.0"W`,
    `24°57'18"S53°27'18"W`,
    `24º 57’ 18,0” S, 53º 27’ 18,0” O`,
    `53°27'18"W 24°57'18"S`,
    `-24°57'18" -53°27'18"`,
    'S24 57.3 W53 27.3',
    `S 24° 57.300' W 053° 27.300'`,
    '24 57 18 S 53 27 18 W',
    'https://www.google.com/maps/place/Farm/@-24.9,-53.4,15z/data=!3m1!8m2!3d-24.955!4d-53.455',
    'Sede: https://maps.google.com/?q=-24.955%2C-53.455&z=17',
    'google.com/maps/@-24.955,-53.455,15z',
    'https://www.google.com/maps/search/-24.955,+-53.455',
    'https://maps.apple.com/?ll=-24.955,-53.455&q=Farm',
    'https://www.openstreetmap.org/#map=16/-24.955/-53.455',
    'geo:0,0?q=-24.955,-53.455(Farm)',
])('reads %s', text => {
    const {point, doubt} = parseCoordinates(text, 'BR');
    expect([formatCoordinates(point), doubt]).toEqual(['-24.955000, -53.455000', null]);
});

it('notices swapped and unsigned coordinates', () => {
    const farm = {lat: -24.955, lng: -53.455};
    expect(parseCoordinates('-53.455, -24.955', 'BR')).toEqual({point: farm, doubt: 'swapped'});
    expect(readLatLng('-53,455', '-24,955', 'BR')).toEqual({point: farm, doubt: 'swapped'});
    expect(parseCoordinates('-53.455, -24.955', 'PY', {lat: -25, lng: -55})).toEqual({point: farm, doubt: 'swapped'});
    expect(parseCoordinates('-96.7, 40.8', 'US')).toEqual({point: {lat: 40.8, lng: -96.7}, doubt: 'swapped'});
    expect(parseCoordinates('24.955, 53.455', 'BR')).toEqual({point: {lat: 24.955, lng: 53.455}, doubt: 'outside'});
});

it.each([
    ['-24,955', 'unreadable'],
    ['-24.955', 'unreadable'],
    [`24°61'S 53°27'W`, 'unreadable'],
    ['24.9 S 53.4 S', 'unreadable'],
    ['-24.9 N 53.4 W', 'unreadable'],
    ['251000, 7238000', 'outOfRange'],
    ['https://maps.app.goo.gl/abc123', 'linkWithout'],
])('refuses %s', (text, key) => expect(() => parseCoordinates(text, 'BR')).toThrow(key));

it('reads back whatever it shows', () => {
    const degrees = limit => fc.integer({min: -limit * 1e6, max: limit * 1e6}).map(value => value / 1e6);
    const readsBack = point => {
        const shown = formatCoordinates(point);
        for (const text of [shown, shown.replace(', ', '; ').replace(/\./g, ',')]) {
            expect(formatCoordinates(parseCoordinates(text).point)).toBe(shown);
        }
    };
    fc.assert(fc.property(fc.record({lat: degrees(90), lng: degrees(180)}), readsBack), {seed: 1});
});

it('gives a place on Earth or a refusal for any text', () => {
    const pieces = fc.constantFrom(...`- 2 4 57 . , ; ° ' " S W N @ geo: %2C %`.split(' '), ' ');
    const outcome = text => {
        try {
            const {lat, lng} = parseCoordinates(text, 'BR').point;
            return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
        } catch (error) {
            return error instanceof Refusal;
        }
    };
    fc.assert(fc.property(fc.oneof(fc.string(), fc.string({unit: pieces})), outcome), {seed: 1, numRuns: 3000});
});
