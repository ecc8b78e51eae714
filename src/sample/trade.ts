import {addCredit} from './trade/credit';
import {addGrain} from './trade/grain';
import {addOrders} from './trade/orders';
import {addTrips} from './trade/trips';
import type {Sample} from './sample';

/** Orders, receipts, credit, trips and loads. */
export function addTrade(sample: Sample): void {
    addOrders(sample);
    addGrain(sample);
    addCredit(sample);
    addTrips(sample);
}
