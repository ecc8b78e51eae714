import {defineArea} from '../../navigation/area';
import {FIELD_STAFF} from '../../rules/roles';

declare module '../../navigation/routes' {
    interface Routes {
        'Windows/List': NoParams;
        'Windows/Form': {id?: string};
        'Windows/Import': NoParams;
    }
}

export const windowsArea = defineArea({
    tab: 'More',
    screens: {
        'Windows/List': () => import('./List'),
        'Windows/Form': () => import('./Form'),
        'Windows/Import': () => import('./Import'),
    },
    only: {'Windows/Form': FIELD_STAFF, 'Windows/Import': FIELD_STAFF},
    menu: [
        {route: 'Windows/List', title: 'windows.title', icon: 'calendar-range-outline', group: 'catalogues', order: 15},
    ],
});
