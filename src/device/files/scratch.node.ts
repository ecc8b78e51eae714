import {mkdirSync, mkdtempSync, rmSync} from 'node:fs';
import {join, resolve} from 'node:path';

const root = resolve('.cache/devices');
mkdirSync(root, {recursive: true});
const folder = mkdtempSync(join(root, 'device-'));
process.on('exit', () => rmSync(folder, {recursive: true, force: true}));

/** In Node the device's storage is a folder that lasts as long as the process. */
export function scratchPath(...parts: string[]): string {
    return join(folder, ...parts);
}
