import {backUp, restore} from '../server/backup';
import {User} from '../src/entities';
import {CallFailure} from '../src/services/sync/api';
import {discard, sendAgain, waysOut} from '../src/services/sync/conflicts';
import type {Device} from '../testing/sync/devices';
import {scratchFolder} from '../testing/sync/servers';
import {makeEdit} from './edits';
import {checkDevice} from './invariants';
import {marksIn, type World} from './world';

type Network = Device['conditions']['network'];

const HOUR_MS = 3600_000;
const clear: Network = (_url, _request, send) => send();
const dropped = () => Promise.reject(new TypeError('The link dropped'));

/** Returns whether it ran to its end. */
async function syncThrough(device: Device, network: Network): Promise<boolean> {
    device.conditions.network = network;
    try {
        await device.sync();
        return true;
    } catch (error) {
        // Only a failure of the link is expected. One that the server reports is a fault.
        if (network === clear || !(error instanceof CallFailure && error.status === 0)) {
            throw error;
        }
        return false;
    } finally {
        device.actor.role = (await device.get(User, device.id))?.role ?? device.actor.role;
    }
}

export async function syncCleanly(world: World, device: Device): Promise<void> {
    await syncThrough(device, clear);
    await checkDevice(world, device);
}

function badLink(world: World, device: Device): Network {
    const {random, server} = world;
    const inSmallPages: Network = (url, request, send) =>
        url.endsWith('/pull')
            ? server.fetch(url, {...request, body: JSON.stringify({...JSON.parse(request.body as string), limit: 3})})
            : send();
    const mishaps: Network[] = [
        dropped,
        (_url, _request, send) => send().then(dropped),
        (_url, _request, send) => send().then(send),
        async () => new Response('<html>Sign in to the Wi-Fi</html>'),
        (_url, _request, send) => makeEdit(world, device).then(send),
    ];
    return (...call) => (random.chance(0.4) ? random.pick(mishaps) : inSmallPages)(...call);
}

async function resolveConflict(world: World, device: Device): Promise<void> {
    const conflict = world.random.pick(await device.conflicts());
    if (!conflict) {
        return;
    }
    const {allowed, passesNow} = await waysOut(device.store, conflict, device.actor);
    if (allowed.length > 0) {
        await sendAgain(device.store, conflict, device.actor, allowed, device.run.now());
    } else if (!passesNow || world.random.chance(0.5)) {
        const own = marksIn(conflict.record).filter(mark => world.edits.get(mark) === device);
        own.filter(mark => !marksIn(conflict.serverCopy).includes(mark)).forEach(mark => world.waived.add(mark));
        await discard(device.store, conflict);
    } else {
        await sendAgain(device.store, conflict, device.actor, conflict.fields, device.run.now());
    }
}

async function killDuringPush(world: World, device: Device): Promise<void> {
    await makeEdit(world, device);
    const delayMs = world.random.int(0, 8);
    await syncThrough(device, async (_url, _request, send) => {
        const reply = send().catch(() => null);
        await new Promise(resume => setTimeout(resume, delayMs));
        await world.server.killAndRestart();
        // Dropped either way, so that the history does not depend on which came first.
        return reply.then(dropped);
    });
}

async function backUpOrRestore(world: World): Promise<void> {
    const {db, filesFolder} = world.server;
    if (world.backup) {
        // What no device holds any longer cannot come back.
        await syncCleanly(world, world.admin);
        await restore(db, filesFolder, world.backup);
        world.backup = world.random.chance(0.3) ? world.backup : null;
    } else {
        world.backup = scratchFolder();
        await backUp(db, filesFolder, world.backup);
    }
}

async function changeRole(world: World): Promise<void> {
    const {admin, random, agents} = world;
    await admin.update(User, agents[agents.length - 1].id, {
        role: random.pick(['agent', 'agent', 'supervisor'] as const),
    });
    await syncCleanly(world, admin);
}

/** Each kind of event, with how often it happens. */
export const EVENTS: Record<string, [number, (world: World, device: Device) => Promise<unknown>]> = {
    edits: [130, makeEdit],
    'clean syncs': [24, syncCleanly],
    'syncs over a bad link': [28, (world, device) => syncThrough(device, badLink(world, device))],
    'looks at conflicts': [8, resolveConflict],
    'clock changes': [4, async ({random}, {conditions}) => (conditions.clockErrorMs = random.int(-48, 48) * HOUR_MS)],
    'role changes': [2, changeRole],
    'backups and restores': [3, backUpOrRestore],
    'server kills': [1, killDuringPush],
};
