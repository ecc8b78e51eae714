import {formatDate} from '../../locales/format';
import {type CalendarDate, daysFrom, mondayOf, weekdayOf} from '../../rules/dates';
import {today} from '../../services/session/clock';

export const weekOf = (date: CalendarDate) => daysFrom(mondayOf(date), 7);

export function weekdayOptions() {
    return weekOf(today()).map(date => ({value: weekdayOf(date), label: formatDate(date, 'weekday')}));
}
