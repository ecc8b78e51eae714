/** Runs in the page before the app does, and counts the database work that is under way. */
export function watchActivity() {
    const [nextFrame, now] = [requestAnimationFrame.bind(window), performance.now.bind(performance)];
    const pending = new Set();
    let lastEvent = 0;
    const finish = work => pending.delete(work) && lastEvent++;

    const {postMessage} = Worker.prototype;
    const answered = ({data}) => finish(data?.id);
    Worker.prototype.postMessage = function (message, ...rest) {
        this.addEventListener('message', answered);
        pending.add(message?.id);
        return postMessage.call(this, message, ...rest);
    };
    const {transaction} = IDBDatabase.prototype;
    IDBDatabase.prototype.transaction = function (...args) {
        const work = transaction.apply(this, args);
        pending.add(work);
        ['complete', 'abort'].forEach(end => work.addEventListener(end, () => finish(work)));
        return work;
    };
    new MutationObserver(() => lastEvent++).observe(document, {childList: true, subtree: true});
    addEventListener('popstate', () => lastEvent++);

    window.untilQuiet = async limitMs => {
        const giveUpAt = now() + limitMs;
        for (let quietFrames = 0; quietFrames < 2 && now() < giveUpAt; ) {
            const seen = lastEvent;
            await new Promise(nextFrame);
            quietFrames = pending.size === 0 && seen === lastEvent ? quietFrames + 1 : 0;
        }
    };
}

const LIMIT_MS = 3000;

/**
 * Gives a function that waits, as a person would, until the screen has stopped loading. Without it a tap can land on
 * a control of the screen before, or on one with a similar name while the wanted one is still on its way.
 */
export function settlerFor(page) {
    const loading = new Set();
    page.on('request', request => request.resourceType() === 'script' && loading.add(request));
    ['requestfinished', 'requestfailed'].forEach(end => page.on(end, request => loading.delete(request)));

    return async () => {
        const giveUpAt = Date.now() + LIMIT_MS;
        do {
            // A reload under way ends the wait; the next step then waits for what it needs.
            await page.evaluate(limit => window.untilQuiet?.(limit), LIMIT_MS).catch(() => {});
        } while (loading.size > 0 && Date.now() < giveUpAt);
    };
}
