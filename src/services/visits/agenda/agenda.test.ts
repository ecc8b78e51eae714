import ICAL from 'ical.js';
import {Settings} from 'luxon';
import {afterEach, beforeEach, describe, expect, test, vi} from 'vitest';
import {addVisit} from '../../../../testing/visits';
import {openEmptyWorkspace} from '../../../../testing/workspace';
import {Customer, DayRoute, Organization, Property, Task, Visit, WorkProfile} from '../../../entities';
import {workProfileId} from '../../../entities/WorkProfile';
import {t} from '../../../locales';
import {foreignOffset} from '../../../rules/dates';
import {offsetByKm} from '../../../rules/geo';
import {orderOf} from '../../../rules/visits/dayPlan';
import {db, saveRecord, sql, updateRecord} from '../../database';
import {listDue, listDueNear, scheduleDue, weekCandidates} from '../due';
import {checkIn, checkOut} from '../record/checkIn';
import {builtOrder, loadDay} from './agenda';
import {agendaAsCalendar} from './calendarFile';
import {cancelVisit, changeVisit, moveDay, saveDayOrder} from './scheduling';
import {acceptWeek, newVisitsOf, proposeWeek} from './week';

const FRIDAY = '2027-01-08';
const base = {lat: -25, lng: -53};
const mondays = {rhythm: 'weekly', weekday: 1, until: '2027-01-31'};
let workspace;
let agentId;

async function openAsAgent() {
    workspace = await openEmptyWorkspace();
    agentId = workspace.users.agent.id;
    await saveRecord(WorkProfile, {id: workProfileId(agentId), agentId, base});
}

beforeEach(async () => {
    Settings.defaultZone = 'America/Cuiaba';
    vi.useFakeTimers({toFake: ['Date'], now: Date.parse('2027-01-08T10:00:00Z')});
    await openAsAgent();
});

afterEach(() => {
    vi.useRealTimers();
    Settings.defaultZone = 'system';
});

async function grower(name, eastKm = 10, more = {}) {
    const {id: customerId} = await saveRecord(Customer, {name, ownerId: agentId, ...more});
    const point = offsetByKm(base, eastKm, 0);
    const {id: propertyId} = await saveRecord(Property, {customerId, name: `${name}'s farm`, point});
    return {customerId, propertyId, agentId};
}

const visits = () => db.find(Visit, sql`1 ORDER BY date, id`);
const dueLines = async until =>
    (await listDue(agentId, until)).map(({name, reasons: [first]}) => `${name}: ${t(first.key, first.params)}`);
const missedOn = (date, farm) => saveRecord(Visit, {...farm, date, zone: 'America/Cuiaba', purpose: 'Rust check'});

