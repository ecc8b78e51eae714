import Big from 'big.js';

/** The heaviest road trains weigh some 90 t, loaded. */
export const HEAVIEST_TRUCK_KG = 100_000;

export interface DiscountTable {
    moistureBase: number;
    moistureFactor: number;
    impurityBase: number;
}

export interface Weighing extends DiscountTable {
    grossKg: number;
    tareKg: number;
    moisturePct: number;
    impurityPct: number;
}

/** The organisation's table, with whatever the crop sets for itself. */
export function discountTableFor(
    organization: DiscountTable,
    crop?: Record<keyof DiscountTable, number | null> | null,
): DiscountTable {
    return {
        moistureBase: crop?.moistureBase ?? organization.moistureBase,
        moistureFactor: crop?.moistureFactor ?? organization.moistureFactor,
        impurityBase: crop?.impurityBase ?? organization.impurityBase,
    };
}

const excess = (measured: number, base: number) => (measured > base ? Big(measured).minus(base) : Big(0));

/** The load, each discount as a fraction of it and in whole kg that add up, and the net weight rounded to 1 kg. */
export function weigh(weighing: Weighing) {
    const load = Big(weighing.grossKg).minus(weighing.tareKg);
    const moisture = excess(weighing.moisturePct, weighing.moistureBase).times(weighing.moistureFactor).div(100);
    const impurity = excess(weighing.impurityPct, weighing.impurityBase).div(100);
    const netKg = load.times(Big(1).minus(moisture).minus(impurity)).round(0, Big.roundHalfUp).toNumber();
    const lostKg = load.round(0).toNumber() - netKg;
    const moistureKg = impurity.eq(0) ? lostKg : Math.min(lostKg, load.times(moisture).round(0).toNumber());
    return {
        loadKg: load.toNumber(),
        moistureDiscount: moisture.toNumber(),
        impurityDiscount: impurity.toNumber(),
        moistureKg,
        impurityKg: lostKg - moistureKg,
        netKg,
    };
}
