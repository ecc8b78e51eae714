import {Platform} from 'react-native';
import {native} from '../../../testing/phone/nativeModules';
import {askForReminders, replaceReminders} from '.';

const notifee = native.NotifeeApiModule;
const inHours = hours => ({id: `in ${hours}`, at: Date.now() + hours * 3_600_000, title: 'Visit', body: 'A & <B>'});
const scheduled = () => notifee.createTriggerNotification.mock.calls.map(([notification]) => notification);

beforeEach(() => jest.clearAllMocks());

test('schedules the fifty soonest, and none in the past', async () => {
    await replaceReminders(Array.from({length: 70}, (_, index) => inHours(65 - index)));
    expect(notifee.cancelTriggerNotifications).toHaveBeenCalledTimes(1);
    expect(scheduled().map(({id}) => id)).toEqual(Array.from({length: 50}, (_, index) => `in ${index + 1}`));
});

test.each([
    ['ios', 'A & <B>'],
    ['android', 'A &amp; &lt;B>'],
])('a name with markup stays a name on %s', async (platform, body) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await replaceReminders([inHours(1)]);
    expect(scheduled()[0].body).toBe(body);
});

test('a refusal of the permission is a no', async () => {
    notifee.requestPermission.mockResolvedValueOnce({authorizationStatus: 0});
    expect(await askForReminders()).toBe(false);
});
