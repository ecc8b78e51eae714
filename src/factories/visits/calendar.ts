import ICAL from 'ical.js';
import type {Visit} from '../../entities/Visit';
import {t} from '../../locales';
import {formatTime} from '../../locales/format';
import {addDays, type CalendarDate, type Instant, instantAt} from '../../rules/dates';
import type {LatLng} from '../../rules/geo';

export interface CalendarVisit
    extends Pick<Visit, 'id' | 'kind' | 'date' | 'zone' | 'status' | 'purpose'>,
        Pick<Visit, 'startMinute' | 'windowEndMinute' | 'durationMin' | 'checkIn' | 'checkOut'> {
    customerName: string;
    propertyName: string | null;
    place: LatLng | null;
}

const utc = (instant: Instant) => ICAL.Time.fromJSDate(new Date(instant), true);
const wholeDay = (date: CalendarDate) => [date, addDays(date, 1)].map(day => ICAL.Time.fromDateString(day));
// The library escapes line feeds but lets a carriage return through, which would start a new property.
const plain = (text: string) => text.replace(/\r\n?/g, '\n');

/** A visit with no time is an all-day event, and one with a window covers all the time that it may take. */
function spanOf({date, zone, startMinute, windowEndMinute, durationMin, checkIn, checkOut}: CalendarVisit) {
    if (checkIn) {
        return [utc(checkIn.time), utc(checkOut?.time ?? checkIn.time + durationMin * 60_000)];
    }
    if (startMinute === null) {
        return wholeDay(date);
    }
    const latestStart = instantAt(date, windowEndMinute ?? startMinute, zone);
    return [utc(instantAt(date, startMinute, zone)), utc(latestStart + durationMin * 60_000)];
}

function propertiesOf(visit: CalendarVisit) {
    const {startMinute, windowEndMinute} = visit;
    const [dtstart, dtend] = spanOf(visit);
    const arrival =
        windowEndMinute !== null &&
        t('visits.planning.calendar.window', {from: formatTime(startMinute ?? 0), to: formatTime(windowEndMinute)});
    return {
        uid: visit.id,
        dtstart,
        dtend,
        summary: plain(
            t(`visits.planning.calendar.${visit.kind === 'call' ? 'call' : 'visit'}`, {name: visit.customerName}),
        ),
        description: plain([visit.purpose, arrival].filter(Boolean).join('\n')),
        location: plain(visit.propertyName ?? ''),
        status: visit.status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED',
    };
}

/** It names nobody, since the customer may no longer be this agent's. */
function withdrawalOf({id, date}: Pick<Visit, 'id' | 'date'>) {
    const [dtstart, dtend] = wholeDay(date);
    return {uid: id, dtstart, dtend, summary: t('visits.agenda.cancelled', {count: 1}), status: 'CANCELLED'};
}

/**
 * An iCalendar (ICS) file. It holds no notes, since calendars are often shared. They replace an event that they already
 * hold only when its `sequence` has grown.
 */
export function writeCalendar(
    visits: CalendarVisit[],
    withdrawn: Pick<Visit, 'id' | 'date'>[],
    sequence: number,
): string {
    const calendar = new ICAL.Component('vcalendar');
    calendar.addPropertyWithValue('version', '2.0');
    calendar.addPropertyWithValue('prodid', '-//Field CRM//Agenda//EN');
    function addEvent(properties: Record<string, string | ICAL.Time>, place?: LatLng | null) {
        const event = calendar.addSubcomponent(new ICAL.Component('vevent'));
        Object.entries(properties).forEach(([name, value]) => value !== '' && event.addPropertyWithValue(name, value));
        event.addPropertyWithValue('dtstamp', utc(Date.now()));
        event.addPropertyWithValue('sequence', sequence);
        if (place) {
            event.addProperty(new ICAL.Property(['geo', {}, 'float', [place.lat, place.lng]]));
        }
    }
    visits.forEach(visit => addEvent(propertiesOf(visit), visit.place));
    withdrawn.forEach(visit => addEvent(withdrawalOf(visit)));
    return `${calendar}\r\n`;
}
