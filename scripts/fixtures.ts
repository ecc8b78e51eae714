// Writes the upgrade fixtures of today's data version. Those of a released version are never written again.
import {sql} from 'kysely';
import {mkdirSync, writeFileSync} from 'node:fs';
import {fileStore} from '../src/device/files/fileStore';
import {scratchPath} from '../src/device/files/scratch.node';
import {DATA_VERSION} from '../src/factories/backup/backupFile';
import {newId} from '../src/lib/ids';
import {openStore} from '../src/services/database/store';
import {backupBytes} from '../testing/backups';
import {dumpPostgres, formatPath, packDatabase, unpackDatabase} from '../testing/formats';
import {registerStore} from '../testing/sync/devices';
import {
    createPostgresDatabase,
    POSTGRES_URL,
    startServer,
    startStandIn,
    type TestServer,
} from '../testing/sync/servers';
import {openSampleWorkspace} from '../testing/workspace';

if (!POSTGRES_URL) {
    throw new Error('One fixture is a PostgreSQL dump: run scripts/withPostgres.sh npm run fixtures');
}
const pathOf = (file: string) => formatPath(DATA_VERSION, file);
mkdirSync(pathOf(''), {recursive: true});

const {store, sample, users, actAs} = await openSampleWorkspace({customers: 12, now: Date.UTC(2026, 11, 16, 15)});
for (const {name: hash, bytes} of sample.files) {
    await fileStore.write(store.name, hash, bytes);
}
await actAs('admin');
writeFileSync(pathOf('backup.zip'), await backupBytes());
packDatabase(scratchPath(store.name), pathOf('device.sqlite.gz'));

/** From a new copy each time, since uploading marks the records as sent. */
async function uploadTo(to: TestServer): Promise<void> {
    const name = newId();
    unpackDatabase(pathOf('device.sqlite.gz'), scratchPath(name));
    await (await registerStore(to, await openStore(name), users.admin)).sync();
}

const server = await startStandIn();
await uploadTo(server);
await sql`VACUUM INTO ${scratchPath('server')}`.execute(server.db);
packDatabase(scratchPath('server'), pathOf('server.sqlite.gz'));
await server.close();

const {url} = await createPostgresDatabase();
const onPostgres = await startServer({DATABASE_URL: url});
await uploadTo(onPostgres);
await onPostgres.close();
dumpPostgres(url, pathOf('server.postgres.sql.gz'));
console.log(`Wrote ${pathOf('')}`);
