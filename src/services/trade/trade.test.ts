import {weigh} from '../../rules/trade/weighing';
import {beforeEach, describe, expect, test} from 'vitest';
import {openEmptyWorkspace, openSampleWorkspace} from '../../../testing/workspace';
import {
    CreditProposal,
    Crop,
    Customer,
    HarvestPlan,
    Load,
    Organization,
    Product,
    ProductionReceipt,
    Property,
    SalesOrder,
    Trip,
    Warehouse,
    YieldEstimate,
} from '../../entities';
import {creditPosition} from '../../entities/credit';
import {newId} from '../../lib/ids';
import {db, saveRecord, updateRecord} from '../database';
import {decideProposal} from '../credit/credit';
import {readBoard} from '../logistics/logistics';
import {lookupThrough} from './lookup';
import {approvePrices, cancelOrder, listOrders, markPaid, releaseOrder} from '../orders/orders';
import {decideTrip, saveExpense} from '../trips/trips';
import {countWaiting} from '../home/waiting';

const date = '2027-01-06';
let workspace, customerId, agentId, productId, cropId;

async function as(who, work) {
    await workspace.actAs(who);
    try {
        return await work();
    } finally {
        await workspace.actAs('agent');
    }
}
const order = (unitPriceCents, changes = {}) =>
    saveRecord(SalesOrder, {
        customerId,
        agentId,
        date,
        deliveryDate: date,
        season: '2026/27',
        status: 'pending_credit',
        lines: [{productId, quantity: 1, unitPriceCents}],
        ...changes,
    });
const propose = amountCents =>
    saveRecord(CreditProposal, {customerId, agentId, date, amountCents, termDays: 30, status: 'submitted'});
const approve = async amountCents => {
    const {id} = await propose(amountCents);
    return as('analyst', async () => decideProposal(await db.require(CreditProposal, id), 'approved'));
};
const statusOf = async ({id}) => (await db.require(SalesOrder, id)).status;
const receive = (changes = {}) =>
    saveRecord(ProductionReceipt, {
        customerId,
        cropId,
        date,
        season: '2026/27',
        grossKg: 30_000,
        tareKg: 10_000,
        moisturePct: 16,
        impurityPct: 2,
        moistureBase: 40,
        moistureFactor: 0,
        impurityBase: 40,
        ...changes,
    });
const setOrganization = changes => as('admin', () => updateRecord(Organization, workspace.sample.orgId, changes));

beforeEach(async () => {
    workspace = await openEmptyWorkspace();
    agentId = workspace.users.agent.id;
    customerId = (await saveRecord(Customer, {name: 'Vânia', ownerId: agentId})).id;
    productId = (await as('admin', () => saveRecord(Product, {name: 'Urea', unit: 'bag', listPriceCents: 3435}))).id;
    cropId = (await as('admin', () => saveRecord(Crop, {name: 'Soy', cycleDays: 120}))).id;
});

describe('the credit check', () => {
    test('with 100,000 approved and 30,000 unpaid, 70,000.00 confirms and 70,000.01 waits', async () => {
        await approve(100_000_00);
        await order(30_000_00);
        expect((await order(70_000_01)).status).toBe('pending_credit');
        expect((await order(70_000_00)).status).toBe('confirmed');
    });

    test('an agent cannot confirm an order by saying so', async () => {
        expect((await order(5000, {status: 'confirmed'})).status).toBe('pending_credit');
        await expect(order(5000, {release: {userId: agentId, reason: 'mine'}})).rejects.toThrow('notAllowed');
    });

    test('pending orders are confirmed, oldest first, as credit is approved, paid or freed', async () => {
        const [first, second, third] = [await order(60_00), await order(60_00), await order(60_00)];
        await approve(100_00);
        expect([await statusOf(first), await statusOf(second)]).toEqual(['confirmed', 'pending_credit']);
        await as('analyst', () => markPaid(first.id, date));
        expect([await statusOf(second), await statusOf(third)]).toEqual(['confirmed', 'pending_credit']);
        await cancelOrder(second.id);
        expect(await statusOf(third)).toBe('confirmed');
        await expect(cancelOrder(first.id)).rejects.toThrow('onlyConfirmedIsPaid');
    });

    test('an order cannot be paid on a day that has not come', async () => {
        await approve(100_00);
        const {id} = await order(60_00);
        await expect(as('analyst', () => markPaid(id, '2072-01-06'))).rejects.toMatchObject({
            problems: [{path: 'paidDate'}],
        });
    });

    test('credit closes when its term ends', async () => {
        const {decidedAt} = await approve(100_00);
        const openAfter = async days =>
            (await creditPosition(customerId, lookupThrough(db), decidedAt + days * 86_400_000)).openCreditCents;
        expect([await openAfter(29.9), await openAfter(30)]).toEqual([100_00, 0]);
    });

    test('a released order is confirmed and frozen', async () => {
        const {id, lines} = await order(5000);
        await expect(as('analyst', async () => releaseOrder(await db.require(SalesOrder, id), ' '))).rejects.toThrow(
            'release.reason',
        );
        expect(
            (await as('analyst', async () => releaseOrder(await db.require(SalesOrder, id), 'Pays cash'))).status,
        ).toBe('confirmed');
        await expect(updateRecord(SalesOrder, id, {lines: [{...lines[0], quantity: 9}]})).rejects.toThrow('frozen');
    });

    test('rejecting needs a reason, and a decided proposal is frozen', async () => {
        const {id} = await propose(100_00);
        await expect(
            as('analyst', async () => decideProposal(await db.require(CreditProposal, id), 'rejected')),
        ).rejects.toThrow('reasonRequired');
        await as('analyst', async () =>
            decideProposal(await db.require(CreditProposal, id), 'rejected', 'No guarantees'),
        );
        await expect(updateRecord(CreditProposal, id, {amountCents: 1})).rejects.toThrow('frozen');
    });
});

