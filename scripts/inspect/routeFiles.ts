import {z} from 'zod';
import {point} from '../../src/entities/core/fields';
import {parse} from '../../src/entities/core/parse';
import {describeProblem} from '../../src/locales';
import {distanceKm} from '../../src/rules/geo';
import {Refusal, refuse} from '../../src/rules/refusal';
import {driveAt, driveTables, MOST_STOPS, type RoutingProblem} from '../../src/rules/routes/problem';

const minutes = z.number().min(0).nullish();
const speedKmh = z.number().positive().default(50);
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
const dayFile = z.object({speedKmh, days: z.array(day)});
const weekFile = z.object({speedKmh, weeks: z.array(day.extend({days: z.int().min(1).max(31)}))});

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

function caseOf(given: z.output<typeof day>, days: number, kmh: number) {
    const shift = {depart: given.departMin ?? 0, end: given.dayEndMin ?? Infinity, breaks: []};
    const problem: RoutingProblem = {
        stops: given.stops.map(stop => ({
            serviceMin: stop.serviceMin ?? 0,
            earliest: stop.windowStartMin ?? 0,
            latest: stop.windowEndMin ?? Infinity,
        })),
        shifts: Array.from({length: days}, () => shift),
        ...driveTables(given.stops, given.start, given.returnToStart ? given.start : null, (from, to) =>
            driveAt(kmh, distanceKm(from, to)),
        ),
    };
    return {id: given.id, problem};
}

export function readDays(bytes: Uint8Array) {
    const file = read(dayFile, bytes);
    return file.days.map(given => caseOf(given, 1, file.speedKmh));
}

export function readWeeks(bytes: Uint8Array) {
    const file = read(weekFile, bytes);
    return file.weeks.map(given => caseOf(given, given.days, file.speedKmh));
}
