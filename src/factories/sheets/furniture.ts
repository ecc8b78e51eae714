// Rows that belong to a sheet's layout and not to its data.
import {fold} from '../../rules/text';
import type {Cell} from './sheet';

const TOTAL =
    /^(sub-? ?|grand )?(totals?|totais|soma|sum|media|average)( geral| gerais)?( ?[:(=-].*| (de|of) \w+s\b.*| \d+\b.*)?$/;
const FOOTNOTE =
    /^((fonte|source|obs|observacao|notas?|notes?)\.? ?:|(gerado|emitido|exportado|impresso|generated|exported|printed) |(pagina|page) \d|[#*] )/;
const BLANK = /^([-–—?`]+|n\/[ad]|null|none|nao informado)$/i;

/** What people type in a cell to say that there is nothing to put there. */
export const isBlank = (cell: Cell | undefined) => cell === undefined || cell === '' || BLANK.test(cell as string);

const hasWords = (cell: Cell) => typeof cell === 'string' && /^[^\d(]*[a-zà-ÿ]{2}/i.test(cell);

/** A totals row or a footnote. "Total Agro Ltda" is neither. */
export function isSummary(row: Cell[]): boolean {
    const label = row.findIndex(hasWords);
    if (label < 0 || row.some((cell, index) => index > label && hasWords(cell))) {
        return false;
    }
    const text = fold(row[label] as string);
    return TOTAL.test(text) || (FOOTNOTE.test(text) && row.filter(cell => cell !== '').length === 1);
}

export const repeatsHeader = (row: Cell[], header: Cell[]) =>
    header.length > 0 && header.every((cell, index) => cell === (row[index] ?? ''));
