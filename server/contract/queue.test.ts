import {expect, test} from 'vitest';
import {Customer, Task, Visit} from '../../src/entities';
import {newId} from '../../src/lib/ids';
import {describeContract} from '../../testing/sync/contract';
import {syncInTurn} from '../../testing/sync/devices';
import {taskFor, visitTo} from '../../testing/sync/drafts';
import {authenticate} from '../accounts';
import {upsert} from '../database';
import {filesIn} from '../files';
import {pushQueue} from '../sync/queue';
import {HANDOVERS_PER_SLICE, inSlices, slicesOf} from '../sync/slices';

const changeOf = ({name: type}, record, edit = null) => ({
    ...{id: newId(), type, record: {...record, ...edit}},
    was: edit && Object.fromEntries(Object.keys(edit).map(field => [field, record[field]])),
});

test('a push is cut neither within a unit, nor between changes to one record', () => {
    const handovers = Array.from({length: HANDOVERS_PER_SLICE + 2}, () =>
        changeOf(Customer, {id: newId(), ownerId: 'old'}, {ownerId: 'new'}),
    );
    const inOneUnit = handovers.map(change => ({...change, unit: 'one'}));
    expect([handovers, inOneUnit, [...handovers, handovers[0]]].map(all => slicesOf(all).length)).toEqual([2, 1, 1]);
});

describeContract('waiting pushes', scene => {
    const context = () => ({...scene.server, files: filesIn(scene.server.filesFolder), now: Date.now});
    const callOf = async (device, changes, epoch = 0) => ({
        caller: await authenticate(context(), device.token),
        request: {deviceId: newId(), epoch, seen: 0, sentAt: 0, changes},
        ...{arrivedAt: 0, log: console},
    });

    /** The administrator's push goes first, so that the agents' wait together. */
    async function pushAtOnce(anas, brunos, brunosEpoch = 0) {
        const {admin, ana, bruno} = scene;
        const calls = [await callOf(admin, []), await callOf(ana, [anas]), await callOf(bruno, [brunos], brunosEpoch)];
        const outcomes = await Promise.allSettled(calls.map(pushQueue(context())));
        await admin.sync();
        return outcomes.slice(1).map(({value, reason}) => value ?? reason);
    }
    const newCustomers = (fields = {}) =>
        [scene.ana, scene.bruno].map(({id: ownerId}) =>
            changeOf(Customer, {...scene.customer, id: newId(), name: 'Odete', ownerId, ...fields}),
        );

    test('those of different agents share a commit', async () => {
        const [anas, brunos] = await pushAtOnce(...newCustomers());
        expect(anas.startedAt).toBe(brunos.startedAt);
        expect(new Set((await scene.admin.all(Customer)).map(({baseVersion}) => baseVersion)).size).toBe(3);
    });

    test('those that name one tax ID do not, so the second is flagged', async () => {
        await pushAtOnce(...newCustomers({taxId: '123.456.789-09'}));
        expect(await scene.admin.reviews()).toMatchObject([{reason: 'duplicate', agentId: scene.bruno.id}]);
    });

    test('nor do those that know one record by different ids, so both edits stay', async () => {
        const {server, ana, bruno, supervisor, customer} = scene;
        await supervisor.save(Visit, visitTo(customer, bruno));
        const task = await supervisor.save(Task, taskFor(customer));
        await supervisor.sync();
        const [{orgId}, twin] = [task, {...task, id: newId(), customerId: newId()}];
        await upsert(server.db, 'aliases', [
            {orgId, id: twin.id, sameAs: task.id},
            {orgId, id: twin.customerId, sameAs: customer.id},
        ]);
        await pushAtOnce(changeOf(Task, twin, {text: 'Call'}), changeOf(Task, task, {dueDate: '2030-01-02'}));
        await ana.sync();
        expect(await ana.all(Task)).toMatchObject([{text: 'Call', dueDate: '2030-01-02'}]);
    });

    test('one that fails takes no other with it', async () => {
        expect(await pushAtOnce(...newCustomers(), 7)).toMatchObject([{results: [{}]}, {status: 409}]);
        expect(await scene.admin.all(Customer)).toHaveLength(2);
    });

    test('a large handover lets a later push in before its end, and all of it reaches the new owner', async () => {
        const {ana, bruno, supervisor, customer} = scene;
        const drafts = Array.from({length: 3 * HANDOVERS_PER_SLICE}, () => ({name: newId(), ownerId: ana.id}));
        const handed = await supervisor.write(tx => tx.saveMany(Customer, drafts));
        await supervisor.write(tx =>
            tx.saveMany(
                Task,
                handed.map(one => taskFor(one)),
            ),
        );
        await supervisor.sync();
        const handover = await callOf(
            supervisor,
            handed.map(one => changeOf(Customer, one, {ownerId: bruno.id})),
        );
        const edit = await callOf(ana, [changeOf(Customer, customer, {phone: '4599'})]);

        const push = pushQueue(context());
        const [{results}, {startedAt}] = await Promise.all([
            inSlices(handover, push),
            new Promise(setImmediate).then(() => push(edit)),
        ]);
        await syncInTurn(bruno, ana);
        expect((await bruno.all(Customer)).some(({baseVersion}) => baseVersion > startedAt)).toBe(true);
        expect([results.length, (await bruno.all(Task)).length]).toEqual([handed.length, handed.length]);
        expect(await ana.all(Customer)).toMatchObject([{phone: '4599'}]);
    });
});
