import {z} from 'zod';
import {SalesOrder} from '../../entities/SalesOrder';
import {lineTotalCents} from '../../rules/trade/orders';
import {defineProjection} from '../database/localTable';

/** The lines of submitted orders, pending or confirmed. Drafts and cancelled orders have none. */
export const OrderedLine = defineProjection({
    name: 'orderedLine',
    source: SalesOrder,
    columns: {season: z.string(), status: z.string(), productId: z.string(), packs: z.number(), valueCents: z.int()},
    indexes: [['season', 'customerId', 'productId', 'status', 'packs', 'valueCents']],
    rows: ({status, season, lines}) =>
        status === 'draft' || status === 'cancelled'
            ? []
            : lines.map(line => ({
                  season,
                  status,
                  productId: line.productId,
                  packs: line.quantity,
                  valueCents: lineTotalCents(line),
              })),
});
