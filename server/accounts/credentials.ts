import type {z} from 'zod';
import type {passwordRequest, recoveryRequest, resetRequest} from '../../src/entities/sync/access';
import {forbid, refuse} from '../../src/rules/refusal';
import type {Actor} from '../../src/rules/roles';
import type {Context} from '../context';
import type {Database} from '../database';
import type {AccountRow} from '../database/schema';
import {activeAccounts, admit, type Caller, findAccount} from '.';
import {HANDED_CODE_MS, hashOfCode, isRecoveryCode, issueResetCode, MAILED_CODE_MS} from './codes';
import {hashPassword, isPassword} from './passwords';

function change(db: Database, {orgId, userId}: Caller, changes: Partial<AccountRow>) {
    return db
        .updateTable('accounts')
        .set(changes)
        .where(eb => eb.and({orgId, userId}));
}

/** Ends the account's tokens and one-time codes too. */
async function setPassword(context: Context, tx: Database, account: Caller, passwordHash: string) {
    const {orgId, userId} = account;
    await change(tx, account, {passwordHash}).execute();
    await tx
        .deleteFrom('resetCodes')
        .where(eb => eb.and({orgId, userId}))
        .execute();
    return admit(context, {...account, passwordHash});
}

async function spendOneTimeCode(tx: Database, code: string, now: number): Promise<Caller | undefined> {
    const used = await tx
        .deleteFrom('resetCodes')
        .where('codeHash', '=', hashOfCode(code))
        .where('expiresAt', '>', now)
        .returningAll()
        .executeTakeFirst();
    return used && findAccount(tx, used.orgId, used.userId);
}

async function spendRecoveryCode(tx: Database, holder: Caller): Promise<Caller | undefined> {
    const spent = await change(tx, holder, {recoveryHash: null})
        .where('recoveryHash', '=', holder.recoveryHash)
        .executeTakeFirst();
    return spent.numUpdatedRows ? {...holder, recoveryHash: null} : undefined;
}

export async function resetPassword(context: Context, {email, code, password}: z.output<typeof resetRequest>) {
    const accounts = await activeAccounts(context.db).where('email', '=', email).execute();
    const [passwordHash, ...matches] = await Promise.all([
        hashPassword(password),
        ...(accounts.length > 0 ? accounts : [null]).map(account => isRecoveryCode(code, account?.recoveryHash)),
    ]);
    const holder = accounts[matches.indexOf(true)];
    return context.db.transaction().execute(async tx => {
        const account = await (holder ? spendRecoveryCode(tx, holder) : spendOneTimeCode(tx, code, context.now()));
        if (account?.email !== email) {
            refuse('accounts.wrongCode', 'code');
        }
        return setPassword(context, tx, account, passwordHash);
    });
}

async function assertPassword(caller: Caller, password: string): Promise<void> {
    if (!(await isPassword(password, caller.passwordHash))) {
        refuse('sync.errors.wrongPassword', 'password');
    }
}

export async function changePassword(context: Context, caller: Caller, request: z.output<typeof passwordRequest>) {
    await assertPassword(caller, request.password);
    const passwordHash = await hashPassword(request.newPassword);
    return context.db.transaction().execute(tx => setPassword(context, tx, caller, passwordHash));
}

export async function setRecovery(context: Context, caller: Caller, request: z.output<typeof recoveryRequest>) {
    if (caller.role !== 'admin') {
        forbid();
    }
    await assertPassword(caller, request.password);
    const recoveryHash = JSON.stringify(request.recovery);
    await change(context.db, caller, {recoveryHash}).execute();
    return admit(context, {...caller, recoveryHash});
}

export async function mailResetCodes({db, now, sendResetCode}: Context, email: string): Promise<void> {
    for (const account of sendResetCode ? await activeAccounts(db).where('email', '=', email).execute() : []) {
        await sendResetCode?.(email, (await issueResetCode(db, account, now() + MAILED_CODE_MS)).code);
    }
}

export async function issueUserCode({db, now}: Context, {orgId, role}: Actor, userId: string) {
    if (role !== 'admin') {
        forbid();
    }
    const account = await findAccount(db, orgId, userId);
    return account?.active ? issueResetCode(db, account, now() + HANDED_CODE_MS) : refuse('sync.errors.userNotSynced');
}
