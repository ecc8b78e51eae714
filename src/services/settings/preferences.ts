import {keyValues} from '../../device/storage/keyValues';

export interface Preference<Value> {
    read(): Promise<Value | null>;
    write(value: Value): Promise<void>;
    clear(): Promise<void>;
}

/** A small value that stays on this device and outside any organisation's database. */
export function preference<Value>(key: string): Preference<Value> {
    return {
        read: async () => JSON.parse((await keyValues.getItem(key)) ?? 'null'),
        write: value => keyValues.setItem(key, JSON.stringify(value)),
        clear: () => keyValues.removeItem(key),
    };
}

/** The JSON of every preference whose key starts so. */
export async function preferencesUnder(prefix: string): Promise<string> {
    const keys = (await keyValues.getAllKeys()).filter(key => key.startsWith(prefix));
    return (await Promise.all(keys.map(key => keyValues.getItem(key)))).join();
}
