import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {issueContractCode} from '../../../server/accounts/codes';
import {startStandIn} from '../../../testing/sync/servers';
import {Customer} from '../../entities';
import {newId} from '../../lib/ids';
import {leaveDemo, openDemo} from '../accounts/demo';
import {createOrganization} from '../accounts/register';
import {signInAgain, switchSyncOn} from '../accounts/server';
import {enterAs, resetPassword, signIn, signOut} from '../accounts/signIn';
import {issueCode, saveUser} from '../accounts/users';
import {db, saveRecord} from '../database';
import {currentSession} from '../session';
import {readSyncCounts} from './overview';
import {restartSync, retryDelay, syncNow, syncStatus} from './scheduler';

const password = 'long enough';
let standIn, fetchSpy, email;

const phase = () => syncStatus.getState().phase;
const unsynced = async () => (await readSyncCounts()).total;
const addCustomer = (name = 'Odete') => saveRecord(Customer, {name, ownerId: currentSession().user.id});
const eventually = read => expect.poll(read, {timeout: 30_000});

async function switchOn() {
    await switchSyncOn({address: standIn.address, contractCode: await issueContractCode(standIn.db), password});
    await syncNow();
}

beforeEach(async () => {
    standIn = await startStandIn();
    fetchSpy = vi.spyOn(globalThis, 'fetch').mockImplementation(standIn.fetch);
    email = `${newId()}@example.com`;
    await enterAs((await createOrganization({organization: 'Coop', name: 'Marta', email, password})).account);
    await restartSync();
});

afterEach(async () => {
    await signOut();
    await restartSync();
    await standIn.close();
    vi.restoreAllMocks();
});

test('no call is made until sync is on, and never from the demo', async () => {
    await addCustomer();
    await syncNow();
    expect(fetchSpy).not.toHaveBeenCalled();

    await switchOn();
    await signOut();
    await openDemo('admin');
    await restartSync();
    fetchSpy.mockClear();
    await syncNow();
    await expect(switchOn()).rejects.toThrow('errors.demo');
    expect([phase(), fetchSpy.mock.calls]).toEqual(['off', []]);
    await leaveDemo();
});

test('a change is sent by itself, and a slow server holds up no save', async () => {
    await switchOn();
    standIn.switches.delayMs = 1000;
    await addCustomer();
    await eventually(phase).toBe('syncing');
    await addCustomer('Saved meanwhile');
    expect(await unsynced()).toBeGreaterThan(0);
    standIn.switches.delayMs = 0;
    await eventually(unsynced).toBe(0);
});

test('a failed sync is tried again, after waits that double up to five minutes', async () => {
    await switchOn();
    standIn.switches.isOffline = true;
    await addCustomer();
    await syncNow();
    expect([phase(), await unsynced()]).toEqual(['failed', 1]);
    standIn.switches.isOffline = false;
    await eventually(unsynced).toBe(0);
    expect([1, 2, 3, 50].map(failures => retryDelay(failures, 1))).toEqual([2000, 4000, 8000, 300_000]);
});

test('a 401 asks for sign-in and keeps the data', async () => {
    await switchOn();
    standIn.switches.refuseWith = 401;
    await addCustomer();
    await syncNow();
    expect([phase(), await unsynced()]).toEqual(['signInNeeded', 1]);

    standIn.switches.refuseWith = null;
    await signInAgain({email, password});
    await eventually(unsynced).toBe(0);
});

test('two people on one device get a database each, and sign in again offline to their unsent work', async () => {
    const {address} = standIn;
    const ana = await saveUser({name: 'Ana', email: `ana.${email}`, role: 'agent'}, 'her local password');
    await addCustomer('Marta’s customer');
    await switchOn();
    const code = await issueCode(ana.id);
    await signOut();
    await expect(signIn({address, email: ana.email, password: 'her local password'})).rejects.toThrow(
        'wrongCredentials',
    );

    await enterAs((await resetPassword({address, email: ana.email, code, password})).account);
    standIn.switches.isOffline = true;
    await restartSync();
    expect(await currentSession().store.run('SELECT name FROM customer')).toEqual([]);
    await addCustomer('Unsent');

    await signIn({address, email, password});
    expect(await db.find(Customer)).toMatchObject([{name: 'Marta’s customer'}]);
    await signIn({address, email: ana.email, password});
    expect(await db.find(Customer)).toMatchObject([{name: 'Unsent', syncState: 'local'}]);
});
