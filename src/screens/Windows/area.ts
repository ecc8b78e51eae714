import {defineArea} from '../../navigation/area';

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
        'Windows/Form': () => import('./WindowForm'),
        'Windows/Import': () => import('./Import'),
    },
    menu: [{route: 'Windows/List', title: 'windows.title', icon: 'calendar-range', group: 'catalogues', order: 15}],
});
