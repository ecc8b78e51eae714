import type {Wording} from '../../locales/keys';
import {currentLanguage, LANGUAGES} from '../../locales/language';
import type {Cell} from './sheet';

/** How the importer took something that could be read in more than one way. */
export interface Reading {
    id: string;
    title: string;
    why: string;
    options: {value: string; label: string}[];
    chosen: string;
    /** Nothing in the file settled it. */
    guessed: boolean;
}

/** What a column may look at before it reads its cells. */
export interface ColumnContext {
    title: string;
    /** The unit written in the header, or in a row of units under it. */
    unit: string;
    cells: Cell[];
    /** The cells of every column of the same kind, this one included. */
    kindred(): Cell[];
    separator?: string;
    /** Shows a reading in the preview, and returns the user's choice if there is one. */
    settle<Option extends string>(
        reading: Omit<Reading, 'title' | 'options' | 'chosen'> & {
            options: {value: Option; label: string}[];
            chosen: Option;
        },
    ): Option;
}

export interface ColumnOptions<Required extends boolean = boolean> {
    /** Other headers that mean this column, separated by commas, the likeliest first. */
    aliases?: string;
    required?: Required;
    /** With `required`, the column must be there, but a cell may be empty. */
    mayHaveGaps?: boolean;
    /** Fills the template's sample row. */
    example?: Cell | Wording;
    /** Several columns may hold it, such as CPF and CNPJ: each row takes the first that is filled. */
    spread?: boolean;
    /** With `spread`, a row takes all that are filled, joined by this. */
    joinedBy?: string;
    /** Rows with the same value here make one document, so a bad cell in one leaves all of them out. */
    groups?: boolean;
    /** Where a row leaves all such columns empty, it continues the row above, as under merged cells. */
    carried?: boolean;
    /** Office systems write 0 in every row for a figure that they do not keep. */
    mayBeUnkept?: boolean;
    /** Without this column, the user may choose one customer for every row. */
    namesCustomer?: boolean;
}

export interface Column<Value = unknown> extends ColumnOptions {
    /** The header that templates and exports use. It is recognised in both languages. */
    titles: Wording;
    kind: 'text' | 'number' | 'date' | 'code';
    isUnit?(text: string): boolean;
    /** Returns the way to read a filled cell, which throws a Refusal for a bad one. */
    reader(context: ColumnContext): (cell: Cell) => Value;
}

export type Columns = Record<string, Column>;
/** An optional column gives null for an empty cell. */
export type ColumnOf<Value, Required extends boolean> = Column<Required extends true ? Value : Value | null>;
export type ValuesOf<C extends Columns> = {[Key in keyof C]: C[Key] extends Column<infer Value> ? Value : never};

export function inUserLanguage(wording: Wording): string {
    return wording[LANGUAGES.indexOf(currentLanguage())];
}

export const titleOf = (column: Column) => inUserLanguage(column.titles);
