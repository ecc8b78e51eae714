import {afterAll, beforeEach, describe, expect, test, vi} from 'vitest';
import {openSuppliedFarm} from '../../../testing/agronomy';
import {pdfText} from '../../../testing/pdfText';
import {Crop, Customer, HarvestPlan, InputPackage, Plot, Product, Property, YieldEstimate} from '../../entities';
import {newId} from '../../lib/ids';
import {starterCropId} from '../../rules/harvest/starterCrops';
import {db, saveRecord, sql, updateRecord} from '../database';
import {questioning} from '../doubts';
import {savePlot} from '../properties/plots';
import {applyBulkChange, checkBulkChange} from './bulkChange';
import {checkCopy} from './copyPreview';
import {saveCultivar, uncataloguedNames} from './cultivars';
import {inputDemand} from './dashboard';
import {planDetail} from './detail';
import {applyPackage, changePlan, workOutSeed} from './editing';
import {growerPlanPdf} from './growerPlan';
import {getPlan} from './plans';
import {harvestedYields, listPlotResults} from './results';
import {seasonMap} from './seasonMap';
import {noteStage, recordHarvest, recordLoss, recordPlanting, stepBack} from './steps';
import {seedFacts} from './wording';

let farm;
beforeEach(async () => {
    vi.useFakeTimers({toFake: ['Date'], now: new Date('2027-03-10T12:00:00')});
    farm = await openSuppliedFarm();
});
afterAll(() => vi.useRealTimers());

const season = '2026/27';
const soybean = (areaHa = 100, more = {}) => farm.plant('soybean', areaHa, ['2026-09-20', '2027-01-23'], more);
const maizeAfter = ({id}) =>
    farm.plant('maize', 100, ['2027-01-23', '2027-06-12'], {previousPlanId: id, secondCrop: true});
const dates = async () =>
    (await db.find(HarvestPlan, sql`1 ORDER BY startDate`)).map(plan => `${plan.startDate} ${plan.endDate}`);
const AS_PLANNED = ['2026-09-20 2027-01-23', '2027-01-23 2027-06-12'];
const LATE = {actualPlantDate: '2026-10-20', harvestDate: '2027-02-22'};

describe('taking a step back', () => {
    test('restores the dates that a late planting and a late harvest moved', async () => {
        const {id} = await soybean();
        await maizeAfter({id});
        await recordPlanting(id, LATE);
        await recordHarvest(id, {actualHarvestDate: '2027-03-05', harvestedKg: 300_000});
        await recordHarvest(id, {actualHarvestDate: '2027-02-25', harvestedKg: 300_000});
        expect(await dates()).toEqual(['2026-10-20 2027-02-25', '2027-02-25 2027-07-15']);
        await stepBack(id);
        expect(await dates()).toEqual(['2026-10-20 2027-02-22', '2027-02-22 2027-07-12']);
        await stepBack(id);
        expect(await dates()).toEqual(AS_PLANNED);
    });

    test('leaves alone a next crop that has been given other dates since', async () => {
        const {id} = await soybean();
        const maize = await maizeAfter({id});
        await recordPlanting(id, LATE);
        await changePlan(maize.id, {plantDate: '2027-03-01'});
        await stepBack(id);
        expect(await dates()).toEqual([AS_PLANNED[0], '2027-03-01 2027-07-12']);
    });

    test('corrects or takes back an early harvest after the next crop is planted', async () => {
        const {id} = await soybean();
        const maize = await maizeAfter({id});
        await recordHarvest(id, {actualHarvestDate: '2027-01-15', harvestedKg: 30_000});
        await recordPlanting(maize.id, {actualPlantDate: '2027-01-16', harvestDate: '2027-06-05'});
        await recordHarvest(id, {actualHarvestDate: '2027-01-15', harvestedKg: 300_000});
        expect((await getPlan(id)).currentKg).toBe(300_000);
        await stepBack(id);
        expect(await getPlan(id)).toMatchObject({harvestedKg: null, endDate: '2027-01-15'});
    });
});

