import {beforeEach, expect, test} from 'vitest';
import {ON_THE_FARM, openFarm} from '../../../testing/visits';
import {Customer, Task, Visit, VisitReview} from '../../entities';
import {instantAt} from '../../rules/dates';
import {plannedIn, shareDone} from '../../rules/visits/tally';
import {saveDayOrder} from '../visits/agenda/scheduling';
import {db, saveRecord} from '../database';
import {checkIn, checkOut} from '../visits/record/checkIn';
import {handOver} from './handover';
import {countTasks} from '../tasks/tasks';
import {countToReview, coverage, followUpsAsked, teamDay, teamResults, visitsToReview} from './team';

let farm;
beforeEach(async () => {
    farm = await openFarm();
});

const here = (position = ON_THE_FARM) => ({time: Date.now(), position});
const month = () => ({from: farm.day(-29), to: farm.day(5)});

test('planned against done counts each visit once, and keeps calls and unplanned visits apart', async () => {
    await checkIn(farm.visit.id, here({...ON_THE_FARM, lat: -25.5}));
    await checkOut(farm.visit.id, here());
    for (const details of [
        {date: farm.day(-20)},
        {date: farm.day(-1)},
        {date: farm.day(4)},
        {date: farm.day(-30)},
        {status: 'cancelled', cancelReason: 'Rain'},
        {status: 'done', kind: 'call'},
    ]) {
        await farm.addVisit(details);
    }
    await checkIn((await farm.addVisit({kind: 'unplanned'})).id, here(null)).then(({id}) => checkOut(id, here()));

    await farm.actAs('supervisor');
    const tally = (await teamResults(month())).get(farm.users.agent.id);
    expect(tally).toEqual({
        done: 2,
        missed: 2,
        cancelled: 1,
        ahead: 1,
        unplanned: 1,
        calls: 1,
        manual: 1,
        far: 1,
        late: 1,
    });
    expect([plannedIn(tally), shareDone(tally)]).toEqual([6, 0.5]);
    expect(await visitsToReview({...month(), filter: 'far'}, {limit: 9, offset: 0})).toMatchObject([
        {id: farm.visit.id},
    ]);
    expect(await teamDay(farm.day(0))).toHaveLength(3);
});

test('the team’s day follows each agent’s own order', async () => {
    const [first, second] = [await farm.addVisit({}), await farm.addVisit({})];
    await saveDayOrder(farm.users.agent.id, farm.day(0), {
        visitIds: [second.id, farm.visit.id, first.id],
        restart: null,
    });
    await checkIn(first.id, here());
    await farm.actAs('supervisor');
    expect((await teamDay(farm.day(0))).map(visit => visit.id)).toEqual([first.id, second.id, farm.visit.id]);
});

test('at 22:30 in Cuiabá that day’s visit is not yet missed, wherever the supervisor is', async () => {
    const [date, zone] = ['2026-10-20', 'America/Cuiaba'];
    await farm.addVisit({date, zone});
    const at = async (day, minute) =>
        (await teamResults({from: date, to: date}, instantAt(day, minute, zone))).get(farm.users.agent.id);
    expect(await at(date, 22 * 60 + 30)).toMatchObject({ahead: 1, missed: 0});
    expect(await at('2026-10-21', 0)).toMatchObject({ahead: 0, missed: 1});
});

test('a customer is covered up to the last day of the cadence, and not by a call', async () => {
    await farm.addVisit({status: 'done', kind: 'call'});
    await saveRecord(Customer, {name: 'Left', status: 'inactive', ownerId: farm.users.agent.id});
    expect(await coverage(farm.day(20))).toEqual([
        {agentId: farm.users.agent.id, class: 'B', customers: 1, covered: 1},
    ]);
    expect(await coverage(farm.day(21))).toMatchObject([{covered: 0}]);
});

test('only a supervisor reviews, only a done visit, and a follow-up needs a comment', async () => {
    const review = (who, details) =>
        saveRecord(VisitReview, {
            customerId: farm.customer.id,
            visitId: farm.visit.id,
            reviewerId: farm.users[who].id,
            ...details,
        });
    await farm.actAs('supervisor');
    await expect(review('supervisor')).rejects.toThrow('reviewTooSoon');
    await farm.actAs('agent');
    await checkIn(farm.visit.id, here());
    await checkOut(farm.visit.id, here());
    await expect(review('agent')).rejects.toThrow('notAllowed');

    await farm.actAs('supervisor');
    await expect(review('admin')).rejects.toThrow('notAllowed');
    await expect(review('supervisor', {outcome: 'followUp'})).rejects.toThrow('comment');
    expect(await countToReview({...month(), filter: 'waiting'})).toBe(2);
    await review('supervisor', {outcome: 'followUp', comment: 'Add photos'});
    expect(await countToReview({...month(), filter: 'waiting'})).toBe(1);
    await farm.actAs('agent');
    expect(await followUpsAsked()).toMatchObject([{id: farm.visit.id, comment: 'Add photos'}]);
    await farm.actAs('supervisor');
    await review('supervisor');
    await farm.actAs('agent');
    expect(await followUpsAsked()).toEqual([]);
});

test('a handover moves customers, tasks and planned visits, leaves the history as it was, and can be undone', async () => {
    const {agent, otherAgent} = farm.users;
    const wanted = {fromId: agent.id, toId: otherAgent.id, customerIds: [farm.customer.id]};
    const staying = await saveRecord(Customer, {name: 'Stays', ownerId: agent.id});
    await farm.addVisit({date: farm.day(-2)});
    await saveRecord(Task, {customerId: farm.customer.id, text: 'Quote', dueDate: farm.day(1)});
    await expect(handOver(wanted)).rejects.toThrow('notAllowed');

    await farm.actAs('supervisor');
    await expect(handOver({...wanted, toId: agent.id})).rejects.toThrow('sameAgent');
    await expect(handOver({...wanted, toId: farm.users.analyst.id})).rejects.toThrow('notFieldStaff');
    const {undo, ...moved} = await handOver(wanted);
    expect(moved).toEqual({customers: 1, visits: 2});

    await farm.actAs('agent');
    expect(await db.find(Customer)).toMatchObject([{id: staying.id}]);
    await farm.actAs('otherAgent');
    expect(await countTasks({done: false, ownerId: otherAgent.id})).toBe(1);
    expect((await db.find(Visit)).find(visit => visit.status === 'done').agentId).toBe(agent.id);

    await farm.actAs('supervisor');
    await undo();
    await farm.actAs('otherAgent');
    expect(await db.find(Customer)).toEqual([]);
});

test('a visit in progress at a handover can still be finished', async () => {
    await checkIn(farm.visit.id, here());
    await farm.actAs('supervisor');
    await handOver({fromId: farm.users.agent.id, toId: farm.users.otherAgent.id, customerIds: null});
    await farm.actAs('agent');
    expect((await checkOut(farm.visit.id, here())).status).toBe('done');
});
