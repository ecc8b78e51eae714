import {z} from 'zod';
import type {Entity} from '../../entities/core/entity';
import {inChunks} from '../../lib/chunks';
import {defineLocalTable, type LocalTable} from './localTable';
import {unscopedReader} from './reader';
import {rawSql, type Sql, sql} from './sql';
import type {Connection, Store} from './store';

/** Each commit writes most pages of the summary's indexes again, so smaller turns cost more in all. */
const CUSTOMERS_PER_TURN = 2500;

/**
 * Sums for each customer and season, from which a whole organisation's totals are read. A change only marks its
 * customer, so that saving and syncing stay cheap; the next total sums the marked ones again.
 */
export interface Summary extends LocalTable {
    sources: Entity[];
}

export const Summed = defineLocalTable({
    name: 'summed',
    columns: {customerId: z.string(), summary: z.string(), season: z.string(), isFresh: z.boolean()},
    key: ['customerId', 'summary', 'season'],
    indexes: [['isFresh']],
});

/** Marks the customers that these records belong to as they are stored now. */
export async function outdateSummaries(connection: Connection, entity: Entity, ids: string[]): Promise<void> {
    const {rows} = unscopedReader(connection);
    const owner = rawSql('customerId' in entity.columns ? 'customerId' : 'id');
    for (const chunk of inChunks(ids)) {
        await rows(sql`UPDATE ${Summed} SET isFresh = 0 WHERE EXISTS (SELECT 1 FROM ${Summed})
            AND customerId IN (SELECT ${owner} FROM "${rawSql(entity.name)}" WHERE id IN ${chunk})`);
    }
}

/** `rowsOf` selects the summary's columns, in their order. Other reads get their turn between the batches. */
export async function refreshSummary(
    store: Store,
    summary: Summary,
    season: string,
    rowsOf: (customerIds: Sql) => Sql,
): Promise<void> {
    const marks = sql`${Summed} WHERE summary = ${summary.name} AND season = ${season}`;
    const outdated = await unscopedReader(store).column(sql`
        SELECT customerId AS id FROM ${marks} AND isFresh = 0
        UNION SELECT id FROM customer WHERE NOT EXISTS (SELECT 1 FROM ${marks} AND customerId = customer.id)`);
    for (const ids of inChunks(outdated, CUSTOMERS_PER_TURN)) {
        await store.transact(async connection => {
            const {rows} = unscopedReader(connection);
            await rows(sql`DELETE FROM ${summary} WHERE +season = ${season} AND customerId IN ${ids}`);
            await rows(
                sql`INSERT INTO ${summary} (${rawSql(Object.keys(summary.columns).join())}) ${rowsOf(sql`${ids}`)}`,
            );
            await rows(sql`DELETE FROM ${marks} AND customerId IN ${ids}`);
            await rows(
                sql`INSERT INTO ${Summed} SELECT id, ${summary.name}, ${season}, 1 FROM customer WHERE id IN ${ids}`,
            );
        });
    }
}
