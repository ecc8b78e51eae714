import {defineArea} from '../../navigation/area';

declare module '../../navigation/routes' {
    interface Routes {
        'Receipts/List': {customerId?: string; planId?: string; cropId?: string; season?: string};
        'Receipts/Detail': {id: string};
        'Receipts/Form': {id?: string; customerId?: string; planId?: string};
    }
}

export const receiptsArea = defineArea({
    tab: 'Home',
    screens: {
        'Receipts/List': () => import('./List'),
        'Receipts/Detail': () => import('./Detail'),
        'Receipts/Form': () => import('./Form'),
    },
    menu: [{route: 'Receipts/List', title: 'receipts.title', icon: 'scale', group: 'work', order: 41}],
    parts: {customer: [{order: 50, load: () => import('./CustomerReceipts')}]},
});
