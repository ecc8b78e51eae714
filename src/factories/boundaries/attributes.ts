import {plainWords} from '../../rules/customers/words';
import {cleanText} from '../sheets/sheet';
import type {RawFeature} from './layer';

const MAX_NAME = 200;
/** Attributes that name a field, then those that name a farm, then codes. */
const NAMING = [
    /^(name|nome|nom|nombre|title|label|((nome?|nm|name|cod|num|id) ?(d[oa] )?)?(sub)?(talhao|field|plot|gleba|lote|parcelle|parcela)( ?(name|nome|id))?)$/,
    /^((nome?|nm) ?(d[oa] )?)?(fazenda|farm|imovel|propriedade)( ?name)?$/,
    /^(cod imovel|codigo|code|cod|numero|id|idf|fid|objectid)$/,
];

export const isNameAttribute = (key: string) => NAMING.slice(0, 2).some(pattern => pattern.test(plainWords(key)));

function textOf(value: unknown): string {
    return typeof value === 'string' || Number.isFinite(value) ? cleanText(String(value)) : '';
}

/** Each feature's name, or ''. Of the attributes that could be it, the one that tells most features apart comes first. */
export function namesOf(features: RawFeature[]): string[] {
    const keys = new Set<string>();
    features.forEach(({properties}) => Object.keys(properties).forEach(key => keys.add(key)));
    const candidates = [...keys]
        .map(key => ({key, rank: NAMING.findIndex(pattern => pattern.test(plainWords(key)))}))
        .filter(({rank}) => rank >= 0)
        .map(({key, rank}) => {
            const variety = new Set(features.map(({properties}) => textOf(properties[key])).filter(Boolean)).size;
            // One farm's name on every field names none of them.
            return {key, variety, rank: rank === 1 && variety < features.length ? NAMING.length : rank};
        })
        .sort((a, b) => a.rank - b.rank || b.variety - a.variety);
    return features.map(({properties}) => {
        const name = candidates.map(({key}) => textOf(properties[key])).find(Boolean) ?? '';
        return name
            .replace(/[\n\t]+/g, ' ')
            .slice(0, MAX_NAME)
            .replace(/[\ud800-\udbff]$/, '');
    });
}

/** What the app's own exports say of a plot, beyond its name and boundary. */
export function detailsOf({properties}: RawFeature): {tenure?: 'owned' | 'rented'; notes?: string} {
    const {tenure} = properties;
    return {
        tenure: tenure === 'owned' || tenure === 'rented' ? tenure : undefined,
        notes: textOf(properties.notes).slice(0, 10_000) || undefined,
    };
}
