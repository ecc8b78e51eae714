import {z} from 'zod';
import {ownAddress} from '../../device/network/ownAddress';
import {parse} from '../../entities/core/parse';
import {Organization} from '../../entities/Organization';
import {type AccessReply, registerRequest, resetCodeRequest} from '../../entities/sync/access';
import {derivedId} from '../../lib/ids';
import {forbid, refuse} from '../../rules/refusal';
import {parseServerAddress} from '../../rules/input/serverAddress';
import {updateRecord} from '../database';
import {openStore} from '../database/store';
import {currentSession} from '../session';
import {type Api, createApi} from '../sync/api';
import {beginFirstUpload} from '../sync/firstUpload';
import {newLink, readLink, saveLink} from '../sync/link';
import {restartSync} from '../sync/scheduler';
import {pullEssentials} from '../sync/syncOnce';
import {saveToken} from '../sync/token';
import {type Account, keepOnly, listAccounts, saveAccount} from './directory';
import {hashSecret, matchesSecret} from './secretHash';

const password = z.string().min(1);
const switchingOn = z.object({address: z.string(), contractCode: registerRequest.shape.contractCode, password});

/** What the sign-in form opens with. Null hides the field, on a device that has only local organisations. */
export async function suggestedAddress(): Promise<string | null> {
    const accounts = await listAccounts();
    return accounts.length === 0 ? ownAddress : accounts.reverse().find(({address}) => address)?.address ?? null;
}

/** Gets a token, and makes the user's own database for that server ready to enter. */
export async function joinServer(
    address: string,
    credentials: {email: string; password: string},
    getAccess: (api: Api) => Promise<AccessReply>,
): Promise<Account> {
    const {token, userId} = await getAccess(createApi({address}));
    const known = (await listAccounts()).find(account => account.userId === userId && account.address === address);
    const store = await openStore(known?.storeName ?? `user-${derivedId(address, userId)}`);
    try {
        const link = (await readLink(store)) ?? newLink(address, userId);
        await saveLink(store, link);
        await saveToken(link, token);
        if (!known) {
            await pullEssentials({store, link, api: createApi({address, token}), now: Date.now});
        }
    } finally {
        await store.close();
    }
    const {email} = credentials;
    return saveAccount({
        userId,
        email,
        address,
        storeName: store.name,
        password: await hashSecret(credentials.password),
    });
}

/** Whether the server sends e-mail at all. It never says whether it knows the address. */
export async function mailCode(input: {address: string; email: string}): Promise<boolean> {
    return (await createApi({address: input.address}).mailCode(parse(resetCodeRequest, input))).sendsEmail;
}

/** Registers the open organisation. Its database becomes the administrator's, and the first upload begins. */
export async function switchSyncOn(input: z.input<typeof switchingOn>): Promise<void> {
    const {store, user, isDemo} = currentSession();
    if (isDemo || user.role !== 'admin' || (await readLink(store))) {
        forbid(isDemo ? 'errors.demo' : 'errors.notAllowed');
    }
    const given = parse(switchingOn, input);
    const address = parseServerAddress(given.address);
    const account = (await listAccounts()).find(
        ({userId, storeName}) => userId === user.id && storeName === store.name,
    );
    if (!account || !(await matchesSecret(given.password, account.password))) {
        refuse('sync.errors.wrongPassword', 'password');
    }

    const {orgId, id: userId, email} = user;
    const {token} = await createApi({address}).register({...given, orgId, userId, email});
    await updateRecord(Organization, orgId, {syncEnabled: true});
    await saveToken(await beginFirstUpload(store, address, userId), token);
    await keepOnly({...account, address, code: null});
    await restartSync();
}

/** After a 401. The session and its data stay as they are. */
export async function signInAgain(input: {email: string; password: string}): Promise<void> {
    const {store, user} = currentSession();
    const link = (await readLink(store)) ?? forbid();
    const given = parse(resetCodeRequest.extend({password}), input);
    const {token, userId} = await createApi(link).signIn(given);
    if (userId !== user.id) {
        refuse('accounts.wrongCredentials', 'password');
    }
    await saveToken(link, token);
    await saveAccount({userId, email: given.email, storeName: store.name, password: await hashSecret(given.password)});
    await restartSync();
}
