import {concatBytes} from '@noble/hashes/utils.js';
import type {z} from 'zod';
import * as access from '../../entities/sync/access';
import {BYTES, pieceReply} from '../../entities/sync/files';
import * as protocol from '../../entities/sync/protocol';
import {sumOf} from '../../lib/lists';
import {type ApiOptions, callerOf, callFailure, failedWith, readAs} from './calls';
import {createPace} from './pace';

export {type ApiOptions, CallFailure, callFailure, failedWith, hasStatus} from './calls';

// A cut loses a whole download or push, so those are short. It loses little of an upload or a pull.
/** Under the 1 MB that nginx lets through by default. */
const UPLOAD_BYTES = {least: 8000, first: 32_000, most: 1_000_000, seconds: 10};
const DOWNLOAD_BYTES = {...UPLOAD_BYTES, seconds: 5};
/** Records shrink about tenfold on the link. */
const PUSH_CHARACTERS = {least: 40_000, first: 200_000, most: 1_000_000, seconds: 5};
const PULL_CHARACTERS = {least: 60_000, first: 400_000, most: protocol.MAX_PAGE_CHARACTERS, seconds: 10};
const WAITS_AFTER_A_CUT_MS = [0, 500, 1000, 2000];

export type Api = ReturnType<typeof createApi>;

export function createApi(options: ApiOptions) {
    const call = callerOf(options);
    const paces = [PULL_CHARACTERS, PUSH_CHARACTERS, UPLOAD_BYTES, DOWNLOAD_BYTES].map(createPace);
    const [pulls, pushes, uploads, downloads] = paces;
    const headway = () => sumOf(paces, pace => pace.successes());

    const postText = <Reply>(path: string, body: string, read: (text: string) => Reply | undefined) =>
        call(path, {method: 'POST', headers: {'content-type': 'application/json'}, body}, async response =>
            read(await response.text()),
        );

    function post<Request extends z.ZodType, Reply>(path: string, _request: Request, reply: z.ZodType<Reply>) {
        return (body: z.input<Request>) => postText(path, JSON.stringify(body), text => readAs(reply, text));
    }

    /** Takes long work up again as soon as the link is back, for as long as it gets somewhere between cuts. */
    async function acrossCuts<Result>(work: () => Promise<Result>): Promise<Result> {
        for (let waits: number[] = []; ; ) {
            const before = headway();
            try {
                return await work();
            } catch (error) {
                waits = headway() > before ? WAITS_AFTER_A_CUT_MS : waits.slice(1);
                if (waits.length === 0 || options.signal?.aborted || !failedWith(error, 'sync.errors.unreachable')) {
                    throw error;
                }
                await new Promise<void>(resume => setTimeout(resume, waits[0]));
            }
        }
    }

    let pagesAhead: {after: protocol.Cursor; lines: string[]} | undefined;

    /** On a slow link one call brings several small pages, of which a cut loses only the last. */
    async function pull(request: protocol.PullRequest): Promise<protocol.PullReply> {
        const characters = pulls.size();
        const pages = characters < PULL_CHARACTERS.most ? protocol.MAX_PAGES : 1;
        const ask = () => postText('pull', JSON.stringify({...request, characters, pages}), text => text);
        const [line, ...lines] =
            pagesAhead?.after === request.cursor
                ? pagesAhead.lines
                : (await pulls.carry(ask, text => (text.length >= characters / pages ? text.length : 0))).split('\n');
        const page = readAs(protocol.pullReply, line);
        pagesAhead = page && lines.length > 0 ? {after: page.cursor, lines} : undefined;
        return page ?? Promise.reject(callFailure('sync.errors.notOurServer'));
    }

    /** Sends what the server lacks of a file, until it is whole (true) or `goOn` says to stop (false). */
    async function upload(hash: string, bytes: Uint8Array, goOn: (received: number) => boolean = () => true) {
        const size = bytes.length;
        const put = (offset: number, end: number) =>
            call(
                `files/${hash}?offset=${offset}&size=${size}`,
                {method: 'PUT', headers: {'content-type': BYTES}, body: bytes.slice(offset, end)},
                async response => readAs(pieceReply, await response.text())?.received,
            );
        // The reply to one byte says how much an earlier try left there.
        let received = size > uploads.size() ? await put(0, 1) : 0;
        while (received < size && goOn(received)) {
            const [offset, end] = [received, received + uploads.size()];
            received = await uploads.carry(
                () => put(offset, end),
                () => (end <= size ? end - offset : 0),
            );
        }
        return received >= size;
    }

    /** `pieces` keeps what has arrived, so that a later try with the same list carries on from there. */
    function download(hash: string, pieces: Uint8Array[] = [], onProgress?: (done: number, total: number) => void) {
        const get = (range: string) =>
            call(`files/${hash}`, {method: 'GET', headers: {accept: BYTES, range}}, async response => {
                const total = Number(response.headers.get('content-range')?.split('/')[1]);
                return total ? {total, piece: new Uint8Array(await response.arrayBuffer())} : undefined;
            });
        function askFrom(offset: number, share = 1) {
            const end = offset + Math.round(downloads.size() * share);
            const reply = downloads.carry(
                () => get(`bytes=${offset}-${end - 1}`),
                ({piece}) => (offset + piece.length === end ? piece.length : 0),
            );
            // It may fail while the piece before it is awaited.
            reply.catch(() => {});
            return {offset, end, reply};
        }
        let size = 0;
        return acrossCuts(async () => {
            let done = sumOf(pieces, piece => piece.length);
            let ahead: ReturnType<typeof askFrom> | undefined;
            do {
                // Two pieces under way, half a piece apart, keep the link busy through each other's round trips.
                const {end, reply} = ahead?.offset === done ? ahead : askFrom(done, 1 / 2);
                ahead = end < size ? askFrom(end) : undefined;
                const {total, piece} = await reply;
                pieces.push(piece);
                [done, size] = [done + piece.length, total];
                onProgress?.(done, size);
            } while (done < size);
            return concatBytes(...pieces);
        });
    }

    return {
        register: post('register', access.registerRequest, access.accessReply),
        signIn: post('sign-in', access.signInRequest, access.accessReply),
        mailCode: post('reset-code', access.resetCodeRequest, access.resetCodeReply),
        resetPassword: post('reset', access.resetRequest, access.accessReply),
        changePassword: post('password', access.passwordRequest, access.accessReply),
        setRecovery: post('recovery', access.recoveryRequest, access.accessReply),
        userCode: post('user-code', access.userCodeRequest, access.userCodeReply),
        pull,
        push(request: z.input<typeof protocol.pushRequest>) {
            const body = JSON.stringify(request);
            return pushes.carry(
                () => postText('push', body, text => readAs(protocol.pushReply, text)),
                () => (body.length > pushes.size() / 2 ? body.length : 0),
            );
        },
        /** How much JSON the next push should hold. */
        pushCharacters: pushes.size,
        upload,
        download,
        acrossCuts,
        /** How many full calls have got through. */
        headway,
    };
}
