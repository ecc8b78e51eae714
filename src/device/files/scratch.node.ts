import {mkdirSync, mkdtempSync, rmSync} from 'node:fs';
import {join, resolve} from 'node:path';

let folder: string | undefined;

/** In Node the device's storage is a folder that lasts as long as the process. The first call says where. */
export function makeScratch(root = '.cache/devices'): string {
    if (!folder) {
        mkdirSync(root, {recursive: true});
        const made = (folder = mkdtempSync(join(resolve(root), 'device-')));
        process.on('exit', () => rmSync(made, {recursive: true, force: true}));
    }
    return folder;
}

export const scratchPath = (...parts: string[]) => join(makeScratch(), ...parts);
