import {toHex} from '@exodus/bytes/hex.js';
import {v4} from 'uuid';
import {stretchPassword} from '../../device/crypto/passwordHash';
import {HASH_ROUNDS, type SecretHash} from '../../entities/sync/access';

const stretch = async (secret: string, salt: string, rounds: number) =>
    toHex(await stretchPassword(secret.normalize('NFKC'), salt, rounds));

export async function hashSecret(secret: string): Promise<SecretHash> {
    const salt = v4();
    return {salt, rounds: HASH_ROUNDS, hash: await stretch(secret, salt, HASH_ROUNDS)};
}

export async function matchesSecret(secret: string, stored: SecretHash | null | undefined): Promise<boolean> {
    return !!stored && (await stretch(secret, stored.salt, stored.rounds)) === stored.hash;
}

/** Twelve random hex digits in groups of four, to be read aloud or written down. */
export function newCode(): string {
    return v4()
        .slice(-12)
        .toUpperCase()
        .replace(/(.{4})(?!$)/g, '$1-');
}
