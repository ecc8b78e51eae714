import {currentRegion} from '../../locales/format';
import type {TextKey, Wording} from '../../locales/keys';
import {parseBrazilianTaxId, restoreTaxId} from '../../rules/input/taxId';
import {memoize, memoizeLast} from '../../lib/lists';
import {refuse} from '../../rules/refusal';
import {plainWords} from '../../rules/customers/words';
import {type ColumnOf, type ColumnOptions, inUserLanguage} from './column';
import type {Cell} from './sheet';

/** Excel shows six digits of a long number. With nine or more, only final zeros are missing. */
const KEPT_DIGITS = 9;

/** Writes out a code that a program took for a number, `2.439332828E+09`. Rounded ones would pass for one another. */
function inFull(text: string): string {
    const [, decimals] = /^\d[.,](\d*)e\+?\d\d?$/i.exec(text) ?? [];
    if (decimals === undefined) {
        return text;
    }
    return decimals.length + 1 < KEPT_DIGITS
        ? refuse('sheets.rounded', '', {value: text})
        : String(Number(text.replace(',', '.')));
}

export function textColumn<Required extends boolean = false>(
    titles: Wording,
    options: ColumnOptions<Required> & {multiline?: boolean} = {},
): ColumnOf<string, Required> {
    const whole = (cell: Cell) => inFull(String(cell));
    const oneLine = (cell: Cell) => whole(cell).replace(/[\n\t]+/g, ' ');
    return {...options, titles, kind: 'text', reader: () => (options.multiline ? whole : oneLine)};
}

/** A column read by a function that gives null for what it cannot read. `problem` may use `{{value}}`. */
export function parsedColumn<Value, Required extends boolean = false>(
    titles: Wording,
    options: ColumnOptions<Required> & {parse(text: string): Value | null; problem: TextKey},
): ColumnOf<Value, Required> {
    const reader = () => {
        const read = memoize(options.parse);
        return (cell: Cell) => read(String(cell)) ?? refuse(options.problem, '', {value: String(cell)});
    };
    return {...options, titles, kind: 'code', reader} as ColumnOf<Value, Required>;
}

/** For each value, the words that mean it in each language, separated by commas. Exports write the first. */
export type Choices<Value extends string> = Record<Value, Wording>;

export const wordFor = (words: Wording) => inUserLanguage(words).split(',')[0];

export function choiceColumn<Value extends string, Required extends boolean = false>(
    titles: Wording,
    options: ColumnOptions<Required> & {choices: Choices<Value>},
): ColumnOf<Value, Required> {
    const entries = Object.entries(options.choices) as [Value, Wording][];
    const reader = () => {
        const byWord = new Map(
            entries.flatMap(([value, words]) =>
                [value, ...words.join(',').split(',')].map(word => [plainWords(word), value] as const),
            ),
        );
        const choices = entries.map(([, words]) => wordFor(words)).join(', ');
        const read = memoize(text => byWord.get(plainWords(text.replace(/^(\d+)[.,]00?$/, '$1'))));
        return (cell: Cell) => read(String(cell)) ?? refuse('sheets.notAChoice', '', {value: String(cell), choices});
    };
    return {...options, titles, kind: 'code', reader} as ColumnOf<Value, Required>;
}

/** Undoes what a program did to a tax ID that it took for a number, such as `2439332828.0`. */
const asTyped = (text: string) => inFull(text).replace(/^(\d+|\d{1,3}(?:[.,]\d{3})+)(?:[.,]0|,00)$/, '$1');

function readTaxId(cell: Cell): string | null {
    const {country} = currentRegion();
    if (country !== 'BR') {
        return String(cell);
    }
    const text = asTyped(String(cell).normalize('NFKC').replace(/^'/, ''));
    // Office systems fill the field with zeros for those who have none.
    if (/^[0./-]+$/.test(text)) {
        return null;
    }
    return (
        parseBrazilianTaxId(text) ??
        restoreTaxId(text.replace(/[.,\s/-]/g, '')) ??
        refuse('sheets.badTaxId', '', {value: text})
    );
}

export function taxIdColumn(): ColumnOf<string, false> {
    return {
        titles: ['Tax ID', 'CPF/CNPJ'],
        aliases: `cpf, cnpj, cpf ou cnpj, cpf or cnpj, cpfcnpj, taxid, tax number, tax id number, cpf cnpj cliente,
            cpf cnpj produtor, cpf produtor, cpf cliente, customer tax id, documento, doc, document, nif, vat, tin`,
        example: '123.456.789-09',
        spread: true,
        kind: 'code',
        reader: () => memoizeLast(readTaxId),
    };
}
