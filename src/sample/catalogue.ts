import {Crop} from '../entities/Crop';
import {Cultivar} from '../entities/Cultivar';
import {InputPackage} from '../entities/InputPackage';
import {type DoseUnit, Product, type ProductCategory} from '../entities/Product';
import {t} from '../locales';
import type {sampleCatalogue} from '../locales/sampleCatalogue';
import {starterCropId, type StarterCropKey} from '../rules/harvest/starterCrops';
import {starterCrops} from '../services/harvest/starterCatalogue';
import type {Sample} from './sample';

type Words = typeof sampleCatalogue;
type Listing = [ProductCategory, pack: keyof Words['packs'], packSize: number, DoseUnit, price: number];

const PRODUCTS = {
    soySeed: ['seed', 'bag', 40, 'kg', 420],
    maizeSeed: ['seed', 'bag', 20, 'kg', 780],
    wheatSeed: ['seed', 'bag', 40, 'kg', 135],
    beanSeed: ['seed', 'bag', 40, 'kg', 440],
    npkSoy: ['fertiliser', 'bag', 50, 'kg', 165],
    npkCereal: ['fertiliser', 'bag', 50, 'kg', 158],
    urea: ['fertiliser', 'bag', 50, 'kg', 149],
    potash: ['fertiliser', 'bag', 50, 'kg', 132],
    lime: ['soilAmendment', 'tonne', 1, 't', 210],
    glyphosate: ['herbicide', 'can', 20, 'L', 520],
    atrazine: ['herbicide', 'can', 20, 'L', 560],
    fungicide: ['fungicide', 'can', 5, 'L', 1350],
    mancozeb: ['fungicide', 'bag', 10, 'kg', 290],
    insecticide: ['insecticide', 'can', 5, 'L', 790],
    inoculant: ['biological', 'box', 50, 'dose', 225],
    oil: ['adjuvant', 'can', 20, 'L', 380],
    earlySoySeed: ['seed', 'bag', 40, 'kg', 420],
    midSoySeed: ['seed', 'bag', 40, 'kg', 420],
    lateMaizeSeed: ['seed', 'bag', 20, 'kg', 780],
    gypsum: ['soilAmendment', 'tonne', 1, 't', 260],
} satisfies Record<keyof Words['products'], Listing>;

const CONTENTS: Record<string, Partial<Product> | undefined> = {
    urea: {formula: '46-00-00'},
    potash: {formula: '00-00-60'},
    lime: {prntPct: 85},
};

// prettier-ignore
const CULTIVARS = [
    ['soybean', 'VV 6410', 'soySeed', 130, 'II', 165, 280_000],
    ['soybean', 'VV 5917', 'earlySoySeed', 114, 'I', 172, 320_000],
    ['soybean', 'VV 6280', 'midSoySeed', 124, 'II', 158, 300_000],
    ['maize', 'VV 3020', 'maizeSeed', 135, 'II', 320, 60_000],
    ['maize', 'VV 3155', 'lateMaizeSeed', 146, 'III', 335, 58_000],
    ['wheat', 'VV Serrano', 'wheatSeed', 125, 'II', 36, 3_300_000],
    ['beans', 'Carioca', 'beanSeed', 90, 'II', 245, 220_000],
] as const;

type Line = [keyof typeof PRODUCTS, doseHa: number, day: number, applications?: number, intervalDays?: number];

// prettier-ignore
const PACKAGES: [StarterCropKey, keyof Words['packages'], Line[]][] = [
    ['soybean', 'soybean', [
        ['glyphosate', 2.5, -12, 2, 35], ['soySeed', 55, 0], ['inoculant', 2, 0], ['npkSoy', 320, 0],
        ['fungicide', 0.4, 48, 3, 16], ['insecticide', 0.75, 65, 2, 14],
    ]],
    ['soybean', 'highInputSoybean', [
        ['lime', 1, -60], ['glyphosate', 2.5, -12, 2, 35], ['soySeed', 60, 0], ['inoculant', 3, 0], ['npkSoy', 380, 0],
        ['potash', 80, 25], ['fungicide', 0.4, 45, 4, 15], ['mancozeb', 1.5, 60, 3, 15], ['insecticide', 0.75, 65, 2, 14],
    ]],
    ['maize', 'maize', [
        ['maizeSeed', 20, 0], ['npkCereal', 260, 0], ['insecticide', 0.6, 8, 2, 10], ['atrazine', 3, 18],
        ['urea', 150, 24], ['fungicide', 0.4, 55],
    ]],
    ['wheat', 'wheat', [
        ['wheatSeed', 150, 0], ['npkCereal', 240, 0], ['urea', 110, 28], ['fungicide', 0.35, 50, 2, 20],
    ]],
    ['beans', 'beans', [
        ['beanSeed', 60, 0], ['npkCereal', 300, 0], ['urea', 100, 22], ['fungicide', 0.4, 30, 3, 14],
    ]],
    ['coffee', 'coffee', [['npkCereal', 500, 100, 3, 45], ['fungicide', 0.6, 150, 2, 60], ['oil', 1, 150, 2, 60]]],
];

/** Crops, products, cultivars and input packages. */
export function addCatalogue(sample: Sample): void {
    starterCrops().forEach(crop => sample.add(Crop, crop));
    const productIds = new Map(
        Object.entries(PRODUCTS).map(([key, [category, pack, packSize, doseUnit, price]]) => [
            key,
            sample.add(Product, {
                name: t(`sampleCatalogue.products.${key as keyof typeof PRODUCTS}`),
                category,
                unit: t(`sampleCatalogue.packs.${pack}`, {size: packSize}),
                packSize,
                doseUnit,
                listPriceCents: price * 100,
                ...CONTENTS[key],
            }).id,
        ]),
    );
    for (const [crop, name, seed, cycleDays, cultivarGroup, thousandSeedG, plantsHa] of CULTIVARS) {
        const [cropId, productId] = [starterCropId(crop), productIds.get(seed)];
        sample.add(Cultivar, {cropId, name, productId, cycleDays, cultivarGroup, thousandSeedG, plantsHa});
    }
    for (const [crop, name, lines] of PACKAGES) {
        sample.add(InputPackage, {
            name: t(`sampleCatalogue.packages.${name}`),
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
