import {Mutex} from 'async-mutex';
import type {SecretHash} from '../../entities/sync/access';
import type {Instant} from '../../rules/dates';
import {preference} from '../settings/preferences';

/** Someone who can sign in on this device. It is kept outside the database, so it is never synced or backed up. */
export interface Account {
    userId: string;
    email: string;
    storeName: string;
    /** The server that the database syncs with; null in a local organisation. */
    address: string | null;
    password: SecretHash | null;
    /** A one-time code for setting the password. */
    code: (SecretHash & {expiresAt: Instant}) | null;
    /** An administrator's recovery code. With sync on, only the server checks it. */
    recovery: SecretHash | 'onServer' | null;
    /** The server has said that the user is deactivated, and has not let them in since. */
    isClosed: boolean;
}

export type AccountKey = Pick<Account, 'userId' | 'storeName'>;

const BLANK = {email: '', address: null, password: null, code: null, recovery: null, isClosed: false};

const accounts = preference<Account[]>('accounts');
const changing = new Mutex();

/** Who was signed in when the app was last open. */
export const lastSignedIn = preference<AccountKey>('signed-in');

export async function listAccounts(): Promise<Account[]> {
    // The first release stored a recovery code as a one-time code with no expiry.
    return ((await accounts.read()) ?? []).map(account =>
        account.code?.expiresAt === null
            ? {...BLANK, ...account, code: null, recovery: account.code}
            : {...BLANK, ...account},
    );
}

export async function accountWithEmail(email: string, address: string | null = null): Promise<Account | undefined> {
    return (await listAccounts()).find(account => account.email === email && account.address === address);
}

const hasKey = (key: AccountKey) => (account: Account) =>
    account.userId === key.userId && account.storeName === key.storeName;

export async function findAccount(key: AccountKey): Promise<Account | undefined> {
    return (await listAccounts()).find(hasKey(key));
}

/** Adds the user's account, or changes the given parts of it. */
export function saveAccount(changes: AccountKey & Partial<Account>): Promise<Account> {
    return changing.runExclusive(async () => {
        const all = await listAccounts();
        const known = all.find(hasKey(changes));
        const account: Account = {...BLANK, ...known, ...changes};
        await accounts.write([...all.filter(other => other !== known), account]);
        return account;
    });
}

/** Leaves a database to this one account. */
export function keepOnly(kept: Account): Promise<void> {
    return changing.runExclusive(async () =>
        accounts.write([...(await listAccounts()).filter(({storeName}) => storeName !== kept.storeName), kept]),
    );
}
