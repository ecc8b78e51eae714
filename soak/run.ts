import {seededRandom} from '../src/lib/random';
import {addDevice, joinTeam} from '../testing/sync/devices';
import {buildCommand, startServerProcess} from '../testing/sync/serverProcess';
import {EVENTS, syncCleanly} from './events';
import {checkEdits} from './invariants';
import {removing, type Safeguard} from './safeguards';
import type {World} from './world';

/** A refused child may wait for a parent that another device brings in the round after. */
const FINAL_ROUNDS = 3;

const DECK = Object.entries(EVENTS).flatMap(([name, [weight]]) => Array<string>(weight).fill(name));

/** Plays one seeded history against the real server, stopping at the first step that shows a fault. */
export async function soak(seed: number, steps: number, without?: Safeguard): Promise<Pick<World, 'faults' | 'tally'>> {
    const server = await startServerProcess(await buildCommand(without && [removing(without)]));
    try {
        const {admin, supervisor, analyst, ana, bruno} = await joinTeam(server);
        const devices = [supervisor, analyst, ana, await addDevice(server, {...ana.actor}), bruno];
        const world: World = {
            ...{server, admin, devices, agents: [ana, bruno], random: seededRandom(seed)},
            ...{edits: new Map(), waived: new Set<string>(), backup: null, faults: [], tally: {}},
        };
        for (let step = 0; step < steps && world.faults.length === 0; step++) {
            const name = world.random.pick(DECK);
            world.tally[name] = (world.tally[name] ?? 0) + 1;
            await EVENTS[name][1](world, world.random.pick(devices));
        }
        for (let round = 0; round < FINAL_ROUNDS && world.faults.length === 0; round++) {
            for (const device of [admin, ...devices]) {
                await syncCleanly(world, device);
            }
        }
        if (world.faults.length === 0) {
            await checkEdits(world);
        }
        await Promise.all([admin, ...devices].map(({store}) => store.close()));
        return world;
    } finally {
        await server.close();
    }
}
