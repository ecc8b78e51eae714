import {sumOf} from '../../lib/lists';
import {addDays, type CalendarDate} from '../dates';
import {tidy} from '../units';
import {isWithin, type Stages, type StageSpan} from './stages';

export const VERDICTS = ['act', 'near', 'below'] as const;
export type Verdict = (typeof VERDICTS)[number];

/** As an action level: finding any is enough. */
export const PRESENCE = 0;
const NEAR_SHARE = 0.75;
/** A count near its level is made again soon; one that reached it, once the treatment should have worked. */
export const RETURN_DAYS = {near: 3, act: 7};

interface Level<Unit> extends StageSpan {
    countUnit: Unit;
    grain: number;
    seed: number | null;
}

/** The first level that covers the stage. Where none does, a count is still taken, in the first level's unit. */
export function levelAt<Unit>(
    levels: Level<Unit>[],
    stages: Stages,
    stage: string,
    forSeed: boolean,
): {level: number | null; countUnit: Unit | undefined} {
    const found = levels.find(level => isWithin(stages, level, stage));
    return {
        level: found ? (forSeed ? found.seed : null) ?? found.grain : null,
        countUnit: (found ?? levels[0])?.countUnit,
    };
}

export const LARGEST_SAMPLED_HA = 100;

/** Embrapa's number of sample points for a field. */
export function pointsNeededFor(areaHa: number | null): number {
    return areaHa === null || areaHa > 30 ? 10 : areaHa > 10 ? 8 : 6;
}

export function meanOf(points: {count: number}[]): number | null {
    return points.length > 0 ? tidy(sumOf(points, ({count}) => count) / points.length) : null;
}

interface Seen {
    count: number | null;
    severity: string;
    scouting?: {level: number | null; found: boolean | null};
}

/** Null until the scout has counted it, rated it or said whether it is there. */
export function isFound({count, severity, scouting}: Seen): boolean | null {
    return count !== null ? count > 0 : scouting?.found ?? (severity === 'none' ? null : true);
}

export function verdictOf(seen: Seen): Verdict | null {
    const level = seen.scouting?.level ?? null;
    if (level === PRESENCE) {
        return isFound(seen) === null ? null : isFound(seen) ? 'act' : 'below';
    }
    if (level === null || seen.count === null || Number.isNaN(seen.count)) {
        return null;
    }
    return seen.count >= level ? 'act' : seen.count >= tidy(level * NEAR_SHARE) ? 'near' : 'below';
}

/** Of a target that was chosen and then left: it is neither a finding nor an absence. */
export const isUnassessed = (seen: Seen) => !!seen.scouting && isFound(seen) === null;

/** The observation that calls the agent back soonest, and the day. */
export function returnFor<Item extends Seen>(observations: Item[], seenOn: CalendarDate) {
    for (const verdict of ['near', 'act'] as const) {
        const seen = observations.find(one => verdictOf(one) === verdict);
        if (seen) {
            return {seen, verdict, date: addDays(seenOn, RETURN_DAYS[verdict])};
        }
    }
    return null;
}
