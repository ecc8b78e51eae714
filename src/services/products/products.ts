import {Product, type ProductCategory} from '../../entities/Product';
import {ENTITIES} from '../../entities/registry';
import {ReviewEntry} from '../../entities/ReviewEntry';
import {fold} from '../../lib/text';
import {codeSpellings} from '../../rules/input/code';
import {refuse} from '../../rules/refusal';
import {allOf, contains, db, joinSql, type Page, paged, type Reader, sql, writeWithUndo} from '../database';
import {columnsOf} from '../database/columns';

export interface ProductFilter {
    search?: string;
    category?: ProductCategory | null;
    onlyActive?: boolean;
}

export function listProducts({search = '', category, onlyActive}: ProductFilter, page?: Page): Promise<Product[]> {
    const words = fold(search).split(' ').filter(Boolean).slice(0, 6);
    const condition = allOf(
        category && sql`category = ${category}`,
        onlyActive && sql`active = 1`,
        sql`((${allOf(...words.map(word => contains('sortName', word)))}) OR erpCode IN ${codeSpellings(search)})`,
    );
    return db.find(Product, sql`${condition} ORDER BY sortName, id ${paged(page)}`);
}

/** Whether any record names it, in a field of its own or inside its parts. */
async function isInUse(reader: Reader, id: string): Promise<boolean> {
    for (const entity of ENTITIES.filter(each => each !== ReviewEntry)) {
        const holders = columnsOf(entity).filter(([name, kind]) => kind === 'json' || name === 'productId');
        const holds = joinSql([sql`0`, ...holders.map(([name]) => contains(`"${name}"`, id))], ' OR ');
        if (await reader.exists(sql`${entity} WHERE ${holds}`)) {
            return true;
        }
    }
    return false;
}

export function deleteProduct(id: string) {
    return writeWithUndo(async tx => ((await isInUse(tx, id)) ? refuse('products.inUse') : tx.remove(Product, id)));
}
