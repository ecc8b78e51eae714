import DataLoader from 'dataloader';
import {randomBytes} from 'node:crypto';
import {z} from 'zod';
import type {AccessReply, registerRequest, signInRequest} from '../../src/entities/sync/access';
import {memoizeLast} from '../../src/lib/lists';
import {forbid, refuse} from '../../src/rules/refusal';
import type {Context} from '../context';
import {type Database, upsert} from '../database';
import type {AccountRow, OrganizationRow} from '../database/schema';
import {Failure} from '../failure';
import {hashOfCode} from './codes';
import {hashPassword, isPassword} from './passwords';
import {claimsOf} from './tokens';

/** A signed-in user as the database has them now, with their organisation. */
export type Caller = AccountRow & Omit<OrganizationRow, 'id'>;

const claims = z.object({sub: z.uuid(), orgId: z.uuid()});

function allAccounts(db: Database) {
    return db
        .selectFrom('accounts')
        .innerJoin('organizations', 'organizations.id', 'accounts.orgId')
        .selectAll('accounts')
        .select(['counter', 'gaps', 'secret', 'uploaderId']);
}

export const activeAccounts = (db: Database) => allAccounts(db).where('active', '=', 1);

export function findAccount(db: Database, orgId: string, userId: string): Promise<Caller | undefined> {
    return allAccounts(db).where('orgId', '=', orgId).where('userId', '=', userId).executeTakeFirst();
}

/** Said only to someone who has shown the account's password or token. */
function assertActive({active}: Caller): void {
    if (!active) {
        throw new Failure(401, 'accounts.deactivated');
    }
}

export async function admit({tokens, now}: Context, account: Caller): Promise<AccessReply> {
    const {userId, orgId, role, uploaderId, recoveryHash} = account;
    assertActive(account);
    if (uploaderId && uploaderId !== userId) {
        forbid('sync.errors.uploadPending');
    }
    return {token: await tokens.issue(account, now()), userId, orgId, role, hasRecovery: !!recoveryHash};
}

/** Calls that arrive together share one statement. Nothing is remembered, so a deactivation holds from the next call. */
const callersOf = memoizeLast(
    (db: Database) =>
        new DataLoader(
            async (asked: readonly z.output<typeof claims>[]) => {
                const found = await allAccounts(db)
                    .where('orgId', 'in', [...new Set(asked.map(({orgId}) => orgId))])
                    .where('userId', 'in', [...new Set(asked.map(({sub}) => sub))])
                    .execute();
                return asked.map(({orgId, sub}) => found.find(one => one.userId === sub && one.orgId === orgId));
            },
            {cache: false, maxBatchSize: 200, batchScheduleFn: setImmediate},
        ),
);

export async function authenticate({db, tokens, now}: Context, authorization = ''): Promise<Caller> {
    const token = authorization.replace(/^Bearer /i, '');
    const {data} = claims.safeParse(claimsOf(token));
    const caller = data && (await callersOf(db).load(data));
    if (!caller || !(await tokens.isValid(token, caller, caller.active ? now() : 0))) {
        throw new Failure(401, 'sync.errors.signInAgain');
    }
    // An expired token will do for this, or a device that stayed away for a month would never be told.
    assertActive(caller);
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
            // The others' accounts are opened by their records, in the first upload.
            for (const {recovery, ...holder} of request.recoveries) {
                const recoveryHash = JSON.stringify(recovery);
                await upsert(tx, 'accounts', [{...holder, orgId, role: 'admin', active: 0, recoveryHash}]);
            }
            return upsert(tx, 'accounts', [{orgId, userId, email, role: 'admin', active: 1, passwordHash}]);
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
export async function signIn(context: Context, {email, password, userId}: z.output<typeof signInRequest>) {
    const accounts = await allAccounts(context.db)
        .where(eb => eb.and(userId ? {userId} : {email}))
        .orderBy('active', 'desc')
        .execute();
    if (userId && accounts.length === 0) {
        // A server that has lost the organisation must not lock its users out of the only copies.
        throw new Failure(404, 'sync.errors.userNotSynced');
    }
    for (const account of accounts.length > 0 ? accounts : [null]) {
        if ((await isPassword(password, account?.passwordHash)) && account) {
            return admit(context, account);
        }
    }
    throw new Failure(401, 'accounts.wrongCredentials', 'password');
}
