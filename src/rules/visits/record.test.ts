import {expect, test} from 'vitest';
import {offsetByKm} from '../geo';
import {growingOn, totalOf} from './advice';
import {metresFromProperty} from './checkIn';
import {datesOf} from './tally';

test('a property with only a point counts as a circle of its area', () => {
    const point = {lat: -24.95, lng: -53.45};
    const away = areaHa => metresFromProperty(offsetByKm(point, 0, 1.5), {...point, areaHa, boundary: null}, []);
    expect([away(null), away(100 * Math.PI), away(5000)]).toEqual([1500, 500, 0]);
    expect(metresFromProperty(point, {lat: null, lng: null, areaHa: 10, boundary: null}, [])).toBeNull();
});

test('a total is dose times area, without binary noise', () => {
    expect([totalOf({dosePerHa: 0.1, areaHa: 3}), totalOf({dosePerHa: null, areaHa: 3})]).toEqual([0.3, null]);
});

test('a crop and its area are proposed only where there is no doubt', () => {
    const soy = {
        cropId: 'soy',
        areaHa: 70,
        plots: [
            {plotId: 'a', areaHa: 40},
            {plotId: 'b', areaHa: 30},
        ],
    };
    const maize = {cropId: 'maize', areaHa: 20, plots: []};
    expect(growingOn('a', [soy, maize], 45)).toEqual({cropId: 'soy', areaHa: 40});
    expect(growingOn('c', [soy, maize], 25)).toEqual({cropId: 'maize', areaHa: 25});
    expect(growingOn('c', [soy], 25)).toEqual({cropId: null, areaHa: 25});
    expect(growingOn(null, [soy], 120)).toEqual({cropId: 'soy', areaHa: 70});
    expect(growingOn(null, [soy, maize], 120)).toEqual({cropId: null, areaHa: 120});
    expect(growingOn(null, [], null)).toEqual({cropId: null, areaHa: null});
});

test.each([
    ['last7', '2027-03-25', '2027-03-31'],
    ['last30', '2027-03-02', '2027-03-31'],
    ['thisWeek', '2027-03-29', '2027-04-04'],
    ['lastWeek', '2027-03-22', '2027-03-28'],
    ['thisMonth', '2027-03-01', '2027-03-31'],
    ['lastMonth', '2027-02-01', '2027-02-28'],
])('on 31 March, %s runs from %s to %s', (period, from, to) => {
    expect(datesOf(period, '2027-03-31')).toEqual({from, to});
});
