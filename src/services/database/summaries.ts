import {Mutex} from 'async-mutex';
import {z} from 'zod';
import type {Entity} from '../../entities/core/entity';
import {inChunks} from '../../lib/chunks';
import {memoize} from '../../lib/lists';
import {defineLocalTable, type LocalTable} from './localTable';
import {unscopedReader} from './reader';
import {rawSql, type Sql, sql} from './sql';
import type {Connection, Store} from './store';

/** A tap waits for the turn under way, and each turn waits for the disk. */
const CUSTOMERS_PER_TURN = 500;

/**
 * Sums for each customer and season, from which a whole organisation's totals are read. A change only marks its
 * customer, so that saving and syncing stay cheap; the next total sums the marked ones again. It goes agent by agent:
 * with a key that starts with `season` and `agentId`, and no other index, each turn writes only its own pages.
 */
export interface Summary extends LocalTable {
    sources: Entity[];
}

/** `agentId` says where the customer's sums are kept, which a handover changes only at the next total. */
export const Summed = defineLocalTable({
    name: 'summed',
    columns: {
        agentId: z.string(),
        customerId: z.string(),
        summary: z.string(),
        season: z.string(),
        isFresh: z.boolean(),
    },
    key: ['agentId', 'customerId', 'summary', 'season'],
    indexes: [['isFresh']],
});

/** Marks the customers that these records belong to as they are stored now. */
export async function outdateSummaries(connection: Connection, entity: Entity, ids: string[]): Promise<void> {
    const {rows} = unscopedReader(connection);
    const owner = rawSql('customerId' in entity.columns ? 'customerId' : 'id');
    for (const chunk of inChunks(ids)) {
        await rows(sql`UPDATE ${Summed} SET isFresh = 0 WHERE EXISTS (SELECT 1 FROM ${Summed}) AND rowid IN (
            SELECT s.rowid FROM customer c CROSS JOIN ${Summed} s ON s.agentId = c.ownerId AND s.customerId = c.id
            WHERE c.id IN (SELECT ${owner} FROM "${rawSql(entity.name)}" WHERE id IN ${chunk}))`);
    }
}

/** Totals that are asked for together share one build. */
const lockOf = memoize((_summaryOfSeason: string) => new Mutex());

/** `rowsOf` selects the summary's columns, in their order. Other reads get their turn between the batches. */
export function refreshSummary(
    store: Store,
    summary: Summary,
    season: string,
    rowsOf: (customerIds: Sql) => Sql,
): Promise<void> {
    const marks = sql`${Summed} WHERE summary = ${summary.name} AND season = ${season}`;
    const columns = rawSql(Object.keys(summary.columns).join());
    return lockOf(summary.name + season).runExclusive(async () => {
        // Counting spares the search for new customers, of which there is seldom one.
        const outdated = await unscopedReader(store).rows<{agentId: string; id: string; isKept: number}>(sql`
            SELECT agentId, customerId AS id, 1 AS isKept FROM ${marks} AND isFresh = 0
            UNION ALL SELECT ownerId, id, 0 FROM customer c
            WHERE (SELECT count(*) FROM customer) > (SELECT count(*) FROM ${marks} AND +isFresh = 1)
                AND NOT EXISTS (SELECT 1 FROM ${marks} AND agentId = c.ownerId AND customerId = c.id)
                AND id NOT IN (SELECT customerId FROM ${marks} AND isFresh = 0) ORDER BY 1`);
        for (const turn of inChunks(outdated, CUSTOMERS_PER_TURN)) {
            const ids = turn.map(({id}) => id);
            const kept = turn.filter(({isKept}) => isKept);
            const agentIds = [...new Set(kept.map(({agentId}) => agentId))];
            const ofKept = sql`agentId IN ${agentIds} AND +customerId IN ${kept.map(({id}) => id)}`;
            await store.transact(async connection => {
                const {rows} = unscopedReader(connection);
                await rows(sql`DELETE FROM ${summary} WHERE season = ${season} AND ${ofKept}`);
                await rows(sql`INSERT INTO ${summary} (${columns}) ${rowsOf(sql`${ids}`)}`);
                await rows(sql`DELETE FROM ${marks} AND ${ofKept}`);
                await rows(sql`INSERT INTO ${Summed}
                    SELECT ownerId, id, ${summary.name}, ${season}, 1 FROM customer WHERE id IN ${ids}`);
            });
        }
    });
}
