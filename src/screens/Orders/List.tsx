import {DocumentList} from '../../components/trade/DocumentList';
import {StatusChips} from '../../components/trade/StatusChips';
import {SalesOrder} from '../../entities/SalesOrder';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {listOrders} from '../../services/orders/orders';
import {orderSheet} from '../../services/trade/sheets';
import {orderRow} from './orderRow';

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
            sheetOf={orderSheet}
            imports={[
                {route: 'Orders/Import', label: t('erp.orders.action'), field: 'importedAt'},
                {route: 'Orders/ImportPayments', label: t('erp.payments.action'), field: 'payments'},
            ]}>
            <StatusChips statuses={VIEWS} labelOf={view => t(`orders.status.${view}`)} />
        </DocumentList>
    );
}
