import type {Loader} from '../../entities/core/batchLookup';
import type {AnyRecord} from '../../entities/core/entity';
import {inChunks} from '../../lib/chunks';
import {unscopedReader} from './reader';
import {rawSql, sql} from './sql';
import type {Run} from './store';

/** Reads this device's tables with no scope, for the checks and for sync. */
export function createLoader(run: Run): Loader {
    const reader = unscopedReader({run});
    return {
        async where(entity, column, values, fields) {
            const from = sql`FROM "${rawSql(entity.name)}" WHERE ${rawSql(column)}`;
            const found: AnyRecord[][] = [];
            for (const chunk of inChunks(values)) {
                const query = sql`SELECT ${rawSql(fields?.join(', ') ?? '*')} ${from} IN ${chunk}`;
                found.push(await reader.decoded(entity, query));
            }
            return found.flat();
        },
        all: async entity => (await reader.find(entity)) as AnyRecord[],
    };
}
