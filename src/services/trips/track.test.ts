import {expect, test} from 'vitest';
import {addDevice, joinTeam, syncInTurn} from '../../../testing/sync/devices';
import {startStandIn} from '../../../testing/sync/servers';
import {Trip} from '../../entities';
import {saveRecord} from '../database';
import {beginSession} from '../session';
import {today} from '../session/clock';
import {extendTrack, joinStoppedTrack, stopTrip} from './track';
import {readTrip} from './trips';

test('a 150 km trip that syncs after every point sends a few times its size, and loses no point', async () => {
    const server = await startStandIn();
    const {ana, supervisor} = await joinTeam(server);
    await beginSession(ana.store, ana.id);
    let sent = 0;
    ana.conditions.network = (url, {body}, send) => {
        sent += url.endsWith('push') ? body.length : 0;
        return send();
    };
    const {id} = await saveRecord(Trip, {agentId: ana.id, date: today(), startOdo: 1000, recordsTrack: true});
    const points = Array.from({length: 600}, (_, step) => [
        -53.459,
        (-250_000 + step * 23) / 1e4,
        1.8e12 + step * 15_000,
    ]);
    for (const point of points) {
        await extendTrack(id, point);
        await ((await ana.unsynced()) > 0 && ana.sync());
    }
    expect((await readTrip(id)).trip.track).toEqual(points);
    await expect(stopTrip(id, 999)).rejects.toThrow('endOdo');
    const trip = await stopTrip(id, 1150);
    await ana.sync();
    await supervisor.sync();
    expect((await supervisor.get(Trip, id)).track).toEqual(points);
    expect(sent).toBeLessThan(JSON.stringify(trip).length * 7);
    await server.close();
});

test('a trip that is stopped from another device gets the points that its phone still held', async () => {
    const server = await startStandIn();
    const {ana, supervisor} = await joinTeam(server);
    await beginSession(ana.store, ana.id);
    const {id} = await saveRecord(Trip, {agentId: ana.id, date: today(), startOdo: 1000, recordsTrack: true});
    await syncInTurn(ana, supervisor);
    await supervisor.update(Trip, id, {status: 'closed', endOdo: 1050});
    await supervisor.sync();

    // The third is half an hour on, so the first three join the trip before the phone hears that it was stopped.
    const points = [0, 1, 2, 3].map(step => [-53.459, -25 + step / 10, 1.8e12 + step * 900_000]);
    for (const point of points) {
        await extendTrack(id, point);
    }
    await ana.sync();
    await joinStoppedTrack();
    await syncInTurn(ana, supervisor);
    expect(await ana.conflicts()).toEqual([]);
    expect(await supervisor.get(Trip, id)).toMatchObject({status: 'closed', km: 50, track: points});

    await expect(ana.update(Trip, id, {track: points.slice(1)})).rejects.toThrow('frozen');
    await expect(supervisor.update(Trip, id, {track: [...points, [0, 0, 2e12]]})).rejects.toThrow('frozen');
    await server.close();
});

test('the notebook’s own position, taken as it stops the trip, does not displace the phone’s earlier points', async () => {
    const server = await startStandIn();
    const {ana} = await joinTeam(server);
    const notebook = await addDevice(server, ana.actor);
    await beginSession(ana.store, ana.id);
    const {id} = await saveRecord(Trip, {agentId: ana.id, date: today(), startOdo: 1000, recordsTrack: true});
    const [onTheRoad, atTheDesk] = [
        [-53.459, -25, 1.8e12],
        [-53.459, -24.9, 1.8e12 + 60_000],
    ];
    await extendTrack(id, onTheRoad);
    await syncInTurn(ana, notebook);
    await notebook.update(Trip, id, {status: 'closed', endOdo: 1050, track: [atTheDesk]});
    await syncInTurn(notebook, ana);
    await joinStoppedTrack();
    await syncInTurn(ana, notebook);
    expect((await notebook.get(Trip, id)).track).toEqual([onTheRoad, atTheDesk]);
    await server.close();
});
