import Papa from 'papaparse';
import {refuse} from '../../rules/refusal';
import {decodeText} from '../text';
import {cleanText, type Sheet, SHEET_LIMITS, unguardFormula} from './sheet';

/** In order of preference: a comma also turns up inside numbers and names. */
const SEPARATORS = ['\t', ';', '|', ','];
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

function countOf(character: string, text: string): number {
    let count = 0;
    for (let at = text.indexOf(character); at >= 0; at = text.indexOf(character, at + 1)) {
        count++;
    }
    return count;
}

function cellOf(field: string): string {
    // Exports write ="00123" to stop Excel from dropping the zeros.
    return cleanText(field[0] === '=' ? field.replace(/^="([\d./-]*)"$/, '$1') : unguardFormula(field));
}

export function readCsv(name: string, bytes: Uint8Array): Sheet {
    const text = decodeText(bytes).replace(/\r\n?/g, '\n');
    if (/^\s*(<[!?a-z]|%PDF|[{[]\s*["{])/i.test(text.slice(0, 1000))) {
        refuse('sheets.notASpreadsheet');
    }
    const separator = separatorOf(text);
    if (countOf(separator, text) > SHEET_LIMITS.csvCells) {
        refuse('sheets.tooManyCells', '', {limit: SHEET_LIMITS.csvCells});
    }
    const withoutPadding = text.replace(new RegExp(`([${separator}]) +"(?!")`, 'g'), '$1"');
    const options = {delimiter: separator, newline: '\n' as const, preview: 2 * SHEET_LIMITS.rows};
    const {data, errors} = Papa.parse<string[]>(withoutPadding, options);
    if (errors.length > 0) {
        // An open quote swallows the rows after it, so nothing past it can be trusted.
        refuse('sheets.openQuote', '', {row: String((errors[0].row ?? 0) + 1)});
    }
    return {name, separator, rows: data.map(row => row.map(cellOf))};
}
