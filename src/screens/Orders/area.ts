import {defineArea} from '../../navigation/area';
import {FIELD_STAFF} from '../../rules/roles';
import type {OrderView} from '../../services/orders/orders';

declare module '../../navigation/routes' {
    interface Routes {
        'Orders/List': {customerId?: string; status?: OrderView};
        'Orders/Detail': {id: string};
        'Orders/Form': {id?: string; customerId?: string; actionId?: string};
    }
}

export const ordersArea = defineArea({
    tab: 'Home',
    screens: {
        'Orders/List': () => import('./List'),
        'Orders/Detail': () => import('./Detail'),
        'Orders/Form': () => import('./Form'),
    },
    only: {'Orders/Form': FIELD_STAFF},
    menu: [{route: 'Orders/List', title: 'orders.title', icon: 'cart-outline', group: 'work', order: 31}],
    parts: {customer: [{order: 40, load: () => import('./CustomerOrders')}]},
});
