import type {Reminder} from '.';

// A longer delay overflows setTimeout, which then fires at once.
const MAX_DELAY_MS = 2 ** 31 - 1;

const isSupported = 'Notification' in window;
let timers: number[] = [];

export async function askForReminders(): Promise<boolean> {
    return isSupported && (await Notification.requestPermission()) === 'granted';
}

export async function areRemindersAllowed(): Promise<boolean> {
    return isSupported && Notification.permission === 'granted';
}

async function show({id, title, body}: Reminder): Promise<void> {
    if (await areRemindersAllowed()) {
        // The browsers of phones and tablets show notifications only through the service worker.
        await (await navigator.serviceWorker.ready).showNotification(title, {body, tag: id});
    }
}

/** A browser can remind only while the app is open. */
export async function replaceReminders(reminders: Reminder[]): Promise<void> {
    const now = Date.now();
    timers.forEach(timer => clearTimeout(timer));
    timers = reminders
        .filter(({at}) => at > now && at - now < MAX_DELAY_MS)
        .map(reminder => window.setTimeout(() => show(reminder), reminder.at - now));
}
