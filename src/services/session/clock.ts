import {DateTime} from 'luxon';
import {type CalendarDate, dateAt} from '../../rules/dates';

export function today(): CalendarDate {
    return dateAt(Date.now());
}

export function deviceZone(): string {
    return DateTime.local().zoneName;
}
