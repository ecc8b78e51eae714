import {z} from 'zod';
import {deleteDatabase} from '../../device/database';
import {parse} from '../../entities/core/parse';
import {emailAddress, newPassword, User} from '../../entities/User';
import {damaged} from '../../factories/backup/archive';
import type {Backup} from '../../factories/backup/backupFile';
import type {Watcher} from '../../lib/steps';
import {refuse} from '../../rules/refusal';
import {accountWithEmail, listAccounts} from '../accounts/directory';
import {localStoreName} from '../accounts/register';
import {type Admission, admitAdministrator} from '../accounts/signIn';
import {openStore} from '../database/store';
import {writeAs} from '../database/writer';
import {deleteStoreFiles} from '../files';
import {noteBackup} from './lastBackup';
import {fillFromBackup} from './restore';

const credentials = z.object({email: emailAddress(), password: newPassword()});

async function usersIn(backup: Backup): Promise<User[]> {
    const parts = backup.parts.filter(({entity}) => entity === User);
    return (await Promise.all(parts.map(part => part.read()))).flat() as User[];
}

/**
 * Who signs in first after a restore on a new device: the administrator with this e-mail, else the one who made the
 * backup, else any. An organisation that is already here is refused, or any user's backup would open its
 * administrator's account.
 */
export async function administratorFor(backup: Backup, email?: string): Promise<User> {
    const users = await usersIn(backup);
    const accounts = await listAccounts();
    const storeName = localStoreName(backup.organization.id);
    if (accounts.some(account => account.storeName === storeName || users.some(({id}) => id === account.userId))) {
        refuse('backup.alreadyHere', '', {name: backup.organization.name});
    }
    const admins = users.filter(({role, active}) => role === 'admin' && active);
    const maker = admins.find(({id}) => id === backup.madeBy.id);
    return admins.find(admin => admin.email === email) ?? maker ?? admins[0] ?? damaged();
}

async function deleteStore(name: string): Promise<void> {
    await deleteDatabase(name);
    await deleteStoreFiles(name);
}

/** Sets the backup's organisation up on this device. Until its last step no account leads to the new database. */
export async function setUpFromBackup(
    backup: Backup,
    input: z.input<typeof credentials>,
    onProgress?: Watcher,
): Promise<Admission> {
    const {email, password} = parse(credentials, input);
    const admin = await administratorFor(backup, email);
    if (await accountWithEmail(email)) {
        refuse('accounts.emailTaken', 'email');
    }
    const storeName = localStoreName(backup.organization.id);
    // The app may have been ended in the middle of an earlier try.
    await deleteStore(storeName);
    const store = await openStore(storeName);
    try {
        await fillFromBackup(store, backup, onProgress);
        if (email !== admin.email) {
            const actor = {userId: admin.id, orgId: admin.orgId, role: admin.role};
            await writeAs(store, actor, transaction => transaction.update(User, admin.id, {email}));
        }
    } catch (error) {
        await store.close();
        await deleteStore(storeName);
        throw error;
    }
    await store.close();
    await noteBackup(backup);
    return admitAdministrator(storeName, {id: admin.id, email}, password);
}
