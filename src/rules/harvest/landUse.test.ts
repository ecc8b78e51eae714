import fc from 'fast-check';
import {expect, test} from 'vitest';
import {addDays} from '../dates';
import {freeAreaHa, overusesOf, withWholePlots} from './landUse';

const land = {name: 'Farm', areaHa: 100, plots: []};
const planOf = (id, areaHa, from, to) => ({
    id,
    areaHa,
    plots: [],
    status: 'planned' as const,
    startDate: addDays('2026-09-01', from),
    endDate: addDays('2026-09-01', to),
});

test('agrees with adding up the land day by day', () => {
    const planting = fc.tuple(fc.integer({min: 1, max: 70}), fc.nat(30), fc.integer({min: 1, max: 20}));
    fc.assert(
        fc.property(fc.array(planting, {minLength: 1, maxLength: 6}), plantings => {
            const plans = plantings.map(([area, from, days], index) => planOf(`${index}`, area, from, from + days));
            const [, from, days] = plantings[0];
            const usedOn = day =>
                plantings.reduce(
                    (sum, [area, start, length]) => sum + (start <= day && day < start + length ? area : 0),
                    0,
                );
            const peak = Math.max(...Array.from({length: days}, (_, day) => usedOn(from + day)));
            expect(overusesOf(plans[0], plans, land).length > 0).toBe(peak > 100);
        }),
        {seed: 1, numRuns: 500},
    );
});

test('areas are compared at 0.01 ha', () => {
    expect(overusesOf(planOf('a', 100.004, 0, 9), [], land)).toEqual([]);
    expect(overusesOf(planOf('a', 100.01, 0, 9), [], land)).toHaveLength(1);
});

test('plots whose areas were each rounded up still fit the property that they fill', () => {
    const plots = ['a', 'b', 'c'].map(id => ({id, name: id, areaHa: 33.336}));
    const plan = {...planOf('p', 100.02, 0, 9), plots: plots.map(({id}) => ({plotId: id, areaHa: 33.34}))};
    expect(overusesOf(plan, [], {...land, areaHa: 100.008, plots})).toEqual([]);
});

test('the free area is what is left on the fullest day', () => {
    const plans = [planOf('a', 60, 0, 10), planOf('b', 70, 10, 20)];
    expect(freeAreaHa(planOf('c', 0, 5, 15), plans, land)).toBe(30);
    expect(freeAreaHa(planOf('c', 0, 5, 15), plans, {...land, areaHa: null})).toBeNull();
});

test('whole plots are rounded only where that keeps their total', () => {
    const plots = [30.466, 25.466].map((areaHa, at) => ({id: String(at), name: '', areaHa}));
    const planted = (...areas) =>
        withWholePlots(
            areas.map((areaHa, at) => ({plotId: String(at), areaHa})),
            plots,
        ).map(use => use.areaHa);
    expect(planted(30.466)).toEqual([30.47]);
    expect(planted(30.47, 25.466)).toEqual([30.466, 25.466]);
    expect(planted(30.466, 10)).toEqual([30.47, 10]);
});
