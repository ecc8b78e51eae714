import {pbkdf2} from 'react-native-quick-crypto';

/** PBKDF2 with SHA-256, by the platform: in JavaScript it would take half a minute. */
export function stretchPassword(password: string, salt: string, rounds: number): Promise<Uint8Array> {
    return new Promise((done, fail) =>
        pbkdf2(password, salt, rounds, 32, 'sha256', (error, key) => (key ? done(new Uint8Array(key)) : fail(error))),
    );
}
