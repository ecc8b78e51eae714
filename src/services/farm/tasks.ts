import {Customer} from '../../entities/Customer';
import {Task} from '../../entities/Task';
import type {CalendarDate} from '../../rules/dates';
import {allOf, db, type Page, paged, sql} from '../database';

export type TaskItem = Task & {customerName: string};

export interface TaskFilter {
    done: boolean;
    /** The agent who owns the customers; without it, everyone's. */
    ownerId?: string;
    customerId?: string;
    dueBy?: CalendarDate;
}

const matching = ({done, ownerId, customerId, dueBy}: TaskFilter) => sql`
    FROM ${Task} t JOIN ${Customer} c ON c.id = t.customerId
    WHERE ${allOf(
        sql`t.done = ${done}`,
        ownerId && sql`t.customerId IN (SELECT id FROM ${Customer} WHERE ownerId = ${ownerId})`,
        customerId && sql`t.customerId = ${customerId}`,
        dueBy && sql`t.dueDate <= ${dueBy}`,
    )}`;

/** Open tasks come most overdue first, and done ones latest first. */
export function listTasks(filter: TaskFilter, page: Page = {limit: 100, offset: 0}): Promise<TaskItem[]> {
    const order = filter.done ? sql`t.dueDate DESC, t.id` : sql`t.dueDate, t.id`;
    return db.decoded(
        Task,
        sql`SELECT t.*, c.name AS customerName ${matching(filter)} ORDER BY ${order} ${paged(page)}`,
    );
}

export function countTasks(filter: TaskFilter): Promise<number> {
    return db.total(sql`SELECT count(*) ${matching(filter)}`);
}
