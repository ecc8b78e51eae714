import notifee, {AlarmType, AndroidImportance, AuthorizationStatus, TriggerType} from '@notifee/react-native';
import {Mutex} from 'async-mutex';
import {Platform} from 'react-native';
import {t} from '../../locales';
import type {Instant} from '../../rules/dates';

export interface Reminder {
    id: string;
    at: Instant;
    title: string;
    body: string;
}

// Android holds 50 scheduled notifications for an app, and iOS 64.
const MAX_SCHEDULED = 50;
// The library throws at a time that has passed by the moment it is handed over.
const MIN_LEAD_MS = 2000;

const scheduling = new Mutex();

// A tap only opens the app, but the library warns unless something listens.
notifee.onBackgroundEvent(async () => {});

/** Asks the user if they have not been asked. On notebooks it must follow a click. */
export async function askForReminders(): Promise<boolean> {
    return (await notifee.requestPermission()).authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

export async function areRemindersAllowed(): Promise<boolean> {
    return (await notifee.getNotificationSettings()).authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Cancels what was scheduled and schedules the soonest of these. Those in the past are left out. */
export function replaceReminders(reminders: Reminder[]): Promise<void> {
    return scheduling.runExclusive(async () => {
        await notifee.cancelTriggerNotifications();
        const channel = {id: 'reminders', name: t('files.reminderChannel'), importance: AndroidImportance.HIGH};
        await notifee.createChannel(channel);
        const android = {channelId: channel.id, smallIcon: 'ic_notification', pressAction: {id: 'default'}};
        // An exact alarm would need a permission that Android keeps for clocks and calendars.
        const alarmManager = {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE};
        const soonest = reminders.filter(({at}) => at > Date.now()).sort((a, b) => a.at - b.at);
        for (const {id, at, title, body} of soonest.slice(0, MAX_SCHEDULED)) {
            await notifee.createTriggerNotification(
                {id, title: asPlainText(title), body: asPlainText(body), android},
                {type: TriggerType.TIMESTAMP, timestamp: Math.max(at, Date.now() + MIN_LEAD_MS), alarmManager},
            );
        }
    });
}

/** Android reads a notification's text as HTML. */
function asPlainText(text: string): string {
    return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}
