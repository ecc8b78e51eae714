import {expect, test} from 'vitest';
import {openOrganization, WIDTHS} from './support/app';

const ticks = app => app.page.getByRole('main').getByText('Done', {exact: true}).count();
const goHome = app => app.page.getByRole('link', {name: 'Home', exact: true}).click();

test.each(WIDTHS)('Home leads a new organisation to its first route, ticking off each step: %s', async width => {
    const app = await openOrganization(width);
    await app.see('Your first route');
    expect(await ticks(app)).toBe(0);
    await app.shot('first-route-start');

    await app.tap('Type one in');
    await app.fill('Name', 'Ana Souza');
    await app.tap('Save');
    await expect.poll(() => ticks(app)).toBe(1);

    await app.tap('Place a farm');
    await app.fillAll({'Property name': 'Sítio Boa Vista', Point: '-24.9, -53.4'});
    await app.tap('Save');
    await app.page.waitForURL(url => !url.hash.includes('Form'));
    await goHome(app);
    await expect.poll(() => ticks(app)).toBe(2);
    await app.shot('first-route-half');

    await app.tap('Choose whom to visit');
    await app.tap(/^Schedule Ana Souza/);
    await app.see('Ana Souza: ');
    await goHome(app);
    await expect.poll(() => ticks(app)).toBe(3);

    await app.tap('Build route');
    await app.see('Ordered nearest-next');
    await goHome(app);
    await app.see('Hello, Marta');
    await app.notSee('Your first route');
});

test('a sheet with positions does two steps at once, and the guide can be put away for good', async () => {
    const app = await openOrganization();
    await app.tap('Import a spreadsheet');
    const buffer = Buffer.from('Name,Property,Latitude,Longitude\nAna Souza,Boa Vista,-24.9,-53.4');
    await app.upload('Choose a file', {name: 'customers.csv', mimeType: 'text/csv', buffer});
    await app.tap(/^Import 1/);
    await app.see('imported');
    await goHome(app);
    await expect.poll(() => ticks(app)).toBe(2);

    await app.tap('Hide this guide');
    await app.notSee('Your first route');
    await app.page.reload();
    await app.see('No backup yet');
    expect(await app.hasControl('Hide this guide')).toBe(false);
});

test('every import screen offers a template, and the boundary one imports as it is', async () => {
    const app = await openOrganization();
    for (const route of ['Customers/Import', 'Products/Import', 'Harvest/Import', 'Windows/Import']) {
        await app.open(route);
        await app.control('Get a template');
        await goHome(app);
    }
    await app.tap('Type one in');
    await app.fill('Name', 'Ana Souza');
    await app.tap('Save');
    await app.tap('Place a farm');
    await app.fillAll({'Property name': 'Boa Vista', Point: '-24.9, -53.4'});
    await app.tap('Save');
    await app.page.waitForURL(/Properties\/Detail/);
    await app.open('Properties/Import', {id: app.page.url().match(/id=([\w-]+)/)[1]});

    const {name, bytes} = await app.download('Get a template');
    await app.upload('Choose a file', {name, mimeType: 'application/xml', buffer: Buffer.from(bytes)});
    await app.see('Plot 2');
});

test('an administrator who changes language can have the starter crops and templates renamed', async () => {
    const app = await openOrganization();
    await app.open('More/Menu');
    await app.tap('Português (Brasil)');
    await app.tap('Traduzir');
    await app.notSee('Traduzir');
    await app.open('Crops/List');
    await app.see('Soja');
    await app.open('Projects/Templates');
    await app.see('Custeio agrícola');
    await app.open('Projects/CreditLines');
    await app.see(/^Custeio .*\d{4}\/\d\d$/);
});

test('a link to a screen that the role may not use says so', async () => {
    const app = await openOrganization();
    await app.addUser('agent');
    await app.switchTo('agent');
    await app.open('Settings/Organization');
    await app.see('Your role (Field agent) cannot use this screen');
    expect(await app.hasControl('Save')).toBe(false);
    await app.tap('Go to Home');
    await app.see('Hello, ');
});
