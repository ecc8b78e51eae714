import {addDays, type CalendarDate, weekdayOf} from '../dates';
import {distanceKm, type LatLng} from '../geo';
import {distanceTable, type Lunch, type RoutingProblem, type Shift, type Stop} from '../routes/problem';
import {beginningAt} from '../routes/timetable';

/** An agent's base and hours, with the organisation's estimate of the roads. */
export interface Working {
    base: LatLng | null;
    returnsToBase: boolean;
    weekdays: number[];
    startMinute: number;
    endMinute: number;
    lunchMinute: number;
    lunchDurationMin: number;
    roadFactor: number;
    speedKmh: number;
}

/** What planning needs to know of a visit. */
export interface Appointment {
    id: string;
    place: LatLng | null;
    timing: 'free' | 'window' | 'fixed';
    startMinute: number | null;
    windowEndMinute: number | null;
    durationMin: number;
}

export type Located<Item extends Appointment> = Item & {place: LatLng};

export const isLocated = <Item extends Appointment>(item: Item): item is Located<Item> => item.place !== null;

export function roadKm(working: Working, from: LatLng | null, to: LatLng | null): number {
    return from && to ? distanceKm(from, to) * working.roadFactor : 0;
}

export const finishPlace = (working: Working) => (working.returnsToBase ? working.base : null);

export function stopOf({timing, startMinute, windowEndMinute, durationMin}: Appointment): Stop {
    const latest = {free: null, window: windowEndMinute, fixed: startMinute}[timing];
    return {serviceMin: durationMin, earliest: startMinute ?? 0, latest: latest ?? Infinity};
}

function lunchOf({lunchMinute, lunchDurationMin}: Working): Lunch | null {
    return lunchDurationMin > 0 ? {from: lunchMinute, to: lunchMinute + lunchDurationMin} : null;
}

/** Whether its own time, or its length, leaves the visit no way round the lunch break. */
export function takesLunch(appointment: Appointment, working: Working): boolean {
    const stop = stopOf(appointment);
    const lunch = lunchOf(working);
    const begin = beginningAt(Math.min(working.startMinute, stop.latest), stop, lunch);
    const isPushedBack = begin === lunch?.to && stop.earliest < begin;
    return isPushedBack && (begin > stop.latest || begin + stop.serviceMin > working.endMinute);
}

/** A day on which a visit takes the lunch break is planned without one. */
export function shiftOf(working: Working, appointments: Appointment[], depart = working.startMinute): Shift {
    const lunch = appointments.some(appointment => takesLunch(appointment, working)) ? null : lunchOf(working);
    return {depart, end: working.endMinute, lunch};
}

export function routingProblem(
    working: Working,
    appointments: Located<Appointment>[],
    shifts: Shift[],
    start = working.base,
): RoutingProblem {
    const places = appointments.map(appointment => appointment.place);
    return {
        stops: appointments.map(stopOf),
        shifts,
        km: distanceTable(places, start, finishPlace(working), (from, to) => roadKm(working, from, to)),
        minutesPerKm: 60 / working.speedKmh,
    };
}

/** The first working days from a date on, that date included. */
export function workingDaysFrom(date: CalendarDate, weekdays: number[], count: number): CalendarDate[] {
    const days = Array.from({length: count * 7}, (_, offset) => addDays(date, offset));
    return days.filter(day => weekdays.includes(weekdayOf(day))).slice(0, count);
}

/** Today, while most of its hours are still ahead, and otherwise tomorrow. */
export function firstDayToPlan(today: CalendarDate, minute: number, {startMinute, endMinute}: Working): CalendarDate {
    return addDays(today, minute < (startMinute + endMinute) / 2 ? 0 : 1);
}
