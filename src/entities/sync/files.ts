import {z} from 'zod';
import {MAX_ATTACHMENT_BYTES} from '../../rules/files';
import {storedFile} from '../core/fields';

export const BYTES = 'application/octet-stream';

const byteCount = z.coerce.number<number>().int().min(0).max(MAX_ATTACHMENT_BYTES);

export const fileParams = storedFile().pick({hash: true});
/** Where a piece goes, in a file of what size. Without them the body is the whole file. */
export const pieceQuery = z.object({offset: byteCount.default(0), size: byteCount.optional()});
/** `received` is how much of the file the server has, and so where the next piece starts. */
export const pieceReply = fileParams.extend({received: z.int().min(0)});
