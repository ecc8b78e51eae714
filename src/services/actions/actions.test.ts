import {beforeEach, expect, test} from 'vitest';
import {describeTrade} from '../../../testing/trade';
import {Customer, HarvestPlan, Product, Property, SalesOrder, TacticalAction} from '../../entities';
import {addDays} from '../../rules/dates';
import {seasonOf} from '../../rules/seasons';
import {saveRecord, updateRecord} from '../database';
import {draftOrderForNeed, orderForAction} from '../insights/followUp';
import {listNeeds} from '../insights/needs';
import {releaseOrder, submitOrder} from '../orders/orders';
import {today} from '../session/clock';
import {readAction} from './actions';
import {proposeAction} from './fitting';

const day = offset => addDays(today(), offset);
const season = seasonOf(day(20));

describeTrade('an action that sells a fungicide, of which a grower lacks 13 cans', shop => {
    let actionId;
    const need = async () => (await listNeeds({seasons: [season], today: today(), shown: 'open'}))[0];
    const progress = async () => (await shop.as('supervisor', () => readAction(actionId, 1))).action.progress;
    const sell = (productId, changes = {}) =>
        submitOrder({
            ...{customerId: shop.customerId, agentId: shop.agentId, season, deliveryDate: day(7)},
            lines: [{productId, quantity: 13, unitPriceCents: 500_00}],
            ...changes,
        });

    beforeEach(async () => {
        const {customerId, cropId, productId} = shop;
        const {id: propertyId} = await saveRecord(Property, {customerId, name: 'Boa Vista', areaHa: 200});
        await saveRecord(HarvestPlan, {
            ...{customerId, propertyId, cropId, season, areaHa: 121, yieldKgHa: 3000},
            ...{plantDate: day(20), harvestDate: day(140)},
            inputs: [{productId, doseHa: 0.5, applications: 1, day: 10, packSize: 5, packPriceCents: 500_00}],
        });
        const action = {title: 'Sell', goal: 'orders', goalCount: 1, deadline: day(9), segment: {season, productId}};
        actionId = (await shop.as('supervisor', () => saveRecord(TacticalAction, action))).id;
    });

    test('counts an order drafted from the opportunity', async () => {
        const {id} = await draftOrderForNeed(await need());
        expect(await progress()).toBe(0);
        await submitOrder({id});
        expect(await progress()).toBe(1);
        expect(await readAction(actionId, 1)).toMatchObject({toReach: {count: 0}, hasReachedSome: true});
        expect(await shop.as('otherAgent', () => readAction(actionId, 1))).toMatchObject({hasReachedSome: false});
    });

    test('takes a confirmed order afterwards, though it closed the gap, but not a second one', async () => {
        const order = await sell(shop.productId, {actionId: null});
        await shop.as('analyst', () => releaseOrder(order, 'Known'));
        expect(await progress()).toBe(0);
        await updateRecord(SalesOrder, order.id, {actionId: await proposeAction(order)});
        await sell(shop.productId);
        expect(await progress()).toBe(1);
    });

    test('counts no other product, no outsider and nothing late', async () => {
        const urea = await shop.as('admin', () => saveRecord(Product, {name: 'Urea', unit: 't', listPriceCents: 1}));
        const outsider = await saveRecord(Customer, {name: 'No plan', ownerId: shop.agentId});
        await sell(urea.id, {actionId});
        await sell(shop.productId, {actionId, customerId: outsider.id});
        await shop.as('supervisor', () => updateRecord(TacticalAction, actionId, {deadline: day(-35)}));
        await sell(shop.productId, {actionId});
        expect(await progress()).toBe(0);
    });

    test('proposes its season and the gap to an order, and itself to a visit', async () => {
        const {customerId, productId} = shop;
        expect(await orderForAction(actionId, customerId)).toEqual({
            season,
            lines: [{productId, quantity: 13, unitPriceCents: 500_00}],
        });
        expect(await proposeAction({customerId, date: day(9)})).toBe(actionId);
        expect(await proposeAction({customerId, date: day(10)})).toBeNull();
    });

    test('a draft of 2 cans is topped up, and is not sold once the product is withdrawn', async () => {
        const {id, lines} = await draftOrderForNeed(await need());
        await updateRecord(SalesOrder, id, {lines: [{...lines[0], quantity: 2}]});
        expect(await draftOrderForNeed(await need())).toMatchObject({id, lines: [{quantity: 13}]});

        await shop.as('admin', () => updateRecord(Product, shop.productId, {active: false}));
        await expect(draftOrderForNeed(await need())).rejects.toThrow('orders.withdrawn');
        await expect(submitOrder({id})).rejects.toThrow('orders.withdrawn');
    });
});
