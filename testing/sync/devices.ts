import {activeAccounts} from '../../server/accounts';
import {issueContractCode} from '../../server/accounts/codes';
import {sha256} from '../../server/files';
import {fileStore} from '../../src/device/files/fileStore';
import {Organization, Product, ReviewEntry, User} from '../../src/entities';
import type {DraftOf, Entity, RecordOf} from '../../src/entities/core/entity';
import {newId} from '../../src/lib/ids';
import type {Actor, Role} from '../../src/rules/roles';
import {unscopedReader} from '../../src/services/database/reader';
import {sql} from '../../src/services/database/sql';
import {openStore, type Store} from '../../src/services/database/store';
import {type Transaction, writeAs} from '../../src/services/database/writer';
import {createApi} from '../../src/services/sync/api';
import {type Conflict, listConflicts, sendAgain, waysOut} from '../../src/services/sync/conflicts';
import {beginFirstUpload} from '../../src/services/sync/firstUpload';
import {type Link, newLink, saveLink} from '../../src/services/sync/link';
import {syncOnce} from '../../src/services/sync/syncOnce';
import {countUnsynced, findRows} from '../../src/services/sync/unsent';
import type {Fetch, TestServer} from './servers';

export const PASSWORD = 'correct horse battery';

export const PRODUCT_ID = newId();

export type Server = Pick<TestServer, 'address' | 'fetch' | 'db' | 'tokens'>;
export type Device = ReturnType<typeof deviceOn>;

/** The app's real data layer and sync client, with a clock and a network that a test can tamper with. */
export function deviceOn(server: Server, store: Store, link: Link, actor: Actor, token: string) {
    const reader = unscopedReader(store);
    const conditions = {
        clockErrorMs: 0,
        /** Stands between the device and the server. */
        network: ((_url, _request, send) => send()) as (
            url: string,
            request: RequestInit,
            send: () => Promise<Response>,
        ) => Promise<Response>,
    };
    const fetch: Fetch = (url, request) => conditions.network(url, request, () => server.fetch(url, request));
    const now = () => Date.now() + conditions.clockErrorMs;
    const run = {store, link, now, api: createApi({address: server.address, token, fetch})};
    const write = async <Result>(work: (transaction: Transaction) => Promise<Result>) => {
        // No two edits, on any devices, share a millisecond.
        await new Promise(resume => setTimeout(resume, 2));
        return writeAs(store, actor, work, now());
    };
    const all = async <E extends Entity>(entity: E) => (await findRows(reader, entity, sql`1`)) as RecordOf<E>[];

    return {
        ...{store, actor, token, run, reader, conditions, write, all, id: actor.userId, api: run.api},
        sync: () => syncOnce(run),
        save: <E extends Entity>(entity: E, draft: DraftOf<E>) => write(tx => tx.save(entity, draft)),
        update: <E extends Entity>(entity: E, id: string, changes: Partial<DraftOf<E>>) =>
            write(tx => tx.update(entity, id, changes)),
        remove: (entity: Entity, id: string) => write(tx => tx.remove(entity, id)),
        /** Whatever the device holds, deleted or out of scope. */
        get: async <E extends Entity>(entity: E, id: string) =>
            ((await findRows(reader, entity, sql`id = ${id}`))[0] ?? null) as RecordOf<E> | null,
        unsynced: async () => (await countUnsynced(reader)).total,
        conflicts: () => listConflicts(reader, {limit: 1000, offset: 0}),
        /** The conflict screen's "Keep what I may change". Returns the fields that it offered. */
        async keepAllowed(conflict: Conflict) {
            const {allowed} = await waysOut(store, conflict, actor);
            await (allowed.length > 0 && sendAgain(store, conflict, actor, allowed, now()));
            return allowed;
        },
        reviews: () => all(ReviewEntry),
        async addFile(content: string) {
            const bytes = new TextEncoder().encode(content);
            await fileStore.write(store.name, sha256(content), bytes);
            return {hash: sha256(content), name: 'photo.jpg', mime: 'image/jpeg', size: bytes.length};
        },
    };
}

/** Skips the password, which costs a deliberate fifth of a second. */
export async function tokenOf({db, tokens}: Server, {orgId, userId}: Omit<Actor, 'role'>): Promise<string> {
    const account = activeAccounts(db).where('orgId', '=', orgId).where('userId', '=', userId);
    return tokens.issue(await account.executeTakeFirstOrThrow(), Date.now());
}

/** A new, empty device of a user that the server knows. */
export async function addDevice(server: Server, actor: Actor): Promise<Device> {
    const store = await openStore(newId());
    const link = newLink(server.address, actor.userId);
    await saveLink(store, link);
    return deviceOn(server, store, link, actor, await tokenOf(server, actor));
}

export const actorOf = ({id, orgId, role}: User): Actor => ({userId: id, orgId, role});

/** Registers the organisation in a database. Its first upload is still to be made. */
export async function registerStore(server: Server, store: Store, admin: User): Promise<Device> {
    const {id: userId, orgId, email} = admin;
    const contractCode = await issueContractCode(server.db);
    const {token} = await createApi(server).register({contractCode, orgId, userId, email, password: PASSWORD});
    return deviceOn(server, store, await beginFirstUpload(store, server.address, userId), actorOf(admin), token);
}

const TEAM = {admin: 'admin', supervisor: 'supervisor', analyst: 'analyst', ana: 'agent', bruno: 'agent'} as const;
export type Member = keyof typeof TEAM;

/** A local organisation with one user of each role and a second agent. */
export async function localOrganization() {
    const store = await openStore(newId());
    const founder: Actor = {orgId: newId(), userId: newId(), role: 'admin'};
    const users = await writeAs(store, founder, async tx => {
        await tx.save(Organization, {id: founder.orgId, name: 'Test co-operative'});
        await tx.save(Product, {id: PRODUCT_ID, name: 'Urea', unit: 'bag', listPriceCents: 100_00});
        const drafts = Object.entries<Role>(TEAM).map(([name, role]) => ({
            ...{name, role, email: `${name}.${founder.orgId}@example.com`},
            id: role === 'admin' ? founder.userId : newId(),
        }));
        return tx.saveMany(User, drafts);
    });
    return {store, users: Object.fromEntries(users.map(user => [user.name, user])) as Record<Member, User>};
}

export type Team = Awaited<ReturnType<typeof joinTeam>>;

/** That organisation on a server, each member with an up-to-date device. */
export async function joinTeam(server: Server) {
    const {store, users} = await localOrganization();
    const devices = {admin: await registerStore(server, store, users.admin)} as Record<Member, Device>;
    for (const name of Object.keys(TEAM) as Member[]) {
        devices[name] ??= await addDevice(server, actorOf(users[name]));
        await devices[name].sync();
    }
    return {...devices, users, close: () => Promise.all(Object.values(devices).map(device => device.store.close()))};
}

export async function syncInTurn(...devices: Device[]): Promise<void> {
    for (const device of devices) {
        await device.sync();
    }
}

/** Ten minutes pass on their clocks, which to the server means that their unsent edits are ten minutes older. */
export function minutesPass(...devices: Device[]): void {
    devices.forEach(({conditions}) => (conditions.clockErrorMs += 600_000));
}
