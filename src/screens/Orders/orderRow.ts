import type {RowProps} from '../../components/lists/Row';
import type {StatusProps} from '../../components/detail/Status';
import type {SalesOrder} from '../../entities/SalesOrder';
import {t} from '../../locales';
import {formatMoney, joinDetails} from '../../locales/format';
import type {OrderRow} from '../../services/orders/orders';

const TONES = {
    draft: 'neutral',
    awaitsPrice: 'warning',
    pending_credit: 'warning',
    confirmed: 'info',
    paid: 'good',
    cancelled: 'bad',
} as const;

export function orderStatus({status, paidDate, awaitsPriceApproval}: SalesOrder): StatusProps {
    const shown = paidDate ? 'paid' : awaitsPriceApproval ? 'awaitsPrice' : status;
    return {label: t(`orders.status.${shown}`), tone: TONES[shown]};
}

export function orderRow(order: OrderRow): RowProps {
    return {
        date: order.date,
        title: order.customerName,
        subtitle: joinDetails(order.season, t('orders.lineCount', {count: order.lines.length})),
        value: formatMoney(order.totalCents),
        status: orderStatus(order),
        syncState: order.syncState,
    };
}
