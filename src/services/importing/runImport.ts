import type {AnyRecord, DraftOf, Entity} from '../../entities/core/entity';
import {type Columns, type Reading, titleOf} from '../../factories/sheets/column';
import {readSheets} from '../../factories/sheets/readSheets';
import {
    readTable,
    type RowProblem,
    type SheetRow,
    type Table,
    type TableChoices,
    whyUnusable,
} from '../../factories/sheets/readTable';
import {SHEET_LIMITS, type Worksheet} from '../../factories/sheets/sheet';
import {describeProblem, t} from '../../locales';
import type {TextKey} from '../../locales/keys';
import {assertFileSize, type FileSource, MEGABYTE} from '../../rules/files';
import {type Problem, Refusal, refuse} from '../../rules/refusal';
import {rehearse, type Transaction, write} from '../database';
import {inChunks} from '../../lib/chunks';
import {currentSession} from '../session';
import type {Change, Importer, ImportJob, OpenedSheets, Progress} from './importer';

const RECORDS_PER_TURN = 2000;

export interface ImportChoices extends TableChoices {
    ownerId?: string;
    /** The user has confirmed the figures that were queried. */
    confirmed?: boolean;
}

/** A stored record that the import changes or deletes. */
export interface Replacement {
    entity: Entity;
    before: AnyRecord;
    after: AnyRecord;
}

export interface Tally {
    label: TextKey;
    created: number;
    updated: number;
    unchanged: number;
}

interface Outcome {
    tallies: Tally[];
    problems: RowProblem[];
    mentions: string[];
    readings: Reading[];
    replacements: Replacement[];
    /** How many rows hold a figure that needs confirming. */
    queried: number;
}

export interface ImportPreview<C extends Columns = Columns> extends Outcome {
    table: Table<C>;
    /** The rows that will be saved. */
    rows: SheetRow<C>[];
    refusedRows: number;
    /** Why the file as a whole cannot be imported. */
    unusable: Refusal | null;
}

const noOutcome = (): Outcome => ({
    tallies: [],
    problems: [],
    mentions: [],
    readings: [],
    replacements: [],
    queried: 0,
});

export async function readWhole({name, size, read}: FileSource): Promise<Worksheet[]> {
    assertFileSize(size, SHEET_LIMITS.fileMb * MEGABYTE, name);
    return readSheets({name, bytes: await read(0, size)});
}

export async function openSheets(
    {opener}: Pick<Importer, 'opener'>,
    file: FileSource,
    progress: Progress = {},
): Promise<OpenedSheets> {
    return opener ? opener.open(file, progress) : {sheets: await readWhole(file)};
}

function draftOf<E extends Entity>({fields, before, marks}: Change<E>): DraftOf<E> | null {
    if (!before) {
        return Object.assign(fields, marks) as DraftOf<E>;
    }
    const stored = before as Record<string, unknown>;
    const changed = Object.entries(fields).filter(
        ([name, value]) => value !== undefined && JSON.stringify(value) !== JSON.stringify(stored[name]),
    );
    return changed.length > 0 ? ({...stored, ...Object.fromEntries(changed), ...marks} as DraftOf<E>) : null;
}

async function run<C extends Columns>(
    importer: Importer<C>,
    rows: SheetRow<C>[],
    tx: Transaction,
    options: ImportChoices & Progress,
): Promise<Outcome> {
    const outcome = noOutcome();
    const refused = new Set<number>();
    const mentions = new Set<string>();
    let saved = 0;

    function report(line: number, problem: Problem): void {
        const column = importer.columns[problem.path];
        if (!refused.has(line)) {
            outcome.problems.push({line, message: (column ? `${titleOf(column)}: ` : '') + describeProblem(problem)});
        }
        refused.add(line);
    }

    const job: ImportJob = {
        tx,
        ownerId: options.ownerId ?? tx.actor.userId,
        refuse: (line, key, params) => report(line, {path: '', key, params}),
        ask(line, key, params) {
            outcome.queried++;
            if (!options.confirmed) {
                job.refuse(line, key, params);
            }
            return !!options.confirmed;
        },
        mention: (key, params) => void mentions.add(t(key, params)),
        isRefused: line => refused.has(line),
        settle(reading) {
            const chosen = options.readings?.[reading.id] || reading.chosen;
            outcome.readings.push({...reading, chosen});
            return chosen;
        },
        async put(entity, label, changes) {
            const tally = {label, created: 0, updated: 0, unchanged: 0};
            outcome.tallies.push(tally);
            for (const chunk of inChunks(changes, RECORDS_PER_TURN)) {
                const pending: {lines: number[]; draft: DraftOf<typeof entity>}[] = [];
                for (const change of chunk.filter(({lines}) => !lines.every(job.isRefused))) {
                    const draft = draftOf(change);
                    tally[!draft ? 'unchanged' : change.before ? 'updated' : 'created']++;
                    if (draft) {
                        pending.push({lines: change.lines, draft});
                    }
                }
                await tx.saveMany(
                    entity,
                    pending.map(({draft}) => draft),
                    (refusal, index) => pending[index].lines.forEach(line => report(line, refusal.problems[0])),
                );
                saved += chunk.length;
                // How many records the rows make is not known ahead, so the bar closes in on its end.
                await options.onProgress?.(saved / (saved + rows.length / 2));
            }
        },
    };
    await importer.save(rows, job);
    const replacements = tx.changes.filter((change): change is Replacement => change.before?.deleted === false);
    return {...outcome, mentions: [...mentions], replacements};
}

/** Rehearses the real save, so that the preview cannot disagree with the import. */
async function tryImport<C extends Columns>(
    importer: Importer<C>,
    rows: SheetRow<C>[],
    options: ImportChoices & Progress,
): Promise<Outcome> {
    if (rows.length === 0 || currentSession().isDemo) {
        return noOutcome();
    }
    return rehearse(tx => run(importer, rows, tx, options));
}

/** What importing would do, with every row's problems. Nothing is stored. */
export async function previewImport<C extends Columns>(
    importer: Importer<C>,
    sheets: Worksheet[],
    options: ImportChoices & Progress = {},
): Promise<ImportPreview<C>> {
    const table = await readTable(sheets, importer.columns, options, options.onProgress);
    const objection = table.missing.length === 0 && importer.objection?.(table, sheets[table.sheet]);
    const unusable = objection ? new Refusal([objection]) : whyUnusable(table);
    let {rows, problems} = objection ? {...table, rows: []} : table;
    let outcome = await tryImport(importer, rows, options);
    const {queried} = outcome;
    // A refused row must leave nothing behind, not even its customer, so the rest are tried again without it.
    while (outcome.problems.length > 0) {
        const refused = new Set(outcome.problems.map(({line}) => line));
        problems = problems.concat(outcome.problems);
        rows = rows.filter(({line}) => !refused.has(line));
        outcome = await tryImport(importer, rows, options);
    }
    const refusedRows = new Set(problems.map(({line}) => line)).size;
    problems.sort((a, b) => a.line - b.line);
    const readings = [...table.readings, ...outcome.readings];
    return {...outcome, table, rows, refusedRows, queried, problems, readings, unusable};
}

/** Saves all of the rows, or none of them. */
export function saveImport<C extends Columns>(
    importer: Importer<C>,
    rows: SheetRow<C>[],
    options: ImportChoices & Progress = {},
): Promise<Tally[]> {
    return write(async tx => {
        const {tallies, problems} = await run(importer, rows, tx, options);
        const [first] = problems;
        return first ? refuse('sheets.nothingSaved', '', {row: String(first.line), message: first.message}) : tallies;
    });
}
