import {
    infiniteQueryOptions,
    keepPreviousData,
    QueryClient,
    type QueryKey,
    useInfiniteQuery,
    useIsFetching,
    useQuery,
} from '@tanstack/react-query';
import {useMemo, useRef} from 'react';
import type {Entity, RecordOf} from '../entities/core/entity';
import {usePlace} from '../navigation/context';
import {getRecord, type Page} from '../services/database';
import type {Store} from '../services/database/store';
import {roadArrivals} from '../services/roads/pack';
import {useStableCallback} from './useStableCallback';

const PAGE_SIZE = 30;
const BACKGROUND_REFRESH_MS = 400;
const LOOK_EVERY_MS = 50;
export const FRESH_MS = 60_000;

export const queryClient = new QueryClient({
    // The database is local, so being offline must not pause a read. A minute keeps "today" from going stale.
    defaultOptions: {
        queries: {networkMode: 'always', retry: false, staleTime: FRESH_MS, placeholderData: keepPreviousData},
    },
});

let generation = 0;

/** Changes whenever what was read may have become outdated. */
export const readsGeneration = () => generation;

/** Invalidating restarts only a read that is in front and has an answer. Any other would end outdated and pass for fresh. */
function outdateReadsUnderWay(): void {
    for (const query of queryClient.getQueryCache().findAll({fetchStatus: 'fetching'})) {
        if (!query.isActive() || query.state.data === undefined) {
            const outdate = () =>
                queryClient.invalidateQueries({queryKey: query.queryKey, exact: true}, {cancelRefetch: false});
            query.promise?.then(outdate, () => {});
        }
    }
}

export function refreshReads(): Promise<void> {
    generation++;
    // A screen that opens later must not act on an outdated answer. Lists keep their pages, and so their place.
    queryClient.removeQueries({type: 'inactive', predicate: ({queryKey}) => queryKey[1] !== 'pages'});
    outdateReadsUnderWay();
    return queryClient.invalidateQueries();
}

/** For a screen that is back in front: reads again what it kept and is outdated. */
export function catchUpReads(): Promise<void> {
    return queryClient.refetchQueries(
        {type: 'active', predicate: query => query.isStaleByTime(FRESH_MS)},
        {cancelRefetch: false},
    );
}

/** Waits until no read is under way, or for a second while sync keeps them coming. */
export async function readsAtRest(): Promise<void> {
    for (let looks = 0; looks === 0 || (queryClient.isFetching() > 0 && looks < 1000 / LOOK_EVERY_MS); looks++) {
        await new Promise(resume => setTimeout(resume, LOOK_EVERY_MS));
    }
}

/** Any change refreshes the screen in view; screens behind it read again when they come back. */
export function followStore(store: Store): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const refresh = () => {
        timer = undefined;
        void refreshReads();
    };
    const stop = store.onChange((_, origin) => {
        if (origin === 'user') {
            void refreshReads();
        } else {
            // Sync commits page after page.
            timer ??= setTimeout(refresh, BACKGROUND_REFRESH_MS);
        }
    });
    const stopAwaitingRoads = roadArrivals.subscribe(() => void refreshReads());
    return () => {
        stop();
        stopAwaitingRoads();
        clearTimeout(timer);
        queryClient.clear();
    };
}

const readIds = new WeakMap<object, number>();
let lastReadId = 0;

function idOf(read: object): number {
    if (!readIds.has(read)) {
        readIds.set(read, ++lastReadId);
    }
    return readIds.get(read) as number;
}

export interface Reading<Data> {
    /** Undefined until the first answer. While the arguments change, the last answer stays. */
    data: Data | undefined;
    error: unknown;
}

/** A query asks only once its screen is drawn. One that is new starts here, so that SQLite works meanwhile. */
function useEnabled(isDue: boolean, queryKey: QueryKey, start: () => Promise<unknown>) {
    const {isInFront} = usePlace();
    if (isDue && isInFront() && !queryClient.getQueryState(queryKey)) {
        // The query keeps its error, for the screen to show.
        start().catch(() => {});
    }
    return isDue && isInFront;
}

