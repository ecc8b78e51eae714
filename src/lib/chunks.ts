const IDS_PER_STATEMENT = 5000;

export function inChunks<Item>(items: readonly Item[], size = IDS_PER_STATEMENT): Item[][] {
    return Array.from({length: Math.ceil(items.length / size)}, (_, at) => items.slice(at * size, (at + 1) * size));
}
