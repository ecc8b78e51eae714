import {PermissionsAndroid, Platform} from 'react-native';
import {moveTo, nativeModule, outdoors, receiver} from '../../../testing/phone/geolocation';
import {locate, watchLocation} from '.';

function holding(platform, state = {}) {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async () => receiver.allowed === 'precise');
    Object.assign(receiver, outdoors(), state);
}

beforeEach(() => jest.useFakeTimers({now: 1_800_000_000_000}));
afterEach(() => jest.useRealTimers());

test('never asks iOS for background updates', () => {
    expect(receiver.configuration.enableBackgroundLocationUpdates).toBe(false);
});

test.each([
    [4.6, 5],
    [-1, null],
])('a fix with accuracy %d is stored with %s', async (accuracy, accuracyM) => {
    holding('ios', {gps: {latitude: -24.9, longitude: -53.4, accuracy}, clockErrorMs: -4000.4});
    const position = {lat: -24.9, lng: -53.4, accuracyM, manual: false};
    expect(await locate()).toEqual({position, time: Date.now() - 4000});
});

test('a fix dated years from the device’s clock takes the device’s time', async () => {
    holding('android', {clockErrorMs: -1024 * 7 * 86_400_000});
    expect((await locate()).time).toBe(Date.now());
});

test.each([
    ['denied', {allowed: 'none'}],
    ['approximate', {allowed: 'approximate'}],
    ['timeout', {gps: null}],
])('Android’s failure is told as %s', async (failure, state) => {
    holding('android', state);
    expect(await locate()).toEqual({position: null, failure});
});

test.each(['android', 'ios'])('with location switched off, %s says so', async platform => {
    holding(platform);
    jest.spyOn(nativeModule, 'getCurrentPosition').mockImplementationOnce((_options, _found, fail) => fail({code: 2}));
    expect((await locate()).failure).toBe('off');
});

test('under a roof Android gives the network’s fix, with its accuracy', async () => {
    holding('android', {gps: null, network: {latitude: -25, longitude: -53, accuracy: 850}});
    expect((await locate()).position).toEqual({lat: -25, lng: -53, accuracyM: 850, manual: false});
});

test('gives up when the library never answers', async () => {
    holding('ios');
    jest.spyOn(nativeModule, 'getCurrentPosition').mockImplementationOnce(() => {});
    const fix = locate();
    jest.advanceTimersByTime(60_000);
    expect((await fix).failure).toBe('timeout');
});

test.each(['android', 'ios'])('a track goes on after a check-in on %s', async platform => {
    holding(platform);
    const track = [];
    const stop = watchLocation(fix => track.push(fix.position.lat));
    moveTo(-24.1, -53);
    await locate();
    moveTo(-24.2, -53);
    stop();
    expect(track).toEqual([-24.1, -24.2]);
});

test('a watch that Android refused starts once a check-in wins the permission', async () => {
    holding('android', {allowed: 'approximate'});
    const told = [];
    const stop = watchLocation(fix => told.push(fix.failure ?? fix.position.lat));
    await jest.advanceTimersByTimeAsync(1);
    receiver.allowed = 'precise';
    await locate();
    moveTo(-24.2, -53);
    stop();
    expect(told).toEqual(['approximate', -24.2]);
});

test('watchers share one watch, which ends with the last of them', () => {
    holding('ios');
    const [first, second] = [jest.fn(), jest.fn()];
    const [stopFirst, stopSecond] = [watchLocation(first), watchLocation(second)];
    moveTo(-24.1, -53);
    stopFirst();
    moveTo(-24.2, -53);
    stopSecond();
    expect([first.mock.calls.length, second.mock.calls.length, receiver.isWatching]).toEqual([1, 2, false]);
});
