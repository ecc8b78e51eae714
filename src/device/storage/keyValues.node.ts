import type {KeyValues} from './keyValues';

const values = new Map<string, string>();

export const keyValues: KeyValues = {
    getAllKeys: async () => [...values.keys()],
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
};
