import {afterAll, beforeEach, describe, expect, test, vi} from 'vitest';
import {openFarm} from '../../../testing/harvest';
import {
    Crop,
    HarvestPlan,
    Plot,
    ProductionReceipt,
    Property,
    StageSighting,
    Visit,
    YieldEstimate,
} from '../../entities';
import {explain} from '../../locales';
import {starterCropId} from '../../rules/harvest/starterCrops';
import {newId} from '../../lib/ids';
import {fromStored, HA_PER, toStored} from '../../rules/units';
import {db, removeRecord, saveRecord, sql, updateRecord} from '../database';
import {keyStagesDue} from './dueStages';
import {changePlan} from './editing';
import {flaggedPlanIds} from './land';
import {newPlan} from './newPlan';
import {getPlan} from './plans';
import {recordHarvest, recordLoss, recordPlanting, stepBack} from './steps';

const OCT_JAN = ['2026-10-01', '2027-01-29'];
const JAN_JUN = ['2027-01-29', '2027-06-18'];
const refusedAt = (path: string, key: string) => ({problems: [{path, key}]});
let farm;

beforeEach(async () => {
    vi.useFakeTimers({toFake: ['Date'], now: new Date('2027-03-01T15:00:00Z'), shouldAdvanceTime: true});
    farm = await openFarm();
});
afterAll(() => void vi.useRealTimers());

describe('on 100 ha', () => {
    test('100 ha at 3,500 kg/ha expect 350,000 kg, and 120 ha are refused', async () => {
        await expect(farm.plant('soybean', 120, OCT_JAN)).rejects.toMatchObject(
            refusedAt('areaHa', 'harvest.errors.overArea'),
        );
        expect((await farm.plant('soybean', 100, OCT_JAN)).expectedKg).toBe(350_000);
    });

    test('a plan with a receipt keeps its crop and cannot be deleted', async () => {
        const {id, customerId, cropId, season} = await farm.plant('soybean', 100, OCT_JAN);
        const receipt = await saveRecord(ProductionReceipt, {
            ...{customerId, cropId, season, planId: id, date: '2027-02-01', grossKg: 40_000, tareKg: 15_000},
            ...{moisturePct: 14, impurityPct: 1, moistureBase: 14, moistureFactor: 1.2, impurityBase: 1},
        });
        await expect(removeRecord(HarvestPlan, id)).rejects.toThrow('hasReceipts');
        await expect(changePlan(id, {cropId: (await db.find(Crop, sql`starterKey = 'maize'`))[0].id})).rejects.toThrow(
            'cropId harvest.errors.hasReceipts',
        );
        await removeRecord(ProductionReceipt, receipt.id);
        await removeRecord(HarvestPlan, id);
        expect(await db.find(HarvestPlan)).toEqual([]);
    });

    test.each([
        ['soybean', OCT_JAN, '2026/27', true],
        ['maize', ['2027-02-20', '2027-07-10'], '2027/28', false],
        ['wheat', ['2026-07-05', '2026-11-05'], '2026/27', false],
    ])('the crop after %s of %j starts in %s, as a second crop: %s', async (crop, dates, season, secondCrop) => {
        const {id: previousPlanId} = await farm.plant(crop, 100, dates);
        expect(await newPlan({season: '2026/27', previousPlanId})).toMatchObject({season, secondCrop});
    });

    test('60 + 60 ha at once are refused, naming the plan in the way', async () => {
        await farm.plant('soybean', 60, OCT_JAN);
        expect(await farm.plant('maize', 60, OCT_JAN).catch(explain)).toBe(
            'Boa Vista has 100 ha, and only 40 ha are free on these dates. ' +
                'In the way: Soybean 2026/27 (01/10/2026 – 29/01/2027).',
        );
    });

    test('100 ha harvested on 29 January and 100 ha planted that day are accepted', async () => {
        await farm.plant('soybean', 100, OCT_JAN);
        await farm.plant('maize', 100, JAN_JUN);
        expect(await db.find(HarvestPlan)).toHaveLength(2);
    });

    test('60 (Oct–Jan), 60 (Feb–Jun) and 40 (Nov–May) are accepted', async () => {
        await farm.plant('soybean', 60, OCT_JAN);
        await farm.plant('maize', 60, ['2027-02-01', '2027-06-20']);
        await farm.plant('cotton', 40, ['2026-11-01', '2027-05-01']);
        expect(await flaggedPlanIds('2026/27')).toEqual([]);
    });

    test('a lost crop frees its land, and so does an early harvest', async () => {
        const soybean = await farm.plant('soybean', 100, OCT_JAN);
        await recordLoss(soybean.id, {lostDate: '2026-11-01', lostReason: 'Hail'});
        const beans = await farm.plant('beans', 100, ['2026-11-05', '2027-02-20']);
        await recordHarvest(beans.id, {actualHarvestDate: '2027-01-29', harvestedKg: 150_000});
        await farm.plant('maize', 100, JAN_JUN);
        await expect(stepBack(soybean.id)).rejects.toThrow('landTaken');
    });

    test('each plot has its own limit, and only plots of the property count', async () => {
        const plot = await saveRecord(Plot, {
            customerId: farm.customer.id,
            propertyId: farm.property.id,
            name: 'T1',
            areaHa: 30,
        });
        const on = (areaHa, plotId = plot.id) => ({plots: [{plotId, areaHa}]});
        expect((await farm.plant('soybean', 99, OCT_JAN, on(20))).areaHa).toBe(20);
        await expect(farm.plant('maize', 11, OCT_JAN, on(11))).rejects.toMatchObject(
            refusedAt('plots.0.areaHa', 'harvest.errors.landTaken'),
        );
        await expect(farm.plant('maize', 5, OCT_JAN, on(5, newId()))).rejects.toThrow('foreignPlot');
        await updateRecord(Plot, plot.id, {areaHa: 15});
        expect(await flaggedPlanIds('2026/27')).toHaveLength(1);
    });

    test('a perennial has no planting, holds its land all season and has one plan a season', async () => {
        const coffee = await farm.plant('coffee', 40, ['2026-08-01', '2027-06-01']);
        expect(coffee).toMatchObject({
            plantDate: null,
            status: 'planted',
            startDate: '2026-07-01',
            endDate: '2027-07-01',
        });
        await expect(farm.plant('coffee', 10, [null, '2027-06-01'])).rejects.toThrow('perennialTwice');
        await expect(farm.plant('wheat', 70, ['2027-06-10', '2027-10-01'])).rejects.toThrow('landTaken');
        await expect(farm.plant('wheat', 10, [null, '2027-10-01'])).rejects.toThrow('plantDate errors.required');
    });

    test('a boundary that shrinks flags the plan, which can still be edited but not enlarged', async () => {
        const {id} = await farm.plant('soybean', 90, OCT_JAN);
        await updateRecord(Property, farm.property.id, {areaHa: 70});
        expect(await flaggedPlanIds('2026/27')).toEqual([id]);
        await changePlan(id, {areaHa: 80, notes: 'To be measured'});
        await expect(changePlan(id, {areaHa: 85})).rejects.toThrow('overArea');
        await expect(removeRecord(Property, farm.property.id)).rejects.toThrow('hasPlans');
    });
});

