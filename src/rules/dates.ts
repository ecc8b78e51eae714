import {DateTime, Info} from 'luxon';
import {memoize} from '../lib/lists';

/** `2027-01-31`: a day on the calendar, the same in every time zone. */
export type CalendarDate = string;
/** Milliseconds since the epoch. */
export type Instant = number;

export const DAY_MS = 86_400_000;

/** Another device may name a zone that this one lacks, as Android 7 lacks Europe/Kyiv. Its own zone then stands in. */
export const inZone = (zone?: string) => ({zone: Info.normalizeZone(zone).isValid ? zone : undefined});

/** The calendar day at an instant, in the given time zone or else the device's. */
export function dateAt(instant: Instant, zone?: string): CalendarDate {
    return DateTime.fromMillis(instant, inZone(zone)).toISODate() as CalendarDate;
}

export function minuteOfDayAt(instant: Instant, zone?: string): number {
    const {hour, minute} = DateTime.fromMillis(instant, inZone(zone));
    return hour * 60 + minute;
}

export function instantAt(date: CalendarDate, minuteOfDay = 0, zone?: string): Instant {
    return DateTime.fromISO(date, inZone(zone))
        .set({hour: Math.floor(minuteOfDay / 60), minute: Math.round(minuteOfDay % 60)})
        .toMillis();
}

/** Such as `UTC-4`, when a zone's clocks differ from the device's on that day. */
export function foreignOffset(date: CalendarDate, zone: string): string | null {
    const noon = DateTime.fromISO(date, inZone(zone)).set({hour: 12});
    return noon.offset === noon.toLocal().offset ? null : noon.toFormat("'UTC'Z", {locale: 'en'});
}

const utcDateAt = memoize((instant: Instant) => new Date(instant).toISOString().slice(0, 10));

// Day arithmetic runs in hot loops, where luxon is some thirty times slower than counting days.
export function addDays(date: CalendarDate, days: number): CalendarDate {
    return utcDateAt(Date.parse(date) + days * DAY_MS);
}

export function daysFrom(first: CalendarDate, count: number): CalendarDate[] {
    return Array.from({length: count}, (_, offset) => addDays(first, offset));
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
    return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Keeps the day of the month, or takes the month's last day when it is shorter. */
export function addMonths(date: CalendarDate, months: number): CalendarDate {
    const day = new Date(Date.parse(date));
    const dayOfMonth = day.getUTCDate();
    // Day 0 of a month is the last of the month before.
    day.setUTCMonth(day.getUTCMonth() + months + 1, 0);
    day.setUTCDate(Math.min(dayOfMonth, day.getUTCDate()));
    return day.toJSON()?.slice(0, 10);
}

/** Monday is 1 and Sunday 7. */
export function weekdayOf(date: CalendarDate): number {
    return new Date(date).getUTCDay() || 7;
}

export function mondayOf(date: CalendarDate): CalendarDate {
    return addDays(date, 1 - weekdayOf(date));
}