test('a low price keeps the order in draft until a supervisor approves those very lines', async () => {
    expect((await order(2748)).status).toBe('pending_credit');
    const low = await order(2747);
    expect(low).toMatchObject({status: 'draft', awaitsPriceApproval: true});
    await expect(approvePrices(low)).rejects.toThrow('notAllowed');
    expect((await as('supervisor', () => approvePrices(low))).status).toBe('pending_credit');

    const cheaper = await updateRecord(SalesOrder, low.id, {lines: [{productId, quantity: 1, unitPriceCents: 1}]});
    expect(cheaper).toMatchObject({status: 'draft', awaitsPriceApproval: true});
});

describe('receipts', () => {
    test("take the organisation's table, whatever was sent, and keep it", async () => {
        const {id, netKg} = await receive();
        expect(netKg).toBe(19_200);
        await setOrganization({moistureBase: 16});
        expect((await updateRecord(ProductionReceipt, id, {date: '2027-01-05'})).netKg).toBe(19_200);
        expect((await receive()).netKg).toBe(19_800);
    });

    test.each([
        [{grossKg: 10_000}, 'grossKg'],
        [{moisturePct: 40.1}, 'moisturePct'],
        [{impurityPct: -1}, 'impurityPct'],
        [{date: '2072-01-06'}, 'date'],
    ])('refuse %j by its field', async (changes, path) => {
        await expect(receive(changes)).rejects.toMatchObject({problems: [{path}]});
    });

    test('show discounts that add up to the net weight', async () => {
        const receipt = await receive({grossKg: 27_080, tareKg: 17_740, moisturePct: 16.9, impurityPct: 1.4});
        expect(weigh(receipt)).toMatchObject({loadKg: 9340, moistureKg: 406, impurityKg: 38, netKg: 8896});
    });

    test('refuse discounts that leave nothing', async () => {
        await setOrganization({moistureFactor: 4});
        await expect(receive({moisturePct: 40})).rejects.toThrow('nothingLeft');
    });
});

test('a trip locks when stopped, keeps its rate, and reopens when rejected', async () => {
    await setOrganization({kmRateCents: 120});
    const {id} = await saveRecord(Trip, {agentId, date, startOdo: 1000});
    await expect(saveRecord(Trip, {agentId, date, startOdo: 1})).rejects.toThrow('alreadyOpen');
    await expect(updateRecord(Trip, id, {status: 'closed', endOdo: 999})).rejects.toThrow('endOdo');
    await updateRecord(Trip, id, {status: 'closed', endOdo: 1120});
    const toll = {id: newId(), type: 'toll', amountCents: 30_00};
    await expect(saveExpense(id, toll)).rejects.toThrow('frozen');

    await setOrganization({kmRateCents: 999});
    await as('supervisor', async () => decideTrip(await db.require(Trip, id), 'rejected', 'The toll is missing'));
    expect((await saveExpense(id, toll)).reimbursementCents).toBe(174_00);
});

test('the board counts delivered grain once, follows the latest estimate and ignores transfers', async () => {
    const [home, other] = await as('admin', () =>
        Promise.all(['A', 'B'].map(name => saveRecord(Warehouse, {name, capacityKg: 100_000}))),
    );
    const {id: propertyId} = await saveRecord(Property, {customerId, name: 'Farm', areaHa: 100});
    const plan = await saveRecord(HarvestPlan, {
        customerId,
        propertyId,
        cropId,
        season: '2026/27',
        areaHa: 100,
        yieldKgHa: 3500,
        plantDate: '2026-10-10',
        harvestDate: '2027-02-10',
    });
    await saveRecord(YieldEstimate, {
        customerId,
        planId: plan.id,
        date: '2026-12-20',
        yieldKgHa: 3000,
        cause: 'drought',
    });
    await receive({planId: plan.id});
    await receive({date: '2026-03-01', season: '2025/26'});
    await workspace.actAs('supervisor');
    const load = {cropId, date: '2027-03-02', volumeKg: 30_000, truck: 'T', originId: home.id};
    await saveRecord(Load, {...load, destination: 'Port'});
    await saveRecord(Load, {...load, destinationId: other.id});

    const {months, capacityKg, openingKg} = await readBoard(date);
    expect([capacityKg, openingKg]).toEqual([200_000, 19_200]);
    expect(
        months.slice(0, 3).map(month => [month.receivedKg[cropId], month.expectedKg[cropId], month.stockKg]),
    ).toEqual([
        [19_200, 0, 38_400],
        [0, 280_800, 319_200],
        [0, 0, 289_200],
    ]);
});

test('the demo has something waiting for each role, in any month', async () => {
    for (const day of ['2027-01-06', '2027-06-15', '2027-11-20']) {
        const demo = await openSampleWorkspace({seed: 2027, now: Date.parse(day)});
        await demo.actAs('supervisor');
        const {proposals, pendingOrders, prices, trips} = await countWaiting();
        expect(Math.min(proposals, pendingOrders, prices, trips)).toBeGreaterThan(0);
        expect((await listOrders({view: 'unpaid'})).length).toBeGreaterThan(0);
    }
});
