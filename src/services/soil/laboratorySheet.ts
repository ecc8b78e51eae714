import {splitFigure} from '../../factories/sheets/numberColumns';
import type {Cell, Worksheet} from '../../factories/sheets/sheet';
import {fold} from '../../lib/text';

const ROWS_SEARCHED = 40;
const UNIT =
    /(?:[cm]mol ?\(?[c+]?\)?|meq|\bmg(?= ?[/. ] ?(?:dm|kg|l\b))|\b(?:da)?g(?= ?[/. ] ?(?:dm|kg)))(?: ?[/. ] ?(?:100 ?)?(?:dm|cm|kg|ml|l\b|g\b)(?: ?\^?[-−]?[13])?)?|ppm|%/i;

export const LABORATORY_UNITS = {
    cmolc: /^(cmol|meq)/,
    mmolc: /^mmol/,
    mg: /^(mg|ppm)/,
    percent: /^(%|dag)/,
    perMille: /^g/,
};
export type LaboratoryUnit = keyof typeof LABORATORY_UNITS;

const plain = (cell: Cell | undefined) =>
    String(cell ?? '')
        .normalize('NFKC')
        .replace(/[_\n]/g, ' ')
        .trim();
const unitTextIn = (text: string) => UNIT.exec(text)?.[0] ?? '';

export function laboratoryUnitIn(text: string): LaboratoryUnit | undefined {
    const unit = fold(unitTextIn(plain(text)));
    return (Object.keys(LABORATORY_UNITS) as LaboratoryUnit[]).find(key => LABORATORY_UNITS[key].test(unit));
}

/** "Ca²⁺ (cmolc/dm³)" is "Ca", and "P(rem)" is "P rem". */
function nameIn(cell: Cell | undefined): string {
    return plain(cell)
        .replace(UNIT, '')
        .replace(/\b(Ca|Mg|Al|K|Na) ?([23] ?\+|\+ ?[23]|\++(?! ?[a-z]))/gi, '$1')
        .replace(/[()[\] ]+/g, ' ')
        .trim();
}

const CHARGE = /^(ca|calcio|calcium|mg|magnesio|magnesium|al|aluminio|alumini?um|h[ +]*al|acidez potencial)$/;
const POTASSIUM = /^(k ?\d?|potassio|potassium)( mehlich| resina)?$/;
const ALSO_A_CHARGE = /^(ctc|cec|t)\b/;
const ALUMINIUM = /^al/;

export function medianOf(cells: Cell[]): number {
    const figures = cells
        .map(cell => parseFloat(splitFigure(String(cell ?? '')).digits.replace(',', '.')))
        .filter(figure => figure >= 0);
    return figures.sort((a, b) => a - b)[Math.floor(figures.length / 2)] ?? 0;
}

/** Ca, Mg, Al and H+Al add up to less than this in cmolc/dm³, and to more in mmolc/dm³. */
const MOST_CMOLC = 28;

/** A unit that is written once holds for the columns after it, up to the next filled cell. */
function unitsOver(row: Cell[] | undefined, width: number): string[] {
    let unit = '';
    return Array.from(
        {length: width},
        (_, index) => (unit = plain(row?.[index]) ? unitTextIn(plain(row?.[index])) : unit),
    );
}

function withPlainHeaders(rows: Cell[][]): Cell[][] {
    const at = rows
        .slice(0, ROWS_SEARCHED)
        .findIndex(row => row.filter(cell => CHARGE.test(fold(nameIn(cell)))).length > 1);
    if (at < 0) {
        return rows;
    }
    const holdsUnits = (row: Cell[] = []) =>
        row.some(cell => UNIT.test(plain(cell))) && !row.some(cell => /^\d/.test(plain(cell)));
    const unitRows = [at + 1, at - 1, at - 2].filter(index => holdsUnits(rows[index]));
    const runs = unitRows.map(index => unitsOver(rows[index], rows[at].length));
    const names = rows[at].map((cell, index) => nameIn(cell) || nameIn(rows[at - 1]?.[index]));
    const units = names.map(
        (_, index) => unitTextIn(plain(rows[at][index])) || (runs.find(run => run[index])?.[index] ?? ''),
    );
    const medians = names.map((_, index) => medianOf(rows.slice(at + 1).map(row => row[index])));
    const charges = medians
        .filter((_, index) => CHARGE.test(fold(names[index])) && units[index] !== '%')
        .reduce((sum, median) => sum + median, 0);
    const likelyUnit = charges > MOST_CMOLC ? 'mmolc/dm3?' : 'cmolc/dm3?';
    let potassiums = 0;

    const headers = names.map((name, index) => {
        const key = fold(name);
        const unit = units[index];
        const isIon = CHARGE.test(key) || POTASSIUM.test(key);
        if (isIon && unit === '%') {
            return ALUMINIUM.test(key) ? 'm (%)' : `${name}/CTC (%)`;
        }
        // A small t is the effective CEC, which is not the one at pH 7.
        if (/^(CTC )?t$/.test(name)) {
            return 'CTC efetiva';
        }
        const likely = POTASSIUM.test(key) && medians[index] > MOST_CMOLC / 2 ? 'mg/dm3?' : likelyUnit;
        const shown = key.startsWith('ph') ? '' : unit || (isIon || ALSO_A_CHARGE.test(key) ? likely : '');
        const title = POTASSIUM.test(key) ? `K${++potassiums > 1 ? ` ${potassiums}` : ''}` : name;
        return shown && title ? `${title} (${shown})` : title;
    });
    return rows.map((row, index) => (index === at ? headers : index === at - 1 || unitRows.includes(index) ? [] : row));
}

/** Puts each unit into its column's header, from wherever the laboratory wrote it. One that is guessed ends in "?". */
export function withUnitsInHeaders({name, separator, rows, readAs, hiddenRows}: Worksheet): Worksheet {
    return {
        name,
        separator,
        hiddenRows,
        rows: withPlainHeaders(rows),
        readAs: readAs && (encoding => withPlainHeaders(readAs(encoding))),
    };
}
