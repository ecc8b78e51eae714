import {pbkdf2, randomInt, timingSafeEqual} from 'node:crypto';
import {promisify} from 'node:util';
import {HASH_ROUNDS, plainCode, type SecretHash} from '../../src/entities/sync/access';
import {CODE_LIFETIME_HOURS} from '../../src/entities/User';
import type {Database} from '../database';
import {sha256} from '../files';

// No 0, O, 1, I or L: codes are read aloud and typed on phones.
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const MAILED_CODE_MS = 3600_000;
export const HANDED_CODE_MS = CODE_LIFETIME_HOURS * 3600_000;

function newCode(groups: number): string {
    const group = () => Array.from({length: 4}, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
    return Array.from({length: groups}, group).join('-');
}

export function hashOfCode(code: string): string {
    return sha256(plainCode(code));
}

const NO_RECOVERY: SecretHash = {salt: '', rounds: HASH_ROUNDS, hash: '0'.repeat(64)};

/** Takes as long with no hash as with one, so that timing does not tell who is an administrator. */
export async function isRecoveryCode(code: string, stored: string | null | undefined): Promise<boolean> {
    const {salt, rounds, hash}: SecretHash = stored ? JSON.parse(stored) : NO_RECOVERY;
    const derived = await promisify(pbkdf2)(plainCode(code), salt, rounds, 32, 'sha256');
    return timingSafeEqual(derived, Buffer.from(hash, 'hex'));
}

export async function issueContractCode(db: Database): Promise<string> {
    const code = newCode(4);
    await db
        .insertInto('contracts')
        .values({codeHash: hashOfCode(code), orgId: null})
        .execute();
    return code;
}

export async function issueResetCode(
    db: Database,
    {orgId, userId}: {orgId: string; userId: string},
    expiresAt: number,
) {
    const code = newCode(3);
    await db
        .insertInto('resetCodes')
        .values({codeHash: hashOfCode(code), orgId, userId, expiresAt})
        .execute();
    return {code, expiresAt};
}
