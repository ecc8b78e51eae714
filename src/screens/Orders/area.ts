import {defineArea} from '../../navigation/area';
import {FIELD_STAFF} from '../../rules/roles';
import type {OrderView} from '../../services/orders/orders';

declare module '../../navigation/routes' {
    interface Routes {
        'Orders/List': {customerId?: string; status?: OrderView};
        'Orders/Detail': {id: string};
        'Orders/Form': {id?: string; customerId?: string; actionId?: string};
        'Orders/Import': NoParams;
        'Orders/ImportPayments': NoParams;
    }
}

export const ordersArea = defineArea({
    tab: 'Home',
    screens: {
        'Orders/List': () => import('./List'),
        'Orders/Detail': () => import('./Detail'),
        'Orders/Form': () => import('./Form'),
        'Orders/Import': () => import('./Import'),
        'Orders/ImportPayments': () => import('./ImportPayments'),
    },
    only: {'Orders/ImportPayments': ['admin', 'analyst'], 'Orders/Import': ['admin'], 'Orders/Form': FIELD_STAFF},
    menu: [{route: 'Orders/List', title: 'orders.title', icon: 'cart-outline', group: 'work', order: 31}],
    parts: {customer: [{order: 40, load: () => import('./CustomerOrders')}]},
});
