import {expect, test} from 'vitest';
import {statementsOf} from '../../../testing/statements';
import {openSampleWorkspace} from '../../../testing/workspace';
import {Customer, HarvestPlan, Product, SalesOrder} from '../../entities';
import {db, sql} from '../database';
import {purgeRecords, putRecords} from '../database/put';
import {needCells} from './needs';

const season = '2026/27';

test('the kept sums follow every kind of change, and sum only what changed', async () => {
    const {store, actAs, users} = await openSampleWorkspace({customers: 30, now: Date.parse('2027-01-06')});
    await actAs('supervisor');
    const kept = () => needCells({seasons: [season]});
    const live = () => needCells({seasons: [season], customerIds: sql`(SELECT id FROM customer)`});
    const plans = await db.find(HarvestPlan, sql`season = ${season} AND inputsCents > 0 GROUP BY customerId`);
    const [order] = await db.find(SalesOrder, sql`season = ${season} AND status = 'confirmed'`);
    const owner = await db.require(Customer, plans[0].customerId);
    const leaver = await db.require(Customer, plans[3].customerId);
    const product = await db.require(Product, plans[0].inputs[0].productId);
    const changes = [
        connection => putRecords(connection, Customer, [{...owner, ownerId: users.supervisor.id}]),
        connection => putRecords(connection, HarvestPlan, [{...plans[1], customerId: owner.id}]),
        connection => putRecords(connection, HarvestPlan, [{...plans[2], deleted: true}]),
        connection => putRecords(connection, SalesOrder, [{...order, status: 'cancelled'}]),
        connection => putRecords(connection, Product, [{...product, listPriceCents: 1}]),
        connection => purgeRecords(connection, Customer, [plans[3].customerId]),
        async connection => {
            await purgeRecords(connection, Customer, [owner.id]);
            await putRecords(connection, Customer, [{...leaver, ownerId: users.supervisor.id}]);
        },
        async connection => {
            await purgeRecords(connection, Customer, [leaver.id]);
            await putRecords(connection, Customer, [leaver]);
        },
    ];
    for (const change of changes) {
        const before = await kept();
        await store.transact(change);
        expect(await kept()).not.toEqual(before);
        expect(await kept()).toEqual(await live());
    }
    expect((await statementsOf(kept)).filter(({text}) => text.includes('planApplication'))).toEqual([]);
});

test('totals that are asked for together build the sums once', async () => {
    const {actAs} = await openSampleWorkspace({customers: 30, now: Date.parse('2027-01-06')});
    await actAs('supervisor');
    const statements = await statementsOf(() => Promise.all([1, 2].map(() => needCells({seasons: [season]}))));
    expect(statements.filter(({text}) => text.includes('planApplication'))).toHaveLength(1);
});
