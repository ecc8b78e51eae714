export interface Statement {
    sql: string;
    params: unknown[];
    /** From being sent to the worker until its answer, without the wait behind other statements. */
    ms: number;
}

/** What the app did in answer to one action. */
export interface Step {
    /** Until the frame after which nothing in view changed. */
    ms: number;
    /** Until the first frame in which something in view changed. */
    answerMs: number;
    /** Until the first frame after the action, whether or not it shows anything new. */
    frameMs: number;
    /** Until the first frame with a list that reaches past the foot of the screen, if there is one. */
    listMs: number | null;
    statements: Statement[];
}

export interface StepOptions {
    countsOutOfView?: boolean;
    /** For a save that first waits for something out of the probe's sight, such as the GPS. */
    awaitsCommit?: boolean;
}

export interface Probe {
    /** Does something and waits until the app is still. With no action, it counts from the start of the page. */
    step(action?: () => void, options?: StepOptions): Promise<Step>;
    /** Elements of the screen or sheet in front. */
    find(selector: string): HTMLElement[];
}

declare global {
    const probe: Probe;
}

/** Runs in the page before the app does, and watches it from outside: its worker's messages, its chunks, its DOM. */
export function installProbe(waitsForSlices?: boolean): void {
    const STILL_FRAMES = 8;
    const PATIENCE_MS = 120_000;
    const COMMIT_WAIT_MS = 10_000;
    const asked = new Map<string, Statement>();
    let statements: Statement[] = [];
    let [loadingChunks, stillFrames, workerFreeAt] = [0, 0, 0];
    let changed: Node[] = [];

    window.Worker = class extends Worker {
        constructor(url: string | URL, options?: WorkerOptions) {
            super(url, options);
            this.addEventListener('message', ({data}) => {
                const statement = asked.get(data.id);
                if (statement) {
                    statement.ms = performance.now() - Math.max(statement.ms, workerFreeAt);
                    workerFreeAt = performance.now();
                    asked.delete(data.id);
                }
            });
        }

        postMessage(message: {id: string; path: string[]; argumentList: {value: never}[]}) {
            const [, sql, params] = message.argumentList.map(argument => argument.value);
            const statement = {sql, params, ms: performance.now()};
            asked.set(message.id, statement);
            if (message.path[0] === 'run') {
                statements.push(statement);
            }
            stillFrames = 0;
            super.postMessage(message);
        }
    };

    // React draws a deferred list in slices, with frames between them and a message to itself for each. Only
    // timings need to wait for those, and under a test's set clock the page never comes to rest if they count.
    const post = MessagePort.prototype.postMessage;
    MessagePort.prototype.postMessage = function (message: unknown) {
        stillFrames = waitsForSlices ? 0 : stillFrames;
        post.call(this, message);
    };

    new MutationObserver(mutations => {
        stillFrames = 0;
        for (const mutation of mutations) {
            // A list that drops the blank spacer under its rows shows nothing new.
            const isBlank =
                mutation.type === 'childList' &&
                ![...mutation.removedNodes].some(node => node.hasChildNodes() || node.textContent);
            changed.push(...(mutation.addedNodes.length > 0 || isBlank ? mutation.addedNodes : [mutation.target]));
            // A sheet that closes leaves no element behind, and uncovers the screen.
            if (
                [...mutation.removedNodes].some(node => node instanceof Element && node.querySelector('[role=dialog]'))
            ) {
                changed.push(...shown('[role=main]'));
            }
            for (const node of mutation.addedNodes) {
                if (node instanceof HTMLLinkElement && node.rel === 'modulepreload') {
                    loadingChunks++;
                    node.onload = node.onerror = () => loadingChunks--;
                }
            }
        }
    }).observe(document, {childList: true, characterData: true, subtree: true});

    const shown = (selector: string, scope: ParentNode = document) =>
        [...scope.querySelectorAll<HTMLElement>(selector)].filter(found => !found.closest('[aria-hidden=true]'));
    const find = (selector: string) => shown(selector, shown('[role=dialog]').pop());

    function isInView(node: Node): boolean {
        const box = (node instanceof Element ? node : node.parentElement)?.getBoundingClientRect();
        return !!box && box.height > 0 && box.top < innerHeight && box.bottom > 0 && box.left < innerWidth;
    }

    const hasFullList = () =>
        shown('[role=main] div[tabindex="0"]:not([role])').some(box => box.scrollHeight > box.clientHeight + 1);

    const isWorking = () =>
        asked.size > 0 ||
        loadingChunks > 0 ||
        shown('[aria-label=Loading]').length > 0 ||
        shown('[role=main] [role=heading]').length === 0;

    async function step(action?: () => void, {countsOutOfView, awaitsCommit}: StepOptions = {}): Promise<Step> {
        const start = action ? performance.now() : 0;
        const drawnAt: number[] = [];
        let [frameMs, listMs]: (number | null)[] = [null, null];
        const lacksCommit = () =>
            awaitsCommit && performance.now() - start < COMMIT_WAIT_MS && !statements.some(({sql}) => sql === 'COMMIT');
        [statements, changed, stillFrames] = [[], [], 0];
        action?.();
        while (stillFrames < STILL_FRAMES) {
            await new Promise(requestAnimationFrame);
            const showsChange = changed.some(node => countsOutOfView || isInView(node));
            changed = [];
            // A task queued from an animation frame runs once that frame has been laid out and painted.
            await new Promise(resume => setTimeout(resume));
            frameMs ??= performance.now() - start;
            if (showsChange) {
                drawnAt.push(performance.now() - start);
                listMs ??= hasFullList() ? performance.now() - start : null;
            }
            stillFrames = isWorking() || lacksCommit() ? 0 : stillFrames + 1;
            if (performance.now() - start > PATIENCE_MS) {
                throw new Error(`${location.hash} never came to rest: ${document.body.innerText.slice(0, 300)}`);
            }
        }
        return {
            ms: drawnAt[drawnAt.length - 1] ?? 0,
            answerMs: drawnAt[0] ?? 0,
            frameMs: frameMs ?? 0,
            listMs,
            statements,
        };
    }

    Object.assign(window, {probe: {step, find}, startedUp: location.hash ? step() : null});
}