test('an old Undo of a package refuses to take a later dose with it', async () => {
    const {id} = await soybean();
    const undo = await applyPackage(id, farm.recipe.id);
    await changePlan(id, {inputs: (await getPlan(id)).inputs.map(line => ({...line, doseHa: 60}))});
    await expect(undo()).rejects.toThrow('errors.undo.changed');
    expect((await getPlan(id)).inputs).toHaveLength(2);
});

test('another crop drops the old one’s price, inputs, cultivar and revisions', async () => {
    const {id} = await soybean(100, {priceCents: 130_00, cultivar: 'VV 5917'});
    await applyPackage(id, farm.recipe.id);
    await saveRecord(YieldEstimate, {
        customerId: farm.customer.id,
        planId: id,
        date: '2026-12-01',
        yieldKgHa: 2000,
        cause: 'drought',
    });
    await changePlan(id, {cropId: starterCropId('maize'), yieldKgHa: 6000});
    expect(await getPlan(id)).toMatchObject({
        currentKg: 600_000,
        priceCents: null,
        inputs: [],
        cultivar: '',
        cultivarGroup: null,
    });
});

test('a product that is dosed keeps its unit and pack, and one that is not may change', async () => {
    await soybean(100, {inputs: [{productId: farm.products.potash, doseHa: 80, packSize: 50, packPriceCents: 1}]});
    await farm.actAs('admin');
    await expect(updateRecord(Product, farm.products.npk, {doseUnit: 'g'})).rejects.toThrow(
        'doseUnit harvest.errors.productIsDosed',
    );
    await expect(updateRecord(Product, farm.products.potash, {packSize: 1000})).rejects.toThrow('packSize');
    expect(await updateRecord(Product, farm.products.gypsum, {packSize: 2})).toMatchObject({packSize: 2});
});

test.each([
    ['yieldKgHa', {yieldKgHa: 35_000}],
    ['rowSpacingCm', {rowSpacingCm: 450}],
    ['priceCents', {priceCents: 1200_00}],
    ['harvestDate', {harvestDate: '2028-01-23'}],
])('an implausible %s is questioned', async (path, changes) => {
    const {id} = await soybean();
    await expect(
        questioning(
            async () => false,
            () => changePlan(id, changes),
        ),
    ).rejects.toMatchObject({problems: [{path}]});
});

test('a tenfold dose is questioned by its package, else by other plans, else by what it was', async () => {
    const declining = save => questioning(async () => false, save);
    const dose = ({id}, product, doseHa) => {
        const inputs = [{productId: farm.products[product], doseHa, packSize: 50, packPriceCents: 200_00}];
        return declining(() => changePlan(id, {inputs}));
    };
    const farFrom = expected => ({problems: [{path: 'inputs.0.doseHa', params: {expected}}]});
    const [first, second] = [await soybean(60), await soybean(40)];
    await expect(dose(first, 'npk', 3000)).rejects.toMatchObject(farFrom('300'));
    await dose(first, 'potash', 100);
    await expect(dose(first, 'potash', 1000)).rejects.toMatchObject(farFrom('100'));
    await expect(dose(second, 'potash', 1000)).rejects.toMatchObject(farFrom('100'));

    await changePlan(first.id, {soilProductIds: [farm.products.potash]});
    await dose(second, 'potash', 400);
    await expect(dose(first, 'potash', 1000)).rejects.toMatchObject(farFrom('100'));

    await farm.actAs('admin');
    const lines = [{productId: farm.products.npk, doseHa: 3000}];
    await expect(declining(() => updateRecord(InputPackage, farm.recipe.id, {lines}))).rejects.toThrow(
        'lines.0.doseHa',
    );
});

test('a catalogue price that grows tenfold is questioned, unless the pack grew too', async () => {
    await farm.actAs('admin');
    const edit = (entity, id, changes) =>
        questioning(
            async () => false,
            () => updateRecord(entity, id, changes),
        );
    await expect(edit(Crop, farm.cropId, {priceCents: 1200_00})).rejects.toThrow('priceCents doubts.far');
    await expect(edit(Product, farm.products.lime, {listPriceCents: 2000_00})).rejects.toThrow('doubts.far');
    expect(await edit(Product, farm.products.lime, {listPriceCents: 2000_00, packSize: 10})).toMatchObject({
        packSize: 10,
    });
});

