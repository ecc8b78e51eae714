import fc from 'fast-check';
import {expect, test} from 'vitest';
import {parseNumber} from './number';
import {parseTime} from './time';

const seeded = {seed: 9, numRuns: 500};
const MARKS = {'pt-BR': ',', en: '.'} as const;

test.each([
    ['16,5', 16.5, 16.5],
    ['16.5', 16.5, 16.5],
    ['30.000', 30_000, 30],
    ['30,000', 30, 30_000],
    ['0.125', 0.125, 0.125],
    ['1.234,56', 1234.56, 1234.56],
    ['1,234.56', 1234.56, 1234.56],
    ['1.234.567', 1_234_567, 1_234_567],
    [' − 1 234,5 ', -1234.5, -1234.5],
    [',5', 0.5, 0.5],
])('%s is %d in Portuguese and %d in English', (text, portuguese, english) => {
    expect([parseNumber(text, ','), parseNumber(text, '.')]).toEqual([portuguese, english]);
});

test.each(['1,2,3', '1.23.456', '12 34', '1e5', '0x10', '--1', '', '-', 'Infinity', '9'.repeat(400)])(
    '"%s" is no number',
    text => expect([parseNumber(text, ','), parseNumber(text, '.')]).toEqual([NaN, NaN]),
);

test.each(Object.entries(MARKS))('a number as %s writes it reads back, with or without groups', (locale, mark) => {
    const figures = fc.tuple(fc.integer({min: -2e9, max: 2e9}), fc.integer({min: 0, max: 6}));
    const readsBack = fc.property(figures, fc.boolean(), ([digits, decimals], useGrouping) => {
        const number = digits / 10 ** decimals;
        expect(parseNumber(number.toLocaleString(locale, {useGrouping, maximumFractionDigits: 6}), mark)).toBe(number);
    });
    fc.assert(readsBack, seeded);
});

test('any text gives a finite number or none, and a time of the day or none', () => {
    const text = fc.oneof(fc.string({unit: 'binary'}), fc.string({unit: fc.constantFrom(...'0129.,:-+ hpm')}));
    const neverCrashes = fc.property(text, typed => {
        expect(Math.abs(parseNumber(typed, ','))).not.toBe(Infinity);
        expect(parseTime(typed)).toSatisfy(time => Number.isNaN(time) || (time >= 0 && time < 1440));
    });
    fc.assert(neverCrashes, seeded);
    expect(parseTime(`1${' '.repeat(100_000)}x`)).toBeNaN();
});

test('every minute of the day reads the same in each spelling', () => {
    for (let time = 0; time < 1440; time++) {
        const [hour, minute] = [Math.floor(time / 60), String(time % 60).padStart(2, '0')];
        const twelveHour = `${hour % 12 || 12}:${minute} ${hour < 12 ? 'AM' : 'pm'}`;
        const spellings = [...[':', 'h', '.', ''].map(mark => `${hour}${mark}${minute}`), twelveHour];
        expect(spellings.map(parseTime)).toEqual(spellings.map(() => time));
    }
});
