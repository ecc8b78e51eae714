import {beforeEach, describe, expect, test} from 'vitest';
import {ON_THE_FARM, openFarm} from '../../../../testing/visits';
import {pdfText} from '../../../../testing/pdfText';
import {Attachment, Customer, Organization, Task, Visit, VisitReview} from '../../../entities';
import {observation, recommendation} from '../../../entities/visitRecord';
import {languageState} from '../../../locales/language';
import {offsetByKm} from '../../../rules/geo';
import {newId} from '../../../lib/ids';
import {db, removeRecord, saveRecord, updateRecord} from '../../database';
import {readFile} from '../../files';
import {bookNextVisit} from './nextVisit';
import {backToPlanned} from '../agenda/scheduling';
import {checkIn, checkOut, checkOutAt, markDone} from './checkIn';
import {createRecorder} from './recorder';
import {keptReports, makeReport} from './reports';
import {countTasks, listTasks} from '../../tasks/tasks';
import {cropsInTheGround, loadHistory, loadVisitFile} from './visitFile';

let farm;
beforeEach(async () => {
    farm = await openFarm();
});

const now = (position = ON_THE_FARM) => ({time: Date.now(), position});
const stored = () => db.require(Visit, farm.visit.id);
const reportText = async () => pdfText((await makeReport(await loadVisitFile(farm.visit.id))).bytes);
const signature = {name: 'João', time: 1, strokes: [[0, 0, 50, 50]]};

describe('checking in and out', () => {
    test('stores the fix and its time, and ends done', async () => {
        const arrival = {time: Date.now() - 5000, position: ON_THE_FARM};
        expect(await checkIn(farm.visit.id, arrival)).toMatchObject({
            status: 'in_progress',
            checkIn: {...arrival, distanceM: 0},
            checkInFlag: null,
        });
        expect(await checkOut(farm.visit.id, now())).toMatchObject({status: 'done', lateEntry: false});
    });

    test.each([
        [0.4, 8, false, null],
        [0.6, 8, false, 'far'],
        [0.6, 200, false, null],
        [0, null, true, 'manual'],
    ])('%d km outside the fence, accuracy %s m, manual %s: flagged %s', async (km, accuracyM, manual, flag) => {
        const position = {...offsetByKm({lat: -24.955, lng: -53.45}, km, 0), accuracyM, manual};
        const visit = await checkIn(farm.visit.id, now(position));
        expect([visit.checkInFlag, visit.checkIn.distanceM]).toEqual([flag, km * 1000]);
    });

    test('with no position at all it goes through, flagged as manual', async () => {
        expect(await checkIn(farm.visit.id, now(null))).toMatchObject({status: 'in_progress', checkInFlag: 'manual'});
    });

    test('an agent is at one farm at a time, and can undo a wrong check-in without losing her notes', async () => {
        const second = await farm.addVisit();
        await checkIn(farm.visit.id, now());
        await updateRecord(Visit, farm.visit.id, {notes: 'Kept'});
        await expect(checkIn(second.id, now())).rejects.toThrow('stillCheckedIn');
        expect(await backToPlanned(farm.visit.id)).toMatchObject({status: 'planned', checkIn: null, notes: 'Kept'});
        expect((await checkIn(second.id, now())).status).toBe('in_progress');
    });

    test('a missed visit moves to the day of its check-in, or is entered late on its own day', async () => {
        const [first, second] = [await farm.addVisit({date: farm.day(-2)}), await farm.addVisit({date: farm.day(-3)})];
        expect((await checkIn(first.id, now())).date).toBe(farm.day(0));
        expect(await markDone(second.id)).toMatchObject({date: farm.day(-3), status: 'done', lateEntry: true});
        await expect(markDone((await farm.addVisit({date: farm.day(2)})).id)).rejects.toThrow('doneAhead');
    });

    test('a forgotten check-out takes a time between the check-in and now', async () => {
        const time = Date.now() - 5 * 3_600_000;
        await checkIn(farm.visit.id, {time, position: ON_THE_FARM});
        await expect(checkOutAt(farm.visit.id, time - 1)).rejects.toThrow('outBeforeIn');
        await expect(checkOutAt(farm.visit.id, Date.now() + 60_000)).rejects.toThrow('leftInFuture');
        expect((await checkOutAt(farm.visit.id, time + 60_000)).checkOut).toMatchObject({
            time: time + 60_000,
            position: null,
        });
    });

    test('a GPS clock that runs ahead cannot block the check-out', async () => {
        const {checkIn: arrival} = await checkIn(farm.visit.id, {time: Date.now() + 60_000, position: ON_THE_FARM});
        expect((await checkOut(farm.visit.id, now())).checkOut.time).toBe(arrival.time);
    });

    test('once done, where and when it happened is locked, and the record is not', async () => {
        await checkIn(farm.visit.id, now());
        const done = await checkOut(farm.visit.id, now());
        await expect(updateRecord(Visit, done.id, {checkIn: {...done.checkIn, time: 1}})).rejects.toThrow('frozen');
        await expect(updateRecord(Visit, done.id, {date: farm.day(-1)})).rejects.toThrow('frozen');
        await expect(removeRecord(Visit, done.id)).rejects.toThrow('frozen');
        expect((await updateRecord(Visit, done.id, {notes: 'Added later'})).notes).toBe('Added later');
    });
});

