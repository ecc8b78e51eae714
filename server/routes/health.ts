import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import type {Context} from '../context';
import {upsert} from '../database';
import {OPEN} from './shared';

/** A full or read-only store, as the file system, SQLite and PostgreSQL report it. */
const CANNOT_WRITE = /^(ENOSPC|EDQUOT|EFBIG|EROFS|EIO|EACCES|SQLITE_(FULL|IOERR|READONLY)|53100|25006)/;
/** A disk that is nearly full takes the small trial write, and refuses real ones. */
const REMEMBER_FAILURE_MS = 60_000;

const healthy = z.object({status: z.literal('ok')});
const failing = z.object({status: z.literal('failing'), failing: z.array(z.enum(['database', 'files', 'writes']))});

/** Added to the app itself, so that it hears of every call's failure. */
export function addHealthRoute(app: FastifyInstance, {db, files, now}: Context): void {
    let writeFailedAt = -Infinity;
    app.addHook('onError', async (_request, _reply, {code}) => {
        writeFailedAt = CANNOT_WRITE.test(code) ? now() : writeFailedAt;
    });

    const schema = {
        summary: 'Whether the server can write to its database and its files',
        security: OPEN,
        response: {200: healthy, 503: failing},
    };
    app.get('/health', {logLevel: 'warn', schema}, async (_request, reply) => {
        const parts = now() - writeFailedAt < REMEMBER_FAILURE_MS ? ['writes'] : [];
        const trials = {
            database: upsert(db, 'attempts', [{key: 'health', count: 0, expiresAt: now()}]),
            files: files.tryWriting(),
        };
        await Promise.all(
            Object.entries(trials).map(([part, trial]) =>
                trial.catch(error => {
                    app.log.error({error: error.stack}, `cannot write to the ${part}`);
                    parts.push(part);
                }),
            ),
        );
        return parts.length > 0 ? reply.status(503).send({status: 'failing', failing: parts}) : {status: 'ok'};
    });
}
