import type {Columns} from '../../factories/sheets/column';
import {ROWS_SEARCHED} from '../../factories/sheets/header';
import type {Table, TableChoices} from '../../factories/sheets/readTable';
import type {Cell, Worksheet} from '../../factories/sheets/sheet';
import {preference} from '../settings/preferences';

const MOST_KEPT = 20;

type Mapping = {headers: string; places: TableChoices['places']};

const mappingsOf = (importer: {title: string}) => preference<Mapping[]>(`mappings ${importer.title}`);
const signatureOf = (headers: Cell[]) => headers.join('\t').trimEnd();

/** Keeps the columns that the user chose, for the next file with the same headers. */
export async function keepMapping(
    importer: {title: string},
    table: Pick<Table<Columns>, 'headers'>,
    {places}: TableChoices,
): Promise<void> {
    const headers = signatureOf(table.headers);
    if (places && headers) {
        const others = ((await mappingsOf(importer).read()) ?? []).filter(kept => kept.headers !== headers);
        await mappingsOf(importer).write([{headers, places}, ...others].slice(0, MOST_KEPT));
    }
}

export async function keptMapping(importer: {title: string}, sheets: Worksheet[]): Promise<TableChoices> {
    for (const {headers, places} of (await mappingsOf(importer).read()) ?? []) {
        for (const [sheet, {rows}] of sheets.entries()) {
            const headerRow = rows.slice(0, ROWS_SEARCHED).findIndex(row => signatureOf(row) === headers);
            if (headerRow >= 0) {
                return {sheet, headerRow, places};
            }
        }
    }
    return {};
}
