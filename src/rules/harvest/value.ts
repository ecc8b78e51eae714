import Big from 'big.js';
import type {Cents} from '../money';
import {tidy} from '../units';

/** Divides straight to whole cents, half up. */
const Whole = Big();
Whole.DP = 0;

/** What a quantity is worth at a price per pack or sack of the given size, rounded once. */
export function valueCents(quantity: number, priceCents: Cents, size: number): Cents {
    const roughly = (priceCents * quantity) / size;
    // Only next to half a cent can the error of binary fractions change the answer.
    const isClear = roughly > 0 && Math.abs((roughly % 1) - 0.5) > roughly * 1e-10;
    return isClear ? Math.round(roughly) : Whole(priceCents).times(tidy(quantity)).div(size).toNumber();
}
