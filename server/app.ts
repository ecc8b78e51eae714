import compress from '@fastify/compress';
import staticFiles from '@fastify/static';
import swagger from '@fastify/swagger';
import Fastify, {type FastifyError, type FastifyServerOptions} from 'fastify';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import type {z} from 'zod';
import {parse} from '../src/entities/core/parse';
import {PROTOCOL, PROTOCOL_HEADER} from '../src/entities/sync/protocol';
import {Refusal} from '../src/rules/refusal';
import type {Context} from './context';
import {Failure, statusOf} from './failure';
import {apiRoutes} from './routes';
import {addHealthRoute} from './routes/health';
import {OPEN} from './routes/shared';

const MAX_BODY_BYTES = 16 * 1024;
/** Memory goes by the number of values in a body, and 16 MB of JSON can hold eight million. */
const MAX_BODY_VALUES = 500_000;
const REQUEST_TIMEOUT_MS = 10 * 60_000;

export interface AppOptions extends Pick<FastifyServerOptions, 'logger' | 'trustProxy'> {
    /** The built notebook app, to serve beside the API. */
    webFolder?: string;
}

function failureOf(error: FastifyError | Refusal): Pick<Failure, 'status' | 'problems' | 'restore'> {
    if (error instanceof Refusal) {
        return error instanceof Failure ? error : {status: statusOf(error), problems: error.problems};
    }
    const status = error.statusCode ?? 500;
    return new Failure(
        status,
        `sync.errors.${status === 413 ? 'tooLarge' : status < 500 ? 'badRequest' : 'serverFailed'}`,
    );
}

/** At least as many as there are: commas and brackets inside text count too. */
function valuesIn(json: string): number {
    const separator = /[,[{]/g;
    let count = 0;
    while (separator.test(json)) {
        count++;
    }
    return count;
}

export async function buildApp(context: Context, {webFolder, ...options}: AppOptions = {}) {
    const app = Fastify({bodyLimit: MAX_BODY_BYTES, requestTimeout: REQUEST_TIMEOUT_MS, ...options});

    const parseJson = app.getDefaultJsonParser('error', 'error');
    app.addContentTypeParser<string>('application/json', {parseAs: 'string'}, (request, body, done) =>
        valuesIn(body) > MAX_BODY_VALUES
            ? done(new Failure(413, 'sync.errors.tooLarge'))
            : parseJson(request, body, done),
    );
    // The app's own parser, so that a refused field reads the same from the server as in a form.
    app.setValidatorCompiler<z.ZodType>(({schema}) => input => {
        try {
            return {value: parse(schema, input)};
        } catch (error) {
            return {error: error as Error};
        }
    });
    app.setSerializerCompiler(() => JSON.stringify);
    app.setErrorHandler((error: FastifyError | Refusal, request, reply) => {
        const {status, problems, restore} = failureOf(error);
        if (status >= 500) {
            request.log.error({error: error.stack}, 'a call failed');
        }
        return reply.status(status).type('application/json').send({problems, restore});
    });
    app.addHook('onRequest', async (_request, reply) => {
        void reply.headers({'x-content-type-options': 'nosniff', 'x-frame-options': 'DENY'});
    });

    await app.register(compress, {encodings: ['br', 'gzip'], requestEncodings: ['gzip']});
    await app.register(swagger, {
        transform: jsonSchemaTransform,
        openapi: {
            openapi: '3.1.0',
            info: {
                title: 'Field CRM',
                version: String(PROTOCOL),
                description: `Every call under /api carries the header \`${PROTOCOL_HEADER}: ${PROTOCOL}\`.`,
            },
            components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer', bearerFormat: 'JWT'}}},
        },
    });
    app.get('/openapi.json', {schema: {summary: 'This description', security: OPEN}}, () => app.swagger());
    addHealthRoute(app, context);
    await app.register(apiRoutes, {context, prefix: '/api'});

    if (webFolder) {
        await app.register(staticFiles, {root: webFolder, decorateReply: false, logLevel: 'warn'});
    }
    app.setNotFoundHandler(() => {
        throw new Failure(404, 'errors.notFound');
    });
    return app;
}
