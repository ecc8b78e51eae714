import {wrap} from 'comlink';
import type {SqliteWorker} from './sqlite.worker';
import type {Engine} from './engine';

const worker = wrap<SqliteWorker>(new Worker(new URL('./sqlite.worker.ts', import.meta.url), {type: 'module'}));

const claim = new Promise<void>((claimed, failed) => {
    navigator.locks.request('field-crm-databases', () => new Promise(() => claimed())).catch(failed);
});

// The page runs this file ahead of the app's (see vite.config.mts). A failed claim is told at start-up.
claim.catch(() => {});

/** A throwaway database stays in memory, since the browser's file system is slow to write. */
export async function openDatabase(name: string, isThrowaway = false): Promise<Engine> {
    await worker.open(name, isThrowaway);
    return {run: (sql, params) => worker.run(name, sql, params), close: () => worker.close(name)};
}

export function deleteDatabase(name: string): Promise<void> {
    return worker.remove(name);
}

/** Only one tab can hold the database files. Another waits here until the first is closed. */
export function claimDatabases(onWait: () => void): Promise<void> {
    // A reload waits a moment for the page that it replaces, which is not worth a message.
    const timer = setTimeout(onWait, 700);
    return claim.finally(() => clearTimeout(timer));
}
