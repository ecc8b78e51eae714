import type {Product} from '../../entities/Product';
import {groupBy} from '../../lib/lists';
import {fold} from '../../lib/text';
import {codeKey} from '../../rules/input/code';
import {toCents} from '../../rules/money';
import {packIn} from '../../rules/trade/packs';
import type {ImportJob} from './importer';

interface ProductRow {
    line: number;
    erpCode: string | null;
    name: string;
    unit: string | null;
    price: number;
}

/** A price that moves by more than this, along with the unit, is another pack's. */
const PRICE_JUMP = 1.5;

/** The same pack under another word: nothing says that it holds or costs something else. */
function isRenamedUnit(row: ProductRow, {unit, listPriceCents}: Product): boolean {
    const [given, stored] = [packIn(row.unit ?? ''), packIn(unit)];
    const [low, high] = [toCents(row.price), listPriceCents].sort((a, b) => a - b);
    return given && stored
        ? given.packSize === stored.packSize && given.doseUnit === stored.doseUnit
        : high <= low * PRICE_JUMP;
}

/** The stored product of each row that has one: by ERP code, by name and unit, or by name alone where that is safe. */
export function matchProducts<Row extends ProductRow>(rows: Row[], products: Product[], job: ImportJob) {
    const byCode = new Map(products.map(product => [codeKey(product.erpCode), product]));
    const byName = groupBy(products, product => product.sortName);
    const namesakesOf = (row: Row) =>
        (byName.get(fold(row.name)) ?? []).filter(({erpCode}) => !erpCode || !row.erpCode);
    const matches = new Map<Row, Product | undefined>();
    const firstLines = new Map<Product | string, number>();

    function take(row: Row, product?: Product): void {
        const key = product ?? (row.erpCode ? codeKey(row.erpCode) : `${fold(row.name)}\n${fold(row.unit ?? '')}`);
        if (firstLines.has(key)) {
            job.refuse(row.line, 'products.twice', {row: String(firstLines.get(key))});
        } else {
            firstLines.set(key, row.line);
        }
        matches.set(row, product);
    }

    for (const row of rows) {
        const certain =
            (row.erpCode && byCode.get(codeKey(row.erpCode))) ||
            namesakesOf(row).find(({unit}) => fold(unit) === fold(row.unit ?? ''));
        if (certain) {
            take(row, certain);
        }
    }
    for (const row of rows.filter(each => !matches.has(each))) {
        const namesakes = namesakesOf(row).filter(product => !row.unit || !firstLines.has(product));
        const units = namesakes.map(({unit}) => unit).join(', ');
        if (namesakes.length === 1 && (!row.unit || isRenamedUnit(row, namesakes[0]))) {
            take(row, namesakes[0]);
        } else if (namesakes.length > 0 && !row.unit) {
            job.refuse(row.line, 'products.whichPack', {units});
        } else if (namesakes.length === 0 || job.ask(row.line, 'products.anotherPack', {units})) {
            take(row);
        }
    }
    return matches;
}
