import {sql} from 'kysely';
import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import {readdirSync, readFileSync, renameSync, rmSync, writeFileSync} from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import {join} from 'node:path';
import {buffer} from 'node:stream/consumers';
import {expect, onTestFinished, test} from 'vitest';
import {Attachment, Customer, Property} from '../src/entities';
import {newId} from '../src/lib/ids';
import {DAY_MS} from '../src/rules/dates';
import {createApi} from '../src/services/sync/api';
import {pushUnchecked} from '../testing/sync/contract';
import {joinTeam, syncInTurn} from '../testing/sync/devices';
import {buildCommand, startServerProcess} from '../testing/sync/serverProcess';
import {createPostgresDatabase, POSTGRES_URL, scratchFolder, startServer} from '../testing/sync/servers';
import {startWeakLink} from '../testing/sync/weakLink';
import {filesIn} from './files';

async function started(starting = startServer()) {
    const server = await starting;
    onTestFinished(async () => void (await server.close()));
    return server;
}

async function health({address}) {
    const reply = await fetch(`${address}/health`);
    return [reply.status, (await reply.json()).failing];
}

async function addPhoto(device, content) {
    const {id} = await device.save(Customer, {name: 'Odete', ownerId: device.id});
    return (await device.save(Attachment, {customerId: id, recordId: id, file: await device.addFile(content)})).file;
}

test('the app is compressed without a proxy', async () => {
    const web = scratchFolder();
    const script = 'run();'.repeat(1000);
    writeFileSync(join(web, 'app.js'), script);
    const reply = await fetch(`${(await started(startServer({}, web))).address}/app.js`);
    expect([reply.headers.get('content-encoding'), await reply.text()]).toEqual(['gzip', script]);
});

test('with a 1 GB heap, pushes full of text for coordinates get short refusals', async () => {
    const server = await started(startServerProcess(await buildCommand(), {NODE_OPTIONS: '--max-old-space-size=1024'}));
    const {ana} = await joinTeam(server);
    const customer = await ana.save(Customer, {name: 'Odete', ownerId: ana.id});
    const farmOf = vertices => ({
        ...customer,
        id: newId(),
        customerId: customer.id,
        boundary: [[Array(vertices).fill(['a', 'b'])]],
    });
    await expect(pushUnchecked(ana, Property, farmOf(1_400_000))).rejects.toMatchObject({status: 413});
    const results = await pushUnchecked(ana, Property, farmOf(160_000));
    expect(results).toMatchObject([{status: 'refused'}]);
    expect(JSON.stringify(results).length).toBeLessThan(5000);
    expect(await health(server)).toEqual([200, undefined]);
});

test('a failed upload leaves nothing, an abandoned one goes in a week, and /health tells when writes fail', async () => {
    const server = await started();
    const {ana} = await joinTeam(server);
    const {hash} = await addPhoto(ana, 'x'.repeat(100_000));
    ana.conditions.network = (url, _request, send) => (/offset=[^0]/.test(url) ? Promise.reject(new Error()) : send());
    await expect(ana.sync()).rejects.toThrow('unreachable');
    const stored = () => readdirSync(join(server.filesFolder, ana.actor.orgId));
    await filesIn(server.filesFolder).sweep(Date.now() + 6 * DAY_MS);
    expect(stored()).toHaveLength(1);
    await filesIn(server.filesFolder).sweep(Date.now() + 8 * DAY_MS);
    expect(stored()).toEqual([]);
    await expect(ana.api.upload(hash, Buffer.from('other bytes'))).rejects.toThrow('damaged');
    expect(stored()).toEqual([]);

    renameSync(server.filesFolder, `${server.filesFolder}.away`);
    writeFileSync(server.filesFolder, '');
    expect(await health(server)).toEqual([503, ['files']]);
    rmSync(server.filesFolder);
    expect(await health(server)).toEqual([200, undefined]);

    await sql`PRAGMA max_page_count = 1`.execute(server.db);
    await ana.save(Customer, {name: 'Too much', notes: 'x'.repeat(10_000), ownerId: ana.id});
    await expect(ana.sync()).rejects.toThrow('serverFailed');
    expect(await health(server)).toEqual([503, ['writes']]);
});

test.skipIf(!POSTGRES_URL)(
    'while PostgreSQL stalls every call fails in good time, and afterwards all is well',
    async () => {
        const {url, drop} = await createPostgresDatabase();
        onTestFinished(drop);
        const link = await startWeakLink(new URL(url).port || 5432);
        onTestFinished(link.close);
        const DATABASE_URL = Object.assign(new URL(url), {host: `127.0.0.1:${link.port}`}).href;
        const server = await started(startServer({DATABASE_URL, DATABASE_TIMEOUT: '3'}));
        const {ana, supervisor} = await joinTeam(server);
        await ana.save(Customer, {name: 'Odete', ownerId: ana.id});

        link.conditions.isStalled = true;
        // More calls than the pool has connections.
        const checks = Promise.all(Array.from({length: 12}, () => health(server)));
        await expect(ana.sync()).rejects.toThrow('serverFailed');
        expect(await checks).toEqual(Array(12).fill([503, ['database']]));

        link.conditions.isStalled = false;
        await expect.poll(() => health(server), {timeout: 20_000}).toEqual([200, undefined]);
        await syncInTurn(ana, supervisor);
        expect(await supervisor.all(Customer)).toHaveLength(1);
    },
);

test('behind an HTTPS proxy that passes 1 MB, a larger file arrives and each user has her own address', async () => {
    const server = await started(startServer({TRUST_PROXY: '127.0.0.1'}));
    const pem = join(scratchFolder(), 'proxy.pem');
    const options = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=proxy -addext subjectAltName=IP:127.0.0.1';
    execFileSync('openssl', [...options.split(' '), '-keyout', pem, '-out', pem], {stdio: 'ignore'});
    const cert = readFileSync(pem);
    const proxy = https.createServer({key: cert, cert}, (request, reply) => {
        if (Number(request.headers['content-length']) > 2 ** 20) {
            return request.resume().on('end', () => reply.writeHead(413).end());
        }
        const headers = {...request.headers, 'x-forwarded-for': '203.0.113.7'};
        request.pipe(
            http.request(server.address + request.url, {method: request.method, headers}, answer =>
                answer.pipe(reply.writeHead(answer.statusCode, answer.headers)),
            ),
        );
    });
    await once(proxy.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void proxy.close());
    async function fetchOverTls(url, {method, headers, body}) {
        const [answer] = await once(https.request(url, {method, headers, ca: cert}).end(body), 'response');
        return new Response(await buffer(answer), {status: answer.statusCode, headers: answer.headers});
    }
    const front = {...server, address: `https://127.0.0.1:${proxy.address().port}`, fetch: fetchOverTls};

    const {ana, supervisor} = await joinTeam(front);
    const {hash, size} = await addPhoto(ana, 'x'.repeat(3_000_000));
    await syncInTurn(ana, supervisor);
    expect((await supervisor.api.download(hash)).length).toBe(size);
    await expect(createApi(front).signIn({email: 'ana@example.com', password: 'a guess'})).rejects.toThrow();
    expect(await server.db.selectFrom('attempts').select(['key', 'count']).execute()).toContainEqual({
        key: '203.0.113.7',
        count: 1,
    });
});