describe('scheduling', () => {
    test('at 22:30 in Cuiabá that day can still be planned, but not the one before', async () => {
        vi.setSystemTime(Date.parse('2026-10-21T02:30:00Z'));
        const farm = await grower('Ana');
        expect(await addVisit({...farm, date: '2026-10-20'})).toMatchObject([
            {date: '2026-10-20', zone: 'America/Cuiaba'},
        ]);
        await expect(addVisit({...farm, date: '2026-10-19'})).rejects.toThrow('date visits.planning.errors.past');
        expect(await addVisit({...farm, date: '2026-10-19', status: 'done'})).toMatchObject([{lateEntry: true}]);
    });

    test('two devices that plan “every Monday” make one visit per date', async () => {
        const id = '00000000-0000-4000-8000-00000000aaaa';
        const planFrom = async date => {
            await saveRecord(Customer, {id, name: 'Ana', ownerId: agentId});
            return addVisit({customerId: id, agentId, date}, mondays);
        };
        const first = await planFrom(FRIDAY);
        expect(first.map(visit => visit.date)).toEqual(['2027-01-11', '2027-01-18', '2027-01-25']);
        await expect(planFrom(FRIDAY)).rejects.toThrow('seriesExists');
        await openAsAgent();
        expect((await planFrom('2027-01-13')).map(visit => visit.id)).toEqual(first.slice(1).map(visit => visit.id));
    });

    test('“this one” changes one visit, and “this and later” keeps what was changed on a later one', async () => {
        const [, second, third] = await addVisit({...(await grower('Ana')), date: FRIDAY}, mondays);
        await changeVisit(third.id, {purpose: 'Soil sample'});
        const undo = await changeVisit(second.id, {date: '2027-01-19', timing: 'fixed', startMinute: 540}, 'later');
        expect((await visits()).map(({date, startMinute, purpose}) => [date, startMinute, purpose])).toEqual([
            ['2027-01-11', null, ''],
            ['2027-01-19', 540, ''],
            ['2027-01-26', 540, 'Soil sample'],
        ]);
        await undo();
        expect((await visits()).map(visit => visit.date)).toEqual(['2027-01-11', '2027-01-18', '2027-01-25']);
    });

    test('cancelling needs a reason, and can take the rest of a series', async () => {
        const [, second] = await addVisit({...(await grower('Ana')), date: FRIDAY}, mondays);
        await expect(cancelVisit(second.id, ' ')).rejects.toThrow('cancelReason');
        await cancelVisit(second.id, 'Farm sold', 'later');
        expect((await visits()).map(visit => visit.status)).toEqual(['planned', 'cancelled', 'cancelled']);
        await expect(changeVisit(second.id, {purpose: 'x'})).rejects.toThrow('notPlanned');
    });

    test('a rained-out day moves with its order, and undo takes all of it back or none', async () => {
        const [[a], [b]] = [
            await addVisit({...(await grower('A')), date: FRIDAY}),
            await addVisit({...(await grower('B')), date: FRIDAY}),
        ];
        await addVisit({...(await grower('C')), date: FRIDAY, status: 'done'});
        await saveDayOrder(agentId, FRIDAY, {visitIds: [b.id, a.id], restart: null});
        const undo = await moveDay(agentId, FRIDAY, '2027-01-11');
        expect(orderOf((await loadDay(agentId, '2027-01-11')).plan)).toEqual([b.id, a.id]);
        await updateRecord(Visit, b.id, {purpose: 'Agreed for Monday'});
        const {undo: uncancel} = await cancelVisit(a.id, 'Flood');
        await expect(undo()).rejects.toThrow('undo.changed');
        expect((await loadDay(agentId, FRIDAY)).visits).toHaveLength(1);
        await uncancel();
        await undo();
        expect((await loadDay(agentId, FRIDAY)).visits.map(visit => visit.customerName)).toEqual(['C', 'B', 'A']);
        expect(await db.get(Visit, b.id)).toMatchObject({purpose: 'Agreed for Monday'});
    });

    test('an agent can neither order a colleague’s day nor take its id', async () => {
        const colleague = workspace.users.otherAgent.id;
        await expect(saveDayOrder(colleague, FRIDAY, {visitIds: [], restart: null})).rejects.toThrow('notAllowed');
        await expect(saveRecord(WorkProfile, {id: workProfileId(colleague), agentId})).rejects.toThrow('notAllowed');
    });
});

