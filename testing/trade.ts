import {afterAll, afterEach, beforeAll, beforeEach, describe, expect} from 'vitest';
import {Crop, Customer, Product} from '../src/entities';
import {saveRecord} from '../src/services/database';
import {questioning} from '../src/services/doubts';
import {beginSession, sessionState} from '../src/services/session';
import {type Device, joinTeam, type Team} from './sync/devices';
import {startStandIn, type TestServer} from './sync/servers';
import {openEmptyWorkspace} from './workspace';

type Who = 'admin' | 'supervisor' | 'analyst' | 'agent' | 'otherAgent';

export interface Shop {
    as<Result>(who: Who, work: () => Promise<Result>): Promise<Result>;
    agentId: string;
    customerId: string;
    /** A 5 L can at 500.00. */
    productId: string;
    cropId: string;
}

/** The keys of what a save asks about. The answer is no, so nothing is saved if it asks. */
export async function doubtsOf(save: () => Promise<unknown>): Promise<string[]> {
    const keys: string[] = [];
    const note = async (doubts: {key: string}[]) => !keys.push(...doubts.map(({key}) => key));
    await questioning(note, save).catch(error => keys.length > 0 || Promise.reject(error));
    return keys;
}

/** Runs the tests on one shared device, and again with a device each that syncs at every change of user. */
export function describeTrade(subject: string, tests: (shop: Shop) => void): void {
    describe.each(['off', 'on'])(`${subject}, with sync %s`, mode => {
        let server: TestServer | undefined, team: Team | undefined, current: Device | undefined;
        let actAs: (who: Who) => ReturnType<typeof beginSession>;
        const shop = {
            as: (who, work) =>
                actAs(who)
                    .then(work)
                    .finally(() => actAs('agent')),
        } as Shop;

        async function moveTo(who: Who) {
            const {ana, bruno, ...office} = team as Team;
            await current?.sync();
            expect((await current?.conflicts()) ?? []).toEqual([]);
            current = {...office, agent: ana, otherAgent: bruno}[who];
            await current.sync();
            return beginSession(current.store, current.id);
        }

        beforeAll(async () => void (server = mode === 'on' ? await startStandIn() : undefined));
        beforeEach(async () => {
            [team, current] = [server && (await joinTeam(server)), undefined];
            actAs = team ? moveTo : (await openEmptyWorkspace()).actAs;
            await actAs('admin');
            const can = {name: 'Fungicide', unit: 'can', packSize: 5, doseUnit: 'L', listPriceCents: 500_00} as const;
            shop.productId = (await saveRecord(Product, can)).id;
            shop.cropId = (await saveRecord(Crop, {name: 'Maize', cycleDays: 120})).id;
            shop.agentId = (await actAs('agent')).user.id;
            shop.customerId = (await saveRecord(Customer, {name: 'Vânia', status: 'active', ownerId: shop.agentId})).id;
        });
        afterEach(async () => {
            if (team) {
                await moveTo('admin').finally(() => sessionState.setState({session: null}));
                await team.close();
            }
        });
        afterAll(() => server?.close());
        tests(shop);
    });
}
