import {z} from 'zod';
import {memoize} from '../../lib/lists';
import {collectorOf} from './collect';
import type {Entity} from './entity';
import type {StoredFile} from './fields';

const isFile = (bare: z.ZodType) => bare instanceof z.ZodObject && 'hash' in bare.shape && 'mime' in bare.shape;
const fileCollector = memoize(({schema}: Entity) =>
    collectorOf(schema, bare => isFile(bare) && (file => file as StoredFile)),
);

export const hasFileFields = (entity: Entity) => !!fileCollector(entity);

/** Every photo and document that a record refers to, however deep in its fields. */
export function storedFilesOf(entity: Entity, record: object): StoredFile[] {
    return fileCollector(entity)?.(record) ?? [];
}
