import {Target} from '../../entities/Target';
import type {Observation} from '../../entities/visitRecord';
import {byId} from '../../lib/lists';
import type {Stages} from '../../rules/scouting/stages';
import {levelAt, pointsNeededFor} from '../../rules/scouting/verdict';
import {db, type Reader, sql, write} from '../database';
import {today} from '../session/clock';
import {type ListedTarget, starterTargets} from './starterTargets';

export type {ListedTarget};

/** The starters, as the organisation has edited them, then its own. Retired ones are included. */
export async function listTargets(reader: Reader = db): Promise<ListedTarget[]> {
    return [...byId([...starterTargets(), ...(await reader.find(Target, sql`1 ORDER BY name`))]).values()];
}

/** What someone has edited is dated, and is no longer an example. */
export function saveTarget(target: ListedTarget, changes: Partial<ListedTarget>): Promise<Target> {
    return write(async transaction => {
        const stored = (await transaction.get(Target, target.id)) ?? target;
        return transaction.save(Target, {...stored, ...changes, revisedOn: today(), isExample: false});
    });
}

/** The observation as one of this target, judged at its stage. Counts made in another unit are dropped. */
export function aimedAt(seen: Observation, target: ListedTarget, stages: Stages, areaHa: number | null): Observation {
    const {forSeed = false, found = null, points = [], targetId} = seen.scouting ?? {};
    const {level, countUnit = seen.countUnit} = levelAt(target.levels, stages, seen.stage, forSeed);
    const keepsCounts = countUnit === seen.countUnit;
    return {
        ...seen,
        problem: target.name,
        countUnit,
        count: keepsCounts ? seen.count : null,
        scouting: {
            targetId: target.id,
            forSeed,
            level,
            spreads: target.spreadKm !== null,
            found: targetId === target.id ? found : null,
            points: keepsCounts ? points : [],
            pointsNeeded: pointsNeededFor(areaHa),
        },
    };
}
