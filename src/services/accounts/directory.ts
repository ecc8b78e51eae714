import type {Instant} from '../../rules/dates';
import {preference} from '../settings/preferences';
import type {SecretHash} from './secretHash';

/** Someone who can sign in on this device. It is kept outside the database, so it is never synced or backed up. */
export interface Account {
    userId: string;
    email: string;
    storeName: string;
    /** The server that the database syncs with; null in a local organisation. */
    address: string | null;
    password: SecretHash | null;
    /** A one-time code for setting the password. A recovery code has no expiry. */
    code: (SecretHash & {expiresAt: Instant | null}) | null;
}

const accounts = preference<Account[]>('accounts');

/** Who was signed in when the app was last open. */
export const lastSignedIn = preference<Pick<Account, 'userId' | 'storeName'>>('signed-in');

export async function listAccounts(): Promise<Account[]> {
    return (await accounts.read()) ?? [];
}

export async function accountWithEmail(email: string, address: string | null = null): Promise<Account | undefined> {
    return (await listAccounts()).find(account => account.email === email && account.address === address);
}

/** Adds the user's account, or changes the given parts of it. */
export async function saveAccount(changes: Pick<Account, 'userId' | 'email' | 'storeName'> & Partial<Account>) {
    const all = await listAccounts();
    const known = all.find(({userId, storeName}) => userId === changes.userId && storeName === changes.storeName);
    const account: Account = {address: null, password: null, code: null, ...known, ...changes};
    await accounts.write([...all.filter(other => other !== known), account]);
    return account;
}

/** Leaves a database to this one account. */
export async function keepOnly(kept: Account): Promise<void> {
    await accounts.write([...(await listAccounts()).filter(({storeName}) => storeName !== kept.storeName), kept]);
}
