import {t} from '../../locales';
import type {Soil} from '../../rules/soil/analysis';
import {bandFor, gypsumPerClay, levelOf, limeTHa, needsGypsum, type Nutrient, NUTRIENTS} from '../../rules/soil/doses';
import type {LandPart, PlanSoil} from './planSoil';
import {formatMeasure, measureName, OXIDES} from './wording';

export const NEEDS = ['lime', 'gypsum', ...NUTRIENTS] as const;
export type NeedName = (typeof NEEDS)[number];

interface Need {
    /** Null when it cannot be told, and then `working` says why. */
    kgHa: number | null;
    working: string;
}

export interface Liming {
    targetSaturation: number;
    prntPct: number;
}

function limeFor(topsoil: Soil, {targetSaturation: target, prntPct: prnt}: Liming): Need {
    const {cec, baseSaturation: saturation} = topsoil;
    const dose = limeTHa(topsoil, target, prnt);
    return {
        kgHa: dose * 1000,
        working: t(dose > 0 ? 'soil.doses.limeWorking' : 'soil.doses.noLime', {target, saturation, cec, prnt, dose}),
    };
}

function gypsumFor({topsoil, subsoil}: LandPart, isPerennial: boolean): Need {
    if (!subsoil) {
        return {kgHa: null, working: t('soil.doses.noSubsoil')};
    }
    const signs = (['calcium', 'aluminium', 'alSaturation'] as const).map(sign => [
        sign,
        formatMeasure(sign, subsoil[sign]),
    ]);
    const say = (kgHa: number | null, verdict: string) => ({
        kgHa,
        working: `${t('soil.doses.subsoil', Object.fromEntries(signs))} ${verdict}`,
    });
    const [factor, clay] = [gypsumPerClay(isPerennial), subsoil.clayPct ?? topsoil?.clayPct];
    if (!needsGypsum(subsoil)) {
        return say(0, t('soil.doses.noGypsum'));
    }
    return clay
        ? say(factor * clay, t('soil.doses.gypsumWorking', {factor, clay, dose: factor * clay}))
        : say(null, t('soil.doses.noClay'));
}

function nutrientFor(topsoil: Soil, nutrient: Nutrient, {tables}: PlanSoil): Need {
    const table = tables.find(
        ({soilTest}) => (soilTest === 'potassium') === (nutrient === 'potash') && levelOf(topsoil, soilTest) !== null,
    );
    const level = (table && levelOf(topsoil, table.soilTest)) ?? 0;
    const band = table && bandFor(table.bands, level, topsoil.clayPct);
    if (!band) {
        return {
            kgHa: null,
            working: t(
                table && bandFor(table.bands, level, topsoil.clayPct ?? 0) ? 'soil.doses.noClay' : 'soil.doses.noTable',
            ),
        };
    }
    const params = {
        test: measureName(table.soilTest),
        level,
        dose: band.nutrientKgHa,
        oxide: OXIDES[nutrient],
        source: table.source,
    };
    return {kgHa: band.nutrientKgHa, working: t('soil.doses.tableWorking', params)};
}

/** What one part of a plan's land needs, each with its working. Null with no analysis. */
export function needsOf(part: LandPart, soil: PlanSoil, liming: Liming): Record<NeedName, Need> | null {
    const {topsoil} = part;
    return (
        topsoil && {
            lime: limeFor(topsoil, liming),
            gypsum: gypsumFor(part, soil.crop.perennial),
            phosphate: nutrientFor(topsoil, 'phosphate', soil),
            potash: nutrientFor(topsoil, 'potash', soil),
        }
    );
}
