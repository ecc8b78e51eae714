import Database from 'better-sqlite3';
import {readdirSync, readFileSync} from 'node:fs';
import {basename} from 'node:path';
import {beforeAll, expect, inject, test} from 'vitest';
import {scratchPath} from '../src/device/files/scratch.node';
import {ENTITIES} from '../src/entities/registry';
import {LOCAL_TABLES} from '../src/services/database/put';
import {endSession} from '../src/services/session';
import {isThorough} from '../testing/thorough';
import {installDatabase, openLink, RESTING_LINK, startAs} from '../testing/tour/device';
import {firstRecordId, firstUserId, linkTo} from '../testing/tour/links';
import {installProbe} from '../testing/tour/probe';
import {TOURED_ROUTES} from '../testing/tour/routes';
import {openSampleWorkspace} from '../testing/workspace';
import {openApp} from './support/app';

/** Enough for every list to fill its first page, for the agent too. */
const CUSTOMERS = 240;
const NOW = Date.parse('2027-01-06T13:00Z');
/** A screen may ask the same thing of a few records, such as the users on an order. One query a row asks far more. */
const MOST_REPEATS = 5;

/** Screens that show a total or a count over every row of a table. Home's is of the few edits that sync overruled. */
const WHOLE_TABLE_READS = {
    'Actions/Detail': ['customer'],
    'Actions/Form': ['customer'],
    'Crops/Detail': ['harvestPlan'],
    'Customers/Duplicates': ['customer'],
    'Harvest/Dashboard': ['customer'],
    'Harvest/Map': ['customer'],
    'Home/Hub': ['reviewEntry'],
    'Insights/Opportunities': ['customer'],
    'Insights/Season': ['customer'],
    'Projects/List': ['project'],
    'Roads/Close': ['workProfile'],
    'Roads/Overview': ['legCorrection'],
    'Team/Results': ['customer'],
    'Team/Scorecard': ['customer'],
};

/** A text that only each library's code holds. */
const LOADED_ON_USE = {
    PDF: 'pdf-lib (http',
    spreadsheet: '[Content_Types].xml',
    shapefile: '+proj=',
    Mapbox: 'mapboxgl-canvas',
};

const GROWING_TABLES = [...ENTITIES, ...LOCAL_TABLES]
    .filter(table => ['customer', 'personal'].includes(table.scope))
    .map(table => table.name);

let database;

beforeAll(async () => {
    const {store} = await openSampleWorkspace({customers: CUSTOMERS, now: NOW});
    await endSession();
    database = new Database(scratchPath(store.name), {readonly: true});
    return () => database.close();
});

const scriptAt = url => readFileSync(`dist/web/assets/${basename(url)}`, 'utf8');

const shapeOf = sql => sql.replace(/'[^']*'|\b\d+\b/g, '?').replace(/\s+/g, ' ');

/** Walking an index in its own order until a page is full is not a scan, nor is looking for any one row. */
function scannedTables({sql, params}) {
    const plan = database.prepare(`EXPLAIN QUERY PLAN ${sql}`).all(params);
    const sorts = parent =>
        plan.some(step => step.parent === parent && /TEMP B-TREE FOR (ORDER|GROUP)/.test(step.detail));
    return plan.flatMap(({detail, parent}) => {
        const [, table, index] = detail.match(/^SCAN (\w+)(?: USING .*INDEX (\w+))?/) ?? [];
        const limit = index ? /LIMIT \d/ : /LIMIT 1\b/;
        const stopsEarly = index?.endsWith('_unsent') || (limit.test(sql) && !sorts(parent));
        return GROWING_TABLES.includes(table) && !stopsEarly ? [table] : [];
    });
}

function faultsOf(route, statements) {
    const repeats = new Map();
    statements.forEach(({sql}) => repeats.set(shapeOf(sql), (repeats.get(shapeOf(sql)) ?? 0) + 1));
    return [
        ...[...repeats]
            .filter(([, count]) => count > MOST_REPEATS)
            .map(([sql, count]) => `asks ${count} times: ${sql}`),
        ...statements.flatMap(statement =>
            scannedTables(statement)
                .filter(table => !WHOLE_TABLE_READS[route]?.includes(table))
                .map(table => `scans ${table}: ${shapeOf(statement.sql)}`),
        ),
    ].map(fault => `${route} ${fault}`);
}

async function openDevice() {
    const url = inject('appUrl');
    // The page is given its database from a second port.
    const {page} = await openApp('phone', {
        url: `${url}manifest.webmanifest`,
        allowErrors: /left the page's origin/,
    });
    await installDatabase(page, url, database.name);
    await page.clock.setSystemTime(NOW);
    await page.addInitScript(installProbe);
    return {page, url};
}

