import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {inspect} from '../../../scripts/inspect/kinds/finance';
import {hasOutsideData, outsideFile, outsideJson} from '../../../testing/outsideData';
import {sumOf} from '../../lib/lists';
import {capacityOf} from './cashFlow';
import {lineProblems} from './creditLine';
import {dueDateOf, FREQUENCIES, type LoanTerms, simulate, termProblems} from './loan';
import {internalRates, netPresentValue, paybackPeriods} from './returns';

const terms = (changes: Partial<LoanTerms> = {}): LoanTerms => ({
    system: 'sac',
    yearlyRatePct: 10,
    releaseDate: '2026-09-01',
    dueDate: null,
    frequency: 'yearly',
    termMonths: 84,
    graceMonths: 24,
    graceMode: 'interestPaid',
    feeCents: 0,
    insurancePct: 0,
    ...changes,
});

describe('schedules', () => {
    it.each([
        ['sac', 'interestPaid', 150_000_00],
        ['sac', 'capitalised', 181_500_00],
        ['price', 'interestPaid', 131_898_74],
        ['price', 'capitalised', 159_597_48],
    ] as const)('500,000 at 10%% over 7 years, 2 of grace: %s, %s', (system, graceMode, first) => {
        const loan = simulate(500_000_00, terms({system, graceMode}));
        expect(loan.firstInstalmentCents).toBe(first);
        expect(loan.rows.map(row => row.year)).toEqual([1, 2, 3, 4, 5, 6, 7]);
        expect(loan.effectiveCost).toBeCloseTo(0.1, 6);
    });

    it('compounds a single payment over actual days', () => {
        const loan = simulate(400_000_00, terms({system: 'single', dueDate: '2027-04-30'}));
        expect(loan.rows).toMatchObject([{paymentCents: 425_981_27, balanceCents: 0, year: 1}]);
    });

    it('takes the equivalent monthly rate, not a twelfth', () => {
        const {rows} = simulate(100_000_00, terms({yearlyRatePct: 12, frequency: 'monthly', graceMonths: 0}));
        expect(rows[0].interestCents).toBe(948_88);
    });

    it('works at a zero rate, and the last row takes the rounding', () => {
        const loan = simulate(100_00, terms({system: 'price', yearlyRatePct: 0, termMonths: 36, graceMonths: 0}));
        expect(loan.rows.map(row => row.paymentCents)).toEqual([33_33, 33_33, 33_34]);
        expect(loan.effectiveCost).toBe(0);
    });

    it('counts fees and insurance in the effective cost', () => {
        const charged = terms({termMonths: 12, graceMonths: 0, feeCents: 1_000_00, insurancePct: 3});
        expect(simulate(100_000_00, charged).effectiveCost).toBeCloseTo(110 / 96 - 1, 10);
        expect(simulate(500_00, charged).effectiveCost).toBeNull();
    });

    it('keeps the day of the month after a short month', () => {
        const monthly = terms({releaseDate: '2027-01-31', frequency: 'monthly'});
        expect([1, 2].map(number => dueDateOf(monthly, number))).toEqual(['2027-02-28', '2027-03-31']);
    });

    it('repays exactly what is owed and never goes below zero', () => {
        const loans = fc.record({
            principal: fc.oneof(fc.integer({min: 0, max: 500}), fc.integer({min: 0, max: 2_000_000_000})),
            system: fc.constantFrom('sac' as const, 'price' as const),
            frequency: fc.constantFrom(...FREQUENCIES),
            graceMode: fc.constantFrom('interestPaid' as const, 'capitalised' as const),
            basisPoints: fc.integer({min: 0, max: 6000}),
            graceYears: fc.integer({min: 0, max: 8}),
            years: fc.integer({min: 1, max: 30}),
        });
        fc.assert(
            fc.property(loans, ({principal, basisPoints, graceYears, years, ...rest}) => {
                const months = {graceMonths: graceYears * 12, termMonths: (graceYears + years) * 12};
                const {rows, interestCents} = simulate(
                    principal,
                    terms({...rest, ...months, yearlyRatePct: basisPoints / 100}),
                );
                const capitalised = sumOf(rows, row => row.interestCents + row.principalCents - row.paymentCents);
                expect(sumOf(rows, row => row.principalCents)).toBe(principal + capitalised);
                expect(sumOf(rows, row => row.paymentCents)).toBe(principal + interestCents);
                expect(rows.flatMap(Object.values).every(value => Number.isInteger(value) && value >= 0)).toBe(true);
                expect(rows.at(-1)?.balanceCents).toBe(0);
            }),
            {seed: 5, numRuns: 300},
        );
    });

    it.each([
        [{graceMonths: 84}, 'graceMonths'],
        [{termMonths: 80}, 'termMonths'],
        [{system: 'single', dueDate: '2026-09-01'}, 'dueDate'],
    ] as const)('refuses %o by its field', (changes, path) => {
        expect(termProblems(terms(changes))).toMatchObject([{path}]);
    });

    it('accepts a credit line’s limits and refuses anything beyond', () => {
        const line = {
            validFrom: '2026-07-01',
            validTo: '2027-06-30',
            yearlyRatePct: 10,
            maxTermMonths: 84,
            maxGraceMonths: 24,
            ceilingCents: 900_00,
            maxSharePct: 80,
        };
        const paths = (changes: Partial<LoanTerms>, financedCents: number, budgetCents = 1000_00) =>
            lineProblems(line, terms(changes), {financedCents, budgetCents}, 'loan').map(problem => problem.path);
        expect(paths({}, 800_00)).toEqual([]);
        expect(paths({}, 900_01, 5000_00)).toEqual(['financedCents']);
        expect(paths({termMonths: 96, graceMonths: 36, yearlyRatePct: 9, releaseDate: '2027-07-01'}, 800_01)).toEqual([
            'financedCents',
            'loan.termMonths',
            'loan.graceMonths',
            'loan.yearlyRatePct',
            'loan.releaseDate',
        ]);
    });
});

