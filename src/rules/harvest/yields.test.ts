import {expect, test} from 'vitest';
import {isUnusualYield, proposeYield, yieldFromCounts} from './yields';

const past = (season, areaHa, kgHa, more = {}) => ({
    cropId: 'soy',
    secondCrop: false,
    plots: [],
    season,
    areaHa,
    harvestedKg: kgHa && areaHa * kgHa,
    ...more,
});
const wanted = {cropId: 'soy', secondCrop: false, plots: []};

test('sacks typed as kg, and kg typed as sacks, are unusual; a drought year is not', () => {
    expect([60, 216_000, 1500, 5400].map(kgHa => isUnusualYield(kgHa, 3600))).toEqual([true, true, false, false]);
    expect(isUnusualYield(60, null)).toBe(false);
});

test('the proposal weighs the last three harvests by area', () => {
    const history = [
        past('2021/22', 100, 1000),
        past('2022/23', 100, 3000),
        past('2023/24', 200, 4000),
        past('2024/25', 100, 3400),
        past('2025/26', 100, null),
        past('2025/26', 100, 9000, {cropId: 'maize'}),
    ];
    expect(proposeYield(wanted, history, 3300)).toEqual({yieldKgHa: 3600, basis: 'property', seasons: 3});
    expect(proposeYield(wanted, [], 3300)).toMatchObject({yieldKgHa: 3300, basis: 'catalogue'});
});

test('the history of the same plots comes before that of the property', () => {
    const on = plotId => ({plots: [{plotId, areaHa: 50}]});
    const history = [past('2025/26', 50, 3000, on('a')), past('2025/26', 50, 4200, on('b'))];
    expect(proposeYield({...wanted, ...on('b')}, history, null)).toMatchObject({yieldKgHa: 4200, basis: 'plots'});
});

test('counts give a yield', () => {
    const counts = {plantsPerMetre: 12, rowSpacingCm: 50, fruitsPerPlant: 40, grainsPerFruit: 2.5, thousandGrainG: 160};
    expect(yieldFromCounts({...counts, lossPercent: 0})).toBe(3840);
    expect(yieldFromCounts({...counts, lossPercent: 5})).toBe(3648);
});
