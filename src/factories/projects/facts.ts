import type {CreditLine} from '../../entities/CreditLine';
import type {Project} from '../../entities/Project';
import type {Household} from '../../rules/projects/analysis';
import type {Loan} from '../../entities/projectParts';
import {t} from '../../locales';
import {formatDate, formatMoney, formatNumber, formatPercent, joinDetails} from '../../locales/format';
import type {Capacity, CashYear} from '../../rules/finance/cashFlow';
import type {LineLimits} from '../../rules/finance/creditLine';
import {dueDateOf, type Simulation} from '../../rules/finance/loan';
import type {Appraisal} from '../../rules/projects/analysis';
import {uncostedCrops} from '../../rules/projects/budget';
import {shownCover} from './tables';

/** A label and its value, worded the same on the screen and on paper. */
export type Fact = [label: string, value: string];

export function sourceFacts({budgetCents, ownCents, financedCents}: Project): Fact[] {
    const withShare = (cents: number) =>
        joinDetails(formatMoney(cents), budgetCents > 0 && formatPercent(cents / budgetCents, 1));
    return [
        [t('projects.budget.title'), formatMoney(budgetCents)],
        [t('finance.own'), withShare(ownCents)],
        [t('finance.financed'), withShare(financedCents)],
    ];
}

export function loanFacts(terms: Loan, loan: Simulation): Fact[] {
    const isSingle = terms.system === 'single';
    const months = (count: number) => t('finance.months', {count});
    const hasGrace = !isSingle && terms.graceMonths > 0;
    return [
        [
            t('finance.system'),
            joinDetails(t(`finance.systems.${terms.system}`), !isSingle && t(`finance.frequencies.${terms.frequency}`)),
        ],
        [t('finance.yearlyRate'), formatPercent(terms.yearlyRatePct / 100, 4)],
        [t('finance.period'), `${formatDate(terms.releaseDate)} – ${formatDate(dueDateOf(terms, loan.rows.length))}`],
        [
            t('finance.grace'),
            hasGrace ? joinDetails(months(terms.graceMonths), t(`finance.graceModes.${terms.graceMode}`)) : '–',
        ],
        [t('finance.firstInstalment'), formatMoney(loan.firstInstalmentCents)],
        [t('finance.interest'), formatMoney(loan.interestCents)],
        [t('finance.charges'), formatMoney(loan.chargesCents)],
        [t('finance.totalPaid'), formatMoney(loan.totalCents)],
        [
            t('finance.effectiveCost'),
            loan.effectiveCost === null ? t('finance.chargesTakeAll') : formatPercent(loan.effectiveCost, 2),
        ],
    ];
}

export const formatCover = (year: CashYear | null) =>
    year ? t('finance.coverInYear', {cover: shownCover(Number(year.cover)), year: year.year}) : '–';

export function capacityFacts({worst, worstInBadYear, breakEvenFall}: Capacity, household: Household): Fact[] {
    return [
        [t('finance.worstCover'), formatCover(worst)],
        [
            t('finance.badYearCover', {yield: household.yieldFallPct, price: household.priceFallPct}),
            formatCover(worstInBadYear),
        ],
        [
            t('finance.breakEvenFall'),
            breakEvenFall === null ? t('finance.alreadyShort') : formatPercent(breakEvenFall, 1),
        ],
    ];
}

export function verdictOf({worst, worstInBadYear}: Capacity): 'short' | 'tight' | 'covered' {
    return Number(worst?.surplusCents) < 0 ? 'short' : Number(worstInBadYear?.surplusCents) < 0 ? 'tight' : 'covered';
}

/** A crop that brings revenue and no costs makes the cover look better than it is. */
export function uncostedWarning(project: Pick<Project, 'kind' | 'crops' | 'lines'>): string | false {
    const names = uncostedCrops(project).map(crop => crop.name);
    return names.length > 0 && t('finance.uncosted', {crops: [...new Set(names)].join(', ')});
}

export function appraisalFacts({npvCents, rates, paybackYears}: Appraisal, discountRatePct: number): Fact[] {
    const listed = rates.map(rate => formatPercent(rate, 2)).join('; ');
    return [
        [t('finance.npvAt', {rate: discountRatePct}), formatMoney(npvCents)],
        [
            t('finance.irr'),
            rates.length === 1
                ? listed
                : t(rates.length === 0 ? 'finance.noIrr' : 'finance.severalIrrs', {rates: listed}),
        ],
        [
            t('finance.payback'),
            paybackYears === null
                ? t('finance.noPayback')
                : t('finance.paybackYears', {years: formatNumber(paybackYears, 1)}),
        ],
    ];
}

export const standingOf = ({stage, outcome}: Pick<Project, 'stage' | 'outcome'>) =>
    outcome ? t(`projects.outcomes.${outcome}`) : t(`projects.stages.${stage}`);

export const lineName = ({name, isExample}: CreditLine) => joinDetails(name, isExample && t('finance.example'));

export function describeLimits(line: LineLimits): string {
    return t('finance.lines.limits', {
        rate: formatNumber(line.yearlyRatePct, 4),
        term: line.maxTermMonths,
        grace: line.maxGraceMonths,
        ceiling: formatMoney(line.ceilingCents, 0),
        share: line.maxSharePct,
    });
}
