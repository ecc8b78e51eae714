import {describe, expect, test} from 'vitest';
import {scoreOf, scorePointsOf} from './credit';
import {isLowPrice, orderTotalCents} from './orders';
import {splitTrack, tripTotals} from './trips';
import {discountTableFor, weigh} from './weighing';

const table = {moistureBase: 14, moistureFactor: 1.5, impurityBase: 1};

test.each([
    [16, 2, 19_200],
    [14, 1, 20_000],
    [12, 0, 20_000],
    [14.1, 1.25, 19_920],
    [40, 40, 4400],
])('20 t at %s moisture and %s impurity nets %s kg', (moisturePct, impurityPct, netKg) => {
    expect(weigh({...table, grossKg: 30_000, tareKg: 10_000, moisturePct, impurityPct}).netKg).toBe(netKg);
});

test("a crop's own discount values win, zero included", () => {
    const crop = {moistureBase: 13, moistureFactor: null, impurityBase: 0};
    expect(discountTableFor(table, crop)).toEqual({moistureBase: 13, moistureFactor: 1.5, impurityBase: 0});
});

test('an order rounds half up once a line', () => {
    const line = {quantity: 1.005, unitPriceCents: 100};
    expect(orderTotalCents([line, line])).toBe(202);
});

test('exactly 80% of list is not a low price', () => {
    expect([isLowPrice(2748, 3435), isLowPrice(2747, 3435)]).toEqual([false, true]);
});

test('a trip pays its km and expenses', () => {
    const trip = {startOdo: 1000, endOdo: 1120, kmRateCents: 120, expenses: [{amountCents: 3000}]};
    expect(tripTotals(trip)).toEqual({km: 120, reimbursementCents: 174_00});
});

test('a long stop is no gap in a track, but an unrecorded stretch is', () => {
    const minutes = count => count * 60_000;
    const {stretches, gaps} = splitTrack([
        [-53.4, -24.9, 0],
        [-53.403, -24.9, minutes(60)],
        [-53.5, -24.9, minutes(75)],
        [-53.503, -24.9, minutes(76)],
    ]);
    expect(stretches.map(stretch => stretch.length)).toEqual([2, 2]);
    expect(gaps).toHaveLength(1);
});

describe('the suggested score', () => {
    const facts = {
        amountCents: 120_000_00,
        deliveredKg: 60_000,
        referencePrice: {cents: 120_00, sackKg: 60},
        activeSince: '2026-01-05',
        today: '2027-01-06',
        limitCents: 200_000_00,
        unpaidCents: 30_000_00,
        openCreditCents: 50_000_00,
    };

    test.each([
        ['every rule at its edge', {}, 85],
        ['a kg short', {deliveredKg: 59_999}, 65],
        ['no price', {referencePrice: null}, 65],
        ['exactly one year', {activeSince: '2026-01-06'}, 70],
        ['a cent over the limit', {unpaidCents: 30_000_01}, 55],
        ['no limit', {limitCents: null, unpaidCents: 1e10}, 85],
    ])('%s', (_, changes, score) => {
        expect(scoreOf(scorePointsOf({...facts, ...changes}))).toBe(score);
    });
});
