import type {DraftOf, Entity, RecordOf} from '../../entities/core/entity';
import type {Columns, Reading} from '../../factories/sheets/column';
import type {SheetRow, Table} from '../../factories/sheets/readTable';
import type {Worksheet} from '../../factories/sheets/sheet';
import type {TextKey, TextParams} from '../../locales/keys';
import type {FileSource} from '../../rules/files';
import type {Problem} from '../../rules/refusal';
import type {Transaction} from '../database';

/** A record to create, or with `before` to update. Fields that are undefined keep their stored value. */
export interface Change<E extends Entity> {
    /** The rows that it comes from, which are refused if it is. */
    lines: number[];
    fields: Partial<DraftOf<E>>;
    before?: RecordOf<E> | null;
    /** Set too, but only if something else is new. */
    marks?: Partial<DraftOf<E>>;
}

/** The record that a row stands for. Without `before` the import made it, so nothing stored can belong to it. */
export interface Matched {
    id: string;
    before: object | null;
}

export const storedIds = (records: Matched[]) => [...new Set(records.filter(({before}) => before).map(({id}) => id))];

export interface ImportJob {
    tx: Transaction;
    /** Who gets new customers when the sheet does not say. */
    ownerId: string;
    /** Saves what is new or different through the write path, and counts it under `label`. */
    put<E extends Entity>(entity: E, label: TextKey, changes: Change<E>[]): Promise<void>;
    refuse(line: number, key: TextKey, params?: TextParams): void;
    /** Refuses the row until the user says that it is right. Returns whether it may go on. */
    ask(line: number, key: TextKey, params?: TextParams): boolean;
    /** Tells the user something that does not stop a row. */
    mention(key: TextKey, params?: TextParams): void;
    isRefused(line: number): boolean;
    /** Shows in the preview something that could be taken in several ways, and returns the way that is chosen. */
    settle(reading: Reading): string;
}

export interface Progress {
    /** Awaited between batches with the fraction done. Throwing from it cancels the work, and nothing is saved. */
    onProgress?(fraction: number): Promise<void>;
}

export interface OpenedSheets {
    sheets: Worksheet[];
    /** What the preview should say of how the file was opened. */
    notes?: string[];
}

export interface Importer<C extends Columns = Columns> {
    /** What is imported, in the plural. It names the template. */
    title: TextKey;
    hint: TextKey;
    columns: C;
    /** It may create customers, so the screen asks who owns them. */
    makesCustomers?: boolean;
    /** For a kind of file that is too large to read whole, or whose headers need work before they can be matched. */
    opener?: {fileMb: number; open(file: FileSource, progress: Progress): Promise<OpenedSheets>};
    /** For a file that is no spreadsheet: what it may be, and what to call the source of a row. */
    otherFormat?: {hint: TextKey; nameOf(line: number): string};
    /** Why no row of the table can be trusted, if that is so. */
    objection?(table: Table<C>, sheet: Worksheet): Problem | undefined;
    /** One row of the preview, showing the values as they were read. */
    describe(row: SheetRow<C>): {title: string; details: string};
    /** Turns rows into records. It runs for the preview too, as a rehearsal. */
    save(rows: SheetRow<C>[], job: ImportJob): Promise<void>;
}

export function defineImporter<C extends Columns>(importer: Importer<C>): Importer<C> {
    return importer;
}

/** Returns whether a row is the first with its key, and refuses it if not. */
export function repeatGuard(job: ImportJob, problem: TextKey = 'erp.repeats') {
    const firstLines = new Map<string, number>();
    return (key: string, line: number): boolean => {
        const first = firstLines.get(key);
        if (first) {
            job.refuse(line, problem, {row: String(first)});
        } else {
            firstLines.set(key, line);
        }
        return !first;
    };
}
