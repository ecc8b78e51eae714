import {Customer} from '../../../entities/Customer';
import {Visit} from '../../../entities/Visit';
import {groupBy} from '../../../lib/lists';
import {addDays, type CalendarDate} from '../../../rules/dates';
import {LOOK_AHEAD_DAYS} from '../../../rules/visits/due';
import {db, type Sql, sql} from '../../database';
import {dueByOutbreak} from '../../scouting/dueReasons';
import {today} from '../../session/clock';
import type {DueReason} from './source';

type Coming = Pick<Visit, 'customerId' | 'date' | 'createdAt'>;

export async function comingVisitsTo(customerIds: string[] | Sql): Promise<Map<string, Coming[]>> {
    const coming = await db.rows<Coming>(sql`SELECT customerId, date, createdAt FROM ${Visit}
        WHERE customerId IN ${customerIds} AND status IN ('planned', 'in_progress') AND date >= ${today()} AND kind != 'call'`);
    return groupBy(coming, visit => visit.customerId);
}

/** An urgent reason for which every coming visit is too late, and was booked before the reason arose. */
export function cannotWait({dueDate, urgentSince}: DueReason, day: CalendarDate, coming: Coming[] = []): boolean {
    const latest = [dueDate, day].sort()[1];
    return urgentSince !== undefined && !coming.some(({date, createdAt}) => date <= latest || createdAt > urgentSince);
}

/** For each spreading target, how many of the agent's growers it has put on her due list. */
export async function threatsTo(agentId: string): Promise<{name: string; growers: number}[]> {
    const customerIds = sql`(SELECT id FROM ${Customer} WHERE ownerId = ${agentId} AND status != 'inactive')`;
    const day = today();
    const until = addDays(day, LOOK_AHEAD_DAYS);
    const found = await dueByOutbreak({agentId, today: day, until, customerIds});
    const coming = await comingVisitsTo(found.map(reason => reason.customerId));
    const reasons = found.filter(
        reason => reason.dueDate <= until && cannotWait(reason, day, coming.get(reason.customerId)),
    );
    return [...groupBy(reasons, reason => String(reason.params?.target))].map(([name, own]) => ({
        name,
        growers: new Set(own.map(reason => reason.customerId)).size,
    }));
}
