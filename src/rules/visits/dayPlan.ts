import type {Steps} from '../../lib/steps';
import {type Instant, minuteOfDayAt} from '../dates';
import type {LatLng} from '../geo';
import {driveBetween} from '../roads/driving';
import {nearestNext} from '../routes/nearestNext';
import type {Break, Drive, RoutingProblem} from '../routes/problem';
import {shortestOrder, squeezeIn} from '../routes/solve';
import {type Leg, timetableOf} from '../routes/timetable';
import {
    type Appointment,
    finishPlace,
    isLocated,
    type Located,
    lunchOf,
    routingProblem,
    shiftOf,
    type Working,
} from './workingDay';

export interface DayVisit extends Appointment {
    kind: string;
    status: string;
    zone: string;
    checkIn: {time: Instant} | null;
    checkOut: {time: Instant} | null;
}

export type Restart = LatLng & {minute: number};

/** What is saved of a day's route. */
export interface DayOrder {
    visitIds: string[];
    restart: Restart | null;
    notBeforeMinute: number | null;
}

export type PlannedStop<Visit extends DayVisit> = Omit<Leg, 'stop'> & {visit: Located<Visit>};

export interface DayPlan<Visit extends DayVisit> {
    working: Working;
    /** Visits done or under way, in the order that they happened. */
    made: Visit[];
    /** Visits still to be made, in order, with their estimated times. */
    stops: PlannedStop<Visit>[];
    /** Visits still to be made that have no location, and so no part in the estimates. */
    unlocated: Visit[];
    /** Where the rest of the day starts from, and when. */
    start: LatLng | null;
    depart: number;
    lunch: Break | null;
    returnKm: number;
    /** At the wheel. */
    minutes: number;
    km: number;
    finish: number;
    overtimeMin: number;
    /** The first stop that is late or, failing that, the first that takes the day past its end. */
    atFault: PlannedStop<Visit> | null;
    /** Its stops are `stops`, in that order. */
    problem: RoutingProblem;
}

/** The latest of the start of work, the last check-out and the last replanning. */
function departureOf(made: DayVisit[], restart: Restart | null, working: Working) {
    const last = made.filter(visit => visit.checkIn).pop();
    const left = last?.checkIn && {
        start: last.place ?? working.base,
        depart: minuteOfDayAt(last.checkOut?.time ?? last.checkIn.time + last.durationMin * 60_000, last.zone),
    };
    if (restart && (!left || restart.minute >= left.depart)) {
        return {start: {lat: restart.lat, lng: restart.lng}, depart: restart.minute};
    }
    return left ?? {start: working.base, depart: working.startMinute};
}

/** The saved order, then each newer visit: at the end or, where that would make the day late, at its best place. */
function completeOrder(problem: RoutingProblem, ids: string[], savedIds: string[]): number[] {
    let order = [...new Set(savedIds)].map(id => ids.indexOf(id)).filter(stop => stop >= 0);
    const newer = ids.map((_, stop) => stop).filter(stop => !order.includes(stop));
    const isTimed = (stop: number) => problem.stops[stop].latest < Infinity;
    const timed = newer.filter(isTimed).sort((a, b) => problem.stops[a].latest - problem.stops[b].latest);
    for (const stop of [...timed, ...newer.filter(other => !isTimed(other))]) {
        const {legs, overtimeMin} = timetableOf(problem, problem.shifts[0], [...order, stop]);
        const {arrival, begin, lateMin} = legs[order.length];
        const staysLast = lateMin === 0 && overtimeMin === 0 && begin - arrival < 90 && !order.some(isTimed);
        order = staysLast ? [...order, stop] : squeezeIn(problem, order, stop);
    }
    return order;
}

