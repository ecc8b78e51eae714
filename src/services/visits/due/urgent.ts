import {Customer} from '../../../entities/Customer';
import {Visit} from '../../../entities/Visit';
import {groupBy} from '../../../lib/lists';
import {addDays} from '../../../rules/dates';
import {LOOK_AHEAD_DAYS} from '../../../rules/visits/due';
import {db, sql} from '../../database';
import {dueByOutbreak} from '../../scouting/dueReasons';
import {today} from '../../session/clock';
import type {DueReason} from './source';

type Coming = Pick<Visit, 'customerId' | 'date' | 'createdAt'>;

export async function comingVisitsTo(customerIds: string[]): Promise<Map<string, Coming[]>> {
    const coming = await db.rows<Coming>(sql`SELECT customerId, date, createdAt FROM ${Visit}
        WHERE customerId IN ${customerIds} AND status IN ('planned', 'in_progress') AND date >= ${today()} AND kind != 'call'`);
    return groupBy(coming, visit => visit.customerId);
}

/** An urgent reason for which every coming visit is too late, and was booked before the reason arose. */
export function cannotWait({dueDate, urgentSince}: DueReason, coming: Coming[] = []): boolean {
    const latest = [dueDate, today()].sort()[1];
    return urgentSince !== undefined && !coming.some(({date, createdAt}) => date <= latest || createdAt > urgentSince);
}

/** For each spreading target, how many of the agent's growers it has put on her due list. */
export async function threatsTo(agentId: string): Promise<{name: string; growers: number}[]> {
    const customerIds = sql`(SELECT id FROM ${Customer} WHERE ownerId = ${agentId} AND status != 'inactive')`;
    const until = addDays(today(), LOOK_AHEAD_DAYS);
    const found = await dueByOutbreak({agentId, today: today(), until, customerIds});
    const coming = await comingVisitsTo(found.map(reason => reason.customerId));
    const reasons = found.filter(
        reason => reason.dueDate <= until && cannotWait(reason, coming.get(reason.customerId)),
    );
    return [...groupBy(reasons, reason => String(reason.params?.target))].map(([name, own]) => ({
        name,
        growers: new Set(own.map(reason => reason.customerId)).size,
    }));
}
