import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {text} from 'node:stream/consumers';
import {promisify} from 'node:util';
import {SMTPServer} from 'smtp-server';
import {beforeAll, describe, expect, onTestFinished, test} from 'vitest';
import {version} from '../package.json';
import {Attachment, Customer} from '../src/entities';
import {newId} from '../src/lib/ids';
import {createApi} from '../src/services/sync/api';
import {pushUnchecked} from '../testing/sync/contract';
import {addDevice, joinTeam, PASSWORD} from '../testing/sync/devices';
import {buildCommand, startServerProcess} from '../testing/sync/serverProcess';
import {createPostgresDatabase, POSTGRES_URL, scratchFolder} from '../testing/sync/servers';
import {authenticate} from './accounts';
import {openDatabase} from './database';

let command;
beforeAll(async () => {
    command = await buildCommand();
});

const run = async (env, ...args) =>
    (await promisify(execFile)(process.execPath, [command, ...args], {env})).stdout.trim();

async function start(variables = {}) {
    const server = await startServerProcess(command, variables);
    onTestFinished(server.close);
    return server;
}

async function onPostgres() {
    const {url, drop} = await createPostgresDatabase();
    onTestFinished(drop);
    return {DATABASE_URL: url};
}

test('it gives its version and help, and names a bad setting', async () => {
    expect(await run({}, '--version')).toBe(version);
    expect(await run({}, '--help')).toContain('DATA_DIR');
    await expect(run({PORT: 'eighty', DATA_DIR: scratchFolder()})).rejects.toThrow('PORT');
});

test('a contract code and an administrator’s reset work; old tokens end; the log has no secret; it stops cleanly', async () => {
    const server = await startServerProcess(command, {LOG_LEVEL: 'info'});
    const api = createApi(server);
    const [email, contractCode] = ['marta@example.com', await run(server.env, 'contract')];
    const {token} = await api.register({contractCode, email, password: PASSWORD, orgId: newId(), userId: newId()});
    await expect(run(server.env, 'reset-admin', 'nobody@example.com')).rejects.toThrow('No active administrator');
    const code = await run(server.env, 'reset-admin', 'Marta@example.com');
    const renewed = await api.resetPassword({email, code, password: 'a newer secret'});

    const pullWith = bearer => createApi({...server, token: bearer}).pull({deviceId: newId(), epoch: 0, cursor: null});
    await expect(pullWith(token)).rejects.toMatchObject({status: 401});
    await pullWith(renewed.token);
    const inAMonth = {...server, now: () => Date.now() + 31 * 86_400_000};
    await expect(authenticate(inAMonth, `Bearer ${renewed.token}`)).rejects.toMatchObject({status: 401});
    expect(await (await fetch(`${server.address}/health`)).json()).toEqual({status: 'ok'});

    expect(await server.close()).toBe(0);
    const log = server.logs.join('');
    expect(
        log
            .trim()
            .split('\n')
            .map(line => JSON.parse(line).req?.url),
    ).toContain('/api/reset');
    for (const secret of [PASSWORD, 'a newer secret', token, renewed.token, code, contractCode, email]) {
        expect(log).not.toContain(secret);
    }
});

test('a code goes by e-mail to a known address only, and the replies are the same, for a refused recipient too', async () => {
    const inbox = [];
    const smtp = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        onRcptTo: ({address}, _session, done) =>
            done(address.startsWith('bruno') ? new Error(`No mailbox ${address}`) : undefined),
        onData: (message, {envelope}, done) =>
            text(message).then(body => done(void inbox.push({to: envelope.rcptTo[0].address, body}))),
    });
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => smtp.close());
    const server = await start({
        SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
        MAIL_FROM: 'crm@example.com',
    });
    const {users} = await joinTeam(server);
    const {email} = users.ana;
    const api = createApi(server);

    expect(await api.mailCode({email: users.bruno.email})).toEqual({sendsEmail: true});
    await expect.poll(() => server.logs.join(''), {timeout: 20_000}).toContain('"responseCode":550');
    expect(server.logs.join('')).not.toContain(users.bruno.email);

    expect(await api.mailCode({email: 'nobody@example.com'})).toEqual(await api.mailCode({email}));
    await expect.poll(() => inbox, {timeout: 20_000}).toMatchObject([{to: email}]);
    const [code] = /^\w{4}-\w{4}-\w{4}/m.exec(inbox[0].body);
    expect(await api.resetPassword({email, code, password: PASSWORD})).toMatchObject({role: 'agent'});
});

