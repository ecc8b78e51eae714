import EncryptedStorage from 'react-native-encrypted-storage';
import type {KeyValues} from './keyValues';

/** The keychain on iOS, and preferences under a keystore key on Android. */
export const secrets: Omit<KeyValues, 'getAllKeys'> = {
    getItem: async key => (await EncryptedStorage.getItem(key)) ?? null,
    setItem: (key, value) => EncryptedStorage.setItem(key, value),
    async removeItem(key) {
        // iOS reports a key that is not there as an error.
        if ((await secrets.getItem(key)) !== null) {
            await EncryptedStorage.removeItem(key);
        }
    },
};