describe('the record', () => {
    test('an unreadable number is shown by its field, holds nothing else back, and stops the check-out', async () => {
        const recorder = createRecorder(farm.visit.id);
        const seen = observation.parse({id: newId(), problem: 'Rust'});
        recorder.change({observations: [{...seen, count: NaN}], notes: 'Typed'});
        await expect(recorder.settle(true)).rejects.toThrow('fixRecord');
        expect(recorder.state.getState().problems).toMatchObject([
            {path: 'observations.0.count', key: 'errors.number'},
        ]);
        expect(await stored()).toMatchObject({notes: 'Typed', observations: [{problem: 'Rust', count: null}]});

        recorder.change({observations: [{...seen, count: 3}]});
        await recorder.settle(true);
        expect((await stored()).observations[0].count).toBe(3);
    });

    test('a part that was opened and left blank is dropped before the record is closed, signed or shared', async () => {
        const recorder = createRecorder(farm.visit.id);
        const [noted, carriedOver] = [1, 2].map(() => observation.parse({id: newId(), stage: 'R3'}));
        const [advice, blank] = ['Scout again', ''].map(note => recommendation.parse({id: newId(), areaHa: 50, note}));
        recorder.change({observations: [noted, carriedOver], recommendations: [advice, blank]});
        await recorder.settle(false);
        expect((await stored()).recommendations).toHaveLength(2);
        await recorder.settle(true);
        expect(await stored()).toMatchObject({observations: [noted], recommendations: [advice]});
    });

    test('a figure that could not be saved comes back, unless its field has been filled since', async () => {
        const recorder = createRecorder(farm.visit.id);
        const parts = [NaN, -3, NaN].map(count => ({...observation.parse({id: newId()}), count}));
        ['3,5,', '-3', '?'].forEach((text, at) => recorder.texts.set(`${parts[at].id}.count`, text));
        recorder.change({observations: parts});
        await recorder.save();
        const [first, second, third] = (await stored()).observations;
        await updateRecord(Visit, farm.visit.id, {observations: [first, second, {...third, count: 7}]});

        const reopened = createRecorder(farm.visit.id);
        await reopened.resume(false);
        expect(reopened.state.getState().problems).toEqual([]);
        await reopened.resume(true);
        await reopened.save();
        expect(reopened.state.getState().typed.observations.map(seen => seen.count)).toEqual([NaN, -3, 7]);
        expect(reopened.texts.get(`${first.id}.count`)).toBe('3,5,');
    });

    test('saves by itself, and only what was touched', async () => {
        createRecorder(farm.visit.id).change({notes: 'Typed'});
        await updateRecord(Visit, farm.visit.id, {internalNotes: 'From another device'});
        await expect
            .poll(stored, {timeout: 20_000})
            .toMatchObject({notes: 'Typed', internalNotes: 'From another device'});
    });

    test('a screen left open gives way to later edits, but keeps what it has not saved yet', async () => {
        const recorder = createRecorder(farm.visit.id);
        recorder.change({notes: 'First '});
        await recorder.save();
        await recorder.follow((await stored()).updatedAt);
        expect(recorder.state.getState().typed).toEqual({notes: 'First '});

        const {updatedAt} = await updateRecord(Visit, farm.visit.id, {notes: 'From another screen'});
        recorder.change({internalNotes: 'Still typing'});
        await recorder.follow(updatedAt);
        expect(recorder.state.getState().typed).toEqual({internalNotes: 'Still typing'});
        await recorder.save();
    });

    test('a signed record refuses changes, and what was refused is saved once the signature is removed', async () => {
        await updateRecord(Visit, farm.visit.id, {signature});
        await updateRecord(Visit, farm.visit.id, {internalNotes: 'Not part of what was signed'});
        const recorder = createRecorder(farm.visit.id);
        recorder.change({notes: 'Changed'});
        await expect(recorder.settle(true)).rejects.toThrow('signed');
        await updateRecord(Visit, farm.visit.id, {signature: null});
        await recorder.settle(true);
        expect((await stored()).notes).toBe('Changed');
    });

    test('the briefing has the last advice, though the last visit gave none, and the crop in the ground', async () => {
        await farm.addVisit({date: farm.day(-3), status: 'done', purpose: 'Coffee'});
        await farm.addVisit({date: farm.day(-1), status: 'done', kind: 'call'});
        const {last, lastAdvice} = await loadHistory(farm.visit.id);
        expect([last.visit.purpose, lastAdvice.purpose]).toEqual(['Coffee', 'First look']);
        expect(await cropsInTheGround(farm.visit.id)).toMatchObject([{crop: {name: 'Soybean'}, areaHa: 50}]);
    });

    test('tasks are listed most overdue first, and only to those who may read their customer', async () => {
        for (const [text, days, done] of [
            ['Later', 5, false],
            ['Overdue', -2, false],
            ['Finished', -9, true],
        ]) {
            await saveRecord(Task, {customerId: farm.customer.id, text, dueDate: farm.day(days), done});
        }
        expect((await listTasks({done: false})).map(task => task.text)).toEqual(['Overdue', 'Later']);
        expect(await countTasks({done: false, dueBy: farm.day(0)})).toBe(1);
        await farm.actAs('otherAgent');
        expect(await listTasks({done: false})).toEqual([]);
    });
});

