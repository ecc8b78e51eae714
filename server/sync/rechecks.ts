import {ordersToConfirm} from '../../src/entities/credit';
import {CreditProposal} from '../../src/entities/CreditProposal';
import {SalesOrder} from '../../src/entities/SalesOrder';
import type {Batch} from './batch';

/** Confirms the pending orders that an approval, a payment or a cancellation in this push has made room for. */
export async function recheckOrders(batch: Batch): Promise<void> {
    const trade = [...batch.writes.values()].filter(
        ({entity, isPushed}) => isPushed && (entity === SalesOrder || entity === CreditProposal),
    );
    for (const customerId of new Set(trade.map(({record}) => record.customerId as string))) {
        for (const order of await ordersToConfirm(customerId, batch.lookup, batch.now)) {
            // Its time stays, so that a cancellation made offline meanwhile is still the later edit.
            await batch.write(SalesOrder, {...order, status: 'confirmed'});
        }
    }
}
