import {defineArea} from '../../navigation/area';

declare module '../../navigation/routes' {
    interface Routes {
        'Accounts/Starting': NoParams;
        'Accounts/Welcome': NoParams;
        'Accounts/SignIn': NoParams;
        'Accounts/Register': NoParams;
        'Accounts/Reset': NoParams;
        'Accounts/Password': NoParams;
        'Accounts/Recovery': NoParams;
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
        'Accounts/Password': () => import('./Password'),
        'Accounts/Recovery': () => import('./Recovery'),
    },
    open: ['Accounts/Welcome', 'Accounts/SignIn', 'Accounts/Register', 'Accounts/Reset'],
    only: {'Accounts/Recovery': ['admin']},
    menu: [
        {
            route: 'Accounts/Password',
            title: 'accounts.changePassword',
            icon: 'lock-outline',
            group: 'device',
            order: 80,
        },
        {route: 'Accounts/Recovery', title: 'accounts.recoveryCode', icon: 'key-outline', group: 'device', order: 81},
    ],
    parts: {home: [{order: 2, roles: ['admin'], load: () => import('./HomeCard')}]},
});
