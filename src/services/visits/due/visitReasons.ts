import {Customer} from '../../../entities/Customer';
import {Task} from '../../../entities/Task';
import {Visit} from '../../../entities/Visit';
import {formatDate} from '../../../locales/format';
import {addDays, type CalendarDate, dateAt, daysBetween} from '../../../rules/dates';
import {cadenceDueDate} from '../../../rules/visits/due';
import {db, sql} from '../../database';
import {currentSession} from '../../session';
import {defineDueSource, type DueReason} from './source';

const MISSED_REMEMBERED_DAYS = 90;

type LastSeen = Pick<Customer, 'id' | 'class' | 'createdAt'> & {lastVisit: CalendarDate | null};

/** A call does not stand in for a visit. */
export const dueByCadence = defineDueSource(async ({customerIds, today}) => {
    const {organization} = currentSession();
    const customers = await db.rows<LastSeen>(sql`
        SELECT c.id, c.class, c.createdAt, (SELECT max(date) FROM ${Visit} v
            WHERE v.customerId = c.id AND v.status = 'done' AND v.kind != 'call') AS lastVisit
        FROM ${Customer} c WHERE c.id IN ${customerIds}`);
    return customers.map(({id: customerId, lastVisit, createdAt, class: customerClass}): DueReason => {
        if (!lastVisit) {
            const added = dateAt(createdAt);
            return {
                customerId,
                dueDate: added < today ? added : today,
                weight: 12,
                key: 'visits.planning.reasons.never',
            };
        }
        const cadence = organization[`cadenceDays${customerClass}`];
        const params = {count: daysBetween(lastVisit, today), cadence};
        return {
            customerId,
            dueDate: cadenceDueDate(lastVisit, cadence),
            weight: 10,
            key: 'visits.planning.reasons.cadence',
            params,
        };
    });
});

/** A missed visit stops counting once the customer has been seen since. */
export const dueByMissedVisit = defineDueSource(async ({agentId, today}) => {
    const missed = await db.rows<Pick<Visit, 'id' | 'customerId' | 'propertyId' | 'date'>>(sql`
        SELECT id, customerId, propertyId, max(date) AS date FROM ${Visit} v
        WHERE agentId = ${agentId} AND status = 'planned' AND kind != 'call'
            AND date < ${today} AND date >= ${addDays(today, -MISSED_REMEMBERED_DAYS)}
            AND NOT EXISTS (SELECT 1 FROM ${Visit} later WHERE later.customerId = v.customerId
                AND later.status = 'done' AND later.date >= v.date AND later.kind != 'call')
        GROUP BY customerId`);
    return missed.map(({id, customerId, propertyId, date}) => ({
        customerId,
        dueDate: date,
        weight: 30,
        key: 'visits.planning.reasons.missed',
        params: {date: formatDate(date, 'dayMonth')},
        visit: {propertyId},
        missedVisitId: id,
    }));
});

export const dueByTask = defineDueSource(async ({customerIds, until}) => {
    const tasks = await db.find(Task, sql`customerId IN ${customerIds} AND done = 0 AND dueDate <= ${until}`);
    return tasks.map(({customerId, dueDate, text}) => ({
        customerId,
        dueDate,
        weight: 20,
        key: 'visits.planning.reasons.task',
        params: {text, date: formatDate(dueDate, 'dayMonth')},
        visit: {purpose: text},
    }));
});
