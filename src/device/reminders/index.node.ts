import type {Reminder} from '.';

/** What a device would show, for tests to read. */
export let scheduledReminders: Reminder[] = [];

export const askForReminders = async () => true;

export const areRemindersAllowed = async () => true;

export async function replaceReminders(reminders: Reminder[]): Promise<void> {
    scheduledReminders = reminders;
}
