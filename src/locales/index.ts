import {createInstance, type ResourceKey} from 'i18next';
import {memoize} from '../lib/lists';
import {type Problem, Refusal} from '../rules/refusal';
import * as areas from './areas';
import {formatMoney, formatNumber} from './format';
import type {NameIn, TextKey, TextParams, Texts, Wording} from './keys';
import {currentLanguage, LANGUAGES} from './language';

export type {TextKey, TextParams} from './keys';

function textsIn(texts: Texts, languageIndex: number): ResourceKey {
    return Object.fromEntries(
        Object.entries(texts).flatMap(([key, node]) => {
            const text = Array.isArray(node) ? (node as Wording)[languageIndex] : textsIn(node as Texts, languageIndex);
            // Brazilians say "0 clientes", though the standard plural rule makes zero singular.
            return [key, ...(key.endsWith('_other') ? [key.replace(/other$/, 'zero')] : [])].map(name => [name, text]);
        }),
    );
}

const i18n = createInstance();
void i18n.init({
    initAsync: false,
    lng: LANGUAGES[0],
    resources: {},
    // Texts are shown by React Native or drawn in PDFs, never parsed as HTML.
    interpolation: {escapeValue: false},
});

/** Most texts have no params, and a look-up in i18next is slow. `translate` takes the language of the moment. */
const plainTextsIn = memoize((_language: string) => memoize((key: TextKey) => translate(key, {})));

/** A text in the user's language, its numbers written as that language does. A param named `…Cents` is money. */
export function t(key: TextKey, params?: TextParams): string {
    return params ? translate(key, params) : plainTextsIn(currentLanguage())(key);
}

function translate(key: TextKey, params: TextParams): string {
    const lng = currentLanguage();
    // i18next is given an area's texts when the first is asked for, as all of them would hold up the start.
    const area = key.split('.')[0] as keyof typeof areas;
    if (area in areas && !i18n.getResource(lng, 'translation', area)) {
        i18n.addResourceBundle(lng, 'translation', {[area]: textsIn(areas[area], LANGUAGES.indexOf(lng))});
    }
    const replace = Object.fromEntries(
        Object.entries(params).map(([name, value]) => [
            name,
            typeof value !== 'number' ? value : name.endsWith('Cents') ? formatMoney(value) : formatNumber(value),
        ]),
    );
    return i18n.t(key, {lng, count: params.count as number | undefined, replace});
}

/** The values as choices, each labelled by its text in the group. */
export function optionsOf<Group extends string, Value extends NameIn<Group>>(group: Group, values: readonly Value[]) {
    return values.map(value => ({value, label: t(`${group}.${value}` as TextKey)}));
}

export function describeProblem({key, params}: Pick<Problem, 'key' | 'params'>): string {
    return t(key, params);
}

/** What to tell the user about anything that was thrown. */
export function explain(error: unknown): string {
    if (error instanceof Refusal) {
        return [...new Set(error.problems.map(describeProblem))].join(' ');
    }
    const detail = (error as Error | undefined)?.message ?? String(error);
    // Browsers name a full disk only in the error's name, and their SQLite reports it as a failure to open or write.
    if (/SQLITE_FULL|disk is full|ENOSPC|quota/i.test(`${(error as Error | undefined)?.name} ${detail}`)) {
        return t('errors.diskFull');
    }
    return /SQLITE_(IOERR|CANTOPEN)|disk I\/O error/.test(detail)
        ? t('errors.writeFailed')
        : t('errors.failed', {detail});
}
