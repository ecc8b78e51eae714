import type {FastifyInstance} from 'fastify';

/** A `fetch` that the app answers with no socket. */
export function fetchFrom(app: Pick<FastifyInstance, 'inject'>) {
    return async (url: string, {method, headers, body}: RequestInit): Promise<Response> => {
        const reply = await app.inject({
            url,
            method: method as 'GET',
            headers: headers as Record<string, string>,
            payload: body ? Buffer.from(body as string) : undefined,
        });
        const init = {status: reply.statusCode, headers: reply.headers as Record<string, string>};
        return new Response(new Uint8Array(reply.rawPayload), init);
    };
}
