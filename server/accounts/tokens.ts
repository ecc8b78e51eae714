import {decodeJwt, jwtVerify, SignJWT} from 'jose';
import {createHmac} from 'node:crypto';
import type {AccountRow} from '../database/schema';

const LIFE_SECONDS = 30 * 24 * 3600;

type Holder = AccountRow & {secret: string};

export interface Tokens {
    issue(holder: Holder, now: number): Promise<string>;
    isValid(token: string, holder: Holder, now: number): Promise<boolean>;
}

/** A new password, or a new salt, ends every older token. */
function keyOf({secret, passwordHash, tokenSalt}: Holder): Uint8Array {
    return createHmac('sha256', secret)
        .update(`token ${passwordHash}${tokenSalt ?? ''}`)
        .digest();
}

/** Each user's last good token. Checking a signature costs about as much as the rest of a small call. */
const verified = new Map<string, {digest: string; expiresAt: number}>();

export const signedTokens: Tokens = {
    issue: (holder, now) =>
        new SignJWT({orgId: holder.orgId, role: holder.role})
            .setProtectedHeader({alg: 'HS256'})
            .setSubject(holder.userId)
            .setExpirationTime(Math.floor(now / 1000) + LIFE_SECONDS)
            .sign(keyOf(holder)),
    async isValid(token, holder, now) {
        const key = keyOf(holder);
        const [digest, last] = [createHmac('sha256', key).update(token).digest('hex'), verified.get(holder.userId)];
        if (last?.digest === digest && now < last.expiresAt) {
            return true;
        }
        const good = await jwtVerify(token, key, {algorithms: ['HS256'], currentDate: new Date(now)}).catch(() => null);
        if (good) {
            verified.set(holder.userId, {digest, expiresAt: (good.payload.exp ?? 0) * 1000});
        }
        return !!good;
    },
};

/** Who a token says it is from. Nothing is checked yet. */
export function claimsOf(token: string): unknown {
    try {
        return decodeJwt(token);
    } catch {
        return null;
    }
}
