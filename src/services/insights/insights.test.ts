import {beforeEach, describe, expect, test} from 'vitest';
import {openEmptyWorkspace, openSampleWorkspace} from '../../../testing/workspace';
import {
    CreditProposal,
    Crop,
    Customer,
    HarvestPlan,
    Product,
    ProductionReceipt,
    Property,
    SalesOrder,
    TacticalAction,
    Visit,
} from '../../entities';
import {addDays} from '../../rules/dates';
import {newId} from '../../lib/ids';
import {proposeClasses} from '../../rules/insights/classes';
import {deliveryShareOf} from '../../rules/insights/shares';
import {seasonOf, shiftSeason} from '../../rules/seasons';
import {listOverdueActions, readAction} from '../actions/actions';
import {today} from '../session/clock';
import {db, saveRecord, updateRecord} from '../database';
import {listDue} from '../visits/due';
import {upcomingReminders} from '../reminders';
import {decideProposal} from '../credit/credit';
import {readEvaluation, totalOf} from './evaluation';
import {bookVisitForNeed, draftOrderForNeed, draftOrderForVisit} from './followUp';
import {listConverted, readGlance, readSeasonSales} from './glance';
import {listNeeds, listNeedsWithTotals} from './needs';
import {signalsOf} from './signals';

const day = offset => addDays(today(), offset);
const season = seasonOf(day(20));
let workspace, customerId, propertyId, agentId, productId, cropId;

async function as(who, work) {
    await workspace.actAs(who);
    const result = await work();
    await workspace.actAs('agent');
    return result;
}
const plan = (changes = {}) =>
    saveRecord(HarvestPlan, {
        customerId,
        propertyId,
        cropId,
        season,
        areaHa: 121,
        yieldKgHa: 3000,
        plantDate: day(20),
        harvestDate: day(140),
        inputs: [
            {productId, doseHa: 0.5, applications: 3, day: 10, intervalDays: 15, packSize: 5, packPriceCents: 500_00},
        ],
        ...changes,
    });
const order = (packs, changes = {}) =>
    saveRecord(SalesOrder, {
        customerId,
        agentId,
        season,
        date: today(),
        deliveryDate: today(),
        status: 'pending_credit',
        lines: [{productId, quantity: packs, unitPriceCents: 500_00}],
        ...changes,
    });
const approveCredit = async termDays => {
    const {id} = await saveRecord(CreditProposal, {
        customerId,
        agentId,
        date: today(),
        amountCents: 100_000_00,
        termDays,
        status: 'submitted',
    });
    await as('analyst', async () => decideProposal(await db.require(CreditProposal, id), 'approved'));
};
const needs = () => listNeeds({seasons: [season], today: today(), shown: 'open'});
const signals = async () => (await signalsOf(customerId, today())).map(signal => signal.key.split('.').pop());

beforeEach(async () => {
    workspace = await openEmptyWorkspace();
    agentId = workspace.users.agent.id;
    customerId = (await saveRecord(Customer, {name: 'Vânia', ownerId: agentId})).id;
    propertyId = (await saveRecord(Property, {customerId, name: 'Farm', areaHa: 121})).id;
    await as('admin', async () => {
        productId = (
            await saveRecord(Product, {
                name: 'Fungicide',
                unit: 'can',
                doseUnit: 'L',
                packSize: 5,
                listPriceCents: 500_00,
            })
        ).id;
        cropId = (await saveRecord(Crop, {name: 'Soy', cycleDays: 120})).id;
    });
});

