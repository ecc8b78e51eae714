import {afterEach, expect, test, vi} from 'vitest';
import {describeContract} from '../../../testing/sync/contract';
import {syncInTurn} from '../../../testing/sync/devices';
import {HarvestPlan, Property} from '../../entities';
import {copiedToNextSeason} from '../../rules/harvest/copy';
import {starterCropId} from '../../rules/harvest/starterCrops';
import {beginSession} from '../session';
import {flaggedPlanIds} from './land';
import {addStarterCatalogue} from './starterCatalogue';

afterEach(() => void vi.unstubAllEnvs());

describeContract('plans made on two devices', scene => {
    async function shareFarm() {
        const {admin, ana, supervisor, customer} = scene;
        await admin.write(addStarterCatalogue);
        const property = await ana.save(Property, {customerId: customer.id, name: 'Boa Vista', areaHa: 100});
        await syncInTurn(admin, ana, supervisor);
        return {
            ...{customerId: customer.id, propertyId: property.id, cropId: starterCropId('soybean'), season: '2026/27'},
            ...{areaHa: 60, yieldKgHa: 3500, plantDate: '2026-10-01', harvestDate: '2027-01-29'},
        };
    }

    test('a season copied at UTC−4 and at UTC+9 gives one plan, planted on 1 October', async () => {
        const {ana, supervisor} = scene;
        const source = await ana.save(HarvestPlan, await shareFarm());
        await syncInTurn(ana, supervisor);
        for (const [device, zone] of [
            [ana, 'America/Cuiaba'],
            [supervisor, 'Asia/Tokyo'],
        ] as const) {
            vi.stubEnv('TZ', zone);
            await device.save(HarvestPlan, copiedToNextSeason(source, {name: '', areaHa: 100, plots: []}));
        }
        await syncInTurn(ana, supervisor, ana);

        for (const device of [ana, supervisor]) {
            const plans = await device.all(HarvestPlan);
            expect(plans.map(plan => plan.plantDate).sort()).toEqual(['2026-10-01', '2027-10-01']);
        }
    });

    test('two plans that overfill the land together are both kept and flagged', async () => {
        const {ana, supervisor} = scene;
        const draft = await shareFarm();
        const ids = [
            (await ana.save(HarvestPlan, draft)).id,
            (await supervisor.save(HarvestPlan, {...draft, areaHa: 70})).id,
        ];
        await syncInTurn(ana, supervisor, ana);

        await beginSession(ana.store, ana.id);
        expect((await flaggedPlanIds('2026/27')).sort()).toEqual(ids.sort());
        expect(await supervisor.unsynced()).toBe(0);
    });
});