describe('who is due', () => {
    test('each line says why, the most urgent first', async () => {
        await grower('New');
        await grower('Gone', 10, {status: 'inactive'});
        await missedOn('2027-01-05', await grower('Missed'));
        const [owed, recent, called, booked] = [
            await grower('Owed'),
            await grower('Recent'),
            await grower('Called'),
            await grower('Booked'),
        ];
        await addVisit({...owed, date: '2027-01-04', status: 'done'});
        await saveRecord(Task, {customerId: owed.customerId, text: 'Bring the quote', dueDate: FRIDAY});
        await addVisit({...recent, date: '2027-01-04', status: 'done'});
        await addVisit({...called, date: '2026-12-02', status: 'done'});
        await addVisit({...called, date: '2027-01-07', status: 'done', kind: 'call'});
        await addVisit({...booked, date: '2027-01-20'});
        expect(await dueLines()).toEqual([
            'Missed: Visit missed on 5 Jan',
            'Owed: Task due 8 Jan: Bring the quote',
            'Called: Last seen 37 days ago; due every 30 days',
            'New: Never visited',
        ]);
    });

    test('a visit on 31 January is due on 2 March, or as the edited cadence says', async () => {
        vi.setSystemTime(Date.parse('2027-02-10T15:00:00Z'));
        await addVisit({...(await grower('Ana')), date: '2027-01-31', status: 'done'});
        expect(await listDue(agentId, '2027-03-01')).toEqual([]);
        expect(await listDue(agentId, '2027-03-02')).toMatchObject([{reasons: [{dueDate: '2027-03-02'}]}]);
        await workspace.actAs('supervisor');
        await updateRecord(Organization, workspace.sample.orgId, {cadenceDaysB: 10});
        await workspace.actAs('agent');
        expect(await listDue(agentId)).toMatchObject([{reasons: [{dueDate: '2027-02-10'}]}]);
    });

    test('scheduling moves a missed visit instead of making a second', async () => {
        const {id} = await missedOn('2027-01-05', await grower('Missed'));
        const undo = await scheduleDue((await listDue(agentId))[0], {agentId, date: '2027-01-11'});
        expect(await visits()).toMatchObject([{id, date: '2027-01-11', purpose: 'Rust check'}]);
        expect(await listDue(agentId)).toEqual([]);
        await undo();
        expect(await visits()).toMatchObject([{id, date: '2027-01-05'}]);
    });

    test('near the route ranks by the km added, and books the visit on the way', async () => {
        await addVisit({...(await grower('Planned', 30)), date: FRIDAY});
        await grower('Behind', -5);
        await grower('On the way', 20);
        const near = await listDueNear(agentId, FRIDAY);
        expect(near.map(({name, addedKm}) => [name, Math.round(addedKm)])).toEqual([
            ['On the way', 0],
            ['Behind', 13],
        ]);
        await scheduleDue(near[0], {agentId, date: FRIDAY}, true);
        expect((await loadDay(agentId, FRIDAY)).plan.km).toBeCloseTo(78, 1);
    });
});

