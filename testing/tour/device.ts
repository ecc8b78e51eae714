import {createReadStream} from 'node:fs';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {basename, join} from 'node:path';
import type {Page} from 'playwright-core';
import type {Step} from './probe';

const STORE_NAME = 'tour';
const SQLITE = 'node_modules/@sqlite.org/sqlite-wasm/dist';
/** A screen that reads next to nothing, and that closes the screens before it. */
export const RESTING_LINK = '#/More/Menu';

/** Copies a database from the page's side, with the same library and pool as the app's worker. */
const importer = (source: string) => `
    const sqlite = await (await import('${source}/index.mjs')).default();
    const pool = await sqlite.installOpfsSAHPoolVfs({name: 'field-crm'});
    const reader = (await fetch('${source}/database')).body.getReader();
    await pool.importDb('/${STORE_NAME}', async () => (await reader.read()).value);
    pool.pauseVfs();
    postMessage('done');`;

/** Puts a SQLite file that was written in Node into the browser's storage for the app's origin. */
export async function installDatabase(page: Page, appUrl: string, file: string): Promise<void> {
    const server = createServer(({url = ''}, response) => {
        const path = url === '/database' ? file : join(SQLITE, basename(url));
        const type = url.endsWith('.mjs') ? 'text/javascript' : 'application/wasm';
        createReadStream(path).pipe(
            response.writeHead(200, {'content-type': type, 'access-control-allow-origin': '*'}),
        );
    });
    await new Promise<void>(listening => server.listen(0, '127.0.0.1', listening));
    try {
        await page.goto(`${appUrl}manifest.webmanifest`);
        await page.evaluate(code => {
            const script = URL.createObjectURL(new Blob([code], {type: 'text/javascript'}));
            return new Promise((done, failed) => {
                const onerror = (event: ErrorEvent) => failed(new Error(event.message));
                Object.assign(new Worker(script, {type: 'module'}), {onmessage: () => done(null), onerror});
            });
        }, importer(`http://127.0.0.1:${(server.address() as AddressInfo).port}`));
    } finally {
        server.close();
    }
}

/** Starts the app as someone who was signed in when it was last closed. */
export async function startAs(page: Page, appUrl: string, userId: string, link = RESTING_LINK): Promise<Step> {
    await page.goto(`${appUrl}manifest.webmanifest`);
    await page.evaluate(async account => {
        const opening = indexedDB.open('field-crm', 1);
        opening.onupgradeneeded = () => opening.result.createObjectStore('entries');
        await new Promise(opened => (opening.onsuccess = opened));
        const writing = opening.result.transaction('entries', 'readwrite');
        writing.objectStore('entries').put(account, 'signed-in');
        await new Promise(written => (writing.oncomplete = written));
        opening.result.close();
    }, JSON.stringify({userId, storeName: STORE_NAME}));
    await page.goto(appUrl + link, {waitUntil: 'commit'});
    return page.evaluate('startedUp');
}

export function openLink(page: Page, link: string): Promise<Step> {
    return page.evaluate(hash => probe.step(() => (location.hash = hash)), link);
}
