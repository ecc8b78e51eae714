import Big from 'big.js';
import type {Cents} from '../money';
import {tidy} from '../units';

/** Divides straight to whole cents, half up. */
const Whole = Big();
Whole.DP = 0;

/** What a quantity is worth at a price per pack or sack of the given size, rounded once. */
export function valueCents(quantity: number, priceCents: Cents, size: number): Cents {
    return Whole(priceCents).times(tidy(quantity)).div(size).toNumber();
}
