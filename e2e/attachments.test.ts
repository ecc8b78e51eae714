import {describe, expect, test} from 'vitest';
import {Attachment, Customer, Project} from '../src/entities';
import {updateRecord} from '../src/services/database';
import {backupBytes} from '../testing/backups';
import {pdfText} from '../testing/pdfText';
import {blankPng} from '../testing/pictures';
import {openSampleWorkspace} from '../testing/workspace';
import {WIDTHS} from './support/app';
import {restoreOnNewProfile} from './support/restore';

const file = (name, content) => ({name, mimeType: 'application/octet-stream', buffer: Buffer.from(content)});

/** A picture as large as a phone's camera takes. */
async function largePhoto({page}) {
    const base64 = await page.evaluate(() => {
        const canvas = Object.assign(document.createElement('canvas'), {width: 4000, height: 3000});
        Object.assign(canvas.getContext('2d'), {fillStyle: 'olivedrab'}).fillRect(0, 1000, 4000, 2000);
        return canvas.toDataURL().split(',')[1];
    });
    return file('IMG 01.png', Buffer.from(base64, 'base64'));
}

describe.each(WIDTHS)('attachments at %s width', width => {
    test('a photo is scaled, captioned, removed and brought back, and a bad file is refused by name', async () => {
        const {sample, actAs} = await openSampleWorkspace();
        await actAs('admin');
        const app = await restoreOnNewProfile(width, await backupBytes());
        const {id} = sample.all(Project).find(({stage}) => stage === 'idea');
        await app.open('Projects/Detail', {id, tab: 'documents'});

        // A picture is scaled whichever button it comes through.
        const [broken, large] = [file('broken.jpg', 'not a picture'), await largePhoto(app)];
        if (width === 'notebook') {
            await app.upload('Attach file', large);
            await app.control(/^Open Photo \d/);
        }
        await app.upload('Choose photo', width === 'notebook' ? broken : [broken, large]);
        await app.see('broken.jpg could not be read as a picture');
        await app.upload('Attach file', file('scan.pdf', '<html>'));
        await app.see('scan.pdf is empty or damaged');
        await app.upload('Attach file', file('Análise de solo.txt', 'pH 5.4'));
        const saved = await app.download('Análise de solo.txt');
        expect([saved.name, Buffer.from(saved.bytes).toString()]).toEqual(['Análise de solo.txt', 'pH 5.4']);

        await app.page.reload();
        await app.tap(/^Open Photo \d/);
        const picture = app.page.getByRole('dialog').locator('img');
        await expect
            .poll(() => picture.evaluate(image => [image.naturalWidth, image.naturalHeight]))
            .toEqual(width === 'notebook' ? [2400, 1800] : [1600, 1200]);
        await app.fill('Caption', 'Shed roof');
        await app.shot('attachment');
        await app.tap('Save');
        await app.page.getByRole('dialog').waitFor({state: 'detached'});
        await app.tap('Open Shed roof');
        await app.page.getByRole('dialog').getByRole('button', {name: 'Remove'}).click();
        await app.notSee('Shed roof');
        await app.tap('Undo');
        await (await app.control('Open Shed roof')).scrollIntoViewIfNeeded();
        await app.shot('attachments');
    });
});

test('a refusal inside a sheet shows in front of it', async () => {
    const {sample, actAs} = await openSampleWorkspace();
    await actAs('admin');
    // The workspace has the sample's records and none of its files.
    const app = await restoreOnNewProfile('phone', await backupBytes());
    const photo = sample.all(Attachment).find(({recordId}) => sample.all(Project).some(({id}) => id === recordId));
    await app.open('Projects/Detail', {id: photo.recordId, tab: 'documents'});
    await app.see('Not downloaded');
    await app.tap(`Open ${photo.caption}`);
    await app.tap('Share');
    await app.page.getByRole('dialog').getByText('This file is not on this device yet').waitFor();
    await app.shot('attachment-missing');
});

test("a checklist's scans are scaled by either button, and a picture of too many pixels is refused", async () => {
    const {sample, actAs} = await openSampleWorkspace();
    await actAs('admin');
    const app = await restoreOnNewProfile('phone', await backupBytes());
    const project = sample.all(Project).find(({stage}) => stage === 'idea');
    await app.open('Projects/Detail', {id: project.id, tab: 'documents'});
    await app.tap(project.checklist.at(-1).name);
    const sheet = app.page.getByRole('dialog');
    async function upload(button, picked) {
        const chooser = app.page.waitForEvent('filechooser');
        await sheet.getByRole('button', {name: button}).click();
        await (await chooser).setFiles(picked);
    }
    const sizes = () => sheet.locator('img').evaluateAll(all => all.map(one => [one.naturalWidth, one.naturalHeight]));

    await upload('Attach file', file('deed.png', blankPng(3000, 4000)));
    await app.see('deed.jpg');
    await upload('Choose photo', await largePhoto(app));
    await expect.poll(sizes).toEqual([
        [1800, 2400],
        [2400, 1800],
    ]);

    await upload('Attach file', file('bomb.png', blankPng(25000, 25000)));
    await sheet.getByText('bomb.png is 25,000 × 25,000 pixels. A picture can have up to 120 megapixels').waitFor();
    await app.shot('attachment-bomb');
});

test('a dossier made offline has its Japanese and Arabic names', async () => {
    const {sample, actAs} = await openSampleWorkspace();
    await actAs('admin');
    const {id, customerId} = sample.all(Project).find(({stage}) => stage === 'idea');
    await updateRecord(Customer, customerId, {name: '田中 農園'});
    await updateRecord(Project, id, {title: 'مزرعة النور'});
    const app = await restoreOnNewProfile('notebook', await backupBytes(), {serviceWorkers: 'allow'});
    await app.page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
    await app.context.setOffline(true);
    await app.page.reload();

    await app.open('Projects/Detail', {id});
    await app.tap('Dossier');
    const {bytes} = await app.download('Dossier (PDF)');
    expect(await pdfText(bytes)).toMatch(/مزرعة النور.*田中 農園/);
});
