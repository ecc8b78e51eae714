import {useCallback, useLayoutEffect, useRef} from 'react';

/** A handler that keeps its identity and calls the latest one, so that a memoised part is not drawn again for it. */
export function useStableCallback<Args extends unknown[], Result>(handler: (...args: Args) => Result) {
    const latest = useRef(handler);
    useLayoutEffect(() => {
        latest.current = handler;
    });
    return useCallback((...args: Args) => latest.current(...args), []);
}
