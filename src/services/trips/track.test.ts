import {expect, test} from 'vitest';
import {joinTeam} from '../../../testing/sync/devices';
import {startStandIn} from '../../../testing/sync/servers';
import {Trip} from '../../entities';
import {saveRecord} from '../database';
import {beginSession} from '../session';
import {today} from '../session/clock';
import {extendTrack, stopTrip} from './track';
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
