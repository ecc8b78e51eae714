import type {RowProps} from '../../components/lists/Row';
import {formatNumber, joinDetails} from '../../locales/format';
import type {ReceiptRow} from '../../services/receipts/receipts';

/** Scale tickets are in kg, whatever unit the organisation reads its totals in. */
export const formatKg = (kg: number) => `${formatNumber(kg, 0)} kg`;

export function receiptRow({date, customerName, cropName, season, ticket, netKg, syncState}: ReceiptRow): RowProps {
    return {
        date,
        title: customerName,
        subtitle: joinDetails(cropName, season, ticket && `#${ticket}`),
        value: formatKg(netKg),
        syncState,
    };
}
