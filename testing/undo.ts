import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {ENTITIES} from '../src/entities/registry';
import {type Random, seededRandom} from '../src/lib/random';
import {Refusal} from '../src/rules/refusal';
import type {Undo} from '../src/services/database';
import {beginSession} from '../src/services/session';
import {actorOf, addDevice, registerStore, syncInTurn} from './sync/devices';
import {startStandIn} from './sync/servers';
import {openSampleWorkspace} from './workspace';

/** The fields of every live record in a database, without their stamps. */
export async function recordsIn(store) {
    const records = new Map<string, string>();
    for (const {name, fields} of ENTITIES) {
        const listed = Object.keys(fields).map(field => `' ${field}=' || quote("${field}")`);
        const rows = await store.run(`SELECT id, ${listed.join(' || ')} AS text FROM "${name}" WHERE deleted = 0`);
        rows.forEach(({id, text}) => records.set(`${name} ${id}`, text));
    }
    return records;
}

export function differences(one: Map<string, string>, other: Map<string, string>) {
    return [...new Set([...one.keys(), ...other.keys()])]
        .filter(key => one.get(key) !== other.get(key))
        .map(key => ({key, was: one.get(key), is: other.get(key)}));
}

async function openScene(open, who, isSynced) {
    const workspace = await open();
    const user = workspace.users[who];
    if (!isSynced) {
        await workspace.actAs(who);
        return {workspace, stores: [workspace.store], sync: async () => {}, close: async () => {}};
    }
    const server = await startStandIn();
    const office = await registerStore(server, workspace.store, workspace.users.admin);
    await office.sync();
    const device = await addDevice(server, actorOf(user));
    const sync = async () => {
        await syncInTurn(device, office);
        expect(await device.unsynced()).toBe(0);
    };
    await sync();
    await beginSession(device.store, user.id);
    return {workspace, stores: [device.store, office.store], sync, close: server.close};
}

/** Does something at random as the signed-in user. It may be refused, or find nothing to do and return nothing. */
type UndoableAction<Workspace> = (random: Random, workspace: Workspace) => Promise<Undo | null | undefined>;

/**
 * Says of each action, with sync off and on, that undoing restores every record, on a second device too. Each seed
 * does it `depth` times over, then undoes them all, the last first.
 */
export function describeUndo<Workspace = Awaited<ReturnType<typeof openSampleWorkspace>>>(
    subject: string,
    actions: Record<string, UndoableAction<Workspace>>,
    {
        as = 'supervisor',
        seeds = 3,
        depth = 2,
        open = (() => openSampleWorkspace({customers: 12})) as () => Promise<Workspace>,
    } = {},
) {
    describe.each(['off', 'on'])(`undo of ${subject}, with sync %s`, mode => {
        let scene;
        beforeAll(async () => void (scene = await openScene(open, as, mode === 'on')), 60_000);
        afterAll(() => scene.close());
        const snapshots = () => Promise.all<Map<string, string>>(scene.stores.map(recordsIn));

        test.each(Object.keys(actions))('%s', async name => {
            let changingSeeds = 0;
            for (let seed = 1; seed <= seeds; seed++) {
                const random = seededRandom(seed);
                const before = await snapshots();
                const undos: Undo[] = [];
                for (let turn = 0; turn < depth; turn++) {
                    const undo = await actions[name](random, scene.workspace).catch(error =>
                        error instanceof Refusal ? null : Promise.reject(error),
                    );
                    undos.unshift(...(undo ? [undo] : []));
                    await scene.sync();
                }
                changingSeeds += Math.min(1, differences(before[0], await recordsIn(scene.stores[0])).length);
                for (const undo of undos) {
                    await undo();
                    await scene.sync();
                }
                const left = (await snapshots()).flatMap((after, at) => differences(before[at], after));
                expect(left, `seed ${seed}`).toEqual([]);
            }
            expect(changingSeeds, 'seeds on which the action changed something').toBeGreaterThan(0);
        });
    });
}
