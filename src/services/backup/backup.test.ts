import fc from 'fast-check';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {describe, expect, test} from 'vitest';
import {backupBytes, openBackupBytes} from '../../../testing/backups';
import {openEmptyWorkspace, openSampleWorkspace} from '../../../testing/workspace';
import {sha256} from '../../device/crypto/digest';
import {fileStore} from '../../device/files/fileStore';
import {Attachment, Customer, User} from '../../entities';
import {ENTITIES} from '../../entities/registry';
import {newId} from '../../lib/ids';
import {Refusal} from '../../rules/refusal';
import {db, getRecord, removeRecord, saveRecord, updateRecord} from '../database';
import {LOCAL_TABLES, purgeRecords, putRecords} from '../database/put';
import {openStore} from '../database/store';
import {deleteStoreFiles, storeFile, storeSampleFiles} from '../files';
import {beginSession} from '../session';
import {writeBackup} from './backUp';
import {fillFromBackup, mergeBackup, previewMerge} from './restore';

async function contentsOf(store) {
    const contents = {};
    for (const {name} of [...ENTITIES, ...LOCAL_TABLES.filter(table => 'source' in table)]) {
        const rows = await store.run(`SELECT * FROM "${name}"`);
        contents[name] = rows.map(row => JSON.stringify({...row, syncState: null, rowNumber: null})).sort();
    }
    return contents;
}

/** An administrator's workspace with three customers of the first agent, one with an attachment that is itself a zip. */
async function smallWorkspace() {
    const workspace = await openEmptyWorkspace();
    await workspace.actAs('admin');
    const add = name => saveRecord(Customer, {name, ownerId: workspace.users.agent.id});
    const [ana, bruno, carla] = [await add('Ana "=1" 田'), await add('Bruno'), await add('Carla')];
    const bytes = zipSync({'manifest.json': strToU8('{}')});
    const file = await storeFile({name: 'talhões.zip', bytes});
    await saveRecord(Attachment, {customerId: ana.id, recordId: ana.id, file});
    return {...workspace, ana, bruno, carla, file, bytes};
}

function rezip(bytes, path, change) {
    const entries = unzipSync(bytes);
    const name = Object.keys(entries).find(other => other.includes(path));
    return zipSync({...entries, [name]: strToU8(change(strFromU8(entries[name])))});
}

const put = (store, entity, records) => store.transact(connection => putRecords(connection, entity, records));
const purge = (store, ids) => store.transact(connection => purgeRecords(connection, Customer, ids));
const nameOf = async ({id}) => (await getRecord(Customer, id))?.name;

describe('a backup', () => {
    test('restores a whole organisation on an empty device', async () => {
        const {store, sample, actAs} = await openSampleWorkspace({customers: 250});
        await storeSampleFiles(store.name, sample.files);
        await actAs('supervisor');
        const copy = await openStore(newId());
        await fillFromBackup(copy, await openBackupBytes(await backupBytes()));
        expect(await contentsOf(copy)).toEqual(await contentsOf(store));
    });

    test('carries attachments, and counts those that are not on the device', async () => {
        const {store, file, bytes} = await smallWorkspace();
        const copy = await openStore(newId());
        await fillFromBackup(copy, await openBackupBytes(await backupBytes()));
        expect(await fileStore.read(copy.name, file.hash)).toEqual(bytes);

        await deleteStoreFiles(store.name);
        expect(await writeBackup(async () => {})).toMatchObject({files: 0, missingFiles: 1});
    });

    test('holds only what its maker may see', async () => {
        const {actAs, ana} = await smallWorkspace();
        await actAs('otherAgent');
        const entries = unzipSync(await backupBytes());
        expect(Object.keys(entries).filter(name => /customer|attachment|files/.test(name))).toEqual([]);
        expect(Object.values(entries).some(entry => strFromU8(entry).includes(ana.id))).toBe(false);
    });

    test('of an older version gets the defaults of the fields that it lacks', async () => {
        const {ana} = await smallWorkspace();
        const older = rezip(await backupBytes(), 'customer', json => json.replaceAll('"outlets":[],', ''));
        const entries = unzipSync(older);
        const manifest = {...JSON.parse(strFromU8(entries['manifest.json'])), version: 0};
        const part = manifest.parts.find(({entity}) => entity === 'customer');
        part.hash = await sha256(entries[part.path]);
        expect(strFromU8(entries[part.path])).not.toContain('outlets');

        const {parts} = await openBackupBytes(rezip(older, 'manifest', () => JSON.stringify(manifest)));
        expect(await parts.find(({entity}) => entity === Customer).read()).toContainEqual(ana);
    });

    test('is not made of the demo', async () => {
        const {store, users} = await openEmptyWorkspace();
        await beginSession(store, users.admin.id, true);
        await expect(backupBytes()).rejects.toThrow('errors.demo');
    });
});

