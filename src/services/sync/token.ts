import {jwtDecode} from 'jwt-decode';
import {secrets} from '../../device/storage/secrets';
import type {Link} from './link';
import {DAY_MS} from '../../rules/dates';

const keyOf = ({deviceId}: Link) => `sync.token.${deviceId}`;

/** Null if there is none or it has expired, which saves a call. The server checks it again. */
export async function readToken(link: Link, now: number): Promise<string | null> {
    const token = await secrets.getItem(keyOf(link));
    // A day's slack, so that a wrong clock does not shut out a good token.
    return token && (jwtDecode(token).exp ?? Infinity) * 1000 + DAY_MS > now ? token : null;
}

export function saveToken(link: Link, token: string): Promise<void> {
    return secrets.setItem(keyOf(link), token);
}
