import {randomBytes} from 'node:crypto';
import {afterAll, beforeAll, beforeEach, expect, onTestFinished, test} from 'vitest';
import {filesIn} from '../../../server/files';
import {addDevice, joinTeam, localOrganization, registerStore, syncInTurn} from '../../../testing/sync/devices';
import {startServer} from '../../../testing/sync/servers';
import {startWeakLink} from '../../../testing/sync/weakLink';
import {fileStore} from '../../device/files/fileStore';
import {Attachment, Customer, User} from '../../entities';
import {putRecords} from '../database/put';
import {preference} from '../settings/preferences';
import {createApi} from './api';
import {fileFetcherOf} from './downloadFiles';
import {readPosition, savePosition} from './link';
import {syncOnce} from './syncOnce';

let server, team, ana, customer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());
beforeEach(async () => {
    team = await joinTeam(server);
    ana = team.ana;
    customer = await ana.save(Customer, {name: 'Odete', ownerId: ana.id});
    return team.close;
});

async function over(device, conditions = {}, options = {}) {
    const link = await startWeakLink(new URL(server.address).port, conditions);
    onTestFinished(link.close);
    const api = createApi({address: link.address, token: device.token, ...options});
    const run = {...device.run, api};
    return {...link, api, run, sync: () => api.acrossCuts(() => syncOnce(run))};
}

const noise = length => randomBytes(length).toString('base64').slice(0, length);
const isOnServer = ({hash}) => filesIn(server.filesFolder).has(ana.actor.orgId, hash);
const addGrowers = (device, length) =>
    device.write(tx =>
        tx.saveMany(
            Customer,
            Array.from({length}, () => ({name: noise(12), notes: noise(60), ownerId: device.id})),
        ),
    );

async function attach(content, {id} = customer) {
    return (await ana.save(Attachment, {customerId: id, recordId: id, file: await ana.addFile(content)})).file;
}

test('a first upload and a first sync finish over a link that never lasts for a whole page, compressed', async () => {
    const {store, users} = await localOrganization();
    const founder = await registerStore(server, store, users.admin);
    const plain = JSON.stringify(await addGrowers(founder, 2000)).length;
    const up = await over(founder, {cutEveryBytes: 60_000});
    await up.sync();
    expect([await founder.unsynced(), up.run.link.isUploading]).toEqual([0, false]);

    const tablet = await addDevice(server, founder.actor);
    const down = await over(tablet, {cutEveryBytes: 60_000});
    await down.sync();
    expect(await tablet.all(Customer)).toHaveLength(2000);
    expect(await tablet.reviews()).toEqual([]);
    expect(Math.min(up.carried.cuts, down.carried.cuts)).toBeGreaterThan(1);
    expect(Math.max(up.carried.up, down.carried.down)).toBeLessThan(plain * 0.7);
});

test('a file carries on from where it was cut, up and down, and its progress never goes back', async () => {
    const content = noise(1_500_000);
    const file = await attach(content);
    const link = await over(ana, {cutEveryBytes: 200_000});
    const shown = [];
    link.run.onProgress = ({step, done}) => step === 'files' && shown.push(done);
    await link.sync();
    expect(link.carried.cuts).toBeGreaterThan(6);
    expect(link.carried.up).toBeLessThan(file.size * 2);
    expect(shown).toEqual([...shown].sort((a, b) => a - b));
    // A cut before anything has arrived reads as no signal, so the download starts on a fresh link.
    const {api, carried} = await over(ana, {cutEveryBytes: 200_000});
    expect(new TextDecoder().decode(await api.download(file.hash)) === content).toBe(true);
    expect(carried.cuts).toBeGreaterThan(0);
});

test('a download that was given up carries on when the file is next opened', async () => {
    const file = await attach(noise(100_000));
    await ana.sync();
    const ranges = [];
    let isDown = true;
    ana.conditions.network = (_url, {headers}, send) =>
        ranges.push(headers.range) > 1 && isDown ? Promise.resolve(new Response('Wi-Fi')) : send();
    const fetchFile = fileFetcherOf(
        async () => ana.api,
        () => {},
    );
    expect(await fetchFile(file.hash)).toBeNull();
    isDown = false;
    expect(await fetchFile(file.hash)).toHaveLength(file.size);
    expect(ranges.filter(range => range.startsWith('bytes=0-'))).toHaveLength(1);
});

test('small files go before a large one, which gives way to records', async () => {
    const files = [await attach(noise(900_000)), await attach('one'), await attach('two'), await attach('three')];
    await syncOnce({...ana.run, isAnotherDue: () => files.slice(1).every(isOnServer)});
    expect(files.map(isOnServer)).toEqual([false, true, true, true]);
    expect(await ana.unsynced()).toBe(1);
    await ana.sync();
    expect(isOnServer(files[0])).toBe(true);
});

test('a call ends on silence, and not for being slow', async () => {
    await addGrowers(ana, 200);
    await ana.sync();
    const {api, conditions} = await over(ana, {bytesPerSecond: 6000}, {silenceMs: 2000});
    const pull = (cursor = null) => api.pull({...ana.run.link, cursor});
    let page = await pull();
    // The later pages came in the same slow call.
    conditions.isStalled = true;
    while (page.cursor.part === 'essentials') {
        page = await pull(page.cursor);
    }
    await expect(pull()).rejects.toThrow('unreachable');
});

test('photos leave a device with their records, unless another record names them', async () => {
    const other = await ana.save(Customer, {name: 'Vânia', ownerId: ana.id});
    const files = [await attach('only hers'), await attach('shared'), await attach('shared', other)];
    await syncInTurn(ana, team.supervisor);
    await team.supervisor.update(Customer, customer.id, {ownerId: team.bruno.id});
    await syncInTurn(team.supervisor, ana);
    expect(await Promise.all(files.map(({hash}) => fileStore.has(ana.store.name, hash)))).toEqual([false, true, true]);
    expect(files.every(isOnServer)).toBe(true);
});

test('an agent’s device gives up the e-mails and photos that the first release left on it', async () => {
    const named = await attach('named');
    await ana.sync();
    const [unsent, drafted, orphan] = [await attach('unsent'), await ana.addFile('drafted'), await ana.addFile('left')];
    await preference(`draft/${ana.id}/receipt`).write({photo: drafted});
    const users = await team.admin.all(User);
    await ana.store.transact(connection => putRecords(connection, User, users));
    await savePosition(ana.run.link, (await readPosition(ana.run.link)).cursor, null);

    await ana.sync();
    const held = [named, unsent, drafted, orphan].map(({hash}) => fileStore.has(ana.store.name, hash));
    expect(await Promise.all(held)).toEqual([true, true, true, false]);
    expect((await ana.all(User)).filter(({email}) => email.endsWith('example.com'))).toMatchObject([{id: ana.id}]);
});
