import {decimalMark} from '../../locales/format';
import {type NamedBytes, safeFileName} from '../../rules/files';
import {fromCents} from '../../rules/money';
import {guardFormula} from './sheet';

export const SHEET_FORMATS = ['xlsx', 'csv'] as const;
export type SheetFormat = (typeof SHEET_FORMATS)[number];

export interface ExportColumn<Row> {
    title: string;
    value(row: Row): string | number | null | undefined;
    /** A `date` is given as a calendar date, and `money` in cents. */
    kind?: 'date' | 'money';
}

export interface SheetExport<Row> {
    /** Names the sheet and the file. */
    name: string;
    columns: ExportColumn<Row>[];
    rows: readonly Row[];
}

const NUMBER_FORMATS = {date: 'dd/mm/yyyy', money: '#,##0.00'};

function valueOf<Row>(column: ExportColumn<Row>, row: Row): string | number | null {
    const value = column.value(row) ?? null;
    return column.kind === 'money' && typeof value === 'number' ? fromCents(value) : value;
}

/** As Excel saves and opens it in the user's language: semicolons go with decimal commas. */
async function csvOf<Row>({columns, rows}: SheetExport<Row>): Promise<Uint8Array> {
    const {default: Papa} = await import('papaparse');
    const mark = decimalMark();
    const field = (value: string | number | null) =>
        typeof value === 'number' ? String(value).replace('.', mark) : guardFormula(value ?? '');
    const table = [
        columns.map(column => field(column.title)),
        ...rows.map(row => columns.map(column => field(valueOf(column, row)))),
    ];
    return new TextEncoder().encode(`\ufeff${Papa.unparse(table, {delimiter: mark === ',' ? ';' : ','})}\r\n`);
}

function worksheetOf<Row>({name, columns, rows}: SheetExport<Row>) {
    const cell = (column: ExportColumn<Row>, row: Row) => {
        const value = valueOf(column, row);
        if (typeof value !== 'string' || value === '') {
            return value;
        }
        // In a workbook `_x000D_` is an escape, which the writer leaves as it finds it.
        return column.kind === 'date' ? new Date(value) : value.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
    };
    return {
        name: name.slice(0, 31).replace(/[\\/:*?"<>|[\]]|^'|'$/g, '-'),
        columns: columns.map(({title, kind}, index) => ({
            header: title,
            key: String(index),
            width: Math.max(index === 0 ? 32 : 16, title.length + 2),
            numFmt: kind && NUMBER_FORMATS[kind],
        })),
        data: rows.map(row => Object.fromEntries(columns.map((column, index) => [index, cell(column, row)]))),
        freezePane: {rows: 1},
    };
}

/** Several sheets in one XLSX. Their names must differ within the first 31 characters. */
export async function writeWorkbook<Row>(name: string, sheets: SheetExport<Row>[]): Promise<NamedBytes> {
    const {writeXlsx} = await import('hucre/xlsx');
    return {name: safeFileName(`${name}.xlsx`), bytes: await writeXlsx({sheets: sheets.map(worksheetOf)})};
}

/** The one way from rows to a spreadsheet. Text stays text, and figures and dates keep their types. */
export async function writeSheet<Row>(sheet: SheetExport<Row>, format: SheetFormat): Promise<NamedBytes> {
    return format === 'csv'
        ? {name: safeFileName(`${sheet.name}.csv`), bytes: await csvOf(sheet)}
        : writeWorkbook(sheet.name, [sheet]);
}