function useAnswer<Data>(isDue: boolean, query: {queryKey: QueryKey; queryFn(): Promise<Data>}): Reading<Data> {
    const enabled = useEnabled(isDue, query.queryKey, () => queryClient.query(query));
    const {data, error} = useQuery({...query, enabled});
    return {data, error};
}

/** Shows what a service reads, and keeps it fresh. `read` must be a module's own function, and its arguments plain. */
export function useRead<Args extends unknown[], Data>(
    read: (...args: Args) => Promise<Data>,
    ...args: Args
): Reading<Data> {
    return useReadWhen(true, read, ...args);
}

/** There is one connection, so a total over the whole organisation waits its turn behind the list that it sits on. */
export function useReadWhen<Args extends unknown[], Data>(
    isDue: boolean,
    read: (...args: Args) => Promise<Data>,
    ...args: Args
): Reading<Data> {
    return useAnswer(isDue, {queryKey: [idOf(read), args], queryFn: () => read(...args)});
}

/** For a form that opens with what was read. It waits while the answer of the screen before is being read again. */
export function useReadToEdit<Args extends unknown[], Data>(
    read: (...args: Args) => Promise<Data>,
    ...args: Args
): Reading<Data> {
    const {data, error} = useRead(read, ...args);
    const isBeingRead = useIsFetching({queryKey: [idOf(read), args], exact: true}) > 0;
    const hasOpened = useRef(false);
    hasOpened.current ||= data !== undefined && !isBeingRead;
    return {data: hasOpened.current ? data : undefined, error};
}

export function useRecord<E extends Entity>(entity: E, id: string | null | undefined): Reading<RecordOf<E> | null> {
    return useAnswer(true, {queryKey: [entity.name, id], queryFn: () => getRecord(entity, id)});
}

export interface Pages<Item> extends Reading<Item[]> {
    /** The rows are the answer to the filter as it is now. */
    isCurrent: boolean;
    /** Names the filter. */
    key: string;
    /** The rows are still those of the filter before. */
    isOfOldFilter: boolean;
    loadMore(): void;
}

/** A list that is read a page at a time. */
export function usePages<Filter, Item>(
    read: (filter: Filter, page: Page) => Promise<Item[]>,
    filter: Filter,
): Pages<Item> {
    const query = infiniteQueryOptions({
        queryKey: [idOf(read), 'pages', filter],
        queryFn: ({pageParam}) => read(filter, {limit: PAGE_SIZE, offset: pageParam}),
        initialPageParam: 0,
        getNextPageParam: (last, pages) => (last.length < PAGE_SIZE ? null : pages.length * PAGE_SIZE),
    });
    const enabled = useEnabled(true, query.queryKey, () => queryClient.infiniteQuery(query));
    const result = useInfiniteQuery({...query, enabled});
    const {data, error, hasNextPage, fetchNextPage, isPlaceholderData} = result;
    const items = useMemo(() => data?.pages.flat(), [data]);
    const key = JSON.stringify(filter);
    const isStillOf = useStableCallback((askedKey: string) => askedKey === key);

    // A list asks only once at its end, and a refresh that is under way or that follows takes the place of that read.
    async function loadMore(): Promise<void> {
        const shown = data?.pages.length ?? 0;
        for (let isOwed = hasNextPage; isOwed && isStillOf(key); ) {
            const next = await fetchNextPage({cancelRefetch: false});
            isOwed = next.hasNextPage && !next.error && next.data?.pages.length === shown;
        }
    }

    return {
        data: items,
        error,
        // Only a screen that asks is drawn again as each page is being read.
        get isCurrent() {
            return !result.isFetching;
        },
        key,
        isOfOldFilter: isPlaceholderData,
        loadMore: () => void loadMore(),
    };
}
