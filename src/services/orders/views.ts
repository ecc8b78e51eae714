import {sql} from '../database';

/** What lists and Home ask for besides a status, as conditions on an order `d`. */
export const VIEWS = {
    awaitsPrice: sql`d.awaitsPriceApproval = 1`,
    priceRefused: sql`d.status = 'draft' AND +d.awaitsPriceApproval = 0 AND d.priceRefusal <> ''`,
    unpaid: sql`d.status = 'confirmed' AND d.paidDate IS NULL`,
};
