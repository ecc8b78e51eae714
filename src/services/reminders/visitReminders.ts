import {Customer} from '../../entities/Customer';
import {Task} from '../../entities/Task';
import {Visit} from '../../entities/Visit';
import {t} from '../../locales';
import {formatTime, joinDetails} from '../../locales/format';
import {instantAt} from '../../rules/dates';
import {forgottenAt, MINUTE_MS} from '../../rules/visits/checkIn';
import {db, sql} from '../database';
import {visitsUnderWay} from '../visits/record/checkIn';
import {listTasks} from '../tasks/tasks';
import {MORNING_MINUTE, type ReminderSource} from './source';

const NAMED_IN_A_DIGEST = 4;
const MAX_TASKS = 1000;

const digest = (names: string[]) =>
    joinDetails(...names.slice(0, NAMED_IN_A_DIGEST), names.length > NAMED_IN_A_DIGEST && '…');

type Booked = Pick<Visit, 'id' | 'date' | 'zone' | 'startMinute' | 'purpose'> & {customerName: string};

/** One each morning for the day's visits, and one ahead of each that has a time. */
export const plannedVisits: ReminderSource = {
    tables: [Visit, Customer],
    async find({userId, days, leadMin}) {
        const visits = await db.rows<Booked>(sql`
            SELECT v.id, v.date, v.zone, v.startMinute, v.purpose, c.name AS customerName
            FROM ${Visit} v JOIN ${Customer} c ON c.id = v.customerId
            WHERE v.agentId = ${userId} AND v.status = 'planned' AND v.date IN ${days} ORDER BY c.sortName`);
        const mornings = days.flatMap(date => {
            const names = visits.filter(visit => visit.date === date).map(visit => visit.customerName);
            const title = t('tasks.reminders.visitsToday', {count: names.length});
            return names.length
                ? [{id: `day-${date}`, at: instantAt(date, MORNING_MINUTE), title, body: digest(names)}]
                : [];
        });
        const timed = visits.flatMap(({id, date, zone, startMinute, purpose, customerName}) => {
            if (startMinute === null) {
                return [];
            }
            const title = t('tasks.reminders.visitAt', {time: formatTime(startMinute), customer: customerName});
            return [
                {id: `visit-${id}`, at: instantAt(date, startMinute, zone) - leadMin * MINUTE_MS, title, body: purpose},
            ];
        });
        return [...mornings, ...timed];
    },
};

export const forgottenCheckOuts: ReminderSource = {
    tables: [Visit],
    find: async () =>
        (await visitsUnderWay()).map(({id, checkIn, durationMin, customerName}) => ({
            id: `out-${id}`,
            at: forgottenAt(checkIn?.time ?? 0, durationMin),
            title: t('visits.record.forgotten.title'),
            body: t('visits.record.forgotten.stillAt', {customer: customerName}),
        })),
};

/** One each morning for as long as a task is due or overdue. */
export const dueTasks: ReminderSource = {
    tables: [Task, Customer],
    async find({userId, days}) {
        const tasks = await listTasks(
            {done: false, ownerId: userId, dueBy: days[days.length - 1]},
            {limit: MAX_TASKS, offset: 0},
        );
        return days.flatMap(date => {
            const due = tasks.filter(task => task.dueDate <= date).map(task => `${task.customerName}: ${task.text}`);
            const title = t('tasks.reminders.tasksDue', {count: due.length});
            return due.length
                ? [{id: `tasks-${date}`, at: instantAt(date, MORNING_MINUTE), title, body: digest(due.reverse())}]
                : [];
        });
    },
};
