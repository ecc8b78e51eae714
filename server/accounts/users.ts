import {randomUUID} from 'node:crypto';
import {User, WITHHELD_DOMAIN} from '../../src/entities/User';
import type {Actor} from '../../src/rules/roles';
import {type Database, forAll, upsert} from '../database';

/** Keeps accounts in step with users' records. Whoever is reactivated must sign in again. */
export async function storeAccounts(tx: Database, orgId: string, users: User[]): Promise<void> {
    const accounts = users.map(({id, email, role, active, deleted}) => ({
        ...{orgId, userId: id, email, role},
        active: Number(active && !deleted),
    }));
    const inactive = tx.updateTable('accounts').where('orgId', '=', orgId).where('active', '=', 0);
    await forAll(
        accounts.filter(({active}) => active).map(({userId}) => userId),
        ids => inactive.where('userId', 'in', ids).set({tokenSalt: randomUUID()}).execute(),
    );
    await upsert(tx, 'accounts', accounts);
}

/** A stored record as this reader gets it. An agent gets no colleague's e-mail, and so no seal for that copy. */
export function bodyFor({role, userId}: Actor, {type, body}: {type: string; body: string}): string {
    const user: User | null = role === 'agent' && type === User.name ? JSON.parse(body) : null;
    return user && user.id !== userId
        ? JSON.stringify({...user, email: `${user.id}@${WITHHELD_DOMAIN}`, seal: ''})
        : body;
}
