import {randomInt} from 'node:crypto';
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
    return sha256(code.toUpperCase().replace(/[\s-]/g, ''));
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
