import {expect, test} from 'vitest';
import {describeTrade, doubtsOf} from '../../../testing/trade';
import {
    CreditProposal,
    Customer,
    HarvestPlan,
    Load,
    Organization,
    Product,
    ProductionReceipt,
    Property,
    SalesOrder,
    Trip,
    User,
    Warehouse,
} from '../../entities';
import {newId} from '../../lib/ids';
import {addDays} from '../../rules/dates';
import {seasonOf} from '../../rules/seasons';
import {orderNumber} from '../../rules/trade/orders';
import {decideProposal, readShortfall} from '../credit/credit';
import {db, saveRecord, updateRecord} from '../database';
import {countWaiting} from '../home/waiting';
import {readBoard} from '../logistics/logistics';
import {approvePrices, listOrders, refusePrices, submitOrder} from '../orders/orders';
import {deleteProduct} from '../products/products';
import {listReceipts, listReceivablePlans} from '../receipts/receipts';
import {currentSession} from '../session';
import {today} from '../session/clock';
import {decideTrip, readTrip} from '../trips/trips';

const day = offset => addDays(today(), offset);
const me = () => currentSession().user.id;
const season = seasonOf(day(17));

describeTrade('slips of everyday work', shop => {
    const order = (unitPriceCents, changes = {}) => ({
        ...{customerId: shop.customerId, agentId: me(), season, date: today(), deliveryDate: day(7)},
        lines: [{productId: shop.productId, quantity: 1, unitPriceCents}],
        ...changes,
    });
    const propose = amountCents =>
        saveRecord(CreditProposal, {
            customerId: shop.customerId,
            agentId: me(),
            date: today(),
            amountCents,
            termDays: 30,
            status: 'submitted',
        });
    const travel = (startOdo, endOdo, changes = {}) =>
        saveRecord(Trip, {agentId: me(), date: today(), status: 'closed', startOdo, endOdo, ...changes});
    const receive = (changes = {}) =>
        saveRecord(ProductionReceipt, {
            ...{
                customerId: shop.customerId,
                cropId: shop.cropId,
                season,
                date: today(),
                grossKg: 30_000,
                tareKg: 10_000,
            },
            ...{moisturePct: 0, impurityPct: 0, moistureBase: 14, moistureFactor: 1.5, impurityBase: 1},
            ...changes,
        });

    test('an old draft is dated the day that it is submitted, and keeps its due date', async () => {
        const {id} = await saveRecord(
            SalesOrder,
            order(500_00, {date: day(-68), deliveryDate: day(-61), dueDate: day(46)}),
        );
        await expect(submitOrder({id})).rejects.toThrow('deliveryDate orders.beforeOrderDate');
        expect(await submitOrder({id, deliveryDate: day(3)})).toMatchObject({date: today(), paymentTermDays: 46});
        expect(await listOrders({search: orderNumber(id)})).toMatchObject([{id}]);
    });

    test('an order for an inactive customer is questioned', async () => {
        await updateRecord(Customer, shop.customerId, {status: 'inactive'});
        expect(await doubtsOf(() => submitOrder(order(500_00)))).toEqual(['orders.inactiveCustomer']);
    });

    test('what an order is short of confirms it, and its agent learns what became of each request', async () => {
        await submitOrder(order(6500_00));
        const newer = await submitOrder(order(8061_00));
        expect(await readShortfall(newer)).toMatchObject({shortCents: 14_561_00, ahead: 1, proposedCents: 0});

        const first = await propose(14_561_00);
        expect(await readShortfall(newer)).toMatchObject({proposedCents: 14_561_00, rejected: null});
        await shop.as('analyst', () => decideProposal(first, 'rejected', 'No guarantee'));
        expect(await readShortfall(newer)).toMatchObject({proposedCents: 0, rejected: {reason: 'No guarantee'}});
        expect(await countWaiting()).toMatchObject({rejectedCredit: 1});

        const second = await propose(14_561_00);
        await shop.as('analyst', () => decideProposal(second, 'approved'));
        expect(await countWaiting()).toMatchObject({rejectedCredit: 0, pendingOrders: 0});
    });

    test('a refused price goes back to its agent', async () => {
        const low = await submitOrder(order(100_00));
        await shop.as('supervisor', () => refusePrices(low, 'Too low'));
        expect(await countWaiting()).toMatchObject({refusedPrices: 1});
    });

    test('nobody approves their own trip or price while another could', async () => {
        const supervisorId = await shop.as('supervisor', async () => me());
        await shop.as('admin', async () => {
            const [trip, low] = [await travel(0, 10), await submitOrder(order(100_00))];
            await expect(decideTrip(trip, 'approved')).rejects.toThrow('trips.ownTrip');
            await expect(approvePrices(low)).rejects.toThrow('orders.ownPrices');
            expect(await countWaiting()).toMatchObject({trips: 0, prices: 0});

            await updateRecord(User, supervisorId, {active: false});
            expect(await decideTrip(trip, 'approved')).toMatchObject({status: 'approved', decidedBy: trip.agentId});
        });
    });

    test('a trip stopped before there was a rate takes the first one', async () => {
        const trip = await travel(1000, 1121, {expenses: [{id: newId(), type: 'toll', amountCents: 30_00}]});
        const setRate = kmRateCents => shop.as('admin', () => updateRecord(Organization, trip.orgId, {kmRateCents}));
        await setRate(120);
        await setRate(150);
        const seen = (await readTrip(trip.id)).trip;
        expect(seen.reimbursementCents).toBe(175_20);
        await shop.as('supervisor', () => decideTrip(seen, 'rejected', 'Which farm?'));
        await setRate(160);
        const corrected = await updateRecord(Trip, trip.id, {purpose: 'Boa Vista', status: 'closed'});
        await shop.as('supervisor', () => decideTrip(corrected, 'approved'));
        expect(await db.get(Trip, trip.id)).toMatchObject({status: 'approved', reimbursementCents: 175_20});
    });

    test('a trip that waited for a rate is approved as it is shown', async () => {
        const {id, orgId} = await travel(1000, 1121);
        await shop.as('admin', () => updateRecord(Organization, orgId, {kmRateCents: 120}));
        await shop.as('supervisor', async () => decideTrip((await readTrip(id)).trip, 'approved'));
        expect(await db.get(Trip, id)).toMatchObject({status: 'approved', reimbursementCents: 145_20});
    });

    test('a trip is not of the future, and its approver is warned of a long or repeated stretch', async () => {
        await expect(travel(0, 10, {date: day(365)})).rejects.toThrow('errors.future');
        expect(await doubtsOf(() => travel(0, 90_000))).toEqual(['trips.veryLong']);
        await travel(1000, 1120);
        expect(await doubtsOf(() => travel(900, 1000))).toEqual([]);
        const {id} = await travel(1100, 1200);
        expect((await shop.as('supervisor', () => readTrip(id))).doubts).toMatchObject([
            {params: {from: '1,100', to: '1,120'}},
        ]);
    });

    test('grain does not come from a plan that is still to be planted', async () => {
        const {customerId, cropId} = shop;
        const {id: propertyId} = await saveRecord(Property, {customerId, name: 'Boa Vista', areaHa: 10});
        const dates = {season, plantDate: day(17), harvestDate: day(137)};
        const plan = await saveRecord(HarvestPlan, {
            customerId,
            propertyId,
            cropId,
            areaHa: 10,
            yieldKgHa: 6000,
            ...dates,
        });
        expect(await listReceivablePlans(customerId, cropId, today())).toEqual([]);
        expect(await listReceivablePlans(customerId, cropId, day(140))).toHaveLength(1);
        await expect(receive({planId: plan.id})).rejects.toThrow('receipts.beforePlanting');
    });

    test('a ticket is entered once, and an impossible or repeated weight is questioned', async () => {
        await receive({ticket: '004711'});
        await expect(receive({ticket: '4711'})).rejects.toThrow('receipts.ticketTwice');
        expect(await doubtsOf(receive)).toEqual(['receipts.sameWeights']);
        expect(await doubtsOf(() => receive({grossKg: 3_000_000}))).toEqual(['receipts.tooHeavy']);
        expect(await listReceipts({search: '04711'})).toHaveLength(1);
    });

    test('a load into our silo adds to the stock, and one of more than the stock is questioned', async () => {
        await shop.as('admin', async () => {
            const {id} = await saveRecord(Warehouse, {name: 'Silo', capacityKg: 1e6});
            const haul = (volumeKg, ends) =>
                doubtsOf(() => saveRecord(Load, {cropId: shop.cropId, date: today(), truck: 'A', volumeKg, ...ends}));
            const [inward, outward] = [
                {origin: 'Farm', destinationId: id},
                {originId: id, destination: 'Port'},
            ];
            expect(await haul(30_000, outward)).toEqual(['logistics.overStock']);
            expect(await haul(37_000_000, inward)).toEqual(['receipts.tooHeavy']);
            expect([await haul(37_000, inward), await haul(30_000, outward)]).toEqual([[], []]);
            expect((await readBoard(today())).months[0]).toMatchObject({
                arrivingKg: 37_000,
                leavingKg: 30_000,
                stockKg: 7000,
            });
        });
    });

    test('a product is listed once, and can be deleted while nothing uses it', async () => {
        await shop.as('admin', async () => {
            await expect(saveRecord(Product, {name: 'FUNGICIDE', unit: 'Can', listPriceCents: 1})).rejects.toThrow(
                'products.exists',
            );
            const undo = await deleteProduct(shop.productId);
            expect(await db.get(Product, shop.productId)).toBeNull();
            await undo();
        });
        await saveRecord(SalesOrder, order(500_00));
        await expect(shop.as('admin', () => deleteProduct(shop.productId))).rejects.toThrow('products.inUse');
    });

    test('a price, rate, discount or capacity with a zero too many or too few is questioned', async () => {
        expect(await doubtsOf(() => submitOrder(order(5000_00)))).toEqual(['doubts.far']);
        await shop.as('admin', async () => {
            const {id: orgId} = currentSession().organization;
            const silo = await saveRecord(Warehouse, {name: 'Silo', capacityKg: 5e6});
            await updateRecord(Organization, orgId, {kmRateCents: 120});
            for (const [entity, id, slip] of [
                [Organization, orgId, {kmRateCents: 1200}],
                [Organization, orgId, {moistureBase: 1.4}],
                [Warehouse, silo.id, {capacityKg: 5e7}],
            ]) {
                expect(await doubtsOf(() => updateRecord(entity, id, slip))).toEqual(['doubts.far']);
            }
        });
    });

    test('an order, a proposal or a warehouse that is entered a second time is questioned', async () => {
        const twice = async save => [await doubtsOf(save), await doubtsOf(save)];
        expect(await twice(() => submitOrder(order(500_00)))).toEqual([[], ['doubts.twin']]);
        expect(await twice(() => propose(1000_00))).toEqual([[], ['doubts.twin']]);
        const addSilo = () => saveRecord(Warehouse, {name: 'Silo', capacityKg: 1});
        expect(await shop.as('admin', () => twice(addSilo))).toEqual([[], ['doubts.twin']]);
    });

    test('the administrator is asked before customers are left with nobody to visit them', () =>
        shop.as('admin', async () => {
            for (const leaving of [{active: false}, {role: 'analyst'}]) {
                const doubts = await doubtsOf(() => updateRecord(User, shop.agentId, leaving));
                expect(doubts).toEqual(['accounts.holdsCustomers']);
            }
            expect(await doubtsOf(() => updateRecord(User, shop.agentId, {role: 'supervisor'}))).toEqual([]);
        }));
});
