import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {openApp, openDemo, WIDTHS} from './support/app';

/** Looks through the page's stored photos, and every byte of its private file system. */
function storedTraces(page) {
    return page.evaluate(async () => {
        const traces = (await caches.keys()).filter(name => name.endsWith('/demo'));
        async function search(folder) {
            for await (const entry of folder.values()) {
                if (entry.kind === 'directory') {
                    await search(entry);
                } else if (/Vale Verde/.test(await (await entry.getFile()).text())) {
                    traces.push(entry.name);
                }
            }
        }
        await search(await navigator.storage.getDirectory());
        return traces;
    });
}

test.each(WIDTHS)('acceptance 11: the demo blocks an edit, and leaving it removes the sample data', async width => {
    const app = await openDemo(width);
    await app.tap('Customers');
    await app.tap(/Cascavel/);
    await app.tap('Edit customer');
    await app.fill('Name', 'Changed');
    await app.tap('Save');
    await app.see('The demo is read-only, so nothing was saved.');
    // Its records are only in memory.
    expect(await storedTraces(app.page)).toEqual(['field-crm-files/demo']);

    await app.tap('Leave the demo');
    await app.see('Open the demo');
    await expect.poll(() => storedTraces(app.page).catch(() => 'still changing')).toEqual([]);
});

test('a demo that the app was closed in is cleared away at the next start', async () => {
    const profile = mkdtempSync(join(tmpdir(), 'field-crm-'));
    onTestFinished(() => rmSync(profile, {recursive: true, force: true}));
    const first = await openDemo('phone', {profile});
    await first.context.close();

    const second = await openApp('phone', {profile});
    await second.see('Open the demo');
    expect(await storedTraces(second.page)).toEqual([]);
});

test('the demo is told again in a new language, to the same role', async () => {
    const app = await openDemo();
    await app.viewAs('supervisor');
    await app.open('More/Menu');
    await app.tap('Português (Brasil)');
    await app.tap('Culturas e pacotes');
    await app.see('Algodão');
    await app.see('Supervisor');
});
