import {type ReactNode, useDeferredValue} from 'react';

/** What starts out of view. It is drawn after the rest has been shown, and gives way to a tap. */
export function Later({children}: {children: ReactNode}) {
    return useDeferredValue(children, null);
}