test('nothing is neither backed up nor restored, and a restore repairs files and can be undone', async () => {
    const empty = scratchFolder();
    await expect(run({DATA_DIR: scratchFolder()}, 'backup', join(empty, 'new'))).rejects.toThrow('no organisation');
    expect(existsSync(join(empty, 'new'))).toBe(false);
    const {env, ...server} = await start();
    await (await openDatabase(join(empty, 'backup.sqlite'))).destroy();
    await expect(run(env, 'restore', empty, '--yes')).rejects.toThrow('Nothing was changed');

    const {ana} = await joinTeam(server);
    const {id, orgId} = await ana.save(Customer, {name: 'Odete', ownerId: ana.id});
    const {file} = await ana.save(Attachment, {customerId: id, recordId: id, file: await ana.addFile('a photo')});
    await ana.sync();
    const folder = scratchFolder();
    expect(await run(env, 'backup', folder)).toContain('organisations: 1, users: 5, records: 9, files: 1');
    await joinTeam(server);
    const photo = join(server.filesFolder, orgId, file.hash);
    writeFileSync(photo, 'a ph');
    await expect(run(env, 'backup', scratchFolder())).rejects.toThrow(`${photo} is damaged`);

    const [, keptIn] = /Replaced organisations: 2, users: 10.* restore (.*)/.exec(
        await run(env, 'restore', folder, '--yes'),
    );
    expect(readFileSync(photo, 'utf8')).toBe('a photo');
    expect(await run(env, 'restore', keptIn, '--yes')).toContain('It holds organisations: 2, users: 10');
});

test.skipIf(!POSTGRES_URL)('a command that forgets DATABASE_URL says so', async () => {
    const {DATA_DIR} = (await start(await onPostgres())).env;
    await expect(run({DATA_DIR}, 'backup', scratchFolder())).rejects.toThrow('runs on PostgreSQL');
    expect(existsSync(join(DATA_DIR, 'field-crm.sqlite'))).toBe(false);
});

for (const [name, variables, isSkipped] of [
    ['SQLite', async () => ({}), false],
    ['PostgreSQL', onPostgres, !POSTGRES_URL],
]) {
    describe.skipIf(isSkipped)(`on ${name}`, () => {
        test('kill -9 during pushes loses nothing acknowledged', async () => {
            const server = await start(await variables());
            const {ana, supervisor} = await joinTeam(server);
            const model = await ana.save(Customer, {name: 'Grower', ownerId: ana.id});
            const acknowledged = [];
            const pushUntilCut = async () => {
                for (;;) {
                    const batch = Array.from({length: 20}, () => ({...model, id: newId()}));
                    await pushUnchecked(ana, Customer, ...batch);
                    acknowledged.push(...batch.map(({id}) => id));
                }
            };
            for (let round = 1; round <= 3; round++) {
                const writers = Promise.allSettled([pushUntilCut(), pushUntilCut(), pushUntilCut()]);
                const target = acknowledged.length + 200;
                await expect.poll(() => acknowledged.length, {interval: 5, timeout: 30_000}).toBeGreaterThan(target);
                await server.killAndRestart();
                await writers;
            }
            await supervisor.sync();
            const held = new Set((await supervisor.all(Customer)).map(({id}) => id));
            expect(acknowledged.filter(id => !held.has(id))).toEqual([]);
        });

        test('a running SQLite server’s backup restores into a running one', async () => {
            const [source, target] = [await start(), await start(await variables())];
            const {ana} = await joinTeam(source);
            await ana.write(tx => tx.saveMany(Customer, Array(2100).fill({name: 'Grower', ownerId: ana.id})));
            await ana.sync();
            const folder = scratchFolder();
            await expect(run(target.env, 'restore', folder, '--yes')).rejects.toThrow('finished backup');
            await run(source.env, 'backup', folder);
            await expect(run(source.env, 'backup', folder)).rejects.toThrow('not empty');
            await expect(run(target.env, 'restore', folder)).rejects.toThrow('--yes');
            await run(target.env, 'restore', folder, '--yes');

            const tablet = await addDevice(target, ana.actor);
            await tablet.sync();
            expect(await tablet.all(Customer)).toHaveLength(2100);
        });
    });
}
