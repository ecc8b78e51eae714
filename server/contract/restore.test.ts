import {rmSync} from 'node:fs';
import {join} from 'node:path';
import {expect, test} from 'vitest';
import {Attachment, Customer, Task, Visit} from '../../src/entities';
import {mergeIn} from '../../src/services/customers/merge';
import {describeContract, pushUnchecked} from '../../testing/sync/contract';
import {taskFor, visitTo} from '../../testing/sync/drafts';
import {addDevice, syncInTurn} from '../../testing/sync/devices';
import {scratchFolder} from '../../testing/sync/servers';
import {withOlderApp} from '../../testing/sync/versions';
import {backUp, restore} from '../backup';

describeContract('restoring', scene => {
    async function takeBackup() {
        const {db, filesFolder} = scene.server;
        const folder = scratchFolder();
        await backUp(db, filesFolder, folder);
        return () => {
            rmSync(join(filesFolder, scene.ana.actor.orgId), {recursive: true, force: true});
            return restore(db, filesFolder, folder);
        };
    }

    test('any device brings back what the backup lacks, other people’s decisions and files too', async () => {
        const {server, ana, analyst, supervisor, customer} = scene;
        const attach = async content =>
            ana.save(Attachment, {customerId: customer.id, recordId: customer.id, file: await ana.addFile(content)});
        const photos = [await attach('older')];
        await ana.sync();
        const restoreBackup = await takeBackup();
        photos.push(await attach('newer'));
        await analyst.update(Customer, customer.id, {creditLimitCents: 900});
        await syncInTurn(analyst, ana);

        await restoreBackup();
        await ana.sync();
        expect(await ana.unsynced()).toBe(0);
        const notebook = await addDevice(server, supervisor.actor);
        await syncInTurn(notebook, analyst, notebook);
        expect(await notebook.all(Customer)).toMatchObject([{creditLimitCents: 900, updatedBy: analyst.id}]);
        expect(await notebook.reviews()).toEqual([]);
        for (const {file} of photos) {
            expect(await notebook.api.download(file.hash)).toHaveLength(5);
        }
    });

    test('two like records stay two when an older app brings one back', async () => {
        const {ana, analyst, supervisor, customer} = scene;
        const restoreBackup = await takeBackup();
        withOlderApp(ana, {types: [], fields: ['internalNotes']});
        await supervisor.save(Visit, visitTo(customer, ana));
        await syncInTurn(supervisor, analyst);
        await supervisor.save(Visit, {...visitTo(customer, ana), internalNotes: 'Again'});
        await syncInTurn(supervisor, ana);

        await restoreBackup();
        await syncInTurn(analyst, ana, supervisor, analyst);
        const visits = await analyst.all(Visit);
        expect(visits).toHaveLength(2);
        expect(JSON.stringify([visits, await supervisor.reviews()])).toContain('Again');
    });

    test('a lost copy that was tampered with is judged as the sender’s own edit', async () => {
        const {ana, bruno, customer} = scene;
        const restoreBackup = await takeBackup();
        await ana.update(Customer, customer.id, {notes: 'Lost'});
        await ana.sync();
        const sealed = await ana.get(Customer, customer.id);
        await restoreBackup();
        await bruno.sync();
        const forged = {...sealed, ownerId: bruno.id};
        expect(await pushUnchecked(bruno, Customer, forged)).toMatchObject([{code: 403}]);
    });

    test('a lost edit that meets one made after the restore goes to the review log', async () => {
        const {ana, supervisor, customer} = scene;
        const restoreBackup = await takeBackup();
        await ana.update(Customer, customer.id, {notes: 'Lost'});
        const task = await ana.save(Task, taskFor(customer));
        await ana.sync();
        await restoreBackup();
        await supervisor.update(Customer, customer.id, {notes: 'After'});
        await syncInTurn(supervisor, ana, supervisor);
        expect(await ana.get(Customer, customer.id)).toMatchObject({notes: 'After', syncState: 'synced'});
        expect(await supervisor.reviews()).toMatchObject([{reason: 'restored', copy: {notes: 'Lost'}}]);
        expect(await supervisor.get(Task, task.id)).not.toBeNull();
    });

    test('a visit that comes back under the grower who was kept no longer opens the merged one', async () => {
        const {ana, bruno, supervisor, customer} = scene;
        const twin = await supervisor.save(Customer, {name: 'J. Becker', ownerId: ana.id});
        await supervisor.save(Visit, visitTo(twin, bruno));
        await supervisor.sync();
        const restoreBackup = await takeBackup();
        await supervisor.write(tx => mergeIn(tx, customer.id, twin.id));
        await syncInTurn(supervisor, bruno);
        await restoreBackup();
        await bruno.sync();
        expect(await bruno.all(Customer)).toMatchObject([{id: customer.id}]);
    });

    test('a copy that is offered twice, in small pushes, does not undo what was done since', async () => {
        const {ana, supervisor, customer} = scene;
        const takingAtMost = most => (_url, request, send) => {
            const isTooMany = JSON.parse(request.body ?? '{}').changes?.length > most;
            return isTooMany ? Promise.resolve(new Response('', {status: 413})) : send();
        };
        const restoreBackup = await takeBackup();
        await ana.update(Customer, customer.id, {notes: 'Lost'});
        await ana.sync();
        await ana.update(Customer, customer.id, {name: 'Renamed'});
        await restoreBackup();
        let calls = 0;
        ana.conditions.network = (_url, _request, send) => (calls++ ? Promise.reject(new TypeError()) : send());
        await expect(ana.sync()).rejects.toThrow();
        await restoreBackup();
        await supervisor.update(Customer, customer.id, {notes: 'After'});
        ana.conditions.network = takingAtMost(1);
        await syncInTurn(supervisor, ana, supervisor);
        expect(await supervisor.get(Customer, customer.id)).toMatchObject({name: 'Renamed', notes: 'After'});
    });
});
