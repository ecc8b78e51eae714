import {defineArea} from '../../navigation/area';

declare module '../../navigation/routes' {
    interface Routes {
        'Settings/Menu': NoParams;
        'Settings/Organization': NoParams;
    }
}

export const settingsArea = defineArea({
    tab: 'More',
    screens: {'Settings/Menu': () => import('./Menu'), 'Settings/Organization': () => import('./Organization')},
    only: {'Settings/Organization': ['admin']},
    menu: [
        {
            route: 'Settings/Organization',
            title: 'settings.tables',
            icon: 'tune',
            group: 'organization',
            order: 10,
        },
    ],
});
