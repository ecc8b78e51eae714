import {expect, test} from 'vitest';
import {Borrower, Customer, Municipality, Plot, Product, Property, SalesOrder, Task, Visit} from '../../src/entities';
import {borrowerIdOf} from '../../src/entities/Borrower';
import {listDuplicates, mergeIn} from '../../src/services/customers/merge';
import {customerImporter} from '../../src/services/importing/customers';
import {importPlots} from '../../src/services/properties/boundaryFiles';
import {addMunicipality} from '../../src/services/properties/municipalities';
import {beginSession} from '../../src/services/session';
import {newId} from '../../src/lib/ids';
import {csv, importFile} from '../../testing/sheets';
import {describeContract} from '../../testing/sync/contract';
import {addDevice, minutesPass, syncInTurn} from '../../testing/sync/devices';
import {orderFor, taskFor} from '../../testing/sync/drafts';

const taxId = '12345678909';
const SHEET = csv('Nome;CPF;Propriedade;Município', `Odete;${taxId};Alto;Toledo - PR`, 'Irineu;;Baixo;Toledo - PR');
const boundary = [
    [
        [
            [-53.46, -24.95],
            [-53.45, -24.95],
            [-53.45, -24.96],
            [-53.46, -24.96],
        ],
    ],
];

const on = (device, work) => beginSession(device.store, device.id).then(work);
const namesOn = async (device, entity) => (await device.reader.find(entity)).map(({name}) => name).sort();

