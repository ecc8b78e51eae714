import type {z} from 'zod';
import {type Outgoing, request} from '../../device/network/request';
import {failureReply, PROTOCOL, PROTOCOL_HEADER, type Restore} from '../../entities/sync/protocol';
import {parseServerAddress} from '../../rules/input/serverAddress';
import {type Problem, Refusal} from '../../rules/refusal';

const SILENCE_MS = 45_000;
const WORTH_COMPRESSING = 1024;

/** A call that failed as a whole. Its status is 0 if no Field CRM server answered. */
export class CallFailure extends Refusal {
    constructor(readonly status: number, problems: Problem[], readonly restore?: Restore) {
        super(problems);
    }
}

export const callFailure = (key: Problem['key'], status = 0) => new CallFailure(status, [{path: '', key}]);
export const hasStatus = (error: unknown, status: number) => error instanceof CallFailure && error.status === status;
export const failedWith = (error: unknown, key: Problem['key']) =>
    error instanceof CallFailure && error.problems[0].key === key;

export interface ApiOptions {
    address: string;
    token?: string;
    signal?: AbortSignal;
    /** A call may take any time, but is given up when no byte has moved for this long. */
    silenceMs?: number;
    /** In place of the device's own network. */
    fetch?: (url: string, request: RequestInit) => Promise<Response>;
}

/** A reply of several lines, such as a pull's pages, is good up to the last one that arrived whole. */
function wholeLinesOf(error: {arrived?: string}): Response {
    const {arrived = ''} = error;
    if (!arrived.includes('\n')) {
        throw error;
    }
    return new Response(arrived.slice(0, arrived.lastIndexOf('\n')));
}

async function sendCompressed(url: string, outgoing: Outgoing, onBytes: () => void): Promise<Response> {
    if (typeof outgoing.body !== 'string' || outgoing.body.length < WORTH_COMPRESSING) {
        return request(url, outgoing, onBytes).catch(wholeLinesOf);
    }
    const {gzipSync, strToU8} = await import('fflate');
    const body = gzipSync(strToU8(outgoing.body), {level: 3}) as Uint8Array<ArrayBuffer>;
    return request(url, {...outgoing, body, headers: {...outgoing.headers, 'content-encoding': 'gzip'}}, onBytes);
}

/** Undefined for a reply of any other shape. */
export function readAs<Reply>(schema: z.ZodType<Reply>, text: string): Reply | undefined {
    try {
        return schema.parse(JSON.parse(text));
    } catch {
        return undefined;
    }
}

async function failureOf(response: Response): Promise<CallFailure> {
    const failure = readAs(failureReply, await response.text());
    if (failure) {
        return new CallFailure(response.status, failure.problems, failure.restore);
    }
    // These come from a proxy in front of the server, or from a Wi-Fi portal.
    return response.status === 413
        ? callFailure('sync.errors.tooLarge', 413)
        : callFailure(response.status >= 500 ? 'sync.errors.unreachable' : 'sync.errors.notOurServer');
}

/** Gives the function that makes one call to a server. Whatever goes wrong, it throws a `CallFailure`. */
export function callerOf({address, token, signal, silenceMs = SILENCE_MS, fetch}: ApiOptions) {
    const root = `${parseServerAddress(address)}/api/`;
    const send = fetch ?? sendCompressed;
    const headers = {[PROTOCOL_HEADER]: String(PROTOCOL), ...(token && {authorization: `Bearer ${token}`})};

    return async function call<Reply>(
        path: string,
        outgoing: Omit<Outgoing, 'signal'>,
        read: (response: Response) => Promise<Reply | undefined>,
    ): Promise<Reply> {
        if (signal?.aborted) {
            throw callFailure('sync.errors.unreachable');
        }
        const controller = new AbortController();
        const abort = () => controller.abort();
        let timer = setTimeout(abort, silenceMs);
        signal?.addEventListener('abort', abort);
        try {
            const all = {...outgoing, headers: {...headers, ...outgoing.headers}, signal: controller.signal};
            const response = await send(root + path, all, () => {
                clearTimeout(timer);
                timer = setTimeout(abort, silenceMs);
            });
            if (!response.ok) {
                throw await failureOf(response);
            }
            const reply = await read(response);
            if (reply === undefined) {
                throw callFailure('sync.errors.notOurServer');
            }
            return reply;
        } catch (error) {
            throw error instanceof CallFailure ? error : callFailure('sync.errors.unreachable');
        } finally {
            clearTimeout(timer);
            signal?.removeEventListener('abort', abort);
        }
    };
}
