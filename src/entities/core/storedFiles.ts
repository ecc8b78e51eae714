import {z} from 'zod';
import type {Entity} from './entity';
import {bareField, type StoredFile} from './fields';

type Collect = (value: unknown) => StoredFile[];

/** Null for a field that cannot hold a file, so that most fields cost nothing per record. */
function collectorOf(field: z.core.$ZodType): Collect | null {
    const bare = bareField(field);
    if (bare instanceof z.ZodArray) {
        const ofItem = collectorOf(bare.element);
        return ofItem && (items => ((items ?? []) as unknown[]).flatMap(ofItem));
    }
    if (!(bare instanceof z.ZodObject)) {
        return null;
    }
    if ('hash' in bare.shape && 'mime' in bare.shape) {
        return file => (file ? [file as StoredFile] : []);
    }
    const parts = Object.entries(bare.shape).flatMap(([name, part]) => {
        const collect = collectorOf(part);
        return collect ? [{name, collect}] : [];
    });
    return parts.length === 0
        ? null
        : value => parts.flatMap(({name, collect}) => collect((value as Record<string, unknown> | null)?.[name]));
}

const collectors = new Map<Entity, Collect | null>();

/** Every photo and document that a record refers to, however deep in its fields. */
export function storedFilesOf(entity: Entity, record: object): StoredFile[] {
    if (!collectors.has(entity)) {
        collectors.set(entity, collectorOf(entity.schema));
    }
    return collectors.get(entity)?.(record) ?? [];
}
