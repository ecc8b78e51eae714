import {onTestFinished} from 'vitest';
import {Organization} from '../../src/entities';
import {registerStore} from '../../testing/sync/devices';
import {startServer} from '../../testing/sync/servers';
import {openApp} from './app';
import {PASSWORD} from './driver';

/** Puts a workspace on a real server. Gives the way to open a user's own device, whose clock may be set. */
export async function serveTeam({store, users}, now = null) {
    const server = await startServer({}, `${process.cwd()}/dist/web`);
    onTestFinished(server.close);
    const office = await registerStore(server, store, users.admin);
    await office.update(Organization, office.actor.orgId, {syncEnabled: true});
    await office.sync();

    return async (who, width = 'phone') => {
        const {id: userId, email} = users[who];
        const app = await openApp(width, {url: server.address});
        // Not before the page loads: Playwright would move it on by the gap between this process's clock and the real one.
        await (now && app.context.clock.setSystemTime(now()));
        await app.open('Accounts/Reset');
        await app.fillAll({
            'E-mail': email,
            Code: (await office.api.userCode({userId})).code,
            'New password': PASSWORD,
        });
        await app.tap('Save');
        if (who === 'admin') {
            await app.tap('I have written it down');
        }
        await app.see('Hello, ');
        return app;
    };
}

export async function sync(app) {
    await app.open('Sync/Status');
    await Promise.all([app.page.waitForResponse(/api\/pull/), app.tap('Sync now')]);
    await app.see('Up to date');
}
