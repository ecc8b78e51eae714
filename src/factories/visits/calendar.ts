import ICAL from 'ical.js';
import type {Visit} from '../../entities/Visit';
import {t} from '../../locales';
import {formatTime} from '../../locales/format';
import {addDays, type Instant, instantAt} from '../../rules/dates';
import type {LatLng} from '../../rules/geo';

export interface CalendarVisit
    extends Pick<Visit, 'id' | 'kind' | 'date' | 'zone' | 'status' | 'purpose' | 'createdAt' | 'updatedAt'>,
        Pick<Visit, 'startMinute' | 'windowEndMinute' | 'durationMin' | 'checkIn' | 'checkOut'> {
    customerName: string;
    propertyName: string | null;
    place: LatLng | null;
}

const utc = (instant: Instant) => ICAL.Time.fromJSDate(new Date(instant), true);
// The library escapes line feeds but lets a carriage return through, which would start a new property.
const plain = (text: string) => text.replace(/\r\n?/g, '\n');

/** A visit with no time is an all-day event, and one with a window covers all the time that it may take. */
function spanOf({date, zone, startMinute, windowEndMinute, durationMin, checkIn, checkOut}: CalendarVisit) {
    if (checkIn) {
        return [utc(checkIn.time), utc(checkOut?.time ?? checkIn.time + durationMin * 60_000)];
    }
    if (startMinute === null) {
        return [ICAL.Time.fromDateString(date), ICAL.Time.fromDateString(addDays(date, 1))];
    }
    const latestStart = instantAt(date, windowEndMinute ?? startMinute, zone);
    return [utc(instantAt(date, startMinute, zone)), utc(latestStart + durationMin * 60_000)];
}

function eventOf(visit: CalendarVisit): ICAL.Component {
    const {startMinute, windowEndMinute, place} = visit;
    const [dtstart, dtend] = spanOf(visit);
    const arrival =
        windowEndMinute !== null &&
        t('visits.planning.calendar.window', {from: formatTime(startMinute ?? 0), to: formatTime(windowEndMinute)});
    const event = new ICAL.Component('vevent');
    const properties = {
        uid: visit.id,
        dtstamp: utc(visit.updatedAt),
        // Calendars replace an event that they already hold only when this has grown.
        sequence: Math.max(0, Math.ceil((visit.updatedAt - visit.createdAt) / 1000)),
        dtstart,
        dtend,
        summary: plain(
            t(`visits.planning.calendar.${visit.kind === 'call' ? 'call' : 'visit'}`, {name: visit.customerName}),
        ),
        description: plain([visit.purpose, arrival].filter(Boolean).join('\n')),
        location: plain(visit.propertyName ?? ''),
        status: visit.status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED',
    };
    Object.entries(properties).forEach(([name, value]) => value !== '' && event.addPropertyWithValue(name, value));
    if (place) {
        event.addProperty(new ICAL.Property(['geo', {}, 'float', [place.lat, place.lng]]));
    }
    return event;
}

/** An iCalendar (ICS) file. It holds no notes, since calendars are often shared. */
export function writeCalendar(visits: CalendarVisit[]): string {
    const calendar = new ICAL.Component('vcalendar');
    calendar.addPropertyWithValue('version', '2.0');
    calendar.addPropertyWithValue('prodid', '-//Field CRM//Agenda//EN');
    visits.forEach(visit => calendar.addSubcomponent(eventOf(visit)));
    return `${calendar}\r\n`;
}
