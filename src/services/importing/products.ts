import {type DoseUnit, Product, PRODUCT_CATEGORIES, type ProductCategory} from '../../entities/Product';
import {numberColumn} from '../../factories/sheets/numberColumns';
import type {SheetRow} from '../../factories/sheets/readTable';
import {importableSheet} from '../../factories/sheets/template';
import {type Choices, choiceColumn, textColumn, wordFor} from '../../factories/sheets/textColumns';
import {fold} from '../../lib/text';
import {t} from '../../locales';
import {formatMoney, formatNumber, joinDetails} from '../../locales/format';
import {plainWords} from '../../rules/customers/words';
import {fromCents, toCents} from '../../rules/money';
import {packIn} from '../../rules/trade/packs';
import {codeAliases} from './customerColumns';
import {type Change, defineImporter, type ImportJob} from './importer';
import {memoize} from '../../lib/lists';
import {matchProducts} from './matchProducts';

const CATEGORIES: Choices<ProductCategory> = {
    seed: ['Seed, seeds', 'Semente, sementes'],
    fertiliser: [
        'Fertiliser, fertilizer, fertilisers, fertilizers',
        'Fertilizante, fertilizantes, adubo, adubos, foliar',
    ],
    soilAmendment: ['Soil amendment, lime', 'Corretivo, corretivos, calcario, gesso'],
    herbicide: ['Herbicide, herbicides', 'Herbicida, herbicidas'],
    fungicide: ['Fungicide, fungicides', 'Fungicida, fungicidas'],
    insecticide: ['Insecticide, insecticides', 'Inseticida, inseticidas'],
    biological: ['Biological, biologicals, inoculant', 'Biológico, biologicos, inoculante, inoculantes'],
    adjuvant: ['Adjuvant, adjuvants', 'Adjuvante, adjuvantes'],
    other: ['Other, others, pesticide', 'Outro, outros, diversos, defensivo, defensivos'],
};

export const DOSE_UNIT_WORDS: Choices<DoseUnit> = {
    kg: ['kg, kilogram, kilo', 'kg, quilo, quilos'],
    g: ['g, gram, grams', 'g, gr, grama, gramas'],
    t: ['t, ton, tonne', 't, tonelada, toneladas'],
    L: ['L, litre, liter, litres, liters', 'L, lt, lts, litro, litros'],
    mL: ['mL', 'mL'],
    dose: ['dose, doses', 'dose, ds'],
    unit: ['unit, units, each', 'unidade, un, und, unid'],
};

export const PRODUCT_CODE_ALIASES = `${codeAliases('produto', 'item', 'product')}, sku`;

export const YES_NO: Choices<'yes' | 'no'> = {
    yes: ['Yes, y, true, 1, active, x', 'Sim, s, verdadeiro, ativo'],
    no: ['No, n, false, 0, inactive', 'Não, falso, inativo'],
};

const columns = {
    name: textColumn(['Product', 'Produto'], {
        required: true,
        aliases: 'nome produto, product name, descricao produto, name, nome, descricao, description, insumo, item',
        example: ['Glyphosate 480', 'Glifosato 480'],
    }),
    category: textColumn(['Category', 'Categoria'], {
        aliases: 'grupo, subgrupo, tipo, classe, group, type',
        spread: true,
        joinedBy: ' > ',
        example: ['Herbicide', 'Herbicida'],
    }),
    unit: textColumn(['Sales unit', 'Unidade de venda'], {
        aliases: 'embalagem, unidade, unit, un, und, unid, um, unidade medida, uom, pack',
        example: ['20 L drum', 'Balde de 20 L'],
    }),
    price: numberColumn(['List price', 'Preço de tabela'], {
        required: true,
        aliases: 'preco, price, preco lista, preco venda, preco unitario, unit price, valor unitario, valor, vlr unit',
        example: 540,
    }),
    packSize: numberColumn(['Pack size', 'Conteúdo da embalagem'], {
        aliases: 'conteudo, tamanho embalagem, quantidade embalagem',
        example: 20,
    }),
    doseUnit: choiceColumn(['Dose unit', 'Unidade da dose'], {choices: DOSE_UNIT_WORDS, example: 'L'}),
    active: choiceColumn(['Active', 'Ativo'], {choices: YES_NO, aliases: 'status, situacao', example: ['Yes', 'Sim']}),
    erpCode: textColumn(['ERP code', 'Código no ERP'], {
        aliases: `${PRODUCT_CODE_ALIASES}, cod erp, codigo, cod, code`,
        example: '2210',
    }),
};
type Row = SheetRow<typeof columns>;

