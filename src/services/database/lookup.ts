import type {Loader} from '../../entities/core/batchLookup';
import type {AnyRecord} from '../../entities/core/entity';
import {inChunks} from '../../lib/chunks';
import {createReader} from './reader';
import {rawSql, sql} from './sql';
import type {Run} from './store';

const LONG_LIST = 100;

/** Reads this device's tables with no scope, for the checks and for sync. */
export function createLoader(run: Run): Loader {
    const reader = createReader(run, () => null);
    return {
        async where(entity, column, values, fields) {
            const from = sql`FROM "${rawSql(entity.name)}" WHERE ${rawSql(column)}`;
            if (values.length > LONG_LIST) {
                // New ids are in the order of time, so one look at their range usually shows that none is stored yet.
                const first = values.reduce((least, value) => (value < least ? value : least));
                const last = values.reduce((most, value) => (value > most ? value : most));
                if (!(await reader.total(sql`SELECT 1 ${from} BETWEEN ${first} AND ${last} LIMIT 1`))) {
                    return [];
                }
            }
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
