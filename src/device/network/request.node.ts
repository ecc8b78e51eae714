import {BYTES} from '../../entities/sync/files';
import type {Outgoing} from './request';

export async function request(url: string, outgoing: Outgoing, onBytes: () => void): Promise<Response> {
    const response = await fetch(url, outgoing);
    const chunks: Uint8Array[] = [];
    const write = (chunk: Uint8Array) => {
        chunks.push(chunk);
        onBytes();
    };
    await response.body?.pipeTo(new WritableStream({write})).catch(() => {
        const arrived = outgoing.headers.accept === BYTES ? '' : Buffer.concat(chunks).toString();
        throw Object.assign(new Error('The reply was cut short'), {arrived});
    });
    return new Response(Buffer.concat(chunks), response);
}
