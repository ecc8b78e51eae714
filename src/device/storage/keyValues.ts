import {createAsyncStorage} from '@react-native-async-storage/async-storage';

export interface KeyValues {
    getAllKeys(): Promise<string[]>;
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
}

export const keyValues: KeyValues = createAsyncStorage('field-crm');
