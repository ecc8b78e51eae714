import {beforeEach, describe, expect, test} from 'vitest';
import {openEmptyWorkspace} from '../../../testing/workspace';
import {Crop, Customer, HarvestPlan, Property} from '../../entities';
import {newId} from '../../lib/ids';
import {addStarterCatalogue} from '../harvest/starterCatalogue';
import {CustomerWord} from '../customers/words';
import {db, rehearse, sql, write} from '.';

let ownerId;
let crop;

beforeEach(async () => {
    const {users, actAs} = await openEmptyWorkspace();
    ownerId = users.agent.id;
    await actAs('admin');
    await write(addStarterCatalogue);
    [crop] = await db.find(Crop, sql`perennial = 0`);
});

async function addFarms(tx, count) {
    const customers = await tx.saveMany(
        Customer,
        Array.from({length: count}, () => ({name: 'Ana Lima', ownerId})),
    );
    return tx.saveMany(
        Property,
        customers.map(({id}) => ({customerId: id, name: 'Farm', areaHa: 100})),
    );
}

const planOn = (farm, areaHa) => ({
    ...{customerId: farm.customerId, propertyId: farm.id, cropId: crop.id, areaHa, yieldKgHa: 3000},
    ...{season: '2026/27', plantDate: '2026-10-01', harvestDate: '2027-02-01'},
});

test('of two drafts with one id in a batch, only the second is stored and can be searched for', async () => {
    const id = newId();
    const saved = await write(tx =>
        tx.saveMany(Customer, [
            {id, name: 'Ana', ownerId},
            {id, name: 'Bia', ownerId},
        ]),
    );
    expect(saved).toMatchObject([{name: 'Bia'}]);
    expect(await db.rows(sql`SELECT word FROM ${CustomerWord}`)).toEqual([{word: 'bia'}]);
});

describe.each([
    ['a write', write],
    ['a rehearsal', rehearse],
])('in %s', (_, transact) => {
    test('the checks see what earlier batches saved, changed and deleted', async () => {
        await transact(async tx => {
            const farms = await addFarms(tx, 150);
            const plant = async areaHa => {
                const drafts = farms.map(farm => planOn(farm, areaHa));
                return tx.saveMany(HarvestPlan, drafts, () => {});
            };
            const [first, second] = await plant(60);
            expect(await plant(50)).toEqual([]);
            await tx.saveMany(HarvestPlan, [
                {...first, areaHa: 50},
                {...second, deleted: true},
            ]);
            expect((await plant(50)).map(plan => plan.propertyId)).toEqual([farms[0].id, farms[1].id]);
        });
    });

    test('a batch that is refused leaves nothing for the next one to see', async () => {
        await transact(async tx => {
            const [farm] = await addFarms(tx, 1);
            await expect(tx.saveMany(HarvestPlan, [planOn(farm, 60), planOn(farm, 60)])).rejects.toThrow('landTaken');
            expect(await tx.save(HarvestPlan, planOn(farm, 100))).toMatchObject({areaHa: 100});
        });
    });

    test('a query sees the saved records and their projections, once', async () => {
        await transact(async tx => {
            const [farm] = await addFarms(tx, 1);
            const words = () => tx.rows(sql`SELECT word FROM ${CustomerWord} ORDER BY word`);
            expect(await words()).toEqual([{word: 'ana'}, {word: 'lima'}]);
            await tx.update(Customer, farm.customerId, {name: 'Bia'});
            expect(await words()).toEqual([{word: 'bia'}]);
            expect(await tx.find(Property)).toEqual([farm]);
        });
    });
});

test('a long list of stored records is not taken for new ones', async () => {
    const farms = await write(tx => addFarms(tx, 150));
    const saved = await write(tx => tx.saveMany(Property, farms));
    expect(saved.map(farm => farm.updatedAt > farms[0].updatedAt)).not.toContain(false);
    expect(saved.map(farm => farm.createdAt)).toEqual(farms.map(farm => farm.createdAt));
});

test('a rehearsal keeps nothing', async () => {
    expect(await rehearse(tx => addFarms(tx, 2).then(() => tx.find(Customer)))).toHaveLength(2);
    expect(await db.find(Customer)).toEqual([]);
});
