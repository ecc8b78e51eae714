import {formatDate} from '../../locales/format';
import {addDays, type CalendarDate, mondayOf, weekdayOf} from '../../rules/dates';
import {today} from '../../services/session/clock';

export function daysFrom(first: CalendarDate, count: number): CalendarDate[] {
    return Array.from({length: count}, (_, offset) => addDays(first, offset));
}

export const weekOf = (date: CalendarDate) => daysFrom(mondayOf(date), 7);

export function weekdayOptions() {
    return weekOf(today()).map(date => ({value: weekdayOf(date), label: formatDate(date, 'weekday')}));
}
