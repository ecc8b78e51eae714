import {defineArea} from '../../navigation/area';

declare module '../../navigation/routes' {
    interface Routes {
        'Accounts/Starting': NoParams;
        'Accounts/Welcome': NoParams;
        'Accounts/SignIn': NoParams;
        'Accounts/Register': NoParams;
        'Accounts/Reset': NoParams;
        'Users/List': NoParams;
        'Users/Form': {id?: string};
    }
}

export const accountsArea = defineArea({
    tab: 'More',
    screens: {
        'Accounts/Starting': () => import('./Starting'),
        'Accounts/Welcome': () => import('./Welcome'),
        'Accounts/SignIn': () => import('./SignIn'),
        'Accounts/Register': () => import('./Register'),
        'Accounts/Reset': () => import('./Reset'),
        'Users/List': () => import('./UserList'),
        'Users/Form': () => import('./UserForm'),
    },
    only: {'Users/List': ['admin'], 'Users/Form': ['admin']},
    open: ['Accounts/Welcome', 'Accounts/SignIn', 'Accounts/Register', 'Accounts/Reset'],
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
