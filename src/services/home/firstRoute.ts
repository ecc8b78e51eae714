import {Customer, DayRoute, Property, Visit} from '../../entities';
import type {Entity} from '../../entities/core/entity';
import type {CalendarDate} from '../../rules/dates';
import {db, sql} from '../database';
import {preference} from '../settings/preferences';
import {currentSession} from '../session';

const isHidden = () => preference<boolean>(`first-route-hidden/${currentSession().user.id}`);

const exists = async (entity: Entity, condition = sql`1`) =>
    (await db.rows(sql`SELECT id FROM ${entity} WHERE ${condition} LIMIT 1`)).length > 0;

/** How far this user is on the way to a first route. Null once there is one, or the guide was put away. */
export async function firstRouteProgress(today: CalendarDate) {
    const {user, isDemo} = currentSession();
    if (isDemo || (await Promise.all([exists(DayRoute), isHidden().read()])).some(Boolean)) {
        return null;
    }
    const [[customer], [property], [nextVisit], hasPlaces] = await Promise.all([
        db.rows<{id: string}>(sql`SELECT id FROM ${Customer} LIMIT 1`),
        db.rows<{id: string; customerId: string}>(sql`SELECT id, customerId FROM ${Property} LIMIT 1`),
        db.rows<{date: CalendarDate}>(sql`
            SELECT date FROM ${Visit}
            WHERE agentId = ${user.id} AND date >= ${today} AND status = 'planned' ORDER BY date LIMIT 1`),
        exists(Property, sql`lat IS NOT NULL`),
    ]);
    return {
        hasCustomers: !!customer,
        hasPlaces,
        /** The property form that places a first customer. */
        toPlace: property ?? {customerId: customer?.id},
        plannedDate: nextVisit ? nextVisit.date : null,
    };
}

export function hideFirstRoute(hides: boolean): Promise<void> {
    return isHidden().write(hides);
}
