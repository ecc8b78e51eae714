import fc from 'fast-check';
import {DateTime} from 'luxon';
import {expect, test} from 'vitest';
import {addDays, addMonths, dateAt, instantAt} from './dates';

test('adding months agrees with luxon, at the ends of months and in leap years too', () => {
    expect(addMonths('2028-01-31', 1)).toBe('2028-02-29');
    expect(addMonths('2028-02-29', -12)).toBe('2027-02-28');
    fc.assert(
        fc.property(fc.nat(3000), fc.integer({min: -60, max: 400}), (days, months) => {
            const date = addDays('2023-01-01', days);
            return addMonths(date, months) === DateTime.fromISO(date, {zone: 'utc'}).plus({months}).toISODate();
        }),
        {seed: 1, numRuns: 2000},
    );
});

test('a zone that this device does not know is read as its own', () => {
    expect(dateAt(instantAt('2027-01-06', 600, 'America/Atlantis'), 'America/Atlantis')).toBe('2027-01-06');
});
