import Geolocation from '@react-native-community/geolocation';
import {locate, watchLocation} from '.';

const reading = accuracy => ({coords: {latitude: -24.9, longitude: -53.4, accuracy}, timestamp: 1000.4});

beforeEach(() => jest.useFakeTimers({now: 5000}));
afterEach(() => jest.useRealTimers());

test('never asks iOS for background updates', () => {
    expect(Geolocation.setRNConfiguration.mock.calls[0][0].enableBackgroundLocationUpdates).toBe(false);
});

test.each([
    [4.6, 5],
    [-1, null],
])('a fix with accuracy %d is stored with %s', async (accuracy, accuracyM) => {
    Geolocation.getCurrentPosition.mockImplementationOnce(found => found(reading(accuracy)));
    expect(await locate()).toEqual({position: {lat: -24.9, lng: -53.4, accuracyM, manual: false}, time: 1000});
});

test('a fix dated years from the device’s clock takes the device’s time', async () => {
    jest.setSystemTime(1_800_000_000_000);
    Geolocation.getCurrentPosition.mockImplementationOnce(found => found(reading(5)));
    expect((await locate()).time).toBe(1_800_000_000_000);
});

test.each([
    [1, 'denied'],
    [2, 'off'],
    [3, 'timeout'],
    [4, 'off'],
])('error %d means %s', async (code, failure) => {
    Geolocation.getCurrentPosition.mockImplementationOnce((_found, failed) => failed({code}));
    expect(await locate()).toEqual({position: null, failure});
});

test('gives up when the library never answers', async () => {
    Geolocation.getCurrentPosition.mockImplementationOnce(() => {});
    const fix = locate();
    jest.advanceTimersByTime(60_000);
    expect((await fix).failure).toBe('timeout');
});

test('watchers share one watch, which ends with the last of them', () => {
    const [first, second] = [jest.fn(), jest.fn()];
    const [stopFirst, stopSecond] = [watchLocation(first), watchLocation(second)];
    const [[found, failed], ...others] = Geolocation.watchPosition.mock.calls;
    found(reading(3));
    stopFirst();
    failed({code: 1});

    expect(others).toEqual([]);
    expect(first).toHaveBeenCalledTimes(1);
    expect(second).toHaveBeenLastCalledWith({position: null, failure: 'denied'});
    expect(Geolocation.clearWatch).not.toHaveBeenCalled();
    stopSecond();
    expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});
