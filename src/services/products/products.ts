import {Product, type ProductCategory} from '../../entities/Product';
import {fold} from '../../lib/text';
import {codeSpellings} from '../../rules/input/code';
import {allOf, contains, db, type Page, paged, sql} from '../database';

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
