import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {issueContractCode} from '../../../server/accounts/codes';
import {actorOf, addDevice} from '../../../testing/sync/devices';
import {startStandIn} from '../../../testing/sync/servers';
import {Customer, Organization, User} from '../../entities';
import {newId} from '../../lib/ids';
import {db, saveRecord, updateRecord} from '../database';
import {currentSession, sessionState} from '../session';
import {preference} from '../settings/preferences';
import {readSyncCounts} from '../sync/overview';
import {restartSync, syncNow, syncStatus} from '../sync/scheduler';
import {changePassword, noteCodeWrittenDown, readOwnRecovery, renewRecoveryCode} from './credentials';
import {accountWithEmail} from './directory';
import {createOrganization} from './register';
import {switchSyncOn} from './server';
import {closedState, enterAs, resetPassword, signIn, signOut} from './signIn';
import {issueCode, saveUser} from './users';

// Full-strength hashes would be most of these tests' time.
vi.mock('../../entities/sync/access', async original => ({...(await original()), HASH_ROUNDS: 10}));

const [password, newPassword] = ['long enough', 'a newer secret'];
let standIn, address, email, marta, founding;

async function switchOn() {
    await switchSyncOn({address, contractCode: await issueContractCode(standIn.db), password});
    await syncNow();
}

const addAdministrator = () => saveUser({name: 'Paulo', email: `paulo.${email}`, role: 'admin'}, password);

/** Switches sync on, and gives a second administrator's device. */
async function withPaulo() {
    const user = await addAdministrator();
    await switchOn();
    const device = await addDevice(standIn, actorOf(user));
    async function changeMarta(changes) {
        await device.sync();
        await device.update(User, marta.id, changes);
        await device.sync();
    }
    return {...device, changeMarta};
}

async function leave() {
    await signOut();
    await restartSync();
}

beforeEach(async () => {
    standIn = await startStandIn();
    vi.spyOn(globalThis, 'fetch').mockImplementation(standIn.fetch);
    [address, email] = [standIn.address, `${newId()}@example.com`];
    founding = await createOrganization({organization: 'Coop', name: 'Marta', email, password});
    await enterAs(founding.account);
    marta = currentSession().user;
});

afterEach(async () => {
    await leave();
    await standIn.close();
    vi.restoreAllMocks();
});

test('a new organisation has nothing unsynced, and takes only a real country and currency', async () => {
    expect((await readSyncCounts()).total).toBe(0);
    await expect(updateRecord(Organization, marta.orgId, {country: 'ZZ'})).rejects.toThrow('unknownCountry');
    await expect(updateRecord(Organization, marta.orgId, {currency: 'ABC'})).rejects.toThrow('unknownCurrency');
    await updateRecord(Organization, marta.orgId, {country: 'py', currency: 'pyg'});
    expect((await readSyncCounts()).total).toBe(1);
});

test('a recovery code is shown until it is written down, and a new one cancels it', async () => {
    expect((await readOwnRecovery()).recoveryCode).toBe(founding.recoveryCode);
    await noteCodeWrittenDown(founding.account);
    expect((await readOwnRecovery()).recoveryCode).toBeNull();
    await expect(renewRecoveryCode({password: 'a guess'})).rejects.toThrow('wrongPassword');
    const {recoveryCode} = await renewRecoveryCode({password});
    await expect(resetPassword({email, code: founding.recoveryCode, password})).rejects.toThrow('wrongCode');
    await resetPassword({email, code: recoveryCode, password});
});

test('a recovery code stored by the first release still works', async () => {
    const {recovery, userId, storeName} = founding.account;
    await preference('accounts').write([
        {userId, storeName, email, address: null, code: {...recovery, expiresAt: null}},
    ]);
    expect((await resetPassword({email, code: founding.recoveryCode, password})).recoveryCode).toMatch(/^\w{4}-/);
});

test('it outlives a colleague’s one-time code and his switching sync on, works once, and is replaced', async () => {
    await signIn({email: (await addAdministrator()).email, password});
    await issueCode(marta.id);
    await switchOn();
    await leave();
    const recover = code => resetPassword({address, email, code, password: newPassword});
    const {recoveryCode} = await recover(founding.recoveryCode.toLowerCase());
    await expect(recover(founding.recoveryCode)).rejects.toThrow('wrongCode');
    await enterAs((await recover(recoveryCode)).account);
    expect(currentSession().user.id).toBe(marta.id);
});

