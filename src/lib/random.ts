export interface Random {
    /** From 0 up to, not including, 1. */
    next(): number;
    /** Both ends included. */
    int(min: number, max: number): number;
    between(min: number, max: number): number;
    chance(probability: number): boolean;
    pick<T>(items: readonly T[]): T;
}

/** A Lehmer generator: the same seed gives the same sequence on every JavaScript engine. */
export function seededRandom(seed: number): Random {
    const modulus = 2_147_483_647;
    let state = ((Math.abs(Math.trunc(seed)) % 1_000_003) * 1_103_515 + 12_345) % modulus || 1;
    const next = () => {
        state = (state * 48_271) % modulus;
        return (state - 1) / (modulus - 1);
    };
    const int = (min: number, max: number) => min + Math.floor(next() * (max - min + 1));
    return {
        next,
        int,
        between: (min, max) => min + next() * (max - min),
        chance: probability => next() < probability,
        pick: items => items[int(0, items.length - 1)],
    };
}
