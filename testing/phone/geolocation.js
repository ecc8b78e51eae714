// The native half of @react-native-community/geolocation, with each platform's ways as its source has them.
const {DeviceEventEmitter, Platform} = require('react-native');

const [DENIED, UNAVAILABLE, TIMED_OUT] = [1, 2, 3];

/** `allowed` is `precise`, `approximate` or `none`. A source with no fix is null. */
const outdoors = () => ({
    allowed: 'precise',
    gps: {latitude: -24.955, longitude: -53.455, accuracy: 4.6},
    network: null,
    clockErrorMs: 0,
});
const receiver = {...outdoors(), isWatching: false, configuration: null};

const readingOf = coords => ({coords, timestamp: Date.now() + receiver.clockErrorMs});

function refusalOf({enableHighAccuracy}) {
    const hasNoProvider = Platform.OS === 'android' && enableHighAccuracy && receiver.allowed === 'approximate';
    return receiver.allowed === 'none' ? {code: DENIED} : hasNoProvider && {code: UNAVAILABLE};
}

const nativeModule = {
    setConfiguration: configuration => void (receiver.configuration = configuration),
    getCurrentPosition(options, found, failed) {
        // iOS pauses the watch, and then calls the wrong method to resume it.
        receiver.isWatching &&= Platform.OS !== 'ios';
        const coords = options.enableHighAccuracy ? receiver.gps : receiver.network;
        const error = refusalOf(options) || (!coords && {code: TIMED_OUT});
        return error ? failed(error) : found(readingOf(coords));
    },
    startObserving(options) {
        const error = refusalOf(options);
        receiver.isWatching = !error;
        if (error) {
            void Promise.resolve().then(() => DeviceEventEmitter.emit('geolocationError', error));
        }
    },
    stopObserving: () => void (receiver.isWatching = false),
};

function moveTo(latitude, longitude) {
    receiver.gps = {...receiver.gps, latitude, longitude};
    if (receiver.isWatching) {
        DeviceEventEmitter.emit('geolocationDidChange', readingOf(receiver.gps));
    }
}

module.exports = {moveTo, nativeModule, outdoors, receiver};