describe('planning a week', () => {
    const dates = ['2027-01-11', '2027-01-12'];
    async function propose(onProgress = () => {}) {
        for (const km of [60, -60, 62, -62]) {
            await grower(`At ${km}`, km);
        }
        return proposeWeek({agentId, dates, customers: await listDue(agentId), durationMin: 120}, onProgress);
    }

    test('saves nothing until accepted, then gives the days as previewed, and can be undone', async () => {
        const proposal = await propose();
        expect(await visits()).toEqual([]);
        const undo = await acceptWeek(proposal);
        for (const day of proposal.days) {
            const {plan} = await loadDay(agentId, day.date);
            expect(plan.stops.map(stop => stop.visit.customerName)).toEqual(
                day.stops.map(stop => stop.item.customerName),
            );
            expect([plan.stops.length, plan.km]).toEqual([2, day.km]);
        }
        await expect(acceptWeek(proposal)).rejects.toThrow('agendaChanged');
        await undo();
        expect([await visits(), await db.find(DayRoute)]).toEqual([[], []]);
    });

    test('planned after a visit, the rest of today runs from that farm and still fits', async () => {
        const [made] = await addVisit({...(await grower('Seen', 60)), date: FRIDAY});
        vi.setSystemTime('2027-01-08T13:00:00Z');
        await checkIn(made.id, {time: Date.now(), position: null});
        await checkOut(made.id, {time: Date.now(), position: null});
        await grower('Next door', 61);
        vi.setSystemTime('2027-01-08T13:30:00Z');
        const request = {agentId, dates: [FRIDAY], customers: await listDue(agentId), durationMin: 60};
        await acceptWeek(await proposeWeek(request, () => {}));
        const {plan} = await loadDay(agentId, FRIDAY);
        expect([plan.start, plan.depart, plan.atFault]).toEqual([offsetByKm(base, 60, 0), 570, null]);
    });

    const plannedFor = async (customers, days = dates) =>
        proposeWeek({agentId, dates: days, customers, durationMin: 60}, () => {});

    test('a customer who has a visit that week gets no second one, even if it was booked after the preview', async () => {
        const [early, late] = [await grower('Early'), await grower('Late')];
        await addVisit({...early, date: '2027-01-14'});
        const proposal = await plannedFor(await weekCandidates(agentId, '2027-01-17', null, [early.customerId]));
        expect(proposal.alreadyBooked).toMatchObject([{customerName: 'Early', date: '2027-01-14'}]);
        expect(newVisitsOf(proposal)).toMatchObject([{customerName: 'Late'}]);
        await addVisit({...late, date: '2027-01-15'});
        await expect(acceptWeek(proposal)).rejects.toThrow('agendaChanged');
    });

    test('a visit fixed at 09:00 with no location keeps its hour, in the preview and on the day', async () => {
        const {id: customerId} = await saveRecord(Customer, {name: 'Nowhere', ownerId: agentId});
        await addVisit({customerId, agentId, date: dates[0], timing: 'fixed', startMinute: 540, durationMin: 60});
        for (const km of [10, 11, 12]) {
            await grower(`At ${km}`, km);
        }
        const proposal = await plannedFor(await listDue(agentId), [dates[0]]);
        const begins = proposal.days[0].stops.map(stop => stop.begin);
        expect([begins.length, begins.filter(begin => begin > 480 && begin < 600)]).toEqual([3, []]);
        await acceptWeek(proposal);
        expect((await loadDay(agentId, dates[0])).plan.stops.map(stop => stop.begin)).toEqual(begins);
    });

    test('a customer booked on the last day of the third week is no longer due', async () => {
        vi.setSystemTime('2027-01-11T10:00:00Z');
        await grower('Alceu');
        await acceptWeek(await plannedFor(await listDue(agentId), ['2027-01-31']));
        expect([(await visits()).length, await listDue(agentId)]).toEqual([1, []]);
    });

    test('today’s route, built at 16:40, leaves then; Monday’s leaves at the start of work', async () => {
        const departures = [];
        for (const date of [FRIDAY, dates[0]]) {
            await addVisit({...(await grower(date)), date});
            vi.setSystemTime('2027-01-08T20:40:00Z');
            await saveDayOrder(agentId, date, builtOrder(await loadDay(agentId, date)));
            departures.push((await loadDay(agentId, date)).plan.depart);
        }
        expect(departures).toEqual([1000, 450]);
    });

    test('can be cancelled', async () => {
        await expect(propose(() => Promise.reject(new Error('Cancelled')))).rejects.toThrow('Cancelled');
    });
});

test('only a time zone whose clocks differ from the device’s is named', () => {
    const zones = ['America/Manaus', 'America/Sao_Paulo', 'Asia/Kolkata'];
    expect(zones.map(zone => foreignOffset(FRIDAY, zone))).toEqual([null, 'UTC-3', 'UTC+5:30']);
});

test('the calendar file has each visit at its own time, with text kept as text and no notes', async () => {
    const farm = await grower('Müller; Filhos, Ltda');
    const purpose = 'Seed\rEND:VEVENT';
    await addVisit({...farm, date: FRIDAY, timing: 'fixed', startMinute: 840, purpose, internalNotes: 'owes money'});
    const [free] = await addVisit({...farm, date: '2027-01-09'});
    await cancelVisit(free.id, 'Rain');
    const text = new TextDecoder().decode((await agendaAsCalendar(agentId, FRIDAY, '2027-01-09')).bytes);
    const events = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
    const values = name => events.map(event => String(event.getFirstPropertyValue(name)));
    expect(values('dtstart')).toEqual(['2027-01-08T18:00:00Z', '2027-01-09']);
    expect(values('dtend')).toEqual(['2027-01-08T19:00:00Z', '2027-01-10']);
    expect(values('status')).toEqual(['CONFIRMED', 'CANCELLED']);
    expect([values('summary')[0], values('description')[0]]).toEqual([
        'Visit: Müller; Filhos, Ltda',
        'Seed\nEND:VEVENT',
    ]);
    expect(text).toMatch(/^GEO:-25;-52\.9\d+\r$/m);
    expect(text).toMatch(/^DTSTART;VALUE=DATE:20270109\r$/m);
    expect(text).not.toContain('owes');
});
