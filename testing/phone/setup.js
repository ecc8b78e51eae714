/* eslint-env jest */
// Stand-ins for native code: the library's own where it ships one, else one written from its source.
Object.assign(require('react-native').NativeModules, require('./nativeModules').native);

jest.mock('@dr.pogodin/react-native-fs', () => require('./fileSystem'));
jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// The navigation mock calls a deprecated function of this library.
jest.mock('remx/dist/utils/console');

jest.mock('react-native-config', () => ({}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-quick-crypto', () => require('node:crypto'));
jest.mock('react-native-quick-base64', () => {
    const {Buffer} = require('node:buffer');
    return {
        toByteArray: text => Uint8Array.from(Buffer.from(text, 'base64')),
        fromByteArray: bytes => Buffer.from(bytes).toString('base64'),
    };
});

jest.mock('react-native-encrypted-storage', () => {
    const items = new Map();
    return {
        // iOS answers undefined for a missing key, and refuses to remove one.
        getItem: async key => items.get(key),
        setItem: async (key, value) => void items.set(key, value),
        removeItem: key => (items.delete(key) ? Promise.resolve() : Promise.reject(new Error('-25300'))),
    };
});

// What Node has and Hermes lacks, so that a library which needs one fails here and not on a phone.
[
    [globalThis, 'structuredClone'],
    [Array.prototype, 'toSorted'],
    [Object, 'groupBy'],
    [Intl, 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'],
    [Intl.NumberFormat.prototype, 'formatToParts'],
].forEach(([owner, ...names]) => names.forEach(name => delete owner[name]));
