import type {Entity, RecordOf} from '../../entities/core/entity';
import {Customer} from '../../entities/Customer';
import {fold} from '../../lib/text';
import {codeSpellings} from '../../rules/input/code';
import {idEndingOf} from '../../rules/trade/orders';
import {allOf, contains, db, joinSql, type Page, paged, rawSql, sql, type Sql} from '../database';

export interface DocumentFilter {
    /** Part of the customer's name, or a number: an order's, a ticket's, or the ERP's for the document or customer. */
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
    const found = await db.column(sql`SELECT id FROM ${named} ORDER BY sortName LIMIT ${FEW_CUSTOMERS + 1}`);
    return found.length > FEW_CUSTOMERS
        ? sql`EXISTS (SELECT 1 FROM ${named} AND id = +d.customerId)`
        : sql`d.customerId IN ${found}`;
}

async function withNumber(entity: Entity, search: string): Promise<Sql | null> {
    const ending = idEndingOf(search);
    if (!ending && !/\d/.test(search)) {
        return null;
    }
    const codes = codeSpellings(search);
    const ways = [
        ...['erpCode', 'ticket']
            .filter(field => field in entity.fields)
            .map(field => sql`${rawSql(field)} IN ${codes}`),
        sql`customerId IN (SELECT id FROM ${Customer} WHERE erpCode IN ${codes})`,
    ];
    const condition = ending ? sql`id LIKE ${`%${ending}`}` : joinSql(ways, ' OR ');
    const found = await db.column(sql`SELECT id FROM ${entity} WHERE ${condition}`);
    return found.length > 0 ? sql`d.id IN ${found}` : null;
}

/** A customer's dated documents, newest first, under the alias `d`. Without a page it gives all, for an export. */
export async function listDocuments<E extends Entity>(
    entity: E,
    {search = '', customerId}: DocumentFilter,
    condition: Sql,
    page?: Page,
): Promise<WithCustomer<E>[]> {
    const searched = (await withNumber(entity, search)) ?? (await ofCustomersNamed(search));
    const where = allOf(condition, customerId && sql`d.customerId = ${customerId}`, searched);
    return db.decoded(
        entity,
        sql`SELECT d.*, (SELECT name FROM ${Customer} WHERE id = d.customerId) AS customerName
            FROM ${entity} d WHERE ${where} ORDER BY d.date DESC, d.createdAt DESC, d.customerId DESC ${paged(page)}`,
    );
}
