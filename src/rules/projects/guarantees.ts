import {sumOf} from '../../lib/lists';
import {fold} from '../../lib/text';
import type {Cents} from '../money';
import type {Season} from '../seasons';

export const GUARANTEE_KINDS = ['cropPledge', 'goods', 'mortgage', 'otherGuarantee'] as const;

interface Pledge {
    kind: (typeof GUARANTEE_KINDS)[number];
    description: string;
    reference: string;
    valueCents: Cents;
}

/** Guarantors vouch in person, so their worth is not counted. Null without a loan. */
export function guaranteeCover({pledges, financedCents}: {pledges: Pledge[]; financedCents: Cents}): number | null {
    return financedCents > 0 ? sumOf(pledges, pledge => pledge.valueCents) / financedCents : null;
}

const bare = (text: string) => fold(text).replace(/[\s.,/-]/g, '');

/** Known by its number where both have one, else by its description. Each season's crop is a thing of its own. */
export function isSamePledge(a: Pledge & {season: Season}, b: Pledge & {season: Season}): boolean {
    const field = a.reference && b.reference ? 'reference' : 'description';
    const [isCropA, isCropB] = [a, b].map(({kind}) => kind === 'cropPledge');
    return isCropA === isCropB && (!isCropA || a.season === b.season) && bare(a[field]) === bare(b[field]);
}