describe('the report', () => {
    const advise = () => {
        const plotId = farm.plots[0].id;
        const dose = {productName: 'Fungicide One', doseUnit: 'L', dosePerHa: 0.35, areaHa: 48.4};
        return updateRecord(Visit, farm.visit.id, {
            observations: [
                observation.parse({id: newId(), plotId, problem: 'Rust ≥ 5%', severity: 'high', count: 2.5}),
            ],
            recommendations: [recommendation.parse({id: newId(), plotId, ...dose})],
            notes: 'Spray this week.',
            internalNotes: 'Owes us money',
            signature,
        });
    };

    test('has what the grower needs, and nothing that is for the team', async () => {
        await checkIn(farm.visit.id, now());
        await advise();
        await bookNextVisit(await loadVisitFile(farm.visit.id), {date: farm.day(14), purpose: 'Collect the debt'});
        await checkOut(farm.visit.id, now());
        await farm.actAs('supervisor');
        await saveRecord(VisitReview, {
            customerId: farm.customer.id,
            visitId: farm.visit.id,
            reviewerId: farm.users.supervisor.id,
            comment: 'Too slow',
        });

        const text = await reportText();
        const wanted = [
            'Test co-operative',
            'Ana Łęcka CREA-PR 12345/D',
            'Rust ≥ 5% 2.5 per metre Severity: High',
            '0.35 L/ha 48.4 ha 16.94 L',
            'Spray this week.',
            'Next visit',
            'Signed on screen',
            'not a legal prescription',
        ];
        wanted.forEach(part => expect(text).toContain(part));
        expect(text).not.toMatch(/Owes us|Too slow|Collect the debt/);
    });

    test('is in the user’s language and the organisation’s unit, with the same total', async () => {
        await advise();
        await farm.actAs('admin');
        await updateRecord(Organization, farm.sample.orgId, {areaUnit: 'alqueirePaulista'});
        await farm.actAs('agent');
        languageState.setState({language: 'pt-BR'});
        const text = await reportText().finally(() => languageState.setState({language: 'en'}));
        expect(text).toContain('0,847 L/alq (2,42 ha) 20 alq (2,42 ha) 16,94 L');
        expect(text).toContain('receituário agronômico');
    });

    test('a photo that has not reached this device leaves a frame; one of a removed observation, nothing', async () => {
        const photo = {
            customerId: farm.customer.id,
            recordId: farm.visit.id,
            file: {hash: 'a'.repeat(64), name: 'a.jpg', mime: 'image/jpeg', size: 1},
        };
        await saveRecord(Attachment, photo);
        await saveRecord(Attachment, {...photo, partId: newId()});
        expect((await reportText()).match(/not available on this device/g)).toHaveLength(1);
    });
});

