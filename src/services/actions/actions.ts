import {Customer} from '../../entities/Customer';
import {SalesOrder} from '../../entities/SalesOrder';
import {TacticalAction} from '../../entities/TacticalAction';
import {User} from '../../entities/User';
import {Visit} from '../../entities/Visit';
import {formatDate} from '../../locales/format';
import {addDays, type CalendarDate} from '../../rules/dates';
import {allOf, contains, db, type Page, paged, sql, type Sql} from '../database';
import {defineDueSource, type DueReason} from '../visits/due/source';
import {currentSession, isAgent} from '../session';
import {firstMembers, inSegment, namesIn} from './segment';

/** An action starts to make its customers due this long before its deadline. */
const DUE_AHEAD_DAYS = 30;

export type ActionRow = TacticalAction & {progress: number};
export type ActionState = 'running' | 'overdue' | 'reached' | 'closed';

export function stateOf({closed, progress, goalCount, deadline}: ActionRow, today: CalendarDate): ActionState {
    return closed ? 'closed' : progress >= goalCount ? 'reached' : deadline < today ? 'overdue' : 'running';
}

/** The done visits or submitted orders that are linked to an action. An agent sees her own. */
function linked(goal: TacticalAction['goal'], actionId: string): Sql {
    const own = isAgent() && sql`agentId = ${currentSession().actor.userId}`;
    const [documents, statuses] = goal === 'visits' ? [Visit, ['done']] : [SalesOrder, ['pending_credit', 'confirmed']];
    return sql`${documents} WHERE ${allOf(sql`actionId = ${actionId} AND status IN ${statuses}`, own)}`;
}

/** Those that count. The segment was tested when each was linked, but a date or a product can change afterwards. */
function achieved({id, goal, deadline, segment: {productId}}: TacticalAction): Sql {
    const holdsProduct = goal === 'orders' && productId && contains('lines', productId);
    return sql`${linked(goal, id)} AND ${allOf(sql`+date <= ${deadline}`, holdsProduct)}`;
}

async function findActions(condition: Sql, page?: Page): Promise<ActionRow[]> {
    const actions = await db.decoded<TacticalAction>(
        TacticalAction,
        sql`SELECT a.* FROM ${TacticalAction} a WHERE ${condition} ORDER BY a.closed, a.deadline, a.id ${paged(page)}`,
    );
    const progressOf = (action: TacticalAction) => db.total(sql`SELECT count(*) FROM ${achieved(action)}`);
    return Promise.all(actions.map(async action => ({...action, progress: await progressOf(action)})));
}

export function listActions({status}: {status?: 'open' | 'closed'}, page?: Page): Promise<ActionRow[]> {
    return findActions(allOf(status && sql`a.closed = ${status === 'closed'}`), page);
}

const myCustomers = () => sql`(SELECT id FROM ${Customer} WHERE ownerId = ${currentSession().actor.userId})`;

/** Open actions past their deadline and short of their goal. For an agent, only those where she has someone left to reach. */
export async function listOverdueActions(day: CalendarDate): Promise<ActionRow[]> {
    const hasSomeoneLeft = (action: TacticalAction) =>
        db.exists(sql`${Customer} c WHERE ${stillToReach(action, myCustomers())}`);
    const overdue: ActionRow[] = [];
    for (const action of await findActions(sql`a.closed = 0 AND a.deadline < ${day}`)) {
        if (stateOf(action, day) === 'overdue' && (!isAgent() || (await hasSomeoneLeft(action)))) {
            overdue.push(action);
        }
    }
    return overdue;
}

function stillToReach({id, goal, segment}: TacticalAction, customerIds?: Sql): Sql {
    return sql`${inSegment(segment, customerIds)} AND c.id NOT IN (SELECT customerId FROM ${linked(goal, id)})`;
}

const idsToReach = (action: TacticalAction, customerIds?: Sql) =>
    db.column(sql`SELECT c.id FROM ${Customer} c WHERE ${stillToReach(action, customerIds)}`);

export async function readAction(id: string, shown: number) {
    const [action] = await findActions(sql`a.id = ${id}`);
    if (!action) {
        return null;
    }
    const mine = myCustomers();
    const myCustomerIds = await idsToReach(action, mine);
    return {
        action,
        segmentNames: await namesIn(action.segment),
        byAgent: await db.rows<{name: string; count: number}>(sql`
            SELECT (SELECT name FROM ${User} WHERE id = agentId) AS name, count(*) AS count
            FROM ${achieved(action)} GROUP BY agentId ORDER BY count DESC`),
        toReach: await firstMembers(stillToReach(action, isAgent() ? mine : undefined), shown),
        hasReachedSome: await db.exists(linked(action.goal, id)),
        myCustomerIds,
    };
}

export const dueByAction = defineDueSource(async ({customerIds, today}) => {
    async function reasonsFor(action: ActionRow): Promise<DueReason[]> {
        const {id: actionId, title, deadline} = action;
        const members = stateOf(action, today) === 'reached' ? [] : await idsToReach(action, customerIds);
        const dueDate = [addDays(deadline, -DUE_AHEAD_DAYS), today].sort()[1];
        const params = {title, date: formatDate(deadline, 'dayMonth')};
        const visit = {actionId, purpose: title};
        return members.map(customerId => ({customerId, dueDate, weight: 14, key: 'actions.dueReason', params, visit}));
    }
    return (await Promise.all((await findActions(sql`a.closed = 0`)).map(reasonsFor))).flat();
});
