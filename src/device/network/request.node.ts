import type {Outgoing} from './request';

export async function request(url: string, outgoing: Outgoing, onBytes: () => void): Promise<Response> {
    const response = await fetch(url, outgoing);
    const watch = new TransformStream({
        transform(chunk, reply) {
            onBytes();
            reply.enqueue(chunk);
        },
    });
    return new Response(response.body?.pipeThrough(watch), response);
}
