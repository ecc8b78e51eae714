import fc from 'fast-check';
import {readFileSync} from 'node:fs';
import {describe, expect, test} from 'vitest';
import {madeUpDay, tsplibTour} from '../../../bench/routeCases';
import {inspect as inspectRoute} from '../../../scripts/inspect/kinds/route';
import {inspect as inspectWeek} from '../../../scripts/inspect/kinds/week';
import {readDays, readWeeks} from '../../../scripts/inspect/routeFiles';
import {hasOutsideData, outsideFile, outsideJson, outsidePath} from '../../../testing/outsideData';
import {runToEnd} from '../../lib/steps';
import {seededRandom} from '../../lib/random';
import {explain} from '../../locales';
import {searchExactly} from './exactSearch';
import {nearestNext} from './nearestNext';
import {driveAt, driveTables, routeKm, routeMinutes} from './problem';
import {shortestOrder, solve} from './solve';
import {fits, timetableOf} from './timetable';

const anyTime = {serviceMin: 30, earliest: 0, latest: Infinity};
const sorted = list => [...list].sort((a, b) => a - b);
const jsonFile = content => ({name: 'days.json', bytes: new TextEncoder().encode(JSON.stringify(content))});

function onALine(positions, stops = [], shift = {}) {
    const places = positions.map(x => ({x}));
    return {
        stops: positions.map((_, at) => ({...anyTime, ...stops[at]})),
        shifts: [{depart: 420, end: 1080, breaks: [], ...shift}],
        ...driveTables(places, {x: 0}, null, (a, b) => driveAt(60, Math.abs(a.x - b.x))),
    };
}

function shortestByTryingAll(problem, route = []) {
    if (route.length === problem.stops.length) {
        const {legs, overtimeMin, minutes} = timetableOf(problem, problem.shifts[0], route);
        return overtimeMin === 0 && legs.every(leg => leg.lateMin === 0) ? minutes : Infinity;
    }
    const rest = [...problem.stops.keys()].filter(stop => !route.includes(stop));
    return Math.min(...rest.map(stop => shortestByTryingAll(problem, [...route, stop])));
}

/** Each drive takes up to four times as long, so directions differ and going by another stop can be quicker. */
function uneven(problem, seed) {
    const random = seededRandom(seed);
    return {...problem, minutes: problem.minutes.map(row => row.map(drive => drive * random.pick([1, 1, 1.2, 4])))};
}

describe('one day', () => {
    test('stops at +10, −15 and +40 km are 90 km nearest-next and 70 km at best', () => {
        const problem = onALine([10, -15, 40]);
        expect(routeKm(problem, nearestNext(problem))).toBe(90);
        expect(routeKm(problem, runToEnd(shortestOrder(problem)).order)).toBe(70);
    });

    test('a drive pauses for lunch, and a visit that would run into it waits', () => {
        const breaks = [{from: 720, to: 780}];
        const driving = onALine([60], [], {depart: 700, breaks});
        expect(timetableOf(driving, driving.shifts[0], [0]).legs[0].arrival).toBe(820);
        const waiting = onALine([10], [], {depart: 700, breaks});
        expect(timetableOf(waiting, waiting.shifts[0], [0]).legs[0]).toMatchObject({arrival: 710, begin: 780});
        const justInTime = onALine([10], [], {depart: 680, breaks});
        expect(timetableOf(justInTime, justInTime.shifts[0], [0]).legs[0].leave).toBe(720);
    });

    test('an impossible day keeps every stop and says which does not fit', () => {
        const problem = onALine([10, 300, 20], [{}, {earliest: 480, latest: 480}]);
        const {order, leftOut, proven} = runToEnd(shortestOrder(problem));
        expect([sorted(order), leftOut, proven]).toEqual([[0, 1, 2], [1], true]);
    });

    test.each([[[]], [[5]], [[5, 5]], [[0, 0, 0, 0]]])('stops at %j are all visited', positions => {
        expect(sorted(runToEnd(shortestOrder(onALine(positions))).order)).toEqual([...positions.keys()]);
    });

    test.each([
        ['even', problem => problem],
        ['uneven', uneven],
    ])('agrees with trying every order on %s roads, with and without a route to beat', (_, onRoads) => {
        const outcomes = new Set();
        const days = [fc.nat(), fc.integer({min: 1, max: 7}), fc.constantFrom(0, 0.4, 0.9)];
        const agrees = (seed, count, share) => {
            const problem = onRoads(madeUpDay(seed, count, share), seed);
            const expected = shortestByTryingAll(problem);
            const {order, leftOut} = runToEnd(shortestOrder(problem));
            const unaided = runToEnd(searchExactly(problem, Infinity));
            outcomes.add(expected < Infinity);
            expect(sorted(order)).toEqual([...problem.stops.keys()]);
            expect(leftOut.length > 0 ? Infinity : routeMinutes(problem, order)).toBeCloseTo(expected, 6);
            expect(unaided ? routeMinutes(problem, unaided) : Infinity).toBeCloseTo(expected, 6);
        };
        fc.assert(fc.property(...days, agrees), {seed: 3, numRuns: 150});
        expect(outcomes.size).toBe(2);
    });

    test.each([
        ['that no order of its windows lets fit', 1114, 0.4],
        ['whose first answer is far from the best', 1118, 0.4],
    ])('a full day %s is proven in few steps', (_, seed, share) => {
        expect([...solve(madeUpDay(seed, 16, share))].length).toBeLessThan(60);
    });

    test('a long day goes the right way round a one-way ring', () => {
        for (const turn of [1, -1]) {
            const places = Array.from({length: 23}, (_, at) => ({x: ((at * 7) % 23) + 1}));
            const round = (a, b) => driveAt(60, ((b.x - a.x) * turn + 24) % 24);
            const day = onALine(
                places.map(() => 0),
                [],
                {end: Infinity},
            );
            const problem = {...day, ...driveTables(places, {x: 0}, {x: 0}, round)};
            expect(routeMinutes(problem, runToEnd(shortestOrder(problem)).order)).toBe(24);
        }
    });

    test('a long day gives the same order every time, and pauses often on the way', () => {
        const problem = madeUpDay(5, 40, 0.1);
        expect(runToEnd(solve(problem))).toEqual(runToEnd(solve(problem)));
        expect([...solve(problem)].length).toBeGreaterThan(20);
    });
});

