import {appendFileSync, cpSync} from 'node:fs';
import {join} from 'node:path';
import {preview} from 'vite';
import {expect, onTestFinished, test} from 'vitest';
import {backupBytes} from '../testing/backups';
import {openFarm} from '../testing/visits';
import {scratchFolder} from '../testing/sync/servers';
import {openApp, openOrganization} from './support/app';
import {addCustomer} from './support/records';
import {restoreOnNewProfile} from './support/restore';

const valueOf = (app, label) => expect.poll(async () => (await app.field(label)).inputValue());

/** Ends the browser's processes with no warning, and opens the same profile at the same link. */
async function killAndReopen(app, profile) {
    const url = app.page.url();
    const browser = await app.context.browser().newBrowserCDPSession();
    const {processInfo} = await browser.send('SystemInfo.getProcessInfo');
    const closed = new Promise(resolve => app.context.once('close', resolve));
    // The main process goes last: with it gone the others would end by themselves, in good order.
    processInfo.sort((a, b) => (a.type === 'browser') - (b.type === 'browser'));
    processInfo.forEach(({id}) => process.kill(id, 'SIGKILL'));
    await closed;
    return openApp('phone', {profile, url});
}

test('a kill in the middle of a visit keeps the check-in, the notes, a half-typed figure and a task', async () => {
    const [farm, profile] = [await openFarm(), scratchFolder()];
    await farm.actAs('admin');
    const visit = await farm.addVisit({agentId: farm.users.admin.id});
    let app = await restoreOnNewProfile('phone', await backupBytes(), {profile});
    await app.open('Visits/Detail', {id: visit.id});
    await app.tap('Check in');
    await app.see('In progress', {exact: true});
    await app.tap('Add an observation');
    await app.fill('Count', '3,5,');
    await app.page.waitForTimeout(1500);
    // From here on the record's own save never comes round, as if the kill came just before it.
    await app.page.evaluate(() => {
        const schedule = window.setTimeout;
        window.setTimeout = (run, delay) => schedule(run, delay > 500 ? 600_000 : delay);
    });
    await app.fill('Notes for the grower', 'Spray by Friday.');
    await app.tap('Add a need');
    await app.fill('What needs doing', 'Send a seed');
    await app.page.waitForTimeout(1000);

    app = await killAndReopen(app, profile);
    await valueOf(app, 'Notes for the grower').toBe('Spray by Friday.');
    await valueOf(app, 'Count').toBe('3,5,');
    await app.fill('Count', '3.5');
    await app.see('All saved');
    await app.tap('Add a need');
    await valueOf(app, 'What needs doing').toBe('Send a seed');
    await app.tap('Save');
    await app.tap('Briefing');
    await app.see('GPS ±8 m · on the property');
});

