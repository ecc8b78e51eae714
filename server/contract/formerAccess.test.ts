import {expect, test} from 'vitest';
import {Attachment, Customer, SalesOrder, Task, User, Visit} from '../../src/entities';
import {restoreIn} from '../../src/services/sync/reviewLog';
import {describeContract, pushUnchecked} from '../../testing/sync/contract';
import {minutesPass, syncInTurn} from '../../testing/sync/devices';
import {orderFor, taskFor, VISITED, visitTo} from '../../testing/sync/drafts';

const CHECKED_IN = {status: 'in_progress', checkIn: VISITED.checkIn};

describeContract('work by someone who has lost her access', scene => {
    async function handOver() {
        const {bruno, supervisor, customer} = scene;
        await supervisor.update(Customer, customer.id, {ownerId: bruno.id});
        for (const visit of await supervisor.all(Visit)) {
            await supervisor.update(Visit, visit.id, {agentId: bruno.id});
        }
        await syncInTurn(supervisor, bruno);
    }
    async function acceptAll(device) {
        for (const entry of (await device.reviews()).filter(({reason}) => reason === 'handedOn')) {
            await device.write(tx => restoreIn(tx, entry));
        }
        await device.sync();
    }

    test('a visit that she had planned offline goes to the new owner, and opens nothing to her', async () => {
        const {ana, bruno, customer} = scene;
        await ana.save(Visit, visitTo(customer, ana));
        minutesPass(ana);
        await handOver();
        await bruno.save(SalesOrder, orderFor(customer, bruno, 2));
        await syncInTurn(bruno, ana, bruno);
        expect([await ana.all(Customer), await ana.all(SalesOrder)]).toEqual([[], []]);
        expect(await bruno.all(Visit)).toMatchObject([{agentId: bruno.id}]);
    });

    test('backdating gives no access, and an inflated version deletes nothing', async () => {
        const {ana, bruno, customer} = scene;
        const visits = [
            await ana.save(Visit, visitTo(customer, ana)),
            await ana.save(Visit, {...visitTo(customer, ana), ...CHECKED_IN}),
        ];
        await handOver();
        const task = await bruno.save(Task, taskFor(customer));
        await bruno.sync();
        const results = [
            ...(await pushUnchecked(ana, Visit, ...visits.map(visit => ({...visit, updatedAt: 1})))),
            ...(await pushUnchecked(ana, Task, {...task, deleted: true, updatedAt: 1, baseVersion: 1e9})),
        ];
        expect(results).toMatchObject(Array(3).fill({current: null}));
        await bruno.save(Visit, visitTo(customer, bruno));
        await syncInTurn(bruno, ana);
        expect(await ana.all(Customer)).toEqual([]);
        expect(await bruno.get(Task, task.id)).toMatchObject({deleted: false});
    });

    test('her visit and its need arrive, and the new owner can accept the sale that followed', async () => {
        const {ana, bruno, supervisor, customer} = scene;
        const visit = await ana.save(Visit, visitTo(customer, ana));
        await syncInTurn(ana, supervisor);
        await handOver();
        await ana.update(Visit, visit.id, CHECKED_IN);
        await ana.save(Task, {...taskFor(customer), visitId: visit.id});
        await ana.update(Visit, visit.id, {...VISITED, notes: 'Rust'});
        await ana.save(SalesOrder, orderFor(customer, ana, 2));
        await syncInTurn(ana, bruno);
        expect(await bruno.all(Visit)).toMatchObject([{status: 'done', agentId: ana.id, notes: 'Rust'}]);
        expect(await bruno.all(Task)).toHaveLength(1);

        await acceptAll(bruno);
        await syncInTurn(supervisor, ana);
        expect(await supervisor.all(SalesOrder)).toMatchObject([{agentId: ana.id, totalCents: 200_00}]);
        expect([await ana.all(Customer), await ana.unsynced()]).toEqual([[], 0]);
    });

    test('the unsent visit of an agent who was made analyst goes to a supervisor', async () => {
        const {admin, ana, supervisor, customer} = scene;
        const visit = await ana.save(Visit, visitTo(customer, ana));
        await ana.sync();
        await ana.update(Visit, visit.id, {...VISITED, notes: 'Rust'});
        await ana.save(Task, {...taskFor(customer), visitId: visit.id});
        await admin.update(User, ana.id, {role: 'analyst'});
        await syncInTurn(admin, ana, supervisor);
        await acceptAll(supervisor);
        await admin.sync();
        expect(await admin.all(Visit)).toMatchObject([{status: 'done', notes: 'Rust'}]);
        expect(await admin.all(Task)).toHaveLength(1);
    });

    test('naming a colleague’s file by its hash does not open it, and having the same file does', async () => {
        const {ana, bruno, customer} = scene;
        const attach = (device, {id}, file) => device.save(Attachment, {customerId: id, recordId: id, file});
        const {file} = await attach(ana, customer, await ana.addFile('contract'));
        const his = await bruno.save(Customer, {name: 'Odete', ownerId: bruno.id});
        await attach(bruno, his, file);
        await syncInTurn(ana, bruno);
        await expect(bruno.api.upload(file.hash, Buffer.from('a guess'))).rejects.toMatchObject({status: 422});
        await expect(bruno.api.download(file.hash)).rejects.toMatchObject({status: 404});

        await attach(bruno, his, await bruno.addFile('contract'));
        await bruno.sync();
        expect(await bruno.api.download(file.hash)).toHaveLength(8);
    });
});
