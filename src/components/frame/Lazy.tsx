import {type ComponentType, useEffect, useState} from 'react';
import type {Loader} from '../../navigation/area';

const loaded = new WeakMap<object, unknown>();

/** Loads a screen or part, so that `Lazy` can draw it at once. */
export async function preload(load: () => Promise<{default: unknown}>): Promise<void> {
    if (!loaded.has(load)) {
        loaded.set(load, (await load()).default);
    }
}

/** Loads a screen or part on first use. React.lazy would hold each one back for its 300 ms fallback delay. */
export function Lazy<Props extends object>({load, props}: {load: Loader<Props>; props: Props}) {
    const [, rerender] = useState<unknown>();
    const Component = loaded.get(load) as ComponentType<Props> | undefined;

    useEffect(() => {
        if (!Component) {
            preload(load).then(
                () => rerender({}),
                error =>
                    rerender(() => {
                        throw error;
                    }),
            );
        }
    }, [load, Component]);

    return Component ? <Component {...props} /> : null;
}
