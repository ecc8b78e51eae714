import {optionsOf, t} from '../../locales';
import type {Wording} from '../../locales/keys';
import {addDays, type CalendarDate} from '../../rules/dates';
import {type DateOrder, parseDate} from '../../rules/input/date';
import {memoize} from '../../lib/lists';
import {refuse} from '../../rules/refusal';
import type {ColumnContext, ColumnOf, ColumnOptions} from './column';
import type {Cell} from './sheet';

const SERIAL_ZERO = '1899-12-30';
/** Day numbers from 1954 to 2119. A smaller number is more likely a year or a count of days. */
const SERIAL = /^[2-7]\d{4}([.,]\d+)?$/;
const DAY_AND_MONTH = /^(\d{1,2})[ ./-]+(\d{1,2})[ ./-]+\d/;
/** Places two-digit years between 1971 and 2070. */
const CENTURY_ANCHOR = '2050-01-01';

function tally(cells: Cell[]) {
    const found = {dayFirst: [] as string[], monthFirst: [] as string[], either: [] as string[]};
    for (const cell of new Set(cells)) {
        const parts = typeof cell === 'string' && DAY_AND_MONTH.exec(cell);
        const [first, second] = parts ? [Number(parts[1]), Number(parts[2])] : [0, 0];
        if (first !== second && Math.min(first, second) <= 12) {
            found[first > 12 ? 'dayFirst' : second > 12 ? 'monthFirst' : 'either'].push(cell as string);
        }
    }
    return found;
}

/** One order holds for the whole file, and any date with a day past 12 shows which. */
function orderOf(context: ColumnContext): DateOrder {
    const found = tally(context.kindred());
    const order = found.monthFirst.length > found.dayFirst.length ? 'monthFirst' : 'dayFirst';
    const [[value], [example]] = [found.either, found[order]];
    if (!value) {
        return order;
    }
    return context.settle({
        id: 'dates',
        why: example ? t('sheets.why.otherDate', {value, example}) : t('sheets.why.usualDate', {value}),
        options: optionsOf('sheets', ['dayFirst', 'monthFirst']),
        chosen: order,
        guessed: !example || (found.dayFirst.length > 0 && found.monthFirst.length > 0),
    });
}

function dateIn(text: string, order: DateOrder): CalendarDate | null {
    if (SERIAL.test(text)) {
        return addDays(SERIAL_ZERO, parseInt(text, 10));
    }
    // A date with no year would take the anchor's, so it reads differently under another anchor.
    const date = parseDate(text, CENTURY_ANCHOR, order);
    return date?.startsWith('2050') && date !== parseDate(text, '2051-01-01', order) ? null : date;
}

export function dateColumn<Required extends boolean = false>(
    titles: Wording,
    options: ColumnOptions<Required> = {},
): ColumnOf<CalendarDate, Required> {
    const reader = (context: ColumnContext) => {
        const order = orderOf(context);
        const read = memoize(text => dateIn(text.normalize('NFKC'), order));
        return (cell: Cell) =>
            read(String(cell)) ??
            refuse('sheets.notADate', '', {value: String(cell), order: t(`sheets.${order}`).toLowerCase()});
    };
    return {...options, titles, kind: 'date', reader};
}
