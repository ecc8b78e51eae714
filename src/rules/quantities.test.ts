import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {addDays, addMonths, dateAt, daysBetween, instantAt, minuteOfDayAt, mondayOf, weekdayOf} from './dates';
import {fromCents, multiplyCents, toCents} from './money';
import {parseSeason, seasonOf} from './seasons';
import {AREA_UNITS, fromStored, HA_PER, kgPer, MASS_UNITS, toStored} from './units';

const holds = property => fc.assert(property, {seed: 9, numRuns: 300});

describe('money', () => {
    test('an amount in cents survives being shown and typed', () => {
        holds(fc.property(fc.integer({min: -1e13, max: 1e13}), cents => toCents(fromCents(cents)) === cents));
    });

    test('a line is the exact product, rounded half up once', () => {
        const isExact = (cents, thousandths) =>
            BigInt(multiplyCents(cents, thousandths / 1000)) === (BigInt(cents) * BigInt(thousandths) + 500n) / 1000n;
        holds(fc.property(fc.nat(1e8), fc.nat(1e8), isExact));
        expect([toCents(1.005), toCents(8.345), multiplyCents(1, 0.5, 0.5, 2)]).toEqual([101, 835, 1]);
    });
});

test('a figure typed in any unit reads back as typed, however often it is saved', () => {
    const area = fc.constantFrom(...AREA_UNITS).map(unit => HA_PER[unit]);
    const mass = fc.tuple(fc.constantFrom(...MASS_UNITS), fc.integer({min: 1, max: 80})).map(unit => kgPer(...unit));
    const factors = fc.oneof(
        area,
        mass,
        fc.tuple(mass, area).map(([kg, ha]) => kg / ha),
    );
    holds(
        fc.property(fc.nat(1e10), factors, (thousandths, factor) => {
            const typed = thousandths / 1000;
            const resave = figure => fromStored(JSON.parse(JSON.stringify(toStored(figure, factor))), factor);
            expect(Array.from({length: 10}).reduce(resave, typed)).toBe(typed);
        }),
    );
});

describe('dates', () => {
    // Brazil's summer time, until 2019, began at midnight, so some of these days have no 00:00.
    const dates = fc.nat(9000).map(days => addDays('2012-01-01', days));
    const zones = fc.constantFrom(
        ...['America/Sao_Paulo', 'America/Cuiaba', 'America/Rio_Branco', 'America/Asuncion', 'Europe/Lisbon'],
        ...['Asia/Tokyo', 'Asia/Kathmandu', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'],
    );

    test('a date and time of day read back the same in their zone', () => {
        holds(
            fc.property(dates, fc.integer({min: 180, max: 1439}), zones, (date, minute, zone) => {
                const instant = instantAt(date, minute, zone);
                expect([dateAt(instant, zone), minuteOfDayAt(instant, zone)]).toEqual([date, minute]);
            }),
        );
    });

    test('a day begins where the one before it ends', () => {
        const meets = (date, zone) => {
            const start = instantAt(date, 0, zone);
            expect([dateAt(start - 1, zone), dateAt(start, zone)]).toEqual([addDays(date, -1), date]);
        };
        holds(fc.property(dates, zones, meets));
        meets('2018-11-04', 'America/Sao_Paulo');
    });

    test('counting days, weeks, months and seasons does not depend on the device’s zone', ({onTestFinished}) => {
        const ownZone = process.env.TZ;
        onTestFinished(() => void (ownZone ? (process.env.TZ = ownZone) : delete process.env.TZ));
        holds(
            fc.property(dates, fc.integer({min: -800, max: 800}), zones, (date, days, zone) => {
                const countIn = deviceZone => {
                    process.env.TZ = deviceZone;
                    return [addDays(date, days), addMonths(date, 12), weekdayOf(date), mondayOf(date), seasonOf(date)];
                };
                expect(countIn(zone)).toEqual(countIn('UTC'));
                expect(daysBetween(date, addDays(date, days))).toBe(days);
                expect(weekdayOf(mondayOf(date))).toBe(1);
                expect(parseSeason(seasonOf(date).slice(2))).toBe(seasonOf(date));
            }),
        );
    });
});
