import {describe, expect, onTestFinished, test} from 'vitest';
import {issueContractCode} from '../server/accounts/codes';
import {buildSample} from '../src/sample';
import {startServer} from '../testing/sync/servers';
import {longStory, openApp, openDemo, openOrganization, WIDTHS} from './support/app';
import {PASSWORD} from './support/driver';
import {addCustomer, addProduct, fillOrder} from './support/records';

// The browser logs each refused call and each call made offline.
const allowErrors = /Failed to load resource/;

/** The real server, serving the built app, and its administrator with sync just switched on. */
async function openSynced(width, roles = []) {
    const server = await startServer({}, `${process.cwd()}/dist/web`);
    onTestFinished(server.close);
    const options = {url: server.address, allowErrors};
    const admin = await openOrganization(width, options);
    await addProduct(admin, 'Urea', '34.35');
    for (const role of roles) {
        await admin.addUser(role);
    }
    await admin.open('Sync/Status');
    await admin.see('Server sync not contracted');
    await admin.shot('sync-off');
    await admin.tap('Switch sync on');
    await admin.fillAll({'Contract code': 'WRONG', 'Your password': PASSWORD});
    await admin.tap('Switch sync on');
    await admin.see('This contract code is wrong or already used.');
    await admin.shot('sync-switch-on');
    await admin.fill('Contract code', await issueContractCode(server.db));
    await admin.tap('Switch sync on');
    await admin.see('Up to date');

    async function codeFor(name) {
        await admin.open('Users/List');
        await admin.tap(`One-time code for ${name}`);
        const code = await admin.page.getByTestId('code').textContent();
        await admin.tap('Close');
        return code;
    }
    async function join(role, name) {
        const app = await openApp(width, options);
        await app.open('Accounts/Reset');
        await app.fillAll({'E-mail': `${role}@example.com`, Code: await codeFor(name), 'New password': PASSWORD});
        await app.shot('sync-reset');
        await app.tap('Save');
        await app.see('Hello, ');
        return app;
    }
    return {admin, join, codeFor, options};
}

async function sync(app, state = 'Up to date') {
    await app.open('Sync/Status');
    await Promise.all([app.page.waitForResponse(/api\/pull/), app.tap('Sync now')]);
    await app.see(state);
}

async function editCustomer(app, id, values) {
    await app.open('Customers/Form', {id});
    await app.fillAll(values);
    await app.tap('Save');
    await app.page.waitForURL(url => !url.hash.includes('Form'));
}

const idInLink = app => /[\da-f-]{36}/.exec(app.page.url())[0];

describe.each(WIDTHS)('sync at %s width', width => {
    test('acceptance 10: an order made in airplane mode counts as 1 unsynced, and 0 after reconnecting', async () => {
        const {admin: app} = await openSynced(width);
        await addCustomer(app, 'Vânia');
        // With no service worker here, a screen's code must be fetched before the link goes.
        await fillOrder(app, 'Vânia', 'Urea', '1');
        await app.tap('Submit');
        await app.see('Pending credit');
        await app.open('Home/Hub');
        await app.see('0 unsynced');

        await app.context.setOffline(true);
        await fillOrder(app, 'Vânia', 'Urea', '10');
        await app.tap('Submit');
        await app.see('Pending credit');
        await app.open('Home/Hub');
        await app.see('1 unsynced');
        await app.see('Offline');
        await app.shot('sync-home-offline');

        await app.context.setOffline(false);
        await app.see('0 unsynced');
        await app.see('Up to date');
    });

    longStory('a lost edit is reviewed and restored, and a refused one is explained and fixed', async () => {
        const {admin, join} = await openSynced(width, ['agent']);
        const agent = await join('agent', 'Field agent One');
        await addCustomer(agent, 'Vânia Rech');
        const id = idInLink(agent);
        await sync(agent);
        await sync(admin);

        await agent.context.route('**/api/*', route => route.abort());
        await editCustomer(agent, id, {Notes: 'Wants a quote for urea', Phone: '(45) 99999-0001'});
        await editCustomer(admin, id, {Notes: 'Call after the harvest'});
        await sync(admin);
        await agent.open('Sync/Status');
        await agent.see('The server cannot be reached.');
        await agent.shot('sync-failed');
        await agent.context.unrouteAll();
        await sync(agent);
        await agent.tap('Review log');
        await agent.shot('sync-reviews');
        await agent.tap('Vânia Rech');
        await agent.see('Wants a quote for urea');
        await agent.see('Call after the harvest');
        await agent.see('Marta Admin changed the same thing later.');
        await agent.tap('Show all fields');
        await agent.shot('sync-review');
        await agent.tap('Restore the copy set aside');
        await agent.see('The two copies are the same.');
        await sync(agent);
        await sync(admin);

        await fillOrder(agent, 'Vânia Rech', 'Urea', '2');
        await agent.tap('Submit');
        await agent.see('Pending credit');
        const order = {id: idInLink(agent)};
        await sync(agent);
        await sync(admin);
        await agent.context.route('**/api/*', route => route.abort());
        await admin.open('Orders/Detail', order);
        await admin.tap('More actions');
        await admin.tap('Cancel order');
        await admin.page.getByRole('button', {name: 'Keep'}).waitFor();
        await admin.tap('Cancel order');
        await admin.see('Cancelled');
        await sync(admin);
        await agent.open('Orders/Form', order);
        await agent.fillAll({Quantity: '20', Notes: 'By Friday'});
        await agent.tap('Submit');
        await agent.page.waitForURL(url => !url.hash.includes('Form'));
        await agent.context.unrouteAll();
        await sync(agent, 'Needs your attention');
        await agent.shot('sync-status');
        await agent.open('Orders/Detail', order);
        await agent.see('R$68.70');
        await agent.shot('sync-refused-on-record');
        await agent.tap('Resolve');
        await agent.see('keep your changes to: Notes.');
        await agent.shot('sync-conflict');
        await agent.tap('Keep what I may change');
        await agent.see('By Friday');
        await agent.open('Customers/Form');
        await agent.fill('Name', 'Vania Rech');
        await agent.tap('Save');
        await agent.see('There is already one with this name.');
        await agent.tap('Yes, save');
        await agent.page.waitForURL(url => !url.hash.includes('Form'));
        await sync(agent);
        await sync(admin);

        await admin.open('Customers/Duplicates');
        await admin.see('Same name');
        await admin.shot('customers-duplicates');
        await admin.tap('Vânia Rech');
        await admin.tap('Keep the other instead');
        await admin.shot('customers-merge');
        await admin.page.getByRole('button', {name: 'Merge', exact: true}).click();
        await admin.see('A merge cannot be undone.');
        await admin.page.getByRole('button', {name: 'Merge', exact: true}).last().click();
        await admin.see('1 customer merged');
        await admin.see('R$68.70');
    });
});

