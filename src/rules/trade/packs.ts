import {fold} from '../../lib/text';
import {parseNumber} from '../input/number';

export interface Pack {
    packSize: number;
    doseUnit: 'kg' | 'g' | 'L' | 'mL' | 'dose';
}

const MEASURES: [RegExp, Pack][] = [
    [/^(kgs?|quilos?|kilos?)$/, {packSize: 1, doseUnit: 'kg'}],
    [/^(t|tn|ton|toneladas?|tonnes?)$/, {packSize: 1000, doseUnit: 'kg'}],
    [/^(g|grs?|gramas?|grams?)$/, {packSize: 1, doseUnit: 'g'}],
    [/^(l|lts?|litros?|litres?|liters?)$/, {packSize: 1, doseUnit: 'L'}],
    [/^ml$/, {packSize: 1, doseUnit: 'mL'}],
    [/^(ds|doses?)$/, {packSize: 1, doseUnit: 'dose'}],
];
/** A count, an amount and its measure, as in `4 x 5 L`. `480 g/L` is a strength, not a pack. */
const AMOUNT = /(?:(\d+) ?x ?)?(\d+(?:[.,]\d+)?) ?([a-z]+)(?![a-z/])/g;

const measureNamed = (word: string) => MEASURES.find(([pattern]) => pattern.test(word))?.[1];

/** What one holds, if the text says: `Saco 50 kg`, `Caixa 4x5 L` or a bare `TON`. */
export function packIn(text: string): Pack | undefined {
    const packs = [...fold(text).matchAll(AMOUNT)].map(([, count = 1, amount, word]) => {
        const measure = measureNamed(word);
        const size = /^[1-9]\d*[.,]000$/.test(amount) ? parseInt(amount, 10) * 1000 : parseNumber(amount, ',');
        return measure && {...measure, packSize: Number(count) * size * measure.packSize};
    });
    return measureNamed(fold(text)) ?? packs.find(pack => pack?.packSize);
}
