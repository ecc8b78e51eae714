import Geolocation, {type GeolocationError, type GeolocationResponse} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import type {Position} from '../../entities/core/fields';
import {isOnlyApproximateAllowed} from './precision';

/** `off` also covers a device with no receiver. */
export type LocationFailure = 'denied' | 'approximate' | 'off' | 'timeout';
export type Fix = {position: Position; time: number; failure?: undefined} | {position: null; failure: LocationFailure};

const FAILURES: Record<number, LocationFailure> = {1: 'denied', 2: 'off', 3: 'timeout'};
const BY_GPS = {enableHighAccuracy: true, timeout: 20_000, maximumAge: 10_000};
const BY_NETWORK = {enableHighAccuracy: false, timeout: 5000, maximumAge: 60_000};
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

async function failed({code}: GeolocationError): Promise<Fix> {
    const failure = FAILURES[code] ?? 'off';
    return {position: null, failure: failure === 'off' && (await isOnlyApproximateAllowed()) ? 'approximate' : failure};
}

function askOnce(options: typeof BY_GPS): Promise<Fix> {
    return new Promise(settle => {
        // The library's own time-out does not run while a permission prompt waits for an answer.
        const timer = setTimeout(() => settle({position: null, failure: 'timeout'}), 2 * options.timeout);
        const finish = (fix: Fix | Promise<Fix>) => {
            clearTimeout(timer);
            settle(fix);
        };
        Geolocation.getCurrentPosition(
            response => finish(found(response)),
            error => finish(failed(error)),
            options,
        );
    });
}

/** One fix, asking for permission if need be. It never rejects. */
export async function locate(): Promise<Fix> {
    const fix = await askOnce(BY_GPS);
    // On iOS that request has ended the watch. On Android it may have won the permission that the watch lacked.
    if (watchers.size > 0 && (Platform.OS === 'ios' || (Platform.OS === 'android' && fix.position))) {
        Geolocation.clearWatch(watchId);
        startWatch();
    }
    // Only Android keeps to GPS, which a roof hides.
    const rough = fix.failure === 'timeout' && Platform.OS === 'android' ? await askOnce(BY_NETWORK) : null;
    return rough?.position ? rough : fix;
}

// The library gives two watches the same id once an earlier one has ended, so all share one.
const watchers = new Set<(fix: Fix) => void>();
let watchId = 0;

function startWatch(): void {
    const tellAll = (fix: Fix) => watchers.forEach(tell => tell(fix));
    watchId = Geolocation.watchPosition(
        response => tellAll(found(response)),
        error => failed(error).then(tellAll),
        {enableHighAccuracy: true, distanceFilter: WATCH_STEP_M, maximumAge: BY_GPS.maximumAge},
    );
}

/** Reports each move or failure while the app is in front, until the returned function is called. */
export function watchLocation(onFix: (fix: Fix) => void): () => void {
    watchers.add(onFix);
    if (watchers.size === 1) {
        startWatch();
    }
    return () => {
        if (watchers.delete(onFix) && watchers.size === 0) {
            Geolocation.clearWatch(watchId);
        }
    };
}
