import {afterEach, expect, test, vi} from 'vitest';
import {openFarm} from '../../../testing/harvest';
import {statementsOf} from '../../../testing/statements';
import {openSampleWorkspace} from '../../../testing/workspace';
import {Customer, HarvestPlan} from '../../entities';
import {byId} from '../../lib/lists';
import {db, sql, updateRecord} from '../database';
import {checkCopy, previewCopy, totalToCopy} from './copyPreview';
import {copyPlans} from './copySeason';
import {flaggedPlanIds} from './land';

const NEXT = {season: '2027/28'};
const FIRST_PAGE = {limit: 30, offset: 0};
const wanted = async (choice = NEXT) => (await checkCopy(choice)).plans;
const copied = () => db.find(HarvestPlan, sql`season = '2027/28' ORDER BY startDate`);

afterEach(() => void vi.unstubAllEnvs());

test.each(['America/Cuiaba', 'Asia/Tokyo'])('a plan planted on 1 October is copied to 1 October in %s', async zone => {
    vi.stubEnv('TZ', zone);
    const farm = await openFarm();
    const soybean = await farm.plant('soybean', 100, ['2026-10-01', '2027-01-29']);
    await farm.plant('maize', 100, ['2027-01-29', '2027-06-18'], {previousPlanId: soybean.id});

    const plans = await wanted();
    expect(await copied()).toEqual([]);
    await copyPlans(plans);

    const [first, second] = await copied();
    expect(first).toMatchObject({plantDate: '2027-10-01', harvestDate: '2028-01-29', status: 'planned'});
    expect(second).toMatchObject({plantDate: '2028-01-29', previousPlanId: first.id});
});

test('copying twice makes nothing twice, and a copy can be undone and made again', async () => {
    const farm = await openFarm();
    await farm.plant('soybean', 50, ['2026-10-01', '2027-01-29']);
    const plans = await wanted({...NEXT, customerId: farm.customer.id});
    const {savedIds, undo} = await copyPlans(plans);

    expect(await copyPlans(plans)).toMatchObject({savedIds: [], refused: [{key: 'harvest.copy.alreadyPlanned'}]});
    expect(await previewCopy(NEXT, FIRST_PAGE)).toMatchObject([{problem: {key: 'harvest.copy.alreadyPlanned'}}]);
    await undo();
    expect(await copied()).toEqual([]);
    expect((await copyPlans(await wanted())).savedIds).toEqual(savedIds);
});

test('the preview leaves out what no longer fits, and says why', async () => {
    const farm = await openFarm();
    await farm.plant('soybean', 80, ['2026-10-01', '2027-01-29']);
    await farm.plant('cotton', 50, ['2027-11-01', '2028-05-01'], {season: '2027/28'});
    expect(await previewCopy(NEXT, FIRST_PAGE)).toMatchObject([{problem: {key: 'harvest.errors.landTaken'}}]);
});

test('a whole sample season is saved exactly as previewed', async () => {
    const {actAs} = await openSampleWorkspace({now: Date.parse('2027-01-06')});
    await actAs('supervisor');
    const plans = await wanted();
    const {savedIds, refused} = await copyPlans(plans);

    expect(plans.length).toBeGreaterThan(40);
    expect([savedIds.length, refused]).toEqual([plans.length, []]);
    expect(await flaggedPlanIds('2027/28')).toEqual([]);
});

test('cancelling keeps the plans copied so far, and copying again makes the rest', async () => {
    const {actAs} = await openSampleWorkspace({customers: 400, now: Date.parse('2027-01-06')});
    await actAs('supervisor');
    const plans = await wanted();
    const cancelOnceBegun = async fraction => (fraction > 0 ? Promise.reject(new Error('cancelled')) : undefined);

    await expect(copyPlans(plans, cancelOnceBegun)).rejects.toThrow('cancelled');
    expect((await copyPlans(plans)).savedIds).toHaveLength(plans.length - 250);
});

test('pages that split a property agree with the check of the whole season, and with the total', async () => {
    const {actAs} = await openSampleWorkspace({now: Date.parse('2027-01-06')});
    await actAs('supervisor');
    await copyPlans((await wanted()).filter((_, at) => at % 5 === 0));
    const total = await totalToCopy(NEXT);
    const listed = [];
    for (let offset = 0; offset <= total.plans; offset += 3) {
        listed.push(...(await previewCopy(NEXT, {limit: 3, offset})));
    }
    const [unwanted, ...chosen] = listed.filter(copy => !copy.problem);
    const {plans, leftOut} = await checkCopy(NEXT, new Set([unwanted.id]));

    expect(byId(plans)).toEqual(byId(chosen.map(copy => copy.plan)));
    expect(leftOut.map(({key}) => key).sort()).toEqual(
        [...listed.flatMap(copy => copy.problem?.key ?? []), 'harvest.copy.byChoice'].sort(),
    );
    expect(leftOut.length).toBeGreaterThan(8);
    expect(listed).toHaveLength(total.plans);
    expect(listed.reduce((sum, copy) => sum + copy.formerAreaHa, 0)).toBeCloseTo(total.areaHa);
});

test('an inactive grower is copied only when chosen', async () => {
    const farm = await openFarm();
    await farm.plant('soybean', 50, ['2026-10-01', '2027-01-29']);
    await updateRecord(Customer, farm.customer.id, {status: 'inactive'});
    const countsFor = async choice => [
        (await previewCopy(choice, FIRST_PAGE)).length,
        (await totalToCopy(choice)).plans,
        (await wanted(choice)).length,
    ];
    expect(await countsFor(NEXT)).toEqual([0, 0, 0]);
    expect(await countsFor({...NEXT, customerId: farm.customer.id})).toEqual([1, 1, 1]);
});

test('opening the preview makes as many queries with 600 customers as with 40', async () => {
    const counts = [];
    for (const customers of [40, 600]) {
        const {actAs} = await openSampleWorkspace({customers, now: Date.parse('2027-01-06')});
        await actAs('supervisor');
        const statements = await statementsOf(async () => {
            expect(await previewCopy(NEXT, FIRST_PAGE)).toHaveLength(30);
            await totalToCopy(NEXT);
        });
        counts.push(statements.length);
    }
    expect(counts).toEqual([8, 8]);
});