describe('opportunities', () => {
    test('121 ha × 0.5 L × 3 is 181.5 L; with 100 L ordered, 81.5 L are needed by the second application', async () => {
        await plan();
        expect(await needs()).toMatchObject([{needed: 181.5, gap: 181.5, gapCents: 18_150_00, neededBy: day(30)}]);
        await order(20);
        await order(7, {status: 'draft'});
        await order(7, {status: 'cancelled'});
        await order(7, {season: shiftSeason(season, -1)});
        expect(await needs()).toMatchObject([{ordered: 100, gap: 81.5, gapCents: 8_150_00, neededBy: day(45)}]);
    });

    test('one tap drafts whole packs, and a second adds nothing', async () => {
        await plan();
        const [need] = await needs();
        await draftOrderForNeed(need);
        const draft = await draftOrderForNeed(need);
        expect(await db.find(SalesOrder)).toMatchObject([
            {status: 'draft', season, lines: [{productId, quantity: 37}]},
        ]);
        await updateRecord(SalesOrder, draft.id, {status: 'pending_credit'});
        expect(await needs()).toEqual([]);
    });

    test('a second opportunity joins the visit that the first booked', async () => {
        await plan();
        const [need] = await needs();
        await bookVisitForNeed(need, 'Fungicide');
        expect((await bookVisitForNeed(need, 'Fungicide')).undo).toBeUndefined();
        const {undo} = await bookVisitForNeed(need, 'Urea');
        expect(await db.find(Visit)).toMatchObject([{purpose: 'Fungicide, Urea'}]);
        await undo();
        expect(await db.find(Visit)).toMatchObject([{purpose: 'Fungicide'}]);
    });

    test('inputs make a customer due only while the next application is not covered', async () => {
        await plan({plantDate: day(5)});
        const isDue = async () =>
            (await listDue(agentId)).some(({reasons}) => reasons.some(({key}) => key === 'opportunities.dueReason'));
        expect(await isDue()).toBe(true);
        await order(13);
        expect(await isDue()).toBe(false);
    });

    test('one tap books a visit, whose recommendations draft an order', async () => {
        await plan();
        const {date} = await bookVisitForNeed((await needs())[0], 'Fungicide');
        const [visit] = await db.find(Visit);
        expect(visit).toMatchObject({date, propertyId, purpose: 'Fungicide'});
        const advice = areaHa => ({id: newId(), productId, dosePerHa: 0.4, areaHa});
        await updateRecord(Visit, visit.id, {recommendations: [advice(30), advice(20)]});
        expect(await draftOrderForVisit(visit.id)).toMatchObject({visitId: visit.id, lines: [{quantity: 4}]});
    });
});

describe('the evaluation', () => {
    test('share of wallet is unknown without a plan', async () => {
        const thisSeason = {season: seasonOf(today())};
        await approveCredit(300);
        await order(20, thisSeason);
        expect((await readEvaluation(customerId)).latest.walletShare).toBeNull();
        await plan({...thisSeason, plantDate: today()});
        expect((await readEvaluation(customerId)).latest.walletShare).toBeCloseTo(10_000 / 18_150, 10);
    });

    test('sets each figure against the 12 months before', async () => {
        await approveCredit(300);
        await order(2);
        await order(10, {date: day(-400)});
        const {latest, earlier} = await readEvaluation(customerId);
        expect([latest.purchases, earlier.purchases, latest.unpaid, earlier.unpaid].map(totalOf)).toEqual([
            1000_00, 5000_00, 6000_00, 5000_00,
        ]);
        expect([latest.openCredit, earlier.openCredit].map(totalOf)).toEqual([100_000_00, 0]);
        expect(await signals()).toContain('falling');
    });

    test('delivery share goes by stated outlets, else by plans, else is unknown', () => {
        expect(deliveryShareOf(300, [100, null], 1000)).toEqual({basis: 'outlets', fraction: 0.75});
        expect(deliveryShareOf(300, [null], 1000)).toEqual({basis: 'plans', fraction: 0.3});
        expect(deliveryShareOf(300, [], 0)).toBeNull();
    });
});

describe('signals', () => {
    test('a large prospect is due until visited', async () => {
        expect((await listDue(agentId))[0].reasons.map(reason => reason.key)).toContain(
            'evaluation.signals.largeProspect',
        );
        await saveRecord(Visit, {customerId, agentId, date: day(-1), zone: 'UTC', status: 'done'});
        expect(await signals()).toEqual([]);
    });

    test('a harvest with under half delivered', async () => {
        const past = {season: seasonOf(day(-150)), plantDate: day(-150), harvestDate: day(-30), areaHa: 10};
        await plan(past);
        expect(await signals()).toContain('littleDelivered');
        await saveRecord(ProductionReceipt, {
            customerId,
            cropId,
            season: past.season,
            date: day(-29),
            grossKg: 15_000,
            tareKg: 0,
            moisturePct: 0,
            impurityPct: 0,
            moistureBase: 14,
            moistureFactor: 1,
            impurityBase: 1,
        });
        expect(await signals()).not.toContain('littleDelivered');
    });

    test('credit that ends before planting, until it is renewed', async () => {
        await plan();
        await approveCredit(10);
        expect(await signals()).toContain('creditExpiring');
        await approveCredit(60);
        expect(await signals()).not.toContain('creditExpiring');
    });
});

