import Papa from 'papaparse';
import {refuse} from '../../rules/refusal';
import {countOf} from '../../lib/text';
import {decodeText, encodingOf} from '../text';
import {cleanText, refuseOver, type Worksheet, SHEET_LIMITS, unguardFormula, WESTERN_ENCODING} from './sheet';

/** In order of preference: a comma also turns up inside numbers and names. */
const SEPARATORS = ['\t', ';', '|', ','];
/** What the letters of other encodings turn into in Windows-1252: rare signs, or a run of accents. */
const GARBLED = /[\x80-\x9f‹›‡‰ƒŽ]|[À-ÿ]{4}|Ã[¡-º]/;
const MOST_LINES = 2 ** 20 + 1;
const SAMPLE = {characters: 50_000, rows: 100};

/** The one that splits most rows. Papa's own guess wants even rows, and a title above the table defeats it. */
function separatorOf(text: string): string {
    const lines = text
        .slice(0, SAMPLE.characters)
        .replace(/"[^"]*"/g, '')
        .split('\n', SAMPLE.rows);
    const splitRows = SEPARATORS.map(separator => lines.filter(line => line.includes(separator)).length);
    return SEPARATORS[splitRows.indexOf(Math.max(...splitRows))];
}

function withPlainLineEnds(text: string): string {
    // Room for a sheet's million empty rows. Replacing many more would take a phone's memory.
    if (Math.max(countOf('\n', text), countOf('\r', text)) > MOST_LINES) {
        refuseOver('rows');
    }
    return text.replace(/\r\n?/g, '\n');
}

function cellOf(field: string): string {
    // Exports write ="00123" to stop Excel from dropping the zeros.
    return cleanText(field[0] === '=' ? field.replace(/^="([\d./-]*)"$/, '$1') : unguardFormula(field));
}

export function readCsv(name: string, bytes: Uint8Array, encoding = encodingOf(bytes)): Worksheet {
    const text = withPlainLineEnds(decodeText(bytes, encoding));
    if (/^\s*(<[!?a-z]|%PDF|[{[]\s*["{])/i.test(text.slice(0, 1000))) {
        refuse('sheets.notASpreadsheet');
    }
    const separator = separatorOf(text);
    if (countOf(separator, text) > SHEET_LIMITS.cells) {
        refuseOver('cells');
    }
    const withoutPadding = text.replace(new RegExp(`([${separator}]) +"(?!")`, 'g'), '$1"');
    const options = {delimiter: separator, newline: '\n' as const, preview: SHEET_LIMITS.rows, fastMode: false};
    const {data, errors, meta} = Papa.parse<string[]>(withoutPadding, options);
    if (errors.length > 0) {
        // An open quote swallows the rows after it, so nothing past it can be trusted.
        refuse('sheets.openQuote', '', {row: String((errors[0].row ?? 0) + 1)});
    }
    if (meta.truncated && new RegExp(`[^\\s"${separator}]`).test(withoutPadding.slice(meta.cursor))) {
        refuseOver('rows');
    }
    const readAs = (chosen: string) => readCsv(name, bytes, chosen).rows;
    const letters = encoding === WESTERN_ENCODING ? {looksWrong: GARBLED.test(text), readAs} : undefined;
    return {name, separator, letters, rows: data.map(row => row.map(cellOf))};
}
