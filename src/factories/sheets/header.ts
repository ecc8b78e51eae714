import {sumOf} from '../../lib/lists';
import {plainWords} from '../../rules/customers/words';
import {type Column, type Columns} from './column';
import type {Cell, Worksheet} from './sheet';

export const ROWS_SEARCHED = 40;
const LONGEST_HEADER = 80;
const NOT_ONLY_FIGURES = /[^\d ().,/-]/;
/** Words that do not change which column a header means. */
const SMALL_WORDS = new Set(
    `de da do das dos of the em in n no nº num numero number completo full principal main atual current titular rural
    previsto prevista esperada estimada planejado planejada expected estimated planned decimal graus degrees sede`.split(
        /\s+/,
    ),
);

/** Where a column is in the sheet, and the unit that its header names. */
export interface Place {
    index: number;
    unit: string;
    /** A later column has the same header. */
    hasTwin?: boolean;
}

export interface Header {
    /** Counted from 0; -1 when the sheet has none. */
    row: number;
    places: Record<string, Place[]>;
    score: number;
}

/** The same for `Nome do cliente`, `CLIENTE_NOME` and `nomeCliente`. */
function keyOf(words: string): string {
    return words
        .split(' ')
        .filter(word => !SMALL_WORDS.has(word))
        .sort()
        .join(' ');
}

const wordsOf = (text: string) => plainWords(text.replace(/([a-z])([A-Z])/g, '$1 $2'));

function splitBrackets(text: string): {name: string; unit: string} {
    const [, name = text, unit = ''] = /^([^([]*)[([](.*)[)\]]/.exec(text.normalize('NFKC')) ?? [];
    return {name, unit: unit.trim()};
}

/** The unit in brackets, else the header's last words if they are one. */
export function unitIn(header: string, column: Column): string {
    const words = wordsOf(header).split(' ');
    const endings = words.map((_, start) => words.slice(start).join(' '));
    return splitBrackets(header).unit || (endings.find(ending => column.isUnit?.(ending)) ?? '');
}

function namesOf(column: Column): string[] {
    const names = [...column.titles.map(title => splitBrackets(title).name), ...(column.aliases?.split(',') ?? [])];
    return names.map(name => keyOf(plainWords(name)));
}

/** Ways to read a header as a name and a unit: whole, without its brackets, or without its last words. */
function splitsOf(header: string): {key: string; unit: string; bracketed: boolean}[] {
    const {name, unit} = splitBrackets(header);
    const words = wordsOf(header).split(' ');
    const whole = [words.join(' '), plainWords(header)].map(text => ({key: keyOf(text), unit: '', bracketed: false}));
    const cuts = words.slice(1).map((_, at) => ({
        key: keyOf(words.slice(0, at + 1).join(' ')),
        unit: words.slice(at + 1).join(' '),
        bracketed: false,
    }));
    return [...whole, {key: keyOf(wordsOf(name)), unit, bracketed: true}, ...cuts];
}

const textOf = (cell: Cell | undefined) => (typeof cell === 'string' && cell.length <= LONGEST_HEADER ? cell : '');

/** Each cell's possible headers, the fullest first: a row of group names above may be part of them. */
function headersIn(rows: Cell[][], row: number): string[][] {
    const above = (rows[row - 1] ?? []).map(textOf);
    const hasGroups = above.filter(Boolean).length > 1;
    let group = '';
    return Array.from({length: Math.max(rows[row].length, above.length)}, (_, index) => {
        const cell = rows[row][index] ?? '';
        const own = textOf(cell);
        group = hasGroups ? above[index] || group : '';
        return own ? [group && `${group} ${own}`, own] : [hasGroups && cell === '' ? above[index] : ''];
    });
}

function matchRow(rows: Cell[][], row: number, columns: Columns, names: Map<string, [string, number][]>): Header {
    const matches = headersIn(rows, row).flatMap((headers, index) =>
        headers.flatMap((header, fallback) =>
            (header && NOT_ONLY_FIGURES.test(header) ? splitsOf(header) : []).flatMap(({key, unit, bracketed}) =>
                (names.get(key) ?? [])
                    .filter(([name]) => !unit || bracketed || columns[name].isUnit?.(unit))
                    .map(([name, rank]) => ({name, index, unit: unit || unitIn(key, columns[name]), rank, fallback})),
            ),
        ),
    );
    matches.sort((a, b) => a.fallback - b.fallback || a.rank - b.rank || a.index - b.index);

    const places: Header['places'] = {};
    const taken = new Set<number>();
    for (const {name, index, unit, rank, fallback} of matches) {
        if (!taken.has(index) && (!places[name] || columns[name].spread)) {
            const hasTwin =
                !columns[name].spread &&
                matches.some(
                    other =>
                        other.name === name &&
                        other.rank === rank &&
                        other.fallback === fallback &&
                        other.index > index,
                );
            places[name] = [...(places[name] ?? []), {index, unit, hasTwin}];
            taken.add(index);
        }
    }
    return {row, places, score: sumOf(Object.keys(places), name => (columns[name].required ? 2 : 1))};
}

/** The row near the top that names most of the columns, or the given row. With no names, the fullest row. */
export function findHeader({rows}: Worksheet, columns: Columns, givenRow?: number): Header {
    const names = new Map<string, [string, number][]>();
    for (const [name, column] of Object.entries(columns)) {
        namesOf(column).forEach((key, rank) => names.set(key, [...(names.get(key) ?? []), [name, rank]]));
    }
    if (givenRow !== undefined) {
        return rows[givenRow] ? matchRow(rows, givenRow, columns, names) : {row: -1, places: {}, score: 0};
    }
    const width = ({row}: Header) => rows[row].filter(cell => cell !== '').length;
    return rows
        .slice(0, ROWS_SEARCHED)
        .map((_, row) => matchRow(rows, row, columns, names))
        .reduce((best, next) => (next.score > best.score || (!best.score && width(next) > width(best)) ? next : best));
}
