import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import type {Importer, OpenedSheets} from './importer';
import type {ImportPreview, Tally} from './runImport';

export const nameOfRow = ({otherFormat}: Pick<Importer, 'otherFormat'>, line: number) =>
    otherFormat?.nameOf(line) ?? t('sheets.row', {row: String(line)});

export const describeTally = (tally: Tally) =>
    joinDetails(
        ...(['created', 'updated', 'unchanged'] as const).map(
            kind => tally[kind] > 0 && t(`sheets.${kind}`, {number: tally[kind]}),
        ),
    );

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
