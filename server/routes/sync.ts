import {MAX_PUSH_BYTES, pullReply, pullRequest, pushReply, pushRequest} from '../../src/entities/sync/protocol';
import {pull} from '../sync/pull';
import {push} from '../sync/push';
import {FAILURES, type Routes, SIGNED_IN} from './shared';

export const syncRoutes: Routes = async (app, {context}) => {
    const lastPush = new Map<string, Promise<unknown>>();

    /** Pushes that would wait for their organisation's lock wait here instead, where they hold no connection. */
    function inTurn<Result>(orgId: string, work: () => Promise<Result>): Promise<Result> {
        const result = Promise.resolve(lastPush.get(orgId)).then(work);
        lastPush.set(
            orgId,
            result.then(
                () => {},
                () => {},
            ),
        );
        return result;
    }

    app.post(
        '/pull',
        {
            schema: {
                summary: 'Get the next page of changed records',
                security: SIGNED_IN,
                body: pullRequest,
                response: {200: pullReply, ...FAILURES},
            },
        },
        // Fastify sends a string as it is, so the page is not parsed and written again.
        async ({caller, body}, reply) =>
            reply.type('application/json').send((await pull(context, caller, body)) as never),
    );

    app.post(
        '/push',
        {
            bodyLimit: MAX_PUSH_BYTES,
            schema: {
                summary: 'Send changed records',
                security: SIGNED_IN,
                body: pushRequest,
                response: {200: pushReply, ...FAILURES},
            },
        },
        ({caller, body, log}, reply) =>
            inTurn(caller.orgId, () => {
                // The time that the body took to arrive, and its wait here, are no error of the device's clock.
                const sentAt = body.sentAt + Math.floor(reply.elapsedTime);
                return push(context, caller, {...body, sentAt}, log);
            }),
    );
};
