import {existsSync, readFileSync} from 'node:fs';
import {basename, resolve} from 'node:path';

/** Reference files with known answers. They may not be redistributed, so tests that need them skip without them. */
const folder = resolve(process.env.REFERENCE_DATA ?? '../shared/data');

export const hasOutsideData = existsSync(folder);

export const outsidePath = (path: string) => resolve(folder, path);

export const outsideFile = (path: string) => ({
    name: basename(path),
    bytes: new Uint8Array(readFileSync(outsidePath(path))),
});

export const outsideJson = (path: string) => JSON.parse(readFileSync(outsidePath(path), 'utf8'));
