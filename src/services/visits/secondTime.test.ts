import ical from 'node-ical';
import {describe, expect, test} from 'vitest';
import {pdfText} from '../../../testing/pdfText';
import {blankPng} from '../../../testing/pictures';
import {importFile} from '../../../testing/sheets';
import {addVisit, ON_THE_FARM, openFarm} from '../../../testing/visits';
import {Customer, Task, Visit, VisitReview} from '../../entities';
import {weekdayOf} from '../../rules/dates';
import {minutesBetween} from '../../rules/visits/checkIn';
import {deleteCustomer, saveCustomer} from '../customers/customers';
import {db, saveRecord, sql, updateRecord} from '../database';
import {questioning} from '../doubts';
import {addAttachments, attachmentsOf} from '../files/attachments';
import {customerImporter} from '../importing/customers';
import {handOver} from '../team/handover';
import {followUpsAsked, teamResults} from '../team/team';
import {agendaAsCalendar} from './agenda/calendarFile';
import {backToPlanned, cancelVisit, changeVisit} from './agenda/scheduling';
import {seriesDates} from './agenda/series';
import {checkIn} from './record/checkIn';
import {bookNextVisit} from './record/nextVisit';
import {makeReport} from './record/reports';
import {signVisit} from './record/signing';
import {loadVisitFile} from './record/visitFile';

const arrive = id => checkIn(id, {time: Date.now(), position: ON_THE_FARM});
const like = ({visit: {customerId, propertyId, agentId}}, date) => ({
    customerId,
    propertyId,
    agentId,
    date,
    startMinute: null,
});

async function handToOther(farm) {
    await farm.actAs('supervisor');
    return handOver({fromId: farm.users.agent.id, toId: farm.users.otherAgent.id, customerIds: null});
}

test('a supervisor’s check-in to tomorrow’s visit, undone, leaves it tomorrow and with its agent', async () => {
    const farm = await openFarm();
    const {id} = await farm.addVisit({date: farm.day(1)});
    await farm.actAs('supervisor');
    await arrive(id);
    expect(await backToPlanned(id)).toMatchObject({date: farm.day(1), agentId: farm.users.agent.id});
});

describe('a series', () => {
    const weekly = (farm, from, to) => [
        like(farm, farm.day(from)),
        {rhythm: 'weekly', weekday: weekdayOf(farm.day(from)), until: farm.day(to)},
    ];

    test('cancelled from one visit on spares another series, and what now comes before it', async () => {
        const farm = await openFarm();
        const [first, second, third] = await addVisit(...weekly(farm, 7, 21));
        await addVisit(...weekly(farm, 280, 294));
        await changeVisit(first.id, {date: farm.day(15)});
        expect((await cancelVisit(first.id, 'Sold', 'later')).count).toBe(2);
        expect(await db.find(Visit, sql`status = 'cancelled' ORDER BY date`)).toMatchObject([
            {id: first.id},
            {id: third.id},
        ]);
        expect(await db.get(Visit, second.id)).toMatchObject({status: 'planned'});
    });

    test('saves the days that it previewed, when an older one was moved', async () => {
        const farm = await openFarm();
        const [, second] = await addVisit(...weekly(farm, 7, 28));
        await changeVisit(second.id, {date: farm.day(15)}, 'later');
        const preview = await seriesDates(...weekly(farm, 7, 42));
        expect(preview).toEqual({dates: [14, 21, 28, 35, 42].map(farm.day), alreadyBooked: 1});
        expect((await addVisit(...weekly(farm, 7, 42))).map(visit => visit.date)).toEqual(preview.dates);
        expect(await db.find(Visit, sql`seriesId IS NOT NULL`)).toHaveLength(9);
    });
});

test('booking the next visit twice moves it', async () => {
    const farm = await openFarm();
    const file = await loadVisitFile(farm.visit.id);
    await bookNextVisit(file, {date: farm.day(14), purpose: ''});
    await bookNextVisit(file, {date: farm.day(20), purpose: ''});
    expect(await db.find(Visit, sql`date > ${farm.day(0)}`)).toMatchObject([{date: farm.day(20)}]);
});

