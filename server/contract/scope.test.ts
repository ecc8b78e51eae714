import {expect, test} from 'vitest';
import {Attachment, Customer, Property, Task, User, Visit} from '../../src/entities';
import {readPosition, savePosition} from '../../src/services/sync/link';
import {pullChanges} from '../../src/services/sync/pullChanges';
import {describeContract, pushUnchecked} from '../../testing/sync/contract';
import {taskFor, VISITED, visitTo} from '../../testing/sync/drafts';
import {addDevice, syncInTurn} from '../../testing/sync/devices';

describeContract('scope', scene => {
    test('a handover gives the new owner the history, takes earlier work and clears the old device', async () => {
        const {ana, bruno, supervisor, customer} = scene;
        await ana.save(Task, taskFor(customer, 'history'));
        await syncInTurn(ana, bruno);
        expect(await bruno.all(Customer)).toEqual([]);

        await ana.save(Task, taskFor(customer, 'before'));
        await supervisor.update(Customer, customer.id, {ownerId: bruno.id});
        ana.conditions.clockErrorMs = 600_000;
        await supervisor.sync();
        await ana.save(Task, taskFor(customer, 'after'));
        await syncInTurn(ana, bruno);

        expect((await bruno.all(Task)).map(task => task.text).sort()).toEqual(['before', 'history']);
        expect(await ana.all(Customer)).toEqual([]);
        expect([await ana.all(Task), await ana.unsynced()]).toEqual([[], 0]);
        expect(await ana.reviews()).toMatchObject([{reason: 'handedOn', copy: {text: 'after'}}]);
    });

    test('a handover sends the office only what changed, and a first pull that it cuts into misses nothing', async () => {
        const {server, ana, analyst, bruno, supervisor, customer} = scene;
        await ana.save(Property, {customerId: customer.id, name: 'Alto'});
        await ana.save(Task, taskFor(customer));
        await syncInTurn(ana, analyst);
        const {cursor} = await readPosition(analyst.run.link);
        const notebook = await addDevice(server, analyst.actor);
        await savePosition(notebook.run.link, {...cursor, part: 'essentials', after: 0}, null);
        await supervisor.update(Customer, customer.id, {ownerId: bruno.id});
        await syncInTurn(supervisor, notebook);

        expect(await pullChanges(analyst.run)).toBe(1);
        expect([...(await notebook.all(Property)), ...(await notebook.all(Task))]).toHaveLength(2);
    });

    test('a former owner cannot take the customer back, or read it from a reply', async () => {
        const {ana, bruno, supervisor, customer} = scene;
        await supervisor.update(Customer, customer.id, {ownerId: bruno.id});
        await supervisor.sync();
        const backdated = {...(await supervisor.get(Customer, customer.id)), ownerId: ana.id, notes: 'x', updatedAt: 1};
        expect(await pushUnchecked(ana, Customer, backdated)).toMatchObject([{code: 403, current: null}]);
        await supervisor.sync();
        expect(await supervisor.get(Customer, customer.id)).toMatchObject({ownerId: bruno.id});
    });

    test('an assigned visit opens the customer until it is done, and its tasks and photos still arrive', async () => {
        const {ana, bruno, supervisor, customer} = scene;
        const visit = await supervisor.save(Visit, visitTo(customer, bruno));
        await syncInTurn(supervisor, bruno);
        expect(await bruno.all(Customer)).toHaveLength(1);

        const file = await bruno.addFile('leaf');
        await bruno.save(Task, {...taskFor(customer), visitId: visit.id});
        await bruno.save(Attachment, {customerId: customer.id, recordId: visit.id, file});
        await bruno.update(Visit, visit.id, VISITED);
        await syncInTurn(bruno, ana);

        expect(await bruno.unsynced()).toBe(0);
        expect([...(await bruno.all(Customer)), ...(await bruno.all(Task))]).toEqual([]);
        expect(await ana.all(Task)).toHaveLength(1);
        expect(await ana.api.download(file.hash)).toHaveLength(4);
        await expect(bruno.api.download(file.hash)).rejects.toMatchObject({status: 404});
    });

    test('a changed role takes effect on the next call, both ways', async () => {
        const {admin, bruno, supervisor, customer} = scene;
        await admin.update(User, bruno.id, {role: 'supervisor'});
        await admin.update(User, supervisor.id, {role: 'agent'});
        await admin.sync();
        await supervisor.update(Customer, customer.id, {notes: 'No longer mine to write'});
        await supervisor.save(Task, taskFor(customer));
        await syncInTurn(bruno, supervisor);

        expect(await bruno.all(Customer)).toMatchObject([{notes: ''}]);
        expect(await bruno.sync().then(bruno.reviews)).toMatchObject([{reason: 'handedOn'}, {reason: 'handedOn'}]);
    });

    test('a demoted device gives up what it may no longer read', async () => {
        const {admin, analyst} = scene;
        await admin.update(User, analyst.id, {role: 'agent'});
        await syncInTurn(admin, analyst);
        expect(await analyst.all(Customer)).toEqual([]);
        expect(await analyst.all(User)).toHaveLength(5);
    });

    test('a deactivated user gets a 401, and keeps her unsent work', async () => {
        const {admin, ana, customer} = scene;
        await ana.save(Task, taskFor(customer));
        await admin.update(User, ana.id, {active: false});
        await admin.sync();
        await expect(ana.sync()).rejects.toMatchObject({status: 401});
        expect(await ana.unsynced()).toBe(1);
    });
});
