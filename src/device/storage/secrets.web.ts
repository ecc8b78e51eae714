import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValues} from './keyValues';

/** A browser has no keychain. This is kept from other sites, and is as safe as the notebook's own account. */
export const secrets: Omit<KeyValues, 'getAllKeys'> = createAsyncStorage('field-crm-secrets');
