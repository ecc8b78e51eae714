import {npv} from 'financial';

const BISECTIONS = 60;

/** The first flow is now, and is not discounted. */
export function netPresentValue(rate: number, flows: number[]): number {
    return npv(rate, flows);
}

const valueAt = (coefficients: number[], x: number) => coefficients.reduceRight((sum, next) => sum * x + next, 0);

function signChanges(values: number[]): number {
    const signs = values.filter(value => value !== 0).map(Math.sign);
    return signs.filter((sign, index) => index > 0 && sign !== signs[index - 1]).length;
}

function bisect(coefficients: number[], low: number, high: number): number {
    const lowSign = Math.sign(valueAt(coefficients, low));
    for (let step = 0; step < BISECTIONS; step++) {
        const middle = (low + high) / 2;
        [low, high] = Math.sign(valueAt(coefficients, middle)) === lowSign ? [middle, high] : [low, middle];
    }
    return high;
}

/** A polynomial's roots in (0, 1]. It is monotonic between its derivative's roots, so each stretch holds one at most. */
function rootsUpToOne(given: number[]): number[] {
    const changes = signChanges(given);
    if (changes === 0) {
        return [];
    }
    const largest = Math.max(...given.map(Math.abs));
    const coefficients = given.slice(given.findIndex(value => value !== 0)).map(value => value / largest);
    const sizes = coefficients.map(Math.abs);
    const signAt = (x: number) => {
        const value = valueAt(coefficients, x);
        return Math.abs(value) <= 1e-14 * valueAt(sizes, x) ? 0 : Math.sign(value);
    };
    // With one change of sign there is one positive root, by Descartes' rule, and no turn to look for.
    const turns = changes === 1 ? [] : rootsUpToOne(coefficients.slice(1).map((value, power) => value * (power + 1)));
    const edges = [0, ...turns.filter(turn => turn < 1), 1];
    return edges.slice(1).flatMap((high, index) => {
        if (signAt(high) === 0) {
            return [high];
        }
        return signAt(edges[index]) === -signAt(high) ? [bisect(coefficients, edges[index], high)] : [];
    });
}

/** Every rate per period above −100% at which the flows are worth zero, the one nearest zero first. */
export function internalRates(flows: number[]): number[] {
    const gains = rootsUpToOne(flows).map(discount => 1 / discount - 1);
    const losses = rootsUpToOne([...flows].reverse()).flatMap(growth => (growth < 1 ? [growth - 1] : []));
    return [...gains, ...losses].sort((a, b) => Math.abs(a) - Math.abs(b));
}

/** Periods until the running total is no longer negative and stays so; null when it ends negative. */
export function paybackPeriods(flows: number[]): number | null {
    let total = 0;
    let payback = 0;
    flows.forEach((flow, period) => {
        if (total < 0 && total + flow >= 0) {
            payback = period - 1 - total / flow;
        }
        total += flow;
    });
    return total < 0 ? null : payback;
}
