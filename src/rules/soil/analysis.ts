import {addMonths, type CalendarDate} from '../dates';
import {tidy} from '../units';

/** Each is per dm³. */
export const CHARGE_UNITS = ['cmolc', 'mmolc'] as const;
export const ION_UNITS = [...CHARGE_UNITS, 'mg'] as const;
export type IonUnit = (typeof ION_UNITS)[number];

export const MG_PER_CMOLC = {calcium: 200.4, magnesium: 121.5, potassium: 391, sodium: 230, aluminium: 89.9};
export type Ion = keyof typeof MG_PER_CMOLC;

export function cmolcPer(unit: IonUnit, ion: Ion = 'potassium'): number {
    return {cmolc: 1, mmolc: 0.1, mg: 1 / MG_PER_CMOLC[ion]}[unit];
}

/** In cmolc/dm³. */
export interface Charges {
    calcium: number;
    magnesium: number;
    potassium: number;
    sodium: number | null;
    aluminium: number | null;
    acidity: number;
}

const share = (part: number, whole: number) => (whole > 0 ? tidy((100 * part) / whole) : 0);

export function saturationsOf({calcium, magnesium, potassium, sodium, aluminium, acidity}: Charges) {
    const bases = calcium + magnesium + potassium + (sodium ?? 0);
    return {
        cec: tidy(bases + acidity),
        baseSaturation: share(bases, bases + acidity),
        alSaturation: aluminium === null ? null : share(aluminium, bases + aluminium),
    };
}

/** A sample that starts this deep is of the subsoil. */
export const SUBSOIL_CM = 20;
const VALID_MONTHS = 24;

/** An analysis from before this day is too old to plan a planting by. */
export const oldestValidFor = (plantDate: CalendarDate) => addMonths(plantDate, -VALID_MONTHS);

export interface Sampled {
    plotId: string | null;
    date: CalendarDate;
    depthFromCm: number;
    depthToCm: number;
}

export const isTopsoil = ({depthFromCm}: Pick<Sampled, 'depthFromCm'>) => depthFromCm < SUBSOIL_CM;
export const isSubsoil = ({depthFromCm}: Sampled) => depthFromCm >= SUBSOIL_CM && depthFromCm < 2 * SUBSOIL_CM;

/** The samples of a plot's last sampling day, else those of the property as a whole. With no plot, any will do. */
export function latestFor<Sample extends Pick<Sampled, 'plotId' | 'date'>>(
    plotId: string | null,
    ofProperty: Sample[],
): Sample[] {
    const own = ofProperty.filter(sample => plotId === null || sample.plotId === plotId);
    const found = own.length > 0 ? own : ofProperty.filter(sample => sample.plotId === null);
    const lastDay = found.reduce((last, {date}) => (date > last ? date : last), '');
    return found.filter(sample => sample.date === lastDay);
}

const MEASURED = [
    'calcium',
    'magnesium',
    'potassium',
    'sodium',
    'aluminium',
    'acidity',
    'ph',
    'pMehlich',
    'pResin',
    'clayPct',
    'organicMatterPct',
] as const;
type Measured = Record<(typeof MEASURED)[number], number | null> & Charges;
export type Soil = Measured & ReturnType<typeof saturationsOf> & {date: CalendarDate};

/** Samples of one place and day as if they had been mixed, each layer by its thickness. */
export function mixOf(samples: (Sampled & Measured)[]): Soil | null {
    function meanOf(field: keyof Measured) {
        const given = samples.filter(sample => sample[field] !== null);
        const sumOf = (value: (sample: Measured) => number) =>
            given.reduce((sum, sample) => sum + value(sample) * (sample.depthToCm - sample.depthFromCm), 0);
        return given.length === 0 ? null : tidy(sumOf(sample => sample[field] ?? 0) / sumOf(() => 1));
    }
    const mean = Object.fromEntries(MEASURED.map(field => [field, meanOf(field)])) as unknown as Measured;
    return samples.length === 0 ? null : {...mean, ...saturationsOf(mean), date: samples[0].date};
}
