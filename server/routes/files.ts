import {z} from 'zod';
import {storedFile} from '../../src/entities/core/fields';
import {MAX_ATTACHMENT_BYTES} from '../../src/rules/files';
import {refuse} from '../../src/rules/refusal';
import {Failure} from '../failure';
import {sha256} from '../files';
import {readableFiles} from '../sync/scope';
import {FAILURES, type Routes, SIGNED_IN} from './shared';

const BYTES = 'application/octet-stream';
const params = storedFile().pick({hash: true});
const bytes = z.unknown().meta({type: 'string', format: 'binary'});

export const fileRoutes: Routes = async (app, {context: {db, files}}) => {
    app.removeAllContentTypeParsers();
    app.addContentTypeParser(BYTES, {parseAs: 'buffer'}, (_request, body, done) => done(null, body));

    app.put(
        '/files/:hash',
        {
            bodyLimit: MAX_ATTACHMENT_BYTES,
            schema: {
                summary: 'Upload a file that a pushed record names',
                security: SIGNED_IN,
                consumes: [BYTES],
                params,
                body: bytes,
                response: {200: params, ...FAILURES},
            },
        },
        async ({caller: {orgId}, params: {hash}, body}) => {
            // Any record will do: an agent's photo often arrives after her visit has closed, and the hash fixes its content.
            const uses = db.selectFrom('fileUses').select('id').where('orgId', '=', orgId).where('hash', '=', hash);
            if (!(await uses.limit(1).executeTakeFirst())) {
                throw new Failure(404, 'errors.notFound');
            }
            const content = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
            if (sha256(content) !== hash) {
                refuse('files.damaged');
            }
            await files.write(orgId, hash, content);
            return {hash};
        },
    );

    app.get(
        '/files/:hash',
        {
            schema: {
                summary: 'Download a file that a readable record names',
                security: SIGNED_IN,
                produces: [BYTES],
                params,
                response: {200: bytes, ...FAILURES},
            },
        },
        async ({caller, params: {hash}}, reply) => {
            const use = await readableFiles(db, caller).where('hash', '=', hash).limit(1).executeTakeFirst();
            if (!use || !files.has(caller.orgId, hash)) {
                throw new Failure(404, 'errors.notFound');
            }
            // Whatever the file holds, a browser must never run it as a page of this site.
            return reply
                .type(BYTES)
                .headers({
                    'content-disposition': 'attachment',
                    'content-security-policy': "sandbox; default-src 'none'",
                })
                .send(await files.read(caller.orgId, hash));
        },
    );
};
