import {type Cents, multiplyCents} from '../money';
import {tidy} from '../units';

export interface YearInput {
    revenueCents: Cents;
    /** Without what the loan pays for, which comes back as instalments. */
    costsCents: Cents;
    drawingsCents: Cents;
    otherDebtsCents: Cents;
    instalmentsCents: Cents;
}

export interface CashYear extends YearInput {
    year: number;
    availableCents: Cents;
    surplusCents: Cents;
    /** Available ÷ instalments, never below 0; null in a year without any. */
    cover: number | null;
}

export interface Capacity {
    years: CashYear[];
    worst: CashYear | null;
    worstInBadYear: CashYear | null;
    /** The fall in revenue, as a fraction, that brings some year's cover to 1; null when one is already below. */
    breakEvenFall: number | null;
}

function cashYear(input: YearInput, index: number): CashYear {
    const availableCents = input.revenueCents - input.costsCents - input.drawingsCents - input.otherDebtsCents;
    return {
        ...input,
        year: index + 1,
        availableCents,
        surplusCents: availableCents - input.instalmentsCents,
        cover: input.instalmentsCents > 0 ? Math.max(0, availableCents) / input.instalmentsCents : null,
    };
}

const withInstalments = (years: CashYear[]) => years.filter(year => year.cover !== null);

function worstOf(years: CashYear[]): CashYear | null {
    return (
        withInstalments(years).sort(
            (a, b) => Number(a.cover) - Number(b.cover) || a.surplusCents - b.surplusCents || a.year - b.year,
        )[0] ?? null
    );
}

export function capacityOf(inputs: YearInput[], badYear: {yieldFallPct: number; priceFallPct: number}): Capacity {
    const years = inputs.map(cashYear);
    const kept = [badYear.yieldFallPct, badYear.priceFallPct].map(fall => tidy(1 - fall / 100));
    const stressed = inputs.map(input => ({...input, revenueCents: multiplyCents(input.revenueCents, ...kept)}));
    const falls = withInstalments(years).map(year => year.surplusCents / year.revenueCents);
    return {
        years,
        worst: worstOf(years),
        worstInBadYear: worstOf(stressed.map(cashYear)),
        breakEvenFall: falls.length > 0 && falls.every(fall => fall >= 0) ? Math.min(...falls) : null,
    };
}