test('50 alqueires at 150 sacks each stay 121 ha and 450,000 kg over ten saves', async () => {
    const [alqueire, sacksPerAlqueire] = [HA_PER.alqueirePaulista, 60 / HA_PER.alqueirePaulista];
    await updateRecord(Property, farm.property.id, {areaHa: 121});
    let plan = await farm.plant('soybean', toStored(50, alqueire), OCT_JAN, {
        yieldKgHa: toStored(150, sacksPerAlqueire),
    });
    for (let save = 0; save < 10; save++) {
        const typed = [fromStored(plan.areaHa, alqueire), fromStored(plan.yieldKgHa, sacksPerAlqueire)];
        expect([...typed, plan.areaHa, plan.expectedKg]).toEqual([50, 150, 121, 450_000]);
        await changePlan(plan.id, {
            areaHa: toStored(typed[0], alqueire),
            yieldKgHa: toStored(typed[1], sacksPerAlqueire),
        });
        plan = await db.require(HarvestPlan, plan.id);
    }
});

test.each([
    [0, OCT_JAN, 'areaHa', 'errors.above'],
    [10, ['2026-10-01', '2026-09-30'], 'harvestDate', 'harvest.errors.harvestBeforePlanting'],
    [10, ['2062-10-01', '2063-01-30'], 'plantDate', 'harvest.errors.farFromSeason'],
])('%s ha in %j is refused by its field', async (area, dates, path, key) => {
    await expect(farm.plant('soybean', area, dates)).rejects.toMatchObject(refusedAt(path, key));
});

