import {addDays, type CalendarDate, weekdayOf} from '../dates';
import type {LatLng} from '../geo';
import {driveBetween, type Driving} from '../roads/driving';
import {type Break, driveTables, type RoutingProblem, type Shift, type Stop} from '../routes/problem';
import {beginningAt} from '../routes/timetable';

/** An agent's base and hours, with what is known of the roads. */
export interface Working extends Driving {
    base: LatLng | null;
    returnsToBase: boolean;
    weekdays: number[];
    startMinute: number;
    endMinute: number;
    lunchMinute: number;
    lunchDurationMin: number;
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

export const finishPlace = (working: Working) => (working.returnsToBase ? working.base : null);

export function stopOf({timing, startMinute, windowEndMinute, durationMin}: Appointment): Stop {
    const latest = {free: null, window: windowEndMinute, fixed: startMinute}[timing];
    return {serviceMin: durationMin, earliest: startMinute ?? 0, latest: latest ?? Infinity};
}

const lunchBreak = ({lunchMinute, lunchDurationMin}: Working): Break => ({
    from: lunchMinute,
    to: lunchMinute + lunchDurationMin,
});

/** Whether its own time, or its length, leaves the visit no way round the lunch break. */
export function takesLunch(appointment: Appointment, working: Working): boolean {
    const stop = stopOf(appointment);
    const lunch = lunchBreak(working);
    const begin = beginningAt(Math.min(working.startMinute, stop.latest), stop, [lunch]);
    const isPushedBack = working.lunchDurationMin > 0 && begin === lunch.to && stop.earliest < begin;
    return isPushedBack && (begin > stop.latest || begin + stop.serviceMin > working.endMinute);
}

/** A day on which a visit takes the lunch break is planned without one. */
export function lunchOf(working: Working, appointments: Appointment[]): Break | null {
    const isTaken = appointments.some(appointment => takesLunch(appointment, working));
    return working.lunchDurationMin > 0 && !isTaken ? lunchBreak(working) : null;
}

/** In order, with those that overlap made one. */
function merged(breaks: Break[]): Break[] {
    const apart: Break[] = [];
    for (const {from, to} of [...breaks].sort((a, b) => a.from - b.from)) {
        const last = apart[apart.length - 1];
        if (last && from <= last.to) {
            last.to = Math.max(last.to, to);
        } else {
            apart.push({from, to});
        }
    }
    return apart;
}

/** An agreed time with no place, such as a call's, is kept free like lunch: in a window, the first time that is not taken. */
export function shiftOf(working: Working, appointments: Appointment[], depart = working.startMinute): Shift {
    const lunch = lunchOf(working, appointments);
    const breaks = lunch ? [lunch] : [];
    const spanFrom = (from: number, {serviceMin}: Stop): Break => ({from, to: from + serviceMin});
    const fixed = appointments.filter(({timing}) => timing === 'fixed').map(stopOf);
    for (const stop of appointments.filter(({place, timing}) => !place && timing !== 'free').map(stopOf)) {
        const taken = merged([...breaks, ...fixed.map(other => spanFrom(other.earliest, other))]);
        breaks.push(spanFrom(Math.min(beginningAt(depart, stop, taken), stop.latest), stop));
    }
    return {depart, end: working.endMinute, breaks: merged(breaks)};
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
        ...driveTables(places, start, finishPlace(working), (from, to) => driveBetween(working, from, to)),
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
