import {expect, test} from 'vitest';
import {Customer, Task, Visit} from '../../src/entities';
import {describeContract} from '../../testing/sync/contract';
import {syncInTurn} from '../../testing/sync/devices';
import {taskFor, VISITED, visitTo} from '../../testing/sync/drafts';
import {withOlderApp, withOlderServer} from '../../testing/sync/versions';

const LACKING = {types: ['task'], fields: ['address', 'yearlyKg']};
const NEWER = {address: 'Linha 3', outlets: [{name: 'Mill', yearlyKg: 5000}]};

describeContract('mixed versions', scene => {
    test('an older app goes on syncing, blanks nothing, and gets the rest once it is updated', async () => {
        const {ana, supervisor, customer} = scene;
        const update = withOlderApp(ana, LACKING);
        await supervisor.update(Customer, customer.id, NEWER);
        await supervisor.save(Task, taskFor(customer));
        await syncInTurn(supervisor, ana);
        await ana.update(Customer, customer.id, {notes: 'Hers', outlets: [{name: 'Trader'}, {name: 'Mill'}]});
        await syncInTurn(ana, supervisor);
        const whole = {...NEWER, notes: 'Hers', outlets: [{name: 'Trader', yearlyKg: null}, ...NEWER.outlets]};
        expect(await supervisor.get(Customer, customer.id)).toMatchObject(whole);
        expect(await ana.all(Task)).toEqual([]);

        await update();
        await ana.sync();
        expect(await ana.get(Customer, customer.id)).toMatchObject(whole);
        expect(await ana.all(Task)).toHaveLength(1);
    });

    test('a newer app sends what the server knows, and the rest once the server is updated', async () => {
        const {ana, supervisor, customer} = scene;
        const update = withOlderServer(ana, LACKING);
        await ana.save(Task, taskFor(customer));
        await ana.update(Customer, customer.id, {...NEWER, notes: 'Hers'});
        await syncInTurn(ana, supervisor);
        await supervisor.update(Customer, customer.id, {phone: '4599'});
        await syncInTurn(supervisor, ana);
        expect(await supervisor.get(Customer, customer.id)).toMatchObject({notes: 'Hers', address: ''});
        expect(await ana.get(Customer, customer.id)).toMatchObject({...NEWER, phone: '4599'});
        expect([await ana.unsynced(), await ana.conflicts()]).toEqual([2, []]);

        update();
        await syncInTurn(ana, supervisor);
        expect(await supervisor.get(Customer, customer.id)).toMatchObject({...NEWER, phone: '4599'});
        expect([await ana.unsynced(), (await supervisor.all(Task)).length]).toEqual([0, 1]);
    });

    test('work left unsent by an app that kept no changes arrives whole', async () => {
        const {ana, analyst, customer} = scene;
        await ana.update(Customer, customer.id, {notes: 'Before the update'});
        const visit = await ana.save(Visit, visitTo(customer, ana));
        await ana.store.run('DELETE FROM syncChange');
        await ana.update(Visit, visit.id, VISITED);
        await ana.save(Task, {...taskFor(customer), visitId: visit.id});
        await analyst.update(Customer, customer.id, {creditLimitCents: 900});
        await syncInTurn(analyst, ana, analyst);
        expect(await analyst.all(Customer)).toMatchObject([{notes: 'Before the update', creditLimitCents: 900}]);
        expect([...(await analyst.all(Visit)), ...(await analyst.all(Task))]).toMatchObject([{status: 'done'}, {}]);
        expect(await ana.unsynced()).toBe(0);
    });
});
