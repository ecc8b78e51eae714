import {expect, test, vi} from 'vitest';
import {Attachment, Customer, Task, Visit} from '../../src/entities';
import {newId} from '../../src/lib/ids';
import {putRecords} from '../../src/services/database/put';
import {discard, reopen} from '../../src/services/sync/conflicts';
import {readPosition, savePosition} from '../../src/services/sync/link';
import {pullEssentials} from '../../src/services/sync/syncOnce';
import {describeContract, pushUnchecked} from '../../testing/sync/contract';
import {taskFor, VISITED, visitTo} from '../../testing/sync/drafts';
import {addDevice, syncInTurn} from '../../testing/sync/devices';

const online = (_url, _request, send) => send();
const dropped = () => Promise.reject(new TypeError('Network request failed'));

describeContract('delivery', scene => {
    test('offline work is counted, and reaches the team on reconnecting', async () => {
        const {ana, supervisor, customer} = scene;
        ana.conditions.network = dropped;
        const task = await ana.save(Task, taskFor(customer));
        await expect(ana.sync()).rejects.toThrow('unreachable');
        expect(await ana.unsynced()).toBe(1);

        ana.conditions.network = online;
        await syncInTurn(ana, supervisor);
        expect(await ana.unsynced()).toBe(0);
        expect(await supervisor.get(Task, task.id)).toEqual(await ana.get(Task, task.id));
    });

    test('a push whose reply is lost three times makes one visit and no conflict', async () => {
        const {ana, supervisor, customer} = scene;
        const visit = await ana.save(Visit, visitTo(customer, ana));
        ana.conditions.network = (_url, _request, send) => send().then(dropped);
        for (let attempt = 0; attempt < 3; attempt++) {
            await expect(ana.sync()).rejects.toThrow();
        }
        await supervisor.sync();
        await supervisor.update(Visit, visit.id, {purpose: 'Soil samples'});
        ana.conditions.network = online;
        await syncInTurn(supervisor, ana, supervisor);
        expect(await ana.all(Visit)).toMatchObject([{purpose: 'Soil samples', syncState: 'synced'}]);
        expect(await supervisor.reviews()).toEqual([]);
    });

    test('an edit made during its push is kept unsent, and is no conflict with itself', async () => {
        const {ana, customer} = scene;
        await ana.update(Customer, customer.id, {notes: 'first'});
        ana.conditions.network = async (_url, _request, send) => {
            ana.conditions.network = dropped;
            await ana.update(Customer, customer.id, {notes: 'second'});
            return send();
        };
        await expect(ana.sync()).rejects.toThrow();
        expect(await ana.get(Customer, customer.id)).toMatchObject({notes: 'second', syncState: 'local'});

        ana.conditions.network = online;
        await ana.sync();
        expect(await ana.get(Customer, customer.id)).toMatchObject({notes: 'second', syncState: 'synced'});
        expect(await ana.reviews()).toEqual([]);
    });

    test('a pull never overwrites an edit made while it was under way', async () => {
        const {ana, supervisor, customer} = scene;
        await supervisor.update(Customer, customer.id, {notes: 'office'});
        await supervisor.sync();
        ana.conditions.network = async (_url, _request, send) => {
            ana.conditions.network = online;
            await ana.update(Customer, customer.id, {notes: 'field'});
            return send();
        };
        await ana.sync();
        expect(await ana.get(Customer, customer.id)).toMatchObject({notes: 'field', syncState: 'synced'});
        expect(await ana.reviews()).toMatchObject([{copy: {notes: 'office'}}]);
    });

    test('one refused record in five holds up no other, and can be fixed', async () => {
        const {ana, supervisor, customer} = scene;
        const tasks = await ana.write(tx =>
            tx.saveMany(
                Task,
                [...'abcde'].map(text => taskFor(customer, text)),
            ),
        );
        await ana.store.transact(connection => putRecords(connection, Task, [{...tasks[2], dueDate: 'soon'}]));
        await syncInTurn(ana, supervisor);
        expect((await supervisor.all(Task)).map(task => task.text).sort()).toEqual([...'abde']);
        expect(await ana.conflicts()).toMatchObject([{problems: [{path: 'dueDate', key: 'errors.date'}]}]);

        await reopen(ana.store, (await ana.conflicts())[0]);
        await ana.update(Task, tasks[2].id, {dueDate: '2025-02-01'});
        await ana.sync();
        expect(await ana.unsynced()).toBe(0);
    });

    test('a record that makes a rule throw holds up no other', async () => {
        const {ana, customer} = scene;
        await ana.update(Customer, customer.id, {notes: 'Trips the rule'});
        await ana.save(Task, taskFor(customer));
        const broken = vi.spyOn(Customer, 'derive').mockImplementation(() => null.name);
        await ana.sync().finally(() => broken.mockRestore());
        expect(await ana.conflicts()).toMatchObject([{problems: [{key: 'sync.errors.serverFailed'}]}]);
        expect(await ana.unsynced()).toBe(1);
    });

    test('records that are not records are refused one by one', async () => {
        const {ana, customer} = scene;
        const {deviceId} = ana.run.link;
        const changes = [null, 7, [], {id: '\0'}].map(record => ({id: newId(), type: 'task', record}));
        changes.push({id: newId(), type: 'constructor', record: customer});
        const {results} = await ana.api.push({deviceId, epoch: 0, seen: 0, sentAt: 0, changes});
        expect(results.map(result => result.code ?? result.status)).toEqual([422, 422, 422, 422, 'unknownType']);
    });

    test('a record too large for the link is set aside, with the server copy to go back to', async () => {
        const {ana, customer} = scene;
        await ana.update(Customer, customer.id, {notes: 'x'.repeat(9000)});
        await ana.save(Task, taskFor(customer));
        ana.conditions.network = async (_url, {body}, send) =>
            body.length > 5000 ? new Response('', {status: 413}) : send();
        await ana.sync();
        const [conflict] = await ana.conflicts();
        expect(conflict.problems[0].key).toBe('sync.errors.tooLarge');
        await discard(ana.store, conflict);
        expect(await ana.get(Customer, customer.id)).toMatchObject({notes: ''});
        expect(await ana.unsynced()).toBe(0);
    });

    test.each([
        ['a sign-in page', '<html>Welcome to the Wi-Fi</html>'],
        ['too few results', '{"results": [], "missingFiles": [], "startedAt": 0}'],
    ])('a 200 with %s marks nothing as synced', async (_name, body) => {
        const {ana, customer} = scene;
        await ana.save(Task, taskFor(customer));
        ana.conditions.network = async () => new Response(body);
        await expect(ana.sync()).rejects.toThrow('notOurServer');
        expect(await ana.unsynced()).toBe(1);
    });

    test('a link that drops during the second of three photos loses none', async () => {
        const {ana, analyst, customer} = scene;
        const files = await Promise.all(['one', 'two', 'three'].map(ana.addFile));
        for (const file of files) {
            await ana.save(Attachment, {customerId: customer.id, recordId: customer.id, file});
        }
        let uploads = 0;
        ana.conditions.network = (url, _request, send) =>
            url.includes('/files/') && ++uploads > 1 ? dropped() : send();
        await expect(ana.sync()).rejects.toThrow();
        expect(await ana.unsynced()).toBe(2);

        ana.conditions.network = online;
        await ana.sync();
        expect(await ana.unsynced()).toBe(0);
        const downloads = await Promise.all(files.map(({hash}) => analyst.api.download(hash)));
        expect(downloads.map(bytes => new TextDecoder().decode(bytes))).toEqual(['one', 'two', 'three']);
    });

    test('a child ahead of its parent is taken, in one push or in a later one', async () => {
        const {ana, customer} = scene;
        const visit = await ana.save(Visit, visitTo(customer, ana));
        const task = await ana.save(Task, {...taskFor(customer), visitId: visit.id});
        const changes = [
            {id: newId(), type: 'task', record: task},
            {id: newId(), type: 'visit', record: visit},
        ];
        const {results} = await ana.api.push({...ana.run.link, seen: 0, sentAt: Date.now(), changes});
        expect(results.map(result => result.status)).toEqual(['stored', 'stored']);

        const refusedParent = await ana.save(Customer, {name: 'Odete', ownerId: ana.id});
        await ana.save(Task, taskFor(refusedParent));
        await ana.store.run("UPDATE customer SET class = 'Z' WHERE name = 'Odete'");
        await ana.sync();
        expect(await ana.conflicts()).toHaveLength(2);
        await reopen(ana.store, (await ana.conflicts())[0]);
        await ana.update(Customer, refusedParent.id, {class: 'A'});
        await ana.sync();
        expect(await ana.unsynced()).toBe(0);
    });

    test('a reader misses nothing while four devices write at once', async () => {
        const {ana, bruno, admin, supervisor, analyst} = scene;
        let isWriting = true;
        const reading = (async () => {
            while (isWriting) {
                await analyst.sync();
                await new Promise(setImmediate);
            }
        })();
        await Promise.all(
            [ana, bruno, admin, supervisor].map(async device => {
                for (let index = 0; index < 15; index++) {
                    await device.save(Customer, {name: `Grower ${index}`, ownerId: device.id});
                    await device.sync();
                }
            }),
        );
        isWriting = false;
        await reading;
        await analyst.sync();
        expect(await analyst.all(Customer)).toHaveLength(61);
    });

    test('a new device gets customers and agenda first, in pages, and a replayed page is harmless', async () => {
        const {server, ana, customer} = scene;
        const [planned] = await ana.write(tx =>
            tx.saveMany(Visit, [visitTo(customer, ana), ...Array(5).fill({...visitTo(customer, ana), ...VISITED})]),
        );
        await ana.sync();
        const tablet = await addDevice(server, ana.actor);
        tablet.conditions.network = (url, request) =>
            server.fetch(url, {...request, body: JSON.stringify({...JSON.parse(request.body), limit: 2})});
        await pullEssentials(tablet.run);
        expect(await tablet.all(Visit)).toMatchObject([{id: planned.id}]);
        expect(await tablet.all(Customer)).toHaveLength(1);

        const {cursor} = await readPosition(tablet.run.link);
        await ana.update(Visit, planned.id, VISITED);
        await syncInTurn(ana, tablet);
        await savePosition(tablet.run.link, cursor, null);
        await tablet.sync();
        expect((await tablet.all(Visit)).map(visit => visit.status)).toEqual(Array(6).fill('done'));
    });

    test('a record stored before a field was added gets its default, on the server and on devices', async () => {
        const {server, ana, customer} = scene;
        const older = {...(await ana.get(Customer, customer.id)), outlets: undefined, creditLimitCents: undefined};
        await server.db
            .updateTable('documents')
            .set({body: JSON.stringify(older)})
            .where('id', '=', customer.id)
            .execute();
        const tablet = await addDevice(server, ana.actor);
        await tablet.sync();
        expect(await tablet.get(Customer, customer.id)).toMatchObject({outlets: [], creditLimitCents: null});
        await tablet.update(Customer, customer.id, {notes: 'Edited'});
        await tablet.sync();
        expect(await tablet.unsynced()).toBe(0);
    });

    test('the server computes derived figures and the author itself', async () => {
        const {ana, supervisor, customer} = scene;
        const forged = {...customer, id: newId(), sortName: 'aaa', updatedBy: supervisor.id};
        expect(await pushUnchecked(ana, Customer, forged)).toMatchObject([
            {current: {sortName: 'joao becker', updatedBy: ana.id}},
        ]);
    });
});
