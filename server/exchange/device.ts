import {setTimeout as pause} from 'node:timers/promises';
import {makeScratch} from '../../src/device/files/scratch.node';
import {epochOf, seenBy} from '../../src/entities/sync/protocol';
import {newId} from '../../src/lib/ids';
import {openStore} from '../../src/services/database/store';
import {beginSession, endSession} from '../../src/services/session';
import {createApi} from '../../src/services/sync/api';
import {newLink, readPosition, saveLink} from '../../src/services/sync/link';
import {pullChanges} from '../../src/services/sync/pullChanges';
import {pushChanges} from '../../src/services/sync/pushChanges';
import {activeAccounts, admit} from '../accounts';
import {signedTokens} from '../accounts/tokens';
import {buildApp} from '../app';
import {type Database, openDatabase} from '../database';
import {filesIn} from '../files';
import {fetchFrom} from '../inProcess';
import {readSettings} from '../settings';

/** Each push locks the organisation, so they are short, and leave a gap for the devices that wait. */
const PUSH = {characters: 100_000, gapMs: 30};

export interface Identity {
    as: string;
    organization?: string;
}

export interface Device {
    /** The server's version up to which it holds everything. */
    mark: number;
    push(): Promise<unknown>;
}

async function accountOf(db: Database, {as: email, organization}: Identity) {
    const all = await activeAccounts(db).where('email', '=', email.trim().toLowerCase()).execute();
    const found = all.filter(({orgId}) => orgId === (organization ?? orgId));
    if (found.length > 1) {
        const ids = found.map(({orgId}) => orgId).join(', ');
        throw new Error(`${email} is in several organisations. Add --organization with one of: ${ids}`);
    }
    if (found.length === 0 || found[0].uploaderId) {
        throw new Error(
            found[0] ? 'The organisation’s first upload is not complete.' : `No active user has the address ${email}.`,
        );
    }
    return found[0];
}

/**
 * Runs the work on a throwaway device of that user's, so that it has the screens' importers, exporters and scope, and
 * the server checks and merges its changes as it does anyone's.
 */
export async function onDeviceOf<Result>(
    identity: Identity,
    work: (device: Device) => Promise<Result>,
): Promise<Result> {
    const settings = readSettings(process.env);
    const db = await openDatabase(settings.database);
    try {
        const account = await accountOf(db, identity);
        const context = {db, files: filesIn(settings.filesFolder), tokens: signedTokens, now: Date.now};
        const link = {...newLink('http://localhost', account.userId), epoch: epochOf(JSON.parse(account.gaps))};
        const {token} = await admit(context, account);
        const app = await buildApp(context, {logger: {level: 'error', stream: process.stderr}});
        const calls = createApi({address: link.address, token, fetch: fetchFrom(app)});
        const api: typeof calls = {
            ...calls,
            pushCharacters: () => PUSH.characters,
            push: request => pause(PUSH.gapMs).then(() => calls.push(request)),
        };

        makeScratch(settings.dataFolder);
        const run = {store: await openStore(newId()), link, api, now: Date.now};
        await saveLink(run.store, link);
        await pullChanges(run);
        await beginSession(run.store, account.userId);
        return await work({mark: seenBy((await readPosition(link))?.cursor ?? null), push: () => pushChanges(run)});
    } finally {
        await endSession();
        await db.destroy();
    }
}
