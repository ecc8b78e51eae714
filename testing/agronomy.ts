import {Cultivar, InputPackage, NutrientTable, Plot, Product} from '../src/entities';
import {starterCropId} from '../src/rules/harvest/starterCrops';
import {saveRecord} from '../src/services/database';
import {openFarm} from './harvest';

/** The farm of `openFarm` with two plots, and a soybean catalogue: products, two cultivars, a package and its tables. */
export async function openSuppliedFarm() {
    const farm = await openFarm();
    const cropId = starterCropId('soybean');
    const place = {customerId: farm.customer.id, propertyId: farm.property.id};
    const plots = [
        await saveRecord(Plot, {...place, name: 'Sede', areaHa: 60}),
        await saveRecord(Plot, {...place, name: 'Fundos', areaHa: 40}),
    ];
    await farm.actAs('admin');
    const product = async (name, category, packSize, more = {}) =>
        (
            await saveRecord(Product, {
                name,
                category,
                packSize,
                unit: 'bag',
                doseUnit: 'kg',
                listPriceCents: 200_00,
                ...more,
            })
        ).id;
    const products = {
        lime: await product('Lime', 'soilAmendment', 1, {doseUnit: 't', prntPct: 80}),
        gypsum: await product('Gypsum', 'soilAmendment', 1, {doseUnit: 't'}),
        npk: await product('NPK 02-20-20', 'fertiliser', 50),
        potash: await product('KCl', 'fertiliser', 50, {formula: '00-00-60'}),
        earlySeed: await product('Early seed', 'seed', 40),
        lateSeed: await product('Late seed', 'seed', 40, {listPriceCents: 400_00}),
    };
    const early = await saveRecord(Cultivar, {
        cropId,
        name: 'VV 5917',
        cycleDays: 110,
        cultivarGroup: 'I',
        thousandSeedG: 170,
        productId: products.earlySeed,
    });
    await saveRecord(Cultivar, {
        cropId,
        name: 'VV 6410',
        cycleDays: 135,
        cultivarGroup: 'II',
        productId: products.lateSeed,
    });
    const lines = [
        {productId: products.lateSeed, doseHa: 55},
        {productId: products.npk, doseHa: 300},
    ];
    const recipe = await saveRecord(InputPackage, {name: 'Standard', cropId, lines});
    const table = (soilTest, bands) =>
        saveRecord(NutrientTable, {
            cropId,
            soilTest,
            source: 'Ours',
            date: '2026-01-01',
            bands: bands.map(([upToMgDm3, nutrientKgHa]) => ({upToMgDm3, nutrientKgHa})),
        });
    await table('pMehlich', [
        [6, 100],
        [null, 60],
    ]);
    await table('potassium', [
        [40, 130],
        [null, 90],
    ]);
    await farm.actAs('agent');
    return {...farm, place, cropId, products, early, recipe, uses: plots.map(({id, areaHa}) => ({plotId: id, areaHa}))};
}
