import fc from 'fast-check';
import {DateTime} from 'luxon';
import {expect, test} from 'vitest';
import {addDays} from '../dates';
import {parseDate} from './date';

const TODAY = '2027-01-06';

test.each([
    ['03/04/2027', '2027-04-03'],
    ['3.4.27', '2027-04-03'],
    ['3/4', '2027-04-03'],
    ['03042027', '2027-04-03'],
    ['20270403', '2027-04-03'],
    ['15/08/98', '1998-08-15'],
    ['1º de março de 2027', '2027-03-01'],
    ['17-set-26', '2026-09-17'],
    ['Sep 17th, 2026', '2026-09-17'],
    ['qui, 17 set 2026', '2026-09-17'],
    ['2026-10-20T22:30:00-04:00', '2026-10-20'],
    ['29/02/2028', '2028-02-29'],
    ...['29/02/2027', '31/04/2027', '1/13/2027', '03/04/202', '3', '', 'soon', '1/2/3/4'].map(text => [text, null]),
])('reads %j as %s', (text, date) => expect(parseDate(text, TODAY)).toBe(date));

test('reads back any date in any of its spellings', () => {
    const patterns = ['dd/MM/yyyy', 'd.M.yy', 'yyyy/MM/dd', 'd MMM yyyy', 'MMMM d, yyyy', 'ddMMyyyy', 'd-M-yyyy HH:mm'];
    const spelt = fc.property(
        fc.integer({min: -9000, max: 7000}),
        fc.constantFrom(...patterns),
        fc.constantFrom('en-US', 'pt-BR'),
        (days, pattern, locale) => {
            const date = addDays(TODAY, days);
            expect(parseDate(DateTime.fromISO(date, {locale, zone: 'utc'}).toFormat(pattern), TODAY)).toBe(date);
        },
    );
    fc.assert(spelt, {seed: 1, numRuns: 500});
});

test('gives a real date or nothing for any text', () => {
    const text = fc.string({unit: fc.constantFrom(...'0123456789/.- :', 'mar', 'de', 'T'), maxLength: 14});
    const real = fc.property(text, typed => DateTime.fromISO(parseDate(typed, TODAY) ?? TODAY).isValid);
    fc.assert(real, {seed: 1, numRuns: 2000});
});
