import {type DoseUnit, Product, type ProductCategory} from '../../entities/Product';
import {numberColumn} from '../../factories/sheets/numberColumns';
import {importableSheet} from '../../factories/sheets/template';
import {type Choices, choiceColumn, textColumn, wordFor} from '../../factories/sheets/textColumns';
import {t} from '../../locales';
import {formatMoney, formatNumber, joinDetails} from '../../locales/format';
import {fromCents, toCents} from '../../rules/money';
import {fold} from '../../lib/text';
import {type Change, defineImporter} from './importer';
import {groupBy} from '../../lib/lists';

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

const DOSE_UNITS: Choices<DoseUnit> = {
    kg: ['kg, kilogram, kilo', 'kg, quilo, quilos'],
    g: ['g, gram, grams', 'g, gr, grama, gramas'],
    t: ['t, ton, tonne', 't, tonelada, toneladas'],
    L: ['L, litre, liter, litres, liters', 'L, lt, lts, litro, litros'],
    mL: ['mL', 'mL'],
    dose: ['dose, doses', 'dose, ds'],
    unit: ['unit, units, each', 'unidade, un, und, unid'],
};

const YES_NO: Choices<'yes' | 'no'> = {
    yes: ['Yes, y, true, 1, active, x', 'Sim, s, verdadeiro, ativo'],
    no: ['No, n, false, 0, inactive', 'Não, falso, inativo'],
};

const columns = {
    name: textColumn(['Product', 'Produto'], {
        required: true,
        aliases: 'nome produto, product name, descricao produto, name, nome, descricao, description, insumo, item',
        example: ['Glyphosate 480', 'Glifosato 480'],
    }),
    category: choiceColumn(['Category', 'Categoria'], {
        choices: CATEGORIES,
        aliases: 'grupo, tipo, classe, group, type',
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
    doseUnit: choiceColumn(['Dose unit', 'Unidade da dose'], {choices: DOSE_UNITS, example: 'L'}),
    active: choiceColumn(['Active', 'Ativo'], {choices: YES_NO, aliases: 'status, situacao', example: ['Yes', 'Sim']}),
};

export const productImporter = defineImporter({
    title: 'products.title',
    hint: 'products.importHint',
    columns,
    describe: row => ({
        title: row.name,
        details: joinDetails(
            formatMoney(toCents(row.price)),
            row.unit,
            row.packSize !== null && `${formatNumber(row.packSize, 4)} ${row.doseUnit ?? ''}`,
            row.category && t(`products.categories.${row.category}`),
        ),
    }),
    async save(rows, job) {
        const stored = groupBy(await job.tx.find(Product), product => product.sortName);
        const firstLines = new Map<string, number>();
        const changes = rows.map(({line, name, ...row}): Change<typeof Product> => {
            const namesakes = stored.get(fold(name)) ?? [];
            const unit = row.unit ?? (namesakes.length === 1 ? namesakes[0].unit : wordFor(DOSE_UNITS.unit));
            const before = namesakes.find(product => fold(product.unit) === fold(unit));
            const key = `${fold(name)}\n${fold(unit)}`;
            if (firstLines.has(key)) {
                job.refuse(line, 'products.twice', {row: String(firstLines.get(key))});
            }
            firstLines.set(key, firstLines.get(key) ?? line);
            const fields = {
                name,
                unit,
                listPriceCents: toCents(row.price),
                category: row.category ?? undefined,
                packSize: row.packSize ?? undefined,
                doseUnit: row.doseUnit ?? undefined,
                active: row.active ? row.active === 'yes' : undefined,
            };
            return {lines: [line], before, fields};
        });
        await job.put(Product, 'products.title', changes);
    },
});

export function productSheet(products: Product[]) {
    const rows = products.map(({name, unit, packSize, ...product}) => ({
        ...{name, unit, packSize},
        category: wordFor(CATEGORIES[product.category]),
        price: fromCents(product.listPriceCents),
        doseUnit: wordFor(DOSE_UNITS[product.doseUnit]),
        active: wordFor(YES_NO[product.active ? 'yes' : 'no']),
    }));
    return importableSheet(t('products.title'), columns, rows);
}
