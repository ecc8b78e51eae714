import type {Steps} from '../../rules/routes/problem';

const SLICE_MS = 24;

export interface Watch {
    signal?: AbortSignal;
    onProgress?(share: number): void;
}

/** Runs long work a slice at a time, so that the screen keeps drawing. Gives null if it was cancelled. */
export async function inSlices<Result>(steps: Steps<Result>, {signal, onProgress}: Watch = {}): Promise<Result | null> {
    let sliceEnd = Date.now() + SLICE_MS;
    while (!signal?.aborted) {
        const step = steps.next();
        if (step.done) {
            return step.value;
        }
        if (Date.now() >= sliceEnd) {
            onProgress?.(step.value);
            await new Promise(resume => setTimeout(resume, 0));
            sliceEnd = Date.now() + SLICE_MS;
        }
    }
    return null;
}
