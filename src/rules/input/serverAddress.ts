import {refuse} from '../refusal';

const ADDRESS = /^(?:(https?):\/\/)?([a-z\d](?:[a-z\d.-]*[a-z\d])?|\[[a-f\d:]+\])(:\d{1,5})?\/*$/;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

/** The address as it is stored and called. Plain HTTP would expose passwords, so it is allowed only to loopback. */
export function parseServerAddress(typed: string): string {
    const [, scheme, host, port = ''] =
        ADDRESS.exec(typed.trim().toLowerCase()) ?? refuse('sync.errors.address', 'address');
    if (scheme === 'http' && !LOOPBACK.test(host)) {
        refuse('sync.errors.plainHttp', 'address');
    }
    return `${scheme ?? (LOOPBACK.test(host) ? 'http' : 'https')}://${host}${port}`;
}
