import {seededRandom} from '../src/lib/random';
import {Organization, User} from '../src/entities';
import {newId} from '../src/lib/ids';
import {buildSample, storeSample} from '../src/sample';
import {openStore} from '../src/services/database/store';
import {actorOf, addDevice, registerStore, type Server, syncInTurn} from '../testing/sync/devices';
import {withOlderApp} from '../testing/sync/versions';
import {buildCommand, startServerProcess} from '../testing/sync/serverProcess';
import {editLockedOrder, EVENTS, syncCleanly} from './events';
import {checkEdits} from './outcome';
import {removing, type Safeguard} from './safeguards';
import {LACKING, type World} from './world';

/** A refused child may wait for a parent that another device brings in the round after. */
const FINAL_ROUNDS = 3;

/** The sample changes with its day, and a seed must give the same history on any. */
const SAMPLE_AT = Date.UTC(2026, 0, 6, 12);

const DECK = Object.entries(EVENTS).flatMap(([name, [weight]]) => Array<string>(weight).fill(name));

/** The sample organisation, with a device for each user and a second for one agent. */
async function joinSample(server: Server, seed: number) {
    const sample = buildSample({seed, customers: 12, now: SAMPLE_AT});
    const store = await openStore(newId());
    await storeSample(store, sample);
    const [founder, ...others] = sample.all(User);
    const admin = await registerStore(server, store, founder);
    // Outside Brazil a tax ID is free text.
    await admin.update(Organization, sample.orgId, {country: 'PY'});
    await admin.sync();
    const devices = [admin];
    for (const user of [...others, ...others.filter(({role}) => role === 'agent').slice(0, 1)]) {
        devices.push(await addDevice(server, actorOf(user)));
    }
    await syncInTurn(...devices);
    return {admin, devices, agents: devices.filter(({actor}) => actor.role === 'agent').slice(0, 2)};
}

/** Plays one seeded history against the real server, stopping at the first step that shows a fault. */
export async function soak(seed: number, steps: number, without?: Safeguard): Promise<Pick<World, 'faults' | 'tally'>> {
    const server = await startServerProcess(await buildCommand(without && [removing(without)]));
    try {
        const {admin, devices, agents} = await joinSample(server, seed);
        const world: World = {
            ...{server, admin, devices, agents, random: seededRandom(seed)},
            older: {device: agents[0], update: withOlderApp(agents[0], LACKING)},
            ...{edits: [], waived: new Set<string>(), backup: null, restores: 0, faults: [], tally: {}},
        };
        for (let step = 0; step < steps && world.faults.length === 0; step++) {
            const name = world.random.pick(DECK);
            world.tally[name] = (world.tally[name] ?? 0) + 1;
            await EVENTS[name][1](world, world.random.pick(devices));
        }
        if (world.faults.length === 0) {
            await editLockedOrder(world);
        }
        for (let round = 0; round < FINAL_ROUNDS && world.faults.length === 0; round++) {
            for (const device of devices) {
                await syncCleanly(world, device);
            }
        }
        if (world.faults.length === 0) {
            await checkEdits(world);
        }
        await Promise.all(devices.map(({store}) => store.close()));
        return world;
    } finally {
        await server.close();
    }
}
