import type {Cents} from '../money';

export function sumCents<Item>(items: readonly Item[], amountOf: (item: Item) => Cents): Cents {
    return items.reduce((sum, item) => sum + amountOf(item), 0);
}
