import {type Cents, multiplyCents} from '../money';
import {tidy} from '../units';
import {valueCents} from './value';

export interface Costed {
    areaHa: number;
    inputsCents: Cents;
    otherCosts: {centsPerHa: number}[];
    rentCentsPerHa: number | null;
    rentKgHa: number | null;
}

export interface Market {
    yieldKgHa: number;
    /** Per sack. */
    priceCents: Cents;
    sackKg: number;
}

export interface Economics {
    inputsCents: Cents;
    otherCents: Cents;
    /** Rent in money, plus rent in grain at the price. */
    rentCents: Cents;
    costCents: Cents;
    revenueCents: Cents;
    marginCents: Cents;
    /** Null at a price of zero. */
    breakEvenKgHa: number | null;
    /** Per sack; null when the rent takes the whole harvest. */
    breakEvenPriceCents: Cents | null;
}

export function planEconomics(plan: Costed, market: Market): Economics {
    const {areaHa, inputsCents} = plan;
    const {yieldKgHa, priceCents, sackKg} = market;
    const rentKgHa = plan.rentKgHa ?? 0;
    const otherCents = plan.otherCosts.reduce((sum, cost) => sum + multiplyCents(cost.centsPerHa, areaHa), 0);
    const cashRentCents = multiplyCents(plan.rentCentsPerHa ?? 0, areaHa);
    const rentCents = cashRentCents + valueCents(rentKgHa * areaHa, priceCents, sackKg);
    const costCents = inputsCents + otherCents + rentCents;
    const revenueCents = valueCents(yieldKgHa * areaHa, priceCents, sackKg);
    // Rent in grain moves with the price, so it is taken off the yield instead of being counted as a fixed cost.
    const cashCentsPerHa = (inputsCents + otherCents + cashRentCents) / areaHa;
    const sacksKeptPerHa = (yieldKgHa - rentKgHa) / sackKg;
    return {
        inputsCents,
        otherCents,
        rentCents,
        costCents,
        revenueCents,
        marginCents: revenueCents - costCents,
        breakEvenKgHa: priceCents > 0 ? tidy((cashCentsPerHa / priceCents) * sackKg + rentKgHa) : null,
        breakEvenPriceCents: sacksKeptPerHa > 0 ? Math.ceil(tidy(cashCentsPerHa / sacksKeptPerHa)) : null,
    };
}

const GRID_STEPS = [0.8, 0.9, 1, 1.1, 1.2];

/** The margin per hectare with the price and the yield each up to 20% lower and higher. A row for each yield. */
export function marginGrid(plan: Costed, market: Market) {
    const pricesCents = GRID_STEPS.map(step => multiplyCents(market.priceCents, step));
    const rows = GRID_STEPS.map(step => {
        const yieldKgHa = tidy(market.yieldKgHa * step);
        const marginAt = (priceCents: Cents) => planEconomics(plan, {...market, yieldKgHa, priceCents}).marginCents;
        return {yieldKgHa, centsPerHa: pricesCents.map(price => marginAt(price) / plan.areaHa)};
    });
    return {pricesCents, rows};
}
