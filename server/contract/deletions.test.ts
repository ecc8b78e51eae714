import {expect, test} from 'vitest';
import {Attachment, Crop, Customer, HarvestPlan, Plot, Property, SalesOrder, Task} from '../../src/entities';
import {deleteCustomer} from '../../src/services/customers/customers';
import {beginSession} from '../../src/services/session';
import {describeContract} from '../../testing/sync/contract';
import {minutesPass, syncInTurn} from '../../testing/sync/devices';
import {orderFor, planOn, taskFor} from '../../testing/sync/drafts';

describeContract('deletions', scene => {
    async function addFarm() {
        const {ana, supervisor, customer} = scene;
        const crop = await supervisor.save(Crop, {name: 'Soy', cycleDays: 120});
        const property = await ana.save(Property, {customerId: customer.id, name: 'Alto'});
        const plot = await ana.save(Plot, {customerId: customer.id, propertyId: property.id, name: 'A', areaHa: 50});
        await syncInTurn(supervisor, ana, supervisor);
        return {crop, plot};
    }
    const liveOn = async device =>
        Promise.all(
            [Customer, Property, Plot, HarvestPlan, Attachment].map(
                async entity => (await device.all(entity)).filter(record => !record.deleted).length,
            ),
        );
    async function deleteOffline() {
        const {ana, supervisor, customer} = scene;
        const {crop, plot} = await addFarm();
        await ana.save(HarvestPlan, planOn(plot, crop));
        await ana.save(Attachment, {customerId: customer.id, recordId: plot.id, file: await ana.addFile('map')});
        await syncInTurn(ana, supervisor);
        await beginSession(supervisor.store, supervisor.id);
        await deleteCustomer(customer.id);
        minutesPass(supervisor);
    }
    const WORK = {
        'a task': ({ana, customer}) => ana.save(Task, taskFor(customer)),
        'an order': ({ana, customer}) => ana.save(SalesOrder, orderFor(customer, ana, 2)),
        'a phone edit': ({ana, customer}) => ana.update(Customer, customer.id, {phone: '4599'}),
    };

    test.each(Object.keys(WORK).flatMap(work => ['first', 'last'].map(arrival => [work, arrival])))(
        '%s that arrives %s brings back all that was deleted with the customer',
        async (work, arrival) => {
            const {ana, supervisor} = scene;
            await deleteOffline();
            await WORK[work](scene);
            await syncInTurn(...(arrival === 'first' ? [ana, supervisor] : [supervisor, ana]), ana, supervisor);
            expect([await liveOn(ana), await liveOn(supervisor)]).toEqual(Array(2).fill([1, 1, 1, 1, 1]));
            expect(await supervisor.reviews()).toMatchObject([{type: 'customer', fields: ['deleted']}]);
            expect(await ana.unsynced()).toBe(0);
        },
    );

    test('with nothing in its way, all of it is deleted', async () => {
        await deleteOffline();
        await syncInTurn(scene.supervisor, scene.ana);
        expect(await liveOn(scene.ana)).toEqual([0, 0, 0, 0, 0]);
    });

    test.each(['first', 'last'])('a plan that arrives %s keeps its plot', async arrival => {
        const {ana, supervisor} = scene;
        const {crop, plot} = await addFarm();
        await supervisor.remove(Plot, plot.id);
        await ana.save(HarvestPlan, planOn(plot, crop));
        await syncInTurn(...(arrival === 'first' ? [ana, supervisor] : [supervisor, ana]), supervisor);
        expect(await liveOn(supervisor)).toEqual([1, 1, 1, 1, 0]);
    });
});
