import {addMonths, type CalendarDate} from '../dates';
import {type Cents, multiplyCents} from '../money';
import type {Problem} from '../refusal';
import type {LoanTerms} from './loan';

export interface LineLimits {
    validFrom: CalendarDate;
    validTo: CalendarDate;
    yearlyRatePct: number;
    maxTermMonths: number;
    maxGraceMonths: number;
    ceilingCents: Cents;
    maxSharePct: number;
}

export function mostFinanced(line: LineLimits, budgetCents: Cents): Cents {
    return Math.min(line.ceilingCents, multiplyCents(budgetCents, line.maxSharePct, 0.01));
}

/** Where a loan goes beyond its credit line. `at` is the path of the terms. */
export function lineProblems(
    line: LineLimits,
    terms: LoanTerms,
    {financedCents, budgetCents}: {financedCents: Cents; budgetCents: Cents},
    at: string,
): Problem[] {
    const isSingle = terms.system === 'single';
    const most = mostFinanced(line, budgetCents);
    const isTooLong = isSingle
        ? (terms.dueDate ?? '') > addMonths(terms.releaseDate, line.maxTermMonths)
        : terms.termMonths > line.maxTermMonths;
    const problems: (Problem | false)[] = [
        financedCents > most && {
            path: 'financedCents',
            key: most === line.ceilingCents ? 'finance.errors.aboveCeiling' : 'finance.errors.aboveShare',
            params: {limitCents: most, share: line.maxSharePct},
        },
        isTooLong && {
            path: `${at}.${isSingle ? 'dueDate' : 'termMonths'}`,
            key: 'finance.errors.beyondLineTerm',
            params: {limit: line.maxTermMonths},
        },
        !isSingle &&
            terms.graceMonths > line.maxGraceMonths && {
                path: `${at}.graceMonths`,
                key: 'finance.errors.beyondLineGrace',
                params: {limit: line.maxGraceMonths},
            },
        terms.yearlyRatePct !== line.yearlyRatePct && {
            path: `${at}.yearlyRatePct`,
            key: 'finance.errors.notLineRate',
            params: {rate: line.yearlyRatePct},
        },
        (terms.releaseDate < line.validFrom || terms.releaseDate > line.validTo) && {
            path: `${at}.releaseDate`,
            key: 'finance.errors.outsideLineDates',
        },
    ];
    return problems.filter(problem => problem !== false);
}
