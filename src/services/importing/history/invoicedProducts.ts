import {Product} from '../../../entities/Product';
import {newId} from '../../../lib/ids';
import {addTo, groupBy, memoize} from '../../../lib/lists';
import {fold} from '../../../lib/text';
import {t} from '../../../locales';
import {codeKey} from '../../../rules/input/code';
import {toCents} from '../../../rules/money';
import {packIn} from '../../../rules/trade/packs';
import type {Change, ImportJob} from '../importer';
import type {InvoiceRow} from './invoiceColumns';

type Known = Pick<Product, 'id' | 'name' | 'unit' | 'erpCode'>;

/** Each row's product, by line. Old invoices name products that are no longer sold, which come in as inactive. */
export async function putInvoicedProducts(rows: InvoiceRow[], job: ImportJob): Promise<Map<number, string>> {
    const stored: Known[] = await job.tx.find(Product);
    const [keyOf, folded] = [memoize(codeKey), memoize(fold)];
    const byCode = groupBy(stored, product => keyOf(product.erpCode));
    const byName = groupBy(stored, product => folded(product.name));
    const created = new Map<string, Change<typeof Product>>();
    const ids = new Map<number, string>();

    function find({productCode, product, unit}: InvoiceRow): Known[] {
        const named = (byName.get(folded(product ?? '')) ?? []).filter(({erpCode}) => !erpCode || !productCode);
        const found = (productCode && byCode.get(keyOf(productCode))) || named;
        const inUnit = found.filter(each => folded(each.unit) === folded(unit ?? ''));
        return inUnit.length > 0 ? inUnit : found;
    }

    function create(name: string, {productCode, unit, price, total, quantity}: InvoiceRow): Known {
        const product = {id: newId(), name, unit: unit ?? t('products.doseUnits.unit'), erpCode: productCode ?? ''};
        const listPriceCents = toCents(Math.abs(price ?? (total ?? 0) / (quantity || 1)));
        addTo(byCode, keyOf(product.erpCode), product);
        addTo(byName, folded(name), product);
        created.set(product.id, {
            lines: [],
            fields: {...product, ...packIn(product.unit), listPriceCents, active: false},
        });
        job.mention('erp.orders.newProducts');
        return product;
    }

    for (const given of rows) {
        // A column headed "Product" often holds the code.
        const row = /^\d+$/.test(given.product ?? '')
            ? {...given, product: null, productCode: given.productCode ?? given.product}
            : given;
        const found = find(row);
        if (found.length > 1) {
            job.refuse(row.line, 'products.whichPack', {units: found.map(({unit}) => unit).join(', ')});
        } else if (found.length === 0 && !row.product) {
            job.refuse(row.line, 'erp.orders.unknownProduct', {code: row.productCode ?? ''});
        } else {
            const {id} = found[0] ?? create(row.product ?? '', row);
            created.get(id)?.lines.push(row.line);
            ids.set(row.line, id);
        }
    }
    if (created.size > 0) {
        await job.put(Product, 'products.title', [...created.values()]);
    }
    return ids;
}
