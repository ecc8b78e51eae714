import {t} from '../../locales';
import {currentRegion} from '../../locales/format';
import type {Wording} from '../../locales/keys';
import {type DecimalMark, parseNumber} from '../../rules/input/number';
import {refuse} from '../../rules/refusal';
import type {ColumnContext, ColumnOf, ColumnOptions} from './column';
import type {Cell} from './sheet';

const LONGEST_FIGURE = 60;
const EXPONENT = /^[-+]?\d+([.,]\d+)?e[-+]?\d{1,2}$/i;
const FIGURE = /^(\(?[-−–+]?) ?(?:R\$|US\$|[$€£])? ?(-?[\d.,](?:[\d.,'’ ]*[\d.,])?) ?(\)|-$)? ?(.*)$/;
const EITHER_WAY = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const MARKS: DecimalMark[] = [',', '.'];

/** Splits `R$ 1.234,50`, `(12)` or `60 sc/ha` into the signed digits and whatever follows them. */
export function splitFigure(cell: string): {digits: string; unit: string} {
    if (/^-?[\d.,]+$/.test(cell) || cell.length > LONGEST_FIGURE || EXPONENT.test(cell)) {
        return {digits: cell, unit: ''};
    }
    const [, before = '', digits = '', after = '', unit = ''] = FIGURE.exec(cell.normalize('NFKC')) ?? [];
    return {digits: (/[-−–(]/.test(before + after) ? '-' : '') + digits, unit};
}

export function figureOf(digits: string, mark: DecimalMark): number {
    if (digits.length > LONGEST_FIGURE) {
        return NaN;
    }
    const isPlain = /^-?\d+([.,](\d\d?|\d{4,}))?$/.test(digits) || EXPONENT.test(digits);
    return isPlain ? Number(digits.replace(',', '.')) : parseNumber(digits, mark);
}

const digitsIn = (cells: Cell[]) =>
    cells.filter(cell => typeof cell === 'string').map(cell => splitFigure(cell).digits);

/** The first figure that shows which mark is the decimal one, unless another figure contradicts it. */
function evidenceIn(figures: string[]): {mark: DecimalMark; example: string} | null {
    const examples = new Map<DecimalMark, string>();
    for (const figure of figures) {
        const marks = (EITHER_WAY.test(figure) ? null : figure.match(/[.,]/g)) as DecimalMark[] | null;
        if (marks && !Number.isNaN(figureOf(figure, '.'))) {
            const last = marks[marks.length - 1];
            const mark = marks[marks.length - 2] === last ? MARKS[1 - MARKS.indexOf(last)] : last;
            examples.set(mark, examples.get(mark) ?? figure);
        }
    }
    const [only, other] = examples;
    return only && !other ? {mark: only[0], example: only[1]} : null;
}

/** Only figures such as `1.234` depend on this. The column's other figures decide, then the file's. */
function decimalMarkOf(context: ColumnContext): DecimalMark {
    const figures = digitsIn(context.cells);
    const doubtful = figures.find(figure => EITHER_WAY.test(figure));
    if (!doubtful) {
        return '.';
    }
    const evidence = evidenceIn(figures) ?? evidenceIn(digitsIn(context.kindred()));
    const {separator} = context;
    const hasUsualMark = separator === ',' || separator === ';';
    const usual = (hasUsualMark ? separator === ';' : currentRegion().country === 'BR') ? ',' : '.';
    return context.settle({
        id: 'decimal',
        why: evidence
            ? t('sheets.why.otherFigure', {value: doubtful, example: evidence.example})
            : t(hasUsualMark ? 'sheets.why.separator' : 'sheets.why.country', {
                  value: doubtful,
                  separator: `${separator}`,
              }),
        options: MARKS.map(mark => ({
            value: mark,
            label: t(doubtful.includes(mark) ? 'sheets.asDecimal' : 'sheets.asThousands', {value: doubtful}),
        })),
        chosen: evidence?.mark ?? usual,
        guessed: !evidence,
    });
}

/** Reads a column's cells as figures, each with the unit typed after it, if any. */
export function figureReader(context: ColumnContext): (cell: Cell) => {amount: number; unit: string} {
    const mark = decimalMarkOf(context);
    return cell => {
        if (typeof cell === 'number') {
            return Number.isFinite(cell) ? {amount: cell, unit: ''} : notANumber(cell);
        }
        const {digits, unit} = splitFigure(cell);
        const amount = figureOf(digits, mark);
        return Number.isFinite(amount) ? {amount, unit} : notANumber(cell);
    };
}

export function notANumber(cell: Cell): never {
    return refuse('sheets.notANumber', '', {value: String(cell)});
}

/** A plain figure. A currency sign before it or a percent sign after it is ignored. */
export function numberColumn<Required extends boolean = false>(
    titles: Wording,
    options: ColumnOptions<Required> = {},
): ColumnOf<number, Required> {
    const reader = (context: ColumnContext) => {
        const read = figureReader(context);
        return (cell: Cell) => {
            const {amount, unit} = read(cell);
            return unit === '' || unit === '%' ? amount : notANumber(cell);
        };
    };
    return {...options, titles, kind: 'number', reader};
}
