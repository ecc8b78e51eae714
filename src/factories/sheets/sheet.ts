import {refuse} from '../../rules/refusal';

/** What a cell holds. An empty one is '', and a spreadsheet's own date is ISO text. */
export type Cell = string | number;

export type Merge = Record<'startRow' | 'endRow' | 'startCol' | 'endCol', number>;

export interface Worksheet {
    name: string;
    rows: Cell[][];
    /** Each row's number in the file, where some were left out. */
    lines?: number[];
    /** Set when the sheet came from a text file. */
    separator?: string;
    /** Set when that file is not Unicode, and so cannot say how its letters are stored. */
    readAs?(encoding: string): Cell[][];
    merges?: Merge[];
    /** How many rows a filter, or someone's hand, has hidden. */
    hiddenRows?: number;
}

export const WESTERN_ENCODING = 'windows-1252';

/** What Excel's plain "CSV" may be, by the decoder's name for it. UTF-8 is for a file with a few broken letters. */
export const OFFERED_ENCODINGS: Record<string, string> = {
    [WESTERN_ENCODING]: 'Windows-1252 (ã é ç)',
    macintosh: 'Mac Roman (Excel, Mac)',
    'windows-1250': 'Windows-1250 (ł č ő)',
    'windows-1251': 'Windows-1251 (ж я)',
    'windows-1253': 'Windows-1253 (λ ω)',
    'windows-1254': 'Windows-1254 (ğ ş ı)',
    'windows-1255': 'Windows-1255 (ש)',
    'windows-1256': 'Windows-1256 (ع)',
    shift_jis: 'Shift-JIS (日本語)',
    gbk: 'GBK (简体)',
    big5: 'Big5 (繁體)',
    'euc-kr': 'EUC-KR (한국어)',
    'utf-8': 'UTF-8',
};

export const SHEET_LIMITS = {
    fileMb: 20,
    unzippedMb: 100,
    /** 100,000 records, and room for a report's titles and totals. */
    rows: 110_000,
    columns: 500,
    /** In a whole file, with the empty ones that come before a filled one. */
    cells: 5_000_000,
    /** Applied by patches/hucre. */
    xmlElements: 700_000,
};

const OVER = {rows: 'sheets.tooManyRows', columns: 'sheets.tooManyColumns', cells: 'sheets.tooManyCells'} as const;

export const refuseOver = (limit: 'rows' | 'columns' | 'cells'): never =>
    refuse(OVER[limit], '', {limit: SHEET_LIMITS[limit]});

const FORMULA = /^'*[=+\-@\t\r]/;

/** Spreadsheets run CSV text that starts like a formula, unless an apostrophe comes first. */
export function guardFormula(text: string): string {
    return FORMULA.test(text) ? `'${text}` : text;
}

export function unguardFormula(text: string): string {
    return text[0] === "'" && FORMULA.test(text) ? text.slice(1) : text;
}

/** Drops what copying leaves in text and nobody can see. */
export function cleanText(text: string): string {
    if (/^[ -~À-ÿ]*$/.test(text)) {
        return text.trim();
    }
    return (
        text
            .normalize('NFC')
            .replace(/\r\n?/g, '\n')
            // eslint-disable-next-line no-control-regex
            .replace(/\x1b\[[\d;]*m|[\0-\x08\x0b-\x1f\x7f\u200b\ufeff]/g, '')
            .replace(/[\u00a0\u202f]/g, ' ')
            .trim()
    );
}
