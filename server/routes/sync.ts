import {MAX_PUSH_BYTES, pullReply, pullRequest, pushReply, pushRequest} from '../../src/entities/sync/protocol';
import {pull} from '../sync/pull';
import {pushQueue} from '../sync/queue';
import {inSlices} from '../sync/slices';
import {described, type Routes} from './shared';

export const syncRoutes: Routes = async (app, {context}) => {
    const push = pushQueue(context);

    app.post(
        '/pull',
        {schema: described('Get the next page of changed records', pullRequest, pullReply)},
        // Fastify sends a string as it is, so the page is not parsed and written again.
        async ({caller, body}, reply) =>
            reply.type('application/json').send((await pull(context, caller, body)) as never),
    );

    app.post(
        '/push',
        {bodyLimit: MAX_PUSH_BYTES, schema: described('Send changed records', pushRequest, pushReply)},
        ({caller, body, log}, reply) =>
            inSlices({caller, request: body, log, arrivedAt: context.now() - Math.floor(reply.elapsedTime)}, push),
    );
};