test('classes split the potential at 80 and 95%', () => {
    const customers = [5, 50, 30, 10, 5].map(potentialCents => ({potentialCents}));
    expect(proposeClasses(customers).map(customer => customer.proposed)).toEqual(['A', 'A', 'B', 'B', 'C']);
});

test('an action counts linked orders, lists who is left, and is overdue until it is met', async () => {
    await plan();
    await saveRecord(Customer, {name: 'No plan', ownerId: agentId});
    const {id} = await as('supervisor', () =>
        saveRecord(TacticalAction, {
            title: 'Sell',
            goal: 'orders',
            goalCount: 1,
            deadline: day(-1),
            segment: {season, cropId, productId},
        }),
    );
    expect(await readAction(id, 10)).toMatchObject({action: {progress: 0}, myCustomerIds: [customerId]});
    expect(await listOverdueActions(today())).toHaveLength(1);
    expect((await upcomingReminders()).map(reminder => reminder.body)).toContain('Sell');
    expect((await listDue(agentId))[0].reasons.map(reason => reason.visit?.actionId)).toContain(id);

    await order(1, {actionId: id, status: 'draft'});
    await order(1, {actionId: id, date: day(-1)});
    expect(await readAction(id, 10)).toMatchObject({action: {progress: 1}, toReach: {count: 0}, byAgent: [{count: 1}]});
    expect(await listOverdueActions(today())).toEqual([]);
});

test('an overdue action troubles an agent only while she has someone to reach', async () => {
    const {id} = await as('supervisor', () =>
        saveRecord(TacticalAction, {title: 'Sell', goal: 'orders', goalCount: 9, deadline: day(-1), segment: {season}}),
    );
    const overdueFor = async who => (await as(who, () => listOverdueActions(today()))).length;
    expect([await overdueFor('agent'), await overdueFor('otherAgent')]).toEqual([1, 0]);
    await order(1, {actionId: id});
    expect([await overdueFor('agent'), await overdueFor('supervisor')]).toEqual([0, 1]);
});

test('only a prospect who becomes active is converted', async () => {
    await saveRecord(Customer, {name: 'Imported', ownerId: agentId, status: 'active'});
    await updateRecord(Customer, customerId, {status: 'active'});
    expect(await listConverted(seasonOf(today()), {limit: 9, offset: 0})).toMatchObject([{id: customerId}]);
});

test('every total of the season equals the sum of the rows that it opens', async () => {
    await (await openSampleWorkspace()).actAs('supervisor');
    const query = {seasons: [seasonOf(today())], today: today(), shown: 'all'};
    const glance = {...(await readGlance(query.seasons[0], today())), ...(await readSeasonSales(query.seasons[0]))};
    const opened = [
        [glance.totals, {}],
        ...glance.byProduct.map(row => [row, {productId: row.id}]),
        ...glance.byAgent.map(row => [row, {agentId: row.id}]),
    ];

    expect(glance.totals.gapCents).toBeGreaterThan(0);
    for (const [total, narrowing] of opened) {
        const rows = await listNeeds({...query, ...narrowing});
        const sums = Object.fromEntries(
            ['potentialCents', 'soldCents', 'gapCents'].map(key => [key, rows.reduce((sum, row) => sum + row[key], 0)]),
        );
        expect(total).toMatchObject(sums);
        expect(await listNeedsWithTotals({...query, ...narrowing}, {limit: 5, offset: 0})).toEqual(
            rows.slice(0, 5).map(row => ({...row, totals: sums})),
        );
    }
});
