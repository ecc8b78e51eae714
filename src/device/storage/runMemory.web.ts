export const runMemory = sessionStorage;

export const canStoreData = isSecureContext;
