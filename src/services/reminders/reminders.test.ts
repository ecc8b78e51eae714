import {beforeEach, expect, onTestFinished, test} from 'vitest';
import {ON_THE_FARM, openFarm, ZONE} from '../../../testing/visits';
import {scheduledReminders} from '../../device/reminders';
import {Task, Visit} from '../../entities';
import {addDays, instantAt} from '../../rules/dates';
import {today} from '../session/clock';
import {saveRecord, updateRecord} from '../database';
import {checkIn, checkOut} from '../visits/record/checkIn';
import {beginSession, currentSession, endSession} from '../session';
import {changeReminderSettings, keepReminders, refreshReminders, upcomingReminders} from './index';

let farm;
beforeEach(async () => {
    farm = await openFarm();
    await changeReminderSettings({enabled: true, leadMin: 30});
});

const timeOf = id => scheduledReminders.find(reminder => reminder.id === id)?.at;
const soon = {timeout: 20_000};

test('a visit’s reminder follows it when it is moved, and goes when it is cancelled', async () => {
    onTestFinished(keepReminders(currentSession()));
    const {id} = await farm.addVisit({date: farm.day(2), timing: 'fixed', startMinute: 840});
    await expect.poll(() => timeOf(`visit-${id}`), soon).toBe(instantAt(farm.day(2), 810, ZONE));

    await updateRecord(Visit, id, {date: farm.day(3)});
    await expect.poll(() => timeOf(`visit-${id}`), soon).toBe(instantAt(farm.day(3), 810, ZONE));
    expect([timeOf(`day-${farm.day(2)}`), timeOf(`day-${farm.day(3)}`)]).toEqual([
        undefined,
        instantAt(farm.day(3), 420),
    ]);

    await updateRecord(Visit, id, {status: 'cancelled', cancelReason: 'Rain'});
    await expect.poll(() => timeOf(`visit-${id}`), soon).toBeUndefined();
});

test('tasks make one reminder a morning, from their day until they are done', async () => {
    const day = days => addDays(today(), days);
    const add = (text, days) => saveRecord(Task, {customerId: farm.customer.id, text, dueDate: day(days)});
    const first = await add('Quote', 2);
    await add('Samples', 3);
    const titles = async () =>
        (await upcomingReminders())
            .filter(({id}) => id.startsWith('tasks'))
            .slice(0, 2)
            .map(({id, title}) => [id, title]);

    expect(await titles()).toEqual([
        [`tasks-${day(2)}`, '1 task due'],
        [`tasks-${day(3)}`, '2 tasks due'],
    ]);
    await updateRecord(Task, first.id, {done: true});
    expect((await titles())[0]).toEqual([`tasks-${day(3)}`, '1 task due']);
});

test('a check-out is asked about two hours after the visit should have ended', async () => {
    const {id, checkIn: arrival} = await checkIn(farm.visit.id, {time: Date.now(), position: ON_THE_FARM});
    await refreshReminders();
    expect(timeOf(`out-${id}`)).toBe(arrival.time + 3 * 3_600_000);
    await checkOut(id, {time: Date.now(), position: null});
    await refreshReminders();
    expect(timeOf(`out-${id}`)).toBeUndefined();
});

test.each([
    ['switched off', () => changeReminderSettings({enabled: false})],
    ['signed out', endSession],
    ['someone else signs in', () => farm.actAs('supervisor')],
    ['in the demo', () => beginSession(farm.store, farm.users.agent.id, true)],
])('none are left when %s', async (_, change) => {
    await farm.addVisit({date: farm.day(2)});
    await refreshReminders();
    expect(scheduledReminders).not.toEqual([]);
    await change();
    await refreshReminders();
    expect(scheduledReminders).toEqual([]);
});
