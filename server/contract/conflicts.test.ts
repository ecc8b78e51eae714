import {expect, test} from 'vitest';
import {Customer, Municipality, Property, SalesOrder, Target, Task, Visit, WorkProfile} from '../../src/entities';
import {municipalityId} from '../../src/entities/Municipality';
import {workProfileId} from '../../src/entities/WorkProfile';
import {newId} from '../../src/lib/ids';
import {starterCropId} from '../../src/rules/harvest/starterCrops';
import {addStarterCatalogue} from '../../src/services/harvest/starterCatalogue';
import {discard} from '../../src/services/sync/conflicts';
import {restoreIn} from '../../src/services/sync/reviewLog';
import {describeContract} from '../../testing/sync/contract';
import {minutesPass, syncInTurn} from '../../testing/sync/devices';
import {orderFor, taskFor, VISITED, visitTo} from '../../testing/sync/drafts';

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

    test('edits to different fields all stay, with nothing to resolve or review', async () => {
        const {ana, admin, customer} = scene;
        await ana.update(Customer, customer.id, {notes: 'New silo'});
        await admin.update(Customer, customer.id, {phone: '4599', creditLimitCents: 50_000_00});
        await syncInTurn(admin, ana, admin);
        for (const device of [ana, admin]) {
            expect(await device.get(Customer, customer.id)).toMatchObject({
                notes: 'New silo',
                phone: '4599',
                creditLimitCents: 50_000_00,
            });
            expect([await device.unsynced(), await device.reviews()]).toEqual([0, []]);
        }
    });

    test('a field goes to its own later edit, whatever else was changed after that', async () => {
        const {ana, admin, customer} = scene;
        await admin.update(Customer, customer.id, {phone: 'first'});
        minutesPass(ana, admin);
        await ana.update(Customer, customer.id, {phone: 'second'});
        minutesPass(ana, admin);
        await admin.update(Customer, customer.id, {notes: 'third'});
        await syncInTurn(admin, ana, admin);
        expect(await admin.get(Customer, customer.id)).toMatchObject({phone: 'second', notes: 'third'});
        expect(await admin.reviews()).toMatchObject([{fields: ['phone'], copy: {phone: 'first'}}]);
    });

    test('restoring what was set aside touches nothing else, and logs what it replaces', async () => {
        const {ana, admin, customer} = scene;
        await ana.update(Customer, customer.id, {notes: 'hers'});
        minutesPass(ana, admin);
        await admin.update(Customer, customer.id, {notes: 'his', phone: '4599'});
        await syncInTurn(admin, ana);
        const [entry] = await ana.reviews();
        await ana.write(tx => restoreIn(tx, entry));
        await syncInTurn(ana, admin);
        expect(await admin.get(Customer, customer.id)).toMatchObject({notes: 'hers', phone: '4599'});
        expect((await admin.reviews()).map(({copy}) => copy.notes).sort()).toEqual(['hers', 'his']);
    });

    test('a stale phone edit does not undo a handover', async () => {
        const {admin, bruno, supervisor, customer} = scene;
        await supervisor.update(Customer, customer.id, {ownerId: bruno.id});
        await admin.update(Customer, customer.id, {phone: '4599'});
        await syncInTurn(supervisor, admin, bruno);
        expect(await bruno.get(Customer, customer.id)).toMatchObject({ownerId: bruno.id, phone: '4599'});
    });

    test('edits made after a fast clock was put right are taken', async () => {
        const {ana, supervisor, customer} = scene;
        ana.conditions.clockErrorMs = 3600_000;
        await ana.update(Customer, customer.id, {});
        await ana.sync();
        ana.conditions.clockErrorMs = 0;
        for (const notes of ['one', 'two']) {
            await ana.update(Customer, customer.id, {notes});
            await syncInTurn(ana, supervisor);
            expect(await supervisor.get(Customer, customer.id)).toMatchObject({notes});
        }
    });

    test('fields that belong together come from one copy', async () => {
        const {ana, supervisor, customer} = scene;
        const {id} = await ana.save(Visit, {...visitTo(customer, ana), timing: 'fixed', startMinute: 540});
        await syncInTurn(ana, supervisor);
        await ana.update(Visit, id, {startMinute: 840, purpose: 'Soil'});
        minutesPass(ana, supervisor);
        await supervisor.update(Visit, id, {date: '2025-01-09'});
        await syncInTurn(ana, supervisor);
        expect(await supervisor.get(Visit, id)).toMatchObject({date: '2025-01-09', startMinute: 540, purpose: 'Soil'});
        expect(await supervisor.reviews()).toMatchObject([{fields: ['startMinute'], copy: {startMinute: 840}}]);
    });

    test.each(['first', 'last'])(
        'of two edits that together break a rule, the later is kept, arriving %s',
        async arrival => {
            const {ana, supervisor} = scene;
            const {id} = await ana.save(WorkProfile, {id: workProfileId(ana.id), agentId: ana.id, lunchDurationMin: 0});
            await syncInTurn(ana, supervisor);
            await ana.update(WorkProfile, id, {startMinute: 800});
            minutesPass(ana, supervisor);
            await supervisor.update(WorkProfile, id, {endMinute: 700});
            await syncInTurn(...(arrival === 'first' ? [supervisor, ana] : [ana, supervisor]), ana);
            expect(await ana.get(WorkProfile, id)).toMatchObject({startMinute: 450, endMinute: 700});
            expect(await ana.reviews()).toMatchObject([{copy: {startMinute: 800}}]);
        },
    );

    test('a refused edit leaves its record, which goes on syncing; discarding it can be undone', async () => {
        const {ana, analyst, customer} = scene;
        const {id} = await ana.save(SalesOrder, orderFor(customer, ana, 2));
        await syncInTurn(ana, analyst);
        await analyst.update(SalesOrder, id, {status: 'confirmed', release: {userId: analyst.id, reason: 'Pays'}});
        await ana.update(SalesOrder, id, {lines: orderFor(customer, ana, 20).lines, notes: 'By Friday'});
        await syncInTurn(analyst, ana);
        await analyst.update(SalesOrder, id, {paidDate: '2025-01-05'});
        await syncInTurn(analyst, ana);
        expect(await ana.get(SalesOrder, id)).toMatchObject({
            totalCents: 200_00,
            paidDate: '2025-01-05',
            syncState: 'conflict',
        });
        const [conflict] = await ana.conflicts();
        expect(conflict).toMatchObject({fields: ['lines', 'notes'], problems: [{path: 'lines', key: 'errors.frozen'}]});
        expect(await analyst.reviews()).toMatchObject([{reason: 'refused', copy: {totalCents: 2000_00}}]);

        const undo = await discard(ana.store, conflict);
        expect(await ana.get(SalesOrder, id)).toEqual(await analyst.get(SalesOrder, id));
        await undo();
        expect(await ana.keepAllowed(conflict)).toEqual(['notes']);
        await syncInTurn(ana, analyst);
        expect(await analyst.get(SalesOrder, id)).toMatchObject({totalCents: 200_00, notes: 'By Friday'});
        expect(await ana.unsynced()).toBe(0);
    });

    test('what is kept of a refused second entry logs the value that it replaces', async () => {
        const {admin, supervisor} = scene;
        await admin.write(addStarterCatalogue);
        await syncInTurn(admin, supervisor);
        const rust = {id: newId(), name: 'Rust'};
        await admin.save(Target, {...rust, cropId: starterCropId('soybean'), source: 'his'});
        await supervisor.save(Target, {...rust, cropId: starterCropId('maize'), source: 'hers'});
        await syncInTurn(admin, supervisor);
        expect(await supervisor.keepAllowed((await supervisor.conflicts())[0])).toEqual(['source']);
        await syncInTurn(supervisor, admin);
        expect((await admin.reviews()).map(({copy}) => copy.source).sort()).toEqual(['hers', 'his']);
    });

    test('a refused edit is logged though a restore replaced it before it was sent', async () => {
        const {ana, admin, customer} = scene;
        const {id} = await ana.save(SalesOrder, orderFor(customer, ana, 2));
        await syncInTurn(ana, admin);
        await ana.update(SalesOrder, id, {notes: 'first'});
        minutesPass(ana, admin);
        await admin.update(SalesOrder, id, {notes: 'second'});
        await syncInTurn(admin, ana);
        await admin.update(SalesOrder, id, {status: 'cancelled'});
        await ana.update(SalesOrder, id, {lines: orderFor(customer, ana, 20).lines, notes: 'third'});
        const [entry] = await ana.reviews();
        await ana.write(tx => restoreIn(tx, entry));
        await syncInTurn(admin, ana);
        expect((await ana.reviews()).map(({copy}) => copy.notes)).toContain('third');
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
