import Big from 'big.js';

/** Whole cents. */
export type Cents = number;

/** An amount times any quantities or rates, rounded half up once. */
export function multiplyCents(cents: Cents, ...factors: number[]): Cents {
    return factors
        .reduce((product, factor) => product.times(factor), Big(cents))
        .round(0, Big.roundHalfUp)
        .toNumber();
}

export function toCents(amount: number): Cents {
    return multiplyCents(100, amount);
}

export function fromCents(cents: Cents): number {
    return cents / 100;
}
