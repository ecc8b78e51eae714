import {z} from 'zod';
import {createStore} from 'zustand/vanilla';
import {parse} from '../../entities/core/parse';
import {plainCode, resetRequest, signInRequest} from '../../entities/sync/access';
import {User} from '../../entities/User';
import {Refusal, refuse} from '../../rules/refusal';
import {parseServerAddress} from '../../rules/input/serverAddress';
import {unscopedReader} from '../database/reader';
import {openStore} from '../database/store';
import {restoreLanguage} from '../settings/language';
import {beginSession, endSession, sessionState} from '../session';
import {CallFailure, failedWith} from '../sync/api';
import {syncStatus} from '../sync/scheduler';
import {type Admission, giveRecoveryCode} from './credentials';
import {type AccountKey, accountWithEmail, findAccount, lastSignedIn, saveAccount} from './directory';
import {hashSecret, matchesSecret} from './secretHash';
import {resetAtServer, signInAtServer} from './server';

export type {Admission};

const address = z.string().trim().nullish();
const credentials = signInRequest.omit({userId: true}).extend({address});
const reset = resetRequest.extend({address});

/** Whether the last session ended because its user was deactivated. Welcome says so. */
export const closedState = createStore(() => ({wasDeactivated: false}));

let stopFollowing: (() => void)[] = [];

/** Keeps the account in step with the user's e-mail, and closes the app to them once they are deactivated. */
function followUser(key: AccountKey): (() => void)[] {
    async function close(isClosed: boolean): Promise<void> {
        closedState.setState({wasDeactivated: true});
        await Promise.all([saveAccount({...key, isClosed}), signOut()]);
    }
    return [
        syncStatus.subscribe(({error}) => failedWith(error, 'accounts.deactivated') && close(true)),
        sessionState.subscribe(async ({session}, before) => {
            if (session?.store.name === key.storeName && session.user.id === key.userId) {
                const {email, active} = session.user;
                await (email !== before.session?.user.email && saveAccount({...key, email}));
                await (!active && !(await findAccount(key))?.address && close(false));
            }
        }),
    ];
}

function leave(): Promise<void> {
    stopFollowing.forEach(stop => stop());
    return endSession();
}

/** Opens an account's database as its user, and remembers that for the next start. */
export async function enterAs({userId, storeName}: AccountKey): Promise<void> {
    await leave();
    const key = {userId, storeName};
    const [store, account] = await Promise.all([openStore(storeName), findAccount(key)]);
    const isLocal = !account?.address;
    // With sync on, the server's word counts: the record here cannot hear of a reactivation.
    if (isLocal ? !(await unscopedReader(store).get(User, userId))?.active : account?.isClosed) {
        await Promise.all([store.close(), lastSignedIn.clear()]);
        refuse('accounts.deactivated');
    }
    // A full disk must not lock anyone out of their data, least of all out of backing it up.
    await Promise.all([restoreLanguage(userId), lastSignedIn.write(key).catch(() => {})]);
    await beginSession(store, userId);
    closedState.setState({wasDeactivated: false});
    stopFollowing = followUser(key);
}

/** The data stays on the device, unsent work included. */
export async function signOut(): Promise<void> {
    await lastSignedIn.clear();
    await leave();
}

/** With an address, a local organisation is never opened in the server's place: work done there would reach nobody. */
async function atServer<Result>(call: Promise<Result>, fitsHere: () => Promise<boolean>): Promise<Result> {
    return call.catch(async error => {
        throw error instanceof CallFailure && (await fitsHere())
            ? new Refusal([...error.problems, {path: 'address', key: 'accounts.onlyHere'}])
            : error;
    });
}

export async function signIn(input: z.input<typeof credentials>): Promise<void> {
    const {address: typed, ...given} = parse(credentials, input);
    const local = await accountWithEmail(given.email);
    const fitsHere = () => matchesSecret(given.password, local?.password);
    if (typed) {
        return enterAs(await atServer(signInAtServer(parseServerAddress(typed), given), fitsHere));
    }
    if (!local && typed === '') {
        refuse('errors.required', 'address');
    }
    return local && (await fitsHere()) ? enterAs(local) : refuse('accounts.wrongCredentials', 'password');
}

/** Lets the administrator of a local organisation in on this device, with a recovery code as nobody can issue one. */
export async function admitAdministrator(storeName: string, user: Pick<User, 'id' | 'email'>, password: string) {
    return giveRecoveryCode(
        await saveAccount({userId: user.id, email: user.email, storeName, password: await hashSecret(password)}),
    );
}

export async function resetPassword(input: z.input<typeof reset>): Promise<Admission> {
    const {address: typed, ...given} = parse(reset, input);
    const local = await accountWithEmail(given.email);
    const code = plainCode(given.code);
    const [isOneTime, isRecovery] = await Promise.all([
        (local?.code?.expiresAt ?? 0) > Date.now() && matchesSecret(code, local?.code),
        local?.recovery !== 'onServer' && matchesSecret(code, local?.recovery),
    ]);
    if (typed) {
        return atServer(resetAtServer(parseServerAddress(typed), given), async () => isOneTime || isRecovery);
    }
    if (!local || !(isOneTime || isRecovery)) {
        refuse('accounts.wrongCode', 'code');
    }
    const account = await saveAccount({...local, password: await hashSecret(given.password), code: null});
    return isRecovery ? giveRecoveryCode(account) : {account, recoveryCode: null};
}
