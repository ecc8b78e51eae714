import {Customer} from '../../entities/Customer';
import {DayRoute, dayRouteId} from '../../entities/DayRoute';
import {User} from '../../entities/User';
import {Visit} from '../../entities/Visit';
import {VisitReview} from '../../entities/VisitReview';
import {inChunks} from '../../lib/chunks';
import {sumOf} from '../../lib/lists';
import {addDays, type CalendarDate, dateAt, DAY_MS} from '../../rules/dates';
import {type Period, tallyByAgent, type VisitCount} from '../../rules/visits/tally';
import {allOf, countQueue, db, type Page, paged, rawSql, sql, undoable} from '../database';
import {currentSession} from '../session';

export interface TeamFilter {
    team?: string;
    agentId?: string;
}

export function listTeams(): Promise<string[]> {
    return db.column(sql`SELECT DISTINCT team FROM ${User} WHERE team != '' ORDER BY team`);
}

/** The condition that the user whom a column names is in the team; none without a team. */
export function ofTeam(column: string, team?: string) {
    return team ? sql`+${rawSql(column)} IN (SELECT id FROM ${User} WHERE team = ${team})` : undefined;
}

const ofAgents = ({team, agentId}: TeamFilter) =>
    allOf(agentId && sql`v.agentId = ${agentId}`, ofTeam('v.agentId', team));

export type TeamVisit = Visit & {
    propertyName: string | null;
    customerName: string;
    agentName: string;
    lat: number | null;
    lng: number | null;
    outcome: VisitReview['outcome'] | null;
};

const teamVisits = sql`
    SELECT v.*, c.name AS customerName, u.name AS agentName, p.name AS propertyName, p.lat, p.lng,
        (SELECT outcome FROM ${VisitReview} r WHERE r.visitId = v.id ORDER BY createdAt DESC LIMIT 1) AS outcome
    FROM ${Visit} v JOIN ${Customer} c ON c.id = v.customerId JOIN ${User} u ON u.id = v.agentId
    LEFT JOIN property p ON p.id = v.propertyId AND p.deleted = 0`;

/** Each agent's visits as she makes them: those begun, then those in her saved route, then the rest. */
export async function teamDay(date: CalendarDate, filter: TeamFilter = {}): Promise<TeamVisit[]> {
    const wanted = allOf(sql`v.date = ${date} AND v.status != 'cancelled'`, ofAgents(filter));
    const visits = await db.decoded<TeamVisit>(
        Visit,
        sql`${teamVisits} WHERE ${wanted} ORDER BY u.name, u.id, v.startMinute IS NULL, v.startMinute, c.sortName`,
    );
    const agentIds = [...new Set(visits.map(visit => visit.agentId))];
    const routes = await db.find(DayRoute, sql`id IN ${agentIds.map(id => dayRouteId(id, date))}`);
    const positions = new Map(routes.flatMap(route => route.visitIds.map((id, at) => [id, at] as const)));
    const begun = (visit: TeamVisit) => visit.checkIn?.time ?? Number.MAX_VALUE;
    const position = (visit: TeamVisit) => positions.get(visit.id) ?? Number.MAX_VALUE;
    return visits.sort(
        (a, b) =>
            agentIds.indexOf(a.agentId) - agentIds.indexOf(b.agentId) ||
            begun(a) - begun(b) ||
            position(a) - position(b),
    );
}

export function visitsInPeriod({from, to, ...whose}: Period & TeamFilter): Promise<TeamVisit[]> {
    return db.decoded(
        Visit,
        sql`${teamVisits} WHERE v.date BETWEEN ${from} AND ${to} AND ${ofAgents(whose)} ORDER BY v.date, u.name`,
    );
}

export const REVIEW_FILTERS = ['waiting', 'manual', 'far', 'late', 'all'] as const;
export type ReviewFilter = (typeof REVIEW_FILTERS)[number];

const REVIEW_CONDITIONS = {
    waiting: sql`v.status = 'done' AND v.kind != 'call' AND NOT EXISTS (SELECT 1 FROM ${VisitReview} r WHERE r.visitId = v.id)`,
    manual: sql`v.checkInFlag = 'manual'`,
    far: sql`v.checkInFlag = 'far'`,
    late: sql`v.lateEntry = 1`,
    all: sql`v.status = 'done'`,
};

interface ReviewQuery extends Period, TeamFilter {
    filter: ReviewFilter;
}

/** Nobody waits to review a visit of their own. */
function toReview({from, to, filter, ...whose}: ReviewQuery) {
    return allOf(
        sql`v.date BETWEEN ${from} AND ${to}`,
        REVIEW_CONDITIONS[filter],
        ofAgents(whose),
        filter === 'waiting' && sql`v.agentId != ${currentSession().actor.userId}`,
    );
}

export function visitsToReview(query: ReviewQuery, page: Page): Promise<TeamVisit[]> {
    return db.decoded(
        Visit,
        sql`${teamVisits} WHERE ${toReview(query)} ORDER BY v.date DESC, v.id DESC ${paged(page)}`,
    );
}

export function countToReview(query: ReviewQuery): Promise<number> {
    return countQueue(sql`${Visit} v JOIN ${Customer} c ON c.id = v.customerId WHERE ${toReview(query)}`);
}

const UNFLAGGED = sql`v.checkInFlag IS NULL AND v.lateEntry = 0`;