test('a stage that is noted makes its plan planted, and the map counts a plan that it cannot draw', async () => {
    const {id} = await soybean();
    await noteStage({customerId: farm.customer.id, planId: id, date: '2026-12-10', stageCode: 'R5'});
    expect(await getPlan(id)).toMatchObject({status: 'planted', actualPlantDate: '2026-09-20'});
    expect((await seasonMap({season}, '2026-12-10')).unplaced).toBe(1);
});

test('a plot takes its plan’s soil class, and no other plot’s name', async () => {
    await soybean(60, {plots: [farm.uses[0]], soil: 'AD4'});
    expect((await db.require(Plot, farm.uses[0].plotId)).soil).toBe('AD4');
    await expect(savePlot(newId(), {...farm.place, name: 'SEDE', areaHa: 1})).rejects.toThrow('plotNameTaken');
});

test('demand rounds each grower’s packs up', async () => {
    const customer = await saveRecord(Customer, {name: 'Rui', ownerId: farm.users.agent.id});
    const property = await saveRecord(Property, {customerId: customer.id, name: 'Beta'});
    const inputs = [{productId: farm.products.npk, doseHa: 10, packSize: 50, packPriceCents: 1}];
    await soybean(66, {inputs});
    await soybean(21, {inputs, customerId: customer.id, propertyId: property.id});
    expect((await inputDemand({season})).byProduct).toMatchObject([{packs: 14 + 5}]);
    await farm.actAs('supervisor');
    expect((await inputDemand({season})).byProduct).toMatchObject([{packs: 14 + 5}]);
});

describe('a copy of last season', () => {
    const copied = async () => (await checkCopy({season: '2027/28'})).plans.map(plan => plan.areaHa);

    test('leaves out only the plan that is already there', async () => {
        await soybean(20);
        await soybean(30);
        await farm.plant('soybean', 20, ['2027-10-01', '2028-02-01'], {season: '2027/28'});
        expect(await copied()).toEqual([30]);
    });

    test('knows a second crop that was imported without being marked as one', async () => {
        await farm.plant('maize', 30, ['2027-01-23', '2027-06-12'], {secondCrop: true});
        await farm.plant('maize', 30, ['2028-02-01', '2028-06-20'], {season: '2027/28'});
        expect(await copied()).toEqual([]);
    });
});

describe('cultivars', () => {
    test('bring their group and their seed, whatever the package buys', async () => {
        const {id} = await soybean(100, {cultivar: 'vv5917'});
        await applyPackage(id, farm.recipe.id);
        expect(await getPlan(id)).toMatchObject({
            cultivar: 'vv5917',
            cultivarGroup: 'I',
            inputs: [{productId: farm.products.earlySeed, doseHa: 55, packPriceCents: 200_00}, {}],
        });
        await changePlan(id, {plantsHa: 300_000, rowSpacingCm: 45, emergencePct: 80, seedMarginPct: 10});
        const detail = await planDetail(id);
        expect(detail.plan.inputs[0].doseHa).toBe(70.125);
        expect(seedFacts(detail).map(([, value]) => value)).toEqual(['300,000', '18.6', '70.1 kg/ha', '176 × bag']);
        await changePlan(id, {cultivar: 'Crioula'});
        expect(await planDetail(id)).toMatchObject({otherSeed: 'VV 5917', plan: {cultivarGroup: null}});
    });

    test('that are catalogued later give their seed when it is worked out again', async () => {
        const {id} = await soybean(100, {cultivar: 'Crioula', plantsHa: 300_000});
        await farm.actAs('supervisor');
        await saveCultivar(newId(), {
            cropId: farm.cropId,
            name: 'Crioula',
            thousandSeedG: 200,
            productId: farm.products.lateSeed,
        });
        expect(await planDetail(id)).toMatchObject({isSeedStale: true, plan: {inputs: []}});
        await workOutSeed(id, {});
        expect(await planDetail(id)).toMatchObject({isSeedStale: false, plan: {inputs: [{doseHa: 60}]}});
    });

    test('keep the names that plans have, and rename them with the catalogue', async () => {
        const {id} = await soybean(10, {cultivar: 'vv-5917'});
        await soybean(10, {cultivar: 'Crioula'});
        await farm.actAs('supervisor');
        expect(await uncataloguedNames(farm.cropId)).toEqual(['Crioula']);
        await expect(saveCultivar(farm.early.id, {name: 'VV6410'})).rejects.toThrow('nameTaken');
        await saveCultivar(farm.early.id, {name: 'VV 5917 IPRO'});
        expect((await getPlan(id)).cultivar).toBe('VV 5917 IPRO');
    });
});