describe('a late crop', () => {
    test('puts off the next one and the one after, each keeping its cycle', async () => {
        const soybean = await farm.plant('soybean', 100, OCT_JAN);
        const maize = await farm.plant('maize', 100, JAN_JUN);
        const wheat = await farm.plant('wheat', 100, ['2027-06-23', '2027-10-01']);
        await recordPlanting(soybean.id, {actualPlantDate: '2026-10-13', harvestDate: '2027-02-10'});
        expect(await db.get(HarvestPlan, maize.id)).toMatchObject({plantDate: '2027-02-10', harvestDate: '2027-06-30'});
        expect(await db.get(HarvestPlan, wheat.id)).toMatchObject({plantDate: '2027-06-30', harvestDate: '2027-10-08'});
    });

    test('moves a linked crop even where there is room, and leaves an unrelated one alone', async () => {
        const soybean = await farm.plant('soybean', 30, OCT_JAN);
        await farm.plant('maize', 30, JAN_JUN, {previousPlanId: soybean.id});
        await farm.plant('beans', 30, JAN_JUN);
        await recordHarvest(soybean.id, {actualHarvestDate: '2027-02-03', harvestedKg: 100_000});
        const plans = await db.find(HarvestPlan, sql`1 ORDER BY id`);
        expect(plans.map(plan => plan.plantDate)).toEqual(['2026-10-01', '2027-02-03', '2027-01-29']);
    });

    test('cannot be recorded ahead of time', async () => {
        const {id} = await farm.plant('maize', 100, JAN_JUN);
        await expect(recordHarvest(id, {actualHarvestDate: '2027-06-18', harvestedKg: 1})).rejects.toThrow('future');
    });
});

describe('following a crop', () => {
    test('the latest estimate stands, the first is kept, and the harvest replaces both', async () => {
        const {id: planId, customerId} = await farm.plant('soybean', 100, OCT_JAN);
        const estimate = (date, yieldKgHa) =>
            saveRecord(YieldEstimate, {customerId, planId, date, yieldKgHa, cause: 'drought'});
        const latest = await estimate('2027-01-05', 3000);
        await estimate('2026-12-01', 3300);
        expect(await getPlan(planId)).toMatchObject({expectedKg: 350_000, currentKg: 300_000});
        await removeRecord(YieldEstimate, latest.id);
        expect((await getPlan(planId))?.currentKg).toBe(330_000);
        await recordHarvest(planId, {actualHarvestDate: '2027-01-30', harvestedKg: 312_000});
        expect(await getPlan(planId)).toMatchObject({currentKg: 312_000, currentYieldKgHa: 3120, stage: null});
    });

    test('a stage seen on a visit or noted directly corrects the stage of today', async () => {
        const {id: planId, customerId, cropId} = await farm.plant('maize', 100, JAN_JUN);
        const stage = async () => (await getPlan(planId))?.stage?.code;
        expect(await stage()).toBe('V4');
        await saveRecord(Visit, {
            customerId,
            agentId: farm.users.agent.id,
            date: '2027-02-27',
            zone: 'UTC',
            status: 'done',
            observations: [{id: newId(), cropId, stage: 'VE'}],
        });
        expect(await stage()).toBe('VE');
        await saveRecord(StageSighting, {customerId, planId, date: '2027-03-01', stageCode: 'V8'});
        expect(await stage()).toBe('V8');
    });

    test('a key stage makes the grower due until he is visited', async () => {
        const {customerId} = await farm.plant('maize', 100, JAN_JUN);
        const agentId = farm.users.agent.id;
        const due = () =>
            keyStagesDue({agentId, today: '2027-03-01', until: '2027-03-08', customerIds: sql`(SELECT ${customerId})`});
        expect(await due()).toMatchObject([
            {customerId, dueDate: '2027-02-20', visit: {purpose: 'Maize V4 (Four leaves)'}},
        ]);
        await saveRecord(Visit, {customerId, agentId, date: '2027-02-27', zone: 'UTC', status: 'done'});
        expect(await due()).toEqual([]);
    });
});

test("agents do not edit the catalogue or see one another's plans, and no two crops share a name", async () => {
    const {id} = await farm.plant('soybean', 100, OCT_JAN);
    await expect(updateRecord(Crop, starterCropId('maize'), {cycleDays: 150})).rejects.toThrow('notAllowed');
    await farm.actAs('otherAgent');
    expect(await getPlan(id)).toBeNull();
    await farm.actAs('supervisor');
    await expect(saveRecord(Crop, {name: ' MAIZE', cycleDays: 90})).rejects.toThrow('nameTaken');
});