describeContract('the same thing entered twice', scene => {
    test('one sheet imported on two devices gives each grower and farm once, with later work attached', async () => {
        const {server, supervisor} = scene;
        const notebook = await addDevice(server, supervisor.actor);
        await notebook.sync();
        for (const device of [supervisor, notebook]) {
            await on(device, () => importFile(customerImporter, SHEET));
        }
        const irineu = (await notebook.all(Customer)).find(({name}) => name === 'Irineu');
        await supervisor.sync();
        notebook.conditions.network = async (_url, _request, send) => {
            notebook.conditions.network = (_, __, sendNext) => sendNext();
            await notebook.save(Task, taskFor(irineu));
            return send();
        };
        await syncInTurn(notebook, supervisor);

        for (const device of [supervisor, notebook]) {
            expect(await namesOn(device, Customer)).toEqual(['Irineu', 'João Becker', 'Odete']);
            expect(await namesOn(device, Property)).toEqual(['Alto', 'Baixo']);
            expect(await device.get(Customer, (await device.all(Task))[0].customerId)).toMatchObject({name: 'Irineu'});
        }
        expect(await on(notebook, () => importFile(customerImporter, SHEET))).toMatchObject({changed: 0, messages: []});
        expect(await supervisor.reviews()).toEqual([]);
    });

    test('so do a boundary file, a town and a product, whose other price is logged', async () => {
        const {server, admin, customer} = scene;
        const property = await admin.save(Property, {customerId: customer.id, name: 'Alto'});
        const notebook = await addDevice(server, admin.actor);
        await syncInTurn(admin, notebook);
        for (const [device, town, listPriceCents] of [
            [admin, 'Toledo', 100],
            [notebook, 'Toledo - PR', 200],
        ]) {
            await on(device, () => importPlots(property, [{id: newId(), name: 'A', boundary}], async () => {}));
            await addMunicipality(town);
            await device.save(Product, {name: 'Potash', unit: 'bag', listPriceCents});
        }
        await syncInTurn(admin, notebook);
        expect(await namesOn(notebook, Plot)).toEqual(['A']);
        expect(await notebook.all(Municipality)).toMatchObject([{name: 'Toledo', state: 'PR'}]);
        expect(await namesOn(notebook, Product)).toEqual(['Potash', 'Urea']);
        expect(await notebook.reviews()).toMatchObject([{reason: 'enteredTwice', copy: {listPriceCents: 200}}]);
    });

    test('a visit that an agent and her supervisor both book is one, and her own second one stays', async () => {
        const {ana, supervisor, customer} = scene;
        const visit = {customerId: customer.id, agentId: ana.id, date: '2031-03-04', zone: 'UTC'};
        for (const device of [supervisor, ana, ana]) {
            await device.save(Visit, visit);
        }
        await syncInTurn(supervisor, ana, supervisor);
        for (const device of [ana, supervisor]) {
            expect(await device.reader.find(Visit)).toHaveLength(2);
        }
    });

    test('namesakes stay two, and are flagged', async () => {
        const {ana, supervisor, customer} = scene;
        await ana.save(Customer, {name: customer.name, ownerId: ana.id});
        await syncInTurn(ana, supervisor);
        expect(await listDuplicates(null, undefined, supervisor.reader)).toMatchObject([
            {firstId: customer.id, isCertain: 0},
        ]);
    });

    test('a grower who is brought back after a colleague entered him is flagged', async () => {
        const {ana, bruno, supervisor} = scene;
        const grower = await ana.save(Customer, {name: 'Odete', taxId, ownerId: ana.id});
        await ana.remove(Customer, grower.id);
        await bruno.save(Customer, {name: 'O. Rech', taxId, ownerId: bruno.id});
        await syncInTurn(ana, bruno);
        await ana.save(Customer, grower);
        await syncInTurn(ana, supervisor);
        expect(await supervisor.reviews()).toMatchObject([{reason: 'duplicate', recordId: grower.id}]);
    });

    test('a merge that meets a deletion keeps the records, and the merged grower stays gone', async () => {
        const {bruno, supervisor, customer} = scene;
        const twin = await bruno.save(Customer, {name: 'J. Becker', ownerId: bruno.id});
        const farm = await bruno.save(Property, {customerId: twin.id, name: 'Alto'});
        await syncInTurn(bruno, supervisor);
        await bruno.write(tx => tx.remove(Customer, twin.id).then(() => tx.remove(Property, farm.id)));
        minutesPass(bruno, supervisor);
        await supervisor.write(tx => mergeIn(tx, customer.id, twin.id));
        await syncInTurn(bruno, supervisor);
        expect(await namesOn(supervisor, Customer)).toEqual([customer.name]);
        expect(await supervisor.reader.find(Property)).toMatchObject([{customerId: customer.id}]);
    });

    test('a colleague’s grower is kept, its agent is named, and a merge moves all its records', async () => {
        const {ana, bruno, analyst, supervisor, customer} = scene;
        await ana.update(Customer, customer.id, {taxId});
        const twin = await bruno.save(Customer, {name: 'J. Becker', taxId, phone: '4599', ownerId: bruno.id});
        const order = await bruno.save(SalesOrder, orderFor(twin, bruno, 2));
        await bruno.save(Borrower, {id: borrowerIdOf(twin.id), customerId: twin.id, bank: 'Sicredi'});
        await syncInTurn(ana, bruno, analyst);
        expect(await namesOn(bruno, Customer)).toEqual(['J. Becker']);
        expect(await bruno.reviews()).toMatchObject([{reason: 'duplicate', problems: [{params: {agent: 'ana'}}]}]);
        await expect(ana.write(tx => mergeIn(tx, customer.id, customer.id))).rejects.toThrow('notAllowed');

        await analyst.update(SalesOrder, order.id, {
            status: 'confirmed',
            release: {userId: analyst.id, reason: 'Pays'},
        });
        await syncInTurn(analyst, supervisor);
        await supervisor.write(tx => mergeIn(tx, customer.id, twin.id));
        await bruno.save(Task, taskFor(twin, 'unseen'));
        await bruno.sync();
        await bruno.save(Task, taskFor(twin, 'late'));
        await syncInTurn(supervisor, bruno, ana, supervisor);

        expect(await supervisor.reader.find(Customer)).toMatchObject([{id: customer.id, phone: '4599'}]);
        expect(await ana.all(SalesOrder)).toMatchObject([{customerId: customer.id, status: 'confirmed'}]);
        expect(await ana.get(Borrower, borrowerIdOf(customer.id))).toMatchObject({bank: 'Sicredi'});
        expect(await ana.all(Task)).toMatchObject([{text: 'unseen'}]);
        expect(await ana.reviews()).toMatchObject([
            {reason: 'handedOn', copy: {text: 'late', customerId: customer.id}},
        ]);
        expect([await bruno.all(SalesOrder), await bruno.unsynced(), await supervisor.unsynced()]).toEqual([[], 0, 0]);
    });
});
