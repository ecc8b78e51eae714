import type {Texts} from './keys';

export const cultivars = {
    title: ['Cultivars', 'Cultivares'],
    new: ['New cultivar', 'Nova cultivar'],
    empty: [
        'A cultivar gives its plans their cycle, ZARC group and seed.',
        'A cultivar dá aos planos o ciclo, o grupo do ZARC e a semente.',
    ],
    uncatalogued: ['Only on plans', 'Só nos planos'],
    nameTaken: ['This crop already has a cultivar of that name.', 'Esta cultura já tem uma cultivar com esse nome.'],
    thousandSeed: ['1,000 seeds weigh', 'Peso de mil sementes'],
    gramsAThousand: ['{{grams}} g a thousand', 'PMS de {{grams}} g'],
    product: ['Seed product', 'Produto da semente'],
    seed: ['Seed', 'Semente'],
    workOut: ['Work out the seed', 'Calcular a semente'],
    seedHint: [
        'Population, spacing and emergence give seeds a metre and the bags to buy.',
        'População, espaçamento e emergência dão as sementes por metro e os sacos a comprar.',
    ],
    emergence: ['Emergence', 'Emergência'],
    margin: ['Extra seed', 'Margem extra'],
    seedsPerM: ['Seeds a metre', 'Sementes por metro'],
    seedRate: ['Seed rate', 'Gasto de semente'],
    seedToBuy: ['Seed to buy', 'Semente a comprar'],
    needsWeight: [
        'To count the bags, the catalogue needs this cultivar’s seed weight and seed product.',
        'Para contar os sacos, o catálogo precisa do peso de mil sementes e do produto desta cultivar.',
    ],
    staleSeed: [
        'The plan’s inputs do not have this amount of seed. Work it out again to put it there.',
        'Os insumos do plano não têm esta quantidade de semente. Calcule de novo para incluí-la.',
    ],
    otherSeed: [
        'This plan plants {{planted}} and buys the seed of {{bought}}.',
        'Este plano planta {{planted}} e compra semente de {{bought}}.',
    ],
} satisfies Texts;
