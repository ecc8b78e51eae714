import {beforeAll, expect, test} from 'vitest';
import {openSampleWorkspace} from '../../../testing/workspace';
import {Customer, HarvestPlan} from '../../entities';
import {listUnplannedGrowers, inputDemand, seasonDashboard, totalsOf} from './dashboard';
import {flaggedPlanIds} from './land';
import {listPlans} from './plans';
import {seasonMap} from './seasonMap';

const season = '2026/27';
const everything = {limit: 1000, offset: 0};
const sum = (rows, field) => rows.reduce((total, row) => total + row[field], 0);
let workspace;

beforeAll(async () => {
    workspace = await openSampleWorkspace({now: Date.parse('2027-01-06')});
    await workspace.actAs('supervisor');
});

test('the sample has three seasons, and every plan fits its land', async () => {
    for (const each of ['2024/25', '2025/26', season]) {
        expect((await totalsOf({season: each})).plans).toBeGreaterThan(40);
        expect(await flaggedPlanIds(each)).toEqual([]);
    }
});

test('every breakdown adds up to the total', async () => {
    const {totals, byCrop, byAgent, byMunicipality, byHarvestMonth} = await seasonDashboard({season});
    const plans = workspace.sample.all(HarvestPlan).filter(plan => plan.season === season);

    expect(totals.areaHa).toBeCloseTo(sum(plans, 'areaHa'));
    for (const groups of [byCrop, byAgent, byMunicipality, byHarvestMonth]) {
        expect(sum(groups, 'kg')).toBeCloseTo(totals.kg, 1);
    }
    expect([
        sum((await inputDemand({season})).byMonth, 'amount'),
        sum((await inputDemand({season})).byProduct, 'valueCents'),
    ]).toEqual([totals.inputsCents, totals.inputsCents]);
});

test('each total leads to exactly its plans', async () => {
    const {byCrop, byAgent, byMunicipality, byHarvestMonth} = await seasonDashboard({season});
    const breakdowns = {cropId: byCrop, agentId: byAgent, municipalityId: byMunicipality, harvestMonth: byHarvestMonth};
    for (const [field, groups] of Object.entries(breakdowns)) {
        for (const group of groups) {
            const plans = await listPlans({season, [field]: group.key}, everything);
            expect(plans).toHaveLength(group.plans);
            expect(sum(plans, 'currentKg')).toBeCloseTo(group.kg, 1);
        }
    }
});

test('pages follow one another without a gap or a repeat', async () => {
    const all = await listPlans({season}, everything);
    const paged = [];
    for (let offset = 0; offset < all.length; offset += 7) {
        paged.push(...(await listPlans({season}, {limit: 7, offset})));
    }
    expect(paged.map(plan => plan.id)).toEqual(all.map(plan => plan.id));
});

test('growers with no plan are those who are not inactive and have none', async () => {
    const planned = new Set((await listPlans({season}, everything)).map(plan => plan.customerId));
    const expected = workspace.sample.all(Customer).filter(({id, status}) => status !== 'inactive' && !planned.has(id));
    const growers = await listUnplannedGrowers(season, everything);
    expect(growers.map(({id}) => id).sort()).toEqual(expected.map(({id}) => id).sort());
    expect(growers.some(grower => grower.formerAreaHa > 0)).toBe(true);
});

test('the map shows what is in the ground on the day', async () => {
    const cropsOn = async day => new Set((await seasonMap({season}, day)).placed.map(({plan}) => plan.crop.name));
    expect((await cropsOn('2026-12-01')).has('Soybean')).toBe(true);
    expect(await cropsOn('2027-05-15')).toEqual(new Set(['Maize', 'Wheat']));
});

test("an agent's dashboard holds her own growers only", async () => {
    const {byAgent} = await seasonDashboard({season});
    await workspace.actAs('agent');
    const own = await seasonDashboard({season});
    expect(own.byAgent).toEqual(byAgent.filter(group => group.key === workspace.users.agent.id));
    expect(sum((await inputDemand({season})).byProduct, 'valueCents')).toBe(own.totals.inputsCents);
});

test.each(['2027-03-20', '2027-07-01', '2027-09-25'])('the sample fits its land when built on %s', async day => {
    await (await openSampleWorkspace({now: Date.parse(day)})).actAs('supervisor');
    expect([await flaggedPlanIds('2026/27'), await flaggedPlanIds('2027/28')]).toEqual([[], []]);
});
