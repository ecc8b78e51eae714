import type {Entity, RecordOf} from '../../entities/core/entity';
import {Customer} from '../../entities/Customer';
import {fold} from '../../rules/text';
import {allOf, contains, db, type Page, paged, type Sql, sql} from '../database';

export interface DocumentFilter {
    /** Part of the customer's name. */
    search?: string;
    customerId?: string;
}

export type WithCustomer<E extends Entity> = RecordOf<E> & {customerName: string};

/** A customer's dated documents, newest first, under the alias `d`. Without a page it gives all, for an export. */
export function listDocuments<E extends Entity>(
    entity: E,
    {search, customerId}: DocumentFilter,
    condition: Sql,
    page?: Page,
): Promise<WithCustomer<E>[]> {
    const words = fold(search ?? '')
        .split(' ')
        .filter(Boolean);
    const named = allOf(...words.map(word => contains('sortName', word)));
    const where = allOf(
        condition,
        customerId && sql`d.customerId = ${customerId}`,
        words.length > 0 && sql`d.customerId IN (SELECT id FROM ${Customer} WHERE ${named})`,
    );
    return db.decoded(
        entity,
        sql`SELECT d.*, (SELECT name FROM ${Customer} WHERE id = d.customerId) AS customerName
            FROM ${entity} d WHERE ${where} ORDER BY d.date DESC, d.createdAt DESC ${page && paged(page)}`,
    );
}
