import {z} from 'zod';
import {createStore} from 'zustand/vanilla';
import {ownAddress} from '../../device/network/ownAddress';
import {parse} from '../../entities/core/parse';
import {Organization} from '../../entities/Organization';
import {type AccessReply, registerRequest, resetCodeRequest, type resetRequest} from '../../entities/sync/access';
import {derivedId} from '../../lib/ids';
import {forbid, refuse} from '../../rules/refusal';
import {parseServerAddress} from '../../rules/input/serverAddress';
import {updateRecord} from '../database';
import {openStore} from '../database/store';
import {currentSession} from '../session';
import {createApi, failedWith, hasStatus} from '../sync/api';
import {beginFirstUpload} from '../sync/firstUpload';
import {newLink, readLink, saveLink} from '../sync/link';
import type {Progress, Run} from '../sync/run';
import {restartSync, syncStatus} from '../sync/scheduler';
import {pullEssentials} from '../sync/syncOnce';
import {saveToken} from '../sync/token';
import {type Admission, giveRecoveryCode, ownAccount} from './credentials';
import {type Account, accountWithEmail, keepOnly, listAccounts, saveAccount} from './directory';
import {hashSecret, matchesSecret} from './secretHash';

/** How long someone whose work is on this device waits for a server that says nothing. */
const SHORT_WAIT_MS = 8000;

const password = z.string().min(1);
const switchingOn = z.object({address: z.string(), contractCode: registerRequest.shape.contractCode, password});

/** What the sign-in form opens with. Null hides the field, on a device that has only local organisations. */
export async function suggestedAddress(): Promise<string | null> {
    const accounts = await listAccounts();
    return accounts.length === 0 ? ownAddress : accounts.reverse().find(({address}) => address)?.address ?? null;
}

/** What the device keeps when the server has let someone in. */
const admitted = ({userId, hasRecovery}: AccessReply) =>
    ({userId, isClosed: false, recovery: hasRecovery ? 'onServer' : null} as const);

/** How far a new device has got with the records that it needs before it opens. */
export const joiningState = createStore<{progress: Progress | null}>(() => ({progress: null}));

/** Keeps the token, and makes the user's own database for that server ready to enter. */
async function joinServer(address: string, access: AccessReply, kept: Pick<Account, 'email' | 'password'>) {
    const {token, userId} = access;
    const known = (await listAccounts()).find(account => account.userId === userId && account.address === address);
    const store = await openStore(known?.storeName ?? `user-${derivedId(address, userId)}`);
    try {
        const link = (await readLink(store)) ?? newLink(address, userId);
        await saveLink(store, link);
        await saveToken(link, token);
        if (!known) {
            const api = createApi({address, token});
            const run: Run = {
                store,
                link,
                api,
                now: Date.now,
                onProgress: progress => joiningState.setState({progress}),
            };
            await api.acrossCuts(() => pullEssentials(run));
        }
    } finally {
        joiningState.setState({progress: null});
        await store.close();
    }
    return saveAccount({
        ...admitted(access),
        address,
        storeName: store.name,
        email: kept.email,
        password: kept.password,
    });
}

/** The server decides. Only when it cannot be asked does the password that it last accepted here open the device. */
export async function signInAtServer(address: string, given: {email: string; password: string}): Promise<Account> {
    const known = await accountWithEmail(given.email, address);
    if (!known || !(await matchesSecret(given.password, known.password))) {
        const access = await createApi({address})
            .signIn(given)
            .catch(error =>
                known?.password && hasStatus(error, 0)
                    ? refuse('accounts.wrongOffline', 'password')
                    : Promise.reject(error),
            );
        return joinServer(address, access, {email: given.email, password: await hashSecret(given.password)});
    }
    try {
        const api = createApi({address, silenceMs: known.isClosed ? undefined : SHORT_WAIT_MS});
        return await joinServer(address, await api.signIn({...given, userId: known.userId}), known);
    } catch (error) {
        if (hasStatus(error, 401)) {
            await saveAccount({
                ...known,
                ...(failedWith(error, 'accounts.deactivated') ? {isClosed: true} : {password: null}),
            });
        }
        if (hasStatus(error, 401) || hasStatus(error, 429)) {
            throw error;
        }
        return known;
    }
}

/** The code of a reset that was cut off, which the server may have spent. */
let unfinishedCode: string | null = null;

export async function resetAtServer(address: string, given: z.output<typeof resetRequest>): Promise<Admission> {
    const {email, code} = given;
    const api = createApi({address});
    try {
        const access = await api
            .resetPassword(given)
            .catch(error =>
                code === unfinishedCode && failedWith(error, 'accounts.wrongCode')
                    ? api.signIn(given)
                    : Promise.reject(error),
            );
        const account = await joinServer(address, access, {email, password: await hashSecret(given.password)});
        unfinishedCode = null;
        const withoutCode = {account, recoveryCode: null};
        const server = {api: createApi({address, token: access.token}), password: given.password};
        // If the link fails now, Home tells her that she has no recovery code.
        return access.role === 'admin' && !account.recovery
            ? giveRecoveryCode(account, server).catch(() => withoutCode)
            : withoutCode;
    } catch (error) {
        unfinishedCode = hasStatus(error, 0) ? code : null;
        throw error;
    }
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
    const {account} = await ownAccount(given.password);
    const recoveries = (await listAccounts()).flatMap(({storeName, userId, email, recovery}) =>
        storeName === store.name && recovery && recovery !== 'onServer' ? {userId, email, recovery} : [],
    );

    const {orgId, id: userId, email} = user;
    const access = await createApi({address}).register({...given, orgId, userId, email, recoveries});
    await updateRecord(Organization, orgId, {syncEnabled: true});
    await saveToken(await beginFirstUpload(store, address, userId), access.token);
    await keepOnly({...account, ...admitted(access), address, code: null});
    await restartSync();
}

/** After a 401. The session and its data stay as they are. */
export async function signInAgain(input: {password: string}): Promise<void> {
    const {store, user} = currentSession();
    const link = (await readLink(store)) ?? forbid();
    const given = parse(resetCodeRequest.extend({password}), {...input, email: user.email});
    const access = await createApi(link)
        .signIn({...given, userId: user.id})
        .catch(error => {
            // This is how the app hears that the user has been deactivated.
            syncStatus.setState({error});
            throw error;
        });
    if (access.orgId !== user.orgId) {
        refuse('accounts.wrongCredentials', 'password');
    }
    await saveToken(link, access.token);
    await saveAccount({...admitted(access), storeName: store.name, password: await hashSecret(given.password)});
    await restartSync();
}
