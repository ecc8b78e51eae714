import {Crop} from '../../entities/Crop';
import {Customer} from '../../entities/Customer';
import {Load} from '../../entities/Load';
import {isSameTicket, ProductionReceipt} from '../../entities/ProductionReceipt';
import {isSubmitted, SalesOrder} from '../../entities/SalesOrder';
import {Trip} from '../../entities/Trip';
import {formatDate, formatNumber} from '../../locales/format';
import type {Problem} from '../../rules/refusal';
import {HEAVIEST_TRUCK_KG} from '../../rules/trade/weighing';
import {sql} from '../database/sql';
import {defineDoubt} from '../doubts/doubt';
import {stockBefore} from '../logistics/logistics';

const LONG_TRIP_KM = 1500;

const inTonnes = (kg: number) => formatNumber(kg / 1000, 1);
const tooHeavy = (path: string, kg: number) =>
    kg > HEAVIEST_TRUCK_KG && {path, key: 'receipts.tooHeavy' as const, params: {tonnes: inTonnes(kg)}};

export const orderDoubts = defineDoubt(SalesOrder, async (order, reader) => {
    const {status, name} = await reader.require(Customer, order.customerId);
    return [
        isSubmitted(order) &&
            status === 'inactive' && {path: 'customerId', key: 'orders.inactiveCustomer', params: {name}},
    ];
});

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
