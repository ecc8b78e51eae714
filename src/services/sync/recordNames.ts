import {ENTITIES} from '../../entities/registry';
import {UUIDS} from '../../lib/ids';
import {db, joinSql, rawSql, sql} from '../database';
import {tableOf} from './unsent';

/** The fields by which people know a record, the best first. */
export const TITLE_FIELDS = ['name', 'title', 'text', 'season', 'date'];

export type Names = Record<string, string | undefined>;

/** What to call each record that the values refer to, at any depth, as far as this device holds them. */
export async function namesIn(values: unknown): Promise<Names> {
    const ids = [...new Set(JSON.stringify(values).match(UUIDS))];
    const lookups = ENTITIES.flatMap(entity => {
        const field = TITLE_FIELDS.find(name => name in entity.fields);
        return field ? sql`SELECT id, "${rawSql(field)}" AS name FROM ${tableOf(entity)} WHERE id IN ${ids}` : [];
    });
    const rows = await db.rows<{id: string; name: string}>(joinSql(lookups, ' UNION ALL '));
    return Object.fromEntries(rows.map(({id, name}) => [id, name]));
}
