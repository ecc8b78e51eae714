import {rmSync} from 'node:fs';
import {join} from 'node:path';
import {expect, test} from 'vitest';
import {Attachment, Customer, Organization, ReviewEntry, Task, User} from '../../src/entities';
import {newId} from '../../src/lib/ids';
import {callRaw, describeContract, pushUnchecked} from '../../testing/sync/contract';
import {taskFor} from '../../testing/sync/drafts';
import {joinTeam} from '../../testing/sync/devices';
import {sha256} from '../files';

const OPEN_CALLS = ['/health', '/openapi.json', '/api/register', '/api/reset', '/api/reset-code', '/api/sign-in'];
const SIGNED_IN_CALLS = [
    'get /api/files/{hash}',
    'post /api/password',
    'post /api/pull',
    'post /api/push',
    'post /api/recovery',
    'post /api/user-code',
    'put /api/files/{hash}',
];

describeContract('access', scene => {
    async function addPhoto(content = '<script>alert(1)</script>') {
        const {ana, customer} = scene;
        const file = {...(await ana.addFile(content)), mime: 'text/html'};
        await ana.save(Attachment, {customerId: customer.id, recordId: customer.id, file});
        await ana.sync();
        return file.hash;
    }

    test('every call states its security, and those that need a token refuse no one and a forged one', async () => {
        const {server, ana} = scene;
        const {paths} = await (await callRaw(server, 'GET', '/openapi.json')).json();
        const calls = Object.entries(paths).flatMap(([path, methods]) =>
            Object.entries(methods).map(([method, {security}]) => ({path, method, isOpen: security.length === 0})),
        );
        const guarded = calls.filter(call => !call.isOpen);
        expect(
            calls
                .filter(call => call.isOpen)
                .map(call => call.path)
                .sort(),
        ).toEqual([...OPEN_CALLS].sort());
        expect(guarded.map(({method, path}) => `${method} ${path}`).sort()).toEqual(SIGNED_IN_CALLS);

        const [header, , signature] = ana.token.split('.');
        const claims = Buffer.from(JSON.stringify({sub: scene.admin.id, orgId: ana.actor.orgId, role: 'admin'}));
        for (const token of [undefined, 'nonsense', `${header}.${claims.toString('base64url')}.${signature}`]) {
            for (const {method, path} of guarded) {
                const url = path.replace('{hash}', sha256(''));
                expect((await callRaw(server, method.toUpperCase(), url, token)).status).toBe(401);
            }
        }
    });

    test('another agent can neither read nor write a colleague’s customer, its files or its users', async () => {
        const {ana, bruno, customer} = scene;
        const hash = await addPhoto();
        const task = await ana.save(Task, taskFor(customer));
        await bruno.sync();
        expect([...(await bruno.all(Customer)), ...(await bruno.all(Attachment))]).toEqual([]);

        const results = [
            ...(await pushUnchecked(bruno, Customer, {...customer, ownerId: bruno.id, baseVersion: 1e9})),
            ...(await pushUnchecked(bruno, Task, task)),
        ];
        expect(results).toMatchObject(Array(2).fill({code: 403, current: null}));
        const promoted = {...(await bruno.get(User, bruno.id)), role: 'admin'};
        expect(await pushUnchecked(bruno, User, promoted)).toMatchObject([{code: 403}]);
        await expect(bruno.api.download(hash)).rejects.toMatchObject({status: 404});
        await expect(bruno.api.userCode({userId: ana.id})).rejects.toMatchObject({status: 403});
    });

    test('another organisation’s administrator reaches nothing here', async () => {
        const {server, ana, customer} = scene;
        const hash = await addPhoto('ours');
        const other = await joinTeam(server);
        const stranger = other.admin;
        expect(await stranger.all(Customer)).toEqual([]);
        expect(await pushUnchecked(stranger, Customer, {...customer, name: 'Taken'})).toMatchObject([
            {code: 403, current: null},
        ]);
        await pushUnchecked(stranger, Customer, {...customer, ...stranger.actor, ownerId: stranger.id, name: 'Taken'});
        const ours = {...(await ana.get(Organization, ana.actor.orgId)), orgId: stranger.actor.orgId};
        expect(await pushUnchecked(stranger, Organization, ours)).toMatchObject([{code: 403}]);
        await expect(stranger.api.download(hash)).rejects.toMatchObject({status: 404});
        await expect(stranger.api.upload(hash, Buffer.from('ours'))).rejects.toMatchObject({status: 404});
        await expect(stranger.api.userCode({userId: ana.id})).rejects.toMatchObject({status: 422});
        await ana.sync();
        expect(await ana.all(Customer)).toMatchObject([{name: customer.name}]);
        await other.close();
    });

    test('nobody can write the review log', async () => {
        const {admin, customer} = scene;
        const entry = {...customer, id: newId(), type: 'customer', recordId: customer.id, reason: 'earlier'};
        expect(await pushUnchecked(admin, ReviewEntry, {...entry, agentId: admin.id, copy: {}})).toMatchObject([
            {code: 403},
        ]);
    });

    test('a file is never served as a page, and must match its hash', async () => {
        const {server, ana} = scene;
        const hash = await addPhoto();
        const {headers} = await callRaw(server, 'GET', `/api/files/${hash}`, ana.token);
        expect(Object.fromEntries(headers)).toMatchObject({
            'content-type': 'application/octet-stream',
            'content-disposition': 'attachment',
            'x-content-type-options': 'nosniff',
        });
        rmSync(join(server.filesFolder, ana.actor.orgId, hash));
        await expect(ana.api.upload(hash, Buffer.from('other bytes'))).rejects.toMatchObject({status: 422});
        expect((await callRaw(server, 'GET', '/api/files/..%2F..%2Ffield-crm.sqlite', ana.token)).status).toBe(422);
    });

    test('a call past a limit is refused', async () => {
        const {server, ana, customer} = scene;
        const signIn = {email: 'ana@example.com', password: 'x'.repeat(20_000)};
        expect((await callRaw(server, 'POST', '/api/sign-in', undefined, signIn)).status).toBe(413);
        await expect(pushUnchecked(ana, Customer, ...Array(1001).fill(customer))).rejects.toMatchObject({
            problems: [{path: 'changes', key: 'errors.tooMany'}],
        });
    });

    test('an app of another protocol is told which side to update, and keeps its work', async () => {
        const {server, ana, customer} = scene;
        await ana.save(Task, taskFor(customer));
        for (const [protocol, key] of [
            ['0', 'updateApp'],
            ['999', 'updateServer'],
        ]) {
            ana.conditions.network = (url, request) =>
                server.fetch(url, {...request, headers: {...request.headers, 'x-protocol': protocol}});
            await expect(ana.sync()).rejects.toThrow(key);
        }
        expect(await ana.unsynced()).toBe(1);
    });
});
