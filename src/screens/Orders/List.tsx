import {DocumentList} from '../../components/trade/DocumentList';
import {StatusChips} from '../../components/trade/StatusChips';
import {SalesOrder} from '../../entities/SalesOrder';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {listOrders} from '../../services/orders/orders';
import {orderRow, orderStatus} from './orderRow';

const VIEWS = ['draft', 'awaitsPrice', 'priceRefused', 'pending_credit', 'confirmed', 'unpaid', 'cancelled'] as const;

export default function List({customerId, status}: Routes['Orders/List']) {
    const {go} = useNavigator();
    return (
        <DocumentList
            entity={SalesOrder}
            title={t('orders.title')}
            detail="Orders/Detail"
            add={{label: t('orders.add'), onPress: () => go('Orders/Form', {customerId})}}
            empty={{icon: 'cart-outline', title: t('orders.empty'), message: t('orders.emptyHint')}}
            list={listOrders}
            filter={{customerId, view: status}}
            isFiltered={!!status}
            rowOf={orderRow}
            columns={[
                {title: t('common.customer'), value: order => order.customerName},
                {title: t('orders.orderDate'), value: order => order.date, kind: 'date'},
                {title: t('common.season'), value: order => order.season},
                {title: t('common.status'), value: order => orderStatus(order).label},
                {title: t('common.total'), value: order => order.totalCents, kind: 'money'},
                {title: `${t('orders.paymentTerm')} (${t('orders.days')})`, value: order => order.paymentTermDays},
                {title: t('orders.deliveryDate'), value: order => order.deliveryDate, kind: 'date'},
                {title: t('orders.paidOn'), value: order => order.paidDate, kind: 'date'},
                {title: t('common.notes'), value: order => order.notes},
            ]}>
            <StatusChips statuses={VIEWS} labelOf={view => t(`orders.status.${view}`)} />
        </DocumentList>
    );
}
