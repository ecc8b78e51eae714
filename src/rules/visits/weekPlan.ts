import {sumOf} from '../../lib/lists';
import {asPart, type Steps} from '../../lib/steps';
import type {CalendarDate} from '../dates';
import {nearestNext} from '../routes/nearestNext';
import {routeKm, type RoutingProblem, type Shift} from '../routes/problem';
import {solve} from '../routes/solve';
import {fits, timetableOf} from '../routes/timetable';
import {type Appointment, isLocated, type Located, routingProblem, shiftOf, type Working} from './workingDay';

/** More than this cannot fit any week, and would only slow the search. */
const MOST_CANDIDATES = 120;
const URGENCY_LEVELS = 16;

/** A visit to be placed. The higher its score, the more urgent it is. */
export type Candidate = Appointment & {score: number};

export interface OpenDay<Booked> {
    date: CalendarDate;
    /** Later than the start of work, for a day that has begun. */
    depart?: number;
    /** Visits already on the day. They stay on it, and keep their times. */
    booked: Booked[];
}

export interface PlannedDay<Item extends Appointment> {
    date: CalendarDate;
    stops: {item: Located<Item>; begin: number}[];
    /** Booked with no location. Their time is kept free. */
    offRoute: Item[];
    km: number;
    finish: number;
}

export interface WeekPlan<Booked extends Appointment, Wanted extends Appointment> {
    days: PlannedDay<Booked | Wanted>[];
    /** Days whose booked visits already do not fit. Nothing is added to them. */
    overfull: CalendarDate[];
    /** The most urgent first. */
    noRoom: Wanted[];
    unlocated: Wanted[];
    km: number;
    /** The same visits dealt out to the days in list order, each day driven nearest-next. */
    listOrderKm: number;
}

export const triedOf = <Wanted extends Candidate>(wanted: Wanted[]) =>
    wanted.filter(isLocated).slice(0, MOST_CANDIDATES);

function listOrderKm(problem: RoutingProblem, placed: number[]): number {
    const free = placed.filter(stop => problem.stops[stop].shift === undefined).sort((a, b) => a - b);
    const perDay = Math.ceil(free.length / problem.shifts.length);
    return problem.shifts.reduce((km, _, day) => {
        const booked = placed.filter(stop => problem.stops[stop].shift === day);
        const stops = [...booked, ...free.slice(day * perDay, (day + 1) * perDay)];
        return km + routeKm(problem, nearestNext(problem, stops));
    }, 0);
}

function shiftFor({booked, depart}: OpenDay<Appointment>, working: Working, mostPerDay: number): Shift {
    const shift = shiftOf(working, booked, depart);
    const unlocated = booked.filter(visit => !visit.place);
    const setAside = unlocated
        .filter(visit => visit.timing === 'free')
        .reduce((minutes, visit) => minutes + visit.durationMin, 0);
    return {...shift, end: shift.end - setAside, maxStops: Math.max(mostPerDay, booked.length) - unlocated.length};
}

/** Equal scores weigh the same, so that among them geography decides and not the alphabet. */
function weightsOf(candidates: Candidate[]): number[] {
    const scores = [...new Set(candidates.map(candidate => candidate.score))];
    const step = URGENCY_LEVELS / scores.length;
    return candidates.map(({score}) => 2 ** (step * (scores.length - scores.indexOf(score))));
}

/** Days with nothing booked can trade their routes at no cost, so the most urgent route takes the first that it fits. */
function urgentFirst(problem: RoutingProblem, found: number[][]): number[][] {
    const {stops, shifts} = problem;
    const routes = [...found];
    const urgency = (day: number) => Math.max(0, ...routes[day].map(stop => stops[stop].weight ?? 1));
    const takes = (day: number, route: number[]) =>
        route.length <= (shifts[day].maxStops ?? Infinity) &&
        route.every(stop => stops[stop].shift === undefined) &&
        fits(problem, shifts[day], route);
    for (let early = 0; early < routes.length; early++) {
        for (let late = early + 1; late < routes.length; late++) {
            const gain = urgency(late) - urgency(early) || routes[late].length - routes[early].length;
            if (gain > 0 && takes(early, routes[late]) && takes(late, routes[early])) {
                [routes[early], routes[late]] = [routes[late], routes[early]];
            }
        }
    }
    return routes;
}

/** Spreads the wanted visits, which come most urgent first, over the days for the least driving. */
export function* planWeek<Booked extends Appointment, Wanted extends Candidate>(
    days: OpenDay<Booked>[],
    wanted: Wanted[],
    working: Working,
    mostPerDay = Infinity,
): Steps<WeekPlan<Booked, Wanted>> {
    const open: {date: CalendarDate; shift: Shift; booked: Located<Booked>[]; offRoute: Booked[]}[] = [];
    const overfull: CalendarDate[] = [];
    for (const day of days) {
        const [shift, booked] = [shiftFor(day, working, mostPerDay), day.booked.filter(isLocated)];
        const {routes, leftOut} = yield* asPart(solve(routingProblem(working, booked, [shift])), 0, 0);
        if (leftOut.length > 0) {
            overfull.push(day.date);
        } else {
            const offRoute = day.booked.filter(visit => !visit.place);
            open.push({date: day.date, shift, booked: routes[0].map(stop => booked[stop]), offRoute});
        }
    }

    const candidates = triedOf(wanted);
    const items: Located<Booked | Wanted>[] = [...candidates, ...open.flatMap(day => day.booked)];
    const shifts = open.map(day => day.shift);
    yield 0;
    const problem = routingProblem(working, items, shifts);
    yield 0;
    weightsOf(candidates).forEach((weight, stop) => (problem.stops[stop].weight = weight));
    problem.initial = open.map((day, shift) =>
        day.booked.map(visit => {
            const stop = items.indexOf(visit);
            Object.assign(problem.stops[stop], {shift, weight: MOST_CANDIDATES * 2 ** URGENCY_LEVELS});
            return stop;
        }),
    );

    const routes = urgentFirst(problem, (yield* solve(problem)).routes);
    const planned = routes.map((route, day) => {
        const {legs, km, finish} = timetableOf(problem, shifts[day], route);
        return {
            date: open[day].date,
            stops: legs.map(({stop, begin}) => ({item: items[stop], begin})),
            offRoute: open[day].offRoute,
            km,
            finish,
        };
    });
    const placed = new Set<Appointment>(routes.flat().map(stop => items[stop]));
    return {
        days: planned,
        overfull,
        noRoom: wanted.filter(item => item.place && !placed.has(item)),
        unlocated: wanted.filter(item => !item.place),
        km: sumOf(planned, day => day.km),
        listOrderKm: listOrderKm(problem, routes.flat()),
    };
}
