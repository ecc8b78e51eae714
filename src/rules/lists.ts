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

/** Works each answer out once. A sheet repeats the same few crops, towns and agents on every row. */
export function remembered<Answer, Key = string>(work: (key: Key) => Answer): (key: Key) => Answer {
    const answers = new Map<Key, Answer>();
    return key => {
        if (!answers.has(key)) {
            answers.set(key, work(key));
        }
        return answers.get(key) as Answer;
    };
}

export function byId<Item extends {id: string}>(items: readonly Item[]): Map<string, Item> {
    return new Map(items.map(item => [item.id, item]));
}
