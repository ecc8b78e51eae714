import {t} from '../../locales';
import {currentRegion} from '../../locales/format';
import type {Wording} from '../../locales/keys';
import {refuse} from '../../rules/refusal';
import {AREA_UNITS, type AreaUnit, HA_PER, kgPer, MASS_UNITS, type MassUnit, toStored} from '../../rules/units';
import {median, memoize} from '../../lib/lists';
import {plainWords} from '../../rules/customers/words';
import {type ColumnContext, type ColumnOf, type ColumnOptions} from './column';
import {figureReader} from './numberColumns';
import type {Cell} from './sheet';

const AREA_WORDS: [RegExp, AreaUnit][] = [
    [/^(ha|has|hec|hect|hectares?)$/, 'ha'],
    [/^alq(s|ueires?)? (paulistas?|sp|2 42( ha)?)$/, 'alqueirePaulista'],
    [/^alq(s|ueires?)? (mineiros?|goianos?|mg|4 84( ha)?)$/, 'alqueireMineiro'],
    [/^(ac|acres?)$/, 'acre'],
];
const ANY_ALQUEIRE = /\balq(s|ueires?)?$/;
const MASS_WORDS: [RegExp, MassUnit][] = [
    [/^(kgs?|quilos?|kilos?|quilogramas?|kilograms?)$/, 'kg'],
    [/^(t|tons?|tonnes?|toneladas?)$/, 'tonne'],
    [/^(scs?|sac[ao]s?|sacks?|bags?)$/, 'sack'],
];

function areaUnitOf(text: string): AreaUnit | undefined {
    const words = plainWords(text).replace(/^(em|in) /, '');
    if (words.search(ANY_ALQUEIRE) === 0) {
        return currentRegion().areaUnit === 'alqueireMineiro' ? 'alqueireMineiro' : 'alqueirePaulista';
    }
    return AREA_WORDS.find(([pattern]) => pattern.test(words))?.[1];
}

/** The mass is a unit's name, or the kilos of a sack whose weight the header states. */
type YieldUnit = `${MassUnit | number}/${AreaUnit}`;
const partsOf = memoize((unit: YieldUnit) => unit.split('/') as [MassUnit, AreaUnit]);
const ARROBA_KG = 15;

function yieldUnitOf(text: string): YieldUnit | undefined {
    const words = plainWords(text.replace('@', 'arroba ')).replace(/^(em|in) | (por|per|de|of)\b| 1$/g, '');
    const [, massWord = '', statedKg, areaWords = 'ha'] = /^(\S+?)(?: ?(\d+) ?kg)?(?: (.+))?$/.exec(words) ?? [];
    const named = /^arrobas?$/.test(massWord) ? ARROBA_KG : MASS_WORDS.find(([pattern]) => pattern.test(massWord))?.[1];
    const mass = named === 'sack' && statedKg ? Number(statedKg) : named;
    const area = areaUnitOf(areaWords);
    return mass && area ? `${mass}/${area}` : undefined;
}

interface Measure<Unit extends string, Value> {
    units: Unit[];
    mayBeZero?: boolean;
    label(unit: Unit): string;
    parse(text: string): Unit | undefined;
    /** The unit to take when none is written, and why. */
    assume(amounts: number[]): {unit: Unit; why: string; guessed: boolean};
    value(amount: number, unit: Unit): Value;
}

function measureReader<Unit extends string, Value>(measure: Measure<Unit, Value>, context: ColumnContext) {
    const read = figureReader(context);
    const unknown = (unit: string) => refuse('sheets.unknownUnit', '', {unit});
    const settle = (chosen: Unit | '', why: string, guessed: boolean) =>
        context.settle<Unit | ''>({
            id: 'unit',
            why,
            options: measure.units.map(value => ({value, label: measure.label(value)})),
            chosen,
            guessed,
        });

    function columnUnit(): Unit | '' {
        if (context.unit === '') {
            const amounts = context.cells.map(cell => parseFloat(String(cell).replace(/[.,](?=\d{3}\b)/, '')));
            const {unit, why, guessed} = measure.assume(amounts.filter(amount => amount > 0));
            return settle(unit, why, guessed);
        }
        const stated = measure.parse(context.unit);
        if (!stated) {
            return settle('', t('sheets.unknownUnit', {unit: context.unit}), true);
        }
        return ANY_ALQUEIRE.test(plainWords(context.unit)) ? settle(stated, t('sheets.why.alqueire'), true) : stated;
    }

    const usual = columnUnit();
    return (cell: Cell) => {
        const {amount, unit} = read(cell);
        if (amount < 0 || (amount === 0 && !measure.mayBeZero)) {
            refuse('errors.above', '', {limit: 0});
        }
        return measure.value(amount, unit ? measure.parse(unit) ?? unknown(unit) : usual || unknown(context.unit));
    };
}

