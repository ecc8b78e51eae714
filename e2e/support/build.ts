import {execSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {preview} from 'vite';
import {launch} from './browser';
import {driverFor} from './driver';

/** Most stories start from a copy of this profile. */
async function registerIn(profile, url) {
    const context = await launch('phone', profile);
    const [page] = context.pages();
    await page.goto(url);
    const app = driverFor(page, 'phone');
    await app.register();
    await app.settle();
    await context.close();
}

/** Builds the notebook app as it ships and serves it on loopback. SKIP_BUILD=1 reuses the last build. */
export default async function setup({provide}) {
    if (!process.env.SKIP_BUILD) {
        execSync('npx vite build -l warn', {stdio: 'inherit', env: {...process.env, NODE_ENV: 'production'}});
    }
    // Vite would compress the scripts again for every story.
    const headers = {'Content-Encoding': 'identity'};
    const server = await preview({logLevel: 'warn', preview: {host: '127.0.0.1', port: 0, headers}});
    provide('appUrl', server.resolvedUrls.local[0]);
    const profiles = mkdtempSync(join(tmpdir(), 'field-crm-profiles-'));
    await registerIn(join(profiles, 'registered'), server.resolvedUrls.local[0]);
    provide('profiles', profiles);
    return async () => {
        await server.close();
        rmSync(profiles, {recursive: true});
    };
}
