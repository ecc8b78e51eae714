import {MAX_PUSH_BYTES, pullReply, pullRequest, pushReply, pushRequest} from '../../src/entities/sync/protocol';
import {pull} from '../sync/pull';
import {pushQueue} from '../sync/queue';
import {inSlices} from '../sync/slices';
import {FAILURES, type Routes, SIGNED_IN} from './shared';

export const syncRoutes: Routes = async (app, {context}) => {
    const push = pushQueue(context);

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
            inSlices({caller, request: body, log, arrivedAt: context.now() - Math.floor(reply.elapsedTime)}, push),
    );
};
