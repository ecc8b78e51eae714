import {randomBytes, scrypt, timingSafeEqual} from 'node:crypto';

// One of OWASP's equivalent settings: 32 MB a hash, so that many sign-ins at once do not exhaust memory.
const COST = {N: 2 ** 15, r: 8, p: 3, maxmem: 64 * 1024 * 1024};
const NO_PASSWORD = 'scrypt$none$';

function derive(password: string, salt: string): Promise<Buffer> {
    return new Promise((resolve, reject) =>
        scrypt(password.normalize('NFKC'), salt, 32, COST, (error, key) => (error ? reject(error) : resolve(key))),
    );
}

export async function hashPassword(password: string): Promise<string> {
    const salt = randomBytes(16).toString('hex');
    return `scrypt$${salt}$${(await derive(password, salt)).toString('hex')}`;
}

/** Takes as long with no hash as with one, so that timing does not tell which accounts exist. */
export async function isPassword(password: string, hash: string | null | undefined): Promise<boolean> {
    const [, salt, expected] = (hash ?? NO_PASSWORD).split('$');
    const key = await derive(password, salt);
    return expected !== '' && timingSafeEqual(key, Buffer.from(expected, 'hex'));
}
