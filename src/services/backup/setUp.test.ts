import {beforeEach, expect, test} from 'vitest';
import {backupBytes, openBackupBytes} from '../../../testing/backups';
import {openEmptyWorkspace} from '../../../testing/workspace';
import {keyValues} from '../../device/storage/keyValues';
import {Organization} from '../../entities';
import {createOrganization} from '../accounts/register';
import {signIn} from '../accounts/signIn';
import {putRecords} from '../database/put';
import {currentSession} from '../session';
import {lastFullBackup} from './lastBackup';
import {setUpFromBackup} from './setUp';

const login = {email: 'admin0@example.com', password: 'a new secret'};

async function backupBy(who, changes = {}) {
    const {store, sample, actAs} = await openEmptyWorkspace();
    await store.transact(connection =>
        putRecords(connection, Organization, [{...sample.all(Organization)[0], ...changes}]),
    );
    await actAs(who);
    return openBackupBytes(await backupBytes());
}

beforeEach(() => keyValues.removeItem('accounts'));

test('an agent’s backup is no full backup, and cannot take over an organisation that is here', async () => {
    const backup = await backupBy('agent');
    await setUpFromBackup(backup, login);
    await signIn(login);
    expect(await lastFullBackup()).toBe('never');
    await expect(setUpFromBackup(backup, {...login, password: 'the agent’s own'})).rejects.toThrow('alreadyHere');
});

test('a synced organisation comes back as one on the device, after a cancelled try', async () => {
    const backup = await backupBy('supervisor', {syncEnabled: true, baseVersion: 7});
    await expect(setUpFromBackup(backup, login, () => Promise.reject(new Error('stop')))).rejects.toThrow('stop');
    await expect(signIn(login)).rejects.toThrow('wrongCredentials');

    await setUpFromBackup(backup, login);
    await signIn(login);
    expect(currentSession().organization).toMatchObject({syncEnabled: false, syncState: 'local', baseVersion: 0});
    expect(await lastFullBackup()).toEqual({madeAt: backup.madeAt, days: 0});
});

test('an e-mail that another organisation uses here is refused, and another one can be given', async () => {
    const backup = await backupBy('admin');
    await createOrganization({organization: 'Started by mistake', name: 'Marta', ...login});
    await expect(setUpFromBackup(backup, login)).rejects.toThrow('email accounts.emailTaken');

    await setUpFromBackup(backup, {...login, email: 'marta@example.com'});
    await signIn({...login, email: 'marta@example.com'});
    expect(currentSession().user).toMatchObject({id: backup.madeBy.id, email: 'marta@example.com'});
});