function measureColumn<Unit extends string, Value>(measure: Measure<Unit, Value>) {
    return <Required extends boolean = false>(titles: Wording, options: ColumnOptions<Required> = {}) =>
        ({
            ...options,
            titles,
            kind: 'number',
            isUnit: text => measure.parse(text) !== undefined,
            reader: context => measureReader(measure, context),
        } as ColumnOf<Value, Required>);
}

/** An area above zero in any unit, given in hectares. */
export const areaColumn = measureColumn<AreaUnit, number>({
    units: [...AREA_UNITS],
    label: unit => t(`common.units.${unit}`),
    parse: areaUnitOf,
    assume: () => {
        const unit = currentRegion().areaUnit;
        return {unit, why: t('sheets.why.organizationUnit'), guessed: unit !== 'ha'};
    },
    value: (amount, unit) => toStored(amount, HA_PER[unit]),
});

/** In any unit. It gives kg once it is told the weight of the crop's sack. */
const MASS: Omit<Measure<MassUnit, (sackKg: number) => number>, 'assume'> = {
    units: [...MASS_UNITS],
    label: unit => t(`common.units.${unit}`),
    parse: text => MASS_WORDS.find(([pattern]) => pattern.test(plainWords(text)))?.[1],
    value: (amount, unit) => sackKg => toStored(amount, kgPer(unit, sackKg)),
};

export const massColumn = measureColumn({
    ...MASS,
    assume: () => ({unit: currentRegion().massUnit, why: t('sheets.why.organizationUnit'), guessed: true}),
});

/** No truckload is under this many kilos, or over as many tonnes. */
const TONNES_BELOW = 100;

/** A truck's weight. */
export const weightColumn = measureColumn({
    ...MASS,
    mayBeZero: true,
    assume: amounts => {
        const isTonnes = amounts.length > 0 && amounts.every(amount => amount < TONNES_BELOW);
        return {unit: isTonnes ? 'tonne' : 'kg', why: t('erp.receipts.unitBySize'), guessed: isTonnes};
    },
});

/** No field crop gives under 15 sacks or over 400 of them, nor under 400 kg, on a typical hectare. */
const TYPICAL_YIELD = {tonnesBelow: 15, sacksBelow: 400};

/** A yield in any unit. It gives kg/ha once it is told the weight of the crop's sack. */
export const yieldColumn = measureColumn<YieldUnit, (sackKg: number) => number>({
    units: AREA_UNITS.flatMap(area => MASS_UNITS.map(mass => `${mass}/${area}` as const)),
    label: unit =>
        partsOf(unit)
            .map(part => t(`common.units.${part}`))
            .join('/'),
    parse: yieldUnitOf,
    assume: amounts => {
        const area = currentRegion().areaUnit;
        const typical = median(amounts) ?? 0;
        const perHa = typical / HA_PER[area];
        const mass = perHa < TYPICAL_YIELD.tonnesBelow ? 'tonne' : perHa < TYPICAL_YIELD.sacksBelow ? 'sack' : 'kg';
        return {unit: `${mass}/${area}`, why: t('sheets.why.typicalYield', {value: typical}), guessed: true};
    },
    value: (amount, unit) => {
        const [mass, area] = partsOf(unit);
        return sackKg => toStored(amount, (Number(mass) || kgPer(mass, sackKg)) / HA_PER[area]);
    },
});
