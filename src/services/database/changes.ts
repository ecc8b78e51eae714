import type {Entity, RecordOf} from '../../entities/core/entity';
import {inChunks} from '../../lib/chunks';
import {byId} from '../../lib/lists';
import type {Reader} from './reader';
import {rawSql, sql} from './sql';
import type {Transaction} from './writer';

/** What a transaction has saved of one entity. */
export function changesTo<E extends Entity>(entity: E, {changes}: Pick<Transaction, 'changes'>) {
    const its: unknown[] = changes.filter(change => change.entity === entity);
    return its as {before: RecordOf<E> | null; after: RecordOf<E>}[];
}

/** Deleted records too, and those that a change has just taken out of the user's scope. */
export async function storedCopies<E extends Entity>(reader: Reader, entity: E, ids: string[]) {
    const found: RecordOf<E>[] = [];
    for (const chunk of inChunks(ids)) {
        const query = sql`SELECT * FROM "${rawSql(entity.name)}" WHERE id IN ${chunk}`;
        found.push(...(await reader.decoded<RecordOf<E>>(entity, query)));
    }
    return byId(found);
}
