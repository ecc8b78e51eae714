import type {z} from 'zod';
import {secrets} from '../../device/storage/secrets';
import {parse} from '../../entities/core/parse';
import {passwordRequest, plainCode} from '../../entities/sync/access';
import {forbid, refuse} from '../../rules/refusal';
import {currentSession} from '../session';
import type {Api} from '../sync/api';
import {readLink} from '../sync/link';
import {apiOf, restartSync} from '../sync/scheduler';
import {saveToken} from '../sync/token';
import {type Account, type AccountKey, findAccount, saveAccount} from './directory';
import {hashSecret, matchesSecret, newCode} from './secretHash';

/** An account that is ready to enter, and a recovery code to show first if it was given one. */
export interface Admission {
    account: Account;
    recoveryCode: string | null;
}

const unwrittenKey = ({storeName, userId}: AccountKey) => `recovery.${storeName}.${userId}`;

/** Replaces an administrator's recovery code. The device can show it again until she says that she has written it down. */
export async function giveRecoveryCode(
    {userId, storeName}: AccountKey,
    server?: {api: Api; password: string},
): Promise<Admission> {
    const recoveryCode = newCode();
    const recovery = await hashSecret(plainCode(recoveryCode));
    await server?.api.setRecovery({password: server.password, recovery});
    const account = await saveAccount({userId, storeName, recovery: server ? 'onServer' : recovery});
    await secrets.setItem(unwrittenKey(account), recoveryCode);
    return {account, recoveryCode};
}

export function noteCodeWrittenDown(account: AccountKey): Promise<void> {
    return secrets.removeItem(unwrittenKey(account));
}

/** Null for those who have no use for a recovery code, since an administrator can let them in. */
export async function readOwnRecovery(): Promise<Admission | null> {
    const {user, store} = currentSession();
    const account = user.role === 'admin' && (await findAccount({userId: user.id, storeName: store.name}));
    return account ? {account, recoveryCode: account.recovery && (await secrets.getItem(unwrittenKey(account)))} : null;
}

/** The signed-in user's account. Without sync the password is checked here; with it, by the call that follows. */
export async function ownAccount(password: string) {
    const {user, store} = currentSession();
    const account = (await findAccount({userId: user.id, storeName: store.name})) ?? forbid('errors.demo');
    const link = await readLink(store);
    if (!link && !(await matchesSecret(password, account.password))) {
        refuse('sync.errors.wrongPassword', 'password');
    }
    return {account, link};
}

export async function renewRecoveryCode({password}: {password: string}): Promise<Admission> {
    if (currentSession().user.role !== 'admin') {
        forbid();
    }
    const {account, link} = await ownAccount(password);
    return giveRecoveryCode(account, link ? {api: await apiOf(link), password} : undefined);
}

export async function changePassword(input: z.input<typeof passwordRequest>): Promise<void> {
    const given = parse(passwordRequest, input);
    const {account, link} = await ownAccount(given.password);
    if (link) {
        await saveToken(link, (await (await apiOf(link)).changePassword(given)).token);
        await restartSync();
    }
    await saveAccount({...account, password: await hashSecret(given.newPassword), code: null});
}
