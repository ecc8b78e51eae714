import {act} from '@testing-library/react-native';
import {app, launch} from '../../testing/phone/app';
import {allAreas} from '../navigation/area';
import {t} from '../locales';
import {dateAt} from '../rules/dates';
import {seasonOf} from '../rules/seasons';
import {viewDemoAs} from '../services/accounts/demo';
import {currentSession} from '../services/session';

/** The table that a screen's `id` is from, by the screen or by its area. */
const TABLES = {
    Actions: 'tacticalAction',
    Credit: 'creditProposal',
    Crops: 'crop',
    'Crops/Package': 'inputPackage',
    Customers: 'customer',
    Harvest: 'harvestPlan',
    Logistics: 'load',
    Orders: 'salesOrder',
    Plots: 'plot',
    Products: 'product',
    Projects: 'project',
    'Projects/CreditLine': 'creditLine',
    'Projects/Template': 'projectTemplate',
    Properties: 'property',
    Receipts: 'productionReceipt',
    Trips: 'trip',
    Users: 'user',
    Visits: 'visit',
};

/** Other params by which screens name a record. */
const REFERENCES = {
    customerId: 'customer',
    propertyId: 'property',
    visitId: 'visit',
    planId: 'harvestPlan',
    projectId: 'project',
    templateId: 'projectTemplate',
};

/** The demo never syncs, so these have no record to show. */
const WITHOUT_RECORD = {'Sync/Conflict': {type: 'customer', id: 'none'}, 'Sync/Review': {id: 'none'}};

async function firstId(table) {
    // Only a project's visit has an inspection report.
    const order = table === 'visit' ? 'projectId IS NULL, id' : 'id';
    const [row] = await currentSession().store.run(`SELECT id FROM "${table}" ORDER BY ${order} LIMIT 1`);
    return row?.id;
}

async function paramsFor(route) {
    const table = TABLES[route] ?? TABLES[route.split('/')[0]];
    const params = {id: table && (await firstId(table)), season: seasonOf(dateAt(Date.now()))};
    for (const [name, source] of Object.entries(REFERENCES)) {
        params[name] = await firstId(source);
    }
    return params;
}

test('every screen shows the demo without an error', async () => {
    const faults = [];
    let current = 'start';
    jest.spyOn(console, 'error').mockImplementation((...parts) =>
        faults.push(`${current}: ${parts.join(' ').slice(0, 400)}`),
    );
    await launch();
    await app.tap('Open the demo');
    await app.see('Hello, ');
    await act(() => viewDemoAs('admin'));
    await app.settle();

    const routes = allAreas()
        .flatMap(area => Object.keys(area.screens))
        .filter(route => route !== 'Accounts/Starting');
    for (current of routes) {
        const goBack = await app.open(current, WITHOUT_RECORD[current] ?? (await paramsFor(current)));
        const failures = [
            t('common.screenFailed'),
            t('errors.failed', {detail: ''}),
            ...(WITHOUT_RECORD[current] ? [] : [t('errors.notFound')]),
        ];
        await app.settle();
        const texts = app.texts();
        if (texts.some(text => failures.some(failure => text.startsWith(failure)))) {
            faults.push(`${current}: ${texts.join(' | ').slice(0, 400)}`);
        } else if (
            app.front().queryAllByRole('heading').length === 0 ||
            app.front().queryAllByLabelText(t('common.loading')).length > 0
        ) {
            faults.push(`${current}: nothing was shown`);
        }
        await goBack();
    }
    expect(routes).toContain('Home/Hub');
    expect(faults).toEqual([]);
});
