import {jwtDecode} from 'jwt-decode';
import {secrets} from '../../device/storage/secrets';
import type {Link} from './link';
import {DAY_MS} from '../../rules/dates';

const keyOf = ({deviceId}: Link) => `sync.token.${deviceId}`;

export function readToken(link: Link): Promise<string | null> {
    return secrets.getItem(keyOf(link));
}

/** Only to choose what to show while the server cannot be asked. It allows for a clock that is a day out. */
export async function hasExpired(link: Link, now: number): Promise<boolean> {
    const token = await readToken(link);
    return !token || (jwtDecode(token).exp ?? Infinity) * 1000 + DAY_MS < now;
}

export function saveToken(link: Link, token: string): Promise<void> {
    return secrets.setItem(keyOf(link), token);
}
