import {Mutex} from 'async-mutex';
import {areRemindersAllowed, replaceReminders} from '../../device/reminders';
import {languageState} from '../../locales/language';
import {dateAt, daysFrom} from '../../rules/dates';
import {forbid} from '../../rules/refusal';
import {overdueActions} from '../actions/reminders';
import {preference} from '../settings/preferences';
import {currentSession, type Session, sessionState} from '../session';
import type {Reminder, ReminderSource} from './source';
import {dueTasks, forgottenCheckOuts, plannedVisits} from './visitReminders';

const SOURCES: ReminderSource[] = [plannedVisits, forgottenCheckOuts, dueTasks, overdueActions];

const DAYS_AHEAD = 21;
const SETTLE_MS = 1500;
/** An app left open renews its reminders too, since only the soonest are ever scheduled. */
const RENEW_MS = 6 * 3_600_000;

export interface ReminderSettings {
    enabled: boolean;
    leadMin: number;
}

const settings = preference<ReminderSettings>('reminders');
const refreshing = new Mutex();
let scheduled: string | undefined;

async function reminderSettings(): Promise<ReminderSettings> {
    return (await settings.read()) ?? {enabled: true, leadMin: 30};
}

export async function changeReminderSettings(changes: Partial<ReminderSettings>): Promise<void> {
    if (currentSession().isDemo) {
        forbid('errors.demo');
    }
    await settings.write({...(await reminderSettings()), ...changes});
    // The user may just have given the permission, so everything is handed over again.
    scheduled = undefined;
    await refreshReminders();
}

/** Soonest first. There are none in the demo or when signed out. */
export async function upcomingReminders(now = Date.now()): Promise<Reminder[]> {
    const {enabled, leadMin} = await reminderSettings();
    const {session} = sessionState.getState();
    if (!session || session.isDemo || !enabled) {
        return [];
    }
    const days = daysFrom(dateAt(now), DAYS_AHEAD);
    const found = await Promise.all(SOURCES.map(source => source.find({userId: session.user.id, days, leadMin})));
    return found
        .flat()
        .filter(({at}) => at > now)
        .sort((a, b) => a.at - b.at);
}

export async function reminderStatus() {
    return {...(await reminderSettings()), isAllowed: await areRemindersAllowed(), upcoming: await upcomingReminders()};
}

/** Reminders are always made afresh from the records, so they follow a move, a cancellation or a sync alike. */
export function refreshReminders(): Promise<void> {
    return refreshing.runExclusive(async () => {
        const reminders = await upcomingReminders();
        // A visit's record saves at every pause in typing, and rescheduling takes a call to the system for each.
        const wanted = JSON.stringify(reminders);
        if (wanted !== scheduled) {
            scheduled = undefined;
            await replaceReminders(reminders);
            scheduled = wanted;
        }
    });
}

/** Keeps the device's reminders in step with the user's records. The returned function takes them away again. */
export function keepReminders({store}: Session): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const refresh = () => refreshReminders().catch(error => console.warn('Reminders were not scheduled', error));

    function refreshIn(delay: number): void {
        clearTimeout(timer);
        timer = setTimeout(() => {
            refreshIn(RENEW_MS);
            void refresh();
        }, delay);
    }

    const stops = [
        languageState.subscribe(() => refreshIn(SETTLE_MS)),
        store.onChange(changed => {
            if (SOURCES.some(({tables}) => tables.some(({name}) => changed.has(name)))) {
                refreshIn(SETTLE_MS);
            }
        }),
    ];
    refreshIn(SETTLE_MS);
    return () => {
        stops.forEach(stop => stop());
        clearTimeout(timer);
        void refresh();
    };
}
