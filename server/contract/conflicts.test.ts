import {expect, test} from 'vitest';
import {Customer, Municipality, Property, Task, Visit} from '../../src/entities';
import {municipalityId} from '../../src/entities/Municipality';
import {allowedChanges, discard, keepAllowedChanges} from '../../src/services/sync/conflicts';
import {describeContract} from '../../testing/sync/contract';
import {taskFor, VISITED, visitTo} from '../../testing/sync/drafts';
import {syncInTurn} from '../../testing/sync/devices';

const DAY_MS = 86_400_000;

describeContract('conflicts', scene => {
    test.each([
        ['first', 0],
        ['last', 0],
        ['first', -DAY_MS],
        ['last', DAY_MS],
    ])('the later edit wins when it arrives %s, with clocks %i ms out', async (arrival, clockErrorMs) => {
        const {ana, bruno, supervisor, customer} = scene;
        ana.conditions.clockErrorMs = -clockErrorMs;
        supervisor.conditions.clockErrorMs = clockErrorMs;
        await ana.update(Customer, customer.id, {notes: 'earlier'});
        // Ten minutes pass on her clock, which to the server means that her edit is ten minutes old.
        ana.conditions.clockErrorMs += 600_000;
        await supervisor.update(Customer, customer.id, {notes: 'later'});
        await syncInTurn(...(arrival === 'first' ? [supervisor, ana] : [ana, supervisor]), ana, supervisor, bruno);

        for (const device of [ana, supervisor]) {
            expect(await device.get(Customer, customer.id)).toMatchObject({notes: 'later', syncState: 'synced'});
            expect(await device.reviews()).toMatchObject([
                {reason: 'earlier', agentId: ana.id, copy: {notes: 'earlier'}},
            ]);
        }
        expect(await bruno.reviews()).toEqual([]);
    });

    test('an edit that had seen the last one is no conflict, however slow its clock', async () => {
        const {ana, customer} = scene;
        ana.conditions.clockErrorMs = -365 * DAY_MS;
        await ana.update(Customer, customer.id, {notes: 'kept'});
        ana.conditions.clockErrorMs = 0;
        await ana.sync();
        expect(await ana.get(Customer, customer.id)).toMatchObject({notes: 'kept', syncState: 'synced'});
        expect(await ana.reviews()).toEqual([]);
    });

    test('two devices that make the same record make one, with nothing to review', async () => {
        const {ana, bruno, supervisor} = scene;
        for (const device of [ana, bruno]) {
            await device.save(Municipality, {id: municipalityId('Toledo', 'PR'), name: 'Toledo', state: 'PR'});
        }
        await syncInTurn(ana, bruno, supervisor);
        expect(await bruno.all(Municipality)).toEqual(await ana.all(Municipality));
        expect(await supervisor.reviews()).toEqual([]);
    });

    test.each(['first', 'last'])('a check-in beats a later cancellation when it arrives %s', async arrival => {
        const {ana, supervisor, customer} = scene;
        const visit = await ana.save(Visit, visitTo(customer, ana));
        await syncInTurn(ana, supervisor);
        await ana.update(Visit, visit.id, VISITED);
        await supervisor.update(Visit, visit.id, {status: 'cancelled', cancelReason: 'Rain'});
        await syncInTurn(...(arrival === 'first' ? [ana, supervisor] : [supervisor, ana]), supervisor);
        expect(await supervisor.get(Visit, visit.id)).toMatchObject({status: 'done', syncState: 'synced'});
        expect(await supervisor.reviews()).toMatchObject([{reason: 'noCheckIn', copy: {cancelReason: 'Rain'}}]);
    });

    test('a stale edit cannot undo what only an analyst sets; its allowed part can be kept', async () => {
        const {ana, analyst, customer} = scene;
        await analyst.update(Customer, customer.id, {creditLimitCents: 50_000_00});
        await ana.update(Customer, customer.id, {notes: 'New silo'});
        await syncInTurn(analyst, ana);
        const [conflict] = await ana.conflicts();
        expect(conflict.problems).toEqual([{path: 'creditLimitCents', key: 'errors.notAllowed'}]);
        expect(allowedChanges(conflict, 'agent')).toEqual(['notes']);

        await keepAllowedChanges(ana.store, conflict, 'agent');
        await syncInTurn(ana, analyst);
        expect(await analyst.get(Customer, customer.id)).toMatchObject({
            notes: 'New silo',
            creditLimitCents: 50_000_00,
        });
    });

    test('discarding a refused edit gives the newest server copy, and can be undone', async () => {
        const {ana, analyst, customer} = scene;
        await ana.update(Customer, customer.id, {notes: 'Mine'});
        for (const creditLimitCents of [100, 200]) {
            await analyst.update(Customer, customer.id, {creditLimitCents});
            await syncInTurn(analyst, ana);
        }
        const undo = await discard(ana.store, (await ana.conflicts())[0]);
        expect(await ana.get(Customer, customer.id)).toEqual(await analyst.get(Customer, customer.id));
        await undo();
        expect(await ana.get(Customer, customer.id)).toMatchObject({notes: 'Mine', syncState: 'local'});
    });

    test('a deleted record stays deleted when an earlier edit arrives', async () => {
        const {ana, supervisor, customer} = scene;
        const task = await ana.save(Task, taskFor(customer));
        await syncInTurn(ana, supervisor);
        await ana.update(Task, task.id, {done: true});
        ana.conditions.clockErrorMs = 600_000;
        await supervisor.remove(Task, task.id);
        await syncInTurn(supervisor, ana);
        expect(await ana.get(Task, task.id)).toMatchObject({deleted: true, syncState: 'synced'});
    });

    test.each(['first', 'last'])('a new child that arrives %s keeps its deleted parent alive', async arrival => {
        const {ana, supervisor, customer} = scene;
        const property = await ana.save(Property, {customerId: customer.id, name: 'Sítio Alto'});
        await syncInTurn(ana, supervisor);
        await supervisor.remove(Property, property.id);
        await supervisor.remove(Customer, customer.id);
        await ana.save(Visit, {...visitTo(customer, ana), ...VISITED, propertyId: property.id});
        await syncInTurn(...(arrival === 'first' ? [ana, supervisor] : [supervisor, ana]), ana, supervisor);
        for (const device of [ana, supervisor]) {
            expect(await device.get(Customer, customer.id)).toMatchObject({deleted: false});
            expect(await device.get(Property, property.id)).toMatchObject({deleted: false});
        }
        expect((await supervisor.reviews()).map(entry => entry.reason)).toEqual(['undeleted', 'undeleted']);
    });
});
