import {Crop} from '../entities/Crop';
import {InputPackage} from '../entities/InputPackage';
import {type DoseUnit, Product, type ProductCategory} from '../entities/Product';
import {starterCropId, type StarterCropKey} from '../rules/harvest/starterCrops';
import {starterCrops} from '../services/harvest/starterCatalogue';
import type {Sample} from './sample';

type Listing = [name: string, ProductCategory, unit: string, packSize: number, DoseUnit, price: number];

const PRODUCTS = {
    soySeed: ['Semente de soja VV 6410', 'seed', 'sc 40 kg', 40, 'kg', 420],
    maizeSeed: ['Semente de milho VV 3020', 'seed', 'sc 20 kg', 20, 'kg', 780],
    wheatSeed: ['Semente de trigo VV Serrano', 'seed', 'sc 40 kg', 40, 'kg', 135],
    beanSeed: ['Semente de feijão carioca', 'seed', 'sc 40 kg', 40, 'kg', 440],
    npkSoy: ['NPK 02-20-20', 'fertiliser', 'sc 50 kg', 50, 'kg', 165],
    npkCereal: ['NPK 10-15-15', 'fertiliser', 'sc 50 kg', 50, 'kg', 158],
    urea: ['Ureia 46%', 'fertiliser', 'sc 50 kg', 50, 'kg', 149],
    potash: ['Cloreto de potássio', 'fertiliser', 'sc 50 kg', 50, 'kg', 132],
    lime: ['Calcário dolomítico', 'soilAmendment', 't', 1, 't', 210],
    glyphosate: ['Glifosato 480', 'herbicide', 'galão 20 L', 20, 'L', 520],
    atrazine: ['Atrazina 500', 'herbicide', 'galão 20 L', 20, 'L', 560],
    fungicide: ['Fungicida triazol + estrobilurina', 'fungicide', 'galão 5 L', 5, 'L', 1350],
    mancozeb: ['Mancozebe 750', 'fungicide', 'sc 10 kg', 10, 'kg', 290],
    insecticide: ['Inseticida para percevejos', 'insecticide', 'galão 5 L', 5, 'L', 790],
    inoculant: ['Inoculante Bradyrhizobium', 'biological', 'cx 50 doses', 50, 'dose', 225],
    oil: ['Óleo mineral', 'adjuvant', 'galão 20 L', 20, 'L', 380],
} satisfies Record<string, Listing>;

type Line = [keyof typeof PRODUCTS, doseHa: number, day: number, applications?: number, intervalDays?: number];

// prettier-ignore
const PACKAGES: [StarterCropKey, string, Line[]][] = [
    ['soybean', 'Soja padrão', [
        ['glyphosate', 2.5, -12, 2, 35], ['soySeed', 55, 0], ['inoculant', 2, 0], ['npkSoy', 320, 0],
        ['fungicide', 0.4, 48, 3, 16], ['insecticide', 0.75, 65, 2, 14],
    ]],
    ['soybean', 'Soja alta tecnologia', [
        ['lime', 1, -60], ['glyphosate', 2.5, -12, 2, 35], ['soySeed', 60, 0], ['inoculant', 3, 0], ['npkSoy', 380, 0],
        ['potash', 80, 25], ['fungicide', 0.4, 45, 4, 15], ['mancozeb', 1.5, 60, 3, 15], ['insecticide', 0.75, 65, 2, 14],
    ]],
    ['maize', 'Milho safrinha', [
        ['maizeSeed', 20, 0], ['npkCereal', 260, 0], ['insecticide', 0.6, 8, 2, 10], ['atrazine', 3, 18],
        ['urea', 150, 24], ['fungicide', 0.4, 55],
    ]],
    ['wheat', 'Trigo padrão', [
        ['wheatSeed', 150, 0], ['npkCereal', 240, 0], ['urea', 110, 28], ['fungicide', 0.35, 50, 2, 20],
    ]],
    ['beans', 'Feijão das águas', [
        ['beanSeed', 60, 0], ['npkCereal', 300, 0], ['urea', 100, 22], ['fungicide', 0.4, 30, 3, 14],
    ]],
    ['coffee', 'Café em produção', [['npkCereal', 500, 100, 3, 45], ['fungicide', 0.6, 150, 2, 60], ['oil', 1, 150, 2, 60]]],
];

/** Crops, products and input packages. */
export function addCatalogue(sample: Sample): void {
    starterCrops().forEach(crop => sample.add(Crop, crop));
    const productIds = new Map(
        Object.entries(PRODUCTS).map(([key, [name, category, unit, packSize, doseUnit, price]]) => [
            key,
            sample.add(Product, {name, category, unit, packSize, doseUnit, listPriceCents: price * 100}).id,
        ]),
    );
    for (const [crop, name, lines] of PACKAGES) {
        sample.add(InputPackage, {
            name,
            cropId: starterCropId(crop),
            lines: lines.map(([product, doseHa, day, applications, intervalDays]) => ({
                productId: productIds.get(product) as string,
                doseHa,
                day,
                applications,
                intervalDays,
            })),
        });
    }
}