describe('a bad file changes nothing', () => {
    test.each([
        ['another zip', () => zipSync({'a.txt': strToU8('a')}), 'notABackup'],
        ['an empty file', () => new Uint8Array(), 'notABackup'],
        ['half a download', bytes => bytes.subarray(0, bytes.length / 2), 'notABackup'],
        ['a newer version', bytes => rezip(bytes, 'manifest', json => json.replace(/"version": /, '$&9')), 'newer'],
        ['an edited record', bytes => rezip(bytes, 'user', json => json.replace('"admin"', '"root"')), 'damaged'],
        ['a swapped attachment', bytes => rezip(bytes, 'files/', () => 'other'), 'damaged'],
        ['a zip bomb', bytes => rezip(bytes, 'user', json => json + ' '.repeat(40_000_000)), 'damaged'],
    ])('%s', async (_name, spoil, message) => {
        await smallWorkspace();
        const copy = await openStore(newId());
        const empty = await contentsOf(copy);
        const restoring = openBackupBytes(spoil(await backupBytes())).then(backup => fillFromBackup(copy, backup));
        await expect(restoring).rejects.toThrow(`backup.${message}`);
        expect(await contentsOf(copy)).toEqual(empty);
    });

    test('any changed byte is refused or harmless', async () => {
        const {store} = await smallWorkspace();
        const bytes = await backupBytes();
        await deleteStoreFiles(store.name);
        const expected = await previewMerge(await openBackupBytes(bytes));
        const property = fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(255), async (at, value) => {
            const spoiled = Uint8Array.from(bytes).fill(value, at, at + 1);
            const result = await openBackupBytes(spoiled)
                .then(previewMerge)
                .catch(error => (error instanceof Refusal ? expected : error));
            expect(result).toEqual(expected);
        });
        await fc.assert(property, {seed: 1, numRuns: 500});
    });

    test('nor does cancelling', async () => {
        const {store, bruno} = await smallWorkspace();
        const backup = await openBackupBytes(await backupBytes());
        await purge(store, [bruno.id]);
        const cancelAtEnd = fraction => (fraction === 1 ? Promise.reject(new Error('cancelled')) : undefined);
        await expect(mergeBackup(backup, cancelAtEnd)).rejects.toThrow('cancelled');
        expect(await nameOf(bruno)).toBeUndefined();
    });
});

describe('restoring into an organisation in use', () => {
    test('adds what is missing, takes what is newer, and keeps later edits and deletions', async () => {
        const {store, ana, bruno, carla, users} = await smallWorkspace();
        const dora = await saveRecord(Customer, {name: 'Dora', ownerId: users.agent.id});
        await updateRecord(Customer, carla.id, {name: 'Carla, edited elsewhere'});
        const backup = await openBackupBytes(await backupBytes());
        await put(store, Customer, [carla]);
        await purge(store, [bruno.id]);
        await updateRecord(Customer, ana.id, {name: 'Ana, edited since'});
        await removeRecord(Customer, dora.id);

        const before = await contentsOf(store);
        const preview = await previewMerge(backup);
        expect(preview).toMatchObject({added: 1, updated: 1, kept: 2, files: 0});
        expect(await contentsOf(store)).toEqual(before);

        expect(await mergeBackup(backup)).toEqual(preview);
        const names = (await db.find(Customer)).map(({name}) => name).sort();
        expect(names).toEqual(['Ana, edited since', 'Bruno', 'Carla, edited elsewhere']);
        expect(await previewMerge(backup)).toMatchObject({added: 0, updated: 0});
    });

    test('is for its own administrator, who stays one', async () => {
        const {store, users, actAs} = await smallWorkspace();
        await put(store, User, [{...users.admin, active: false, updatedAt: Date.now() + 9}]);
        const backup = await openBackupBytes(await backupBytes());
        await put(store, User, [users.admin]);
        await mergeBackup(backup);
        expect((await getRecord(User, users.admin.id)).active).toBe(true);

        const foreign = {...backup, organization: {...backup.organization, id: newId()}};
        await expect(mergeBackup(foreign)).rejects.toThrow('otherOrganization');
        await actAs('supervisor');
        await expect(mergeBackup(backup)).rejects.toThrow('notAllowed');
    });
});
