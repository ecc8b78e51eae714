export function addTo<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
    if (!groups.get(key)?.push(item)) {
        groups.set(key, [item]);
    }
}

export function groupBy<Key, Item>(items: readonly Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
    const groups = new Map<Key, Item[]>();
    items.forEach(item => addTo(groups, keyOf(item), item));
    return groups;
}

/** Cuts a list wherever two neighbours do not belong together. */
export function runsOf<Item>(items: readonly Item[], belongTogether: (a: Item, b: Item) => boolean): Item[][] {
    const runs: Item[][] = [];
    items.forEach((item, at) =>
        at > 0 && belongTogether(items[at - 1], item) ? runs[runs.length - 1].push(item) : runs.push([item]),
    );
    return runs;
}

/** Works each answer out once. A sheet repeats the same few crops, towns and agents on every row. */
export function memoize<Answer, Key = string>(work: (key: Key) => Answer): (key: Key) => Answer {
    const answers = new Map<Key, Answer>();
    return key => {
        let answer = answers.get(key);
        if (answer === undefined && !answers.has(key)) {
            answers.set(key, (answer = work(key)));
        }
        return answer as Answer;
    };
}

/** Keeps only the last answer, for keys that come in runs and are too many to keep. */
export function memoizeLast<Key, Answer>(work: (key: Key) => Answer): (key: Key) => Answer {
    let last: {key: Key; answer: Answer} | undefined;
    return key => {
        if (!last || last.key !== key) {
            last = {key, answer: work(key)};
        }
        return last.answer;
    };
}

export function byId<Item extends {id: string}>(items: readonly Item[]): Map<string, Item> {
    return new Map(items.map(item => [item.id, item]));
}

export function sumOf<Item>(items: readonly Item[], amountOf: (item: Item) => number): number {
    return items.reduce((total, item) => total + amountOf(item), 0);
}

export const sum = (amounts: readonly number[]) => amounts.reduce((total, amount) => total + amount, 0);

/** The upper of the two middle figures where their number is even, so always one that was given. */
export const median = (figures: readonly number[]): number | undefined =>
    [...figures].sort((a, b) => a - b)[Math.floor(figures.length / 2)];
