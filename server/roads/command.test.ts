import {execFile} from 'node:child_process';
import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {expect, onTestFinished, test} from 'vitest';
import {extractOf, VALLEY, VALLEY_LINES} from '../../testing/roads';
import {joinTeam} from '../../testing/sync/devices';
import {buildCommand, startServerProcess} from '../../testing/sync/serverProcess';
import {scratchFolder} from '../../testing/sync/servers';
import {Customer, Property, RoadPack} from '../../src/entities';
import {readPiece} from '../../src/rules/roads/pack/piece';

test('“roads” gives a running server’s devices a pack; a bad file changes nothing; a pack can be made with no server', async () => {
    const command = await buildCommand();
    const server = await startServerProcess(command);
    onTestFinished(server.close);
    const roads = async (...args) =>
        (await promisify(execFile)(process.execPath, [command, 'roads', ...args], {env: server.env})).stdout;
    const [extract, cut, finished] = ['valley.osm.pbf', 'cut.osm.pbf', 'valley.roads'].map(name =>
        join(scratchFolder(), name),
    );
    writeFileSync(extract, extractOf(VALLEY_LINES));
    writeFileSync(cut, readFileSync(extract).subarray(0, -9));
    await roads(extract, `--near=${VALLEY.lat},${VALLEY.lng}`, '--out', finished);
    await expect(roads(extract, '--out', finished)).rejects.toThrow('valley.roads already exists');
    await expect(roads(`${extract}x`)).rejects.toThrow('There is no file at');
    await expect(roads(extract)).rejects.toThrow('No organisation has switched sync on');

    const {ana} = await joinTeam(server);
    const {id: customerId} = await ana.save(Customer, {name: 'Odete', ownerId: ana.id});
    await ana.save(Property, {customerId, name: 'Sede', point: VALLEY});
    await ana.sync();
    expect(await roads(extract)).toContain('Kept 68 km of roads');
    await expect(roads(cut)).rejects.toThrow('cut.osm.pbf is damaged or cut short');
    await ana.sync();
    const [{name, pieces}] = await ana.all(RoadPack);
    expect([name, readPiece(await ana.api.download(pieces[0].file.hash)).km.length]).toEqual(['valley.osm.pbf', 4]);

    await roads(finished);
    await ana.sync();
    expect(await ana.all(RoadPack)).toMatchObject([{name: 'valley.roads', pieces}]);
});
