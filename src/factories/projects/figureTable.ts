import {t, type TextKey} from '../../locales';
import {formatDate, formatMoney, formatNumber, formatUnitPrice} from '../../locales/format';
import {MAX_FACTOR_DECIMALS} from '../../rules/projects/budget';
import type {Block, PdfContent} from '../pdf';

const FIGURES = {
    number: (cell: number) => formatNumber(cell),
    quantity: (cell: number) => formatNumber(cell, MAX_FACTOR_DECIMALS),
    degrees: (cell: number) => cell.toFixed(6),
    money: (cell: number) => formatMoney(cell),
    price: formatUnitPrice,
};

type Kind = 'text' | 'date' | keyof typeof FIGURES;
export type Cell = string | number | null;
export type Blocks = PdfContent['blocks'];

/** Written once, then shown on the screen, printed in the dossier and saved as a sheet. Money is in cents. */
export interface FigureTable {
    title: string;
    columns: {title: string; kind: Kind}[];
    rows: Cell[][];
    total?: Cell[];
}

export const column = (key: TextKey, kind: Kind = 'money', unit?: string) => ({
    title: unit ? `${t(key)} (${unit})` : t(key),
    kind,
});

export const isFigure = (kind: Kind): kind is keyof typeof FIGURES => kind in FIGURES;

export function formatCell(cell: Cell, kind: Kind): string {
    if (typeof cell === 'number') {
        return FIGURES[isFigure(kind) ? kind : 'number'](cell);
    }
    return cell && kind === 'date' ? formatDate(cell, 'numeric') : cell ?? '';
}

export function tableBlock({columns, rows, total}: FigureTable): Block | null {
    const printed = (row: Cell[]) => row.map((cell, at) => formatCell(cell, columns[at].kind));
    return rows.length === 0
        ? null
        : {
              kind: 'table',
              columns: columns.map(({title, kind}) => ({title, align: isFigure(kind) ? 'right' : undefined})),
              rows: rows.map(printed),
              total: total && printed(total),
          };
}

export const subheading = (text: string, room?: number): Block => ({kind: 'heading', level: 2, text, room});
export const note = (text: string): Block => ({kind: 'text', style: 'small', text});

export const titled = (table: FigureTable, footnote?: string): Blocks =>
    table.rows.length > 0 ? [subheading(table.title), tableBlock(table), footnote && note(footnote)] : [];
