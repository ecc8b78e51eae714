import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {chromium} from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** CHROMIUM_PATH, else a Chromium on PATH, else the one that Playwright has installed. */
export function findChromium() {
    const onPath = process.env.PATH.split(delimiter).flatMap(folder => NAMES.map(name => join(folder, name)));
    return [process.env.CHROMIUM_PATH, ...onPath, chromium.executablePath()].find(path => path && existsSync(path));
}

export const QUIET_FLAGS = [
    '--disable-gpu',
    '--disable-quic',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
];
