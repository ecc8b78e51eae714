import Big from 'big.js';
import {addDays, type CalendarDate} from '../dates';
import {orderTotalCents, type PricedLine} from './orders';

type Line = PricedLine & {productId: string};

export interface FieldOrder {
    id: string;
    date: CalendarDate;
    deliveryDate: CalendarDate;
    lines: Line[];
}

export interface Invoice {
    date: CalendarDate;
    lines: Line[];
    /** The ends of the ids of the field orders that it names. */
    names: string[];
}

const DAYS_AFTER_DELIVERY = 60;
/** Bulk goods are invoiced as weighed, a little under what was ordered. */
const SHORT_WEIGHT = 0.02;

const contentOf = (lines: Line[]) =>
    lines
        .map(line => `${line.productId} ${line.quantity}`)
        .sort()
        .join();
const isTimely = (order: FieldOrder, {date}: Pick<Invoice, 'date'>) =>
    order.date <= date && date <= addDays(order.deliveryDate, DAYS_AFTER_DELIVERY);

export function isInvoiceOf(order: FieldOrder, invoice: Omit<Invoice, 'names'>): boolean {
    return isTimely(order, invoice) && contentOf(order.lines) === contentOf(invoice.lines);
}

/** Uses up `invoiced` against the lines, and returns what is left of them. */
function deduct(lines: Line[], invoiced: Map<string, Big>): Line[] {
    return lines.flatMap(line => {
        const available = invoiced.get(line.productId) ?? Big(0);
        const left = Big(line.quantity).minus(available);
        invoiced.set(line.productId, left.lt(0) ? left.neg() : Big(0));
        return left.gt(line.quantity * SHORT_WEIGHT) ? [{...line, quantity: left.toNumber()}] : [];
    });
}

/**
 * Sets one customer's new invoices against their open field orders, both oldest first, so that each sale counts once.
 * An invoice goes to the orders that it names, else to one with its very content, else to those with its products.
 * Returns each order that was touched, with what is left of it and its last invoice.
 */
export function applyInvoices<Order extends FieldOrder, Bill extends Invoice>(orders: Order[], invoices: Bill[]) {
    const outcome = new Map<Order, {left: Line[]; invoice: Bill}>();
    const leftOf = (order: Order) => outcome.get(order)?.left ?? order.lines;
    const open = () => orders.filter(order => leftOf(order).length > 0);

    function apply(invoice: Bill, chosen: Order[]): boolean {
        const invoiced = new Map<string, Big>();
        invoice.lines.forEach(({productId, quantity}) =>
            invoiced.set(productId, Big(quantity).plus(invoiced.get(productId) ?? 0)),
        );
        for (const order of chosen) {
            const before = leftOf(order);
            const left = deduct(before, invoiced);
            const isTouched = contentOf(left) !== contentOf(before);
            // The office may send another product in place of the one ordered.
            const isReplaced =
                invoice.names.length === 1 && (!isTouched || orderTotalCents(invoice.lines) >= orderTotalCents(before));
            if (isTouched || isReplaced) {
                outcome.set(order, {left: isReplaced ? [] : left, invoice});
            }
        }
        return chosen.length > 0 || invoice.names.length > 0;
    }

    const ways = [
        ({names}: Bill) => open().filter(({id}) => names.some(name => id.endsWith(name))),
        (invoice: Bill) =>
            open()
                .filter(order => isInvoiceOf({...order, lines: leftOf(order)}, invoice))
                .slice(0, 1),
        (invoice: Bill) => open().filter(order => isTimely(order, invoice)),
    ];
    ways.reduce((unplaced, ordersFor) => unplaced.filter(invoice => !apply(invoice, ordersFor(invoice))), invoices);
    return outcome;
}
