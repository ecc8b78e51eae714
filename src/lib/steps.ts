/** Work that pauses every few milliseconds, giving the share done, so that its caller can let the screen draw. */
export type Steps<Result> = Generator<number, Result, void>;

/** Awaited at every pause, which is where a screen draws, or cancels by throwing. */
export type Watcher = (share: number) => unknown;

const TURN_MS = 25;

export function runToEnd<Result>(steps: Steps<Result>): Result {
    for (;;) {
        const step = steps.next();
        if (step.done) {
            return step.value;
        }
    }
}

export async function runWatched<Result>(steps: Steps<Result>, onProgress: Watcher): Promise<Result> {
    for (;;) {
        const step = steps.next();
        if (step.done) {
            return step.value;
        }
        await onProgress(step.value);
    }
}

/** For work with no progress bar: it only gives the screen its turn now and then. */
export function takingTurns(): (share?: number) => Promise<void> {
    let restedAt = Date.now();
    return async () => {
        if (Date.now() - restedAt >= TURN_MS) {
            await new Promise(resume => setTimeout(resume));
            restedAt = Date.now();
        }
    };
}

/** Runs a part of some work, which takes the progress bar from one share to another. */
export function* asPart<Result>(steps: Steps<Result>, from: number, to: number): Steps<Result> {
    for (let step = steps.next(); ; step = steps.next()) {
        if (step.done) {
            return step.value;
        }
        yield from + (to - from) * step.value;
    }
}
