import type {Context} from '../context';
import {Failure} from '../failure';
import {sha256} from '../files';

const WINDOW_MS = 15 * 60_000;
const FAILURES_PER_EMAIL = 10;
const FAILURES_PER_ADDRESS = 100;

export interface Attempt {
    kind: 'register' | 'signIn' | 'reset' | 'mail';
    email: string;
    address: string;
}

/** Counts an attempt, in the database so that all instances share the count. Returns the way to take it back. */
export async function countAttempt({db, now}: Context, {kind, email, address}: Attempt): Promise<() => Promise<void>> {
    const limits = {[address]: FAILURES_PER_ADDRESS, [sha256(`${kind} ${email}`)]: FAILURES_PER_EMAIL};
    await db.deleteFrom('attempts').where('expiresAt', '<', now()).execute();
    for (const [key, limit] of Object.entries(limits)) {
        const {count} = await db
            .insertInto('attempts')
            .values({key, count: 1, expiresAt: now() + WINDOW_MS})
            .onConflict(conflict => conflict.column('key').doUpdateSet(eb => ({count: eb('attempts.count', '+', 1)})))
            .returning('count')
            .executeTakeFirstOrThrow();
        if (count > limit) {
            throw new Failure(429, 'sync.errors.tooManyAttempts');
        }
    }
    return async () => {
        for (const key of Object.keys(limits)) {
            await db
                .updateTable('attempts')
                .set(eb => ({count: eb('count', '-', 1)}))
                .where('key', '=', key)
                .execute();
        }
    };
}

/** Only failures stay counted. Counting first keeps guesses made at the same moment within the limit too. */
export async function limited<Result>(context: Context, attempt: Attempt, work: () => Promise<Result>) {
    const takeBack = await countAttempt(context, attempt);
    const result = await work();
    await takeBack();
    return result;
}
