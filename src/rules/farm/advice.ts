import {tidy} from '../units';

/** Dose times area, in the dose's unit; null until both are given. */
export function totalOf({dosePerHa, areaHa}: {dosePerHa: number | null; areaHa: number | null}): number | null {
    return dosePerHa && areaHa ? tidy(dosePerHa * areaHa) : null;
}
