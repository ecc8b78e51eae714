import staticFiles from '@fastify/static';
import type {FastifyRequest} from 'fastify';
import type {IncomingMessage} from 'node:http';
import {z} from 'zod';
import {BYTES, fileParams, pieceQuery, pieceReply} from '../../src/entities/sync/files';
import {MAX_ATTACHMENT_BYTES} from '../../src/rules/files';
import {Failure} from '../failure';
import {claimsOf, honourClaims} from '../sync/fileUses';
import {readableFiles} from '../sync/scope';
import {FAILURES, type Routes, SIGNED_IN} from './shared';

const bytes = z.unknown().meta({type: 'string', format: 'binary'});

/** If the link is cut, what came before the cut is still a piece of the file. */
async function readWhatArrives({headers}: FastifyRequest, body: IncomingMessage): Promise<Buffer> {
    const chunks: Buffer[] = [];
    let length = 0;
    try {
        for await (const chunk of body.iterator({destroyOnReturn: false})) {
            chunks.push(chunk);
            length += chunk.length;
            if (Math.max(length, Number(headers['content-length'] ?? 0)) > MAX_ATTACHMENT_BYTES) {
                throw new Failure(413, 'sync.errors.tooLarge');
            }
        }
    } catch (error) {
        if (!body.errored) {
            throw error;
        }
    }
    return Buffer.concat(chunks);
}

export const fileRoutes: Routes = async (app, {context: {db, files}}) => {
    app.removeAllContentTypeParsers();
    app.addContentTypeParser(BYTES, readWhatArrives);
    await app.register(staticFiles, {serve: false, cacheControl: false, etag: false, lastModified: false});

    app.put(
        '/files/:hash',
        {
            decompress: false,
            schema: {
                summary: 'Upload a file that a pushed record names, whole or a piece at a time',
                security: SIGNED_IN,
                consumes: [BYTES],
                params: fileParams,
                querystring: pieceQuery,
                body: bytes,
                response: {200: pieceReply, ...FAILURES},
            },
        },
        async ({caller: {orgId, userId}, params: {hash}, query, body}) => {
            // Any record will do: an agent's photo often arrives after her visit has closed, and the hash fixes its content.
            const uses = db.selectFrom('fileUses').select('id').where('orgId', '=', orgId).where('hash', '=', hash);
            if (!(await uses.limit(1).executeTakeFirst())) {
                throw new Failure(404, 'errors.notFound');
            }
            const content = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
            const {offset, size = offset + content.length} = query;
            const isClaimed = (await claimsOf(db, {orgId, userId}, [hash])).length > 0;
            const received = await files.addPiece(orgId, hash, {userId, offset, size, bytes: content}, isClaimed);
            if (isClaimed && offset <= received && received >= size) {
                await honourClaims(db, {orgId, userId}, hash);
            }
            return {hash, received};
        },
    );

    app.get(
        '/files/:hash',
        {
            compress: false,
            schema: {
                summary: 'Download a file that a readable record names, or a range of it',
                security: SIGNED_IN,
                produces: [BYTES],
                params: fileParams,
                response: {200: bytes, 206: bytes, ...FAILURES},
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
                .sendFile(`${caller.orgId}/${hash}`, files.folder);
        },
    );
};
