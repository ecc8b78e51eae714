import {SalesOrder} from '../../entities/SalesOrder';
import {Trip} from '../../entities/Trip';
import {User} from '../../entities/User';
import {byId} from '../../lib/lists';
import {type Period, shareDone, sumTallies} from '../../rules/visits/tally';
import {allOf, db, sql} from '../database';
import {Finding} from '../scouting/findingTable';
import {today} from '../session/clock';
import {coverage, ofTeam, shareCovered, teamResults} from './team';

export type Scorecard = Awaited<ReturnType<typeof scorecards>>[number];

/** One line for each active agent, and for anyone else who worked in the period or holds customers. */
export async function scorecards({from, to}: Period, team?: string) {
    const byAgent = sql`date BETWEEN ${from} AND ${to} GROUP BY +agentId`;
    const sums = <Row>(query: Parameters<typeof db.rows>[0]) => db.rows<Row & {id: string}>(query).then(byId);
    const [users, tallies, covered, trips, findings, sales] = await Promise.all([
        db.find(User, sql`${allOf(ofTeam('id', team))} ORDER BY name COLLATE NOCASE`),
        teamResults({from, to}),
        coverage(today()),
        sums<{km: number}>(
            sql`SELECT agentId AS id, total(km) AS km FROM ${Trip} WHERE +status IN ('closed', 'approved') AND ${byAgent}`,
        ),
        sums<{found: number; toAct: number}>(
            sql`SELECT agentId AS id, count(*) AS found, total(verdict = 'act') AS toAct FROM ${Finding} WHERE ${byAgent}`,
        ),
        sums<{cents: number}>(
            sql`SELECT agentId AS id, total(totalCents) AS cents FROM ${SalesOrder} WHERE status = 'confirmed' AND ${byAgent}`,
        ),
    ]);
    return users.flatMap(({id, name, role, active, team: itsTeam}) => {
        const groups = covered.filter(group => group.agentId === id);
        const hasWorked = groups.length > 0 || [tallies, trips, sales].some(figures => figures.has(id));
        const tally = tallies.get(id) ?? sumTallies([]);
        const scorecard = {
            id,
            name,
            team: itsTeam,
            visits: tally.done + tally.unplanned,
            kept: shareDone(tally),
            coverage: shareCovered(groups).share,
            km: trips.get(id)?.km ?? 0,
            findings: findings.get(id)?.found ?? 0,
            toAct: findings.get(id)?.toAct ?? 0,
            salesCents: sales.get(id)?.cents ?? 0,
        };
        return hasWorked || (active && role === 'agent') ? [scorecard] : [];
    });
}
