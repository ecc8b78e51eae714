import {readFileSync, statSync} from 'node:fs';
import {basename} from 'node:path';
import {type Columns, titleOf} from '../../src/factories/sheets/column';
import {ROWS_SEARCHED} from '../../src/factories/sheets/header';
import type {TableChoices} from '../../src/factories/sheets/readTable';
import {SHEET_LIMITS, type Worksheet} from '../../src/factories/sheets/sheet';
import {fold} from '../../src/lib/text';
import {describeProblem, t} from '../../src/locales';
import {type FileSource, MEGABYTE, sourceOf} from '../../src/rules/files';
import {forbid} from '../../src/rules/refusal';
import {actsAs} from '../../src/rules/roles';
import {db, EVERY_ROW} from '../../src/services/database';
import {openSheets, previewImport, saveImport} from '../../src/services/importing/runImport';
import {describeSkipped, describeTally, nameOfRow, notesOf, unreadHeaders} from '../../src/services/importing/wording';
import {currentSession} from '../../src/services/session';
import {listConflicts} from '../../src/services/sync/conflicts';
import {type Device, type Identity, onDeviceOf} from './device';
import {importerOf} from './importers';
import type {ImportKind} from './kinds';

interface Options extends Identity {
    dryRun?: boolean;
    confirm?: boolean;
    column?: string[];
    dates?: string;
    decimal?: string;
    encoding?: string;
}

function fileAt(path: string, mostMb: number): FileSource {
    if (statSync(path).size > mostMb * MEGABYTE) {
        throw new Error(`${path} is over ${mostMb} MB. Split it.`);
    }
    return sourceOf({name: basename(path), bytes: new Uint8Array(readFileSync(path))});
}

/** What choosing columns in the preview does. */
function mappingOf(pairs: string[], columns: Columns, sheets: Worksheet[]): TableChoices {
    const wanted = pairs.map(pair => {
        const [ours, theirs] = pair.split(/[=](.*)/).map(fold);
        const name = Object.keys(columns).find(key => columns[key].titles.some(title => fold(title) === ours));
        if (!name || theirs === undefined) {
            throw new Error(
                `--column ${pair}: give OURS=THEIRS, where ours are ${Object.values(columns).map(titleOf).join(', ')}.`,
            );
        }
        return {name, theirs};
    });
    for (const [sheet, {rows}] of sheets.entries()) {
        for (const [headerRow, cells] of rows.slice(0, ROWS_SEARCHED).entries()) {
            const headers = cells.map(cell => fold(String(cell)));
            if (wanted.every(({theirs}) => !theirs || headers.includes(theirs))) {
                const places = Object.fromEntries(
                    wanted.map(({name, theirs}) => [name, theirs ? headers.indexOf(theirs) : null]),
                );
                return wanted.some(({theirs}) => theirs) ? {sheet, headerRow, places} : {places};
            }
        }
    }
    throw new Error('The file has no row with all the headers that --column names.');
}

/** What choosing a reading in the preview does. A night's few rows often cannot settle one. */
function readingsOf({dates = '', decimal = '', encoding}: Options, columns: Columns): TableChoices['readings'] {
    const marks = Object.fromEntries(Object.keys(columns).map(name => [`${name}.decimal`, decimal]));
    return {...marks, dates, ...(encoding && {encoding})};
}

export async function importFile(kind: ImportKind, path: string, options: Options): Promise<void> {
    const [importer, roles] = importerOf(kind);
    const opened = await openSheets(importer, fileAt(path, (importer.opener ?? SHEET_LIMITS).fileMb));
    const choices = {
        confirmed: options.confirm,
        readings: readingsOf(options, importer.columns),
        ...(options.column && mappingOf(options.column, importer.columns, opened.sheets)),
    };

    async function attempt({push}: Device) {
        if (!actsAs(currentSession().user.role, roles)) {
            forbid();
        }
        const preview = await previewImport(importer, opened.sheets, choices);
        // A night with nothing to send is no failure.
        if (preview.unusable && preview.unusable.problems[0].key !== 'sheets.noRows') {
            throw preview.unusable;
        }
        if (!options.dryRun && preview.tallies.some(({created, updated}) => created + updated > 0)) {
            await saveImport(importer, preview.rows, choices);
            await push();
        }
        return {preview, refused: await listConflicts(db, EVERY_ROW)};
    }

    const first = await onDeviceOf(options, attempt);
    // Someone changed a record meanwhile. Importing again adds only what is missing.
    const {preview, refused} = first.refused.length > 0 ? await onDeviceOf(options, attempt) : first;
    const problems = [
        ...preview.problems.map(({line, message}) => `${nameOfRow(importer, line)}: ${message}`),
        ...refused.map(
            ({entity, record, problems: [why]}) =>
                `${entity.name} ${record.erpCode || record.name || record.id}: ${describeProblem(why)}`,
        ),
    ];
    const unread = unreadHeaders(preview.table).join(', ');
    const notes = [
        ...notesOf(opened, preview),
        unread && `${t('sheets.ignored')}: ${unread}`,
        preview.table.skipped.length > 0 && describeSkipped(preview.table),
        preview.queried > 0 && !options.confirm && t('erp.confirmHint'),
    ];
    notes.filter(Boolean).forEach(note => console.log(note));
    first.preview.tallies
        .filter(describeTally)
        .forEach(tally => console.log(`${t(tally.label)}: ${describeTally(tally)}`));
    if (options.dryRun) {
        console.log(t('erp.dryRun'));
    }
    problems.forEach(problem => console.error(problem));
    process.exitCode = problems.length > 0 ? 1 : 0;
}
