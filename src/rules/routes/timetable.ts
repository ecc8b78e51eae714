import {
    type Break,
    type Drive,
    EPSILON,
    finishOf,
    routeKm,
    routeMinutes,
    type RoutingProblem,
    type Shift,
    startOf,
    type Stop,
} from './problem';

/** A drive that meets a break pauses for it. */
export function arrivalAfter(leave: number, driveMin: number, breaks: Break[]): number {
    let arrival = leave + driveMin;
    for (let at = 0; at < breaks.length && driveMin > 0; at++) {
        const {from, to} = breaks[at];
        if (leave < to && arrival > from + EPSILON) {
            arrival += to - (leave > from ? leave : from);
        }
    }
    return arrival;
}

/** A visit waits for its window, and for the end of a break that it would run into. */
export function beginningAt(arrival: number, stop: Stop, breaks: Break[]): number {
    let begin = arrival > stop.earliest ? arrival : stop.earliest;
    for (let at = 0; at < breaks.length; at++) {
        const {from, to} = breaks[at];
        if (begin < to && begin + stop.serviceMin > from + EPSILON) {
            begin = to;
        }
    }
    return begin;
}

/** Whether the route keeps all its times, optionally with one more stop put in before position `extraAt`. */
export function fits(problem: RoutingProblem, shift: Shift, route: readonly number[], extra = -1, extraAt = Infinity) {
    const {minutes, stops} = problem;
    const {breaks} = shift;
    const length = extra < 0 ? route.length : route.length + 1;
    let here = stops.length;
    let time = shift.depart;
    for (let at = 0; at < length; at++) {
        const next = at < extraAt ? route[at] : at === extraAt ? extra : route[at - 1];
        const stop = stops[next];
        const begin = beginningAt(arrivalAfter(time, minutes[here][next], breaks), stop, breaks);
        if (begin > stop.latest + EPSILON) {
            return false;
        }
        time = begin + stop.serviceMin;
        here = next;
    }
    return length === 0 || arrivalAfter(time, minutes[here][stops.length + 1], breaks) <= shift.end + EPSILON;
}

export interface Leg extends Drive {
    stop: number;
    arrival: number;
    begin: number;
    leave: number;
    /** How long after its fixed time, or the end of its window, the visit would begin. */
    lateMin: number;
}

export interface Timetable extends Drive {
    legs: Leg[];
    /** The way back, which is included in `km`. */
    returnKm: number;
    finish: number;
    overtimeMin: number;
}

const excess = (time: number, limit: number) => (time > limit + EPSILON ? time - limit : 0);

/** The times of any order, whether or not it fits. */
export function timetableOf(problem: RoutingProblem, shift: Shift, route: readonly number[]): Timetable {
    let here = startOf(problem);
    let leave = shift.depart;
    const legs = route.map(index => {
        const stop = problem.stops[index];
        const [minutes, km] = [problem.minutes[here][index], problem.km[here][index]];
        const arrival = arrivalAfter(leave, minutes, shift.breaks);
        const begin = beginningAt(arrival, stop, shift.breaks);
        here = index;
        leave = begin + stop.serviceMin;
        return {stop: index, minutes, km, arrival, begin, leave, lateMin: excess(begin, stop.latest)};
    });
    const wayBack = (table: number[][]) => (legs.length > 0 ? table[here][finishOf(problem)] : 0);
    const finish = arrivalAfter(leave, wayBack(problem.minutes), shift.breaks);
    return {
        legs,
        returnKm: wayBack(problem.km),
        minutes: routeMinutes(problem, route),
        km: routeKm(problem, route),
        finish,
        overtimeMin: legs.length > 0 ? excess(finish, shift.end) : 0,
    };
}
