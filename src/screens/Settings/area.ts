import {defineArea} from '../../navigation/area';

declare module '../../navigation/routes' {
    interface Routes {
        'Settings/Organization': NoParams;
    }
}

export const settingsArea = defineArea({
    tab: 'More',
    screens: {'Settings/Organization': () => import('./OrganizationForm')},
    only: {'Settings/Organization': ['admin']},
    menu: [
        {
            route: 'Settings/Organization',
            title: 'settings.title',
            icon: 'cog-outline',
            group: 'organization',
            order: 10,
        },
    ],
});
