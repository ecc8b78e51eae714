import {gunzipSync, gzipSync} from 'fflate';
import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import pg from 'pg';

/** Each data version keeps a device database, a backup and a server database of each kind, all of one small organisation. */
const FOLDER = 'testing/formats';

export const formatPath = (version: number, file = '') => join(FOLDER, `v${version}`, file);

export const keptVersions = () => readdirSync(FOLDER).map(name => Number(name.slice(1)));

export function packDatabase(from: string, to: string): void {
    writeFileSync(to, gzipSync(readFileSync(from), {level: 9, mtime: 0}));
}

export function unpackDatabase(from: string, to: string): void {
    writeFileSync(to, gunzipSync(readFileSync(from)));
}

/** As plain statements, without psql's own commands, so that loading it takes only the driver. */
export function dumpPostgres(url: string, to: string): void {
    const options = ['--no-owner', '--no-privileges', '--rows-per-insert=500', url];
    const dump = execFileSync('pg_dump', options, {encoding: 'utf8', maxBuffer: Infinity});
    writeFileSync(to, gzipSync(Buffer.from(dump.replace(/^\\(un)?restrict .*$/gm, '')), {level: 9, mtime: 0}));
}

export async function loadPostgres(from: string, url: string): Promise<void> {
    const client = new pg.Client(url);
    await client.connect();
    await client.query(Buffer.from(gunzipSync(readFileSync(from))).toString()).finally(() => client.end());
}
