import {t} from '../../locales';
import {formatNumber} from '../../locales/format';
import type {Unit} from '../../locales/measures';
import {cmolcPer, type Ion, type IonUnit, type Sampled} from '../../rules/soil/analysis';

export const ionUnit = (unit: IonUnit, ion?: Ion): Unit => ({label: `${unit}/dm³`, factor: cmolcPer(unit, ion)});

const [CHARGE, MG, PERCENT] = [' cmolc/dm³', ' mg/dm³', '%'];

/** The results of an analysis, with the unit that each is stored and shown in. */
const SUFFIXES = {
    baseSaturation: PERCENT,
    cec: CHARGE,
    alSaturation: PERCENT,
    ph: '',
    pMehlich: MG,
    pResin: MG,
    potassium: CHARGE,
    calcium: CHARGE,
    magnesium: CHARGE,
    sodium: CHARGE,
    aluminium: CHARGE,
    acidity: CHARGE,
    clayPct: PERCENT,
    organicMatterPct: PERCENT,
};
export type SoilMeasure = keyof typeof SUFFIXES;
export const SOIL_MEASURES = Object.keys(SUFFIXES) as SoilMeasure[];
export const DERIVED_MEASURES = ['baseSaturation', 'cec', 'alSaturation'] as const;

export const measureName = (measure: SoilMeasure) => t(`soil.measures.${measure}`);

export function formatMeasure(measure: SoilMeasure, value: number | null): string {
    return value === null ? '–' : formatNumber(value, SUFFIXES[measure] === CHARGE ? 2 : 1) + SUFFIXES[measure];
}

export const formatDepth = ({depthFromCm: from, depthToCm: to}: Pick<Sampled, 'depthFromCm' | 'depthToCm'>) =>
    t('soil.depth', {from, to});

export const OXIDES = {phosphate: 'P₂O₅', potash: 'K₂O'};
