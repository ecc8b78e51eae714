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
export function remembered<Answer>(work: (text: string) => Answer): (text: string) => Answer {
    const answers = new Map<string, Answer>();
    return text => {
        if (!answers.has(text)) {
            answers.set(text, work(text));
        }
        return answers.get(text) as Answer;
    };
}

export function byId<Item extends {id: string}>(items: readonly Item[]): Map<string, Item> {
    return new Map(items.map(item => [item.id, item]));
}
