import {randomBytes} from 'node:crypto';
import {z} from 'zod';
import type {AccessReply, registerRequest, resetRequest, signInRequest} from '../../src/entities/sync/protocol';
import {forbid, refuse} from '../../src/rules/refusal';
import type {Actor} from '../../src/rules/roles';
import type {Context} from '../context';
import type {Database} from '../database';
import type {AccountRow, OrganizationRow} from '../database/schema';
import {Failure} from '../failure';
import {HANDED_CODE_MS, hashOfCode, issueResetCode, MAILED_CODE_MS} from './codes';
import {hashPassword, isPassword} from './passwords';
import {claimsOf} from './tokens';

/** A signed-in user as the database has them now, with their organisation. */
export type Caller = AccountRow & Omit<OrganizationRow, 'id'>;

const claims = z.object({sub: z.uuid(), orgId: z.uuid()});

export function activeAccounts(db: Database) {
    return db
        .selectFrom('accounts')
        .innerJoin('organizations', 'organizations.id', 'accounts.orgId')
        .selectAll('accounts')
        .select(['counter', 'gaps', 'secret', 'uploaderId'])
        .where('active', '=', 1);
}

function findAccount(db: Database, orgId: string, userId: string): Promise<Caller | undefined> {
    return activeAccounts(db).where('orgId', '=', orgId).where('userId', '=', userId).executeTakeFirst();
}

async function admit({tokens, now}: Context, account: Caller): Promise<AccessReply> {
    const {userId, orgId, role, uploaderId} = account;
    if (uploaderId && uploaderId !== userId) {
        forbid('sync.errors.uploadPending');
    }
    return {token: await tokens.issue(account, now()), userId, orgId, role};
}

export async function authenticate({db, tokens, now}: Context, authorization = ''): Promise<Caller> {
    const token = authorization.replace(/^Bearer /i, '');
    const {data} = claims.safeParse(claimsOf(token));
    const caller = data && (await findAccount(db, data.orgId, data.sub));
    if (!caller || !(await tokens.isValid(token, caller, now()))) {
        throw new Failure(401, 'sync.errors.signInAgain');
    }
    return caller;
}

export async function register(context: Context, request: z.output<typeof registerRequest>): Promise<AccessReply> {
    const {db} = context;
    const {orgId, userId, email, password} = request;
    const codeHash = hashOfCode(request.contractCode);
    const passwordHash = await hashPassword(password);

    await db.transaction().execute(async tx => {
        const claimed = await tx
            .updateTable('contracts')
            .set({orgId})
            .where('codeHash', '=', codeHash)
            .where(eb => eb.or([eb('orgId', 'is', null), eb('orgId', '=', orgId)]))
            .executeTakeFirst();
        if (!claimed.numUpdatedRows) {
            refuse('sync.errors.badContract', 'contractCode');
        }
        const created = await tx
            .insertInto('organizations')
            .values({id: orgId, counter: 0, gaps: '[]', secret: randomBytes(32).toString('hex'), uploaderId: userId})
            .onConflict(conflict => conflict.doNothing())
            .executeTakeFirst();
        if (created.numInsertedOrUpdatedRows) {
            await tx
                .insertInto('accounts')
                .values({orgId, userId, email, role: 'admin', active: 1, passwordHash})
                .execute();
            return;
        }
        // The founder may repeat a registration whose reply was lost.
        const founder = await findAccount(tx, orgId, userId);
        if (founder?.uploaderId !== userId || !(await isPassword(password, founder.passwordHash))) {
            throw new Failure(409, 'sync.errors.alreadyRegistered');
        }
    });
    return admit(context, (await findAccount(db, orgId, userId)) as Caller);
}

/** One e-mail address may have an account in several organisations; the password tells them apart. */
export async function signIn(context: Context, {email, password}: z.output<typeof signInRequest>) {
    const accounts = await activeAccounts(context.db).where('email', '=', email).execute();
    for (const account of accounts.length > 0 ? accounts : [null]) {
        if ((await isPassword(password, account?.passwordHash)) && account) {
            return admit(context, account);
        }
    }
    throw new Failure(401, 'accounts.wrongCredentials', 'password');
}

export async function resetPassword(context: Context, {email, code, password}: z.output<typeof resetRequest>) {
    const passwordHash = await hashPassword(password);
    return context.db.transaction().execute(async tx => {
        const used = await tx
            .deleteFrom('resetCodes')
            .where('codeHash', '=', hashOfCode(code))
            .where('expiresAt', '>', context.now())
            .returningAll()
            .executeTakeFirst();
        const account = used && (await findAccount(tx, used.orgId, used.userId));
        if (account?.email !== email) {
            refuse('accounts.wrongCode', 'code');
        }
        const key = {orgId: account.orgId, userId: account.userId};
        await tx
            .updateTable('accounts')
            .set({passwordHash})
            .where(eb => eb.and(key))
            .execute();
        await tx
            .deleteFrom('resetCodes')
            .where(eb => eb.and(key))
            .execute();
        return admit(context, {...account, passwordHash});
    });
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
    const account = (await findAccount(db, orgId, userId)) ?? refuse('sync.errors.userNotSynced');
    return issueResetCode(db, account, now() + HANDED_CODE_MS);
}
