import {beforeAll, describe, expect, test} from 'vitest';
import {statementsOf} from '../../../testing/statements';
import {openSampleWorkspace} from '../../../testing/workspace';
import {Customer, SalesOrder} from '../../entities';
import {byId} from '../../lib/lists';
import {findCustomers} from '../customers/search';
import {listDue} from '../visits/due';
import {inputDemand, seasonDashboard, totalsOf} from '../harvest/dashboard';
import {flaggedPlanIds} from '../harvest/land';
import {listClassProposals} from '../insights/classes';
import {readGlance, readSeasonSales} from '../insights/glance';
import {listNeedsWithTotals} from '../insights/needs';
import {readBoard} from '../logistics/logistics';
import {listOrders} from '../orders/orders';

const [today, season, page] = ['2027-01-06', '2026/27', {limit: 30, offset: 0}];
let workspace;

beforeAll(async () => {
    workspace = await openSampleWorkspace({customers: 400, now: Date.parse(today)});
});

async function stepsOf(work) {
    const steps = [];
    for (const {text, params} of await statementsOf(work)) {
        // An empty list of ids reads nothing, whatever its plan.
        if (!text.includes('SELECT NULL WHERE 0')) {
            steps.push(...(await workspace.store.run(`EXPLAIN QUERY PLAN ${text}`, params)));
        }
    }
    expect(steps).not.toEqual([]);
    return steps.map(step => step.detail);
}

const TOTALS = {
    'season at a glance': () => readGlance(season, today),
    'season’s sales': () => readSeasonSales(season),
    dashboard: () => seasonDashboard({season}),
    'input demand': () => inputDemand({season}),
    'harvest totals': () => totalsOf({season}),
    'plans over their area': () => flaggedPlanIds(season),
    opportunities: () => listNeedsWithTotals({seasons: [season], today, shown: 'open'}, page),
};

test.each(
    Object.entries({...TOTALS, classes: () => listClassProposals(season), 'logistics board': () => readBoard(today)}),
)('the organisation’s %s: no row of a large table is fetched', async (_, read) => {
    await workspace.actAs('supervisor');
    const large =
        /^(SCAN|SEARCH) .*(harvestPlan|property|plot|plan[AP]|orderedLine|yieldEstimate|productionReceipt|visit)/;
    // The board fetches only the current month's receipts.
    const spared = /COVERING|productionReceipt_date_.*date>/;
    expect((await stepsOf(read)).filter(step => large.test(step) && !spared.test(step))).toEqual([]);
});

test.each(
    Object.entries({
        ...TOTALS,
        'due list': () => listDue(workspace.users.agent.id),
        'mistyped search': () => findCustomers({search: 'valdor'}, page),
    }),
)('an agent’s %s: the organisation’s plans, projects and words are not walked', async (_, read) => {
    await workspace.actAs('agent');
    const walks =
        /^SCAN (harvestPlan|plan|customerWord)|(harvestPlan|planApplication)_.*\(season=\?\)|\(stage=\?\)|\(word>/;
    expect((await stepsOf(read)).filter(step => walks.test(step))).toEqual([]);
});

describe('searching orders', () => {
    test.each([
        ['a', true],
        ['ER', false],
        ['mar i', false],
    ])('for "%s" gives the newest of every customer with that in their name', async (search, isCommon) => {
        await workspace.actAs('supervisor');
        const words = search.toLowerCase().split(' ');
        const named = byId(workspace.sample.all(Customer).filter(c => words.every(word => c.sortName.includes(word))));
        const orders = workspace.sample.all(SalesOrder).filter(order => named.has(order.customerId));
        const newest = orders
            .map(order => order.date)
            .sort()
            .reverse();

        expect([named.size > 300, orders.length > 0]).toEqual([isCommon, true]);
        expect((await listOrders({search}, page)).map(order => order.date)).toEqual(newest.slice(0, 30));
        expect(new Set(byId(await listOrders({search})).keys())).toEqual(new Set(byId(orders).keys()));
    });

    test('for a common name sorts nothing', async () => {
        await workspace.actAs('supervisor');
        expect((await stepsOf(() => listOrders({search: 'a'}, page))).join()).not.toContain('TEMP B-TREE');
    });
});