test('an undo does not take away a visit that something was added to', async () => {
    const farm = await openFarm();
    const undo = await bookNextVisit(await loadVisitFile(farm.visit.id), {date: farm.day(14), purpose: ''});
    const {nextVisit} = await loadVisitFile(farm.visit.id);
    await saveRecord(Task, {customerId: farm.customer.id, visitId: nextVisit.id, text: 'Quote', dueDate: farm.day(14)});
    await expect(undo()).rejects.toThrow('undo.builtOn');
});

test('a late entry completes the visit that was missed', async () => {
    const farm = await openFarm();
    const missed = await farm.addVisit({date: farm.day(-3), purpose: 'Soil'});
    expect(await addVisit({...like(farm, farm.day(-2)), status: 'done', notes: 'Went'})).toMatchObject([
        {id: missed.id, date: farm.day(-2), purpose: 'Soil', notes: 'Went'},
    ]);
    const results = await teamResults({from: farm.day(-5), to: farm.day(0)});
    expect(results.get(farm.users.agent.id)).toMatchObject({done: 1, missed: 0, ahead: 1, late: 1});
});

describe('a handover', () => {
    const sheet = {name: 'customers.csv', bytes: new TextEncoder().encode('Name,Agent\nJoão Müller,agent 4')};

    test.each([
        ['the customer form', farm => saveCustomer(farm.customer, {ownerId: farm.users.otherAgent.id})],
        ['an import', () => importFile(customerImporter, sheet)],
    ])('by %s takes the visits and the access along', async (_, change) => {
        const farm = await openFarm();
        await farm.actAs('supervisor');
        await change(farm);
        expect(await db.get(Visit, farm.visit.id)).toMatchObject({agentId: farm.users.otherAgent.id});
        await farm.actAs('agent');
        expect(await db.find(Customer)).toEqual([]);
    });

    test('gives the new agent the follow-up that was asked for, and any visit that is planned again', async () => {
        const farm = await openFarm();
        const {id} = await farm.addVisit({date: farm.day(-2)});
        await cancelVisit(id, 'Rain');
        await arrive(farm.visit.id);
        await handToOther(farm);
        const [done] = await db.find(Visit, sql`status = 'done'`);
        const review = {reviewerId: farm.users.supervisor.id, outcome: 'followUp', comment: 'Go back'};
        await saveRecord(VisitReview, {...review, customerId: farm.customer.id, visitId: done.id});
        const agentId = farm.users.otherAgent.id;
        expect(await backToPlanned(id)).toMatchObject({agentId});
        await farm.actAs('agent');
        expect(await backToPlanned(farm.visit.id)).toMatchObject({agentId});
        await farm.actAs('otherAgent');
        expect(await followUpsAsked()).toMatchObject([{comment: 'Go back'}]);
    });
});

test('a customer is not deleted from under a visit in progress', async () => {
    const farm = await openFarm();
    await arrive(farm.visit.id);
    await expect(deleteCustomer(farm.customer.id)).rejects.toThrow('customerBeingVisited');
    expect(await db.find(Customer)).toHaveLength(1);
});

test('what is added or changed after signing prints below the signature, and a dot is no signature', async () => {
    const farm = await openFarm();
    const need = text =>
        saveRecord(Task, {customerId: farm.customer.id, visitId: farm.visit.id, text, dueDate: farm.day(2)});
    const first = await need('Send a quote');
    const sign = async strokes => signVisit(await loadVisitFile(farm.visit.id), {name: 'João', strokes});
    await expect(sign([[50, 50, 50, 50]])).rejects.toThrow('signature.empty');
    await sign([[50, 50, 300, 120]]);
    await need('Buy 20 t');
    await updateRecord(Task, first.id, {text: 'Pay in advance'});
    expect(await pdfText((await makeReport(await loadVisitFile(farm.visit.id))).bytes)).toMatch(
        /What was agreed \S+ \S+ \S+ Send a quote Ana.*Signed on screen.*after signing.*Pay in advance.*Buy 20 t/s,
    );
});

