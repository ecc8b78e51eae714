import {describeProblem, optionsOf, t} from '../../locales';
import {assertRefusal, Refusal, refuse} from '../../rules/refusal';
import {bodyOf, carryDown, cellAt, joinedAt, type Line} from './body';
import {type Column, type ColumnContext, type Columns, type Reading, titleOf, type ValuesOf} from './column';
import {findHeader, type Header, unitIn} from './header';
import {alignedUnderHeader} from './merges';
import {type Cell, OFFERED_ENCODINGS, type Worksheet, WESTERN_ENCODING} from './sheet';

/** The user's corrections to what the importer worked out. */
export interface TableChoices {
    sheet?: number;
    headerRow?: number;
    /** The sheet's column for each field, or null to leave the field out. */
    places?: Record<string, number | null>;
    readings?: Record<string, string>;
    /** Every row's value for fields that the file has no column for. */
    given?: Record<string, string | null>;
}

/** `line` is the row number that a spreadsheet shows. */
export type SheetRow<C extends Columns> = ValuesOf<C> & {line: number};

export interface RowProblem {
    line: number;
    message: string;
    /** Set when one cell is at fault. */
    column?: string;
}

export interface Table<C extends Columns> {
    sheet: number;
    headerRow: number;
    /** One for each of the sheet's columns. */
    headers: string[];
    places: Header['places'];
    /** Titles of required columns that were not found. Until there are none, no row is read. */
    missing: string[];
    rows: SheetRow<C>[];
    problems: RowProblem[];
    readings: Reading[];
    /** Lines left out as totals, footnotes or repeated headers. */
    skipped: number[];
}

const ROWS_PER_TURN = 2000;
const FORMULA_ERROR = /^#(N\/[AD]|REF!|DIV\/0!|VAL(UE|OR)!|N[AO]ME\?|N[UÚ]M!|NUL[LO]!)$/;

function locate(sheets: Worksheet[], columns: Columns, choices: TableChoices) {
    const found = sheets.map(sheet => findHeader(sheet, columns));
    const scores = found.map(({row, score}, index) => (row < sheets[index].rows.length - 1 ? score : score / 100));
    const sheet = choices.sheet ?? scores.indexOf(Math.max(...scores));
    const header =
        choices.headerRow === undefined ? found[sheet] : findHeader(sheets[sheet], columns, choices.headerRow);
    const titles = sheets[sheet].rows[header.row] ?? [];
    for (const [name, index] of Object.entries(choices.places ?? {})) {
        header.places[name] = index === null ? [] : [{index, unit: unitIn(String(titles[index] ?? ''), columns[name])}];
    }
    const rivals = sheets.filter((_, index) => index !== sheet && scores[index] >= scores[sheet] && scores[index] > 0);
    return {sheet, header, titles, rivals};
}

function encodingReading(chosen = WESTERN_ENCODING): Reading {
    return {
        id: 'encoding',
        title: t('sheets.letters'),
        why: t('sheets.why.encoding', {encoding: chosen}),
        options: Object.entries(OFFERED_ENCODINGS).map(([value, label]) => ({value, label})),
        chosen,
        guessed: false,
    };
}

function withoutUnkeptZeros(cells: Cell[], settle: ColumnContext['settle']): Cell[] {
    const text = cells.join('');
    const options = optionsOf('sheets.zeros', ['unset', 'zero']);
    const isUnkept =
        text.includes('0') &&
        !/[1-9]/.test(text) &&
        settle({id: 'zeros', why: t('sheets.why.onlyZeros'), options, chosen: 'unset', guessed: true}) === 'unset';
    return isUnkept ? cells.map(() => '') : cells;
}

function prepareReaders(
    table: Table<Columns>,
    used: [string, Column][],
    lines: Line[],
    source: Worksheet,
    choices: TableChoices,
) {
    const cellsOf = used.map(([name, {joinedBy}]) =>
        lines.map(({cells}) =>
            joinedBy ? joinedAt(cells, table.places[name], joinedBy) : cellAt(cells, table.places[name]),
        ),
    );
    return used.map(([name, column], at) => {
        const [{index, unit}] = table.places[name];
        const title = table.headers[index] || titleOf(column);
        const settle: ColumnContext['settle'] = reading => {
            // Dates share one order, so they share one question.
            const isShared = column.kind === 'date';
            const id = isShared ? reading.id : `${name}.${reading.id}`;
            const given = reading.options.find(option => option.value === choices.readings?.[id])?.value;
            if (!table.readings.some(other => other.id === id)) {
                const about = {id, title: isShared ? t('sheets.dates') : title};
                table.readings.push({...reading, ...about, ...(given && {chosen: given, guessed: false})});
            }
            return given ?? reading.chosen;
        };
        const kindred = () =>
            ([] as Cell[]).concat(...cellsOf.filter((_, other) => used[other][1].kind === column.kind));
        const cells = column.mayBeUnkept ? withoutUnkeptZeros(cellsOf[at], settle) : cellsOf[at];
        const readFilled = column.reader({title, unit, cells, kindred, separator: source.separator, settle});
        const read = (cell: Cell) => {
            if (cell === '') {
                return column.required && !column.mayHaveGaps ? refuse('errors.required') : null;
            }
            const isError = typeof cell === 'string' && cell[0] === '#' && FORMULA_ERROR.test(cell);
            return isError ? refuse('sheets.formulaError', '', {value: cell}) : readFilled(cell);
        };
        return {name, title, cells, read};
    });
}

