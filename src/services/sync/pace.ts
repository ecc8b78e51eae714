/** Short enough that a cut loses little, and long enough that headers and round trips cost little. */
const CALL_MS = 4000;
const MOST_GROWTH = 16;

export type Pace = ReturnType<typeof createPace>;

/** How much one kind of call should carry, learnt from how long the last one took. */
export function createPace({least, first, most}: {least: number; first: number; most: number}) {
    let [size, successes] = [first, 0];
    const resize = (wanted: number) => (size = Math.round(Math.max(least, Math.min(most, wanted))));

    return {
        size: () => size,
        successes: () => successes,
        /** Makes a call of that size. One with less to carry is quick on any link, and teaches nothing. */
        async carry<Reply>(call: () => Promise<Reply>, wasFull: (reply: Reply) => boolean): Promise<Reply> {
            const start = performance.now();
            const reply = await call().catch(error => {
                resize(Math.min(size / 2, first));
                throw error;
            });
            if (wasFull(reply)) {
                successes++;
                resize(size * Math.min(MOST_GROWTH, CALL_MS / (performance.now() - start)));
            }
            return reply;
        },
    };
}
