import {sumOf} from '../../lib/lists';
import {addMonths, type CalendarDate, daysBetween} from '../dates';
import {type Cents, multiplyCents} from '../money';
import type {Problem} from '../refusal';
import {tidy} from '../units';
import {type Amortisation, amortise, type Period} from './amortise';
import {internalRates} from './returns';

export const LOAN_SYSTEMS = ['single', 'sac', 'price'] as const;
export const FREQUENCIES = ['monthly', 'halfYearly', 'yearly'] as const;
export const MAX_TERM_MONTHS = 480;

const MONTHS_PER_PERIOD = {monthly: 1, halfYearly: 6, yearly: 12};

export interface LoanTerms {
    system: (typeof LOAN_SYSTEMS)[number];
    /** Effective. */
    yearlyRatePct: number;
    releaseDate: CalendarDate;
    /** Of a single payment, which ignores the next four. */
    dueDate: CalendarDate | null;
    frequency: (typeof FREQUENCIES)[number];
    /** Grace included. */
    termMonths: number;
    graceMonths: number;
    graceMode: Amortisation['graceMode'];
    /** Both are paid on release. */
    feeCents: Cents;
    insurancePct: number;
}

export interface ScheduleRow extends Period {
    number: number;
    /** The loan's year that it falls in, from 1. */
    year: number;
}

export interface Simulation {
    rows: ScheduleRow[];
    /** The first payment that repays principal. */
    firstInstalmentCents: Cents;
    interestCents: Cents;
    chargesCents: Cents;
    /** Payments and charges. */
    totalCents: Cents;
    /** Yearly, as a fraction. Null when the charges take the whole loan. */
    effectiveCost: number | null;
}

/** What makes the terms impossible, with paths relative to them. */
export function termProblems(terms: LoanTerms): Problem[] {
    if (terms.system === 'single') {
        if (!terms.dueDate || terms.dueDate <= terms.releaseDate) {
            return [{path: 'dueDate', key: 'finance.errors.dueAfterRelease'}];
        }
        return terms.dueDate > addMonths(terms.releaseDate, MAX_TERM_MONTHS)
            ? [{path: 'dueDate', key: 'finance.errors.termTooLong', params: {limit: MAX_TERM_MONTHS}}]
            : [];
    }
    if (terms.graceMonths >= terms.termMonths) {
        return [{path: 'graceMonths', key: 'finance.errors.graceTooLong'}];
    }
    const months = MONTHS_PER_PERIOD[terms.frequency];
    return (['termMonths', 'graceMonths'] as const)
        .filter(path => terms[path] % months !== 0)
        .map(path => ({path, key: 'finance.errors.wholePeriods', params: {months}}));
}

/** Kept out of the rows, so that typing never waits for 360 dates that are not on the screen. */
export function dueDateOf(terms: LoanTerms, rowNumber: number): CalendarDate {
    return terms.system === 'single'
        ? terms.dueDate ?? terms.releaseDate
        : addMonths(terms.releaseDate, rowNumber * MONTHS_PER_PERIOD[terms.frequency]);
}

export function termDaysOf(terms: LoanTerms): number {
    return daysBetween(terms.releaseDate, dueDateOf(terms, terms.termMonths / MONTHS_PER_PERIOD[terms.frequency]));
}

function yearsPerPeriod(terms: LoanTerms): number {
    return terms.system === 'single' ? termDaysOf(terms) / 365 : MONTHS_PER_PERIOD[terms.frequency] / 12;
}

export function periodRateOf(terms: LoanTerms): number {
    const years = yearsPerPeriod(terms);
    const yearlyRate = tidy(terms.yearlyRatePct / 100);
    return years === 1 ? yearlyRate : Math.expm1(Math.log1p(yearlyRate) * years);
}

export function scheduleOf(principalCents: Cents, terms: LoanTerms): ScheduleRow[] {
    const ratePerPeriod = periodRateOf(terms);
    const months = MONTHS_PER_PERIOD[terms.frequency];
    const shape =
        terms.system === 'single'
            ? {system: 'sac' as const, gracePeriods: 0, instalments: 1}
            : {
                  system: terms.system,
                  gracePeriods: terms.graceMonths / months,
                  instalments: (terms.termMonths - terms.graceMonths) / months,
              };
    // A year with 29 February in it is still one year.
    const yearOf = (number: number) =>
        terms.system === 'single'
            ? Math.ceil(termDaysOf(terms) / 365.25 - 0.003) || 1
            : Math.ceil((number * months) / 12);
    return amortise({...shape, principalCents, ratePerPeriod, graceMode: terms.graceMode}).map((period, index) => ({
        number: index + 1,
        year: yearOf(index + 1),
        ...period,
    }));
}

/** The terms must be free of `termProblems`. */
export function simulate(principalCents: Cents, terms: LoanTerms): Simulation {
    const rows = scheduleOf(principalCents, terms);
    const chargesCents = terms.feeCents + multiplyCents(principalCents, terms.insurancePct, 0.01);
    const [periodCost] = internalRates([chargesCents - principalCents, ...rows.map(row => row.paymentCents)]);
    return {
        rows,
        firstInstalmentCents: rows.find(row => row.principalCents > 0)?.paymentCents ?? 0,
        interestCents: sumOf(rows, row => row.interestCents),
        chargesCents,
        totalCents: sumOf(rows, row => row.paymentCents) + chargesCents,
        effectiveCost: periodCost === undefined ? null : (1 + periodCost) ** (1 / yearsPerPeriod(terms)) - 1,
    };
}
