import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {failureReply} from '../../src/entities/sync/protocol';
import type {Caller} from '../accounts';
import type {Context} from '../context';

declare module 'fastify' {
    interface FastifyRequest {
        /** Set before the body is read, on every call that is not declared `OPEN`. */
        caller: Caller;
    }
}

export type Routes = FastifyPluginAsyncZod<{context: Context}>;

export const OPEN = [];
export const SIGNED_IN = [{bearer: []}];
export const FAILURES = {'4xx': failureReply, '5xx': failureReply};

/** The schema of a call that takes JSON and answers with it. */
export function described<Body, Reply>(summary: string, body: Body, reply: Reply, security = SIGNED_IN) {
    return {summary, security, body, response: {200: reply, ...FAILURES}};
}
