import type {Entity, RecordOf} from '../../entities/core/entity';
import {Customer} from '../../entities/Customer';
import {fold} from '../../lib/text';
import {allOf, contains, db, type Page, paged, type Sql, sql} from '../database';

export interface DocumentFilter {
    /** Part of the customer's name. */
    search?: string;
    customerId?: string;
}

export type WithCustomer<E extends Entity> = RecordOf<E> & {customerName: string};

/** With more matches than this, the newest documents soon fill a page. With fewer, all of theirs are soon sorted. */
const FEW_CUSTOMERS = 300;

async function ofCustomersNamed(search: string): Promise<Sql | null> {
    const words = fold(search).split(' ').filter(Boolean);
    if (words.length === 0) {
        return null;
    }
    const named = sql`${Customer} WHERE ${allOf(...words.map(word => contains('sortName', word)))}`;
    // In the names' order, the search reads their index and no other customer's row.
    const found = await db.rows<{id: string}>(
        sql`SELECT id FROM ${named} ORDER BY sortName LIMIT ${FEW_CUSTOMERS + 1}`,
    );
    return found.length > FEW_CUSTOMERS
        ? sql`EXISTS (SELECT 1 FROM ${named} AND id = +d.customerId)`
        : sql`d.customerId IN ${found.map(({id}) => id)}`;
}

/** A customer's dated documents, newest first, under the alias `d`. Without a page it gives all, for an export. */
export async function listDocuments<E extends Entity>(
    entity: E,
    {search = '', customerId}: DocumentFilter,
    condition: Sql,
    page?: Page,
): Promise<WithCustomer<E>[]> {
    const where = allOf(condition, customerId && sql`d.customerId = ${customerId}`, await ofCustomersNamed(search));
    return db.decoded(
        entity,
        sql`SELECT d.*, (SELECT name FROM ${Customer} WHERE id = d.customerId) AS customerName
            FROM ${entity} d WHERE ${where} ORDER BY d.date DESC, d.createdAt DESC, d.customerId DESC ${paged(page)}`,
    );
}
