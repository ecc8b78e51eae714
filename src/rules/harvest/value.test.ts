import fc from 'fast-check';
import {expect, test} from 'vitest';
import {tidy} from '../units';
import {valueCents} from './value';

const holds = property => fc.assert(property, {seed: 10, numRuns: 5000});

test('a value is the exact quotient, rounded half up, also at exactly half a cent', () => {
    const isExact = (thousandths, price, size) =>
        BigInt(valueCents(thousandths / 1000, price, size)) ===
        (2n * BigInt(thousandths) * BigInt(price) + 1000n * BigInt(size)) / (2000n * BigInt(size));
    holds(fc.property(fc.nat(1e9), fc.nat(1e7), fc.integer({min: 1, max: 1000}), isExact));
    holds(fc.property(fc.nat(1e5), fc.constantFrom(100, 500, 1500), fc.constantFrom(1, 5, 20), isExact));
    expect([valueCents(1.005, 100, 1), valueCents(8.345, 100, 1), valueCents(0, 100, 1)]).toEqual([101, 835, 0]);
});

test('a tidied figure is that figure to twelve digits', () => {
    const decimal = fc.tuple(fc.integer({min: -1e7, max: 1e7}), fc.nat(6)).map(([digits, at]) => digits / 10 ** at);
    const figure = fc.oneof(
        fc.double(),
        fc.tuple(decimal, decimal).map(([a, b]) => a * b),
    );
    holds(fc.property(figure, value => Object.is(tidy(value), Number(value.toPrecision(12)))));
});
