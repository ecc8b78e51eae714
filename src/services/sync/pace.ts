const MOST_GROWTH = 16;

/** How much one kind of call should carry, learnt from how long the last one took. It should last `seconds`. */
export function createPace({least, first, most, seconds}: Record<'least' | 'first' | 'most' | 'seconds', number>) {
    let [size, successes] = [first, 0];
    const resize = (wanted: number) => (size = Math.round(Math.max(least, Math.min(most, wanted))));

    return {
        size: () => size,
        successes: () => successes,
        /** Makes a call. `amountOf` gives 0 for the last of the work, which is quick on any link and teaches nothing. */
        async carry<Reply>(call: () => Promise<Reply>, amountOf: (reply: Reply) => number): Promise<Reply> {
            const start = performance.now();
            const reply = await call().catch(error => {
                resize(Math.min(size / 2, first));
                throw error;
            });
            const amount = amountOf(reply);
            if (amount > 0) {
                successes++;
                resize(amount * Math.min(MOST_GROWTH, (seconds * 1000) / (performance.now() - start)));
            }
            return reply;
        },
    };
}
