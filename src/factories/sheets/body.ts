import {fold} from '../../lib/text';
import type {Column} from './column';
import type {Header, Place} from './header';
import type {Cell, Worksheet} from './sheet';

export interface Line {
    line: number;
    cells: Cell[];
}

const TOTAL =
    /^(sub-? ?|grand )?(totals?|totais|soma|sum|media|average)( geral| gerais)?( ?[:(=-].*| (de|of) \w+s\b.*| \d+\b.*)?$/;
const FOOTNOTE =
    /^((fonte|source|obs|observacao|notas?|notes?)\.? ?:|(relatorio |report |arquivo )?(gerado|atualizado|elaborado|updated|emitido|exportado|impresso|generated|exported|printed) |(pagina|page) \d|fim do |end of |[#*] )/;
const COUNT = /^[\d.,]+ (clientes|produtores|registros|linhas|planos|customers|growers|records|rows|plans)\b/i;
const BLANK = /^([-–—?`_=.()/ ]+|n\/[ad]|null|none|nao informado)$/i;

/** What people type in a cell to say that there is nothing to put there, and the empty masks of office systems. */
const isBlank = (cell: Cell | undefined) => cell === undefined || cell === '' || BLANK.test(cell as string);

const hasWords = (cell: Cell) => typeof cell === 'string' && /^[^\d(]*[a-zà-ÿ]{2}/i.test(cell);

/** A totals row or a footnote. "Total Agro Ltda" is neither. */
function isSummary(row: Cell[]): boolean {
    if (COUNT.test(row[0] as string)) {
        return true;
    }
    const label = row.findIndex(hasWords);
    if (label < 0 || row.some((cell, index) => index > label && hasWords(cell))) {
        return false;
    }
    const text = fold(row[label] as string);
    return TOTAL.test(text) || (FOOTNOTE.test(text) && row.filter(cell => cell !== '').length === 1);
}

const repeatsHeader = (row: Cell[], header: Cell[]) =>
    header.length > 0 && header.every((cell, index) => cell === (row[index] ?? ''));

/** The same on every page of a report, whose titles differ only in their page number and time. */
const wordingOf = (row: Cell[]) => row.join('').replace(/[\d\s]/g, '');

export const cellAt = (cells: Cell[], places: Place[]) => {
    for (const {index} of places) {
        if (!isBlank(cells[index])) {
            return cells[index];
        }
    }
    return '';
};

export const joinedAt = (cells: Cell[], places: Place[], joint: string) =>
    places
        .map(place => cellAt(cells, [place]))
        .filter(Boolean)
        .join(joint);

/** Sorts the rows under the header into data and layout. A row of units gives its units to the columns. */
export function bodyOf(sheet: Worksheet, header: Header, used: [string, Column][]): {lines: Line[]; skipped: number[]} {
    const filled = sheet.rows
        .map((cells, index) => ({line: sheet.lines?.[index] ?? index + 1, cells}))
        .filter(({line, cells}) => line > header.row + 1 && !cells.every(isBlank));
    const holdsOnly = ({cells}: Line, kinds: Column['kind'][]) =>
        used.every(([name, {kind}]) => kinds.includes(kind) || !cellAt(cells, header.places[name]));
    const hasText = used.some(([, {kind}]) => kind === 'text');

    const [first] = filled;
    if (
        first &&
        hasText &&
        holdsOnly(first, ['number', 'date']) &&
        !first.cells.some(cell => /^-?\d/.test(String(cell)))
    ) {
        for (const place of Object.values(header.places).flat()) {
            place.unit ||= String(cellAt(first.cells, [place])).replace(/^[([](.*)[)\]]$/, '$1');
        }
        filled.shift();
    }
    const titles = new Set(
        sheet.rows
            .slice(0, Math.max(0, header.row))
            .filter(row => row.some(hasWords))
            .map(wordingOf),
    );
    const isHeader = ({cells}: Line) => repeatsHeader(cells, sheet.rows[header.row] ?? []);
    // A title may be a grower's name too, so it counts as one only above a header.
    const pageTitles = new Set(
        filled.flatMap((line, index) =>
            isHeader(line)
                ? filled
                      .slice(Math.max(0, index - titles.size), index)
                      .filter(({cells}) => titles.has(wordingOf(cells)))
                : [],
        ),
    );
    const isLayout = (line: Line, index: number) =>
        holdsOnly(line, []) ||
        isSummary(line.cells) ||
        isHeader(line) ||
        pageTitles.has(line) ||
        (index > 0 && index === filled.length - 1 && hasText && holdsOnly(line, ['number']));
    const skipped = new Set(filled.filter(isLayout).map(({line}) => line));
    return {lines: filled.filter(({line}) => !skipped.has(line)), skipped: [...skipped]};
}

/** Fills the rows that continue the one above, and returns their lines. */
export function carryDown(lines: Line[], places: Place[]): number[] {
    const carried: number[] = [];
    lines.forEach((row, at) => {
        if (at > 0 && places.length > 0 && cellAt(row.cells, places) === '') {
            row.cells = [...row.cells];
            places.forEach(({index}) => (row.cells[index] = lines[at - 1].cells[index]));
            carried.push(row.line);
        }
    });
    return carried;
}
