import {afterAll, beforeEach, expect, test, vi} from 'vitest';
import {openSuppliedFarm} from '../../../testing/agronomy';
import {Crop, Cultivar, HarvestPlan, InputPackage, NutrientTable, SoilAnalysis, StageSighting} from '../../entities';
import {db, saveRecord, updateRecord} from '../database';
import {questioning} from '../doubts';
import {applyPackage} from './editing';
import {noteStage, recordHarvest, stepBack} from './steps';

let farm, plan;
beforeEach(async () => {
    vi.useFakeTimers({toFake: ['Date'], now: new Date('2027-03-01T15:00:00Z'), shouldAdvanceTime: true});
    farm = await openSuppliedFarm();
    plan = await farm.plant('soybean', 100, ['2026-11-01', '2027-03-01'], {plots: farm.uses, priceCents: 120_00});
});
afterAll(() => void vi.useRealTimers());

/** The fields that a form would ask about. */
const doubted = save =>
    questioning(async () => false, save).then(
        () => [],
        ({problems}) => problems.map(({path}) => path),
    );

test('taking back a planting takes the stages noted since, and Undo returns them', async () => {
    await noteStage({customerId: plan.customerId, planId: plan.id, date: '2026-12-01', stageCode: 'V4'});
    await recordHarvest(plan.id, {actualHarvestDate: '2027-03-01', harvestedKg: 350_000});
    await stepBack(plan.id);
    expect(await db.find(StageSighting)).toHaveLength(1);
    const undo = await stepBack(plan.id);
    expect(await db.find(StageSighting)).toEqual([]);
    await undo();
    expect(await db.find(StageSighting)).toHaveLength(1);
});

test('a tenfold price, rent, cost or plot’s harvest is questioned', async () => {
    await applyPackage(plan.id, farm.recipe.id);
    const [line] = (await db.require(HarvestPlan, plan.id)).inputs;
    const costing = (times: number) => () =>
        updateRecord(HarvestPlan, plan.id, {
            inputs: [{...line, packPriceCents: line.packPriceCents * times}],
            rentKgHa: 900 * times,
            rentCentsPerHa: 1800_00 * times,
            otherCosts: [{name: 'Field work', centsPerHa: 1200_00 * times}],
        });
    expect(await doubted(costing(10))).toEqual([
        'inputs.0.packPriceCents',
        'rentKgHa',
        'rentCentsPerHa',
        'otherCosts.0.centsPerHa',
    ]);
    expect(await doubted(costing(1))).toEqual([]);

    const plotHarvests = farm.uses.map(({plotId}, at) => ({plotId, harvestedKg: [210_000, 14_000][at]}));
    expect(
        await doubted(() => recordHarvest(plan.id, {actualHarvestDate: '2027-03-01', harvestedKg: null, plotHarvests})),
    ).toEqual(['plotHarvests.1.harvestedKg']);
});

test('so is a tenfold sack, population or dose in the catalogue', async () => {
    const {cropId, early, products} = farm;
    await farm.actAs('supervisor');
    await updateRecord(Cultivar, early.id, {plantsHa: 300_000});
    const lines = [{productId: products.npk, doseHa: 3000}];
    expect([
        await doubted(() => updateRecord(Crop, cropId, {sackKg: 600})),
        await doubted(() => saveRecord(Cultivar, {cropId, name: 'New', plantsHa: 3_000_000})),
        await doubted(() => saveRecord(InputPackage, {cropId, name: 'New', lines})),
    ]).toEqual([['sackKg'], ['plantsHa'], ['lines.0.doseHa']]);
});

test('an analysis, package or table that is entered again is questioned', async () => {
    await farm.actAs('supervisor');
    const analysis = {...farm.place, date: '2027-02-01', calcium: 3.5, magnesium: 1.2, potassium: 0.3, acidity: 5};
    const [table] = await db.find(NutrientTable);
    expect([
        await doubted(() => saveRecord(SoilAnalysis, analysis)),
        await doubted(() => saveRecord(SoilAnalysis, {...analysis, sample: '2'})),
        await doubted(() => saveRecord(SoilAnalysis, analysis)),
        await doubted(() => saveRecord(InputPackage, {...farm.recipe, id: undefined, name: 'STANDARD'})),
        await doubted(() => saveRecord(NutrientTable, {...table, id: undefined})),
    ]).toEqual([[], [], ['sample'], ['name'], ['date']]);
});
