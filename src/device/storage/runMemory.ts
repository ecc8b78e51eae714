const values = new Map<string, string>();

/** Lasts as long as this run of the app. On notebooks a reload continues the run, and closing the tab ends it. */
export const runMemory = {
    getItem: (key: string): string | null => values.get(key) ?? null,
    setItem: (key: string, value: string): void => void values.set(key, value),
    removeItem: (key: string): void => void values.delete(key),
};

/** Whether this platform lets the app keep data. A browser does only over HTTPS or on localhost. */
export const canStoreData = true;
