import Geolocation, {type GeolocationError, type GeolocationResponse} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import type {Position} from '../../entities/core/fields';

/** `off` also covers a device with no receiver. */
export type LocationFailure = 'denied' | 'off' | 'timeout';
export type Fix = {position: Position; time: number; failure?: undefined} | {position: null; failure: LocationFailure};

const FAILURES: Record<number, LocationFailure> = {1: 'denied', 2: 'off', 3: 'timeout'};
const FIX_TIMEOUT_MS = 20_000;
const MAX_FIX_AGE_MS = 10_000;
const MAX_CLOCK_GAP_MS = 24 * 3_600_000;
const WATCH_STEP_M = 10;

if (Platform.OS !== 'web') {
    Geolocation.setRNConfiguration({
        skipPermissionRequests: false,
        authorizationLevel: 'whenInUse',
        // On by default, and iOS ends an app that asks for it without the background mode.
        enableBackgroundLocationUpdates: false,
        locationProvider: 'android',
    });
}

function found({coords, timestamp}: GeolocationResponse): Fix {
    // iOS gives a negative accuracy when it has none.
    const accuracyM = coords.accuracy >= 0 ? Math.round(coords.accuracy) : null;
    const position = {lat: coords.latitude, lng: coords.longitude, accuracyM, manual: false};
    // An old receiver whose week counter has rolled over is 19 years out, and would date the visit so.
    const isCredible = Math.abs(timestamp - Date.now()) < MAX_CLOCK_GAP_MS;
    return {position, time: isCredible ? Math.round(timestamp) : Date.now()};
}

const failed = ({code}: GeolocationError): Fix => ({position: null, failure: FAILURES[code] ?? 'off'});

/** One fix, asking for permission if need be. It never rejects. */
export function locate(): Promise<Fix> {
    return new Promise(settle => {
        // The library's own time-out does not run while a permission prompt waits for an answer.
        const timer = setTimeout(() => settle({position: null, failure: 'timeout'}), 2 * FIX_TIMEOUT_MS);
        const finish = (fix: Fix) => {
            clearTimeout(timer);
            settle(fix);
        };
        Geolocation.getCurrentPosition(
            response => finish(found(response)),
            error => finish(failed(error)),
            {enableHighAccuracy: true, timeout: FIX_TIMEOUT_MS, maximumAge: MAX_FIX_AGE_MS},
        );
    });
}

const watchers = new Set<(fix: Fix) => void>();
let watchId = 0;

/** Reports each move or failure while the app is in front, until the returned function is called. */
export function watchLocation(onFix: (fix: Fix) => void): () => void {
    watchers.add(onFix);
    // The library gives two watches the same id once an earlier one has ended, so all share one.
    if (watchers.size === 1) {
        watchId = Geolocation.watchPosition(
            response => watchers.forEach(tell => tell(found(response))),
            error => watchers.forEach(tell => tell(failed(error))),
            {enableHighAccuracy: true, distanceFilter: WATCH_STEP_M, maximumAge: MAX_FIX_AGE_MS},
        );
    }
    return () => {
        if (watchers.delete(onFix) && watchers.size === 0) {
            Geolocation.clearWatch(watchId);
        }
    };
}