test('a code whose reply was lost can be typed again', async () => {
    await switchOn();
    await leave();
    fetch.mockImplementationOnce((...call) => standIn.fetch(...call).then(() => Promise.reject(new Error())));
    const recover = () => resetPassword({address, email, code: founding.recoveryCode, password: newPassword});
    await expect(recover()).rejects.toThrow('unreachable');
    expect((await recover()).account.userId).toBe(marta.id);
});

test.each([false, true])('a user changes her own password (sync on: %s)', async isSynced => {
    await (isSynced && switchOn());
    await expect(changePassword({password: 'a guess', newPassword})).rejects.toThrow('wrongPassword');
    await changePassword({password, newPassword});
    await syncNow();
    expect(syncStatus.getState().phase).toBe(isSynced ? 'idle' : 'off');
    await leave();
    const place = {email, address: isSynced ? address : null};
    await expect(signIn({...place, password})).rejects.toThrow('wrongCredentials');
    await signIn({...place, password: newPassword});
});

test('with a server’s address, a local copy with the same e-mail and password is never opened', async () => {
    await switchOn();
    await leave();
    await preference('accounts').clear();
    const copy = await createOrganization({organization: 'Copy', name: 'Marta', email, password});
    standIn.switches.isOffline = true;
    await expect(signIn({address, email, password})).rejects.toThrow('onlyHere');
    await expect(resetPassword({address, email, password, code: copy.recoveryCode})).rejects.toThrow('onlyHere');
    standIn.switches.isOffline = false;
    await signIn({address, email, password});
    expect(currentSession().organization.name).toBe('Coop');
    await signIn({address: '', email, password});
    expect(currentSession().organization.name).toBe('Copy');
});

test('a deactivated user is told so and shut out, offline too, and finds her unsent work when reactivated', async () => {
    const paulo = await withPaulo();
    await paulo.changeMarta({active: false});
    await saveRecord(Customer, {name: 'Unsent', ownerId: marta.id});
    await syncNow();
    await expect.poll(() => sessionState.getState().session).toBeNull();
    expect(closedState.getState().wasDeactivated).toBe(true);
    for (const isOffline of [true, false]) {
        standIn.switches.isOffline = isOffline;
        await expect(signIn({address, email, password})).rejects.toThrow('deactivated');
    }
    await paulo.changeMarta({active: true});
    await signIn({address, email, password});
    expect(await db.find(Customer)).toMatchObject([{name: 'Unsent', syncState: 'local'}]);
});

test('an administrator who deactivated herself gets back in once reactivated', async () => {
    const paulo = await withPaulo();
    await updateRecord(User, marta.id, {active: false});
    await syncNow();
    await expect.poll(() => sessionState.getState().session).toBeNull();
    await paulo.changeMarta({active: true});
    await signIn({address, email, password});
    await restartSync();
    await syncNow();
    expect(await db.get(User, marta.id)).toMatchObject({active: true});
});

test('after a reset elsewhere the old password opens the device neither online nor, from then on, offline', async () => {
    const {api} = await withPaulo();
    await leave();
    await api.resetPassword({email, code: (await api.userCode({userId: marta.id})).code, password: newPassword});
    await expect(signIn({address, email, password})).rejects.toThrow('wrongCredentials');
    standIn.switches.isOffline = true;
    await expect(signIn({address, email, password})).rejects.toThrow('unreachable');
});

test('offline, a changed e-mail signs in and a mistyped password is called wrong', async () => {
    const changed = `new.${email}`;
    await (await withPaulo()).changeMarta({email: changed});
    await syncNow();
    await expect.poll(() => accountWithEmail(changed, address)).toBeDefined();
    await leave();
    standIn.switches.isOffline = true;
    await expect(signIn({address, email: changed, password: 'a slip'})).rejects.toThrow(
        'password accounts.wrongOffline',
    );
    await signIn({address, email: changed, password});
});

test('a server that has lost the organisation does not lock its users out of their devices', async () => {
    await switchOn();
    await leave();
    await standIn.db.deleteFrom('accounts').execute();
    await signIn({address, email, password});
    expect(currentSession().user.id).toBe(marta.id);
});
