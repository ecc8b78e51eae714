import {splitFigure} from '../../factories/sheets/numberColumns';
import {type Cell, SHEET_LIMITS, type Worksheet} from '../../factories/sheets/sheet';
import {median} from '../../lib/lists';
import {fold} from '../../lib/text';
import {t} from '../../locales';
import type {OpenedSheets} from '../importing/importer';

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

const NAME_THEN_SYMBOL =
    /^(c[aá]lci|magn[eé]si|pot[aá]ssi|alum[ií]n|s[oó]di|f[oó]sfor|phosphor|acidez potencia)[a-z]+ (- )?(?=(Ca|Mg|K|Al|Na|P|H)\b)/i;

/** "Ca²⁺ (cmolc/dm³)" and "Cálcio trocável (Ca)" are "Ca", and "P(rem)" is "P rem". */
function nameIn(cell: Cell | undefined): string {
    return plain(cell)
        .replace(UNIT, '')
        .replace(/\b(Ca|Mg|Al|K|Na) ?([23] ?\+|\+ ?[23]|\++(?! ?[a-z]))/gi, '$1')
        .replace(/\b(troc|disp|exch)([aá]vel|on[ií]vel|angeable|\b\.?)/gi, '')
        .replace(/[()[\] ]+/g, ' ')
        .trim()
        .replace(NAME_THEN_SYMBOL, '');
}

const CHARGE = /^(ca|calcio|calcium|mg|magnesio|magnesium|al|aluminio|alumini?um|h[ +]*al|al[ +]*h|acidez potencial)$/;
const POTASSIUM = /^(k ?\d?|potassio|potassium)( mehlich| resina)?$/;
const ALSO_A_CHARGE = /^(ctc|cec|t)\b/;
const ALUMINIUM = /^al(uminio|umini?um)?$/;
const HYDROGEN = /^h(idrogenio|ydrogen)?\+?$/;
const ACIDITY = /^(h[ +]*al|al[ +]*h|acidez potencial)/;

const figureIn = (cell: Cell | undefined) => parseFloat(splitFigure(String(cell ?? '')).digits.replace(',', '.'));

export function medianOf(cells: Cell[]): number {
    const figures = cells.map(figureIn).filter(figure => figure >= 0);
    return median(figures) ?? 0;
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

const headerRowIn = (rows: Cell[][]) =>
    rows.slice(0, ROWS_SEARCHED).findIndex(row => row.filter(cell => CHARGE.test(fold(nameIn(cell)))).length > 1);

function turned(rows: Cell[][]): Cell[][] {
    const width = Math.max(...rows.map(row => row.length));
    return Array.from({length: width}, (_, index) => rows.map(row => row[index] ?? ''));
}

const filledIn = (row: Cell[]) => row.filter(cell => cell !== '');

/** A report may list its results downwards, with a column for each sample. */
const isSideways = (rows: Cell[][]) =>
    rows.length <= SHEET_LIMITS.columns && headerRowIn(rows) < 0 && headerRowIn(turned(rows)) >= 0;

/** The one unit of charge that the sheet mentions anywhere, else the one that suits the size of its figures. */
function likelyChargeUnit(rows: Cell[][], charges: number): string {
    const text = rows.join().toLowerCase();
    const [only, other] = ['cmol', 'mmol'].filter(unit => text.includes(unit));
    return `${only && !other ? only : charges > MOST_CMOLC ? 'mmol' : 'cmol'}c/dm3?`;
}

const isNoteOnUnits = (row: Cell[]) => filledIn(row).length === 1 && UNIT.test(row.join(' '));

/** Some laboratories give H and Al apart, and not their sum. */
function withAcidity(rows: Cell[][], at: number): Cell[][] {
    const names = rows[at].map(cell => fold(nameIn(cell)));
    const [hydrogen, aluminium] = [HYDROGEN, ALUMINIUM].map(ion => names.findIndex(name => ion.test(name)));
    if (hydrogen < 0 || aluminium < 0 || names.some(name => ACIDITY.test(name))) {
        return rows;
    }
    function sumIn(row: Cell[], index: number): Cell {
        const sum = figureIn(row[hydrogen]) + (figureIn(row[aluminium]) || 0);
        return index === at ? plain(row[aluminium]).replace(/^\S+/, 'H+Al') : sum >= 0 ? sum : row[hydrogen];
    }
    return rows.map((row, index) => row.map((cell, column) => (column === hydrogen ? sumIn(row, index) : cell)));
}

function withPlainHeaders(written: Cell[][]): Cell[][] {
    const rows = isSideways(written) ? turned(written.filter(row => filledIn(row).length > 1)) : written;
    const at = headerRowIn(rows);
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
        .reduce((sum, figure) => sum + figure, 0);
    const likelyUnit = likelyChargeUnit(written, charges);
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
    const plainRows = rows.map((row, index) =>
        index === at ? headers : index === at - 1 || unitRows.includes(index) || isNoteOnUnits(row) ? [] : row,
    );
    return withAcidity(plainRows, at);
}

/** Puts each unit into its column's header, from wherever the laboratory wrote it. One that is guessed ends in "?". */
function withUnitsInHeaders({name, separator, rows, readAs, hiddenRows}: Worksheet): Worksheet {
    return {
        name,
        separator,
        hiddenRows,
        rows: withPlainHeaders(rows),
        readAs: readAs && (encoding => withPlainHeaders(readAs(encoding))),
    };
}

export function openLaboratorySheets(sheets: Worksheet[]): OpenedSheets {
    const notes = sheets.some(({rows}) => isSideways(rows)) ? [t('soil.sheet.sideways')] : [];
    return {sheets: sheets.map(withUnitsInHeaders), notes};
}
