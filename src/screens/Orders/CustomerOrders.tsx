import {addAction} from '../../components/controls/commonActions';
import {DocumentSection, SECTION_PAGE} from '../../components/trade/DocumentSection';
import {useMayWriteFor} from '../../hooks/useMayWriteFor';
import {useRead} from '../../hooks/useRead';
import {SalesOrder} from '../../entities/SalesOrder';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {listOrders} from '../../services/orders/orders';
import {orderRow} from './orderRow';

export default function CustomerOrders({customerId}: {customerId: string}) {
    const {go} = useNavigator();
    const mayAdd = useMayWriteFor(SalesOrder, customerId);
    return (
        <DocumentSection
            title={t('orders.title')}
            emptyText={t('orders.empty')}
            items={useRead(listOrders, {customerId}, SECTION_PAGE).data}
            rowOf={order => ({
                ...orderRow(order),
                title: t('orders.one'),
                onPress: () => go('Orders/Detail', {id: order.id}),
            })}
            actions={[mayAdd && addAction(t('orders.add'), () => go('Orders/Form', {customerId}))]}
            onSeeAll={() => go('Orders/List', {customerId})}
        />
    );
}