function dropBrokenGroups<C extends Columns>(table: Table<C>, groupOfLine: Map<number, Cell>): void {
    const badLines = new Map(table.problems.map(({line}) => [groupOfLine.get(line), line]));
    table.rows = table.rows.filter(({line}) => {
        const badLine = badLines.get(groupOfLine.get(line));
        if (badLine) {
            table.problems.push({line, message: t('erp.leftOutWith', {row: String(badLine)})});
        }
        return !badLine;
    });
}

/**
 * Finds a table in a file's sheets and reads its rows. A row with a bad cell becomes a problem instead of a row.
 * `pause` is awaited between batches of rows, and may throw to cancel.
 */
export async function readTable<C extends Columns>(
    found: Worksheet[],
    columns: C,
    choices: TableChoices = {},
    pause?: (done: number) => Promise<void>,
): Promise<Table<C>> {
    const encoding = choices.readings?.encoding;
    const sheets = found.map(each => (encoding && each.readAs ? {...each, rows: each.readAs(encoding)} : each));
    const {sheet, header, titles, rivals} = locate(sheets, columns, choices);
    const source = alignedUnderHeader(sheets[sheet], header.row);
    const width = source.rows.reduce((widest, row) => Math.max(widest, row.length), 0);
    const used = Object.entries(columns).filter(([name]) => header.places[name]?.length > 0);
    const table: Table<C> = {
        sheet,
        headerRow: header.row,
        headers: Array.from({length: width}, (_, index) => String(titles[index] ?? '')),
        places: header.places,
        missing: Object.entries(columns)
            .filter(([name, column]) => column.required && !header.places[name]?.length && !choices.given?.[name])
            .map(([, column]) => titleOf(column)),
        ...{rows: [], problems: [], readings: [], skipped: []},
    };
    const tell = (id: string, title: string, why: string) =>
        table.readings.push({id, title, why, options: [], chosen: '', guessed: true});
    if (rivals.length > 0 && choices.sheet === undefined) {
        const why = t('sheets.why.otherSheets', {sheet: source.name, others: rivals.map(({name}) => name).join(', ')});
        tell('sheet', t('sheets.sheet'), why);
    }
    if (source.hiddenRows) {
        tell('hidden', t('sheets.sheet'), t('sheets.why.hiddenRows', {count: source.hiddenRows}));
    }
    if (source.readAs) {
        table.readings.push(encodingReading(encoding));
    }
    if (table.missing.length > 0) {
        return table;
    }

    const {lines, skipped} = bodyOf(source, header, used);
    table.skipped = skipped;
    const placesOf = (some: typeof used) => some.flatMap(([name]) => header.places[name]);
    for (const {index} of placesOf(used).filter(place => place.hasTwin)) {
        tell(`twin.${index}`, t('sheets.columns'), t('sheets.why.twinColumns', {title: table.headers[index]}));
    }
    const carriedPlaces = placesOf(used.filter(([, column]) => column.carried));
    const [firstCarried] = carryDown(lines, carriedPlaces);
    if (firstCarried) {
        const params = {
            titles: carriedPlaces.map(({index}) => table.headers[index]).join(', '),
            row: String(firstCarried),
        };
        tell('carried', t('sheets.columns'), t('sheets.why.carried', params));
    }
    const readers = prepareReaders(table, used, lines, source, choices);
    const blank = {line: 0, ...Object.fromEntries(Object.keys(columns).map(name => [name, null])), ...choices.given};
    const lastColumn = source.separator && header.row >= 0 ? titles.length : width;

    for (const [at, {line, cells}] of lines.entries()) {
        if (at % ROWS_PER_TURN === ROWS_PER_TURN - 1) {
            await pause?.(at / lines.length);
        }
        if (cells.length > lastColumn && cells.slice(lastColumn).some(cell => cell !== '')) {
            table.problems.push({line, message: t('sheets.shifted', {separator: source.separator ?? ''})});
            continue;
        }
        const row: Record<string, unknown> = {...blank};
        row.line = line;
        const problemsBefore = table.problems.length;
        for (const reader of readers) {
            try {
                row[reader.name] = reader.read(reader.cells[at]);
            } catch (error) {
                assertRefusal(error);
                const message = `${reader.title}: ${describeProblem(error.problems[0])}`;
                table.problems.push({line, column: reader.name, message});
            }
        }
        if (table.problems.length === problemsBefore) {
            table.rows.push(row as SheetRow<C>);
        }
    }
    for (const {cells} of readers.filter(({name}) => columns[name].groups && table.problems.length > 0)) {
        dropBrokenGroups(table, new Map(lines.map(({line}, at) => [line, cells[at]])));
    }
    return table;
}

/** Why a table has nothing to import, if that is so. */
export function whyUnusable({missing, headers, rows, problems}: Table<Columns>): Refusal | null {
    if (missing.length > 0) {
        const found = headers.filter(Boolean).slice(0, 12).join(', ').slice(0, 300);
        return new Refusal([{path: '', key: 'sheets.missingColumns', params: {missing: missing.join(', '), found}}]);
    }
    return rows.length + problems.length === 0 ? new Refusal([{path: '', key: 'sheets.noRows'}]) : null;
}
