import {type Cents, multiplyCents} from '../money';

export interface PricedLine {
    quantity: number;
    unitPriceCents: Cents;
    totalCents?: Cents;
}

export function lineTotalCents({quantity, unitPriceCents, totalCents}: PricedLine): Cents {
    return totalCents ?? multiplyCents(unitPriceCents, quantity);
}

export function orderTotalCents(lines: readonly PricedLine[]): Cents {
    return lines.reduce((sum, line) => sum + lineTotalCents(line), 0);
}

/** Under 80% of the list price. In whole numbers, so that exactly 80% passes. */
export function isLowPrice(unitPriceCents: Cents, listPriceCents: Cents): boolean {
    return unitPriceCents * 5 < listPriceCents * 4;
}