test('a check-in is not undone from under a signature', async () => {
    const {visit} = await openFarm();
    await arrive(visit.id);
    await signVisit(await loadVisitFile(visit.id), {name: 'João', strokes: [[50, 50, 300, 120]]});
    await expect(backToPlanned(visit.id)).rejects.toThrow('errors.signed');
});

test('a visit, a late entry or a task in the wrong year is questioned, and a year’s series is not', async () => {
    const farm = await openFarm();
    const declining = save => questioning(async () => false, save);
    await expect(declining(() => changeVisit(farm.visit.id, {date: farm.day(3653)}))).rejects.toThrow('doubts.after');
    const late = {...like(farm, farm.day(-366)), status: 'done'};
    await expect(declining(() => addVisit(late))).rejects.toThrow('doubts.before');
    const task = {customerId: farm.customer.id, text: 'Quote', dueDate: farm.day(370)};
    await expect(declining(() => saveRecord(Task, task))).rejects.toThrow('doubts.after');
    const repeat = {rhythm: 'weekly', weekday: weekdayOf(farm.day(1)), until: farm.day(360)};
    expect(await declining(() => addVisit(like(farm, farm.day(1)), repeat))).toHaveLength(52);
});

test('18:16 is 16 minutes after 18:00, whatever the seconds', () => {
    expect(minutesBetween(Date.parse('2027-01-06T18:00:05Z'), Date.parse('2027-01-06T18:16:50Z'))).toBe(16);
});

test('a calendar that is fed each export in turn ends with only the live visits', async () => {
    const farm = await openFarm();
    const calendar = new Map();
    /** As calendars do: an event is replaced only by one with a greater sequence, and never dropped. */
    async function liveAfterImport() {
        await farm.actAs('agent');
        const {bytes} = await agendaAsCalendar(farm.users.agent.id, farm.day(0), farm.day(30));
        for (const event of Object.values(ical.sync.parseICS(new TextDecoder().decode(bytes)))) {
            if (event.type === 'VEVENT' && Number(event.sequence) > Number(calendar.get(event.uid)?.sequence ?? -1)) {
                calendar.set(event.uid, event);
            }
        }
        return [...calendar.values()].filter(event => event.status !== 'CANCELLED').map(event => event.uid);
    }
    const [first, second] = [farm.visit.id, (await farm.addVisit({date: farm.day(3)})).id];
    expect(await liveAfterImport()).toEqual([first, second]);
    const {undo} = await cancelVisit(second, 'Rain');
    expect(await liveAfterImport()).toEqual([first]);
    await undo();
    const unbook = await bookNextVisit(await loadVisitFile(second), {date: farm.day(9), purpose: ''});
    expect(await liveAfterImport()).toHaveLength(3);
    await unbook();
    expect(await liveAfterImport()).toEqual([first, second]);
    await handToOther(farm);
    expect(await liveAfterImport()).toEqual([]);
});

test('a prospect made active by mistake, and put back, was never converted', async () => {
    const {customer} = await openFarm();
    const {id} = await saveRecord(Customer, {name: 'New', ownerId: customer.ownerId});
    await updateRecord(Customer, id, {status: 'active'});
    expect(await updateRecord(Customer, id, {status: 'prospect'})).toMatchObject({
        convertedOn: null,
        activeSince: null,
    });
    expect((await updateRecord(Customer, customer.id, {status: 'prospect'})).activeSince).toBe(customer.activeSince);
});

test('a photo chosen twice is attached once', async () => {
    const {visit} = await openFarm();
    const owner = {customerId: visit.customerId, recordId: visit.id};
    const photo = {name: 'leaf.png', bytes: blankPng(2, 2)};
    await addAttachments(owner, [photo, photo]);
    await addAttachments(owner, [photo]);
    expect(await attachmentsOf(owner)).toHaveLength(1);
});
