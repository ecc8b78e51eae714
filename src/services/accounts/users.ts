import {z} from 'zod';
import type {DraftOf} from '../../entities/core/entity';
import {parse} from '../../entities/core/parse';
import {plainCode} from '../../entities/sync/access';
import {CODE_LIFETIME_HOURS, emailAddress, newPassword, User} from '../../entities/User';
import {forbid, refuse} from '../../rules/refusal';
import {actsAs, type Role} from '../../rules/roles';
import {db, saveRecord, sql} from '../database';
import {currentSession} from '../session';
import {readLink} from '../sync/link';
import {apiOf, syncNow} from '../sync/scheduler';
import {accountWithEmail, saveAccount} from './directory';
import {hashSecret, newCode} from './secretHash';

const access = z.object({email: emailAddress(), password: newPassword().nullable()});

export function listUsers(): Promise<User[]> {
    return db.find(User, sql`1 ORDER BY active DESC, name COLLATE NOCASE`);
}

export async function listActiveUsers(roles: readonly Role[]): Promise<User[]> {
    return (await listUsers()).filter(user => user.active && actsAs(user.role, roles));
}

const accountOf = (user: User) => ({userId: user.id, email: user.email, storeName: currentSession().store.name});

/** A user of a local organisation gets an account on this device. An empty password leaves theirs as it is. */
export async function saveUser(draft: DraftOf<typeof User>, typedPassword = ''): Promise<User> {
    if (await readLink(currentSession().store)) {
        return saveRecord(User, draft);
    }
    const {email, password} = parse(access, {email: draft.email, password: typedPassword || null});
    const holder = await accountWithEmail(email);
    if (holder && holder.userId !== draft.id) {
        refuse('accounts.emailTaken', 'email');
    }
    const user = await saveRecord(User, draft);
    await saveAccount({...accountOf(user), ...(password && {password: await hashSecret(password)})});
    return user;
}

/** A one-time code with which the user sets a password. */
export async function issueCode(userId: string): Promise<string> {
    const {actor, isDemo, store} = currentSession();
    if (isDemo || actor.role !== 'admin') {
        forbid(isDemo ? 'errors.demo' : 'errors.notAllowed');
    }
    const link = await readLink(store);
    if (link) {
        // The server must know the user first.
        await syncNow();
        return (await (await apiOf(link)).userCode({userId})).code;
    }
    const code = newCode();
    const expiresAt = Date.now() + CODE_LIFETIME_HOURS * 3_600_000;
    await saveAccount({
        ...accountOf(await db.require(User, userId)),
        code: {...(await hashSecret(plainCode(code))), expiresAt},
    });
    return code;
}
