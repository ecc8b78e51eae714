import {afterAll, beforeAll, expect, test} from 'vitest';
import {backupBytes, openBackupBytes} from '../../../testing/backups';
import {addDevice, joinTeam, syncInTurn} from '../../../testing/sync/devices';
import {startServer} from '../../../testing/sync/servers';
import {Attachment, Customer, Organization} from '../../entities';
import {beginSession, endSession} from '../session';
import {restartSync, syncNow} from '../sync/scheduler';
import {saveToken} from '../sync/token';
import {mergeBackup} from './restore';

let server;
beforeAll(async () => {
    server = await startServer();
});
afterAll(async () => {
    await endSession();
    await restartSync();
    await server.close();
});

test('a lost phone’s backup gives the server only what it lacks', async () => {
    const {admin, ana, bruno, supervisor} = await joinTeam(server);
    await admin.update(Organization, admin.actor.orgId, {syncEnabled: true});
    await syncInTurn(admin, bruno);
    const add = name => ana.save(Customer, {name, ownerId: ana.id});
    const [edited, overtaken, handedOver] = [await add('Edited'), await add('Overtaken'), await add('Handed over')];
    await syncInTurn(ana, supervisor);
    await ana.update(Customer, edited.id, {notes: 'unsent'});
    await ana.update(Customer, overtaken.id, {notes: 'unsent'});
    const added = await add('Added offline');
    const file = await ana.addFile('a photo');
    await ana.save(Attachment, {customerId: added.id, recordId: added.id, file});
    await beginSession(ana.store, ana.id);
    const backup = await openBackupBytes(await backupBytes());

    await supervisor.update(Customer, overtaken.id, {notes: 'from the office'});
    await supervisor.update(Customer, handedOver.id, {ownerId: bruno.id});
    await supervisor.sync();

    await beginSession(bruno.store, bruno.id);
    await expect(mergeBackup(backup)).rejects.toThrow('otherUser');

    const newPhone = await addDevice(server, ana.actor);
    await newPhone.sync();
    await beginSession(newPhone.store, ana.id);
    await expect(mergeBackup(backup)).rejects.toThrow('syncFirst');

    await saveToken(newPhone.run.link, newPhone.token);
    await restartSync();
    expect(await mergeBackup(backup)).toMatchObject({added: 2, updated: 1, kept: 2, files: 1});
    await syncNow();
    await supervisor.sync();

    const notes = Object.fromEntries((await supervisor.all(Customer)).map(customer => [customer.name, customer.notes]));
    expect(notes).toEqual({Edited: 'unsent', Overtaken: 'from the office', 'Handed over': '', 'Added offline': ''});
    expect(new TextDecoder().decode(await supervisor.api.download(file.hash))).toBe('a photo');
    expect([await newPhone.unsynced(), await supervisor.reviews()]).toEqual([0, []]);
    expect(await newPhone.get(Customer, handedOver.id)).toBeNull();
});
