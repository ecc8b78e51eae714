import {sumOf} from '../../lib/lists';
import {type CalendarDate, daysBetween} from '../dates';
import {type Cents, multiplyCents} from '../money';
import {dueDateOf, type LoanTerms, periodRateOf, scheduleOf} from './loan';

interface Movement {
    kind: string;
    date: CalendarDate;
    amountCents: Cents;
}

export interface OpenInstalment {
    /** Counts only the rows of the schedule that ask for a payment. */
    number: number;
    row: number;
    dueDate: CalendarDate;
    leftCents: Cents;
}

export interface LoanAccount {
    disbursedCents: Cents;
    paidCents: Cents;
    /** What would settle the loan today. It includes what is overdue. */
    owedCents: Cents;
    overdueCents: Cents;
    /** Paid beyond the whole loan. */
    excessCents: Cents;
    open: OpenInstalment[];
}

const ORDER_IN_A_DAY = ['disbursement', 'repayment', 'today'];

export const totalOf = (movements: Movement[], kind: string) =>
    sumOf(movements, movement => (movement.kind === kind ? movement.amountCents : 0));

/**
 * Follows a signed loan through the money that really moved. An instalment is whatever brings the balance down to the
 * schedule's, and earns nothing once due. A payment settles the oldest instalment, and the rest lowers the balance.
 * Until a disbursement is recorded, instalments are those of the whole amount on the contract's release date.
 */
export function accountOf(
    amountCents: Cents,
    terms: LoanTerms,
    movements: Movement[],
    today: CalendarDate,
): LoanAccount {
    const [disbursedCents, paidCents] = [totalOf(movements, 'disbursement'), totalOf(movements, 'repayment')];
    const assumed = {kind: 'disbursement', date: terms.releaseDate, amountCents: disbursedCents > 0 ? 0 : amountCents};
    const queue = [...movements, assumed, {kind: 'today', date: today, amountCents: 0}]
        .filter(({kind}) => ORDER_IN_A_DAY.includes(kind))
        .sort((a, b) => daysBetween(b.date, a.date) || ORDER_IN_A_DAY.indexOf(a.kind) - ORDER_IN_A_DAY.indexOf(b.kind));
    const rate = periodRateOf(terms);
    const instalments: OpenInstalment[] = [];
    let [balance, released, owedCents, overdueCents] = [0, 0, 0, 0];
    /** The fraction of the current period whose interest is in the balance. */
    let accrued = 0;

    const balanceAt = (fraction: number) =>
        balance +
        multiplyCents(Math.max(0, balance), fraction - accrued === 1 ? rate : (1 + rate) ** (fraction - accrued) - 1);

    function apply({kind, amountCents: moved}: Movement, fraction: number): void {
        if (kind === 'today') {
            overdueCents = sumOf(instalments, due => (due.dueDate < today ? due.leftCents : 0));
            owedCents = Math.max(0, balanceAt(fraction)) + sumOf(instalments, due => due.leftCents);
            return;
        }
        let change = kind === 'disbursement' ? moved : -moved;
        released += Math.max(0, change);
        for (const due of change < 0 ? instalments : []) {
            const settled = Math.min(due.leftCents, -change);
            due.leftCents -= settled;
            change += settled;
        }
        if (change !== 0) {
            [balance, accrued] = [balanceAt(fraction) + change, fraction];
        }
    }

    let start = terms.releaseDate;
    for (const row of scheduleOf(amountCents, terms)) {
        const dueDate = dueDateOf(terms, row.number);
        while (queue[0]?.date < dueDate) {
            const movement = queue.shift() as Movement;
            apply(movement, Math.max(0, daysBetween(start, movement.date) / daysBetween(start, dueDate)));
        }
        [balance, accrued, start] = [balanceAt(1), 0, dueDate];
        if (row.paymentCents > 0) {
            const leftCents = Math.max(0, balance - Math.round(row.balanceCents * (released / amountCents)));
            instalments.push({number: instalments.length + 1, row: row.number, dueDate, leftCents});
            balance -= leftCents;
        }
    }
    for (const movement of queue) {
        apply(movement, 0);
        // Money released after the last due date is due at once.
        instalments[instalments.length - 1].leftCents += Math.max(0, balance);
        balance = Math.min(0, balance);
    }
    const hasMoved = disbursedCents + paidCents > 0;
    return {
        disbursedCents,
        paidCents,
        owedCents: hasMoved ? owedCents : 0,
        overdueCents: hasMoved ? overdueCents : 0,
        excessCents: Math.max(0, -balance),
        open: instalments.filter(due => due.leftCents > 0),
    };
}
