import {afterEach, expect, test, vi} from 'vitest';
import {openFarm} from '../../../testing/harvest';
import {openSampleWorkspace} from '../../../testing/workspace';
import {HarvestPlan} from '../../entities';
import {db, sql} from '../database';
import {copyPlans, previewCopy, undoCopy} from './copySeason';
import {flaggedPlanIds} from './land';

const wanted = preview => preview.filter(copy => !copy.problem).map(copy => copy.plan);
const copied = () => db.find(HarvestPlan, sql`season = '2027/28' ORDER BY startDate`);

afterEach(() => void vi.unstubAllEnvs());

test.each(['America/Cuiaba', 'Asia/Tokyo'])('a plan planted on 1 October is copied to 1 October in %s', async zone => {
    vi.stubEnv('TZ', zone);
    const farm = await openFarm();
    const soybean = await farm.plant('soybean', 100, ['2026-10-01', '2027-01-29']);
    await farm.plant('maize', 100, ['2027-01-29', '2027-06-18'], {previousPlanId: soybean.id});

    const preview = await previewCopy('2027/28');
    expect(await copied()).toEqual([]);
    await copyPlans(wanted(preview));

    const [first, second] = await copied();
    expect(first).toMatchObject({plantDate: '2027-10-01', harvestDate: '2028-01-29', status: 'planned'});
    expect(second).toMatchObject({plantDate: '2028-01-29', previousPlanId: first.id});
});

test('copying twice makes nothing twice, and a copy can be undone and made again', async () => {
    const farm = await openFarm();
    await farm.plant('soybean', 50, ['2026-10-01', '2027-01-29']);
    const plans = wanted(await previewCopy('2027/28', farm.customer.id));
    const {savedIds} = await copyPlans(plans);

    expect((await copyPlans(plans)).savedIds).toEqual([]);
    expect(await previewCopy('2027/28')).toMatchObject([{problem: {key: 'harvest.copy.alreadyPlanned'}}]);
    await undoCopy(savedIds);
    expect(await copied()).toEqual([]);
    expect((await copyPlans(wanted(await previewCopy('2027/28')))).savedIds).toEqual(savedIds);
});

test('the preview leaves out what no longer fits, and says why', async () => {
    const farm = await openFarm();
    await farm.plant('soybean', 80, ['2026-10-01', '2027-01-29']);
    await farm.plant('cotton', 50, ['2027-11-01', '2028-05-01'], {season: '2027/28'});
    expect(await previewCopy('2027/28')).toMatchObject([{problem: {key: 'harvest.errors.landTaken'}}]);
});

test('a whole sample season is saved exactly as previewed', async () => {
    const {actAs} = await openSampleWorkspace({now: Date.parse('2027-01-06')});
    await actAs('supervisor');
    const plans = wanted(await previewCopy('2027/28'));
    const {savedIds, refused} = await copyPlans(plans);

    expect(plans.length).toBeGreaterThan(40);
    expect([savedIds.length, refused]).toEqual([plans.length, []]);
    expect(await flaggedPlanIds('2027/28')).toEqual([]);
});

test('cancelling keeps the plans copied so far, and copying again makes the rest', async () => {
    const {actAs} = await openSampleWorkspace({customers: 400, now: Date.parse('2027-01-06')});
    await actAs('supervisor');
    const plans = wanted(await previewCopy('2027/28'));
    const cancelOnceBegun = async fraction => (fraction > 0 ? Promise.reject(new Error('cancelled')) : undefined);

    await expect(copyPlans(plans, cancelOnceBegun)).rejects.toThrow('cancelled');
    expect((await copyPlans(plans)).savedIds).toHaveLength(plans.length - 250);
});
