import {z} from 'zod';
import {parse} from '../../entities/core/parse';
import {emailAddress, newPassword, User} from '../../entities/User';
import {refuse} from '../../rules/refusal';
import {parseServerAddress} from '../../rules/input/serverAddress';
import {createReader} from '../database/reader';
import {openStore} from '../database/store';
import {restoreLanguage} from '../settings/language';
import {beginSession, endSession} from '../session';
import {type Account, accountWithEmail, lastSignedIn, saveAccount} from './directory';
import {hashSecret, matchesSecret, newCode, plainCode} from './secretHash';
import {joinServer} from './server';

const address = z.string().nullish();
const credentials = z.object({email: emailAddress(), password: z.string().min(1), address});
const reset = z.object({email: emailAddress(), code: z.string().trim().min(1), password: newPassword(), address});

/** Opens an account's database as its user, and remembers that for the next start. */
export async function enterAs({userId, storeName}: Pick<Account, 'userId' | 'storeName'>): Promise<void> {
    await endSession();
    const store = await openStore(storeName);
    if (!(await createReader(store.run, () => null).get(User, userId))?.active) {
        await Promise.all([store.close(), lastSignedIn.clear()]);
        refuse('accounts.deactivated');
    }
    // A full disk must not lock anyone out of their data, least of all out of backing it up.
    await Promise.all([restoreLanguage(userId), lastSignedIn.write({userId, storeName}).catch(() => {})]);
    await beginSession(store, userId);
}

/** Someone who has signed in on this device before needs no call. Anyone else is asked about at the server, if one is given. */
export async function signIn(input: z.input<typeof credentials>): Promise<void> {
    const {email, password, address: typed} = parse(credentials, input);
    const server = typed?.trim() ? parseServerAddress(typed) : null;
    for (const place of new Set([server, null])) {
        const account = await accountWithEmail(email, place);
        if (account && (await matchesSecret(password, account.password))) {
            return enterAs(account);
        }
    }
    if (!server) {
        refuse(typed === '' ? 'errors.required' : 'accounts.wrongCredentials', typed === '' ? 'address' : 'password');
    }
    await enterAs(await joinServer(server, {email, password}, api => api.signIn({email, password})));
}

/** The data stays on the device, unsent work included. */
export async function signOut(): Promise<void> {
    await lastSignedIn.clear();
    await endSession();
}

/** An account that is ready to enter, and a recovery code to show first if it was given one. */
export interface Admission {
    account: Account;
    recoveryCode: string | null;
}

/** Lets the administrator of a local organisation in on this device, with a recovery code as nobody can issue one. */
export async function admitAdministrator(
    storeName: string,
    user: Pick<User, 'id' | 'email'>,
    password: string,
): Promise<Admission> {
    const recoveryCode = newCode();
    const [passwordHash, codeHash] = await Promise.all([hashSecret(password), hashSecret(plainCode(recoveryCode))]);
    const account = await saveAccount({
        userId: user.id,
        email: user.email,
        storeName,
        password: passwordHash,
        code: {...codeHash, expiresAt: null},
    });
    return {account, recoveryCode};
}

export async function resetPassword(input: z.input<typeof reset>): Promise<Admission> {
    const {email, code, password, address: typed} = parse(reset, input);
    const account = await accountWithEmail(email);
    const isExpired = (account?.code?.expiresAt ?? Infinity) < Date.now();
    if (!account || isExpired || !(await matchesSecret(plainCode(code), account.code))) {
        const server = typed?.trim() ? parseServerAddress(typed) : refuse('accounts.wrongCode', 'code');
        const joined = await joinServer(server, {email, password}, api => api.resetPassword({email, code, password}));
        return {account: joined, recoveryCode: null};
    }
    if (account.code?.expiresAt === null) {
        return admitAdministrator(account.storeName, {id: account.userId, email}, password);
    }
    return {
        account: await saveAccount({...account, password: await hashSecret(password), code: null}),
        recoveryCode: null,
    };
}