longStory('an agent and an analyst see each other’s work and photos', async () => {
    const {join} = await openSynced('phone', ['agent', 'analyst']);
    const [agent, analyst] = [await join('agent', 'Field agent One'), await join('analyst', 'Credit analyst One')];
    await addCustomer(agent, 'Vânia');
    await agent.tap('New receipt');
    await agent.choose('Crop', 'Soybean');
    await agent.fillAll({'Gross weight': '30,000', Tare: '10,000', Moisture: '16', Impurity: '2'});
    const [photo] = buildSample({seed: 1, customers: 12, now: Date.now()}).files;
    await agent.upload('Choose photo', {name: 'ticket.png', mimeType: 'image/png', buffer: Buffer.from(photo.bytes)});
    await agent.page.locator('img[src^="blob:"]').waitFor({state: 'attached'});
    await agent.tap('Save');
    await agent.page.waitForURL(/Receipts\/Detail/);
    const receiptId = idInLink(agent);
    await fillOrder(agent, 'Vânia', 'Urea', '10');
    await agent.tap('Submit');
    await agent.see('Pending credit');
    const orderId = idInLink(agent);
    await agent.open('Credit/Form');
    await agent.choose('Customer', 'Vânia');
    await agent.fill('Requested amount', '5,000');
    await agent.tap('Submit');
    await agent.see('It waits for a credit analyst');
    const proposalId = idInLink(agent);
    await sync(agent);

    await sync(analyst);
    await analyst.open('Receipts/Detail', {id: receiptId});
    await expect
        .poll(() => analyst.page.locator('img[src^="blob:"]').evaluate(image => image.naturalWidth))
        .toBeGreaterThan(0);
    await analyst.open('Credit/Detail', {id: proposalId});
    await analyst.tap('Approve');
    await analyst.page.getByRole('dialog').getByRole('button', {name: 'Approve'}).click();
    await analyst.see(/^Credit analyst One · /);
    await sync(analyst);

    await sync(agent);
    await agent.open('Orders/Detail', {id: orderId});
    await agent.see('Confirmed');
});

longStory(
    'a new device signs in at the page’s own server, a password set elsewhere asks for sign-in again, and deactivation closes the app',
    async () => {
        const {admin, join, codeFor, options} = await openSynced('phone', ['agent']);
        const phone = await join('agent', 'Field agent One');
        await addCustomer(phone, 'Vânia');
        await sync(phone);

        const notebook = await openApp('notebook', options);
        await notebook.signIn('agent@example.com');
        await notebook.open('Customers/List');
        await notebook.see('Vânia');
        await notebook.signOut();
        await notebook.open('Accounts/Reset');
        await notebook.fillAll({
            'E-mail': 'agent@example.com',
            Code: await codeFor('Field agent One'),
            'New password': 'a new secret',
        });
        await notebook.tap('Save');
        await notebook.see('Hello, ');

        await addCustomer(phone, 'Odete');
        await phone.open('Sync/Status');
        await phone.see('Sign in again to sync');
        await phone.tap('Sign in');
        await phone.fill('Password', 'a new secret');
        await phone.tap('Sign in');
        await phone.see('Up to date');

        await admin.tap('agent@example.com');
        await admin.tap('Can sign in');
        await admin.tap('Save');
        await admin.see('still has 1 customer');
        await admin.tap('Yes, save');
        await admin.see('Deactivated');
        await sync(admin);
        await phone.page.reload();
        await phone.see('This account was deactivated.');
        await phone.shot('deactivated');
    },
);

test('the demo says that it never syncs', async () => {
    const app = await openDemo();
    await app.tap(/^Server sync not contracted/);
    await app.see('The demo never syncs.');
});