describe('many plans at once', () => {
    const order = (change, more = {}) => ({filter: {season, cropId: farm.cropId}, change, ...more});

    test('take a package as checked, but for the closed and the unticked, and only once', async () => {
        const [, lost, unticked] = [await soybean(10, {cultivar: 'VV 5917'}), await soybean(10), await soybean(10)];
        await recordLoss(lost.id, {lostDate: '2026-11-01', lostReason: ''});
        const packing = order({kind: 'package', packageId: farm.recipe.id}, {unwantedIds: new Set([unticked.id])});
        const checked = await checkBulkChange(packing);
        expect(checked).toMatchObject({changed: 1, leftOut: [{key: 'bulkChange.reasons.closed'}]});
        expect(checked).toMatchObject((await applyBulkChange(packing)).result);
        expect(await db.find(HarvestPlan, sql`inputsCents > 0`)).toHaveLength(1);
        expect((await applyBulkChange(packing)).result.changed).toBe(0);
    });

    test('move together either way, and put off a next crop that was not chosen', async () => {
        await maizeAfter(await soybean());
        await applyBulkChange({filter: {season}, change: {kind: 'dates', days: 10}});
        expect(await dates()).toEqual(['2026-09-30 2027-02-02', '2027-02-02 2027-06-22']);
        await applyBulkChange({filter: {season}, change: {kind: 'dates', days: -10}});
        expect(await dates()).toEqual(AS_PLANNED);
        expect((await applyBulkChange(order({kind: 'cultivar', cultivar: 'VV 6410'}))).result).toMatchObject({
            changed: 1,
            putOff: 1,
        });
        expect(await dates()).toEqual(['2026-09-20 2027-02-02', '2027-02-02 2027-06-22']);
    });

    test('name the grower whose plan no longer fits', async () => {
        await maizeAfter(await soybean());
        const {result} = await applyBulkChange({
            filter: {cropId: starterCropId('maize')},
            change: {kind: 'dates', days: -10},
        });
        expect([result.changed, result.refusedGrowers, await dates()]).toEqual([0, ['Vânia'], AS_PLANNED]);
    });
});

test('results compare each plot with the plan, and weigh yields by area', async () => {
    const [sede, fundos] = farm.uses.map(use => ({...use, areaHa: use.areaHa / 2}));
    const both = await soybean(50, {plots: [sede, fundos], cultivar: 'VV 5917'});
    const other = await farm.plant('soybean', 10, ['2026-10-05', '2027-02-01'], {cultivar: 'vv5917'});
    await applyPackage(other.id, farm.recipe.id);
    const plotHarvests = [
        {...sede, harvestedKg: 126_000},
        {...fundos, harvestedKg: 56_000},
    ];
    await recordHarvest(both.id, {actualHarvestDate: '2027-01-23', harvestedKg: null, plotHarvests});
    await recordHarvest(other.id, {actualHarvestDate: '2027-02-01', harvestedKg: 28_000});
    const [{results}] = await listPlotResults({season}, {limit: 5, offset: 0});
    expect(results).toMatchObject([
        {name: 'Sede', actual: '4,200 kg/ha', difference: '+20%'},
        {name: 'Fundos', difference: '−20%'},
    ]);
    expect(await harvestedYields({season})).toMatchObject([
        {
            cultivar: [{yieldKgHa: 3500, areaHa: 60, plans: 2}],
            date: [
                {label: '11 Sep – 20 Sep', yieldKgHa: 3640, areaHa: 50},
                {label: '1 Oct – 10 Oct', areaHa: 10},
            ],
        },
    ]);
    // 275 of seed and 1,200 of fertiliser a hectare, at 120 a sack.
    const text = (await pdfText((await growerPlanPdf(farm.customer.id, season)).bytes)).replace(/\s+/g, ' ');
    expect(text).toContain('12.3 sacks/ha of a yield of 46.7');
    expect(text).toContain('+20%');
});
