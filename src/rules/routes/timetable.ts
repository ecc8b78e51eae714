import {EPSILON, finishOf, type Lunch, type RoutingProblem, type Shift, startOf, type Stop} from './problem';

/** A drive that meets the lunch break pauses for it. */
export function arrivalAfter(leave: number, driveMin: number, lunch: Lunch | null): number {
    const arrival = leave + driveMin;
    if (lunch !== null && driveMin > 0 && leave < lunch.to && arrival > lunch.from + EPSILON) {
        return arrival + lunch.to - (leave > lunch.from ? leave : lunch.from);
    }
    return arrival;
}

/** A visit waits for its window, and for the end of lunch if it would run into it. */
export function beginningAt(arrival: number, stop: Stop, lunch: Lunch | null): number {
    const begin = arrival > stop.earliest ? arrival : stop.earliest;
    return lunch !== null && begin < lunch.to && begin + stop.serviceMin > lunch.from + EPSILON ? lunch.to : begin;
}

/** Whether the route keeps all its times, optionally with one more stop put in before position `extraAt`. */
export function fits(problem: RoutingProblem, shift: Shift, route: readonly number[], extra = -1, extraAt = Infinity) {
    const {km, stops, minutesPerKm} = problem;
    const {lunch} = shift;
    const length = extra < 0 ? route.length : route.length + 1;
    let here = stops.length;
    let time = shift.depart;
    for (let at = 0; at < length; at++) {
        const next = at < extraAt ? route[at] : at === extraAt ? extra : route[at - 1];
        const stop = stops[next];
        const begin = beginningAt(arrivalAfter(time, km[here][next] * minutesPerKm, lunch), stop, lunch);
        if (begin > stop.latest + EPSILON) {
            return false;
        }
        time = begin + stop.serviceMin;
        here = next;
    }
    return length === 0 || arrivalAfter(time, km[here][stops.length + 1] * minutesPerKm, lunch) <= shift.end + EPSILON;
}

export interface Leg {
    stop: number;
    km: number;
    arrival: number;
    begin: number;
    leave: number;
    /** How long after its fixed time, or the end of its window, the visit would begin. */
    lateMin: number;
}

export interface Timetable {
    legs: Leg[];
    /** The way back, which is included in `km`. */
    returnKm: number;
    km: number;
    finish: number;
    overtimeMin: number;
}

const excess = (time: number, limit: number) => (time > limit + EPSILON ? time - limit : 0);

/** The times of any order, whether or not it fits. */
export function timetableOf(problem: RoutingProblem, shift: Shift, route: readonly number[]): Timetable {
    const drive = (leave: number, km: number) => arrivalAfter(leave, km * problem.minutesPerKm, shift.lunch);
    let here = startOf(problem);
    let leave = shift.depart;
    const legs = route.map(index => {
        const stop = problem.stops[index];
        const km = problem.km[here][index];
        const arrival = drive(leave, km);
        const begin = beginningAt(arrival, stop, shift.lunch);
        here = index;
        leave = begin + stop.serviceMin;
        return {stop: index, km, arrival, begin, leave, lateMin: excess(begin, stop.latest)};
    });
    const returnKm = legs.length > 0 ? problem.km[here][finishOf(problem)] : 0;
    const finish = drive(leave, returnKm);
    const km = legs.reduce((sum, leg) => sum + leg.km, returnKm);
    return {legs, returnKm, km, finish, overtimeMin: legs.length > 0 ? excess(finish, shift.end) : 0};
}
