export const AREA_UNITS = ['ha', 'alqueirePaulista', 'alqueireMineiro', 'acre'] as const;
export type AreaUnit = (typeof AREA_UNITS)[number];

export const MASS_UNITS = ['kg', 'tonne', 'sack'] as const;
export type MassUnit = (typeof MASS_UNITS)[number];

export const DEFAULT_SACK_KG = 60;

export const HA_PER: Record<AreaUnit, number> = {
    ha: 1,
    alqueirePaulista: 2.42,
    alqueireMineiro: 4.84,
    acre: 0.40468564224,
};

export function kgPer(unit: MassUnit, sackKg = DEFAULT_SACK_KG): number {
    return {kg: 1, tonne: 1000, sack: sackKg}[unit];
}

/** Drops the noise that binary fractions leave in a product or quotient. */
export function tidy(value: number): number {
    // Most figures are a short decimal but for that noise, and rounding finds it far sooner than printing does.
    const short = Math.round(value * 1e6) / 1e6;
    const size = Math.abs(value);
    return size < 1e6 && Math.abs(short - value) < size * 1e-14 ? short : Number(value.toPrecision(12));
}

/** Keeps three more digits than `fromStored` shows, so a figure reads back as typed however often it is saved. */
export function toStored(typed: number, factor: number): number {
    return Number((typed * factor).toPrecision(15));
}

export function fromStored(stored: number, factor: number): number {
    return tidy(stored / factor);
}