test('a kill in the middle of an import leaves none of it, and all that was there before', async () => {
    const profile = scratchFolder();
    const lines = ['Name,Property', ...Array.from({length: 8000}, (_, index) => `Grower ${index},Farm`)];
    const file = {name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n'))};
    let app = await openOrganization('phone', {profile});
    await addCustomer(app, 'Earlier');
    await app.open('Customers/Import');
    await app.upload('Choose a file', file);
    await app.tap('Import 8,000 rows');
    // The page stops where it is once a third is written, so that the kill cannot come too late.
    await app.page.waitForFunction(() => {
        const bar = document.querySelector('[role=dialog] [aria-valuenow]');
        const isUnderWay = bar && bar.ariaValueNow / bar.ariaValueMax > 0.3;
        return isUnderWay && (window.setTimeout = () => 0);
    });

    app = await killAndReopen(app, profile);
    await app.upload('Choose a file', file);
    await app.control('Import 8,000 rows');
    expect(await app.page.getByText(/^8,000 (new|already here)$/).allTextContents()).toEqual([
        '8,000 new',
        '8,000 new',
    ]);
    await app.open('Customers/List');
    await app.see('Earlier');
});

test('a draft that outlives its save warns against saving it twice, and that of a refused save does not', async () => {
    const app = await openOrganization();
    await app.open('Customers/Form');
    await app.fillAll({Name: 'Vânia', 'Tax ID': '111'});
    await app.tap('Save');
    await app.page.getByRole('alert').first().waitFor();
    await app.page.reload();
    await app.see('What you had typed was kept.');

    await app.fill('Tax ID', '');
    // As if the page went away once the record was stored.
    await app.page.evaluate(() => void (IDBObjectStore.prototype.delete = IDBObjectStore.prototype.get));
    await app.tap('Save');
    await app.page.waitForURL(url => !url.hash.includes('Form'));
    await app.page.reload();
    await app.open('Customers/Form');
    await app.see('The app closed while saving this.');
    await valueOf(app, 'Name').toBe('Vânia');
    await app.shot('interrupted-save');
    await app.tap('Discard');
    await valueOf(app, 'Name').toBe('');
});

test('a full disk says so, at the start and in a form, and all goes on once there is room', async () => {
    const app = await openOrganization('phone', {allowErrors: /quota|SQLITE_(IOERR|CANTOPEN)|field-crm:/i});
    const origin = new URL(app.page.url()).origin;
    const devtools = await app.context.newCDPSession(app.page);
    const setRoom = quotaSize => devtools.send('Storage.overrideQuotaForOrigin', {origin, quotaSize});
    await app.open('Customers/Form');
    await setRoom(1);
    await app.page.reload();
    await app.see('This device is out of space');
    await setRoom(undefined);
    await app.tap('Try again');

    // An open file has room set aside for it, so here its writes fail as they do once that is used up.
    const [database] = app.page.workers();
    await app.fill('Name', 'Vânia');
    const write = await database.evaluateHandle(() => FileSystemSyncAccessHandle.prototype.write);
    await database.evaluate(() => {
        FileSystemSyncAccessHandle.prototype.write = () => {
            throw new DOMException('No space available for this operation', 'QuotaExceededError');
        };
    });
    await app.tap('Save');
    await app.page.getByRole('alert').filter({hasText: 'Free some space and try again.'}).first().waitFor();
    await valueOf(app, 'Name').toBe('Vânia');

    await write.evaluate(whole => void (FileSystemSyncAccessHandle.prototype.write = whole));
    await app.tap('Save');
    await app.page.waitForURL(url => !url.hash.includes('Form'));
    await app.open('Customers/List');
    await app.page.reload();
    await app.see('Vânia');
    expect(await app.page.getByText('Vânia').count()).toBe(1);
});

test('a screen that crashes offers another try and a way back, and keeps its draft', async () => {
    const app = await openOrganization('phone', {allowErrors: /Broken formatter/});
    await app.open('Orders/Form');
    await app.fill('Notes', 'Deliver at the lower gate');
    const format = await app.page.evaluateHandle(() =>
        Object.getOwnPropertyDescriptor(Intl.NumberFormat.prototype, 'format'),
    );
    await app.page.evaluate(() => {
        const get = () => {
            throw new Error('Broken formatter');
        };
        Object.defineProperty(Intl.NumberFormat.prototype, 'format', {get});
    });
    await app.fill('Quantity', '2');
    await app.see('This screen ran into a problem');
    await app.shot('crash');
    expect(await app.hasControl('Back')).toBe(true);

    await format.evaluate(whole => void Object.defineProperty(Intl.NumberFormat.prototype, 'format', whole));
    await app.tap('Try again');
    await valueOf(app, 'Notes').toBe('Deliver at the lower gate');
});

test('a new version is offered only once the open form is saved', async () => {
    const outDir = scratchFolder();
    cpSync('dist/web', outDir, {recursive: true});
    const server = await preview({logLevel: 'warn', build: {outDir}, preview: {host: '127.0.0.1', port: 0}});
    onTestFinished(() => server.close());
    const app = await openOrganization('phone', {url: server.resolvedUrls.local[0], serviceWorkers: 'allow'});
    await app.page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
    await app.open('Customers/Form');
    await app.fill('Name', 'Vânia');

    appendFileSync(join(outDir, 'sw.js'), '\n// The next version.');
    const registration = await app.page.evaluateHandle(async () => (await navigator.serviceWorker.ready).update());
    await expect.poll(() => registration.evaluate(({waiting}) => !!waiting)).toBe(true);
    await app.page.waitForTimeout(1000);
    expect(await app.hasControl('Update')).toBe(false);

    await app.tap('Save');
    await app.see('A new version is ready.');
    await Promise.all([app.page.waitForEvent('load'), app.tap('Update')]);
    await app.open('Customers/List');
    await app.see('Vânia');
});
