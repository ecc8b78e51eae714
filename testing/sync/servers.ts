import {UnsecuredJWT} from 'jose';
import {mkdirSync} from 'node:fs';
import pg from 'pg';
import {signedTokens, type Tokens} from '../../server/accounts/tokens';
import {buildApp} from '../../server/app';
import {type Database, openDatabase} from '../../server/database';
import {filesIn} from '../../server/files';
import {fetchFrom} from '../../server/inProcess';
import {serve} from '../../server/serve';
import {readSettings} from '../../server/settings';
import {scratchPath} from '../../src/device/files/scratch.node';
import {newId} from '../../src/lib/ids';
import type {ApiOptions} from '../../src/services/sync/api';
import {isThorough} from '../thorough';

export type Fetch = NonNullable<ApiOptions['fetch']>;

export interface TestServer {
    address: string;
    fetch: Fetch;
    db: Database;
    tokens: Tokens;
    filesFolder: string;
    close(): Promise<unknown>;
}

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;
if (process.env.REQUIRE_POSTGRES && !POSTGRES_URL) {
    throw new Error('The PostgreSQL tests may not be skipped here: set TEST_DATABASE_URL');
}

export function scratchFolder(): string {
    const folder = scratchPath(newId());
    mkdirSync(folder);
    return folder;
}

/** Makes an empty database on the PostgreSQL server of TEST_DATABASE_URL. */
export async function createPostgresDatabase(): Promise<{url: string; drop(): Promise<void>}> {
    const name = `test_${newId().replace(/-/g, '')}`;
    const administer = async (statement: string) => {
        const client = new pg.Client(POSTGRES_URL);
        await client.connect();
        await client.query(statement).finally(() => client.end());
    };
    await administer(`CREATE DATABASE ${name}`);
    const url = Object.assign(new URL(POSTGRES_URL as string), {pathname: name}).href;
    return {url, drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`)};
}

/** The real server on loopback, on SQLite unless the variables name another database. */
export async function startServer(variables: NodeJS.ProcessEnv = {}, webFolder?: string): Promise<TestServer> {
    const settings = readSettings({PORT: '0', DATA_DIR: scratchFolder(), LOG_LEVEL: 'silent', ...variables});
    return {...(await serve(settings, webFolder)), fetch, tokens: signedTokens, filesFolder: settings.filesFolder};
}

export async function startPostgresServer(): Promise<TestServer> {
    const {url, drop} = await createPostgresDatabase();
    const server = await startServer({DATABASE_URL: url});
    return {...server, close: () => server.close().then(drop)};
}

export interface Switches {
    delayMs: number;
    isOffline: boolean;
    /** Answers every call with this status. */
    refuseWith: number | null;
}

/** The same for a user every time, and it never expires. */
const fixedToken: Tokens['issue'] = async ({userId, orgId}) => new UnsecuredJWT({sub: userId, orgId}).encode();
const fixedTokens: Tokens = {
    issue: fixedToken,
    isValid: async (token, holder) => token === (await fixedToken(holder, 0)),
};

/** The server's calls over a store in memory, with no socket. */
export async function startStandIn(): Promise<TestServer & {switches: Switches}> {
    const switches: Switches = {delayMs: 0, isOffline: false, refuseWith: null};
    const db = await openDatabase(':memory:');
    const filesFolder = scratchFolder();
    const app = await buildApp({db, files: filesIn(filesFolder), tokens: fixedTokens, now: Date.now});

    const answer: Fetch = async (url, request) => {
        if (switches.delayMs > 0) {
            await new Promise(resume => setTimeout(resume, switches.delayMs));
        }
        if (switches.isOffline) {
            throw new TypeError('Network request failed');
        }
        if (switches.refuseWith) {
            return Response.json({problems: [{path: '', key: 'errors.notAllowed'}]}, {status: switches.refuseWith});
        }
        return fetchFrom(app)(url, request);
    };
    const close = () => app.close().then(() => db.destroy());
    return {address: 'https://stand-in.invalid', fetch: answer, db, tokens: fixedTokens, filesFolder, switches, close};
}

/** What the contract suite runs against. */
export const SERVER_KINDS = [
    {name: 'the stand-in', start: startStandIn, isSkipped: !isThorough},
    {name: 'SQLite', start: () => startServer(), isSkipped: false},
    {name: 'PostgreSQL', start: startPostgresServer, isSkipped: !POSTGRES_URL},
];
