import type {Entity, RecordOf} from '../../entities/core/entity';
import {rawSql, sql} from '../database/sql';
import {defineDoubt, type Doubt} from './doubt';

interface Likeness<E extends Entity> {
    /** The field that is marked. */
    at: keyof RecordOf<E> & string;
    /** An indexed field that twins share. A small table needs none. */
    within?: keyof RecordOf<E> & string;
    /** For an entity with no natural key. */
    by?(record: RecordOf<E>): unknown;
}

/** A record that seems to have been entered before. */
export function twinDoubt<E extends Entity>(entity: E, {at, within, by = entity.naturalKey}: Likeness<E>): Doubt<E> {
    const keyOf = (record: RecordOf<E>) => JSON.stringify(by?.(record));
    return defineDoubt(entity, async (record, reader) => {
        const near = await reader.find(entity, within && sql`${rawSql(within)} = ${String(record[within])}`);
        const hasTwin = near.some(other => other.id !== record.id && keyOf(other) === keyOf(record));
        return [hasTwin && {path: at, key: 'doubts.twin'}];
    });
}
