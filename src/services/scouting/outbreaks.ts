import {Outbreak} from '../../entities/Outbreak';
import {byId} from '../../lib/lists';
import {addDays, type CalendarDate} from '../../rules/dates';
import {OUTBREAK_DAYS} from '../../rules/scouting/outbreaks';
import {allOf, db, sql} from '../database';
import {ofTeam} from '../team/team';
import {Finding} from './findingTable';
import {listTargets} from './targets';

export const WEEKS_SHOWN = 12;

export interface OutbreakFilter {
    until: CalendarDate;
    targetId?: string;
    team?: string;
}

export type ListedOutbreak = Pick<Outbreak, 'id' | 'targetId' | 'date' | 'lat' | 'lng'> & {
    targetName: string;
    /** How far it warned on the day asked about. Null once it is too old to. */
    warnsKm: number | null;
    visitId: string | null;
    customerName: string | null;
    agentName: string;
};

/** Those of the weeks up to a day, the latest first. The farm is named only to a reader of its visit. */
export async function listOutbreaks({until, targetId, team}: OutbreakFilter): Promise<ListedOutbreak[]> {
    const wanted = allOf(
        sql`o.date > ${addDays(until, -7 * WEEKS_SHOWN)} AND o.date <= ${until}`,
        targetId && sql`o.targetId = ${targetId}`,
        ofTeam('o.agentId', team),
    );
    const [outbreaks, targets] = await Promise.all([
        db.rows<ListedOutbreak>(sql`
            SELECT o.id AS id, o.targetId AS targetId, o.date AS date, o.lat AS lat, o.lng AS lng,
                v.id AS visitId, c.name AS customerName, u.name AS agentName
            FROM ${Outbreak} o CROSS JOIN user u ON u.id = o.agentId
            LEFT JOIN visit v ON v.id = (SELECT sourceId FROM ${Finding} WHERE outbreakId = o.id)
            LEFT JOIN customer c ON c.id = v.customerId WHERE ${wanted} ORDER BY o.date DESC`),
        listTargets().then(byId),
    ]);
    return outbreaks.map(outbreak => {
        const target = targets.get(outbreak.targetId);
        const warns = target?.active && outbreak.date > addDays(until, -OUTBREAK_DAYS);
        return {...outbreak, targetName: target?.name ?? '', warnsKm: warns ? target.spreadKm : null};
    });
}

/** The targets that are warning growers now. */
export async function activeOutbreaks(today: CalendarDate) {
    const rows = await db.rows<{id: string; count: number; latest: CalendarDate}>(sql`
        SELECT targetId AS id, count(*) AS count, max(date) AS latest FROM ${Outbreak}
        WHERE date > ${addDays(today, -OUTBREAK_DAYS)} GROUP BY targetId ORDER BY latest DESC`);
    const targets = byId(rows.length > 0 ? await listTargets() : []);
    return rows.map(row => ({...row, name: targets.get(row.id)?.name ?? ''}));
}
