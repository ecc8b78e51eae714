import fc from 'fast-check';
import {expect, test} from 'vitest';
import {marginGrid, planEconomics} from './economics';
import {inputsCostCents, lineCostCents, packsToBuy, scheduleOf} from './inputs';

const plan = {
    areaHa: 100,
    inputsCents: 400_000_00,
    otherCosts: [{centsPerHa: 1400_00}],
    rentCentsPerHa: null,
    rentKgHa: null,
};
const market = {yieldKgHa: 3600, priceCents: 120_00, sackKg: 60};
const fungicide = {doseHa: 0.4, applications: 3, day: 48, intervalDays: 16, packSize: 5, packPriceCents: 1350_00};

test('5,400 per ha at 120 a sack breaks even at 45 sacks', () => {
    expect(planEconomics(plan, market)).toMatchObject({
        costCents: 540_000_00,
        revenueCents: 720_000_00,
        marginCents: 180_000_00,
        breakEvenKgHa: 45 * 60,
        breakEvenPriceCents: 90_00,
    });
});

test('rent in grain moves with the price, so both break-evens leave no margin', () => {
    const rented = {...plan, rentKgHa: 900};
    expect(planEconomics(rented, market)).toMatchObject({rentCents: 180_000_00, breakEvenKgHa: 3600});
    const better = {...market, yieldKgHa: 4500};
    expect(planEconomics(rented, better).breakEvenPriceCents).toBe(90_00);
    expect(planEconomics(rented, {...better, priceCents: 90_00}).marginCents).toBe(0);
});

test('with no price or no harvest there is no break-even', () => {
    expect(planEconomics(plan, {...market, priceCents: 0}).breakEvenKgHa).toBeNull();
    expect(planEconomics(plan, {...market, yieldKgHa: 0}).breakEvenPriceCents).toBeNull();
});

test('the grid has the plan in its middle and the worst case in its corner', () => {
    const {pricesCents, rows} = marginGrid(plan, market);
    expect(pricesCents).toEqual([96_00, 108_00, 120_00, 132_00, 144_00]);
    expect(rows[2].centsPerHa[2]).toBe(1800_00);
    expect(rows[0]).toMatchObject({yieldKgHa: 2880, centsPerHa: {0: 48 * 96_00 - 5400_00}});
});

test('an input line gives its dates, quantities and cost', () => {
    const supplied = {inputs: [fungicide], areaHa: 100, startDate: '2026-10-01', lostDate: null};
    expect(scheduleOf(supplied).map(({date, quantity, valueCents}) => [date, quantity, valueCents])).toEqual([
        ['2026-11-18', 40, 10_800_00],
        ['2026-12-04', 40, 10_800_00],
        ['2026-12-20', 40, 10_800_00],
    ]);
    expect(inputsCostCents({...supplied, lostDate: '2026-12-01'})).toBe(10_800_00);
});

test('whole packs are bought, without a pack added by binary fractions', () => {
    expect([packsToBuy(41, 5), packsToBuy(0.1 * 3, 0.1)]).toEqual([9, 3]);
});

test('a line is rounded half up once, and its applications add up to it', () => {
    expect(lineCostCents({...fungicide, doseHa: 5, applications: 1, packSize: 6, packPriceCents: 3}, 1)).toBe(3);
    const whole = (max: number) => fc.integer({min: 1, max});
    fc.assert(
        fc.property(whole(20), whole(99_999), whole(999_999), (applications, hundredths, packPriceCents) => {
            const line = {...fungicide, applications, packPriceCents};
            const supplied = {inputs: [line], areaHa: hundredths / 100, startDate: '2026-10-01', lostDate: null};
            const total = scheduleOf(supplied).reduce((sum, {valueCents}) => sum + valueCents, 0);
            expect(total).toBe(inputsCostCents(supplied));
        }),
        {seed: 1},
    );
});
