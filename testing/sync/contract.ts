import {afterAll, afterEach, beforeAll, beforeEach, describe} from 'vitest';
import {Customer} from '../../src/entities';
import type {AnyRecord, Entity} from '../../src/entities/core/entity';
import {PROTOCOL, PROTOCOL_HEADER} from '../../src/entities/sync/protocol';
import {newId} from '../../src/lib/ids';
import {type Device, joinTeam, syncInTurn, type Team} from './devices';
import {SERVER_KINDS, type TestServer} from './servers';

export type Scene = Team & {
    server: TestServer;
    /** Ana's, and on every device that may hold it. */
    customer: Customer;
};

/** Runs the same tests against the stand-in, SQLite and PostgreSQL, each test with a new organisation. */
export function describeContract(subject: string, tests: (scene: Scene) => void): void {
    for (const {name, start, isSkipped} of SERVER_KINDS) {
        describe.skipIf(isSkipped)(`${subject} on ${name}`, () => {
            const scene = {} as Scene;
            beforeAll(async () => {
                scene.server = await start();
            });
            beforeEach(async () => {
                const team = await joinTeam(scene.server);
                const customer = await team.ana.save(Customer, {name: 'João Becker', ownerId: team.ana.id});
                await syncInTurn(team.ana, team.admin, team.supervisor, team.analyst);
                Object.assign(scene, team, {customer});
            });
            afterEach(() => scene.close());
            afterAll(() => scene.server.close());
            tests(scene);
        });
    }
}

/** Pushes records that did not go through the device's checks, as a modified app could. */
export async function pushUnchecked({api, run}: Device, entity: Entity, ...records: object[]) {
    const changes = records.map(record => ({
        id: newId(),
        type: entity.name,
        record: {updatedAt: Date.now(), ...record} as AnyRecord,
    }));
    const {deviceId, epoch} = run.link;
    return (await api.push({deviceId, epoch, seen: 0, sentAt: Date.now(), changes})).results;
}

export function callRaw(server: TestServer, method: string, path: string, token?: string, body?: object | string) {
    const isJson = typeof body === 'object';
    return server.fetch(`${server.address}${path}`, {
        method,
        body: isJson ? JSON.stringify(body) : body,
        headers: {
            [PROTOCOL_HEADER]: String(PROTOCOL),
            ...(token && {authorization: `Bearer ${token}`}),
            ...(body && {'content-type': isJson ? 'application/json' : 'application/octet-stream'}),
        },
    });
}
