import {z} from 'zod';
import {point} from '../../src/entities/core/fields';
import {parse} from '../../src/entities/core/parse';
import {runToEnd} from '../../src/lib/steps';
import {describeProblem} from '../../src/locales';
import {Refusal, refuse} from '../../src/rules/refusal';
import {EVERYWHERE} from '../../src/rules/roads/area';
import {driveBetween} from '../../src/rules/roads/driving';
import {STARTER_SPEEDS} from '../../src/rules/roads/kinds';
import {openRouter, type Router} from '../../src/rules/roads/network/router';
import {readPiece} from '../../src/rules/roads/pack/piece';
import {readRoadFile} from '../../src/rules/roads/pack/roadFile';
import {driveTables, MOST_STOPS, type RoutingProblem} from '../../src/rules/routes/problem';
import type {InspectedFile} from './file';

const minutes = z.number().min(0).nullish();
const ways = z.object({speedKmh: z.number().positive().default(50), roads: z.string().nullish()});
const day = z.object({
    id: z.union([z.string(), z.number()]),
    start: point(),
    returnToStart: z.boolean().default(true),
    departMin: minutes,
    dayEndMin: minutes,
    stops: z
        .array(point().extend({serviceMin: minutes, windowStartMin: minutes, windowEndMin: minutes}))
        .max(MOST_STOPS),
});
const dayFile = ways.extend({days: z.array(day)});
const weekFile = ways.extend({weeks: z.array(day.extend({days: z.int().min(1).max(31)}))});

function read<Content>(schema: z.ZodType<Content>, bytes: Uint8Array): Content {
    try {
        return parse(schema, JSON.parse(new TextDecoder().decode(bytes)));
    } catch (error) {
        const [problem] = error instanceof Refusal ? error.problems : refuse('visits.planning.errors.notJson');
        return refuse('visits.planning.errors.inFile', '', {
            path: problem.path || '/',
            problem: describeProblem(problem),
        });
    }
}

async function routerOn(extract: InspectedFile): Promise<Router> {
    const pieces = await readRoadFile(extract, EVERYWHERE);
    return runToEnd(
        openRouter(
            pieces.map(piece => readPiece(piece.content.bytes)),
            STARTER_SPEEDS,
        ),
    );
}

function caseOf(given: z.output<typeof day>, days: number, speedKmh: number, router?: Router) {
    const places = [given.start, ...given.stops];
    const driving = {roadFactor: 1, speedKmh, drives: router && runToEnd(router.drives([[places, places]]))};
    const shift = {depart: given.departMin ?? 0, end: given.dayEndMin ?? Infinity, breaks: []};
    const problem: RoutingProblem = {
        stops: given.stops.map(stop => ({
            serviceMin: stop.serviceMin ?? 0,
            earliest: stop.windowStartMin ?? 0,
            latest: stop.windowEndMin ?? Infinity,
        })),
        shifts: Array.from({length: days}, () => shift),
        ...driveTables(given.stops, given.start, given.returnToStart ? given.start : null, (from, to) =>
            driveBetween(driving, from, to),
        ),
    };
    return {id: given.id, problem, isByRoad: !!router};
}

export async function readDays(file: InspectedFile) {
    const {days, speedKmh, roads} = read(dayFile, file.bytes);
    const router = roads ? await routerOn(file.beside(roads)) : undefined;
    return days.map(given => caseOf(given, 1, speedKmh, router));
}

export async function readWeeks(file: InspectedFile) {
    const {weeks, speedKmh, roads} = read(weekFile, file.bytes);
    const router = roads ? await routerOn(file.beside(roads)) : undefined;
    return weeks.map(given => caseOf(given, given.days, speedKmh, router));
}
