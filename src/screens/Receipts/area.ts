import {defineArea} from '../../navigation/area';
import {FIELD_STAFF} from '../../rules/roles';

declare module '../../navigation/routes' {
    interface Routes {
        'Receipts/List': {customerId?: string; planId?: string; cropId?: string; season?: string};
        'Receipts/Detail': {id: string};
        'Receipts/Form': {id?: string; customerId?: string; planId?: string};
        'Receipts/Import': NoParams;
    }
}

export const receiptsArea = defineArea({
    tab: 'Home',
    screens: {
        'Receipts/List': () => import('./List'),
        'Receipts/Detail': () => import('./Detail'),
        'Receipts/Form': () => import('./Form'),
        'Receipts/Import': () => import('./Import'),
    },
    only: {'Receipts/Import': ['admin'], 'Receipts/Form': FIELD_STAFF},
    menu: [{route: 'Receipts/List', title: 'receipts.title', icon: 'scale', group: 'work', order: 33}],
    parts: {customer: [{order: 50, load: () => import('./CustomerReceipts')}]},
});
