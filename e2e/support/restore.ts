import {openApp} from './app';
import {PASSWORD} from './driver';

export const asUpload = bytes => ({name: 'coop.fieldcrm.zip', mimeType: 'application/zip', buffer: Buffer.from(bytes)});

/** A new browser profile that holds the backup's organisation, with its administrator signed in. */
export async function restoreOnNewProfile(width, bytes, options = {}) {
    const app = await openApp(width, options);
    await app.tap('Restore a backup');
    await app.shot('restore-choose');
    await app.upload('Choose backup file', asUpload(bytes));
    await app.fill('New password', PASSWORD);
    await app.shot('restore-set-up');
    await app.tap('Restore');
    await app.tap('I have written it down');
    await app.see('Backed up today');
    return app;
}