test('a query per row and a scan are both noticed', () => {
    const byId = {sql: 'SELECT * FROM customer WHERE id = ?', params: ['a']};
    const page = order => ({sql: `SELECT * FROM customer ORDER BY ${order} LIMIT 30`, params: []});
    expect(faultsOf('A', [byId, page('sortName')])).toEqual([]);
    expect(faultsOf('A', Array(30).fill(byId))).toEqual([expect.stringContaining('asks 30 times')]);
    expect(faultsOf('A', [page('phone')])).toEqual([expect.stringContaining('scans customer')]);
});

test.runIf(isThorough).each(['agent', 'supervisor'])(
    'no screen makes a query per row, scans a table or loads a file library, for the %s',
    async role => {
        const {page, url} = await openDevice();
        const scripts = new Set();
        page.on('request', request => request.url().endsWith('.js') && scripts.add(request.url()));
        const faults = faultsOf('Start-up', (await startAs(page, url, firstUserId(database, role))).statements);
        let asked = 0;
        for (const route of TOURED_ROUTES) {
            const {statements} = await openLink(page, linkTo(database, route));
            faults.push(...faultsOf(route, statements));
            asked += statements.length;
            await openLink(page, RESTING_LINK);
        }
        expect([...new Set(faults)]).toEqual([]);
        const built = readdirSync('dist/web/assets').filter(name => name.endsWith('.js'));
        const librariesIn = urls =>
            Object.keys(LOADED_ON_USE).filter(name =>
                urls.some(script => scriptAt(script).includes(LOADED_ON_USE[name])),
            );
        expect(librariesIn(built)).toEqual(Object.keys(LOADED_ON_USE));
        expect(librariesIn([...scripts])).toEqual([]);
        expect(asked).toBeGreaterThan(TOURED_ROUTES.length);
    },
);

test.each([
    ['Orders/Form', 'salesOrder', 'lines', "status = 'pending_credit'", 'Submit'],
    ['Harvest/Inputs', 'harvestPlan', 'inputs', "status = 'planted'", 'Save'],
    ['Crops/Package', 'inputPackage', 'lines', '1', 'Save'],
])(
    '%s opens and saves a record with many lines without a query for each',
    async (route, table, lines, filter, button) => {
        const longest = `SELECT id, json_array_length(${lines}) AS count FROM ${table} WHERE ${filter} ORDER BY count DESC, id`;
        const {id, count} = database.prepare(longest).get();
        const {page, url} = await openDevice();
        await startAs(page, url, firstUserId(database, 'admin'));
        const opening = await openLink(page, `#/${route}?id=${id}`);
        const saving = await page
            .getByRole('button', {name: button, exact: true})
            .evaluate(control => probe.step(() => control.click(), {awaitsCommit: true}));

        expect(count).toBeGreaterThan(MOST_REPEATS);
        expect(saving.statements.map(({sql}) => sql)).toContain('COMMIT');
        expect([opening, saving].flatMap(({statements}) => faultsOf(route, statements))).toEqual([]);
    },
);

test('a screen behind others reads nothing after a save, and catches up on its return', async () => {
    const {page, url} = await openDevice();
    await startAs(page, url, firstUserId(database, 'supervisor'));
    const id = firstRecordId(database, 'customer');
    const readsOrders = ({statements}) => statements.some(({sql}) => /"salesOrder".*LIMIT 30/s.test(sql));
    const goBack = () => page.evaluate(() => probe.step(() => history.back()));

    expect(readsOrders(await openLink(page, '#/Orders/List'))).toBe(true);
    await openLink(page, '#/Tasks/Reminders');
    expect(readsOrders(await goBack())).toBe(false);

    await openLink(page, '#/Tasks/Reminders');
    await openLink(page, `#/Customers/Form?id=${id}`);
    const save = await page.getByRole('button', {name: 'Save'}).evaluate(button => probe.step(() => button.click()));
    expect(save.statements.map(({sql}) => sql)).toContain('COMMIT');
    expect(readsOrders(save)).toBe(false);
    expect(readsOrders(await goBack())).toBe(true);
});

test('a search in a list that was scrolled shows its best match first', async () => {
    const {page, url} = await openDevice();
    await startAs(page, url, firstUserId(database, 'supervisor'), '#/Customers/List');
    const list = page.locator('[role=main] div[tabindex="0"]:not([role])');
    await list.evaluate(box => probe.step(() => (box.scrollTop = box.scrollHeight)));
    expect(await list.evaluate(box => box.scrollTop)).toBeGreaterThan(500);

    await page.getByRole('searchbox').fill('ma');
    await expect.poll(() => list.evaluate(box => box.scrollTop)).toBe(0);
    expect(await list.getByRole('button').first().innerText()).toMatch(/\bM[aá]/);
});
