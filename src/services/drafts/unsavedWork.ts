import {createStore} from 'zustand/vanilla';

const openWork = createStore(() => 0);

/** Marks work that a reload would interrupt: a form being filled in, an import, a save under way. */
export function beginWork(): () => void {
    openWork.setState(count => count + 1);
    return () => openWork.setState(count => count - 1);
}

/** Resolves once no work is open, which may be at once. */
export async function workIsSaved(): Promise<void> {
    while (openWork.getState() > 0) {
        await new Promise<void>(changed => {
            const stop = openWork.subscribe(() => changed(stop()));
        });
    }
}
