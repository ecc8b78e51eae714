import {Visit} from '../../../entities/Visit';
import {groupBy} from '../../../lib/lists';
import {db, sql} from '../../database';
import type {DueQuery} from './source';
import {dueByFinding, dueByOutbreak} from './sources';

/** The customers with an urgent reason whose coming visits are all too late for it, and were booked before it arose. */
export async function whoCannotWait(query: DueQuery): Promise<string[]> {
    const reasons = (await Promise.all([dueByFinding(query), dueByOutbreak(query)])).flat();
    const coming = await db.rows<Pick<Visit, 'customerId' | 'date' | 'createdAt'>>(sql`
        SELECT customerId, date, createdAt FROM ${Visit} WHERE customerId IN ${reasons.map(reason => reason.customerId)}
            AND status IN ('planned', 'in_progress') AND date >= ${query.today} AND kind != 'call'`);
    const visitsTo = groupBy(coming, visit => visit.customerId);
    const unanswered = reasons.filter(({customerId, dueDate, urgentSince = 0}) => {
        const latest = [dueDate, query.today].sort()[1];
        return (
            dueDate <= query.until &&
            !visitsTo.get(customerId)?.some(({date, createdAt}) => date <= latest || createdAt > urgentSince)
        );
    });
    return unanswered.map(reason => reason.customerId);
}
