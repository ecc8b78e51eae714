import {createStore} from 'zustand/vanilla';
import {watchNetwork} from '../../device/network';
import type {Store} from '../database/store';
import {setFileFetcher} from '../files';
import {fetchRoads} from '../roads/pack';
import {sessionState} from '../session';
import {type Api, callFailure, createApi, hasStatus} from './api';
import {fileFetcherOf} from './downloadFiles';
import {type Link, readLink, readPosition} from './link';
import type {Progress, Run} from './run';
import {syncOnce} from './syncOnce';
import {hasExpired, readToken} from './token';

const AFTER_CHANGE_MS = 1000;
const WHILE_OPEN_MS = 60_000;
const FIRST_RETRY_MS = 2000;
const LAST_RETRY_MS = 5 * 60_000;

export interface SyncStatus {
    phase: 'off' | 'idle' | 'syncing' | 'offline' | 'failed' | 'signInNeeded';
    link: Link | null;
    progress: Progress | null;
    error: unknown;
    syncedAt: number | null;
}

const OFF: SyncStatus = {phase: 'off', link: null, progress: null, error: null, syncedAt: null};

export const syncStatus = createStore<SyncStatus>(() => OFF);

/** Shared, so that a sync which has been stopped has ended before the next one begins. */
let running = Promise.resolve();
let active: {sync(): Promise<void>; stop(): void} | null = null;

/** Doubles with each failure. The random part keeps a whole team from returning at the same moment. */
export function retryDelay(failures: number, random = Math.random()): number {
    return Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LAST_RETRY_MS) * (0.75 + random / 4);
}

export async function apiOf(link: Link, signal?: AbortSignal): Promise<Api> {
    const token = await readToken(link);
    if (!token) {
        throw callFailure('sync.errors.signInAgain', 401);
    }
    return createApi({address: link.address, token, signal});
}

function keepInSync(store: Store, firstLink: Link) {
    const stopped = new AbortController();
    const show = (status: Partial<SyncStatus>) => !stopped.signal.aborted && syncStatus.setState(status);
    let [link, failures, isOnline] = [firstLink, 0, true];
    let timer: ReturnType<typeof setTimeout> | undefined;
    let queued: Promise<void> | null = null;

    function schedule(delay: number): void {
        clearTimeout(timer);
        timer = stopped.signal.aborted || !isOnline ? undefined : setTimeout(sync, delay);
    }

    async function attempt(): Promise<void> {
        queued = null;
        // Records keep their turn every minute, however long this one's files take.
        schedule(WHILE_OPEN_MS);
        show({phase: 'syncing'});
        try {
            const api = await apiOf(link, stopped.signal);
            link = (await readLink(store)) ?? link;
            const run: Run = {
                store,
                api,
                link,
                now: Date.now,
                onProgress: progress => show({progress}),
                isAnotherDue: () => queued !== null,
            };
            await api.acrossCuts(() => syncOnce(run)).finally(() => (failures = api.headway() > 0 ? 0 : failures));
            failures = 0;
            show({phase: 'idle', link: run.link, progress: null, error: null, syncedAt: Date.now()});
            schedule(WHILE_OPEN_MS);
            // Records never wait for roads, and a piece that fails is asked for again after the next sync.
            fetchRoads().catch(() => {});
        } catch (error) {
            failures++;
            const isSignedOut = hasStatus(error, 401) || (hasStatus(error, 0) && (await hasExpired(link, Date.now())));
            const phase = isSignedOut ? 'signInNeeded' : isOnline ? 'failed' : 'offline';
            show({phase, progress: null, error});
            clearTimeout(timer);
            if (phase === 'failed') {
                schedule(retryDelay(failures));
            }
        }
    }

    /** One sync at a time; any number of requests during one make one more. */
    function sync(): Promise<void> {
        queued ??= running.then(attempt);
        running = queued;
        return queued;
    }

    let changeTimer: ReturnType<typeof setTimeout> | undefined;
    const stopWatchingChanges = store.onChange((_tables, origin) => {
        if (origin === 'user' && isOnline && failures === 0) {
            clearTimeout(changeTimer);
            changeTimer = setTimeout(sync, AFTER_CHANGE_MS);
        }
    });
    const stopWatchingNetwork = watchNetwork(online => {
        const hasChanged = online !== isOnline;
        isOnline = online;
        if (hasChanged && syncStatus.getState().phase !== 'signInNeeded') {
            show({phase: online ? 'syncing' : 'offline'});
            schedule(0);
        }
    });
    setFileFetcher(
        fileFetcherOf(
            () => apiOf(link, stopped.signal),
            progress => show({progress}),
        ),
    );
    schedule(0);

    return {
        sync,
        stop() {
            stopped.abort();
            [timer, changeTimer].forEach(clearTimeout);
            stopWatchingChanges();
            stopWatchingNetwork();
            setFileFetcher(null);
        },
    };
}

let generation = 0;

/** Syncs the open database if it is tied to a server, and otherwise makes no call at all. */
export async function restartSync(): Promise<void> {
    const {session} = sessionState.getState();
    const mine = ++generation;
    active?.stop();
    active = null;
    syncStatus.setState(OFF);
    const link = session && !session.isDemo ? await readLink(session.store) : null;
    const position = link && (await readPosition(link));
    if (session && link?.userId === session.user.id && mine === generation) {
        syncStatus.setState({phase: 'syncing', link, syncedAt: position?.syncedAt ?? null});
        active = keepInSync(session.store, link);
    }
}

export async function syncNow(): Promise<void> {
    await active?.sync();
}
