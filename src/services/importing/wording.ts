import type {Columns} from '../../factories/sheets/column';
import type {Table} from '../../factories/sheets/readTable';
import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import type {Importer, OpenedSheets} from './importer';
import type {ImportPreview, Tally} from './runImport';

const MOST_SKIPPED_NAMED = 50;

export const nameOfRow = ({otherFormat}: Pick<Importer, 'otherFormat'>, line: number) =>
    otherFormat?.nameOf(line) ?? t('sheets.row', {row: String(line)});

export const describeTally = (tally: Tally) =>
    joinDetails(
        ...(['created', 'updated', 'unchanged'] as const).map(
            kind => tally[kind] > 0 && t(`sheets.${kind}`, {number: tally[kind]}),
        ),
    );

export function describeSkipped({skipped}: Pick<Table<Columns>, 'skipped'>): string {
    const text = t('sheets.skipped', {rows: skipped.slice(0, MOST_SKIPPED_NAMED).join(', ')});
    return skipped.length > MOST_SKIPPED_NAMED ? `${text}..` : text;
}

export function unreadHeaders({headers, places}: Pick<Table<Columns>, 'headers' | 'places'>): string[] {
    const read = new Set(Object.values(places).flatMap(some => some.map(({index}) => index)));
    return headers.filter((header, index) => header && !read.has(index));
}

/** What the preview warns of, for where there is no screen. */
export function notesOf(
    {notes = []}: OpenedSheets,
    {readings, mentions}: Pick<ImportPreview, 'readings' | 'mentions'>,
): string[] {
    const guesses = readings
        .filter(reading => reading.guessed)
        .map(({title, why, options, chosen}) =>
            [`${title}:`, why, options.find(({value}) => value === chosen)?.label].filter(Boolean).join(' '),
        );
    return [...notes, ...guesses, ...mentions];
}
