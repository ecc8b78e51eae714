import {Product} from '../../../entities/Product';
import {Visit} from '../../../entities/Visit';
import type {Observation} from '../../../entities/visitRecord';
import {fold} from '../../../lib/text';
import {db, sql} from '../../database';
import {currentSession} from '../../session';

const RECENT_VISITS = 40;

export function activeProducts(): Promise<Pick<Product, 'id' | 'name' | 'doseUnit'>[]> {
    return db.rows(sql`SELECT id, name, doseUnit FROM ${Product} WHERE active = 1 ORDER BY sortName`);
}

/** What the user has been finding lately outside the catalogue, latest first, each with the unit that she counted it in. */
export async function recentProblems(): Promise<Pick<Observation, 'problem' | 'countUnit'>[]> {
    const visits = await db.decoded<Pick<Visit, 'observations'>>(
        Visit,
        sql`SELECT observations FROM ${Visit} WHERE agentId = ${currentSession().actor.userId} AND status = 'done'
            ORDER BY date DESC LIMIT ${RECENT_VISITS}`,
    );
    const found = visits
        .flatMap(visit => visit.observations)
        .filter(({problem, scouting}) => problem !== '' && !scouting);
    return found
        .filter((seen, at) => found.findIndex(other => fold(other.problem) === fold(seen.problem)) === at)
        .map(({problem, countUnit}) => ({problem, countUnit}));
}
