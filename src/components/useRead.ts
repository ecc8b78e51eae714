import {keepPreviousData, QueryClient, useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import type {Entity, RecordOf} from '../entities/core/entity';
import {usePlace} from '../navigation/context';
import {getRecord, type Page} from '../services/database';
import type {Store} from '../services/database/store';

const PAGE_SIZE = 30;
const BACKGROUND_REFRESH_MS = 400;

export const queryClient = new QueryClient({
    // The database is local, so being offline must not pause a read. A minute keeps "today" from going stale.
    defaultOptions: {
        queries: {networkMode: 'always', retry: false, staleTime: 60_000, placeholderData: keepPreviousData},
    },
});

export function refreshReads(): Promise<void> {
    // A screen that opens later must not act on an outdated answer. Lists keep their pages, and so their place.
    queryClient.removeQueries({type: 'inactive', predicate: ({queryKey}) => queryKey[1] !== 'pages'});
    return queryClient.invalidateQueries();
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
    return () => {
        stop();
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
    const {data, error} = useQuery({
        queryKey: [idOf(read), args],
        queryFn: () => read(...args),
        enabled: isDue,
        subscribed: usePlace().isFocused,
    });
    return {data, error};
}

export function useRecord<E extends Entity>(entity: E, id: string | null | undefined): Reading<RecordOf<E> | null> {
    const {data, error} = useQuery({
        queryKey: [entity.name, id],
        queryFn: () => getRecord(entity, id),
        subscribed: usePlace().isFocused,
    });
    return {data, error};
}

export interface Pages<Item> extends Reading<Item[]> {
    /** The rows are the answer to the filter as it is now. */
    isCurrent: boolean;
    loadMore(): void;
}

/** A list that is read a page at a time. */
export function usePages<Filter, Item>(
    read: (filter: Filter, page: Page) => Promise<Item[]>,
    filter: Filter,
): Pages<Item> {
    const {data, error, hasNextPage, isFetching, fetchNextPage} = useInfiniteQuery({
        queryKey: [idOf(read), 'pages', filter],
        queryFn: ({pageParam}) => read(filter, {limit: PAGE_SIZE, offset: pageParam}),
        initialPageParam: 0,
        getNextPageParam: (last, pages) => (last.length < PAGE_SIZE ? null : pages.length * PAGE_SIZE),
        subscribed: usePlace().isFocused,
    });
    const items = useMemo(() => data?.pages.flat(), [data]);
    return {
        data: items,
        error,
        isCurrent: !isFetching,
        loadMore: () => void (hasNextPage && !isFetching && fetchNextPage()),
    };
}
