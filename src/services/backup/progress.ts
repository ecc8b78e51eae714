/** Told the share that is done, from 0 to 1. It may wait for the screen, and it cancels the work by throwing. */
export type OnProgress = (fraction: number) => void | Promise<void>;

/** Counts steps of a known total. */
export function stepper(total: number, onProgress?: OnProgress): (steps?: number) => Promise<void> {
    let done = 0;
    return async (steps = 1) => onProgress?.(Math.min(1, (done += steps) / Math.max(1, total)));
}
