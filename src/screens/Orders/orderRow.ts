import type {RowProps} from '../../components/lists/Row';
import type {StatusProps} from '../../components/detail/Status';
import {type SalesOrder, standingOf} from '../../entities/SalesOrder';
import {t} from '../../locales';
import {formatMoney, joinDetails} from '../../locales/format';
import type {OrderRow} from '../../services/orders/orders';

const TONES = {
    draft: 'neutral',
    awaitsPrice: 'warning',
    priceRefused: 'bad',
    pending_credit: 'warning',
    confirmed: 'info',
    paid: 'good',
    cancelled: 'bad',
} as const;

export function orderStatus(order: SalesOrder): StatusProps {
    const shown = standingOf(order);
    return {label: t(`orders.status.${shown}`), tone: TONES[shown]};
}

export function orderRow(order: OrderRow): RowProps {
    return {
        date: order.date,
        title: order.customerName,
        subtitle: joinDetails(order.erpCode, order.season, t('orders.lineCount', {count: order.lines.length})),
        value: formatMoney(order.totalCents),
        status: orderStatus(order),
        syncState: order.syncState,
    };
}
