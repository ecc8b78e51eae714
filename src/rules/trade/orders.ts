import {sumOf} from '../../lib/lists';
import {type CalendarDate, daysBetween} from '../dates';
import {type Cents, multiplyCents} from '../money';

export interface PricedLine {
    quantity: number;
    unitPriceCents: Cents;
    totalCents?: Cents;
}

export function lineTotalCents({quantity, unitPriceCents, totalCents}: PricedLine): Cents {
    return totalCents ?? multiplyCents(unitPriceCents, quantity);
}

export function orderTotalCents(lines: readonly PricedLine[]): Cents {
    return sumOf(lines, lineTotalCents);
}

/** Under 80% of the list price. In whole numbers, so that exactly 80% passes. */
export function isLowPrice(unitPriceCents: Cents, listPriceCents: Cents): boolean {
    return unitPriceCents * 5 < listPriceCents * 4;
}

export interface Payment {
    date: CalendarDate;
    amountCents: Cents;
}

export interface Payable {
    totalCents: Cents;
    paidDate: CalendarDate | null;
    payments: readonly Payment[];
}

export const paidCents = (payments: readonly Payment[]) => sumOf(payments, ({amountCents}) => amountCents);

/** What is still to pay, or was on that day. */
export function owedCents({totalCents, paidDate, payments}: Payable, day?: CalendarDate): Cents {
    const isMade = (date: CalendarDate) => !day || date <= day;
    return paidDate && isMade(paidDate)
        ? 0
        : Math.max(0, totalCents - paidCents(payments.filter(({date}) => isMade(date))));
}

/** An order's payments in order, and the day on which they reached its total. One made in advance counts from its date. */
export function settlementOf({totalCents, date}: {totalCents: Cents; date: CalendarDate}, given: Payment[]) {
    const payments = given.filter(({amountCents}) => amountCents !== 0).sort((a, b) => daysBetween(b.date, a.date));
    const last = payments.find((_, at) => paidCents(payments.slice(0, at + 1)) >= totalCents);
    return {payments, paidDate: last ? [last.date, date].sort()[1] : null};
}

/** Devices cannot count together offline, so an order's number is the random end of its id. */
export const orderNumber = (id: string) => `P-${id.slice(-10).toUpperCase()}`;

/** The end of the id that an order's number stands for. */
export const idEndingOf = (number: string) => /^p-?([\da-f]{10})$/.exec(number.trim().toLowerCase())?.[1];
