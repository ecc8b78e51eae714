import {strFromU8, unzipSync} from 'fflate';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {describe, expect, onTestFinished, test} from 'vitest';
import {openBackupBytes} from '../../testing/backups';
import {formatPath, keptVersions, loadPostgres, unpackDatabase} from '../../testing/formats';
import {actorOf, addDevice, PASSWORD} from '../../testing/sync/devices';
import {createPostgresDatabase, POSTGRES_URL, scratchFolder, startServer} from '../../testing/sync/servers';
import {fileStore} from '../device/files/fileStore';
import {scratchPath} from '../device/files/scratch.node';
import {Customer} from '../entities';
import {ENTITIES} from '../entities/registry';
import {DATA_VERSION} from '../factories/backup/backupFile';
import {newId} from '../lib/ids';
import {fillFromBackup} from '../services/backup/restore';
import {decode} from '../services/database/columns';
import {openStore} from '../services/database/store';
import {writeAs} from '../services/database/writer';
import {createApi} from '../services/sync/api';

const SET_BY_SYNC = ['syncState', 'baseVersion', 'seal'];
const SCHEMA = `SELECT m.name AS owner, c.name, c.type FROM sqlite_master m LEFT JOIN pragma_table_info(m.name) c
    ORDER BY m.name, c.name`;

test('today’s data version has its fixtures (npm run fixtures)', () => {
    expect(keptVersions()).toContain(DATA_VERSION);
});

describe.each(keptVersions())('data of version %d', version => {
    const backup = readFileSync(formatPath(version, 'backup.zip'));
    // What the organisation held is read from the zip itself, with none of the app's code.
    const entries = unzipSync(backup);
    const json = path =>
        JSON.parse(strFromU8(entries[path]), (key, value) => (SET_BY_SYNC.includes(key) ? undefined : value));
    const {parts, files} = json('manifest.json');
    const held = name => parts.filter(({entity}) => entity === name).flatMap(({path}) => json(path));
    const admin = held('user').find(({role}) => role === 'admin');

    async function expectWhole(store) {
        expect(ENTITIES.map(({name}) => name)).toEqual(expect.arrayContaining(parts.map(({entity}) => entity)));
        for (const entity of ENTITIES) {
            const records = decode(entity, await store.run(`SELECT * FROM "${entity.name}" ORDER BY id`));
            const expected =
                entity.name === 'organization'
                    ? [{...held(entity.name)[0], ...ownSettings(records[0])}]
                    : held(entity.name);
            expect(records, entity.name).toMatchObject(expected);
            records.forEach(record => entity.schema.parse(record));
        }
        await writeAs(store, actorOf(admin), tx => tx.save(Customer, {name: 'After the upgrade', ownerId: admin.id}));
    }

    test('the device database opens whole, with today’s tables', async () => {
        const name = newId();
        unpackDatabase(formatPath(version, 'device.sqlite.gz'), scratchPath(name));
        const [upgraded, fresh] = [await openStore(name), await openStore(newId())];
        expect(await upgraded.run(SCHEMA)).toEqual(await fresh.run(SCHEMA));
        await expectWhole(upgraded);
    });

    test('the backup restores whole, with its attachments', async () => {
        const store = await openStore(newId());
        await fillFromBackup(store, await openBackupBytes(backup));
        await expectWhole(store);
        expect(files).not.toEqual([]);
        for (const hash of files) {
            expect(Buffer.from(await fileStore.read(store.name, hash)).equals(entries[`files/${hash}`])).toBe(true);
        }
    });

    async function expectServed(variables) {
        const server = await startServer(variables);
        onTestFinished(async () => void (await server.close()));
        await createApi(server).signIn({email: admin.email, password: PASSWORD});
        const device = await addDevice(server, actorOf(admin));
        await device.sync();
        await expectWhole(device.store);
    }

    test('the server database opens, knows the password and gives a new device everything', async () => {
        const folder = scratchFolder();
        unpackDatabase(formatPath(version, 'server.sqlite.gz'), join(folder, 'field-crm.sqlite'));
        await expectServed({DATA_DIR: folder});
    });

    test.skipIf(!POSTGRES_URL)('so does the one on PostgreSQL', async () => {
        const {url, drop} = await createPostgresDatabase();
        onTestFinished(drop);
        await loadPostgres(formatPath(version, 'server.postgres.sql.gz'), url);
        await expectServed({DATABASE_URL: url});
    });
});

/** Switching sync on is an edit of the organisation's record. */
const ownSettings = ({syncEnabled, updatedAt, updatedBy}) => ({syncEnabled, updatedAt, updatedBy});
