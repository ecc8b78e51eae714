import {toHex} from '@exodus/bytes/hex.js';
import {v4} from 'uuid';
import {stretchPassword} from '../../device/crypto/passwordHash';

const ROUNDS = 600_000;

export interface SecretHash {
    salt: string;
    rounds: number;
    hash: string;
}

const stretch = async (secret: string, salt: string, rounds: number) =>
    toHex(await stretchPassword(secret.normalize('NFKC'), salt, rounds));

export async function hashSecret(secret: string): Promise<SecretHash> {
    const salt = v4();
    return {salt, rounds: ROUNDS, hash: await stretch(secret, salt, ROUNDS)};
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

/** A code as typed, without what people add or mistake: case, spaces, dashes, O for 0. */
export function plainCode(typed: string): string {
    return typed
        .toUpperCase()
        .replace(/O/g, '0')
        .replace(/[^0-9A-Z]/g, '');
}
