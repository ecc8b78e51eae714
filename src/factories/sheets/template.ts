import {type Column, type Columns, inUserLanguage, titleOf} from './column';
import type {Cell} from './sheet';
import type {ExportColumn, SheetExport} from './writeSheet';

type Exported<C extends Columns> = {[Key in keyof C]?: Cell | null};

/** Rows under the importer's own headers, so that the file imports again. */
export function importableSheet<C extends Columns>(
    name: string,
    columns: C,
    rows: Exported<C>[],
): SheetExport<Exported<C>> {
    const exported = Object.entries(columns).map(
        ([key, column]): ExportColumn<Exported<C>> => ({
            title: titleOf(column),
            value: row => row[key],
            kind: column.kind === 'date' ? 'date' : undefined,
        }),
    );
    return {name, columns: exported, rows};
}

const exampleOf = ({example}: Column) => (typeof example === 'object' ? inUserLanguage(example) : example);

/** The headers and one sample row, to fill in. */
export function templateOf(name: string, columns: Columns) {
    const example = Object.fromEntries(Object.entries(columns).map(([key, column]) => [key, exampleOf(column)]));
    return importableSheet(name, columns, [example]);
}
