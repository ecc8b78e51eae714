import {vi} from 'vitest';
import {describeUndo} from '../../../testing/undo';
import {
    Cultivar,
    HarvestPlan,
    InputPackage,
    NutrientTable,
    PlantingWindow,
    SoilAnalysis,
    YieldEstimate,
} from '../../entities';
import {addDays} from '../../rules/dates';
import {starterCropId} from '../../rules/harvest/starterCrops';
import {seasonOf, shiftSeason} from '../../rules/seasons';
import {db, removeRecord, sql} from '../database';
import {today} from '../session/clock';
import {proposedChoices, putDosesOnPlan} from '../soil/doses';
import {planSoil} from '../soil/planSoil';
import {applyBulkChange} from './bulkChange';
import {checkCopy} from './copyPreview';
import {copyPlans} from './copySeason';
import {applyPackage, changePlan, workOutSeed} from './editing';
import {noteStage, recordHarvest, recordLoss, recordPlanting, stepBack} from './steps';

// In January some plans are planted, and those that follow them are not.
vi.useFakeTimers({toFake: ['Date'], now: new Date('2027-01-06T12:00:00'), shouldAdvanceTime: true});

const season = seasonOf(today());
const soybean = starterCropId('soybean');
const any = async (random, entity, condition = sql`1`) =>
    random.pick(await db.find(entity, sql`${condition} ORDER BY id`));
const anyPlan = random => any(random, HarvestPlan, sql`season = ${season} AND cropId = ${soybean}`);
const pastPlan = random => any(random, HarvestPlan, sql`season = ${shiftSeason(season, -1)} AND cropId = ${soybean}`);
const inBulk = async (filter, change) => (await applyBulkChange({filter: {season, ...filter}, change})).undo;
const anyPackageId = async random => (await any(random, InputPackage, sql`cropId = ${soybean}`)).id;

describeUndo('harvest plans', {
    'using a package': async random => applyPackage((await anyPlan(random)).id, await anyPackageId(random)),
    'working out the seed': async random =>
        workOutSeed((await anyPlan(random)).id, {plantsHa: random.int(250, 350) * 1000}),
    'changing the crop': async random =>
        (
            await changePlan(
                (
                    await any(
                        random,
                        YieldEstimate,
                        sql`planId NOT IN (SELECT planId FROM productionReceipt WHERE planId IS NOT NULL)`,
                    )
                ).planId,
                {cropId: starterCropId('rice')},
            )
        ).undo,
    async 'doses from the soil'(random) {
        const {id} = await anyPlan(random);
        return putDosesOnPlan(id, {...proposedChoices(await planSoil(id)), targetSaturation: random.int(60, 80)});
    },
    async 'a late planting'(random) {
        const {id, startDate, harvestDate} = await anyPlan(random);
        const days = random.int(5, 30);
        return recordPlanting(id, {actualPlantDate: addDays(startDate, days), harvestDate: addDays(harvestDate, days)});
    },
    async 'a harvest or a loss'(random) {
        const {id, endDate} = await pastPlan(random);
        const day = addDays(endDate, -random.int(1, 9));
        return random.pick([
            () => recordHarvest(id, {actualHarvestDate: day, harvestedKg: 90_000}),
            () => recordLoss(id, {lostDate: day, lostReason: 'Hail'}),
        ])();
    },
    'taking a step back': async random => stepBack((await pastPlan(random)).id),
    async 'noting a stage'(random) {
        const {id, customerId, startDate} = await pastPlan(random);
        return noteStage({customerId, planId: id, date: addDays(startDate, 50), stageCode: 'R1'});
    },
    'a package for many': async random => inBulk({}, {kind: 'package', packageId: await anyPackageId(random)}),
    async 'a cultivar for many'(random) {
        const {cropId, name} = await any(random, Cultivar, sql`name LIKE 'VV ____'`);
        return inBulk({cropId}, {kind: 'cultivar', cultivar: name});
    },
    'a price for many': random => inBulk({cropId: soybean}, {kind: 'price', priceCents: random.int(100, 140) * 100}),
    'new dates for many': random => inBulk({}, {kind: 'dates', days: random.int(1, 30)}),
    'copying a season': async () => (await copyPlans((await checkCopy({season: shiftSeason(season, 1)})).plans)).undo,
    async deleting(random) {
        const entity = random.pick([
            HarvestPlan,
            YieldEstimate,
            InputPackage,
            Cultivar,
            NutrientTable,
            PlantingWindow,
            SoilAnalysis,
        ]);
        return removeRecord(entity, (await any(random, entity)).id);
    },
});