/** One agent's day as it stands. Calls and cancelled visits are not on its route. */
export function planDay<Visit extends DayVisit>(visits: Visit[], order: DayOrder, working: Working): DayPlan<Visit> {
    const onRoute = visits.filter(visit => visit.kind !== 'call' && visit.status !== 'cancelled');
    const made = onRoute.filter(visit => visit.status !== 'planned');
    made.sort((a, b) => (a.checkIn?.time ?? 0) - (b.checkIn?.time ?? 0));
    const ahead = onRoute.filter(visit => visit.status === 'planned');
    const located = ahead.filter(isLocated);
    const {start, depart: ready} = departureOf(made, order.restart, working);
    const depart = Math.max(ready, order.notBeforeMinute ?? 0);
    const planned = visits.filter(visit => visit.status === 'planned');
    const shift = shiftOf(working, planned, depart);
    const ids = located.map(visit => visit.id);
    const unordered = routingProblem(working, located, [shift], start);
    const ordered = completeOrder(unordered, ids, order.visitIds).map(stop => located[stop]);

    const problem = routingProblem(working, ordered, [shift], start);
    const {legs, ...totals} = timetableOf(problem, shift, [...ordered.keys()]);
    const stops = legs.map(({stop, ...leg}) => ({...leg, visit: ordered[stop]}));
    const endsLate = (_: unknown, at: number) =>
        timetableOf(problem, shift, [...stops.keys()].slice(0, at + 1)).overtimeMin > 0;
    const atFault = stops.find(stop => stop.lateMin > 0) ?? stops.find(endsLate) ?? null;
    return {
        working,
        made,
        stops,
        unlocated: ahead.filter(visit => !visit.place),
        start,
        depart,
        lunch: lunchOf(working, planned),
        ...totals,
        atFault,
        problem,
    };
}

export const orderOf = (plan: DayPlan<DayVisit>) => plan.stops.map(stop => stop.visit.id);

export function nearestNextOrder(plan: DayPlan<DayVisit>): string[] {
    return nearestNext(plan.problem).map(stop => plan.stops[stop].visit.id);
}

export interface Shortened<Visit> {
    visitIds: string[];
    /** Visits without which the day would fit. They are still in the order. */
    unfitting: Visit[];
    proven: boolean;
}

export function* shortenDay<Visit extends DayVisit>(plan: DayPlan<Visit>): Steps<Shortened<Visit>> {
    // The solver is given the stops in an order of their own, so that its answer does not depend on the present one.
    const visits = plan.stops.map(stop => stop.visit).sort((a, b) => (a.id < b.id ? -1 : 1));
    const problem = routingProblem(plan.working, visits, plan.problem.shifts, plan.start);
    // An agreed time is the last thing to give up.
    problem.stops.forEach(stop => (stop.weight = stop.latest < Infinity ? 3 : 1));
    const {order, leftOut, proven} = yield* shortestOrder(problem);
    // A day that only runs past its end is still best driven in the quickest order.
    const unhurried =
        leftOut.length > 0 && (yield* shortestOrder({...problem, shifts: [{...problem.shifts[0], end: Infinity}]}));
    const best = unhurried && unhurried.leftOut.length === 0 ? unhurried.order : order;
    return {visitIds: best.map(stop => visits[stop].id), unfitting: leftOut.map(stop => visits[stop]), proven};
}

/** The places that the rest of the day goes through. A missing start or finish is null. */
export const pathOf = ({working, stops, start}: DayPlan<DayVisit>) => [
    start,
    ...stops.map(stop => stop.visit.place),
    finishPlace(working),
];

/** The least driving that a stop at this place adds to the rest of the day, and the position where it does so. */
export function detourTo(plan: DayPlan<DayVisit>, place: LatLng): (Drive & {at: number}) | null {
    const path = pathOf(plan);
    const drive = (from: LatLng | null, to: LatLng | null) => driveBetween(plan.working, from, to);
    const detours = path.slice(1).map((to, at) => {
        const [there, onward, direct] = [drive(path[at], place), drive(place, to), drive(path[at], to)];
        const added = (measure: keyof Drive) => Math.max(0, there[measure] + onward[measure] - direct[measure]);
        return {minutes: added('minutes'), km: added('km'), at};
    });
    return path.some(Boolean)
        ? detours.reduce((best, detour) => (detour.minutes < best.minutes ? detour : best))
        : null;
}