describe('a visit to a colleague’s customer', () => {
    beforeEach(async () => {
        await farm.actAs('supervisor');
        await updateRecord(Visit, farm.visit.id, {agentId: farm.users.otherAgent.id});
        await farm.actAs('otherAgent');
    });

    test.each(['check-out', 'late entry'])('after its %s she has the report and nothing else', async way => {
        await updateRecord(Visit, farm.visit.id, {notes: 'Stood in for Ana'});
        await saveRecord(Task, {
            customerId: farm.customer.id,
            visitId: farm.visit.id,
            text: 'Send a quote',
            dueDate: farm.day(3),
        });
        await (way === 'check-out'
            ? checkIn(farm.visit.id, now()).then(({id}) => checkOut(id, now()))
            : markDone(farm.visit.id));

        expect([await db.get(Customer, farm.customer.id), await loadVisitFile(farm.visit.id)]).toEqual([null, null]);
        const [kept] = await keptReports();
        expect(await pdfText((await readFile(kept.file)).bytes)).toMatch(/Stood in for Ana.*Send a quote/);
        await farm.actAs('agent');
        expect([await keptReports(), await countTasks({done: false})]).toEqual([[], 1]);
    });

    test('the next visit goes to the owner, and she cannot book herself in again', async () => {
        await bookNextVisit(await loadVisitFile(farm.visit.id), {date: farm.day(7), purpose: ''});
        const next = (await loadVisitFile(farm.visit.id)).nextVisit;
        expect(next.agentId).toBe(farm.users.agent.id);
        const hers = {agentId: farm.users.otherAgent.id};
        await expect(farm.addVisit(hers)).rejects.toThrow('onlySupervisorAssigns');
        await expect(updateRecord(Visit, next.id, hers)).rejects.toThrow('onlySupervisorAssigns');
    });

    test('the owner cannot record it for her', async () => {
        await farm.actAs('agent');
        await expect(checkIn(farm.visit.id, now())).rejects.toThrow('anotherAgentsVisit');
        await expect(markDone(farm.visit.id)).rejects.toThrow('anotherAgentsVisit');
    });
});

test('a visit needs a time for its timing and a reason to be cancelled, and analysts make none', async () => {
    await expect(farm.addVisit({timing: 'fixed'})).rejects.toThrow('startMinute');
    await expect(farm.addVisit({timing: 'window', startMinute: 600, windowEndMinute: 540})).rejects.toThrow(
        'windowEndMinute',
    );
    await expect(farm.addVisit({status: 'cancelled'})).rejects.toThrow('cancelReason');
    await expect(farm.addVisit({status: 'in_progress'})).rejects.toThrow('marks');
    await farm.actAs('supervisor');
    await expect(farm.addVisit({agentId: farm.users.analyst.id})).rejects.toThrow('notFieldStaff');
});
