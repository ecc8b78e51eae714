import {addDays, addMonths, type CalendarDate, weekdayOf} from '../dates';
import {refuse} from '../refusal';

export const REPEAT_RHYTHMS = ['weekly', 'fortnightly', 'monthly'] as const;

export interface Repeat {
    rhythm: (typeof REPEAT_RHYTHMS)[number];
    /** Monday is 1 and Sunday 7. */
    weekday: number;
    until: CalendarDate;
}

const LONGEST_SERIES_MONTHS = 12;

const onOrAfter = (date: CalendarDate, weekday: number) => addDays(date, (weekday - weekdayOf(date) + 7) % 7);

/** The same weekday of a later month: the second Monday stays the second, and a fifth becomes the last. */
function sameWeekdayOfMonth(first: CalendarDate, months: number): CalendarDate {
    const monthStart = addMonths(`${first.slice(0, 8)}01`, months);
    const date = addDays(onOrAfter(monthStart, weekdayOf(first)), 7 * Math.floor((Number(first.slice(8)) - 1) / 7));
    return date.slice(0, 7) === monthStart.slice(0, 7) ? date : addDays(date, -7);
}

/** The days of a series, from the first such weekday on or after `from`. */
export function repeatDates(from: CalendarDate, {rhythm, weekday, until}: Repeat): CalendarDate[] {
    const first = onOrAfter(from, weekday);
    if (until < first) {
        refuse('visits.planning.errors.untilTooSoon', 'until');
    }
    if (until > addMonths(first, LONGEST_SERIES_MONTHS)) {
        refuse('visits.planning.errors.untilTooFar', 'until');
    }
    const nth = (turn: number) =>
        rhythm === 'monthly' ? sameWeekdayOfMonth(first, turn) : addDays(first, turn * (rhythm === 'weekly' ? 7 : 14));
    const dates: CalendarDate[] = [];
    while (nth(dates.length) <= until) {
        dates.push(nth(dates.length));
    }
    return dates;
}
