import {tidy} from '../units';
import {MG_PER_CMOLC, type Soil} from './analysis';

/** For a crop that states none. */
export const USUAL_TARGET_SATURATION = 60;

/** For the 0–20 cm layer, with the CEC in cmolc/dm³. */
export function limeTHa(soil: Pick<Soil, 'cec' | 'baseSaturation'>, targetSaturation: number, prntPct: number): number {
    return Math.max(0, tidy(((targetSaturation - soil.baseSaturation) * soil.cec) / prntPct));
}

export const GYPSUM_LIMITS = {calcium: 0.5, aluminium: 0.5, alSaturation: 20};

/** Whether roots are held back in the 20–40 cm layer. */
export function needsGypsum({calcium, aluminium, alSaturation}: Soil): boolean {
    return (
        calcium < GYPSUM_LIMITS.calcium ||
        (aluminium ?? 0) > GYPSUM_LIMITS.aluminium ||
        (alSaturation ?? 0) > GYPSUM_LIMITS.alSaturation
    );
}

/** Kilos a hectare for each 1% of clay. */
export const gypsumPerClay = (isPerennial: boolean) => (isPerennial ? 75 : 50);

export const SOIL_TESTS = ['pMehlich', 'pResin', 'potassium'] as const;
export type SoilTest = (typeof SOIL_TESTS)[number];

/** In mg/dm³. */
export function levelOf(soil: Soil, test: SoilTest): number | null {
    return test === 'potassium' ? tidy(Math.round(soil.potassium * MG_PER_CMOLC.potassium * 10) / 10) : soil[test];
}

export interface Band {
    clayUpToPct: number | null;
    upToMgDm3: number | null;
    nutrientKgHa: number;
}

/** The lowest band that reaches the level, in the lowest class of clay that reaches the soil's. */
export function bandFor(bands: Band[], level: number, clayPct: number | null): Band | undefined {
    function lowestReaching(some: Band[], limitOf: (band: Band) => number | null, value: number) {
        const limits = some.map(band => limitOf(band) ?? Infinity);
        const lowest = Math.min(...limits.filter(limit => limit >= value));
        return some.filter((_, index) => limits[index] === lowest);
    }
    const ofClay = lowestReaching(bands, band => band.clayUpToPct, clayPct ?? 0);
    const isUndecided = clayPct === null && bands.some(band => band.clayUpToPct !== null);
    return isUndecided ? undefined : lowestReaching(ofClay, band => band.upToMgDm3, level)[0];
}

export const NUTRIENTS = ['phosphate', 'potash'] as const;
export type Nutrient = (typeof NUTRIENTS)[number];

const FORMULA = /(?:^|[^\d-])(\d\d?(?:[.,]\d)?) ?[-–] ?(\d\d?(?:[.,]\d)?) ?[-–] ?(\d\d?(?:[.,]\d)?)(?![\d-])/;

/** The % of P₂O₅ and K₂O in a text that holds a formula, such as "NPK 02-20-20". */
export function formulaIn(text: string): Record<Nutrient, number> | null {
    const [nitrogen, phosphate, potash] = (FORMULA.exec(text) ?? [])
        .slice(1)
        .map(part => Number(part.replace(',', '.')));
    return nitrogen + phosphate + potash <= 100 ? {phosphate, potash} : null;
}
