import {unzipSync} from 'fflate';
import {describe, expect, test} from 'vitest';
import {backupBytes} from '../testing/backups';
import {openSampleWorkspace} from '../testing/workspace';
import {storeSampleFiles} from '../src/services/files';
import {openOrganization, WIDTHS} from './support/app';
import {asUpload, restoreOnNewProfile} from './support/restore';

/** Every entry but the manifest, which says when it was made. */
function contentsOf(bytes) {
    const entries = Object.entries(unzipSync(bytes)).filter(([name]) => name !== 'manifest.json');
    return Object.fromEntries(entries.map(([name, entry]) => [name, Buffer.from(entry).toString('latin1')]));
}

async function backUp(app) {
    await app.open('Backup/Maintenance');
    const file = await app.download('Back up now');
    await app.see('Backup made');
    return file;
}

describe.each(WIDTHS)('backups at %s width', width => {
    test('one made on one profile is restored on another with equal contents', async () => {
        const {store, sample, actAs} = await openSampleWorkspace();
        await storeSampleFiles(store.name, sample.files);
        await actAs('admin');
        const original = await backupBytes();

        const first = await restoreOnNewProfile(width, original);
        await first.addUser('agent', 'Added In The Browser');
        const made = await backUp(first);
        await first.shot('backup');
        expect(made.name).toMatch(/^\d{4}-\d\d-\d\d .+\.fieldcrm\.zip$/);

        const second = await restoreOnNewProfile(width, made.bytes);
        await second.page.reload();
        await second.see('Backed up today');
        const contents = contentsOf((await backUp(second)).bytes);
        expect(contents).toEqual(contentsOf(made.bytes));
        expect(Object.keys(contents)).toEqual(Object.keys(contentsOf(original)));
        expect(Object.values(contents).join()).toContain('Added In The Browser');
        expect(Object.values(contents).join()).not.toMatch(/"(password|salt|token)"/);
    });

    test('a bad file changes nothing, and an older backup keeps newer work', async () => {
        const app = await openOrganization(width);
        await app.see('No backup yet');
        await app.addUser('agent', 'Ana Before');
        const {bytes} = await backUp(app);
        await app.open('Users/List');
        await app.tap('Ana Before');
        await app.fill('Name', 'Ana After');
        await app.tap('Save');
        await app.see('Ana After');

        await app.open('Backup/Maintenance');
        await app.tap('Restore');
        await app.upload('Choose backup file', asUpload(bytes.subarray(0, 900)));
        await app.see('its download was cut short');
        await app.shot('restore-refused');
        await app.upload('Choose backup file', asUpload(bytes));
        await app.see('Changed since the backup, to be kept');
        await app.shot('restore-preview');
        await app.tap('Done');
        await app.open('Users/List');
        await app.see('Ana After');
    });
});
