import {CreditProposal} from '../../entities/CreditProposal';
import {Crop} from '../../entities/Crop';
import {Customer} from '../../entities/Customer';
import {Load} from '../../entities/Load';
import {Organization} from '../../entities/Organization';
import {Product} from '../../entities/Product';
import {isSameTicket, ProductionReceipt} from '../../entities/ProductionReceipt';
import {isSubmitted, SalesOrder} from '../../entities/SalesOrder';
import {Trip} from '../../entities/Trip';
import {Warehouse} from '../../entities/Warehouse';
import {byId} from '../../lib/lists';
import {formatDate, formatMoney, formatNumber} from '../../locales/format';
import type {Problem} from '../../rules/refusal';
import {HEAVIEST_TRUCK_KG} from '../../rules/trade/weighing';
import {sql} from '../database/sql';
import {defineDoubt, oddFigure} from '../doubts/doubt';
import {oddChanges} from '../doubts/oddChanges';
import {twinDoubt} from '../doubts/twinDoubt';
import {stockBefore} from '../logistics/logistics';

const LONG_TRIP_KM = 1500;

const inTonnes = (kg: number) => formatNumber(kg / 1000, 1);
const tooHeavy = (path: string, kg: number) =>
    kg > HEAVIEST_TRUCK_KG && {path, key: 'receipts.tooHeavy' as const, params: {tonnes: inTonnes(kg)}};

export const orderDoubts = defineDoubt(SalesOrder, async (order, reader) => {
    const {status, name} = await reader.require(Customer, order.customerId);
    const products = byId(await reader.find(Product, sql`id IN ${order.lines.map(line => line.productId)}`));
    return [
        // A price that is too low goes to a supervisor instead.
        ...order.lines.map(({productId, unitPriceCents}, index) => {
            const listCents = products.get(productId)?.listPriceCents ?? 0;
            return (
                unitPriceCents > listCents &&
                oddFigure(`lines.${index}.unitPriceCents`, unitPriceCents, listCents, formatMoney)
            );
        }),
        isSubmitted(order) &&
            status === 'inactive' && {path: 'customerId', key: 'orders.inactiveCustomer', params: {name}},
    ];
});

export const orderTwins = twinDoubt(SalesOrder, {
    at: 'customerId',
    within: 'customerId',
    by: order => (isSubmitted(order) && order.status !== 'cancelled' ? [order.date, order.lines] : order.id),
});

export const proposalTwins = twinDoubt(CreditProposal, {
    at: 'amountCents',
    within: 'customerId',
    by: ({id, status, amountCents, projectId}) => (status === 'submitted' ? [amountCents, projectId] : id),
});

export const warehouseTwins = twinDoubt(Warehouse, {at: 'name'});

export const tableDoubts = defineDoubt(Organization, (tables, _reader, _today, before) => [
    ...oddChanges(['kmRateCents', 'defaultCreditLimitCents'], tables, before, {show: formatMoney}),
    ...oddChanges(['moistureBase', 'moistureFactor', 'impurityBase'], tables, before),
]);

export const capacityDoubts = defineDoubt(Warehouse, (warehouse, _reader, _today, before) =>
    oddChanges(['capacityKg'], warehouse, before, {show: kg => `${inTonnes(kg)} t`}),
);

/** A landlord and a tenant may share one ticket, so another customer's is only a doubt. */
export const receiptDoubts = defineDoubt(ProductionReceipt, async (receipt, reader): Promise<(Problem | false)[]> => {
    const {id, customerId, date, grossKg, tareKg, ticket} = receipt;
    const twins = await reader.total(sql`SELECT count(*) FROM ${ProductionReceipt}
        WHERE customerId = ${customerId} AND date = ${date} AND id <> ${id}
            AND grossKg = ${grossKg} AND tareKg = ${tareKg} AND '' IN (ticket, ${ticket})`);
    const numbered = ticket ? await reader.find(ProductionReceipt, sql`ticket = ${ticket} AND id <> ${id}`) : [];
    return [
        tooHeavy('grossKg', grossKg),
        twins > 0 && {path: 'grossKg', key: 'receipts.sameWeights'},
        numbered.some(other => isSameTicket(other, receipt)) && {
            path: 'ticket',
            key: 'receipts.ticketTwice',
            params: {ticket},
        },
    ];
});

export const loadDoubts = defineDoubt(Load, async (load, reader, today) => {
    const stockKg = load.originId ? await stockBefore(load, today, reader) : Infinity;
    if (load.volumeKg <= stockKg) {
        return [tooHeavy('volumeKg', load.volumeKg)];
    }
    const crop = (await reader.require(Crop, load.cropId)).name;
    const params = {crop, tonnes: inTonnes(load.volumeKg), stock: inTonnes(Math.max(0, stockKg))};
    return [{path: 'volumeKg', key: 'logistics.overStock', params}];
});

/** The approver is shown these too. */
export const tripDoubts = defineDoubt(
    Trip,
    async ({id, agentId, startOdo, endOdo, km}, reader): Promise<(Problem | false)[]> => {
        const [claimed] = await reader.rows<{date: string; start: number; stop: number}>(sql`
        SELECT date, max(startOdo, ${startOdo}) AS start, min(endOdo, ${endOdo}) AS stop FROM ${Trip}
        WHERE agentId = ${agentId} AND id <> ${id} AND +status IN ('closed', 'approved') AND start < stop
        ORDER BY date DESC LIMIT 1`);
        return [
            km > LONG_TRIP_KM && {path: 'endOdo', key: 'trips.veryLong', params: {km: formatNumber(km)}},
            claimed && {
                path: 'endOdo',
                key: 'trips.claimedTwice',
                params: {
                    from: formatNumber(claimed.start),
                    to: formatNumber(claimed.stop),
                    date: formatDate(claimed.date),
                },
            },
        ];
    },
);
