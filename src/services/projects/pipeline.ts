import {Customer} from '../../entities/Customer';
import {Project} from '../../entities/Project';
import type {ProjectEvent} from '../../entities/ProjectEvent';
import {User} from '../../entities/User';
import {dateAt, DAY_MS, daysBetween} from '../../rules/dates';
import type {Cents} from '../../rules/money';
import {
    mayMake,
    PROJECT_TYPES,
    type ProjectKind,
    type ProjectType,
    type Stage,
    STAGES,
} from '../../rules/projects/stages';
import type {Season} from '../../rules/seasons';
import {today} from '../session/clock';
import {allOf, db, type Page, paged, type Sql, sql} from '../database';
import {currentSession} from '../session';

export interface PipelineFilter {
    agentId?: string | null;
    type?: ProjectType | null;
    season?: Season | null;
    stage?: Stage | null;
    customerId?: string;
}

export interface ProjectCard
    extends Pick<Project, 'id' | 'title' | 'season' | 'stage' | 'outcome' | 'budgetCents' | 'syncState'> {
    kind: ProjectKind;
    customerName: string;
    daysInStage: number;
}

export interface StageTotal {
    stage: Stage;
    count: number;
    budgetCents: Cents;
    longestDays: number;
}

const matching = ({agentId, type, season, stage, customerId}: PipelineFilter) =>
    allOf(
        agentId && sql`agentId = ${agentId}`,
        type && sql`type = ${type}`,
        season && sql`season = ${season}`,
        stage && sql`stage = ${stage}`,
        customerId && sql`customerId = ${customerId}`,
    );

const NEWS_DAYS = 7;
const OLDEST_FIRST = sql`stageSince, id`;

const daysSince = (instant: number) => Math.max(0, daysBetween(dateAt(instant), today()));

async function cardsWhere(condition: Sql, order: Sql, page: Page): Promise<ProjectCard[]> {
    const rows = await db.rows<ProjectCard & {stageSince: number}>(sql`
        SELECT id, title, kind, season, stage, outcome, budgetCents, syncState, stageSince,
            (SELECT name FROM ${Customer} WHERE id = p.customerId) AS customerName
        FROM ${Project} p WHERE ${condition} ORDER BY ${order} ${paged(page)}`);
    return rows.map(row => ({...row, daysInStage: daysSince(row.stageSince)}));
}

/** Within an open stage, those that have waited longest come first; otherwise the latest to move. */
export function listProjects(filter: PipelineFilter, page: Page): Promise<ProjectCard[]> {
    const order = filter.stage && filter.stage !== 'closed' ? OLDEST_FIRST : sql`stageSince DESC, id DESC`;
    return cardsWhere(matching(filter), order, page);
}

export async function stageTotals(filter: PipelineFilter): Promise<StageTotal[]> {
    const rows = await db.rows<StageTotal & {since: number}>(sql`
        SELECT stage, count(*) AS count, sum(budgetCents) AS budgetCents, min(stageSince) AS since
        FROM ${Project} WHERE ${matching({...filter, stage: null})} GROUP BY stage`);
    return STAGES.map(stage => {
        const row = rows.find(found => found.stage === stage);
        return {
            stage,
            count: row?.count ?? 0,
            budgetCents: row?.budgetCents ?? 0,
            longestDays: row ? daysSince(row.since) : 0,
        };
    });
}

export async function pipelineChoices() {
    const seasons = await db.column(sql`SELECT DISTINCT season FROM ${Project} ORDER BY season DESC`);
    const agents = await db.rows<Pick<User, 'id' | 'name'>>(sql`
        SELECT id, name FROM ${User} u WHERE EXISTS (SELECT 1 FROM ${Project} WHERE agentId = u.id) ORDER BY name`);
    return {seasons, agents};
}

/** The user's projects that an approver returned and that wait for her, and those decided in the last week. */
export function answeredProjects(limit: number) {
    const {userId} = currentSession().actor;
    return db.rows<
        Pick<Project, 'id' | 'title'> & Pick<ProjectEvent, 'move' | 'reason' | 'at'> & {customerName: string}
    >(sql`
        SELECT p.id AS id, p.title AS title, c.name AS customerName, e.move AS move, e.reason AS reason, e.at AS at
        FROM ${Customer} c CROSS JOIN ${Project} p ON p.customerId = c.id
            CROSS JOIN projectEvent e ON e.id = (SELECT id FROM projectEvent
                WHERE projectId = p.id AND deleted = 0 AND syncState != 'conflict' AND version = p.version AND move != 'submit'
                ORDER BY at DESC LIMIT 1)
        WHERE c.id IN (SELECT id FROM customer WHERE ownerId = ${userId} UNION SELECT customerId FROM project WHERE agentId = ${userId})
            AND e.userId != ${userId} AND (e.move = 'return' AND +p.stage = 'idea'
                OR e.move IN ('approve', 'reject') AND e.at > ${Date.now() - NEWS_DAYS * DAY_MS})
        ORDER BY e.move != 'return', e.at DESC LIMIT ${limit}`);
}

export async function awaitingMyDecision(limit: number): Promise<{count: number; projects: ProjectCard[]}> {
    const types = PROJECT_TYPES.filter(type => mayMake('approve', type, currentSession().actor.role));
    const condition = sql`stage = 'submitted' AND type IN ${types}`;
    return {
        count: await db.total(sql`SELECT count(*) FROM ${Project} WHERE ${condition}`),
        projects: await cardsWhere(condition, OLDEST_FIRST, {limit, offset: 0}),
    };
}
