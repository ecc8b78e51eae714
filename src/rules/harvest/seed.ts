import {tidy} from '../units';

export interface Sowing {
    plantsHa: number;
    rowSpacingCm: number | null;
    /** As measured in the field, so it includes germination. */
    emergencePct: number | null;
    seedMarginPct: number | null;
}

export function seedRateOf(
    {plantsHa, rowSpacingCm, emergencePct, seedMarginPct}: Sowing,
    thousandSeedG: number | null,
) {
    const seedsHa = tidy((plantsHa * (100 + (seedMarginPct ?? 0))) / (emergencePct ?? 100));
    return {
        seedsHa,
        seedsPerM: rowSpacingCm && tidy((seedsHa * rowSpacingCm) / 1e6),
        kgHa: thousandSeedG && tidy((seedsHa * thousandSeedG) / 1e6),
    };
}
export type SeedRate = ReturnType<typeof seedRateOf>;
