import type {Watcher} from '../../lib/steps';

/** Counts steps of a known total. */
export function stepper(total: number, onProgress?: Watcher): (steps?: number) => Promise<unknown> {
    let done = 0;
    return async (steps = 1) => onProgress?.(Math.min(1, (done += steps) / Math.max(1, total)));
}
