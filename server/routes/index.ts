import cors from '@fastify/cors';
import {PROTOCOL, PROTOCOL_HEADER} from '../../src/entities/sync/protocol';
import {authenticate} from '../accounts';
import {Failure} from '../failure';
import {accountRoutes} from './accounts';
import {fileRoutes} from './files';
import {OPEN, type Routes} from './shared';
import {syncRoutes} from './sync';

export const apiRoutes: Routes = async (app, {context}) => {
    // Calls carry a token and no cookie, so a notebook app from any address may make them.
    await app.register(cors, {methods: ['GET', 'POST', 'PUT'], exposedHeaders: ['content-range'], maxAge: 7200});

    app.decorateRequest('caller');
    app.addHook('onRequest', async (request, reply) => {
        void reply.header('cache-control', 'no-store');
        const protocol = Number(request.headers[PROTOCOL_HEADER]);
        if (protocol !== PROTOCOL) {
            throw new Failure(426, protocol > PROTOCOL ? 'sync.errors.updateServer' : 'sync.errors.updateApp');
        }
        if (request.routeOptions.schema?.security !== OPEN) {
            request.caller = await authenticate(context, request.headers.authorization);
        }
    });

    for (const routes of [accountRoutes, syncRoutes, fileRoutes]) {
        await app.register(routes, {context});
    }
};
