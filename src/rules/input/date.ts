import type {CalendarDate} from '../dates';
import {fold} from '../../lib/text';

export type DateOrder = 'dayFirst' | 'monthFirst';

const MONTH_NAMES = [
    'january janeiro',
    'february fevereiro',
    'march marco',
    'april abril',
    'may maio',
    'june junho',
    'july julho',
    'august agosto',
    'september setembro',
    'october outubro',
    'november novembro',
    'december dezembro',
].map(names => names.split(' '));

const LONGEST_DATE = 60;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun|seg|ter|qua|qui|sex|sab|dom)[a-z-]*\.?,? /;
const TIME_OF_DAY = /(t|,? )\d{1,2}:\d{2}(:\d{2}([.,]\d+)?)? ?(am|pm)? ?(z|utc|[+-]\d{2}:?\d{2})?$/;
const FILLERS = /(\d)(st|nd|rd|th|º|°)|\b(de|of)\b/g;
const YEARS_AHEAD = 20;

function monthNamed(word: string): number {
    return MONTH_NAMES.findIndex(names => word.length >= 3 && names.some(name => name.startsWith(word))) + 1;
}

function fullYear(year: string | undefined, today: CalendarDate): number {
    const thisYear = Number(today.slice(0, 4));
    if (year?.length !== 2) {
        return year === undefined ? thisYear : Number(year);
    }
    const inThisCentury = 2000 + Number(year);
    return inThisCentury > thisYear + YEARS_AHEAD ? inThisCentury - 100 : inThisCentury;
}

function dateOf(year: number, month: number, day: number): CalendarDate | null {
    const date = new Date(Date.UTC(year, month - 1, day));
    const exists = year >= 1900 && year <= 2199 && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
    return exists ? date.toISOString().slice(0, 10) : null;
}

function fromParts(parts: string[], today: CalendarDate, order: DateOrder): CalendarDate | null {
    const month = (part: string) => (/^\d/.test(part) ? Number(part) : monthNamed(part));
    const [first, second, third] = parts;
    if (parts.length < 2 || parts.length > 3) {
        return null;
    }
    if (first.length === 4 && /^\d/.test(first)) {
        return dateOf(Number(first), month(second), Number(third));
    }
    const isMonthFirst = /^\D/.test(first) || (order === 'monthFirst' && /^\d/.test(second));
    const [dayPart, monthPart] = isMonthFirst ? [second, first] : [first, second];
    return dateOf(fullYear(third, today), month(monthPart), Number(dayPart));
}

/**
 * Reads `17/09/2026`, `17.9.26`, `17092026`, `2026-09-17`, `17 de setembro de 2026` or `Sep 17, 2026`. A date with no
 * year is in today's. A time of day after it is dropped, never converted.
 */
export function parseDate(text: string, today: CalendarDate, order: DateOrder = 'dayFirst'): CalendarDate | null {
    if (text.length > LONGEST_DATE) {
        return null;
    }
    const bare = fold(text).replace(WEEKDAY, '').replace(TIME_OF_DAY, '').replace(FILLERS, '$1');
    if (/^\d+$/.test(bare)) {
        const yearLast = /^(\d\d)(\d\d)(\d{4}|\d\d)?$/.exec(bare)?.slice(1).filter(Boolean) ?? [];
        const yearFirst = /^(\d{4})(\d\d)(\d\d)$/.exec(bare)?.slice(1) ?? [];
        return fromParts(yearLast, today, order) ?? fromParts(yearFirst, today, order);
    }
    return /^[a-z\d][a-z\d ,./\\–-]*$/.test(bare) ? fromParts(bare.match(/\d+|[a-z]+/g) ?? [], today, order) : null;
}
