import {expect, test} from 'vitest';
import {Customer} from '../../src/entities';
import {newId} from '../../src/lib/ids';
import {describeContract} from '../../testing/sync/contract';
import {authenticate} from '../accounts';
import {filesIn} from '../files';
import {pushQueue} from '../sync/queue';

describeContract('waiting pushes', scene => {
    /** Each pushes a new customer. The administrator's goes first, so that the agents' wait together. */
    async function pushAtOnce(fields = {}, brunosEpoch = 0) {
        const {server, admin, ana, bruno, customer} = scene;
        const context = {...server, files: filesIn(server.filesFolder), now: Date.now};
        const calls = [];
        for (const device of [admin, ana, bruno]) {
            const record = {
                ...customer,
                id: newId(),
                name: 'Odete',
                ownerId: device.id,
                ...(device !== admin && fields),
            };
            const changes = [{id: newId(), type: Customer.name, record, was: null}];
            const request = {deviceId: newId(), epoch: device === bruno ? brunosEpoch : 0, seen: 0, sentAt: 0, changes};
            calls.push({caller: await authenticate(context, device.token), request, arrivedAt: 0, log: console});
        }
        const outcomes = await Promise.allSettled(calls.map(pushQueue(context)));
        await admin.sync();
        return outcomes.slice(1).map(({value, reason}) => value ?? reason);
    }

    test('those of different agents share a commit', async () => {
        const [anas, brunos] = await pushAtOnce();
        expect(anas.startedAt).toBe(brunos.startedAt);
        expect(new Set((await scene.admin.all(Customer)).map(({baseVersion}) => baseVersion)).size).toBe(4);
    });

    test('those that name one tax ID do not, so the second is flagged', async () => {
        await pushAtOnce({taxId: '123.456.789-09'});
        expect(await scene.admin.reviews()).toMatchObject([{reason: 'duplicate', agentId: scene.bruno.id}]);
    });

    test('one that fails takes no other with it', async () => {
        expect(await pushAtOnce({}, 7)).toMatchObject([{results: [{}]}, {status: 409}]);
        expect(await scene.admin.all(Customer)).toHaveLength(3);
    });
});
