import type {Reminder} from '../../device/reminders';
import type {Table} from '../../entities/core/entity';
import type {CalendarDate} from '../../rules/dates';

export type {Reminder};

export const MORNING_MINUTE = 7 * 60;

export interface ReminderQuery {
    userId: string;
    /** The days for which reminders are wanted, from today on. */
    days: CalendarDate[];
    /** How long before a timed visit the user wants to be told. */
    leadMin: number;
}

/** One kind of reminder. Add it to the list in index.ts; ordering, the limit and rescheduling need nothing more. */
export interface ReminderSource {
    /** Reminders are made again whenever one of these changes. */
    tables: Table[];
    find(query: ReminderQuery): Promise<Reminder[]>;
}
