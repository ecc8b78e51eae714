import type {z} from 'zod';
import * as protocol from '../../entities/sync/protocol';
import {type Problem, Refusal} from '../../rules/refusal';
import {parseServerAddress} from '../../rules/input/serverAddress';

const CALL_TIMEOUT_MS = 2 * 60_000;
const FILE_TIMEOUT_MS = 10 * 60_000;
const BYTES = 'application/octet-stream';

/** A call that failed as a whole. Its status is 0 if no Field CRM server answered. */
export class CallFailure extends Refusal {
    constructor(readonly status: number, problems: Problem[], readonly restore?: protocol.Restore) {
        super(problems);
    }
}

export const callFailure = (key: Problem['key'], status = 0) => new CallFailure(status, [{path: '', key}]);
export const hasStatus = (error: unknown, status: number) => error instanceof CallFailure && error.status === status;

export interface ApiOptions {
    address: string;
    token?: string;
    signal?: AbortSignal;
    fetch?: (url: string, request: RequestInit) => Promise<Response>;
}

const jsonOf = (response: Response): Promise<unknown> => response.json().catch(() => null);

async function failureOf(response: Response): Promise<CallFailure> {
    const {data} = protocol.failureReply.safeParse(await jsonOf(response));
    if (data) {
        return new CallFailure(response.status, data.problems, data.restore);
    }
    // These come from a proxy in front of the server, or from a Wi-Fi portal.
    return response.status === 413
        ? callFailure('sync.errors.tooLarge', 413)
        : callFailure(response.status >= 500 ? 'sync.errors.unreachable' : 'sync.errors.notOurServer');
}

export type Api = ReturnType<typeof createApi>;

export function createApi({address, token, signal, fetch: send = fetch}: ApiOptions) {
    const root = `${parseServerAddress(address)}/api/`;
    const headers = {
        [protocol.PROTOCOL_HEADER]: String(protocol.PROTOCOL),
        ...(token && {authorization: `Bearer ${token}`}),
    };

    async function call<Reply>(
        path: string,
        request: RequestInit,
        read: (response: Response) => Promise<Reply | undefined>,
    ) {
        const controller = new AbortController();
        const abort = () => controller.abort();
        const timer = setTimeout(abort, path.startsWith('files') ? FILE_TIMEOUT_MS : CALL_TIMEOUT_MS);
        signal?.addEventListener('abort', abort);
        try {
            if (signal?.aborted) {
                throw callFailure('sync.errors.unreachable');
            }
            const all = {...request, headers: {...headers, ...request.headers}, signal: controller.signal};
            const response = await send(root + path, all);
            if (!response.ok) {
                throw await failureOf(response);
            }
            const reply = await read(response);
            if (reply === undefined) {
                throw callFailure(controller.signal.aborted ? 'sync.errors.unreachable' : 'sync.errors.notOurServer');
            }
            return reply;
        } catch (error) {
            throw error instanceof CallFailure ? error : callFailure('sync.errors.unreachable');
        } finally {
            clearTimeout(timer);
            signal?.removeEventListener('abort', abort);
        }
    }

    function post<Request extends z.ZodType, Reply>(path: string, _request: Request, reply: z.ZodType<Reply>) {
        return (body: z.input<Request>) =>
            call(
                path,
                {method: 'POST', headers: {'content-type': 'application/json'}, body: JSON.stringify(body)},
                async response => reply.safeParse(await jsonOf(response)).data,
            );
    }

    return {
        register: post('register', protocol.registerRequest, protocol.accessReply),
        signIn: post('sign-in', protocol.signInRequest, protocol.accessReply),
        mailCode: post('reset-code', protocol.resetCodeRequest, protocol.resetCodeReply),
        resetPassword: post('reset', protocol.resetRequest, protocol.accessReply),
        userCode: post('user-code', protocol.userCodeRequest, protocol.userCodeReply),
        pull: post('pull', protocol.pullRequest, protocol.pullReply),
        push: post('push', protocol.pushRequest, protocol.pushReply),
        upload: (hash: string, bytes: Uint8Array) =>
            call(
                `files/${hash}`,
                {method: 'PUT', headers: {'content-type': BYTES}, body: bytes as BodyInit},
                async response =>
                    ((await jsonOf(response)) as {hash?: string} | null)?.hash === hash ? hash : undefined,
            ),
        download: (hash: string) =>
            call(`files/${hash}`, {method: 'GET'}, async response => new Uint8Array(await response.arrayBuffer())),
    };
}
