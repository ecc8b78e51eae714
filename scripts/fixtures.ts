// Writes the upgrade fixtures of today's data version. Those of a released version are never written again.
import {sql} from 'kysely';
import {mkdirSync, writeFileSync} from 'node:fs';
import {fileStore} from '../src/device/fileStore';
import {scratchPath} from '../src/device/scratch.node';
import {DATA_VERSION} from '../src/factories/backup/backupFile';
import {backupBytes} from '../testing/backups';
import {formatPath, packDatabase} from '../testing/formats';
import {registerStore} from '../testing/sync/devices';
import {startStandIn} from '../testing/sync/servers';
import {openSampleWorkspace} from '../testing/workspace';

const pathOf = (file: string) => formatPath(DATA_VERSION, file);
mkdirSync(pathOf(''), {recursive: true});

const {store, sample, users, actAs} = await openSampleWorkspace({customers: 12, now: Date.UTC(2026, 11, 16, 15)});
for (const {name: hash, bytes} of sample.files) {
    await fileStore.write(store.name, hash, bytes);
}
await actAs('admin');
writeFileSync(pathOf('backup.zip'), await backupBytes());
packDatabase(scratchPath(store.name), pathOf('device.sqlite.gz'));

const server = await startStandIn();
await (await registerStore(server, store, users.admin)).sync();
await sql`VACUUM INTO ${scratchPath('server')}`.execute(server.db);
packDatabase(scratchPath('server'), pathOf('server.sqlite.gz'));
await server.close();
console.log(`Wrote ${pathOf('')}`);