/** The visits that wait for a review and were checked in to by GPS, at the farm. */
export function unflaggedToReview(query: Period & TeamFilter): Promise<string[]> {
    return db.column(sql`SELECT v.id AS id FROM ${Visit} v JOIN ${Customer} c ON c.id = v.customerId
        WHERE ${toReview({...query, filter: 'waiting'})} AND ${UNFLAGGED}`);
}

/** One that has been reviewed since it was counted is left as it is. */
export async function approveVisits(ids: string[]) {
    const {changes, undo} = await undoable(async transaction => {
        const reviewerId = transaction.actor.userId;
        for (const chunk of inChunks(ids)) {
            const visits = await transaction.rows<{visitId: string; customerId: string}>(sql`
                SELECT v.id AS visitId, v.customerId AS customerId FROM ${Visit} v
                WHERE v.id IN ${chunk} AND ${REVIEW_CONDITIONS.waiting} AND ${UNFLAGGED}`);
            await transaction.saveMany(
                VisitReview,
                visits.map(visit => ({...visit, reviewerId})),
            );
        }
    });
    return {count: changes.length, undo};
}

export function reviewsOf(customerId: string, id: string): Promise<(VisitReview & {reviewerName: string})[]> {
    return db.decoded(
        VisitReview,
        sql`SELECT r.*, u.name AS reviewerName FROM ${VisitReview} r JOIN ${User} u ON u.id = r.reviewerId
            WHERE r.customerId = ${customerId} AND r.visitId = ${id} ORDER BY r.createdAt`,
    );
}

const FOLLOW_UP_SHOWN_MS = 7 * DAY_MS;

/** Visits to the user's customers, whoever made them, whose latest review, made in the past week, asks for a follow-up. */
export function followUpsAsked(): Promise<(Pick<Visit, 'id' | 'date'> & {customerName: string; comment: string})[]> {
    return db.rows(sql`
        SELECT v.id, v.date, c.name AS customerName, r.comment
        FROM ${Customer} c CROSS JOIN ${VisitReview} r ON r.customerId = c.id CROSS JOIN ${Visit} v ON v.id = r.visitId
        WHERE r.outcome = 'followUp' AND r.createdAt > ${Date.now() - FOLLOW_UP_SHOWN_MS}
            AND c.ownerId = ${currentSession().actor.userId}
            AND NOT EXISTS (SELECT 1 FROM visitReview later
                WHERE later.visitId = v.id AND later.createdAt > r.createdAt AND later.deleted = 0)
        ORDER BY r.createdAt DESC`);
}

/** Planned against done, for each agent with a visit in the period. */
export async function teamResults({from, to, team}: Period & Pick<TeamFilter, 'team'>, now = Date.now()) {
    // Only a planned visit can be missed, and only around today do its own day and zone decide. The rest are summed.
    const [before, after] = [addDays(dateAt(now), -3), addDays(dateAt(now), 3)];
    const alike = sql`agentId, status, kind, checkInFlag, lateEntry`;
    const visits = sql`${Visit} WHERE date BETWEEN ${from} AND ${to} AND ${allOf(ofTeam('agentId', team))}`;
    const counts = await db.rows<VisitCount>(sql`
        SELECT ${alike}, zone, max(date) AS date, count(*) AS count FROM ${visits} AND +status = 'planned'
        GROUP BY ${alike}, zone, min(max(date, ${before}), ${after})
        UNION ALL SELECT ${alike}, '', '', count(*) FROM ${visits} AND status <> 'planned' GROUP BY ${alike}`);
    return tallyByAgent(counts, now);
}

export interface Coverage {
    agentId: string;
    class: Customer['class'];
    customers: number;
    covered: number;
}

export function shareCovered(groups: Coverage[]) {
    const [part, whole] = (['covered', 'customers'] as const).map(key => sumOf(groups, group => group[key]));
    return {part, whole, share: whole > 0 ? part / whole : null};
}

/** A customer is covered while the last visit, by anyone, is within the cadence of their class. Calls do not count. */
export function coverage(today: CalendarDate, team?: string): Promise<Coverage[]> {
    const {cadenceDaysA, cadenceDaysB, cadenceDaysC} = currentSession().organization;
    const [a, b, c] = [cadenceDaysA, cadenceDaysB, cadenceDaysC].map(days => addDays(today, -days));
    // The LIMIT has the visits looked up before the customers are sorted, in an order close to that of their index.
    return db.rows(sql`
        SELECT ownerId AS agentId, class, count(*) AS customers, sum(isCovered) AS covered FROM (
            SELECT ownerId, class, EXISTS (
                SELECT 1 FROM ${Visit} v WHERE v.customerId = c.id AND v.status = 'done' AND v.kind != 'call'
                    AND v.date >= CASE c.class WHEN 'A' THEN ${a} WHEN 'B' THEN ${b} ELSE ${c} END) AS isCovered
            FROM ${Customer} c WHERE status != 'inactive' AND ${allOf(ofTeam('ownerId', team))} LIMIT -1)
        GROUP BY ownerId, class ORDER BY class`);
}

/** The other people's visits on a day, and how many of them are done. */
export async function countTeamDay(date: CalendarDate): Promise<{total: number; done: number}> {
    const [counts] = await db.rows<{total: number; done: number}>(sql`
        SELECT count(*) AS total, total(status = 'done') AS done FROM ${Visit}
        WHERE date = ${date} AND status != 'cancelled' AND agentId != ${currentSession().user.id}`);
    return counts;
}
