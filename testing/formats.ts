import {gunzipSync, gzipSync} from 'fflate';
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

/** Each data version keeps a device database, a backup and a server database, all of one small organisation. */
const FOLDER = 'testing/formats';

export const formatPath = (version: number, file = '') => join(FOLDER, `v${version}`, file);

export const keptVersions = () => readdirSync(FOLDER).map(name => Number(name.slice(1)));

export function packDatabase(from: string, to: string): void {
    writeFileSync(to, gzipSync(readFileSync(from), {level: 9, mtime: 0}));
}

export function unpackDatabase(from: string, to: string): void {
    writeFileSync(to, gunzipSync(readFileSync(from)));
}
