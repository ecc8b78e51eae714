import {sumOf} from '../../lib/lists';
import {type Capacity, capacityOf} from '../finance/cashFlow';
import {type LoanTerms, simulate, type Simulation} from '../finance/loan';
import {internalRates, netPresentValue, paybackPeriods} from '../finance/returns';
import type {Cents} from '../money';
import {cropRevenueCents} from './budget';
import type {ProjectKind} from './stages';

export interface Household {
    otherRevenueCents: Cents;
    otherCostsCents: Cents;
    drawingsCents: Cents;
    otherDebtsCents: Cents;
    yieldFallPct: number;
    priceFallPct: number;
}

export interface Investment {
    /** Runs of years in which the investment brings the same gain and cost. */
    phases: {years: number; gainCents: Cents; costCents: Cents}[];
    residualCents: Cents;
    discountRatePct: number;
}

export interface Figures {
    kind: ProjectKind;
    budgetCents: Cents;
    financedCents: Cents;
    crops: (Parameters<typeof cropRevenueCents>[0] & {costsCents: Cents})[];
    loan: LoanTerms | null;
    household: Household;
    investment: Investment;
}

export interface Appraisal {
    flowsCents: Cents[];
    npvCents: Cents;
    /** None, one or several. */
    rates: number[];
    paybackYears: number | null;
}

export interface Analysis {
    simulation: Simulation | null;
    capacity: Capacity | null;
    appraisal: Appraisal | null;
}

function yearsOf({kind, investment}: Figures) {
    return kind === 'investment'
        ? investment.phases.flatMap(phase => Array.from({length: phase.years}, () => phase))
        : [];
}

function appraise(project: Figures): Appraisal | null {
    const gains = yearsOf(project).map(year => year.gainCents - year.costCents);
    if (gains.length === 0) {
        return null;
    }
    gains[gains.length - 1] += project.investment.residualCents;
    const flowsCents = [-project.budgetCents, ...gains];
    return {
        flowsCents,
        npvCents: Math.round(netPresentValue(project.investment.discountRatePct / 100, flowsCents)),
        rates: internalRates(flowsCents),
        paybackYears: paybackPeriods(flowsCents),
    };
}

function capacityFor(project: Figures, {rows, chargesCents}: Simulation): Capacity {
    const {household, crops} = project;
    const isCropLoan = project.kind === 'cropCosts';
    // A crop loan's single payment is met by the one crop that it paid for, even when it falls due after a year.
    const payments = isCropLoan && rows.length === 1 ? [{...rows[0], year: 1}] : rows;
    const revenueCents = sumOf(crops, cropRevenueCents) + household.otherRevenueCents;
    const costsCents =
        (isCropLoan ? project.budgetCents : sumOf(crops, crop => crop.costsCents)) + household.otherCostsCents;
    const firstYearCents = chargesCents - (isCropLoan ? Math.min(project.financedCents, project.budgetCents) : 0);
    const invested = yearsOf(project);

    const years = Array.from({length: payments[payments.length - 1].year}, (_, index) => ({
        revenueCents: revenueCents + (invested[index]?.gainCents ?? 0),
        costsCents: costsCents + (invested[index]?.costCents ?? 0) + (index === 0 ? firstYearCents : 0),
        drawingsCents: household.drawingsCents,
        otherDebtsCents: household.otherDebtsCents,
        instalmentsCents: 0,
    }));
    for (const {year, paymentCents} of payments) {
        years[year - 1].instalmentsCents += paymentCents;
    }
    return capacityOf(years, household);
}

/** Every figure that follows from a project's own fields. */
export function analyse(project: Figures): Analysis {
    const simulation = project.loan && project.financedCents > 0 ? simulate(project.financedCents, project.loan) : null;
    return {simulation, capacity: simulation && capacityFor(project, simulation), appraisal: appraise(project)};
}