describe('several days', () => {
    test('every stop is on one route that keeps its times, or is left out', () => {
        for (const seed of [1, 2, 3, 4, 5, 6]) {
            const day = seed % 2 ? madeUpDay(seed, 24, 0.4) : uneven(madeUpDay(seed, 24, 0.4), seed);
            const stops = day.stops.map((stop, at) => ({...stop, serviceMin: 70, shift: at < 3 ? at : undefined}));
            const problem = {...day, stops, shifts: [0, 1, 2].map(() => ({...day.shifts[0], maxStops: 7}))};
            const {routes, leftOut} = runToEnd(solve(problem));
            expect(sorted([...routes.flat(), ...leftOut])).toEqual([...stops.keys()]);
            routes.forEach((route, shift) => {
                expect(fits(problem, problem.shifts[shift], route) && route.length <= 7).toBe(true);
                expect(route.filter(stop => stop < 3 && stop !== shift)).toEqual([]);
            });
        }
    });
});

describe('inspect', () => {
    test('needs only places, and names what is wrong in a bad file', async () => {
        const start = {lat: 0, lng: 0};
        const stops = [0.1, -0.15, 0.4].map(lng => ({lat: 0, lng}));
        expect(await inspectRoute(jsonFile({days: [{id: 'a', start, stops, returnToStart: false}]}))).toEqual([
            {id: 'a', nearestNext: [0, 1, 2], shortest: [1, 0, 2], feasible: true},
        ]);
        const messageFor = file => inspectRoute(file).catch(explain);
        expect(await messageFor(jsonFile({days: [{id: 'a', start, stops: [{lat: 91, lng: 0}]}]}))).toBe(
            'days.0.stops.0.lat: Must be at most 90.',
        );
        expect(await messageFor({name: 'a.csv', bytes: new Uint8Array([65, 59])})).toBe('This file is not JSON.');
    });
});

describe.skipIf(!hasOutsideData)('reference routes', () => {
    test.each(['routes/days.json', 'routes/windows.json'])('%s: the proven answer on every day', async path => {
        const problems = await readDays(outsideFile(path));
        const found = await inspectRoute(outsideFile(path));
        outsideJson(path).days.forEach(({feasible = true, optimalKm, nearestNextOrder}, at) => {
            expect(found[at].feasible).toBe(feasible);
            expect(sorted(found[at].shortest)).toEqual([...problems[at].problem.stops.keys()]);
            if (feasible) {
                expect(routeKm(problems[at].problem, found[at].shortest)).toBeCloseTo(optimalKm, 4);
            }
            if (nearestNextOrder) {
                expect(found[at].nearestNext).toEqual(nearestNextOrder);
            }
        });
    });

    test('TSPLIB tours are whole and within 1% of the optimum', () => {
        for (const {file, optimum, nodes} of Object.values(outsideJson('routes/optima.json').instances)) {
            const problem = tsplibTour(readFileSync(outsidePath(`routes/${file}`), 'utf8'));
            const [route] = runToEnd(solve(problem)).routes;
            expect(sorted(route)).toEqual([...Array(nodes - 1).keys()]);
            expect(routeKm(problem, route)).toBeGreaterThanOrEqual(optimum);
            expect(routeKm(problem, route)).toBeLessThan(optimum * 1.01);
        }
    });

    test('weeks fit their days and total within 0.4% of the reference', async () => {
        const problems = await readWeeks(outsideFile('routes/weeks.json'));
        let km = 0;
        (await inspectWeek(outsideFile('routes/weeks.json'))).forEach(({days}, at) => {
            const {problem} = problems[at];
            expect(sorted(days.flat())).toEqual([...problem.stops.keys()]);
            expect(days.every(route => fits(problem, problem.shifts[0], route))).toBe(true);
            km += days.reduce((sum, route) => sum + routeKm(problem, route), 0);
        });
        const reference = outsideJson('routes/weeks.json').weeks.reduce((sum, week) => sum + week.referenceKm, 0);
        expect(km).toBeLessThan(reference * 1.004);
    });
});