/** An ERP's groups are its own, such as `Defensivos > Herbicidas`: the narrowest that names a category counts. */
export const categoryIn = memoize((group: string): ProductCategory | undefined => {
    const names = (level: string, category: ProductCategory) =>
        CATEGORIES[category]
            .join()
            .split(',')
            .some(word => ` ${plainWords(level)} `.includes(` ${plainWords(word)} `));
    const named = group
        .split('>')
        .reverse()
        .flatMap(level => PRODUCT_CATEGORIES.filter(category => names(level, category)));
    return named.find(category => category !== 'other') ?? named[0];
});

/** The file's own columns, else what the unit or the name says in the same dose unit. */
function packOf({name, unit, packSize, doseUnit}: Row) {
    const read = packIn(unit ?? '') ?? packIn(name);
    const fits = (packSize ?? read?.packSize) === read?.packSize && (doseUnit ?? read?.doseUnit) === read?.doseUnit;
    return read && fits ? read : {packSize: packSize ?? undefined, doseUnit: doseUnit ?? undefined};
}

function fieldsOf(row: Row, before: Product | undefined, job: ImportJob): Change<typeof Product>['fields'] {
    const category = row.category ? categoryIn(row.category) : undefined;
    if (row.category && !category) {
        job.mention('products.unknownGroup', {name: row.category});
    }
    // `SC` says less than the `Saco 50 kg` that someone has put in its place.
    const keepsUnit = before && (!row.unit || (packIn(before.unit) && !packIn(row.unit)));
    const unit = keepsUnit ? before.unit : row.unit ?? wordFor(DOSE_UNIT_WORDS.unit);
    const pack =
        unit === before?.unit
            ? {packSize: row.packSize ?? undefined, doseUnit: row.doseUnit ?? undefined}
            : packOf(row);
    if (!before && pack.packSize === undefined) {
        job.mention('products.noPackSize');
    }
    return {
        ...{name: row.name, sortName: fold(row.name), unit, category, ...pack},
        erpCode: before?.erpCode || (row.erpCode ?? undefined),
        listPriceCents: toCents(row.price),
        active: row.active ? row.active === 'yes' : undefined,
    };
}

export const productImporter = defineImporter({
    title: 'products.title',
    hint: 'products.importHint',
    columns,
    describe(row) {
        const {packSize, doseUnit = ''} = packOf(row);
        return {
            title: row.name,
            details: joinDetails(
                row.erpCode,
                formatMoney(toCents(row.price)),
                row.unit,
                packSize !== undefined && `${formatNumber(packSize, 4)} ${doseUnit}`,
                row.category && t(`products.categories.${categoryIn(row.category) ?? 'other'}`),
            ),
        };
    },
    async save(rows, job) {
        const matches = matchProducts(rows, await job.tx.find(Product), job);
        const changes = rows.map(row => ({
            lines: [row.line],
            before: matches.get(row),
            fields: fieldsOf(row, matches.get(row), job),
        }));
        await job.put(Product, 'products.title', changes);
    },
});

export function productSheet(products: Product[]) {
    const rows = products.map(({name, erpCode, unit, packSize, ...product}) => ({
        ...{name, erpCode, unit, packSize},
        category: wordFor(CATEGORIES[product.category]),
        price: fromCents(product.listPriceCents),
        doseUnit: wordFor(DOSE_UNIT_WORDS[product.doseUnit]),
        active: wordFor(YES_NO[product.active && !product.deleted ? 'yes' : 'no']),
    }));
    return importableSheet(t('products.title'), columns, rows);
}