describe('returns', () => {
    it('values −500,000 followed by 7 × 120,000', () => {
        const flows = [-500_000, ...Array(7).fill(120_000)];
        expect(netPresentValue(0.1, flows)).toBeCloseTo(84_210.26, 2);
        expect(internalRates(flows)).toEqual([expect.closeTo(0.1495, 4)]);
        expect(paybackPeriods(flows)).toBeCloseTo(4.1667, 4);
    });

    it.each([
        [
            [-100, 230, -132],
            [0.1, 0.2],
        ],
        [[-1, 2.2, -1.21], [0.1]],
        [[0, -100, 50, 50, 0], [0]],
        [[-1, 100], [99]],
        [[-100, 150, -100], []],
        [[100, 50], []],
        [[0, 0], []],
    ])('finds every IRR of %j', (flows, rates) => {
        expect(internalRates(flows)).toEqual(rates.map(rate => expect.closeTo(rate, 7)));
    });

    it('does not count a payback that is lost again', () => {
        expect(paybackPeriods([-100, 150, -100])).toBeNull();
        expect(paybackPeriods([-100, 150, -100, 100])).toBe(2.5);
    });
});

describe('capacity to pay', () => {
    const year = {revenueCents: 1000, costsCents: 500, drawingsCents: 150, otherDebtsCents: 50};
    const paying = (...instalments: number[]) =>
        capacityOf(
            instalments.map(instalmentsCents => ({...year, instalmentsCents})),
            {yieldFallPct: 20, priceFallPct: 10},
        );

    it('finds the worst year, the bad year and the fall that brings cover to 1', () => {
        expect(paying(0, 200, 100)).toMatchObject({
            worst: {year: 2, cover: 1.5},
            worstInBadYear: {revenueCents: 720, cover: 0.1},
            breakEvenFall: 0.1,
        });
    });

    it('calls the largest shortfall the worst year when nothing is available', () => {
        const years = [300, 100].map(instalmentsCents => ({...year, costsCents: 900, instalmentsCents}));
        expect(capacityOf(years, {yieldFallPct: 0, priceFallPct: 0}).worst).toMatchObject({year: 1, cover: 0});
    });

    it('has no room to fall when cover is already below 1', () => {
        expect(paying(100, 301).breakEvenFall).toBeNull();
    });
});

describe('inspect finance', () => {
    it.skipIf(!hasOutsideData)('agrees with the reference loans', () => {
        const expected = outsideJson('loans.json');
        const found = inspect(outsideFile('loans.json')) as {
            schedules: {payments: number[]}[];
            irr: number[];
            npv: number[];
        };
        found.schedules.forEach(({payments}, index) => {
            const loan = expected.schedules[index];
            expect(payments).toHaveLength(loan.gracePeriods + loan.instalments);
            for (const [period, payment] of [...loan.published, ...(loan.computed ?? [])]) {
                const allowed = period === payments.length ? 0.01 * period : 0.0101;
                expect(Math.abs(payments[period - 1] - (payment ?? payments[period - 1]))).toBeLessThan(allowed);
            }
        });
        found.irr.forEach((rate, index) => expect(rate).toBeCloseTo(expected.irr[index].computed, 8));
        found.npv.forEach((value, index) =>
            expect(value).toBeCloseTo(expected.npv[index].computed ?? expected.npv[index].published, 4),
        );
    });

    it.each(['not json', '{}', '{"schedules": [{"id": "a", "principal": -1}]}'])('refuses %s', text => {
        expect(() => inspect({name: 'a.json', bytes: new TextEncoder().encode(text)})).toThrow('unreadableCases');
    });
});
