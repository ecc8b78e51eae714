import Big from 'big.js';
import {pmt} from 'financial';
import {type Cents, multiplyCents} from '../money';

export const GRACE_MODES = ['interestPaid', 'capitalised'] as const;

export interface Amortisation {
    system: 'sac' | 'price';
    principalCents: Cents;
    ratePerPeriod: number;
    gracePeriods: number;
    graceMode: (typeof GRACE_MODES)[number];
    /** Those after the grace. */
    instalments: number;
}

export interface Period {
    paymentCents: Cents;
    interestCents: Cents;
    principalCents: Cents;
    /** What is owed after this period's payment. */
    balanceCents: Cents;
}

/** A row per period, grace included. Every figure is whole cents, and the last row takes the rounding. */
export function amortise(loan: Amortisation): Period[] {
    const {ratePerPeriod, instalments} = loan;
    const rows: Period[] = [];
    let balanceCents = loan.principalCents;

    for (let period = 0; period < loan.gracePeriods; period++) {
        const interestCents = multiplyCents(balanceCents, ratePerPeriod);
        const paymentCents = loan.graceMode === 'interestPaid' ? interestCents : 0;
        balanceCents += interestCents - paymentCents;
        rows.push({paymentCents, interestCents, principalCents: 0, balanceCents});
    }

    const equalPart = Big(balanceCents).div(instalments).round(0, Big.roundHalfUp).toNumber();
    // Under this rate, 1 + rate loses its digits and the annuity formula divides by almost nothing.
    const equalPayment = ratePerPeriod < 1e-9 ? equalPart : Math.round(-pmt(ratePerPeriod, instalments, balanceCents));
    for (let left = instalments; left > 0; left--) {
        const interestCents = multiplyCents(balanceCents, ratePerPeriod);
        const planned = loan.system === 'sac' ? equalPart : Math.max(0, equalPayment - interestCents);
        const principalCents = left === 1 ? balanceCents : Math.min(planned, balanceCents);
        balanceCents -= principalCents;
        rows.push({paymentCents: principalCents + interestCents, interestCents, principalCents, balanceCents});
    }
    return rows;
}
