import {Customer} from '../../entities/Customer';
import {Task} from '../../entities/Task';
import type {CalendarDate} from '../../rules/dates';
import {allOf, db, type Page, paged, sql} from '../database';
import {isAgent} from '../session';

export type TaskItem = Task & {customerName: string};

export interface TaskFilter {
    done: boolean;
    /** The agent who owns the customers; without it, everyone's. */
    ownerId?: string;
    customerId?: string;
    dueBy?: CalendarDate;
}

function matching({done, ownerId, customerId, dueBy}: TaskFilter) {
    // CROSS JOIN fixes the order: one agent's tasks are found from her customers, and the team's by their date.
    const isNarrow = ownerId || customerId || isAgent();
    const tables = isNarrow ? sql`${Customer} c CROSS JOIN ${Task} t` : sql`${Task} t CROSS JOIN ${Customer} c`;
    return sql`FROM ${tables} WHERE ${allOf(
        sql`c.id = t.customerId`,
        // Without the plus, SQLite walks all the team's open tasks to save itself a sort.
        isNarrow ? sql`+t.done = ${done}` : sql`t.done = ${done}`,
        ownerId && sql`c.ownerId = ${ownerId}`,
        customerId && sql`c.id = ${customerId}`,
        dueBy && sql`t.dueDate <= ${dueBy}`,
    )}`;
}

/** Open tasks come most overdue first, and done ones latest first. */
export function listTasks(filter: TaskFilter, page: Page = {limit: 100, offset: 0}): Promise<TaskItem[]> {
    const order = filter.done ? sql`t.dueDate DESC, t.id DESC` : sql`t.dueDate, t.id`;
    return db.decoded(
        Task,
        sql`SELECT t.*, c.name AS customerName ${matching(filter)} ORDER BY ${order} ${paged(page)}`,
    );
}

export function countTasks(filter: TaskFilter): Promise<number> {
    return db.total(sql`SELECT count(*) ${matching(filter)}`);
}
