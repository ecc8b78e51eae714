import {defineArea} from '../../navigation/area';
import {FIELD_STAFF} from '../../rules/roles';

declare module '../../navigation/routes' {
    interface Routes {
        'Customers/List': {search?: string};
        'Customers/Detail': {id: string};
        'Customers/Form': {id?: string};
        'Customers/Import': NoParams;
        'Customers/Duplicates': NoParams;
        'Customers/Merge': {id?: string; otherId?: string};
        'Customers/ImportBoundaries': NoParams;
    }
}

export const customersArea = defineArea({
    tab: 'Home',
    screens: {
        'Customers/List': () => import('./List'),
        'Customers/Detail': () => import('./Detail'),
        'Customers/Form': () => import('./Form'),
        'Customers/Import': () => import('./Import'),
        'Customers/Duplicates': () => import('./Duplicates'),
        'Customers/Merge': () => import('./Merge'),
        'Customers/ImportBoundaries': () => import('./ImportBoundaries'),
    },
    only: {
        'Customers/ImportBoundaries': FIELD_STAFF,
        'Customers/Import': FIELD_STAFF,
        'Customers/Duplicates': ['supervisor'],
        'Customers/Merge': ['supervisor'],
    },
    parts: {home: [{order: 5, load: () => import('./HomeSearch')}]},
    menu: [{route: 'Customers/List', title: 'customers.title', icon: 'account-group-outline', group: 'work', order: 1}],
});
