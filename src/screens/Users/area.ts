import {defineArea} from '../../navigation/area';

declare module '../../navigation/routes' {
    interface Routes {
        'Users/List': NoParams;
        'Users/Form': {id?: string};
        'Users/Import': NoParams;
    }
}

export const usersArea = defineArea({
    tab: 'More',
    screens: {
        'Users/List': () => import('./List'),
        'Users/Form': () => import('./Form'),
        'Users/Import': () => import('./Import'),
    },
    only: {'Users/Import': ['admin'], 'Users/List': ['admin'], 'Users/Form': ['admin']},
    menu: [
        {
            route: 'Users/List',
            title: 'accounts.users',
            icon: 'account-multiple-outline',
            group: 'organization',
            order: 20,
        },
    ],
});
