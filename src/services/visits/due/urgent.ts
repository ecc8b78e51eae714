import {Customer} from '../../../entities/Customer';
import {Visit} from '../../../entities/Visit';
import {groupBy} from '../../../lib/lists';
import {addDays} from '../../../rules/dates';
import {LOOK_AHEAD_DAYS} from '../../../rules/visits/due';
import {db, sql} from '../../database';
import {dueByFinding, dueByOutbreak} from '../../scouting/dueReasons';
import {today} from '../../session/clock';
import type {DueQuery, DueReason, DueSource} from './source';

export type Found = Map<DueSource, Promise<DueReason[]>>;

/** The urgent reasons for which every coming visit is too late, and was booked before the reason arose. */
async function unanswered(reasons: DueReason[], query: DueQuery) {
    const coming = await db.rows<Pick<Visit, 'customerId' | 'date' | 'createdAt'>>(sql`
        SELECT customerId, date, createdAt FROM ${Visit} WHERE customerId IN ${reasons.map(reason => reason.customerId)}
            AND status IN ('planned', 'in_progress') AND date >= ${query.today} AND kind != 'call'`);
    const visitsTo = groupBy(coming, visit => visit.customerId);
    return reasons.filter(({customerId, dueDate, urgentSince = 0}) => {
        const latest = [dueDate, query.today].sort()[1];
        return (
            dueDate <= query.until &&
            !visitsTo.get(customerId)?.some(({date, createdAt}) => date <= latest || createdAt > urgentSince)
        );
    });
}

/** Also gives what its sources found, which ranking would otherwise read again. */
export async function whoCannotWait(query: DueQuery) {
    const found: Found = new Map([dueByFinding, dueByOutbreak].map(source => [source, source(query)]));
    const reasons = await unanswered((await Promise.all(found.values())).flat(), query);
    return {urgentIds: reasons.map(reason => reason.customerId), found};
}

/** For each spreading target, how many of the agent's growers it has put on her due list. */
export async function threatsTo(agentId: string): Promise<{name: string; growers: number}[]> {
    const customerIds = sql`(SELECT id FROM ${Customer} WHERE ownerId = ${agentId} AND status != 'inactive')`;
    const query = {agentId, today: today(), until: addDays(today(), LOOK_AHEAD_DAYS), customerIds};
    const reasons = await unanswered(await dueByOutbreak(query), query);
    return [...groupBy(reasons, reason => String(reason.params?.target))].map(([name, own]) => ({
        name,
        growers: new Set(own.map(reason => reason.customerId)).size,
    }));
}
