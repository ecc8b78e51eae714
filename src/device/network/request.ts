import {BYTES} from '../../entities/sync/files';

export interface Outgoing {
    method: string;
    headers: Record<string, string>;
    body?: string | Uint8Array<ArrayBuffer>;
    signal: AbortSignal;
}

const READ_HEADERS = ['content-type', 'content-range'];

/**
 * Like `fetch`, but calls `onBytes` whenever some go out or come in, and resolves once the whole reply is here.
 * React Native's `fetch` shows no progress, so it cannot tell a slow link from a dead one.
 * If a reply of text is cut short, the error has what had `arrived`.
 */
export function request(url: string, {method, headers, body, signal}: Outgoing, onBytes: () => void) {
    const call = new XMLHttpRequest();
    let arrived = '';
    return new Promise((resolve, reject) => {
        call.open(method, url);
        Object.entries(headers).forEach(([name, value]) => call.setRequestHeader(name, value));
        // React Native's Response reads bytes as Latin-1, so text must reach it as text.
        call.responseType = headers.accept === BYTES ? 'arraybuffer' : 'text';
        call.upload.onprogress = onBytes;
        call.onprogress = () => {
            arrived = call.responseType === 'text' ? call.responseText : '';
            onBytes();
        };
        call.onload = resolve;
        call.onerror =
            call.onabort =
            call.ontimeout =
                () => reject(Object.assign(new Error('The call failed'), {arrived}));
        signal.addEventListener('abort', () => call.abort());
        call.send(body);
    }).then(
        () =>
            new Response(call.response, {
                status: call.status,
                headers: Object.fromEntries(READ_HEADERS.map(name => [name, call.getResponseHeader(name) ?? ''])),
            }),
    );
}
