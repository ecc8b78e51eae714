import {CreditComment} from '../../entities/CreditComment';
import {CreditProposal} from '../../entities/CreditProposal';
import {Customer} from '../../entities/Customer';
import {SalesOrder} from '../../entities/SalesOrder';
import {User} from '../../entities/User';
import {t} from '../../locales';
import {addDays} from '../../rules/dates';
import {groupBy} from '../../lib/lists';
import {creditPositionOf, scoreOf, scorePointsOf} from '../../rules/trade/credit';
import type {Sample} from '../sample';

const GUARANTEES = ['pledge', 'note', 'mortgage'] as const;

const roundedUp = (cents: number) => Math.ceil(cents / 10_000_00) * 10_000_00;

/** Approved credit covers each grower's unpaid orders, and a proposal waits wherever an order does. */
export function addCredit(sample: Sample): void {
    const {random, today} = sample;
    const ordersOf = groupBy(sample.all(SalesOrder), order => order.customerId);
    const [analyst, supervisor] = (['analyst', 'supervisor'] as const).map(
        role => sample.all(User).find(user => user.role === role) as User,
    );

    sample.all(Customer).forEach(({id: customerId, ownerId: agentId, activeSince}, index) => {
        const orders = ordersOf.get(customerId) ?? [];
        const {unpaidCents} = creditPositionOf(orders, [], sample.now);
        const pending = orders.find(order => order.status === 'pending_credit');
        const request = (amountCents: number, daysAgo: number, termDays: number) => ({
            customerId,
            agentId,
            amountCents,
            termDays,
            date: addDays(today, -daysAgo),
            guarantees: t(`sampleCatalogue.guarantees.${random.pick(GUARANTEES)}`),
        });
        const decided = (draft: ReturnType<typeof request>) => {
            const position = {unpaidCents: 0, openCreditCents: 0};
            const points = scorePointsOf({
                ...position,
                ...draft,
                deliveredKg: 0,
                referencePrice: null,
                activeSince,
                limitCents: null,
                today,
            });
            return {
                ...draft,
                decidedBy: analyst.id,
                decidedAt: Date.parse(`${addDays(draft.date, 2)}T14:00Z`),
                assessment: {...position, points, score: scoreOf(points)},
            };
        };

        if (unpaidCents > 0) {
            const amountCents = pending ? unpaidCents : roundedUp(unpaidCents * random.between(1.05, 1.5));
            sample.add(CreditProposal, {
                ...decided(request(amountCents, random.int(182, 200), index % 5 === 0 ? 210 : 360)),
                status: 'approved',
            });
        }
        if (pending) {
            const {id: proposalId} = sample.add(CreditProposal, {
                ...request(roundedUp(pending.totalCents), random.int(0, 4), 240),
                status: 'submitted',
            });
            sample.add(CreditComment, {
                customerId,
                proposalId,
                text: t('sampleCatalogue.remarks.goodPayer'),
                updatedBy: supervisor.id,
            });
        } else if (index % 16 === 6) {
            sample.add(CreditProposal, {
                ...decided(request(900_000_00, random.int(20, 60), 360)),
                status: 'rejected',
                reason: t('sampleCatalogue.remarks.weakGuarantees'),
            });
        }
    });
}
