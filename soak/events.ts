import {backUp, restore} from '../server/backup';
import {Customer, Product, SalesOrder, User} from '../src/entities';
import {pick} from '../src/entities/core/edits';
import {CallFailure} from '../src/services/sync/api';
import {discard, sendAgain, waysOut} from '../src/services/sync/conflicts';
import {restoreIn} from '../src/services/sync/reviewLog';
import type {Device} from '../testing/sync/devices';
import {orderFor} from '../testing/sync/drafts';
import {scratchFolder} from '../testing/sync/servers';
import {withOlderApp} from '../testing/sync/versions';
import {editOn, makeEdit, noteEdit} from './edits';
import {checkDevice} from './invariants';
import {count, LACKING, marksIn, type World} from './world';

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

async function resolveConflict(world: World, device: Device, recordId?: string): Promise<void> {
    const conflict = world.random.pick(
        (await device.conflicts()).filter(({record}) => !recordId || record.id === recordId),
    );
    if (!conflict) {
        return;
    }
    const {store, actor} = device;
    const {allowed, passesNow} = await waysOut(store, conflict, actor);
    const isSentWhole = passesNow && world.random.chance(0.7);
    const givenUp = conflict.was
        ? conflict.fields.filter(field => !allowed.includes(field))
        : Object.keys(conflict.record);
    marksIn(isSentWhole ? null : pick(conflict.record, givenUp))
        .filter(mark => world.edits.some(edit => edit.mark === mark && edit.device === device))
        .forEach(mark => world.waived.add(mark));
    count(world, isSentWhole ? 'sent again' : allowed.length > 0 ? 'kept in part' : 'discarded');
    if (isSentWhole || allowed.length > 0) {
        const fields = isSentWhole ? conflict.fields : allowed;
        await noteEdit(world, device, async now => (await sendAgain(store, conflict, actor, fields, now)) ?? []);
    } else {
        await discard(store, conflict);
    }
}

/** Chance seldom makes a refusal that can be kept in part: an order's notes, once its lines are locked. */
export async function editLockedOrder(world: World): Promise<void> {
    const [admin, agent] = [world.admin, world.agents[0]];
    const customer = await admin.save(Customer, {name: 'Buyer', ownerId: agent.id});
    const product = await admin.save(Product, {name: 'Lime', unit: 'bag', listPriceCents: 100_00});
    const lines = (quantity: number) => [{productId: product.id, quantity, unitPriceCents: 100_00}];
    const {id} = await admin.save(SalesOrder, {...orderFor(customer, agent, 2), lines: lines(2)});
    for (const device of [admin, agent]) {
        await syncCleanly(world, device);
    }
    await editOn(world, admin, tx => tx.update(SalesOrder, id, {status: 'cancelled'}));
    await editOn(world, agent, (tx, notes) => tx.update(SalesOrder, id, {lines: lines(20), notes}));
    for (const device of [admin, agent]) {
        await syncCleanly(world, device);
    }
    await resolveConflict(world, agent, id);
}

async function restoreFromLog(world: World, device: Device): Promise<void> {
    const entry = world.random.pick((await device.reviews()).sort((a, b) => a.baseVersion - b.baseVersion));
    const before = world.edits.length;
    if (entry && world.older?.device !== device) {
        await editOn(world, device, tx => restoreIn(tx, entry));
    }
    if (world.edits.length > before) {
        count(world, 'restored from the log');
    }
}

/** The older app is updated, and the device then falls behind the next version. */
async function updateApp(world: World): Promise<void> {
    const device = world.agents[0];
    const {older} = world;
    await older?.update();
    world.older = null;
    await syncCleanly(world, device);
    if (!older && (await device.unsynced()) === 0) {
        world.older = {device, update: withOlderApp(device, LACKING)};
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
        world.restores++;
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

/** Which edit is later can be told only if the clock is not changed between an edit and its push. */
async function changeClock(world: World, device: Device): Promise<void> {
    await syncCleanly(world, device);
    device.conditions.clockErrorMs = world.random.int(-48, 48) * HOUR_MS;
}

/** Each kind of event, with how often it happens. */
export const EVENTS: Record<string, [number, (world: World, device: Device) => Promise<unknown>]> = {
    edits: [230, makeEdit],
    'clean syncs': [24, syncCleanly],
    'syncs over a bad link': [28, (world, device) => syncThrough(device, badLink(world, device))],
    'looks at conflicts': [8, resolveConflict],
    'looks at the review log': [6, restoreFromLog],
    'changes of app version': [2, updateApp],
    'clock changes': [4, changeClock],
    'role changes': [2, changeRole],
    'backups and restores': [3, backUpOrRestore],
    'server kills': [1, killDuringPush],
};
