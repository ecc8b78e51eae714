import {useState} from 'react';

/** The plans that the user has unticked in a preview, and the way to tick or untick one. */
export function useUnwanted(): [ReadonlySet<string>, (id: string) => void] {
    const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
    return [ids, id => setIds(new Set(ids.has(id) ? [...ids].filter(other => other !== id) : [...ids, id]))];
}
