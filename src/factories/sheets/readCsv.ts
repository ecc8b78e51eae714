import Papa from 'papaparse';
import {refuse} from '../../rules/refusal';
import {countOf} from '../../lib/text';
import {cleanText, refuseOver, type Worksheet, SHEET_LIMITS, unguardFormula} from './sheet';

/** In order of preference: a comma also turns up inside numbers and names. */
const SEPARATORS = ['\t', ';', '|', ','];
const MOST_LINES = 2 ** 20 + 1;
/** Excel's longest cell. Without a bound, a run of doubled quotes overflows a regex's stack. */
const MOST_QUOTES = 32_767;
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
    return text.replace(/\0/g, '').replace(/\r\n?/g, '\n');
}

function cellOf(field: string): string {
    // Exports write ="00123" to stop Excel from dropping the zeros.
    return cleanText(field[0] === '=' ? field.replace(/^="([\d./-]*)"$/, '$1') : unguardFormula(field));
}

/** Quotes the fields that only begin with a quoted word, such as `"Zé" Prado`. */
function withNicknamesQuoted(text: string, separator: string): string {
    const field = new RegExp(`"[^"]*(?:""[^"]*){0,${MOST_QUOTES}}" *(?![^${separator}\\n])|([^${separator}\\n]+)`, 'g');
    return text.replace(field, (whole, bare = '') =>
        bare[0] === '"' && countOf('"', bare) % 2 === 0 ? `"${bare.replace(/"/g, '""')}"` : whole,
    );
}

export function readCsv(name: string, content: string): Worksheet {
    const text = withPlainLineEnds(content);
    if (/^\s*(<[!?a-z]|%PDF|[{[]\s*["{])/i.test(text.slice(0, 1000))) {
        refuse('sheets.notASpreadsheet');
    }
    const separator = separatorOf(text);
    if (countOf(separator, text) > SHEET_LIMITS.cells) {
        refuseOver('cells');
    }
    const withoutPadding = text.replace(new RegExp(`([${separator}]) +"(?!")`, 'g'), '$1"');
    const options = {delimiter: separator, newline: '\n' as const, preview: SHEET_LIMITS.rows, fastMode: false};
    const parsed = Papa.parse<string[]>(withoutPadding, options);
    const {data, errors, meta} =
        parsed.errors.length > 0 && !parsed.meta.truncated
            ? Papa.parse<string[]>(withNicknamesQuoted(withoutPadding, separator), {...options, preview: 0})
            : parsed;
    if (errors.length > 0) {
        // An open quote swallows the rows after it, so nothing past it can be trusted.
        refuse('sheets.openQuote', '', {row: String((errors[0].row ?? 0) + 1)});
    }
    if (meta.truncated && new RegExp(`[^\\s"${separator}]`).test(withoutPadding.slice(meta.cursor))) {
        refuseOver('rows');
    }
    return {name, separator, rows: data.map(row => row.map(cellOf))};
}
