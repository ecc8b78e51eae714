import {sumOf} from '../../lib/lists';

const [A_SHARE, B_SHARE] = [80, 95];

/** The customers who make up the first 80% of the potential are A, the next 15% B and the rest C. Largest first. */
export function proposeClasses<Item extends {potentialCents: number}>(
    customers: readonly Item[],
): (Item & {proposed: 'A' | 'B' | 'C'})[] {
    const total = sumOf(customers, customer => customer.potentialCents);
    let ahead = 0;
    return [...customers]
        .sort((a, b) => b.potentialCents - a.potentialCents)
        .map(customer => {
            const proposed = ahead * 100 < total * A_SHARE ? 'A' : ahead * 100 < total * B_SHARE ? 'B' : 'C';
            ahead += customer.potentialCents;
            return {...customer, proposed};
        });
}
